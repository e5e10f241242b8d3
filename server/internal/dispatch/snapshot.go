package dispatch

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/record"
)

// GetSnapshot returns the state from which the app resyncs. Driver is nil before registration. A
// bid that wins during the call appears either as the open bid or as the active trip.
func (s *Service) GetSnapshot(ctx context.Context, driverID uuid.UUID) (api.Snapshot, error) {
	roadClosures, err := s.Routing.ListRoadClosures(ctx)
	if err != nil {
		return api.Snapshot{}, err
	}
	snapshot := api.Snapshot{
		OpenBids:     []api.Bid{},
		BidRequests:  []api.RideRequest{},
		Settings:     s.Settings.GetSettings(),
		RoadClosures: roadClosures,
	}
	err = db.ReadSnapshot(ctx, s.Pool, func(queries *db.Queries) error {
		snapshot.ServerTime = s.Clock.Now()
		return addDriverState(ctx, queries, driverID, &snapshot)
	})
	return snapshot, err
}

func addDriverState(ctx context.Context, queries *db.Queries, driverID uuid.UUID, snapshot *api.Snapshot) error {
	driver, err := record.LoadDriver(ctx, queries, driverID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	snapshot.Driver = &driver

	rows, err := queries.ListOpenBids(ctx, db.ListOpenBidsParams{DriverID: driverID, Now: snapshot.ServerTime})
	if err != nil {
		return fmt.Errorf("list open bids: %w", err)
	}
	for _, row := range rows {
		snapshot.OpenBids = append(snapshot.OpenBids, record.ConvertBid(row.Bid))
		snapshot.BidRequests = append(snapshot.BidRequests, record.ConvertRideRequest(row.Request))
	}

	trip, err := queries.GetActiveTrip(ctx, driverID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get active trip: %w", err)
	}
	snapshot.ActiveTrip = new(record.ConvertTrip(trip))
	return nil
}
