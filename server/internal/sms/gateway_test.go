package sms_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/sms"
)

const (
	number = "+94771234567"
	// secretPattern matches the password, the number and the message of these tests.
	secretPattern = `hunter2|771234567|sign-in-code`
)

func startGateway(t *testing.T, method string, handler http.HandlerFunc) (*sms.Gateway, *httptest.Server) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	gateway, err := sms.NewGateway(server.URL+"/send?password=hunter2&to={phone}&text={message}", method)
	require.NoError(t, err)
	return gateway, server
}

func TestSendEscapesValues(t *testing.T) {
	const message = "குறியீடு 1+1 &to=x #{phone} 100%"
	var actual url.Values
	gateway, _ := startGateway(t, http.MethodGet, func(_ http.ResponseWriter, r *http.Request) { actual = r.URL.Query() })

	require.NoError(t, gateway.Send(t.Context(), number, message))

	assert.Equal(t, url.Values{"password": {"hunter2"}, "to": {number}, "text": {message}}, actual)
}

func TestSendUsesConfiguredMethod(t *testing.T) {
	var actual string
	gateway, _ := startGateway(t, http.MethodPost, func(_ http.ResponseWriter, r *http.Request) { actual = r.Method })

	require.NoError(t, gateway.Send(t.Context(), number, "text"))

	assert.Equal(t, http.MethodPost, actual)
}

func TestSendAcceptsQueuedStatus(t *testing.T) {
	gateway, _ := startGateway(t, http.MethodGet, func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(http.StatusAccepted)
	})

	assert.NoError(t, gateway.Send(t.Context(), number, "text"))
}

func TestSendReportsBadResponseWithoutURL(t *testing.T) {
	handlers := map[string]http.HandlerFunc{
		"apiErr": func(w http.ResponseWriter, r *http.Request) { http.Error(w, r.RequestURI, http.StatusForbidden) },
		"redirect": func(w http.ResponseWriter, r *http.Request) {
			if r.URL.Path != "/login" {
				http.Redirect(w, r, "/login", http.StatusFound)
			}
		},
		"malformed response": func(w http.ResponseWriter, r *http.Request) {
			connection, _, _ := http.NewResponseController(w).Hijack()
			defer connection.Close()
			_, _ = connection.Write([]byte(r.RequestURI + "\r\n"))
		},
	}
	for name, handler := range handlers {
		t.Run(name, func(t *testing.T) {
			gateway, _ := startGateway(t, http.MethodGet, handler)

			err := gateway.Send(t.Context(), number, "sign-in-code")

			require.Error(t, err)
			assert.NotRegexp(t, secretPattern, err.Error())
		})
	}
}

func TestSendReportsRefusedConnectionWithoutURL(t *testing.T) {
	gateway, server := startGateway(t, http.MethodGet, http.NotFound)
	server.Close()

	err := gateway.Send(t.Context(), number, "sign-in-code")

	require.ErrorContains(t, err, "refused")
	assert.NotRegexp(t, secretPattern, err.Error())
}

func TestSendReportsTimeoutWithoutURL(t *testing.T) {
	gateway, _ := startGateway(t, http.MethodGet, http.NotFound)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	err := gateway.Send(ctx, number, "sign-in-code")

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotRegexp(t, secretPattern, err.Error())
}

func TestNewGatewayRejectsInvalidTemplateWithoutQuotingIt(t *testing.T) {
	for _, template := range []string{
		"http://gateway.invalid/?password=hunter2&to={phone}",
		"gateway.invalid/?password=hunter2&to={phone}&text={message}",
		"http://gateway.invalid:port/?password=hunter2&to={phone}&text={message}",
	} {
		_, err := sms.NewGateway(template, http.MethodGet)

		require.Error(t, err, template)
		assert.NotRegexp(t, secretPattern, err.Error())
	}
}
