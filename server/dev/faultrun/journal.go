package main

import (
	"fmt"
	"slices"
	"sync"

	"github.com/google/uuid"

	"akuhire/server/api"
)

// journal holds what the clients saw. A write is added only once the server has acknowledged it.
type journal struct {
	trips               list[api.Trip]
	bids                list[api.CreateBidBody]
	pings               list[api.Ping]
	commands            list[api.TripCommand]
	payments            list[payment]
	cancelledRequestIDs list[uuid.UUID]
	faults              list[string]
	// unexpectedResults describes each response that the contract does not allow.
	unexpectedResults list[string]
}

type payment struct {
	api.RecordPaymentBody
	driverID uuid.UUID
}

func (j *journal) formatSummary() string {
	faultCounts := map[string]int{}
	for _, name := range j.faults.getItems() {
		faultCounts[name]++
	}
	return fmt.Sprintf("Acknowledged: %d trips, %d bids, %d pings, %d trip commands, %d payments\nFaults: %v",
		j.trips.countItems(), j.bids.countItems(), j.pings.countItems(), j.commands.countItems(), j.payments.countItems(), faultCounts)
}

// list is a slice that is safe for concurrent use.
type list[Item any] struct {
	mutex sync.Mutex
	items []Item
}

func (l *list[Item]) addItems(items ...Item) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.items = append(l.items, items...)
}

func (l *list[Item]) getItems() []Item {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.items)
}

func (l *list[Item]) countItems() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.items)
}
