package worker

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// lease is the right to run one attempt of a job.
type lease struct {
	jobID         uuid.UUID
	attemptNumber int
	// cancelTimer cancels the handler before another instance can take the job over.
	cancelTimer *time.Timer
}

// leaseRenewer renews all leases in one statement, so that thousands of waiting handlers cost one
// pooled connection.
type leaseRenewer struct {
	pool          *pgxpool.Pool
	leaseDuration time.Duration
	stopSignal    chan struct{}
	goroutine     sync.WaitGroup

	mutex  sync.Mutex
	leases map[*lease]struct{}
}

func startLeaseRenewer(pool *pgxpool.Pool, leaseDuration time.Duration) *leaseRenewer {
	renewer := &leaseRenewer{pool: pool, leaseDuration: leaseDuration, stopSignal: make(chan struct{}), leases: map[*lease]struct{}{}}
	renewer.goroutine.Go(renewer.runUntilStopped)
	return renewer
}

func (r *leaseRenewer) stop() {
	close(r.stopSignal)
	r.goroutine.Wait()
}

// holdLease renews the attempt's lease until release is called. leaseCtx ends if the lease is lost.
func (r *leaseRenewer) holdLease(ctx context.Context, attempt Attempt) (leaseCtx context.Context, release func()) {
	leaseCtx, cancel := context.WithCancel(ctx)
	held := &lease{jobID: attempt.JobID, attemptNumber: attempt.Number, cancelTimer: time.AfterFunc(r.getCancelDelay(), cancel)}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.leases[held] = struct{}{}

	return leaseCtx, func() {
		cancel()
		held.cancelTimer.Stop()
		r.mutex.Lock()
		defer r.mutex.Unlock()
		delete(r.leases, held)
	}
}

// getCancelDelay leaves a handler a third of the lease to return.
func (r *leaseRenewer) getCancelDelay() time.Duration {
	return r.leaseDuration * 2 / 3
}

func (r *leaseRenewer) runUntilStopped() {
	interval := r.leaseDuration / 5
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		select {
		case <-r.stopSignal:
			return
		case <-ticker.C:
			r.renewLeases(interval)
		}
	}
}

// renewLeases changes no timer if the statement fails, so repeated failures cancel the handlers.
func (r *leaseRenewer) renewLeases(timeout time.Duration) {
	leases := r.listLeases()
	if len(leases) == 0 {
		return
	}
	cancelAt := time.Now().Add(r.getCancelDelay())
	ctx, cancel := context.WithTimeout(context.Background(), timeout)
	defer cancel()
	renewedAttemptNumbers, err := r.extendRows(ctx, leases)
	if err != nil {
		return
	}
	for _, held := range leases {
		if renewedAttemptNumbers[held.jobID] == held.attemptNumber {
			held.cancelTimer.Reset(time.Until(cancelAt))
		} else {
			held.cancelTimer.Reset(0)
		}
	}
}

func (r *leaseRenewer) listLeases() []*lease {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(maps.Keys(r.leases))
}

// extendRows returns the attempt number of each job whose lease it extended.
func (r *leaseRenewer) extendRows(ctx context.Context, leases []*lease) (map[uuid.UUID]int, error) {
	jobIDs, attemptNumbers := make([]uuid.UUID, len(leases)), make([]int, len(leases))
	for index, held := range leases {
		jobIDs[index], attemptNumbers[index] = held.jobID, held.attemptNumber
	}
	// lease_expires_at is NULL if the handler's outcome was stored after listLeases.
	rows, _ := r.pool.Query(ctx, `
		UPDATE jobs SET lease_expires_at = now() + $3::interval
		FROM unnest($1::uuid[], $2::integer[]) AS held (id, attempts)
		WHERE jobs.id = held.id AND jobs.attempts = held.attempts AND lease_expires_at IS NOT NULL
		RETURNING jobs.id, jobs.attempts`,
		jobIDs, attemptNumbers, r.leaseDuration)

	renewedAttemptNumbers := map[uuid.UUID]int{}
	var row lease
	_, err := pgx.ForEachRow(rows, []any{&row.jobID, &row.attemptNumber}, func() error {
		renewedAttemptNumbers[row.jobID] = row.attemptNumber
		return nil
	})
	return renewedAttemptNumbers, err
}
