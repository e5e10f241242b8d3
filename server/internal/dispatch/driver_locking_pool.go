package dispatch

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// lockDriverSQL takes the dispatch lock in its join, and therefore before the row lock.
const lockDriverSQL = "SELECT FROM pg_advisory_xact_lock_shared($1), drivers WHERE id = $2 FOR NO KEY UPDATE OF drivers"

// driverLockingPool gives a batch query the locks of updateDriver. A batch is one implicit
// transaction, so the locks, the query and the commit take one round trip instead of four.
type driverLockingPool struct {
	*pgxpool.Pool
	driverID uuid.UUID
}

// SendBatch locks in a statement of its own, so that batch sees what committed during the wait.
func (p driverLockingPool) SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults {
	lockingBatch := &pgx.Batch{}
	lockingBatch.Queue(lockDriverSQL, lockKey, p.driverID)
	lockingBatch.QueuedQueries = append(lockingBatch.QueuedQueries, batch.QueuedQueries...)
	results := p.Pool.SendBatch(ctx, lockingBatch)
	// This skips the lock's result. Close returns its error.
	_, _ = results.Exec()
	return results
}
