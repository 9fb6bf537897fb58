// Package auth checks credentials, and issues and verifies session tokens.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/company"
	"layby/internal/problem"
	"layby/internal/text"
)

const sessionLifetime = 30 * 24 * time.Hour

// Session is the answer to a successful sign-in.
type Session struct {
	Token     string          `json:"token"`
	ExpiresAt time.Time       `json:"expiresAt"`
	User      company.User    `json:"user"`
	Company   company.Company `json:"company"`
}

type sessionClaims struct {
	jwt.RegisteredClaims
	TokenVersion int `json:"ver"`
}

// Authenticator signs users in and identifies the bearer of a token or key.
type Authenticator struct {
	pool      *pgxpool.Pool
	companies *company.Store
	limiter   *AttemptLimiter
	secret    []byte
	parser    *jwt.Parser
	now       func() time.Time
}

// NewAuthenticator returns an authenticator that signs tokens with secret.
func NewAuthenticator(pool *pgxpool.Pool, companies *company.Store, limiter *AttemptLimiter, secret string, now func() time.Time) *Authenticator {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(now),
	)
	return &Authenticator{pool: pool, companies: companies, limiter: limiter, secret: []byte(secret), parser: parser, now: now}
}

// SignIn exchanges credentials for a session. An unknown address, a deactivated user and a wrong
// password get the same refusal after the same work.
func (a *Authenticator) SignIn(ctx context.Context, typedEmail, password, clientIP string) (Session, error) {
	email, _ := text.NormalizeEmail(typedEmail)
	var account *company.Account
	err := a.limiter.Guard(ctx, Attempt{Purpose: "password", Email: email, ClientIP: clientIP}, func() (err error) {
		account, err = a.checkCredentials(ctx, email, password)
		return err
	})
	if err != nil {
		return Session{}, err
	}
	return a.IssueSession(account)
}

func (a *Authenticator) checkCredentials(ctx context.Context, email, password string) (*company.Account, error) {
	passwordHash, err := getDecoyHash()
	if err != nil {
		return nil, err
	}
	var userID uuid.UUID
	var tokenVersion int
	err = a.pool.QueryRow(ctx, `SELECT id, password_hash, token_version FROM users WHERE email = $1 AND is_active`, email).
		Scan(&userID, &passwordHash, &tokenVersion)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, fmt.Errorf("read credentials: %w", err)
	}
	if !IsPasswordCorrect(passwordHash, password) {
		return nil, problem.New(problem.InvalidCredentials, "email or password is incorrect")
	}
	return a.getCurrentAccount(ctx, userID, tokenVersion)
}

// IssueSession returns a new session, valid until it expires or the user's token_version changes.
func (a *Authenticator) IssueSession(account *company.Account) (Session, error) {
	expiresAt := jwt.NewNumericDate(a.now().Add(sessionLifetime))
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{Subject: account.User.ID.String(), ExpiresAt: expiresAt},
		TokenVersion:     account.User.TokenVersion,
	}).SignedString(a.secret)
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{Token: token, ExpiresAt: expiresAt.Time, User: account.User, Company: account.Company}, nil
}

// AuthenticateToken returns a session token's expiry and its account, read from the database on every call.
func (a *Authenticator) AuthenticateToken(ctx context.Context, token string) (*company.Account, time.Time, error) {
	var claims sessionClaims
	if _, err := a.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return a.secret, nil }); err != nil {
		return nil, time.Time{}, problem.New(problem.Unauthenticated, "the session token is invalid or expired")
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return nil, time.Time{}, problem.New(problem.Unauthenticated, "the session token has no valid subject")
	}
	account, err := a.getCurrentAccount(ctx, userID, claims.TokenVersion)
	return account, claims.ExpiresAt.Time, err
}

func (a *Authenticator) getCurrentAccount(ctx context.Context, userID uuid.UUID, tokenVersion int) (*company.Account, error) {
	account, err := a.companies.GetAccount(ctx, userID)
	if err != nil && !problem.HasCode(err, problem.NotFound) {
		return nil, err
	}
	if account == nil || !account.User.IsActive || account.User.TokenVersion != tokenVersion {
		return nil, problem.New(problem.Unauthenticated, "the session was revoked")
	}
	return account, nil
}

// AuthenticatePlatformKey returns the company of a platform API key.
func (a *Authenticator) AuthenticatePlatformKey(ctx context.Context, key string) (company.Company, error) {
	owner, err := a.companies.GetCompanyByPlatformKey(ctx, key)
	if problem.HasCode(err, problem.NotFound) {
		return company.Company{}, problem.New(problem.Unauthenticated, "the platform API key is invalid")
	}
	return owner, err
}
