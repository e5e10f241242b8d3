package dispatch_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
)

func (f *fixture) completeTripForOperator(trip api.Trip) api.Trip {
	completed, err := f.service.CompleteTripForOperator(f.t.Context(), trip.ID)
	require.NoError(f.t, err)
	return completed
}

func (f *fixture) getCommissionLkr(driverID uuid.UUID) int {
	totals, err := db.New(f.service.Pool).GetCommissionTotals(f.t.Context(), driverID)
	require.NoError(f.t, err)
	return totals.CommissionLkr
}

func TestTripsGetConsecutiveNumbers(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []int{1001, 1002}, []int{f.addTrip().TripNumber, f.addTrip().TripNumber})
}

func TestListTripsFiltersByNumberDriverAndDate(t *testing.T) {
	f := newFixture(t)
	midnight := clock.GetDateStart(f.clock.Now().In(clock.Colombo)).AddDate(0, 0, 1)
	f.clock.Advance(midnight.Sub(f.clock.Now()) - time.Second)
	f.addTrip()
	f.clock.Advance(time.Second)
	expected := f.addTrip()
	f.clock.Advance(24 * time.Hour)
	f.addTrip()

	for name, params := range map[string]api.ListTripsParams{
		"tripNumber": {TripNumber: &expected.TripNumber},
		"driverId":   {DriverID: &expected.DriverID},
		"date":       {Date: &types.Date{Time: midnight}},
	} {
		assert.Equal(t, []api.Trip{expected}, f.listTrips(params).Trips, name)
	}
}

func TestListTripsShowsCancellationsAfterTheStart(t *testing.T) {
	f := newFixture(t)
	f.applyAction(f.addArrivedTrip(), api.TripActionCancel)
	expected := f.applyAction(f.addStartedTrip(), api.TripActionCancel)

	actual := f.listTrips(api.ListTripsParams{State: new(api.TripStateFilterCancelledAfterStart)})

	assert.Equal(t, []api.Trip{expected}, actual.Trips)
}

func TestListTripsShowsActiveTripsWithoutAPingForAnHour(t *testing.T) {
	f := newFixture(t)
	f.addCompletedTrip()
	neverPinged, silent, tracked := f.addTrip(), f.addStartedTrip(), f.addStartedTrip()
	f.recordPings(silent.DriverID, f.newPing(&silent.ID, pickup))
	f.clock.Advance(time.Hour)
	f.recordPings(tracked.DriverID, f.newPing(&tracked.ID, pickup))
	f.addTrip()

	actual := f.listTrips(api.ListTripsParams{State: new(api.TripStateFilterNoRecentPing)})

	assert.ElementsMatch(t, []api.Trip{neverPinged, silent}, actual.Trips)
}

func TestOperatorReadsThePassengersContactAfterTheTrip(t *testing.T) {
	f := newFixture(t)
	started := f.addStartedTrip()
	f.applyAction(started, api.TripActionComplete)

	actual, err := f.service.GetTripForOperator(t.Context(), started.ID)

	require.NoError(t, err)
	assert.Equal(t, started.ContactPhone, actual.ContactPhone)
	assert.NotEmpty(t, actual.PassengerPhone)
}

func TestOperatorCompletesATripInProgress(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()

	actual := f.completeTripForOperator(trip)

	assert.Equal(t, api.TripStateCompleted, actual.State)
	assert.Equal(t, new(true), actual.IsCompletedByOperator)
	assert.Equal(t, actual, f.getLastEvent(trip.DriverID, events.TripUpdate))
}

func TestOperatorCompletionChargesATripCancelledAtTheDropoff(t *testing.T) {
	f := newFixture(t)
	started := f.addStartedTrip()
	f.clock.Advance(10 * time.Minute)
	cancelled := f.applyAction(started, api.TripActionCancel)
	f.clock.Advance(48 * time.Hour)

	actual := f.completeTripForOperator(cancelled)

	assert.Equal(t, cancelled.Timestamps.Cancelled, actual.Timestamps.Completed)
	assert.Nil(t, actual.CancelReason)
	assert.Equal(t, started.CommissionLkr, f.getCommissionLkr(started.DriverID))
}

func TestOperatorCompletionEndsATripStartedAfterItsCancellationNow(t *testing.T) {
	f := newFixture(t)
	trip := f.startAfterCancellation()
	f.clock.Advance(10 * time.Minute)

	assert.Equal(t, new(f.clock.Now()), f.completeTripForOperator(trip).Timestamps.Completed)
}

func TestRepeatedCompletionByOperatorAndDriverChargesOnce(t *testing.T) {
	f := newFixture(t)
	expected := f.completeTripForOperator(f.addStartedTrip())
	f.clock.Advance(time.Minute)

	assert.Equal(t, expected, f.completeTripForOperator(expected))
	assert.Equal(t, expected, f.applyAction(expected, api.TripActionComplete))
	assert.Equal(t, expected.CommissionLkr, f.getCommissionLkr(expected.DriverID))
}

func TestOperatorCompletionChangesTheBalanceVersion(t *testing.T) {
	f := newFixture(t)
	trip := f.applyAction(f.addStartedTrip(), api.TripActionCancel)
	previousVersion := *f.getSnapshot(trip.DriverID).BalanceVersion

	f.completeTripForOperator(trip)

	assert.Greater(t, *f.getSnapshot(trip.DriverID).BalanceVersion, previousVersion)
}

func TestOperatorCompletionDuringADeletionStoresNoTrack(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	f.recordPings(trip.DriverID, f.newDrivePings(trip, 0, 500)...)
	f.applyAction(trip, api.TripActionCancel)
	lock := f.lockDriverRows(trip.DriverID)
	lock.StartBlockedCalls(f.prepareOperatorCompletion(trip))

	queries := db.New(f.pool)
	require.NoError(t, queries.QueueTripAnonymisations(t.Context(), trip.DriverID))
	_, err := queries.AnonymiseQueuedTrips(t.Context(), db.AnonymiseQueuedTripsParams{DriverID: trip.DriverID, RowLimit: 1})
	require.NoError(t, err)
	lock.ReleaseRows()

	assert.Empty(t, f.reloadTrip(trip).RoutePolyline)
}

func TestCancellationStillCountsAfterTheOperatorCompletesItsTrip(t *testing.T) {
	f := newFixture(t)

	trip := f.completeTripForOperator(f.applyAction(f.addStartedTrip(), api.TripActionCancel))

	assert.Len(t, f.getDriver(trip.DriverID).CancellationTimes, 1)
}
