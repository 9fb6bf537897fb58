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
	"layby/internal/mail"
	"layby/internal/postgres"
	"layby/internal/problem"
	"layby/internal/text"
	"layby/internal/worker"
)

const (
	resetJobKind  = "mail.passwordReset"
	resetLifetime = time.Hour
	// maxResetMails stops a stranger from flooding a mailbox. The last code sent stays valid.
	maxResetMails = 5
)

// MaxResetRequestCount is per client address and limiter window. It keeps an anonymous caller from
// filling the mail queue.
const MaxResetRequestCount = 60

// ChangePassword ends every session of the user and returns a new one.
func (s *Service) ChangePassword(ctx context.Context, user company.User, currentPassword, password, clientIP string) (auth.Session, error) {
	err := s.limiter.Guard(ctx, auth.Attempt{Purpose: "password", Email: user.Email, ClientIP: clientIP}, func() error {
		var currentHash string
		if err := s.pool.QueryRow(ctx, `SELECT password_hash FROM users WHERE id = $1`, user.ID).Scan(&currentHash); err != nil {
			return fmt.Errorf("read password hash: %w", err)
		}
		if !auth.IsPasswordCorrect(currentHash, currentPassword) {
			return problem.New(problem.InvalidCredentials, "currentPassword is incorrect")
		}
		return nil
	})
	// A 401 would tell the phone that its session has ended.
	if problem.HasCode(err, problem.InvalidCredentials) {
		return auth.Session{}, problem.NewInvalidField("currentPassword", "is incorrect")
	}
	if err != nil {
		return auth.Session{}, err
	}

	passwordHash, err := auth.HashPassword(password)
	if err != nil {
		return auth.Session{}, err
	}
	if err := storePassword(ctx, s.pool, user.ID, passwordHash); err != nil {
		return auth.Session{}, err
	}
	return s.issueSession(ctx, user.ID)
}

// storePassword also invalidates the user's tokens and reset code.
func storePassword(ctx context.Context, db postgres.Querier, userID uuid.UUID, passwordHash string) error {
	_, err := db.Exec(ctx, `
		WITH resets AS (DELETE FROM password_resets WHERE user_id = $1)
		UPDATE users SET password_hash = $2, token_version = token_version + 1 WHERE id = $1`, userID, passwordHash)
	if err != nil {
		return fmt.Errorf("store password: %w", err)
	}
	return nil
}

// RequestPasswordReset leaves the lookup to a job, so that neither the answer nor its timing shows
// whether the address has an account.
func (s *Service) RequestPasswordReset(ctx context.Context, typedEmail, clientIP string) error {
	email, isValid := text.NormalizeEmail(typedEmail)
	if !isValid {
		return problem.NewInvalidField("email", "is not an e-mail address")
	}
	if err := s.limiter.Consume(ctx, auth.Attempt{Purpose: "reset request", ClientIP: clientIP}, MaxResetRequestCount); err != nil {
		return err
	}
	job := worker.NewJob(resetJobKind, email)
	if err := worker.Insert(ctx, s.pool, job); err != nil {
		return err
	}
	s.jobs.Enqueue(job)
	return nil
}

func (s *Service) sendResetCode(ctx context.Context, attempt worker.Attempt) error {
	var email string
	if err := attempt.DecodePayload(&email); err != nil {
		return err
	}
	code, now := generateCode(), s.now()
	// A retry of the same job counts as no further e-mail, and yields to a newer request.
	err := s.pool.QueryRow(ctx, `
		INSERT INTO password_resets AS previous (user_id, mail_job_id, code_hash, expires_at)
		SELECT id, $2, $3, $4 FROM users WHERE email = $1 AND is_active
		ON CONFLICT (user_id) DO UPDATE SET
			mail_job_id = $2, code_hash = $3, expires_at = $4,
			mail_count = CASE
				WHEN previous.expires_at <= $5 THEN 1
				WHEN previous.mail_job_id = $2 THEN previous.mail_count
				ELSE previous.mail_count + 1
			END
		WHERE previous.expires_at <= $5 OR previous.mail_job_id = $2 OR (previous.mail_count < $6 AND $7)
		RETURNING user_id`,
		email, attempt.JobID, s.hashCode(email, code), now.Add(resetLifetime), now, maxResetMails, attempt.Number == 1,
	).Scan(new(uuid.UUID))
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store reset code: %w", err)
	}

	return s.sender.Send(ctx, mail.Message{
		ID: getMessageID(attempt), QueuedAt: attempt.CreatedAt, To: email, Subject: "Reset your Layby password",
		Content: mail.Content{
			Brand:      "Layby",
			Heading:    "Reset your password",
			Paragraphs: []string{"Enter this code in the Layby app to choose a new password."},
			Code:       code,
			Note:       "The code works once, for one hour. If you didn’t ask for it, ignore this e-mail: your password stays the same.",
		},
	})
}

// ResetPassword redeems a reset code, ends every session of the user and returns a new one.
func (s *Service) ResetPassword(ctx context.Context, redemption Redemption) (auth.Session, error) {
	return s.redeemCode(ctx, redemption, s.consumeResetCode)
}

func (s *Service) consumeResetCode(ctx context.Context, tx pgx.Tx, email string, codeHash []byte, passwordHash string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `
		DELETE FROM password_resets USING users
		WHERE users.id = user_id AND email = $1 AND is_active AND code_hash = $2 AND expires_at > $3
		RETURNING user_id`, email, codeHash, s.now()).Scan(&userID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("consume reset code: %w", err)
	}
	return userID, storePassword(ctx, tx, userID, passwordHash)
}
