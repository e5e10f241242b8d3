package faultrun

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/harness"
)

const (
	abandonmentProbability           = 0.03
	passengerCancellationProbability = 0.1
	bidTimeout                       = 500 * time.Millisecond
	// racingAcceptanceCount bids of one request are accepted at once, of which at most one may win.
	racingAcceptanceCount = 2
)

// simulatedPassenger makes one request after another, and retries each call until it is answered.
type simulatedPassenger struct {
	client    harness.Passenger
	operator  simulatedOperator
	pool      *pgxpool.Pool
	generator harness.Generator
	journal   *journal
}

func (p simulatedPassenger) requestTrips(ctx context.Context, isFinishing *atomic.Bool) {
	for !isFinishing.Load() && ctx.Err() == nil {
		if err := p.requestTrip(ctx); err != nil {
			p.journal.unexpectedResults.addItems("passenger's call failed: " + err.Error())
		}
	}
}

func (p simulatedPassenger) requestTrip(ctx context.Context) error {
	request := p.generator.GenerateRequest()
	if err := retryCall(ctx, func() error { return p.client.CreateRequest(ctx, request) }); err != nil {
		return err
	}
	if p.generator.Float64() < abandonmentProbability {
		return p.abandonRequest(ctx, request.ID)
	}
	bids, err := p.waitForOpenBids(ctx, request.ID)
	if err != nil {
		return err
	}
	trips, err := p.acceptBids(ctx, bids[:min(len(bids), racingAcceptanceCount)])
	switch {
	case err != nil:
		return err
	case len(trips) == 0 || p.generator.Float64() < passengerCancellationProbability:
		return p.cancelRequest(ctx, request.ID)
	default:
		return p.operator.handleAcceptedTrip(ctx, trips[0])
	}
}

// abandonRequest leaves the request to expire, and shortens its 90 s so that the run need not wait.
func (p simulatedPassenger) abandonRequest(ctx context.Context, requestID uuid.UUID) error {
	_, err := p.pool.Exec(ctx, "UPDATE requests SET expires_at = created_at + interval '1 second' WHERE id = $1", requestID)
	return err
}

func (p simulatedPassenger) waitForOpenBids(ctx context.Context, requestID uuid.UUID) (bids []api.Bid, err error) {
	err = harness.WaitUntil(ctx, bidTimeout, func() (bool, error) {
		detail, err := p.client.GetRequest(ctx, requestID)
		if isTransient(err) {
			return false, nil
		}
		bids = slices.DeleteFunc(detail.Bids, func(bid api.Bid) bool { return bid.Status != api.BidStatusOpen })
		return len(bids) > 0, err
	})
	if errors.Is(err, harness.ErrWaitTimeout) {
		return nil, nil
	}
	return bids, err
}

func (p simulatedPassenger) acceptBids(ctx context.Context, bids []api.Bid) ([]api.Trip, error) {
	var trips list[api.Trip]
	err := harness.RunConcurrently(len(bids), len(bids), func(index int) error {
		return ignoreConflict(retryCall(ctx, func() error {
			trip, err := p.client.AcceptBid(ctx, bids[index].ID)
			if err == nil {
				trips.addItems(trip)
			}
			return err
		}))
	})
	p.journal.trips.addItems(trips.getItems()...)
	return trips.getItems(), err
}

// cancelRequest waits for a random time, so that it races the driver's arrival and start.
func (p simulatedPassenger) cancelRequest(ctx context.Context, requestID uuid.UUID) error {
	if err := harness.Sleep(ctx, time.Duration(p.generator.IntN(startStep+2))*stepInterval); err != nil {
		return err
	}
	if err := retryCall(ctx, func() error { return p.client.CancelRequest(ctx, requestID) }); err != nil {
		return ignoreConflict(err)
	}
	p.journal.cancelledRequestIDs.addItems(requestID)
	return nil
}

// ignoreConflict accepts the error of a call that lost a race.
func ignoreConflict(err error) error {
	if apiclient.GetStatus(err) == http.StatusConflict {
		return nil
	}
	return err
}
