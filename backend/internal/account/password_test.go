package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/account"
	"layby/internal/apitest"
	"layby/internal/auth"
	"layby/internal/problem"
)

func (f fixture) changePassword(currentPassword, password string) *apitest.Response {
	return f.admin.Post("/auth/password", apitest.Object{"currentPassword": currentPassword, "password": password})
}

func (f fixture) requestReset(email string) {
	f.NewClient("").Post("/auth/password-reset", apitest.Object{"email": email}).RequireStatus(http.StatusNoContent)
}

func (f fixture) requestResetCode() string {
	f.requestReset(f.admin.Email)
	return f.readCode(f.admin.Email)
}

func (f fixture) reset(code string) *apitest.Response {
	return f.redeem("/auth/password-reset/confirm", f.admin.Email, code, newPassword)
}

var passwordChanges = map[string]func(fixture) *apitest.Response{
	"change": func(f fixture) *apitest.Response { return f.changePassword(apitest.Password, newPassword) },
	"reset":  func(f fixture) *apitest.Response { return f.reset(f.requestResetCode()) },
}

func TestNewPasswordReplacesOldPasswordAndSessions(t *testing.T) {
	for name, setPassword := range passwordChanges {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			session := apitest.Decode[auth.Session](setPassword(f))

			f.NewClient(session.Token).Get("/missions").RequireStatus(http.StatusOK)
			f.admin.Get("/missions").RequireProblem(problem.Unauthenticated)
			f.signIn(f.admin.Email, apitest.Password).RequireProblem(problem.InvalidCredentials)
			f.signIn(f.admin.Email, newPassword).RequireStatus(http.StatusOK)
		})
	}
}

func TestNewPasswordClosesSockets(t *testing.T) {
	for name, setPassword := range passwordChanges {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			socket := f.admin.OpenSocket()

			setPassword(f).RequireStatus(http.StatusOK)

			socket.RequireClosed(websocket.ClosePolicyViolation)
		})
	}
}

func TestChangePasswordNamesRefusedField(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{"currentPassword"}, f.changePassword("wrong", newPassword).RequireProblem(problem.ValidationFailed))
	assert.Equal(t, []string{"password"}, f.changePassword(apitest.Password, strings.Repeat("x", 73)).RequireProblem(problem.ValidationFailed))
}

func TestWrongCurrentPasswordsAreLimited(t *testing.T) {
	f := newFixture(t)
	for range failedAttemptLimit {
		f.changePassword("wrong", newPassword).RequireProblem(problem.ValidationFailed)
	}

	f.changePassword(apitest.Password, newPassword).RequireProblem(problem.RateLimited)
}

func TestResetRequestMailsNothingToUnknownOrDeactivatedAddress(t *testing.T) {
	f := newFixture(t)
	f.Execute(`UPDATE users SET is_active = false`)

	f.requestReset(f.admin.Email)
	f.requestReset("nobody@example.com")
	f.RunDueJobs()

	assert.Empty(t, f.Inbox.GetMessages())
}

func TestResetCodeStopsWorking(t *testing.T) {
	for name, invalidate := range map[string]func(f fixture, code string){
		"after use":               func(f fixture, code string) { f.reset(code).RequireStatus(http.StatusOK) },
		"after one hour":          func(f fixture, _ string) { f.Clock.Advance(time.Hour) },
		"after a newer code":      func(f fixture, _ string) { f.requestResetCode() },
		"after a password change": func(f fixture, _ string) { f.changePassword(apitest.Password, newPassword) },
		"after deactivation":      func(f fixture, _ string) { f.Execute(`UPDATE users SET is_active = false`) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			code := f.requestResetCode()

			invalidate(f, code)

			f.reset(code).RequireProblem(problem.InvalidCode)
		})
	}
}

func TestResetRequestsMailAtMostFiveCodesAndLastOneWorks(t *testing.T) {
	f := newFixture(t)

	for range 8 {
		f.requestReset(f.admin.Email)
	}
	code := f.readCode(f.admin.Email)

	assert.Len(t, f.Inbox.GetMessages(), 5)
	f.reset(code).RequireStatus(http.StatusOK)
}

func TestResetCodeIsMailedAfterSMTPOutage(t *testing.T) {
	f := newFixture(t)
	f.Inbox.SetReply("MAIL", "421 unavailable")
	f.requestReset(f.admin.Email)
	for range 6 {
		f.RetryJobs()
	}

	f.Inbox.SetReply("MAIL", "")
	f.RetryJobs()

	f.reset(f.readCode(f.admin.Email)).RequireStatus(http.StatusOK)
}

func TestExpiredResetCodeIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.requestResetCode()
	f.Clock.Advance(time.Hour)

	require.NoError(t, f.API.Accounts.DeleteExpiredCodes(t.Context()))

	var rowCount int
	require.NoError(t, f.Pool.QueryRow(t.Context(), `SELECT count(*) FROM password_resets`).Scan(&rowCount))
	assert.Zero(t, rowCount)
}

func TestResetRequestsAreLimitedPerClient(t *testing.T) {
	client := newFixture(t).NewClient("")
	body := apitest.Object{"email": "nobody@example.com"}
	for range account.MaxResetRequestCount {
		client.Post("/auth/password-reset", body).RequireStatus(http.StatusNoContent)
	}

	client.Post("/auth/password-reset", body).RequireProblem(problem.RateLimited)
}
