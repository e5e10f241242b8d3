package earnings_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db/dbtest"
)

func TestDateSelectsAnEarlierPeriod(t *testing.T) {
	f := newFixture(t)
	firstOfMonth := f.insertTrip(dbtest.Trip{EndedAt: parseColomboTime(t, "2026-12-01 00:00")})
	lastOfMonth := f.insertTrip(dbtest.Trip{EndedAt: parseColomboTime(t, "2026-12-31 23:59")})
	newYear := f.insertTrip(dbtest.Trip{EndedAt: parseColomboTime(t, "2027-01-01 00:00")})
	date := types.Date{Time: time.Date(2026, time.December, 31, 0, 0, 0, 0, time.UTC)}

	for earningsRange, expected := range map[api.EarningsRange][]uuid.UUID{
		api.EarningsRangeToday: {lastOfMonth},
		api.EarningsRangeWeek:  {newYear, lastOfMonth},
		api.EarningsRangeMonth: {lastOfMonth, firstOfMonth},
	} {
		actual, err := f.GetEarnings(t.Context(), f.driverID, api.GetEarningsParams{Range: earningsRange, Date: &date})

		require.NoError(t, err)
		assert.Equal(t, expected, listTripIDs(actual.Trips), earningsRange)
	}
}

func TestDistancesAreListedByColomboDay(t *testing.T) {
	f := newFixture(t)
	f.insertTrip(dbtest.Trip{DistanceKm: 3, PickupDistanceKm: 1, EndedAt: parseColomboTime(t, "2027-01-06 23:59")})
	f.insertTrip(dbtest.Trip{DistanceKm: 5, EndedAt: parseColomboTime(t, "2027-01-07 00:01")})

	assert.Equal(t, []api.DailyDistance{
		{StartsAt: parseColomboTime(t, "2027-01-06 00:00"), DrivenKm: 4},
		{StartsAt: parseColomboTime(t, "2027-01-07 00:00"), DrivenKm: 5},
	}, f.getFirstPage(api.EarningsRangeWeek).DailyDistances)
}

func TestDistanceIncludesTheDriveOfACancelledTrip(t *testing.T) {
	for name, testCase := range map[string]struct {
		assignments string
		expectedKm  float64
	}{
		"3 minutes into the drive to the pickup": {"arrived_at = NULL, accepted_at = ended_at - interval '3 minutes'", 1.1},
		"an hour into the drive to the pickup":   {"arrived_at = NULL, accepted_at = ended_at - interval '1 hour'", 2},
		"at the pickup":                          {"arrived_at = ended_at", 2},
		"6 minutes after the start":              {"started_at = ended_at - interval '6 minutes'", 4.2},
		"an hour after the start":                {"started_at = ended_at - interval '1 hour'", 7},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.insertTrip(dbtest.Trip{IsCancelled: true, PickupDistanceKm: 2, DistanceKm: 5})
			_, err := f.pool.Exec(t.Context(), "UPDATE trips SET "+testCase.assignments)
			require.NoError(t, err)

			assert.InDelta(t, testCase.expectedKm, f.getFirstPage(api.EarningsRangeToday).DrivenKm, 0.001)
		})
	}
}
