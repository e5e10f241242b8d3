package app_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

func TestTripOverHTTPReachesTheEarnings(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)

	server.driveTrip(t, driver, server.createTrip(t, driver))

	actual := decodeBody[api.Earnings](t, server.callAPI(t, driver.token, "GET", "/earnings?range=today", nil))
	require.Equal(t, []int{500, 50, 450}, []int{actual.GrossLkr, actual.CommissionLkr, actual.NetLkr})
}

func TestBlockedDriverCanReadEarnings(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	server.callAPI(t, operatorKey, "POST", "/operator/drivers/"+driver.id+"/block", api.ReasonBody{Reason: "Complaint"})

	actual := server.sendRequest(t, driver.token, "GET", "/earnings?range=today", nil)

	require.Equal(t, http.StatusOK, actual.status)
}

func TestTripRunsFromRequestToCompletionOverTheSocket(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	driverSocket := server.connectSocket(t, driver.token)

	server.createRequest(t)
	server.acceptBid(t, server.createBid(t, driver, waitForEvent[api.RideRequest](t, driverSocket, "request:new")))
	trip := *waitForEvent[api.Bid](t, driverSocket, "bid:update").Trip
	driverSocket.emitEvent(t, "trip:state", server.newCommand(trip, api.TripActionArrive, pickupLocation))
	driverSocket.emitEvent(t, "trip:state", server.newCommand(trip, api.TripActionStart, pickupLocation))
	actual := driverSocket.emitEvent(t, "trip:state", server.newCommand(trip, api.TripActionComplete, dropoffLocation))

	require.Equal(t, http.StatusOK, actual.Status)
	require.Equal(t, api.TripStateCompleted, actual.Trip.State)
	require.Equal(t, 450, actual.Trip.NetLkr)
}

func TestCancellationOverHTTPRecordsItsReason(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	target := "/trips/" + server.createTrip(t, driver).ID.String() + "/cancel"

	actual := server.callAPI(t, driver.token, "POST", target, object{"at": server.clock.Now(), "location": nil, "reason": "vehicle_problem"})

	require.Equal(t, new(api.CancelReasonVehicleProblem), decodeBody[api.Trip](t, actual).CancelReason)
}

func TestInvalidPingsDoNotFailTheirBatch(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	trip := server.createTrip(t, driver)
	now := server.clock.Now()

	server.callAPI(t, driver.token, "POST", "/pings", object{"pings": []any{
		object{"tripId": trip.ID, "lat": nil, "lng": 80.6, "at": now},
		object{"tripId": trip.ID, "lat": 91, "lng": 80.6, "at": now},
		object{"tripId": trip.ID, "lat": 7.3, "lng": 80.6, "at": "yesterday"},
		object{"tripId": "none", "lat": 7.3, "lng": 80.6, "at": now},
		object{"tripId": trip.ID, "lat": json.Number("1e999"), "lng": 80.6, "at": now},
		"ping",
		object{"tripId": trip.ID, "lat": 7.365, "lng": 80.617, "speed": nil, "at": now},
	}})

	actual := server.listPings(t, trip)
	require.Len(t, actual, 1)
	require.Equal(t, 7.365, actual[0].Lat)
}
