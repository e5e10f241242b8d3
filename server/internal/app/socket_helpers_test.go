package app_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
	"akuhire/server/internal/realtime/sockettest"
	"akuhire/server/internal/transport"
)

const (
	eventTimeout = 30 * time.Second
	// eventBufferSize exceeds the number of events that a test leaves unread.
	eventBufferSize = 1024
)

var eventSchemaNames = map[string]string{
	"request:new":          "RideRequest",
	"request:closed":       "ClosedRequest",
	"open-requests:update": "OpenRequestList",
	"bid:update":           "Bid",
	"trip:update":          "Trip",
	"driver:update":        "Driver",
	"settings:update":      "Settings",
	"road-closures:update": "RoadClosureList",
	"payment:update":       "Payment",
	"sos:update":           "SosAlert",
}

type receivedEvent struct {
	name    string
	payload []byte
}

// testSocket validates events and acknowledgements against the contract.
type testSocket struct {
	*sockettest.Client
	receivedEvents chan receivedEvent
	// events holds the payloads that were read from receivedEvents and not yet taken, by event name.
	events map[string][]any
}

// dialSocket opens the transport.
func (s *testServer) dialSocket(t testing.TB, origin string) (*testSocket, error) {
	receivedEvents := make(chan receivedEvent, eventBufferSize)
	client, err := sockettest.Dial(t.Context(), s.url, sockettest.Options{
		Header: http.Header{"Origin": {origin}},
		HandleEvent: func(name events.Name, payload []byte) {
			receivedEvents <- receivedEvent{string(name), bytes.Clone(payload)}
		},
	})
	if err != nil {
		return nil, err
	}
	t.Cleanup(client.Close)
	return &testSocket{Client: client, receivedEvents: receivedEvents, events: map[string][]any{}}, nil
}

// openSocket sends the token and does not wait for the answer.
func (s *testServer) openSocket(t testing.TB, token any) *testSocket {
	t.Helper()
	opened, err := s.dialSocket(t, s.url)
	require.NoError(t, err)
	require.NoError(t, opened.SendToken(token))
	return opened
}

func (s *testServer) connectSocket(t testing.TB, token string) *testSocket {
	t.Helper()
	opened := s.openSocket(t, token)
	require.NoError(t, opened.WaitForConnection())
	return opened
}

func (s *testSocket) waitForConnectError(t testing.TB) (connectErr *apperror.Error) {
	t.Helper()
	require.ErrorAs(t, s.WaitForConnection(), &connectErr)
	return connectErr
}

// emitEvent also stores the events that arrived before the acknowledgement.
func (s *testSocket) emitEvent(t testing.TB, name string, payload any) api.Acknowledgement {
	t.Helper()
	acknowledgement, err := s.EmitEvent(name, payload)
	require.NoError(t, err)
	for range len(s.receivedEvents) {
		s.storeNextEvent(t)
	}
	return decodePayload[api.Acknowledgement](t, "Acknowledgement", parseJSON(t, acknowledgement))
}

func (s *testSocket) storeNextEvent(t testing.TB) {
	t.Helper()
	select {
	case event := <-s.receivedEvents:
		s.events[event.name] = append(s.events[event.name], parseJSON(t, event.payload))
	case <-time.After(eventTimeout):
		t.Fatalf("the expected event did not arrive within %s", eventTimeout)
	}
}

func waitForEvent[Payload any](t testing.TB, driverSocket *testSocket, name string) Payload {
	t.Helper()
	for len(driverSocket.events[name]) == 0 {
		driverSocket.storeNextEvent(t)
	}
	payloads := driverSocket.events[name]
	driverSocket.events[name] = payloads[1:]
	return decodePayload[Payload](t, eventSchemaNames[name], payloads[0])
}

func parseJSON(t testing.TB, text []byte) (value any) {
	t.Helper()
	require.NoError(t, json.Unmarshal(text, &value))
	return value
}

func decodePayload[Payload any](t testing.TB, schemaName string, value any) Payload {
	t.Helper()
	payload, err := transport.DecodePayload[Payload](schemaName, value)
	require.NoError(t, err)
	return payload
}
