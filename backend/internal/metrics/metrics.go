// Package metrics exposes an instance's Prometheus metrics and Go profiles.
package metrics

import (
	"log/slog"
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

var durationBuckets = []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 60}

// Registry holds the metrics of one instance.
type Registry struct {
	// Handler has no authentication, so it must never be served on the public address.
	Handler http.Handler

	requestDurations *prometheus.HistogramVec
}

// NewRegistry returns a registry that reads pool and calls countSockets at each scrape.
func NewRegistry(pool *pgxpool.Pool, countSockets func() int, logger *slog.Logger) *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		queueCollector{pool: pool},
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "layby_open_sockets", Help: "Open WebSocket connections of this instance.",
	}, func() float64 { return float64(countSockets()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "layby_database_wait_seconds_total", Help: "Time spent waiting for a free PostgreSQL connection.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	requestDurations := factory.NewHistogramVec(prometheus.HistogramOpts{
		Name: "layby_request_duration_seconds", Help: "Duration of API requests.", Buckets: durationBuckets,
	}, []string{"method", "route", "status"})

	mux := http.NewServeMux()
	// The other metrics matter most while PostgreSQL is down, so a failed collector is only logged.
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{
		ErrorHandling: promhttp.ContinueOnError,
		ErrorLog:      slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return &Registry{Handler: mux, requestDurations: requestDurations}
}

// ObserveRequest records a request. route is the matched pattern, or empty when none matched.
func (r *Registry) ObserveRequest(method, route string, status int, duration time.Duration) {
	if route == "" {
		// The client chooses the method, and each label value would stay in memory.
		method = ""
	}
	r.requestDurations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}
