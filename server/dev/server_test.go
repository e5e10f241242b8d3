package main

import (
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/devapi"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/postgres/postgrestest"
)

var townCenter = api.Location{Lat: 7.365, Lng: 80.617}

type testServer struct {
	*server
	t      *testing.T
	clock  *clocktest.FakeClock
	url    string
	client *apiclient.ClientWithResponses
	dev    *devapi.ClientWithResponses
}

func startTestServer(t *testing.T) *testServer {
	t.Parallel()
	pool, clock, httpServer := postgrestest.NewPool(t), clocktest.NewFakeClock(), httptest.NewUnstartedServer(nil)
	t.Cleanup(httpServer.Close)
	config := config{PhotoDirectory: t.TempDir(), IsSimulatorEnabled: true}
	server, err := newServer(t.Context(), config, pool, clock, httpServer.Listener.Addr())
	require.NoError(t, err)
	require.NoError(t, server.fixtures.seedPassengers(t.Context()))
	httpServer.Config.Handler = server.newHandler()
	httpServer.Start()
	dev, err := devapi.NewClientWithResponses(httpServer.URL, devapi.WithHTTPClient(apiclient.Sender{}))
	require.NoError(t, err)
	started := &testServer{server: server, t: t, clock: clock, url: httpServer.URL, dev: dev}
	started.setToken("")
	return started
}

func (s *testServer) setToken(token string) {
	s.client = apiclient.NewAPIClient(s.url, apiclient.Sender{Token: token})
}

// requireSuccess takes the results of a call.
func (s *testServer) requireSuccess(_ any, err error) {
	s.t.Helper()
	require.NoError(s.t, err)
}

// signInNewDriver makes later calls use the new driver's token.
func (s *testServer) signInNewDriver(options devapi.DriverOptions) api.Driver {
	response, err := s.dev.CreateDriverWithResponse(s.t.Context(), options)
	require.NoError(s.t, err)
	s.setToken(response.JSON200.Token)
	return response.JSON200.Driver
}

func (s *testServer) getSnapshot() *api.Snapshot {
	response, err := s.client.GetMeWithResponse(s.t.Context())
	require.NoError(s.t, err)
	return response.JSON200
}

func (s *testServer) runSimulatorAfter(delay time.Duration) {
	s.clock.Advance(delay)
	require.NoError(s.t, s.simulator.runStep(s.t.Context(), s.clock.Now()))
}

// receiveFirstRequests sets a new driver online and returns the requests after firstRequestDelay.
func (s *testServer) receiveFirstRequests(vehicleType api.VehicleType) (requests []api.RideRequest) {
	s.signInNewDriver(devapi.DriverOptions{VehicleType: vehicleType})
	s.requireSuccess(s.client.GoOnlineWithResponse(s.t.Context(), api.GoOnlineBody{Location: townCenter}))
	s.runSimulatorAfter(0)
	s.runSimulatorAfter(firstRequestDelay)

	rows, err := s.app.Pool.Query(s.t.Context(), `SELECT request_id FROM request_recipients`)
	require.NoError(s.t, err)
	requestIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	require.NoError(s.t, err)
	for _, requestID := range requestIDs {
		detail, err := s.app.Dispatch.GetRequest(s.t.Context(), requestID)
		require.NoError(s.t, err)
		requests = append(requests, detail.Request)
	}
	return requests
}

func (s *testServer) bidAboveSuggestedMaximum(excessLkr int) *api.Bid {
	request := s.receiveFirstRequests(api.VehicleTypeTuk)[0]
	body := api.CreateBidBody{ID: uuid.New(), RequestID: request.ID, FareLkr: request.SuggestedFare.MaxLkr + excessLkr}
	response, err := s.client.CreateBidWithResponse(s.t.Context(), body)
	require.NoError(s.t, err)
	return response.JSON201
}
