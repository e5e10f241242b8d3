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
		if err := tx.removeExpiredBlock(ctx, driver); err != nil {
			return err
		}
		driver.IsRooted = body.Integrity.IsRooted
		if body.Integrity.IsEmulator {
			return tx.blockForIntegrity(ctx, driver, emulatorBlockReason)
		}
		return tx.setDriverOnline(ctx, driver, body.Location)
	})
	if errors.Is(err, errDriverNotFound) {
		return api.Driver{}, newUnregisteredError()
	}
	if err != nil {
		return api.Driver{}, err
	}
	// An emulator is rejected after the commit, because an error would roll back its block.
	if err := checkApproved(driver.Status, driver.BlockKind); err != nil {
		return api.Driver{}, err
	}
	return driver, nil
}

func (tx *transaction) setDriverOnline(ctx context.Context, driver *db.Driver, location api.Location) error {
	if err := checkApproved(driver.Status, driver.BlockKind); err != nil {
		return err
	}
	params := db.SetDriverLocationParams{DriverID: driver.ID, Lat: location.Lat, Lng: location.Lng, LocatedAt: tx.now}
	if err := tx.queries.SetDriverLocation(ctx, params); err != nil {
		return fmt.Errorf("set driver location: %w", err)
	}
	setOnline(driver)
	if err := tx.saveDriver(ctx, driver); err != nil {
		return err
	}
	return tx.offerOpenRequests(ctx, driver.ID, nil)
}

// GoOffline sets the driver offline and withdraws the open bids. It is rejected during a trip.
func (s *Service) GoOffline(ctx context.Context, driverID uuid.UUID) (api.Driver, error) {
	return s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		if err := checkIdle(ctx, tx.queries, driverID); err != nil {
			return err
		}
		if !driver.IsOnline && driver.OfflineReason == nil {
			return nil
		}
		setOffline(driver, nil)
		return tx.saveDriver(ctx, driver)
	})
}

// RunWithDriverOffline does what GoOffline does and then runs operation in an account transaction
// that locks the driver, who thus stays offline. An unregistered account only runs operation.
func (s *Service) RunWithDriverOffline(
	ctx context.Context, driverID uuid.UUID, operation func(context.Context, *db.Queries) error,
) error {
	if _, err := s.GoOffline(ctx, driverID); err != nil && !errors.Is(err, errDriverNotFound) {
		return err
	}
	return s.RunAccountTransaction(ctx, driverID, func(queries *db.Queries) error {
		if _, err := queries.LockAccount(ctx, driverID); err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("lock account: %w", err)
		}
		if err := lockOfflineDriver(ctx, queries, driverID); err != nil {
			return err
		}
		return operation(ctx, queries)
	})
}

// lockOfflineDriver rejects a driver whom a concurrent call has set online or returned to a trip.
func lockOfflineDriver(ctx context.Context, queries *db.Queries, driverID uuid.UUID) error {
	driver, err := queries.LockDriver(ctx, driverID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return fmt.Errorf("lock driver: %w", err)
	case driver.IsOnline:
		return apperror.New(api.ErrorCodeInvalidTransition, "driver went online during the call")
	default:
		return checkIdle(ctx, queries, driverID)
	}
}

func checkIdle(ctx context.Context, queries *db.Queries, driverID uuid.UUID) error {
	hasActiveTrip, err := queries.HasActiveTrip(ctx, driverID)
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
