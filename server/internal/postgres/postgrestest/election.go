package postgrestest

// TerminateLockHolderSQL ends the session that holds the server lock of the current database.
const TerminateLockHolderSQL = `
	SELECT pg_terminate_backend(pid) FROM pg_locks JOIN pg_stat_activity USING (pid)
	WHERE locktype = 'advisory' AND objid = 7100 AND datname = current_database()`
