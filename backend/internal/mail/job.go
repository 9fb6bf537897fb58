package mail

import (
	"context"
	"errors"

	"layby/internal/worker"
)

// HandleJobs registers a job handler that sends mail. A permanent refusal ends the job, and any
// other failure retries it.
func HandleJobs(jobs *worker.Worker, kind string, handler worker.Handler) {
	jobs.Handle(kind, func(ctx context.Context, attempt worker.Attempt) error {
		err := handler(ctx, attempt)
		if errors.Is(err, ErrRefused) {
			return worker.Discard(err)
		}
		return err
	})
}
