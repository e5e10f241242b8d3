package cache_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/cache"
)

func TestValueEvictedDuringItsLoadIsNotCached(t *testing.T) {
	values := cache.NewMap[int, string]()
	_, err := values.GetOrLoad(1, func() (string, error) {
		values.EvictEntries(func(key int, _ string) bool { return key == 1 })
		return "stale", nil
	})
	require.NoError(t, err)

	actual, err := values.GetOrLoad(1, func() (string, error) { return "current", nil })

	require.NoError(t, err)
	assert.Equal(t, "current", actual)
}
