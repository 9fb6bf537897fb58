package mail

import (
	"context"
	"errors"

	"layby/internal/worker"
)

// jobConcurrency is per kind and instance. It is low because SMTP servers limit a client's connections.
const jobConcurrency = 8

// HandleJobs registers a job handler that sends mail. A permanent refusal ends the job, and any
// other failure retries it.
func HandleJobs(jobs *worker.Worker, kind string, handler worker.Handler) {
	jobs.Handle(kind, jobConcurrency, func(ctx context.Context, attempt worker.Attempt) error {
		err := handler(ctx, attempt)
		if errors.Is(err, ErrRefused) {
			return worker.Discard(err)
		}
		return err
	})
}
