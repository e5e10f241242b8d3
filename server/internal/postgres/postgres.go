// Package postgres opens and migrates the database, and elects the one process that may use it.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"net"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/puddle/v2"
)

const (
	maxConnectionCount = 12
	connectTimeout     = 5 * time.Second
	idleTimeout        = 5 * time.Minute
)

// sessionTimeouts keep one stuck transaction from holding a lock or a pooled connection.
var sessionTimeouts = map[string]string{
	"statement_timeout":                   "15s",
	"lock_timeout":                        "10s",
	"idle_in_transaction_session_timeout": "30s",
}

// Option changes the settings of connections before they open.
type Option func(*pgxpool.Config)

func parseConfig(databaseURL string, options []Option) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.ConnConfig.ConnectTimeout = connectTimeout
	for _, applyOption := range options {
		applyOption(config)
	}
	return config, nil
}

// openConnection returns a connection without the pool's sessionTimeouts.
func openConnection(ctx context.Context, databaseURL string, options ...Option) (*pgx.Conn, error) {
	config, err := parseConfig(databaseURL, options)
	if err != nil {
		return nil, err
	}
	connection, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("start PostgreSQL or correct DATABASE_URL: database is unreachable: %w", err)
	}
	return connection, nil
}

// OpenPool returns a pool that has reached the database at databaseURL.
func OpenPool(ctx context.Context, databaseURL string, options ...Option) (*pgxpool.Pool, error) {
	config, err := parseConfig(databaseURL, options)
	if err != nil {
		return nil, err
	}
	config.MaxConns = maxConnectionCount
	config.MaxConnIdleTime = idleTimeout
	maps.Copy(config.ConnConfig.RuntimeParams, sessionTimeouts)
	config.AfterConnect = registerUTCTimestamps

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("database is unreachable: %w", err)
	}
	return pool, nil
}

// registerUTCTimestamps makes responses independent of the host's time zone.
func registerUTCTimestamps(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// IsUnavailable reports whether err is an outage or a timeout, so that a retry can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(serverErr.Code) ||
			pgerrcode.IsInsufficientResources(serverErr.Code) ||
			pgerrcode.IsOperatorIntervention(serverErr.Code) ||
			pgerrcode.IsTransactionRollback(serverErr.Code) ||
			serverErr.Code == pgerrcode.LockNotAvailable
	}
	// context.DeadlineExceeded is a net.Error too.
	_, isNetworkErr := errors.AsType[net.Error](err)
	return isNetworkErr || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, errLeaseEnded) || errors.Is(err, puddle.ErrClosedPool)
}
