package realtime

import (
	"context"
	"net/http"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"akuhire/server/api"
	"akuhire/server/internal/transport"
)

// handleEvent acknowledges an event after handle has returned, and thus after its commit.
func (c *connection) handleEvent(name string, handle func(ctx context.Context, payload any) (api.Acknowledgement, error)) {
	_ = c.client.On(name, func(arguments ...any) {
		if len(arguments) == 0 {
			return
		}
		result := c.runCall(name, func(ctx context.Context) (api.Acknowledgement, error) {
			return handle(ctx, arguments[0])
		})
		// The library appends the callback only if the client asked for an acknowledgement.
		if acknowledge, ok := arguments[len(arguments)-1].(socket.Ack); ok {
			acknowledge([]any{result}, nil)
		}
	})
}

func (c *connection) recordPings(ctx context.Context, payload any) (api.Acknowledgement, error) {
	batch, err := transport.DecodePayload[api.PingBatch]("PingBatch", payload)
	if err != nil {
		return api.Acknowledgement{}, err
	}
	return api.Acknowledgement{Status: http.StatusNoContent}, c.Dispatch.RecordPings(ctx, c.driverID, batch.Pings)
}

func (c *connection) applyTripCommand(ctx context.Context, payload any) (api.Acknowledgement, error) {
	command, err := transport.DecodePayload[api.TripCommand]("TripCommand", payload)
	if err != nil {
		return api.Acknowledgement{}, err
	}
	trip, err := c.Dispatch.ApplyTripCommand(ctx, c.driverID, command)
	return api.Acknowledgement{Status: http.StatusOK, Trip: &trip}, err
}
