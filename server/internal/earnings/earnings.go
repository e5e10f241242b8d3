// Package earnings reports what a driver earned and the commission that the driver owes.
package earnings

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/pagination"
	"akuhire/server/internal/record"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Publisher events.Publisher
}

// Service is safe for concurrent use.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// GetEarnings returns the totals of a period and one page of its trips.
func (s *Service) GetEarnings(ctx context.Context, driverID uuid.UUID, params api.GetEarningsParams) (api.Earnings, error) {
	period, err := parsePeriod(params, s.Clock.Now())
	if err != nil {
		return api.Earnings{}, err
	}
	page, err := pagination.ParsePage(params.Cursor, params.Limit)
	if err != nil {
		return api.Earnings{}, err
	}
	var earnings api.Earnings
	err = db.ReadSnapshot(ctx, s.Pool, func(queries *db.Queries) (err error) {
		if earnings, err = getTotals(ctx, queries, driverID, period); err != nil {
			return err
		}
		if err := addDistances(ctx, queries, driverID, &earnings); err != nil {
			return err
		}
		earnings.Trips, earnings.NextCursor, err = listTrips(ctx, queries, driverID, period, page)
		return err
	})
	return earnings, err
}

func getTotals(ctx context.Context, queries *db.Queries, driverID uuid.UUID, period period) (api.Earnings, error) {
	rows, err := queries.ListEarningsBuckets(ctx, db.ListEarningsBucketsParams{
		DriverID:    driverID,
		StartsAt:    period.startsAt,
		EndsAt:      period.endsAt,
		BucketHours: period.bucketHours,
	})
	if err != nil {
		return api.Earnings{}, fmt.Errorf("list earnings buckets: %w", err)
	}
	totals := api.Earnings{StartsAt: period.startsAt, EndsAt: period.endsAt, Buckets: make([]api.EarningsBucket, len(rows))}
	for index, row := range rows {
		totals.Buckets[index] = api.EarningsBucket{StartsAt: row.StartsAt, NetLkr: row.NetLkr, TripCount: row.TripCount}
		totals.GrossLkr += row.GrossLkr
		totals.CommissionLkr += row.CommissionLkr
		totals.NetLkr += row.NetLkr
		totals.TripCount += row.TripCount
	}
	return totals, nil
}

func addDistances(ctx context.Context, queries *db.Queries, driverID uuid.UUID, earnings *api.Earnings) error {
	rows, err := queries.ListDailyDistances(ctx, db.ListDailyDistancesParams{
		DriverID: driverID,
		StartsAt: earnings.StartsAt,
		EndsAt:   earnings.EndsAt,
		// The speed estimates how far a driver got before a cancellation.
		SpeedKmPerHour: geo.TownSpeedKmPerHour,
	})
	if err != nil {
		return fmt.Errorf("list daily distances: %w", err)
	}
	earnings.DailyDistances = make([]api.DailyDistance, len(rows))
	for index, row := range rows {
		earnings.DailyDistances[index] = api.DailyDistance{StartsAt: row.StartsAt, DrivenKm: row.DrivenKm}
		earnings.DrivenKm += row.DrivenKm
	}
	return nil
}

func listTrips(
	ctx context.Context, queries *db.Queries, driverID uuid.UUID, period period, page pagination.Page,
) (trips []api.EarningsTrip, nextCursor *string, err error) {
	rows, err := queries.ListEarningsTrips(ctx, db.ListEarningsTripsParams{
		DriverID:   driverID,
		StartsAt:   period.startsAt,
		EndsAt:     period.endsAt,
		BeforeTime: page.Before.Time,
		BeforeID:   page.Before.ID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list earnings trips: %w", err)
	}
	rows, nextCursor = pagination.TrimRows(page, rows, func(row db.Trip) pagination.Cursor {
		return pagination.Cursor{Time: *row.EndedAt, ID: row.ID}
	})
	trips = make([]api.EarningsTrip, len(rows))
	for index, row := range rows {
		trips[index] = convertTrip(row)
	}
	return trips, nextCursor, nil
}

func convertTrip(row db.Trip) api.EarningsTrip {
	trip := record.ConvertTrip(row)
	return api.EarningsTrip{
		ID:             trip.ID,
		TripNumber:     &trip.TripNumber,
		RequestID:      trip.RequestID,
		DriverID:       trip.DriverID,
		State:          trip.State,
		DropoffLabel:   trip.Dropoff.Label,
		FareLkr:        trip.CommissionLkr + trip.NetLkr, // Unlike trip.FareLkr, this is 0 if cancelled.
		CommissionRate: trip.CommissionRate,
		CommissionLkr:  trip.CommissionLkr,
		NetLkr:         trip.NetLkr,
		CancelReason:   trip.CancelReason,
		DistanceKm:     trip.DistanceKm,
		DurationMin:    trip.DurationMin,
		Timestamps:     trip.Timestamps,
		EndedAt:        *row.EndedAt,
	}
}
