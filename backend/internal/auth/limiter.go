package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/problem"
)

const (
	maxFailedAttempts = 10
	attemptWindow     = 15 * time.Minute
	// One subscriber controls a whole IPv6 prefix of this length.
	ipv6SubscriberBits = 64
)

// Attempt identifies who is guessing what. Each combination has its own allowance.
type Attempt struct {
	Purpose  string
	Email    string
	ClientIP string
}

func (a Attempt) hashKey() []byte {
	client := a.ClientIP
	if address, err := netip.ParseAddr(client); err == nil && address.Unmap().Is6() {
		client = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	hash := sha256.Sum256(fmt.Appendf(nil, "%q%q%q", a.Purpose, a.Email, client))
	return hash[:]
}

// AttemptLimiter limits wrong passwords and codes. It counts in PostgreSQL, so the limit holds
// across instances and does not depend on Redis.
type AttemptLimiter struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewAttemptLimiter returns a limiter.
func NewAttemptLimiter(pool *pgxpool.Pool, now func() time.Time) *AttemptLimiter {
	return &AttemptLimiter{pool: pool, now: now}
}

// Guard runs check unless the allowance is used up. Only an invalid_credentials or invalid_code
// result counts against it. The attempt is counted first and refunded afterwards, so that parallel
// guesses cannot exceed the limit.
func (l *AttemptLimiter) Guard(ctx context.Context, attempt Attempt, check func() error) error {
	keyHash := attempt.hashKey()
	attemptCount, remainingTime, err := l.countAttempt(ctx, keyHash)
	if err != nil {
		return err
	}

	var outcome error
	if attemptCount > maxFailedAttempts {
		outcome = problem.NewRateLimited(remainingTime,
			"the limit is %d failed attempts in %.0f minutes", maxFailedAttempts, attemptWindow.Minutes())
	} else {
		outcome = check()
	}
	if problem.HasCode(outcome, problem.InvalidCredentials) || problem.HasCode(outcome, problem.InvalidCode) {
		return outcome
	}
	_, err = l.pool.Exec(context.WithoutCancel(ctx),
		`UPDATE failed_attempts SET attempt_count = attempt_count - 1 WHERE key_hash = $1 AND attempt_count > 0`, keyHash)
	if err != nil {
		return fmt.Errorf("refund attempt: %w", err)
	}
	return outcome
}

// Consume counts a request whatever its outcome, and refuses it past maxCount in a window.
func (l *AttemptLimiter) Consume(ctx context.Context, attempt Attempt, maxCount int) error {
	attemptCount, remainingTime, err := l.countAttempt(ctx, attempt.hashKey())
	if err == nil && attemptCount > maxCount {
		return problem.NewRateLimited(remainingTime, "the limit is %d requests in %.0f minutes", maxCount, attemptWindow.Minutes())
	}
	return err
}

// countAttempt returns the window's count, this attempt included, and the time until the window ends.
func (l *AttemptLimiter) countAttempt(ctx context.Context, keyHash []byte) (int, time.Duration, error) {
	now := l.now()
	var attemptCount int
	var expiresAt time.Time
	err := l.pool.QueryRow(ctx, `
		INSERT INTO failed_attempts AS previous (key_hash, attempt_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN previous.expires_at > $2 THEN previous.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN previous.expires_at > $2 AND previous.attempt_count > 0 THEN previous.expires_at ELSE $3 END
		RETURNING attempt_count, expires_at`, keyHash, now, now.Add(attemptWindow)).Scan(&attemptCount, &expiresAt)
	if err != nil {
		return 0, 0, fmt.Errorf("count attempt: %w", err)
	}
	return attemptCount, expiresAt.Sub(now), nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *AttemptLimiter) DeleteExpired(ctx context.Context) error {
	if _, err := l.pool.Exec(ctx, `DELETE FROM failed_attempts WHERE expires_at <= $1`, l.now()); err != nil {
		return fmt.Errorf("delete expired attempts: %w", err)
	}
	return nil
}
