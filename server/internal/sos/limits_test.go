package sos_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/postgres/postgrestest"
)

func (f *fixture) tryCreateAlert() error {
	_, err := f.CreateAlert(f.t.Context(), f.driverID, f.newBody())
	return err
}

func TestEleventhAlertInTenMinutesIsRateLimited(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.createAlert(f.newBody())
	}

	assert.Equal(t, api.ErrorCodeRateLimited, apperror.GetCode(f.tryCreateAlert()))
}

func TestThirtyFirstAlertInADayIsRateLimited(t *testing.T) {
	f := newFixture(t)
	for range 30 {
		f.createAlert(f.newBody())
		f.clock.Advance(30 * time.Minute)
	}

	assert.Equal(t, api.ErrorCodeRateLimited, apperror.GetCode(f.tryCreateAlert()))
}

func TestAlertCanBeRepeatedAtTheLimit(t *testing.T) {
	f := newFixture(t)
	for range 9 {
		f.createAlert(f.newBody())
	}
	body := f.newBody()
	expected := f.createAlert(body)

	assert.Equal(t, expected, f.createAlert(body))
}

func TestConcurrentAlertsDoNotExceedTheLimit(t *testing.T) {
	f := newFixture(t)
	for range 9 {
		f.createAlert(f.newBody())
	}
	// The tenth alert has passed the limit's check, and waits to be stored.
	lock := postgrestest.LockRows(t, f.Pool, "SELECT FROM drivers FOR UPDATE")
	lock.StartBlockedCalls(f.tryCreateAlert)
	var calls sync.WaitGroup

	for range 50 {
		calls.Go(func() { _ = f.tryCreateAlert() })
	}
	f.listAlerts(api.ListSosAlertsParams{})
	lock.ReleaseRows()
	calls.Wait()

	assert.Len(t, f.listAlerts(api.ListSosAlertsParams{}).SosAlerts, 10)
}
