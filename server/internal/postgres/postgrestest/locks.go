package postgrestest

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// RowLock is an open transaction that holds row locks, and the calls that wait for it.
type RowLock struct {
	t            testing.TB
	tx           pgx.Tx
	blockedCalls errgroup.Group
}

// LockRows runs lockingQuery on a connection outside pool, and keeps its locks until ReleaseRows.
func LockRows(t testing.TB, pool *pgxpool.Pool, lockingQuery string, args ...any) *RowLock {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), pool.Config().ConnString())
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	tx, err := connection.Begin(t.Context())
	require.NoError(t, err)
	result, err := tx.Exec(t.Context(), lockingQuery, args...)
	require.NoError(t, err)
	require.Positive(t, result.RowsAffected(), "lockingQuery matched no row")
	return &RowLock{t: t, tx: tx}
}

// StartBlockedCalls starts each call in a goroutine and returns once one waits for the locked rows.
func (l *RowLock) StartBlockedCalls(calls ...func() error) {
	l.t.Helper()
	for _, call := range calls {
		l.blockedCalls.Go(call)
	}
	require.Eventually(l.t, l.hasWaiter, time.Minute, time.Millisecond)
}

// WaitForCalls requires every blocked call to succeed while the rows are still locked.
func (l *RowLock) WaitForCalls() {
	l.t.Helper()
	require.NoError(l.t, l.blockedCalls.Wait())
}

// ReleaseRows requires every blocked call to succeed. If the test had to wait for one of them, that
// call has failed with the pool's lock_timeout.
func (l *RowLock) ReleaseRows() {
	l.t.Helper()
	require.NoError(l.t, l.tx.Rollback(l.t.Context()))
	require.NoError(l.t, l.blockedCalls.Wait())
}

func (l *RowLock) hasWaiter() (hasWaiter bool) {
	const query = "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
	assert.NoError(l.t, l.tx.QueryRow(l.t.Context(), query).Scan(&hasWaiter))
	return hasWaiter
}
