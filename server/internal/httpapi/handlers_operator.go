package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) ListDrivers(ctx context.Context, request api.ListDriversRequestObject) (api.ListDriversResponseObject, error) {
	page, err := s.Account.ListDrivers(ctx, request.Params)
	return api.ListDrivers200JSONResponse(page), err
}

func (s *server) GetDriver(ctx context.Context, request api.GetDriverRequestObject) (api.GetDriverResponseObject, error) {
	driver, err := s.Account.GetDriver(ctx, request.ID)
	return api.GetDriver200JSONResponse(driver), err
}

func (s *server) ApproveDriver(ctx context.Context, request api.ApproveDriverRequestObject) (api.ApproveDriverResponseObject, error) {
	driver, err := s.Dispatch.ApproveDriver(ctx, request.ID)
	return api.ApproveDriver200JSONResponse(driver), err
}

func (s *server) RejectDriver(ctx context.Context, request api.RejectDriverRequestObject) (api.RejectDriverResponseObject, error) {
	driver, err := s.Dispatch.RejectDriver(ctx, request.ID, request.Body.Reason)
	return api.RejectDriver200JSONResponse(driver), err
}

func (s *server) BlockDriver(ctx context.Context, request api.BlockDriverRequestObject) (api.BlockDriverResponseObject, error) {
	driver, err := s.Dispatch.BlockDriver(ctx, request.ID, request.Body.Reason)
	return api.BlockDriver200JSONResponse(driver), err
}

func (s *server) UnblockDriver(ctx context.Context, request api.UnblockDriverRequestObject) (api.UnblockDriverResponseObject, error) {
	driver, err := s.Dispatch.UnblockDriver(ctx, request.ID)
	return api.UnblockDriver200JSONResponse(driver), err
}

func (s *server) RecordPayment(ctx context.Context, request api.RecordPaymentRequestObject) (api.RecordPaymentResponseObject, error) {
	payment, err := s.Earnings.RecordPayment(ctx, request.ID, *request.Body)
	return api.RecordPayment201JSONResponse(payment), err
}

func (s *server) GetDriverCommissionBalance(ctx context.Context, request api.GetDriverCommissionBalanceRequestObject) (api.GetDriverCommissionBalanceResponseObject, error) {
	balance, err := s.Earnings.GetCommissionBalance(ctx, request.ID)
	return api.GetDriverCommissionBalance200JSONResponse(balance), err
}

func (s *server) SetPassengerVerification(ctx context.Context, request api.SetPassengerVerificationRequestObject) (api.SetPassengerVerificationResponseObject, error) {
	verification, err := s.Dispatch.SetPassengerVerification(ctx, *request.Body)
	return api.SetPassengerVerification200JSONResponse(verification), err
}

func (s *server) ListPassengers(ctx context.Context, request api.ListPassengersRequestObject) (api.ListPassengersResponseObject, error) {
	page, err := s.Dispatch.ListPassengers(ctx, request.Params)
	return api.ListPassengers200JSONResponse(page), err
}

func (s *server) GetSettings(_ context.Context, _ api.GetSettingsRequestObject) (api.GetSettingsResponseObject, error) {
	return api.GetSettings200JSONResponse(s.Settings.Get()), nil
}

func (s *server) UpdateSettings(ctx context.Context, request api.UpdateSettingsRequestObject) (api.UpdateSettingsResponseObject, error) {
	settings, err := s.Settings.Update(ctx, *request.Body)
	return api.UpdateSettings200JSONResponse(settings), err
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
