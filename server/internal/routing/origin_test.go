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

type requestedLocation struct {
	Lat     float64
	Lon     float64
	Heading *int
}

func buildNearbyRoadsResponse(roads []nearbyRoad) string {
	var edges []string
	for _, road := range roads {
		location := locateWaypoint(road.nearestPoint)
		edges = append(edges, fmt.Sprintf(`{"correlated_lat": %v, "correlated_lon": %v, "heading": %d}`, location.Lat, location.Lng, road.bearingDeg))
	}
	return `[{"edges": [` + strings.Join(edges, ",") + `]}]`
}

// captureLocations returns the endpoints of the first route request for a vehicle near roads.
func captureLocations(t *testing.T, headingDeg float64, roads ...nearbyRoad) (locations []requestedLocation) {
	t.Helper()
	router, fake := serveResponses(t, buildNearbyRoadsResponse(roads), backwardResponse, backwardResponse)
	query := tukQuery
	query.Heading = &headingDeg
	_, err := router.ComputeRoute(t.Context(), query, nil)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(fake.requestBodies[1]["locations"], &locations))
	return locations
}

func captureNorthboundOrigin(t *testing.T, roads ...nearbyRoad) api.Location {
	t.Helper()
	origin := captureLocations(t, 0, roads...)[0]
	return api.Location{Lat: origin.Lat, Lng: origin.Lon}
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
	locations := captureLocations(t, 359.7)

	assert.Equal(t, []*int{new(0), nil}, []*int{locations[0].Heading, locations[1].Heading})
}

func TestMalformedNearbyRoadsMakeRoutingUnavailable(t *testing.T) {
	router, _ := serveResponses(t, "<html>")
	query := tukQuery
	query.Heading = new(0.0)

	_, err := router.ComputeRoute(t.Context(), query, nil)

	assert.Equal(t, api.ErrorCodeRoutingUnavailable, apperror.GetCode(err))
}
