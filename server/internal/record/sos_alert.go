package record

import (
	"akuhire/server/api"
	"akuhire/server/internal/db"
)

// ConvertSosAlert converts an alert's row and leaves Driver unset.
func ConvertSosAlert(row db.SosAlert) api.SosAlert {
	alert := api.SosAlert{
		ID:             row.ID,
		DriverID:       row.DriverID,
		At:             row.RaisedAt,
		ReceivedAt:     row.ReceivedAt,
		SmsSentAt:      row.SmsSentAt,
		AcknowledgedAt: row.AcknowledgedAt,
	}
	if row.LocatedAt != nil {
		alert.Location = &api.TimedLocation{Lat: *row.Lat, Lng: *row.Lng, At: *row.LocatedAt}
	}
	return alert
}
