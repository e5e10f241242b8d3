package earnings_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/earnings"
	"akuhire/server/internal/events/eventstest"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/vectortest"
)

type fixture struct {
	*earnings.Service
	t         *testing.T
	pool      *pgxpool.Pool
	clock     *clocktest.FakeClock
	publisher *eventstest.FakePublisher
	driverID  uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	pool, clock := postgrestest.NewPool(t), clocktest.NewFakeClock()
	driverID := dbtest.InsertDriver(t, pool, dbtest.Driver{}).ID
	publisher := eventstest.NewFakePublisher()
	service := earnings.NewService(earnings.Dependencies{Pool: pool, Clock: clock, Publisher: publisher})
	return &fixture{Service: service, t: t, pool: pool, clock: clock, publisher: publisher, driverID: driverID}
}

func (f *fixture) insertTrip(trip dbtest.Trip) uuid.UUID {
	f.t.Helper()
	trip.DriverID = f.driverID
	return dbtest.InsertTrip(f.t, f.pool, trip).ID
}

func (f *fixture) getFirstPage(earningsRange api.EarningsRange) api.Earnings {
	f.t.Helper()
	page, err := f.GetEarnings(f.t.Context(), f.driverID, api.GetEarningsParams{Range: earningsRange})
	require.NoError(f.t, err)
	return page
}

func parseColomboTime(t *testing.T, text string) time.Time {
	t.Helper()
	parsed, err := time.Parse("2006-01-02 15:04 -07:00", text+" +05:30")
	require.NoError(t, err)
	return parsed.UTC()
}

func listTripIDs(trips []api.EarningsTrip) (ids []uuid.UUID) {
	for _, trip := range trips {
		ids = append(ids, trip.ID)
	}
	return ids
}

func TestEarningsShowGrossCommissionAndNet(t *testing.T) {
	f := newFixture(t)
	f.insertTrip(dbtest.Trip{FareLkr: 500, CommissionBasisPoints: 1000, DistanceKm: 3, PickupDistanceKm: 0.5})

	actual := f.getFirstPage(api.EarningsRangeToday)

	expected := api.Earnings{
		StartsAt: parseColomboTime(t, "2027-01-08 00:00"),
		EndsAt:   parseColomboTime(t, "2027-01-09 00:00"),
		GrossLkr: 500, CommissionLkr: 50, NetLkr: 450, TripCount: 1, DrivenKm: 3.5,
		DailyDistances: []api.DailyDistance{{StartsAt: parseColomboTime(t, "2027-01-08 00:00"), DrivenKm: 3.5}},
		Buckets:        []api.EarningsBucket{{StartsAt: parseColomboTime(t, "2027-01-08 09:00"), NetLkr: 450, TripCount: 1}},
		Trips:          actual.Trips,
	}
	assert.Equal(t, expected, actual)
}

func TestEarningsRowDescribesItsTrip(t *testing.T) {
	f := newFixture(t)
	row := dbtest.InsertTrip(t, f.pool, dbtest.Trip{DriverID: f.driverID})

	actual := f.getFirstPage(api.EarningsRangeToday).Trips

	expected := api.EarningsTrip{
		ID: row.ID, TripNumber: new(1001),
		RequestID: row.RequestID, DriverID: f.driverID, State: api.TripStateCompleted,
		FareLkr: 500, CommissionRate: 0.1, CommissionLkr: 50, NetLkr: 450,
		DropoffLabel: dbtest.Dropoff.Label, DistanceKm: 3, DurationMin: 10, EndedAt: f.clock.Now(),
		Timestamps: api.TripTimestamps{Accepted: row.AcceptedAt, Arrived: row.ArrivedAt, Started: row.StartedAt, Completed: row.EndedAt},
	}
	assert.Equal(t, []api.EarningsTrip{expected}, actual)
}

func TestEarningsUseEachTripsOwnRate(t *testing.T) {
	f := newFixture(t)
	f.insertTrip(dbtest.Trip{FareLkr: 500, CommissionBasisPoints: 1000})
	f.insertTrip(dbtest.Trip{FareLkr: 180, CommissionBasisPoints: 1750})

	assert.Equal(t, 50+32, f.getFirstPage(api.EarningsRangeToday).CommissionLkr)
}

