package worker

import (
	"context"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/testdb"
)

const pollInterval = 50 * time.Millisecond

func insertJobs(t *testing.T, worker *Worker, jobCount int) {
	t.Helper()
	for range jobCount {
		insertJob(t, worker, NewJob(testKind, nil))
	}
}

func TestRunningJobsAreRenewedInOneTransaction(t *testing.T) {
	worker := createWorker(t, func(context.Context, Attempt) error {
		<-t.Context().Done()
		return nil
	})
	insertJobs(t, worker, testConcurrency)
	startWorker(t, worker)
	require.Eventually(t, func() bool { return countJobs(t, worker, "attempts = 1") == testConcurrency }, testTimeout, pollInterval)

	// now() is the start of a transaction, so only rows of one transaction have equal expiry times.
	const hasLatestExpiry = "lease_expires_at = (SELECT max(lease_expires_at) FROM jobs)"
	assert.Eventually(t, func() bool { return countJobs(t, worker, hasLatestExpiry) == testConcurrency }, testTimeout, pollInterval)
}

func TestStartingBacklogLeavesPooledConnections(t *testing.T) {
	worker := createWorker(t, func(context.Context, Attempt) error { return nil })
	insertJobs(t, worker, testConcurrency)
	queuePrefix, err := worker.prepareDatabase(t.Context())
	require.NoError(t, err)
	// The row locks make each lease query keep its connection.
	tx, err := testdb.Open(t, worker.pool.Config().ConnString()).Begin(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, tx.Rollback(t.Context())) }()
	_, err = tx.Exec(t.Context(), "SELECT FROM jobs FOR UPDATE")
	require.NoError(t, err)

	startWorker(t, worker)

	inspector := asynq.NewInspectorFromRedisClient(worker.redis)
	require.Eventually(t, func() bool {
		info, err := inspector.GetQueueInfo(getQueueName(queuePrefix, testKind))
		return err == nil && info.Active == testConcurrency
	}, testTimeout, pollInterval)
	ctx, cancel := context.WithTimeout(t.Context(), testTimeout)
	defer cancel()
	assert.NoError(t, worker.pool.Ping(ctx))
}

func TestRenewalDoesNotLeaseJobWhoseOutcomeIsStored(t *testing.T) {
	worker := createWorker(t, func(context.Context, Attempt) error { return RetryAfter(0, nil) })
	job := insertJob(t, worker, NewJob(testKind, nil))
	require.NoError(t, worker.RunDue(t.Context()))
	renewer := startLeaseRenewer(worker.pool, leaseDuration)
	defer renewer.stop()

	_, err := renewer.extendRows(t.Context(), []*lease{{jobID: job.ID, attemptNumber: 1}})

	require.NoError(t, err)
	assert.Equal(t, 1, countJobs(t, worker, "lease_expires_at IS NULL"))
}

func TestFailingRenewalCancelsHandler(t *testing.T) {
	worker := createWorker(t, nil)
	renewer := startLeaseRenewer(worker.pool, 100*time.Millisecond)
	defer renewer.stop()
	worker.pool.Close()

	leaseCtx, release := renewer.holdLease(t.Context(), Attempt{Number: 1})
	defer release()

	receive(t, leaseCtx.Done())
}

func TestRenewedLeaseOutlastsItsDuration(t *testing.T) {
	worker, finished := startBlockedJob(t)

	require.Eventually(t, func() bool { return countJobs(t, worker, "lease_expires_at > created_at + '11 s'") == 1 }, testTimeout, pollInterval)

	select {
	case <-finished:
		t.Fatal("handler was cancelled although its lease was renewed")
	default:
	}
}
