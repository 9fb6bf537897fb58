// Package collection reports the payments that technicians took in a period.
package collection

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

// A calendar month that includes a change of the clocks is slightly longer than 31 days.
const maxPeriodDays = 32

// Period includes From and excludes To. The client computes both in its own time zone.
type Period struct {
	From time.Time
	To   time.Time
}

// Total is what one user collected by one method in one currency.
type Total struct {
	UserID         uuid.UUID             `json:"userId"`
	UserName       string                `json:"userName"`
	Method         mission.PaymentMethod `json:"method"`
	Currency       string                `json:"currency"`
	CurrencyDigits int                   `json:"currencyDigits"`
	AmountMinor    int64                 `json:"amountMinor"`
	PaymentCount   int                   `json:"paymentCount"`
}

// Payment is what its author may know of a payment, even after its mission has gone to someone else.
type Payment struct {
	ID             uuid.UUID             `json:"id"`
	Reference      string                `json:"reference"`
	Method         mission.PaymentMethod `json:"method"`
	State          mission.PaymentState  `json:"state"`
	Currency       string                `json:"currency"`
	CurrencyDigits int                   `json:"currencyDigits"`
	AmountMinor    int64                 `json:"amountMinor"`
	CreatedAt      time.Time             `json:"createdAt"`
}

// Store reads the payments table, which ObserveMission writes.
type Store struct {
	pool *pgxpool.Pool
}

// NewStore returns a store.
func NewStore(pool *pgxpool.Pool) *Store {
	return &Store{pool: pool}
}

// ListTotals returns the company's collected totals to an administrator, by user name. A card
// counts once it is captured, and any other method once it is validated.
func (s *Store) ListTotals(ctx context.Context, account *company.Account, period Period) ([]Total, error) {
	if err := account.RequireAdmin(); err != nil {
		return nil, err
	}
	if err := checkRequest(account, period); err != nil {
		return nil, err
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT users.id, users.display_name, method, currency, currency_digits, sum(amount_minor)::bigint, count(*)
		FROM payments JOIN users ON users.id = payments.user_id
		WHERE payments.company_id = $1 AND payments.created_at >= $2 AND payments.created_at < $3
			AND state = CASE method WHEN 'card' THEN 'captured' ELSE 'validated' END
		GROUP BY users.id, method, currency, currency_digits
		ORDER BY lower(users.display_name), users.id, method, currency`,
		account.Company.ID, period.From, period.To)
	totals, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Total])
	if err != nil {
		return nil, fmt.Errorf("list collection totals: %w", err)
	}
	return totals, nil
}

// ListOwnPayments returns the payments that the user recorded, in every state, oldest first.
func (s *Store) ListOwnPayments(ctx context.Context, account *company.Account, period Period) ([]Payment, error) {
	if err := checkRequest(account, period); err != nil {
		return nil, err
	}
	rows, _ := s.pool.Query(ctx, `
		SELECT id, (SELECT reference FROM missions WHERE company_id = $1 AND id = payments.mission_id),
			method, state, currency, currency_digits, amount_minor, created_at
		FROM payments
		WHERE company_id = $1 AND created_at >= $2 AND created_at < $3 AND user_id = $4
		ORDER BY created_at, id`,
		account.Company.ID, period.From, period.To, account.User.ID)
	payments, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Payment])
	if err != nil {
		return nil, fmt.Errorf("list own payments: %w", err)
	}
	return payments, nil
}

func checkRequest(account *company.Account, period Period) error {
	if !account.GetModules().Payments {
		return problem.New(problem.ModuleDisabled, "the payments module is off")
	}
	var fields problem.FieldErrors
	if duration := period.To.Sub(period.From); duration <= 0 || duration > maxPeriodDays*24*time.Hour {
		fields.Add("to", "must be after from, by at most %d days", maxPeriodDays)
	}
	return fields.Err()
}
