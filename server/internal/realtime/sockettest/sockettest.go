// Package sockettest is the Socket.IO client of the tests, the benchmark and the fault run.
//
// It speaks the protocol directly. The Go client library (3.0.6) subscribes to the open packet after
// it starts reading, and so hangs on some loopback connections.
package sockettest

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
)

// The prefixes of Socket.IO's packets on a WebSocket.
const (
	heartbeatRequest   = "2"
	heartbeatReply     = "3"
	connectPrefix      = "40"
	disconnectPrefix   = "41"
	eventPrefix        = "42"
	connectErrorPrefix = "44"
	// One acknowledgement is awaited at a time, so its ID is always 1.
	acknowledgedEventPrefix = "421"
	acknowledgementPrefix   = "431"
)

const packetTimeout = 30 * time.Second

var (
	// ErrClosed reports that the transport ended, after which the app's client reconnects.
	ErrClosed = errors.New("socket is closed")
	// ErrDisconnected reports a disconnect packet, after which the app's client does not reconnect.
	ErrDisconnected = errors.New("server sent a disconnect packet")
	// ErrTimeout reports that an awaited packet did not arrive. The Client is then closed.
	ErrTimeout = fmt.Errorf("the expected packet did not arrive within %s", packetTimeout)
)

// EventHandler runs on the goroutine that reads the socket. payload is JSON and is valid only
// during the call.
type EventHandler func(name events.Name, payload []byte)

// Options configures a Client. Every field is optional.
type Options struct {
	Dialer      websocket.Dialer
	Header      http.Header
	HandleEvent EventHandler
}

// Client leaves events undecoded, so that thousands of clients take little CPU time from the server
// under measurement.
type Client struct {
	connection       *websocket.Conn
	handleEvent      EventHandler
	writeMutex       sync.Mutex
	emitMutex        sync.Mutex
	connectResults   chan error
	acknowledgements chan json.RawMessage
	pongs            chan struct{}
	closed           chan struct{}
	// closeReason may be read once closed is closed.
	closeReason error
}

// Connect opens the transport, and waits until the server has accepted token.
func Connect(ctx context.Context, baseURL, token string, options Options) (*Client, error) {
	client, err := Dial(ctx, baseURL, options)
	if err != nil {
		return nil, err
	}
	if err := errors.Join(client.SendToken(token), client.WaitForConnection()); err != nil {
		client.Close()
		return nil, fmt.Errorf("authenticate socket: %w", err)
	}
	return client, nil
}

// Dial opens the transport without authenticating.
func Dial(ctx context.Context, baseURL string, options Options) (*Client, error) {
	socketURL := strings.Replace(baseURL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := options.Dialer.DialContext(ctx, socketURL, options.Header)
	if response == nil {
		return nil, fmt.Errorf("dial socket: %w", err)
	}
	defer response.Body.Close()
	if err != nil {
		return nil, fmt.Errorf("dial socket: status %d: %w", response.StatusCode, err)
	}
	client := &Client{
		connection:       connection,
		handleEvent:      options.HandleEvent,
		connectResults:   make(chan error, 1),
		acknowledgements: make(chan json.RawMessage, 1),
		pongs:            make(chan struct{}, 1),
		closed:           make(chan struct{}),
		closeReason:      ErrClosed,
	}
	connection.SetPongHandler(func(string) error { client.pongs <- struct{}{}; return nil })

	timer := time.AfterFunc(packetTimeout, client.Close)
	defer timer.Stop()
	if _, _, err := connection.ReadMessage(); err != nil {
		client.Close()
		return nil, fmt.Errorf("read open packet: %w", err)
	}
	go client.readPackets()
	return client, nil
}

// SendToken sends the connect packet and does not wait for the answer.
func (c *Client) SendToken(token any) error {
	return c.writeJSONPacket(connectPrefix, map[string]any{"token": token})
}

// WaitForConnection returns an *apperror.Error if the server rejected the token.
func (c *Client) WaitForConnection() error {
	result, err := receiveValue(c, c.connectResults)
	return errors.Join(result, err)
}

// EmitEvent sends an event and returns the JSON of its acknowledgement.
func (c *Client) EmitEvent(name string, payload any) (json.RawMessage, error) {
	c.emitMutex.Lock()
	defer c.emitMutex.Unlock()
	if err := c.writeJSONPacket(acknowledgedEventPrefix, []any{name, payload}); err != nil {
		return nil, err
	}
	return receiveValue(c, c.acknowledgements)
}

// SendHeartbeat returns once the server has read the heartbeat. That is confirmed by a WebSocket
// control frame, which Socket.IO does not see as a packet.
func (c *Client) SendHeartbeat() error {
	if err := c.writePacket(heartbeatReply); err != nil {
		return err
	}
	if err := c.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(packetTimeout)); err != nil {
		return err
	}
	_, err := receiveValue(c, c.pongs)
	return err
}

