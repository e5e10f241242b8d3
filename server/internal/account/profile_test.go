package account_test

import (
	"bytes"
	"image/jpeg"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
)

func (f *fixture) getPhotoWidth(driverID uuid.UUID) int {
	f.t.Helper()
	content, err := f.ReadPhoto(f.t.Context(), driverID)
	require.NoError(f.t, err)
	config, err := jpeg.DecodeConfig(bytes.NewReader(content))
	require.NoError(f.t, err)
	return config.Width
}

func TestUpdateProfileChangesOnlyName(t *testing.T) {
	f := newFixture(t)
	expected := f.registerDriver(number)
	expected.Name, expected.Version = "முகமது", 2

	actual, err := f.UpdateProfile(t.Context(), expected.ID, api.ProfileForm{Name: new(" முகமது ")})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Equal(t, 8, f.getPhotoWidth(expected.ID))
}

func TestUpdateProfileReplacesPhoto(t *testing.T) {
	f := newFixture(t)
	previous := f.registerDriver(number)

	actual, err := f.UpdateProfile(t.Context(), previous.ID, api.ProfileForm{Photo: new(f.newPhoto(16))})

	require.NoError(t, err)
	assert.NotEqual(t, previous.PhotoURL, actual.PhotoURL)
	assert.Equal(t, 16, f.getPhotoWidth(previous.ID))
	assert.Equal(t, 1, f.countPhotoFiles())
}

func TestUpdateProfileWithInvalidPhotoChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.requireDriver(f.createApprovedDriver())

	_, err := f.UpdateProfile(t.Context(), expected.ID, api.ProfileForm{Name: new("Nimal"), Photo: new(newUpload([]byte("text")))})

	assert.Equal(t, api.ErrorCodeInvalidPhoto, apperror.GetCode(err))
	assert.Equal(t, expected, f.requireDriver(expected.ID))
}

func TestUpdateProfilePublishesDriver(t *testing.T) {
	f := newFixture(t)

	expected, err := f.UpdateProfile(t.Context(), f.createApprovedDriver(), api.ProfileForm{Name: new("Nimal")})

	require.NoError(t, err)
	assert.Contains(t, f.publisher.ListPayloads(expected.ID, events.DriverUpdate), expected)
}

func TestUpdateProfileBeforeRegistrationStoresNoPhoto(t *testing.T) {
	f := newFixture(t)

	_, err := f.UpdateProfile(t.Context(), f.signIn(number), api.ProfileForm{Photo: new(f.newPhoto(8))})

	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(err))
	assert.Zero(t, f.countPhotoFiles())
}
