package dispatch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/events"
)

func TestDriverStaysOnlineFor60SecondsWithoutAPacket(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()

	f.expirePresenceAfter(60 * time.Second)

	assert.True(t, f.getDriver(driverID).Online)
}

func TestPresenceExpiresAfter60Seconds(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()

	f.expirePresenceAfter(61 * time.Second)

	actual := f.getLastEvent(driverID, events.DriverUpdate).(api.Driver)
	assert.False(t, actual.Online)
	assert.Equal(t, new(api.OfflineReasonConnectionLost), actual.OfflineReason)
}

func TestPresenceExpiryWithdrawsOpenBids(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	f.expirePresenceAfter(61 * time.Second)

	assert.Equal(t, api.BidStatusWithdrawn, f.getBidStatus(bid))
}

func TestHeartbeatsKeepAParkedDriverOnline(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()

	for range 24 {
		f.expirePresenceAfter(25 * time.Second)
		f.service.RecordPacket(driverID)
	}

	assert.True(t, f.getDriver(driverID).Online)
}

func TestPresenceDoesNotExpireDuringATrip(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()

	f.expirePresenceAfter(30 * time.Minute)

	assert.True(t, f.getDriver(trip.DriverID).Online)
}

func TestRestartGivesEveryDriverANew60Seconds(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.clock.Advance(10 * time.Minute)
	f.startService(f.router, f.publisher)

	f.expirePresenceAfter(60 * time.Second)

	assert.True(t, f.getDriver(driverID).Online)
}

func TestPresenceExpiresWithoutAnyPacketSinceTheRestart(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.startService(f.router, f.publisher)

	f.expirePresenceAfter(61 * time.Second)

	assert.False(t, f.getDriver(driverID).Online)
}

func TestGoOnlineRestartsThePresenceTimeout(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.expirePresenceAfter(61 * time.Second)

	f.goOnline(driverID, pickup)
	f.expirePresenceAfter(time.Second)

	assert.True(t, f.getDriver(driverID).Online)
}

func TestGoOnlineRemovesTheOfflineReason(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.expirePresenceAfter(61 * time.Second)

	assert.Nil(t, f.goOnline(driverID, pickup).OfflineReason)
}

func TestGoOfflineRemovesTheOfflineReason(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.expirePresenceAfter(61 * time.Second)

	assert.Nil(t, f.goOffline(driverID).OfflineReason)
}
