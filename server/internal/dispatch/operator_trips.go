package dispatch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/pagination"
	"akuhire/server/internal/record"
)

// recentPingAge is the limit of the filter no_recent_ping.
const recentPingAge = time.Hour

// ListTrips returns one page of the trips that match every given filter, most recently accepted first.
func (s *Service) ListTrips(ctx context.Context, params api.ListTripsParams) (api.TripPage, error) {
	page, err := pagination.ParsePage(params.Cursor, params.Limit)
	if err != nil {
		return api.TripPage{}, err
	}
	var rows []db.Trip
	err = db.ReadSnapshot(ctx, s.Pool, func(queries *db.Queries) (err error) {
		if err := queries.ForceCustomPlans(ctx); err != nil {
			return err
		}
		rows, err = queries.ListTrips(ctx, buildTripQuery(params, page, s.Clock.Now()))
		return err
	})
	if err != nil {
		return api.TripPage{}, fmt.Errorf("list trips: %w", err)
	}

	rows, nextCursor := pagination.TrimRows(page, rows, func(row db.Trip) pagination.Cursor {
		return pagination.Cursor{Time: row.AcceptedAt, ID: row.ID}
	})
	trips := make([]api.Trip, len(rows))
	for index, row := range rows {
		trips[index] = record.ConvertTrip(row)
	}
	return api.TripPage{Trips: trips, NextCursor: nextCursor}, nil
}

func buildTripQuery(params api.ListTripsParams, page pagination.Page, now time.Time) db.ListTripsParams {
	query := db.ListTripsParams{
		TripNumber: params.TripNumber,
		DriverID:   params.DriverID,
		BeforeTime: page.Before.Time,
		BeforeID:   page.Before.ID,
		RowLimit:   page.RowLimit,
	}
	if params.Date != nil {
		query.DayStart = new(clock.GetDateStart(params.Date.Time))
	}
	if params.State == nil {
		return query
	}
	switch *params.State {
	case api.TripStateFilterActive:
		query.IsActiveOnly = true
	case api.TripStateFilterNoRecentPing:
		query.IsActiveOnly, query.LastPingCutoff = true, new(now.Add(-recentPingAge))
	case api.TripStateFilterCancelledAfterStart:
		query.IsCancelledAfterStartOnly = true
	default:
		query.State = (*api.TripState)(params.State)
	}
	return query
}

// GetTripForOperator returns any trip with the passenger's numbers, unless they were erased.
func (s *Service) GetTripForOperator(ctx context.Context, tripID uuid.UUID) (api.Trip, error) {
	row, err := s.queries.GetTripWithPassengerPhone(ctx, tripID)
	if err != nil {
		return api.Trip{}, wrapLookupError(err, "trip", tripID)
	}
	trip := record.ConvertTrip(row.Trip)
	if row.PassengerPhone != "" {
		trip.ContactPhone, trip.PassengerPhone = &row.Trip.ContactPhone, &row.PassengerPhone
	}
	return trip, nil
}
