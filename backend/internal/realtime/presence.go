package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/company"
)

const (
	presenceFlushInterval = time.Second
	presenceFlushTimeout  = 5 * time.Second
)

type activity struct {
	onlineAt time.Time
	position *company.Position
}

// Presence stores each user's last-online time and position. It writes all users in one statement
// per second, so heartbeats cost no round trip each and a socket's reader never waits for PostgreSQL.
type Presence struct {
	pool   *pgxpool.Pool
	logger *slog.Logger
	now    func() time.Time

	mutex   sync.Mutex
	pending map[uuid.UUID]activity
}

// NewPresence returns a recorder that writes nothing until Run or Flush is called.
func NewPresence(pool *pgxpool.Pool, logger *slog.Logger, now func() time.Time) *Presence {
	return &Presence{pool: pool, logger: logger, now: now, pending: map[uuid.UUID]activity{}}
}

// Record notes that the user is online, at position unless that is nil. It does not block.
func (p *Presence) Record(userID uuid.UUID, position *company.Position) {
	now := p.now()
	if position != nil && position.At.After(now) {
		// A fast phone clock must not make a position look fresh for hours.
		position = &company.Position{Lat: position.Lat, Lng: position.Lng, At: now}
	}

	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pending[userID] = mergeActivities(p.pending[userID], activity{onlineAt: now, position: position})
}

// Run flushes every second, and a last time when ctx ends.
func (p *Presence) Run(ctx context.Context) {
	ticker := time.NewTicker(presenceFlushInterval)
	defer ticker.Stop()
	for ctx.Err() == nil {
		select {
		case <-ticker.C:
		case <-ctx.Done():
		}
		if err := p.Flush(context.WithoutCancel(ctx)); err != nil {
			p.logger.Warn("presence was not stored", "error", err)
		}
	}
}

// Flush writes what was recorded. What it cannot write stays pending.
func (p *Presence) Flush(ctx context.Context) error {
	p.mutex.Lock()
	activities := p.pending
	p.pending = map[uuid.UUID]activity{}
	p.mutex.Unlock()
	if len(activities) == 0 {
		return nil
	}

	writtenIDs, err := p.writeActivities(ctx, activities)
	for _, userID := range writtenIDs {
		delete(activities, userID)
	}

	p.mutex.Lock()
	defer p.mutex.Unlock()
	for userID, unwritten := range activities {
		p.pending[userID] = mergeActivities(unwritten, p.pending[userID])
	}
	return err
}

// writeActivities skips locked rows: waiting for one while holding others could deadlock a mission write.
func (p *Presence) writeActivities(ctx context.Context, activities map[uuid.UUID]activity) ([]uuid.UUID, error) {
	var (
		userIDs     []uuid.UUID
		onlineTimes []time.Time
		lats, lngs  []*float64
		locatedAts  []*time.Time
	)
	for userID, latest := range activities {
		var lat, lng *float64
		var locatedAt *time.Time
		if position := latest.position; position != nil {
			lat, lng, locatedAt = &position.Lat, &position.Lng, &position.At
		}
		userIDs, onlineTimes = append(userIDs, userID), append(onlineTimes, latest.onlineAt)
		lats, lngs, locatedAts = append(lats, lat), append(lngs, lng), append(locatedAts, locatedAt)
	}

	ctx, cancel := context.WithTimeout(ctx, presenceFlushTimeout)
	defer cancel()
	rows, _ := p.pool.Query(ctx, `
		WITH unlocked AS MATERIALIZED (SELECT id FROM users WHERE id = ANY ($1) FOR NO KEY UPDATE SKIP LOCKED)
		UPDATE users SET
			last_online_at = greatest(last_online_at, activity.online_at),
			last_lat = coalesce(activity.lat, last_lat),
			last_lng = coalesce(activity.lng, last_lng),
			last_located_at = coalesce(activity.located_at, last_located_at)
		FROM unnest($1::uuid[], $2::timestamptz[], $3::float8[], $4::float8[], $5::timestamptz[])
			AS activity (user_id, online_at, lat, lng, located_at)
		JOIN unlocked ON unlocked.id = activity.user_id
		WHERE users.id = activity.user_id
		RETURNING users.id`, userIDs, onlineTimes, lats, lngs, locatedAts)
	writtenIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, fmt.Errorf("update presence of %d users: %w", len(userIDs), err)
	}
	return writtenIDs, nil
}

// mergeActivities returns newer, completed with what only older has.
func mergeActivities(older, newer activity) activity {
	if newer.onlineAt.IsZero() {
		newer.onlineAt = older.onlineAt
	}
	if newer.position == nil {
		newer.position = older.position
	}
	return newer
}
