package mission

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"layby/internal/company"
)

const (
	closedMissionRetention = 7 * 24 * time.Hour
	maxPageLength          = 500
	// A page ends with the mission that takes it past this size.
	maxPageBytes = 4 << 20
)

// Scope is the set of missions that a pull covers. UserID is uuid.Nil for the whole company.
type Scope struct {
	CompanyID uuid.UUID
	UserID    uuid.UUID
}

// GetScope returns what the account may see.
func GetScope(account *company.Account) Scope {
	if account.IsDispatcher() {
		return Scope{CompanyID: account.Company.ID}
	}
	return Scope{CompanyID: account.Company.ID, UserID: account.User.ID}
}

// Page is one page of changes. Missions holds stored JSON, which a pull never decodes.
type Page struct {
	Missions      []json.RawMessage `json:"missions,omitzero"`
	RemovedIDs    []uuid.UUID       `json:"removedIds"`
	Cursor        string            `json:"cursor"`
	HasMore       bool              `json:"hasMore"`
	IsCursorReset bool              `json:"isCursorReset"`
	ServerTime    time.Time         `json:"serverTime"`
}

// Pull returns up to limit missions that changed after the cursor since; a limit of zero is the
// maximum. A cursor that is unreadable, or from another scope or epoch, starts the pull again.
func (s *Store) Pull(ctx context.Context, scope Scope, since string, limit int) (Page, error) {
	limit = cmp.Or(limit, maxPageLength)
	scopeID := cmp.Or(scope.UserID, scope.CompanyID)

	if position, ok := decodeCursor(since); ok && position.ScopeID == scopeID {
		page, next, err := s.queryPage(ctx, scope, position, limit)
		if err != nil || (next.Epoch == position.Epoch && next.Sequence >= position.Sequence) {
			return page, err
		}
	}
	start := cursor{ScopeID: scopeID, CutoffMillis: s.now().Add(-closedMissionRetention).UnixMilli()}
	page, _, err := s.queryPage(ctx, scope, start, limit)
	page.IsCursorReset = since != ""
	return page, err
}

// The two ways to select a page's rows; $6 is the cutoff or null. For the first page of a first pull,
// OFFSET 0 keeps the planner on the closed_at index: in sequence order it would read the company's
// whole history. Later pages continue in sequence order, so that no page reads the rows of another.
const (
	changedMissions = `(SELECT * FROM missions WHERE company_id = $1 AND (closed_at >= $6) IS NOT FALSE)`
	recentMissions  = `(SELECT * FROM missions WHERE company_id = $1 AND coalesce(closed_at, 'infinity') >= $6 OFFSET 0)`
)

// queryPage reads the rows, the counter and the epoch in one statement, and so from one snapshot.
// The limit is inside the window, so that the sort keeps one page and never spills to disk.
func (s *Store) queryPage(ctx context.Context, scope Scope, position cursor, limit int) (Page, cursor, error) {
	candidates := changedMissions
	var cutoff *time.Time
	if position.CutoffMillis != 0 {
		cutoff = new(time.UnixMilli(position.CutoffMillis))
		if position.Sequence == 0 {
			candidates = recentMissions
		}
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT (SELECT epoch FROM database_epoch), counter.change_sequence, page.id, page.change_sequence,
			page.is_in_page, CASE WHEN page.is_in_page AND page.is_visible THEN page.record END
		FROM company_counters AS counter
		LEFT JOIN (
			SELECT id, change_sequence, record,
				$2::uuid IS NULL OR $2 IN (assignee_id, offered_to_id) AS is_visible,
				row_number() OVER by_sequence <= $4::integer
					AND sum(octet_length(record)) OVER by_sequence - octet_length(record) < $5 AS is_in_page
			FROM (
				SELECT * FROM `+candidates+` AS candidates
				WHERE change_sequence > $3 AND ($2::uuid IS NULL OR $2 = ANY (viewer_ids))
				ORDER BY change_sequence
				LIMIT $4::integer + 1
			) AS earliest
			WINDOW by_sequence AS (ORDER BY change_sequence ROWS UNBOUNDED PRECEDING)
		) AS page ON true
		WHERE counter.company_id = $1
		ORDER BY page.change_sequence`,
		scope.CompanyID, toNullUUID(scope.UserID), position.Sequence, limit, maxPageBytes, cutoff)

	page := Page{Missions: []json.RawMessage{}, RemovedIDs: []uuid.UUID{}, ServerTime: s.now()}
	next := position
	var (
		epoch, missionID pgtype.UUID
		counter          int64
		sequence         *int64
		isInPage         *bool
		record           []byte
	)
	_, err := pgx.ForEachRow(rows, []any{&epoch, &counter, &missionID, &sequence, &isInPage, &record}, func() error {
		switch {
		case !missionID.Valid: // The outer join's only row when nothing changed.
		case !*isInPage:
			page.HasMore = true
		case record != nil:
			page.Missions, next.Sequence = append(page.Missions, record), *sequence
		default:
			page.RemovedIDs, next.Sequence = append(page.RemovedIDs, missionID.Bytes), *sequence
		}
		return nil
	})
	if err != nil {
		return Page{}, cursor{}, fmt.Errorf("pull missions: %w", err)
	}
	next.Epoch = epoch.Bytes
	if !page.HasMore {
		next.Sequence, next.CutoffMillis = counter, 0
	}
	page.Cursor = next.encode()
	return page, next, nil
}
