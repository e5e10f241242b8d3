package app

import (
	"context"
	"fmt"
	"net"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"akuhire/server/internal/realtime"
)

type metrics struct {
	registry    *prometheus.Registry
	jobFailures *prometheus.CounterVec
}

func newMetrics(pool *pgxpool.Pool, hub *realtime.Hub) *metrics {
	registry := prometheus.NewRegistry()
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "akuhire_connected_sockets", Help: "Authenticated driver sockets."},
		func() float64 { return float64(hub.CountSockets()) },
	)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "akuhire_database_connections_in_use", Help: "Pooled connections in use."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) },
	)
	jobFailures := factory.NewCounterVec(
		prometheus.CounterOpts{Name: "akuhire_job_failures_total", Help: "Failed runs of scheduled jobs."},
		[]string{"name"},
	)
	return &metrics{registry: registry, jobFailures: jobFailures}
}

// serveMetrics serves the metrics of the process and, while it is active, those of its App.
func (p *process) serveMetrics(ctx context.Context) error {
	address, logger := p.dependencies.Config.MetricsAddress, p.dependencies.Logger
	if address == "" {
		return nil
	}
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	logger.Info("serving metrics", "address", listener.Addr().String())

	processRegistry := p.newRegistry()
	return serveHTTP(ctx, listener, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		registries := prometheus.Gatherers{processRegistry}
		if active := p.getActiveApp(); active != nil {
			registries = append(registries, active.metrics.registry)
		}
		promhttp.HandlerFor(registries, promhttp.HandlerOpts{}).ServeHTTP(w, r)
	}), logger)
}

func (p *process) newRegistry() *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	promauto.With(registry).NewGaugeFunc(
		prometheus.GaugeOpts{Name: "akuhire_active", Help: "1 in the active process, and 0 in a standby."},
		func() float64 {
			if p.getActiveApp() == nil {
				return 0
			}
			return 1
		},
	)
	return registry
}
