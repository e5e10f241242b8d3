package main

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"math/rand/v2"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/internal/geo"
)

const (
	firstRequestDelay  = 5 * time.Second
	minRequestInterval = 30 * time.Second
	maxRequestInterval = 60 * time.Second
	acceptanceDelay    = 4 * time.Second
	cancellationDelay  = 15 * time.Second
	dispatchRadiusM    = 3000
)

// passengerSimulator acts as the passenger app. A bid within the suggested range is accepted, one
// of over twice its maximum makes the passenger cancel, and any other expires with the request.
type passengerSimulator struct {
	isEnabled atomic.Bool

	// Only the goroutine of runSteps uses the fields below.
	pool           *pgxpool.Pool
	client         *apiclient.ClientWithResponses
	landmarks      landmarkList
	random         *rand.Rand
	nextRequestAt  map[uuid.UUID]time.Time // By driver ID.
	openRequestIDs map[uuid.UUID]struct{}
}

type onlineDriver struct {
	ID          uuid.UUID
	VehicleType api.VehicleType
	api.Location
	HasTrip bool
}

func newPassengerSimulator(pool *pgxpool.Pool, baseURL string, landmarks landmarkList) *passengerSimulator {
	return &passengerSimulator{
		pool:           pool,
		client:         apiclient.NewAPIClient(baseURL, apiclient.Sender{Token: passengerAPIKey}),
		landmarks:      landmarks,
		random:         rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64())),
		openRequestIDs: map[uuid.UUID]struct{}{},
	}
}

func (s *passengerSimulator) runSteps(ctx context.Context) {
	ticks := time.Tick(time.Second)
	for {
		select {
		case <-ctx.Done():
			return
		case now := <-ticks:
			if err := s.runStep(ctx, now); err != nil && ctx.Err() == nil {
				slog.Warn("passenger simulator", "error", err)
			}
		}
	}
}

func (s *passengerSimulator) runStep(ctx context.Context, now time.Time) error {
	if !s.isEnabled.Load() {
		return nil
	}
	var errs []error
	for requestID := range s.openRequestIDs {
		errs = append(errs, s.answerBids(ctx, requestID, now))
	}
	return errors.Join(append(errs, s.sendDueRequests(ctx, now))...)
}

func (s *passengerSimulator) sendDueRequests(ctx context.Context, now time.Time) error {
	drivers, err := s.listOnlineDrivers(ctx)
	if err != nil {
		return err
	}
	var errs []error
	schedule := map[uuid.UUID]time.Time{}
	for _, driver := range drivers {
		dueAt, wasOnline := s.nextRequestAt[driver.ID]
		switch {
		case driver.HasTrip:
			dueAt = now.Add(minRequestInterval)
		case !wasOnline:
			dueAt = now.Add(firstRequestDelay)
		case !now.Before(dueAt):
			errs = append(errs, s.createRequest(ctx, driver))
			dueAt = now.Add(minRequestInterval + rand.N(maxRequestInterval-minRequestInterval))
		}
		schedule[driver.ID] = dueAt
	}
	s.nextRequestAt = schedule
	return errors.Join(errs...)
}

func (s *passengerSimulator) listOnlineDrivers(ctx context.Context) ([]onlineDriver, error) {
	rows, err := s.pool.Query(ctx, `
		SELECT id, vehicle_type, lat, lng,
			EXISTS (SELECT FROM trips WHERE trips.driver_id = drivers.id AND ended_at IS NULL)
		FROM drivers JOIN driver_locations ON driver_id = id WHERE is_online`)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[onlineDriver])
}

func (s *passengerSimulator) createRequest(ctx context.Context, driver onlineDriver) error {
	pickup := s.landmarks.choosePickup(s.random, driver.Location)
	if geo.MeasureDistanceM(driver.Location, getLocation(pickup)) > dispatchRadiusM {
		return errors.New("an online driver is outside Akurana; set the position in the simulator panel")
	}
	body := api.CreateRequestBody{
		ID:          uuid.New(),
		Passenger:   chooseElement(s.random, passengers),
		Pickup:      pickup,
		Dropoff:     s.landmarks.chooseDropoff(s.random, pickup),
		VehicleType: driver.VehicleType,
	}
	if err := apiclient.DiscardResponse(s.client.CreateRequest(ctx, body)); err != nil {
		return err
	}
	s.openRequestIDs[body.ID] = struct{}{}
	return nil
}

func (s *passengerSimulator) answerBids(ctx context.Context, requestID uuid.UUID, now time.Time) error {
	response, err := s.client.GetRequestWithResponse(ctx, requestID)
	if err != nil {
		return err
	}
	detail := response.JSON200
	if detail.Request.Status != api.RequestStatusOpen {
		delete(s.openRequestIDs, requestID)
		return nil
	}
	openBids := slices.DeleteFunc(detail.Bids, func(bid api.Bid) bool { return bid.Status != api.BidStatusOpen })
	if len(openBids) == 0 {
		return nil
	}

	lowestBid := slices.MinFunc(openBids, func(a, b api.Bid) int { return cmp.Compare(a.FareLkr, b.FareLkr) })
	bidAge, maxFareLkr := now.Sub(lowestBid.CreatedAt), detail.Request.SuggestedFare.MaxLkr
	switch {
	case lowestBid.FareLkr <= maxFareLkr && bidAge >= acceptanceDelay:
		return apiclient.DiscardResponse(s.client.AcceptBid(ctx, lowestBid.ID))
	case lowestBid.FareLkr > 2*maxFareLkr && bidAge >= cancellationDelay:
		return apiclient.DiscardResponse(s.client.CancelRequest(ctx, requestID))
	default:
		return nil
	}
}
