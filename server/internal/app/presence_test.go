package app_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// isOnlineAfterContact runs makeContact in the middle of 80 s, which exceed the presence timeout.
func (s *testServer) isOnlineAfterContact(t *testing.T, driver testDriver, makeContact func()) bool {
	t.Helper()
	s.clock.Advance(40 * time.Second)
	makeContact()
	s.clock.Advance(40 * time.Second)
	require.NoError(t, s.Dispatch.ExpirePresence(t.Context()))
	return s.getSnapshot(t, driver).Driver.Online
}

func TestDriverWithASilentSocketGoesOffline(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driverSocket := server.connectSocket(t, server.createOnlineDriver(t, driverPhone).token)

	server.clock.Advance(80 * time.Second)

	require.False(t, waitForEvent[api.Driver](t, driverSocket, "driver:update").Online)
}

func TestAnyRequestKeepsTheDriverOnline(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)

	require.True(t, server.isOnlineAfterContact(t, driver, func() {
		server.callAPI(t, driver.token, "GET", "/commission-balance", nil)
	}))
}

func TestHeartbeatKeepsTheDriverOnline(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	driverSocket := server.connectSocket(t, driver.token)

	require.True(t, server.isOnlineAfterContact(t, driver, func() {
		require.NoError(t, driverSocket.SendHeartbeat())
	}))
}
