package routing

import (
	"context"
	"math"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"akuhire/server/api"
)

const (
	// maxDetourM is the most that driving on may add to turning round. A tuk or bike can turn almost anywhere.
	maxDetourM = 300
	// lengthToleranceM covers the difference between Valhalla's lengths and those of the encoded polylines.
	lengthToleranceM = 10
	// departureLengthM is the length over which a route's initial bearing is measured. Near a junction,
	// GPS error can put the first metres on a side road.
	departureLengthM = 25
	minUTurnAngleDeg = 110
	// A route that goes back at least minBacktrackM to a junction, and turns off there, needs a U-turn too.
	minBacktrackM        = 5
	minBacktrackAngleDeg = 135
)

// findLegForHeading compares driving on with turning round. Valhalla alone turns only at a dead end.
func (r *ValhallaRouter) findLegForHeading(ctx context.Context, query Query, closures []api.RoadClosure) (*leg, error) {
	forward, err := r.findOpenLeg(ctx, query, closures)
	if err != nil || query.Heading == nil {
		return forward, err
	}
	query.Heading = new(*query.Heading + 180)
	backward, err := r.findOpenLeg(ctx, query, closures)
	if forward == nil || (backward != nil && isUTurnWorthwhile(forward, backward)) {
		return backward, err
	}
	return forward, err
}

func isUTurnWorthwhile(forward, backward *leg) bool {
	savingM := (forward.lengthKm - backward.lengthKm) * 1000
	isUTurnOnlyDeferred := maneuversByType[forward.maneuvers[1].Type] == api.ManeuverUTurn ||
		countUTurns(forward) > countUTurns(backward)
	return savingM > maxDetourM-lengthToleranceM || (savingM > 0 && isUTurnOnlyDeferred)
}

func countUTurns(source *leg) int {
	count := 0
	for _, maneuver := range source.maneuvers {
		if maneuversByType[maneuver.Type] == api.ManeuverUTurn {
			count++
		}
	}
	return count
}

// startsAgainstHeading reports whether a vehicle with that heading must turn round to follow path.
func startsAgainstHeading(path []api.Location, headingDeg float64) bool {
	line := make(orb.LineString, len(path))
	for index, location := range path {
		line[index] = orb.Point{location.Lng, location.Lat}
	}
	measureAngleDeg := func(distanceM float64) float64 {
		target, _ := orbgeo.PointAtDistanceAlongLine(line, distanceM)
		if target == line[0] {
			return 0
		}
		return math.Abs(math.Remainder(orbgeo.Bearing(line[0], target)-headingDeg, 360))
	}
	angleDeg := measureAngleDeg(departureLengthM)
	isBacktrack := angleDeg > maxForkAngleDeg && measureAngleDeg(minBacktrackM) > minBacktrackAngleDeg
	return angleDeg > minUTurnAngleDeg || isBacktrack
}

// insertUTurn puts a U-turn after a departure of length 0.
func insertUTurn(steps []step) []step {
	uTurn := step{maneuver: api.ManeuverUTurn, distanceM: steps[0].distanceM, roadName: steps[0].roadName, isSameRoad: true}
	steps[0].distanceM = 0
	return slices.Insert(steps, 1, uTurn)
}
