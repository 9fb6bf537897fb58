package mission

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/problem"
	"layby/internal/worker"
)

// PlatformReferenceConstraint is violated by a write that repeats the reference of a platform mission.
const PlatformReferenceConstraint = "missions_platform_reference"

// ErrNotFound also hides a mission that the caller has no access to.
var ErrNotFound = problem.New(problem.NotFound, "mission not found")

// Store reads and writes missions.
type Store struct {
	pool      *pgxpool.Pool
	jobs      *worker.Worker
	now       func() time.Time
	observers []Observer
}

// NewStore returns a store without observers.
func NewStore(pool *pgxpool.Pool, jobs *worker.Worker, now func() time.Time) *Store {
	return &Store{pool: pool, jobs: jobs, now: now}
}

// AddObserver registers an observer. Call it before the first write.
func (s *Store) AddObserver(observer Observer) {
	s.observers = append(s.observers, observer)
}

// Get returns a mission of the company. The caller checks the user's access.
func (s *Store) Get(ctx context.Context, companyID, missionID uuid.UUID) (*Mission, error) {
	return s.queryMission(ctx, `id = $2`, companyID, missionID)
}

// GetByPlatformReference returns the platform mission with a normalised reference.
func (s *Store) GetByPlatformReference(ctx context.Context, companyID uuid.UUID, reference string) (*Mission, error) {
	return s.queryMission(ctx, `source = 'platform' AND reference = $2`, companyID, reference)
}

// GetByMediaID returns the mission that holds a media record.
func (s *Store) GetByMediaID(ctx context.Context, companyID, mediaID uuid.UUID) (*Mission, error) {
	return s.queryMission(ctx,
		`id = (SELECT mission_id FROM mission_media WHERE company_id = $1 AND id = $2)`, companyID, mediaID)
}

// queryMission returns one mission. In condition, $1 is companyID and $2 is argument.
func (s *Store) queryMission(ctx context.Context, condition string, companyID uuid.UUID, argument any) (*Mission, error) {
	var row missionRow
	err := s.pool.QueryRow(ctx, `SELECT `+missionColumns+` FROM missions WHERE company_id = $1 AND `+condition, companyID, argument).
		Scan(row.listTargets()...)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read mission: %w", err)
	}
	return row.decode()
}

const missionColumns = `record, holder_ids, field_versions`

type missionRow struct {
	record        []byte
	holderIDs     []uuid.UUID
	fieldVersions map[string]int
}

func (r *missionRow) listTargets() []any {
	return []any{&r.record, &r.holderIDs, &r.fieldVersions}
}

func (r *missionRow) decode() (*Mission, error) {
	m := &Mission{holderIDs: r.holderIDs, fieldVersions: r.fieldVersions}
	if err := json.Unmarshal(r.record, m); err != nil {
		return nil, fmt.Errorf("decode stored mission: %w", err)
	}
	return m, nil
}
