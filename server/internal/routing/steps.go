package routing

import (
	"cmp"
	"math"
	"slices"

	"akuhire/server/api"
)

// junctionWidthM is the distance within which a driver sees two maneuvers as one.
const junctionWidthM = 8

type step struct {
	maneuver       api.Maneuver
	roadName       string
	isARoad        bool
	roundaboutExit *int
	distanceM      float64
	polylineIndex  int
	bearingBefore  int
	bearingAfter   int
}

func newStep(source valhallaManeuver) step {
	converted := step{
		maneuver:      cmp.Or(maneuversByType[source.Type], api.ManeuverStraight),
		distanceM:     math.Round(source.LengthKm * 1000),
		polylineIndex: source.BeginShapeIndex,
		bearingBefore: source.BearingBefore,
		bearingAfter:  source.BearingAfter,
	}
	converted.roadName, converted.isARoad = chooseRoadName(slices.Concat(source.BeginStreetNames, source.StreetNames))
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
		case isNameChange(source.Type, *previous, next):
			previous.distanceM += next.distanceM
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
	return steps
}

func (s *step) continueOnto(next step) {
	s.distanceM += next.distanceM
	s.roadName, s.isARoad, s.bearingAfter = next.roadName, next.isARoad, next.bearingAfter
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
