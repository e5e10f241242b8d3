package account_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/postgres/postgrestest"
)

const tripsPerRun = 250

func (f *fixture) createDriverWithTrips(tripCount int) uuid.UUID {
	f.t.Helper()
	driverID := f.createApprovedDriver()
	for range tripCount {
		dbtest.InsertTrip(f.t, f.pool, dbtest.Trip{DriverID: driverID})
	}
	return driverID
}

// deleteDriverWithQueuedTrip returns the ID of the only trip that the deletion left to the job.
func (f *fixture) deleteDriverWithQueuedTrip() string {
	f.t.Helper()
	require.NoError(f.t, f.DeleteAccount(f.t.Context(), f.createDriverWithTrips(tripsPerRun+1)))
	tripIDs := f.listTripIDsWithLocations()
	require.Len(f.t, tripIDs, 1)
	return tripIDs[0]
}

func (f *fixture) listTripIDsWithLocations() []string {
	f.t.Helper()
	return f.queryStrings("SELECT id::text FROM trips WHERE route_polyline <> ''")
}

func TestJobAnonymisesTheRestOfALongHistory(t *testing.T) {
	f := newFixture(t)
	f.deleteDriverWithQueuedTrip()

	require.NoError(t, f.AnonymiseQueuedTrips(t.Context()))

	assert.NotContains(t, f.dumpDatabase(), dbtest.Pickup.Label)
}

func TestJobLeavesTheTripsOfANewAccountWithTheSameNumber(t *testing.T) {
	f := newFixture(t)
	f.deleteDriverWithQueuedTrip()
	newTrip := f.createCompletedTrip(f.createApprovedDriver())

	require.NoError(t, f.AnonymiseQueuedTrips(t.Context()))

	assert.Equal(t, []string{newTrip.ID.String()}, f.listTripIDsWithLocations())
}

func TestJobSucceedsWithAnEmptyQueue(t *testing.T) {
	f := newFixture(t)

	assert.NoError(t, f.AnonymiseQueuedTrips(t.Context()))
}

func TestJobCompletesAnInterruptedDeletion(t *testing.T) {
	f := newFixture(t)
	trip := f.createCompletedTrip(f.createApprovedDriver())
	callCtx, cancelCall := context.WithCancel(t.Context())
	lock := postgrestest.LockRows(t, f.pool, "SELECT FROM trips WHERE id = $1 FOR UPDATE", trip.ID)
	lock.StartBlockedCalls(func() error { return f.DeleteAccount(callCtx, trip.DriverID) })
	cancelCall()
	lock.WaitForCalls()
	lock.ReleaseRows()
	require.Len(t, f.listTripIDsWithLocations(), 1)

	require.NoError(t, f.AnonymiseQueuedTrips(t.Context()))

	assert.NotContains(t, f.dumpDatabase(), trip.Pickup.Label)
}

func TestJobRemovesARouteThatAConcurrentCompletionWritesBack(t *testing.T) {
	f := newFixture(t)
	tripID := f.deleteDriverWithQueuedTrip()
	// The operator's completion holds this lock from reading the trip to saving it.
	lock := postgrestest.LockRows(t, f.pool, "SELECT FROM drivers FOR NO KEY UPDATE")
	lock.StartBlockedCalls(func() error { return f.AnonymiseQueuedTrips(t.Context()) })

	_, err := f.pool.Exec(t.Context(), "UPDATE trips SET route_polyline = 'AA' WHERE id = $1", tripID)
	require.NoError(t, err)
	lock.ReleaseRows()

	assert.Empty(t, f.listTripIDsWithLocations())
}
