package dispatch_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
)

func (f *fixture) newMockedPings(pingCount int) []api.Ping {
	pings := make([]api.Ping, pingCount)
	for index := range pings {
		pings[index] = f.newPing(nil, pickup)
		pings[index].IsMocked = new(true)
	}
	return pings
}

func TestEmulatorBlocksIndefinitely(t *testing.T) {
	f := newFixture(t)
	driverID := f.insertDriver(api.DriverStatusApproved)

	_, err := f.service.GoOnline(t.Context(), driverID, api.GoOnlineBody{Integrity: api.DeviceIntegrity{IsEmulator: true}})

	assertCode(t, api.ErrorCodeDriverBlocked, err)
	actual := f.getDriver(driverID)
	assert.Equal(t, new(api.BlockKindDeviceIntegrity), actual.BlockKind)
	assert.Nil(t, actual.BlockedUntil)
}

func TestEmulatorLeavesAPendingDriverPending(t *testing.T) {
	f := newFixture(t)
	driverID := f.insertDriver(api.DriverStatusPending)

	_, err := f.service.GoOnline(t.Context(), driverID, api.GoOnlineBody{Integrity: api.DeviceIntegrity{IsEmulator: true}})

	assertCode(t, api.ErrorCodeDriverNotApproved, err)
}

func TestRootSignalIsStoredWithoutABlock(t *testing.T) {
	f := newFixture(t)
	driverID := f.insertDriver(api.DriverStatusApproved)

	_, err := f.service.GoOnline(t.Context(), driverID, api.GoOnlineBody{Integrity: api.DeviceIntegrity{IsRooted: true}})

	require.NoError(t, err)
	actual, err := db.New(f.pool).GetDriver(t.Context(), driverID)
	require.NoError(t, err)
	assert.True(t, actual.IsRooted)
	assert.True(t, actual.IsOnline)
}

func TestThreeMockedFixesInSeparateBatchesBlockIndefinitely(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()

	f.recordPings(driverID, f.newMockedPings(2)...)
	require.True(t, f.getDriver(driverID).Online)
	f.recordPings(driverID, f.newMockedPings(1)...)

	actual := f.getLastEvent(driverID, events.DriverUpdate).(api.Driver)
	assert.Equal(t, new(api.BlockKindDeviceIntegrity), actual.BlockKind)
	assert.Nil(t, actual.BlockedUntil)
}

func TestThreeMockedFixesBlockEvenIfAGenuineFixFollows(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()

	f.recordPings(driverID, append(f.newMockedPings(3), f.newPing(nil, pickup))...)

	assert.Equal(t, api.DriverStatusBlocked, f.getDriver(driverID).Status)
}

func TestGenuineFixResetsTheMockedFixCount(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()

	f.recordPings(driverID, slices.Concat(f.newMockedPings(2), []api.Ping{f.newPing(nil, pickup)}, f.newMockedPings(2))...)

	assert.Equal(t, api.DriverStatusApproved, f.getDriver(driverID).Status)
}

func TestRepeatedMockedFixCountsOnce(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	pings := f.newMockedPings(2)

	f.recordPings(driverID, pings...)
	f.recordPings(driverID, pings...)

	assert.Equal(t, api.DriverStatusApproved, f.getDriver(driverID).Status)
}

func TestMockedFixesFromBeforeAnUnblockDoNotCount(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.recordPings(driverID, f.newMockedPings(3)...)
	backlog := f.newMockedPings(3)
	f.unblockDriver(driverID)

	f.recordPings(driverID, backlog...)

	assert.Equal(t, api.DriverStatusApproved, f.getDriver(driverID).Status)
}

func TestIntegrityBlockReplacesATimedBlock(t *testing.T) {
	f := newFixture(t)
	driver := f.cancelTrips(f.addOnlineDriver(), 5)

	f.recordPings(driver.ID, f.newMockedPings(3)...)
	f.expireBlocksAfter(48 * time.Hour)

	assert.Equal(t, new(api.BlockKindDeviceIntegrity), f.getDriver(driver.ID).BlockKind)
}

func TestIntegrityBlockKeepsTheOperatorsBlock(t *testing.T) {
	f := newFixture(t)
	expected := f.blockDriver(f.addOnlineDriver())

	f.recordPings(expected.ID, f.newMockedPings(3)...)

	assert.Equal(t, expected.BlockReason, f.getDriver(expected.ID).BlockReason)
}

func TestLocationSpikesDoNotBlock(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()

	for range 3 {
		f.recordPings(driverID, f.newPing(nil, pickup), f.newPing(nil, dropoff))
	}

	assert.Equal(t, api.DriverStatusApproved, f.getDriver(driverID).Status)
}
