package app_test

import (
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"os"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// The app's tests parse this file with the app's own schemas.
const samplesPath = "../../api/testdata/samples.json"

var (
	shouldUpdate = flag.Bool("update", false, "rewrite "+samplesPath)

	uuidPattern  = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)
	tokenPattern = regexp.MustCompile(`"token": "[^"]+"`)
	// The last digits of a float differ between processors with and without fused multiply-add.
	longFractionPattern = regexp.MustCompile(`(: \d+\.\d{6})\d+`)
)

func TestSamplesAreCurrent(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	driverSocket := server.connectSocket(t, driver.token)
	server.sampleSettings(t)
	server.sampleBids(t, driver)
	server.sampleTrips(t, driver)
	server.sampleAccount(t, driver)
	server.sampleCorrections(t, driver)

	actual := encodeSamples(t, object{"events": driverSocket.collectEvents(t), "responses": removeDuplicates(t, server.responses)})

	if *shouldUpdate {
		require.NoError(t, os.WriteFile(samplesPath, []byte(actual), 0o644))
	}
	expected, err := os.ReadFile(samplesPath)
	require.NoError(t, err)
	require.JSONEq(t, string(expected), actual, "run: go test ./internal/app -run TestSamplesAreCurrent -update")
}

func (s *testServer) sampleSettings(t *testing.T) {
	s.callAPI(t, operatorKey, "GET", "/operator/settings", nil)
	s.callAPI(t, operatorKey, "PATCH", "/operator/settings", object{"officePhone": "081 230 0000"})
	closure := s.callAPI(t, operatorKey, "POST", "/operator/road-closures", api.CreateRoadClosureBody{
		Location: api.Location{Lat: 7.372, Lng: 80.618}, RadiusM: 60, Label: "Flooded bridge", ExpiresAt: s.clock.Now().Add(time.Hour),
	})
	s.callAPI(t, operatorKey, "GET", "/operator/road-closures", nil)
	s.callAPI(t, s.signIn(t, "+94773456789"), "GET", "/me", nil)
	s.callAPI(t, operatorKey, "DELETE", "/operator/road-closures/"+decodeBody[api.RoadClosure](t, closure).ID.String(), nil)
}

// sampleBids has the driver withdraw a bid, make an invalid one and lose one.
func (s *testServer) sampleBids(t *testing.T, driver testDriver) {
	rival := s.createOnlineDriver(t, rivalPhone)
	request := s.createRequest(t)
	s.callAPI(t, driver.token, "POST", "/online", api.GoOnlineBody{Location: driverLocation})
	bid := s.createBid(t, driver, request)
	s.getSnapshot(t, driver)
	s.callAPI(t, passengerKey, "GET", "/passenger/requests/"+request.ID.String(), nil)
	s.callAPI(t, driver.token, "DELETE", "/bids/"+bid.ID.String(), nil)
	s.sendRequest(t, driver.token, "POST", "/bids", api.CreateBidBody{ID: uuid.New(), RequestID: request.ID, FareLkr: 50})
	s.createBid(t, driver, request)
	s.acceptBid(t, s.createBid(t, rival, request))
}

// sampleTrips has the passenger cancel one trip and the operator another, and completes a third.
func (s *testServer) sampleTrips(t *testing.T, driver testDriver) {
	s.callAPI(t, passengerKey, "POST", "/passenger/requests/"+s.createTrip(t, driver).RequestID.String()+"/cancel", nil)
	s.clock.Advance(time.Second)
	s.callAPI(t, operatorKey, "POST", "/operator/trips/"+s.createTrip(t, driver).ID.String()+"/cancel", nil)
	s.clock.Advance(1250 * time.Millisecond)
	trip := s.createTrip(t, driver)
	s.getSnapshot(t, driver)
	s.callAPI(t, driver.token, "GET", "/route?from=7.36812,80.61934&to=7.36511,80.61722&heading=180", nil)
	s.driveTrip(t, driver, trip)
	s.callAPI(t, driver.token, "GET", "/trips/"+trip.ID.String(), nil)
	s.callAPI(t, operatorKey, "GET", "/operator/trips?state=completed", nil)
}

