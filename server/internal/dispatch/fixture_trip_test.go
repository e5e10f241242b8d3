package dispatch_test

import (
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// addTrip returns a new driver's trip in state to_pickup.
func (f *fixture) addTrip() api.Trip {
	return f.winTrip(f.addOnlineDriver())
}

func (f *fixture) winTrip(driverID uuid.UUID) api.Trip {
	return f.acceptBid(f.bidOnNewRequest(driverID))
}

func (f *fixture) addArrivedTrip() api.Trip {
	return f.applyAction(f.addTrip(), api.TripActionArrive)
}

func (f *fixture) addStartedTrip() api.Trip {
	return f.applyAction(f.addArrivedTrip(), api.TripActionStart)
}

func (f *fixture) addCompletedTrip() api.Trip {
	return f.applyAction(f.addStartedTrip(), api.TripActionComplete)
}

// newCommand returns a command given now, at the pickup. The reason of a cancellation is "other".
func (f *fixture) newCommand(trip api.Trip, action api.TripAction) api.TripCommand {
	return api.TripCommand{TripID: trip.ID, Action: action, At: f.clock.Now(), Location: &pickup, Reason: new(api.CancelReasonOther)}
}

func (f *fixture) newCommandAt(location api.Location, trip api.Trip, action api.TripAction) api.TripCommand {
	command := f.newCommand(trip, action)
	command.Location = &location
	return command
}

func (f *fixture) tryCommand(trip api.Trip, command api.TripCommand) error {
	_, err := f.service.ApplyTripCommand(f.t.Context(), trip.DriverID, command)
	return err
}

func (f *fixture) applyCommand(trip api.Trip, command api.TripCommand) api.Trip {
	updated, err := f.service.ApplyTripCommand(f.t.Context(), trip.DriverID, command)
	require.NoError(f.t, err)
	return updated
}

func (f *fixture) applyAction(trip api.Trip, action api.TripAction) api.Trip {
	return f.applyCommand(trip, f.newCommand(trip, action))
}

func (f *fixture) closeTrip(trip api.Trip) api.Trip {
	closed, err := f.service.CloseTrip(f.t.Context(), trip.ID)
	require.NoError(f.t, err)
	return closed
}

func (f *fixture) reloadTrip(trip api.Trip) api.Trip {
	stored, err := f.service.GetTrip(f.t.Context(), trip.DriverID, trip.ID)
	require.NoError(f.t, err)
	return stored
}

// newPing advances the clock by the 5 s tracking interval and returns a ping of that time.
func (f *fixture) newPing(tripID *uuid.UUID, location api.Location) api.Ping {
	f.clock.Advance(5 * time.Second)
	return api.Ping{
		TripID: tripID, Lat: location.Lat, Lng: location.Lng,
		Speed: new(8.0), AccuracyM: new(10.0), IsMocked: new(false), At: f.clock.Now(),
	}
}

// newDrivePings returns a ping every 50 m between two distances from the pickup, both included.
func (f *fixture) newDrivePings(trip api.Trip, fromM, toM float64) []api.Ping {
	var pings []api.Ping
	for drivenM := 0.0; drivenM <= math.Abs(toM-fromM); drivenM += 50 {
		pings = append(pings, f.newPing(&trip.ID, locateFromPickup(fromM+math.Copysign(drivenM, toM-fromM))))
	}
	return pings
}

func (f *fixture) recordPings(driverID uuid.UUID, pings ...api.Ping) {
	require.NoError(f.t, f.service.RecordPings(f.t.Context(), driverID, pings))
}

func (f *fixture) listPings(trip api.Trip) []api.Ping {
	track, err := f.service.ListTripPings(f.t.Context(), trip.ID)
	require.NoError(f.t, err)
	return track.Pings
}
