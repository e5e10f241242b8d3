package dispatch

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/record"
)

// completion is a trip's end time and its tracks. Filtering a long track is slow, so a completion is
// measured before the dispatch lock. The trip's StartedAt never changes once it is set.
type completion struct {
	completedAt         time.Time
	toPickup, toDropoff geo.Track
}

func (s *Service) completeTripForDriver(ctx context.Context, driverID uuid.UUID, command api.TripCommand) (api.Trip, error) {
	startedTrip, err := getStartedTrip(ctx, s.queries, driverID, command.TripID)
	if err != nil {
		return api.Trip{}, err
	}
	measured, err := measureCompletion(ctx, s.queries, startedTrip, clampTripTime(command.At, &startedTrip, s.Clock.Now()))
	if err != nil {
		return api.Trip{}, err
	}

	return s.updateTrip(ctx, driverID, command.TripID, func(tx *transaction, driver *db.Driver, trip *db.Trip) error {
		switch {
		case trip.State == api.TripStateCompleted:
			return nil
		case isCompletionVoided(measured.completedAt, trip):
			return newTripTransitionError(command.Action, trip.State)
		case trip.State == api.TripStateCancelled:
			if err := tx.reversePresenceExpiry(ctx, driver); err != nil {
				return err
			}
		}
		return tx.completeTrip(ctx, trip, measured, command.Location)
	})
}

// CompleteTripForOperator completes a started trip, also a cancelled one, and charges its commission.
// The driver may have deleted the account since.
func (s *Service) CompleteTripForOperator(ctx context.Context, tripID uuid.UUID) (api.Trip, error) {
	trip, err := s.queries.GetTrip(ctx, tripID)
	if err != nil {
		return api.Trip{}, wrapLookupError(err, "trip", tripID)
	}
	driverID := trip.DriverID
	err = s.runQueuedTransaction(ctx, driverID, func(tx *transaction) error {
		// A track that was measured before this lock could be stored after a deletion has erased it.
		if err := tx.queries.LockDriverRecord(ctx, driverID); err != nil {
			return fmt.Errorf("lock driver %s: %w", driverID, err)
		}
		startedTrip, err := getStartedTrip(ctx, tx.queries, driverID, tripID)
		if err != nil {
			return err
		}
		measured, err := measureCompletion(ctx, tx.queries, startedTrip, getOperatorCompletionTime(&startedTrip, s.Clock.Now()))
		if err != nil {
			return err
		}

		if err := s.takeDispatchLock(ctx, tx, sharedLock); err != nil {
			return err
		}
		if trip, err = getDriverTrip(ctx, tx.queries, driverID, tripID); err != nil {
			return err
		}
		if trip.State == api.TripStateCompleted {
			tx.queueTripUpdate(trip)
			return nil
		}
		trip.IsCompletedByOperator = true
		return tx.completeTrip(ctx, &trip, measured, nil)
	})
	if err != nil {
		return api.Trip{}, err
	}
	return record.ConvertTrip(trip), nil
}

// getOperatorCompletionTime returns the time of a cancellation that followed the start, or else now.
func getOperatorCompletionTime(trip *db.Trip, now time.Time) time.Time {
	if trip.State == api.TripStateCancelled && !isStartedAfterCancellation(trip) {
		return *trip.EndedAt
	}
	return now
}

func getStartedTrip(ctx context.Context, queries *db.Queries, driverID, tripID uuid.UUID) (db.Trip, error) {
	trip, err := getDriverTrip(ctx, queries, driverID, tripID)
	if err == nil && trip.StartedAt == nil {
		return db.Trip{}, newTripTransitionError(api.TripActionComplete, trip.State)
	}
	return trip, err
}

// completeTrip completes and saves trip. A leg without a track keeps its estimate. location is
// passed to offerOpenRequests.
func (tx *transaction) completeTrip(ctx context.Context, trip *db.Trip, measured completion, location *api.Location) error {
	if trip.State == api.TripStateCancelled {
		if err := tx.removeCancellation(ctx, trip); err != nil {
			return err
		}
	}
	trip.State, trip.EndedAt = api.TripStateCompleted, &measured.completedAt
	trip.DurationMin = measured.completedAt.Sub(*trip.StartedAt).Minutes()
	if !measured.toPickup.IsPlanned {
		trip.PickupDistanceKm = measured.toPickup.DistanceKm
	}
	if !measured.toDropoff.IsPlanned {
		trip.DistanceKm, trip.RoutePolyline = measured.toDropoff.DistanceKm, measured.toDropoff.Polyline
	}
	if err := tx.saveTrip(ctx, trip); err != nil {
		return err
	}
	return tx.offerOpenRequests(ctx, trip.DriverID, location)
}

func measureCompletion(ctx context.Context, queries *db.Queries, trip db.Trip, completedAt time.Time) (completion, error) {
	pings, err := listPings(ctx, queries, trip.ID)
	if err != nil {
		return completion{}, err
	}
	toPickup, err := measureLeg(pings, "", trip.AcceptedAt, *trip.StartedAt)
	if err != nil {
		return completion{}, err
	}
	toDropoff, err := measureLeg(pings, trip.RoutePolyline, *trip.StartedAt, completedAt)
	return completion{completedAt, toPickup, toDropoff}, err
}

func measureLeg(tripPings []api.Ping, plannedPolyline string, startedAt, endedAt time.Time) (geo.Track, error) {
	legPings := slices.DeleteFunc(slices.Clone(tripPings), func(ping api.Ping) bool {
		return ping.At.Before(startedAt) || ping.At.After(endedAt)
	})
	track, err := geo.FilterTrack(legPings, plannedPolyline, startedAt, endedAt)
	if err != nil {
		return geo.Track{}, fmt.Errorf("filter track: %w", err)
	}
	return track, nil
}
