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

func TestTripDrivenWithoutSignalIsCompletedDespiteALaterCancellation(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	queue := []api.TripCommand{f.queueCommand(trip, api.TripActionArrive), f.queueCommand(trip, api.TripActionStart)}
	f.cancelRequest(trip.RequestID)
	f.clock.Advance(10 * time.Minute)
	queue = append(queue, f.queueCommand(trip, api.TripActionComplete))

	for _, command := range queue {
		f.applyCommand(trip, command)
	}

	actual := f.reloadTrip(trip)
	assert.Equal(t, api.TripStateCompleted, actual.State)
	assert.Equal(t, []int{50, 450}, []int{actual.CommissionLkr, actual.NetLkr})
	assert.Equal(t, api.RequestStatusAssigned, f.getRequestStatus(trip.RequestID))
}

func TestQueuedArrivalAloneLeavesTheTripCancelled(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	arrival := f.queueCommand(trip, api.TripActionArrive)
	f.cancelRequest(trip.RequestID)

	assert.Equal(t, api.TripStateCancelled, f.applyCommand(trip, arrival).State)
}

func TestQueuedStartPrevailsOverTheOperatorsCancellation(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	start := f.queueCommand(trip, api.TripActionStart)
	f.closeTrip(trip)

	assert.Equal(t, api.TripStateInProgress, f.applyCommand(trip, start).State)
}

func TestQueuedCompletionPrevailsOverTheOperatorsCancellation(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	completion := f.queueCommand(trip, api.TripActionComplete)
	f.closeTrip(trip)

	assert.Equal(t, api.TripStateCompleted, f.applyCommand(trip, completion).State)
}

func TestStartTimedAfterTheCancellationIsRefused(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	f.cancelRequest(trip.RequestID)
	f.clock.Advance(time.Second)

	assertCode(t, api.ErrorCodeInvalidTransition, f.tryCommand(trip, f.newCommand(trip, api.TripActionStart)))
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

func TestQueuedStartIsRefusedDuringAnotherTrip(t *testing.T) {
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
