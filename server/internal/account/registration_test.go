package account_test

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/photo"
	"akuhire/server/internal/vectortest"
)

func TestRegisterCreatesPendingDriver(t *testing.T) {
	f := newFixture(t)
	accountID := f.signIn(number)

	actual, err := f.RegisterDriver(t.Context(), accountID, f.newForm())

	require.NoError(t, err)
	expected := api.Driver{
		ID: accountID, Phone: number, Name: "Mohamed Rifkan", VehicleType: api.VehicleTypeTuk, Plate: "CP QXZ-4821",
		PhotoURL: actual.PhotoURL, Status: api.DriverStatusPending, CancellationTimes: []time.Time{},
		SubmittedAt: f.clock.Now(), Version: 1,
	}
	assert.Equal(t, expected, actual)
}

func TestRegisterStoresCanonicalPlateForEverySpelling(t *testing.T) {
	f := newFixture(t)
	accountID, form := f.signIn(number), f.newForm()

	for _, spelling := range vectortest.LoadVectors[vectortest.Spelling](t, "plates.json") {
		form.Plate = spelling.Input
		actual, err := f.RegisterDriver(t.Context(), accountID, form)

		assert.Equal(t, spelling.Expected, actual.Plate, spelling.Input)
		assert.Equal(t, spelling.ErrorCode, apperror.GetCode(err), spelling.Input)
	}
}

func TestRegisterRejectsInvalidFieldAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	accountID := f.signIn(number)
	changes := map[api.ErrorCode]func(*api.RegistrationForm){
		api.ErrorCodeInvalidName:   func(form *api.RegistrationForm) { form.Name = " " },
		api.ErrorCodeInvalidValue:  func(form *api.RegistrationForm) { form.VehicleType = "van" },
		api.ErrorCodeInvalidPlate:  func(form *api.RegistrationForm) { form.Plate = "1234" },
		api.ErrorCodeInvalidPhoto:  func(form *api.RegistrationForm) { form.Photo = new(newUpload([]byte("text"))) },
		api.ErrorCodePhotoTooLarge: func(form *api.RegistrationForm) { form.Photo = new(newUpload(make([]byte, photo.MaxBytes+1))) },
	}

	for expected, change := range changes {
		form := f.newForm()
		change(&form)
		_, err := f.RegisterDriver(t.Context(), accountID, form)
		assert.Equal(t, expected, apperror.GetCode(err))
	}

	_, err := f.GetDriver(t.Context(), accountID)
	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(err))
	assert.Zero(t, f.countPhotoFiles())
}

func TestRegisterRollsBackWhenPhotoCannotBeWritten(t *testing.T) {
	f := newFixture(t)
	accountID := f.signIn(number)
	require.NoError(t, os.Remove(f.photoDirectory))

	_, err := f.RegisterDriver(t.Context(), accountID, f.newForm())

	require.ErrorIs(t, err, os.ErrNotExist)
	_, err = f.GetDriver(t.Context(), accountID)
	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(err))
}

func TestResubmissionReturnsRejectedDriverToPending(t *testing.T) {
	f := newFixture(t)
	rejected, err := f.dispatch.RejectDriver(t.Context(), f.registerDriver(number).ID, "Blurred photo")
	require.NoError(t, err)

	actual, err := f.RegisterDriver(t.Context(), rejected.ID, f.newForm())

	require.NoError(t, err)
	assert.Equal(t, api.DriverStatusPending, actual.Status)
	assert.Nil(t, actual.RejectionReason)
	assert.Greater(t, actual.Version, rejected.Version)
}

func TestConcurrentSubmissionsLeaveOnePhoto(t *testing.T) {
	f := newFixture(t)
	accountID, form := f.signIn(number), f.newForm()

	var group errgroup.Group
	for range 6 {
		group.Go(func() error {
			_, err := f.RegisterDriver(t.Context(), accountID, form)
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 1, f.countPhotoFiles())
	assert.Equal(t, 8, f.getPhotoWidth(accountID))
}

func TestApprovedDriverCannotResubmit(t *testing.T) {
	f := newFixture(t)

	_, err := f.RegisterDriver(t.Context(), f.createApprovedDriver(), f.newForm())

	assert.Equal(t, api.ErrorCodeAlreadyRegistered, apperror.GetCode(err))
	assert.Equal(t, 1, f.countPhotoFiles())
}

func TestBlockedDriverCannotResubmit(t *testing.T) {
	f := newFixture(t)
	blocked, err := f.dispatch.BlockDriver(t.Context(), f.createApprovedDriver(), "Complaint")
	require.NoError(t, err)

	_, err = f.RegisterDriver(t.Context(), blocked.ID, f.newForm())

	assert.Equal(t, api.ErrorCodeAlreadyRegistered, apperror.GetCode(err))
}

func TestResubmissionChangesTheVehicleTypeOfRoutes(t *testing.T) {
	f := newFixture(t)
	driverID, form := f.registerDriver(number).ID, f.newForm()
	_, err := f.GetVehicleType(t.Context(), driverID)
	require.NoError(t, err)
	form.VehicleType = api.VehicleTypeBike
	_, err = f.RegisterDriver(t.Context(), driverID, form)
	require.NoError(t, err)

	actual, err := f.GetVehicleType(t.Context(), driverID)

	require.NoError(t, err)
	assert.Equal(t, api.VehicleTypeBike, actual)
}

func TestFirstRegistrationNeedsAPhoto(t *testing.T) {
	f := newFixture(t)
	form := f.newForm()
	form.Photo = nil

	_, err := f.RegisterDriver(t.Context(), f.signIn(number), form)

	assert.Equal(t, api.ErrorCodeInvalidPhoto, apperror.GetCode(err))
}

func TestResubmissionWithoutAPhotoKeepsTheStoredOne(t *testing.T) {
	f := newFixture(t)
	previous, form := f.registerDriver(number), f.newForm()
	form.Plate, form.Photo = "QA-1234", nil

	actual, err := f.RegisterDriver(t.Context(), previous.ID, form)

	require.NoError(t, err)
	assert.Equal(t, "QA-1234", actual.Plate)
	assert.Equal(t, 8, f.getPhotoWidth(previous.ID))
}
