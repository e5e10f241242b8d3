package app_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

func TestSosAlertIsSentToTheOnCallNumber(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.callAPI(t, server.createOnlineDriver(t, driverPhone).token, "POST", "/sos-alerts", object{"id": uuid.New(), "at": server.clock.Now()})

	require.Eventually(t, func() bool {
		_, isSent := server.sender.GetLastMessage(onCallPhone)
		return isSent
	}, 30*time.Second, 10*time.Millisecond)
}

func TestDriversCallTheOnCallNumberUntilTheOfficePhoneIsSet(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.registerDriver(t, driverPhone)
	require.Equal(t, onCallPhone, *server.getSnapshot(t, driver).Settings.OfficePhone)

	server.callAPI(t, operatorKey, "PATCH", "/operator/settings", object{"officePhone": "081 230 0000"})

	require.Equal(t, "+94812300000", *server.getSnapshot(t, driver).Settings.OfficePhone)
}

func TestBadSosAlertOrDateChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	now := server.clock.Now()

	server.requireRejectedWithoutChange(t, server.createOnlineDriver(t, driverPhone).token, []badInput{
		{"no ID", "POST /sos-alerts", object{"at": now}, 422, "invalid_value", "id"},
		{"no time", "POST /sos-alerts", object{"id": uuid.New()}, 422, "invalid_value", "at"},
		{"latitude 91", "POST /sos-alerts", object{"id": uuid.New(), "at": now, "location": api.Location{Lat: 91}}, 422, "invalid_value", "location.lat"},
		{"impossible date", "GET /earnings?range=month&date=2027-02-30", nil, 422, "invalid_value", "date"},
		{"date in another format", "GET /earnings?range=month&date=08/01/2027", nil, 422, "invalid_value", "date"},
		{"year 9999", "GET /earnings?range=month&date=9999-12-31", nil, 422, "invalid_value", "date"},
	})
}

func TestBadCorrectionChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver, paymentID := server.createOnlineDriver(t, driverPhone), uuid.New()
	server.callAPI(t, operatorKey, "POST", "/operator/drivers/"+driver.id+"/payments", api.RecordPaymentBody{ID: paymentID, AmountLkr: 50})
	voidRoute := "POST /operator/payments/" + paymentID.String() + "/void"
	completeRoute := "POST /operator/trips/" + server.createTrip(t, driver).ID.String() + "/complete"

	server.requireRejectedWithoutChange(t, operatorKey, []badInput{
		{"no reason", voidRoute, object{}, 422, "invalid_value", "reason"},
		{"blank reason", voidRoute, object{"reason": " "}, 422, "invalid_value", "reason"},
		{"completion before the start", completeRoute, nil, 409, "invalid_transition", ""},
		{"trip number beyond int32", "GET /operator/trips?tripNumber=2147483648", nil, 422, "invalid_value", "tripNumber"},
		{"driver ID is no UUID", "GET /operator/trips?driverId=42", nil, 422, "invalid_value", "driverId"},
		{"impossible date", "GET /operator/trips?date=2027-02-30", nil, 422, "invalid_value", "date"},
	})
}
