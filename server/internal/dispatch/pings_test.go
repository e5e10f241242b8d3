package dispatch_test

import (
	"math"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

func convertToTimedLocation(ping api.Ping) *api.TimedLocation {
	return &api.TimedLocation{Lat: ping.Lat, Lng: ping.Lng, At: ping.At}
}

func TestTrackListsPingsInTimeOrder(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	expected := f.newDrivePings(trip, 100, 0)

	f.recordPings(trip.DriverID, expected[2], expected[1])
	f.recordPings(trip.DriverID, expected[0])

	assert.Equal(t, expected, f.listPings(trip))
}

func TestRepeatedPingsAreStoredOnce(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	expected := f.newDrivePings(trip, 100, 0)

	f.recordPings(trip.DriverID, expected[0], expected[0], expected[1])
	f.recordPings(trip.DriverID, expected...)

	assert.Equal(t, expected, f.listPings(trip))
}

func TestInvalidPingsAreSkippedWithoutTheirBatch(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	expected := f.newPing(&trip.ID, pickup)

	f.recordPings(trip.DriverID,
		f.newPing(&trip.ID, api.Location{Lat: 91, Lng: 80}),
		f.newPing(&trip.ID, api.Location{Lat: 7, Lng: math.NaN()}),
		api.Ping{TripID: &trip.ID, Lat: 7, Lng: 80, At: time.Time{}},
		api.Ping{TripID: &trip.ID, Lat: 7, Lng: 80, At: f.clock.Now().AddDate(0, 0, -91)},
		api.Ping{TripID: &trip.ID, Lat: 7, Lng: 80, At: f.clock.Now().Add(16 * time.Minute)},
		expected,
	)

	assert.Equal(t, []api.Ping{expected}, f.listPings(trip))
}

func TestNegativeSpeedIsStoredAsUnknown(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	ping := f.newPing(&trip.ID, pickup)
	ping.Speed = new(-1.0)

	f.recordPings(trip.DriverID, ping)

	assert.Nil(t, f.listPings(trip)[0].Speed)
}

func TestPingWithAnotherDriversTripIDOnlyMovesItsSender(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	senderID := f.addOnlineDriver()
	ping := f.newPing(&trip.ID, dropoff)

	f.recordPings(senderID, ping)

	assert.Empty(t, f.listPings(trip))
	assert.Equal(t, convertToTimedLocation(ping), f.getDriver(senderID).LastLocation)
}

func TestQueuedPingsOfACancelledTripAreStored(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	expected := f.newDrivePings(trip, 100, 0)
	f.cancelRequest(trip.RequestID)

	f.recordPings(trip.DriverID, expected...)

	assert.Equal(t, expected, f.listPings(trip))
}

func TestLastLocationNeverMovesBackInTime(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	older, newer := f.newPing(nil, pickup), f.newPing(nil, dropoff)

	f.recordPings(driverID, newer)
	f.recordPings(driverID, older)

	assert.Equal(t, convertToTimedLocation(newer), f.getDriver(driverID).LastLocation)
}

func TestInaccuratePingLeavesTheDriverInDispatch(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	expected := f.getDriver(driverID).LastLocation
	coarsePing := f.newPing(nil, locateFromPickup(9000))
	coarsePing.AccuracyM = new(3000.0)

	f.recordPings(driverID, coarsePing, f.newPing(nil, api.Location{}))

	assert.Equal(t, expected, f.getDriver(driverID).LastLocation)
	assert.NoError(t, f.tryBid(driverID, newBidBody(f.createRequest().ID)))
}

func TestPingDated1024WeeksEarlyGetsItsTrueTime(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	expected := f.newPing(&trip.ID, pickup)
	earlyPing := expected
	earlyPing.At = expected.At.AddDate(0, 0, -1024*7)

	f.recordPings(trip.DriverID, earlyPing)

	assert.Equal(t, []api.Ping{expected}, f.listPings(trip))
}

func TestPingWithAFutureTimeDoesNotHideLaterPings(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	future := f.newPing(nil, pickup)
	future.At = future.At.Add(10 * time.Minute)
	f.recordPings(driverID, future)
	later := f.newPing(nil, dropoff)

	f.recordPings(driverID, later)

	assert.Equal(t, convertToTimedLocation(later), f.getDriver(driverID).LastLocation)
}

func TestPingsOfAnUnregisteredAccountAreRejected(t *testing.T) {
	f := newFixture(t)

	err := f.service.RecordPings(t.Context(), uuid.New(), []api.Ping{f.newPing(nil, pickup)})

	assertCode(t, api.ErrorCodeDriverNotApproved, err)
}

func TestPingWhoseCommitFailsIsNotAcknowledged(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	// A trip's ID is never a driver's, and a deferred constraint is checked only by the commit.
	_, err := f.pool.Exec(t.Context(), "ALTER TABLE pings ADD FOREIGN KEY (trip_id) REFERENCES drivers INITIALLY DEFERRED")
	require.NoError(t, err)

	err = f.service.RecordPings(t.Context(), trip.DriverID, []api.Ping{f.newPing(&trip.ID, pickup)})

	assert.ErrorContains(t, err, "foreign key")
}
