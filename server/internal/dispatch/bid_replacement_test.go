package dispatch_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

const changedFareLkr = 450

func newReplacementBody(bid api.Bid) api.CreateBidBody {
	return api.CreateBidBody{ID: uuid.New(), RequestID: bid.RequestID, FareLkr: changedFareLkr, ReplacesBidID: &bid.ID}
}

func TestReplacementLeavesOnlyTheNewPriceAcceptable(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	body := newReplacementBody(bid)

	require.NoError(t, f.tryBid(bid.DriverID, body))

	assertCode(t, api.ErrorCodeBidClosed, f.tryAcceptance(bid))
	assert.Equal(t, changedFareLkr, f.acceptBid(api.Bid{ID: body.ID}).FareLkr)
}

func TestReplacementSucceedsAtTheBidLimit(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.bidOnNewRequest(driverID)
	f.bidOnNewRequest(driverID)

	assert.NoError(t, f.tryBid(driverID, newReplacementBody(f.bidOnNewRequest(driverID))))
}

func TestRepeatedReplacementCreatesOneBid(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	body := newReplacementBody(bid)
	require.NoError(t, f.tryBid(bid.DriverID, body))

	require.NoError(t, f.tryBid(bid.DriverID, body))

	assert.Len(t, f.getRequestDetail(bid.RequestID).Bids, 2)
}

func TestFailedReplacementLeavesEveryBidOpen(t *testing.T) {
	f := newFixture(t)
	driverID, rivalID := f.addOnlineDriver(), f.addOnlineDriver()
	bid, otherBid := f.bidOnNewRequest(driverID), f.bidOnNewRequest(driverID)
	rivalBid := f.createBid(rivalID, bid.RequestID)

	for expected, change := range map[api.ErrorCode]func(*api.CreateBidBody){
		api.ErrorCodeInvalidFare:  func(body *api.CreateBidBody) { body.FareLkr = 50 },
		api.ErrorCodeIDConflict:   func(body *api.CreateBidBody) { body.ID = rivalBid.ID },
		api.ErrorCodeNotFound:     func(body *api.CreateBidBody) { body.ReplacesBidID = &rivalBid.ID },
		api.ErrorCodeInvalidValue: func(body *api.CreateBidBody) { body.ReplacesBidID = &otherBid.ID },
	} {
		body := newReplacementBody(bid)
		change(&body)
		assertCode(t, expected, f.tryBid(driverID, body))
	}

	for _, unchanged := range []api.Bid{bid, otherBid, rivalBid} {
		assert.Equal(t, api.BidStatusOpen, f.getBidStatus(unchanged))
	}
}

func TestReplacementPastTheDeadlineDoesNotWithdrawTheBid(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	f.clock.Advance(90 * time.Second)

	assertCode(t, api.ErrorCodeRequestClosed, f.tryBid(bid.DriverID, newReplacementBody(bid)))

	assert.Equal(t, api.BidStatusOpen, f.getBidStatus(bid))
}

func TestReplacementOfAWithdrawnBidIsRejected(t *testing.T) {
	f := newFixture(t)
	bid := f.withdrawBid(f.bidOnNewRequest(f.addOnlineDriver()))

	assertCode(t, api.ErrorCodeBidClosed, f.tryBid(bid.DriverID, newReplacementBody(bid)))
}

func TestAcceptanceRacingReplacementHasOneOutcome(t *testing.T) {
	assertAcceptanceRace(t,
		func(f *fixture, bid api.Bid) error { return f.tryBid(bid.DriverID, newReplacementBody(bid)) },
		raceOutcome{success, api.ErrorCodeBidAlreadyWon, api.BidStatusWon},
		raceOutcome{api.ErrorCodeBidClosed, success, api.BidStatusWithdrawn},
	)
}

func TestPassengerSeesTheReplacementBeforeTheWithdrawnBid(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	body := newReplacementBody(bid)
	f.clock.Advance(time.Second)

	require.NoError(t, f.tryBid(bid.DriverID, body))

	assert.Equal(t, body.ID, f.getRequestDetail(bid.RequestID).Bids[0].ID)
}
