package dispatch

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
)

// GoOnline makes an approved driver eligible for requests. On an emulator it blocks the driver.
func (s *Service) GoOnline(ctx context.Context, driverID uuid.UUID, body api.GoOnlineBody) (api.Driver, error) {
	s.RecordPacket(driverID)
	driver, err := s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		driver.IsRooted = body.Integrity.IsRooted
		if body.Integrity.IsEmulator {
			blockForIntegrity(driver, emulatorBlockReason, tx.now)
		}
		if driver.Status == api.DriverStatusApproved {
			setOnline(driver)
			driver.LastLat, driver.LastLng, driver.LastLocationAt = &body.Location.Lat, &body.Location.Lng, &tx.now
		}
		return nil
	})
	if apperror.GetCode(err) == api.ErrorCodeNotFound {
		return api.Driver{}, newUnregisteredError()
	}
	if err != nil {
		return api.Driver{}, err
	}
	// The refusal follows the commit, because an error inside the transaction would undo a new block.
	if err := checkApproved(driver.Status, driver.BlockKind); err != nil {
		return api.Driver{}, err
	}
	return driver, nil
}

// GoOffline sets the driver offline and withdraws the open bids. It is refused during a trip.
func (s *Service) GoOffline(ctx context.Context, driverID uuid.UUID) (api.Driver, error) {
	return s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		return tx.setIdleDriverOffline(ctx, driver, nil)
	})
}

// RunWithDriverOffline does what GoOffline does and then runs operation in a transaction that locks
// the driver's row, so that the driver stays offline and no bid can win. That transaction takes no
// dispatch lock, so a slow operation delays no hire. An unregistered account only runs operation.
func (s *Service) RunWithDriverOffline(
	ctx context.Context, driverID uuid.UUID, operation func(context.Context, *db.Queries) error,
) error {
	if _, err := s.GoOffline(ctx, driverID); err != nil && apperror.GetCode(err) != api.ErrorCodeNotFound {
		return err
	}
	return s.runTransaction(ctx, noLock, func(tx *transaction) error {
		// A registration locks the account before the driver, so the opposite order would deadlock.
		if _, err := tx.queries.LockAccount(ctx, driverID); err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("lock account: %w", err)
		}
		if err := tx.lockOfflineDriver(ctx, driverID); err != nil {
			return err
		}
		return operation(ctx, tx.queries)
	})
}

// lockOfflineDriver refuses a driver whom a concurrent call has set online or returned to a trip.
func (tx *transaction) lockOfflineDriver(ctx context.Context, driverID uuid.UUID) error {
	driver, err := tx.queries.LockDriver(ctx, driverID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return fmt.Errorf("lock driver: %w", err)
	case driver.IsOnline:
		return apperror.New(api.ErrorCodeInvalidTransition, "driver went online during the call")
	default:
		return tx.checkIdle(ctx, driverID)
	}
}

// setIdleDriverOffline is setOffline for a driver without an active trip, and refuses any other.
func (tx *transaction) setIdleDriverOffline(ctx context.Context, driver *db.Driver, reason *api.OfflineReason) error {
	if err := tx.checkIdle(ctx, driver.ID); err != nil {
		return err
	}
	setOffline(driver, reason)
	return nil
}

func (tx *transaction) checkIdle(ctx context.Context, driverID uuid.UUID) error {
	hasActiveTrip, err := tx.queries.HasActiveTrip(ctx, driverID)
	if err != nil {
		return fmt.Errorf("find active trip: %w", err)
	}
	if hasActiveTrip {
		return newActiveTripError()
	}
	return nil
}

func setOnline(driver *db.Driver) {
	driver.IsOnline, driver.OfflineReason = true, nil
}

// setOffline takes a nil reason when going offline was the driver's own choice.
func setOffline(driver *db.Driver, reason *api.OfflineReason) {
	driver.IsOnline, driver.OfflineReason = false, reason
}

func checkApproved(status api.DriverStatus, blockKind *api.BlockKind) error {
	switch status {
	case api.DriverStatusApproved:
		return nil
	case api.DriverStatusBlocked:
		return apperror.New(api.ErrorCodeDriverBlocked, "driver is blocked with blockKind %s", *blockKind)
	default:
		return apperror.New(api.ErrorCodeDriverNotApproved, "driver status is %s, not approved", status)
	}
}
