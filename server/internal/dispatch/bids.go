package dispatch

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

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

// CreateBid creates an open bid on a request of which the driver is a recipient, and withdraws
// body.ReplacesBidID in the same transaction. Repeating an ID returns that bid with its current status.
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
	return s.convertBid(ctx, bid)
}

// convertBid adds the request's result to a bid that closed with its request, which a repeated or
// late call can find.
func (s *Service) convertBid(ctx context.Context, bid db.Bid) (api.Bid, error) {
	if bid.Status == api.BidStatusOpen || bid.Status == api.BidStatusWithdrawn {
		return record.ConvertBid(bid), nil
	}
	result, err := s.queries.GetRequestResult(ctx, bid.RequestID)
	if err != nil {
		return api.Bid{}, fmt.Errorf("get request result: %w", err)
	}
	return record.ConvertBidResult(bid, result.Status, result.WinningFareLkr), nil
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
		if err := checkApproved(driver.Status, driver.BlockKind); err != nil {
			return err
		}
		if body.ReplacesBidID != nil {
			if err := tx.withdrawReplacedBid(ctx, driverID, *body.ReplacesBidID, body.RequestID); err != nil {
				return err
			}
		}
		bid, err = tx.insertBid(ctx, driver, body)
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

func (tx *transaction) withdrawReplacedBid(ctx context.Context, driverID, bidID, requestID uuid.UUID) error {
	bid, err := tx.getWithdrawableBid(ctx, driverID, bidID)
	switch {
	case err != nil:
		return err
	case bid.RequestID != requestID:
		return apperror.NewForField(api.ErrorCodeInvalidValue, "replacesBidId",
			"replacesBidId %s is not a bid on request %s", bidID, requestID)
	case bid.Status == api.BidStatusWithdrawn:
		return apperror.New(api.ErrorCodeBidClosed, "bid %s is already withdrawn", bidID)
	case bid.Status != api.BidStatusOpen:
		return apperror.New(api.ErrorCodeRequestClosed, "request %s is closed", requestID)
	default:
		return tx.withdrawBid(ctx, &bid)
	}
}

func checkNewBid(conditions db.GetBidConditionsRow, driver *db.Driver, requestID uuid.UUID, now time.Time) error {
	if err := checkRequestOpen(conditions.RequestStatus, conditions.RequestExpiresAt, now); err != nil {
		return err
	}
	switch {
	case !conditions.IsRecipient || conditions.VehicleType != driver.VehicleType:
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

func (tx *transaction) insertBid(ctx context.Context, driver *db.Driver, body api.CreateBidBody) (db.Bid, error) {
	conditions, err := tx.queries.GetBidConditions(ctx, db.GetBidConditionsParams{RequestID: body.RequestID, DriverID: driver.ID})
	if err != nil {
		return db.Bid{}, wrapLookupError(err, "request", body.RequestID)
	}
	if err := checkNewBid(conditions, driver, body.RequestID, tx.now); err != nil {
		return db.Bid{}, err
	}
	// An online driver has a location.
	driverLocation := api.Location{Lat: *conditions.DriverLat, Lng: *conditions.DriverLng}
	bid, err := tx.queries.InsertBid(ctx, db.InsertBidParams{
		ID:           body.ID,
		RequestID:    body.RequestID,
		DriverID:     driver.ID,
		FareLkr:      body.FareLkr,
		PickupEtaMin: estimatePickupEtaMin(driverLocation, api.Location{Lat: conditions.PickupLat, Lng: conditions.PickupLng}),
		CreatedAt:    tx.now,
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
		if bid, err = tx.getWithdrawableBid(ctx, driverID, bidID); err != nil || bid.Status != api.BidStatusOpen {
			return err
		}
		return tx.withdrawBid(ctx, &bid)
	})
	if err != nil {
		return api.Bid{}, err
	}
	return s.convertBid(ctx, bid)
}

// getWithdrawableBid rejects another driver's bid and one that has won.
func (tx *transaction) getWithdrawableBid(ctx context.Context, driverID, bidID uuid.UUID) (db.Bid, error) {
	bid, err := tx.queries.GetBid(ctx, bidID)
	switch {
	case err != nil:
		return db.Bid{}, wrapLookupError(err, "bid", bidID)
	case bid.DriverID != driverID:
		return db.Bid{}, newNotFoundError("bid", bidID)
	case bid.Status == api.BidStatusWon:
		return db.Bid{}, apperror.New(api.ErrorCodeBidAlreadyWon, "bid %s was accepted before the withdrawal", bidID)
	default:
		return bid, nil
	}
}

func (tx *transaction) withdrawBid(ctx context.Context, bid *db.Bid) (err error) {
	if *bid, err = tx.queries.WithdrawBid(ctx, bid.ID); err != nil {
		return fmt.Errorf("withdraw bid: %w", err)
	}
	tx.queueBidUpdates(*bid)
	return nil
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
