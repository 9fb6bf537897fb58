// Package worker runs background jobs. PostgreSQL holds every pending job; an asynq task only
// tells some instance to look at a row, so losing Redis delays jobs and loses none.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/semaphore"
)

const (
	sweepInterval     = 2 * time.Second
	sweepRowsPerKind  = 500
	queuePollInterval = 200 * time.Millisecond
	enqueueBufferSize = 4096
	leaseDuration     = 15 * time.Second
)

// queue runs the jobs of one kind.
type queue struct {
	handler     Handler
	concurrency int
	// leaseQueries paces the starts of a backlog, which would otherwise put as many queries as
	// concurrency ahead of the API's in the pool.
	leaseQueries *semaphore.Weighted
}

// Worker enqueues and runs jobs. Register every handler before calling Run.
type Worker struct {
	pool          *pgxpool.Pool
	redis         redis.UniversalClient
	logger        *slog.Logger
	queues        map[string]queue
	intervals     map[string]time.Duration
	committedJobs chan Job
	leaseDuration time.Duration
}

// New returns a worker with no handlers. It does no I/O and never closes pool or redisClient.
func New(pool *pgxpool.Pool, redisClient redis.UniversalClient, logger *slog.Logger) *Worker {
	return &Worker{
		pool:          pool,
		redis:         redisClient,
		logger:        logger,
		queues:        map[string]queue{},
		intervals:     map[string]time.Duration{},
		committedJobs: make(chan Job, enqueueBufferSize),
		leaseDuration: leaseDuration,
	}
}

// Handle registers the handler of a job kind, of which this instance runs at most concurrency at
// once. A handler that waits holds no pooled connection, so concurrency can exceed the pool's size.
func (w *Worker) Handle(kind string, concurrency int, handler Handler) {
	maxLeaseQueries := max(int64(w.pool.Config().MaxConns)/4, 1)
	w.queues[kind] = queue{handler: handler, concurrency: concurrency, leaseQueries: semaphore.NewWeighted(maxLeaseQueries)}
}

// HandlePeriodic runs handler once per interval on one of the database's instances.
func (w *Worker) HandlePeriodic(kind string, interval time.Duration, handler func(context.Context) error) {
	w.intervals[kind] = interval
	w.Handle(kind, 1, func(ctx context.Context, _ Attempt) error {
		return RetryAfter(interval, handler(ctx))
	})
}

// Enqueue starts committed jobs that are due without waiting for the sweep. It never blocks
// or fails: the sweep finds any job that it drops.
func (w *Worker) Enqueue(jobs ...Job) {
	for _, job := range jobs {
		if job.RunAt.After(time.Now()) {
			continue
		}
		select {
		case w.committedJobs <- job:
		default:
		}
	}
}

// Run processes jobs until ctx is cancelled, then gives running handlers 8 s to return.
func (w *Worker) Run(ctx context.Context) error {
	queuePrefix, err := w.prepareDatabase(ctx)
	if err != nil {
		if errors.Is(ctx.Err(), context.Canceled) {
			return nil
		}
		return err
	}

	renewer := startLeaseRenewer(w.pool, w.leaseDuration)
	defer renewer.stop()
	var servers []*asynq.Server
	defer func() {
		var shutdowns sync.WaitGroup
		for _, server := range servers {
			shutdowns.Go(server.Shutdown)
		}
		shutdowns.Wait()
	}()
	for kind, queue := range w.queues {
		server := asynq.NewServerFromRedisClient(w.redis, asynq.Config{
			Concurrency:       queue.concurrency,
			Queues:            map[string]int{getQueueName(queuePrefix, kind): 1},
			TaskCheckInterval: queuePollInterval,
			Logger:            asynqLogger{w.logger},
			LogLevel:          asynq.WarnLevel,
		})
		if err := server.Start(w.createTaskHandler(renewer, kind)); err != nil {
			return fmt.Errorf("start queue of kind %s: %w", kind, err)
		}
		servers = append(servers, server)
	}

	w.feedQueues(ctx, queuePrefix)
	return nil
}

