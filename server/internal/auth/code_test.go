package auth_test

import (
	"context"
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/sms"
)

var errGateway = errors.New("gateway failure")

func TestSendCodeSendsSixDigitsInRequestedLanguage(t *testing.T) {
	f := newFixture(t)

	_, err := f.SendCode(t.Context(), api.SendCodeBody{Phone: "077 123 4567", Language: new(api.LanguageTa)}, clientAddress)

	require.NoError(t, err)
	actual, _ := f.sender.GetLastMessage(number)
	assert.Len(t, actual.Code, 6)
	assert.Equal(t, sms.FormatCodeMessage(api.LanguageTa, actual.Code), actual.Text)
}

func TestSendCodeAnswersAlikeForKnownAndUnknownNumbers(t *testing.T) {
	f := newFixture(t)
	f.signIn(number)
	f.clock.Advance(time.Minute)

	for _, phone := range []string{number, otherNumber} {
		actual, err := f.SendCode(t.Context(), api.SendCodeBody{Phone: phone}, clientAddress)

		require.NoError(t, err)
		assert.Equal(t, api.SentCode{ResendAfterSeconds: 60}, actual)
	}
}

func TestSendCodeHoldsNoConnectionDuringGatewayCall(t *testing.T) {
	f := newFixture(t)
	connectionCount := int32(-1)
	f.dependencies.Sender = fakeSenderFunc(func(context.Context) error {
		connectionCount = f.dependencies.Pool.Stat().AcquiredConns()
		return nil
	})
	f.restartService()

	require.NoError(t, f.requestCode(number))

	assert.Zero(t, connectionCount)
}

func TestGatewayCallOutlivesTheRequest(t *testing.T) {
	f := newFixture(t)
	requestCtx, endRequest := context.WithCancel(t.Context())
	gatewayCtxErrors := make(chan error)
	f.dependencies.Sender = fakeSenderFunc(func(ctx context.Context) error {
		endRequest()
		gatewayCtxErrors <- ctx.Err()
		return nil
	})
	f.restartService()

	_, err := f.SendCode(requestCtx, api.SendCodeBody{Phone: number}, clientAddress)

	require.NoError(t, err)
	assert.NoError(t, <-gatewayCtxErrors)
}

func TestGatewayFailuresDoNotCountAgainstLimits(t *testing.T) {
	f := newFixture(t)
	f.sender.SetError(errGateway)
	for range f.dependencies.Limits.PerNumberPerHour {
		requireErrorCode(t, api.ErrorCodeSmsUnavailable, f.requestCode(number))
	}
	f.sender.SetError(nil)

	assert.NoError(t, f.requestCode(number))
}

func TestGatewayFailureKeepsPreviousCodeValid(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)
	f.clock.Advance(time.Minute)
	f.sender.SetError(errGateway)
	requireErrorCode(t, api.ErrorCodeSmsUnavailable, f.requestCode(number))

	assert.NoError(t, f.submitCode(code))
}

func TestNewCodeVoidsPreviousCode(t *testing.T) {
	f := newFixture(t)
	previousCode := f.receiveCode(number)
	for code := previousCode; code == previousCode; code = f.receiveCode(number) {
		f.clock.Advance(time.Minute)
	}

	requireErrorCode(t, api.ErrorCodeCodeIncorrect, f.submitCode(previousCode))
}

func TestCodeIsValidForFiveMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)

	f.clock.Advance(5*time.Minute - time.Millisecond)

	assert.NoError(t, f.submitCode(code))
}

func TestCodeExpiresAfterFiveMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)

	f.clock.Advance(5 * time.Minute)

	requireErrorCode(t, api.ErrorCodeCodeExpired, f.submitCode(code))
}

func TestVerifyCodeIgnoresPastedSpaces(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)

	assert.NoError(t, f.submitCode(" "+code[:3]+"\u00a0"+code[3:]+"\n"))
}

func TestVerifyCodeAcceptsTamilDigits(t *testing.T) {
	f := newFixture(t)
	code := strings.Map(func(digit rune) rune { return digit - '0' + '௦' }, f.receiveCode(number))

	assert.NoError(t, f.submitCode(code))
}

func TestIncorrectCodeReportsRemainingAttempts(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(number)

	for _, expected := range []int{4, 3, 2, 1} {
		actual := requireErrorCode(t, api.ErrorCodeCodeIncorrect, f.submitCode(incorrectCode))

		assert.Equal(t, &expected, actual.RemainingAttemptCount)
	}
}

func TestCorrectCodeSucceedsOnFifthAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)
	countConcurrentResults(4, func() error { return f.submitCode(incorrectCode) })

	assert.NoError(t, f.submitCode(code))
}

func TestCorrectCodeIsRejectedOnSixthAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)
	countConcurrentResults(5, func() error { return f.submitCode(incorrectCode) })

	requireErrorCode(t, api.ErrorCodeCodeAttemptsExhausted, f.submitCode(code))
}

func TestNewCodeResetsAttempts(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(number)
	countConcurrentResults(5, func() error { return f.submitCode(incorrectCode) })
	f.clock.Advance(time.Minute)

	assert.NoError(t, f.submitCode(f.receiveCode(number)))
}

func TestConcurrentGuessesShareFiveAttempts(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(number)

	actual := countConcurrentResults(10, func() error { return f.submitCode(incorrectCode) })

	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeCodeIncorrect: 4, api.ErrorCodeCodeAttemptsExhausted: 6}, actual)
}

func TestCodeSignsInOnlyOnce(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)

	actual := countConcurrentResults(4, func() error { return f.submitCode(code) })

	assert.Equal(t, map[api.ErrorCode]int{"ok": 1, api.ErrorCodeCodeAlreadyUsed: 3}, actual)
}

func TestDeleteExpiredCodesLeavesNoRowAfterADay(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(number)
	f.clock.Advance(24 * time.Hour)

	require.NoError(t, f.DeleteExpiredCodes(t.Context()))

	assert.Zero(t, f.countRows("sign_in_codes"))
	assert.Zero(t, f.countRows("code_sends"))
}

func TestDeleteExpiredCodesKeepsCurrentCode(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)

	require.NoError(t, f.DeleteExpiredCodes(t.Context()))

	assert.NoError(t, f.submitCode(code))
}

func TestDeleteExpiredCodesKeepsTheResendLimit(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(number)

	require.NoError(t, f.DeleteExpiredCodes(t.Context()))

	assertRateLimited(t, time.Minute, f.requestCode(number))
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	f := newFixture(t)
	code := f.receiveCode(number)

	var actual []byte
	require.NoError(t, f.dependencies.Pool.QueryRow(t.Context(), "SELECT code_hash FROM sign_in_codes").Scan(&actual))

	assert.NotContains(t, string(actual), code)
}
