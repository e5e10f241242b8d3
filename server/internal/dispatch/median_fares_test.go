package dispatch_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db/dbtest"
)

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
		"excludes trips older than 30 days":   {dbtest.Trip{EndedAt: clocktest.NewFakeClock().Now().AddDate(0, 0, -31)}, 10, 3, nil},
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
