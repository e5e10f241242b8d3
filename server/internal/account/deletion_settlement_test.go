package account_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/sms/smstest"
	"akuhire/server/internal/sos"
)

// deleteDebtor returns the ID of a deleted driver who owes Rs. 50.
func (f *fixture) deleteDebtor() uuid.UUID {
	f.t.Helper()
	driverID := dbtest.InsertTrip(f.t, f.pool, dbtest.Trip{DriverID: f.createApprovedDriver()}).DriverID
	require.NoError(f.t, f.DeleteAccount(f.t.Context(), driverID))
	return driverID
}

func (f *fixture) getPreviousAccountsOfNewRegistration() []api.PreviousAccount {
	f.t.Helper()
	return *f.requireDriver(f.registerDriver(number).ID).PreviousAccounts
}

func TestDebtCanBePaidAfterDeletion(t *testing.T) {
	f := newFixture(t)
	driverID := f.deleteDebtor()

	f.recordPayment(driverID, 20)

	actual, err := f.newEarningsService().GetCommissionBalance(t.Context(), driverID)
	require.NoError(t, err)
	assert.Equal(t, 30, actual.BalanceLkr)
}

func TestDeletedDriverIsListedOnlyWithABalance(t *testing.T) {
	f := newFixture(t)
	f.recordPayment(f.deleteDebtor(), 50)
	debtorID := f.deleteDebtor()

	actual, err := f.newEarningsService().ListCommissionBalances(t.Context())

	require.NoError(t, err)
	expected := api.DriverBalance{DriverID: debtorID, DeletedAt: new(f.clock.Now()), CommissionLkr: 50, BalanceLkr: 50}
	assert.Equal(t, []api.DriverBalance{expected}, actual.Balances)
}

func TestFlagStatesTheRemainingDebt(t *testing.T) {
	f := newFixture(t)
	driverID := f.deleteDebtor()
	expected := api.PreviousAccount{DriverID: driverID, DeletedAt: f.clock.Now(), DebtLkr: 30}

	f.recordPayment(driverID, 20)

	assert.Equal(t, []api.PreviousAccount{expected}, f.getPreviousAccountsOfNewRegistration())
}

func TestFlagStillStatesTheDebtAfterAChangeOfNumber(t *testing.T) {
	f := newFixture(t)
	expected := api.PreviousAccount{DriverID: f.deleteDebtor(), DeletedAt: f.clock.Now(), DebtLkr: 50}

	actual := f.patchDriver(f.registerDriver(number).ID, phonePatch)

	assert.Equal(t, []api.PreviousAccount{expected}, *actual.PreviousAccounts)
}

func TestFlagStatesABlock(t *testing.T) {
	f := newFixture(t)
	blocked, err := f.dispatch.BlockDriver(t.Context(), f.createApprovedDriver(), "Complaint")
	require.NoError(t, err)
	expected := api.PreviousAccount{DriverID: blocked.ID, DeletedAt: f.clock.Now(), WasBlocked: true}

	require.NoError(t, f.DeleteAccount(t.Context(), blocked.ID))

	assert.Equal(t, []api.PreviousAccount{expected}, f.getPreviousAccountsOfNewRegistration())
}

func TestSecondDeletionDoesNotHideTheFirstDebt(t *testing.T) {
	f := newFixture(t)

	f.deleteDebtor()
	f.deleteDebtor()

	assert.Len(t, f.getPreviousAccountsOfNewRegistration(), 2)
}

func TestOperatorCompletesACancelledTripAfterDeletion(t *testing.T) {
	f := newFixture(t)
	trip := dbtest.InsertTrip(t, f.pool, dbtest.Trip{DriverID: f.createApprovedDriver(), IsCancelled: true})
	_, err := f.pool.Exec(t.Context(), "UPDATE trips SET started_at = arrived_at")
	require.NoError(t, err)
	require.NoError(t, f.DeleteAccount(t.Context(), trip.DriverID))

	actual, err := f.dispatch.CompleteTripForOperator(t.Context(), trip.ID)

	require.NoError(t, err)
	assert.Equal(t, 50, actual.CommissionLkr)
}

func TestDeleteRemovesVoidReasons(t *testing.T) {
	f := newFixture(t)
	driverID, service := f.createApprovedDriver(), f.newEarningsService()
	payment, err := service.RecordPayment(t.Context(), driverID, api.RecordPaymentBody{ID: uuid.New(), AmountLkr: 50})
	require.NoError(t, err)
	_, err = service.VoidPayment(t.Context(), payment.ID, "Paid by his brother")
	require.NoError(t, err)

	require.NoError(t, f.DeleteAccount(t.Context(), driverID))

	assert.NotContains(t, f.dumpDatabase(), "brother")
}

// deleteDriverWithSosAlert returns the service that has yet to send the alert's message.
func (f *fixture) deleteDriverWithSosAlert(sender *smstest.FakeSender) *sos.Service {
	f.t.Helper()
	service := sos.NewService(sos.Dependencies{Pool: f.pool, Clock: f.clock, Publisher: f.publisher, Sender: sender})
	body := api.CreateSosAlertBody{ID: uuid.New(), At: f.clock.Now(), Location: &api.Location{Lat: 7.312345, Lng: 80.654321}}
	alert, err := service.CreateAlert(f.t.Context(), f.createApprovedDriver(), body)
	require.NoError(f.t, err)
	require.NoError(f.t, f.DeleteAccount(f.t.Context(), alert.DriverID))
	return service
}

func TestDeleteRemovesSosLocations(t *testing.T) {
	f := newFixture(t)

	f.deleteDriverWithSosAlert(&smstest.FakeSender{})

	assert.NotRegexp(t, `7\.312345|80\.654321`, f.dumpDatabase())
}

func TestDeleteCancelsAnUnsentSosMessage(t *testing.T) {
	f, sender := newFixture(t), &smstest.FakeSender{}

	require.NoError(t, f.deleteDriverWithSosAlert(sender).SendDueMessages(t.Context()))

	_, wasSent := sender.GetLastMessage("")
	assert.False(t, wasSent)
}
