package syncop

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/postgres"
	"layby/internal/problem"
)

// The first attempt, one after reading the recorded results, and one for a replay that raced with it.
const maxGroupAttempts = 3

// Command is a parsed operation.
type Command struct {
	ID uuid.UUID
	// MissionID is uuid.Nil when the operation names no mission.
	MissionID uuid.UUID
	// Source is stored as JSON if the command is rejected.
	Source any
	// Apply edits the change. A *problem.Error rejects this command alone and undoes nothing, so
	// Apply checks before it edits. change.Mission is nil if the mission does not exist.
	Apply func(change *mission.Change) (supersededFields []string, err error)
}

// Processor applies commands and records their results.
type Processor struct {
	pool      *pgxpool.Pool
	missions  *mission.Store
	companies *company.Store
	logger    *slog.Logger
}

// NewProcessor returns a processor.
func NewProcessor(pool *pgxpool.Pool, missions *mission.Store, companies *company.Store, logger *slog.Logger) *Processor {
	return &Processor{pool: pool, missions: missions, companies: companies, logger: logger}
}

// Push applies a phone's operations.
func (p *Processor) Push(ctx context.Context, account *company.Account, operations []Operation) PushResult {
	commands := make([]Command, len(operations))
	for index, operation := range operations {
		commands[index] = p.parseOperation(ctx, account, operation)
	}
	return p.Execute(ctx, account, commands...)
}

// Execute applies commands in order, in one transaction per mission. A temporary failure gives
// Retry to the commands of that mission and affects no other.
func (p *Processor) Execute(ctx context.Context, account *company.Account, commands ...Command) PushResult {
	resultsByID := map[uuid.UUID]Result{}
	hasFailed := map[uuid.UUID]bool{}
	touchedMissions := []mission.Mission{}

	for _, group := range groupByMission(commands) {
		missionID := group[0].MissionID
		if hasFailed[missionID] {
			continue
		}
		written, results, err := p.executeGroup(ctx, account, group)
		if err != nil {
			p.logger.Error("operations deferred", "missionId", missionID, "error", err)
			hasFailed[missionID] = true
			continue
		}
		maps.Copy(resultsByID, results)
		touchedMissions = slices.DeleteFunc(touchedMissions, func(m mission.Mission) bool { return m.ID == missionID })
		if written != nil && written.IsVisibleTo(account) {
			touchedMissions = append(touchedMissions, *written)
		}
	}

	results := make([]Result, len(commands))
	for index, command := range commands {
		result, ok := resultsByID[command.ID]
		if !ok {
			result = Result{ID: command.ID, Outcome: Retry, Code: problem.ServiceUnavailable}
		}
		results[index] = result
	}
	return PushResult{Results: results, Missions: touchedMissions}
}

// groupByMission keeps each mission's order. No group spans a command without a mission, because
// the result of an availability update depends on which status moves precede it.
func groupByMission(commands []Command) [][]Command {
	var groups [][]Command
	groupIndexes := map[uuid.UUID]int{}
	for _, command := range commands {
		index, ok := groupIndexes[command.MissionID]
		if !ok {
			index, groups = len(groups), append(groups, nil)
			groupIndexes[command.MissionID] = index
		}
		groups[index] = append(groups[index], command)
		if command.MissionID == uuid.Nil {
			clear(groupIndexes)
		}
	}
	return groups
}

// executeGroup first assumes that no command is a replay, which saves a read on nearly every push.
// A replay violates the key of sync_operations and rolls the write back; the next attempt knows the
// recorded results and skips those commands.
func (p *Processor) executeGroup(ctx context.Context, account *company.Account, group []Command) (*mission.Mission, map[uuid.UUID]Result, error) {
	recorded := map[uuid.UUID]Result{}
	for attempt := 1; ; attempt++ {
		var results map[uuid.UUID]Result
		written, err := p.missions.Write(ctx, account.Company.ID, group[0].MissionID, func(change *mission.Change) error {
			results = maps.Clone(recorded)
			return applyGroup(change, account, group, results)
		})
		if attempt == maxGroupAttempts || !postgres.IsUniqueViolation(err, "sync_operations_pkey") {
			return written, results, err
		}
		if recorded, err = p.readResults(ctx, account.Company.ID, group); err != nil {
			return nil, nil, err
		}
	}
}

// applyGroup applies the commands that have no entry in results, and adds theirs.
func applyGroup(change *mission.Change, account *company.Account, group []Command, results map[uuid.UUID]Result) error {
	var records []operationRecord
	for _, command := range group {
		if _, isReplay := results[command.ID]; isReplay {
			continue
		}
		supersededFields, err := command.Apply(change)
		record := operationRecord{ID: command.ID, Result: Result{ID: command.ID, Outcome: Applied, SupersededFields: supersededFields}}
		if refusal, ok := errors.AsType[*problem.Error](err); ok {
			record.Result = Result{ID: command.ID, Outcome: Rejected, Code: refusal.Code, Errors: refusal.Fields}
			record.RejectedOperation = command.Source
		} else if err != nil {
			return err
		}
		results[command.ID], records = record.Result, append(records, record)
	}
	if len(records) > 0 {
		missionID := uuid.NullUUID{UUID: group[0].MissionID, Valid: group[0].MissionID != uuid.Nil}
		change.Queue(`
			INSERT INTO sync_operations (company_id, mission_id, user_id, received_at, id, result, rejected_operation)
			SELECT $1, $2, $3, $4, * FROM json_to_recordset($5) AS (id uuid, result json, rejected_operation json)`,
			account.Company.ID, missionID, account.User.ID, change.Now, records)
	}
	return nil
}

// operationRecord is a row of sync_operations.
type operationRecord struct {
	ID                uuid.UUID `json:"id"`
	Result            Result    `json:"result"`
	RejectedOperation any       `json:"rejected_operation,omitempty"`
}

func (p *Processor) readResults(ctx context.Context, companyID uuid.UUID, group []Command) (map[uuid.UUID]Result, error) {
	ids := make([]uuid.UUID, len(group))
	for index, command := range group {
		ids[index] = command.ID
	}
	rows, _ := p.pool.Query(ctx, `SELECT result FROM sync_operations WHERE company_id = $1 AND id = ANY ($2)`, companyID, ids)
	recorded, err := pgx.CollectRows(rows, pgx.RowTo[Result])
	if err != nil {
		return nil, fmt.Errorf("read operation results: %w", err)
	}
	results := map[uuid.UUID]Result{}
	for _, result := range recorded {
		results[result.ID] = result
	}
	return results, nil
}
