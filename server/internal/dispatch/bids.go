package dispatch

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/pricing"
	"akuhire/server/internal/record"
)

// CreateBid creates an open bid on a request that the driver was sent. Repeating an ID returns that
// bid with its current status.
func (s *Service) CreateBid(ctx context.Context, driverID uuid.UUID, body api.CreateBidBody) (api.Bid, error) {
	if body.FareLkr < pricing.MinFareLkr || body.FareLkr > pricing.MaxFareLkr {
		return api.Bid{}, apperror.NewForField(api.ErrorCodeInvalidFare, "fareLkr",
			"fareLkr must be from %d to %d, not %d", pricing.MinFareLkr, pricing.MaxFareLkr, body.FareLkr)
	}

	// Overdue bids and repeated IDs are looked for only after a refusal, so that a successful bid
	// costs one round trip.
	bid, err := s.insertBid(ctx, driverID, body)
	if apperror.GetCode(err) == api.ErrorCodeBidLimitReached {
		if err := s.ExpireRequests(ctx); err != nil {
			return api.Bid{}, err
		}
		bid, err = s.insertBid(ctx, driverID, body)
	}
	if apperror.GetCode(err) != "" {
		bid, err = s.findRepeatedBid(ctx, driverID, body, err)
	}
	if err != nil {
		return api.Bid{}, err
	}
	return record.Bid(bid), nil
}

func (s *Service) insertBid(ctx context.Context, driverID uuid.UUID, body api.CreateBidBody) (db.Bid, error) {
	params := db.InsertBidParams{
		ID:        body.ID,
		RequestID: body.RequestID,
		DriverID:  driverID,
		FareLkr:   body.FareLkr,
		Now:       s.clock.Now(),
	}
	var row db.InsertBidRow
	var err error
	results := db.New(driverLockingPool{s.pool, driverID}).InsertBid(ctx, []db.InsertBidParams{params})
	results.QueryRow(func(_ int, result db.InsertBidRow, resultErr error) { row, err = result, resultErr })
	// Only Close reports a failed commit.
	err = cmp.Or(results.Close(), err)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return db.Bid{}, newUnregisteredError()
	case err != nil:
		return db.Bid{}, fmt.Errorf("insert bid: %w", err)
	case row.BidCreatedAt == nil:
		return db.Bid{}, s.diagnoseBidRefusal(ctx, params, row)
	}
	return db.Bid{
		ID:        body.ID,
		RequestID: body.RequestID,
		DriverID:  driverID,
		FareLkr:   body.FareLkr,
		Status:    api.BidStatusOpen,
		CreatedAt: *row.BidCreatedAt,
	}, nil
}

func (s *Service) diagnoseBidRefusal(ctx context.Context, params db.InsertBidParams, row db.InsertBidRow) error {
	if err := checkApproved(row.DriverStatus, row.BlockKind); err != nil {
		return err
	}
	if row.RequestStatus == nil {
		return newNotFoundError("request", params.RequestID)
	}
	if err := checkRequestOpen(*row.RequestStatus, *row.RequestExpiresAt, params.Now); err != nil {
		return err
	}
	switch {
	case !row.IsRecipient:
		return newNotFoundError("request", params.RequestID)
	case row.HasActiveTrip:
		return newActiveTripError()
	case !row.IsOnline:
		return apperror.New(api.ErrorCodeDriverOffline, "driver is offline")
	default:
		return s.diagnoseBidConflict(ctx, params.DriverID, params.RequestID)
	}
}

func (s *Service) diagnoseBidConflict(ctx context.Context, driverID, requestID uuid.UUID) error {
	hasOpenBid, err := s.queries.HasOpenBid(ctx, db.HasOpenBidParams{DriverID: driverID, RequestID: requestID})
	if err != nil {
		return fmt.Errorf("find open bid: %w", err)
	}
	if hasOpenBid {
		return apperror.New(api.ErrorCodeBidExists, "driver already has an open bid on request %s", requestID)
	}
	return apperror.New(api.ErrorCodeBidLimitReached, "driver already has 3 open bids")
}

// findRepeatedBid returns the stored bid with body.ID, or refusal if the ID is new.
func (s *Service) findRepeatedBid(
	ctx context.Context, driverID uuid.UUID, body api.CreateBidBody, refusal error,
) (db.Bid, error) {
	bid, err := s.queries.GetBid(ctx, body.ID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return db.Bid{}, refusal
	case err != nil:
		return db.Bid{}, fmt.Errorf("get bid: %w", err)
	case bid.DriverID != driverID || bid.RequestID != body.RequestID:
		return db.Bid{}, apperror.NewForField(api.ErrorCodeIDConflict, "id", "id %s belongs to another bid", body.ID)
	default:
		return bid, nil
	}
}

// WithdrawBid withdraws an open bid. A bid that has won is refused; any other closed bid is
// returned unchanged.
func (s *Service) WithdrawBid(ctx context.Context, driverID, bidID uuid.UUID) (api.Bid, error) {
	var bid db.Bid
	_, err := s.updateDriver(ctx, driverID, func(tx *transaction, _ *db.Driver) (err error) {
		bid, err = tx.queries.GetBid(ctx, bidID)
		switch {
		case err != nil:
			return wrapLookupError(err, "bid", bidID)
		case bid.DriverID != driverID:
			return newNotFoundError("bid", bidID)
		case bid.Status == api.BidStatusWon:
			return apperror.New(api.ErrorCodeBidAlreadyWon, "bid %s was accepted before the withdrawal", bidID)
		case bid.Status != api.BidStatusOpen:
			return nil
		}
		if bid, err = tx.queries.WithdrawBid(ctx, bidID); err != nil {
			return fmt.Errorf("withdraw bid: %w", err)
		}
		tx.queueBidUpdates(bid)
		return nil
	})
	if err != nil {
		return api.Bid{}, err
	}
	return record.Bid(bid), nil
}

func (tx *transaction) withdrawDriverBids(ctx context.Context, driverID uuid.UUID) error {
	bids, err := tx.queries.WithdrawDriverBids(ctx, driverID)
	if err != nil {
		return fmt.Errorf("withdraw driver bids: %w", err)
	}
	tx.queueBidUpdates(bids...)
	return nil
}

func (tx *transaction) queueBidUpdates(bids ...db.Bid) {
	for _, bid := range bids {
		tx.queueEvent(bid.DriverID, events.BidUpdate, record.Bid(bid))
	}
}
