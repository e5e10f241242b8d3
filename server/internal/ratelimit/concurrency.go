package ratelimit

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// ConcurrencyLimiter limits the simultaneous calls for each driver.
type ConcurrencyLimiter struct {
	slotCount  int64
	mutex      sync.Mutex
	semaphores map[uuid.UUID]*semaphore.Weighted
}

// NewConcurrencyLimiter returns a limiter that gives each driver slotCount slots.
func NewConcurrencyLimiter(slotCount int64) *ConcurrencyLimiter {
	return &ConcurrencyLimiter{slotCount: slotCount, semaphores: map[uuid.UUID]*semaphore.Weighted{}}
}

// RunInSlot waits for one of the driver's slots and holds it while operation runs.
func (l *ConcurrencyLimiter) RunInSlot(ctx context.Context, driverID uuid.UUID, operation func() error) error {
	slots := l.getSemaphore(driverID)
	if err := slots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for an earlier call of driver %s: %w", driverID, err)
	}
	defer slots.Release(1)
	return operation()
}

func (l *ConcurrencyLimiter) getSemaphore(driverID uuid.UUID) *semaphore.Weighted {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.semaphores[driverID] == nil {
		l.semaphores[driverID] = semaphore.NewWeighted(l.slotCount)
	}
	return l.semaphores[driverID]
}
