package dispatch

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/record"
)

const dispatchRadiusM = 3000

// recipients maps each driver who is sent a request to the straight-line distance to its pickup, in km.
type recipients map[uuid.UUID]float64

// lockRecipients orders a new request and a driver who becomes idle, whose concurrent transactions
// would each miss the other's row. It is taken after the dispatch lock.
func (tx *transaction) lockRecipients(ctx context.Context, mode lockMode) error {
	if _, err := tx.databaseTx.Exec(ctx, string(mode), recipientsLockKey); err != nil {
		return fmt.Errorf("take recipients lock: %w", err)
	}
	return nil
}

// selectRecipients makes the idle drivers in range the recipients of a new request.
func (tx *transaction) selectRecipients(ctx context.Context, request db.Request) (recipients, error) {
	if err := tx.lockRecipients(ctx, exclusiveLock); err != nil {
		return nil, err
	}
	drivers, err := tx.queries.ListIdleDriverLocations(ctx, request.VehicleType)
	if err != nil {
		return nil, fmt.Errorf("list idle drivers: %w", err)
	}
	selected := recipients{}
	params := db.InsertRecipientsParams{RequestID: request.ID}
	for _, driver := range drivers {
		distanceM := measureRequestDistanceM(api.Location{Lat: driver.Lat, Lng: driver.Lng}, request)
		if distanceM <= dispatchRadiusM {
			selected[driver.ID] = convertToKm(distanceM)
			params.DriverIds = append(params.DriverIds, driver.ID.String())
		}
	}
	if err := tx.queries.InsertRecipients(ctx, params); err != nil {
		return nil, fmt.Errorf("insert recipients: %w", err)
	}
	return selected, nil
}

// offerOpenRequests makes a driver who went online or ended a trip a recipient of the open requests
// in range of location, or of the last stored location if that is nil. They are not sent as
// request:new, which rings. It has no effect on a driver who is offline or has another trip.
func (tx *transaction) offerOpenRequests(ctx context.Context, driverID uuid.UUID, location *api.Location) error {
	if err := tx.lockRecipients(ctx, sharedLock); err != nil {
		return err
	}
	rows, err := tx.queries.ListOpenRequests(ctx, db.ListOpenRequestsParams{DriverID: driverID, Now: tx.now})
	if err != nil {
		return fmt.Errorf("list open requests: %w", err)
	}
	var offered api.OpenRequestList
	params := db.InsertLateRecipientParams{DriverID: driverID}
	for _, row := range rows {
		distanceM := measureRequestDistanceM(*cmp.Or(location, &api.Location{Lat: row.DriverLat, Lng: row.DriverLng}), row.Request)
		if row.IsRecipient || distanceM <= dispatchRadiusM {
			offered.OpenRequests = append(offered.OpenRequests, convertOpenRequest(row.Request, distanceM))
			params.RequestIds = append(params.RequestIds, row.Request.ID)
		}
	}
	if len(params.RequestIds) == 0 {
		return nil
	}
	if err := tx.queries.InsertLateRecipient(ctx, params); err != nil {
		return fmt.Errorf("insert late recipient: %w", err)
	}
	tx.queueEvent(driverID, events.OpenRequestsUpdate, offered)
	return nil
}

// listOpenRequests returns the requests that the driver may bid on, oldest first.
func listOpenRequests(ctx context.Context, queries *db.Queries, driverID uuid.UUID, now time.Time) ([]api.RideRequest, error) {
	rows, err := queries.ListOpenRequests(ctx, db.ListOpenRequestsParams{DriverID: driverID, Now: now})
	if err != nil {
		return nil, fmt.Errorf("list open requests: %w", err)
	}
	requests := []api.RideRequest{}
	for _, row := range rows {
		if row.IsRecipient {
			distanceM := measureRequestDistanceM(api.Location{Lat: row.DriverLat, Lng: row.DriverLng}, row.Request)
			requests = append(requests, convertOpenRequest(row.Request, distanceM))
		}
	}
	return requests, nil
}

func convertOpenRequest(row db.Request, pickupDistanceM float64) api.RideRequest {
	request := record.ConvertRideRequest(row)
	request.PickupDistanceKm = new(convertToKm(pickupDistanceM))
	return request
}

func measureRequestDistanceM(location api.Location, request db.Request) float64 {
	return geo.MeasureDistanceM(location, api.Location{Lat: request.PickupLat, Lng: request.PickupLng})
}
