package sos_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/sms"
	"akuhire/server/internal/vectortest"
)

var errNoCredit = errors.New("gateway has no credit")

func TestMessageHasNamePlateAndPosition(t *testing.T) {
	type vector struct {
		api.CreateSosAlertBody
		Expected string
	}
	f := newFixture(t)

	for _, vector := range vectortest.LoadVectors[vector](t, "sos-messages.json") {
		vector.ID = uuid.New()
		f.createAlert(vector.CreateSosAlertBody)

		require.NoError(t, f.SendDueMessages(t.Context()))

		actual, _ := f.sender.GetLastMessage(onCallPhone)
		assert.Equal(t, vector.Expected, actual.Text)
	}
}

func TestMessageIsRetriedUntilTheGatewayAcceptsIt(t *testing.T) {
	f := newFixture(t)
	f.createAlert(f.newBody())
	f.sender.SetError(errNoCredit)
	for range 40 {
		require.ErrorIs(t, f.SendDueMessages(t.Context()), errNoCredit)
		f.clock.Advance(time.Minute)
	}

	f.sender.SetError(nil)
	require.NoError(t, f.SendDueMessages(t.Context()))

	assert.Equal(t, new(f.clock.Now()), f.listAlerts(api.ListSosAlertsParams{}).SosAlerts[0].SmsSentAt)
}

func TestRetryWaitsForItsDelay(t *testing.T) {
	f := newFixture(t)
	f.createAlert(f.newBody())
	f.sender.SetError(errNoCredit)
	require.Error(t, f.SendDueMessages(t.Context()))

	f.clock.Advance(time.Second)

	assert.NoError(t, f.SendDueMessages(t.Context()))
}

func TestRepeatedAlertSendsNoSecondMessage(t *testing.T) {
	f := newFixture(t)
	body := f.newBody()
	f.createAlert(body)
	require.NoError(t, f.SendDueMessages(t.Context()))

	f.createAlert(body)
	f.sender.SetError(errNoCredit)

	assert.NoError(t, f.SendDueMessages(t.Context()))
}

func TestUnconfirmedMessageIsSent19TimesInTheFirstHour(t *testing.T) {
	f := newFixture(t)
	f.createAlert(f.newBody())
	f.sender.SetError(sms.ErrUnconfirmed)
	attemptCount := 0

	for range 180 {
		if f.SendDueMessages(t.Context()) != nil {
			attemptCount++
		}
		f.clock.Advance(20 * time.Second)
	}

	assert.Equal(t, 19, attemptCount)
}

func TestUnconfirmedMessageIsRepeatedUntilTheAcknowledgement(t *testing.T) {
	f := newFixture(t)
	alert := f.createAlert(f.newBody())
	f.sender.SetError(sms.ErrUnconfirmed)
	require.ErrorIs(t, f.SendDueMessages(t.Context()), sms.ErrUnconfirmed)

	f.acknowledgeAlert(alert.ID)
	f.clock.Advance(time.Minute)

	assert.NoError(t, f.SendDueMessages(t.Context()))
}
