package dispatch

import (
	"cmp"
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/geo"
)

const (
	pickupRadiusM = 150
	// pickupToleranceM covers the 0.7% by which geo's spherical distance can exceed the app's, so that
	// the server never rejects a start that the app accepted without signal.
	pickupToleranceM = 1.5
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
		return s.completeTrip(ctx, driverID, command)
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
		case precedesCancellation(command, trip):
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
		if trip.ArrivedAt == nil || isVoidedByCancellation(command, trip) {
			return newTripTransitionError(command.Action, trip.State)
		}
		if err := checkAtPickup(command.Location, trip); err != nil {
			return err
		}
		if trip.State == api.TripStateCancelled {
			if err := tx.resumeCancelledTrip(ctx, driver, trip); err != nil {
				return err
			}
		}
		trip.State, trip.StartedAt = api.TripStateInProgress, new(clampTripTime(command.At, trip, tx.now))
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

func checkAtPickup(location *api.Location, trip *db.Trip) error {
	if location == nil {
		return apperror.NewForField(api.ErrorCodeLocationRequired, "location", "location is required for this command")
	}
	distanceM := geo.MeasureDistanceM(*location, api.Location{Lat: trip.PickupLat, Lng: trip.PickupLng})
	if distanceM <= pickupRadiusM+pickupToleranceM {
		return nil
	}
	err := apperror.NewForField(api.ErrorCodeTooFarFromPickup, "location",
		"location is %.0f m from the pickup; the limit is %d m", distanceM, pickupRadiusM)
	err.DistanceM = new(int(math.Round(distanceM)))
	return err
}
