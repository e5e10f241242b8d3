package auth

import (
	"crypto/sha256"
	"maps"
	"sync"

	"github.com/google/uuid"
)

type tokenHash = [sha256.Size]byte

// sessionCache saves a signature check and a query on every request. It holds only current
// sessions, so its size is at most the number of accounts.
type sessionCache struct {
	mutex         sync.RWMutex
	accountIDs    map[tokenHash]uuid.UUID
	evictionCount uint64
}

func newSessionCache() *sessionCache {
	return &sessionCache{accountIDs: map[tokenHash]uuid.UUID{}}
}

// getOrLoad returns the cached account ID, or else the result of load, which runs without the lock.
func (c *sessionCache) getOrLoad(hash tokenHash, load func() (uuid.UUID, error)) (uuid.UUID, error) {
	c.mutex.RLock()
	accountID, isCached := c.accountIDs[hash]
	evictionCountBeforeLoad := c.evictionCount
	c.mutex.RUnlock()
	if isCached {
		return accountID, nil
	}

	accountID, err := load()
	if err != nil {
		return uuid.Nil, err
	}

	c.mutex.Lock()
	defer c.mutex.Unlock()
	// After an eviction, load may have read a session that has since been revoked.
	if c.evictionCount == evictionCountBeforeLoad {
		c.accountIDs[hash] = accountID
	}
	return accountID, nil
}

func (c *sessionCache) evictAccount(accountID uuid.UUID) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.evictionCount++
	maps.DeleteFunc(c.accountIDs, func(_ tokenHash, cachedID uuid.UUID) bool { return cachedID == accountID })
}
