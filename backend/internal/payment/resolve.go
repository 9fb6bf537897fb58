package payment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"layby/internal/cardterminal"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/text"
)

const maxListedAttempts = 500

// UnknownAttempt is a payment that waits for an administrator's decision.
type UnknownAttempt struct {
	Reference  string          `json:"reference"`
	TerminalID string          `json:"terminalId"`
	Payment    mission.Payment `json:"payment"`
}

// ListUnknownAttempts returns the company's oldest unknown attempts.
func (c *Cards) ListUnknownAttempts(ctx context.Context, account *company.Account) ([]UnknownAttempt, error) {
	if err := account.RequireAdmin(); err != nil {
		return nil, err
	}
	rows, _ := c.pool.Query(ctx, `
		SELECT missions.reference, attempts.terminal_id, payment
		FROM card_attempts AS attempts
		JOIN missions ON missions.company_id = attempts.company_id AND missions.id = attempts.mission_id
		JOIN json_array_elements(missions.record::json -> 'payments') AS payment ON (payment ->> 'id')::uuid = attempts.payment_id
		WHERE attempts.company_id = $1 AND attempts.state = 'unknown'
		ORDER BY attempts.created_at, attempts.id
		LIMIT $2`, account.Company.ID, maxListedAttempts)
	attempts, err := pgx.CollectRows(rows, pgx.RowToStructByPos[UnknownAttempt])
	if err != nil {
		return nil, fmt.Errorf("list unknown card attempts: %w", err)
	}
	return attempts, nil
}

// ResolveAttempt records what an administrator read on the terminal. Repeating the recorded outcome has no effect.
func (c *Cards) ResolveAttempt(ctx context.Context, account *company.Account, target Target, isCharged bool, providerRef string) error {
	if err := account.RequireAdmin(); err != nil {
		return err
	}
	_, err := c.missions.Update(ctx, account.Company.ID, target.MissionID, func(change *mission.Change) error {
		payment := change.Mission.FindPayment(target.PaymentID)
		if payment == nil || payment.CardAttempt == nil {
			return problem.New(problem.NotFound, "card attempt not found")
		}
		switch state := payment.CardAttempt.State; {
		case state == mission.AttemptUnknown:
		case state.IsUnresolved():
			return problem.New(problem.CardAttemptUnresolved, "the terminal may still answer this attempt")
		case isCharged == (state == mission.AttemptApproved):
			return nil
		default:
			return problem.New(problem.PaymentReadOnly, "the attempt is already %s", state)
		}

		state := mission.AttemptDeclined
		if isCharged {
			state = mission.AttemptApproved
		}
		setAttemptState(change, payment, state, cardterminal.Outcome{ProviderRef: text.NormalizeLine(providerRef)})
		change.Queue(`UPDATE card_attempts SET resolved_by = $3 WHERE company_id = $1 AND id = $2`,
			account.Company.ID, payment.CardAttempt.ID, account.User.ID)
		return nil
	})
	return err
}

// SuspendAfterRestore stops a restored database from charging a card again. Whatever happened after
// the backup is lost, so no stored attempt is sent any more, and each card payment that could still
// be captured waits for an administrator. It returns the number of those payments.
func (c *Cards) SuspendAfterRestore(ctx context.Context) (int, error) {
	if _, err := c.pool.Exec(ctx, `UPDATE card_attempts SET claimed_at = $1 WHERE claimed_at IS NULL`, c.now()); err != nil {
		return 0, fmt.Errorf("claim unsent card attempts: %w", err)
	}
	type missionKey struct{ CompanyID, ID uuid.UUID }
	rows, _ := c.pool.Query(ctx, `
		SELECT company_id, id FROM missions
		WHERE (status <> 'finished' OR cardinality(holder_ids) > 1)
			AND record::jsonb @? '$.payments[*] ? (@.method == "card" && (@.state == "validated" || @.state == "failed"))'`)
	keys, err := pgx.CollectRows(rows, pgx.RowToStructByPos[missionKey])
	if err != nil {
		return 0, fmt.Errorf("list missions with open card payments: %w", err)
	}

	totalCount := 0
	for _, key := range keys {
		var suspendedCount int
		_, err := c.missions.Update(ctx, key.CompanyID, key.ID, func(change *mission.Change) error {
			suspendedCount = suspendPayments(change)
			return nil
		})
		if err != nil {
			return 0, err
		}
		totalCount += suspendedCount
	}
	return totalCount, nil
}

// suspendPayments also supersedes an unresolved attempt: it may have been declined and retried since
// the backup, so its own outcome does not show whether the card was charged.
func suspendPayments(change *mission.Change) int {
	suspendedCount := 0
	for index := range change.Mission.Payments {
		payment := &change.Mission.Payments[index]
		if !isCapturable(*payment) {
			continue
		}
		if hasUnresolvedAttempt(*payment) {
			setAttemptState(change, payment, mission.AttemptCancelled, cardterminal.Outcome{})
		}
		attemptID := uuid.New()
		addAttempt(change, payment, attemptID, mission.AttemptUnknown, "", "")
		change.Queue(`
			UPDATE card_attempts SET terminal_id = coalesce((SELECT card_terminal_id FROM users WHERE id = $3), '')
			WHERE company_id = $1 AND id = $2`, change.Mission.CompanyID, attemptID, payment.CreatedBy)
		suspendedCount++
	}
	return suspendedCount
}
