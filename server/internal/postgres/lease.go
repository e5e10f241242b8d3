package postgres

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

var (
	errLeaseEnded    = errors.New("this process no longer holds the server lock")
	errLeaseReleased = errors.New("the server lock was released")
)

// Lease is the right to serve. election.go describes the protocol.
type Lease struct {
	connection      *pgx.Conn
	applicationName string
	expiresAt       atomic.Pointer[time.Time]
	ctx             context.Context
	cancel          context.CancelCauseFunc
	// disconnected is closed after connection.
	disconnected chan struct{}
}

// startLease takes ownership of connection, which holds the server lock.
func startLease(connection *pgx.Conn, applicationName string) (*Lease, error) {
	lease := &Lease{connection: connection, applicationName: applicationName, disconnected: make(chan struct{})}
	if err := lease.sendHeartbeat(time.Now().Add(leaseDuration)); err != nil {
		return nil, err
	}
	lease.ctx, lease.cancel = context.WithCancelCause(context.Background())
	go func() {
		lease.cancel(fmt.Errorf("%w: %w", errLeaseEnded, lease.sendHeartbeats()))
		lease.closeConnection()
	}()
	return lease, nil
}

// Context is done once the lease has ended. Its cause is the reason.
func (l *Lease) Context() context.Context {
	return l.ctx
}

// IsValid reads the clock, so it is false in a resumed process even before Context is done.
func (l *Lease) IsValid() bool {
	return l.ctx.Err() == nil && time.Now().Before(*l.expiresAt.Load())
}

// Release ends the lease and lets a standby take over at once.
func (l *Lease) Release() {
	l.cancel(errLeaseReleased)
	<-l.disconnected
}

// FenceConnections is the Option that makes connections usable only during this lease.
func (l *Lease) FenceConnections(config *pgxpool.Config) {
	config.ConnConfig.RuntimeParams["application_name"] = l.applicationName
	config.ConnConfig.AfterConnect = checkLockHolder
	config.PrepareConn = func(context.Context, *pgx.Conn) (isReusable bool, err error) {
		if !l.IsValid() {
			return false, errLeaseEnded
		}
		return true, nil
	}
}

func checkLockHolder(ctx context.Context, connection *pgconn.PgConn) error {
	results, err := connection.Exec(ctx, "SELECT pid"+fromLockHolderSQL+" AND application_name = current_setting('application_name')").ReadAll()
	if err == nil && len(results[0].Rows) == 0 {
		return errLeaseEnded
	}
	return err
}

// sendHeartbeats returns the error that ended the lease.
func (l *Lease) sendHeartbeats() error {
	for {
		// Reading instead of sleeping detects a closed connection at once.
		intervalCtx, cancel := context.WithTimeout(l.ctx, heartbeatInterval)
		err := l.connection.PgConn().WaitForNotification(intervalCtx)
		cancel()
		if err != nil && !errors.Is(err, context.DeadlineExceeded) {
			return err
		}
		if err := l.sendHeartbeat(*l.expiresAt.Load()); err != nil {
			return err
		}
	}
}

func (l *Lease) sendHeartbeat(deadline time.Time) error {
	ctx, cancel := context.WithDeadline(context.Background(), deadline)
	defer cancel()
	// The lease counts from the sending, because a standby counts from the arrival.
	sentAt := time.Now()
	if err := l.connection.Ping(ctx); err != nil {
		return fmt.Errorf("send heartbeat: %w", err)
	}
	l.expiresAt.Store(new(sentAt.Add(leaseDuration)))
	return nil
}

// closeConnection ignores errors, because a standby then takes over after its timeouts.
func (l *Lease) closeConnection() {
	defer close(l.disconnected)
	ctx, cancel := context.WithTimeout(context.Background(), heartbeatInterval)
	defer cancel()
	if errors.Is(context.Cause(l.ctx), errLeaseReleased) {
		_, _ = l.connection.Exec(ctx, "NOTIFY "+releaseChannel)
	}
	_ = l.connection.Close(ctx)
}
