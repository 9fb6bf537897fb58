package worker

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/testdb"
)

const (
	testKind        = "test.job"
	testConcurrency = 32
	testTimeout     = 30 * time.Second
)

var errHandler = errors.New("handler failure")

func createWorker(t *testing.T, handler Handler) *Worker {
	t.Helper()
	t.Parallel()
	redisOptions, err := redis.ParseURL(testdb.GetRedisURL())
	require.NoError(t, err)
	redisClient := redis.NewClient(redisOptions)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	worker := New(testdb.New(t), redisClient, slog.New(slog.DiscardHandler))
	worker.Handle(testKind, testConcurrency, handler)
	return worker
}

func createSecondInstance(first *Worker) *Worker {
	second := New(first.pool, first.redis, first.logger)
	second.Handle(testKind, testConcurrency, first.queues[testKind].handler)
	return second
}

func startWorker(t *testing.T, worker *Worker) {
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(t, worker.Run(t.Context())) })
	t.Cleanup(running.Wait)
}

func insertJob(t *testing.T, worker *Worker, job Job) Job {
	t.Helper()
	require.NoError(t, Insert(t.Context(), worker.pool, job))
	return job
}

func execute(t *testing.T, worker *Worker, sql string) {
	t.Helper()
	_, err := worker.pool.Exec(t.Context(), sql)
	require.NoError(t, err)
}

func countJobs(t *testing.T, worker *Worker, condition string) (count int) {
	t.Helper()
	assert.NoError(t, worker.pool.QueryRow(t.Context(), "SELECT count(*) FROM jobs WHERE "+condition).Scan(&count))
	return count
}

func recordAttempts(result error) (Handler, chan Attempt) {
	attempts := make(chan Attempt, 100)
	return func(_ context.Context, attempt Attempt) error {
		attempts <- attempt
		return result
	}, attempts
}

func receive[T any](t *testing.T, values <-chan T) (value T) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(testTimeout):
		t.Fatal("timed out waiting for the handler")
	}
	return value
}

func TestRunPassesPayloadToHandler(t *testing.T) {
	handler, attempts := recordAttempts(nil)
	worker := createWorker(t, handler)
	startWorker(t, worker)

	worker.Enqueue(insertJob(t, worker, NewJob(testKind, "plain text")))

	var actual string
	require.NoError(t, receive(t, attempts).DecodePayload(&actual))
	assert.Equal(t, "plain text", actual)
}

func TestRunFindsJobWhoseTaskRedisLost(t *testing.T) {
	handler, attempts := recordAttempts(nil)
	worker := createWorker(t, handler)
	job := insertJob(t, worker, NewJob(testKind, nil))
	queuePrefix, err := worker.prepareDatabase(t.Context())
	require.NoError(t, err)
	require.NoError(t, worker.enqueueTasks(t.Context(), asynq.NewClientFromRedisClient(worker.redis), queuePrefix, []Job{job}))
	queueKeys := worker.redis.Keys(t.Context(), "asynq:{"+queuePrefix+"*").Val()
	require.NoError(t, worker.redis.Del(t.Context(), queueKeys...).Err())

	startWorker(t, worker)

	assert.Equal(t, job.ID, receive(t, attempts).JobID)
}

func TestRunStartsJobThatWasMovedEarlier(t *testing.T) {
	handler, attempts := recordAttempts(nil)
	worker := createWorker(t, handler)
	job := insertJob(t, worker, NewJob(testKind, nil).At(time.Now().Add(time.Hour)))
	require.NoError(t, worker.RunDue(t.Context()))
	require.Empty(t, attempts)
	startWorker(t, worker)

	execute(t, worker, "UPDATE jobs SET run_at = now()")

	assert.Equal(t, job.ID, receive(t, attempts).JobID)
}

func TestRunKeepsBlockedKindFromDelayingAnother(t *testing.T) {
	handler, attempts := recordAttempts(nil)
	worker := createWorker(t, handler)
	worker.Handle("test.slowJob", testConcurrency, func(context.Context, Attempt) error {
		<-t.Context().Done()
		return nil
	})
	for range testConcurrency + 1 {
		worker.Enqueue(insertJob(t, worker, NewJob("test.slowJob", nil)))
	}
	job := insertJob(t, worker, NewJob(testKind, nil))

	startWorker(t, worker)

	assert.Equal(t, job.ID, receive(t, attempts).JobID)
}

func TestQueuePrefixDiffersBetweenDatabases(t *testing.T) {
	first := createWorker(t, nil)
	second := New(testdb.New(t), first.redis, first.logger)

	firstPrefix, firstErr := first.prepareDatabase(t.Context())
	secondPrefix, secondErr := second.prepareDatabase(t.Context())

	require.NoError(t, errors.Join(firstErr, secondErr))
	assert.NotEqual(t, firstPrefix, secondPrefix)
}

