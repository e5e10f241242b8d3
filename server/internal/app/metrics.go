package app

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"akuhire/server/internal/realtime"
)

type metrics struct {
	registry    *prometheus.Registry
	jobFailures *prometheus.CounterVec
}

func newMetrics(pool *pgxpool.Pool, hub *realtime.Hub) *metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))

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
