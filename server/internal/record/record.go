// Package record converts database rows to the API's types. Each function is named for its result.
package record

import (
	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/phone"
	"akuhire/server/internal/pricing"
)

// Driver converts a driver's row and leaves ReviewFlags unset.
func Driver(row db.Driver) api.Driver {
	driver := api.Driver{
		ID:                row.ID,
		Phone:             row.Phone,
		Name:              row.Name,
		VehicleType:       row.VehicleType,
		Plate:             row.Plate,
		Status:            row.Status,
		RejectionReason:   row.RejectionReason,
		BlockKind:         row.BlockKind,
		BlockReason:       row.BlockReason,
		BlockedUntil:      row.BlockedUntil,
		Online:            row.IsOnline,
		OfflineReason:     row.OfflineReason,
		LastLocation:      LastLocation(row),
		DeclineStreak:     row.DeclineStreak,
		CancellationTimes: row.CancellationTimes,
		SubmittedAt:       row.SubmittedAt,
		Version:           row.Version,
	}
	if row.PhotoID != nil {
		driver.PhotoURL = "/drivers/" + row.ID.String() + "/photo?v=" + row.PhotoID.String()
	}
	return driver
}

// LastLocation returns the driver's last known location, or nil if there is none.
func LastLocation(row db.Driver) *api.TimedLocation {
	if row.LastLocationAt == nil {
		return nil
	}
	return &api.TimedLocation{Lat: *row.LastLat, Lng: *row.LastLng, At: *row.LastLocationAt}
}

// RideRequest converts a request's row and masks the passenger's phone number.
func RideRequest(row db.Request) api.RideRequest {
	return api.RideRequest{
		ID:                   row.ID,
		Status:               row.Status,
		VehicleType:          row.VehicleType,
		PassengerFirstName:   row.PassengerFirstName,
		PassengerVerified:    row.IsPassengerVerified,
		PassengerPhoneMasked: phone.Mask(row.PassengerPhone),
		Pickup:               api.Stop{Lat: row.PickupLat, Lng: row.PickupLng, Label: row.PickupLabel},
		Dropoff:              api.Stop{Lat: row.DropoffLat, Lng: row.DropoffLng, Label: row.DropoffLabel},
		DistanceKm:           row.DistanceKm,
		DurationMin:          row.DurationMin,
		Polyline:             row.Polyline,
		IsApproximate:        row.IsApproximate,
		SuggestedFare:        api.SuggestedFare{MinLkr: row.MinFareLkr, MaxLkr: row.MaxFareLkr, DefaultLkr: row.DefaultFareLkr},
		MedianFareLkr:        row.MedianFareLkr,
		CreatedAt:            row.CreatedAt,
		ExpiresAt:            row.ExpiresAt,
	}
}

// Bid converts a bid's row and leaves Trip and Bidder unset.
func Bid(row db.Bid) api.Bid {
	return api.Bid{
		ID:        row.ID,
		RequestID: row.RequestID,
		DriverID:  row.DriverID,
		FareLkr:   row.FareLkr,
		Status:    row.Status,
		CreatedAt: row.CreatedAt,
	}
}

// Trip converts a trip's row. ContactPhone is set only while the trip is active.
func Trip(row db.Trip) api.Trip {
	trip := api.Trip{
		ID:                 row.ID,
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
		RoutePolyline:      row.RoutePolyline,
		CancelReason:       row.CancelReason,
		CancelledBy:        row.CancelledBy,
		Timestamps:         api.TripTimestamps{Accepted: row.AcceptedAt, Arrived: row.ArrivedAt, Started: row.StartedAt},
		WaitStartedAt:      row.WaitStartedAt,
		Version:            row.Version,
	}
	switch row.State {
	case api.TripStateCompleted:
		trip.Timestamps.Completed = row.EndedAt
	case api.TripStateCancelled:
		trip.Timestamps.Cancelled = row.EndedAt
	default:
		trip.ContactPhone = &row.ContactPhone
	}
	return trip
}

// Ping converts a ping's row.
func Ping(row db.Ping) api.Ping {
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
