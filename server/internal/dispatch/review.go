package dispatch

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/db"
)

// ApproveDriver approves a pending or rejected registration. It does not remove a block.
func (s *Service) ApproveDriver(ctx context.Context, driverID uuid.UUID) (api.Driver, error) {
	return s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		switch driver.Status {
		case api.DriverStatusApproved:
			return nil
		case api.DriverStatusBlocked:
			return newDriverTransitionError("approve", driver.Status)
		}
		driver.Status, driver.RejectionReason = api.DriverStatusApproved, nil
		return tx.saveDriver(ctx, driver)
	})
}

// RejectDriver rejects a pending registration, or replaces the reason of a rejected one.
func (s *Service) RejectDriver(ctx context.Context, driverID uuid.UUID, reason string) (api.Driver, error) {
	reason = strings.TrimSpace(reason)
	if reason == "" {
		return api.Driver{}, newBlankFieldError("reason")
	}
	return s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		if hasPassedReview(driver.Status) {
			return newDriverTransitionError("reject", driver.Status)
		}
		driver.Status, driver.RejectionReason = api.DriverStatusRejected, &reason
		return tx.saveDriver(ctx, driver)
	})
}

// hasPassedReview includes blocked drivers, since only an approved driver can be blocked.
func hasPassedReview(status api.DriverStatus) bool {
	return status == api.DriverStatusApproved || status == api.DriverStatusBlocked
}
