package record

import (
	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/pricing"
)

// ConvertTrip converts a trip's row. ContactPhone, Note and PickupRoadLocation are set only while the
// trip is active.
func ConvertTrip(row db.Trip) api.Trip {
	trip := api.Trip{
		ID:                 row.ID,
		TripNumber:         row.TripNumber,
		RequestID:          row.RequestID,
		DriverID:           row.DriverID,
		State:              row.State,
		PassengerFirstName: row.PassengerFirstName,
		PassengerVerified:  row.IsPassengerVerified,
		Pickup:             api.Stop{Lat: row.PickupLat, Lng: row.PickupLng, Label: row.PickupLabel},
		Dropoff:            api.Stop{Lat: row.DropoffLat, Lng: row.DropoffLng, Label: row.DropoffLabel},
		FareLkr:            row.FareLkr,
		CommissionRate:     pricing.ConvertToRate(row.CommissionBasisPoints),
		CommissionLkr:      row.CommissionLkr,
		NetLkr:             row.NetLkr,
		DistanceKm:         row.DistanceKm,
		PickupDistanceKm:   row.PickupDistanceKm,
		DurationMin:        row.DurationMin,
		RoutePolyline:      geo.SimplifyPolyline(row.RoutePolyline),
		CancelReason:       row.CancelReason,
		CancelledBy:        row.CancelledBy,
		Timestamps:         api.TripTimestamps{Accepted: row.AcceptedAt, Arrived: row.ArrivedAt, Started: row.StartedAt},
		WaitStartedAt:      row.WaitStartedAt,
		LeftPickupAt:       row.LeftPickupAt,
		Version:            row.Version,
	}
	if row.IsCompletedByOperator {
		trip.IsCompletedByOperator = new(true)
	}
	switch row.State {
	case api.TripStateCompleted:
		trip.Timestamps.Completed = row.EndedAt
	case api.TripStateCancelled:
		trip.Timestamps.Cancelled = row.EndedAt
	default:
		trip.ContactPhone, trip.Note = &row.ContactPhone, row.Note
		trip.PickupRoadLocation = geo.DecodeFirstLocation(row.RoutePolyline)
	}
	return trip
}

// ConvertPing converts a ping's row.
func ConvertPing(row db.Ping) api.Ping {
	return api.Ping{
		TripID:    &row.TripID,
		Lat:       row.Lat,
		Lng:       row.Lng,
		Speed:     row.Speed,
		AccuracyM: row.AccuracyM,
		IsMocked:  &row.IsMocked,
		At:        row.RecordedAt,
	}
}
