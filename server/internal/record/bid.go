package record

import (
	"akuhire/server/api"
	"akuhire/server/internal/db"
)

// ConvertBid converts a bid's row and leaves the fields from other tables unset.
func ConvertBid(row db.Bid) api.Bid {
	return api.Bid{
		ID:           row.ID,
		RequestID:    row.RequestID,
		DriverID:     row.DriverID,
		FareLkr:      row.FareLkr,
		Status:       row.Status,
		PickupEtaMin: row.PickupEtaMin,
		CreatedAt:    row.CreatedAt,
	}
}

// ConvertBidResult converts a closed bid's row. winningFareLkr is nil if no bid was accepted.
func ConvertBidResult(row db.Bid, requestStatus api.RequestStatus, winningFareLkr *int) api.Bid {
	bid := ConvertBid(row)
	bid.RequestStatus, bid.WinningFareLkr = &requestStatus, winningFareLkr
	return bid
}
