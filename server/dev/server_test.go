package main

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/postgres/postgrestest"
)

var townCenter = api.Location{Lat: 7.365, Lng: 80.617}

type testServer struct {
	*server
	t      *testing.T
	clock  *clocktest.FakeClock
	client apiclient.Client
}

func startTestServer(t *testing.T) *testServer {
	t.Parallel()
	pool, clock, httpServer := postgrestest.NewPool(t), clocktest.New(), httptest.NewUnstartedServer(nil)
	t.Cleanup(httpServer.Close)
	config := config{PhotoDirectory: t.TempDir(), IsSimulatorEnabled: true}
	server, err := newServer(t.Context(), config, pool, clock, httpServer.Listener.Addr())
	require.NoError(t, err)
	require.NoError(t, server.fixtures.seedPassengers(t.Context()))
	httpServer.Config.Handler = server.newHandler()
	httpServer.Start()
	return &testServer{server: server, t: t, clock: clock, client: apiclient.Client{BaseURL: httpServer.URL}}
}

func (s *testServer) callAPI(method, path string, body, result any) {
	s.t.Helper()
	require.NoError(s.t, s.client.SendRequest(s.t.Context(), method, path, body, result))
}

// signInNewDriver makes later calls use the new driver's token.
func (s *testServer) signInNewDriver(options driverOptions) api.Driver {
	var created signedInDriver
	s.callAPI(http.MethodPost, "/dev/drivers", options, &created)
	s.client.Token = created.Token
	return created.Driver
}

func (s *testServer) getSnapshot() (snapshot api.Snapshot) {
	s.callAPI(http.MethodGet, "/me", nil, &snapshot)
	return snapshot
}

func (s *testServer) runSimulatorAfter(delay time.Duration) {
	s.clock.Advance(delay)
	require.NoError(s.t, s.simulator.runStep(s.t.Context(), s.clock.Now()))
}

// receiveFirstRequests sets a new driver online and returns the requests after firstRequestDelay.
func (s *testServer) receiveFirstRequests(vehicleType api.VehicleType) (requests []api.RideRequest) {
	s.signInNewDriver(driverOptions{VehicleType: vehicleType})
	s.callAPI(http.MethodPost, "/online", api.GoOnlineBody{Location: townCenter}, nil)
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

func (s *testServer) bidAboveSuggestedMaximum(excessLkr int) (bid api.Bid) {
	request := s.receiveFirstRequests(api.VehicleTypeTuk)[0]
	body := api.CreateBidBody{ID: uuid.New(), RequestID: request.ID, FareLkr: request.SuggestedFare.MaxLkr + excessLkr}
	s.callAPI(http.MethodPost, "/bids", body, &bid)
	return bid
}
