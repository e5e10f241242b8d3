package earnings_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/dispatch"
	"akuhire/server/internal/events/eventstest"
)

func TestCompletionSyncedAfterMidnightFromDubaiTimeCountsOnItsColomboDay(t *testing.T) {
	f := newFixture(t)
	completedAt := parseColomboTime(t, "2027-01-07 23:59").In(time.FixedZone("Asia/Dubai", 4*60*60))
	tripID := f.insertTrip(dbtest.Trip{EndedAt: completedAt})
	_, err := f.pool.Exec(t.Context(), `UPDATE trips SET state = 'in_progress', ended_at = NULL`)
	require.NoError(t, err)
	dispatchService := dispatch.NewService(dispatch.Dependencies{Pool: f.pool, Clock: f.clock, Publisher: eventstest.NewFakePublisher()})

	f.clock.Set(parseColomboTime(t, "2027-01-08 00:10"))
	command := api.TripCommand{TripID: tripID, Action: api.TripActionComplete, At: completedAt}
	_, err = dispatchService.ApplyTripCommand(t.Context(), f.driverID, command)

	require.NoError(t, err)
	expected := []api.EarningsBucket{{StartsAt: parseColomboTime(t, "2027-01-07 00:00"), NetLkr: 450, TripCount: 1}}
	assert.Equal(t, expected, f.getFirstPage(api.EarningsRangeWeek).Buckets)
	assert.Zero(t, f.getFirstPage(api.EarningsRangeToday).NetLkr)
}
