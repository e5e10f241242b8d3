package record

import (
	"akuhire/server/api"
	"akuhire/server/internal/db"
)

// ConvertBid converts a bid's row and leaves Trip and Bidder unset.
func ConvertBid(row db.Bid) api.Bid {
	return api.Bid{
		ID:        row.ID,
		RequestID: row.RequestID,
		DriverID:  row.DriverID,
		FareLkr:   row.FareLkr,
		Status:    row.Status,
		CreatedAt: row.CreatedAt,
	}
}
