package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/photo"
	"akuhire/server/internal/transport"
)

type badInput struct {
	name           string
	route          string
	body           any
	expectedStatus int
	expectedCode   api.ErrorCode
	// expectedField is not checked if it is empty.
	expectedField string
}

// dumpDatabase returns every row of every table.
func (s *testServer) dumpDatabase(t *testing.T) string {
	t.Helper()
	var dump string
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT schema_to_xml('public', true, false, '')::text").Scan(&dump))
	return dump
}

func (s *testServer) requireRejectedWithoutChange(t *testing.T, token string, inputs []badInput) {
	expectedDump := s.dumpDatabase(t)
	for _, input := range inputs {
		t.Run(input.name, func(t *testing.T) {
			method, target, _ := strings.Cut(input.route, " ")

			actual := requireErrorCode(t, s.sendRequest(t, token, method, target, input.body), input.expectedStatus, input.expectedCode)

			if input.expectedField != "" {
				require.Equal(t, &input.expectedField, actual.Field)
			}
			require.Equal(t, expectedDump, s.dumpDatabase(t))
		})
	}
}

func TestBadBidChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver, rival := server.createOnlineDriver(t, driverPhone), server.createOnlineDriver(t, rivalPhone)
	request := server.createRequest(t)
	rivalBid := server.createBid(t, rival, request)
	newBid := func(fare any) object { return object{"id": uuid.New(), "requestId": request.ID, "fareLkr": fare} }

	server.requireRejectedWithoutChange(t, driver.token, []badInput{
		{"fare 50", "POST /bids", newBid(50), 422, "invalid_fare", "fareLkr"},
		{"fare 10001", "POST /bids", newBid(10001), 422, "invalid_fare", "fareLkr"},
		{"fare 350.5", "POST /bids", newBid(350.5), 422, "invalid_fare", "fareLkr"},
		{"fare as text", "POST /bids", newBid("350"), 422, "invalid_fare", "fareLkr"},
		{"no fare", "POST /bids", newBid(nil), 422, "invalid_value", "fareLkr"},
		{"ID is no UUID", "POST /bids", object{"id": "1", "requestId": request.ID, "fareLkr": 350}, 422, "invalid_value", "id"},
		{"unknown request", "POST /bids", object{"id": uuid.New(), "requestId": uuid.New(), "fareLkr": 350}, 404, "not_found", ""},
		{"truncated JSON", "POST /bids", newRawJSON(`{"fareLkr": 3`), 400, "malformed_request", ""},
		{"text after the JSON", "POST /bids", newRawJSON(encodeJSON(t, newBid(350)) + "]"), 400, "malformed_request", ""},
		{"array", "POST /bids", newRawJSON(`[]`), 400, "malformed_request", ""},
		{"no body", "POST /bids", nil, 400, "malformed_request", ""},
		{"oversized body", "POST /bids", newBid(strings.Repeat("9", transport.MaxMessageBytes)), 413, "payload_too_large", ""},
		{"another driver's bid", "DELETE /bids/" + rivalBid.ID.String(), nil, 404, "not_found", ""},
		{"path ID is no UUID", "DELETE /bids/42", nil, 404, "not_found", ""},
		{"unknown path", "GET /bids/all/mine", nil, 404, "not_found", ""},
	})
}

func TestBadTripCommandChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	trip := server.createTrip(t, driver)
	ownPath := "/trips/" + trip.ID.String()
	rivalPath := "/trips/" + server.createTrip(t, server.createOnlineDriver(t, rivalPhone)).ID.String()
	now := server.clock.Now()
	command := object{"at": now, "location": pickupLocation}
	pings := server.newPingBatch(trip, pickupLocation).Pings

	server.requireRejectedWithoutChange(t, driver.token, []badInput{
		{"read another driver's trip", "GET " + rivalPath, nil, 404, "not_found", ""},
		{"change another driver's trip", "POST " + rivalPath + "/arrive", command, 404, "not_found", ""},
		{"start before arrival", "POST " + ownPath + "/start", command, 409, "invalid_transition", ""},
		{"complete before start", "POST " + ownPath + "/complete", command, 409, "invalid_transition", ""},
		{"offline during a trip", "POST /offline", nil, 409, "trip_active", ""},
		{"no reason", "POST " + ownPath + "/cancel", command, 422, "invalid_value", "reason"},
		{"unknown reason", "POST " + ownPath + "/cancel", object{"at": now, "reason": "rain"}, 422, "invalid_value", "reason"},
		{"impossible date", "POST " + ownPath + "/arrive", object{"at": "2027-02-30T10:00:00Z"}, 422, "invalid_value", "at"},
		{"latitude 91", "POST " + ownPath + "/arrive", object{"at": now, "location": object{"lat": 91, "lng": 80}}, 422, "invalid_value", "location.lat"},
		{"NaN", "POST " + ownPath + "/arrive", newRawJSON(`{"location": {"lat": NaN, "lng": 80}}`), 400, "malformed_request", ""},
		{"501 pings", "POST /pings", object{"pings": slices.Repeat(pings, 501)}, 422, "invalid_value", "pings"},
		{"501 invalid pings", "POST /pings", object{"pings": make([]any, 501)}, 422, "invalid_value", "pings"},
	})
}

