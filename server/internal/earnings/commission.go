package earnings

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
)

const listedPaymentCount = 50

var errDriverNotFound = apperror.New(api.ErrorCodeNotFound, "driver does not exist")

// GetCommissionBalance returns the commission of all completed trips minus all payments.
func (s *Service) GetCommissionBalance(ctx context.Context, driverID uuid.UUID) (api.CommissionBalance, error) {
	var totals db.GetCommissionTotalsRow
	var rows []db.Payment
	err := db.ReadSnapshot(ctx, s.Pool, func(queries *db.Queries) (err error) {
		if totals, err = queries.GetCommissionTotals(ctx, driverID); err != nil {
			return err
		}
		rows, err = queries.ListLatestPayments(ctx, db.ListLatestPaymentsParams{DriverID: driverID, RowLimit: listedPaymentCount})
		return err
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.CommissionBalance{}, errDriverNotFound
	}
	if err != nil {
		return api.CommissionBalance{}, fmt.Errorf("read commission balance: %w", err)
	}
	payments := make([]api.Payment, len(rows))
	for index, row := range rows {
		payments[index] = convertPayment(row)
	}
	return api.CommissionBalance{
		CommissionLkr: totals.CommissionLkr,
		PaidLkr:       totals.PaidLkr,
		BalanceLkr:    totals.CommissionLkr - totals.PaidLkr,
		Payments:      payments,
	}, nil
}

// RecordPayment stores a payment. Repeating the same call returns the stored payment.
func (s *Service) RecordPayment(ctx context.Context, driverID uuid.UUID, body api.RecordPaymentBody) (api.Payment, error) {
	row, err := db.New(s.Pool).UpsertPayment(ctx, db.UpsertPaymentParams{
		ID:        body.ID,
		DriverID:  driverID,
		AmountLkr: body.AmountLkr,
		CreatedAt: s.Clock.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Payment{}, errDriverNotFound
	}
	if err != nil {
		return api.Payment{}, fmt.Errorf("store payment: %w", err)
	}
	if row.DriverID != driverID || row.AmountLkr != body.AmountLkr {
		return api.Payment{}, apperror.NewForField(api.ErrorCodeIDConflict, "id",
			"id belongs to a payment with another driver or amountLkr")
	}
	return convertPayment(row), nil
}

func convertPayment(row db.Payment) api.Payment {
	return api.Payment{ID: row.ID, AmountLkr: row.AmountLkr, CreatedAt: row.CreatedAt}
}
