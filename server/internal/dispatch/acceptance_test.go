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

func TestAcceptBidCreatesTheTripFromTheRequestAndBid(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	request := f.createRequest()

	actual := f.acceptBid(f.createBid(driverID, request.ID))

	expected := api.Trip{
		ID: actual.ID, TripNumber: 1001, RequestID: request.ID, DriverID: driverID, State: api.TripStateToPickup, Version: 1,
		PassengerFirstName: "Fathima", PassengerVerified: true, ContactPhone: new(passengerPhone),
		Pickup: request.Pickup, Dropoff: request.Dropoff,
		FareLkr: 500, CommissionRate: 0.1, CommissionLkr: 50, NetLkr: 450,
		DistanceKm: request.DistanceKm, DurationMin: request.DurationMin, RoutePolyline: request.Polyline,
		PickupRoadLocation: &pickup, PickupDistanceKm: 1.7,
		Timestamps: api.TripTimestamps{Accepted: f.clock.Now()},
	}
	assert.Equal(t, expected, actual)
}

func TestAcceptBidTellsRecipientsThatTheRequestIsAssigned(t *testing.T) {
	f := newFixture(t)
	recipientID := f.addOnlineDriver()

	trip := f.addTrip()

	expected := api.ClosedRequest{ID: trip.RequestID, Status: api.RequestStatusAssigned}
	assert.Equal(t, expected, f.getLastEvent(recipientID, events.RequestClosed))
}

// fakeOrderedPublisher records the payloads of all drivers in one list.
type fakeOrderedPublisher struct {
	events.Publisher
	payloads []any
}

func (p *fakeOrderedPublisher) Publish(_ uuid.UUID, _ events.Name, payload any) bool {
	p.payloads = append(p.payloads, payload)
	return true
}

func TestAcceptBidFirstPublishesTheWonBidWithItsTrip(t *testing.T) {
	f := newFixture(t)
	rivalID, winnerID := f.addOnlineDriver(), f.addOnlineDriver()
	f.bidOnNewRequest(winnerID)
	expected := f.createBid(winnerID, f.bidOnNewRequest(rivalID).RequestID)
	publisher := &fakeOrderedPublisher{}
	f.startService(f.router, publisher)

	trip := f.acceptBid(expected)

	expected.Status, expected.Trip = api.BidStatusWon, &trip
	assert.Equal(t, expected, publisher.payloads[0])
}

func TestAcceptBidMakesRivalBidsLose(t *testing.T) {
	f := newFixture(t)
	rivalID, winnerID := f.addOnlineDriver(), f.addOnlineDriver()
	expected := f.bidOnNewRequest(rivalID)

	f.acceptBid(f.createBid(winnerID, expected.RequestID))

	expected.Status = api.BidStatusLost
	expected.RequestStatus, expected.WinningFareLkr = new(api.RequestStatusAssigned), new(fareLkr)
	assert.Equal(t, expected, f.getLastEvent(rivalID, events.BidUpdate))
}

func TestAcceptBidWithdrawsOtherOpenBids(t *testing.T) {
	f := newFixture(t)
	expected := f.bidOnNewRequest(f.addOnlineDriver())

	f.winTrip(expected.DriverID)

	expected.Status = api.BidStatusWithdrawn
	assert.Equal(t, expected, f.getLastEvent(expected.DriverID, events.BidUpdate))
}

func TestAcceptBidIsIdempotent(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	expected := f.acceptBid(bid)
	f.clock.Advance(2 * time.Minute)

	assert.Equal(t, expected, f.acceptBid(bid))
}

func TestRepeatedAcceptancePublishesTheWinAgain(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	f.acceptBid(bid)
	expected := f.getLastEvent(bid.DriverID, events.BidUpdate)

	f.acceptBid(bid)

	assert.Equal(t, []any{expected, expected}, f.publisher.ListPayloads(bid.DriverID, events.BidUpdate))
}

func TestAcceptBidRejectsAWithdrawnBid(t *testing.T) {
	f := newFixture(t)
	bid := f.withdrawBid(f.bidOnNewRequest(f.addOnlineDriver()))

	assertCode(t, api.ErrorCodeBidClosed, f.tryAcceptance(bid))
}

func TestAcceptBidRejectsARequestPastItsDeadline(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	f.clock.Advance(90 * time.Second)

	assertCode(t, api.ErrorCodeRequestClosed, f.tryAcceptance(bid))
}

func TestAcceptBidRejectsAnUnknownBid(t *testing.T) {
	f := newFixture(t)

	assertCode(t, api.ErrorCodeNotFound, f.tryAcceptance(api.Bid{ID: uuid.New()}))
}

func TestWinnerGetsTheRelayNumberInsteadOfThePassengersOwn(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	body := newRequestBody()
	body.Passenger.ContactPhone = new("011 700 0000")

	actual := f.acceptBid(f.createBid(driverID, f.createRequestFrom(body).ID))

	assert.Equal(t, new("+94117000000"), actual.ContactPhone)
}

func (f *fixture) setCommissionRate(rate float64) {
	_, err := f.settings.UpdateSettings(f.t.Context(), api.SettingsPatch{CommissionRate: &rate})
	require.NoError(f.t, err)
}

func TestTripTakesTheCommissionRateAtTheWin(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	f.setCommissionRate(0.175)

	assert.Equal(t, 88, f.acceptBid(bid).CommissionLkr)
}

func TestRateChangeDoesNotAlterAWonTrip(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	f.setCommissionRate(0.2)

	actual := f.applyAction(trip, api.TripActionComplete)

	assert.Equal(t, 0.1, actual.CommissionRate)
	assert.Equal(t, 50, actual.CommissionLkr)
}
