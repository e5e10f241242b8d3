package dispatch

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/db"
)

const (
	cancellationLimit         = 5
	cancellationWindow        = 24 * time.Hour
	cancellationBlockDuration = 24 * time.Hour
	mockedFixLimit            = 3
)

// The reasons of automatic blocks are for the operator. The app words its own from the block's kind.
const (
	cancellationBlockReason = "5 trips cancelled within 24 hours"
	emulatorBlockReason     = "Device integrity check failed: emulator"
	mockedFixBlockReason    = "Device integrity check failed: mocked location"
)

// BlockDriver blocks an approved driver until UnblockDriver, replacing any current block.
func (s *Service) BlockDriver(ctx context.Context, driverID uuid.UUID, reason string) (api.Driver, error) {
	reason = strings.TrimSpace(reason)
	if reason == "" {
		return api.Driver{}, newBlankFieldError("reason")
	}
	return s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		if !hasPassedReview(driver.Status) {
			return newDriverTransitionError("block", driver.Status)
		}
		setBlock(driver, api.BlockKindOperator, reason, tx.now)
		return tx.saveDriver(ctx, driver)
	})
}

// UnblockDriver removes a block of any kind. The driver stays offline.
func (s *Service) UnblockDriver(ctx context.Context, driverID uuid.UUID) (api.Driver, error) {
	return s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		if !hasPassedReview(driver.Status) {
			return newDriverTransitionError("unblock", driver.Status)
		}
		if driver.Status == api.DriverStatusBlocked {
			return tx.removeBlock(ctx, driver)
		}
		return nil
	})
}

// ExpireBlocks removes every timed block that has ended.
func (s *Service) ExpireBlocks(ctx context.Context) error {
	driverIDs, err := s.queries.ListDriverIDsWithExpiredBlock(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list expired blocks: %w", err)
	}
	return s.sweepDrivers(ctx, driverIDs, func(tx *transaction, driver *db.Driver) error {
		return tx.removeExpiredBlock(ctx, driver)
	})
}

// countCancellation records a cancellation by the driver and blocks at cancellationLimit.
func (tx *transaction) countCancellation(ctx context.Context, driver *db.Driver, cancelledAt time.Time) error {
	if driver.LastBlockedAt != nil && cancelledAt.Before(*driver.LastBlockedAt) {
		return nil
	}
	recentTimes := slices.DeleteFunc(driver.CancellationTimes, func(earlier time.Time) bool {
		return cancelledAt.Sub(earlier) >= cancellationWindow
	})
	driver.CancellationTimes = append(recentTimes, cancelledAt)
	// A block empties CancellationTimes and leaves at most one trip to cancel, so a blocked driver
	// never reaches the limit and this block never replaces an indefinite one.
	if len(driver.CancellationTimes) >= cancellationLimit {
		setBlock(driver, api.BlockKindCancellations, cancellationBlockReason, tx.now)
		driver.BlockedUntil = new(tx.now.Add(cancellationBlockDuration))
	}
	return tx.saveDriver(ctx, driver)
}

// blockForIntegrity blocks a driver who is approved or has only a timed block.
func (tx *transaction) blockForIntegrity(ctx context.Context, driver *db.Driver, reason string) error {
	if driver.Status != api.DriverStatusApproved && driver.BlockedUntil == nil {
		return nil
	}
	setBlock(driver, api.BlockKindDeviceIntegrity, reason, tx.now)
	return tx.saveDriver(ctx, driver)
}

// setBlock applies an indefinite block. An active trip continues.
func setBlock(driver *db.Driver, kind api.BlockKind, reason string, now time.Time) {
	driver.Status = api.DriverStatusBlocked
	driver.BlockKind, driver.BlockReason, driver.BlockedUntil = &kind, &reason, nil
	driver.LastBlockedAt = &now
	driver.CancellationTimes = []time.Time{}
	setOffline(driver, new(api.OfflineReasonBlocked))
}

func (tx *transaction) removeExpiredBlock(ctx context.Context, driver *db.Driver) error {
	if driver.BlockedUntil == nil || tx.now.Before(*driver.BlockedUntil) {
		return nil
	}
	return tx.removeBlock(ctx, driver)
}

func (tx *transaction) removeBlock(ctx context.Context, driver *db.Driver) error {
	if err := tx.queries.ResetMockedFixCount(ctx, db.ResetMockedFixCountParams{DriverID: driver.ID, Now: tx.now}); err != nil {
		return fmt.Errorf("reset mocked fix count: %w", err)
	}
	driver.Status = api.DriverStatusApproved
	driver.BlockKind, driver.BlockReason, driver.BlockedUntil = nil, nil, nil
	driver.OfflineReason = nil
	return tx.saveDriver(ctx, driver)
}
