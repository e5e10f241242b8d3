package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"akuhire/server/internal/db"
)

// DetailsChange updates the phone, plate or vehicle type of a locked driver, and reports whether any
// of them changed. It runs before the dispatch lock is taken, so it may wait for other rows.
type DetailsChange func(queries *db.Queries, driver db.Driver) (isChanged bool, err error)

// RunDetailsChange applies change and publishes the driver. It is rolled back during a trip.
func (s *Service) RunDetailsChange(ctx context.Context, driverID uuid.UUID, change DetailsChange) error {
	return s.runQueuedTransaction(ctx, driverID, func(tx *transaction) error {
		if _, err := tx.queries.LockAccount(ctx, driverID); err != nil {
			return wrapLookupError(err, "driver", driverID)
		}
		previous, err := tx.queries.LockDriver(ctx, driverID)
		if err != nil {
			return wrapLookupError(err, "driver", driverID)
		}
		if isChanged, err := change(tx.queries, previous); err != nil || !isChanged {
			return err
		}
		if err := s.takeDispatchLock(ctx, tx, sharedLock); err != nil {
			return err
		}
		return tx.finishDetailsChange(ctx, previous)
	})
}

// finishDetailsChange sets a driver with a new phone offline, and replaces the bids and open requests
// of the previous vehicle type.
func (tx *transaction) finishDetailsChange(ctx context.Context, previous db.Driver) error {
	if err := checkIdle(ctx, tx.queries, previous.ID); err != nil {
		return err
	}
	driver, err := tx.queries.GetDriver(ctx, previous.ID)
	if err != nil {
		return fmt.Errorf("read changed driver: %w", err)
	}
	if driver.Phone != previous.Phone {
		setOffline(&driver, nil)
	}
	if err := tx.saveDriver(ctx, &driver); err != nil || driver.VehicleType == previous.VehicleType {
		return err
	}
	if err := tx.withdrawDriverBids(ctx, driver.ID); err != nil {
		return err
	}
	return tx.offerOpenRequests(ctx, driver.ID, nil)
}
