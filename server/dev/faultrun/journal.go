package faultrun

import (
	"fmt"
	"slices"
	"sync"
	"time"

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
	// priceChanges also holds the unacknowledged ones, which must be stored wholly or not at all.
	priceChanges             list[api.CreateBidBody]
	operatorCompletedTripIDs list[uuid.UUID]
	sosAlerts                list[api.CreateSosAlertBody]
	faults                   list[string]
	takeovers                list[Takeover]
	// unexpectedResults describes each response that the contract does not allow.
	unexpectedResults list[string]
}

type payment struct {
	api.RecordPaymentBody
	DriverID uuid.UUID `json:"driverId"`
	IsVoided bool      `json:"isVoided"`
}

func (j *journal) formatSummary() string {
	faultCounts := map[string]int{}
	for _, name := range j.faults.getItems() {
		faultCounts[name]++
	}
	longestTakeovers := map[string]time.Duration{}
	for _, takeover := range j.takeovers.getItems() {
		longestTakeovers[takeover.Name] = max(longestTakeovers[takeover.Name], takeover.Duration.Round(10*time.Millisecond))
	}
	return fmt.Sprintf("Acknowledged: %d trips, %d bids, %d pings, %d trip commands, %d operator completions, %d payments, %d SOS alerts\n"+
		"Price changes sent: %d\nFaults: %v\nLongest takeovers: %v",
		j.trips.countItems(), j.bids.countItems(), j.pings.countItems(), j.commands.countItems(),
		j.operatorCompletedTripIDs.countItems(), j.payments.countItems(), j.sosAlerts.countItems(),
		j.priceChanges.countItems(), faultCounts, longestTakeovers)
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
