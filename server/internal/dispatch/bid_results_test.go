package dispatch_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/events"
)

// loseBid has a rival win the request of bid at changedFareLkr.
func (f *fixture) loseBid(bid api.Bid) {
	body := newBidBody(bid.RequestID)
	body.FareLkr = changedFareLkr
	require.NoError(f.t, f.tryBid(f.addOnlineDriver(), body))
	f.acceptBid(api.Bid{ID: body.ID})
}

func TestRecentBidsTellHowABidClosed(t *testing.T) {
	cancelRequest := func(f *fixture, bid api.Bid) { f.cancelRequest(bid.RequestID) }
	acceptBid := func(f *fixture, bid api.Bid) { f.acceptBid(bid) }
	withdrawBid := func(f *fixture, bid api.Bid) { f.withdrawBid(bid) }
	passDeadline := func(f *fixture, _ api.Bid) { f.clock.Advance(90 * time.Second) }
	type steps []func(*fixture, api.Bid)

	for name, testCase := range map[string]struct {
		steps          steps
		bidStatus      api.BidStatus
		requestStatus  api.RequestStatus
		winningFareLkr *int
	}{
		"lost":                 {steps{(*fixture).loseBid}, api.BidStatusLost, api.RequestStatusAssigned, new(changedFareLkr)},
		"lost, then cancelled": {steps{(*fixture).loseBid, cancelRequest}, api.BidStatusLost, api.RequestStatusCancelled, new(changedFareLkr)},
		"cancelled":            {steps{cancelRequest}, api.BidStatusLost, api.RequestStatusCancelled, nil},
		"won, then cancelled":  {steps{acceptBid, cancelRequest}, api.BidStatusWon, api.RequestStatusCancelled, new(fareLkr)},
		"withdrawn":            {steps{withdrawBid}, api.BidStatusWithdrawn, api.RequestStatusOpen, nil},
		"past deadline":        {steps{passDeadline}, api.BidStatusExpired, api.RequestStatusExpired, nil},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			bid := f.bidOnNewRequest(f.addOnlineDriver())

			for _, runStep := range testCase.steps {
				runStep(f, bid)
			}

			expected := bid
			expected.Status, expected.RequestStatus = testCase.bidStatus, &testCase.requestStatus
			expected.WinningFareLkr, expected.DropoffLabel = testCase.winningFareLkr, new("Alawathugoda")
			assert.Equal(t, []api.Bid{expected}, f.getSnapshot(bid.DriverID).RecentBids)
		})
	}
}

func TestRecentBidsAreTheTenThatClosedLast(t *testing.T) {
	f := newFixture(t)
	oldestBid := f.bidOnNewRequest(f.addOnlineDriver())
	request := f.createRequest()
	for range 11 {
		f.clock.Advance(time.Second)
		f.withdrawBid(f.createBid(oldestBid.DriverID, request.ID))
	}

	f.cancelRequest(oldestBid.RequestID)

	actual := f.getSnapshot(oldestBid.DriverID).RecentBids
	require.Len(t, actual, 10)
	assert.Equal(t, oldestBid.ID, actual[0].ID)
}

func TestLostBidsEventHasTheWinningFareAndNothingAboutTheWinner(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	f.loseBid(bid)

	expected := bid
	expected.Status, expected.RequestStatus = api.BidStatusLost, new(api.RequestStatusAssigned)
	expected.WinningFareLkr = new(changedFareLkr)
	assert.Equal(t, expected, f.getLastEvent(bid.DriverID, events.BidUpdate))
}

func TestLateWithdrawalTellsThatTheRequestWasCancelled(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	f.cancelRequest(bid.RequestID)

	assert.Equal(t, new(api.RequestStatusCancelled), f.withdrawBid(bid).RequestStatus)
}

func TestPassengerSeesEachBidsArrivalTime(t *testing.T) {
	f := newFixture(t)
	request := f.createRequest()
	for _, distanceM := range []float64{0, 500, 2500} {
		f.clock.Advance(time.Second)
		f.createBid(f.goOnline(f.insertDriver(api.DriverStatusApproved), locateFromPickup(distanceM)).ID, request.ID)
	}

	var actual []int
	for _, bid := range f.getRequestDetail(request.ID).Bids {
		actual = append(actual, *bid.PickupEtaMin)
	}

	assert.Equal(t, []int{1, 3, 12}, actual)
}
