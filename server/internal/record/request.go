package record

import (
	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/phone"
)

// ConvertRideRequest converts a request's row and masks the passenger's phone number.
func ConvertRideRequest(row db.Request) api.RideRequest {
	return api.RideRequest{
		ID:                   row.ID,
		Status:               row.Status,
		VehicleType:          row.VehicleType,
		PassengerFirstName:   row.PassengerFirstName,
		PassengerVerified:    row.IsPassengerVerified,
		PassengerPhoneMasked: phone.MaskNumber(row.PassengerPhone),
		Pickup:               api.Stop{Lat: row.PickupLat, Lng: row.PickupLng, Label: row.PickupLabel},
		PickupRoadLocation:   geo.DecodeFirstLocation(row.Polyline),
		Dropoff:              api.Stop{Lat: row.DropoffLat, Lng: row.DropoffLng, Label: row.DropoffLabel},
		DistanceKm:           row.DistanceKm,
		DurationMin:          row.DurationMin,
		Polyline:             geo.SimplifyPolyline(row.Polyline),
		IsApproximate:        row.IsApproximate,
		SuggestedFare:        api.SuggestedFare{MinLkr: row.MinFareLkr, MaxLkr: row.MaxFareLkr, DefaultLkr: row.DefaultFareLkr},
		MedianFareLkr:        row.MedianFareLkr,
		Note:                 row.Note,
		CreatedAt:            row.CreatedAt,
		ExpiresAt:            row.ExpiresAt,
	}
}
