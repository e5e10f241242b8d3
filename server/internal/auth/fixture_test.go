package auth_test

import (
	"context"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/sms/smstest"
)

const (
	number        = "+94771234567"
	otherNumber   = "+94719876543"
	clientAddress = "192.0.2.1"
	// incorrectCode has seven digits, so it never equals a generated code.
	incorrectCode = "0000000"
)

type fakeDisconnector struct {
	mutex     sync.Mutex
	driverIDs []uuid.UUID
}

func (d *fakeDisconnector) DisconnectDriver(driverID uuid.UUID) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.driverIDs = append(d.driverIDs, driverID)
}

type fakeSenderFunc func(context.Context) error

func (f fakeSenderFunc) Send(ctx context.Context, _, _ string) error { return f(ctx) }

type fixture struct {
	*auth.Service
	t            *testing.T
	dependencies auth.Dependencies
	clock        *clocktest.FakeClock
	sender       *smstest.FakeSender
	disconnector *fakeDisconnector
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, clock: clocktest.NewFakeClock(), sender: &smstest.FakeSender{}, disconnector: &fakeDisconnector{}}
	f.dependencies = auth.Dependencies{
		Pool:         postgrestest.NewPool(t),
		Clock:        f.clock,
		Sender:       f.sender,
		Disconnector: f.disconnector,
		Secret:       "test-secret",
		Limits:       auth.NewDefaultLimits(),
	}
	f.restartService()
	return f
}

// restartService applies changes to dependencies and empties the session cache.
func (f *fixture) restartService() {
	f.Service = auth.NewService(f.dependencies)
}

func (f *fixture) requestCode(number string) error {
	_, err := f.SendCode(f.t.Context(), api.SendCodeBody{Phone: number}, clientAddress)
	return err
}

func (f *fixture) receiveCode(number string) string {
	f.t.Helper()
	require.NoError(f.t, f.requestCode(number))
	message, _ := f.sender.GetLastMessage("")
	return message.Code
}

func (f *fixture) submitCode(code string) error {
	_, err := f.VerifyCode(f.t.Context(), api.VerifyCodeBody{Phone: number, Code: code})
	return err
}

func (f *fixture) signIn(number string) (api.Session, uuid.UUID) {
	f.t.Helper()
	f.clock.Advance(f.dependencies.Limits.ResendInterval)
	session, err := f.VerifyCode(f.t.Context(), api.VerifyCodeBody{Phone: number, Code: f.receiveCode(number)})
	require.NoError(f.t, err)
	accountID, err := f.AuthenticateToken(f.t.Context(), session.Token)
	require.NoError(f.t, err)
	return session, accountID
}

func (f *fixture) countRows(table string) (rowCount int) {
	f.t.Helper()
	require.NoError(f.t, f.dependencies.Pool.QueryRow(f.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func requireErrorCode(t *testing.T, expected api.ErrorCode, err error) api.Error {
	t.Helper()
	var apiErr *apperror.Error
	require.ErrorAs(t, err, &apiErr)
	require.Equal(t, expected, apiErr.Code)
	return api.Error(*apiErr)
}

// countConcurrentResults calls operation callCount times at once. A success counts under "ok".
func countConcurrentResults(callCount int, operation func() error) map[api.ErrorCode]int {
	results := make(chan error)
	for range callCount {
		go func() { results <- operation() }()
	}
	counts := map[api.ErrorCode]int{}
	for range callCount {
		if err := <-results; err != nil {
			counts[apperror.GetCode(err)]++
		} else {
			counts["ok"]++
		}
	}
	return counts
}
