package app_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

const (
	driverPhone    = "+94771234567"
	rivalPhone     = "+94772345678"
	passengerPhone = "+94713456789"
)

var (
	driverLocation  = api.Location{Lat: 7.36812, Lng: 80.61934}
	pickupLocation  = api.Location{Lat: 7.36511, Lng: 80.61722}
	dropoffLocation = api.Location{Lat: 7.35143, Lng: 80.61855}
)

type testDriver struct {
	id    string
	token string
}

func createPhoto(t testing.TB) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, 64, 48)), nil))
	return buffer.Bytes()
}

func newRegistrationFields() map[string]string {
	return map[string]string{"name": "Mohamed Rizwan", "vehicleType": "tuk", "plate": "CP AAB-1234"}
}

func newRequestBody() api.CreateRequestBody {
	return api.CreateRequestBody{
		ID:          uuid.New(),
		Passenger:   api.Passenger{FirstName: "Fathima", Phone: passengerPhone},
		Pickup:      api.Stop{Lat: pickupLocation.Lat, Lng: pickupLocation.Lng, Label: "Akurana Town"},
		Dropoff:     api.Stop{Lat: dropoffLocation.Lat, Lng: dropoffLocation.Lng, Label: "Ambatenna"},
		VehicleType: api.VehicleTypeTuk,
	}
}

func (s *testServer) getSentCode(t testing.TB, phone string) string {
	t.Helper()
	message, wasSent := s.sender.GetLastMessage(phone)
	require.True(t, wasSent)
	return message.Code
}

func (s *testServer) signIn(t testing.TB, phone string) string {
	t.Helper()
	s.callAPI(t, "", "POST", "/auth/code", object{"phone": phone})
	session := s.callAPI(t, "", "POST", "/auth/verify", object{"phone": phone, "code": s.getSentCode(t, phone)})
	return decodeBody[api.Session](t, session).Token
}

func (s *testServer) registerDriver(t testing.TB, phone string) testDriver {
	t.Helper()
	token := s.signIn(t, phone)
	driver := s.callAPI(t, token, "POST", "/drivers", newForm(t, newRegistrationFields(), createPhoto(t)))
	return testDriver{id: decodeBody[api.Driver](t, driver).ID.String(), token: token}
}

func (s *testServer) createOnlineDriver(t testing.TB, phone string) testDriver {
	t.Helper()
	driver := s.registerDriver(t, phone)
	s.callAPI(t, operatorKey, "POST", "/operator/drivers/"+driver.id+"/approve", nil)
	s.callAPI(t, driver.token, "POST", "/online", api.GoOnlineBody{Location: driverLocation})
	return driver
}

func (s *testServer) getSnapshot(t testing.TB, driver testDriver) api.Snapshot {
	t.Helper()
	return decodeBody[api.Snapshot](t, s.callAPI(t, driver.token, "GET", "/me", nil))
}

func (s *testServer) createRequest(t testing.TB) api.RideRequest {
	t.Helper()
	s.callAPI(t, operatorKey, "PUT", "/operator/passenger-verification", object{"phone": passengerPhone, "isVerified": true})
	return decodeBody[api.RideRequest](t, s.callAPI(t, passengerKey, "POST", "/passenger/requests", newRequestBody()))
}

// createBid bids Rs. 500.
func (s *testServer) createBid(t testing.TB, driver testDriver, request api.RideRequest) api.Bid {
	t.Helper()
	body := api.CreateBidBody{ID: uuid.New(), RequestID: request.ID, FareLkr: 500}
	return decodeBody[api.Bid](t, s.callAPI(t, driver.token, "POST", "/bids", body))
}

func (s *testServer) acceptBid(t testing.TB, bid api.Bid) api.Trip {
	t.Helper()
	return decodeBody[api.Trip](t, s.callAPI(t, passengerKey, "POST", "/passenger/bids/"+bid.ID.String()+"/accept", nil))
}

func (s *testServer) createTrip(t testing.TB, driver testDriver) api.Trip {
	t.Helper()
	return s.acceptBid(t, s.createBid(t, driver, s.createRequest(t)))
}

// newCommand advances the clock by two minutes and returns a command given at that time.
func (s *testServer) newCommand(trip api.Trip, action api.TripAction, location api.Location) api.TripCommand {
	s.clock.Advance(2 * time.Minute)
	return api.TripCommand{TripID: trip.ID, Action: action, At: s.clock.Now(), Location: &location}
}

func (s *testServer) newPingBatch(trip api.Trip, location api.Location) api.PingBatch {
	ping := api.Ping{TripID: &trip.ID, Lat: location.Lat, Lng: location.Lng, AccuracyM: new(8.0), Speed: new(5.5), At: s.clock.Now()}
	return api.PingBatch{Pings: []api.Ping{ping}}
}

// driveTrip takes a trip to completion over HTTP.
func (s *testServer) driveTrip(t testing.TB, driver testDriver, trip api.Trip) {
	t.Helper()
	target := "/trips/" + trip.ID.String()
	s.callAPI(t, driver.token, "POST", target+"/arrive", s.newCommand(trip, api.TripActionArrive, pickupLocation))
	s.callAPI(t, driver.token, "POST", target+"/start", s.newCommand(trip, api.TripActionStart, pickupLocation))
	s.callAPI(t, driver.token, "POST", "/pings", s.newPingBatch(trip, pickupLocation))
	s.callAPI(t, driver.token, "POST", target+"/complete", s.newCommand(trip, api.TripActionComplete, dropoffLocation))
}

func (s *testServer) listPings(t testing.TB, trip api.Trip) []api.Ping {
	t.Helper()
	return decodeBody[api.Track](t, s.callAPI(t, operatorKey, "GET", "/operator/trips/"+trip.ID.String()+"/pings", nil)).Pings
}
