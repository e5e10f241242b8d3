package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) GetEarnings(ctx context.Context, request api.GetEarningsRequestObject) (api.GetEarningsResponseObject, error) {
	earnings, err := s.Earnings.GetEarnings(ctx, getDriverID(ctx), request.Params)
	return api.GetEarnings200JSONResponse(earnings), err
}

func (s *server) GetCommissionBalance(ctx context.Context, _ api.GetCommissionBalanceRequestObject) (api.GetCommissionBalanceResponseObject, error) {
	balance, err := s.Earnings.GetCommissionBalance(ctx, getDriverID(ctx))
	return api.GetCommissionBalance200JSONResponse(balance), err
}

func (s *server) GetDriverCommissionBalance(ctx context.Context, request api.GetDriverCommissionBalanceRequestObject) (api.GetDriverCommissionBalanceResponseObject, error) {
	balance, err := s.Earnings.GetCommissionBalance(ctx, request.ID)
	return api.GetDriverCommissionBalance200JSONResponse(balance), err
}

func (s *server) RecordPayment(ctx context.Context, request api.RecordPaymentRequestObject) (api.RecordPaymentResponseObject, error) {
	payment, err := s.Earnings.RecordPayment(ctx, request.ID, *request.Body)
	return api.RecordPayment201JSONResponse(payment), err
}

func (s *server) VoidPayment(ctx context.Context, request api.VoidPaymentRequestObject) (api.VoidPaymentResponseObject, error) {
	payment, err := s.Earnings.VoidPayment(ctx, request.ID, request.Body.Reason)
	return api.VoidPayment200JSONResponse(payment), err
}

func (s *server) ListCommissionBalances(ctx context.Context, _ api.ListCommissionBalancesRequestObject) (api.ListCommissionBalancesResponseObject, error) {
	balances, err := s.Earnings.ListCommissionBalances(ctx)
	return api.ListCommissionBalances200JSONResponse(balances), err
}
