package auth

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSessionRevokedDuringLoadIsNotCached(t *testing.T) {
	cache, accountID := newSessionCache(), uuid.New()
	_, err := cache.getOrLoad(tokenHash{1}, func() (uuid.UUID, error) {
		cache.evictAccount(accountID)
		return accountID, nil
	})
	require.NoError(t, err)
	expected := errors.New("revoked")

	_, actual := cache.getOrLoad(tokenHash{1}, func() (uuid.UUID, error) { return uuid.Nil, expected })

	assert.ErrorIs(t, actual, expected)
}
