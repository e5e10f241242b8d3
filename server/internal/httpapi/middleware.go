package httpapi

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/transport"
)

// requestState is shared by the middleware and the handler of one request.
type requestState struct {
	clientAddress string
	appVersion    string
	// driverID is uuid.Nil unless the request carries a driver's token.
	driverID uuid.UUID
	// uploadBytes is the size of a multipart body.
	uploadBytes int64
	err         error
}

type requestStateKey struct{}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

func getDriverID(ctx context.Context) uuid.UUID {
	return getRequestState(ctx).driverID
}

type fallibleHandler func(http.ResponseWriter, *http.Request) error

func (handle fallibleHandler) serveWithRecovery(w http.ResponseWriter, r *http.Request) (err error) {
	defer transport.RecoverPanic(&err)
	return handle(w, r)
}

// observeRequest assigns the request ID, answers the error or panic of next and logs the request.
func (s *server) observeRequest(next fallibleHandler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		requestID := rand.Text()
		w.Header().Set("X-Request-Id", requestID)
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		state := &requestState{clientAddress: getClientAddress(r, s.TrustedProxies), appVersion: r.Header.Get("X-App-Version")}
		r = r.WithContext(context.WithValue(r.Context(), requestStateKey{}, state))

		result := httpsnoop.CaptureMetricsFn(w, func(w http.ResponseWriter) {
			if err := next.serveWithRecovery(w, r); err != nil {
				writeError(w, r, err)
			}
		})
		s.Observer.RecordCall(r.Context(), transport.Call{
			RequestID: requestID,
			Operation: r.Pattern,
			DriverID:  state.driverID,
			Status:    result.Code,
			Duration:  result.Duration,
			Err:       state.err,
		})
	}
}

// guardOperation enforces the security and the schemas of operation, which the generated code does not.
func (s *server) guardOperation(operation *openapi3.Operation, next http.HandlerFunc) fallibleHandler {
	timeout := transport.CallTimeout
	isUpload := getBodySchema(operation, multipartMediaType) != nil
	if isUpload {
		timeout = transport.UploadTimeout
	}
	return func(w http.ResponseWriter, r *http.Request) error {
		// A client that disconnects must not interrupt a commit, whose events would then be lost.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(r.Context()), timeout)
		defer cancel()
		r = r.WithContext(ctx)

		if err := s.authorizeRequest(operation, r); err != nil {
			return err
		}
		if err := validateParameters(operation, r); err != nil {
			return err
		}
		if isUpload {
			return s.serveSpooledUpload(w, r, next)
		}
		if err := validateBody(operation, w, r); err != nil {
			return err
		}
		next(w, r)
		return nil
	}
}

func writeError(w http.ResponseWriter, r *http.Request, err error) {
	getRequestState(r.Context()).err = err
	writeErrorResponse(w, err)
}

func writeErrorResponse(w http.ResponseWriter, err error) {
	status, body := transport.DescribeError(err)
	if body.RetryAfterSeconds != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*body.RetryAfterSeconds))
	}
	w.Header().Set("Content-Type", jsonMediaType)
	w.WriteHeader(status)
	// The write fails only if the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}

// writeDecodingError replaces the generated code's messages, which name Go types.
func writeDecodingError(w http.ResponseWriter, r *http.Request, _ error) {
	writeError(w, r, apperror.New(api.ErrorCodeMalformedRequest, "a parameter or the Content-Type does not fit the operation"))
}
