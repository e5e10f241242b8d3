package main

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/devapi"
	"akuhire/server/internal/earnings"
)

func (s *testServer) winTrip() api.Trip {
	s.bidAboveSuggestedMaximum(0)
	s.runSimulatorAfter(acceptanceDelay)
	return *s.getSnapshot().ActiveTrip
}

func (s *testServer) cancelAtPickup(trip api.Trip, reason api.CancelReason) *api.Trip {
	body := api.CancelTripBody{At: s.clock.Now(), Location: new(getLocation(trip.Pickup)), Reason: reason}
	response, err := s.client.CancelTripWithResponse(s.t.Context(), trip.ID, body)
	require.NoError(s.t, err)
	return response.JSON200
}

func (s *testServer) signInWithCode(number string) *api.Session {
	s.requireSuccess(s.client.SendCodeWithResponse(s.t.Context(), api.SendCodeBody{Phone: number}))
	lastSMS, err := s.dev.FindLastSmsWithResponse(s.t.Context(), &devapi.FindLastSmsParams{Phone: number})
	require.NoError(s.t, err)
	session, err := s.client.VerifyCodeWithResponse(s.t.Context(), api.VerifyCodeBody{Phone: number, Code: lastSMS.JSON200.Sms.Code})
	require.NoError(s.t, err)
	s.setToken(session.JSON200.Token)
	return session.JSON200
}

func (s *testServer) getCommissionBalance() *api.CommissionBalance {
	response, err := s.client.GetCommissionBalanceWithResponse(s.t.Context())
	require.NoError(s.t, err)
	return response.JSON200
}

func (s *testServer) seedWithHistory() {
	require.NoError(s.t, s.fixtures.seedDatabase(s.t.Context()))
	require.NoError(s.t, s.fixtures.seedHistory(s.t.Context()))
}

func TestLastSMSSignsIn(t *testing.T) {
	assert.True(t, startTestServer(t).signInWithCode("0771234567").IsNewDriver)
}

func TestSecondSeedKeepsSessions(t *testing.T) {
	s := startTestServer(t)
	require.NoError(t, s.fixtures.seedDatabase(t.Context()))
	s.signInWithCode(historyDriverPhone)

	require.NoError(t, s.fixtures.seedDatabase(t.Context()))

	assert.Equal(t, historyDriverPhone, s.getSnapshot().Driver.Phone)
}

func TestSecondSeedKeepsCommissionBalance(t *testing.T) {
	s := startTestServer(t)
	s.seedWithHistory()
	s.signInWithCode(historyDriverPhone)
	expected := s.getCommissionBalance()
	require.Positive(t, expected.BalanceLkr)

	s.seedWithHistory()

	assert.Equal(t, expected, s.getCommissionBalance())
}

func TestUnknownRecordGives404(t *testing.T) {
	_, err := startTestServer(t).dev.BackdateTripWithResponse(t.Context(), uuid.New(), devapi.DurationOptions{Seconds: 1})

	assert.Equal(t, http.StatusNotFound, apiclient.GetStatus(err))
}

func TestAddedCancellationsCountTowardBlock(t *testing.T) {
	s := startTestServer(t)
	trip := s.winTrip()

	s.requireSuccess(s.dev.AddCancellationsWithResponse(t.Context(), trip.DriverID, devapi.CancellationOptions{Count: 4}))

	s.cancelAtPickup(trip, api.CancelReasonOther)
	assert.Equal(t, api.DriverStatusBlocked, s.getSnapshot().Driver.Status)
}

func TestBackdatedArrivalAllowsNoShow(t *testing.T) {
	s := startTestServer(t)
	trip := s.winTrip()
	arrival := api.TripCommandBody{At: s.clock.Now(), Location: new(getLocation(trip.Pickup))}
	s.requireSuccess(s.client.ArriveAtPickupWithResponse(t.Context(), trip.ID, arrival))

	s.requireSuccess(s.dev.BackdateTripWithResponse(t.Context(), trip.ID, devapi.DurationOptions{Seconds: 300}))

	assert.Equal(t, api.TripStateCancelled, s.cancelAtPickup(trip, api.CancelReasonPassengerNoShow).State)
}

func TestShortenedRequestExpires(t *testing.T) {
	s := startTestServer(t)
	bid := s.bidAboveSuggestedMaximum(1)

	s.requireSuccess(s.dev.SetRequestExpiryWithResponse(t.Context(), bid.RequestID, devapi.DurationOptions{Seconds: 2}))

	s.clock.Advance(2 * time.Second)
	require.NoError(t, s.app.Dispatch.ExpireRequests(t.Context()))
	assert.Empty(t, s.getSnapshot().OpenBids)
}

func TestPresenceTimeoutSetsDriverOffline(t *testing.T) {
	s := startTestServer(t)
	bid := s.bidAboveSuggestedMaximum(1)

	s.requireSuccess(s.dev.ExpirePresenceWithResponse(t.Context(), bid.DriverID))

	actual := s.getSnapshot()
	assert.False(t, actual.Driver.Online)
	assert.Equal(t, new(api.OfflineReasonConnectionLost), actual.Driver.OfflineReason)
}

func TestPresenceTimeoutWithdrawsOpenBids(t *testing.T) {
	s := startTestServer(t)
	bid := s.bidAboveSuggestedMaximum(1)

	s.requireSuccess(s.dev.ExpirePresenceWithResponse(t.Context(), bid.DriverID))

	assert.Empty(t, s.getSnapshot().OpenBids)
}

func TestTripHistoryFitsBetweenMidnightAndNow(t *testing.T) {
	s := startTestServer(t)
	s.clock.Set(earnings.GetDayStart(s.clock.Now()).Add(time.Minute))
	driver := s.signInNewDriver(devapi.DriverOptions{})

	options := devapi.HistoryOptions{DayCount: 2, TripsPerDay: 3, FareLkr: 500}
	s.requireSuccess(s.dev.AddTripHistoryWithResponse(t.Context(), driver.ID, options))

	response, err := s.client.GetEarningsWithResponse(t.Context(), &api.GetEarningsParams{Range: api.EarningsRangeToday})
	require.NoError(t, err)
	actual := response.JSON200
	assert.Equal(t, 1500, actual.GrossLkr)
	assert.Less(t, actual.Trips[0].EndedAt, s.clock.Now())
}
