package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) CreateRequest(ctx context.Context, request api.CreateRequestRequestObject) (api.CreateRequestResponseObject, error) {
	rideRequest, err := s.Dispatch.CreateRequest(ctx, *request.Body)
	return api.CreateRequest201JSONResponse(rideRequest), err
}

func (s *server) GetRequest(ctx context.Context, request api.GetRequestRequestObject) (api.GetRequestResponseObject, error) {
	detail, err := s.Dispatch.GetRequest(ctx, request.ID)
	return api.GetRequest200JSONResponse(detail), err
}

func (s *server) CancelRequest(ctx context.Context, request api.CancelRequestRequestObject) (api.CancelRequestResponseObject, error) {
	return api.CancelRequest204Response{}, s.Dispatch.CancelRequest(ctx, request.ID)
}
