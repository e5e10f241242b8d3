package harness

import (
	"math"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

const (
	passengerPhone = "+94710000000"
	// maxPingOffsetM keeps every driver within the dispatch radius of every pickup.
	maxPingOffsetM = 1500
)

var (
	townCenter = api.Location{Lat: 7.365, Lng: 80.617}
	pickups    = []api.Stop{
		{Label: "Grand Mosque", Lat: 7.369782, Lng: 80.615203},
		{Label: "Post Office", Lat: 7.364526, Lng: 80.618969},
		{Label: "Bank of Ceylon", Lat: 7.362158, Lng: 80.61803},
		{Label: "Azhar College", Lat: 7.373081, Lng: 80.619634},
	}
	dropoffs = []api.Stop{
		{Label: "Deegala Temple", Lat: 7.377853, Lng: 80.63423},
		{Label: "Ambatenna", Lat: 7.349762, Lng: 80.61391},
		{Label: "Konakalagala", Lat: 7.390424, Lng: 80.61664},
		{Label: "Daluke Temple", Lat: 7.364079, Lng: 80.632981},
		{Label: "Kasawatta", Lat: 7.374192, Lng: 80.599968},
	}
)

// Generator produces the input of calls. Everything but IDs and times follows from its seed. It is
// not safe for concurrent use.
type Generator struct {
	*rand.Rand
}

// NewGenerator returns a Generator for seed.
func NewGenerator(seed uint64) Generator {
	return Generator{rand.New(rand.NewPCG(seed, 0))}
}

// DeriveGenerator returns an independent Generator for another goroutine.
func (g Generator) DeriveGenerator() Generator {
	return NewGenerator(g.Uint64())
}

// GenerateRequest returns a tuk request from the town centre to its outskirts.
func (g Generator) GenerateRequest() api.CreateRequestBody {
	return api.CreateRequestBody{
		ID:          uuid.New(),
		Passenger:   api.Passenger{FirstName: "Fathima", Phone: passengerPhone},
		Pickup:      pickups[g.IntN(len(pickups))],
		Dropoff:     dropoffs[g.IntN(len(dropoffs))],
		VehicleType: api.VehicleTypeTuk,
	}
}

// GenerateBid returns a bid of Rs. 200 to 999.
func (g Generator) GenerateBid(requestID uuid.UUID) api.CreateBidBody {
	return api.CreateBidBody{ID: uuid.New(), RequestID: requestID, FareLkr: 200 + g.IntN(800)}
}

// GeneratePing returns a ping with the app's fields and precision. tripID is nil for an idle driver.
func (g Generator) GeneratePing(tripID *uuid.UUID) api.Ping {
	location := geo.OffsetLocation(townCenter, g.Float64()*360, g.Float64()*maxPingOffsetM)
	return api.Ping{
		TripID:    tripID,
		Lat:       math.Round(location.Lat*1e6) / 1e6,
		Lng:       math.Round(location.Lng*1e6) / 1e6,
		Speed:     new(float64(g.IntN(110)) / 10),
		AccuracyM: new(float64(5 + g.IntN(20))),
		IsMocked:  new(false),
		At:        time.Now().UTC().Truncate(time.Millisecond),
	}
}

// NewTripCommand returns a command given now at the trip's pickup.
func NewTripCommand(trip api.Trip, action api.TripAction) api.TripCommand {
	command := api.TripCommand{
		TripID:   trip.ID,
		Action:   action,
		At:       time.Now().UTC().Truncate(time.Millisecond), // The precision of the app's clock and the server's.
		Location: &api.Location{Lat: trip.Pickup.Lat, Lng: trip.Pickup.Lng},
	}
	if action == api.TripActionCancel {
		command.Reason = new(api.CancelReasonVehicleProblem)
	}
	return command
}
