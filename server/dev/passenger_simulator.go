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
	// waitingCostLkrPerMin is what a passenger would pay to be picked up one minute sooner.
	waitingCostLkrPerMin = 15
	// One request in this many has a note, and one in this many a rival's bid.
	noteInterval  = 2
	rivalInterval = 3
)

var passengerNotes = []string{"Blue gate, two bags", "பள்ளிவாசலுக்கு முன்னால் நிற்கிறேன்", "කඩේ ළඟ ඉන්නවා"}

// passengerSimulator acts as the passenger app. It ranks bids by fare and arrival time. It accepts
// the best one if that is within the suggested range, cancels if it is over twice the range's maximum,
// and otherwise lets the request expire.
type passengerSimulator struct {
	isEnabled atomic.Bool

	// Only the goroutine of runSteps uses the fields below.
	*fixtures
	client        *apiclient.ClientWithResponses
	random        *rand.Rand
	nextRequestAt map[uuid.UUID]time.Time // By driver ID.
	openRequests  map[uuid.UUID]simulatedRequest
	requestCount  int
}

type simulatedRequest struct {
	hasRival bool
}

type onlineDriver struct {
	ID          uuid.UUID
	VehicleType api.VehicleType
	api.Location
	HasTrip bool
}

func newPassengerSimulator(fixtures *fixtures, baseURL string) *passengerSimulator {
	return &passengerSimulator{
		fixtures:     fixtures,
		client:       apiclient.NewAPIClient(baseURL, apiclient.Sender{Token: passengerAPIKey}),
		random:       rand.New(rand.NewPCG(rand.Uint64(), rand.Uint64())),
		openRequests: map[uuid.UUID]simulatedRequest{},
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
	for requestID := range s.openRequests {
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
	rows, err := s.Pool.Query(ctx, `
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
	s.requestCount++
	if s.requestCount%noteInterval == 1 {
		body.Note = new(chooseElement(s.random, passengerNotes))
	}
	if err := apiclient.DiscardResponse(s.client.CreateRequest(ctx, body)); err != nil {
		return err
	}
	s.openRequests[body.ID] = simulatedRequest{hasRival: s.requestCount%rivalInterval == 0}
	return nil
}

func (s *passengerSimulator) answerBids(ctx context.Context, requestID uuid.UUID, now time.Time) error {
	response, err := s.client.GetRequestWithResponse(ctx, requestID)
	if err != nil {
		return err
	}
	detail := response.JSON200
	if detail.Request.Status != api.RequestStatusOpen {
		delete(s.openRequests, requestID)
		return nil
	}
	openBids := slices.DeleteFunc(detail.Bids, func(bid api.Bid) bool { return bid.Status != api.BidStatusOpen })
	if len(openBids) == 0 || now.Sub(openBids[0].CreatedAt) < acceptanceDelay {
		return nil
	}
	if !s.openRequests[requestID].hasRival {
		return s.answerBestBid(ctx, detail.Request, openBids, now)
	}
	rivalBid, err := s.createRivalBid(ctx, detail.Request)
	if err != nil {
		return err
	}
	err = s.answerBestBid(ctx, detail.Request, append(openBids, rivalBid), now)
	return errors.Join(err, s.setRivalOffline(ctx, rivalBid.DriverID))
}

func (s *passengerSimulator) answerBestBid(ctx context.Context, request api.RideRequest, bids []api.Bid, now time.Time) error {
	bestBid := slices.MinFunc(bids, func(a, b api.Bid) int { return cmp.Compare(getBidCostLkr(a), getBidCostLkr(b)) })
	switch maxFareLkr := request.SuggestedFare.MaxLkr; {
	case bestBid.FareLkr <= maxFareLkr:
		return apiclient.DiscardResponse(s.client.AcceptBid(ctx, bestBid.ID))
	case bestBid.FareLkr > 2*maxFareLkr && now.Sub(bestBid.CreatedAt) >= cancellationDelay:
		return apiclient.DiscardResponse(s.client.CancelRequest(ctx, request.ID))
	default:
		return nil
	}
}

func getBidCostLkr(bid api.Bid) int {
	return bid.FareLkr + *bid.PickupEtaMin*waitingCostLkrPerMin
}
