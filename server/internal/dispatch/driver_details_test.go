package dispatch_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/db"
)

func (f *fixture) changeToBike(driverID uuid.UUID) {
	f.insertAccount(driverID)
	err := f.service.RunDetailsChange(f.t.Context(), driverID, func(queries *db.Queries, driver db.Driver) (bool, error) {
		return true, queries.ChangeDriverDetails(f.t.Context(), db.ChangeDriverDetailsParams{
			ID: driverID, Phone: driver.Phone, Plate: driver.Plate, PlateKey: driver.PlateKey,
			VehicleType: api.VehicleTypeBike, Now: f.clock.Now(),
		})
	})
	require.NoError(f.t, err)
}

func TestVehicleChangeRejectsABidOnARequestForThePreviousType(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	request := f.createRequest()

	f.changeToBike(driverID)

	assertCode(t, api.ErrorCodeNotFound, f.tryBid(driverID, newBidBody(request.ID)))
}

func TestVehicleChangeReplacesTheOpenRequests(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.createRequest()
	expected := f.createBikeRequest()

	f.changeToBike(driverID)

	assert.Equal(t, []uuid.UUID{expected.ID}, f.listOpenRequestIDs(driverID))
}
