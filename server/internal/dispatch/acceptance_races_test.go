package dispatch_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
)

func TestTwoPassengersAcceptingOneDriverGiveOneTrip(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverID := f.addOnlineDriver()
		first, second := f.bidOnNewRequest(driverID), f.bidOnNewRequest(driverID)

		codes := runConcurrently(t, f.prepareAcceptance(first), f.prepareAcceptance(second))

		assert.ElementsMatch(t, []api.ErrorCode{success, api.ErrorCodeBidClosed}, codes)
		actual := []api.RequestStatus{f.getRequestStatus(first.RequestID), f.getRequestStatus(second.RequestID)}
		assert.ElementsMatch(t, []api.RequestStatus{api.RequestStatusAssigned, api.RequestStatusOpen}, actual)
	}
}

func TestTwoAcceptancesOnOneRequestGiveOneWinner(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		rivalID := f.addOnlineDriver()
		first := f.bidOnNewRequest(f.addOnlineDriver())
		second := f.createBid(rivalID, first.RequestID)

		codes := runConcurrently(t, f.prepareAcceptance(first), f.prepareAcceptance(second))

		assert.ElementsMatch(t, []api.ErrorCode{success, api.ErrorCodeRequestClosed}, codes)
		actual := []api.BidStatus{f.getBidStatus(first), f.getBidStatus(second)}
		assert.ElementsMatch(t, []api.BidStatus{api.BidStatusWon, api.BidStatusLost}, actual)
	}
}

func TestCrossedAcceptancesAndPingsDoNotDeadlock(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverIDs := []uuid.UUID{f.addOnlineDriver(), f.addOnlineDriver()}
		requests := []api.RideRequest{f.createRequest(), f.createRequest()}
		pings := []api.Ping{f.newPing(nil, pickup)}
		var operations []func() error
		for _, driverID := range driverIDs {
			operations = append(operations,
				f.prepareAcceptance(f.createBid(driverID, requests[0].ID)),
				f.prepareAcceptance(f.createBid(driverID, requests[1].ID)),
				func() error { return f.service.RecordPings(t.Context(), driverID, pings) },
			)
		}

		runConcurrently(t, operations...)

		assert.NotNil(t, f.getSnapshot(driverIDs[0]).ActiveTrip)
		assert.NotNil(t, f.getSnapshot(driverIDs[1]).ActiveTrip)
	}
}

// raceOutcome is what an acceptance and a competing operation returned, and the bid's final status.
type raceOutcome struct {
	acceptanceCode, competitorCode api.ErrorCode
	bidStatus                      api.BidStatus
}

func assertAcceptanceRace(t *testing.T, compete func(*fixture, api.Bid) error, expected ...raceOutcome) {
	f := newFixture(t)
	for range raceRoundCount {
		bid := f.bidOnNewRequest(f.addOnlineDriver())

		codes := runConcurrently(t, f.prepareAcceptance(bid), func() error { return compete(f, bid) })

		assert.Contains(t, expected, raceOutcome{codes[0], codes[1], f.getBidStatus(bid)})
		assert.Equal(t, codes[0] == success, f.getRequestDetail(bid.RequestID).Trip != nil)
	}
}

func TestAcceptanceRacingWithdrawalHasOneOutcome(t *testing.T) {
	assertAcceptanceRace(t,
		func(f *fixture, bid api.Bid) error {
			_, err := f.service.WithdrawBid(t.Context(), bid.DriverID, bid.ID)
			return err
		},
		raceOutcome{success, api.ErrorCodeBidAlreadyWon, api.BidStatusWon},
		raceOutcome{api.ErrorCodeBidClosed, success, api.BidStatusWithdrawn},
	)
}

func TestAcceptanceRacingGoOfflineHasOneOutcome(t *testing.T) {
	assertAcceptanceRace(t,
		func(f *fixture, bid api.Bid) error {
			_, err := f.service.GoOffline(t.Context(), bid.DriverID)
			return err
		},
		raceOutcome{success, api.ErrorCodeTripActive, api.BidStatusWon},
		raceOutcome{api.ErrorCodeBidClosed, success, api.BidStatusWithdrawn},
	)
}

func TestAcceptanceRacingExpiryHasOneOutcome(t *testing.T) {
	assertAcceptanceRace(t,
		func(f *fixture, _ api.Bid) error {
			f.clock.Advance(90 * time.Second)
			return f.service.ExpireRequests(t.Context())
		},
		raceOutcome{success, success, api.BidStatusWon},
		raceOutcome{api.ErrorCodeRequestClosed, success, api.BidStatusExpired},
	)
}

func TestAcceptanceRacingCancellationLeavesNoActiveTrip(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		bid := f.bidOnNewRequest(f.addOnlineDriver())

		runConcurrently(t, f.prepareAcceptance(bid), func() error { return f.service.CancelRequest(t.Context(), bid.RequestID) })

		assert.Equal(t, api.RequestStatusCancelled, f.getRequestStatus(bid.RequestID))
		assert.Nil(t, f.getSnapshot(bid.DriverID).ActiveTrip)
	}
}

func TestSnapshotDuringAWinHasEitherTheBidOrTheTrip(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		bid := f.bidOnNewRequest(f.addOnlineDriver())
		acceptanceCtx, markAccepted := context.WithCancel(t.Context())
		acceptBid := func() error {
			defer markAccepted()
			return f.tryAcceptance(bid)
		}
		readSnapshots := func() error {
			for acceptanceCtx.Err() == nil {
				actual, err := f.service.GetSnapshot(t.Context(), bid.DriverID)
				if err != nil {
					return err
				}
				assert.NotEqual(t, len(actual.OpenBids) == 1, actual.ActiveTrip != nil)
			}
			return nil
		}

		runConcurrently(t, acceptBid, readSnapshots, readSnapshots, readSnapshots)
	}
}
