package dispatch

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/pricing"
	"akuhire/server/internal/record"
)

// maxOpenBidCount equals the number of slots in the bids table.
const maxOpenBidCount = 3

// CreateBid creates an open bid on a request that the driver was sent. Repeating an ID returns that
// bid with its current status.
func (s *Service) CreateBid(ctx context.Context, driverID uuid.UUID, body api.CreateBidBody) (api.Bid, error) {
	if body.FareLkr < pricing.MinFareLkr || body.FareLkr > pricing.MaxFareLkr {
		return api.Bid{}, apperror.NewForField(api.ErrorCodeInvalidFare, "fareLkr",
			"fareLkr must be from %d to %d, not %d", pricing.MinFareLkr, pricing.MaxFareLkr, body.FareLkr)
	}

	bid, err := s.runBidTransaction(ctx, driverID, body)
	if apperror.GetCode(err) == api.ErrorCodeBidLimitReached {
		// A bid past its deadline occupies a slot until its request is closed.
		if err := s.ExpireRequests(ctx); err != nil {
			return api.Bid{}, err
		}
		bid, err = s.runBidTransaction(ctx, driverID, body)
	}
	if errors.Is(err, errDriverNotFound) {
		return api.Bid{}, newUnregisteredError()
	}
	if err != nil {
		return api.Bid{}, err
	}
	return record.ConvertBid(bid), nil
}

func (s *Service) runBidTransaction(ctx context.Context, driverID uuid.UUID, body api.CreateBidBody) (db.Bid, error) {
	var bid db.Bid
	err := s.runDriverTransaction(ctx, driverID, sharedLock, func(tx *transaction, driver *db.Driver) (err error) {
		bid, err = tx.queries.GetBid(ctx, body.ID)
		if err == nil {
			return checkRepeatedBid(bid, driverID, body)
		}
		if !errors.Is(err, pgx.ErrNoRows) {
			return fmt.Errorf("get bid: %w", err)
		}
		if err := tx.checkNewBid(ctx, driver, body.RequestID); err != nil {
			return err
		}
		bid, err = tx.insertBid(ctx, driverID, body)
		return err
	})
	return bid, err
}

func checkRepeatedBid(stored db.Bid, driverID uuid.UUID, body api.CreateBidBody) error {
	if stored.DriverID != driverID || stored.RequestID != body.RequestID {
		return newBidIDConflictError(body.ID)
	}
	return nil
}

func (tx *transaction) checkNewBid(ctx context.Context, driver *db.Driver, requestID uuid.UUID) error {
	if err := checkApproved(driver.Status, driver.BlockKind); err != nil {
		return err
	}
	conditions, err := tx.queries.GetBidConditions(ctx, db.GetBidConditionsParams{RequestID: requestID, DriverID: driver.ID})
	if err != nil {
		return wrapLookupError(err, "request", requestID)
	}
	if err := checkRequestOpen(conditions.RequestStatus, conditions.RequestExpiresAt, tx.now); err != nil {
		return err
	}
	switch {
	case !conditions.IsRecipient:
		return newNotFoundError("request", requestID)
	case conditions.HasActiveTrip:
		return newActiveTripError()
	case !driver.IsOnline:
		return apperror.New(api.ErrorCodeDriverOffline, "driver is offline")
	case slices.Contains(conditions.OpenBidRequestIds, requestID):
		return apperror.New(api.ErrorCodeBidExists, "driver already has an open bid on request %s", requestID)
	case len(conditions.OpenBidRequestIds) >= maxOpenBidCount:
		return apperror.New(api.ErrorCodeBidLimitReached, "driver already has %d open bids", maxOpenBidCount)
	default:
		return nil
	}
}

func (tx *transaction) insertBid(ctx context.Context, driverID uuid.UUID, body api.CreateBidBody) (db.Bid, error) {
	bid, err := tx.queries.InsertBid(ctx, db.InsertBidParams{
		ID:        body.ID,
		RequestID: body.RequestID,
		DriverID:  driverID,
		FareLkr:   body.FareLkr,
		CreatedAt: tx.now,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		// Another driver's concurrent bid has the same ID.
		return db.Bid{}, newBidIDConflictError(body.ID)
	}
	if err != nil {
		return db.Bid{}, fmt.Errorf("insert bid: %w", err)
	}
	return bid, nil
}

func newBidIDConflictError(bidID uuid.UUID) error {
	return apperror.NewForField(api.ErrorCodeIDConflict, "id", "id %s belongs to another bid", bidID)
}

// WithdrawBid withdraws an open bid. A bid that has won is rejected; any other closed bid is
// returned unchanged.
func (s *Service) WithdrawBid(ctx context.Context, driverID, bidID uuid.UUID) (api.Bid, error) {
	var bid db.Bid
	err := s.runDriverTransaction(ctx, driverID, sharedLock, func(tx *transaction, _ *db.Driver) (err error) {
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
	return record.ConvertBid(bid), nil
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
		tx.queueEvent(bid.DriverID, events.BidUpdate, record.ConvertBid(bid))
	}
}
