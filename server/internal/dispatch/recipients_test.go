package dispatch_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/events"
)

func (f *fixture) listOpenRequestIDs(driverID uuid.UUID) (requestIDs []uuid.UUID) {
	for _, request := range f.getSnapshot(driverID).OpenRequests {
		requestIDs = append(requestIDs, request.ID)
	}
	return requestIDs
}

func (f *fixture) createRequestAt(location api.Location) api.RideRequest {
	body := newRequestBody()
	body.Pickup.Lat, body.Pickup.Lng = location.Lat, location.Lng
	return f.createRequestFrom(body)
}

func (f *fixture) createBikeRequest() api.RideRequest {
	body := newRequestBody()
	body.VehicleType = api.VehicleTypeBike
	return f.createRequestFrom(body)
}

func TestSnapshotListsARequestThatWasMissed(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.publisher.DisconnectDriver(driverID)

	expected := f.createRequest()

	expected.PickupDistanceKm = new(1.0)
	assert.Equal(t, []api.RideRequest{expected}, f.getSnapshot(driverID).OpenRequests)
}

func TestSnapshotOmitsARequestThatTheDriverCannotBidOn(t *testing.T) {
	for name, change := range map[string]func(f *fixture, driverID, requestID uuid.UUID){
		"cancelled":     func(f *fixture, _, requestID uuid.UUID) { f.cancelRequest(requestID) },
		"past deadline": func(f *fixture, _, _ uuid.UUID) { f.clock.Advance(90 * time.Second) },
		"offline":       func(f *fixture, driverID, _ uuid.UUID) { f.goOffline(driverID) },
		"on a trip":     func(f *fixture, driverID, _ uuid.UUID) { f.winTrip(driverID) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			driverID := f.addOnlineDriver()

			change(f, driverID, f.createRequest().ID)

			assert.Empty(t, f.listOpenRequestIDs(driverID))
		})
	}
}

func TestDriverWhoGoesOnlineCanBidOnAnOpenRequest(t *testing.T) {
	f := newFixture(t)
	request := f.createRequest()

	assert.NoError(t, f.tryBid(f.addOnlineDriver(), newBidBody(request.ID)))
}

func TestDriverWhoGoesOnlineIsSentOpenRequestsWithoutAnAlert(t *testing.T) {
	f := newFixture(t)
	request := f.createRequest()

	driverID := f.addOnlineDriver()

	request.PickupDistanceKm = new(1.0)
	expected := api.OpenRequestList{OpenRequests: []api.RideRequest{request}}
	assert.Equal(t, expected, f.getLastEvent(driverID, events.OpenRequestsUpdate))
	assert.Empty(t, f.publisher.ListPayloads(driverID, events.RequestNew))
}

func TestDriverWhoGoesOnlineOutOfRangeIsNoRecipient(t *testing.T) {
	f := newFixture(t)
	f.createRequestAt(locateFromPickup(4100))

	assert.Empty(t, f.listOpenRequestIDs(f.addOnlineDriver()))
}

func TestRecipientWhoReturnsOnlineOutOfRangeIsSentTheRequestAgain(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.createRequest()
	f.goOffline(driverID)

	f.goOnline(driverID, locateFromPickup(3100))

	assert.Len(t, f.getLastEvent(driverID, events.OpenRequestsUpdate).(api.OpenRequestList).OpenRequests, 1)
}

func TestDriverWhoGoesOnlineCannotBidForAnotherVehicleType(t *testing.T) {
	f := newFixture(t)
	request := f.createBikeRequest()

	driverID := f.addOnlineDriver()

	assert.Empty(t, f.listOpenRequestIDs(driverID))
	assertCode(t, api.ErrorCodeNotFound, f.tryBid(driverID, newBidBody(request.ID)))
}

func TestCompletionOffersTheRequestsInRangeOfTheDropoff(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	request := f.createRequestAt(locateFromPickup(5000))
	command := f.newCommand(trip, api.TripActionComplete)
	command.Location = &dropoff

	f.applyCommand(trip, command)

	assert.Equal(t, []uuid.UUID{request.ID}, f.listOpenRequestIDs(trip.DriverID))
}

func TestTripCancellationOffersTheOpenRequests(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	request := f.createRequest()

	f.cancelRequest(trip.RequestID)

	assert.Equal(t, []uuid.UUID{request.ID}, f.listOpenRequestIDs(trip.DriverID))
}

func TestRequestOfferedLateIsNoDecline(t *testing.T) {
	f := newFixture(t)
	request := f.createRequest()
	driverID := f.addOnlineDriver()

	f.cancelRequest(request.ID)

	assert.Zero(t, f.getDriver(driverID).DeclineStreak)
}

func TestDriverWhoGoesOnlineDuringARequestsCreationIsARecipient(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverID, body := f.insertDriver(api.DriverStatusApproved), newRequestBody()

		runConcurrently(t, f.prepareGoOnline(driverID), f.prepareRequest(body))

		assert.Contains(t, f.listOpenRequestIDs(driverID), body.ID)
	}
}

func TestRecipientCountIsZeroWithNobodyInRange(t *testing.T) {
	f := newFixture(t)

	assert.Zero(t, f.getRequestDetail(f.createRequest().ID).RecipientCount)
}

func TestRecipientCountIncludesEachLateRecipientOnce(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	request := f.createRequest()

	f.addOnlineDriver()
	f.goOnline(driverID, pickup)

	assert.Equal(t, 2, f.getRequestDetail(request.ID).RecipientCount)
}

func TestRecipientCountRemainsAfterTheRequestCloses(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, 1, f.getRequestDetail(f.addTrip().RequestID).RecipientCount)
}