func TestEarningsOmitOtherDriversTrips(t *testing.T) {
	f := newFixture(t)
	dbtest.InsertTrip(t, f.pool, dbtest.Trip{DriverID: dbtest.InsertDriver(t, f.pool, dbtest.Driver{}).ID})

	actual := f.getFirstPage(api.EarningsRangeMonth)

	assert.Equal(t, []api.EarningsTrip{}, actual.Trips)
	assert.Equal(t, []api.EarningsBucket{}, actual.Buckets)
}

func TestCancelledTripIsListedButEarnsNothing(t *testing.T) {
	f := newFixture(t)
	tripID := f.insertTrip(dbtest.Trip{IsCancelled: true})

	actual := f.getFirstPage(api.EarningsRangeToday)

	require.Equal(t, []uuid.UUID{tripID}, listTripIDs(actual.Trips))
	assert.Zero(t, actual.Trips[0].FareLkr)
	assert.Zero(t, actual.GrossLkr)
	assert.Zero(t, actual.TripCount)
}

func TestPeriodsMatchTheSharedVectors(t *testing.T) {
	type periodVector struct {
		Range    api.EarningsRange
		Now      time.Time
		Expected struct{ StartsAt, EndsAt time.Time }
	}
	f := newFixture(t)
	for _, vector := range vectortest.LoadVectors[periodVector](t, "periods.json") {
		f.clock.Set(vector.Now)

		actual := f.getFirstPage(vector.Range)

		assert.Equal(t, vector.Expected.StartsAt.UTC(), actual.StartsAt, "%s at %s", vector.Range, vector.Now)
		assert.Equal(t, vector.Expected.EndsAt.UTC(), actual.EndsAt, "%s at %s", vector.Range, vector.Now)
	}
}

// Monday, 1 February 2027 starts a day, a week and a month. In UTC, all four trips are on 31 January.
func TestTripsAroundMidnightBelongToTheirColomboPeriod(t *testing.T) {
	f := newFixture(t)
	insertTripAt := func(text string) uuid.UUID { return f.insertTrip(dbtest.Trip{EndedAt: parseColomboTime(t, text)}) }
	expectedIDsByNow := map[string][]uuid.UUID{
		"2027-01-31 23:59": {insertTripAt("2027-01-31 23:59")},
		"2027-02-01 06:00": {insertTripAt("2027-02-01 05:29"), insertTripAt("2027-02-01 00:01"), insertTripAt("2027-02-01 00:00")},
	}

	for now, expectedIDs := range expectedIDsByNow {
		f.clock.Set(parseColomboTime(t, now))
		for _, earningsRange := range []api.EarningsRange{api.EarningsRangeToday, api.EarningsRangeWeek, api.EarningsRangeMonth} {
			actual := f.getFirstPage(earningsRange)

			assert.Equal(t, expectedIDs, listTripIDs(actual.Trips), "%s at %s", earningsRange, now)
			assert.Equal(t, len(expectedIDs), actual.TripCount, "%s at %s", earningsRange, now)
		}
	}
}

func TestWeekHasOneBucketPerColomboDay(t *testing.T) {
	f := newFixture(t)
	for _, endedAt := range []string{"2027-01-05 00:01", "2027-01-05 23:59", "2027-01-07 05:29"} {
		f.insertTrip(dbtest.Trip{EndedAt: parseColomboTime(t, endedAt)})
	}

	actual := f.getFirstPage(api.EarningsRangeWeek).Buckets

	expected := []api.EarningsBucket{
		{StartsAt: parseColomboTime(t, "2027-01-05 00:00"), NetLkr: 900, TripCount: 2},
		{StartsAt: parseColomboTime(t, "2027-01-07 00:00"), NetLkr: 450, TripCount: 1},
	}
	assert.Equal(t, expected, actual)
}

func TestInvalidParametersAreRejected(t *testing.T) {
	f := newFixture(t)
	for _, params := range []api.GetEarningsParams{{Range: "year"}, {Range: api.EarningsRangeWeek, Cursor: new("text")}} {
		_, err := f.GetEarnings(t.Context(), f.driverID, params)

		assert.Equal(t, api.ErrorCodeInvalidValue, apperror.GetCode(err))
	}
}
