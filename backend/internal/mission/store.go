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
	m, _, err := s.queryMission(ctx, `id = $2`, companyID, missionID)
	return m, err
}

// GetByPlatformReference returns the platform mission with a normalised reference.
func (s *Store) GetByPlatformReference(ctx context.Context, companyID uuid.UUID, reference string) (*Mission, error) {
	m, _, err := s.queryMission(ctx, `source = 'platform' AND reference = $2`, companyID, reference)
	return m, err
}

// GetByMediaID returns the mission that holds a media record.
func (s *Store) GetByMediaID(ctx context.Context, companyID, mediaID uuid.UUID) (*Mission, error) {
	m, _, err := s.queryMission(ctx,
		`id = (SELECT mission_id FROM mission_media WHERE company_id = $1 AND id = $2)`, companyID, mediaID)
	return m, err
}

// queryMission returns a mission and its stored JSON. In condition, $1 is companyID and $2 is argument.
func (s *Store) queryMission(ctx context.Context, condition string, companyID uuid.UUID, argument any) (*Mission, []byte, error) {
	var m Mission
	var record []byte
	err := s.pool.QueryRow(ctx,
		`SELECT record, holder_ids, field_versions FROM missions WHERE company_id = $1 AND `+condition,
		companyID, argument).Scan(&record, &m.holderIDs, &m.fieldVersions)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil, ErrNotFound
	}
	if err != nil {
		return nil, nil, fmt.Errorf("read mission: %w", err)
	}
	if err := json.Unmarshal(record, &m); err != nil {
		return nil, nil, fmt.Errorf("decode stored mission: %w", err)
	}
	return &m, record, nil
}
