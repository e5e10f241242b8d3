package routing_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

type nearbyRoad struct {
	nearestPoint waypoint
	bearingDeg   int
}

func buildNearbyRoadsResponse(roads []nearbyRoad) string {
	var edges []string
	for _, road := range roads {
		location := locateWaypoint(road.nearestPoint)
		edges = append(edges, fmt.Sprintf(`{"correlated_lat": %v, "correlated_lon": %v, "heading": %d}`, location.Lat, location.Lng, road.bearingDeg))
	}
	return `[{"edges": [` + strings.Join(edges, ",") + `]}]`
}

// captureRequests returns the /locate request, then both /route requests, of a vehicle near roads.
func captureRequests(t *testing.T, headingDeg float64, roads ...nearbyRoad) []map[string]json.RawMessage {
	t.Helper()
	router, fake := serveResponses(t, buildNearbyRoadsResponse(roads), backwardResponse, backwardResponse)
	query := tukQuery
	query.Heading = &headingDeg
	_, err := router.ComputeRoute(t.Context(), query, nil)
	require.NoError(t, err)
	return fake.requestBodies
}

func captureNorthboundOrigin(t *testing.T, roads ...nearbyRoad) api.Location {
	t.Helper()
	var locations []struct{ Lat, Lon float64 }
	require.NoError(t, json.Unmarshal(captureRequests(t, 0, roads...)[1]["locations"], &locations))
	return api.Location{Lat: locations[0].Lat, Lng: locations[0].Lon}
}

func TestLocateRequestAsksForTheBearingsOfAllNearbyRoads(t *testing.T) {
	actual := captureRequests(t, 0)[0]

	assert.JSONEq(t, `[{"lat": 7.364526, "lon": 80.618969, "search_cutoff": 500, "radius": 30}]`, string(actual["locations"]))
	assert.JSONEq(t, "true", string(actual["verbose"]))
}

func TestOriginIsOnTheRoadThatRunsTheVehiclesWay(t *testing.T) {
	sideRoad, mainRoad := nearbyRoad{waypoint{0, 2}, 90}, nearbyRoad{waypoint{-15, 0}, 0}

	assert.Equal(t, locateWaypoint(mainRoad.nearestPoint), captureNorthboundOrigin(t, sideRoad, mainRoad))
}

func TestOriginIsOnTheNearerOfTwoParallelRoads(t *testing.T) {
	fartherRoad, nearerRoad := nearbyRoad{waypoint{-15, 0}, 0}, nearbyRoad{waypoint{5, 0}, 180}

	assert.Equal(t, locateWaypoint(nearerRoad.nearestPoint), captureNorthboundOrigin(t, fartherRoad, nearerRoad))
}

func TestOriginStaysOnItsRoadIfTheAlignedOneIsFar(t *testing.T) {
	ownRoad, alignedRoad := nearbyRoad{waypoint{0, 1}, 90}, nearbyRoad{waypoint{-29, 0}, 0}

	assert.Equal(t, locateWaypoint(ownRoad.nearestPoint), captureNorthboundOrigin(t, alignedRoad, ownRoad))
}

func TestOriginWithoutANearbyRoadIsUnchanged(t *testing.T) {
	assert.Equal(t, tukQuery.From, captureNorthboundOrigin(t))
}

func TestRequestHasTheHeadingAtTheOriginOnly(t *testing.T) {
	expected := `[
		{"lat": 7.364526, "lon": 80.618969, "search_cutoff": 500, "heading": 0, "heading_tolerance": 90},
		{"lat": 7.369782, "lon": 80.615203, "search_cutoff": 500}]`
	assert.JSONEq(t, expected, string(captureRequests(t, 359.7)[1]["locations"]))
}

func TestMalformedNearbyRoadsMakeRoutingUnavailable(t *testing.T) {
	router, _ := serveResponses(t, "<html>")
	query := tukQuery
	query.Heading = new(0.0)

	_, err := router.ComputeRoute(t.Context(), query, nil)

	assert.Equal(t, api.ErrorCodeRoutingUnavailable, apperror.GetCode(err))
}
