package dispatch_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/events"
	"akuhire/server/internal/events/eventstest"
)

func TestCreateRequestReturnsAnOpenPricedRequest(t *testing.T) {
	f := newFixture(t)

	actual := f.createRequest()

	assert.Equal(t, api.RequestStatusOpen, actual.Status)
	assert.Equal(t, f.clock.Now().Add(90*time.Second), actual.ExpiresAt)
	assert.InDelta(t, 3, actual.DistanceKm, 0.001)
	assert.False(t, actual.IsApproximate)
	assert.Equal(t, api.SuggestedFare{MinLkr: 272, DefaultLkr: 340, MaxLkr: 442}, actual.SuggestedFare)
}

func TestCreateRequestMasksThePassengerPhone(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "+94 71 *** **78", f.createRequest().PassengerPhoneMasked)
}

func TestCreateRequestSendsEachDriverTheirOwnPickupDistance(t *testing.T) {
	f := newFixture(t)
	expectedKm := map[uuid.UUID]float64{}
	for _, distanceKm := range []float64{0.4, 2.99} {
		driver := f.goOnline(f.insertDriver(api.DriverStatusApproved), locateFromPickup(distanceKm*1000))
		expectedKm[driver.ID] = distanceKm
	}

	expected := f.createRequest()

	for driverID, distanceKm := range expectedKm {
		expected.PickupDistanceKm = &distanceKm
		assert.Equal(t, []any{expected}, f.publisher.ListPayloads(driverID, events.RequestNew))
	}
}

func TestCreateRequestSkipsIneligibleDrivers(t *testing.T) {
	f := newFixture(t)
	bikeDriver := dbtest.InsertDriver(t, f.pool, dbtest.Driver{VehicleType: api.VehicleTypeBike})
	driverIDs := map[string]uuid.UUID{
		"on a trip":          f.addTrip().DriverID,
		"beyond 3 km":        f.goOnline(f.insertDriver(api.DriverStatusApproved), locateFromPickup(3010)).ID,
		"other vehicle type": f.goOnline(bikeDriver.ID, pickup).ID,
		"offline":            f.goOffline(f.addOnlineDriver()).ID,
		"blocked":            f.blockDriver(f.addOnlineDriver()).ID,
	}
	publisher := eventstest.NewFakePublisher()
	f.startService(f.router, publisher)

	f.createRequest()

	for name, driverID := range driverIDs {
		assert.Empty(t, publisher.ListPayloads(driverID, events.RequestNew), name)
	}
}

func TestCreateRequestUsesTheLocationOfTheLatestPing(t *testing.T) {
	f := newFixture(t)
	driver := f.goOnline(f.insertDriver(api.DriverStatusApproved), locateFromPickup(5000))
	f.recordPings(driver.ID, f.newPing(nil, pickup))

	f.createRequest()

	assert.Len(t, f.publisher.ListPayloads(driver.ID, events.RequestNew), 1)
}

func TestCreateRequestIsIdempotent(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	body := newRequestBody()
	expected := f.createRequestFrom(body)
	f.clock.Advance(time.Second)

	assert.Equal(t, expected, f.createRequestFrom(body))
	assert.Len(t, f.publisher.ListPayloads(driverID, events.RequestNew), 1)
}

func TestCreateRequestRejectsTheIDOfAnotherRequest(t *testing.T) {
	f := newFixture(t)
	for name, change := range map[string]func(*api.CreateRequestBody){
		"passenger":    func(body *api.CreateRequestBody) { body.Passenger.Phone = "0770000001" },
		"pickup":       func(body *api.CreateRequestBody) { body.Pickup.Lat += 0.01 },
		"dropoff":      func(body *api.CreateRequestBody) { body.Dropoff.Lng += 0.01 },
		"vehicle type": func(body *api.CreateRequestBody) { body.VehicleType = api.VehicleTypeBike },
	} {
		body := newRequestBody()
		f.createRequestFrom(body)
		change(&body)

		_, err := f.service.CreateRequest(t.Context(), body)

		assert.ErrorContains(t, err, string(api.ErrorCodeIDConflict), name)
	}
}

func TestCreateRequestRejectsAnInvalidPassenger(t *testing.T) {
	f := newFixture(t)
	f.setVerification("0770000001", false)
	testCases := map[string]struct {
		passenger api.Passenger
		expected  api.ErrorCode
	}{
		"unknown":       {api.Passenger{FirstName: "Nuwan", Phone: "0770000002"}, api.ErrorCodePassengerNotVerified},
		"not verified":  {api.Passenger{FirstName: "Nuwan", Phone: "0770000001"}, api.ErrorCodePassengerNotVerified},
		"blank name":    {api.Passenger{FirstName: " ", Phone: passengerPhone}, api.ErrorCodeInvalidValue},
		"invalid phone": {api.Passenger{FirstName: "Nuwan", Phone: "123"}, api.ErrorCodeInvalidPhone},
		"invalid relay": {api.Passenger{FirstName: "Nuwan", Phone: passengerPhone, ContactPhone: new("*#06#")}, api.ErrorCodeInvalidPhone},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			body := newRequestBody()
			body.Passenger = testCase.passenger

			_, err := f.service.CreateRequest(t.Context(), body)

			assertCode(t, testCase.expected, err)
		})
	}
}
