package postgres_test

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/postgres"
	"akuhire/server/internal/postgres/postgrestest"
)

const leaseDuration = 3 * time.Second

func acquireLease(t *testing.T, databaseURL string) *postgres.Lease {
	t.Helper()
	lease, err := postgres.NewCandidate(databaseURL).AcquireLease(t.Context())
	require.NoError(t, err)
	t.Cleanup(lease.Release)
	return lease
}

func openFencedPool(t *testing.T, databaseURL string, lease *postgres.Lease) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.OpenPool(t.Context(), databaseURL, lease.FenceConnections)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// executeSQL returns the connection that it opened, which stays open until the test ends.
func executeSQL(t *testing.T, databaseURL, statements string) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	_, err = connection.Exec(t.Context(), statements)
	require.NoError(t, err)
	return connection
}

// lockWithoutHeartbeats stands for a holder that is paused, or whose packets are dropped.
func lockWithoutHeartbeats(t *testing.T, databaseURL string) *pgx.Conn {
	return executeSQL(t, databaseURL, "SELECT pg_advisory_lock(7100)")
}

func TestLeaseWithHeartbeatsIsNeverTakenOver(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabase(t)
	lease := acquireLease(t, databaseURL)
	ctx, cancel := context.WithTimeout(t.Context(), leaseDuration+time.Second)
	defer cancel()

	_, err := postgres.NewCandidate(databaseURL).AcquireLease(ctx)

	require.ErrorIs(t, err, context.DeadlineExceeded)
	require.True(t, lease.IsValid())
}

func TestSilentHolderIsEvictedOnlyAfterItsLease(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabase(t)
	lockedAt := time.Now()
	holder := lockWithoutHeartbeats(t, databaseURL)

	acquireLease(t, databaseURL)

	require.Greater(t, time.Since(lockedAt), leaseDuration)
	require.Error(t, holder.Ping(t.Context()))
}

func TestNewProcessWaitsForAHolderThatLostOnlyItsLockConnection(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabase(t)
	executeSQL(t, databaseURL, "SET application_name = 'akuhire server earlier'")
	lockLostAt := time.Now()

	acquireLease(t, databaseURL)

	require.Greater(t, time.Since(lockLostAt), leaseDuration)
}

func TestLeaseEndsWithItsConnection(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabase(t)
	lease := acquireLease(t, databaseURL)

	executeSQL(t, databaseURL, postgrestest.TerminateLockHolderSQL)
	<-lease.Context().Done()

	require.False(t, lease.IsValid())
	require.True(t, postgres.IsUnavailable(context.Cause(lease.Context())))
}

func TestPoolIsUnavailableAfterItsLease(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabase(t)
	lease := acquireLease(t, databaseURL)
	pool := openFencedPool(t, databaseURL, lease)

	lease.Release()

	require.True(t, postgres.IsUnavailable(pool.Ping(t.Context())))
}

func TestTransactionCannotCommitAfterATakeover(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabase(t)
	lease := acquireLease(t, databaseURL)
	tx, err := openFencedPool(t, databaseURL, lease).Begin(t.Context())
	require.NoError(t, err)
	lease.Release()

	acquireLease(t, databaseURL)

	require.Error(t, tx.Commit(t.Context()))
}

func TestConnectionCannotOpenAfterATakeover(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabase(t)
	lease := acquireLease(t, databaseURL)
	lease.Release()
	acquireLease(t, databaseURL)

	err := postgres.MigrateDatabase(t.Context(), databaseURL, lease.FenceConnections)

	require.ErrorContains(t, err, "no longer holds the server lock")
}
