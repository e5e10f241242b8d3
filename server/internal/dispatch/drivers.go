package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/record"
)

var errDriverNotFound = apperror.New(api.ErrorCodeNotFound, "driver does not exist")

func newUnregisteredError() error {
	return apperror.New(api.ErrorCodeDriverNotApproved, "account has no driver registration")
}

func newDriverTransitionError(action string, status api.DriverStatus) error {
	return apperror.New(api.ErrorCodeInvalidTransition, "%s is invalid for a driver with status %s", action, status)
}

// updateDriver runs operation under the shared dispatch lock and returns the resulting driver.
func (s *Service) updateDriver(ctx context.Context, driverID uuid.UUID, operation driverOperation) (api.Driver, error) {
	var updated api.Driver
	err := s.runDriverTransaction(ctx, driverID, sharedLock, func(tx *transaction, driver *db.Driver) (err error) {
		if err := operation(tx, driver); err != nil {
			return err
		}
		updated, err = record.LoadDriver(ctx, tx.queries, driverID)
		return err
	})
	return updated, err
}

// sweepDrivers runs operation for each driver. It leaves a locked driver to the next sweep, because
// waiting would delay the remaining ones.
func (s *Service) sweepDrivers(ctx context.Context, driverIDs []uuid.UUID, operation driverOperation) error {
	for _, driverID := range driverIDs {
		canLock, err := s.queries.CanLockDriver(ctx, driverID)
		if err != nil {
			return fmt.Errorf("check lock of driver %s: %w", driverID, err)
		}
		if !canLock {
			continue
		}
		// An error with a code means that the driver changed or was deleted after driverIDs was read.
		if err := s.runDriverTransaction(ctx, driverID, sharedLock, operation); err != nil && apperror.GetCode(err) == "" {
			return err
		}
	}
	return nil
}

// saveDriver stores a locked row under its next version. An offline driver's bids are withdrawn.
func (tx *transaction) saveDriver(ctx context.Context, driver *db.Driver) error {
	err := tx.queries.UpdateDriverState(ctx, db.UpdateDriverStateParams{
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
		IsRooted:          driver.IsRooted,
	})
	if err != nil {
		return fmt.Errorf("update driver: %w", err)
	}
	saved, err := record.LoadDriver(ctx, tx.queries, driver.ID)
	if err != nil {
		return err
	}
	tx.queueEvent(driver.ID, events.DriverUpdate, saved)
	if !driver.IsOnline {
		return tx.withdrawDriverBids(ctx, driver.ID)
	}
	return nil
}
