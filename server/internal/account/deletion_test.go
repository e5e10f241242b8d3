package account_test

import (
	"fmt"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/earnings"
	"akuhire/server/internal/events/eventstest"
)

const day = 24 * time.Hour

// dumpDatabase returns every value of every table as text.
func (f *fixture) dumpDatabase() string {
	f.t.Helper()
	var values []string
	for _, table := range f.queryStrings(`SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'`) {
		values = append(values, f.queryStrings(
			`SELECT field.value FROM `+table+` AS r, json_each_text(to_json(r)) AS field WHERE field.value IS NOT NULL`)...)
	}
	return strings.Join(values, "\n")
}

func (f *fixture) queryStrings(query string) []string {
	f.t.Helper()
	rows, err := f.pool.Query(f.t.Context(), query)
	require.NoError(f.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)
	return values
}

func (f *fixture) newEarningsService() *earnings.Service {
	return earnings.NewService(earnings.Dependencies{Pool: f.pool, Clock: f.clock, Publisher: eventstest.NewFakePublisher()})
}

func (f *fixture) recordPayment(driverID uuid.UUID, amountLkr int) {
	f.t.Helper()
	body := api.RecordPaymentBody{ID: uuid.New(), AmountLkr: amountLkr}
	_, err := f.newEarningsService().RecordPayment(f.t.Context(), driverID, body)
	require.NoError(f.t, err)
}

func (f *fixture) getFlagsOfNewRegistration() []api.ReviewFlag {
	f.t.Helper()
	return *f.requireDriver(f.registerDriver(number).ID).ReviewFlags
}

func TestDeleteLeavesPersonalDataInNoTableAndNoFile(t *testing.T) {
	f := newFixture(t)
	trip := f.createCompletedTrip(f.createApprovedDriver())
	_, err := f.dispatch.BlockDriver(t.Context(), trip.DriverID, "Complaint about speeding")
	require.NoError(t, err)
	personalData := []string{
		"Rifkan", "771234567", "QXZ", "speeding", trip.PassengerFirstName, trip.Pickup.Label, trip.Dropoff.Label,
		fmt.Sprint(trip.Pickup.Lat), fmt.Sprint(trip.Pickup.Lng), fmt.Sprint(trip.Dropoff.Lat), fmt.Sprint(trip.Dropoff.Lng),
		trip.RoutePolyline, "Blue gate",
	}
	dumpBefore := f.dumpDatabase()

	require.NoError(t, f.DeleteAccount(t.Context(), trip.DriverID))

	dumpAfter := f.dumpDatabase()
	for _, value := range personalData {
		require.Contains(t, dumpBefore, value)
		assert.NotContains(t, dumpAfter, value)
	}
	assert.Zero(t, f.countPhotoFiles())
}

func TestDeleteRemovesRejectionReason(t *testing.T) {
	f := newFixture(t)
	driver, err := f.dispatch.RejectDriver(t.Context(), f.registerDriver(number).ID, "Licence expired")
	require.NoError(t, err)

	require.NoError(t, f.DeleteAccount(t.Context(), driver.ID))

	assert.NotContains(t, f.dumpDatabase(), "Licence")
}

func TestDeleteKeepsAmountsAndTimestamps(t *testing.T) {
	const accountingQuery = `
		SELECT (fare_lkr, commission_lkr, net_lkr, accepted_at, started_at, ended_at)::text FROM trips
		UNION ALL SELECT (amount_lkr, created_at)::text FROM payments`
	f := newFixture(t)
	trip := f.createCompletedTrip(f.createApprovedDriver())
	f.recordPayment(trip.DriverID, 20)
	expected := f.queryStrings(accountingQuery)
	require.Len(t, expected, 2)

	require.NoError(t, f.DeleteAccount(t.Context(), trip.DriverID))

	assert.Equal(t, expected, f.queryStrings(accountingQuery))
}

func TestDeleteLeavesOtherDriversUnchanged(t *testing.T) {
	f := newFixture(t)
	expectedTrip := f.createCompletedTrip(f.createApprovedDriver())
	expectedDriver := f.requireDriver(expectedTrip.DriverID)

	require.NoError(t, f.DeleteAccount(t.Context(), f.registerDriver(otherNumber).ID))

	actualTrip, err := f.dispatch.GetTrip(t.Context(), expectedDriver.ID, expectedTrip.ID)
	require.NoError(t, err)
	assert.Equal(t, expectedTrip, actualTrip)
	assert.Equal(t, expectedDriver, f.requireDriver(expectedDriver.ID))
	assert.Equal(t, 8, f.getPhotoWidth(expectedDriver.ID))
}

