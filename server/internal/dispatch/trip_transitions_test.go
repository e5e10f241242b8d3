package dispatch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/vectortest"
)

// transitionVector describes a trip for Rs. 500 at 10% that was accepted at minute 0. The server
// receives Confirmed, then Cancellation, then Queued. Every command is given at the pickup.
type transitionVector struct {
	Name         string
	Confirmed    []timedAction
	Cancellation *struct {
		By     api.CancelledBy
		Minute int
	}
	Queued   []timedAction
	Expected tripOutcome
}

type timedAction struct {
	Action api.TripAction
	Minute int
}

type tripOutcome struct {
	State                 api.TripState
	CancelledBy           *api.CancelledBy
	CommissionLkr, NetLkr int
}

func (f *fixture) replayVector(t *testing.T, vector transitionVector) api.Trip {
	const syncMinute = 60
	trip := f.addTrip()
	getTime := func(minute int) time.Time { return trip.Timestamps.Accepted.Add(time.Duration(minute) * time.Minute) }

	for _, confirmed := range vector.Confirmed {
		f.clock.Set(getTime(confirmed.Minute))
		f.applyAction(trip, confirmed.Action)
	}
	if cancellation := vector.Cancellation; cancellation != nil {
		f.clock.Set(getTime(cancellation.Minute))
		if cancellation.By == api.CancelledByOperator {
			f.closeTrip(trip)
		} else {
			f.cancelRequest(trip.RequestID)
		}
	}
	f.clock.Set(getTime(syncMinute))
	for _, queued := range vector.Queued {
		command := f.newCommand(trip, queued.Action)
		command.At = getTime(queued.Minute)
		if err := f.tryCommand(trip, command); err != nil {
			assertCode(t, api.ErrorCodeInvalidTransition, err)
		}
	}
	return f.reloadTrip(trip)
}

func TestTripTransitionsMatchTheSharedVectors(t *testing.T) {
	f := newFixture(t)
	for _, vector := range vectortest.LoadVectors[transitionVector](t, "trip-transitions.json") {
		trip := f.replayVector(t, vector)

		assert.Equal(t, vector.Expected, tripOutcome{trip.State, trip.CancelledBy, trip.CommissionLkr, trip.NetLkr}, vector.Name)
	}
}
