package account_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/account"
	"akuhire/server/internal/apperror"
)

// runForSignOutAndDeletion runs test once for each operation that ends a session.
func runForSignOutAndDeletion(t *testing.T, test func(t *testing.T, f *fixture, endSession func(uuid.UUID) error)) {
	t.Parallel()
	operations := map[string]func(*account.Service, context.Context, uuid.UUID) error{
		"SignOut": (*account.Service).SignOut,
		"Delete":  (*account.Service).DeleteAccount,
	}
	for name, operation := range operations {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			test(t, f, func(accountID uuid.UUID) error { return operation(f.Service, t.Context(), accountID) })
		})
	}
}

func TestEndingSessionRevokesToken(t *testing.T) {
	runForSignOutAndDeletion(t, func(t *testing.T, f *fixture, endSession func(uuid.UUID) error) {
		driverID := f.createApprovedDriver()

		require.NoError(t, endSession(driverID))

		assert.Equal(t, api.ErrorCodeUnauthorized, apperror.GetCode(f.authenticateDriver(driverID)))
	})
}

func TestEndingSessionClosesSocket(t *testing.T) {
	runForSignOutAndDeletion(t, func(t *testing.T, f *fixture, endSession func(uuid.UUID) error) {
		driverID := f.createApprovedDriver()

		require.NoError(t, endSession(driverID))

		assert.Equal(t, []uuid.UUID{driverID}, f.disconnectedIDs)
	})
}

func TestEndingSessionWorksBeforeRegistration(t *testing.T) {
	runForSignOutAndDeletion(t, func(t *testing.T, f *fixture, endSession func(uuid.UUID) error) {
		accountID := f.signIn(number)

		require.NoError(t, endSession(accountID))

		assert.Equal(t, api.ErrorCodeUnauthorized, apperror.GetCode(f.authenticateDriver(accountID)))
	})
}

func TestEndingSessionWithdrawsOpenBids(t *testing.T) {
	runForSignOutAndDeletion(t, func(t *testing.T, f *fixture, endSession func(uuid.UUID) error) {
		bid := f.createOpenBid(f.createApprovedDriver())

		require.NoError(t, endSession(bid.DriverID))

		_, err := f.dispatch.AcceptBid(t.Context(), bid.ID)
		assert.Equal(t, api.ErrorCodeBidClosed, apperror.GetCode(err))
	})
}

func TestEndingSessionIsRejectedDuringTrip(t *testing.T) {
	runForSignOutAndDeletion(t, func(t *testing.T, f *fixture, endSession func(uuid.UUID) error) {
		trip := f.createActiveTrip(f.createApprovedDriver())

		err := endSession(trip.DriverID)

		assert.Equal(t, api.ErrorCodeTripActive, apperror.GetCode(err))
		assert.NoError(t, f.authenticateDriver(trip.DriverID))
		assert.Empty(t, f.disconnectedIDs)
	})
}

func TestSignOutSetsDriverOffline(t *testing.T) {
	f := newFixture(t)
	bid := f.createOpenBid(f.createApprovedDriver())

	require.NoError(t, f.SignOut(t.Context(), bid.DriverID))

	assert.False(t, f.requireDriver(bid.DriverID).Online)
}
