package dispatch_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

func TestCreateBidAcceptsFaresFrom100To10000(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	for _, fareLkr := range []int{100, 10_000} {
		body := api.CreateBidBody{ID: uuid.New(), RequestID: f.createRequest().ID, FareLkr: fareLkr}

		actual, err := f.service.CreateBid(t.Context(), driverID, body)

		require.NoError(t, err)
		expected := api.Bid{
			ID: body.ID, RequestID: body.RequestID, DriverID: driverID,
			FareLkr: fareLkr, Status: api.BidStatusOpen, PickupEtaMin: new(5), CreatedAt: f.clock.Now(),
		}
		assert.Equal(t, expected, actual)
	}
}

func TestCreateBidRejectsAFareOutOfRange(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	request := f.createRequest()

	for _, fareLkr := range []int{-350, 50, 99, 10_001} {
		body := api.CreateBidBody{ID: uuid.New(), RequestID: request.ID, FareLkr: fareLkr}
		assertCode(t, api.ErrorCodeInvalidFare, f.tryBid(driverID, body))
	}

	assert.Empty(t, f.getRequestDetail(request.ID).Bids)
}

func TestCreateBidRejectsAnIneligibleDriver(t *testing.T) {
	f := newFixture(t)
	offlineID, blockedID, busyID := f.addOnlineDriver(), f.addOnlineDriver(), f.addOnlineDriver()
	request := f.createRequest()
	for expected, driverID := range map[api.ErrorCode]uuid.UUID{
		api.ErrorCodeDriverOffline:     f.goOffline(offlineID).ID,
		api.ErrorCodeDriverBlocked:     f.blockDriver(blockedID).ID,
		api.ErrorCodeTripActive:        f.winTrip(busyID).DriverID,
		api.ErrorCodeDriverNotApproved: f.insertDriver(api.DriverStatusPending),
	} {
		assertCode(t, expected, f.tryBid(driverID, newBidBody(request.ID)))
	}
}

func TestCreateBidRejectsARequestThatTheDriverWasNotSent(t *testing.T) {
	f := newFixture(t)
	driver := f.goOnline(f.insertDriver(api.DriverStatusApproved), locateFromPickup(3100))

	assertCode(t, api.ErrorCodeNotFound, f.tryBid(driver.ID, newBidBody(f.createRequest().ID)))
}

func TestCreateBidRejectsAnUnknownRequest(t *testing.T) {
	f := newFixture(t)

	assertCode(t, api.ErrorCodeNotFound, f.tryBid(f.addOnlineDriver(), newBidBody(uuid.New())))
}

func TestCreateBidRejectsAClosedRequest(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	request := f.createRequest()
	f.cancelRequest(request.ID)

	assertCode(t, api.ErrorCodeRequestClosed, f.tryBid(driverID, newBidBody(request.ID)))
}

func TestCreateBidRejectsARequestPastItsDeadline(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	request := f.createRequest()
	f.clock.Set(request.ExpiresAt)

	assertCode(t, api.ErrorCodeRequestClosed, f.tryBid(driverID, newBidBody(request.ID)))
}

func TestCreateBidRejectsASecondOpenBidOnARequest(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	assertCode(t, api.ErrorCodeBidExists, f.tryBid(bid.DriverID, newBidBody(bid.RequestID)))
}

func (f *fixture) addDriverWithThreeBids() (uuid.UUID, []api.Bid) {
	driverID := f.addOnlineDriver()
	return driverID, []api.Bid{f.bidOnNewRequest(driverID), f.bidOnNewRequest(driverID), f.bidOnNewRequest(driverID)}
}

func TestCreateBidRejectsAFourthOpenBid(t *testing.T) {
	f := newFixture(t)
	driverID, _ := f.addDriverWithThreeBids()

	assertCode(t, api.ErrorCodeBidLimitReached, f.tryBid(driverID, newBidBody(f.createRequest().ID)))
}

func TestBidLimitIgnoresBidsPastTheirDeadline(t *testing.T) {
	f := newFixture(t)
	driverID, _ := f.addDriverWithThreeBids()
	f.clock.Advance(90 * time.Second)

	assert.NoError(t, f.tryBid(driverID, newBidBody(f.createRequest().ID)))
}

func TestBidLimitIgnoresAWithdrawnBid(t *testing.T) {
	f := newFixture(t)
	driverID, bids := f.addDriverWithThreeBids()
	f.withdrawBid(bids[1])

	assert.NoError(t, f.tryBid(driverID, newBidBody(f.createRequest().ID)))
}

func TestWithdrawnBidCanBeReplaced(t *testing.T) {
	f := newFixture(t)
	bid := f.withdrawBid(f.bidOnNewRequest(f.addOnlineDriver()))

	assert.NoError(t, f.tryBid(bid.DriverID, newBidBody(bid.RequestID)))
}

func newRepeatedBidBody(bid api.Bid) api.CreateBidBody {
	return api.CreateBidBody{ID: bid.ID, RequestID: bid.RequestID, FareLkr: bid.FareLkr}
}

func TestRepeatedBidIDReturnsTheBidWithItsCurrentStatus(t *testing.T) {
	f := newFixture(t)
	for expected, changeStatus := range map[api.BidStatus]func(api.Bid){
		api.BidStatusOpen:      func(api.Bid) {},
		api.BidStatusWithdrawn: func(bid api.Bid) { f.withdrawBid(bid) },
		api.BidStatusWon:       func(bid api.Bid) { f.acceptBid(bid) },
	} {
		bid := f.bidOnNewRequest(f.addOnlineDriver())
		changeStatus(bid)

		actual, err := f.service.CreateBid(t.Context(), bid.DriverID, newRepeatedBidBody(bid))

		require.NoError(t, err)
		assert.Equal(t, expected, actual.Status)
		assert.Len(t, f.getRequestDetail(bid.RequestID).Bids, 1)
	}
}

func TestCreateBidRejectsTheIDOfAnotherDriversBid(t *testing.T) {
	f := newFixture(t)
	rivalID := f.addOnlineDriver()
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	assertCode(t, api.ErrorCodeIDConflict, f.tryBid(rivalID, newRepeatedBidBody(bid)))
}

func TestCreateBidRejectsTheIDOfABidOnAnotherRequest(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	body := newBidBody(f.createRequest().ID)
	body.ID = bid.ID

	assertCode(t, api.ErrorCodeIDConflict, f.tryBid(bid.DriverID, body))
}

func TestWithdrawBidIsIdempotent(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	assert.Equal(t, api.BidStatusWithdrawn, f.withdrawBid(bid).Status)
	assert.Equal(t, api.BidStatusWithdrawn, f.withdrawBid(bid).Status)
}

func TestWithdrawBidLeavesALostBidUnchanged(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	f.cancelRequest(bid.RequestID)

	assert.Equal(t, api.BidStatusLost, f.withdrawBid(bid).Status)
}

func TestWithdrawBidRejectsAWonBid(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	f.acceptBid(bid)

	_, err := f.service.WithdrawBid(t.Context(), bid.DriverID, bid.ID)

	assertCode(t, api.ErrorCodeBidAlreadyWon, err)
}

func TestWithdrawBidRejectsAnotherDriversBid(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	_, err := f.service.WithdrawBid(t.Context(), f.addOnlineDriver(), bid.ID)

	assertCode(t, api.ErrorCodeNotFound, err)
	assert.Equal(t, api.BidStatusOpen, f.getBidStatus(bid))
}
