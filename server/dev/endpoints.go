package main

import (
	"context"
	"encoding/json"
	"net/http"

	"akuhire/server/api"
	"akuhire/server/dev/devapi"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/phone"
	"akuhire/server/internal/transport"
)

// newHandler adds the operations of devapi/openapi.yaml, which the methods below implement, to the
// production handler.
func (s *server) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", s.app.Handler)
	strictHandler := devapi.NewStrictHandlerWithOptions(s, nil, devapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: writeError,
	})
	options := devapi.StdHTTPServerOptions{BaseRouter: mux, ErrorHandlerFunc: writeDecodingError}
	return allowAnyOrigin(devapi.HandlerWithOptions(strictHandler, options))
}

func writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, apperror.New(api.ErrorCodeMalformedRequest, "%v", err))
}

func writeError(w http.ResponseWriter, _ *http.Request, err error) {
	status, body := transport.DescribeError(err)
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // This fails only if the client has disconnected.
}

func (s *server) FindLastSms(_ context.Context, request devapi.FindLastSmsRequestObject) (_ devapi.FindLastSmsResponseObject, err error) {
	number := request.Params.Phone
	if number != "" {
		if number, err = phone.ParseMobile("phone", number); err != nil {
			return nil, err
		}
	}
	var response devapi.FindLastSms200JSONResponse
	if message, ok := s.sender.GetLastMessage(number); ok {
		response.Sms = &devapi.Sms{Phone: message.Phone, Code: message.Code, Message: message.Text}
	}
	return response, nil
}

func (s *server) ListLandmarks(context.Context, devapi.ListLandmarksRequestObject) (devapi.ListLandmarksResponseObject, error) {
	return devapi.ListLandmarks200JSONResponse(s.fixtures.landmarks), nil
}

func (s *server) ListTestLogins(context.Context, devapi.ListTestLoginsRequestObject) (devapi.ListTestLoginsResponseObject, error) {
	var response devapi.ListTestLogins200JSONResponse
	for _, login := range testLogins {
		response = append(response, devapi.TestLogin{Phone: login.phone, Description: login.description})
	}
	return response, nil
}

func (s *server) GetSimulatorState(context.Context, devapi.GetSimulatorStateRequestObject) (devapi.GetSimulatorStateResponseObject, error) {
	return devapi.GetSimulatorState200JSONResponse{IsEnabled: s.simulator.isEnabled.Load()}, nil
}

func (s *server) SetSimulatorState(_ context.Context, request devapi.SetSimulatorStateRequestObject) (devapi.SetSimulatorStateResponseObject, error) {
	s.simulator.isEnabled.Store(request.Body.IsEnabled)
	return devapi.SetSimulatorState204Response{}, nil
}

func (s *server) CreateDriver(ctx context.Context, request devapi.CreateDriverRequestObject) (devapi.CreateDriverResponseObject, error) {
	created, err := s.fixtures.createDriverWithNewPhone(ctx, *request.Body)
	return devapi.CreateDriver200JSONResponse(created), err
}

func (s *server) AddCancellations(ctx context.Context, request devapi.AddCancellationsRequestObject) (devapi.AddCancellationsResponseObject, error) {
	return devapi.AddCancellations204Response{}, s.fixtures.addCancellations(ctx, request.ID, *request.Body)
}

func (s *server) AddTripHistory(ctx context.Context, request devapi.AddTripHistoryRequestObject) (devapi.AddTripHistoryResponseObject, error) {
	return devapi.AddTripHistory204Response{}, s.fixtures.addTripHistory(ctx, request.ID, *request.Body)
}

func (s *server) ExpirePresence(ctx context.Context, request devapi.ExpirePresenceRequestObject) (devapi.ExpirePresenceResponseObject, error) {
	return devapi.ExpirePresence204Response{}, s.fixtures.expirePresence(ctx, request.ID)
}

func (s *server) RestoreDriverBackup(ctx context.Context, request devapi.RestoreDriverBackupRequestObject) (devapi.RestoreDriverBackupResponseObject, error) {
	return devapi.RestoreDriverBackup204Response{}, s.fixtures.restoreDriverBackup(ctx, request.ID)
}

func (s *server) AdvanceClock(ctx context.Context, request devapi.AdvanceClockRequestObject) (devapi.AdvanceClockResponseObject, error) {
	return devapi.AdvanceClock204Response{}, s.advanceClock(ctx, *request.Body)
}

func (s *server) BackdateTrip(ctx context.Context, request devapi.BackdateTripRequestObject) (devapi.BackdateTripResponseObject, error) {
	return devapi.BackdateTrip204Response{}, s.fixtures.backdateTrip(ctx, request.ID, *request.Body)
}

func (s *server) SetRequestExpiry(ctx context.Context, request devapi.SetRequestExpiryRequestObject) (devapi.SetRequestExpiryResponseObject, error) {
	return devapi.SetRequestExpiry204Response{}, s.fixtures.setRequestExpiry(ctx, request.ID, *request.Body)
}

func (s *server) ExpireOpenRequests(ctx context.Context, _ devapi.ExpireOpenRequestsRequestObject) (devapi.ExpireOpenRequestsResponseObject, error) {
	return devapi.ExpireOpenRequests204Response{}, s.fixtures.expireOpenRequests(ctx)
}
