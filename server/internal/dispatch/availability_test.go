package dispatch_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/postgres/postgrestest"
)

func TestGoOnlineStoresTheStatusAndLocation(t *testing.T) {
	f := newFixture(t)
	driverID := f.insertDriver(api.DriverStatusApproved)

	f.goOnline(driverID, pickup)

	actual := f.getDriver(driverID)
	assert.True(t, actual.Online)
	assert.Equal(t, &api.TimedLocation{Lat: pickup.Lat, Lng: pickup.Lng, At: f.clock.Now()}, actual.LastLocation)
}

func TestGoOnlinePublishesTheNextVersion(t *testing.T) {
	f := newFixture(t)
	before := f.getDriver(f.insertDriver(api.DriverStatusApproved))

	actual := f.goOnline(before.ID, pickup)

	assert.Equal(t, before.Version+1, actual.Version)
	assert.Equal(t, actual, f.getLastEvent(before.ID, events.DriverUpdate))
}

func TestGoOnlineRejectsADriverWhoIsNotApproved(t *testing.T) {
	f := newFixture(t)
	for status, expected := range map[api.DriverStatus]api.ErrorCode{
		api.DriverStatusPending:  api.ErrorCodeDriverNotApproved,
		api.DriverStatusRejected: api.ErrorCodeDriverNotApproved,
		api.DriverStatusBlocked:  api.ErrorCodeDriverBlocked,
	} {
		driverID := f.insertDriver(status)

		_, err := f.service.GoOnline(t.Context(), driverID, api.GoOnlineBody{Location: pickup})

		assertCode(t, expected, err)
		assert.False(t, f.getDriver(driverID).Online, status)
	}
}

func TestGoOnlineRejectsAnUnregisteredAccount(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.GoOnline(t.Context(), uuid.New(), api.GoOnlineBody{Location: pickup})

	assertCode(t, api.ErrorCodeDriverNotApproved, err)
}

func TestGoOfflineWithdrawsOpenBids(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	first, second := f.bidOnNewRequest(driverID), f.bidOnNewRequest(driverID)

	actual := f.goOffline(driverID)

	assert.False(t, actual.Online)
	assert.Equal(t, api.BidStatusWithdrawn, f.getBidStatus(first))
	assert.Equal(t, api.BidStatusWithdrawn, f.getBidStatus(second))
	assert.Len(t, f.publisher.ListPayloads(driverID, events.BidUpdate), 2)
}

func TestGoOfflineIsRejectedDuringATrip(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()

	_, err := f.service.GoOffline(t.Context(), trip.DriverID)

	assertCode(t, api.ErrorCodeTripActive, err)
	assert.True(t, f.getDriver(trip.DriverID).Online)
}

func TestGoOfflineIsIdempotent(t *testing.T) {
	f := newFixture(t)
	expected := f.goOffline(f.addOnlineDriver())

	assert.Equal(t, expected, f.goOffline(expected.ID))
}

func TestRunWithDriverOfflineWithdrawsBidsBeforeTheOperation(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	var actual db.Bid
	err := f.service.RunWithDriverOffline(t.Context(), bid.DriverID, func(ctx context.Context, queries *db.Queries) (err error) {
		actual, err = queries.GetBid(ctx, bid.ID)
		return err
	})

	require.NoError(t, err)
	assert.Equal(t, api.BidStatusWithdrawn, actual.Status)
	assert.False(t, f.getDriver(bid.DriverID).Online)
}

func failOperation(context.Context, *db.Queries) error {
	return assert.AnError
}

func TestRunWithDriverOfflineIsRejectedDuringATrip(t *testing.T) {
	f := newFixture(t)

	err := f.service.RunWithDriverOffline(t.Context(), f.addTrip().DriverID, failOperation)

	assertCode(t, api.ErrorCodeTripActive, err)
}

func TestRunWithDriverOfflineIsRejectedIfTheDriverGoesOnlineMeanwhile(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.insertAccount(driverID)
	lock := postgrestest.LockRows(t, f.pool, "SELECT FROM accounts FOR UPDATE")
	var actual error
	lock.StartBlockedCalls(func() error {
		actual = f.service.RunWithDriverOffline(t.Context(), driverID, failOperation)
		return nil
	})

	_, err := f.pool.Exec(t.Context(), "UPDATE drivers SET is_online = true")
	require.NoError(t, err)
	lock.ReleaseRows()

	assertCode(t, api.ErrorCodeInvalidTransition, actual)
}

func TestRunWithDriverOfflineRunsTheOperationOfAnUnregisteredAccount(t *testing.T) {
	f := newFixture(t)

	err := f.service.RunWithDriverOffline(t.Context(), uuid.New(), failOperation)

	assert.ErrorIs(t, err, assert.AnError)
}

func TestFailedTransactionStoresAndPublishesNothing(t *testing.T) {
	f := newFixture(t)
	driverID := f.bidOnNewRequest(f.addOnlineDriver()).DriverID
	expected := f.publisher.ListPayloads(driverID, events.DriverUpdate)
	_, err := f.pool.Exec(t.Context(), "ALTER TABLE bids ADD CHECK (status <> 'withdrawn')")
	require.NoError(t, err)

	_, err = f.service.GoOffline(t.Context(), driverID)

	require.ErrorContains(t, err, "check constraint")
	assert.True(t, f.getDriver(driverID).Online)
	assert.Equal(t, expected, f.publisher.ListPayloads(driverID, events.DriverUpdate))
}
