package dispatch_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/postgres/postgrestest"
)

// These tests keep one driver's rows locked while other drivers work. Work that waits for those rows,
// directly or behind a blocked call, causes a lock_timeout error.

// lockDriverRows uses FOR UPDATE, which also blocks the check of a foreign key.
func (f *fixture) lockDriverRows(driverID uuid.UUID) *postgrestest.RowLock {
	return postgrestest.LockRows(f.t, f.pool,
		"SELECT FROM drivers JOIN driver_locations ON driver_id = id WHERE id = $1 FOR UPDATE", driverID)
}

func (f *fixture) assertAnotherDriverCompletesATrip() {
	trip := f.addStartedTrip()
	f.recordPings(trip.DriverID, f.newPing(&trip.ID, pickup))
	assert.Equal(f.t, api.TripStateCompleted, f.applyAction(trip, api.TripActionComplete).State)
}

func TestCallThatWaitsForItsDriverDelaysNoOtherDriver(t *testing.T) {
	t.Parallel()
	for name, prepareCall := range map[string]func(*fixture, uuid.UUID) func() error{
		"going online": (*fixture).prepareGoOnline,
		"ping": func(f *fixture, driverID uuid.UUID) func() error {
			return f.preparePing(driverID, f.newPing(nil, pickup))
		},
		"bid": func(f *fixture, driverID uuid.UUID) func() error {
			return f.prepareBid(driverID, newBidBody(f.createRequest().ID))
		},
		"acceptance": func(f *fixture, driverID uuid.UUID) func() error {
			return f.prepareAcceptance(f.bidOnNewRequest(driverID))
		},
		"trip command": func(f *fixture, driverID uuid.UUID) func() error {
			return f.prepareCommand(f.winTrip(driverID), api.TripActionArrive)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			driverID := f.addOnlineDriver()
			call := prepareCall(f, driverID)
			lock := f.lockDriverRows(driverID)
			defer lock.ReleaseRows()

			lock.StartBlockedCalls(call)

			f.assertAnotherDriverCompletesATrip()
		})
	}
}

func TestGoingOnlineDuringASlowPingBatchDelaysNoOtherDriver(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	lock := postgrestest.LockRows(t, f.pool, "SELECT FROM driver_locations FOR NO KEY UPDATE")
	defer lock.ReleaseRows()

	lock.StartBlockedCalls(f.prepareGoOnline(driverID))

	f.assertAnotherDriverCompletesATrip()
}

func TestRetriesOfALockedDriverDoNotExhaustThePool(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	calls := []func() error{
		f.preparePing(trip.DriverID, f.newPing(nil, pickup)), f.prepareGoOnline(trip.DriverID), f.prepareOperatorCompletion(trip),
	}
	lock := f.lockDriverRows(trip.DriverID)
	defer lock.ReleaseRows()

	lock.StartBlockedCalls(slices.Repeat(calls, int(f.pool.Config().MaxConns))...)

	f.assertAnotherDriverCompletesATrip()
}

func TestPingDoesNotWaitForTheDriversRow(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	expected := f.newDrivePings(trip, 100, 0)
	defer postgrestest.LockRows(t, f.pool, "SELECT FROM drivers FOR UPDATE").ReleaseRows()

	f.recordPings(trip.DriverID, expected...)

	assert.Equal(t, expected, f.listPings(trip))
}

func TestPingDoesNotWaitForTheDispatchLock(t *testing.T) {
	f := newFixture(t)
	trip, request := f.addTrip(), f.createRequest()
	lock := postgrestest.LockRows(t, f.pool, "SELECT FROM requests WHERE id = $1 FOR UPDATE", request.ID)
	defer lock.ReleaseRows()
	lock.StartBlockedCalls(func() error { return f.service.CancelRequest(t.Context(), request.ID) })

	f.recordPings(trip.DriverID, f.newPing(&trip.ID, pickup))

	assert.Len(t, f.listPings(trip), 1)
}

func TestClosingARequestDoesNotWaitForARecipient(t *testing.T) {
	f := newFixture(t)
	recipientID := f.addOnlineDriver()
	defer f.lockDriverRows(recipientID).ReleaseRows()
	f.createRequest()

	f.expireRequestsAfter(90 * time.Second)

	assert.Equal(t, 1, f.getDriver(recipientID).DeclineStreak)
}

func TestAcceptanceDoesNotWaitForARivalBidder(t *testing.T) {
	f := newFixture(t)
	rivalID, winnerID := f.addOnlineDriver(), f.addOnlineDriver()
	rivalBid := f.bidOnNewRequest(rivalID)
	defer f.lockDriverRows(rivalID).ReleaseRows()

	f.acceptBid(f.createBid(winnerID, rivalBid.RequestID))

	assert.Equal(t, api.BidStatusLost, f.getBidStatus(rivalBid))
}

func TestPassengerCancellationDoesNotWaitForTheDriver(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	defer f.lockDriverRows(trip.DriverID).ReleaseRows()

	f.cancelRequest(trip.RequestID)

	assert.Equal(t, api.TripStateCancelled, f.reloadTrip(trip).State)
}

func TestPresenceSweepSkipsALockedDriver(t *testing.T) {
	f := newFixture(t)
	lockedID, otherID := f.addOnlineDriver(), f.addOnlineDriver()
	defer f.lockDriverRows(lockedID).ReleaseRows()

	f.expirePresenceAfter(61 * time.Second)

	assert.False(t, f.getDriver(otherID).Online)
}

func TestBlockSweepSkipsALockedDriver(t *testing.T) {
	f := newFixture(t)
	locked, other := f.cancelTrips(f.addOnlineDriver(), 5), f.cancelTrips(f.addOnlineDriver(), 5)
	defer f.lockDriverRows(locked.ID).ReleaseRows()

	f.expireBlocksAfter(24 * time.Hour)

	assert.Equal(t, api.DriverStatusApproved, f.getDriver(other.ID).Status)
}
