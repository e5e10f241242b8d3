package main

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/phone"
	"akuhire/server/internal/transport"
)

type simulatorState struct {
	IsEnabled bool `json:"isEnabled"`
}

// newHandler adds the /dev/ endpoints, for the simulator panel and the end-to-end tests, to the
// production handler. They need no authentication.
func (s *server) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", s.app.Handler)
	mux.Handle("GET /dev/sms", jsonHandler(s.getLastSMS))
	mux.Handle("GET /dev/landmarks", newConstantHandler("landmarks", s.fixtures.landmarks))
	mux.Handle("GET /dev/test-logins", newConstantHandler("testLogins", testLogins))
	mux.Handle("GET /dev/passenger-simulator", jsonHandler(s.getSimulatorState))
	mux.Handle("PUT /dev/passenger-simulator", jsonHandler(s.setSimulatorState))
	mux.Handle("POST /dev/drivers", jsonHandler(s.createDriver))
	mux.Handle("POST /dev/drivers/{id}/cancellations", newFixtureHandler(s.fixtures.addCancellations))
	mux.Handle("POST /dev/drivers/{id}/trips", newFixtureHandler(s.fixtures.addTripHistory))
	mux.Handle("POST /dev/drivers/{id}/presence-timeout", newFixtureHandler(s.fixtures.expirePresence))
	mux.Handle("POST /dev/trips/{id}/backdate", newFixtureHandler(s.fixtures.backdateTrip))
	mux.Handle("POST /dev/requests/{id}/expiry", newFixtureHandler(s.fixtures.setRequestExpiry))
	return allowAnyOrigin(mux)
}

func (s *server) getLastSMS(r *http.Request) (_ any, err error) {
	number := r.URL.Query().Get("phone")
	if number != "" {
		if number, err = phone.ParseMobile("phone", number); err != nil {
			return nil, err
		}
	}
	message, ok := s.sender.GetLastMessage(number)
	if !ok {
		return nil, nil // The panel polls this, and a browser logs every 404 as an error.
	}
	return message, nil
}

func (s *server) getSimulatorState(*http.Request) (any, error) {
	return simulatorState{IsEnabled: s.simulator.isEnabled.Load()}, nil
}

func (s *server) setSimulatorState(r *http.Request) (any, error) {
	state, err := decodeBody[simulatorState](r)
	if err != nil {
		return nil, err
	}
	s.simulator.isEnabled.Store(state.IsEnabled)
	return state, nil
}

func (s *server) createDriver(r *http.Request) (any, error) {
	options, err := decodeBody[driverOptions](r)
	if err != nil {
		return nil, err
	}
	return s.fixtures.createDriverWithNewPhone(r.Context(), options)
}

// jsonHandler answers with the returned value as JSON, or with 204 if it is nil.
type jsonHandler func(*http.Request) (any, error)

func (h jsonHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	status := http.StatusOK
	body, err := h(r)
	if err != nil {
		status, body = transport.DescribeError(err)
	}
	if body == nil {
		w.WriteHeader(http.StatusNoContent)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // This fails only if the client has disconnected.
}

func newConstantHandler(key string, value any) jsonHandler {
	return func(*http.Request) (any, error) { return map[string]any{key: value}, nil }
}

func newFixtureHandler[Options any](apply func(context.Context, uuid.UUID, Options) error) jsonHandler {
	return func(r *http.Request) (any, error) {
		id, err := uuid.Parse(r.PathValue("id"))
		if err != nil {
			return nil, apperror.NewForField(api.ErrorCodeMalformedRequest, "id", "id must be a UUID")
		}
		options, err := decodeBody[Options](r)
		if err != nil {
			return nil, err
		}
		return nil, apply(r.Context(), id, options)
	}
}

// decodeBody returns the zero value for an empty body.
func decodeBody[Body any](r *http.Request) (Body, error) {
	var body Body
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil && !errors.Is(err, io.EOF) {
		return body, apperror.New(api.ErrorCodeMalformedRequest, "body is invalid: %v", err)
	}
	return body, nil
}
