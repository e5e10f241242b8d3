// Package realtime is the Socket.IO transport between the server and the drivers' phones.
package realtime

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"akuhire/server/internal/events"
	"akuhire/server/internal/transport"
)

const (
	// authenticationTimeout closes a connection that has presented no valid token.
	authenticationTimeout = 20 * time.Second
	// heartbeatInterval must stay well under the 22 s after which the app replaces a silent socket.
	heartbeatInterval = 15 * time.Second
	// heartbeatTimeout must exceed heartbeatInterval. The library starts the timer after sending a
	// heartbeat, so a very fast reply cancels nothing, and only the next heartbeat stops that timer.
	heartbeatTimeout = 25 * time.Second
)

// Hub holds the drivers' sockets and implements events.Publisher.
type Hub struct {
	// Handler serves /socket.io/.
	Handler http.Handler
	server  *socket.Server
}

// NewHub returns a Hub that accepts same-origin clients or, if it is set, allowedOrigin. Services
// publish through the Hub and its event handlers call services, so AcceptDrivers completes it.
func NewHub(allowedOrigin string) *Hub {
	options := socket.DefaultServerOptions()
	options.SetMaxHttpBufferSize(transport.MaxMessageBytes)
	options.SetConnectTimeout(authenticationTimeout)
	options.SetPingInterval(heartbeatInterval)
	options.SetPingTimeout(heartbeatTimeout)
	if allowedOrigin != "" {
		options.SetCors(&types.Cors{Origin: allowedOrigin})
	}
	server := socket.NewServer(nil, options)
	return &Hub{Handler: server.ServeHandler(nil), server: server}
}

// Publish queues an event on the driver's sockets and reports whether there was one.
func (h *Hub) Publish(driverID uuid.UUID, name events.Name, payload any) bool {
	clients := h.listSockets(driverID)
	for _, client := range clients {
		// Emit fails only for a reserved event name.
		_ = client.Emit(string(name), payload)
	}
	return len(clients) > 0
}

// Broadcast queues an event on every authenticated socket.
func (h *Hub) Broadcast(name events.Name, payload any) {
	h.server.Emit(string(name), payload)
}

// DisconnectDriver closes the sockets of a driver whose session was revoked.
func (h *Hub) DisconnectDriver(driverID uuid.UUID) {
	for _, client := range h.listSockets(driverID) {
		client.Disconnect(true)
	}
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	return h.server.Sockets().Sockets().Len()
}

// Close closes every connection. Clients see a lost transport and reconnect with backoff.
func (h *Hub) Close() {
	h.server.Close(nil)
}

func (h *Hub) listSockets(driverID uuid.UUID) []*socket.Socket {
	namespace := h.server.Sockets()
	socketIDs, hasRoom := namespace.Adapter().Rooms().Load(getRoom(driverID))
	if !hasRoom {
		return nil
	}
	var clients []*socket.Socket
	for _, socketID := range socketIDs.Keys() {
		if client, ok := namespace.Sockets().Load(socketID); ok {
			clients = append(clients, client)
		}
	}
	return clients
}

func getRoom(driverID uuid.UUID) socket.Room {
	return socket.Room("driver:" + driverID.String())
}
