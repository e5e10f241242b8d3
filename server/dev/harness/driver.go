package harness

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/events/eventstest"
	"akuhire/server/internal/realtime/sockettest"
)

const insertDriverSQL = `
	INSERT INTO drivers (id, phone, name, vehicle_type, plate, plate_key, photo_id, status, created_at, submitted_at)
	SELECT id, phone, 'Mohamed Rizwan', 'tuk', 'CP QA-4821', 'QA-4821', gen_random_uuid(), 'approved', now(), now()
	FROM accounts WHERE phone = $1
	RETURNING id`

// Driver makes the app's calls for one driver.
type Driver struct {
	apiclient.Client
	ID uuid.UUID
	// Socket is nil until OpenSocket succeeds.
	Socket *sockettest.Client
	// IsForeground sends pings and trip commands over an open Socket instead of HTTP, as the app does.
	IsForeground bool
}

// CreateDrivers stores approved tuk drivers with sessions, once per Environment. It bypasses the
// API, which limits the number of sign-ins. The server must have migrated the database.
func (e *Environment) CreateDrivers(ctx context.Context, baseURL string, count int) ([]*Driver, error) {
	sessions := auth.New(auth.Dependencies{Pool: e.Pool, Clock: clock.System{}, Disconnector: eventstest.New(), Secret: e.jwtSecret})
	drivers := make([]*Driver, count)
	return drivers, RunConcurrently(int(e.Pool.Config().MaxConns), count, func(index int) error {
		phone := fmt.Sprintf("+9477%07d", index)
		session, err := sessions.CreateSession(ctx, phone)
		if err != nil {
			return err
		}
		drivers[index] = &Driver{Client: apiclient.Client{BaseURL: baseURL, Token: session.Token}}
		return e.Pool.QueryRow(ctx, insertDriverSQL, phone).Scan(&drivers[index].ID)
	})
}

// OpenSocket connects to the client's server with its token.
func (d *Driver) OpenSocket(ctx context.Context, options sockettest.Options) (err error) {
	d.Socket, err = sockettest.Connect(ctx, d.BaseURL, d.Token, options)
	return err
}

// emitEvent returns an acknowledgement with an error as an *apiclient.ResponseError.
func (d *Driver) emitEvent(name string, payload any) (result api.Acknowledgement, err error) {
	acknowledgement, err := d.Socket.EmitEvent(name, payload)
	if err != nil {
		return result, err
	}
	if err := json.Unmarshal(acknowledgement, &result); err != nil || result.Error == nil {
		return result, err
	}
	return result, &apiclient.ResponseError{Status: result.Status, Body: apperror.Error(*result.Error)}
}

// IsConnected reports whether the driver has an open socket.
func (d *Driver) IsConnected() bool {
	return d.Socket != nil && d.Socket.IsOpen()
}

// GoOnline sets the driver online at the town centre, which is in range of every generated request.
func (d *Driver) GoOnline(ctx context.Context) error {
	return d.SendRequest(ctx, http.MethodPost, "/online", api.GoOnlineBody{Location: townCentre}, nil)
}

// CreateBid submits a bid.
func (d *Driver) CreateBid(ctx context.Context, body api.CreateBidBody) error {
	return d.SendRequest(ctx, http.MethodPost, "/bids", body, nil)
}

// FetchRoute requests a route and discards it.
func (d *Driver) FetchRoute(ctx context.Context, from, to api.Stop) error {
	path := fmt.Sprintf("/route?from=%f,%f&to=%f,%f", from.Lat, from.Lng, to.Lat, to.Lng)
	return d.SendRequest(ctx, http.MethodGet, path, nil, nil)
}

// SendPings uploads one batch.
func (d *Driver) SendPings(ctx context.Context, pings ...api.Ping) error {
	batch := api.PingBatch{Pings: pings}
	if d.IsForeground && d.IsConnected() {
		_, err := d.emitEvent("ping", batch)
		return err
	}
	return d.SendRequest(ctx, http.MethodPost, "/pings", batch, nil)
}

// SendTripCommand returns the trip after the command.
func (d *Driver) SendTripCommand(ctx context.Context, command api.TripCommand) (*api.Trip, error) {
	if d.IsForeground && d.IsConnected() {
		acknowledgement, err := d.emitEvent("trip:state", command)
		return acknowledgement.Trip, err
	}
	trip := &api.Trip{}
	return trip, d.SendRequest(ctx, http.MethodPost, fmt.Sprintf("/trips/%s/%s", command.TripID, command.Action), command, trip)
}
