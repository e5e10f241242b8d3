package dispatch

import (
	"context"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/pricing"
)

// precedesCancellation reports whether the driver gave command before the passenger or the operator
// cancelled trip. Such a command was queued without signal and prevails over the cancellation.
func precedesCancellation(command api.TripCommand, trip *db.Trip) bool {
	return trip.State == api.TripStateCancelled &&
		*trip.CancelledBy != api.CancelledByDriver &&
		command.At.Before(*trip.EndedAt)
}

func isVoidedByCancellation(command api.TripCommand, trip *db.Trip) bool {
	return trip.State == api.TripStateCancelled && !precedesCancellation(command, trip)
}

// resumeCancelledTrip makes trip active again for a start that was given before its cancellation.
func (tx *transaction) resumeCancelledTrip(ctx context.Context, driver *db.Driver, trip *db.Trip) error {
	if err := checkIdle(ctx, tx.queries, driver.ID); err != nil {
		return err
	}
	// The presence timeout applied only because the cancellation made the driver appear idle.
	if driver.OfflineReason != nil && *driver.OfflineReason == api.OfflineReasonConnectionLost {
		setOnline(driver)
		if err := tx.saveDriver(ctx, driver); err != nil {
			return err
		}
	}
	if err := tx.withdrawDriverBids(ctx, driver.ID); err != nil {
		return err
	}
	return tx.removeCancellation(ctx, trip)
}

// removeCancellation reverses cancelTrip. The caller sets the new state and saves trip.
func (tx *transaction) removeCancellation(ctx context.Context, trip *db.Trip) error {
	trip.CancelledBy, trip.EndedAt = nil, nil
	trip.CommissionLkr, trip.NetLkr = pricing.SplitFare(trip.FareLkr, trip.CommissionBasisPoints)
	return tx.setRequestStatus(ctx, trip.RequestID, api.RequestStatusAssigned)
}
