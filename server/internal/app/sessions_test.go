package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

func (s *testServer) signInOnSecondPhone(t *testing.T) api.Session {
	t.Helper()
	s.clock.Advance(time.Minute)
	s.callAPI(t, "", "POST", "/auth/code", object{"phone": driverPhone})
	body := object{"phone": driverPhone, "code": s.getSentCode(t, driverPhone)}
	return decodeBody[api.Session](t, s.callAPI(t, "", "POST", "/auth/verify", body))
}

func (s *testServer) getSessionEndReason(t *testing.T, driver testDriver) *api.SessionEndReason {
	t.Helper()
	actual := s.sendRequest(t, driver.token, "GET", "/me", nil)
	return requireErrorCode(t, actual, http.StatusUnauthorized, api.ErrorCodeUnauthorized).SessionEndReason
}

func TestNewSessionStartsOffline(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.createOnlineDriver(t, driverPhone)

	session := server.signInOnSecondPhone(t)

	require.Equal(t, new(true), session.WasSetOffline)
	require.False(t, server.getSnapshot(t, testDriver{token: session.Token}).Driver.Online)
}

func TestNewSessionWithATripStaysOnline(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.createTrip(t, server.createOnlineDriver(t, driverPhone))

	session := server.signInOnSecondPhone(t)

	require.Equal(t, new(true), session.HasActiveTrip)
	require.True(t, server.getSnapshot(t, testDriver{token: session.Token}).Driver.Online)
}

func TestReplacedSessionIsToldOfTheOtherSignIn(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.registerDriver(t, driverPhone)

	server.signInOnSecondPhone(t)

	require.Equal(t, new(api.SessionEndReasonSignedInElsewhere), server.getSessionEndReason(t, driver))
}

func TestSessionOfADeletedAccountIsToldSoAfterItsNumberSignsInAgain(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.registerDriver(t, driverPhone)

	server.callAPI(t, driver.token, "DELETE", "/me", nil)
	server.signInOnSecondPhone(t)

	require.Equal(t, new(api.SessionEndReasonAccountDeleted), server.getSessionEndReason(t, driver))
}

func TestSignedOutSessionHasNoEndReason(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.registerDriver(t, driverPhone)

	server.callAPI(t, driver.token, "POST", "/auth/sign-out", nil)

	require.Nil(t, server.getSessionEndReason(t, driver))
}
