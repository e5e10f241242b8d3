package dispatch

import (
	"context"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/record"
)

// lockMode is the statement that begins a transaction and takes the dispatch lock in one round trip.
//
// Row locks alone deadlock when two acceptances update each other's bids. So an operation that
// changes the rows of several drivers takes one advisory lock exclusively, and an operation on one
// driver takes it in shared mode and then locks that driver's row. A group of pings locks several
// rows in shared mode, which is safe because only one group commits at a time. Reads take no lock.
type lockMode string

var (
	exclusiveLock = lockMode(fmt.Sprintf("BEGIN; SELECT pg_advisory_xact_lock(%d)", lockKey))
	sharedLock    = lockMode(fmt.Sprintf("BEGIN; SELECT pg_advisory_xact_lock_shared(%d)", lockKey))
	noLock        = lockMode("BEGIN")
)

const (
	lockKey            = 7101 // Arbitrary; unique among the database's advisory locks.
	transactionTimeout = 20 * time.Second
)

// transaction is an open database transaction that holds the lock of its lockMode.
type transaction struct {
	queries *db.Queries
	now     time.Time
	events  []event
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

// runTransaction locks, reads the clock, runs operation, commits, then publishes the queued events.
func (s *Service) runTransaction(ctx context.Context, mode lockMode, operation func(*transaction) error) error {
	databaseTx, err := s.pool.BeginTx(ctx, pgx.TxOptions{BeginQuery: string(mode)})
	if err != nil {
		return fmt.Errorf("take dispatch lock: %w", err)
	}
	// If a disconnecting client could cancel the commit, it might succeed with its events unpublished.
	commitCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transactionTimeout)
	defer cancel()
	defer func() { _ = databaseTx.Rollback(commitCtx) }()

	tx := &transaction{queries: db.New(databaseTx), now: s.clock.Now()}
	if err := operation(tx); err != nil {
		return err
	}
	if err := databaseTx.Commit(commitCtx); err != nil {
		return fmt.Errorf("commit dispatch transaction: %w", err)
	}
	for _, event := range tx.events {
		s.publisher.Publish(event.driverID, event.name, event.payload)
	}
	return nil
}

// updateDriver locks a driver, lets change modify the row, and stores and publishes the result.
func (s *Service) updateDriver(
	ctx context.Context, driverID uuid.UUID, change func(*transaction, *db.Driver) error,
) (api.Driver, error) {
	var driver db.Driver
	err := s.runTransaction(ctx, sharedLock, func(tx *transaction) error {
		stored, err := tx.queries.LockDriver(ctx, driverID)
		if err != nil {
			return wrapLookupError(err, "driver", driverID)
		}
		driver = stored
		removeExpiredBlock(&driver, tx.now)
		if err := change(tx, &driver); err != nil {
			return err
		}
		if reflect.DeepEqual(driver, stored) {
			return nil
		}
		return tx.saveDriver(ctx, &driver)
	})
	if err != nil {
		return api.Driver{}, err
	}
	return record.Driver(driver), nil
}

// updateTrip is updateDriver for a change to one of the driver's trips.
func (s *Service) updateTrip(
	ctx context.Context, driverID, tripID uuid.UUID, change func(*transaction, *db.Driver, *db.Trip) error,
) (api.Trip, error) {
	var trip db.Trip
	_, err := s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		stored, err := getDriverTrip(ctx, tx.queries, driverID, tripID)
		if err != nil {
			return err
		}
		trip = stored
		if err := change(tx, driver, &trip); err != nil {
			return err
		}
		if reflect.DeepEqual(trip, stored) {
			return nil
		}
		return tx.saveTrip(ctx, &trip)
	})
	if err != nil {
		return api.Trip{}, err
	}
	return record.Trip(trip), nil
}

// saveDriver stores a locked row under its next version. An offline driver's bids are withdrawn.
func (tx *transaction) saveDriver(ctx context.Context, driver *db.Driver) error {
	saved, err := tx.queries.UpdateDriverState(ctx, db.UpdateDriverStateParams{
		ID:                driver.ID,
		Status:            driver.Status,
		RejectionReason:   driver.RejectionReason,
		BlockKind:         driver.BlockKind,
		BlockReason:       driver.BlockReason,
		BlockedUntil:      driver.BlockedUntil,
		LastBlockedAt:     driver.LastBlockedAt,
		CancellationTimes: driver.CancellationTimes,
		IsOnline:          driver.IsOnline,
		OfflineReason:     driver.OfflineReason,
		LastLat:           driver.LastLat,
		LastLng:           driver.LastLng,
		LastLocationAt:    driver.LastLocationAt,
		MockedFixCount:    driver.MockedFixCount,
		FixesCountedUntil: driver.FixesCountedUntil,
		IsRooted:          driver.IsRooted,
	})
	if err != nil {
		return fmt.Errorf("update driver: %w", err)
	}
	*driver = saved
	tx.queueEvent(saved.ID, events.DriverUpdate, record.Driver(saved))
	if !saved.IsOnline {
		return tx.withdrawDriverBids(ctx, saved.ID)
	}
	return nil
}

// saveTrip stores a row under its next version.
func (tx *transaction) saveTrip(ctx context.Context, trip *db.Trip) error {
	saved, err := tx.queries.UpdateTrip(ctx, db.UpdateTripParams{
		ID:               trip.ID,
		State:            trip.State,
		CommissionLkr:    trip.CommissionLkr,
		NetLkr:           trip.NetLkr,
		DistanceKm:       trip.DistanceKm,
		PickupDistanceKm: trip.PickupDistanceKm,
		DurationMin:      trip.DurationMin,
		RoutePolyline:    trip.RoutePolyline,
		CancelReason:     trip.CancelReason,
		CancelledBy:      trip.CancelledBy,
		ArrivedAt:        trip.ArrivedAt,
		WaitStartedAt:    trip.WaitStartedAt,
		StartedAt:        trip.StartedAt,
		EndedAt:          trip.EndedAt,
	})
	if err != nil {
		return fmt.Errorf("update trip: %w", err)
	}
	*trip = saved
	tx.queueEvent(saved.DriverID, events.TripUpdate, record.Trip(saved))
	return nil
}
