package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/earnings"
	"akuhire/server/internal/sms/smstest"
)

func (s *testServer) winTrip() api.Trip {
	s.bidAboveSuggestedMaximum(0)
	s.runSimulatorAfter(acceptanceDelay)
	return *s.getSnapshot().ActiveTrip
}

func (s *testServer) cancelAtPickup(trip api.Trip, reason api.CancelReason) (cancelled api.Trip) {
	body := api.CancelTripBody{At: s.clock.Now(), Location: new(getLocation(trip.Pickup)), Reason: reason}
	s.callAPI(http.MethodPost, "/trips/"+trip.ID.String()+"/cancel", body, &cancelled)
	return cancelled
}

func (s *testServer) signInWithCode(number string) (session api.Session) {
	var message smstest.Message
	s.callAPI(http.MethodPost, "/auth/code", api.SendCodeBody{Phone: number}, nil)
	s.callAPI(http.MethodGet, "/dev/sms?phone="+number, nil, &message)
	s.callAPI(http.MethodPost, "/auth/verify", api.VerifyCodeBody{Phone: number, Code: message.Code}, &session)
	s.client.Token = session.Token
	return session
}

func TestLastSMSSignsIn(t *testing.T) {
	assert.True(t, startTestServer(t).signInWithCode("0771234567").IsNewDriver)
}

func TestSecondSeedKeepsSessionTripsAndPayments(t *testing.T) {
	s := startTestServer(t)
	seedAll := func() {
		require.NoError(t, s.fixtures.seedDatabase(t.Context()))
		require.NoError(t, s.fixtures.seedHistory(t.Context()))
	}
	var expected, actual api.CommissionBalance
	seedAll()
	s.signInWithCode(historyDriverPhone)
	s.callAPI(http.MethodGet, "/commission-balance", nil, &expected)
	require.Positive(t, expected.BalanceLkr)

	seedAll()

	s.callAPI(http.MethodGet, "/commission-balance", nil, &actual)
	assert.Equal(t, expected, actual)
}

func TestAddedCancellationsCountTowardBlock(t *testing.T) {
	s := startTestServer(t)
	trip := s.winTrip()

	s.callAPI(http.MethodPost, "/dev/drivers/"+trip.DriverID.String()+"/cancellations", cancellationOptions{Count: 4}, nil)

	s.cancelAtPickup(trip, api.CancelReasonOther)
	assert.Equal(t, api.DriverStatusBlocked, s.getSnapshot().Driver.Status)
}

func TestBackdatedArrivalAllowsNoShow(t *testing.T) {
	s := startTestServer(t)
	trip := s.winTrip()
	arrival := api.TripCommandBody{At: s.clock.Now(), Location: new(getLocation(trip.Pickup))}
	s.callAPI(http.MethodPost, "/trips/"+trip.ID.String()+"/arrive", arrival, nil)

	s.callAPI(http.MethodPost, "/dev/trips/"+trip.ID.String()+"/backdate", durationOptions{Seconds: 300}, nil)

	assert.Equal(t, api.TripStateCancelled, s.cancelAtPickup(trip, api.CancelReasonPassengerNoShow).State)
}

func TestShortenedRequestExpires(t *testing.T) {
	s := startTestServer(t)
	bid := s.bidAboveSuggestedMaximum(1)

	s.callAPI(http.MethodPost, "/dev/requests/"+bid.RequestID.String()+"/expiry", durationOptions{Seconds: 2}, nil)

	s.clock.Advance(2 * time.Second)
	require.NoError(t, s.app.Dispatch.ExpireRequests(t.Context()))
	assert.Empty(t, s.getSnapshot().OpenBids)
}

func TestPresenceTimeoutSetsDriverOffline(t *testing.T) {
	s := startTestServer(t)
	bid := s.bidAboveSuggestedMaximum(1)

	s.callAPI(http.MethodPost, "/dev/drivers/"+bid.DriverID.String()+"/presence-timeout", nil, nil)

	actual := s.getSnapshot()
	assert.False(t, actual.Driver.Online)
	assert.Equal(t, new(api.OfflineReasonConnectionLost), actual.Driver.OfflineReason)
	assert.Empty(t, actual.OpenBids)
}

func TestTripHistoryFitsBetweenMidnightAndNow(t *testing.T) {
	s := startTestServer(t)
	s.clock.Set(earnings.GetDayStart(s.clock.Now()).Add(time.Minute))
	driver := s.signInNewDriver(driverOptions{})

	options := historyOptions{DayCount: 2, TripsPerDay: 3, FareLkr: 500}
	s.callAPI(http.MethodPost, "/dev/drivers/"+driver.ID.String()+"/trips", options, nil)

	var actual api.Earnings
	s.callAPI(http.MethodGet, "/earnings?range=today", nil, &actual)
	assert.Equal(t, 1500, actual.GrossLkr)
	assert.Less(t, actual.Trips[0].EndedAt, s.clock.Now())
}
