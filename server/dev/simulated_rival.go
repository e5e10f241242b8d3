package main

import (
	"context"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/devapi"
)

var rivalPhones = map[api.VehicleType]string{api.VehicleTypeTuk: "+94770000091", api.VehicleTypeBike: "+94770000092"}

// createRivalBid has a simulated driver, who stands at the pickup, bid the default fare.
func (f *fixtures) createRivalBid(ctx context.Context, request api.RideRequest) (api.Bid, error) {
	login := testLogin{
		phone:  rivalPhones[request.VehicleType],
		driver: devapi.DriverOptions{Name: "Simulated rival", Plate: "CP ZZ-9999", VehicleType: request.VehicleType},
	}
	if err := f.seedDriver(ctx, login); err != nil {
		return api.Bid{}, err
	}
	rivalID, err := f.findDriverID(ctx, login.phone)
	if err != nil {
		return api.Bid{}, err
	}
	if _, err := f.Dispatch.GoOnline(ctx, *rivalID, api.GoOnlineBody{Location: getLocation(request.Pickup)}); err != nil {
		return api.Bid{}, err
	}
	body := api.CreateBidBody{ID: uuid.New(), RequestID: request.ID, FareLkr: request.SuggestedFare.DefaultLkr}
	return f.Dispatch.CreateBid(ctx, *rivalID, body)
}

// setRivalOffline first completes the trip that the rival may have won.
func (f *fixtures) setRivalOffline(ctx context.Context, rivalID uuid.UUID) error {
	snapshot, err := f.Dispatch.GetSnapshot(ctx, rivalID)
	if err != nil {
		return err
	}
	if trip := snapshot.ActiveTrip; trip != nil {
		for _, action := range []api.TripAction{api.TripActionArrive, api.TripActionStart, api.TripActionComplete} {
			command := api.TripCommand{TripID: trip.ID, Action: action, At: f.clock.Now(), Location: new(getLocation(trip.Pickup))}
			if _, err := f.Dispatch.ApplyTripCommand(ctx, rivalID, command); err != nil {
				return err
			}
		}
	}
	_, err = f.Dispatch.GoOffline(ctx, rivalID)
	return err
}
