// Package payment records what members pay, and captures card payments on a terminal.
package payment

import (
	"slices"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
	"layby/internal/text"
)

const maxAmountMajor = 10_000

// GetAmountLimits returns 0.01 and 10,000.00 in minor units. The minimum is one unit where 0.01 has no representation.
func GetAmountLimits(currencyDigits int) (minimum, maximum int64) {
	minorPerMajor := int64(1)
	for range currencyDigits {
		minorPerMajor *= 10
	}
	return max(1, minorPerMajor/100), maxAmountMajor * minorPerMajor
}

// NewCommand returns the queued operation that records or voids a payment.
func NewCommand(account *company.Account, operationID uuid.UUID, input mission.PaymentInput) syncop.Command {
	return syncop.Command{
		ID:        operationID,
		MissionID: input.MissionID,
		Source:    input,
		Apply: func(change *mission.Change) ([]string, error) {
			return nil, recordPayment(change.Mission, account, input)
		},
	}
}

func recordPayment(m *mission.Mission, account *company.Account, input mission.PaymentInput) error {
	if err := mission.CheckAccess(m, account); err != nil {
		return err
	}
	currencyDigits, err := normalizeInput(&input)
	if err != nil {
		return err
	}
	if err := m.CheckEvidenceRight(account.User.ID); err != nil {
		return err
	}
	if stored := m.FindPayment(input.ID); stored != nil {
		return updatePayment(m, stored, input, account.User.ID)
	}

	if err := checkNoUnresolvedAttempt(m); err != nil {
		return err
	}
	signature := m.FindMedia(input.MemberSignatureID)
	if signature == nil || !signature.IsSignatureOf(mission.SignerMember, mission.CategoryPayment) ||
		m.FindPaymentBySignature(signature.ID) != nil {
		return problem.New(problem.SignatureMissing, "memberSignatureId is not an unused payment signature of the member")
	}
	m.Payments = append(m.Payments, mission.Payment{
		PaymentInput:   input,
		CurrencyDigits: currencyDigits,
		CreatedBy:      account.User.ID,
		CreatedByName:  account.User.DisplayName,
		IsLate:         m.IsLateFor(account.User.ID) || !account.GetModules().Payments,
	})
	return nil
}

// normalizeInput accepts any currency: the company's may have changed while the phone was offline.
func normalizeInput(input *mission.PaymentInput) (currencyDigits int, err error) {
	var fields problem.FieldErrors
	currencyDigits, isCurrency := company.GetCurrencyDigits(input.Currency)
	if !isCurrency {
		fields.Add("currency", "is not an ISO 4217 code")
	} else if minimum, maximum := GetAmountLimits(currencyDigits); input.AmountMinor < minimum || input.AmountMinor > maximum {
		fields.Add("amountMinor", "must be from %d to %d", minimum, maximum)
	}
	switch {
	case input.State == mission.PaymentValidated:
		input.VoidReason = nil
	case input.State != mission.PaymentVoided:
		fields.Add("state", "must be validated or voided")
	case input.VoidReason == nil || text.NormalizeLine(*input.VoidReason) == "":
		fields.Add("voidReason", "is required to void a payment")
	default:
		input.VoidReason = new(text.NormalizeLine(*input.VoidReason))
	}
	input.Reason, input.CreatedAt = text.NormalizeLine(input.Reason), input.CreatedAt.UTC()
	return currencyDigits, fields.Err()
}

// updatePayment allows the one change that the member's signature survives: voiding.
func updatePayment(m *mission.Mission, stored *mission.Payment, input mission.PaymentInput, userID uuid.UUID) error {
	if input.AmountMinor != stored.AmountMinor || input.Currency != stored.Currency || input.Method != stored.Method ||
		input.MemberSignatureID != stored.MemberSignatureID {
		return problem.New(problem.PaymentReadOnly, "the amount, method and signature of a payment cannot change")
	}
	if input.State == mission.PaymentValidated || stored.State == mission.PaymentVoided {
		return nil
	}
	if stored.State == mission.PaymentCaptured {
		return problem.New(problem.PaymentReadOnly, "a captured payment cannot be voided")
	}
	if err := checkNoUnresolvedAttempt(m); err != nil {
		return err
	}
	isOwnLatePayment := stored.IsLate && stored.CreatedBy == userID
	if err := m.CheckEditRight(userID); err != nil && !isOwnLatePayment {
		return err
	}
	stored.State, stored.VoidReason = mission.PaymentVoided, input.VoidReason
	return nil
}

func hasUnresolvedAttempt(payment mission.Payment) bool {
	return payment.CardAttempt != nil && payment.CardAttempt.State.IsUnresolved()
}

func checkNoUnresolvedAttempt(m *mission.Mission) error {
	if slices.ContainsFunc(m.Payments, hasUnresolvedAttempt) {
		return problem.New(problem.CardAttemptUnresolved, "a card attempt of this mission has no outcome yet")
	}
	return nil
}