// RunDue runs the jobs that are due now, oldest first, in the calling goroutine and without Redis.
func (w *Worker) RunDue(ctx context.Context) error {
	jobs, err := w.listDueJobs(ctx)
	if err != nil {
		return err
	}
	renewer := startLeaseRenewer(w.pool, w.leaseDuration)
	defer renewer.stop()
	for _, job := range jobs {
		if err := w.runJob(ctx, renewer, job.ID, job.Kind); err != nil {
			return err
		}
	}
	return nil
}

// prepareDatabase inserts the periodic jobs and returns a queue prefix unique to the database.
// The random ID separates PostgreSQL servers, and the name separates copies of one template.
func (w *Worker) prepareDatabase(ctx context.Context) (string, error) {
	for kind := range w.intervals {
		job := Job{ID: uuid.NewSHA1(uuid.Nil, []byte(kind)), Kind: kind}
		if err := Insert(ctx, w.pool, job); err != nil {
			return "", err
		}
	}
	var queuePrefix string
	err := w.pool.QueryRow(ctx, `SELECT current_database() || ':' || id FROM job_queue`).Scan(&queuePrefix)
	if err != nil {
		return "", fmt.Errorf("read job queue ID: %w", err)
	}
	return queuePrefix, nil
}

func getQueueName(queuePrefix, kind string) string {
	return queuePrefix + ":" + kind
}

func (w *Worker) feedQueues(ctx context.Context, queuePrefix string) {
	client := asynq.NewClientFromRedisClient(w.redis)
	sweepTimer := time.NewTimer(0)
	defer sweepTimer.Stop()
	for {
		var jobs []Job
		var err error
		select {
		case <-ctx.Done():
			return
		case job := <-w.committedJobs:
			jobs = []Job{job}
		case <-sweepTimer.C:
			jobs, err = w.listDueJobs(ctx)
			sweepTimer.Reset(sweepInterval)
		}
		if err == nil {
			err = w.enqueueTasks(ctx, client, queuePrefix, jobs)
		}
		if err != nil && ctx.Err() == nil {
			w.logger.Warn("jobs not enqueued; the next sweep retries", "error", err)
		}
	}
}

func (w *Worker) enqueueTasks(ctx context.Context, client *asynq.Client, queuePrefix string, jobs []Job) error {
	for _, job := range jobs {
		// Unique stops each sweep from adding a copy of a waiting task. Its lock expires with
		// the lease, so a killed instance's task does not block the takeover.
		_, err := client.EnqueueContext(ctx, asynq.NewTask(job.Kind, job.ID[:]),
			asynq.Queue(getQueueName(queuePrefix, job.Kind)), asynq.MaxRetry(0), asynq.Unique(w.leaseDuration))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue job %s: %w", job.ID, err)
		}
	}
	return nil
}

// listDueJobs limits rows per kind, so a backlog of one kind cannot hide another.
func (w *Worker) listDueJobs(ctx context.Context) ([]Job, error) {
	rows, _ := w.pool.Query(ctx, `
		SELECT due.id, due.kind
		FROM unnest($1::text[]) AS handled (kind), LATERAL (
			SELECT id, kind, run_at FROM jobs
			WHERE kind = handled.kind AND `+isRunnableSQL+`
			ORDER BY run_at LIMIT $2
		) AS due
		ORDER BY due.run_at`,
		slices.Collect(maps.Keys(w.queues)), sweepRowsPerKind)
	jobs, err := pgx.CollectRows(rows, pgx.RowToStructByNameLax[Job])
	if err != nil {
		return nil, fmt.Errorf("list due jobs: %w", err)
	}
	return jobs, nil
}

// createTaskHandler reports success to asynq whatever happens, because the row decides about retries.
func (w *Worker) createTaskHandler(renewer *leaseRenewer, kind string) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		jobID, err := uuid.FromBytes(task.Payload())
		if err == nil {
			err = w.runJob(ctx, renewer, jobID, kind)
		}
		if err != nil {
			w.logger.Warn("job state not stored; the sweep retries", "kind", kind, "error", err)
		}
		return nil
	}
}
