package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/record"
)

func newTripTransitionError(action api.TripAction, state api.TripState) error {
	return apperror.New(api.ErrorCodeInvalidTransition, "%s is invalid for a trip in state %s", action, state)
}

// updateTrip locks a driver and runs operation on one of that driver's trips. operation saves each
// row that it changes.
func (s *Service) updateTrip(
	ctx context.Context, driverID, tripID uuid.UUID, operation func(*transaction, *db.Driver, *db.Trip) error,
) (api.Trip, error) {
	var trip db.Trip
	err := s.runDriverTransaction(ctx, driverID, sharedLock, func(tx *transaction, driver *db.Driver) (err error) {
		if trip, err = getDriverTrip(ctx, tx.queries, driverID, tripID); err != nil {
			return err
		}
		return operation(tx, driver, &trip)
	})
	if err != nil {
		return api.Trip{}, err
	}
	return record.ConvertTrip(trip), nil
}

// saveTrip stores a row under its next version.
func (tx *transaction) saveTrip(ctx context.Context, trip *db.Trip) error {
	saved, err := tx.queries.UpdateTrip(ctx, db.UpdateTripParams{
		ID:                    trip.ID,
		State:                 trip.State,
		CommissionLkr:         trip.CommissionLkr,
		NetLkr:                trip.NetLkr,
		DistanceKm:            trip.DistanceKm,
		PickupDistanceKm:      trip.PickupDistanceKm,
		DurationMin:           trip.DurationMin,
		RoutePolyline:         trip.RoutePolyline,
		CancelReason:          trip.CancelReason,
		CancelledBy:           trip.CancelledBy,
		ArrivedAt:             trip.ArrivedAt,
		WaitStartedAt:         trip.WaitStartedAt,
		LeftPickupAt:          trip.LeftPickupAt,
		StartedAt:             trip.StartedAt,
		EndedAt:               trip.EndedAt,
		IsCompletedByOperator: trip.IsCompletedByOperator,
	})
	if err != nil {
		return fmt.Errorf("update trip: %w", err)
	}
	*trip = saved
	tx.queueTripUpdate(saved)
	return nil
}

// queueTripUpdate also answers a passenger's or operator's retry, because the first event is lost if
// the database connection fails during the commit.
func (tx *transaction) queueTripUpdate(trip db.Trip) {
	tx.queueEvent(trip.DriverID, events.TripUpdate, record.ConvertTrip(trip))
}
