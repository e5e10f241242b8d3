package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// newBodyWithNote returns a verified passenger's request whose note has length Tamil characters.
func (s *testServer) newBodyWithNote(t *testing.T, length int) api.CreateRequestBody {
	request := s.createRequest(t)
	return api.CreateRequestBody{
		ID:          uuid.New(),
		Passenger:   api.Passenger{FirstName: request.PassengerFirstName, Phone: passengerPhone},
		Pickup:      request.Pickup,
		Dropoff:     request.Dropoff,
		VehicleType: request.VehicleType,
		Note:        new(strings.Repeat("அ", length)),
	}
}

func TestNoteMayHave140Characters(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	body := server.newBodyWithNote(t, 140)

	actual := server.callAPI(t, passengerKey, "POST", "/passenger/requests", body)

	require.Equal(t, body.Note, decodeBody[api.RideRequest](t, actual).Note)
}

func TestOversizedNoteCreatesNoRequest(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	body := server.newBodyWithNote(t, 141)

	actual := server.sendRequest(t, passengerKey, "POST", "/passenger/requests", body)

	requireErrorCode(t, actual, http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
	require.Equal(t, "note: maximum string length is 140", decodeBody[api.Error](t, actual).Message)
	lookup := server.sendRequest(t, passengerKey, "GET", "/passenger/requests/"+body.ID.String(), nil)
	requireErrorCode(t, lookup, http.StatusNotFound, api.ErrorCodeNotFound)
}
