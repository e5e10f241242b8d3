package auth_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/sms"
)

// deliveringSender delivers each message, and then returns the result of getResponse.
type deliveringSender struct {
	sms.Sender
	getResponse func() error
}

func (s deliveringSender) Send(ctx context.Context, phone, message string) error {
	_ = s.Sender.Send(ctx, phone, message)
	return s.getResponse()
}

func (f *fixture) setGatewayResponse(getResponse func() error) {
	f.dependencies.Sender = deliveringSender{f.sender, getResponse}
	f.restartService()
}

func TestCodeIsValidBeforeTheGatewayAnswers(t *testing.T) {
	f := newFixture(t)
	f.setGatewayResponse(func() error {
		message, _ := f.sender.GetLastMessage(number)
		return f.submitCode(message.Code)
	})

	require.NoError(t, f.requestCode(number))

	assert.Equal(t, 1, f.countRows("sessions"))
}

func TestCodeIsValidAfterAGatewayTimeout(t *testing.T) {
	f := newFixture(t)
	f.setGatewayResponse(func() error { return sms.ErrUnconfirmed })

	assert.NoError(t, f.submitCode(f.receiveCode(number)))
}

func TestGatewayTimeoutCountsAgainstLimits(t *testing.T) {
	f := newFixture(t)
	f.setGatewayResponse(func() error { return sms.ErrUnconfirmed })

	f.receiveCode(number)

	assertRateLimited(t, time.Minute, f.requestCode(number))
}

func TestRejectedSendCountsIfItsCodeWasGuessedAt(t *testing.T) {
	f := newFixture(t)
	f.setGatewayResponse(func() error { return f.submitCode(incorrectCode) })

	requireErrorCode(t, api.ErrorCodeSmsUnavailable, f.requestCode(number))

	assertRateLimited(t, time.Minute, f.requestCode(number))
}
