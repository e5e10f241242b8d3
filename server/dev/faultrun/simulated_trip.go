package faultrun

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/harness"
	"akuhire/server/internal/apperror"
)

// A driver sends a ping at each step of a trip, and a command at these.
const (
	arriveStep = 2
	startStep  = 4
	endStep    = 8
)

const (
	driverCancellationProbability = 0.05
	// maxCancellationCount is one less than the number that blocks a driver.
	maxCancellationCount = 4
	sosProbability       = 0.1
	// maxSosAlertCount is within the rate limit.
	maxSosAlertCount = 10
)

type localTrip struct {
	api.Trip
	step int
}

// queueEntry holds pings, a command or an SOS alert.
type queueEntry struct {
	pings    []api.Ping
	command  *api.TripCommand
	sosAlert *api.CreateSosAlertBody
}

// applyTrip adopts a new trip or drops a cancelled one. A trip that the driver has started continues,
// because a start that precedes the cancellation prevails.
func (d *simulatedDriver) applyTrip(trip api.Trip) {
	if !d.knownTripIDs[trip.ID] {
		d.knownTripIDs[trip.ID] = true
		d.trips = append(d.trips, &localTrip{Trip: trip})
	}
	if trip.State == api.TripStateCancelled {
		d.trips = slices.DeleteFunc(d.trips, func(local *localTrip) bool { return local.ID == trip.ID && local.step < startStep })
	}
}

// advanceTrip continues whether or not the server is reachable.
func (d *simulatedDriver) advanceTrip() {
	if len(d.trips) == 0 {
		return
	}
	trip := d.trips[0]
	trip.step++
	ping := d.generator.GeneratePing(&trip.ID)
	if trip.step <= startStep {
		// Leaving the pickup would update the trip, and be counted as a doubled command.
		ping.Lat, ping.Lng = trip.Pickup.Lat, trip.Pickup.Lng
	}
	d.enqueuePing(ping)
	switch trip.step {
	case arriveStep:
		d.enqueueCommand(trip, api.TripActionArrive)
	case startStep:
		d.enqueueCommand(trip, api.TripActionStart)
		d.raiseSosAlertAtRandom()
	case endStep:
		d.enqueueCommand(trip, d.chooseLastAction())
		d.trips = d.trips[1:]
	}
}

func (d *simulatedDriver) chooseLastAction() api.TripAction {
	if d.generator.Float64() < driverCancellationProbability && d.cancellationCount < maxCancellationCount {
		d.cancellationCount++
		return api.TripActionCancel
	}
	return api.TripActionComplete
}

// raiseSosAlertAtRandom gives each alert its own position, by which its SMS can be found.
func (d *simulatedDriver) raiseSosAlertAtRandom() {
	if d.generator.Float64() < sosProbability && d.sosAlertCount < maxSosAlertCount {
		d.sosAlertCount++
		fix := d.generator.GeneratePing(nil)
		alert := api.CreateSosAlertBody{ID: uuid.New(), At: fix.At, Location: &api.Location{Lat: fix.Lat, Lng: fix.Lng}}
		d.queue = append(d.queue, queueEntry{sosAlert: &alert})
	}
}

func (d *simulatedDriver) enqueuePing(ping api.Ping) {
	if len(d.queue) == 0 || d.queue[len(d.queue)-1].pings == nil {
		d.queue = append(d.queue, queueEntry{})
	}
	lastEntry := &d.queue[len(d.queue)-1]
	lastEntry.pings = append(lastEntry.pings, ping)
}

func (d *simulatedDriver) enqueueCommand(trip *localTrip, action api.TripAction) {
	d.queue = append(d.queue, queueEntry{command: new(harness.NewTripCommand(trip.Trip, action))})
}

// flushQueue sends entries in order until one cannot be delivered.
func (d *simulatedDriver) flushQueue(ctx context.Context) {
	for len(d.queue) > 0 {
		entry := d.queue[0]
		err := d.sendEntry(ctx, entry)
		if isTransient(err) {
			return
		}
		d.queue = d.queue[1:]
		if err != nil {
			d.handleRejection(entry, err)
		}
	}
}

func (d *simulatedDriver) sendEntry(ctx context.Context, entry queueEntry) error {
	if entry.sosAlert != nil {
		if err := apiclient.DiscardResponse(d.API.CreateSosAlert(ctx, *entry.sosAlert)); err != nil {
			return err
		}
		d.journal.sosAlerts.addItems(*entry.sosAlert)
		return nil
	}
	if entry.pings != nil {
		if err := d.SendPings(ctx, entry.pings...); err != nil {
			return err
		}
		d.journal.pings.addItems(entry.pings...)
		return nil
	}
	trip, err := d.SendTripCommand(ctx, *entry.command)
	if err != nil {
		return err
	}
	d.journal.commands.addItems(*entry.command)
	d.applyTrip(*trip)
	return nil
}

// handleRejection expects only a command that was given after the passenger's cancellation.
func (d *simulatedDriver) handleRejection(rejected queueEntry, err error) {
	if rejected.command == nil || apperror.GetCode(err) != api.ErrorCodeInvalidTransition {
		d.journal.unexpectedResults.addItems("queued entry was rejected: " + err.Error())
		return
	}
	tripID := rejected.command.TripID
	d.queue = slices.DeleteFunc(d.queue, func(entry queueEntry) bool { return entry.command != nil && entry.command.TripID == tripID })
	d.trips = slices.DeleteFunc(d.trips, func(trip *localTrip) bool { return trip.ID == tripID })
	d.isResyncDue = true
}
