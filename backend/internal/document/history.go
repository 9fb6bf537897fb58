package document

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

const maxSendsPerHour = 120

// findReplay returns the document of an earlier send with the request's sendId. A former holder does
// not learn the addresses of later sends from it.
func (s *Sender) findReplay(ctx context.Context, account *company.Account, owner *mission.Mission, request Request) (*mission.Document, bool, error) {
	var missionID, documentID uuid.UUID
	err := s.pool.QueryRow(ctx, `SELECT mission_id, document_id FROM document_sends WHERE company_id = $1 AND id = $2`,
		owner.CompanyID, request.SendID).Scan(&missionID, &documentID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, false, nil
	}
	if err != nil {
		return nil, false, fmt.Errorf("read document send: %w", err)
	}
	if missionID != owner.ID {
		return nil, false, problem.NewInvalidField("sendId", "was already used for another mission")
	}
	// The send may have committed after owner was read.
	current, err := s.missions.Get(ctx, owner.CompanyID, owner.ID)
	if err != nil {
		return nil, false, err
	}
	document := current.FindDocument(documentID)
	if *document.SendID != request.SendID && !current.IsVisibleTo(account) {
		document.Recipients, document.Deliveries = []string{}, []mission.Delivery{}
	}
	return document, true, nil
}

// checkQuota refuses before the file is stored. queueSendRecord is the check that holds under concurrency.
func (s *Sender) checkQuota(ctx context.Context, userID uuid.UUID) error {
	windowStart := s.now().Add(-time.Hour)
	var sendCount int
	var oldestSentAt *time.Time
	err := s.pool.QueryRow(ctx, `SELECT count(*), min(created_at) FROM document_sends WHERE user_id = $1 AND created_at > $2`,
		userID, windowStart).Scan(&sendCount, &oldestSentAt)
	if err != nil {
		return fmt.Errorf("count document sends: %w", err)
	}
	if sendCount >= maxSendsPerHour {
		return newQuotaError(oldestSentAt.Sub(windowStart))
	}
	return nil
}

// queueSendRecord counts under the company's lock, so it sees every other send of the user.
func queueSendRecord(change *mission.Change, userID uuid.UUID, document *mission.Document, fileKey uuid.UUID) {
	change.Queue(`
		INSERT INTO document_sends (company_id, id, mission_id, document_id, user_id, file_key, created_at, remaining_quota)
		SELECT $1, $2, $3, $4, $5, $6, $7, $8 - count(*) - 1
		FROM document_sends WHERE user_id = $5 AND created_at > $9`,
		change.Mission.CompanyID, document.SendID, document.MissionID, document.ID, userID, fileKey,
		change.Now, maxSendsPerHour, change.Now.Add(-time.Hour))
}

func isQuotaViolation(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == "document_sends_quota"
}

func newQuotaError(retryAfter time.Duration) error {
	return problem.NewRateLimited(retryAfter, "the limit is %d document sends per user per hour", maxSendsPerHour)
}
