package main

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
		INSERT INTO pings SELECT driver_id, started_at, id, 7.365, 80.617, NULL, NULL, false FROM trips`)
	require.NoError(t, err)

	journal := &journal{}
	journal.trips.addItems(record.ConvertTrip(trip))
	journal.bids.addItems(api.CreateBidBody{ID: trip.ID, RequestID: trip.RequestID, FareLkr: trip.FareLkr})
	journal.pings.addItems(api.Ping{TripID: &trip.ID, Lat: 7.365, Lng: 80.617, At: *trip.StartedAt})
	journal.commands.addItems(api.TripCommand{TripID: trip.ID, Action: api.TripActionComplete, At: *trip.EndedAt})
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
