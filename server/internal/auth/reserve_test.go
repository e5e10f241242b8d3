package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db/dbtest"
)

const registeredNumber = "+94760000001"

// newFixtureWithOnlyReserveLeft leaves a reserve of two codes. Each gateway call then blocks until it
// receives its result from the returned channel.
func newFixtureWithOnlyReserveLeft(t *testing.T) (*fixture, chan<- error) {
	f := newFixture(t)
	_, err := f.Pool.Exec(t.Context(), "INSERT INTO accounts (id, phone, created_at) VALUES ($1, $2, now())",
		dbtest.InsertDriver(t, f.Pool, dbtest.Driver{}).ID, registeredNumber)
	require.NoError(t, err)
	f.receiveCode(otherNumber)
	f.dependencies.Limits.TotalPerDay, f.dependencies.Limits.ReservedPerDay = 3, 2
	gatewayResults := make(chan error)
	f.setGatewayResponse(func() error { return <-gatewayResults })
	return f, gatewayResults
}

func TestRegisteredNumberSignsInAfterAFloodOfUnknownNumbers(t *testing.T) {
	f, gatewayResults := newFixtureWithOnlyReserveLeft(t)
	for _, unknownNumber := range []string{"0750000001", "0750000002", "0750000003"} {
		require.NoError(t, f.requestCode(unknownNumber))
	}

	require.NoError(t, f.requestCode(registeredNumber))
	gatewayResults <- nil

	message, _ := f.sender.GetLastMessage(registeredNumber)
	_, err := f.VerifyCode(t.Context(), api.VerifyCodeBody{Phone: registeredNumber, Code: message.Code})
	assert.NoError(t, err)
}

func TestUnknownNumberGetsNoMessageFromTheReserve(t *testing.T) {
	f, _ := newFixtureWithOnlyReserveLeft(t)

	require.NoError(t, f.requestCode(number))

	_, wasSent := f.sender.GetLastMessage(number)
	assert.False(t, wasSent)
}

func TestGatewayFailureInTheReserveRevealsNoRegistration(t *testing.T) {
	f, _ := newFixtureWithOnlyReserveLeft(t)
	f.setGatewayResponse(func() error { return errGateway })

	assert.NoError(t, f.requestCode(registeredNumber))
}

func TestReserveAnswersAlikeForRegisteredAndUnknownNumbers(t *testing.T) {
	f, gatewayResults := newFixtureWithOnlyReserveLeft(t)
	require.NoError(t, f.requestCode(number))
	require.NoError(t, f.requestCode(registeredNumber))
	gatewayResults <- errGateway

	for _, phone := range []string{number, registeredNumber} {
		assertRateLimited(t, time.Minute, f.requestCode(phone))
		_, err := f.VerifyCode(t.Context(), api.VerifyCodeBody{Phone: phone, Code: incorrectCode})
		requireErrorCode(t, api.ErrorCodeCodeIncorrect, err)
	}
}
