package dispatch

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/db"
)

const presenceTimeout = 60 * time.Second

// RecordPacket notes that the driver's phone is reachable. Transports call it for every packet.
func (s *Service) RecordPacket(driverID uuid.UUID) {
	s.presence.recordPacket(driverID, s.Clock.Now())
}

// ExpirePresence sets offline each idle driver whose last packet is older than presenceTimeout.
func (s *Service) ExpirePresence(ctx context.Context) error {
	now := s.Clock.Now()
	s.presence.deleteExpiredEntries(now)
	driverIDs, err := s.queries.ListIdleDriverIDs(ctx)
	if err != nil {
		return fmt.Errorf("list idle drivers: %w", err)
	}
	expiredIDs := slices.DeleteFunc(driverIDs, func(driverID uuid.UUID) bool { return !s.presence.isExpired(driverID, now) })
	return s.sweepDrivers(ctx, expiredIDs, func(tx *transaction, driver *db.Driver) error {
		if !driver.IsOnline || !s.presence.isExpired(driver.ID, tx.now) {
			return nil
		}
		if err := checkIdle(ctx, tx.queries, driver.ID); err != nil {
			return err
		}
		setOffline(driver, new(api.OfflineReasonConnectionLost))
		return tx.saveDriver(ctx, driver)
	})
}

// presence holds the time of each driver's last packet. A driver without an entry was last seen at
// startedAt, so a restart sets nobody offline.
type presence struct {
	mutex       sync.Mutex
	startedAt   time.Time
	packetTimes map[uuid.UUID]time.Time
}

func newPresence(startedAt time.Time) *presence {
	return &presence{startedAt: startedAt, packetTimes: map[uuid.UUID]time.Time{}}
}

func (p *presence) recordPacket(driverID uuid.UUID, now time.Time) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.packetTimes[driverID] = now
}

func (p *presence) isExpired(driverID uuid.UUID, now time.Time) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	lastSeenAt, ok := p.packetTimes[driverID]
	if !ok {
		lastSeenAt = p.startedAt
	}
	return now.Sub(lastSeenAt) > presenceTimeout
}

func (p *presence) deleteExpiredEntries(now time.Time) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	maps.DeleteFunc(p.packetTimes, func(_ uuid.UUID, lastSeenAt time.Time) bool {
		return now.Sub(lastSeenAt) > presenceTimeout
	})
}
