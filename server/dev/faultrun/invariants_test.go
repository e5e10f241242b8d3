package faultrun

import (
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/record"
)

// storeCompletedTrip returns a database with one trip, and the journal that agrees with it.
func storeCompletedTrip(t *testing.T) (*pgxpool.Pool, *journal) {
	pool := postgrestest.NewPool(t)
	trip := dbtest.InsertTrip(t, pool, dbtest.Trip{DriverID: dbtest.InsertDriver(t, pool, dbtest.Driver{}).ID})
	_, err := pool.Exec(t.Context(), `
		INSERT INTO bids SELECT id, request_id, driver_id, 1, fare_lkr, 'won', accepted_at FROM trips;
		INSERT INTO pings SELECT driver_id, started_at, id, 7.365, 80.617, NULL, NULL, false FROM trips;
		INSERT INTO payments (id, driver_id, amount_lkr, created_at, voided_at) SELECT id, driver_id, 50, now(), now() FROM trips;
		INSERT INTO sos_alerts (id, driver_id, raised_at, received_at, sms_sent_at) SELECT id, driver_id, started_at, now(), now() FROM trips`)
	require.NoError(t, err)

	journal := &journal{}
	journal.trips.addItems(record.ConvertTrip(trip))
	journal.bids.addItems(api.CreateBidBody{ID: trip.ID, RequestID: trip.RequestID, FareLkr: trip.FareLkr})
	journal.pings.addItems(api.Ping{TripID: &trip.ID, Lat: 7.365, Lng: 80.617, At: *trip.StartedAt})
	journal.commands.addItems(api.TripCommand{TripID: trip.ID, Action: api.TripActionComplete, At: *trip.EndedAt})
	journal.priceChanges.addItems(api.CreateBidBody{ID: trip.RequestID, ReplacesBidID: &trip.ID})
	journal.operatorCompletedTripIDs.addItems(trip.ID)
	journal.payments.addItems(payment{api.RecordPaymentBody{ID: trip.ID, AmountLkr: 50}, trip.DriverID, true})
	journal.sosAlerts.addItems(api.CreateSosAlertBody{ID: trip.ID, At: *trip.StartedAt})
	return pool, journal
}

func findViolationText(t *testing.T, pool *pgxpool.Pool, journal *journal) string {
	violations, err := findStoredViolations(t.Context(), pool, journal)
	require.NoError(t, err)
	return strings.Join(violations, "\n")
}

func TestConsistentTripHasNoViolation(t *testing.T) {
	t.Parallel()
	pool, journal := storeCompletedTrip(t)

	assert.Empty(t, findViolationText(t, pool, journal))
}

func TestOverlappingTripsAreReported(t *testing.T) {
	t.Parallel()
	pool, journal := storeCompletedTrip(t)

	dbtest.InsertTrip(t, pool, dbtest.Trip{DriverID: journal.trips.getItems()[0].DriverID})

	assert.Contains(t, findViolationText(t, pool, journal), "driver had two active trips")
}

func TestPlantedViolationIsReported(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, statement, expected string }{
		{"second winner", `DROP INDEX bids_one_winner;
			INSERT INTO bids SELECT gen_random_uuid(), request_id, driver_id, 1, fare_lkr, 'won', now() FROM bids`, "request has two winners"},
		{"deleted trip", "DELETE FROM trips", "acceptance is missing"},
		{"deleted bid", "DELETE FROM bids", "bid is missing"},
		{"deleted ping", "DELETE FROM pings", `"stored_count":0`},
		{"doubled ping", "ALTER TABLE pings DROP CONSTRAINT pings_pkey; INSERT INTO pings TABLE pings", `"stored_count":2`},
		{"reverted completion", "UPDATE trips SET state = 'in_progress', ended_at = NULL", "command is missing"},
		{"repeated update", "UPDATE trips SET version = version + 1", "command was applied twice"},
		{"wrong commission", "UPDATE trips SET commission_lkr = 0, net_lkr = fare_lkr", "trip has wrong amounts"},
		{"replacement beside the replaced bid", "INSERT INTO bids SELECT request_id, request_id, driver_id, 1, 300, 'lost', now() FROM bids", "price change"},
		{"withdrawal without its replacement", "UPDATE bids SET status = 'withdrawn'", "price change"},
		{"reverted operator's completion", "UPDATE trips SET state = 'in_progress', ended_at = NULL", "operator's completion is missing"},
		{"reverted void", "UPDATE payments SET voided_at = NULL", "wrongly voided"},
		{"deleted SOS alert", "DELETE FROM sos_alerts", "SOS alert is missing"},
		{"unsent SOS message", "UPDATE sos_alerts SET sms_sent_at = NULL", "SOS message"},
		{"expired presence", "UPDATE drivers SET offline_reason = 'connection_lost'", "driver was set offline"},
		{"overdue request", "UPDATE requests SET status = 'open'", "record is still open"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			pool, journal := storeCompletedTrip(t)

			_, err := pool.Exec(t.Context(), testCase.statement)

			require.NoError(t, err)
			assert.Contains(t, findViolationText(t, pool, journal), testCase.expected)
		})
	}
}
