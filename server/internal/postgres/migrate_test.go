package postgres_test

import (
	"fmt"
	"io/fs"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/postgres"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/migrations"
)

var latestVersion = slices.Max(migrations.ListVersions())

func readVersion(t *testing.T, pool *pgxpool.Pool) (version int) {
	t.Helper()
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version))
	return version
}

// newDatabaseAtVersion runs the down migrations of the later versions.
func newDatabaseAtVersion(t *testing.T, version int) (*pgxpool.Pool, string) {
	t.Parallel()
	pool := postgrestest.NewPool(t)
	databaseURL := pool.Config().ConnString()
	names, err := fs.Glob(migrations.Files, "*.down.sql")
	require.NoError(t, err)
	statements := fmt.Sprintf("UPDATE schema_migrations SET version = %d;", version)
	for _, name := range slices.Backward(names[slices.Index(migrations.ListVersions(), version)+1:]) {
		content, err := migrations.Files.ReadFile(name)
		require.NoError(t, err)
		statements += string(content)
	}
	executeSQL(t, databaseURL, statements)
	return pool, databaseURL
}

func TestMigratingACurrentDatabaseSucceeds(t *testing.T) {
	_, databaseURL := newDatabaseAtVersion(t, latestVersion)

	require.NoError(t, postgres.MigrateDatabase(t.Context(), databaseURL))
}

func TestInterruptedMigrationRunsAgain(t *testing.T) {
	pool, databaseURL := newDatabaseAtVersion(t, 4)
	// Migration 5 creates and fills two tables before it alters this one.
	lock := postgrestest.LockRows(t, pool, "SELECT count(*) FROM drivers")
	lock.StartBlockedCalls(func() error {
		assert.ErrorContains(t, postgres.MigrateDatabase(t.Context(), databaseURL), "apply migration 5")
		return nil
	})
	executeSQL(t, databaseURL, "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
	lock.ReleaseRows()
	require.Equal(t, 4, readVersion(t, pool))

	require.NoError(t, postgres.MigrateDatabase(t.Context(), databaseURL))

	require.Equal(t, latestVersion, readVersion(t, pool))
}

func TestDirtyVersionIsRepaired(t *testing.T) {
	for name, appliedVersion := range map[string]int{"before the commit": 3, "after the commit": 4} {
		t.Run(name, func(t *testing.T) {
			pool, databaseURL := newDatabaseAtVersion(t, appliedVersion)
			executeSQL(t, databaseURL, "UPDATE schema_migrations SET version = 4, dirty = true")

			require.NoError(t, postgres.MigrateDatabase(t.Context(), databaseURL))

			require.Equal(t, latestVersion, readVersion(t, pool))
			executeSQL(t, databaseURL, "TABLE payments")
		})
	}
}

func TestCompatibleNewerSchemaIsLeftUnchanged(t *testing.T) {
	pool, databaseURL := newDatabaseAtVersion(t, latestVersion)
	executeSQL(t, databaseURL, "UPDATE schema_migrations SET version = version + 1")

	require.NoError(t, postgres.MigrateDatabase(t.Context(), databaseURL))

	require.Equal(t, latestVersion+1, readVersion(t, pool))
}

func TestIncompatibleNewerSchemaIsRejected(t *testing.T) {
	_, databaseURL := newDatabaseAtVersion(t, latestVersion)
	executeSQL(t, databaseURL, "UPDATE schema_migrations SET version = 901; UPDATE schema_compatibility SET required_version = 900")
	const expected = "schema version 901, which needs a release with migration 900"

	assert.ErrorContains(t, postgres.CheckSchema(t.Context(), databaseURL), expected)
	assert.ErrorContains(t, postgres.MigrateDatabase(t.Context(), databaseURL), expected)
}
