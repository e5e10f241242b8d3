package dispatch

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/phone"
	"akuhire/server/internal/pricing"
	"akuhire/server/internal/record"
)

const requestLifetime = 90 * time.Second

// CreateRequest stores a request and sends it to the eligible drivers. Repeating the call returns the
// stored request and sends nothing.
func (s *Service) CreateRequest(ctx context.Context, body api.CreateRequestBody) (api.RideRequest, error) {
	request, err := s.queries.GetRequest(ctx, body.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		request, err = s.dispatchRequest(ctx, body)
	}
	if err != nil {
		return api.RideRequest{}, err
	}
	if !isSameRequest(request, body) {
		return api.RideRequest{}, apperror.NewForField(api.ErrorCodeIDConflict, "id",
			"id %s belongs to a request with another passenger, pickup, dropoff or vehicleType", body.ID)
	}
	return record.ConvertRideRequest(request), nil
}

func isSameRequest(request db.Request, body api.CreateRequestBody) bool {
	number, err := phone.ParseMobile("passenger.phone", body.Passenger.Phone)
	return err == nil && number == request.PassengerPhone && body.VehicleType == request.VehicleType &&
		body.Pickup.Lat == request.PickupLat && body.Pickup.Lng == request.PickupLng &&
		body.Dropoff.Lat == request.DropoffLat && body.Dropoff.Lng == request.DropoffLng
}

func (s *Service) dispatchRequest(ctx context.Context, body api.CreateRequestBody) (db.Request, error) {
	params, err := s.prepareRequest(ctx, body)
	if err != nil {
		return db.Request{}, err
	}

	var request db.Request
	var selected recipients
	err = s.runDispatchTransaction(ctx, sharedLock, func(tx *transaction) error {
		params.CreatedAt, params.ExpiresAt = tx.now, tx.now.Add(requestLifetime)
		if request, err = tx.queries.InsertRequest(ctx, params); err != nil {
			return fmt.Errorf("insert request: %w", err)
		}
		selected, err = tx.selectRecipients(ctx, request)
		return err
	})
	if errors.Is(err, pgx.ErrNoRows) {
		// A concurrent call with the same ID committed first.
		return s.queries.GetRequest(ctx, body.ID)
	}
	if err != nil {
		return db.Request{}, err
	}
	return request, s.sendRequest(context.WithoutCancel(ctx), record.ConvertRideRequest(request), selected)
}

// prepareRequest validates, routes and prices a request, before the dispatch lock is taken.
func (s *Service) prepareRequest(ctx context.Context, body api.CreateRequestBody) (db.InsertRequestParams, error) {
	passenger, err := s.parseVerifiedPassenger(ctx, body.Passenger)
	if err != nil {
		return db.InsertRequestParams{}, err
	}
	route, isApproximate := s.planRoute(ctx, body)
	fare := pricing.SuggestFare(s.Settings.GetSettings(), body.VehicleType, route.DistanceKm)
	return db.InsertRequestParams{
		ID:                 body.ID,
		VehicleType:        body.VehicleType,
		PassengerFirstName: passenger.firstName,
		PassengerPhone:     passenger.phone,
		ContactPhone:       passenger.contactPhone,
		Note:               normalizeNote(body.Note),
		PickupLat:          body.Pickup.Lat,
		PickupLng:          body.Pickup.Lng,
		PickupLabel:        strings.TrimSpace(body.Pickup.Label),
		DropoffLat:         body.Dropoff.Lat,
		DropoffLng:         body.Dropoff.Lng,
		DropoffLabel:       strings.TrimSpace(body.Dropoff.Label),
		DistanceKm:         route.DistanceKm,
		DurationMin:        route.DurationMin,
		Polyline:           route.Polyline,
		IsApproximate:      isApproximate,
		MinFareLkr:         fare.MinLkr,
		MaxFareLkr:         fare.MaxLkr,
		DefaultFareLkr:     fare.DefaultLkr,
		MedianFareLkr:      s.findMedianFare(body.VehicleType, route.DistanceKm),
	}, nil
}

// sendRequest publishes a committed request, and records which recipients had no connection so that
// it does not count in their decline streaks.
func (s *Service) sendRequest(ctx context.Context, request api.RideRequest, selected recipients) error {
	undelivered := db.MarkRecipientsUndeliveredParams{RequestID: request.ID}
	for driverID, pickupDistanceKm := range selected {
		request.PickupDistanceKm = &pickupDistanceKm
		if !s.Publisher.Publish(driverID, events.RequestNew, request) {
			undelivered.DriverIds = append(undelivered.DriverIds, driverID)
		}
	}
	if len(undelivered.DriverIds) == 0 {
		return nil
	}
	return s.runDispatchTransaction(ctx, sharedLock, func(tx *transaction) error {
		return tx.queries.MarkRecipientsUndelivered(ctx, undelivered)
	})
}
