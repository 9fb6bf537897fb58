package worker

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Job is pending work. Its row is written in the transaction that causes it.
type Job struct {
	// ID is the idempotency key: inserting the ID of a pending job has no effect.
	ID uuid.UUID
	// Kind selects the handler. Each kind has its own queue and goroutines, so a backlog or a slow
	// endpoint delays no other kind.
	Kind string
	// Payload is stored as JSON.
	Payload any
	// RunAt is the earliest start, compared with PostgreSQL's clock. The zero value means now.
	RunAt time.Time
}

// NewJob returns a job with a random ID that is due at once.
func NewJob(kind string, payload any) Job {
	return Job{ID: uuid.New(), Kind: kind, Payload: payload}
}

// At returns a copy of the job that starts no earlier than runAt.
func (j Job) At(runAt time.Time) Job {
	j.RunAt = runAt
	return j
}

// Executor is the part of pgx.Tx and pgxpool.Pool that Insert needs.
type Executor interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
}

const insertJobSQL = `
	INSERT INTO jobs (id, kind, payload, run_at)
	VALUES ($1, $2, $3, coalesce($4, now()))
	ON CONFLICT (id) DO NOTHING`

// Insert writes the rows of jobs. Call Worker.Enqueue after the transaction commits.
func Insert(ctx context.Context, tx Executor, jobs ...Job) error {
	for _, job := range jobs {
		if _, err := tx.Exec(ctx, insertJobSQL, job.getInsertArguments()...); err != nil {
			return fmt.Errorf("insert job of kind %s: %w", job.Kind, err)
		}
	}
	return nil
}

// AddToBatch is Insert for a pgx.Batch.
func AddToBatch(batch *pgx.Batch, jobs ...Job) {
	for _, job := range jobs {
		batch.Queue(insertJobSQL, job.getInsertArguments()...)
	}
}

func (j Job) getInsertArguments() []any {
	var runAt *time.Time
	if !j.RunAt.IsZero() {
		runAt = &j.RunAt
	}
	return []any{j.ID, j.Kind, jsonValue{j.Payload}, runAt}
}

// jsonValue makes pgx marshal every payload; it would send a bare string as JSON text.
type jsonValue struct{ value any }

func (v jsonValue) MarshalJSON() ([]byte, error) { return json.Marshal(v.value) }

// Attempt is one run of a job.
type Attempt struct {
	JobID uuid.UUID
	// Number is 1 on the first run. A run that a killed process started counts.
	Number    int
	CreatedAt time.Time
	payload   []byte
}

// DecodePayload unmarshals the job's payload into target. Its error discards the job.
func (a Attempt) DecodePayload(target any) error {
	if err := json.Unmarshal(a.payload, target); err != nil {
		return Discard(fmt.Errorf("decode job payload: %w", err))
	}
	return nil
}

// Handler runs a job at least once, so it must be idempotent. A nil result deletes the job.
// An error retries it without limit after 5 s × 2^n, at most 10 minutes, unless the error
// comes from RetryAfter, Postpone or Discard. Errors are logged and must hold no personal data.
type Handler func(ctx context.Context, attempt Attempt) error

// RetryAfter makes the job run again after delay. A nil cause marks a planned repeat, such as
// a poll, and is not logged.
func RetryAfter(delay time.Duration, cause error) error {
	return &retryError{delay: delay, cause: cause}
}

// Postpone makes a job whose work did not start run again after delay, with the same attempt number.
func Postpone(delay time.Duration) error {
	return &retryError{delay: delay, isPostponement: true}
}

// Discard logs cause and deletes the job without a retry.
func Discard(cause error) error {
	return &discardError{cause: cause}
}

type retryError struct {
	delay          time.Duration
	cause          error
	isPostponement bool
}

func (e *retryError) Error() string { return fmt.Sprintf("retry after %s: %v", e.delay, e.cause) }
func (e *retryError) Unwrap() error { return e.cause }

type discardError struct{ cause error }

func (e *discardError) Error() string { return fmt.Sprintf("discard: %v", e.cause) }
func (e *discardError) Unwrap() error { return e.cause }
