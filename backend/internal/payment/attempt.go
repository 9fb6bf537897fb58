package payment

import (
	"context"
	"fmt"
	"time"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"layby/internal/cardterminal"
	"layby/internal/mission"
)

// attemptKey identifies a card attempt. It is also the payload of its job.
type attemptKey struct {
	CompanyID uuid.UUID `json:"companyId"`
	ID        uuid.UUID `json:"id"`
}

// attempt is a row of card_attempts, with the request that it stands for.
type attempt struct {
	attemptKey
	missionID uuid.UUID
	paymentID uuid.UUID
	state     mission.AttemptState
	request   cardterminal.Payment
}

func (c *Cards) getAttempt(ctx context.Context, key attemptKey) (attempt, error) {
	found := attempt{attemptKey: key}
	request := &found.request
	err := c.pool.QueryRow(ctx, `
		SELECT mission_id, payment_id, state, terminal_id, service_id, created_at
		FROM card_attempts WHERE company_id = $1 AND id = $2`, key.CompanyID, key.ID).
		Scan(&found.missionID, &found.paymentID, &found.state, &request.TerminalID, &request.ServiceID, &request.CreatedAt)
	if err != nil {
		return attempt{}, fmt.Errorf("read card attempt %s: %w", key.ID, err)
	}
	m, err := c.missions.Get(ctx, key.CompanyID, found.missionID)
	if err != nil {
		return attempt{}, err
	}
	payment := m.FindPayment(found.paymentID)
	request.TransactionID = payment.ID.String()
	if request.Amount, err = currency.NewAmountFromInt64(payment.AmountMinor, payment.Currency); err != nil {
		return attempt{}, fmt.Errorf("convert amount of payment %s: %w", payment.ID, err)
	}
	return found, nil
}

// claimAttempt returns true to exactly one caller, ever. Only that caller may send the request, or
// declare that it was never sent.
func (c *Cards) claimAttempt(ctx context.Context, key attemptKey) (bool, error) {
	tag, err := c.pool.Exec(ctx,
		`UPDATE card_attempts SET claimed_at = $3 WHERE company_id = $1 AND id = $2 AND claimed_at IS NULL`,
		key.CompanyID, key.ID, c.now())
	if err != nil {
		return false, fmt.Errorf("claim card attempt %s: %w", key.ID, err)
	}
	return tag.RowsAffected() == 1, nil
}

// addAttempt makes a new attempt the payment's latest. One that starts as anything but waiting is
// stored as claimed, so that it is never sent.
func addAttempt(change *mission.Change, payment *mission.Payment, id uuid.UUID, state mission.AttemptState, terminalID, serviceID string) {
	var claimedAt *time.Time
	if state != mission.AttemptWaiting {
		claimedAt = &change.Now
	}
	payment.State = mission.PaymentValidated
	payment.CardAttempt = &mission.CardAttempt{ID: id, State: state, CreatedAt: change.Now}
	change.Queue(`
		INSERT INTO card_attempts (company_id, id, mission_id, payment_id, terminal_id, service_id, state, claimed_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`,
		change.Mission.CompanyID, id, payment.MissionID, payment.ID, terminalID, serviceID, state, claimedAt, change.Now)
}

// setAttemptState moves the payment's latest attempt, and the payment with it.
func setAttemptState(change *mission.Change, payment *mission.Payment, state mission.AttemptState, outcome cardterminal.Outcome) {
	payment.CardAttempt.State, payment.CardAttempt.FailureReason = state, nil
	switch state {
	case mission.AttemptApproved:
		payment.State, payment.ProviderRef = mission.PaymentCaptured, toOptionalText(outcome.ProviderRef)
	case mission.AttemptDeclined, mission.AttemptCancelled:
		payment.State, payment.CardAttempt.FailureReason = mission.PaymentFailed, toOptionalText(outcome.ErrorCondition)
	}
	change.Queue(`UPDATE card_attempts SET state = $3 WHERE company_id = $1 AND id = $2`,
		change.Mission.CompanyID, payment.CardAttempt.ID, state)
}

// recordState stores what is known of an attempt that is still unresolved. The terminal's approval
// also replaces an administrator's "not charged", since the money has moved.
func (c *Cards) recordState(ctx context.Context, current attempt, state mission.AttemptState, outcome cardterminal.Outcome) error {
	_, err := c.missions.Update(ctx, current.CompanyID, current.missionID, func(change *mission.Change) error {
		payment := change.Mission.FindPayment(current.paymentID)
		latest := payment.CardAttempt
		isRegression := latest.State == mission.AttemptUnknown && state == mission.AttemptChecking
		isOpen := latest.State.IsUnresolved() || state == mission.AttemptApproved
		if latest.ID == current.ID && latest.State != state && isOpen && !isRegression {
			setAttemptState(change, payment, state, outcome)
		}
		return nil
	})
	return err
}

func toOptionalText(value string) *string {
	if value == "" {
		return nil
	}
	return &value
}
