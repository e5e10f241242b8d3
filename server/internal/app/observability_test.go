package app_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/internal/postgres/postgrestest"
)

func TestLogHoldsNoCodeTokenPhoneNumberOrPosition(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	trip := server.createTrip(t, driver)
	server.connectSocket(t, driver.token).emitEvent(t, "ping", server.newPingBatch(trip, driverLocation))
	server.callAPI(t, driver.token, "GET", "/route?from=7.36812,80.61934&to=7.36511,80.61722", nil)
	server.sendRequest(t, driver.token, "GET", "/route?from=7.36812,80.61934,1&to=80.61722", nil)
	server.sendRequest(t, driver.token, "GET", "/unknown/"+driverPhone, nil)
	server.sendRequest(t, "", "POST", "/auth/code", object{"phone": driverPhone + "0"})
	server.driveTrip(t, driver, trip)

	require.NoError(t, server.stop())

	actual := server.log.String()
	require.Contains(t, actual, `"operation":"GET /route"`)
	require.NotRegexp(t, `\b`+server.getSentCode(t, driverPhone)+`\b`, actual)
	for _, secret := range []string{driver.token, operatorKey, passengerKey, driverPhone[3:], passengerPhone[3:], "80.61"} {
		require.NotContains(t, actual, secret)
	}
}

func TestResponseNamesItsLogEntry(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	requestID := server.sendRequest(t, "", "GET", "/me", nil).header.Get("X-Request-Id")

	require.NotEmpty(t, requestID)
	require.Contains(t, server.log.String(), `"request_id":"`+requestID+`","operation":"GET /me","status":401`)
}

func TestCauseOfAnSMSFailureReachesOnlyTheLog(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.sender.SetError(io.ErrClosedPipe)

	actual := server.sendRequest(t, "", "POST", "/auth/code", object{"phone": driverPhone})

	apiErr := requireErrorCode(t, actual, http.StatusServiceUnavailable, "sms_unavailable")
	require.NotContains(t, apiErr.Message, io.ErrClosedPipe.Error())
	require.Contains(t, server.log.String(), io.ErrClosedPipe.Error())
}

func TestAppErrorReportIsLogged(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.callAPI(t, server.signIn(t, driverPhone), "POST", "/diagnostics", appErrorReport)

	require.Contains(t, server.log.String(), `"stack":"at renderFare"`)
}

func (s *testServer) fetchMetrics(t *testing.T) string {
	t.Helper()
	address := s.waitForLoggedAddress(t, "serving metrics")
	received, err := s.client.Get("http://" + address + "/metrics")
	require.NoError(t, err)
	defer received.Body.Close()
	metrics, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	return string(metrics)
}

func TestMetricsCountCalls(t *testing.T) {
	t.Parallel()
	server := startActiveProcess(t, postgrestest.NewDatabase(t))

	server.signIn(t, driverPhone)

	require.Contains(t, server.fetchMetrics(t), `akuhire_call_duration_seconds_count{operation="POST /auth/code",status="200"} 1`)
}

func TestMetricsCountSockets(t *testing.T) {
	t.Parallel()
	server := startActiveProcess(t, postgrestest.NewDatabase(t))

	// The acknowledgement proves that the server has registered the socket.
	server.connectSocket(t, server.signIn(t, driverPhone)).emitEvent(t, "ping", object{"pings": []any{}})

	require.Contains(t, server.fetchMetrics(t), "akuhire_connected_sockets 1")
}

func TestMetricsAreNotServedOnThePublicAddress(t *testing.T) {
	t.Parallel()
	server := startActiveProcess(t, postgrestest.NewDatabase(t))

	require.Equal(t, http.StatusNotFound, server.sendRequest(t, "", "GET", "/metrics", nil).status)
}
