// Package dbtest inserts rows for the dev server, and for tests that do not exercise the operations
// which create them.
package dbtest

import (
	"cmp"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db"
)

// Driver describes a row to insert. The zero value is an approved, offline tuk driver with a new ID.
type Driver struct {
	ID          uuid.UUID
	Status      api.DriverStatus // A blocked driver has an indefinite block by the operator.
	VehicleType api.VehicleType
}

// InsertDriver inserts a driver without an account.
func InsertDriver(t testing.TB, pool *pgxpool.Pool, driver Driver) db.Driver {
	t.Helper()
	id := cmp.Or(driver.ID, uuid.New())
	var blockKind *api.BlockKind
	if driver.Status == api.DriverStatusBlocked {
		blockKind = new(api.BlockKindOperator)
	}
	_, err := pool.Exec(t.Context(), `
		INSERT INTO drivers (
			id, phone, name, vehicle_type, plate, plate_key, photo_id, status, block_kind, created_at, submitted_at
		) VALUES (
			@id, '+94770000000', 'Mohamed Rizwan', @vehicle_type, 'CP QA-4821', 'QA-4821', gen_random_uuid(),
			@status, @block_kind, @now, @now
		)`,
		pgx.NamedArgs{
			"id":           id,
			"vehicle_type": cmp.Or(driver.VehicleType, api.VehicleTypeTuk),
			"status":       cmp.Or(driver.Status, api.DriverStatusApproved),
			"block_kind":   blockKind,
			"now":          clocktest.NewFakeClock().Now(),
		})
	require.NoError(t, err)
	queries := db.New(pool)
	require.NoError(t, queries.InsertDriverLocation(t.Context(), id))
	row, err := queries.GetDriver(t.Context(), id)
	require.NoError(t, err)
	return row
}
