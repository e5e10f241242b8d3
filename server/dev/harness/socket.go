package harness

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
)

// The prefixes of Socket.IO's packets on a WebSocket.
const (
	heartbeatRequest = "2"
	heartbeatReply   = "3"
	connectPrefix    = "40"
	eventPrefix      = `42["`
	// One acknowledgement is awaited at a time, so its ID is always 1.
	acknowledgedEventPrefix = "421"
	acknowledgementPrefix   = "431"
)

const socketTimeout = 30 * time.Second

var errSocketClosed = errors.New("socket is closed")

// EventHandler runs on the goroutine that reads the socket. payload is JSON and is valid only
// during the call.
type EventHandler func(name events.Name, payload []byte)

// Socket is a Socket.IO client that leaves events undecoded, so that thousands of them take little
// CPU time from the server under measurement.
type Socket struct {
	connection       *websocket.Conn
	handleEvent      EventHandler
	writeMutex       sync.Mutex
	emitMutex        sync.Mutex
	acknowledgements chan []byte
	closed           chan struct{}
}

// OpenSocket connects to client's server with its token.
func OpenSocket(ctx context.Context, dialer *websocket.Dialer, client apiclient.Client, handleEvent EventHandler) (*Socket, error) {
	socketURL := strings.Replace(client.BaseURL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := dialer.DialContext(ctx, socketURL, nil)
	if err != nil {
		return nil, fmt.Errorf("dial socket: %w", err)
	}
	defer response.Body.Close()
	socket := &Socket{
		connection:       connection,
		handleEvent:      handleEvent,
		acknowledgements: make(chan []byte, 1),
		closed:           make(chan struct{}),
	}
	if err := socket.authenticate(client.Token); err != nil {
		connection.Close()
		return nil, fmt.Errorf("authenticate socket: %w", err)
	}
	go socket.readPackets()
	return socket, nil
}

func (s *Socket) authenticate(token string) error {
	timer := time.AfterFunc(socketTimeout, s.Close)
	defer timer.Stop()
	if _, _, err := s.connection.ReadMessage(); err != nil {
		return err
	}
	if err := s.writePacket(fmt.Sprintf(`%s{"token":%q}`, connectPrefix, token)); err != nil {
		return err
	}
	_, packet, err := s.connection.ReadMessage()
	// The server can send events before it confirms the connection.
	for err == nil && bytes.HasPrefix(packet, []byte(eventPrefix)) {
		s.handlePacket(packet)
		_, packet, err = s.connection.ReadMessage()
	}
	if err == nil && !bytes.HasPrefix(packet, []byte(connectPrefix)) {
		return fmt.Errorf("server answered %s", packet)
	}
	return err
}

func (s *Socket) readPackets() {
	defer close(s.closed)
	defer s.Close()
	var packet bytes.Buffer
	for {
		_, reader, err := s.connection.NextReader()
		if err != nil {
			return
		}
		packet.Reset()
		if _, err := packet.ReadFrom(reader); err != nil {
			return
		}
		s.handlePacket(packet.Bytes())
	}
}

func (s *Socket) handlePacket(packet []byte) {
	if event, ok := bytes.CutPrefix(packet, []byte(eventPrefix)); ok {
		name, payload, _ := bytes.Cut(event, []byte(`",`))
		s.handleEvent(events.Name(name), bytes.TrimSuffix(payload, []byte("]")))
	} else if arguments, ok := bytes.CutPrefix(packet, []byte(acknowledgementPrefix)); ok {
		s.acknowledgements <- bytes.Clone(arguments)
	} else if string(packet) == heartbeatRequest {
		// If the write fails, so does the next read.
		_ = s.writePacket(heartbeatReply)
	}
}

func (s *Socket) writePacket(packet string) error {
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	return s.connection.WriteMessage(websocket.TextMessage, []byte(packet))
}

// EmitEvent sends an event and waits for its acknowledgement. A refusal is an *apiclient.ResponseError.
func (s *Socket) EmitEvent(name string, payload any) (api.Acknowledgement, error) {
	event, err := json.Marshal([]any{name, payload})
	if err != nil {
		return api.Acknowledgement{}, err
	}
	s.emitMutex.Lock()
	defer s.emitMutex.Unlock()
	timer := time.AfterFunc(socketTimeout, s.Close)
	defer timer.Stop()
	if err := s.writePacket(acknowledgedEventPrefix + string(event)); err != nil {
		return api.Acknowledgement{}, err
	}
	select {
	case arguments := <-s.acknowledgements:
		return decodeAcknowledgement(arguments)
	case <-s.closed:
		return api.Acknowledgement{}, errSocketClosed
	}
}

func decodeAcknowledgement(encodedArguments []byte) (api.Acknowledgement, error) {
	var arguments [1]api.Acknowledgement
	err := json.Unmarshal(encodedArguments, &arguments)
	result := arguments[0]
	if result.Error != nil {
		return result, &apiclient.ResponseError{Status: result.Status, Body: apperror.Error(*result.Error)}
	}
	return result, err
}

// IsOpen reports whether the connection is still being read.
func (s *Socket) IsOpen() bool {
	select {
	case <-s.closed:
		return false
	default:
		return true
	}
}

// Close closes the TCP connection without a closing handshake.
func (s *Socket) Close() {
	s.connection.Close()
}
