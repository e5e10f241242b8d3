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
		OpenRequests: []api.RideRequest{},
		RecentBids:   []api.Bid{},
		Settings:     s.Settings.GetDriverSettings(),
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
	if err := addOperatorState(ctx, queries, driverID, snapshot); err != nil {
		return err
	}

	if snapshot.OpenRequests, err = listOpenRequests(ctx, queries, driverID, snapshot.ServerTime); err != nil {
		return err
	}
	if err := addBids(ctx, queries, driverID, snapshot); err != nil {
		return err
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

// addBids reports a bid past its deadline as expired even before ExpireRequests closes it, so that
// no bid leaves OpenBids without appearing in RecentBids.
func addBids(ctx context.Context, queries *db.Queries, driverID uuid.UUID, snapshot *api.Snapshot) error {
	openRows, err := queries.ListOpenBids(ctx, driverID)
	if err != nil {
		return fmt.Errorf("list open bids: %w", err)
	}
	var overdueRows []db.ListRecentBidsRow
	for _, row := range openRows {
		if snapshot.ServerTime.Before(row.Request.ExpiresAt) {
			snapshot.OpenBids = append(snapshot.OpenBids, record.ConvertBid(row.Bid))
			snapshot.BidRequests = append(snapshot.BidRequests, record.ConvertRideRequest(row.Request))
			continue
		}
		row.Bid.Status = api.BidStatusExpired
		overdueRows = append(overdueRows, db.ListRecentBidsRow{
			Bid: row.Bid, RequestStatus: api.RequestStatusExpired, DropoffLabel: row.Request.DropoffLabel,
		})
	}

	closedRows, err := queries.ListRecentBids(ctx, driverID)
	if err != nil {
		return fmt.Errorf("list recent bids: %w", err)
	}
	for _, row := range append(overdueRows, closedRows...) {
		bid := record.ConvertBidResult(row.Bid, row.RequestStatus, row.WinningFareLkr)
		bid.DropoffLabel = &row.DropoffLabel
		snapshot.RecentBids = append(snapshot.RecentBids, bid)
	}
	return nil
}
