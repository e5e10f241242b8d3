package dispatch

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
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
		// Counting comes first, so that a driver whom it blocks is offered no open request.
		if err := tx.countCancellation(ctx, driver, cancelledAt); err != nil {
			return err
		}
		trip.CancelReason = command.Reason
		return tx.cancelTrip(ctx, trip, api.CancelledByDriver, cancelledAt)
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
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return fmt.Errorf("get request trip: %w", err)
	case trip.State == api.TripStateCancelled:
		tx.queueTripUpdate(trip)
		return nil
	case trip.StartedAt != nil:
		return newTripTransitionError(api.TripActionCancel, trip.State)
	}
	return tx.cancelTrip(ctx, &trip, api.CancelledByPassenger, tx.now)
}

// CloseTrip cancels an active trip for the operator, without counting it against the driver.
func (s *Service) CloseTrip(ctx context.Context, tripID uuid.UUID) (api.Trip, error) {
	var trip db.Trip
	err := s.runDispatchTransaction(ctx, exclusiveLock, func(tx *transaction) (err error) {
		trip, err = tx.queries.GetTrip(ctx, tripID)
		switch {
		case err != nil:
			return wrapLookupError(err, "trip", tripID)
		case trip.State == api.TripStateCancelled:
			tx.queueTripUpdate(trip)
			return nil
		case trip.State == api.TripStateCompleted:
			return newTripTransitionError(api.TripActionCancel, trip.State)
		}
		return tx.cancelTrip(ctx, &trip, api.CancelledByOperator, tx.now)
	})
	if err != nil {
		return api.Trip{}, err
	}
	return record.ConvertTrip(trip), nil
}

// cancelTrip cancels and saves trip and its request.
func (tx *transaction) cancelTrip(ctx context.Context, trip *db.Trip, actor api.CancelledBy, at time.Time) error {
	if err := tx.setRequestStatus(ctx, trip.RequestID, api.RequestStatusCancelled); err != nil {
		return err
	}
	trip.State, trip.CancelledBy, trip.EndedAt = api.TripStateCancelled, &actor, &at
	trip.CommissionLkr, trip.NetLkr = 0, 0
	if err := tx.saveTrip(ctx, trip); err != nil {
		return err
	}
	return tx.offerOpenRequests(ctx, trip.DriverID, nil)
}
