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
)

func (s *Service) completeTrip(ctx context.Context, driverID uuid.UUID, command api.TripCommand) (api.Trip, error) {
	// Filtering a long track is slow, so it precedes the lock. StartedAt never changes once it is set.
	startedTrip, err := getDriverTrip(ctx, s.queries, driverID, command.TripID)
	if err != nil {
		return api.Trip{}, err
	}
	if startedTrip.StartedAt == nil {
		return api.Trip{}, newTripTransitionError(command.Action, startedTrip.State)
	}
	completedAt := clampTripTime(command.At, &startedTrip, s.Clock.Now())
	toPickup, toDropoff, err := s.measureLegs(ctx, startedTrip, completedAt)
	if err != nil {
		return api.Trip{}, err
	}

	return s.updateTrip(ctx, driverID, command.TripID, func(tx *transaction, driver *db.Driver, trip *db.Trip) error {
		switch {
		case trip.State == api.TripStateCompleted:
			return nil
		case isCompletionVoided(completedAt, trip):
			return newTripTransitionError(command.Action, trip.State)
		case trip.State == api.TripStateCancelled:
			if err := tx.reversePresenceExpiry(ctx, driver); err != nil {
				return err
			}
			if err := tx.removeCancellation(ctx, trip); err != nil {
				return err
			}
		}
		setCompletion(trip, completedAt, toPickup, toDropoff)
		if err := tx.saveTrip(ctx, trip); err != nil {
			return err
		}
		return tx.offerOpenRequests(ctx, driverID, command.Location)
	})
}

// setCompletion replaces the trip's estimates with its tracks. A leg without a track keeps its
// estimate.
func setCompletion(trip *db.Trip, completedAt time.Time, toPickup, toDropoff geo.Track) {
	trip.State, trip.EndedAt = api.TripStateCompleted, &completedAt
	trip.DurationMin = completedAt.Sub(*trip.StartedAt).Minutes()
	if !toPickup.IsPlanned {
		trip.PickupDistanceKm = toPickup.DistanceKm
	}
	if !toDropoff.IsPlanned {
		trip.DistanceKm, trip.RoutePolyline = toDropoff.DistanceKm, toDropoff.Polyline
	}
}

func (s *Service) measureLegs(
	ctx context.Context, trip db.Trip, completedAt time.Time,
) (toPickup, toDropoff geo.Track, err error) {
	pings, err := s.listPings(ctx, trip.ID)
	if err != nil {
		return toPickup, toDropoff, err
	}
	if toPickup, err = measureLeg(pings, "", trip.AcceptedAt, *trip.StartedAt); err != nil {
		return toPickup, toDropoff, err
	}
	toDropoff, err = measureLeg(pings, trip.RoutePolyline, *trip.StartedAt, completedAt)
	return toPickup, toDropoff, err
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
