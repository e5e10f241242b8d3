package dispatch_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/events"
)

func TestVerificationAppliesToEverySpellingOfTheNumber(t *testing.T) {
	f := newFixture(t)
	f.setVerification("077 123 4567", true)
	body := newRequestBody()
	body.Passenger.Phone = "+94 77 123 4567"

	assert.True(t, f.createRequestFrom(body).PassengerVerified)
}

func TestRemovingVerificationUpdatesAnOpenRequest(t *testing.T) {
	f := newFixture(t)
	request := f.createRequest()

	f.setVerification(passengerPhone, false)

	assert.False(t, f.getRequestDetail(request.ID).Request.PassengerVerified)
}

func TestRemovingVerificationUpdatesAnActiveTrip(t *testing.T) {
	f := newFixture(t)
	expected := f.addTrip()

	f.setVerification(passengerPhone, false)

	expected.PassengerVerified, expected.Version = false, expected.Version+1
	assert.Equal(t, expected, f.getLastEvent(expected.DriverID, events.TripUpdate))
}

func TestListPassengersPagesByPhoneNumber(t *testing.T) {
	f := newFixture(t)
	f.setVerification("0770000002", false)
	f.setVerification("0770000001", true)

	first, err := f.service.ListPassengers(t.Context(), api.ListPassengersParams{Limit: new(2)})
	require.NoError(t, err)
	second, err := f.service.ListPassengers(t.Context(), api.ListPassengersParams{Limit: new(2), Cursor: first.NextCursor})
	require.NoError(t, err)

	expected := []api.PassengerVerification{
		{Phone: passengerPhone, IsVerified: true},
		{Phone: "+94770000001", IsVerified: true},
		{Phone: "+94770000002", IsVerified: false},
	}
	assert.Equal(t, expected[:2], first.Passengers)
	assert.Equal(t, api.PassengerPage{Passengers: expected[2:]}, second)
}

func TestListPassengersRejectsAnInvalidCursor(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.ListPassengers(t.Context(), api.ListPassengersParams{Cursor: new("\x00")})

	assertCode(t, api.ErrorCodeInvalidValue, err)
}
