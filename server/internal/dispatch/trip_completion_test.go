package dispatch_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

func TestCompletedTripHasTheFareBreakdown(t *testing.T) {
	f := newFixture(t)

	actual := f.addCompletedTrip()

	assert.Equal(t, []int{500, 50, 450}, []int{actual.FareLkr, actual.CommissionLkr, actual.NetLkr})
}

func TestEndedTripHasNoContactPhone(t *testing.T) {
	f := newFixture(t)

	assert.Nil(t, f.addCompletedTrip().ContactPhone)
	assert.Nil(t, f.applyAction(f.addTrip(), api.TripActionCancel).ContactPhone)
}

func TestQueuedCompletionKeepsTheTimeAtWhichItWasGiven(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	f.clock.Advance(12 * time.Minute)
	command := f.newCommand(trip, api.TripActionComplete)
	f.clock.Advance(30 * time.Minute)

	actual := f.applyCommand(trip, command)

	assert.Equal(t, &command.At, actual.Timestamps.Completed)
	assert.Equal(t, 12.0, actual.DurationMin)
}

func TestCompletionWithoutPingsKeepsTheEstimates(t *testing.T) {
	f := newFixture(t)
	f.router.SetError(assert.AnError)
	expected := f.addStartedTrip()

	actual := f.applyAction(expected, api.TripActionComplete)

	assert.Equal(t, expected.DistanceKm, actual.DistanceKm)
	assert.Equal(t, expected.PickupDistanceKm, actual.PickupDistanceKm)
	assert.Equal(t, expected.RoutePolyline, actual.RoutePolyline)
}

func TestCompletionMeasuresEachLegFromItsOwnPings(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	f.recordPings(trip.DriverID, f.newDrivePings(trip, 1000, 0)...)
	f.applyAction(trip, api.TripActionArrive)
	f.applyAction(trip, api.TripActionStart)
	f.recordPings(trip.DriverID, f.newDrivePings(trip, 0, 2000)...)

	actual := f.applyAction(trip, api.TripActionComplete)

	assert.InDelta(t, 1, actual.PickupDistanceKm, 0.02)
	assert.InDelta(t, 2, actual.DistanceKm, 0.02)
	path, err := geo.DecodePolyline(actual.RoutePolyline)
	require.NoError(t, err)
	assert.InDelta(t, 2000, geo.MeasurePathM(path), 20)
}

func TestCompletionIgnoresPingsAfterItsTime(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	f.recordPings(trip.DriverID, f.newDrivePings(trip, 0, 1000)...)
	command := f.newCommand(trip, api.TripActionComplete)
	f.recordPings(trip.DriverID, f.newDrivePings(trip, 1000, 2000)...)

	assert.InDelta(t, 1, f.applyCommand(trip, command).DistanceKm, 0.02)
}

func TestStaleFixSpikeAndParkingDoNotChangeTheDistance(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	midpoint := locateFromPickup(1500)
	pings := []api.Ping{f.newPing(&trip.ID, geo.OffsetLocation(pickup, 180, 1500))}
	pings = append(pings, f.newDrivePings(trip, 0, 1500)...)
	pings = append(pings, f.newPing(&trip.ID, geo.OffsetLocation(midpoint, 90, 2000)))
	for index := range 120 {
		pings = append(pings, f.newPing(&trip.ID, geo.OffsetLocation(midpoint, float64(index*137), 15)))
	}
	f.recordPings(trip.DriverID, append(pings, f.newDrivePings(trip, 1500, tripDistanceM)...)...)

	actual := f.applyAction(trip, api.TripActionComplete)

	assert.InEpsilon(t, 3, actual.DistanceKm, 0.05)
}

func TestCompletionOfA10HourTripIsASmallResponse(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	// 40 laps of a circle of 1 km radius, with a ping every 2 degrees.
	pings := make([]api.Ping, 7200)
	for index := range pings {
		pings[index] = f.newPing(&trip.ID, geo.OffsetLocation(locateFromPickup(-1000), float64(2*index), 1000))
	}
	f.recordPings(trip.DriverID, pings...)

	actual := f.applyAction(trip, api.TripActionComplete)

	response, err := json.Marshal(actual)
	require.NoError(t, err)
	assert.Less(t, len(response), 4000)
	assert.InEpsilon(t, 251.3, actual.DistanceKm, 0.02)
}
