package transport

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"akuhire/server/internal/apperror"
)

// periodicOperations would fill the log, so their successes are logged at debug level.
var periodicOperations = []string{"POST /pings", "socket ping", "GET /healthz", "GET /reachability"}

// Call describes one finished HTTP request or socket event.
type Call struct {
	RequestID string
	// Operation is a route pattern or an event name. It is never a URL, which can hold a position.
	Operation string
	// DriverID is uuid.Nil unless a driver made the call.
	DriverID uuid.UUID
	Status   int
	Duration time.Duration
	Err      error
}

// Observer writes the log line and the metric of each call.
type Observer struct {
	logger    *slog.Logger
	durations *prometheus.HistogramVec
}

// NewObserver registers the call histogram with registerer.
func NewObserver(logger *slog.Logger, registerer prometheus.Registerer) *Observer {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "akuhire_call_duration_seconds",
		Help:    "Duration of HTTP requests and socket events.",
		Buckets: []float64{0.001, 0.005, 0.025, 0.1, 0.25, 1, 5},
	}, []string{"operation", "status"})
	return &Observer{logger: logger, durations: durations}
}

// RecordCall logs and counts call.
func (o *Observer) RecordCall(ctx context.Context, call Call) {
	o.durations.WithLabelValues(call.Operation, strconv.Itoa(call.Status)).Observe(call.Duration.Seconds())

	attributes := []slog.Attr{
		slog.String("request_id", call.RequestID),
		slog.String("operation", call.Operation),
		slog.Int("status", call.Status),
		slog.Int64("duration_ms", call.Duration.Milliseconds()),
	}
	if call.DriverID != uuid.Nil {
		attributes = append(attributes, slog.String("driver_id", call.DriverID.String()))
	}
	level := slog.LevelInfo
	switch {
	case call.Status >= http.StatusInternalServerError:
		level = slog.LevelError
		attributes = append(attributes, slog.Any("error", call.Err))
	case call.Err != nil:
		// An error's message can quote the input, so only its code is logged.
		attributes = append(attributes, slog.String("error_code", string(apperror.GetCode(call.Err))))
	case slices.Contains(periodicOperations, call.Operation):
		level = slog.LevelDebug
	}
	o.logger.LogAttrs(ctx, level, "call", attributes...)
}
