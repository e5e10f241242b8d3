package dispatch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/vectortest"
)

func TestPingsOfAWaitingDriverLeaveTheTripUnchanged(t *testing.T) {
	f := newFixture(t)
	expected := f.addArrivedTrip()

	f.recordPings(expected.DriverID, f.newDrivePings(expected, 0, 100)...)

	assert.Equal(t, expected, f.reloadTrip(expected))
}

func TestPingWithAFutureTimeStartsTheWaitNow(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	f.applyCommand(trip, f.newCommandAt(locateFromPickup(400), trip, api.TripActionArrive))
	ping := f.newPing(&trip.ID, pickup)
	ping.At = ping.At.Add(10 * time.Minute)

	f.recordPings(trip.DriverID, ping)

	assert.Equal(t, new(f.clock.Now()), f.reloadTrip(trip).WaitStartedAt)
}

// waitVector describes an arrival at second 0 and the pings after it, in metres north of the pickup.
type waitVector struct {
	Name          string
	ArrivalNorthM float64
	Pings         []struct {
		Second            int
		NorthM, AccuracyM float64
	}
	ExpectedWaitSecond *int
}

// replayWaitVector returns the second at which the wait started, or nil without a wait.
func (f *fixture) replayWaitVector(vector waitVector) *int {
	trip := f.addTrip()
	arrivedAt := f.clock.Now()
	f.applyCommand(trip, f.newCommandAt(locateFromPickup(vector.ArrivalNorthM), trip, api.TripActionArrive))
	f.clock.Advance(time.Minute)
	for _, vectorPing := range vector.Pings {
		ping := f.newPing(&trip.ID, locateFromPickup(vectorPing.NorthM))
		ping.At, ping.AccuracyM = arrivedAt.Add(time.Duration(vectorPing.Second)*time.Second), &vectorPing.AccuracyM
		f.recordPings(trip.DriverID, ping)
	}
	waitStartedAt := f.reloadTrip(trip).WaitStartedAt
	if waitStartedAt == nil {
		return nil
	}
	return new(int(waitStartedAt.Sub(arrivedAt).Seconds()))
}

func TestWaitMatchesTheSharedVectors(t *testing.T) {
	f := newFixture(t)
	for _, vector := range vectortest.LoadVectors[waitVector](t, "pickup-waits.json") {
		assert.Equal(t, vector.ExpectedWaitSecond, f.replayWaitVector(vector), vector.Name)
	}
}
