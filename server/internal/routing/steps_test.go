package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
)

const (
	typeStart           = 1
	typeDestination     = 4
	typeSlightRight     = 9
	typeRight           = 10
	typeLeft            = 15
	typeRampRight       = 18
	typeStayLeft        = 24
	typeRoundaboutEnter = 26
)

// simplifyBetweenEnds adds a departure of 100 m on the A9 and an arrival.
func simplifyBetweenEnds(maneuvers ...valhallaManeuver) []step {
	all := []valhallaManeuver{{Type: typeStart, LengthKm: 0.1, StreetNames: []string{"AA009"}}}
	return simplifySteps(append(append(all, maneuvers...), valhallaManeuver{Type: typeDestination}))
}

// listInstructions omits the departure and the arrival.
func listInstructions(steps []step) []string {
	var texts []string
	for _, current := range steps[1 : len(steps)-1] {
		texts = append(texts, formatInstruction(current))
	}
	return texts
}

func TestEveryRoadManeuverTypeHasAnInstruction(t *testing.T) {
	for maneuverType := 1; maneuverType <= 38; maneuverType++ {
		if isPublicTransport := maneuverType >= 30 && maneuverType <= 36; !isPublicTransport {
			assert.NotEmpty(t, instructions[maneuversByType[maneuverType]], "type %d", maneuverType)
		}
	}
}

func TestUnknownManeuverTypeGoesStraight(t *testing.T) {
	actual := simplifyBetweenEnds(valhallaManeuver{Type: 99, LengthKm: 0.2})
	assert.Equal(t, []string{"Go straight"}, listInstructions(actual))
}

func TestTurnsWithinOneJunctionBecomeTheirNetTurn(t *testing.T) {
	actual := simplifyBetweenEnds(
		valhallaManeuver{Type: typeSlightRight, LengthKm: 0.004, BearingBefore: 350, BearingAfter: 30},
		valhallaManeuver{Type: typeSlightRight, LengthKm: 0.2, BearingBefore: 30, BearingAfter: 70, StreetNames: []string{"School Lane"}},
	)
	assert.Equal(t, []string{"Turn right onto School Lane"}, listInstructions(actual))
	assert.Equal(t, 204.0, actual[1].distanceM)
}

func TestTurnsAtNeighbouringJunctionsAreBothKept(t *testing.T) {
	actual := simplifyBetweenEnds(valhallaManeuver{Type: typeLeft, LengthKm: 0.012}, valhallaManeuver{Type: typeRight, LengthKm: 0.2})
	assert.Equal(t, []string{"Turn left", "Turn right"}, listInstructions(actual))
}

func TestForkRightAfterATurnIsKept(t *testing.T) {
	actual := simplifyBetweenEnds(valhallaManeuver{Type: typeRight, LengthKm: 0.004}, valhallaManeuver{Type: typeStayLeft, LengthKm: 0.2})
	assert.Equal(t, []string{"Turn right", "Keep left"}, listInstructions(actual))
}

func TestTurnRightAfterDepartureIsKept(t *testing.T) {
	actual := simplifySteps([]valhallaManeuver{{Type: typeStart, LengthKm: 0.002}, {Type: typeLeft, LengthKm: 0.2}, {Type: typeDestination}})
	assert.Equal(t, []string{"Turn left"}, listInstructions(actual))
}

func TestTurnAtTheDestinationIsDropped(t *testing.T) {
	actual := simplifyBetweenEnds(valhallaManeuver{Type: typeLeft, LengthKm: 0.004})
	assert.Empty(t, listInstructions(actual))
	assert.Equal(t, 104.0, actual[0].distanceM)
}

func TestNameChangeIsNoInstruction(t *testing.T) {
	for _, maneuverType := range []int{typeBecomes, typeContinue} {
		actual := simplifyBetweenEnds(valhallaManeuver{Type: maneuverType, LengthKm: 0.2, StreetNames: []string{"Matale Road", "AA009"}})
		assert.Empty(t, listInstructions(actual))
		assert.Equal(t, 300.0, actual[0].distanceM)
	}
}

func TestGoingStraightOffTheA9IsAnInstruction(t *testing.T) {
	actual := simplifyBetweenEnds(valhallaManeuver{Type: typeContinue, LengthKm: 0.2, StreetNames: []string{"School Lane"}})
	assert.Equal(t, []string{"Go straight onto School Lane"}, listInstructions(actual))
}

func TestRampIsWordedByItsAngle(t *testing.T) {
	for angleDeg, expected := range map[int]string{30: "Keep right", 124: "Turn right"} {
		actual := simplifyBetweenEnds(valhallaManeuver{Type: typeRampRight, LengthKm: 0.2, BearingBefore: 300, BearingAfter: (300 + angleDeg) % 360})
		assert.Equal(t, []string{expected}, listInstructions(actual))
	}
}

func TestTurnAlongTheSameRoadStaysOnIt(t *testing.T) {
	actual := simplifyBetweenEnds(valhallaManeuver{Type: typeLeft, LengthKm: 0.2, StreetNames: []string{"AA009"}})
	assert.Equal(t, []string{"Turn left to stay on A9"}, listInstructions(actual))
}

func TestSameRoadIsRecognisedAfterANameChange(t *testing.T) {
	actual := simplifyBetweenEnds(
		valhallaManeuver{Type: typeBecomes, LengthKm: 0.2, StreetNames: []string{"School Lane"}},
		valhallaManeuver{Type: typeLeft, LengthKm: 0.2, StreetNames: []string{"School Lane"}},
	)
	assert.Equal(t, []string{"Turn left to stay on School Lane"}, listInstructions(actual))
}

func TestRoundaboutWithoutAnExitCountHasNoExitNumber(t *testing.T) {
	actual := simplifyBetweenEnds(valhallaManeuver{Type: typeRoundaboutEnter, LengthKm: 0.02})
	assert.Equal(t, []string{"Take the roundabout"}, listInstructions(actual))
}

func TestRouteThatStartsOnARoundaboutLeavesItToTheLeft(t *testing.T) {
	actual := simplifyBetweenEnds(valhallaManeuver{Type: typeRoundaboutExit, LengthKm: 0.2})
	assert.Equal(t, []string{"Bear left"}, listInstructions(actual))
}

func TestClassifyTurnByClockwiseAngle(t *testing.T) {
	for angleDeg, expected := range map[int]api.Maneuver{
		5: api.ManeuverStraight, 30: api.ManeuverSlightRight, 90: api.ManeuverRight,
		150: api.ManeuverSharpRight, 180: api.ManeuverUTurn, 210: api.ManeuverSharpLeft,
		270: api.ManeuverLeft, 330: api.ManeuverSlightLeft, 355: api.ManeuverStraight,
	} {
		assert.Equal(t, expected, classifyTurn(300, (300+angleDeg)%360), "%d degrees", angleDeg)
	}
}

func TestChooseRoadNameReturnsWhatDriversSay(t *testing.T) {
	for expected, names := range map[string][]string{
		"A9":             {"Kandy-Jaffna Road", "AA009"},
		"A10":            {"AA010"},
		"A26":            {"A 26"},
		"Wattegama Road": {"B205", "Wattegama Road"},
		"AB42":           {"AB042"},
		"School Lane":    {"School Lane"},
		"":               nil,
	} {
		actual, _ := chooseRoadName(names)
		assert.Equal(t, expected, actual)
	}
}
