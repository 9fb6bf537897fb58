package metrics

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"layby/internal/missionmail"
)

const queueQueryTimeout = 3 * time.Second

var (
	queuedJobs = prometheus.NewDesc("layby_queued_jobs",
		"Background jobs that are scheduled, running or waiting for a retry, on all instances.", []string{"kind"}, nil)
	unsentDocumentAge = prometheus.NewDesc("layby_oldest_unsent_document_age_seconds",
		"Age of the oldest document e-mail that is still to be sent, or 0 without one.", nil, nil)
)

// queueCollector reads the jobs table, which unlike Redis holds all pending work.
type queueCollector struct {
	pool *pgxpool.Pool
}

func (queueCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- queuedJobs
	descriptions <- unsentDocumentAge
}

func (c queueCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), queueQueryTimeout)
	defer cancel()

	var kind string
	var jobCount, ageSeconds, documentAgeSeconds float64
	rows, _ := c.pool.Query(ctx, `SELECT kind, count(*), extract(epoch FROM now() - min(created_at)) FROM jobs GROUP BY kind`)
	_, err := pgx.ForEachRow(rows, []any{&kind, &jobCount, &ageSeconds}, func() error {
		metrics <- prometheus.MustNewConstMetric(queuedJobs, prometheus.GaugeValue, jobCount, kind)
		if kind == missionmail.DocumentJobKind {
			documentAgeSeconds = ageSeconds
		}
		return nil
	})
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(queuedJobs, fmt.Errorf("count jobs: %w", err))
		return
	}
	metrics <- prometheus.MustNewConstMetric(unsentDocumentAge, prometheus.GaugeValue, documentAgeSeconds)
}
