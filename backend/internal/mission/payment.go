package mission

import (
	"time"

	"github.com/google/uuid"
)

// PaymentMethod is how the member pays.
type PaymentMethod string

// The payment methods.
const (
	MethodCard     PaymentMethod = "card"
	MethodCash     PaymentMethod = "cash"
	MethodCheque   PaymentMethod = "cheque"
	MethodTransfer PaymentMethod = "transfer"
)

// PaymentState is the progress of a payment. A draft never leaves the phone.
type PaymentState string

// The payment states.
const (
	PaymentValidated PaymentState = "validated"
	PaymentCaptured  PaymentState = "captured"
	PaymentFailed    PaymentState = "failed"
	PaymentVoided    PaymentState = "voided"
)

// AttemptState is the progress of one request to a card terminal.
type AttemptState string

// The attempt states.
const (
	AttemptWaiting   AttemptState = "waiting"
	AttemptChecking  AttemptState = "checking"
	AttemptUnknown   AttemptState = "unknown"
	AttemptApproved  AttemptState = "approved"
	AttemptDeclined  AttemptState = "declined"
	AttemptCancelled AttemptState = "cancelled"
)

// IsUnresolved reports whether the card may or may not have been charged.
func (s AttemptState) IsUnresolved() bool {
	return s == AttemptWaiting || s == AttemptChecking || s == AttemptUnknown
}

// CardAttempt is one request to a card terminal.
type CardAttempt struct {
	ID            uuid.UUID    `json:"id"`
	State         AttemptState `json:"state"`
	FailureReason *string      `json:"failureReason"`
	CreatedAt     time.Time    `json:"createdAt"`
}

// PaymentInput is the part of a payment that the phone writes.
type PaymentInput struct {
	ID                uuid.UUID     `json:"id"`
	MissionID         uuid.UUID     `json:"missionId"`
	AmountMinor       int64         `json:"amountMinor"`
	Currency          string        `json:"currency"`
	Method            PaymentMethod `json:"method"`
	Reason            string        `json:"reason"`
	MemberSignatureID uuid.UUID     `json:"memberSignatureId"`
	State             PaymentState  `json:"state"`
	VoidReason        *string       `json:"voidReason"`
	CreatedAt         time.Time     `json:"createdAt"`
}

// Payment is a collection that the member signed for.
type Payment struct {
	PaymentInput
	CurrencyDigits int          `json:"currencyDigits"`
	ProviderRef    *string      `json:"providerRef"`
	CardAttempt    *CardAttempt `json:"cardAttempt"`
	CreatedBy      uuid.UUID    `json:"createdBy"`
	CreatedByName  string       `json:"createdByName"`
	IsLate         bool         `json:"isLate"`
}
