// Package link issues and resolves the secret links that open a web page about one mission.
package link

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/auth"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

// Lifetime covers a garage that stays closed over a long weekend.
const Lifetime = 7 * 24 * time.Hour

// Limits per window of auth.AttemptLimiter.
const (
	// MaxRequestCount is per link. An open tracking page makes 180 requests in a window.
	MaxRequestCount = 1000
	// MaxUnknownTokenCount is per client address.
	MaxUnknownTokenCount = 30
	// MaxShareCount is per user.
	MaxShareCount = 30
)

// Purpose is the page that a link opens.
type Purpose string

// The purposes.
const (
	Tracking Purpose = "tracking"
	Signing  Purpose = "signing"
)

var pathPrefixes = map[Purpose]string{Tracking: "/track/", Signing: "/sign/"}

// ErrNotFound is the one answer to a token that is unknown, expired, used or for another purpose.
var ErrNotFound = problem.New(problem.NotFound, "link not found")

// GetPath returns the path of the page that token opens.
func (p Purpose) GetPath(token string) string {
	return pathPrefixes[p] + token
}

// IsPagePath reports whether path belongs to one of the pages, even with its token cut off.
func IsPagePath(path string) bool {
	return strings.HasPrefix(path+"/", pathPrefixes[Tracking]) || strings.HasPrefix(path+"/", pathPrefixes[Signing])
}

// Issued is a new link. URL holds the only copy of its token, so it must not be stored or logged.
type Issued struct {
	URL       string
	ExpiresAt time.Time
}

// Grant is what a valid token gives access to.
type Grant struct {
	Company company.Company
	Mission *mission.Mission
	// Recipient is empty for a link that was shared from a phone.
	Recipient string
	// HidesDocuments is true once the user who shared the link has lost access to the mission.
	HidesDocuments bool
}

// Store keeps the hashes of the links.
type Store struct {
	pool      *pgxpool.Pool
	companies *company.Store
	missions  *mission.Store
	limiter   *auth.AttemptLimiter
	publicURL string
	now       func() time.Time
}

// NewStore returns a store whose links start with publicURL.
func NewStore(pool *pgxpool.Pool, companies *company.Store, missions *mission.Store, limiter *auth.AttemptLimiter, publicURL string, now func() time.Time) *Store {
	return &Store{pool: pool, companies: companies, missions: missions, limiter: limiter, publicURL: strings.TrimRight(publicURL, "/"), now: now}
}

// hashToken needs no salt or stretching, because a token has at least 128 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// Issue stores a link with a new token, for an e-mail to recipient.
func (s *Store) Issue(ctx context.Context, m *mission.Mission, purpose Purpose, recipient string) (Issued, error) {
	return s.insertLink(ctx, m, purpose, recipient, uuid.NullUUID{})
}

func (s *Store) insertLink(ctx context.Context, m *mission.Mission, purpose Purpose, recipient string, issuerID uuid.NullUUID) (Issued, error) {
	token, expiresAt := rand.Text(), s.now().Add(Lifetime)
	_, err := s.pool.Exec(ctx,
		`INSERT INTO links (token_hash, company_id, mission_id, purpose, recipient, issuer_id, expires_at) VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		hashToken(token), m.CompanyID, m.ID, purpose, recipient, issuerID, expiresAt)
	if err != nil {
		return Issued{}, fmt.Errorf("store %s link: %w", purpose, err)
	}
	return Issued{URL: s.publicURL + purpose.GetPath(token), ExpiresAt: expiresAt}, nil
}

// Share issues a tracking link to the mission's assignee or to a dispatcher.
func (s *Store) Share(ctx context.Context, account *company.Account, missionID uuid.UUID) (Issued, error) {
	m, err := s.missions.Get(ctx, account.Company.ID, missionID)
	switch {
	case err != nil:
		return Issued{}, err
	case !m.IsVisibleTo(account):
		return Issued{}, mission.ErrNotFound
	case !m.IsAssignee(account.User.ID) && !account.IsDispatcher():
		return Issued{}, problem.New(problem.Forbidden, "only the assignee or a dispatcher shares a mission's link")
	}
	if err := s.limiter.Consume(ctx, auth.Attempt{Purpose: "link share " + account.User.ID.String()}, MaxShareCount); err != nil {
		return Issued{}, err
	}
	return s.insertLink(ctx, m, Tracking, "", uuid.NullUUID{UUID: account.User.ID, Valid: true})
}

// Resolve returns the grant of a token, or ErrNotFound. Unknown tokens count against clientIP and
// never against a valid link, so guesses from a shared address lock nobody out of their page.
func (s *Store) Resolve(ctx context.Context, purpose Purpose, token, clientIP string) (grant Grant, err error) {
	var companyID, missionID uuid.UUID
	var issuerID uuid.NullUUID
	tokenHash := hashToken(token)
	err = s.pool.QueryRow(ctx,
		`SELECT company_id, mission_id, recipient, issuer_id FROM links WHERE token_hash = $1 AND purpose = $2 AND expires_at > $3`,
		tokenHash, purpose, s.now()).Scan(&companyID, &missionID, &grant.Recipient, &issuerID)
	if errors.Is(err, pgx.ErrNoRows) {
		if err := s.limiter.Consume(ctx, auth.Attempt{Purpose: "unknown link", ClientIP: clientIP}, MaxUnknownTokenCount); err != nil {
			return Grant{}, err
		}
		return Grant{}, ErrNotFound
	}
	if err != nil {
		return Grant{}, fmt.Errorf("read link: %w", err)
	}
	if err := s.limiter.Consume(ctx, auth.Attempt{Purpose: fmt.Sprintf("link %x", tokenHash)}, MaxRequestCount); err != nil {
		return Grant{}, err
	}

	if grant.Company, err = s.companies.GetCompany(ctx, companyID); err != nil {
		return Grant{}, err
	}
	if grant.Mission, err = s.missions.Get(ctx, companyID, missionID); err != nil {
		return Grant{}, err
	}
	if grant.isWithdrawn(purpose) {
		return Grant{}, ErrNotFound
	}
	if issuerID.Valid {
		issuer, err := s.companies.GetAccount(ctx, issuerID.UUID)
		if err != nil {
			return Grant{}, err
		}
		grant.HidesDocuments = !issuer.User.IsActive || !grant.Mission.IsVisibleTo(issuer)
	}
	return grant, nil
}

// DeleteExpired removes the links whose lifetime has ended.
func (s *Store) DeleteExpired(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM links WHERE expires_at <= $1`, s.now()); err != nil {
		return fmt.Errorf("delete expired links: %w", err)
	}
	return nil
}
