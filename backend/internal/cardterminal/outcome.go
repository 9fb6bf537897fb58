package cardterminal

import (
	"github.com/bojanz/currency"

	"layby/internal/text"
)

const maxFieldLength = 300

// Status is what a terminal says about a payment.
type Status int

// The statuses. Only Approved, Declined and Cancelled are final.
const (
	// NoAnswer comes with an error. The card may have been charged.
	NoAnswer Status = iota
	InProgress
	// NotFound does not prove that the card was not charged.
	NotFound
	// Mismatched is a partial approval, or an approval of another amount.
	Mismatched
	Approved
	Declined
	Cancelled
)

// Outcome is the result of a payment or of a status query.
type Outcome struct {
	Status Status
	// ProviderRef is the terminal's transaction ID.
	ProviderRef string
	// ErrorCondition is nexo's cause of a failure.
	ErrorCondition string
}

func (r *paymentResponse) toOutcome(payment Payment) Outcome {
	outcome := Outcome{
		ProviderRef:    limitText(r.POIData.POITransactionID.TransactionID),
		ErrorCondition: limitText(r.Response.ErrorCondition),
	}
	switch {
	case r.Response.Result == "Success" && r.isAmountEqual(payment):
		outcome.Status = Approved
	case r.Response.Result != "Failure":
		outcome.Status = Mismatched
	case outcome.ErrorCondition == "InProgress":
		outcome.Status = InProgress
	case outcome.ErrorCondition == "Aborted" || outcome.ErrorCondition == "Cancel":
		outcome.Status = Cancelled
	default:
		outcome.Status = Declined
	}
	return outcome
}

// isAmountEqual is true when the terminal repeats no amount, because Success means the whole of it.
func (r *paymentResponse) isAmountEqual(payment Payment) bool {
	amounts := r.PaymentResult.AmountsResp
	if amounts.AuthorizedAmount == "" {
		return true
	}
	if amounts.Currency != "" && amounts.Currency != payment.Amount.CurrencyCode() {
		return false
	}
	authorized, err := currency.NewAmount(amounts.AuthorizedAmount.String(), payment.Amount.CurrencyCode())
	return err == nil && authorized.Equal(payment.Amount)
}

func limitText(input string) string {
	return text.Clean(input[:min(len(input), maxFieldLength)])
}
