package earnings

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
)

const (
	listedPaymentCount = 50
	// listedTripCount exceeds the number of trips that the app stores.
	listedTripCount = 10
)

var errDriverNotFound = apperror.New(api.ErrorCodeNotFound, "driver does not exist")

// GetCommissionBalance returns the commission of all completed trips minus the payments that are not
// voided. Like the other calls of this file, it also works after the account's deletion.
func (s *Service) GetCommissionBalance(ctx context.Context, driverID uuid.UUID) (api.CommissionBalance, error) {
	var totals db.GetCommissionTotalsRow
	var rows []db.Payment
	var tripIDs []uuid.UUID
	err := db.ReadSnapshot(ctx, s.Pool, func(queries *db.Queries) (err error) {
		if totals, err = queries.GetCommissionTotals(ctx, driverID); err != nil {
			return err
		}
		tripIDs, err = queries.ListLatestCompletedTripIDs(ctx, db.ListLatestCompletedTripIDsParams{DriverID: driverID, RowLimit: listedTripCount})
		if err != nil {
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
		LatestTripIds: tripIDs,
	}, nil
}

// ListCommissionBalances returns the balance of every approved or blocked driver, and of every deleted
// one whose balance is not 0, highest first.
func (s *Service) ListCommissionBalances(ctx context.Context) (api.DriverBalanceList, error) {
	rows, err := db.New(s.Pool).ListCommissionTotals(ctx)
	if err != nil {
		return api.DriverBalanceList{}, fmt.Errorf("list commission totals: %w", err)
	}
	balances := make([]api.DriverBalance, len(rows))
	for index, row := range rows {
		balances[index] = api.DriverBalance{
			DriverID:      row.ID,
			Driver:        api.DriverContact{Name: row.Name, Plate: row.Plate, Phone: row.Phone},
			DeletedAt:     row.DeletedAt,
			CommissionLkr: row.CommissionLkr,
			PaidLkr:       row.PaidLkr,
			BalanceLkr:    row.CommissionLkr - row.PaidLkr,
		}
	}
	return api.DriverBalanceList{Balances: balances}, nil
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
	return s.publishPayment(row), nil
}

// VoidPayment removes a payment from the balance. The driver still sees it, with reason.
func (s *Service) VoidPayment(ctx context.Context, paymentID uuid.UUID, reason string) (api.Payment, error) {
	reason = strings.TrimSpace(reason)
	if reason == "" {
		return api.Payment{}, apperror.NewForField(api.ErrorCodeInvalidValue, "reason", "reason must not be blank")
	}
	row, err := db.New(s.Pool).VoidPayment(ctx, db.VoidPaymentParams{ID: paymentID, Reason: reason, Now: s.Clock.Now()})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Payment{}, apperror.New(api.ErrorCodeNotFound, "payment %s not found", paymentID)
	}
	if err != nil {
		return api.Payment{}, fmt.Errorf("void payment: %w", err)
	}
	return s.publishPayment(row), nil
}

func (s *Service) publishPayment(row db.Payment) api.Payment {
	payment := convertPayment(row)
	s.Publisher.Publish(row.DriverID, events.PaymentUpdate, payment)
	return payment
}

func convertPayment(row db.Payment) api.Payment {
	return api.Payment{ID: row.ID, AmountLkr: row.AmountLkr, CreatedAt: row.CreatedAt, VoidedAt: row.VoidedAt, VoidReason: row.VoidReason}
}
