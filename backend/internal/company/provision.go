package company

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"layby/internal/postgres"
	"layby/internal/problem"
	"layby/internal/text"
)

const (
	maxNameLength      = 300
	webhookSecretBytes = 32
)

// EmailConstraint is violated by CreateUser when the address already has an account.
const EmailConstraint = "users_email_key"

// NewCompany is the input of CreateCompany.
type NewCompany struct {
	Name          string
	Currency      string
	PlatformEmail string
}

// CreateCompany stores a company with every module on. The key is returned once and stored hashed.
func CreateCompany(ctx context.Context, db postgres.Querier, input NewCompany) (id uuid.UUID, platformKey string, err error) {
	var fields problem.FieldErrors
	name := normalizeName(input.Name, "name", &fields)
	currencyCode := normalizeCurrency(input.Currency, &fields)
	platformEmail := text.RequireEmail(input.PlatformEmail, "platformEmail", &fields)
	if err := fields.Err(); err != nil {
		return uuid.Nil, "", err
	}

	id, platformKey = uuid.New(), generatePlatformKey()
	modules := Modules{Payments: true, Dispatch: true, Sketches: true, PaperForm: true}
	_, err = db.Exec(ctx, `
		WITH company AS (
			INSERT INTO companies (id, name, modules, platform_email, currency, platform_key_hash)
			VALUES ($1, $2, $3, $4, $5, $6) RETURNING id
		)
		INSERT INTO company_counters (company_id) SELECT id FROM company`,
		id, name, modules, platformEmail, currencyCode, hashPlatformKey(platformKey))
	if err != nil {
		return uuid.Nil, "", fmt.Errorf("create company: %w", err)
	}
	return id, platformKey, nil
}

// RotatePlatformKey replaces the company's API key and returns the new one.
func RotatePlatformKey(ctx context.Context, db postgres.Querier, companyID uuid.UUID) (string, error) {
	key := generatePlatformKey()
	err := updateRow(ctx, db, "company", `UPDATE companies SET platform_key_hash = $2 WHERE id = $1`,
		companyID, hashPlatformKey(key))
	return key, err
}

// SetWebhook stores webhookURL with a new signing secret, which it returns. An empty URL removes both.
func SetWebhook(ctx context.Context, db postgres.Querier, companyID uuid.UUID, webhookURL string) (string, error) {
	var secret string
	if webhookURL != "" {
		if !text.IsHTTPURL(webhookURL) {
			return "", problem.NewInvalidField("webhookUrl", "is not an http or https URL")
		}
		key := make([]byte, webhookSecretBytes)
		_, _ = rand.Read(key) // crypto/rand never returns an error.
		secret = "whsec_" + base64.StdEncoding.EncodeToString(key)
	}
	err := updateRow(ctx, db, "company",
		`UPDATE companies SET webhook_url = nullif($2, ''), webhook_secret = nullif($3, '') WHERE id = $1`,
		companyID, webhookURL, secret)
	return secret, err
}

// NewUser is the input of CreateUser.
type NewUser struct {
	CompanyID    uuid.UUID
	DisplayName  string
	Email        string
	Role         Role
	PasswordHash string
}

// CreateUser stores an active, available user.
func CreateUser(ctx context.Context, db postgres.Querier, input NewUser) (uuid.UUID, error) {
	var fields problem.FieldErrors
	displayName := normalizeName(input.DisplayName, "displayName", &fields)
	email := text.RequireEmail(input.Email, "email", &fields)
	if input.Role != RoleTechnician && input.Role != RoleDispatcher && input.Role != RoleAdmin {
		fields.Add("role", "must be technician, dispatcher or admin")
	}
	if err := fields.Err(); err != nil {
		return uuid.Nil, err
	}

	id := uuid.New()
	err := updateRow(ctx, db, "company", `
		INSERT INTO users (id, company_id, display_name, email, role, password_hash)
		SELECT $1, id, $3, $4, $5, $6 FROM companies WHERE id = $2`,
		id, input.CompanyID, displayName, email, input.Role, input.PasswordHash)
	return id, err
}

// SetCardTerminal assigns a terminal that no other user has. An empty ID removes the assignment.
func SetCardTerminal(ctx context.Context, db postgres.Querier, userID uuid.UUID, terminalID string) error {
	err := updateRow(ctx, db, "user", `UPDATE users SET card_terminal_id = nullif($2, '') WHERE id = $1`,
		userID, strings.TrimSpace(terminalID))
	if postgres.IsUniqueViolation(err, "users_card_terminal_id_key") {
		return problem.NewInvalidField("cardTerminalId", "is assigned to another user")
	}
	return err
}

// updateRow runs a statement that affects no row when the named entity does not exist.
func updateRow(ctx context.Context, db postgres.Querier, entity, sql string, arguments ...any) error {
	tag, err := db.Exec(ctx, sql, arguments...)
	if err != nil {
		return fmt.Errorf("write to %s: %w", entity, err)
	}
	if tag.RowsAffected() == 0 {
		return problem.New(problem.NotFound, "%s not found", entity)
	}
	return nil
}

func normalizeName(input, field string, fields *problem.FieldErrors) string {
	name := text.NormalizeLine(text.Clean(input))
	if name == "" || utf8.RuneCountInString(name) > maxNameLength {
		fields.Add(field, "must have 1 to %d characters", maxNameLength)
	}
	return name
}

// PlatformKeyPrefix tells a platform key from a session token.
const PlatformKeyPrefix = "lbk_"

func generatePlatformKey() string {
	return PlatformKeyPrefix + rand.Text()
}

// hashPlatformKey needs no salt or stretching, because a key holds 128 random bits.
func hashPlatformKey(key string) []byte {
	hash := sha256.Sum256([]byte(key))
	return hash[:]
}