func TestBadQueryParameterIsNamed(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	const route = "GET /route?from=7.365,80.617"

	server.requireRejectedWithoutChange(t, server.createOnlineDriver(t, driverPhone).token, []badInput{
		{"no destination", route, nil, 422, "invalid_value", "to"},
		{"NaN coordinate", route + "&to=NaN,80.6", nil, 422, "invalid_value", "to"},
		{"longitude 181", route + "&to=7.3,181", nil, 422, "invalid_value", "to"},
		{"NUL in a coordinate", route + "&to=7.3%00,80.6", nil, 422, "invalid_value", "to"},
		{"NaN heading", route + "&to=7.3,80.6&heading=NaN", nil, 422, "invalid_value", "heading"},
		{"heading 361", route + "&to=7.3,80.6&heading=361", nil, 422, "invalid_value", "heading"},
		{"unknown range", "GET /earnings?range=year", nil, 422, "invalid_value", "range"},
		{"page size 101", "GET /earnings?range=week&limit=101", nil, 422, "invalid_value", "limit"},
		{"NUL cursor", "GET /earnings?range=week&cursor=%00", nil, 422, "invalid_value", "cursor"},
	})
}

func TestEmptyQueryParameterMeansAbsent(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)

	for target, token := range map[string]string{
		"/route?from=7.365,80.617&to=7.351,80.618&heading=": driver.token,
		"/earnings?range=today&cursor=&limit=":              driver.token,
		"/operator/drivers?status=":                         operatorKey,
		"/operator/trips?state=":                            operatorKey,
	} {
		require.Equal(t, http.StatusOK, server.sendRequest(t, token, "GET", target, nil).status, target)
	}
}

func TestBadRegistrationChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	withField := func(name, value string) rawBody {
		fields := newRegistrationFields()
		fields[name] = value
		return newForm(t, fields, createPhoto(t))
	}
	withPhoto := func(content []byte) rawBody { return newForm(t, newRegistrationFields(), content) }

	server.requireRejectedWithoutChange(t, server.signIn(t, driverPhone), []badInput{
		{"NUL in the name", "POST /drivers", withField("name", "Riz\x00wan"), 422, "invalid_name", "name"},
		{"invalid UTF-8 in the name", "POST /drivers", withField("name", "Riz\xffwan"), 422, "invalid_name", "name"},
		{"unknown vehicle type", "POST /drivers", withField("vehicleType", "car"), 422, "invalid_value", "vehicleType"},
		{"no photo", "POST /drivers", withPhoto(nil), 422, "invalid_photo", "photo"},
		{"photo is no image", "POST /drivers", withPhoto([]byte("text")), 422, "invalid_photo", "photo"},
		{"oversized photo", "POST /drivers", withPhoto(make([]byte, photo.MaxBytes+transport.MaxMessageBytes)), 413, "photo_too_large", "photo"},
		{"name of 100 kB", "POST /drivers", withField("name", strings.Repeat("a", 100_000)), 413, "payload_too_large", ""},
		{"photo without a filename", "PATCH /me", newForm(t, map[string]string{"photo": string(createPhoto(t))}, nil), 422, "invalid_photo", "photo"},
		{"JSON instead of a form", "POST /drivers", newRegistrationFields(), 400, "malformed_request", ""},
		{"truncated form", "POST /drivers", rawBody{"multipart/form-data; boundary=b", "--b\r\nContent-"}, 400, "malformed_request", ""},
	})
}

func TestBadRideRequestChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	withPickup := func(pickup api.Stop) api.CreateRequestBody {
		body := newRequestBody()
		body.Pickup = pickup
		return body
	}
	withLongNote := newRequestBody()
	withLongNote.Note = new(strings.Repeat("அ", 141))
	const route = "POST /passenger/requests"

	server.requireRejectedWithoutChange(t, passengerKey, []badInput{
		{"unverified passenger", route, newRequestBody(), 403, "passenger_not_verified", ""},
		{"NUL in a label", route, withPickup(api.Stop{Label: "Town\x00"}), 422, "invalid_value", "pickup.label"},
		{"label of 121 characters", route, withPickup(api.Stop{Label: strings.Repeat("அ", 121)}), 422, "invalid_value", "pickup.label"},
		{"longitude 181", route, withPickup(api.Stop{Lng: 181}), 422, "invalid_value", "pickup.lng"},
		{"note of 141 characters", route, withLongNote, 422, "invalid_value", "note"},
	})
}

func TestNoteMayHave140Characters(t *testing.T) {
	t.Parallel()
	server, body := startServer(t), newRequestBody()
	body.Note = new(strings.Repeat("அ", 140))
	server.callAPI(t, operatorKey, "PUT", "/operator/passenger-verification", object{"phone": passengerPhone, "isVerified": true})

	actual := server.callAPI(t, passengerKey, "POST", "/passenger/requests", body)

	require.Equal(t, body.Note, decodeBody[api.RideRequest](t, actual).Note)
}

func TestBadOperatorInputChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driverPath := "/operator/drivers/" + server.registerDriver(t, driverPhone).id
	closure := object{"location": pickupLocation, "radiusM": 50, "label": "Flood", "expiresAt": "9999-12-31T23:59:59-05:00"}

	server.requireRejectedWithoutChange(t, operatorKey, []badInput{
		{"rate as a percentage", "PATCH /operator/settings", object{"commissionRate": 12}, 422, "invalid_value", "commissionRate"},
		{"rate beyond float64", "PATCH /operator/settings", newRawJSON(`{"commissionRate": 1e999}`), 422, "invalid_value", "commissionRate"},
		{"misspelt setting", "PATCH /operator/settings", object{"comissionRate": 0.12}, 422, "invalid_value", ""},
		{"NUL in a reason", "POST " + driverPath + "/reject", object{"reason": "\x00"}, 422, "invalid_value", "reason"},
		{"unknown vehicle type", "PATCH " + driverPath, object{"plate": "QA-1234", "vehicleType": "car"}, 422, "invalid_value", "vehicleType"},
		{"misspelt detail", "PATCH " + driverPath, object{"plates": "QA-1234"}, 422, "invalid_value", ""},
		{"negative payment", "POST " + driverPath + "/payments", object{"id": uuid.New(), "amountLkr": -1}, 422, "invalid_value", "amountLkr"},
		{"payment over the limit", "POST " + driverPath + "/payments", object{"id": uuid.New(), "amountLkr": 1_000_001}, 422, "invalid_value", "amountLkr"},
		{"time past year 9999 in UTC", "POST /operator/road-closures", closure, 422, "invalid_value", "expiresAt"},
		{"unknown status", "GET /operator/drivers?status=asleep", nil, 422, "invalid_value", "status"},
		{"NUL cursor", "GET /operator/passengers?cursor=%00", nil, 422, "invalid_value", "cursor"},
	})
}

func TestUnknownIDInAnyPathIsNotFound(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	tokens := server.createTokens(t)
	body := object{"id": uuid.New(), "amountLkr": 100, "reason": "other", "at": server.clock.Now(), "location": pickupLocation}

	for pattern, operation := range getOperations() {
		if strings.Contains(pattern, "{id}") {
			method, target := expandPattern(pattern)
			body := body
			if method == http.MethodPatch {
				body = object{} // A patch rejects unknown properties.
			}

			actual := server.sendRequest(t, tokens[listSchemes(operation)[0]], method, target, body)

			require.Equal(t, http.StatusNotFound, actual.status, pattern)
		}
	}
}
