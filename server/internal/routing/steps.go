package routing

import (
	"cmp"
	"math"
	"slices"

	"akuhire/server/api"
)

const (
	// junctionWidthM is the distance within which a driver sees two maneuvers as one.
	junctionWidthM = 8
	// maxForkAngleDeg is the sharpest bend that is still a fork, ramp or merge rather than a turn.
	maxForkAngleDeg = 60
)

type step struct {
	maneuver api.Maneuver
	roadName string
	// lastRoadName differs from roadName if the name changes before the next maneuver.
	lastRoadName string
	isARoad      bool
	// isSameRoad is true if the driver is on roadName before the maneuver too.
	isSameRoad        bool
	roundaboutExit    *int
	distanceM         float64
	polylineIndex     int
	exitPolylineIndex *int
	bearingBefore     int
	bearingAfter      int
}

func newStep(source valhallaManeuver) step {
	converted := step{
		maneuver:      classifyManeuver(source),
		distanceM:     math.Round(source.LengthKm * 1000),
		polylineIndex: source.BeginShapeIndex,
		bearingBefore: source.BearingBefore,
		bearingAfter:  source.BearingAfter,
	}
	converted.roadName, converted.isARoad = chooseRoadName(slices.Concat(source.BeginStreetNames, source.StreetNames))
	converted.lastRoadName = converted.roadName
	if source.RoundaboutExitCount > 0 {
		converted.roundaboutExit = &source.RoundaboutExitCount
	}
	return converted
}

// simplifySteps returns one step for each decision that the driver makes.
func simplifySteps(maneuvers []valhallaManeuver) []step {
	steps := []step{newStep(maneuvers[0])}
	for _, source := range maneuvers[1:] {
		previous, next := &steps[len(steps)-1], newStep(source)
		isSameJunction := isTurn(previous.maneuver) && previous.distanceM < junctionWidthM
		switch {
		case source.Type == typeRoundaboutExit && previous.maneuver == api.ManeuverRoundabout:
			previous.continueOnto(next)
			previous.exitPolylineIndex = &next.polylineIndex
		case isNameChange(source.Type, *previous, next):
			previous.distanceM += next.distanceM
			previous.lastRoadName = cmp.Or(next.roadName, previous.lastRoadName)
		case isSameJunction && isTurn(next.maneuver):
			previous.continueOnto(next)
			previous.maneuver = classifyTurn(previous.bearingBefore, previous.bearingAfter)
		case isSameJunction && next.maneuver == api.ManeuverArrive && len(steps) > 1:
			// The destination is at the junction, so the driver stops instead of turning.
			steps[len(steps)-2].distanceM += previous.distanceM
			*previous = next
		default:
			steps = append(steps, next)
		}
	}
	for index := 1; index < len(steps); index++ {
		steps[index].isSameRoad = steps[index].roadName == steps[index-1].lastRoadName
	}
	return steps
}

// classifyManeuver corrects Valhalla's type by the angle. Valhalla calls every slip road a ramp.
func classifyManeuver(source valhallaManeuver) api.Maneuver {
	maneuver, isKnown := maneuversByType[source.Type]
	isFork := slices.Contains([]api.Maneuver{api.ManeuverKeepLeft, api.ManeuverKeepRight, api.ManeuverMerge, api.ManeuverStraight}, maneuver)
	angleDeg := math.Abs(math.Remainder(float64(source.BearingAfter-source.BearingBefore), 360))
	if !isKnown || (isFork && angleDeg > maxForkAngleDeg) {
		return classifyTurn(source.BearingBefore, source.BearingAfter)
	}
	return maneuver
}

func (s *step) continueOnto(next step) {
	s.distanceM += next.distanceM
	s.roadName, s.lastRoadName, s.isARoad = next.roadName, next.roadName, next.isARoad
	s.bearingAfter = next.bearingAfter
}

// isNameChange reports whether the driver just follows the road. Going straight off an A road
// does not count, because the main road turns away there.
func isNameChange(maneuverType int, previous, next step) bool {
	leavesARoad := previous.isARoad && previous.roadName != next.roadName
	return maneuverType == typeBecomes || (maneuverType == typeContinue && !leavesARoad)
}

// isTurn reports whether an angle describes the maneuver fully, which is not so for a fork.
func isTurn(maneuver api.Maneuver) bool {
	return slices.Contains([]api.Maneuver{
		api.ManeuverStraight,
		api.ManeuverSlightLeft, api.ManeuverLeft, api.ManeuverSharpLeft,
		api.ManeuverSlightRight, api.ManeuverRight, api.ManeuverSharpRight,
	}, maneuver)
}

func classifyTurn(bearingBefore, bearingAfter int) api.Maneuver {
	switch clockwiseDeg := (bearingAfter - bearingBefore + 360) % 360; {
	case clockwiseDeg <= 15 || clockwiseDeg >= 345:
		return api.ManeuverStraight
	case clockwiseDeg < 45:
		return api.ManeuverSlightRight
	case clockwiseDeg <= 135:
		return api.ManeuverRight
	case clockwiseDeg < 160:
		return api.ManeuverSharpRight
	case clockwiseDeg <= 200:
		return api.ManeuverUTurn
	case clockwiseDeg < 225:
		return api.ManeuverSharpLeft
	case clockwiseDeg <= 315:
		return api.ManeuverLeft
	default:
		return api.ManeuverSlightLeft
	}
}
