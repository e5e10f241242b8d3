package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) SetPassengerVerification(ctx context.Context, request api.SetPassengerVerificationRequestObject) (api.SetPassengerVerificationResponseObject, error) {
	verification, err := s.Dispatch.SetPassengerVerification(ctx, *request.Body)
	return api.SetPassengerVerification200JSONResponse(verification), err
}

func (s *server) ListPassengers(ctx context.Context, request api.ListPassengersRequestObject) (api.ListPassengersResponseObject, error) {
	page, err := s.Dispatch.ListPassengers(ctx, request.Params)
	return api.ListPassengers200JSONResponse(page), err
}
