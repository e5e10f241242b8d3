package httpapi

import (
	"context"

	"github.com/google/uuid"

	"akuhire/server/api"
)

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
