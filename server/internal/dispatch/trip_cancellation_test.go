package dispatch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/events"
)

func TestDriverCancellationRecordsTheActorReasonAndTime(t *testing.T) {
	f := newFixture(t)

	actual := f.applyAction(f.addStartedTrip(), api.TripActionCancel)

	assert.Equal(t, new(api.CancelledByDriver), actual.CancelledBy)
	assert.Equal(t, new(api.CancelReasonOther), actual.CancelReason)
	assert.Equal(t, new(f.clock.Now()), actual.Timestamps.Cancelled)
}

func TestCancelledTripEarnsAndOwesNothing(t *testing.T) {
	f := newFixture(t)

	actual := f.applyAction(f.addTrip(), api.TripActionCancel)

	assert.Equal(t, []int{500, 0, 0}, []int{actual.FareLkr, actual.CommissionLkr, actual.NetLkr})
}

func TestTripCancellationCancelsItsRequest(t *testing.T) {
	f := newFixture(t)

	trip := f.applyAction(f.addTrip(), api.TripActionCancel)

	assert.Equal(t, api.RequestStatusCancelled, f.getRequestStatus(trip.RequestID))
}

func TestDriverCancellationNeedsAReason(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	command := f.newCommand(trip, api.TripActionCancel)
	command.Reason = nil

	assertCode(t, api.ErrorCodeInvalidValue, f.tryCommand(trip, command))
}

func (f *fixture) newNoShowAfter(wait time.Duration, trip api.Trip) api.TripCommand {
	f.clock.Advance(wait)
	command := f.newCommand(trip, api.TripActionCancel)
	command.Reason = new(api.CancelReasonPassengerNoShow)
	return command
}

func TestNoShowIsRejectedBefore5MinutesOfWaiting(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()

	assertCode(t, api.ErrorCodeNoShowTooEarly, f.tryCommand(trip, f.newNoShowAfter(299*time.Second, trip)))
}

func TestNoShowIsAcceptedAfter5MinutesOfWaiting(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()

	assert.NoError(t, f.tryCommand(trip, f.newNoShowAfter(5*time.Minute, trip)))
}

func TestNoShowIsRejectedBeforeTheArrival(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()

	assertCode(t, api.ErrorCodeNoShowTooEarly, f.tryCommand(trip, f.newNoShowAfter(time.Hour, trip)))
}

func TestNoShowIsRejectedAfterTheStart(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()

	assertCode(t, api.ErrorCodeInvalidTransition, f.tryCommand(trip, f.newNoShowAfter(time.Hour, trip)))
}

func TestNoShowIsRejectedAwayFromThePickup(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	command := f.newNoShowAfter(time.Hour, trip)
	command.Location = new(locateFromPickup(400))

	assertCode(t, api.ErrorCodeTooFarFromPickup, f.tryCommand(trip, command))
}

func TestFastPhoneClockDoesNotShortenTheNoShowWait(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	command := f.newNoShowAfter(time.Minute, trip)
	command.At = command.At.Add(10 * time.Minute)

	assertCode(t, api.ErrorCodeNoShowTooEarly, f.tryCommand(trip, command))
}

func TestEarlyNoShowIsRejectedEvenIfItSyncsLate(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	command := f.newNoShowAfter(time.Minute, trip)
	f.clock.Advance(time.Hour)

	assertCode(t, api.ErrorCodeNoShowTooEarly, f.tryCommand(trip, command))
	assert.Equal(t, &trip, f.getSnapshot(trip.DriverID).ActiveTrip)
}

func TestWaitAfterADistantArrivalStartsAtTheFirstPingAtThePickup(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	arrival := f.newCommand(trip, api.TripActionArrive)
	arrival.Location = new(locateFromPickup(400))
	require.Nil(t, f.applyCommand(trip, arrival).WaitStartedAt)
	distant, near := f.newPing(&trip.ID, locateFromPickup(200)), f.newPing(&trip.ID, locateFromPickup(140))

	f.recordPings(trip.DriverID, distant, near, f.newPing(&trip.ID, pickup))
	f.recordPings(trip.DriverID, f.newPing(&trip.ID, pickup))

	assert.Equal(t, &near.At, f.getLastEvent(trip.DriverID, events.TripUpdate).(api.Trip).WaitStartedAt)
}

func TestPassengerCancellationIsPublishedToTheDriver(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()

	f.cancelRequest(trip.RequestID)

	actual := f.getLastEvent(trip.DriverID, events.TripUpdate).(api.Trip)
	assert.Equal(t, new(api.CancelledByPassenger), actual.CancelledBy)
	assert.Equal(t, trip.Version+1, actual.Version)
}

func TestPassengerCannotCancelAfterTheStart(t *testing.T) {
	f := newFixture(t)

	err := f.service.CancelRequest(t.Context(), f.addStartedTrip().RequestID)

	assertCode(t, api.ErrorCodeInvalidTransition, err)
}

func TestCloseTripIsPublishedToTheDriver(t *testing.T) {
	f := newFixture(t)

	actual := f.closeTrip(f.addStartedTrip())

	assert.Equal(t, new(api.CancelledByOperator), actual.CancelledBy)
	assert.Equal(t, actual, f.getLastEvent(actual.DriverID, events.TripUpdate))
}

func TestCloseTripLeavesACancelledTripUnchanged(t *testing.T) {
	f := newFixture(t)
	expected := f.applyAction(f.addTrip(), api.TripActionCancel)

	assert.Equal(t, expected, f.closeTrip(expected))
}

func TestCloseTripRejectsACompletedTrip(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.CloseTrip(t.Context(), f.addCompletedTrip().ID)

	assertCode(t, api.ErrorCodeInvalidTransition, err)
}

func TestRepeatedCancellationIsPublishedAgain(t *testing.T) {
	f := newFixture(t)
	for actor, cancelTrip := range map[string]func(api.Trip){
		"passenger": func(trip api.Trip) { f.cancelRequest(trip.RequestID) },
		"operator":  func(trip api.Trip) { f.closeTrip(trip) },
	} {
		trip := f.addTrip()

		cancelTrip(trip)
		cancelTrip(trip)

		expected := f.reloadTrip(trip)
		assert.Equal(t, []any{expected, expected}, f.publisher.ListPayloads(trip.DriverID, events.TripUpdate), actor)
	}
}
