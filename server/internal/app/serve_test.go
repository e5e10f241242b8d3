package app_test

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/app"
	"akuhire/server/internal/realtime/sockettest"
)

func (s *testServer) isListenerClosed() bool {
	connection, err := net.Dial("tcp", strings.TrimPrefix(s.url, "http://"))
	if err == nil {
		connection.Close()
	}
	return err != nil
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	servers := make(chan *testServer, 1)
	server := startServer(t, func(dependencies *app.Dependencies) {
		dependencies.Sender = fakeSenderFunc(func() {
			server := <-servers
			go func() { _ = server.stop() }()
			assert.Eventually(t, server.isListenerClosed, eventTimeout, time.Millisecond)
		})
	})
	servers <- server

	actual := server.sendRequest(t, "", "POST", "/auth/code", object{"phone": driverPhone})

	require.Equal(t, http.StatusOK, actual.status)
}

// The client library reconnects after a lost transport, but not after a disconnect packet.
func TestShutdownClosesSocketsSoThatClientsReconnect(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driverSocket := server.connectSocket(t, server.signIn(t, driverPhone))

	require.NoError(t, server.stop())

	require.ErrorIs(t, driverSocket.WaitForClose(), sockettest.ErrClosed)
}
