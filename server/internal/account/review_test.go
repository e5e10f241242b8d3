package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

func TestSamePlateInAnotherProvinceFlagsBothDrivers(t *testing.T) {
	f := newFixture(t)
	first, form := f.registerDriver(number), f.newForm()
	form.Plate = "wp qxz 4821"

	second, err := f.RegisterDriver(t.Context(), f.signIn(otherNumber), form)

	require.NoError(t, err)
	expected := &[]api.ReviewFlag{api.ReviewFlagDuplicatePlate}
	assert.Equal(t, expected, f.requireDriver(first.ID).ReviewFlags)
	assert.Equal(t, expected, f.requireDriver(second.ID).ReviewFlags)
}

func TestRootedDeviceIsFlagged(t *testing.T) {
	f := newFixture(t)
	body := api.GoOnlineBody{Location: pickupLocation, Integrity: api.DeviceIntegrity{IsRooted: true}}

	driver, err := f.dispatch.GoOnline(t.Context(), f.createApprovedDriver(), body)

	require.NoError(t, err)
	assert.Equal(t, &[]api.ReviewFlag{api.ReviewFlagRootedDevice}, f.requireDriver(driver.ID).ReviewFlags)
}

func TestListDriversFiltersByStatus(t *testing.T) {
	f := newFixture(t)
	f.createApprovedDriver()
	expected := f.requireDriver(f.registerDriver(otherNumber).ID)

	actual, err := f.ListDrivers(t.Context(), api.ListDriversParams{Status: new(api.DriverStatusPending)})

	require.NoError(t, err)
	assert.Equal(t, api.DriverPage{Drivers: []api.Driver{expected}}, actual)
}

func TestListDriversPagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	older := f.registerDriver(number)
	f.clock.Advance(time.Minute)
	newer := f.registerDriver(otherNumber)

	firstPage, err := f.ListDrivers(t.Context(), api.ListDriversParams{Limit: new(1)})
	require.NoError(t, err)
	lastPage, err := f.ListDrivers(t.Context(), api.ListDriversParams{Limit: new(1), Cursor: firstPage.NextCursor})
	require.NoError(t, err)

	assert.Equal(t, []api.Driver{f.requireDriver(newer.ID)}, firstPage.Drivers)
	assert.Equal(t, api.DriverPage{Drivers: []api.Driver{f.requireDriver(older.ID)}}, lastPage)
}

func TestListDriversOmitsDeletedDrivers(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DeleteAccount(t.Context(), f.createApprovedDriver()))

	actual, err := f.ListDrivers(t.Context(), api.ListDriversParams{})

	require.NoError(t, err)
	assert.Equal(t, []api.Driver{}, actual.Drivers)
}
