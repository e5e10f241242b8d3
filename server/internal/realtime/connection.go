package realtime

import (
	"context"
	"crypto/rand"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"akuhire/server/api"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/dispatch"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/transport"
)

// Dependencies holds what the socket handlers call.
type Dependencies struct {
	Auth          *auth.Service
	Dispatch      *dispatch.Service
	Observer      *transport.Observer
	PacketLimiter *ratelimit.Limiter[uuid.UUID]
}

// connection is one driver's socket.
type connection struct {
	*Dependencies
	client   *socket.Socket
	driverID uuid.UUID
}

// AcceptDrivers installs authentication and the event handlers. Call it before serving Handler.
func (h *Hub) AcceptDrivers(dependencies Dependencies) {
	h.server.Use(func(client *socket.Socket, next func(*socket.ExtendedError)) {
		connection := &connection{Dependencies: &dependencies, client: client}
		connection.acceptSocket(next)
	})
}

// acceptSocket runs on the goroutine that reads the client's packets.
func (c *connection) acceptSocket(next func(*socket.ExtendedError)) {
	if result := c.runCall("connect", c.identifyDriver); result.Error != nil {
		next(socket.NewExtendedError(string(result.Error.Code), result.Error))
		return
	}
	// Joining before the client learns that it is connected leaves no gap in which events are lost.
	c.client.Join(getRoom(c.driverID))
	c.addListeners()
	c.Dispatch.RecordPacket(c.driverID)
	next(nil)
	c.waitForRegistration()

	// A revocation between the first check and the registration found no socket to close.
	ctx, cancel := context.WithTimeout(context.Background(), transport.CallTimeout)
	defer cancel()
	if _, err := c.authenticateSocket(ctx); err != nil {
		c.client.Disconnect(true)
	}
}

func (c *connection) authenticateSocket(ctx context.Context) (uuid.UUID, error) {
	token, _ := c.client.Handshake().Auth["token"].(string)
	return c.Auth.AuthenticateToken(ctx, token)
}

func (c *connection) identifyDriver(ctx context.Context) (api.Acknowledgement, error) {
	driverID, err := c.authenticateSocket(ctx)
	c.driverID = driverID
	return api.Acknowledgement{Status: http.StatusOK}, err
}

// waitForRegistration delays the next packet. The library confirms a connection before it registers
// the socket, and closes the connection if an event arrives in between. The timeout covers a socket
// that closed meanwhile, whose queue accepts no task.
func (c *connection) waitForRegistration() {
	registered := make(chan struct{})
	c.client.Enqueue(func() { close(registered) })
	select {
	case <-registered:
	case <-time.After(authenticationTimeout):
	}
}

func (c *connection) addListeners() {
	_ = c.client.Conn().On("packet", c.recordPacket)
	c.handleEvent("ping", c.recordPings)
	c.handleEvent("trip:state", c.applyTripCommand)
}

// recordPacket sees heartbeats too. The library's event queue is unbounded, so a client above the
// rate limit is disconnected instead of answered.
func (c *connection) recordPacket(...any) {
	c.Dispatch.RecordPacket(c.driverID)
	if err := c.PacketLimiter.TakeToken(c.driverID); err != nil {
		c.runCall("packet", func(context.Context) (api.Acknowledgement, error) { return api.Acknowledgement{}, err })
		c.client.Conn().Close(true)
	}
}

// runCall gives handle a timeout, turns its error or panic into an acknowledgement and logs it.
func (c *connection) runCall(name string, handle func(context.Context) (api.Acknowledgement, error)) api.Acknowledgement {
	startedAt := time.Now()
	ctx, cancel := context.WithTimeout(context.Background(), transport.CallTimeout)
	defer cancel()

	result, err := func() (_ api.Acknowledgement, err error) {
		defer transport.RecoverPanic(&err)
		return handle(ctx)
	}()
	if err != nil {
		status, body := transport.DescribeError(err)
		result = api.Acknowledgement{Status: status, Error: &body}
	}
	c.Observer.RecordCall(ctx, transport.Call{
		RequestID: rand.Text(),
		Operation: "socket " + name,
		DriverID:  c.driverID,
		Status:    result.Status,
		Duration:  time.Since(startedAt),
		Err:       err,
	})
	return result
}
