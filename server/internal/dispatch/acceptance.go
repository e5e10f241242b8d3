package dispatch

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/pricing"
	"akuhire/server/internal/record"
)

// AcceptBid creates the trip of an open bid. Rival bids lose, and the winner's other bids are
// withdrawn. Accepting the won bid again returns its trip and repeats the event, which is lost if
// the database connection fails during the commit.
func (s *Service) AcceptBid(ctx context.Context, bidID uuid.UUID) (api.Trip, error) {
	bid, err := s.queries.GetBid(ctx, bidID)
	if err != nil {
		return api.Trip{}, wrapLookupError(err, "bid", bidID)
	}
	var trip db.Trip
	err = s.runDriverTransaction(ctx, bid.DriverID, exclusiveLock, func(tx *transaction, _ *db.Driver) error {
		row, err := tx.queries.GetBidForAcceptance(ctx, bidID)
		if err != nil {
			return wrapLookupError(err, "bid", bidID)
		}
		if row.Bid.Status == api.BidStatusWon {
			if trip, err = tx.queries.GetTripByRequest(ctx, row.Request.ID); err != nil {
				return fmt.Errorf("get request trip: %w", err)
			}
			tx.queueWinnerBidUpdate(row.Bid, trip)
			return nil
		}
		if err := checkRequestOpen(row.Request.Status, row.Request.ExpiresAt, tx.now); err != nil {
			return err
		}
		if row.Bid.Status != api.BidStatusOpen {
			return apperror.New(api.ErrorCodeBidClosed, "bid status is %s, not open", row.Bid.Status)
		}

		if trip, err = tx.insertTrip(ctx, row, s.Settings.GetSettings().CommissionRate); err != nil {
			return err
		}
		// Events are published in the order queued, so the winner is told before the other recipients.
		if err := tx.resolveWinnerBids(ctx, bidID, trip); err != nil {
			return err
		}
		return tx.closeRequest(ctx, row.Request.ID, api.RequestStatusAssigned, &trip.FareLkr)
	})
	if errors.Is(err, errDriverNotFound) {
		return api.Trip{}, apperror.New(api.ErrorCodeBidClosed, "the driver of bid %s was deleted", bidID)
	}
	if err != nil {
		return api.Trip{}, err
	}
	return record.ConvertTrip(trip), nil
}

func (tx *transaction) insertTrip(ctx context.Context, row db.GetBidForAcceptanceRow, commissionRate float64) (db.Trip, error) {
	// An open bid implies an online driver, who has a location.
	driverLocation := api.Location{Lat: *row.DriverLocation.Lat, Lng: *row.DriverLocation.Lng}
	pickup := api.Location{Lat: row.Request.PickupLat, Lng: row.Request.PickupLng}
	params := db.InsertTripParams{
		RequestID:             row.Request.ID,
		DriverID:              row.Bid.DriverID,
		FareLkr:               row.Bid.FareLkr,
		CommissionBasisPoints: pricing.ConvertToBasisPoints(commissionRate),
		PickupDistanceKm:      estimateRoadKm(driverLocation, pickup),
		AcceptedAt:            tx.now,
	}
	params.CommissionLkr, params.NetLkr = pricing.SplitFare(params.FareLkr, params.CommissionBasisPoints)
	trip, err := tx.queries.InsertTrip(ctx, params)
	if err != nil {
		return db.Trip{}, fmt.Errorf("insert trip: %w", err)
	}
	return trip, nil
}

func (tx *transaction) resolveWinnerBids(ctx context.Context, bidID uuid.UUID, trip db.Trip) error {
	rows, err := tx.queries.ResolveWinnerBids(ctx, db.ResolveWinnerBidsParams{BidID: bidID, DriverID: trip.DriverID})
	if err != nil {
		return fmt.Errorf("resolve winner's bids: %w", err)
	}
	for _, row := range rows {
		tx.queueWinnerBidUpdate(db.Bid(row), trip)
	}
	return nil
}

// queueWinnerBidUpdate attaches trip to the bid that won it.
func (tx *transaction) queueWinnerBidUpdate(row db.Bid, trip db.Trip) {
	bid := record.ConvertBid(row)
	if bid.Status == api.BidStatusWon {
		bid.Trip = new(record.ConvertTrip(trip))
	}
	tx.queueEvent(bid.DriverID, events.BidUpdate, bid)
}
