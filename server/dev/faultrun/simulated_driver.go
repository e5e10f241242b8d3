package faultrun

import (
	"context"
	"encoding/json"
	"sync/atomic"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/harness"
	"akuhire/server/internal/events"
	"akuhire/server/internal/realtime/sockettest"
)

const (
	bidProbability         = 0.2
	priceChangeProbability = 0.2
	// eventBufferSize exceeds the number of events that arrive during one step.
	eventBufferSize = 4096
)

type event struct {
	name    events.Name
	payload string
}

// simulatedDriver behaves as the app does: it queues pings and commands until they are acknowledged,
// and fetches a snapshot after each connection. It never polls, so a lost win leaves a trip open.
type simulatedDriver struct {
	*harness.Driver
	generator harness.Generator
	journal   *journal
	events    chan event
	// isBusy is true while there is a trip or a queued entry. No other field is shared.
	isBusy atomic.Bool

	isResyncDue       bool
	trips             []*localTrip
	knownTripIDs      map[uuid.UUID]bool
	queue             []queueEntry
	cancellationCount int
	sosAlertCount     int
}

func newSimulatedDriver(client *harness.Driver, generator harness.Generator, journal *journal) *simulatedDriver {
	client.IsForeground = generator.IntN(2) == 0
	return &simulatedDriver{
		Driver:       client,
		generator:    generator,
		journal:      journal,
		events:       make(chan event, eventBufferSize),
		knownTripIDs: map[uuid.UUID]bool{},
	}
}

func (d *simulatedDriver) runSteps(ctx context.Context) {
	for harness.Sleep(ctx, stepInterval) == nil {
		if !d.IsConnected() {
			// After a failure Socket is nil, and the next step tries again.
			_ = d.OpenSocket(ctx, sockettest.Options{HandleEvent: d.bufferEvent})
			d.isResyncDue = true
		}
		if d.isResyncDue && d.IsConnected() {
			d.isResyncDue = d.resyncState(ctx) != nil
		}
		for range len(d.events) {
			if err := d.applyEvent(ctx, <-d.events); err != nil {
				d.journal.unexpectedResults.addItems("event is malformed: " + err.Error())
			}
		}
		d.advanceTrip()
		d.flushQueue(ctx)
		d.isBusy.Store(d.hasWork())
	}
}

func (d *simulatedDriver) hasWork() bool {
	return len(d.trips) > 0 || len(d.queue) > 0
}

func (d *simulatedDriver) bufferEvent(name events.Name, payload []byte) {
	d.events <- event{name, string(payload)}
}

func (d *simulatedDriver) resyncState(ctx context.Context) error {
	response, err := d.API.GetMeWithResponse(ctx)
	if err != nil {
		return err
	}
	snapshot := response.JSON200
	if snapshot.ActiveTrip != nil {
		d.applyTrip(*snapshot.ActiveTrip)
	}
	if !snapshot.Driver.Online {
		d.journal.unexpectedResults.addItems("driver was set offline: " + d.ID.String())
		return d.GoOnline(ctx)
	}
	for _, request := range snapshot.OpenRequests {
		d.submitBidAtRandom(ctx, request)
	}
	return nil
}

func (d *simulatedDriver) applyEvent(ctx context.Context, event event) error {
	switch event.name {
	case events.RequestNew:
		return decodePayload(event, func(request api.RideRequest) { d.submitBidAtRandom(ctx, request) })
	case events.TripUpdate:
		return decodePayload(event, d.applyTrip)
	case events.BidUpdate:
		return decodePayload(event, func(bid api.Bid) {
			if bid.Trip != nil {
				d.applyTrip(*bid.Trip)
			}
		})
	default:
		return nil
	}
}

func decodePayload[Payload any](event event, apply func(Payload)) error {
	var payload Payload
	if err := json.Unmarshal([]byte(event.payload), &payload); err != nil {
		return err
	}
	apply(payload)
	return nil
}

// submitBidAtRandom does not retry, because the app never queues a bid.
func (d *simulatedDriver) submitBidAtRandom(ctx context.Context, request api.RideRequest) {
	if d.hasWork() || d.generator.Float64() >= bidProbability {
		return
	}
	bid := d.generator.GenerateBid(request.ID)
	if d.submitBid(ctx, bid) && d.generator.Float64() < priceChangeProbability {
		replacement := d.generator.GenerateBid(request.ID)
		replacement.ReplacesBidID = &bid.ID
		d.journal.priceChanges.addItems(replacement)
		d.submitBid(ctx, replacement)
	}
}

func (d *simulatedDriver) submitBid(ctx context.Context, bid api.CreateBidBody) (isAcknowledged bool) {
	if d.CreateBid(ctx, bid) != nil {
		return false
	}
	d.journal.bids.addItems(bid)
	return true
}
