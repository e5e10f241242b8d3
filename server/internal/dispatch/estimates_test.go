package dispatch_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/events"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

func TestRoutingFailureGivesTheStraightLineTimes1Point7(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.router.SetError(assert.AnError)

	f.createRequest()

	actual := f.getLastEvent(driverID, events.RequestNew).(api.RideRequest)
	assert.True(t, actual.IsApproximate)
	assert.InDelta(t, 5.1, actual.DistanceKm, 0.001)
	assert.InDelta(t, 13.9, actual.DurationMin, 0.1)
	assert.Equal(t, geo.EncodePolyline([]api.Location{pickup, dropoff}), actual.Polyline)
}

// fakeStalledRouter times out at once and records how long the caller would have waited.
type fakeStalledRouter struct {
	timeout time.Duration
}

func (r *fakeStalledRouter) ComputeRoute(ctx context.Context, _ routing.Query, _ []api.RoadClosure) (api.Route, error) {
	deadline, _ := ctx.Deadline()
	r.timeout = time.Until(deadline)
	return api.Route{}, context.DeadlineExceeded
}

func TestRoutingStallDelaysARequestByAtMostOneSecond(t *testing.T) {
	f := newFixture(t)
	router := &fakeStalledRouter{}
	f.startService(router, f.publisher)

	actual := f.createRequest()

	assert.True(t, actual.IsApproximate)
	assert.LessOrEqual(t, router.timeout.Abs(), time.Second)
}

// insertTrips spreads tripCount copies of trip over driverCount drivers, at Rs. 300, 310 and so on.
func (f *fixture) insertTrips(trip dbtest.Trip, tripCount, driverCount int) {
	driverIDs := make([]uuid.UUID, driverCount)
	for index := range driverIDs {
		driverIDs[index] = f.insertDriver(api.DriverStatusApproved)
	}
	for index := range tripCount {
		trip.DriverID, trip.FareLkr = driverIDs[index%driverCount], 300+10*index
		dbtest.InsertTrip(f.t, f.pool, trip)
	}
}

func TestMedianFare(t *testing.T) {
	testCases := map[string]struct {
		trip                   dbtest.Trip
		tripCount, driverCount int
		expected               *int
	}{
		"is given from 10 trips by 3 drivers": {dbtest.Trip{}, 10, 3, new(345)},
		"includes trips 10% shorter":          {dbtest.Trip{DistanceKm: 2.7}, 10, 3, new(345)},
		"includes trips 10% longer":           {dbtest.Trip{DistanceKm: 3.3}, 10, 3, new(345)},
		"is absent with 9 trips":              {dbtest.Trip{}, 9, 3, nil},
		"is absent with 2 drivers":            {dbtest.Trip{}, 10, 2, nil},
		"excludes trips 50% longer":           {dbtest.Trip{DistanceKm: 4.5}, 10, 3, nil},
		"excludes the other vehicle type":     {dbtest.Trip{VehicleType: api.VehicleTypeBike}, 10, 3, nil},
		"excludes cancelled trips":            {dbtest.Trip{IsCancelled: true}, 10, 3, nil},
		"excludes trips older than 30 days":   {dbtest.Trip{EndedAt: clocktest.New().Now().AddDate(0, 0, -31)}, 10, 3, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.insertTrips(testCase.trip, testCase.tripCount, testCase.driverCount)

			require.NoError(t, f.service.RefreshMedianFares(t.Context()))

			assert.Equal(t, testCase.expected, f.createRequest().MedianFareLkr)
		})
	}
}
