// Package cache holds database values in memory until their writer evicts them.
package cache

import (
	"maps"
	"sync"
)

// Map is safe for concurrent use. Entries do not expire, so the keys must be bounded.
type Map[Key comparable, Value any] struct {
	mutex         sync.RWMutex
	values        map[Key]Value
	evictionCount uint64
}

// NewMap returns an empty Map.
func NewMap[Key comparable, Value any]() *Map[Key, Value] {
	return &Map[Key, Value]{values: map[Key]Value{}}
}

// GetOrLoad returns the cached value, or else the result of load, which runs without the lock.
func (m *Map[Key, Value]) GetOrLoad(key Key, load func() (Value, error)) (Value, error) {
	m.mutex.RLock()
	value, isCached := m.values[key]
	evictionCountBeforeLoad := m.evictionCount
	m.mutex.RUnlock()
	if isCached {
		return value, nil
	}

	value, err := load()
	if err != nil {
		return value, err
	}

	m.mutex.Lock()
	defer m.mutex.Unlock()
	// After an eviction, load may have read a value that has since changed.
	if m.evictionCount == evictionCountBeforeLoad {
		m.values[key] = value
	}
	return value, nil
}

// EvictEntries removes each entry for which isStale returns true.
func (m *Map[Key, Value]) EvictEntries(isStale func(Key, Value) bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.evictionCount++
	maps.DeleteFunc(m.values, isStale)
}
