package mission

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"layby/internal/worker"
)

// Summary is what observers need to know about a mission as it was before a change. An absent user
// is uuid.Nil.
type Summary struct {
	Status      Status
	AssigneeID  uuid.UUID
	OfferedToID uuid.UUID
	// DropOffSendID identifies the latest e-mail of the drop-off, or is uuid.Nil.
	DropOffSendID uuid.UUID

	busyUserID uuid.UUID
	eventCount int
	version    int
}

// Summarize returns the mission's current Summary.
func (m *Mission) Summarize() Summary {
	summary := Summary{Status: m.Status, busyUserID: m.getBusyUserID(), eventCount: len(m.Events), version: m.Version}
	if m.AssigneeID != nil {
		summary.AssigneeID = *m.AssigneeID
	}
	if transfer := m.FindPendingTransfer(); transfer != nil {
		summary.OfferedToID = transfer.ToUserID
	}
	if m.DropOff != nil {
		summary.DropOffSendID = m.DropOff.SendID
	}
	return summary
}

// Change is one attempt at writing one mission. After a conflict the store discards it, with all
// that was queued on it, and starts a new one from a fresh read.
type Change struct {
	// Mission is edited in place. Under Store.Write it is nil until created.
	Mission *Mission
	// Previous is the zero value for a new mission.
	Previous Summary
	// Now is the server's time.
	Now time.Time
	// HasWebhook is true if the company had a webhook URL when the mission was read.
	HasWebhook bool

	companyID    uuid.UUID
	missionID    uuid.UUID
	storedRecord []byte
	statements   pgx.Batch
	jobs         []worker.Job
	actions      []func(context.Context)
}

// Queue adds a statement to the write's transaction. It runs after the mission's row is written and,
// if the mission changed, under the company's lock. An error from it aborts the whole write.
func (c *Change) Queue(sql string, arguments ...any) *pgx.QueuedQuery {
	return c.statements.Queue(sql, arguments...)
}

// AddJobs stores background jobs in the write's transaction, and starts them after the commit.
func (c *Change) AddJobs(jobs ...worker.Job) {
	worker.AddToBatch(&c.statements, jobs...)
	c.jobs = append(c.jobs, jobs...)
}

// AfterCommit runs action once the write has committed, before the store returns. A crash can skip
// it, so work that must happen belongs in AddJobs.
func (c *Change) AfterCommit(action func(ctx context.Context)) {
	c.actions = append(c.actions, action)
}

// ListNewEvents returns the events that this change appended.
func (c *Change) ListNewEvents() []Event {
	return c.Mission.Events[c.Previous.eventCount:]
}

// Observer sees each change that modifies a mission, just before it is written. It may call Queue,
// AddJobs and AfterCommit, and must not edit the mission. ChangeSequence is set only by the commit.
type Observer func(change *Change)
