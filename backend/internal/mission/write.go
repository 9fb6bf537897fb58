package mission

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"layby/internal/postgres"
	"layby/internal/problem"
)

const (
	// Each conflict means that another write succeeded, so this bounds concurrent writers of one mission.
	maxWriteAttempts   = 100
	commitTimeout      = 15 * time.Second
	afterCommitTimeout = 2 * time.Second
)

// Update is Write for a mission that must exist.
func (s *Store) Update(ctx context.Context, companyID, missionID uuid.UUID, apply func(*Change) error) (*Mission, error) {
	return s.Write(ctx, companyID, missionID, func(change *Change) error {
		if change.Mission == nil {
			return ErrNotFound
		}
		return apply(change)
	})
}

// Write is the only path that stores a mission. It reads the mission without a lock, lets apply
// edit it, and commits the result with all queued statements in one batch. If the mission changed
// in between, it starts again, so apply must have no effect outside its Change.
//
// An error from apply writes nothing. If apply leaves the mission as it was, only the queued
// statements run and no observer is called. The result is nil if the mission still does not exist.
func (s *Store) Write(ctx context.Context, companyID, missionID uuid.UUID, apply func(*Change) error) (*Mission, error) {
	for range maxWriteAttempts {
		change, err := s.beginChange(ctx, companyID, missionID)
		if err != nil {
			return nil, err
		}
		if err := apply(change); err != nil {
			return nil, err
		}
		err = s.commitChange(change)
		if postgres.IsConflict(err) {
			continue
		}
		if err != nil {
			return nil, fmt.Errorf("write mission %s: %w", missionID, err)
		}
		s.jobs.Enqueue(change.jobs...)
		change.runActions()
		return change.Mission, nil
	}
	return nil, problem.New(problem.ServiceUnavailable, "the write conflicted %d times", maxWriteAttempts)
}

func (s *Store) beginChange(ctx context.Context, companyID, missionID uuid.UUID) (*Change, error) {
	change := &Change{Now: s.now(), companyID: companyID, missionID: missionID}
	var row missionRow
	err := s.pool.QueryRow(ctx, `
		SELECT `+missionColumns+`, webhook_url IS NOT NULL
		FROM companies LEFT JOIN missions ON company_id = $1 AND missions.id = $2
		WHERE companies.id = $1`, companyID, missionID).Scan(append(row.listTargets(), &change.HasWebhook)...)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, fmt.Errorf("read mission: %w", err)
	}
	if row.record != nil {
		if change.Mission, err = row.decode(); err != nil {
			return nil, err
		}
		change.Previous, change.storedRecord = change.Mission.Summarize(), row.record
	}
	return change, nil
}

func (s *Store) commitChange(change *Change) error {
	isModified, err := change.isModified()
	if err != nil {
		return err
	}
	var batch pgx.Batch
	if isModified {
		change.Mission.UpdatedAt = change.Now
		if err := queueMissionWrite(&batch, change); err != nil {
			return err
		}
		queueAvailabilityChange(&batch, change.Previous.busyUserID, change.Mission.getBusyUserID())
		for _, observe := range s.observers {
			observe(change)
		}
	}
	batch.QueuedQueries = append(batch.QueuedQueries, change.statements.QueuedQueries...)
	if batch.Len() == 0 {
		return nil
	}

	// A batch is one implicit transaction. It ignores the caller's context, because a disconnecting
	// client would otherwise leave a commit whose after-commit actions never run.
	ctx, cancel := context.WithTimeout(context.Background(), commitTimeout)
	defer cancel()
	return s.pool.SendBatch(ctx, &batch).Close()
}

func (c *Change) isModified() (bool, error) {
	if c.Mission == nil || c.storedRecord == nil {
		return c.Mission != nil, nil
	}
	// Most changes raise the version, which saves encoding the mission for the comparison.
	if c.Mission.Version != c.Previous.version {
		return true, nil
	}
	record, err := json.Marshal(c.Mission)
	if err != nil {
		return false, fmt.Errorf("encode mission: %w", err)
	}
	return !bytes.Equal(record, c.storedRecord), nil
}

func (c *Change) runActions() {
	ctx, cancel := context.WithTimeout(context.Background(), afterCommitTimeout)
	defer cancel()
	for _, action := range c.actions {
		action(ctx)
	}
}

func queueMissionWrite(batch *pgx.Batch, change *Change) error {
	m := change.Mission
	var expectedSequence *int64
	if change.storedRecord != nil {
		expectedSequence = new(m.ChangeSequence)
	}
	m.ChangeSequence = 0
	record, err := json.Marshal(m)
	if err != nil {
		return fmt.Errorf("encode mission: %w", err)
	}

	// The sequence is known only under the lock, so SQL writes the start of the JSON object.
	recordTail := record[len("{"):]
	summary := m.Summarize()
	batch.Queue(`
		INSERT INTO missions (company_id, id, change_sequence, reference, source, status, assignee_id, offered_to_id,
			busy_user_id, holder_ids, viewer_ids, closed_at, field_versions, record)
		SELECT $1, $2, next_sequence, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13,
			'{"changeSequence":' || next_sequence || ',' || $14::text
		FROM advance_change_sequence($1, $2, $3) AS next_sequence
		ON CONFLICT (company_id, id) DO UPDATE SET
			change_sequence = excluded.change_sequence, status = excluded.status, assignee_id = excluded.assignee_id,
			offered_to_id = excluded.offered_to_id, busy_user_id = excluded.busy_user_id, holder_ids = excluded.holder_ids,
			viewer_ids = excluded.viewer_ids, closed_at = excluded.closed_at, field_versions = excluded.field_versions,
			record = excluded.record
		RETURNING change_sequence`,
		m.CompanyID, m.ID, expectedSequence, m.Reference, m.Source, m.Status, toNullUUID(summary.AssigneeID),
		toNullUUID(summary.OfferedToID), toNullUUID(summary.busyUserID), m.holderIDs, m.listViewerIDs(),
		m.ClosedAt, m.fieldVersions, recordTail,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&m.ChangeSequence) })
	return nil
}

// queueAvailabilityChange runs under the company's lock, so it sees every other mission's last write.
func queueAvailabilityChange(batch *pgx.Batch, previousUserID, userID uuid.UUID) {
	if previousUserID == userID {
		return
	}
	if previousUserID != uuid.Nil {
		batch.Queue(`
			UPDATE users SET availability = 'available'
			WHERE id = $1 AND availability = 'busy' AND NOT EXISTS (SELECT FROM missions WHERE busy_user_id = $1)`,
			previousUserID)
	}
	if userID != uuid.Nil {
		batch.Queue(`UPDATE users SET availability = 'busy' WHERE id = $1 AND availability = 'available'`, userID)
	}
}

func toNullUUID(id uuid.UUID) uuid.NullUUID {
	return uuid.NullUUID{UUID: id, Valid: id != uuid.Nil}
}
