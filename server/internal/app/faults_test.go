package app_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/app"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/routing"
)

// setDatabaseAvailable ends the connections to the test's database and allows or rejects new ones.
func (s *testServer) setDatabaseAvailable(t *testing.T, isAvailable bool) {
	t.Helper()
	admin, err := pgx.Connect(t.Context(), postgrestest.GetAdminURL())
	require.NoError(t, err)
	defer admin.Close(t.Context())
	name := s.Pool.Config().ConnConfig.Database
	_, err = admin.Exec(t.Context(), fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", pgx.Identifier{name}.Sanitize(), isAvailable))
	require.NoError(t, err)
	if !isAvailable {
		_, err = admin.Exec(t.Context(), "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1", name)
		require.NoError(t, err)
	}
}

func TestDatabaseOutageGives503(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	cachedToken, uncachedToken := server.createOnlineDriver(t, driverPhone).token, server.signIn(t, rivalPhone)

	server.setDatabaseAvailable(t, false)

	for _, actual := range []response{
		server.sendRequest(t, uncachedToken, "GET", "/me", nil),
		server.sendRequest(t, cachedToken, "GET", "/me", nil),
		server.sendRequest(t, cachedToken, "POST", "/offline", nil),
		server.sendRequest(t, "", "POST", "/auth/verify", object{"phone": driverPhone, "code": "123456"}),
		server.sendRequest(t, passengerKey, "POST", "/passenger/requests", newRequestBody()),
		server.sendRequest(t, operatorKey, "GET", "/operator/drivers", nil),
		server.sendRequest(t, "", "GET", "/healthz", nil),
	} {
		requireErrorCode(t, actual, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
}

func TestSessionSurvivesADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	token := server.signIn(t, driverPhone)
	server.setDatabaseAvailable(t, false)
	// Each failed request removes one terminated connection from the pool.
	for range server.Pool.Config().MaxConns {
		server.sendRequest(t, token, "GET", "/me", nil)
	}

	server.setDatabaseAvailable(t, true)

	require.Equal(t, http.StatusOK, server.sendRequest(t, token, "GET", "/me", nil).status)
}

func TestDatabaseOutageRejectsASocketAsUnavailable(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	token := server.signIn(t, driverPhone)
	server.setDatabaseAvailable(t, false)

	actual := server.openSocket(t, token).waitForConnectError(t)

	require.Equal(t, api.ErrorCodeServiceUnavailable, actual.Code)
}

func TestPingDuringADatabaseOutageIsAcknowledgedWith503(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	batch := server.newPingBatch(server.createTrip(t, driver), pickupLocation)
	driverSocket := server.connectSocket(t, driver.token)
	server.setDatabaseAvailable(t, false)

	require.Equal(t, http.StatusServiceUnavailable, driverSocket.emitEvent(t, "ping", batch).Status)
}

type panickingRouter struct{ routing.Router }

func (panickingRouter) ComputeRoute(context.Context, routing.Query, []api.RoadClosure) (api.Route, error) {
	panic("internal detail")
}

func requestPanickingRoute(t *testing.T) (*testServer, response) {
	server := startServer(t, func(dependencies *app.Dependencies) { dependencies.Router = panickingRouter{} })
	token := server.registerDriver(t, driverPhone).token
	return server, server.sendRequest(t, token, "GET", "/route?from=7.36,80.61&to=7.35,80.62", nil)
}

func TestPanicIsHiddenFromTheClient(t *testing.T) {
	t.Parallel()

	_, actual := requestPanickingRoute(t)

	apiErr := requireErrorCode(t, actual, http.StatusInternalServerError, api.ErrorCodeInternalError)
	require.Equal(t, "internal server error", apiErr.Message)
}

func TestPanicIsLogged(t *testing.T) {
	t.Parallel()

	server, _ := requestPanickingRoute(t)

	require.Contains(t, server.log.String(), "internal detail")
}

func TestPanicInTheSenderFailsOnlyItsRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) {
		dependencies.Sender = fakeSenderFunc(func() { panic("internal detail") })
	})

	actual := server.sendRequest(t, "", "POST", "/auth/code", object{"phone": driverPhone})

	requireErrorCode(t, actual, http.StatusServiceUnavailable, api.ErrorCodeSmsUnavailable)
}
