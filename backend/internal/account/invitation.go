package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"layby/internal/auth"
	"layby/internal/company"
	"layby/internal/problem"
	"layby/internal/text"
	"layby/internal/worker"
)

const (
	invitationLifetimeDays = 7
	invitationLifetime     = invitationLifetimeDays * 24 * time.Hour
	invitationColumns      = `id, email, display_name, role, expires_at`
)

var errInvitationNotFound = problem.New(problem.NotFound, "invitation not found")

// Invitation is an offer to join a company that nobody has accepted yet.
type Invitation struct {
	ID          uuid.UUID    `json:"id"`
	Email       string       `json:"email"`
	DisplayName string       `json:"displayName"`
	Role        company.Role `json:"role"`
	ExpiresAt   time.Time    `json:"expiresAt"`
}

// ListInvitations returns the company's invitations by name, recently expired ones included.
func (s *Service) ListInvitations(ctx context.Context, companyID uuid.UUID) ([]Invitation, error) {
	rows, _ := s.pool.Query(ctx,
		`SELECT `+invitationColumns+` FROM invitations WHERE company_id = $1 ORDER BY lower(display_name), id`, companyID)
	invitations, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Invitation])
	if err != nil {
		return nil, fmt.Errorf("list invitations: %w", err)
	}
	return invitations, nil
}

// Invite replaces any open invitation of the address. It succeeds for an address that belongs to
// another company too, so that the inviter learns nothing about it.
func (s *Service) Invite(ctx context.Context, inviter company.User, typedEmail, typedName string, role company.Role) (Invitation, error) {
	var fields problem.FieldErrors
	email := text.RequireEmail(typedEmail, "email", &fields)
	displayName := text.RequireLine(typedName, "displayName", &fields)
	if err := fields.Err(); err != nil {
		return Invitation{}, err
	}

	invitation, err := s.storeInvitation(ctx, inviter, `
		INSERT INTO invitations (company_id, inviter_name, mail_job_id, expires_at, id, email, display_name, role)
		SELECT $1, $2, $3, $4, $5, $6, $7, $8
		WHERE NOT EXISTS (SELECT FROM users WHERE company_id = $1 AND email = $6)
		ON CONFLICT (email, company_id) DO UPDATE SET
			inviter_name = $2, mail_job_id = $3, expires_at = $4, code_hash = NULL, display_name = $7, role = $8`,
		uuid.New(), email, displayName, role)
	if errors.Is(err, pgx.ErrNoRows) {
		return Invitation{}, problem.New(problem.AlreadyInCompany, "email belongs to a user of this company")
	}
	return invitation, err
}

// ResendInvitation invalidates the previous code and mails a new one.
func (s *Service) ResendInvitation(ctx context.Context, inviter company.User, invitationID uuid.UUID) (Invitation, error) {
	invitation, err := s.storeInvitation(ctx, inviter, `
		UPDATE invitations SET inviter_name = $2, mail_job_id = $3, expires_at = $4, code_hash = NULL
		WHERE company_id = $1 AND id = $5`, invitationID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Invitation{}, errInvitationNotFound
	}
	return invitation, err
}

// storeInvitation runs sql and queues the e-mail. In sql, $1 to $4 are the company ID, the
// inviter's name, the mail job's ID and the expiry; arguments follow.
func (s *Service) storeInvitation(ctx context.Context, inviter company.User, sql string, arguments ...any) (Invitation, error) {
	job := worker.NewJob(invitationJobKind, nil)
	arguments = append([]any{inviter.CompanyID, inviter.DisplayName, job.ID, s.now().Add(invitationLifetime)}, arguments...)
	var invitation Invitation
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		rows, _ := tx.Query(ctx, sql+` RETURNING `+invitationColumns, arguments...)
		if invitation, err = pgx.CollectOneRow(rows, pgx.RowToStructByPos[Invitation]); err != nil {
			return err
		}
		return worker.Insert(ctx, tx, job)
	})
	if err != nil {
		return Invitation{}, fmt.Errorf("store invitation: %w", err)
	}
	s.jobs.Enqueue(job)
	return invitation, nil
}

// RevokeInvitation deletes an invitation and so invalidates its code.
func (s *Service) RevokeInvitation(ctx context.Context, companyID, invitationID uuid.UUID) error {
	tag, err := s.pool.Exec(ctx, `DELETE FROM invitations WHERE company_id = $1 AND id = $2`, companyID, invitationID)
	if err != nil {
		return fmt.Errorf("delete invitation: %w", err)
	}
	if tag.RowsAffected() == 0 {
		return errInvitationNotFound
	}
	return nil
}

// AcceptInvitation redeems an invitation code, creates the user and returns their session.
func (s *Service) AcceptInvitation(ctx context.Context, redemption Redemption) (auth.Session, error) {
	return s.redeemCode(ctx, redemption, s.consumeInvitation)
}

func (s *Service) consumeInvitation(ctx context.Context, tx pgx.Tx, email string, codeHash []byte, passwordHash string) (uuid.UUID, error) {
	user := company.NewUser{Email: email, PasswordHash: passwordHash}
	err := tx.QueryRow(ctx, `
		DELETE FROM invitations WHERE email = $1 AND code_hash = $2 AND expires_at > $3
		RETURNING company_id, display_name, role`, email, codeHash, s.now()).Scan(&user.CompanyID, &user.DisplayName, &user.Role)
	if err != nil {
		return uuid.Nil, fmt.Errorf("consume invitation: %w", err)
	}
	return company.CreateUser(ctx, tx, user)
}
