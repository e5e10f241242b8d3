package sms_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/sms"
)

const (
	number      = "+94771234567"
	successBody = "0: Accepted for delivery"
	// secretPattern matches the password, the number and the message of these tests.
	secretPattern = `hunter2|771234567|sign-in-code`
)

var queryConfig = sms.GatewayConfig{URL: "/send?password=hunter2&to={phone}&text={message}"}

// startGateway serves handler, and prefixes config.URL with its address.
func startGateway(t *testing.T, config sms.GatewayConfig, handler http.HandlerFunc) (*sms.Gateway, *httptest.Server) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	config.URL, config.SuccessPattern = server.URL+config.URL, `^0: `
	gateway, err := sms.NewGateway(config)
	require.NoError(t, err)
	return gateway, server
}

func TestSendAcceptsQueuedStatus(t *testing.T) {
	gateway, _ := startGateway(t, queryConfig, func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusAccepted)
		_, _ = w.Write([]byte(successBody))
	})

	assert.NoError(t, gateway.Send(t.Context(), number, "text"))
}

func TestSendReportsRejectionWithoutURL(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"status 403": func(w http.ResponseWriter, r *http.Request) { http.Error(w, r.RequestURI, http.StatusForbidden) },
		"status 500 with a matching body": func(w http.ResponseWriter, _ *http.Request) {
			http.Error(w, successBody, http.StatusInternalServerError)
		},
		"status 200 with an error body": func(w http.ResponseWriter, r *http.Request) {
			_, _ = w.Write([]byte("No credit for " + r.RequestURI))
		},
		"redirect": func(w http.ResponseWriter, r *http.Request) { http.Redirect(w, r, "/login", http.StatusFound) },
	} {
		t.Run(name, func(t *testing.T) {
			gateway, _ := startGateway(t, queryConfig, handler)

			err := gateway.Send(t.Context(), number, "sign-in-code")

			require.Error(t, err)
			require.NotErrorIs(t, err, sms.ErrUnconfirmed)
			assert.NotRegexp(t, secretPattern, err.Error())
		})
	}
}

func TestSendWithoutValidResponseIsUnconfirmed(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"status 504":        func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusGatewayTimeout) },
		"closed connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
		"malformed response": func(w http.ResponseWriter, r *http.Request) {
			connection, _, _ := http.NewResponseController(w).Hijack()
			defer connection.Close()
			_, _ = connection.Write([]byte(r.RequestURI + "\r\n"))
		},
	} {
		t.Run(name, func(t *testing.T) {
			gateway, _ := startGateway(t, queryConfig, handler)

			err := gateway.Send(t.Context(), number, "sign-in-code")

			require.ErrorIs(t, err, sms.ErrUnconfirmed)
			assert.NotRegexp(t, secretPattern, err.Error())
		})
	}
}

func TestSendThatEndsBeforeTheResponseIsUnconfirmed(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	gateway, _ := startGateway(t, queryConfig, func(_ http.ResponseWriter, r *http.Request) {
		cancel()
		<-r.Context().Done()
	})

	assert.ErrorIs(t, gateway.Send(ctx, number, "text"), sms.ErrUnconfirmed)
}

func TestSendReportsRefusedConnectionWithoutURL(t *testing.T) {
	gateway, server := startGateway(t, queryConfig, http.NotFound)
	server.Close()

	err := gateway.Send(t.Context(), number, "sign-in-code")

	require.ErrorContains(t, err, "refused")
	require.NotErrorIs(t, err, sms.ErrUnconfirmed)
	assert.NotRegexp(t, secretPattern, err.Error())
}

func TestSendReportsTimeoutWithoutURL(t *testing.T) {
	gateway, _ := startGateway(t, queryConfig, http.NotFound)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	err := gateway.Send(ctx, number, "sign-in-code")

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotRegexp(t, secretPattern, err.Error())
}
