package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/app"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/realtime/sockettest"
	"akuhire/server/internal/transport"
)

var (
	oneCallPerMinute = ratelimit.Limit{PerSecond: 1.0 / 60, Burst: 1}
	appErrorReport   = api.AppErrorReport{Name: "TypeError", Stack: "at renderFare", AppVersion: "1.0.0", Platform: "android"}
)

func requireRateLimited(t *testing.T, actual response) {
	t.Helper()
	requireErrorCode(t, actual, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(t, "60", actual.header.Get("Retry-After"))
}

func TestDriverLimitSparesOtherDriversOnTheSameAddress(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) { dependencies.RateLimits.Driver = oneCallPerMinute })
	token, rivalToken := server.signIn(t, driverPhone), server.signIn(t, rivalPhone)
	server.callAPI(t, token, "GET", "/me", nil)

	requireRateLimited(t, server.sendRequest(t, token, "GET", "/me", nil))
	require.Equal(t, http.StatusOK, server.sendRequest(t, rivalToken, "GET", "/me", nil).status)
}

func TestCallsWithoutATokenShareTheAddressLimit(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) { dependencies.RateLimits.Address = oneCallPerMinute })
	server.callAPI(t, "", "GET", "/reachability", nil)

	requireRateLimited(t, server.sendRequest(t, "", "POST", "/auth/code", object{"phone": driverPhone}))
	requireRateLimited(t, server.sendRequest(t, "", "GET", "/socket.io/?EIO=4&transport=polling", nil))
}

func TestUploadsAreRateLimited(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) { dependencies.RateLimits.Upload = oneCallPerMinute })
	driver := server.registerDriver(t, driverPhone)

	requireRateLimited(t, server.sendRequest(t, driver.token, "PATCH", "/me", newForm(t, nil, createPhoto(t))))
}

func TestAppErrorReportsAreRateLimited(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) { dependencies.RateLimits.Diagnostics = oneCallPerMinute })
	token := server.signIn(t, driverPhone)
	server.callAPI(t, token, "POST", "/diagnostics", appErrorReport)

	requireRateLimited(t, server.sendRequest(t, token, "POST", "/diagnostics", appErrorReport))
}

func TestSocketAboveThePacketRateIsClosed(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) { dependencies.RateLimits.Socket = oneCallPerMinute })
	driverSocket := server.connectSocket(t, server.createOnlineDriver(t, driverPhone).token)
	driverSocket.emitEvent(t, "ping", object{"pings": []any{}})

	_, err := driverSocket.EmitEvent("ping", object{"pings": []any{}})

	require.ErrorIs(t, err, sockettest.ErrClosed)
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driverSocket := server.connectSocket(t, server.signIn(t, driverPhone))

	_, err := driverSocket.EmitEvent("ping", strings.Repeat("0", transport.MaxMessageBytes))

	require.ErrorIs(t, err, sockettest.ErrClosed)
}

func TestFullPingBatchFitsInOneMessage(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	trip := server.createTrip(t, driver)
	var batch api.PingBatch
	for range 500 {
		server.clock.Advance(5001 * time.Millisecond)
		batch.Pings = append(batch.Pings, server.newPingBatch(trip, api.Location{Lat: 22.0 / 3, Lng: 242.0 / 3}).Pings...)
	}

	server.connectSocket(t, driver.token).emitEvent(t, "ping", batch)

	require.Len(t, server.listPings(t, trip), 500)
}
