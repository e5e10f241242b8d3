package retention_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/retention"
)

// copyRequestSQL inserts $1 expired requests with the data of the trip's request.
const copyRequestSQL = `
	INSERT INTO requests
	SELECT copy.* FROM requests, generate_series(1, $1) AS index,
		jsonb_populate_record(requests, jsonb_build_object('id', md5(random() || '-' || index), 'status', 'expired')) AS copy
	WHERE requests.status = 'assigned'`

// fixture has a trip with a ping and an SOS alert, and a request that nobody won. Both requests
// have a bid and a note.
type fixture struct {
	*retention.Service
	t     *testing.T
	clock *clocktest.FakeClock
	trip  db.Trip
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, clock: clocktest.NewFakeClock()}
	f.Service = retention.NewService(retention.Dependencies{Pool: postgrestest.NewPool(t), Clock: f.clock})
	f.trip = dbtest.InsertTrip(t, f.Pool, dbtest.Trip{DriverID: dbtest.InsertDriver(t, f.Pool, dbtest.Driver{}).ID})
	f.executeSQL(copyRequestSQL, 1)
	f.executeSQL(`
		UPDATE requests SET note = 'Blue gate';
		UPDATE trips SET note = 'Blue gate';
		INSERT INTO bids SELECT requests.id, requests.id, drivers.id, 1, 500, 'expired', requests.created_at FROM requests, drivers;
		INSERT INTO pings SELECT driver_id, started_at, id, 7.365, 80.617, NULL, NULL, false FROM trips;
		INSERT INTO sos_alerts SELECT id, driver_id, started_at, started_at, 7.365, 80.617, started_at FROM trips`)
	return f
}

func (f *fixture) executeSQL(statements string, arguments ...any) {
	f.t.Helper()
	_, err := f.Pool.Exec(f.t.Context(), statements, arguments...)
	require.NoError(f.t, err)
}

func (f *fixture) countRows(rowSet string) (rowCount int) {
	f.t.Helper()
	require.NoError(f.t, f.Pool.QueryRow(f.t.Context(), "SELECT count(*) FROM "+rowSet).Scan(&rowCount))
	return rowCount
}

func (f *fixture) eraseAfterDays(dayCount int) {
	f.t.Helper()
	f.clock.Set(f.clock.Now().AddDate(0, 0, dayCount))
	require.NoError(f.t, f.EraseExpiredData(f.t.Context()))
}

func TestNothingIsErasedWithin90Days(t *testing.T) {
	f := newFixture(t)

	f.eraseAfterDays(89)

	for rowSet, expected := range map[string]int{
		"requests WHERE note <> ''": 2, "bids": 2, "trips WHERE note <> ''": 1, "pings": 1, "sos_alerts WHERE lat > 0": 1,
	} {
		assert.Equal(t, expected, f.countRows(rowSet), rowSet)
	}
}

func TestRequestWithoutATripIsDeletedWithItsBids(t *testing.T) {
	f := newFixture(t)

	f.eraseAfterDays(90)

	assert.Equal(t, 1, f.countRows("requests"))
	assert.Equal(t, 1, f.countRows("bids"))
}

func TestRequestWithATripLosesItsPassenger(t *testing.T) {
	f := newFixture(t)

	f.eraseAfterDays(90)

	assert.Equal(t, 1, f.countRows(`requests WHERE requests::text !~ 'Fathima|\+947|Blue gate'`))
}

func TestTripLosesOnlyItsPassenger(t *testing.T) {
	f := newFixture(t)
	expected := f.trip
	expected.PassengerFirstName, expected.ContactPhone, expected.Note, expected.Version = "", "", nil, f.trip.Version+1

	f.eraseAfterDays(90)

	actual, err := db.New(f.Pool).GetTrip(t.Context(), f.trip.ID)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestSosAlertLosesItsPosition(t *testing.T) {
	f := newFixture(t)

	f.eraseAfterDays(90)

	assert.Equal(t, 1, f.countRows("sos_alerts WHERE lat IS NULL AND lng IS NULL"))
}

func TestPingsAreDeleted(t *testing.T) {
	f := newFixture(t)

	f.eraseAfterDays(90)

	assert.Zero(t, f.countRows("pings"))
}

func TestBacklogOfSeveralBatchesIsErasedInOneRun(t *testing.T) {
	f := newFixture(t)
	f.executeSQL(copyRequestSQL, 2500)

	f.eraseAfterDays(90)

	assert.Equal(t, 1, f.countRows("requests"))
}

func TestFailedBatchKeepsTheEarlierOnes(t *testing.T) {
	f := newFixture(t)
	f.executeSQL(`
		UPDATE requests SET created_at = created_at + interval '1 second' WHERE status = 'expired';
		CREATE TABLE undeletable AS SELECT id FROM requests WHERE status = 'expired';
		ALTER TABLE undeletable ADD FOREIGN KEY (id) REFERENCES requests`)
	f.executeSQL(copyRequestSQL, 1500)
	f.clock.Advance(retention.Period)

	require.ErrorContains(t, f.EraseExpiredData(t.Context()), "undeletable")

	assert.Equal(t, 502, f.countRows("requests WHERE passenger_phone <> ''"))
}

func TestLockedRowsAreLeftToTheNextRun(t *testing.T) {
	f := newFixture(t)
	lock := postgrestest.LockRows(t, f.Pool, "SELECT FROM trips, requests, pings, sos_alerts FOR NO KEY UPDATE")
	f.eraseAfterDays(90)
	lock.ReleaseRows()
	require.Equal(t, 1, f.countRows("trips WHERE note <> ''"))

	f.eraseAfterDays(0)

	assert.Zero(t, f.countRows("trips WHERE note <> ''"))
}
