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
	"akuhire/server/internal/db"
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
	ID    uuid.UUID
	Token string
	API   *apiclient.ClientWithResponses
	// Socket is nil until OpenSocket succeeds.
	Socket *sockettest.Client
	// IsForeground sends pings and trip commands over an open Socket instead of HTTP, as the app does.
	IsForeground bool

	baseURL string
}

// CreateDrivers stores approved tuk drivers with sessions, once per Environment. It bypasses the
// API, which limits the number of sign-ins. The server must have migrated the database.
func (e *Environment) CreateDrivers(ctx context.Context, baseURL string, count int) ([]*Driver, error) {
	sessions := auth.NewService(auth.Dependencies{Pool: e.Pool, Clock: clock.System{}, Disconnector: eventstest.NewFakePublisher(), Secret: e.jwtSecret})
	drivers := make([]*Driver, count)
	return drivers, RunConcurrently(int(e.Pool.Config().MaxConns), count, func(index int) error {
		phone := fmt.Sprintf("+9477%07d", index)
		session, err := sessions.CreateSession(ctx, phone)
		if err != nil {
			return err
		}
		client := apiclient.NewAPIClient(baseURL, apiclient.Sender{Token: session.Token})
		drivers[index] = &Driver{Token: session.Token, API: client, baseURL: baseURL}
		if err := e.Pool.QueryRow(ctx, insertDriverSQL, phone).Scan(&drivers[index].ID); err != nil {
			return err
		}
		return db.New(e.Pool).InsertDriverLocation(ctx, drivers[index].ID)
	})
}

// OpenSocket connects with the driver's token.
func (d *Driver) OpenSocket(ctx context.Context, options sockettest.Options) (err error) {
	d.Socket, err = sockettest.Connect(ctx, d.baseURL, d.Token, options)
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
	return apiclient.DiscardResponse(d.API.GoOnline(ctx, api.GoOnlineBody{Location: townCenter}))
}

// CreateBid submits a bid.
func (d *Driver) CreateBid(ctx context.Context, body api.CreateBidBody) error {
	return apiclient.DiscardResponse(d.API.CreateBid(ctx, body))
}

// FetchRoute requests a route and discards it.
func (d *Driver) FetchRoute(ctx context.Context, from, to api.Stop) error {
	params := &api.GetRouteParams{From: fmt.Sprintf("%f,%f", from.Lat, from.Lng), To: fmt.Sprintf("%f,%f", to.Lat, to.Lng)}
	return apiclient.DiscardResponse(d.API.GetRoute(ctx, params))
}

// SendPings uploads one batch.
func (d *Driver) SendPings(ctx context.Context, pings ...api.Ping) error {
	batch := api.PingBatch{Pings: pings}
	if d.IsForeground && d.IsConnected() {
		_, err := d.emitEvent("ping", batch)
		return err
	}
	return apiclient.DiscardResponse(d.API.RecordPings(ctx, batch))
}

// SendTripCommand returns the trip after the command.
func (d *Driver) SendTripCommand(ctx context.Context, command api.TripCommand) (*api.Trip, error) {
	if d.IsForeground && d.IsConnected() {
		acknowledgement, err := d.emitEvent("trip:state", command)
		return acknowledgement.Trip, err
	}
	return d.postTripCommand(ctx, command)
}

func (d *Driver) postTripCommand(ctx context.Context, command api.TripCommand) (trip *api.Trip, err error) {
	var response *http.Response
	body := api.TripCommandBody{At: command.At, Location: command.Location}
	switch command.Action {
	case api.TripActionArrive:
		response, err = d.API.ArriveAtPickup(ctx, command.TripID, body)
	case api.TripActionStart:
		response, err = d.API.StartTrip(ctx, command.TripID, body)
	case api.TripActionComplete:
		response, err = d.API.CompleteTrip(ctx, command.TripID, body)
	case api.TripActionCancel:
		response, err = d.API.CancelTrip(ctx, command.TripID, api.CancelTripBody{At: body.At, Location: body.Location, Reason: *command.Reason})
	}
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	// Every action has the same response.
	parsed, err := apiclient.ParseStartTripResponse(response)
	if err != nil {
		return nil, err
	}
	return parsed.JSON200, nil
}
