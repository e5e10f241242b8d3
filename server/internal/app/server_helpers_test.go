package app_test

import (
	"bytes"
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/internal/app"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/routing/routingtest"
	"akuhire/server/internal/sms/smstest"
)

const (
	operatorKey  = "operator-key-for-tests"
	passengerKey = "passenger-key-for-tests"
	onCallPhone  = "+94700000119"
)

// testServer is the whole server on a loopback port, with its own database.
type testServer struct {
	*app.App
	url    string
	client *http.Client
	clock  *clocktest.FakeClock
	sender *smstest.FakeSender
	log    *logBuffer
	// stop shuts the server down and returns the result of Serve.
	stop func() error
	// responses holds the JSON responses so far, by schema name.
	responses map[string][]any
}

// newTestServer returns a server that has not started, and its dependencies without a database.
func newTestServer(t testing.TB) (*testServer, app.Dependencies) {
	server := &testServer{
		client:    &http.Client{Transport: &http.Transport{}},
		clock:     clocktest.NewFakeClock(),
		sender:    &smstest.FakeSender{},
		log:       &logBuffer{},
		responses: map[string][]any{},
	}
	return server, app.Dependencies{
		Config: app.Config{
			JWTSecret:       "jwt-secret-for-tests",
			OperatorAPIKey:  operatorKey,
			PassengerAPIKey: passengerKey,
			OnCallPhone:     onCallPhone,
			PhotoDirectory:  t.TempDir(),
		},
		Clock:      server.clock,
		Logger:     slog.New(slog.NewJSONHandler(server.log, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Sender:     server.sender,
		Router:     &routingtest.FakeRouter{},
		CodeLimits: auth.NewDefaultLimits(),
		RateLimits: ratelimit.NewDefaultLimits(),
	}
}

func startServer(t testing.TB, options ...func(*app.Dependencies)) *testServer {
	t.Helper()
	server, dependencies := newTestServer(t)
	dependencies.Pool = postgrestest.NewPool(t)
	for _, applyOption := range options {
		applyOption(&dependencies)
	}
	var err error
	server.App, err = app.New(t.Context(), dependencies)
	require.NoError(t, err)
	server.startListener(t)
	return server
}

func (s *testServer) startListener(t testing.TB) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.url = "http://" + listener.Addr().String()
	s.runUntilStopped(t, func(ctx context.Context) error { return s.Serve(ctx, listener, s.Handler) })
}

func (s *testServer) runUntilStopped(t testing.TB, serve func(context.Context) error) {
	ctx, cancel := context.WithCancel(context.Background())
	served := make(chan error)
	go func() { served <- serve(ctx) }()
	s.stop = sync.OnceValue(func() error {
		cancel()
		return <-served
	})
	t.Cleanup(func() { require.NoError(t, s.stop()) })
}

// fakeSenderFunc runs inside POST /auth/code, where a test can panic or block.
type fakeSenderFunc func()

func (run fakeSenderFunc) Send(context.Context, string, string) error {
	run()
	return nil
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
