// Package postgrestest gives each test its own migrated database.
package postgrestest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"akuhire/server/internal/postgres"
	"akuhire/server/migrations"
)

// databaseSemaphore limits the test databases of one package. `go test` runs more tests at once on
// more cores, and their pools would exceed PostgreSQL's default of 100 connections.
var databaseSemaphore = semaphore.NewWeighted(3)

// GetAdminURL returns the address of the superuser connection that creates the test databases.
func GetAdminURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres")
}

// NewDatabase copies the migrated template and returns the copy's URL. The copy is dropped if the
// test passes.
func NewDatabase(t testing.TB) string {
	t.Helper()
	require.NoError(t, databaseSemaphore.Acquire(t.Context(), 1))
	t.Cleanup(func() { databaseSemaphore.Release(1) })

	adminURL, err := url.Parse(GetAdminURL())
	require.NoError(t, err)
	password, _ := adminURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx/v5",
		Host:                      adminURL.Hostname(),
		Port:                      cmp.Or(adminURL.Port(), "5432"),
		User:                      adminURL.User.Username(),
		Password:                  password,
		Database:                  strings.TrimPrefix(adminURL.Path, "/"),
		Options:                   adminURL.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// NewPool returns a pool with the production settings on a new database.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.OpenPool(t.Context(), NewDatabase(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return postgres.MigrateDatabase(ctx, config.URL())
}
