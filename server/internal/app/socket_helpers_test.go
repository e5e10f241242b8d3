package app_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"github.com/zishang520/socket.io/clients/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"akuhire/server/api"
	"akuhire/server/internal/transport"
)

const eventTimeout = 30 * time.Second

var eventSchemaNames = map[string]string{
	"request:new":          "RideRequest",
	"request:closed":       "ClosedRequest",
	"bid:update":           "Bid",
	"trip:update":          "Trip",
	"driver:update":        "Driver",
	"settings:update":      "Settings",
	"road-closures:update": "RoadClosureList",
}

type testSocket struct {
	client *socket.Socket
	// payloads queues the first argument of each event, by event name.
	payloads map[string]chan any
}

// openSocket starts a connection, which ends in a "connect" or a "connect_error" event.
func (s *testServer) openSocket(t testing.TB, token any) *testSocket {
	t.Helper()
	options := socket.DefaultOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetAuth(object{"token": token})
	options.SetAutoConnect(false)
	options.SetReconnection(false)
	options.SetForceNew(true)
	client, err := socket.Connect(s.url, options)
	require.NoError(t, err)

	opened := &testSocket{client: client, payloads: map[string]chan any{}}
	for name := range eventSchemaNames {
		opened.subscribe(t, name)
	}
	for _, name := range []string{"connect", "connect_error", "disconnect"} {
		opened.subscribe(t, name)
	}
	client.Connect()
	t.Cleanup(func() { client.Disconnect() })
	return opened
}

func (s *testServer) connectSocket(t testing.TB, token string) *testSocket {
	t.Helper()
	opened := s.openSocket(t, token)
	receiveValue(t, opened.payloads["connect"])
	return opened
}

func (s *testSocket) subscribe(t testing.TB, name string) {
	payloads := make(chan any, 100)
	s.payloads[name] = payloads
	require.NoError(t, s.client.On(types.EventName(name), func(arguments ...any) {
		payloads <- append(arguments, nil)[0]
	}))
}

func (s *testSocket) emitEvent(t testing.TB, name string, payload any) api.Acknowledgement {
	t.Helper()
	results := make(chan []any, 1)
	s.client.EmitWithAck(name, payload)(func(arguments []any, _ error) { results <- arguments })
	arguments := receiveValue(t, results)
	require.Len(t, arguments, 1)
	return decodePayload[api.Acknowledgement](t, "Acknowledgement", arguments[0])
}

func (s *testSocket) waitForConnectError(t testing.TB) api.Error {
	t.Helper()
	var refusal *types.ExtendedError
	require.ErrorAs(t, receiveValue(t, s.payloads["connect_error"]).(error), &refusal)
	return decodePayload[api.Error](t, "Error", refusal.Data)
}

func waitForEvent[Payload any](t testing.TB, driverSocket *testSocket, name string) Payload {
	t.Helper()
	return decodePayload[Payload](t, eventSchemaNames[name], receiveValue(t, driverSocket.payloads[name]))
}

func decodePayload[Payload any](t testing.TB, schemaName string, value any) Payload {
	t.Helper()
	payload, err := transport.DecodePayload[Payload](schemaName, value)
	require.NoError(t, err)
	return payload
}

func receiveValue[Value any](t testing.TB, values chan Value) (value Value) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(eventTimeout):
		t.Fatalf("no value within %s", eventTimeout)
	}
	return value
}

// dialWebSocket opens the bare transport, for tests that need control over single packets. The
// connection is nil unless the status is 101.
func (s *testServer) dialWebSocket(t testing.TB, origin string) (*websocket.Conn, int) {
	t.Helper()
	address := strings.Replace(s.url, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, handshake, err := websocket.DefaultDialer.DialContext(t.Context(), address, http.Header{"Origin": {origin}})
	require.NotNil(t, handshake, "%v", err)
	defer handshake.Body.Close()
	if connection != nil {
		t.Cleanup(func() { connection.Close() })
		require.NoError(t, connection.SetReadDeadline(time.Now().Add(eventTimeout)))
		readPacketWithPrefix(t, connection, "0")
	}
	return connection, handshake.StatusCode
}

func writePacket(t testing.TB, connection *websocket.Conn, packet string) {
	t.Helper()
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(packet)))
}

func readPacketWithPrefix(t testing.TB, connection *websocket.Conn, prefix string) string {
	t.Helper()
	for {
		_, packet, err := connection.ReadMessage()
		require.NoError(t, err)
		if payload, ok := strings.CutPrefix(string(packet), prefix); ok {
			return payload
		}
	}
}
