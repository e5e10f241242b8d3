package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
)

func assertRateLimited(t *testing.T, expectedDelay time.Duration, err error) {
	t.Helper()
	actual := requireErrorCode(t, api.ErrorCodeRateLimited, err)
	assert.Equal(t, int(expectedDelay.Seconds()), *actual.RetryAfterSeconds)
}

func TestResendIsRejectedForSixtySeconds(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(number)

	f.clock.Advance(20 * time.Second)

	assertRateLimited(t, 40*time.Second, f.requestCode("077 123 4567"))
}

func TestSixthCodeInOneHourIsRejected(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.receiveCode(number)
		f.clock.Advance(time.Minute)
	}

	assertRateLimited(t, 55*time.Minute, f.requestCode(number))
}

func TestNumberIsLimitedPerDay(t *testing.T) {
	f := newFixture(t)
	for range 15 {
		f.receiveCode(number)
		f.clock.Advance(time.Hour)
	}

	assertRateLimited(t, 9*time.Hour, f.requestCode(number))
}

func TestAddressLimitAffectsOnlyThatAddress(t *testing.T) {
	f := newFixture(t)
	f.dependencies.Limits.PerAddressPerHour = 1
	f.restartService()
	f.receiveCode(number)

	assertRateLimited(t, time.Hour, f.requestCode(otherNumber))
	_, err := f.SendCode(t.Context(), api.SendCodeBody{Phone: otherNumber}, "192.0.2.2")
	assert.NoError(t, err)
}

func TestDailyTotalCoversAllNumbersAndAddresses(t *testing.T) {
	f := newFixture(t)
	f.dependencies.Limits.TotalPerDay, f.dependencies.Limits.ReservedPerDay = 1, 0
	f.restartService()
	f.receiveCode(number)

	_, err := f.SendCode(t.Context(), api.SendCodeBody{Phone: otherNumber}, "192.0.2.2")

	assertRateLimited(t, 24*time.Hour, err)
}

func TestConcurrentRequestsSendOneCode(t *testing.T) {
	f := newFixture(t)

	actual := countConcurrentResults(8, func() error { return f.requestCode(number) })

	assert.Equal(t, map[api.ErrorCode]int{"ok": 1, api.ErrorCodeRateLimited: 7}, actual)
}

func TestLimitsSurviveRestart(t *testing.T) {
	f := newFixture(t)
	f.receiveCode(number)

	f.restartService()

	assertRateLimited(t, time.Minute, f.requestCode(number))
}
