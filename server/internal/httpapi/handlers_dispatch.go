package httpapi

import (
	"context"

	"github.com/google/uuid"

	"akuhire/server/api"
)

func (s *server) GoOnline(ctx context.Context, request api.GoOnlineRequestObject) (api.GoOnlineResponseObject, error) {
	driver, err := s.Dispatch.GoOnline(ctx, getDriverID(ctx), *request.Body)
	return api.GoOnline200JSONResponse(driver), err
}

func (s *server) GoOffline(ctx context.Context, _ api.GoOfflineRequestObject) (api.GoOfflineResponseObject, error) {
	driver, err := s.Dispatch.GoOffline(ctx, getDriverID(ctx))
	return api.GoOffline200JSONResponse(driver), err
}

func (s *server) RecordPings(ctx context.Context, request api.RecordPingsRequestObject) (api.RecordPingsResponseObject, error) {
	return api.RecordPings204Response{}, s.Dispatch.RecordPings(ctx, getDriverID(ctx), request.Body.Pings)
}

func (s *server) CreateBid(ctx context.Context, request api.CreateBidRequestObject) (api.CreateBidResponseObject, error) {
	bid, err := s.Dispatch.CreateBid(ctx, getDriverID(ctx), *request.Body)
	return api.CreateBid201JSONResponse(bid), err
}

func (s *server) WithdrawBid(ctx context.Context, request api.WithdrawBidRequestObject) (api.WithdrawBidResponseObject, error) {
	bid, err := s.Dispatch.WithdrawBid(ctx, getDriverID(ctx), request.ID)
	return api.WithdrawBid200JSONResponse(bid), err
}

func (s *server) GetTrip(ctx context.Context, request api.GetTripRequestObject) (api.GetTripResponseObject, error) {
	trip, err := s.Dispatch.GetTrip(ctx, getDriverID(ctx), request.ID)
	return api.GetTrip200JSONResponse(trip), err
}

func (s *server) ArriveAtPickup(ctx context.Context, request api.ArriveAtPickupRequestObject) (api.ArriveAtPickupResponseObject, error) {
	trip, err := s.Dispatch.ApplyTripCommand(ctx, getDriverID(ctx), newTripCommand(api.TripActionArrive, request.ID, request.Body))
	return api.ArriveAtPickup200JSONResponse(trip), err
}

func (s *server) StartTrip(ctx context.Context, request api.StartTripRequestObject) (api.StartTripResponseObject, error) {
	trip, err := s.Dispatch.ApplyTripCommand(ctx, getDriverID(ctx), newTripCommand(api.TripActionStart, request.ID, request.Body))
	return api.StartTrip200JSONResponse(trip), err
}

func (s *server) CompleteTrip(ctx context.Context, request api.CompleteTripRequestObject) (api.CompleteTripResponseObject, error) {
	trip, err := s.Dispatch.ApplyTripCommand(ctx, getDriverID(ctx), newTripCommand(api.TripActionComplete, request.ID, request.Body))
	return api.CompleteTrip200JSONResponse(trip), err
}

func (s *server) CancelTrip(ctx context.Context, request api.CancelTripRequestObject) (api.CancelTripResponseObject, error) {
	trip, err := s.Dispatch.ApplyTripCommand(ctx, getDriverID(ctx), api.TripCommand{
		TripID:   request.ID,
		Action:   api.TripActionCancel,
		At:       request.Body.At,
		Location: request.Body.Location,
		Reason:   &request.Body.Reason,
	})
	return api.CancelTrip200JSONResponse(trip), err
}

func newTripCommand(action api.TripAction, tripID uuid.UUID, body *api.TripCommandBody) api.TripCommand {
	return api.TripCommand{TripID: tripID, Action: action, At: body.At, Location: body.Location}
}
