package app_test

import (
	"context"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/app"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/realtime/sockettest"
)

// startProcess returns once the process listens. The result has no App.
func startProcess(t *testing.T, databaseURL string) *testServer {
	t.Helper()
	server, dependencies := newTestServer(t)
	dependencies.Config.DatabaseURL = databaseURL
	dependencies.Config.ListenAddress, dependencies.Config.MetricsAddress = "127.0.0.1:0", "127.0.0.1:0"
	server.runUntilStopped(t, func(ctx context.Context) error { return app.RunProcess(ctx, dependencies) })
	server.url = "http://" + server.waitForLoggedAddress(t, "waiting for the server lock")
	return server
}

func startActiveProcess(t *testing.T, databaseURL string) *testServer {
	t.Helper()
	server := startProcess(t, databaseURL)
	server.waitForLeaseCount(t, 1)
	return server
}

func (s *testServer) waitForLoggedAddress(t *testing.T, message string) string {
	t.Helper()
	pattern := regexp.MustCompile(`"` + message + `","address":"(.+?)"`)
	require.Eventually(t, func() bool { return pattern.MatchString(s.log.String()) }, eventTimeout, time.Millisecond)
	return pattern.FindStringSubmatch(s.log.String())[1]
}

func (s *testServer) waitForLeaseCount(t *testing.T, expected int) {
	t.Helper()
	require.Eventually(t, func() bool { return strings.Count(s.log.String(), `"serving API"`) == expected }, eventTimeout, 10*time.Millisecond)
}

// startProcessPair returns once the standby has seen the active process hold the lock.
func startProcessPair(t *testing.T) (active, standby *testServer, pool *pgxpool.Pool) {
	t.Parallel()
	pool = postgrestest.NewPool(t)
	active = startActiveProcess(t, pool.Config().ConnString())
	standby = startProcess(t, pool.Config().ConnString())
	require.Eventually(t, func() bool {
		isWaiting, err := postgrestest.HasWaitingStandby(t.Context(), pool)
		return err == nil && isWaiting
	}, eventTimeout, 10*time.Millisecond)
	return active, standby, pool
}

func terminateLockHolder(t *testing.T, pool *pgxpool.Pool) {
	t.Helper()
	_, err := pool.Exec(t.Context(), postgrestest.TerminateLockHolderSQL)
	require.NoError(t, err)
}

func TestStandbyAnswersEveryRequestWith503(t *testing.T) {
	_, standby, _ := startProcessPair(t)

	for _, target := range []string{"/healthz", "/reachability", "/operator/settings", "/socket.io/?EIO=4&transport=polling"} {
		actual := standby.sendRequest(t, operatorKey, "GET", target, nil)

		requireErrorCode(t, actual, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
}

func TestMetricsShowWhichProcessIsActive(t *testing.T) {
	active, standby, _ := startProcessPair(t)

	require.Contains(t, active.fetchMetrics(t), "\nakuhire_active 1")
	require.Contains(t, standby.fetchMetrics(t), "\nakuhire_active 0")
}

func TestStandbyServesSettingsThatChangedWhileItWaited(t *testing.T) {
	active, standby, _ := startProcessPair(t)
	expected := active.callAPI(t, operatorKey, "PATCH", "/operator/settings", object{"commissionRate": 0.2})

	require.NoError(t, active.stop())
	standby.waitForLeaseCount(t, 1)

	require.JSONEq(t, string(expected.body), string(standby.callAPI(t, operatorKey, "GET", "/operator/settings", nil).body))
}

func TestTakeoverAfterALongWaitSetsNoDriverOffline(t *testing.T) {
	active, standby, pool := startProcessPair(t)
	active.createOnlineDriver(t, driverPhone)
	standby.clock.Advance(time.Hour)

	require.NoError(t, active.stop())
	standby.waitForLeaseCount(t, 1)
	// stop waits for the first run of every job.
	require.NoError(t, standby.stop())

	var isOnline bool
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT is_online FROM drivers").Scan(&isOnline))
	require.True(t, isOnline)
}

func TestLosingTheLockClosesTheSockets(t *testing.T) {
	active, _, pool := startProcessPair(t)
	driverSocket := active.connectSocket(t, active.signIn(t, driverPhone))

	terminateLockHolder(t, pool)

	require.ErrorIs(t, driverSocket.WaitForClose(), sockettest.ErrClosed)
}

func TestOnlyProcessServesAgainAfterLosingTheLock(t *testing.T) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	server := startActiveProcess(t, pool.Config().ConnString())
	driver := server.createOnlineDriver(t, driverPhone)

	terminateLockHolder(t, pool)
	server.waitForLeaseCount(t, 2)

	require.True(t, server.getSnapshot(t, driver).Driver.Online)
}
