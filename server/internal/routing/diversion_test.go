package routing_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/geo"
)

// The origin (0, 0) and the destination (0, 400) lie on one edge, between the junctions (0, -100)
// and (0, 500). A second road connects those junctions.
var (
	southJunction, northJunction = waypoint{0, -100}, waypoint{0, 500}

	directResponse       = buildRouteResponse(waypoint{0, 0}, waypoint{0, 400})
	diversionResponse    = buildRouteResponse(waypoint{0, 0}, southJunction, waypoint{400, 200}, northJunction, waypoint{0, 400})
	edgeResponse         = buildLocateResponse(southJunction, northJunction)
	toSouthResponse      = buildRouteResponse(waypoint{0, 0}, southJunction)
	fromSouthResponse    = buildRouteResponse(southJunction, waypoint{0, 400})
	toNorthResponse      = buildRouteResponse(waypoint{0, 0}, southJunction, waypoint{400, 200}, northJunction)
	fromNorthResponse    = buildRouteResponse(northJunction, waypoint{0, 400})
	noDiversionResponses = []string{directResponse, noPathResponse, edgeResponse, toSouthResponse, fromSouthResponse, noPathResponse, fromNorthResponse}
)

const diversionKm = 1.2

func buildClosures(center waypoint) []api.RoadClosure {
	return []api.RoadClosure{{Location: locateWaypoint(center), RadiusM: 60}}
}

func computeRouteAround(t *testing.T, center waypoint, responses ...string) api.Route {
	t.Helper()
	router, _ := serveResponses(t, responses...)
	route, err := router.ComputeRoute(t.Context(), tukQuery, buildClosures(center))
	require.NoError(t, err)
	return route
}

func TestClosureBesideTheRouteCostsNoSecondRequest(t *testing.T) {
	assert.InDelta(t, 0.4, computeRouteAround(t, waypoint{70, 200}, directResponse).DistanceKm, 0.001)
}

type exclusion struct{ Lat, Lon, Radius float64 }

func captureExclusion(t *testing.T, center waypoint) exclusion {
	t.Helper()
	router, fake := serveResponses(t, directResponse, diversionResponse)
	_, err := router.ComputeRoute(t.Context(), tukQuery, buildClosures(center))
	require.NoError(t, err)

	var exclusions []exclusion
	require.NoError(t, json.Unmarshal(fake.requestBodies[1]["exclude_locations"], &exclusions))
	require.Len(t, exclusions, 1)
	return exclusions[0]
}

func TestExclusionDoesNotReachAnOriginInsideTheClosure(t *testing.T) {
	assert.Less(t, captureExclusion(t, waypoint{0, 40}).Radius, 40.0)
}

func TestExclusionLiesOnTheClosedRoad(t *testing.T) {
	actual := captureExclusion(t, waypoint{50, 200})

	assert.Positive(t, actual.Radius)
	assert.Less(t, geo.MeasureDistanceM(locateWaypoint(waypoint{0, 200}), api.Location{Lat: actual.Lat, Lng: actual.Lon}), 1.0)
}

func TestDiversionKeepsTheDestinationOnItsRoad(t *testing.T) {
	router, fake := serveResponses(t, directResponse, diversionResponse)
	_, err := router.ComputeRoute(t.Context(), tukQuery, buildClosures(waypoint{0, 200}))
	require.NoError(t, err)

	var locations []map[string]float64
	require.NoError(t, json.Unmarshal(fake.requestBodies[1]["locations"], &locations))
	assert.InDelta(t, locateWaypoint(waypoint{0, 400}).Lat, locations[1]["lat"], 1e-6)
	assert.Equal(t, 5.0, locations[1]["search_cutoff"])
}

func TestDestinationJustBehindAClosureIsReachedFromItsOtherSide(t *testing.T) {
	route := computeRouteAround(t, waypoint{0, 300},
		directResponse, noPathResponse, edgeResponse, toSouthResponse, fromSouthResponse, toNorthResponse, fromNorthResponse)

	assert.InDelta(t, diversionKm, route.DistanceKm, 0.001)
	require.Len(t, route.Steps, 3)
	assert.Less(t, geo.MeasureDistanceM(locateWaypoint(northJunction), api.Location{Lat: route.Steps[1].Lat, Lng: route.Steps[1].Lng}), 1.0)
}

func TestDriverWhoHasJustEnteredAClosureIsLedBackOut(t *testing.T) {
	assert.InDelta(t, diversionKm, computeRouteAround(t, waypoint{0, 40}, directResponse, diversionResponse).DistanceKm, 0.001)
}

func TestDriverJustShortOfAClosuresCentreIsNotLedAcrossIt(t *testing.T) {
	assert.InDelta(t, diversionKm, computeRouteAround(t, waypoint{0, 12}, directResponse, diversionResponse).DistanceKm, 0.001)
}

func TestDriverAtAClosuresCentreDrivesOn(t *testing.T) {
	assert.InDelta(t, 0.4, computeRouteAround(t, waypoint{0, 3}, directResponse).DistanceKm, 0.001)
}

func TestDriverPastAClosuresCentreDrivesOn(t *testing.T) {
	assert.InDelta(t, 0.4, computeRouteAround(t, waypoint{0, -40}, directResponse).DistanceKm, 0.001)
}

func TestDestinationInsideAClosureIsReachedFromItsNearSide(t *testing.T) {
	assert.InDelta(t, diversionKm, computeRouteAround(t, waypoint{0, 360}, directResponse, diversionResponse).DistanceKm, 0.001)
}

func TestDestinationInsideAClosureKeepsItsOnlyAccess(t *testing.T) {
	assert.InDelta(t, 0.4, computeRouteAround(t, waypoint{0, 360}, directResponse, noPathResponse).DistanceKm, 0.001)
}

func TestClosureOnTheOnlyRoadGivesNoRoute(t *testing.T) {
	for name, center := range map[string]waypoint{"ahead": {0, 200}, "around the origin": {0, 40}} {
		router, _ := serveResponses(t, noDiversionResponses...)
		_, err := router.ComputeRoute(t.Context(), tukQuery, buildClosures(center))
		assert.Equal(t, api.ErrorCodeNoRoute, apperror.GetCode(err), name)
	}
}