// WaitForClose returns ErrClosed, ErrDisconnected or ErrTimeout.
func (c *Client) WaitForClose() error {
	_, err := receiveValue[struct{}](c, nil)
	return err
}

// IsOpen reports whether the connection is still being read.
func (c *Client) IsOpen() bool {
	select {
	case <-c.closed:
		return false
	default:
		return true
	}
}

// Close closes the TCP connection without a closing handshake.
func (c *Client) Close() {
	c.connection.Close()
}

// receiveValue waits for the next of values until the connection ends or packetTimeout passes.
func receiveValue[Value any](c *Client, values <-chan Value) (value Value, err error) {
	select {
	case value = <-values:
		return value, nil
	case <-c.closed:
		if len(values) > 0 {
			return <-values, nil
		}
		return value, c.closeReason
	case <-time.After(packetTimeout):
		c.Close()
		return value, ErrTimeout
	}
}

func (c *Client) readPackets() {
	defer close(c.closed)
	defer c.Close()
	var packet bytes.Buffer
	for {
		_, reader, err := c.connection.NextReader()
		if err != nil {
			return
		}
		packet.Reset()
		if _, err := packet.ReadFrom(reader); err != nil {
			return
		}
		c.handlePacket(packet.Bytes())
	}
}

func (c *Client) handlePacket(packet []byte) {
	data := bytes.TrimLeft(packet, "0123456789")
	switch string(bytes.TrimSuffix(packet, data)) {
	case eventPrefix: // ["name",payload]
		if c.handleEvent != nil {
			name, payload, _ := bytes.Cut(data[2:len(data)-1], []byte(`",`))
			c.handleEvent(events.Name(name), payload)
		}
	case acknowledgementPrefix: // [payload]
		c.acknowledgements <- bytes.Clone(data[1 : len(data)-1])
	case heartbeatRequest:
		// If the write fails, so does the next read.
		_ = c.writePacket(heartbeatReply)
	case connectPrefix:
		c.connectResults <- nil
	case connectErrorPrefix:
		c.connectResults <- decodeConnectError(data)
	case disconnectPrefix:
		c.closeReason = ErrDisconnected
	}
}

func decodeConnectError(data []byte) error {
	var packet struct{ Data apperror.Error }
	if err := json.Unmarshal(data, &packet); err != nil {
		return err
	}
	return &packet.Data
}

func (c *Client) writeJSONPacket(prefix string, data any) error {
	encodedData, err := json.Marshal(data)
	if err != nil {
		return err
	}
	return c.writePacket(prefix + string(encodedData))
}

func (c *Client) writePacket(packet string) error {
	c.writeMutex.Lock()
	defer c.writeMutex.Unlock()
	if err := c.connection.WriteMessage(websocket.TextMessage, []byte(packet)); err != nil {
		return errors.Join(ErrClosed, err)
	}
	return nil
}
