package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) CreateBid(ctx context.Context, request api.CreateBidRequestObject) (api.CreateBidResponseObject, error) {
	bid, err := s.Dispatch.CreateBid(ctx, getDriverID(ctx), *request.Body)
	return api.CreateBid201JSONResponse(bid), err
}

func (s *server) WithdrawBid(ctx context.Context, request api.WithdrawBidRequestObject) (api.WithdrawBidResponseObject, error) {
	bid, err := s.Dispatch.WithdrawBid(ctx, getDriverID(ctx), request.ID)
	return api.WithdrawBid200JSONResponse(bid), err
}

func (s *server) AcceptBid(ctx context.Context, request api.AcceptBidRequestObject) (api.AcceptBidResponseObject, error) {
	trip, err := s.Dispatch.AcceptBid(ctx, request.ID)
	return api.AcceptBid200JSONResponse(trip), err
}