func TestAddToBatchIgnoresPendingID(t *testing.T) {
	worker := createWorker(t, nil)
	job, batch := NewJob(testKind, nil), &pgx.Batch{}
	AddToBatch(batch, job, job)

	require.NoError(t, worker.pool.SendBatch(t.Context(), batch).Close())

	assert.Equal(t, 1, countJobs(t, worker, "true"))
}

func TestRunDueStoresOutcome(t *testing.T) {
	for name, testCase := range map[string]struct {
		handler       Handler
		condition     string
		expectedCount int
	}{
		"success deletes the job": {func(context.Context, Attempt) error { return nil }, "true", 0},
		"Discard deletes the job": {func(context.Context, Attempt) error { return Discard(errHandler) }, "true", 0},
		"an error backs off": {
			func(context.Context, Attempt) error { return errHandler }, "run_at >= created_at + '5 s' AND lease_expires_at IS NULL", 1,
		},
		"a panic backs off": {func(context.Context, Attempt) error { panic("fault") }, "run_at >= created_at + '5 s'", 1},
		"RetryAfter sets the delay": {
			func(context.Context, Attempt) error { return RetryAfter(time.Hour, nil) }, "run_at >= created_at + '1 h'", 1,
		},
	} {
		t.Run(name, func(t *testing.T) {
			worker := createWorker(t, testCase.handler)
			insertJob(t, worker, NewJob(testKind, nil))

			require.NoError(t, worker.RunDue(t.Context()))

			assert.Equal(t, testCase.expectedCount, countJobs(t, worker, testCase.condition))
		})
	}
}

func TestRetryDelayDoublesUpToTenMinutes(t *testing.T) {
	for attemptNumber, expected := range map[int]time.Duration{
		1: 5 * time.Second, 2: 10 * time.Second, 7: 320 * time.Second, 8: 10 * time.Minute, 100_000: 10 * time.Minute,
	} {
		assert.Equal(t, expected, getRetryDelay(attemptNumber))
	}
}

func TestConcurrentInstancesRunJobOnce(t *testing.T) {
	handler, attempts := recordAttempts(nil)
	first := createWorker(t, handler)
	const jobCount = 20
	for range jobCount {
		insertJob(t, first, NewJob(testKind, nil))
	}

	var instances sync.WaitGroup
	for range 4 {
		instances.Go(func() { assert.NoError(t, createSecondInstance(first).RunDue(t.Context())) })
	}
	instances.Wait()

	assert.Len(t, attempts, jobCount)
}

func TestExpiredLeaseIsTakenOver(t *testing.T) {
	handler, attempts := recordAttempts(nil)
	worker := createWorker(t, handler)
	insertJob(t, worker, NewJob(testKind, nil))
	execute(t, worker, "UPDATE jobs SET attempts = 1, lease_expires_at = now() + '1 h'")
	require.NoError(t, worker.RunDue(t.Context()))
	require.Empty(t, attempts)

	execute(t, worker, "UPDATE jobs SET lease_expires_at = now()")
	require.NoError(t, worker.RunDue(t.Context()))

	assert.Equal(t, 2, receive(t, attempts).Number)
}

// startBlockedJob returns once a handler runs. The handler succeeds when its context ends.
func startBlockedJob(t *testing.T) (*Worker, <-chan struct{}) {
	t.Helper()
	started, finished := make(chan struct{}), make(chan struct{})
	worker := createWorker(t, func(ctx context.Context, _ Attempt) error {
		close(started)
		<-ctx.Done()
		return nil
	})
	worker.leaseDuration = 5 * time.Second
	insertJob(t, worker, NewJob(testKind, nil))
	go func() {
		defer close(finished)
		assert.NoError(t, worker.RunDue(t.Context()))
	}()
	t.Cleanup(func() { <-finished })
	receive(t, started)
	return worker, finished
}

func TestRunningHandlerRenewsLease(t *testing.T) {
	worker, _ := startBlockedJob(t)

	execute(t, worker, "UPDATE jobs SET lease_expires_at = created_at")

	assert.Eventually(t, func() bool { return countJobs(t, worker, "lease_expires_at > now()") == 1 }, testTimeout, 50*time.Millisecond)
}

func TestTakeoverCancelsPreviousHolderAndIgnoresItsOutcome(t *testing.T) {
	worker, finished := startBlockedJob(t)

	execute(t, worker, "UPDATE jobs SET attempts = 2")

	receive(t, finished)
	assert.Equal(t, 1, countJobs(t, worker, "true"))
}

func TestPeriodicJobRunsOncePerIntervalAcrossInstances(t *testing.T) {
	first := createWorker(t, nil)
	runCount := 0

	for _, worker := range []*Worker{first, createSecondInstance(first)} {
		worker.HandlePeriodic("test.periodic", time.Hour, func(context.Context) error {
			runCount++
			return nil
		})
		_, err := worker.prepareDatabase(t.Context())
		require.NoError(t, err)
		require.NoError(t, worker.RunDue(t.Context()))
	}

	assert.Equal(t, 1, runCount)
	assert.Equal(t, 1, countJobs(t, first, "run_at >= created_at + '1 h'"))
}
