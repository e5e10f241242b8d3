package dispatch_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

func (f *fixture) listTrips(params api.ListTripsParams) api.TripPage {
	page, err := f.service.ListTrips(f.t.Context(), params)
	require.NoError(f.t, err)
	return page
}

func TestGetTripRejectsAnotherDriversTrip(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.GetTrip(t.Context(), f.addOnlineDriver(), f.addTrip().ID)

	assertCode(t, api.ErrorCodeNotFound, err)
}

func TestListTripsPagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	var expected []api.Trip
	for range 3 {
		f.clock.Advance(time.Minute)
		expected = slices.Insert(expected, 0, f.addTrip())
	}

	first := f.listTrips(api.ListTripsParams{Limit: new(2)})
	second := f.listTrips(api.ListTripsParams{Limit: new(2), Cursor: first.NextCursor})

	assert.Equal(t, expected[:2], first.Trips)
	assert.Equal(t, api.TripPage{Trips: expected[2:]}, second)
}

func TestListTripsFiltersByState(t *testing.T) {
	f := newFixture(t)
	arrived, started, completed := f.addArrivedTrip(), f.addStartedTrip(), f.addCompletedTrip()

	for state, expected := range map[api.TripStateFilter][]api.Trip{
		api.TripStateFilterActive:    {arrived, started},
		api.TripStateFilterArrived:   {arrived},
		api.TripStateFilterCompleted: {completed},
	} {
		assert.ElementsMatch(t, expected, f.listTrips(api.ListTripsParams{State: &state}).Trips, state)
	}
}

func TestListTripPingsRejectsAnUnknownTrip(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.ListTripPings(t.Context(), uuid.New())

	assertCode(t, api.ErrorCodeNotFound, err)
}
