package dispatch

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/record"
)

// GetRequest returns a request with its bids and trip, and the driver's location while that trip is
// active.
func (s *Service) GetRequest(ctx context.Context, requestID uuid.UUID) (api.RequestDetail, error) {
	var detail api.RequestDetail
	err := db.ReadSnapshot(ctx, s.Pool, func(queries *db.Queries) error {
		request, err := queries.GetRequest(ctx, requestID)
		if err != nil {
			return wrapLookupError(err, "request", requestID)
		}
		detail.Request = record.ConvertRideRequest(request)
		if detail.RecipientCount, err = countRecipients(ctx, queries, request); err != nil {
			return fmt.Errorf("count recipients: %w", err)
		}
		if detail.Bids, err = listBidsWithBidders(ctx, queries, requestID); err != nil {
			return err
		}
		return addRequestTrip(ctx, queries, &detail)
	})
	return detail, err
}

func countRecipients(ctx context.Context, queries *db.Queries, request db.Request) (int, error) {
	if request.FinalRecipientCount != nil {
		return *request.FinalRecipientCount, nil
	}
	return queries.CountRecipients(ctx, request.ID)
}

func listBidsWithBidders(ctx context.Context, queries *db.Queries, requestID uuid.UUID) ([]api.Bid, error) {
	rows, err := queries.ListRequestBids(ctx, requestID)
	if err != nil {
		return nil, fmt.Errorf("list request bids: %w", err)
	}
	bids := make([]api.Bid, len(rows))
	for index, row := range rows {
		bids[index] = record.ConvertBid(row.Bid)
		bids[index].Bidder = &api.Bidder{Name: row.Name, Plate: row.Plate}
	}
	return bids, nil
}

func addRequestTrip(ctx context.Context, queries *db.Queries, detail *api.RequestDetail) error {
	trip, err := queries.GetTripByRequest(ctx, detail.Request.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get request trip: %w", err)
	}
	detail.Trip = new(record.ConvertTrip(trip))
	if trip.EndedAt != nil {
		return nil
	}
	location, err := queries.GetDriverLocation(ctx, trip.DriverID)
	if err != nil {
		return fmt.Errorf("get driver location: %w", err)
	}
	detail.DriverLocation = record.ConvertLocation(location)
	return nil
}

// CancelRequest cancels an open request, or its trip until that starts. It changes nothing if the
// request is already cancelled or expired.
func (s *Service) CancelRequest(ctx context.Context, requestID uuid.UUID) error {
	return s.runDispatchTransaction(ctx, exclusiveLock, func(tx *transaction) error {
		request, err := tx.queries.GetRequest(ctx, requestID)
		if err != nil {
			return wrapLookupError(err, "request", requestID)
		}
		switch getRequestStatus(request.Status, request.ExpiresAt, tx.now) {
		case api.RequestStatusOpen:
			return tx.closeRequest(ctx, requestID, api.RequestStatusCancelled, nil)
		case api.RequestStatusAssigned, api.RequestStatusCancelled:
			return tx.cancelTripForPassenger(ctx, requestID)
		default:
			return nil
		}
	})
}

// ExpireRequests closes every open request that has reached its deadline, and expires its bids.
func (s *Service) ExpireRequests(ctx context.Context) error {
	requestIDs, err := s.queries.ListOverdueRequestIDs(ctx, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("list overdue requests: %w", err)
	}
	for _, requestID := range requestIDs {
		if err := s.expireRequest(ctx, requestID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) expireRequest(ctx context.Context, requestID uuid.UUID) error {
	return s.runDispatchTransaction(ctx, exclusiveLock, func(tx *transaction) error {
		request, err := tx.queries.GetRequest(ctx, requestID)
		if err != nil {
			return wrapLookupError(err, "request", requestID)
		}
		if request.Status != api.RequestStatusOpen {
			return nil
		}
		return tx.closeRequest(ctx, requestID, api.RequestStatusExpired, nil)
	})
}

// closeRequest ends an open request and its open bids under the exclusive lock. request:closed
// precedes bid:update, because release 1.0.0 of the app explains a lost bid by that event.
func (tx *transaction) closeRequest(ctx context.Context, requestID uuid.UUID, status api.RequestStatus, winningFareLkr *int) error {
	if err := tx.setRequestStatus(ctx, requestID, status); err != nil {
		return err
	}

	driverIDs, err := tx.queries.ReleaseRecipients(ctx, requestID)
	if err != nil {
		return fmt.Errorf("release recipients: %w", err)
	}
	for _, driverID := range driverIDs {
		tx.queueEvent(driverID, events.RequestClosed, api.ClosedRequest{ID: requestID, Status: status})
	}

	bidStatus := api.BidStatusLost
	if status == api.RequestStatusExpired {
		bidStatus = api.BidStatusExpired
	}
	bids, err := tx.queries.CloseRequestBids(ctx, db.CloseRequestBidsParams{RequestID: requestID, Status: bidStatus})
	if err != nil {
		return fmt.Errorf("close request bids: %w", err)
	}
	for _, bid := range bids {
		tx.queueEvent(bid.DriverID, events.BidUpdate, record.ConvertBidResult(bid, status, winningFareLkr))
	}
	return nil
}

func (tx *transaction) setRequestStatus(ctx context.Context, requestID uuid.UUID, status api.RequestStatus) error {
	if err := tx.queries.SetRequestStatus(ctx, db.SetRequestStatusParams{ID: requestID, Status: status}); err != nil {
		return fmt.Errorf("set request status to %s: %w", status, err)
	}
	return nil
}

// getRequestStatus applies the deadline of a request that ExpireRequests has not closed yet.
func getRequestStatus(storedStatus api.RequestStatus, expiresAt, now time.Time) api.RequestStatus {
	if storedStatus == api.RequestStatusOpen && !now.Before(expiresAt) {
		return api.RequestStatusExpired
	}
	return storedStatus
}

func checkRequestOpen(storedStatus api.RequestStatus, expiresAt, now time.Time) error {
	if status := getRequestStatus(storedStatus, expiresAt, now); status != api.RequestStatusOpen {
		return apperror.New(api.ErrorCodeRequestClosed, "request status is %s, not open", status)
	}
	return nil
}
