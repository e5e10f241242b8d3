package dispatch

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

// findRoadLocation returns the point nearest to location by road, or location if there is none. A
// pickup has such a point also when no route leads from it to the drop-off.
func (s *Service) findRoadLocation(ctx context.Context, location api.Location, vehicleType api.VehicleType) (api.Location, error) {
	route, err := s.Routing.ComputeRoute(ctx, routing.Query{From: location, To: location, VehicleType: vehicleType})
	if code := apperror.GetCode(err); code == api.ErrorCodeNoRoadNearby || code == api.ErrorCodeNoRoute {
		return location, nil
	}
	if err != nil {
		return api.Location{}, fmt.Errorf("find road location: %w", err)
	}
	return *cmp.Or(geo.DecodeFirstLocation(route.Polyline), &location), nil
}

// ResolveRoadLocations finds the pickup's nearest point by road for each trip that has not started,
// and whose request was created while routing was unavailable.
func (s *Service) ResolveRoadLocations(ctx context.Context) error {
	trips, err := s.queries.ListUnstartedApproximateTrips(ctx)
	if err != nil {
		return fmt.Errorf("list approximate trips: %w", err)
	}
	for _, trip := range trips {
		err := s.resolveRoadLocation(ctx, trip)
		if apperror.GetCode(err) == api.ErrorCodeRoutingUnavailable {
			return nil
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// resolveRoadLocation moves the start of a trip's straight line from the pickup's pin to the road.
func (s *Service) resolveRoadLocation(ctx context.Context, listed db.Trip) error {
	pin := api.Location{Lat: listed.PickupLat, Lng: listed.PickupLng}
	dropoff := api.Location{Lat: listed.DropoffLat, Lng: listed.DropoffLng}
	pinPolyline := geo.EncodePolyline([]api.Location{pin, dropoff})
	if listed.RoutePolyline != pinPolyline {
		return nil
	}
	roadLocation, err := s.findRoadLocation(ctx, pin, listed.VehicleType)
	if err != nil {
		return err
	}
	roadPolyline := geo.EncodePolyline([]api.Location{roadLocation, dropoff})
	if roadPolyline == pinPolyline {
		return nil
	}

	return s.sweepDrivers(ctx, []uuid.UUID{listed.DriverID}, func(tx *transaction, _ *db.Driver) error {
		trip, err := getDriverTrip(ctx, tx.queries, listed.DriverID, listed.ID)
		if err != nil || trip.EndedAt != nil {
			return err
		}
		if err := tx.queries.SetRequestPolyline(ctx, db.SetRequestPolylineParams{ID: trip.RequestID, Polyline: roadPolyline}); err != nil {
			return fmt.Errorf("set request polyline: %w", err)
		}
		trip.RoutePolyline = roadPolyline
		return tx.saveTrip(ctx, &trip)
	})
}