func (s *testServer) sampleAccount(t *testing.T, driver testDriver) {
	driverPath := "/operator/drivers/" + driver.id
	s.callAPI(t, driver.token, "GET", "/earnings?range=today", nil)
	s.callAPI(t, operatorKey, "POST", driverPath+"/payments", api.RecordPaymentBody{ID: uuid.New(), AmountLkr: 30})
	s.callAPI(t, driver.token, "GET", "/commission-balance", nil)
	s.callAPI(t, driver.token, "PATCH", "/me", newForm(t, map[string]string{"name": "முகமது ரிஸ்வான்"}, nil))
	s.callAPI(t, operatorKey, "POST", driverPath+"/block", api.ReasonBody{Reason: "Licence expired"})
	s.callAPI(t, operatorKey, "GET", "/operator/drivers?status=blocked", nil)
	s.sendRequest(t, driver.token, "POST", "/online", api.GoOnlineBody{Location: driverLocation})
	s.callAPI(t, operatorKey, "POST", driverPath+"/unblock", nil)
	s.callAPI(t, operatorKey, "GET", "/operator/passengers", nil)
}

// sampleCorrections has the operator void a payment and acknowledge an SOS alert.
func (s *testServer) sampleCorrections(t *testing.T, driver testDriver) {
	paymentID, alertID := uuid.New(), uuid.New()
	// Otherwise smsSentAt would depend on when the job runs.
	s.sender.SetError(errors.New("gateway is down"))
	s.clock.Advance(time.Second)
	s.callAPI(t, operatorKey, "POST", "/operator/drivers/"+driver.id+"/payments", api.RecordPaymentBody{ID: paymentID, AmountLkr: 5000})
	s.callAPI(t, operatorKey, "POST", "/operator/payments/"+paymentID.String()+"/void", api.ReasonBody{Reason: "Typed 5000 for 50"})
	s.callAPI(t, operatorKey, "GET", "/operator/commission-balances", nil)
	s.callAPI(t, driver.token, "POST", "/sos-alerts", api.CreateSosAlertBody{ID: alertID, At: s.clock.Now(), Location: &driverLocation})
	s.callAPI(t, operatorKey, "POST", "/operator/sos-alerts/"+alertID.String()+"/acknowledge", nil)
}

// collectEvents returns the events so far, which the server sent before the acknowledgement.
func (s *testSocket) collectEvents(t *testing.T) map[string][]any {
	s.emitEvent(t, "ping", object{"pings": []any{}})
	for name := range eventSchemaNames {
		require.NotEmpty(t, s.events[name], "no sample of %s", name)
	}
	return removeDuplicates(t, s.events)
}

// removeDuplicates keeps the first of the samples that differ only in IDs, tokens and digits.
func removeDuplicates(t *testing.T, samples map[string][]any) map[string][]any {
	variablePattern := regexp.MustCompile(uuidPattern.String() + `|"token":"[^"]+"|\d`)
	for name, values := range samples {
		seenShapes := map[string]bool{}
		samples[name] = slices.DeleteFunc(values, func(value any) bool {
			shape := variablePattern.ReplaceAllString(encodeJSON(t, value), "")
			isDuplicate := seenShapes[shape]
			seenShapes[shape] = true
			return isDuplicate
		})
	}
	return samples
}

// encodeSamples replaces the values that differ between runs. Times come from the fake clock.
func encodeSamples(t *testing.T, samples object) string {
	encoded, err := json.MarshalIndent(samples, "", "  ")
	require.NoError(t, err)
	var seenIDs []string
	text := uuidPattern.ReplaceAllStringFunc(string(encoded), func(id string) string {
		if !slices.Contains(seenIDs, id) {
			seenIDs = append(seenIDs, id)
		}
		return fmt.Sprintf("00000000-0000-4000-8000-%012d", slices.Index(seenIDs, id)+1)
	})
	text = tokenPattern.ReplaceAllString(text, `"token": "header.claims.signature"`)
	return longFractionPattern.ReplaceAllString(text, "$1") + "\n"
}
