package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/app"
	"akuhire/server/internal/events"
	"akuhire/server/internal/realtime/sockettest"
)

func TestSocketRejectsAnythingButADriverToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	for _, token := range []any{nil, "", "unknown", 7, operatorKey, passengerKey} {
		actual := server.openSocket(t, token).waitForConnectError(t)

		require.Equal(t, api.ErrorCodeUnauthorized, actual.Code, "token %v", token)
	}
}

func TestRevokedSessionLosesItsSocket(t *testing.T) {
	t.Parallel()
	revocations := map[string]func(*testing.T, *testServer, string){
		"sign-out":    func(t *testing.T, s *testServer, token string) { s.callAPI(t, token, "POST", "/auth/sign-out", nil) },
		"deletion":    func(t *testing.T, s *testServer, token string) { s.callAPI(t, token, "DELETE", "/me", nil) },
		"new sign-in": func(t *testing.T, s *testServer, _ string) { s.signIn(t, driverPhone) },
	}
	for name, revokeSession := range revocations {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			token := server.registerDriver(t, driverPhone).token
			driverSocket := server.connectSocket(t, token)
			server.clock.Advance(time.Hour)

			revokeSession(t, server, token)

			require.NotErrorIs(t, driverSocket.WaitForClose(), sockettest.ErrTimeout)
			require.Equal(t, api.ErrorCodeUnauthorized, server.openSocket(t, token).waitForConnectError(t).Code)
		})
	}
}

func TestEachBidderReceivesOnlyTheirOwnOutcome(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver, rival := server.createOnlineDriver(t, driverPhone), server.createOnlineDriver(t, rivalPhone)
	request := server.createRequest(t)
	winningBid, losingBid := server.createBid(t, driver, request), server.createBid(t, rival, request)
	driverSocket, rivalSocket := server.connectSocket(t, driver.token), server.connectSocket(t, rival.token)

	server.acceptBid(t, winningBid)

	require.Equal(t, winningBid.ID, waitForEvent[api.Bid](t, driverSocket, "bid:update").ID)
	require.Equal(t, losingBid.ID, waitForEvent[api.Bid](t, rivalSocket, "bid:update").ID)
}

func TestPublishReportsWhetherTheDriverHasASocket(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	connected, disconnected := server.registerDriver(t, driverPhone), server.registerDriver(t, rivalPhone)
	server.connectSocket(t, connected.token)

	require.True(t, server.Publisher.Publish(uuid.MustParse(connected.id), events.SettingsUpdate, api.Settings{}))
	require.False(t, server.Publisher.Publish(uuid.MustParse(disconnected.id), events.SettingsUpdate, api.Settings{}))
}

func TestAcknowledgedPingIsStored(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	trip := server.createTrip(t, driver)

	actual := server.connectSocket(t, driver.token).emitEvent(t, "ping", server.newPingBatch(trip, pickupLocation))

	require.Equal(t, api.Acknowledgement{Status: http.StatusNoContent}, actual)
	require.Len(t, server.listPings(t, trip), 1)
}

func TestSocketRejectsACommandExactlyAsHTTPDoes(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	trip := server.createTrip(t, driver)
	driverSocket := server.connectSocket(t, driver.token)

	for _, command := range []api.TripCommand{
		server.newCommand(trip, api.TripActionComplete, dropoffLocation),
		server.newCommand(trip, api.TripActionArrive, api.Location{Lat: 91}),
		server.newCommand(api.Trip{ID: uuid.New()}, api.TripActionArrive, pickupLocation),
	} {
		apiErr := server.sendRequest(t, driver.token, "POST", "/trips/"+command.TripID.String()+"/"+string(command.Action), command)
		expected := api.Acknowledgement{Status: apiErr.status, Error: new(decodeBody[api.Error](t, apiErr))}

		require.Equal(t, expected, driverSocket.emitEvent(t, "trip:state", command))
	}
}

func TestEventDirectlyAfterTheConnectPacketIsAcknowledged(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)

	actual := server.openSocket(t, driver.token).emitEvent(t, "ping", object{"pings": []any{}})

	require.Equal(t, http.StatusNoContent, actual.Status)
}

func TestSocketRejectsAnotherOrigin(t *testing.T) {
	t.Parallel()

	_, err := startServer(t).dialSocket(t, "https://example.com")

	require.ErrorContains(t, err, "status 400")
}

func TestSocketAcceptsAnAllowedOrigin(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) { dependencies.AllowedOrigin = "*" })

	_, err := server.dialSocket(t, "https://example.com")

	require.NoError(t, err)
}
