package dispatch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
)

var forwardActions = []api.TripAction{api.TripActionArrive, api.TripActionStart, api.TripActionComplete}

func TestEachTransitionPublishesTheNextVersion(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	expectedStates := []api.TripState{api.TripStateArrived, api.TripStateInProgress, api.TripStateCompleted}

	for index, action := range forwardActions {
		actual := f.applyAction(trip, action)

		assert.Equal(t, expectedStates[index], actual.State)
		assert.Equal(t, trip.Version+index+1, actual.Version)
		assert.Equal(t, actual, f.getLastEvent(trip.DriverID, events.TripUpdate))
	}
}

func TestRepeatedCommandReturnsTheSameTrip(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()

	for _, action := range forwardActions {
		expected := f.applyAction(trip, action)
		f.clock.Advance(time.Minute)

		assert.Equal(t, expected, f.applyAction(trip, action), action)
	}
}

func TestLateCommandDoesNotMoveATripBackwards(t *testing.T) {
	f := newFixture(t)
	expected := f.addCompletedTrip()

	assert.Equal(t, expected, f.applyAction(expected, api.TripActionArrive))
	assert.Equal(t, expected, f.applyAction(expected, api.TripActionStart))
}

func TestTransitionOutOfOrderIsRejected(t *testing.T) {
	f := newFixture(t)
	testCases := map[string]struct {
		trip   api.Trip
		action api.TripAction
	}{
		"start before arrive":   {f.addTrip(), api.TripActionStart},
		"complete before start": {f.addArrivedTrip(), api.TripActionComplete},
		"cancel after complete": {f.addCompletedTrip(), api.TripActionCancel},
		"arrive after cancel":   {f.applyAction(f.addTrip(), api.TripActionCancel), api.TripActionArrive},
		"start after cancel":    {f.applyAction(f.addArrivedTrip(), api.TripActionCancel), api.TripActionStart},
		"complete after cancel": {f.applyAction(f.addStartedTrip(), api.TripActionCancel), api.TripActionComplete},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			err := f.tryCommand(testCase.trip, f.newCommand(testCase.trip, testCase.action))

			assertCode(t, api.ErrorCodeInvalidTransition, err)
			assert.Equal(t, testCase.trip, f.reloadTrip(testCase.trip))
		})
	}
}

func TestCommandOnAnotherDriversTripIsRejected(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	otherDriverID := f.addOnlineDriver()

	for _, action := range append([]api.TripAction{api.TripActionCancel}, forwardActions...) {
		_, err := f.service.ApplyTripCommand(t.Context(), otherDriverID, f.newCommand(trip, action))
		assertCode(t, api.ErrorCodeNotFound, err)
	}

	assert.Equal(t, trip, f.reloadTrip(trip))
}

func TestCommandTimeIsClampedBetweenThePreviousTransitionAndNow(t *testing.T) {
	f := newFixture(t)
	const syncDelay = 3 * time.Minute
	for offset, expectedOffset := range map[time.Duration]time.Duration{
		-10 * time.Minute: 0,
		time.Minute:       time.Minute,
		10 * time.Minute:  syncDelay,
	} {
		trip := f.addArrivedTrip()
		arrivedAt := *trip.Timestamps.Arrived
		command := f.newCommand(trip, api.TripActionStart)
		command.At = arrivedAt.Add(offset)
		f.clock.Advance(syncDelay)

		actual := f.applyCommand(trip, command)

		assert.Equal(t, arrivedAt.Add(expectedOffset), *actual.Timestamps.Started, offset)
	}
}

func TestStartIsAcceptedAt150Metres(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	command := f.newCommand(trip, api.TripActionStart)
	command.Location = new(locateFromPickup(150))

	assert.NoError(t, f.tryCommand(trip, command))
}

func TestStartBeyond150MetresIsRejectedWithTheDistance(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	for _, expectedM := range []int{152, 400} {
		command := f.newCommand(trip, api.TripActionStart)
		command.Location = new(locateFromPickup(float64(expectedM)))

		var actual *apperror.Error
		require.ErrorAs(t, f.tryCommand(trip, command), &actual)

		assert.Equal(t, api.ErrorCodeTooFarFromPickup, actual.Code)
		assert.Equal(t, &expectedM, actual.DistanceM)
	}
}

func TestStartNeedsALocation(t *testing.T) {
	f := newFixture(t)
	trip := f.addArrivedTrip()
	command := f.newCommand(trip, api.TripActionStart)
	command.Location = nil

	assertCode(t, api.ErrorCodeLocationRequired, f.tryCommand(trip, command))
}
