package app_test

import (
	"encoding/json"
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/internal/app"
	"akuhire/server/internal/transport"
)

// fuzzEvent checks that every payload is acknowledged without a server error. "TRIP" in a payload
// stands for the ID of the driver's active trip.
func fuzzEvent(f *testing.F, name string, seeds ...string) {
	server := startServer(f, func(dependencies *app.Dependencies) { dependencies.RateLimits.Socket.Burst = math.MaxInt32 })
	driver := server.createOnlineDriver(f, driverPhone)
	tripID := server.createTrip(f, driver).ID.String()
	driverSocket := server.connectSocket(f, driver.token)
	for _, seed := range append(seeds, `null`, `{}`, `[]`, `7`, `"\u0000"`) {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, text string) {
		var payload any
		err := json.Unmarshal([]byte(strings.ReplaceAll(text, "TRIP", tripID)), &payload)
		if err != nil || len(encodeJSON(t, payload)) > transport.MaxMessageBytes/2 {
			t.Skip("the library closes the connection before any handler runs")
		}

		actual := driverSocket.emitEvent(t, name, payload)

		require.Less(t, actual.Status, http.StatusInternalServerError)
	})
}

func FuzzPingPayload(f *testing.F) {
	fuzzEvent(f, "ping",
		`{"pings":[{"tripId":"TRIP","lat":7.365,"lng":80.617,"speed":5,"accuracyM":8,"isMocked":false,"at":"2027-01-08T04:00:00Z"}]}`,
		`{"pings":[{"tripId":"TRIP","lat":7.365,"lng":80.617,"speed":1e308,"accuracyM":1e-320,"at":"2027-01-08T04:00:01Z"}]}`,
		`{"pings":[{"tripId":"00000000-0000-4000-8000-000000000000","lat":7,"lng":80,"at":"2027-01-08T04:00:02Z"}]}`,
		`{"pings":[{"lat":1e308,"lng":-181,"at":"2027-01-08T04:00:00Z"}]}`,
		`{"pings":[{"lat":0,"lng":0,"at":"0000-01-01T00:00:00Z"},{"lat":7,"lng":80,"at":"9999-12-31T23:59:59Z"}]}`,
		`{"pings":[null,[],{"lat":"NaN","lng":null,"at":"\u0000"}]}`,
		`{"pings":{"0":{}}}`,
	)
}

func FuzzTripCommandPayload(f *testing.F) {
	fuzzEvent(f, "trip:state",
		`{"tripId":"TRIP","action":"cancel","at":"2027-01-08T04:00:00Z"}`,
		`{"tripId":"TRIP","action":"arrive","at":"0000-01-01T00:00:00Z","Location":{"lat":1e308,"lng":0}}`,
		`{"tripId":"TRIP","action":"cancel","at":"2027-01-08T04:00:00Z","reason":"passenger_no_show"}`,
		`{"tripId":"TRIP","action":"start","at":"2027-01-08T04:00:00Z"}`,
		`{"tripId":"TRIP","action":"start","at":"2027-01-08T04:00:00Z","location":{"lat":-7.36511,"lng":-99.38278}}`,
		`{"tripId":"TRIP","action":"start","at":"9999-12-31T23:59:59Z","location":{"lat":7.365,"lng":80.617}}`,
		`{"tripId":"TRIP","action":"complete","at":"2027-01-08T04:00:60Z"}`,
		`{"tripId":"\u0000","action":"fly","at":0,"location":[]}`,
	)
}
