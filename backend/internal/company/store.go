package company

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/problem"
)

const (
	companyColumns = `companies.id, companies.name, companies.modules, companies.platform_email, companies.currency,
		companies.distance_unit, companies.contact_address, companies.contact_phone, companies.contact_email`
	userColumns = `users.id, users.company_id, users.display_name, users.email, users.role, users.module_overrides,
		users.availability, users.is_active, coalesce(users.card_terminal_id, ''), users.token_version,
		users.last_online_at, users.last_lat, users.last_lng, users.last_located_at`
)

// Store reads and writes companies and users.
type Store struct {
	pool                *pgxpool.Pool
	hasTerminalEndpoint bool
}

// NewStore returns a store. Without a terminal endpoint, no user has a card terminal.
func NewStore(pool *pgxpool.Pool, hasTerminalEndpoint bool) *Store {
	return &Store{pool: pool, hasTerminalEndpoint: hasTerminalEndpoint}
}

// GetCompany returns a company by ID.
func (s *Store) GetCompany(ctx context.Context, id uuid.UUID) (Company, error) {
	return s.queryCompany(ctx, `id = $1`, id)
}

// GetCompanyByPlatformKey returns the company that owns a platform API key.
func (s *Store) GetCompanyByPlatformKey(ctx context.Context, key string) (Company, error) {
	return s.queryCompany(ctx, `platform_key_hash = $1`, hashPlatformKey(key))
}

func (s *Store) queryCompany(ctx context.Context, condition string, argument any) (Company, error) {
	var row companyRow
	err := s.pool.QueryRow(ctx, `SELECT `+companyColumns+` FROM companies WHERE `+condition, argument).
		Scan(row.listTargets()...)
	if err != nil {
		return Company{}, wrapQueryError(err, "company")
	}
	return row.build(), nil
}

// GetAccount returns a user, active or not, with their company.
func (s *Store) GetAccount(ctx context.Context, userID uuid.UUID) (*Account, error) {
	var user userRow
	var company companyRow
	err := s.pool.QueryRow(ctx, `
		SELECT `+userColumns+`, `+companyColumns+`
		FROM users JOIN companies ON companies.id = users.company_id
		WHERE users.id = $1`, userID).Scan(append(user.listTargets(), company.listTargets()...)...)
	if err != nil {
		return nil, wrapQueryError(err, "user")
	}
	return &Account{User: user.build(s.hasTerminalEndpoint), Company: company.build()}, nil
}

// GetUser returns a user of the company, active or not.
func (s *Store) GetUser(ctx context.Context, companyID, userID uuid.UUID) (User, error) {
	var row userRow
	err := s.pool.QueryRow(ctx, `SELECT `+userColumns+` FROM users WHERE company_id = $1 AND id = $2`, companyID, userID).
		Scan(row.listTargets()...)
	if err != nil {
		return User{}, wrapQueryError(err, "user")
	}
	return row.build(s.hasTerminalEndpoint), nil
}

// GetAssignee returns the user that a request's assigneeId names, or a validation failure.
func (s *Store) GetAssignee(ctx context.Context, companyID, userID uuid.UUID) (User, error) {
	user, err := s.GetUser(ctx, companyID, userID)
	if problem.HasCode(err, problem.NotFound) || (err == nil && !user.IsActive) {
		return User{}, problem.NewInvalidField("assigneeId", "is not an active user of the company")
	}
	return user, err
}

// ListUsers returns the company's users, active or not, by name.
func (s *Store) ListUsers(ctx context.Context, companyID uuid.UUID) ([]User, error) {
	rows, _ := s.pool.Query(ctx,
		`SELECT `+userColumns+` FROM users WHERE company_id = $1 ORDER BY lower(display_name), id`, companyID)
	users, err := pgx.CollectRows(rows, func(result pgx.CollectableRow) (User, error) {
		var row userRow
		err := result.Scan(row.listTargets()...)
		return row.build(s.hasTerminalEndpoint), err
	})
	if err != nil {
		return nil, fmt.Errorf("list users: %w", err)
	}
	return users, nil
}

// ListTechnicians returns the company's active users with the technician role, by name.
func (s *Store) ListTechnicians(ctx context.Context, companyID uuid.UUID) ([]User, error) {
	users, err := s.ListUsers(ctx, companyID)
	return slices.DeleteFunc(users, func(user User) bool { return !user.IsActive || user.Role != RoleTechnician }), err
}

func wrapQueryError(err error, entity string) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.New(problem.NotFound, "%s not found", entity)
	}
	return fmt.Errorf("read %s: %w", entity, err)
}

type companyRow struct {
	Company
}

func (r *companyRow) listTargets() []any {
	return []any{
		&r.ID, &r.Name, &r.Modules, &r.PlatformEmail, &r.Currency,
		&r.DistanceUnit, &r.Contact.Address, &r.Contact.Phone, &r.Contact.Email,
	}
}

func (r *companyRow) build() Company {
	r.CurrencyDigits, _ = GetCurrencyDigits(r.Currency)
	return r.Company
}

type userRow struct {
	User
	lat, lng  *float64
	locatedAt *time.Time
}

func (r *userRow) listTargets() []any {
	return []any{
		&r.ID, &r.CompanyID, &r.DisplayName, &r.Email, &r.Role, &r.ModuleOverrides,
		&r.Availability, &r.IsActive, &r.CardTerminalID, &r.TokenVersion,
		&r.LastOnlineAt, &r.lat, &r.lng, &r.locatedAt,
	}
}

func (r *userRow) build(hasTerminalEndpoint bool) User {
	if r.lat != nil && r.lng != nil && r.locatedAt != nil {
		r.LastLocation = &Position{Lat: *r.lat, Lng: *r.lng, At: *r.locatedAt}
	}
	r.HasCardTerminal = hasTerminalEndpoint && r.CardTerminalID != ""
	return r.User
}
