package auth_test

import (
	"crypto/sha256"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/vectortest"
)

func TestEverySpellingOfNumberSignsInToOneAccount(t *testing.T) {
	f := newFixture(t)
	_, expected := f.signIn(number)

	for _, spelling := range vectortest.LoadVectors[vectortest.Spelling](t, "phones.json") {
		if spelling.Expected == number {
			f.clock.Advance(24 * time.Hour)
			_, actual := f.signIn(spelling.Input)

			assert.Equal(t, expected, actual, spelling.Input)
		}
	}
}

func TestDriverIsNewUntilRegistered(t *testing.T) {
	f := newFixture(t)
	_, accountID := f.signIn(number)

	beforeRegistration, _ := f.signIn(number)
	dbtest.InsertDriver(t, f.dependencies.Pool, dbtest.Driver{ID: accountID})
	afterRegistration, _ := f.signIn(number)

	assert.True(t, beforeRegistration.IsNewDriver)
	assert.False(t, afterRegistration.IsNewDriver)
}

func TestNewSignInRevokesPreviousToken(t *testing.T) {
	f := newFixture(t)
	previous, _ := f.signIn(number)

	f.signIn(number)

	_, err := f.AuthenticateToken(t.Context(), previous.Token)
	requireErrorCode(t, api.ErrorCodeUnauthorized, err)
}

func TestNewSignInClosesPreviousSocket(t *testing.T) {
	f := newFixture(t)
	_, accountID := f.signIn(number)
	f.disconnector.driverIDs = nil

	f.signIn(number)

	assert.Equal(t, []uuid.UUID{accountID}, f.disconnector.driverIDs)
}

func TestSessionSurvivesRestart(t *testing.T) {
	f := newFixture(t)
	session, expected := f.signIn(number)
	f.restartService()

	actual, err := f.AuthenticateToken(t.Context(), session.Token)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestChangedSecretEndsSessions(t *testing.T) {
	f := newFixture(t)
	session, _ := f.signIn(number)
	f.dependencies.Secret = "another-secret"
	f.restartService()

	_, err := f.AuthenticateToken(t.Context(), session.Token)

	requireErrorCode(t, api.ErrorCodeUnauthorized, err)
}

func TestAuthenticateRejectsTokensThatWereNotIssued(t *testing.T) {
	f := newFixture(t)
	session, accountID := f.signIn(number)
	claims := jwt.RegisteredClaims{Subject: accountID.String()}
	correctlySigned, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(f.dependencies.Secret))
	require.NoError(t, err)

	for _, token := range []string{"", "text", session.Token + "x", correctlySigned} {
		_, err := f.AuthenticateToken(t.Context(), token)

		requireErrorCode(t, api.ErrorCodeUnauthorized, err)
	}
}

func TestTokenIsStoredHashed(t *testing.T) {
	f := newFixture(t)
	session, _ := f.signIn(number)
	expected := sha256.Sum256([]byte(session.Token))

	var actual []byte
	require.NoError(t, f.dependencies.Pool.QueryRow(t.Context(), "SELECT token_hash FROM sessions").Scan(&actual))

	assert.Equal(t, expected[:], actual)
}

func TestCachedSessionNeedsNoDatabase(t *testing.T) {
	f := newFixture(t)
	session, expected := f.signIn(number)
	f.dependencies.Pool.Close()

	actual, err := f.AuthenticateToken(t.Context(), session.Token)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestDatabaseFailureIsNotUnauthorized(t *testing.T) {
	f := newFixture(t)
	session, _ := f.signIn(number)
	f.restartService()
	f.dependencies.Pool.Close()

	_, err := f.AuthenticateToken(t.Context(), session.Token)

	require.Error(t, err)
	assert.Empty(t, apperror.GetCode(err))
}
