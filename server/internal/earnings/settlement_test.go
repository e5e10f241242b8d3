package earnings_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/events"
)

func (f *fixture) voidPayment(paymentID uuid.UUID, reason string) api.Payment {
	f.t.Helper()
	f.clock.Advance(time.Minute)
	payment, err := f.VoidPayment(f.t.Context(), paymentID, reason)
	require.NoError(f.t, err)
	return payment
}

func TestVoidedPaymentIsListedAndNotCounted(t *testing.T) {
	f := newFixture(t)
	f.payCommission(uuid.New(), 50)
	expected := f.payCommission(uuid.New(), 5000)

	f.voidPayment(expected.ID, " Typed 5000 for 50 ")

	expected.VoidedAt, expected.VoidReason = new(f.clock.Now()), new("Typed 5000 for 50")
	assert.Equal(t, expected, f.getBalance().Payments[0])
	assert.Equal(t, 50, f.getBalance().PaidLkr)
}

func TestRepeatedVoidChangesNothing(t *testing.T) {
	f := newFixture(t)
	expected := f.voidPayment(f.payCommission(uuid.New(), 5000).ID, "Typing error")

	assert.Equal(t, expected, f.voidPayment(expected.ID, "Another reason"))
	assert.Zero(t, f.getBalance().PaidLkr)
}

func TestRecordingAVoidedPaymentAgainKeepsItVoided(t *testing.T) {
	f := newFixture(t)
	expected := f.voidPayment(f.payCommission(uuid.New(), 5000).ID, "Typing error")

	assert.Equal(t, expected, f.payCommission(expected.ID, 5000))
	assert.Zero(t, f.getBalance().PaidLkr)
}

func TestPaymentAndVoidReachTheDriver(t *testing.T) {
	f := newFixture(t)

	payment := f.payCommission(uuid.New(), 5000)
	voided := f.voidPayment(payment.ID, "Typing error")

	assert.Equal(t, []any{payment, voided}, f.publisher.ListPayloads(f.driverID, events.PaymentUpdate))
}

func TestBalancesOfReviewedDriversAreListedHighestFirst(t *testing.T) {
	f := newFixture(t)
	f.insertTrip(dbtest.Trip{FareLkr: 500})
	f.payCommission(uuid.New(), 20)
	blocked := dbtest.InsertDriver(t, f.pool, dbtest.Driver{Status: api.DriverStatusBlocked})
	dbtest.InsertDriver(t, f.pool, dbtest.Driver{Status: api.DriverStatusPending})
	contact := api.DriverContact{Name: blocked.Name, Plate: blocked.Plate, Phone: blocked.Phone}

	actual, err := f.ListCommissionBalances(t.Context())

	require.NoError(t, err)
	assert.Equal(t, []api.DriverBalance{
		{DriverID: f.driverID, Driver: contact, CommissionLkr: 50, PaidLkr: 20, BalanceLkr: 30},
		{DriverID: blocked.ID, Driver: contact},
	}, actual.Balances)
}
