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
		return nil
	})
}

// UnblockDriver removes a block of any kind. The driver stays offline.
func (s *Service) UnblockDriver(ctx context.Context, driverID uuid.UUID) (api.Driver, error) {
	return s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		if !hasPassedReview(driver.Status) {
			return newDriverTransitionError("unblock", driver.Status)
		}
		if driver.Status == api.DriverStatusBlocked {
			removeBlock(driver, tx.now)
		}
		return nil
	})
}

// ExpireBlocks removes every timed block that has ended.
func (s *Service) ExpireBlocks(ctx context.Context) error {
	driverIDs, err := s.queries.ListDriverIDsWithExpiredBlock(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list expired blocks: %w", err)
	}
	for _, driverID := range driverIDs {
		// updateDriver removes an expired block before any change.
		if _, err := s.updateDriver(ctx, driverID, func(*transaction, *db.Driver) error { return nil }); err != nil {
			return err
		}
	}
	return nil
}

// countCancellation records a cancellation by the driver and blocks at cancellationLimit.
func countCancellation(driver *db.Driver, cancelledAt, now time.Time) {
	if driver.LastBlockedAt != nil && cancelledAt.Before(*driver.LastBlockedAt) {
		return
	}
	recentTimes := slices.DeleteFunc(slices.Clone(driver.CancellationTimes), func(earlier time.Time) bool {
		return cancelledAt.Sub(earlier) >= cancellationWindow
	})
	driver.CancellationTimes = append(recentTimes, cancelledAt)
	// A block empties CancellationTimes and leaves at most one trip to cancel, so a blocked driver
	// never reaches the limit and this block never replaces an indefinite one.
	if len(driver.CancellationTimes) >= cancellationLimit {
		setBlock(driver, api.BlockKindCancellations, cancellationBlockReason, now)
		driver.BlockedUntil = new(now.Add(cancellationBlockDuration))
	}
}

func blockForIntegrity(driver *db.Driver, reason string, now time.Time) {
	if canBlockForIntegrity(driver.Status, driver.BlockedUntil) {
		setBlock(driver, api.BlockKindDeviceIntegrity, reason, now)
	}
}

// canBlockForIntegrity reports whether the driver is approved or has only a timed block.
func canBlockForIntegrity(status api.DriverStatus, blockedUntil *time.Time) bool {
	return status == api.DriverStatusApproved || blockedUntil != nil
}

// setBlock applies an indefinite block. An active trip continues.
func setBlock(driver *db.Driver, kind api.BlockKind, reason string, now time.Time) {
	driver.Status = api.DriverStatusBlocked
	driver.BlockKind, driver.BlockReason, driver.BlockedUntil = &kind, &reason, nil
	driver.LastBlockedAt = &now
	driver.CancellationTimes = []time.Time{}
	setOffline(driver, new(api.OfflineReasonBlocked))
}

func removeExpiredBlock(driver *db.Driver, now time.Time) {
	if driver.BlockedUntil != nil && !now.Before(*driver.BlockedUntil) {
		removeBlock(driver, now)
	}
}

func removeBlock(driver *db.Driver, now time.Time) {
	driver.Status = api.DriverStatusApproved
	driver.BlockKind, driver.BlockReason, driver.BlockedUntil = nil, nil, nil
	driver.OfflineReason = nil
	driver.MockedFixCount, driver.FixesCountedUntil = 0, &now
}
