package app_test

import (
	"cmp"
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/transport"
)

const eventTimeout = 30 * time.Second

// The prefixes of Socket.IO's packets on a WebSocket.
const (
	openPrefix         = "0"
	heartbeatRequest   = "2"
	heartbeatReply     = "3"
	connectPrefix      = "40"
	disconnectPrefix   = "41"
	eventPrefix        = "42"
	connectErrorPrefix = "44"
	// Tests wait for one acknowledgement at a time, so its ID is always 1.
	acknowledgedEventPrefix = "421"
	acknowledgementPrefix   = "431"
)

var eventSchemaNames = map[string]string{
	"request:new":          "RideRequest",
	"request:closed":       "ClosedRequest",
	"bid:update":           "Bid",
	"trip:update":          "Trip",
	"driver:update":        "Driver",
	"settings:update":      "Settings",
	"road-closures:update": "RoadClosureList",
}

// testSocket speaks the protocol directly. The Go client library (3.0.6) subscribes to the open
// packet after it starts reading, and so hangs on some loopback connections.
type testSocket struct {
	connection *websocket.Conn
	// events holds the payloads that were read and that no test has taken yet, by event name.
	events map[string][]any
}

// dialSocket opens the transport. The socket is nil unless the status is 101.
func (s *testServer) dialSocket(t testing.TB, origin string) (*testSocket, int) {
	t.Helper()
	address := strings.Replace(s.url, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, handshake, err := new(websocket.Dialer).DialContext(t.Context(), address, http.Header{"Origin": {origin}})
	require.NotNil(t, handshake, "%v", err)
	defer handshake.Body.Close()
	if connection == nil {
		return nil, handshake.StatusCode
	}
	t.Cleanup(func() { connection.Close() })
	dialed := &testSocket{connection: connection, events: map[string][]any{}}
	dialed.readUntil(t, openPrefix)
	return dialed, handshake.StatusCode
}

// openSocket sends the token and does not wait for the answer.
func (s *testServer) openSocket(t testing.TB, token any) *testSocket {
	t.Helper()
	opened, _ := s.dialSocket(t, s.url)
	require.NoError(t, opened.writePacket(connectPrefix+encodeJSON(t, object{"token": token})))
	return opened
}

func (s *testServer) connectSocket(t testing.TB, token string) *testSocket {
	t.Helper()
	opened := s.openSocket(t, token)
	opened.readUntil(t, connectPrefix)
	return opened
}

func (s *testSocket) writePacket(packet string) error {
	return s.connection.WriteMessage(websocket.TextMessage, []byte(packet))
}

func (s *testSocket) readPacket(t testing.TB, deadline time.Time) (string, error) {
	t.Helper()
	require.NoError(t, s.connection.SetReadDeadline(deadline))
	_, packet, err := s.connection.ReadMessage()
	require.False(t, os.IsTimeout(err), "the expected packet did not arrive within %s", eventTimeout)
	return string(packet), err
}

// readUntil returns the data of the next packet with expectedPrefix, and stores every event it reads.
func (s *testSocket) readUntil(t testing.TB, expectedPrefix string) any {
	t.Helper()
	deadline := time.Now().Add(eventTimeout)
	for {
		packet, err := s.readPacket(t, deadline)
		require.NoError(t, err)
		encodedData := strings.TrimLeft(packet, "0123456789")
		prefix := strings.TrimSuffix(packet, encodedData)
		var data any
		require.NoError(t, json.Unmarshal([]byte(cmp.Or(encodedData, "null")), &data))
		switch prefix {
		case heartbeatRequest:
			require.NoError(t, s.writePacket(heartbeatReply))
		case eventPrefix:
			name, payload := data.([]any)[0].(string), data.([]any)[1]
			s.events[name] = append(s.events[name], payload)
		}
		if prefix == expectedPrefix {
			return data
		}
	}
}

// waitForClose returns the packets that arrived before the server closed the connection.
func (s *testSocket) waitForClose(t testing.TB) []string {
	t.Helper()
	var packets []string
	deadline := time.Now().Add(eventTimeout)
	for {
		packet, err := s.readPacket(t, deadline)
		if err != nil {
			return packets
		}
		packets = append(packets, packet)
	}
}

func (s *testSocket) emitEvent(t testing.TB, name string, payload any) api.Acknowledgement {
	t.Helper()
	require.NoError(t, s.writePacket(encodeEvent(t, name, payload)))
	return decodePayload[api.Acknowledgement](t, "Acknowledgement", s.readUntil(t, acknowledgementPrefix).([]any)[0])
}

func (s *testSocket) waitForConnectError(t testing.TB) api.Error {
	t.Helper()
	return decodePayload[api.Error](t, "Error", s.readUntil(t, connectErrorPrefix).(object)["data"])
}

func waitForEvent[Payload any](t testing.TB, driverSocket *testSocket, name string) Payload {
	t.Helper()
	for len(driverSocket.events[name]) == 0 {
		driverSocket.readUntil(t, eventPrefix)
	}
	payloads := driverSocket.events[name]
	driverSocket.events[name] = payloads[1:]
	return decodePayload[Payload](t, eventSchemaNames[name], payloads[0])
}

func encodeEvent(t testing.TB, name string, payload any) string {
	t.Helper()
	return acknowledgedEventPrefix + encodeJSON(t, []any{name, payload})
}

func decodePayload[Payload any](t testing.TB, schemaName string, value any) Payload {
	t.Helper()
	payload, err := transport.DecodePayload[Payload](schemaName, value)
	require.NoError(t, err)
	return payload
}
