package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/dev/devapi"
	"akuhire/server/internal/geo"
)

func TestSimulatorSendsRequestForDriversVehicleType(t *testing.T) {
	actual := startTestServer(t).receiveFirstRequests(api.VehicleTypeBike)

	require.Len(t, actual, 1)
	assert.Equal(t, api.VehicleTypeBike, actual[0].VehicleType)
}

func TestDisabledSimulatorSendsNoRequest(t *testing.T) {
	s := startTestServer(t)

	s.requireSuccess(s.dev.SetSimulatorStateWithResponse(t.Context(), devapi.SimulatorState{IsEnabled: false}))

	assert.Empty(t, s.receiveFirstRequests(api.VehicleTypeTuk))
}

func TestSimulatorAcceptsBidWithinSuggestedRange(t *testing.T) {
	s := startTestServer(t)
	s.bidAboveSuggestedMaximum(0)

	s.runSimulatorAfter(acceptanceDelay)

	assert.NotNil(t, s.getSnapshot().ActiveTrip)
}

func TestSimulatorIgnoresBidAboveSuggestedRange(t *testing.T) {
	s := startTestServer(t)
	s.bidAboveSuggestedMaximum(1)

	s.runSimulatorAfter(cancellationDelay)

	assert.Len(t, s.getSnapshot().OpenBids, 1)
}

func TestSimulatorCancelsRequestAfterExcessiveBid(t *testing.T) {
	s := startTestServer(t)
	bid := s.bidAboveSuggestedMaximum(5000)

	s.runSimulatorAfter(cancellationDelay)

	actual, err := s.app.Dispatch.GetRequest(t.Context(), bid.RequestID)
	require.NoError(t, err)
	assert.Equal(t, api.RequestStatusCancelled, actual.Request.Status)
}

func TestSimulatorAddsANoteToItsFirstRequest(t *testing.T) {
	assert.NotNil(t, startTestServer(t).receiveFirstRequests(api.VehicleTypeTuk)[0].Note)
}

func TestSimulatorPrefersANearerRivalToASlightlyLowerFare(t *testing.T) {
	s := startTestServer(t)
	s.simulator.requestCount = rivalInterval - 1
	request := s.receiveFirstRequests(api.VehicleTypeTuk)[0]
	location := geo.OffsetLocation(getLocation(request.Pickup), 0, 1000)
	s.requireSuccess(s.client.GoOnlineWithResponse(t.Context(), api.GoOnlineBody{Location: location}))
	body := api.CreateBidBody{ID: uuid.New(), RequestID: request.ID, FareLkr: request.SuggestedFare.DefaultLkr - 10}
	s.requireSuccess(s.client.CreateBidWithResponse(t.Context(), body))

	s.runSimulatorAfter(acceptanceDelay)

	assert.Equal(t, &request.SuggestedFare.DefaultLkr, s.getSnapshot().RecentBids[0].WinningFareLkr)
}
