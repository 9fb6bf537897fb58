package payment

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/cardterminal"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/postgres"
	"layby/internal/problem"
	"layby/internal/worker"
)

var errPaymentNotFound = problem.New(problem.NotFound, "payment not found")

// Target names a payment of a mission.
type Target struct {
	MissionID uuid.UUID
	PaymentID uuid.UUID
}

// Cards captures card payments. An attempt is sent at most once, and afterwards only queried.
type Cards struct {
	pool     *pgxpool.Pool
	missions *mission.Store
	terminal *cardterminal.Client
	logger   *slog.Logger
	now      func() time.Time
}

// NewCards registers the capture job with jobs. terminal is nil when no endpoint is configured.
func NewCards(pool *pgxpool.Pool, missions *mission.Store, jobs *worker.Worker, terminal *cardterminal.Client, logger *slog.Logger, now func() time.Time) *Cards {
	cards := &Cards{pool: pool, missions: missions, terminal: terminal, logger: logger, now: now}
	jobs.Handle(captureJobKind, captureConcurrency, cards.runCapture)
	return cards
}

// StartAttempt stores an attempt on the user's terminal, which a job then sends. Repeating an
// attemptID has no effect, whatever became of that attempt.
func (c *Cards) StartAttempt(ctx context.Context, account *company.Account, target Target, attemptID uuid.UUID) error {
	_, err := c.missions.Update(ctx, account.Company.ID, target.MissionID, func(change *mission.Change) error {
		payment, err := findPayment(change.Mission, account, target)
		if err != nil {
			return err
		}
		var isReplay bool
		err = c.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM card_attempts WHERE company_id = $1 AND id = $2 AND payment_id = $3)`,
			account.Company.ID, attemptID, payment.ID).Scan(&isReplay)
		if err != nil {
			return fmt.Errorf("look up card attempt %s: %w", attemptID, err)
		}
		if isReplay {
			return nil
		}
		if err := checkCapture(change.Mission, payment, account); err != nil {
			return err
		}
		addAttempt(change, payment, attemptID, mission.AttemptWaiting, account.User.CardTerminalID, cardterminal.NewServiceID())
		change.AddJobs(worker.NewJob(captureJobKind, attemptKey{CompanyID: account.Company.ID, ID: attemptID}))
		return nil
	})
	if postgres.IsUniqueViolation(err, "card_attempts_pkey") {
		return problem.NewInvalidField("id", "is the ID of another payment's attempt")
	}
	return err
}

func findPayment(m *mission.Mission, account *company.Account, target Target) (*mission.Payment, error) {
	if err := mission.CheckAccess(m, account); err != nil {
		return nil, err
	}
	payment := m.FindPayment(target.PaymentID)
	if payment == nil {
		return nil, errPaymentNotFound
	}
	return payment, nil
}

func checkCapture(m *mission.Mission, payment *mission.Payment, account *company.Account) error {
	if err := m.CheckEvidenceRight(account.User.ID); err != nil {
		return err
	}
	if err := m.CheckEditRight(account.User.ID); err != nil && payment.CreatedBy != account.User.ID {
		return err
	}
	switch {
	case !account.GetModules().Payments:
		return problem.New(problem.ModuleDisabled, "the payments module is off")
	case !account.User.HasCardTerminal:
		return problem.New(problem.CardTerminalMissing, "the user has no card terminal")
	case !isCapturable(*payment):
		return problem.New(problem.PaymentReadOnly, "a %s payment in state %s cannot be captured", payment.Method, payment.State)
	}
	return checkNoUnresolvedAttempt(m)
}

func isCapturable(payment mission.Payment) bool {
	return payment.Method == mission.MethodCard && (payment.State == mission.PaymentValidated || payment.State == mission.PaymentFailed)
}

// CancelAttempt withdraws the payment's attempt if it was not sent yet, and otherwise asks the
// terminal to abort it. The card may still be charged.
func (c *Cards) CancelAttempt(ctx context.Context, account *company.Account, target Target) error {
	m, err := c.missions.Get(ctx, account.Company.ID, target.MissionID)
	if err != nil {
		return err
	}
	payment, err := findPayment(m, account, target)
	if err != nil {
		return err
	}
	if !m.IsHolder(account.User.ID) {
		return problem.New(problem.Forbidden, "only a past or present assignee cancels a card attempt")
	}
	if !hasUnresolvedAttempt(*payment) {
		return nil
	}
	current, err := c.getAttempt(ctx, attemptKey{CompanyID: m.CompanyID, ID: payment.CardAttempt.ID})
	if err != nil {
		return err
	}
	isUnsent, err := c.claimAttempt(ctx, current.attemptKey)
	switch {
	case err != nil:
		return err
	case isUnsent:
		return c.recordWithdrawal(context.WithoutCancel(ctx), current)
	case !c.canReachTerminal(current):
		return nil
	}
	if err := c.terminal.Abort(ctx, current.request); err != nil {
		c.logger.Warn("card abort failed", "attemptId", current.ID, "error", err)
		return problem.New(problem.ServiceUnavailable, "the card terminal does not answer")
	}
	return nil
}

func (c *Cards) recordWithdrawal(ctx context.Context, current attempt) error {
	return c.recordState(ctx, current, mission.AttemptCancelled, cardterminal.Outcome{ErrorCondition: "Aborted"})
}

func (c *Cards) canReachTerminal(current attempt) bool {
	return c.terminal != nil && current.request.ServiceID != ""
}
