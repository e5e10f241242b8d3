package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) GetTrip(ctx context.Context, request api.GetTripRequestObject) (api.GetTripResponseObject, error) {
	trip, err := s.Dispatch.GetTrip(ctx, getDriverID(ctx), request.ID)
	return api.GetTrip200JSONResponse(trip), err
}

func (s *server) ListTrips(ctx context.Context, request api.ListTripsRequestObject) (api.ListTripsResponseObject, error) {
	page, err := s.Dispatch.ListTrips(ctx, request.Params)
	return api.ListTrips200JSONResponse(page), err
}

func (s *server) ListTripPings(ctx context.Context, request api.ListTripPingsRequestObject) (api.ListTripPingsResponseObject, error) {
	track, err := s.Dispatch.ListTripPings(ctx, request.ID)
	return api.ListTripPings200JSONResponse(track), err
}

func (s *server) CloseTrip(ctx context.Context, request api.CloseTripRequestObject) (api.CloseTripResponseObject, error) {
	trip, err := s.Dispatch.CloseTrip(ctx, request.ID)
	return api.CloseTrip200JSONResponse(trip), err
}

func (s *server) GetTripForOperator(ctx context.Context, request api.GetTripForOperatorRequestObject) (api.GetTripForOperatorResponseObject, error) {
	trip, err := s.Dispatch.GetTripForOperator(ctx, request.ID)
	return api.GetTripForOperator200JSONResponse(trip), err
}

func (s *server) CompleteTripForOperator(ctx context.Context, request api.CompleteTripForOperatorRequestObject) (api.CompleteTripForOperatorResponseObject, error) {
	trip, err := s.Dispatch.CompleteTripForOperator(ctx, request.ID)
	return api.CompleteTripForOperator200JSONResponse(trip), err
}
