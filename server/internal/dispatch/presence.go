package dispatch

import (
	"context"
	"fmt"
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
)

const presenceTimeout = 60 * time.Second

// RecordPacket notes that the driver's phone is reachable. Transports call it for every packet.
func (s *Service) RecordPacket(driverID uuid.UUID) {
	s.presence.recordPacket(driverID, s.clock.Now())
}

// ExpirePresence sets offline each idle driver whose last packet is older than presenceTimeout.
func (s *Service) ExpirePresence(ctx context.Context) error {
	now := s.clock.Now()
	s.presence.deleteExpiredEntries(now)
	driverIDs, err := s.queries.ListIdleDriverIDs(ctx)
	if err != nil {
		return fmt.Errorf("list idle drivers: %w", err)
	}
	for _, driverID := range driverIDs {
		if !s.presence.isExpired(driverID, now) {
			continue
		}
		if err := s.expireDriverPresence(ctx, driverID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) expireDriverPresence(ctx context.Context, driverID uuid.UUID) error {
	_, err := s.updateDriver(ctx, driverID, func(tx *transaction, driver *db.Driver) error {
		if !driver.IsOnline || !s.presence.isExpired(driverID, tx.now) {
			return nil
		}
		return tx.setIdleDriverOffline(ctx, driver, new(api.OfflineReasonConnectionLost))
	})
	// A refusal means that the driver won a trip or was deleted after the list was read.
	if apperror.GetCode(err) != "" {
		return nil
	}
	return err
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
