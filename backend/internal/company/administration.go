package company

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"layby/internal/problem"
	"layby/internal/text"
)

// SettingsPatch changes the settings whose fields are not nil.
type SettingsPatch struct {
	Name          *string
	Modules       *ModuleOverrides
	PlatformEmail *string
	Currency      *string
	DistanceUnit  *string
	Contact       *Contact
}

func (p *SettingsPatch) normalize() error {
	var fields problem.FieldErrors
	if p.Name != nil {
		p.Name = new(normalizeName(*p.Name, "name", &fields))
	}
	if p.PlatformEmail != nil {
		p.PlatformEmail = new(text.RequireEmail(*p.PlatformEmail, "platformEmail", &fields))
	}
	if p.Currency != nil {
		p.Currency = new(normalizeCurrency(*p.Currency, &fields))
	}
	if p.Contact != nil {
		p.Contact = &Contact{
			Address: text.NormalizeLine(p.Contact.Address),
			Phone:   text.NormalizeLine(p.Contact.Phone),
			Email:   text.NormalizeOptionalEmail(p.Contact.Email, "contact.email", &fields),
		}
	}
	return fields.Err()
}

// UpdateSettings applies a patch in one statement, so concurrent patches of different settings all hold.
func (s *Store) UpdateSettings(ctx context.Context, companyID uuid.UUID, patch SettingsPatch) (Company, error) {
	if err := patch.normalize(); err != nil {
		return Company{}, err
	}
	var address, phone, email *string
	if patch.Contact != nil {
		address, phone, email = &patch.Contact.Address, &patch.Contact.Phone, &patch.Contact.Email
	}
	var row companyRow
	err := s.pool.QueryRow(ctx, `
		UPDATE companies SET
			name = coalesce($2, name), modules = modules || coalesce($3::jsonb, '{}'),
			platform_email = coalesce($4, platform_email), currency = coalesce($5, currency),
			distance_unit = coalesce($6, distance_unit), contact_address = coalesce($7, contact_address),
			contact_phone = coalesce($8, contact_phone), contact_email = coalesce($9, contact_email)
		WHERE id = $1 RETURNING `+companyColumns,
		companyID, patch.Name, patch.Modules, patch.PlatformEmail, patch.Currency, patch.DistanceUnit, address, phone, email,
	).Scan(row.listTargets()...)
	if err != nil {
		return Company{}, fmt.Errorf("update company: %w", err)
	}
	return row.build(), nil
}

// UserPatch changes the attributes whose fields are not nil. ModuleOverrides is replaced whole.
type UserPatch struct {
	Role            *Role
	IsActive        *bool
	ModuleOverrides *ModuleOverrides
}

// UpdateUser applies a patch unless it would leave the company without an active administrator.
// Deactivation ends the user's sessions for good, so that reactivation revives none.
func (s *Store) UpdateUser(ctx context.Context, companyID, userID uuid.UUID, patch UserPatch) (User, error) {
	var row userRow
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// Without this lock, two administrators who demote each other would each still see the other.
		if _, err := tx.Exec(ctx, `SELECT FROM companies WHERE id = $1 FOR NO KEY UPDATE`, companyID); err != nil {
			return fmt.Errorf("lock company: %w", err)
		}
		var hasOtherAdmin bool
		err := tx.QueryRow(ctx, `
			UPDATE users SET
				role = coalesce($3, role), is_active = coalesce($4, is_active),
				module_overrides = coalesce($5, module_overrides), token_version = token_version + ($4 IS FALSE)::integer
			WHERE company_id = $1 AND id = $2
			RETURNING `+userColumns+`,
				EXISTS (SELECT FROM users AS other WHERE company_id = $1 AND id <> $2 AND role = 'admin' AND is_active)`,
			companyID, userID, patch.Role, patch.IsActive, patch.ModuleOverrides,
		).Scan(append(row.listTargets(), &hasOtherAdmin)...)
		if err != nil {
			return wrapQueryError(err, "user")
		}
		if !hasOtherAdmin && (row.Role != RoleAdmin || !row.IsActive) {
			return problem.New(problem.LastAdministrator, "the company needs at least one active administrator")
		}
		return nil
	})
	if err != nil {
		return User{}, err
	}
	return row.build(s.hasTerminalEndpoint), nil
}

func normalizeCurrency(input string, fields *problem.FieldErrors) string {
	code := strings.ToUpper(strings.TrimSpace(input))
	if _, isCurrency := GetCurrencyDigits(code); !isCurrency {
		fields.Add("currency", "is not an ISO 4217 code")
	}
	return code
}