func TestAnonymisedRequestStaysReadable(t *testing.T) {
	f := newFixture(t)
	trip := f.createCompletedTrip(f.createApprovedDriver())
	require.NoError(t, f.DeleteAccount(t.Context(), trip.DriverID))

	actual, err := f.dispatch.GetRequest(t.Context(), trip.RequestID)

	require.NoError(t, err)
	assert.Equal(t, trip.FareLkr, actual.Trip.FareLkr)
}

func TestLateRegistrationAfterDeletionIsRejected(t *testing.T) {
	f := newFixture(t)
	driverID := f.registerDriver(number).ID
	require.NoError(t, f.DeleteAccount(t.Context(), driverID))

	_, err := f.RegisterDriver(t.Context(), driverID, f.newForm())

	assert.Equal(t, api.ErrorCodeUnauthorized, apperror.GetCode(err))
}

func TestFailedPhotoDeletionIsRetried(t *testing.T) {
	f := newFixture(t)
	driverID := f.createApprovedDriver()
	// With a file at the directory's path, deleting a photo fails with ENOTDIR.
	movedDirectory := f.photoDirectory + "-moved"
	require.NoError(t, os.Rename(f.photoDirectory, movedDirectory))
	require.NoError(t, os.WriteFile(f.photoDirectory, nil, 0o600))
	require.NoError(t, f.DeleteAccount(t.Context(), driverID))
	require.NoError(t, os.Remove(f.photoDirectory))
	require.NoError(t, os.Rename(movedDirectory, f.photoDirectory))

	require.NoError(t, f.DeleteOrphanedPhotos(t.Context()))

	assert.Zero(t, f.countPhotoFiles())
}

func TestDeletionWithDebtFlagsNewRegistration(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DeleteAccount(t.Context(), f.createCompletedTrip(f.createApprovedDriver()).DriverID))

	f.clock.Advance(89 * day)
	require.NoError(t, f.DeleteExpiredPhoneHashes(t.Context()))

	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagDeletedWithBlockOrDebt}, f.getFlagsOfNewRegistration())
}

func TestDeletionWithBlockFlagsNewRegistration(t *testing.T) {
	f := newFixture(t)
	blocked, err := f.dispatch.BlockDriver(t.Context(), f.createApprovedDriver(), "Complaint")
	require.NoError(t, err)

	require.NoError(t, f.DeleteAccount(t.Context(), blocked.ID))

	assert.Equal(t, []api.ReviewFlag{api.ReviewFlagDeletedWithBlockOrDebt}, f.getFlagsOfNewRegistration())
}

func TestDeletionAfterATimedBlockFlagsNothing(t *testing.T) {
	f := newFixture(t)
	driverID := f.createApprovedDriver()
	_, err := f.pool.Exec(t.Context(), "UPDATE drivers SET status = 'blocked', block_kind = 'cancellations', blocked_until = $1", f.clock.Now())
	require.NoError(t, err)

	require.NoError(t, f.DeleteAccount(t.Context(), driverID))

	assert.Empty(t, f.getFlagsOfNewRegistration())
}

func TestDeletionWithPaidCommissionFlagsNothing(t *testing.T) {
	f := newFixture(t)
	trip := f.createCompletedTrip(f.createApprovedDriver())
	f.recordPayment(trip.DriverID, trip.CommissionLkr)

	require.NoError(t, f.DeleteAccount(t.Context(), trip.DriverID))

	assert.Empty(t, f.getFlagsOfNewRegistration())
}

func TestPhoneHashIsDeletedAfterNinetyDays(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DeleteAccount(t.Context(), f.createCompletedTrip(f.createApprovedDriver()).DriverID))
	phoneHash := fmt.Sprintf("%x", f.auth.HashPhone(number))
	require.Contains(t, f.dumpDatabase(), phoneHash)

	f.clock.Advance(90 * day)
	require.NoError(t, f.DeleteExpiredPhoneHashes(t.Context()))

	assert.NotContains(t, f.dumpDatabase(), phoneHash)
}

func TestDeletionDuringAResubmissionDoesNotDeadlock(t *testing.T) {
	f := newFixture(t)
	for range 30 {
		driverID, form := f.registerDriver(number).ID, f.newForm()
		resubmissionErrs := make(chan error)
		go func() {
			_, err := f.RegisterDriver(t.Context(), driverID, form)
			resubmissionErrs <- err
		}()

		assert.NoError(t, f.DeleteAccount(t.Context(), driverID))

		if err := <-resubmissionErrs; err != nil {
			require.Equal(t, api.ErrorCodeUnauthorized, apperror.GetCode(err), "%v", err)
		}
	}
}
