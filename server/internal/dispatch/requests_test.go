package dispatch_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/events"
)

func TestGetRequestNamesEachBidder(t *testing.T) {
	f := newFixture(t)
	expected := f.bidOnNewRequest(f.addOnlineDriver())
	driver := f.getDriver(expected.DriverID)
	expected.Bidder = &api.Bidder{Name: driver.Name, Plate: driver.Plate}

	assert.Equal(t, []api.Bid{expected}, f.getRequestDetail(expected.RequestID).Bids)
}

func TestGetRequestShowsTheDriverLocationDuringTheTrip(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()

	actual := f.getRequestDetail(trip.RequestID)

	assert.Equal(t, &trip, actual.Trip)
	assert.Equal(t, f.getDriver(trip.DriverID).LastLocation, actual.DriverLocation)
}

func TestGetRequestHidesTheDriverLocationAfterTheTrip(t *testing.T) {
	f := newFixture(t)

	assert.Nil(t, f.getRequestDetail(f.addCompletedTrip().RequestID).DriverLocation)
}

func TestGetRequestRejectsAnUnknownID(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.GetRequest(t.Context(), uuid.New())

	assertCode(t, api.ErrorCodeNotFound, err)
}

func TestCancelRequestTellsEachRecipientOnce(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	request := f.createRequest()

	f.cancelRequest(request.ID)
	f.cancelRequest(request.ID)

	expected := api.ClosedRequest{ID: request.ID, Status: api.RequestStatusCancelled}
	assert.Equal(t, []any{expected}, f.publisher.ListPayloads(driverID, events.RequestClosed))
}

func TestCancelRequestMakesItsOpenBidsLose(t *testing.T) {
	f := newFixture(t)
	expected := f.bidOnNewRequest(f.addOnlineDriver())

	f.cancelRequest(expected.RequestID)

	expected.Status, expected.RequestStatus = api.BidStatusLost, new(api.RequestStatusCancelled)
	assert.Equal(t, expected, f.getLastEvent(expected.DriverID, events.BidUpdate))
}

func TestClosedRequestIsPublishedBeforeTheLostBid(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	publisher := &fakeOrderedPublisher{}
	f.startService(f.router, publisher)

	f.cancelRequest(bid.RequestID)

	require.Len(t, publisher.payloads, 2)
	assert.IsType(t, api.ClosedRequest{}, publisher.payloads[0])
}

func TestRequestStaysOpenUntilItsDeadline(t *testing.T) {
	f := newFixture(t)
	request := f.createRequest()

	f.expireRequestsAfter(89 * time.Second)

	assert.Equal(t, api.RequestStatusOpen, f.getRequestStatus(request.ID))
}

func TestRequestExpiresAfter90Seconds(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	request := f.createRequest()

	f.expireRequestsAfter(90 * time.Second)

	expected := api.ClosedRequest{ID: request.ID, Status: api.RequestStatusExpired}
	assert.Equal(t, expected, f.getLastEvent(driverID, events.RequestClosed))
}

func TestOpenBidExpiresWithItsRequest(t *testing.T) {
	f := newFixture(t)
	expected := f.bidOnNewRequest(f.addOnlineDriver())

	f.expireRequestsAfter(90 * time.Second)

	expected.Status, expected.RequestStatus = api.BidStatusExpired, new(api.RequestStatusExpired)
	assert.Equal(t, expected, f.getLastEvent(expected.DriverID, events.BidUpdate))
}

func TestRequestStillExpiresAfterARestart(t *testing.T) {
	f := newFixture(t)
	request := f.createRequest()
	f.startService(f.router, f.publisher)

	f.expireRequestsAfter(90 * time.Second)

	assert.Equal(t, api.RequestStatusExpired, f.getRequestStatus(request.ID))
}

func TestDeclineStreakCountsRequestsThatCloseWithoutABid(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()

	f.cancelRequest(f.createRequest().ID)
	f.addTrip()
	f.createRequest()
	f.expireRequestsAfter(90 * time.Second)

	assert.Equal(t, 3, f.getDriver(driverID).DeclineStreak)
}

func TestDeclineStreakIgnoresAnUndeliveredRequest(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.publisher.DisconnectDriver(driverID)

	f.cancelRequest(f.createRequest().ID)

	assert.Zero(t, f.getDriver(driverID).DeclineStreak)
}

func TestDeclineStreakIgnoresARequestWithAWithdrawnBid(t *testing.T) {
	f := newFixture(t)
	bid := f.withdrawBid(f.bidOnNewRequest(f.addOnlineDriver()))

	f.cancelRequest(bid.RequestID)

	assert.Zero(t, f.getDriver(bid.DriverID).DeclineStreak)
}

func TestBidResetsTheDeclineStreak(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.cancelRequest(f.createRequest().ID)

	f.bidOnNewRequest(driverID)

	assert.Zero(t, f.getDriver(driverID).DeclineStreak)
}
