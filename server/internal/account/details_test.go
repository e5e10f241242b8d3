package account_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
)

var (
	platePatch = api.DriverPatch{Plate: new("ncp qa 1234")}
	bikePatch  = api.DriverPatch{VehicleType: new(api.VehicleTypeBike)}
	phonePatch = api.DriverPatch{Phone: new(otherNumber)}
)

func (f *fixture) patchDriver(driverID uuid.UUID, patch api.DriverPatch) api.Driver {
	f.t.Helper()
	driver, err := f.UpdateDriver(f.t.Context(), driverID, patch)
	require.NoError(f.t, err)
	return driver
}

func (f *fixture) listOpenBids(driverID uuid.UUID) []api.Bid {
	f.t.Helper()
	snapshot, err := f.dispatch.GetSnapshot(f.t.Context(), driverID)
	require.NoError(f.t, err)
	return snapshot.OpenBids
}

func (f *fixture) getSessionEndReason(accountID uuid.UUID) *api.SessionEndReason {
	f.t.Helper()
	var apiErr *apperror.Error
	require.ErrorAs(f.t, f.authenticateDriver(accountID), &apiErr)
	return apiErr.SessionEndReason
}

func TestNewPlateIsPublished(t *testing.T) {
	f := newFixture(t)

	expected := f.patchDriver(f.createApprovedDriver(), platePatch)

	expected.ReviewFlags = nil
	assert.Equal(t, "NC QA-1234", expected.Plate)
	assert.Contains(t, f.publisher.ListPayloads(expected.ID, events.DriverUpdate), expected)
}

func TestNewPlateKeepsTheSessionAndBids(t *testing.T) {
	f := newFixture(t)
	driverID := f.createOpenBid(f.createApprovedDriver()).DriverID

	f.patchDriver(driverID, platePatch)

	require.NoError(t, f.authenticateDriver(driverID))
	assert.Len(t, f.listOpenBids(driverID), 1)
}

func TestNewVehicleTypeWithdrawsBids(t *testing.T) {
	f := newFixture(t)
	driverID := f.createOpenBid(f.createApprovedDriver()).DriverID

	actual := f.patchDriver(driverID, bikePatch)

	assert.True(t, actual.Online)
	assert.Empty(t, f.listOpenBids(driverID))
}

func TestNewVehicleTypeReplacesTheCachedOne(t *testing.T) {
	f := newFixture(t)
	driverID := f.createApprovedDriver()
	_, err := f.GetVehicleType(t.Context(), driverID)
	require.NoError(t, err)

	f.patchDriver(driverID, bikePatch)

	actual, err := f.GetVehicleType(t.Context(), driverID)
	require.NoError(t, err)
	assert.Equal(t, api.VehicleTypeBike, actual)
}

func TestNewPhoneEndsTheSession(t *testing.T) {
	f := newFixture(t)
	driverID := f.createOpenBid(f.createApprovedDriver()).DriverID

	actual := f.patchDriver(driverID, phonePatch)

	assert.False(t, actual.Online)
	assert.Equal(t, []uuid.UUID{driverID}, f.disconnectedIDs)
	assert.Equal(t, new(api.SessionEndReasonPhoneChanged), f.getSessionEndReason(driverID))
}

func TestOnlyTheNewPhoneSignsInToTheAccount(t *testing.T) {
	f := newFixture(t)
	driverID := f.createApprovedDriver()

	f.patchDriver(driverID, phonePatch)

	assert.Equal(t, driverID, f.signIn(otherNumber))
	assert.NotEqual(t, driverID, f.signIn(number))
}

func TestNewPhoneReplacesItsUnregisteredAccount(t *testing.T) {
	f := newFixture(t)
	driverID, unregisteredID := f.createApprovedDriver(), f.signIn(otherNumber)

	f.patchDriver(driverID, phonePatch)

	assert.Equal(t, new(api.SessionEndReasonPhoneChanged), f.getSessionEndReason(unregisteredID))
	assert.Equal(t, driverID, f.signIn(otherNumber))
}

func TestRejectedPatchChangesNothing(t *testing.T) {
	f := newFixture(t)
	otherDriverID := f.registerDriver(otherNumber).ID
	expected := f.requireDriver(f.createOpenBid(f.createApprovedDriver()).DriverID)

	for expectedCode, patch := range map[api.ErrorCode]api.DriverPatch{
		api.ErrorCodeAlreadyRegistered: {Plate: platePatch.Plate, Phone: new(otherNumber)},
		api.ErrorCodeLandlinePhone:     {Plate: platePatch.Plate, Phone: new("081 230 1234")},
		api.ErrorCodeInvalidPlate:      {Plate: new("QA-12"), Phone: new("076 000 0001")},
	} {
		_, err := f.UpdateDriver(t.Context(), expected.ID, patch)

		assert.Equal(t, expectedCode, apperror.GetCode(err))
		assert.Equal(t, expected, f.requireDriver(expected.ID))
	}
	assert.Empty(t, f.disconnectedIDs)
	assert.NoError(t, f.authenticateDriver(otherDriverID))
}

func TestDetailsCannotChangeDuringATrip(t *testing.T) {
	f := newFixture(t)
	expected := f.requireDriver(f.createActiveTrip(f.createApprovedDriver()).DriverID)

	for _, patch := range []api.DriverPatch{platePatch, bikePatch, phonePatch} {
		_, err := f.UpdateDriver(t.Context(), expected.ID, patch)

		assert.Equal(t, api.ErrorCodeTripActive, apperror.GetCode(err))
		assert.Equal(t, expected, f.requireDriver(expected.ID))
	}
	assert.Empty(t, f.disconnectedIDs)
}

func TestRepeatedPatchKeepsTheNewSession(t *testing.T) {
	f := newFixture(t)
	expected := f.patchDriver(f.createApprovedDriver(), phonePatch)
	f.signIn(otherNumber)

	actual := f.patchDriver(expected.ID, phonePatch)

	assert.Equal(t, expected, actual)
	assert.NoError(t, f.authenticateDriver(expected.ID))
}

func TestChangeRecordsThePreviousDetails(t *testing.T) {
	f := newFixture(t)
	driverID := f.patchDriver(f.createApprovedDriver(), phonePatch).ID

	actual, err := f.ListDriverChanges(t.Context(), driverID)

	require.NoError(t, err)
	assert.Equal(t, []api.DriverChange{{
		ChangedAt: f.clock.Now(), PreviousPhone: number, PreviousPlate: "CP QXZ-4821", PreviousVehicleType: api.VehicleTypeTuk,
	}}, actual.Changes)
}

func TestDeletionRemovesThePreviousDetails(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.DeleteAccount(t.Context(), f.patchDriver(f.createApprovedDriver(), phonePatch).ID))

	var rowCount int
	require.NoError(t, f.pool.QueryRow(t.Context(), "SELECT count(*) FROM driver_changes").Scan(&rowCount))
	assert.Zero(t, rowCount)
}

func TestUnregisteredAccountHasNoDetailsToChange(t *testing.T) {
	f := newFixture(t)

	_, err := f.UpdateDriver(t.Context(), f.signIn(number), platePatch)

	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(err))
}
