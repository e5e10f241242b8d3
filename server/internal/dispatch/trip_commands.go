package dispatch

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
)

// ApplyTripCommand applies a driver's command, judged by the time and location at which it was
// given. Repeating a command returns the current trip and changes nothing.
func (s *Service) ApplyTripCommand(ctx context.Context, driverID uuid.UUID, command api.TripCommand) (api.Trip, error) {
	switch command.Action {
	case api.TripActionArrive:
		return s.arriveAtPickup(ctx, driverID, command)
	case api.TripActionStart:
		return s.startTrip(ctx, driverID, command)
	case api.TripActionComplete:
		return s.completeTripForDriver(ctx, driverID, command)
	case api.TripActionCancel:
		return s.cancelTripForDriver(ctx, driverID, command)
	default:
		return api.Trip{}, apperror.NewForField(api.ErrorCodeInvalidValue, "action",
			"action must be arrive, start, complete or cancel")
	}
}

func (s *Service) arriveAtPickup(ctx context.Context, driverID uuid.UUID, command api.TripCommand) (api.Trip, error) {
	return s.updateTrip(ctx, driverID, command.TripID, func(tx *transaction, _ *db.Driver, trip *db.Trip) error {
		switch {
		case trip.ArrivedAt != nil:
			return nil
		case trip.State == api.TripStateToPickup:
			trip.State = api.TripStateArrived
		case trip.State == api.TripStateCancelled && !isCancelledByDriver(trip):
			// The arrival is recorded and the trip stays cancelled. An error would make the app drop a
			// start that is queued behind this command.
		default:
			return newTripTransitionError(command.Action, trip.State)
		}
		trip.ArrivedAt = new(clampTripTime(command.At, trip, tx.now))
		if checkAtPickup(command.Location, trip) == nil {
			trip.WaitStartedAt = trip.ArrivedAt
		}
		return tx.saveTrip(ctx, trip)
	})
}

func (s *Service) startTrip(ctx context.Context, driverID uuid.UUID, command api.TripCommand) (api.Trip, error) {
	return s.updateTrip(ctx, driverID, command.TripID, func(tx *transaction, driver *db.Driver, trip *db.Trip) error {
		if trip.StartedAt != nil {
			return nil
		}
		if trip.ArrivedAt == nil || isCancelledByDriver(trip) {
			return newTripTransitionError(command.Action, trip.State)
		}
		if err := checkAtPickup(command.Location, trip); err != nil {
			return err
		}
		trip.StartedAt = new(clampTripTime(command.At, trip, tx.now))
		if isStartedAfterCancellation(trip) {
			// The trip stays cancelled unless its completion follows.
			return tx.saveTrip(ctx, trip)
		}
		if trip.State == api.TripStateCancelled {
			if err := tx.resumeCancelledTrip(ctx, driver, trip); err != nil {
				return err
			}
		}
		trip.State = api.TripStateInProgress
		return tx.saveTrip(ctx, trip)
	})
}

// clampTripTime limits a time from the phone to the interval from the trip's latest transition to now.
func clampTripTime(at time.Time, trip *db.Trip, now time.Time) time.Time {
	earliest := *cmp.Or(trip.StartedAt, trip.ArrivedAt, &trip.AcceptedAt)
	if at = clampToNow(at, now); at.Before(earliest) {
		return earliest
	}
	return at
}

func clampToNow(at, now time.Time) time.Time {
	if at.After(now) {
		return now
	}
	return at
}
