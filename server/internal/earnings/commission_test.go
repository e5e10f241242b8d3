package earnings_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db/dbtest"
)

func (f *fixture) payCommission(id uuid.UUID, amountLkr int) api.Payment {
	f.t.Helper()
	f.clock.Advance(time.Minute)
	payment, err := f.RecordPayment(f.t.Context(), f.driverID, api.RecordPaymentBody{ID: id, AmountLkr: amountLkr})
	require.NoError(f.t, err)
	return payment
}

func (f *fixture) getBalance() api.CommissionBalance {
	f.t.Helper()
	balance, err := f.GetCommissionBalance(f.t.Context(), f.driverID)
	require.NoError(f.t, err)
	return balance
}

func TestBalanceIsCommissionMinusPayments(t *testing.T) {
	f := newFixture(t)
	tripIDs := []uuid.UUID{
		f.insertTrip(dbtest.Trip{FareLkr: 500}),
		f.insertTrip(dbtest.Trip{FareLkr: 1000, EndedAt: f.clock.Now().AddDate(-1, 0, 0)}),
	}
	older, newer := f.payCommission(uuid.New(), 40), f.payCommission(uuid.New(), 60)

	actual := f.getBalance()

	expected := api.CommissionBalance{
		CommissionLkr: 150, PaidLkr: 100, BalanceLkr: 50, Payments: []api.Payment{newer, older}, LatestTripIds: tripIDs,
	}
	assert.Equal(t, expected, actual)
}

func TestActiveAndCancelledTripsOweNothing(t *testing.T) {
	f := newFixture(t)
	f.insertTrip(dbtest.Trip{IsCancelled: true})
	_, err := f.pool.Exec(t.Context(), `UPDATE trips SET state = 'in_progress', ended_at = NULL WHERE id = $1`, f.insertTrip(dbtest.Trip{}))
	require.NoError(t, err)

	assert.Equal(t, api.CommissionBalance{Payments: []api.Payment{}, LatestTripIds: []uuid.UUID{}}, f.getBalance())
}

func TestOverpaymentGivesNegativeBalance(t *testing.T) {
	f := newFixture(t)

	f.payCommission(uuid.New(), 100)

	assert.Equal(t, -100, f.getBalance().BalanceLkr)
}

func TestBalanceCountsPaymentsBeyondListedFifty(t *testing.T) {
	f := newFixture(t)
	for range 51 {
		f.payCommission(uuid.New(), 10)
	}

	actual := f.getBalance()

	assert.Len(t, actual.Payments, 50)
	assert.Equal(t, 510, actual.PaidLkr)
}

func TestRepeatedPaymentIsStoredOnce(t *testing.T) {
	f := newFixture(t)
	expected := f.payCommission(uuid.New(), 100)

	actual := f.payCommission(expected.ID, 100)

	assert.Equal(t, expected, actual)
	assert.Equal(t, 100, f.getBalance().PaidLkr)
}

func TestInvalidPaymentIsRejected(t *testing.T) {
	f := newFixture(t)
	existingID := f.payCommission(uuid.New(), 100).ID
	otherDriverID := dbtest.InsertDriver(t, f.pool, dbtest.Driver{}).ID
	cases := map[string]struct {
		driverID, paymentID uuid.UUID
		amountLkr           int
		expected            api.ErrorCode
	}{
		"ID reused with another amount": {f.driverID, existingID, 200, api.ErrorCodeIDConflict},
		"ID reused for another driver":  {otherDriverID, existingID, 100, api.ErrorCodeIDConflict},
		"unknown driver":                {uuid.New(), uuid.New(), 100, api.ErrorCodeNotFound},
	}

	for name, testCase := range cases {
		body := api.RecordPaymentBody{ID: testCase.paymentID, AmountLkr: testCase.amountLkr}
		_, err := f.RecordPayment(t.Context(), testCase.driverID, body)

		assert.Equal(t, testCase.expected, apperror.GetCode(err), name)
	}
	assert.Equal(t, 100, f.getBalance().PaidLkr)
}

func TestBalanceOfUnknownDriverIsNotFound(t *testing.T) {
	f := newFixture(t)

	_, err := f.GetCommissionBalance(t.Context(), uuid.New())

	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(err))
}
