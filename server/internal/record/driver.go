// Package record converts database rows to the API's types.
package record

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/db"
)

// LoadDriver reads and converts a driver. The error wraps pgx.ErrNoRows if there is none.
func LoadDriver(ctx context.Context, queries *db.Queries, driverID uuid.UUID) (api.Driver, error) {
	detail, err := queries.GetDriverDetail(ctx, driverID)
	if err != nil {
		return api.Driver{}, fmt.Errorf("get driver %s: %w", driverID, err)
	}
	return ConvertDriver(detail), nil
}

// ConvertDriver converts a driver's rows and leaves ReviewFlags unset.
func ConvertDriver(detail db.GetDriverDetailRow) api.Driver {
	row := detail.Driver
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
		LastLocation:      ConvertLocation(detail.DriverLocation),
		DeclineStreak:     detail.DeclineStreak,
		CancellationTimes: row.CancellationTimes,
		SubmittedAt:       row.SubmittedAt,
		Version:           row.Version,
	}
	if row.PhotoID != nil {
		driver.PhotoURL = "/drivers/" + row.ID.String() + "/photo?v=" + row.PhotoID.String()
	}
	return driver
}

// ConvertLocation returns the driver's last known location, or nil if there is none.
func ConvertLocation(row db.DriverLocation) *api.TimedLocation {
	if row.LocatedAt == nil {
		return nil
	}
	return &api.TimedLocation{Lat: *row.Lat, Lng: *row.Lng, At: *row.LocatedAt}
}
