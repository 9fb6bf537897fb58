package worker

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	isRunnableSQL = `run_at <= now() AND (lease_expires_at IS NULL OR lease_expires_at <= now())`

	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 10 * time.Minute
)

// runJob leases a due job, runs its handler and stores the outcome. The attempt number is the
// lease's fencing token: after a takeover, the previous holder's writes match no row.
func (w *Worker) runJob(ctx context.Context, renewer *leaseRenewer, jobID uuid.UUID, kind string) error {
	attempt, err := w.leaseJob(ctx, jobID, kind)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("lease job %s: %w", jobID, err)
	}

	leaseCtx, releaseLease := renewer.holdLease(ctx, attempt)
	defer releaseLease()
	handlerErr := callHandler(leaseCtx, w.queues[kind].handler, attempt)

	// The outcome is stored during shutdown too, so finished work is not repeated.
	storeCtx, cancelStore := context.WithTimeout(context.WithoutCancel(ctx), w.leaseDuration)
	defer cancelStore()
	if err := w.storeOutcome(storeCtx, kind, attempt, handlerErr); err != nil {
		return fmt.Errorf("store outcome of job %s: %w", jobID, err)
	}
	return nil
}

// leaseJob returns pgx.ErrNoRows if the job is finished, not due or leased.
func (w *Worker) leaseJob(ctx context.Context, jobID uuid.UUID, kind string) (Attempt, error) {
	leaseQueries := w.queues[kind].leaseQueries
	if err := leaseQueries.Acquire(ctx, 1); err != nil {
		return Attempt{}, err
	}
	defer leaseQueries.Release(1)

	attempt := Attempt{JobID: jobID}
	err := w.pool.QueryRow(ctx, `
		UPDATE jobs SET attempts = attempts + 1, lease_expires_at = now() + $2::interval
		WHERE id = $1 AND `+isRunnableSQL+`
		RETURNING attempts, created_at, payload`,
		jobID, w.leaseDuration).Scan(&attempt.Number, &attempt.CreatedAt, &attempt.payload)
	return attempt, err
}

func callHandler(ctx context.Context, handler Handler, attempt Attempt) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("handler panicked: %v\n%s", recovered, debug.Stack())
		}
	}()
	return handler(ctx, attempt)
}

func (w *Worker) storeOutcome(ctx context.Context, kind string, attempt Attempt, handlerErr error) error {
	logger := w.logger.With("kind", kind, "jobId", attempt.JobID, "attempt", attempt.Number)
	discard, isDiscarded := errors.AsType[*discardError](handlerErr)
	if isDiscarded {
		logger.Error("job discarded", "error", discard.cause)
	}
	if handlerErr == nil || isDiscarded {
		_, err := w.pool.Exec(ctx, `DELETE FROM jobs WHERE id = $1 AND attempts = $2`, attempt.JobID, attempt.Number)
		return err
	}

	delay, cause, attemptCount := getRetryDelay(attempt.Number), handlerErr, attempt.Number
	if retry, hasDelay := errors.AsType[*retryError](handlerErr); hasDelay {
		delay, cause = retry.delay, retry.cause
		if retry.isPostponement {
			attemptCount--
		}
	}
	if cause != nil {
		logger.Warn("job failed", "retryDelay", delay, "error", cause)
	}
	_, err := w.pool.Exec(ctx,
		`UPDATE jobs SET run_at = now() + $3::interval, lease_expires_at = NULL, attempts = $4 WHERE id = $1 AND attempts = $2`,
		attempt.JobID, attempt.Number, delay, attemptCount)
	return err
}

func getRetryDelay(attemptNumber int) time.Duration {
	const maxExponent = 16 // Keeps the shift far from overflow.
	return min(firstRetryDelay<<min(attemptNumber-1, maxExponent), maxRetryDelay)
}
