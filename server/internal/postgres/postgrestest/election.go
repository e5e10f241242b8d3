package postgrestest

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"
)

// TerminateLockHolderSQL ends the session that holds the server lock of the current database.
const TerminateLockHolderSQL = `
	SELECT pg_terminate_backend(pid) FROM pg_locks JOIN pg_stat_activity USING (pid)
	WHERE locktype = 'advisory' AND objid = 7100 AND datname = current_database()`

// HasWaitingStandby reports whether a candidate's last statement looked up the server lock's holder.
func HasWaitingStandby(ctx context.Context, pool *pgxpool.Pool) (isWaiting bool, err error) {
	const query = `
		SELECT count(*) > 0 FROM pg_stat_activity
		WHERE datname = current_database() AND state = 'idle' AND query LIKE 'SELECT pid, CASE%'`
	err = pool.QueryRow(ctx, query).Scan(&isWaiting)
	return isWaiting, err
}
