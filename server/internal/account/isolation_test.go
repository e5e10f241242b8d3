package account_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/postgres/postgrestest"
)

// startSlowDeletion starts a deletion that holds the driver's rows and waits to queue trip.
func (f *fixture) startSlowDeletion(trip api.Trip) *postgrestest.RowLock {
	lock := postgrestest.LockRows(f.t, f.pool, "INSERT INTO queued_anonymisations VALUES ($1, $2)", trip.DriverID, trip.ID)
	lock.StartBlockedCalls(func() error { return f.DeleteAccount(f.t.Context(), trip.DriverID) })
	return lock
}

func (f *fixture) sendLatePing(trip api.Trip) error {
	ping := api.Ping{TripID: &trip.ID, Lat: 7.37777, Lng: 80.6, At: f.clock.Now()}
	return f.dispatch.RecordPings(f.t.Context(), trip.DriverID, []api.Ping{ping})
}

func TestSlowDeletionWithRetryingCallsDelaysNoOtherDriver(t *testing.T) {
	f := newFixture(t)
	trip := f.createCompletedTrip(f.createApprovedDriver())
	otherDriver, err := f.dispatch.ApproveDriver(t.Context(), f.registerDriver(otherNumber).ID)
	require.NoError(t, err)
	var retries sync.WaitGroup
	defer retries.Wait()
	defer f.startSlowDeletion(trip).ReleaseRows()
	for range f.pool.Config().MaxConns {
		retries.Go(func() { _ = f.sendLatePing(trip) })
		retries.Go(func() { _, _ = f.UpdateProfile(t.Context(), trip.DriverID, api.ProfileForm{}) })
	}

	actual := f.createCompletedTrip(otherDriver.ID)

	assert.Equal(t, api.TripStateCompleted, actual.State)
}

func TestPingDuringADeletionStoresNoPosition(t *testing.T) {
	f := newFixture(t)
	trip := f.createCompletedTrip(f.createApprovedDriver())
	lock := f.startSlowDeletion(trip)
	var ping errgroup.Group

	ping.Go(func() error { return f.sendLatePing(trip) })
	lock.ReleaseRows()

	require.Equal(t, api.ErrorCodeDriverNotApproved, apperror.GetCode(ping.Wait()))
	assert.NotContains(t, f.dumpDatabase(), "7.37777")
}
