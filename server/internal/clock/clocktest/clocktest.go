// Package clocktest provides a clock that advances only when a test advances it.
package clocktest

import (
	"sync"
	"time"
)

// FakeClock implements clock.Clock and is safe for concurrent use.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewFakeClock returns a clock at 09:30 Colombo time on Friday, 8 January 2027.
func NewFakeClock() *FakeClock {
	return &FakeClock{now: time.Date(2027, time.January, 8, 4, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to now.
func (c *FakeClock) Set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now.UTC()
}

// Advance moves the clock forward by duration.
func (c *FakeClock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
