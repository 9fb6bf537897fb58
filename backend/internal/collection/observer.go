package collection

import (
	"layby/internal/mission"
)

// ObserveMission copies a mission's payments to the payments table, in the mission's transaction.
// A payment is never deleted, and only its state changes.
func ObserveMission(change *mission.Change) {
	m := change.Mission
	for _, payment := range m.Payments {
		change.Queue(`
			INSERT INTO payments (company_id, mission_id, id, user_id, method, state, amount_minor, currency, currency_digits, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
			ON CONFLICT (mission_id, id, company_id) DO UPDATE SET state = excluded.state WHERE payments.state <> excluded.state`,
			m.CompanyID, m.ID, payment.ID, payment.CreatedBy, payment.Method, payment.State,
			payment.AmountMinor, payment.Currency, payment.CurrencyDigits, payment.CreatedAt)
	}
}
