// Package httpapi serves the operations of api/openapi.yaml.
package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"
	"golang.org/x/sync/semaphore"

	"akuhire/server/api"
	"akuhire/server/internal/account"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/dispatch"
	"akuhire/server/internal/earnings"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/settings"
	"akuhire/server/internal/sos"
	"akuhire/server/internal/transport"
)

// Services holds the services that the handlers call.
type Services struct {
	Auth     *auth.Service
	Account  *account.Service
	Dispatch *dispatch.Service
	Earnings *earnings.Service
	Routing  *routing.Service
	Settings *settings.Service
	SOS      *sos.Service
}

// Dependencies holds everything that NewHandler needs.
type Dependencies struct {
	Services
	// SocketHandler is mounted at /socket.io/.
	SocketHandler   http.Handler
	Pool            *pgxpool.Pool
	Clock           clock.Clock
	Logger          *slog.Logger
	Observer        *transport.Observer
	RateLimits      ratelimit.Limits
	PhotoDirectory  string
	TrustedProxies  []netip.Prefix
	OperatorAPIKey  string
	PassengerAPIKey string
}

// server implements api.StrictServerInterface. The generated code ignores a handler's response if
// the handler returns an error.
type server struct {
	Dependencies
	addressLimiter     *ratelimit.Limiter[string]
	driverLimiter      *ratelimit.Limiter[uuid.UUID]
	uploadLimiter      *ratelimit.Limiter[uuid.UUID]
	diagnosticsLimiter *ratelimit.Limiter[uuid.UUID]

	formParsers *semaphore.Weighted
	health      healthCache
}

// NewHandler returns the handler of the public address.
func NewHandler(dependencies Dependencies) http.Handler {
	limits := dependencies.RateLimits
	s := &server{
		Dependencies:       dependencies,
		addressLimiter:     ratelimit.NewLimiter[string](limits.Address, dependencies.Clock),
		driverLimiter:      ratelimit.NewLimiter[uuid.UUID](limits.Driver, dependencies.Clock),
		uploadLimiter:      ratelimit.NewLimiter[uuid.UUID](limits.Upload, dependencies.Clock),
		diagnosticsLimiter: ratelimit.NewLimiter[uuid.UUID](limits.Diagnostics, dependencies.Clock),

		formParsers: semaphore.NewWeighted(maxFormParserCount),
	}

	mux := http.NewServeMux()
	mux.Handle("/", s.observeRequest(rejectUnknownRoute))
	mux.HandleFunc("/socket.io/", s.serveSocket)
	strictHandler := api.NewStrictHandlerWithOptions(s, []api.StrictMiddlewareFunc{newOperatorReadLimiter()}, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: writeError,
	})
	return api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       guardedMux{ServeMux: mux, server: s},
		ErrorHandlerFunc: writeDecodingError,
	})
}

// guardedMux wraps each route that the generated code registers. The generated middleware option
// runs only after the parameters are decoded, which is too late for authentication.
type guardedMux struct {
	*http.ServeMux
	server *server
}

func (m guardedMux) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	operation := transport.GetSpec().Paths.Value(path).GetOperation(method)
	m.Handle(pattern, gzhttp.GzipHandler(dropEmptyParameters(m.server.observeRequest(m.server.guardOperation(operation, handler)))))
}

func rejectUnknownRoute(http.ResponseWriter, *http.Request) error {
	return apperror.New(api.ErrorCodeNotFound, "no operation has this method and path")
}

// serveSocket limits handshakes. A request with a session ID belongs to an existing connection.
func (s *server) serveSocket(w http.ResponseWriter, r *http.Request) {
	if r.URL.Query().Get("sid") == "" {
		if err := s.addressLimiter.TakeToken(getClientAddress(r, s.TrustedProxies)); err != nil {
			s.observeRequest(func(http.ResponseWriter, *http.Request) error { return err })(w, r)
			return
		}
	}
	s.SocketHandler.ServeHTTP(w, r)
}
