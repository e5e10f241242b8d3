package dispatch_test

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
)

const (
	raceRoundCount               = 20
	success        api.ErrorCode = ""
)

// runConcurrently starts the operations together and returns the error code of each. Any error that
// is not a refusal, such as a deadlock, fails the test.
func runConcurrently(t *testing.T, operations ...func() error) []api.ErrorCode {
	t.Helper()
	codes := make([]api.ErrorCode, len(operations))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, operation := range operations {
		group.Go(func() {
			<-start
			err := operation()
			if codes[index] = apperror.GetCode(err); codes[index] == success {
				assert.NoError(t, err)
			}
		})
	}
	close(start)
	group.Wait()
	return codes
}

func (f *fixture) prepareAcceptance(bid api.Bid) func() error {
	return func() error { return f.tryAcceptance(bid) }
}

func (f *fixture) prepareBid(driverID uuid.UUID, body api.CreateBidBody) func() error {
	return func() error { return f.tryBid(driverID, body) }
}

func (f *fixture) prepareCommand(trip api.Trip, action api.TripAction) func() error {
	return func() error { return f.tryCommand(trip, f.newCommand(trip, action)) }
}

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

func TestSixConcurrentBidsLeaveThreeOpen(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverID := f.addOnlineDriver()
		var operations []func() error
		for range 6 {
			operations = append(operations, f.prepareBid(driverID, newBidBody(f.createRequest().ID)))
		}

		codes := runConcurrently(t, operations...)

		assert.ElementsMatch(t, slices.Repeat([]api.ErrorCode{success, api.ErrorCodeBidLimitReached}, 3), codes)
		assert.Len(t, f.getSnapshot(driverID).OpenBids, 3)
	}
}

func TestConcurrentBidsOnOneRequestLeaveOneOpen(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverID, request := f.addOnlineDriver(), f.createRequest()

		codes := runConcurrently(t, f.prepareBid(driverID, newBidBody(request.ID)), f.prepareBid(driverID, newBidBody(request.ID)))

		assert.ElementsMatch(t, []api.ErrorCode{success, api.ErrorCodeBidExists}, codes)
	}
}

func TestConcurrentBidsWithOneIDBothSucceed(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverID, request := f.addOnlineDriver(), f.createRequest()
		createBid := f.prepareBid(driverID, newBidBody(request.ID))

		assert.Equal(t, []api.ErrorCode{success, success}, runConcurrently(t, createBid, createBid))
		assert.Len(t, f.getRequestDetail(request.ID).Bids, 1)
	}
}

func TestConcurrentRequestsWithOneIDAreSentOnce(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	for range raceRoundCount {
		body := newRequestBody()
		createRequest := func() error {
			_, err := f.service.CreateRequest(t.Context(), body)
			return err
		}

		assert.Equal(t, []api.ErrorCode{success, success}, runConcurrently(t, createRequest, createRequest))
	}

	assert.Len(t, f.publisher.ListPayloads(driverID, events.RequestNew), raceRoundCount)
}

func TestConcurrentCompletionsMakeOneTransition(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		trip := f.addStartedTrip()
		completeTrip := f.prepareCommand(trip, api.TripActionComplete)

		assert.Equal(t, []api.ErrorCode{success, success}, runConcurrently(t, completeTrip, completeTrip))
		assert.Equal(t, trip.Version+1, f.reloadTrip(trip).Version)
	}
}

func TestConcurrentCancellationsCountOnlyIfTheDriversCommitsFirst(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		trip := f.addTrip()

		runConcurrently(t,
			f.prepareCommand(trip, api.TripActionCancel),
			func() error { return f.service.CancelRequest(t.Context(), trip.RequestID) },
		)

		isCounted := len(f.getDriver(trip.DriverID).CancellationTimes) == 1
		assert.Equal(t, *f.reloadTrip(trip).CancelledBy == api.CancelledByDriver, isCounted)
	}
}
