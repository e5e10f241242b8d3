package routing_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// backwardResponse reaches a destination 146 m behind a vehicle that heads north.
var backwardResponse = buildRouteResponse(waypoint{0, 0}, waypoint{0, -146})

// buildLoopResponse reaches the same destination around a block, extraM farther.
func buildLoopResponse(extraM float64) string {
	northM := (extraM - 100) / 2
	return buildRouteResponse(waypoint{0, 0}, waypoint{0, northM}, waypoint{50, northM}, waypoint{50, -146}, waypoint{0, -146})
}

func computeNorthboundRoute(t *testing.T, responses ...string) api.Route {
	t.Helper()
	router, _ := serveResponses(t, append([]string{noEdgesResponse}, responses...)...)
	query := tukQuery
	query.Heading = new(0.0)
	route, err := router.ComputeRoute(t.Context(), query, nil)
	require.NoError(t, err)
	return route
}

func TestSecondRouteRequestHasTheOppositeHeading(t *testing.T) {
	router, fake := serveResponses(t, noEdgesResponse, backwardResponse, backwardResponse)
	query := tukQuery
	query.Heading = new(219.0)

	_, err := router.ComputeRoute(t.Context(), query, nil)

	require.NoError(t, err)
	assert.Contains(t, string(fake.requestBodies[2]["locations"]), `"heading":39,`)
}

func TestRouteTurnsRoundWhenThatSavesOver300M(t *testing.T) {
	route := computeNorthboundRoute(t, buildLoopResponse(310), backwardResponse)

	assert.InDelta(t, 0.146, route.DistanceKm, 0.001)
	assert.Equal(t, []string{"Start", "Make a U-turn", "Arrive at your destination"}, listTexts(route))
}

func TestRouteTurnsRoundWhenTheSavingIsWithinLengthToleranceOf300M(t *testing.T) {
	assert.Contains(t, listTexts(computeNorthboundRoute(t, buildLoopResponse(299), backwardResponse)), "Make a U-turn")
}

func TestRouteDrivesOnWhenTurningRoundSavesLess(t *testing.T) {
	route := computeNorthboundRoute(t, buildLoopResponse(280), backwardResponse)

	assert.InDelta(t, 0.426, route.DistanceKm, 0.001)
	assert.NotContains(t, listTexts(route), "Make a U-turn")
}

func TestRouteTurnsRoundAtOnceRatherThanAtADeadEnd(t *testing.T) {
	deadEndResponse := strings.Replace(buildRouteResponse(waypoint{0, 0}, waypoint{0, 100}, waypoint{0, -146}),
		`{"type": 4`, `{"type": 12, "begin_shape_index": 1}, {"type": 4`, 1)

	assert.InDelta(t, 0.146, computeNorthboundRoute(t, deadEndResponse, backwardResponse).DistanceKm, 0.001)
}

func TestRouteTurnsRoundWhenNoPathLeadsForward(t *testing.T) {
	assert.Contains(t, listTexts(computeNorthboundRoute(t, noPathResponse, backwardResponse)), "Make a U-turn")
}

func TestInitialUTurnIsAtTheOrigin(t *testing.T) {
	steps := computeNorthboundRoute(t, backwardResponse, backwardResponse).Steps

	assert.Zero(t, steps[0].DistanceM)
	assert.Zero(t, steps[1].PolylineIndex)
	assert.InDelta(t, 146, steps[1].DistanceM, 1)
}

func TestOriginSnappedToASideRoadStillGetsItsUTurn(t *testing.T) {
	response := buildRouteResponse(waypoint{5, 0}, waypoint{0, 0}, waypoint{0, -146})
	assert.Contains(t, listTexts(computeNorthboundRoute(t, response, response)), "Make a U-turn")
}

func TestJunctionJustBehindTheVehicleNeedsAUTurn(t *testing.T) {
	response := buildRouteResponse(waypoint{0, 0}, waypoint{0, -8}, waypoint{-200, 60})
	assert.Contains(t, listTexts(computeNorthboundRoute(t, response, response)), "Make a U-turn")
}

func TestOriginSnappedIntoAForkNeedsNoUTurn(t *testing.T) {
	response := buildRouteResponse(waypoint{4, 7}, waypoint{0, 0}, waypoint{0, 200})
	assert.NotContains(t, listTexts(computeNorthboundRoute(t, response, response)), "Make a U-turn")
}

func TestRouteOfLengthZeroHasNoUTurn(t *testing.T) {
	response := readRecordedResponse(t, "equal_endpoints")
	router, _ := serveResponses(t, noEdgesResponse, response, response)
	query := tukQuery
	query.Heading = new(180.0)

	route, err := router.ComputeRoute(t.Context(), query, nil)

	require.NoError(t, err)
	assert.Len(t, route.Steps, 2)
}
