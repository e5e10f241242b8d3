package routing_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

var (
	tukQuery = routing.Query{
		From:        api.Location{Lat: 7.364526, Lng: 80.618969},
		To:          api.Location{Lat: 7.369782, Lng: 80.615203},
		VehicleType: api.VehicleTypeTuk,
	}
	// a9Closures blocks the route in a9.json, but not the one in a9_detour.json.
	a9Closures = []api.RoadClosure{{Location: api.Location{Lat: 7.36717, Lng: 80.61697}, RadiusM: 30}}
)

// fakeValhalla answers each request with the next of a list of responses.
type fakeValhalla struct {
	mutex           sync.Mutex
	requestBodies   []map[string]json.RawMessage
	clientAddresses []string
}

func startServer(t *testing.T, handler http.HandlerFunc) *routing.ValhallaRouter {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return routing.NewValhallaRouter(server.URL)
}

// readRecordedResponse reads from testdata, which was recorded on the sample roads.
func readRecordedResponse(t *testing.T, name string) string {
	response, err := os.ReadFile(filepath.Join("testdata", name+".json"))
	require.NoError(t, err)
	return string(response)
}

func startFakeValhalla(t *testing.T, responseNames ...string) (*routing.ValhallaRouter, *fakeValhalla) {
	var responses []string
	for _, name := range responseNames {
		responses = append(responses, readRecordedResponse(t, name))
	}
	return serveResponses(t, responses...)
}

func serveResponses(t *testing.T, responses ...string) (*routing.ValhallaRouter, *fakeValhalla) {
	fake := &fakeValhalla{}
	return startServer(t, func(writer http.ResponseWriter, request *http.Request) {
		fake.mutex.Lock()
		defer fake.mutex.Unlock()
		response := responses[len(fake.requestBodies)]
		var body map[string]json.RawMessage
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		fake.requestBodies = append(fake.requestBodies, body)
		fake.clientAddresses = append(fake.clientAddresses, request.RemoteAddr)
		_, err := writer.Write([]byte(response))
		assert.NoError(t, err)
	}), fake
}

func computeRecordedRoute(t *testing.T, closures []api.RoadClosure, responseNames ...string) api.Route {
	t.Helper()
	router, _ := startFakeValhalla(t, responseNames...)
	route, err := router.ComputeRoute(t.Context(), tukQuery, closures)
	require.NoError(t, err)
	return route
}

func captureRequest(t *testing.T, query routing.Query) map[string]json.RawMessage {
	t.Helper()
	router, fake := startFakeValhalla(t, "a9_detour")
	_, err := router.ComputeRoute(t.Context(), query, nil)
	require.NoError(t, err)
	return fake.requestBodies[0]
}

func listTexts(route api.Route) []string {
	var texts []string
	for _, step := range route.Steps {
		texts = append(texts, step.Text)
	}
	return texts
}

func TestRouteHasAnInstructionForEachTurn(t *testing.T) {
	expected := []string{"Start on School Lane", "Turn left", "Turn right onto A9", "Turn left onto Grand Mosque Road", "Arrive at your destination"}
	assert.Equal(t, expected, listTexts(computeRecordedRoute(t, nil, "town")))
}

func TestStepsAgreeWithThePolyline(t *testing.T) {
	for _, responseName := range []string{"town", "roundabout"} {
		route := computeRecordedRoute(t, nil, responseName)
		path, err := geo.DecodePolyline(route.Polyline)
		require.NoError(t, err)
		for index, next := range route.Steps[1:] {
			step := route.Steps[index]
			assert.Less(t, geo.MeasureDistanceM(api.Location{Lat: step.Lat, Lng: step.Lng}, path[step.PolylineIndex]), 1.0)
			assert.InDelta(t, geo.MeasurePathM(path[step.PolylineIndex:next.PolylineIndex+1]), step.DistanceM, 3)
		}
	}
}

func TestRoundaboutIsOneStepWithItsExitAndRoad(t *testing.T) {
	route := computeRecordedRoute(t, nil, "roundabout")

	require.Len(t, route.Steps, 3)
	assert.Equal(t, api.ManeuverRoundabout, route.Steps[1].Maneuver)
	assert.Equal(t, new(3), route.Steps[1].RoundaboutExit)
	assert.Equal(t, "Wattegama Road", route.Steps[1].RoadName)
}

func TestRoundaboutHasTheVertexOfItsExit(t *testing.T) {
	step := computeRecordedRoute(t, nil, "roundabout").Steps[1]
	assert.Equal(t, 4, step.PolylineIndex)
	assert.Equal(t, new(13), step.ExitPolylineIndex)
}

func TestEqualEndpointsGiveARouteOfLengthZero(t *testing.T) {
	route := computeRecordedRoute(t, nil, "equal_endpoints")

	assert.Zero(t, route.DistanceKm)
	assert.Equal(t, []string{"Start on A9", "Arrive at your destination"}, listTexts(route))
}

func TestRequestHasTheCostingOfTheVehicleType(t *testing.T) {
	for vehicleType, expected := range map[api.VehicleType]string{
		api.VehicleTypeTuk:  `{"motor_scooter": {"top_speed": 40, "speed_penalty_factor": 0, "use_primary": 1}}`,
		api.VehicleTypeBike: `{"motor_scooter": {"top_speed": 50, "speed_penalty_factor": 0, "use_primary": 1}}`,
	} {
		actual := captureRequest(t, routing.Query{VehicleType: vehicleType})
		assert.JSONEq(t, expected, string(actual["costing_options"]))
	}
}

func TestRouteThroughAClosureIsReplacedByADetour(t *testing.T) {
	assert.Contains(t, listTexts(computeRecordedRoute(t, a9Closures, "a9", "a9_detour")), "Turn right onto Market Lane")
}

func TestValhallaErrorsHaveTheirOwnCodes(t *testing.T) {
	for responseName, expected := range map[string]api.ErrorCode{
		"no_road_nearby": api.ErrorCodeNoRoadNearby,
		"no_path":        api.ErrorCodeNoRoute,
	} {
		router, _ := startFakeValhalla(t, responseName)
		_, err := router.ComputeRoute(t.Context(), tukQuery, nil)
		assert.Equal(t, expected, apperror.GetCode(err))
	}
}

func TestConnectionIsReusedAfterAnError(t *testing.T) {
	router, fake := startFakeValhalla(t, "no_path", "town")
	_, err := router.ComputeRoute(t.Context(), tukQuery, nil)
	require.Error(t, err)
	_, err = router.ComputeRoute(t.Context(), tukQuery, nil)
	require.NoError(t, err)

	assert.Equal(t, fake.clientAddresses[0], fake.clientAddresses[1])
}
