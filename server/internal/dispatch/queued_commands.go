package dispatch

import (
	"context"
	"time"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/pricing"
)

// A phone without signal does not learn that the passenger or the operator cancelled, and queues the
// driver's commands. These rules record the trip if it took place.

func isCancelledByDriver(trip *db.Trip) bool {
	return trip.State == api.TripStateCancelled && *trip.CancelledBy == api.CancelledByDriver
}

func isStartedAfterCancellation(trip *db.Trip) bool {
	return trip.State == api.TripStateCancelled && !trip.StartedAt.Before(*trip.EndedAt)
}

// isCompletionVoided reports whether the cancellation of a started trip prevails over its
// completion: the driver's own always does, and the operator's if it came between start and completion.
func isCompletionVoided(completedAt time.Time, trip *db.Trip) bool {
	if trip.State != api.TripStateCancelled {
		return false
	}
	isCancelledInProgress := !isStartedAfterCancellation(trip) && !completedAt.Before(*trip.EndedAt)
	return isCancelledByDriver(trip) || isCancelledInProgress
}

// resumeCancelledTrip makes trip active again for a start that was given before its cancellation.
func (tx *transaction) resumeCancelledTrip(ctx context.Context, driver *db.Driver, trip *db.Trip) error {
	if err := checkIdle(ctx, tx.queries, driver.ID); err != nil {
		return err
	}
	if err := tx.reversePresenceExpiry(ctx, driver); err != nil {
		return err
	}
	if err := tx.withdrawDriverBids(ctx, driver.ID); err != nil {
		return err
	}
	return tx.removeCancellation(ctx, trip)
}

// reversePresenceExpiry sets a driver online who timed out only because a cancellation made that
// driver appear idle.
func (tx *transaction) reversePresenceExpiry(ctx context.Context, driver *db.Driver) error {
	if driver.OfflineReason == nil || *driver.OfflineReason != api.OfflineReasonConnectionLost {
		return nil
	}
	setOnline(driver)
	return tx.saveDriver(ctx, driver)
}

// removeCancellation reverses cancelTrip. The caller sets the new state and saves trip.
func (tx *transaction) removeCancellation(ctx context.Context, trip *db.Trip) error {
	trip.CancelledBy, trip.CancelReason, trip.EndedAt = nil, nil, nil
	trip.CommissionLkr, trip.NetLkr = pricing.SplitFare(trip.FareLkr, trip.CommissionBasisPoints)
	return tx.setRequestStatus(ctx, trip.RequestID, api.RequestStatusAssigned)
}
