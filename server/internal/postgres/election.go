package postgres

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// The active process holds the server lock, a session-level advisory lock, on a connection of its
// own. PostgreSQL frees the lock when that connection ends, possibly before the process learns of
// it. So two further rules keep a second process from serving beside the first:
//   - Lease: a process stops serving leaseDuration after its last confirmed heartbeat. A standby
//     that gets the lock waits that long, unless it knows that the holder has stopped.
//   - Fencing: all connections of one lease share an application_name. A new holder terminates those
//     of earlier leases, and a connection opens only while its own lease holds the lock. This rule
//     depends on no clock.
const (
	serverLockKey         = 7100 // Arbitrary; unique among the database's advisory locks.
	applicationNamePrefix = "akuhire server "
	releaseChannel        = "server_lock_released"
	// unknownPID stands for a holder of which a candidate saw only the remaining connections.
	unknownPID = math.MaxUint32

	heartbeatInterval = 500 * time.Millisecond
	leaseDuration     = 3 * time.Second
	// evictionTimeout is the time without a heartbeat after which a standby ends the holder's session.
	evictionTimeout   = leaseDuration + 500*time.Millisecond
	lockPollInterval  = 100 * time.Millisecond
	fencePollInterval = 5 * time.Millisecond
)

var fromLockHolderSQL = fmt.Sprintf(`
	FROM pg_locks JOIN pg_stat_activity USING (pid)
	WHERE locktype = 'advisory' AND (classid, objid) = (0, %d) AND granted AND datname = current_database()`, serverLockKey)

// Candidate competes for the server lock. It is not safe for concurrent use.
type Candidate struct {
	databaseURL string
	// holderPID is the backend that was last seen holding the lock, and stoppedPID the last one whose
	// process is known to have stopped serving.
	holderPID, stoppedPID uint32
}

// NewCandidate returns a Candidate for the database at databaseURL.
func NewCandidate(databaseURL string) *Candidate {
	return &Candidate{databaseURL: databaseURL}
}

// AcquireLease waits until this process is the only one that may serve. It can be called again after
// an error, or after the lease has ended.
func (c *Candidate) AcquireLease(ctx context.Context) (*Lease, error) {
	applicationName := applicationNamePrefix + rand.Text()
	connection, err := openConnection(ctx, c.databaseURL, func(config *pgxpool.Config) {
		config.ConnConfig.RuntimeParams["application_name"] = applicationName
		config.ConnConfig.OnNotification = func(_ *pgconn.PgConn, release *pgconn.Notification) { c.stoppedPID = release.PID }
	})
	if err != nil {
		return nil, err
	}
	lease, err := c.acquireLock(ctx, connection, applicationName)
	if err != nil {
		_ = connection.Close(ctx)
		return nil, fmt.Errorf("acquire server lock: %w", err)
	}

	if c.holderPID != c.stoppedPID {
		if err := sleep(ctx, leaseDuration); err != nil {
			// Release would tell another standby that it need not wait.
			lease.cancel(err)
			return nil, err
		}
	}
	c.holderPID, c.stoppedPID = connection.PgConn().PID(), connection.PgConn().PID()
	return lease, nil
}

func (c *Candidate) acquireLock(ctx context.Context, connection *pgx.Conn, applicationName string) (*Lease, error) {
	if err := pollUntil(ctx, connection, lockPollInterval, c.tryLock); err != nil {
		return nil, err
	}
	if err := pollUntil(ctx, connection, fencePollInterval, c.terminateEarlierConnections); err != nil {
		return nil, err
	}
	return startLease(connection, applicationName)
}

// tryLock takes the lock if it is free. Otherwise it notes the holder, and evicts a silent one.
func (c *Candidate) tryLock(ctx context.Context, connection *pgx.Conn) (isLocked bool, err error) {
	// A repeated LISTEN has no effect.
	if _, err := connection.Exec(ctx, "LISTEN "+releaseChannel); err != nil {
		return false, err
	}
	err = connection.QueryRow(ctx, "SELECT pg_try_advisory_lock($1)", serverLockKey).Scan(&isLocked)
	if isLocked || err != nil {
		return isLocked, err
	}

	var isEvicted bool
	const evictSQL = "SELECT pid, CASE WHEN state_change < now() - $1::interval THEN pg_terminate_backend(pid) ELSE false END"
	err = connection.QueryRow(ctx, evictSQL+fromLockHolderSQL, evictionTimeout).Scan(&c.holderPID, &isEvicted)
	if isEvicted {
		c.stoppedPID = c.holderPID
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return false, nil
	}
	return false, err
}

// terminateEarlierConnections reports whether all connections of earlier leases are gone.
func (c *Candidate) terminateEarlierConnections(ctx context.Context, connection *pgx.Conn) (areGone bool, err error) {
	err = connection.QueryRow(ctx, `
		SELECT count(pg_terminate_backend(pid)) = 0 FROM pg_stat_activity
		WHERE datname = current_database()
			AND starts_with(application_name, $1)
			AND application_name <> current_setting('application_name')`, applicationNamePrefix).Scan(&areGone)
	if !areGone {
		c.holderPID = cmp.Or(c.holderPID, unknownPID)
	}
	return areGone, err
}

// pollUntil repeats attempt until it returns true. The timeout detects a silently dropped connection.
func pollUntil(ctx context.Context, connection *pgx.Conn, interval time.Duration, attempt func(context.Context, *pgx.Conn) (bool, error)) error {
	for {
		attemptCtx, cancel := context.WithTimeout(ctx, leaseDuration)
		isDone, err := attempt(attemptCtx, connection)
		cancel()
		if isDone || err != nil {
			return err
		}
		if err := sleep(ctx, interval); err != nil {
			return err
		}
	}
}

func sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}
