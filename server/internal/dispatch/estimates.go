package dispatch

import (
	"context"
	"math"
	"time"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

const (
	// routingTimeout limits how long a stalled routing engine can delay a request.
	routingTimeout = time.Second
	// roadDistanceFactor is the median ratio of road distance to straight line in Akurana.
	roadDistanceFactor = 1.7
)

// planRoute returns the road route of a request, or an estimate from the straight line. Either starts
// at the pickup's nearest point by road.
func (s *Service) planRoute(ctx context.Context, body api.CreateRequestBody) (route api.Route, isApproximate bool) {
	pickup := api.Location{Lat: body.Pickup.Lat, Lng: body.Pickup.Lng}
	dropoff := api.Location{Lat: body.Dropoff.Lat, Lng: body.Dropoff.Lng}

	routingCtx, cancel := context.WithTimeout(ctx, routingTimeout)
	defer cancel()
	// With the closed road as its polyline, the request's alert can warn of the closure.
	query := routing.Query{From: pickup, To: dropoff, VehicleType: body.VehicleType, AllowClosedRoad: true}
	route, err := s.Routing.ComputeRoute(routingCtx, query)
	if err == nil {
		return route, false
	}

	s.Logger.WarnContext(ctx, "routing failed; using the straight line",
		"ride_request_id", body.ID, "code", apperror.GetCode(err))
	roadLocation, err := s.findRoadLocation(routingCtx, pickup, body.VehicleType)
	if err != nil {
		// ResolveRoadLocations tries again once the request has a trip.
		roadLocation = pickup
	}
	distanceKm := estimateRoadKm(pickup, dropoff)
	return api.Route{
		Polyline:    geo.EncodePolyline([]api.Location{roadLocation, dropoff}),
		DistanceKm:  distanceKm,
		DurationMin: estimateDurationMin(distanceKm),
	}, true
}

// estimatePickupEtaMin uses no route, so that a bid never waits for the routing engine.
func estimatePickupEtaMin(driverLocation, pickup api.Location) int {
	return max(1, int(math.Ceil(estimateDurationMin(estimateRoadKm(driverLocation, pickup)))))
}

func estimateDurationMin(distanceKm float64) float64 {
	return distanceKm / geo.TownSpeedKmPerHour * 60
}

func estimateRoadKm(from, to api.Location) float64 {
	return convertToKm(geo.MeasureDistanceM(from, to) * roadDistanceFactor)
}

// convertToKm rounds to whole metres.
func convertToKm(distanceM float64) float64 {
	return math.Round(distanceM) / 1000
}
