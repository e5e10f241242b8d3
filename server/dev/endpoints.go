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

// endpoints serves /dev/, without authentication, to the simulator panel and end-to-end tests.
type endpoints struct {
	fixtures  *fixtures
	sender    *FakeSender
	simulator *passengerSimulator
}

type simulatorState struct {
	IsEnabled bool `json:"isEnabled"`
}

// newHandler returns the /dev/ endpoints in front of the production handler.
func (e *endpoints) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", e.fixtures.Handler)
	mux.Handle("GET /dev/sms", jsonHandler(e.getLastSMS))
	mux.Handle("GET /dev/landmarks", newConstantHandler("landmarks", e.fixtures.landmarks))
	mux.Handle("GET /dev/test-logins", newConstantHandler("testLogins", testLogins))
	mux.Handle("GET /dev/passenger-simulator", jsonHandler(e.getSimulatorState))
	mux.Handle("PUT /dev/passenger-simulator", jsonHandler(e.setSimulatorState))
	mux.Handle("POST /dev/drivers", jsonHandler(e.createDriver))
	mux.Handle("POST /dev/drivers/{id}/cancellations", newFixtureHandler(e.fixtures.addCancellations))
	mux.Handle("POST /dev/drivers/{id}/trips", newFixtureHandler(e.fixtures.addTripHistory))
	mux.Handle("POST /dev/drivers/{id}/presence-timeout", newFixtureHandler(e.fixtures.expirePresence))
	mux.Handle("POST /dev/trips/{id}/backdate", newFixtureHandler(e.fixtures.backdateTrip))
	mux.Handle("POST /dev/requests/{id}/expiry", newFixtureHandler(e.fixtures.setRequestExpiry))
	return mux
}

func (e *endpoints) getLastSMS(r *http.Request) (_ any, err error) {
	number := r.URL.Query().Get("phone")
	if number != "" {
		if number, err = phone.ParseMobile("phone", number); err != nil {
			return nil, err
		}
	}
	message, ok := e.sender.GetLastMessage(number)
	if !ok {
		return nil, apperror.New(api.ErrorCodeNotFound, "no SMS has been sent")
	}
	return message, nil
}

func (e *endpoints) getSimulatorState(*http.Request) (any, error) {
	return simulatorState{IsEnabled: e.simulator.isEnabled.Load()}, nil
}

func (e *endpoints) setSimulatorState(r *http.Request) (any, error) {
	state, err := decodeBody[simulatorState](r)
	if err != nil {
		return nil, err
	}
	e.simulator.isEnabled.Store(state.IsEnabled)
	return state, nil
}

func (e *endpoints) createDriver(r *http.Request) (any, error) {
	options, err := decodeBody[driverOptions](r)
	if err != nil {
		return nil, err
	}
	return e.fixtures.createDriverWithNewPhone(r.Context(), options)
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
