package earnings_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db/dbtest"
)

// insertRandomTrips draws from 20 end times, so that page boundaries fall between equal times.
func (f *fixture) insertRandomTrips(tripCount int) (tripIDs []uuid.UUID) {
	random := rand.New(rand.NewPCG(1, 2))
	for range tripCount {
		tripIDs = append(tripIDs, f.insertTrip(dbtest.Trip{
			EndedAt:               f.clock.Now().Add(-7 * time.Hour * time.Duration(random.IntN(20))),
			FareLkr:               100 + random.IntN(9901),
			CommissionBasisPoints: 1 + random.IntN(10_000),
			IsCancelled:           random.IntN(6) == 0,
		}))
	}
	return tripIDs
}

func (f *fixture) listAllPages(pageSize int) (pages []api.Earnings, trips []api.EarningsTrip) {
	params := api.GetEarningsParams{Range: api.EarningsRangeMonth, Limit: &pageSize, Cursor: new("")}
	for params.Cursor != nil {
		page, err := f.GetEarnings(f.t.Context(), f.driverID, params)
		require.NoError(f.t, err)
		pages, trips = append(pages, page), append(trips, page.Trips...)
		params.Cursor = page.NextCursor
	}
	return pages, trips
}

func TestPagesContainEveryTripOnce(t *testing.T) {
	f := newFixture(t)
	expected := f.insertRandomTrips(60)

	for _, pageSize := range []int{1, 7, 30, 100} {
		_, actual := f.listAllPages(pageSize)

		assert.ElementsMatch(t, expected, listTripIDs(actual), "pageSize %d", pageSize)
	}
}

func TestTotalsOnEveryPageEqualSumOfAllRows(t *testing.T) {
	type amounts struct{ grossLkr, commissionLkr, netLkr int }
	f := newFixture(t)
	f.insertRandomTrips(100)

	pages, trips := f.listAllPages(7)

	var expected amounts
	for _, trip := range trips {
		expected.grossLkr += trip.FareLkr
		expected.commissionLkr += trip.CommissionLkr
		expected.netLkr += trip.NetLkr
	}
	for _, page := range pages {
		assert.Equal(t, expected, amounts{page.GrossLkr, page.CommissionLkr, page.NetLkr})
	}
}
