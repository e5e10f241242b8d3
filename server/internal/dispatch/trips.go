package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/record"
)

// GetTrip returns one of the driver's trips.
func (s *Service) GetTrip(ctx context.Context, driverID, tripID uuid.UUID) (api.Trip, error) {
	trip, err := getDriverTrip(ctx, s.queries, driverID, tripID)
	if err != nil {
		return api.Trip{}, err
	}
	return record.ConvertTrip(trip), nil
}

// getDriverTrip gives the same error for another driver's trip as for an unknown ID.
func getDriverTrip(ctx context.Context, queries *db.Queries, driverID, tripID uuid.UUID) (db.Trip, error) {
	trip, err := queries.GetTrip(ctx, tripID)
	if err != nil {
		return db.Trip{}, wrapLookupError(err, "trip", tripID)
	}
	if trip.DriverID != driverID {
		return db.Trip{}, newNotFoundError("trip", tripID)
	}
	return trip, nil
}

// ListTripPings returns the unfiltered track of any trip, oldest ping first.
func (s *Service) ListTripPings(ctx context.Context, tripID uuid.UUID) (api.Track, error) {
	if _, err := s.queries.GetTrip(ctx, tripID); err != nil {
		return api.Track{}, wrapLookupError(err, "trip", tripID)
	}
	pings, err := listPings(ctx, s.queries, tripID)
	return api.Track{Pings: pings}, err
}

func listPings(ctx context.Context, queries *db.Queries, tripID uuid.UUID) ([]api.Ping, error) {
	rows, err := queries.ListTripPings(ctx, tripID)
	if err != nil {
		return nil, fmt.Errorf("list trip pings: %w", err)
	}
	pings := make([]api.Ping, len(rows))
	for index, row := range rows {
		pings[index] = record.ConvertPing(row)
	}
	return pings, nil
}
