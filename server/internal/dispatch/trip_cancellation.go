package dispatch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/pricing"
	"akuhire/server/internal/record"
)

const noShowWait = 5 * time.Minute

func (s *Service) cancelTripForDriver(ctx context.Context, driverID uuid.UUID, command api.TripCommand) (api.Trip, error) {
	if command.Reason == nil {
		return api.Trip{}, newBlankFieldError("reason")
	}
	return s.updateTrip(ctx, driverID, command.TripID, func(tx *transaction, driver *db.Driver, trip *db.Trip) error {
		switch trip.State {
		case api.TripStateCancelled:
			return nil
		case api.TripStateCompleted:
			return newTripTransitionError(command.Action, trip.State)
		}
		cancelledAt := clampTripTime(command.At, trip, tx.now)
		if *command.Reason == api.CancelReasonPassengerNoShow {
			if err := checkNoShow(command.Location, cancelledAt, trip); err != nil {
				return err
			}
		}
		trip.CancelReason = command.Reason
		countCancellation(driver, cancelledAt, tx.now)
		return tx.setCancellation(ctx, trip, api.CancelledByDriver, cancelledAt)
	})
}

func checkNoShow(location *api.Location, cancelledAt time.Time, trip *db.Trip) error {
	if trip.State == api.TripStateInProgress {
		return apperror.New(api.ErrorCodeInvalidTransition, "reason passenger_no_show is invalid after the start")
	}
	if err := checkAtPickup(location, trip); err != nil {
		return err
	}
	if trip.WaitStartedAt == nil || cancelledAt.Sub(*trip.WaitStartedAt) < noShowWait {
		return apperror.NewForField(api.ErrorCodeNoShowTooEarly, "reason",
			"reason passenger_no_show needs a wait of %.0f minutes at the pickup", noShowWait.Minutes())
	}
	return nil
}

func (tx *transaction) cancelTripForPassenger(ctx context.Context, requestID uuid.UUID) error {
	trip, err := tx.queries.GetTripByRequest(ctx, requestID)
	if err != nil {
		return fmt.Errorf("get request trip: %w", err)
	}
	if trip.StartedAt != nil {
		return newTripTransitionError(api.TripActionCancel, trip.State)
	}
	if err := tx.setCancellation(ctx, &trip, api.CancelledByPassenger, tx.now); err != nil {
		return err
	}
	return tx.saveTrip(ctx, &trip)
}

// CloseTrip cancels an active trip for the operator, without counting it against the driver.
func (s *Service) CloseTrip(ctx context.Context, tripID uuid.UUID) (api.Trip, error) {
	var trip db.Trip
	err := s.runTransaction(ctx, exclusiveLock, func(tx *transaction) (err error) {
		trip, err = tx.queries.GetTrip(ctx, tripID)
		switch {
		case err != nil:
			return wrapLookupError(err, "trip", tripID)
		case trip.State == api.TripStateCancelled:
			return nil
		case trip.State == api.TripStateCompleted:
			return newTripTransitionError(api.TripActionCancel, trip.State)
		}
		if err := tx.setCancellation(ctx, &trip, api.CancelledByOperator, tx.now); err != nil {
			return err
		}
		return tx.saveTrip(ctx, &trip)
	})
	if err != nil {
		return api.Trip{}, err
	}
	return record.Trip(trip), nil
}

// setCancellation cancels trip, which the caller saves, and its request.
func (tx *transaction) setCancellation(ctx context.Context, trip *db.Trip, actor api.CancelledBy, at time.Time) error {
	trip.State, trip.CancelledBy, trip.EndedAt = api.TripStateCancelled, &actor, &at
	trip.CommissionLkr, trip.NetLkr = 0, 0
	return tx.setRequestStatus(ctx, trip.RequestID, api.RequestStatusCancelled)
}

// removeCancellation reverses setCancellation. The caller sets the new state and saves trip.
func (tx *transaction) removeCancellation(ctx context.Context, trip *db.Trip) error {
	trip.CancelledBy, trip.EndedAt = nil, nil
	trip.CommissionLkr, trip.NetLkr = pricing.SplitFare(trip.FareLkr, trip.CommissionBasisPoints)
	return tx.setRequestStatus(ctx, trip.RequestID, api.RequestStatusAssigned)
}

// resumeCancelledTrip makes trip active again for a start that was given before its cancellation.
func (tx *transaction) resumeCancelledTrip(ctx context.Context, driver *db.Driver, trip *db.Trip) error {
	if err := tx.checkIdle(ctx, driver.ID); err != nil {
		return err
	}
	// The presence timeout applied only because the cancellation made the driver appear idle.
	if driver.OfflineReason != nil && *driver.OfflineReason == api.OfflineReasonConnectionLost {
		setOnline(driver)
	}
	if err := tx.withdrawDriverBids(ctx, driver.ID); err != nil {
		return err
	}
	return tx.removeCancellation(ctx, trip)
}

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
