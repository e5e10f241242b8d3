// Package eventstest records published events for tests.
package eventstest

import (
	"sync"

	"github.com/google/uuid"

	"akuhire/server/internal/events"
)

type topic struct {
	driverID uuid.UUID
	name     events.Name
}

// FakePublisher implements events.Publisher and is safe for concurrent use.
type FakePublisher struct {
	mutex        sync.Mutex
	payloads     map[topic][]any
	disconnected map[uuid.UUID]bool
}

// NewFakePublisher returns a publisher for which every driver is connected.
func NewFakePublisher() *FakePublisher {
	return &FakePublisher{payloads: map[topic][]any{}, disconnected: map[uuid.UUID]bool{}}
}

// Publish records the payload unless the driver is disconnected.
func (p *FakePublisher) Publish(driverID uuid.UUID, name events.Name, payload any) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.disconnected[driverID] {
		return false
	}
	key := topic{driverID, name}
	p.payloads[key] = append(p.payloads[key], payload)
	return true
}

// Broadcast records the payload under uuid.Nil.
func (p *FakePublisher) Broadcast(name events.Name, payload any) {
	p.Publish(uuid.Nil, name, payload)
}

// DisconnectDriver makes later events for the driver undeliverable.
func (p *FakePublisher) DisconnectDriver(driverID uuid.UUID) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.disconnected[driverID] = true
}

// ListPayloads returns the payloads that the driver received for one event name, oldest first.
func (p *FakePublisher) ListPayloads(driverID uuid.UUID, name events.Name) []any {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.payloads[topic{driverID, name}]
}
