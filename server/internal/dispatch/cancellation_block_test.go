package dispatch_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/events"
)

// cancelTrips makes the driver win and cancel tripCount trips, a minute apart.
func (f *fixture) cancelTrips(driverID uuid.UUID, tripCount int) api.Driver {
	for range tripCount {
		f.clock.Advance(time.Minute)
		f.applyAction(f.winTrip(driverID), api.TripActionCancel)
	}
	return f.getDriver(driverID)
}

func (f *fixture) expireBlocksAfter(duration time.Duration) {
	f.clock.Advance(duration)
	require.NoError(f.t, f.service.ExpireBlocks(f.t.Context()))
}

func TestFourCancellationsAreCountedWithoutABlock(t *testing.T) {
	f := newFixture(t)

	driver := f.cancelTrips(f.addOnlineDriver(), 4)

	actual := f.getLastEvent(driver.ID, events.DriverUpdate).(api.Driver)
	assert.Len(t, actual.CancellationTimes, 4)
	assert.True(t, actual.Online)
}

func TestFifthCancellationBlocksFor24Hours(t *testing.T) {
	f := newFixture(t)

	actual := f.cancelTrips(f.addOnlineDriver(), 5)

	assert.Equal(t, api.DriverStatusBlocked, actual.Status)
	assert.Equal(t, new(api.BlockKindCancellations), actual.BlockKind)
	assert.Equal(t, new(f.clock.Now().Add(24*time.Hour)), actual.BlockedUntil)
	assert.False(t, actual.Online)
	assert.Equal(t, actual, f.getLastEvent(actual.ID, events.DriverUpdate))
}

func TestCancellationThatBlocksOffersNoOpenRequest(t *testing.T) {
	f := newFixture(t)
	trip := f.winTrip(f.cancelTrips(f.addOnlineDriver(), 4).ID)
	f.createRequest()

	f.applyAction(trip, api.TripActionCancel)

	assert.Empty(t, f.publisher.ListPayloads(trip.DriverID, events.OpenRequestsUpdate))
}

func TestCancellationStopsCountingAfter24Hours(t *testing.T) {
	f := newFixture(t)
	driver := f.cancelTrips(f.addOnlineDriver(), 4)
	f.clock.Set(driver.CancellationTimes[0].Add(24 * time.Hour))

	f.applyAction(f.winTrip(driver.ID), api.TripActionCancel)

	assert.Len(t, f.getDriver(driver.ID).CancellationTimes, 4)
}

func TestQueuedCancellationCountsAtTheTimeAtWhichItWasGiven(t *testing.T) {
	f := newFixture(t)
	trip := f.winTrip(f.cancelTrips(f.addOnlineDriver(), 4).ID)
	command := f.newCommand(trip, api.TripActionCancel)
	f.clock.Advance(25 * time.Hour)

	f.applyCommand(trip, command)

	assert.Equal(t, api.DriverStatusBlocked, f.getDriver(trip.DriverID).Status)
}

func TestNoShowCountsAsACancellation(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()

	f.applyCommand(trip, f.newNoShowAfter(5*time.Minute, trip))

	assert.Len(t, f.getDriver(trip.DriverID).CancellationTimes, 1)
}

func TestRepeatedCancellationCountsOnce(t *testing.T) {
	f := newFixture(t)
	trip := f.applyAction(f.addTrip(), api.TripActionCancel)

	f.applyAction(trip, api.TripActionCancel)

	assert.Len(t, f.getDriver(trip.DriverID).CancellationTimes, 1)
}

func TestTripThatThePassengerCancelledFirstDoesNotCount(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	f.cancelRequest(trip.RequestID)

	f.applyAction(trip, api.TripActionCancel)

	assert.Empty(t, f.getDriver(trip.DriverID).CancellationTimes)
}

func TestTripThatTheOperatorClosedDoesNotCount(t *testing.T) {
	f := newFixture(t)

	trip := f.closeTrip(f.addTrip())

	assert.Empty(t, f.getDriver(trip.DriverID).CancellationTimes)
}

func TestCancellationsBeforeTheLatestBlockDoNotCountAgain(t *testing.T) {
	f := newFixture(t)
	driver := f.cancelTrips(f.addOnlineDriver(), 5)
	f.unblockDriver(driver.ID)
	f.goOnline(driver.ID, pickup)

	assert.Len(t, f.cancelTrips(driver.ID, 1).CancellationTimes, 1)
}

func TestQueuedCancellationFromBeforeTheLatestBlockDoesNotCount(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	command := f.queueCommand(trip, api.TripActionCancel)
	f.blockDriver(trip.DriverID)

	f.applyCommand(trip, command)

	assert.Empty(t, f.getDriver(trip.DriverID).CancellationTimes)
}

func TestTimedBlockLastsUntilItsEndTime(t *testing.T) {
	f := newFixture(t)
	driver := f.cancelTrips(f.addOnlineDriver(), 5)

	f.expireBlocksAfter(24*time.Hour - time.Second)

	assert.Equal(t, api.DriverStatusBlocked, f.getDriver(driver.ID).Status)
}

func TestTimedBlockExpiresAtItsEndTime(t *testing.T) {
	f := newFixture(t)
	driver := f.cancelTrips(f.addOnlineDriver(), 5)

	f.expireBlocksAfter(24 * time.Hour)

	actual := f.getLastEvent(driver.ID, events.DriverUpdate).(api.Driver)
	assert.Equal(t, api.DriverStatusApproved, actual.Status)
	assert.Nil(t, actual.BlockedUntil)
}

func TestGoOnlineRemovesABlockPastItsEndTime(t *testing.T) {
	f := newFixture(t)
	driver := f.cancelTrips(f.addOnlineDriver(), 5)
	f.clock.Set(*driver.BlockedUntil)

	assert.True(t, f.goOnline(driver.ID, pickup).Online)
}

func TestExpiryOfATimedBlockKeepsALaterIndefiniteBlock(t *testing.T) {
	f := newFixture(t)
	expected := f.blockDriver(f.cancelTrips(f.addOnlineDriver(), 5).ID)

	f.expireBlocksAfter(48 * time.Hour)

	assert.Equal(t, expected, f.getDriver(expected.ID))
}
