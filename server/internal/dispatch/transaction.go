package dispatch

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
)

// Row locks alone deadlock when two acceptances update each other's bids. So a transaction that
// changes requests, bids or active trips takes the dispatch lock, an advisory lock: exclusively if
// it can affect several drivers, and otherwise in shared mode.
//
// A waiting exclusive lock blocks all later shared ones, so one slow holder delays every driver.
// Two rules prevent that:
//   - A driver's rows in drivers and driver_locations are locked before the dispatch lock. Under
//     it, write those rows, or insert a reference to them, only for the driver that is locked.
//   - Work that grows with a driver's history, or calls another service, runs outside the lock.
//
// The lock order is: account, driver, dispatch lock, recipients lock.

// lockMode is the statement that takes an advisory lock.
type lockMode string

const (
	exclusiveLock lockMode = "SELECT pg_advisory_xact_lock($1)"
	sharedLock    lockMode = "SELECT pg_advisory_xact_lock_shared($1)"
)

// The keys are arbitrary, and unique among the database's advisory locks.
const (
	dispatchLockKey   = 7101
	recipientsLockKey = 7110
)

const transactionTimeout = 20 * time.Second

// transaction is an open database transaction.
type transaction struct {
	databaseTx pgx.Tx
	queries    *db.Queries
	// now is the time at which the dispatch lock was granted.
	now    time.Time
	events []event
}

type event struct {
	driverID uuid.UUID
	name     events.Name
	payload  any
}

// queueEvent schedules an event for publication after the commit.
func (tx *transaction) queueEvent(driverID uuid.UUID, name events.Name, payload any) {
	tx.events = append(tx.events, event{driverID, name, payload})
}

// runDispatchTransaction runs operation under the dispatch lock.
func (s *Service) runDispatchTransaction(ctx context.Context, mode lockMode, operation func(*transaction) error) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		if err := s.takeDispatchLock(ctx, tx, mode); err != nil {
			return err
		}
		return operation(tx)
	})
}

// driverOperation receives a locked driver, and calls saveDriver if it changes the row.
type driverOperation func(*transaction, *db.Driver) error

// runDriverTransaction locks a driver, then takes the dispatch lock and runs operation.
func (s *Service) runDriverTransaction(ctx context.Context, driverID uuid.UUID, mode lockMode, operation driverOperation) error {
	return s.runQueuedTransaction(ctx, driverID, func(tx *transaction) error {
		driver, err := tx.queries.LockDriver(ctx, driverID)
		if errors.Is(err, pgx.ErrNoRows) {
			return errDriverNotFound
		}
		if err != nil {
			return fmt.Errorf("lock driver %s: %w", driverID, err)
		}
		if err := s.takeDispatchLock(ctx, tx, mode); err != nil {
			return err
		}
		return operation(tx, &driver)
	})
}

// RunAccountTransaction runs a change to one account's data without the dispatch lock, so operation
// may be slow.
func (s *Service) RunAccountTransaction(ctx context.Context, accountID uuid.UUID, operation func(*db.Queries) error) error {
	return s.runQueuedTransaction(ctx, accountID, func(tx *transaction) error { return operation(tx.queries) })
}

// runQueuedTransaction waits in memory for the driver's earlier writes. Every transaction that locks
// a driver's row starts here.
func (s *Service) runQueuedTransaction(ctx context.Context, driverID uuid.UUID, operation func(*transaction) error) error {
	return s.connectionLimiter.RunInSlot(ctx, driverID, func() error { return s.runTransaction(ctx, operation) })
}

// runTransaction runs operation, commits, then publishes the queued events.
func (s *Service) runTransaction(ctx context.Context, operation func(*transaction) error) error {
	databaseTx, err := s.Pool.Begin(ctx)
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	// If a disconnecting client could cancel the commit, it might succeed with its events unpublished.
	commitCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transactionTimeout)
	defer cancel()
	defer func() { _ = databaseTx.Rollback(commitCtx) }()

	tx := &transaction{databaseTx: databaseTx, queries: db.New(databaseTx)}
	if err := operation(tx); err != nil {
		return err
	}
	if err := databaseTx.Commit(commitCtx); err != nil {
		return fmt.Errorf("commit transaction: %w", err)
	}
	for _, event := range tx.events {
		s.Publisher.Publish(event.driverID, event.name, event.payload)
	}
	return nil
}

func (s *Service) takeDispatchLock(ctx context.Context, tx *transaction, mode lockMode) error {
	if _, err := tx.databaseTx.Exec(ctx, string(mode), dispatchLockKey); err != nil {
		return fmt.Errorf("take dispatch lock: %w", err)
	}
	tx.now = s.Clock.Now()
	return nil
}
