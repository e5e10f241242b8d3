package dispatch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// queueCommand returns a command given now, and advances the clock by a minute.
func (f *fixture) queueCommand(trip api.Trip, action api.TripAction) api.TripCommand {
	command := f.newCommand(trip, action)
	f.clock.Advance(time.Minute)
	return command
}

// cancelAfterQueuedStart returns a trip that the passenger cancelled, and an earlier, unsent start.
func (f *fixture) cancelAfterQueuedStart() (api.Trip, api.TripCommand) {
	trip := f.addArrivedTrip()
	start := f.queueCommand(trip, api.TripActionStart)
	f.cancelRequest(trip.RequestID)
	return trip, start
}

func TestQueuedStartAssignsTheCancelledRequestAgain(t *testing.T) {
	f := newFixture(t)
	trip, start := f.cancelAfterQueuedStart()

	f.applyCommand(trip, start)

	assert.Equal(t, api.RequestStatusAssigned, f.getRequestStatus(trip.RequestID))
}

func TestQueuedArrivalAloneLeavesTheTripCancelled(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	arrival := f.queueCommand(trip, api.TripActionArrive)
	f.cancelRequest(trip.RequestID)

	assert.Equal(t, api.TripStateCancelled, f.applyCommand(trip, arrival).State)
}

// startAfterCancellation returns a trip whose start was given 1 s after the passenger's cancellation.
func (f *fixture) startAfterCancellation() api.Trip {
	trip := f.addArrivedTrip()
	f.cancelRequest(trip.RequestID)
	f.clock.Advance(time.Second)
	return f.applyAction(trip, api.TripActionStart)
}

func TestStartTimedAfterTheCancellationLeavesTheTripCancelled(t *testing.T) {
	f := newFixture(t)

	actual := f.startAfterCancellation()

	assert.Equal(t, api.TripStateCancelled, actual.State)
	assert.Equal(t, api.RequestStatusCancelled, f.getRequestStatus(actual.RequestID))
}

func TestTripDrivenAfterTheCancellationIsChargedDuringAnotherTrip(t *testing.T) {
	f := newFixture(t)
	trip := f.startAfterCancellation()
	activeTrip := f.winTrip(trip.DriverID)

	f.applyAction(trip, api.TripActionComplete)

	assert.Equal(t, 50, f.getCommissionLkr(trip.DriverID))
	assert.Equal(t, &activeTrip, f.getSnapshot(trip.DriverID).ActiveTrip)
}

// syncTripAfterCancellation returns a trip that was driven for 1 km without signal, from 2 s after
// the passenger's cancellation.
func (f *fixture) syncTripAfterCancellation() api.Trip {
	trip := f.addArrivedTrip()
	f.cancelRequest(trip.RequestID)
	f.clock.Advance(2 * time.Second)
	start := f.newCommand(trip, api.TripActionStart)
	pings := f.newDrivePings(trip, 0, 1000)
	completion := f.newCommand(trip, api.TripActionComplete)
	f.expirePresenceAfter(time.Minute)

	f.applyCommand(trip, start)
	f.recordPings(trip.DriverID, pings...)
	return f.applyCommand(trip, completion)
}

func TestTripDrivenAfterTheCancellationIsRecordedWithItsTrack(t *testing.T) {
	f := newFixture(t)

	actual := f.syncTripAfterCancellation()

	assert.Equal(t, api.TripStateCompleted, actual.State)
	assert.InDelta(t, 1, actual.DistanceKm, 0.01)
	assert.Equal(t, api.RequestStatusAssigned, f.getRequestStatus(actual.RequestID))
}

func TestTripDrivenAfterTheCancellationReversesThePresenceExpiry(t *testing.T) {
	f := newFixture(t)

	assert.True(t, f.getDriver(f.syncTripAfterCancellation().DriverID).Online)
}

func TestQueuedStartDoesNotPrevailOverTheDriversOwnCancellation(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	start := f.queueCommand(trip, api.TripActionStart)
	f.applyAction(trip, api.TripActionCancel)

	assertCode(t, api.ErrorCodeInvalidTransition, f.tryCommand(trip, start))
}

func TestRepeatedStartDoesNotResumeATripThatTheOperatorClosed(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	start := f.queueCommand(trip, api.TripActionStart)
	expected := f.closeTrip(f.applyCommand(trip, start))

	assert.Equal(t, expected, f.applyCommand(trip, start))
}

func TestQueuedStartIsRejectedDuringAnotherTrip(t *testing.T) {
	f := newFixture(t)
	trip, start := f.cancelAfterQueuedStart()
	f.winTrip(trip.DriverID)

	assertCode(t, api.ErrorCodeTripActive, f.tryCommand(trip, start))
}

func TestQueuedStartWithdrawsBidsMadeSinceTheCancellation(t *testing.T) {
	f := newFixture(t)
	trip, start := f.cancelAfterQueuedStart()
	bid := f.bidOnNewRequest(trip.DriverID)

	f.applyCommand(trip, start)

	assert.Equal(t, api.BidStatusWithdrawn, f.getBidStatus(bid))
}

func TestQueuedStartReversesThePresenceExpiry(t *testing.T) {
	f := newFixture(t)
	trip, start := f.cancelAfterQueuedStart()
	f.expirePresenceAfter(10 * time.Minute)
	require.False(t, f.getDriver(trip.DriverID).Online)

	f.applyCommand(trip, start)

	assert.True(t, f.getDriver(trip.DriverID).Online)
}

func TestQueuedStartLeavesOfflineADriverWhoChoseToGoOffline(t *testing.T) {
	f := newFixture(t)
	trip, start := f.cancelAfterQueuedStart()
	f.goOffline(trip.DriverID)

	f.applyCommand(trip, start)

	assert.False(t, f.getDriver(trip.DriverID).Online)
}

func TestBlockedDriversQueuedStartResumesTheTrip(t *testing.T) {
	f := newFixture(t)
	trip, start := f.cancelAfterQueuedStart()
	f.blockDriver(trip.DriverID)

	assert.Equal(t, api.TripStateInProgress, f.applyCommand(trip, start).State)
}
