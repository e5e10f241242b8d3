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

// CompleteTripForOperator completes a started trip and charges its commission. A ride that was
// cancelled ends at its cancellation, and any other now. The driver may have deleted the account since.
func (s *Service) CompleteTripForOperator(ctx context.Context, tripID uuid.UUID) (api.Trip, error) {
	trip, err := s.queries.GetTrip(ctx, tripID)
	if err != nil {
		return api.Trip{}, wrapLookupError(err, "trip", tripID)
	}
	if trip.StartedAt == nil {
		return api.Trip{}, newTripTransitionError(api.TripActionComplete, trip.State)
	}
	completedAt := s.Clock.Now()
	if trip.EndedAt != nil && !isStartedAfterCancellation(&trip) {
		completedAt = *trip.EndedAt
	}
	toPickup, toDropoff, err := s.measureLegs(ctx, trip, completedAt)
	if err != nil {
		return api.Trip{}, err
	}

	err = s.runTransaction(ctx, func(tx *transaction) (err error) {
		if trip, err = s.lockTrip(ctx, tx, trip); err != nil {
			return err
		}
		switch trip.State {
		case api.TripStateCompleted:
			tx.repeatTripUpdate(trip)
			return nil
		case api.TripStateCancelled:
			trip.CancelReason = nil
			if err := tx.removeCancellation(ctx, &trip); err != nil {
				return err
			}
		}
		if err := tx.queries.SetCompletedByOperator(ctx, tripID); err != nil {
			return fmt.Errorf("set is_completed_by_operator: %w", err)
		}
		setCompletion(&trip, completedAt, toPickup, toDropoff)
		if err := tx.saveTrip(ctx, &trip); err != nil {
			return err
		}
		return tx.offerOpenRequests(ctx, trip.DriverID, nil)
	})
	if err != nil {
		return api.Trip{}, err
	}
	return record.ConvertTrip(trip), nil
}

// lockTrip takes the locks of updateTrip, also for a deleted driver, and returns trip's current row.
func (s *Service) lockTrip(ctx context.Context, tx *transaction, trip db.Trip) (db.Trip, error) {
	if err := tx.queries.LockDriverRecord(ctx, trip.DriverID); err != nil {
		return db.Trip{}, fmt.Errorf("lock driver %s: %w", trip.DriverID, err)
	}
	if err := s.takeDispatchLock(ctx, tx, sharedLock); err != nil {
		return db.Trip{}, err
	}
	return getDriverTrip(ctx, tx.queries, trip.DriverID, trip.ID)
}
