package account_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mail/mailtest"
)

const (
	newPassword        = "a new passphrase"
	failedAttemptLimit = 10
)

var codePattern = regexp.MustCompile(`\b[0-9A-Z]{4}-[0-9A-Z]{4}\b`)

type fixture struct {
	*apitest.Server
	t      *testing.T
	tenant *apitest.Company
	admin  *apitest.User
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()
	return fixture{server, t, tenant, tenant.CreateUser("Priya Shah", company.RoleAdmin)}
}

// readMessage sends the queued mail and returns the latest message to email.
func (f fixture) readMessage(email string) mailtest.Message {
	f.RunDueJobs()
	messages := f.Inbox.GetMessagesTo(email)
	require.NotEmpty(f.t, messages)
	return messages[len(messages)-1]
}

func (f fixture) readCode(email string) string {
	code := codePattern.FindString(f.readMessage(email).Text)
	require.NotEmpty(f.t, code)
	return code
}

func (f fixture) redeem(path, email, code, password string) *apitest.Response {
	return f.NewClient("").Post(path, apitest.Object{"email": email, "code": code, "password": password})
}

func (f fixture) signIn(email, password string) *apitest.Response {
	return f.NewClient("").Post("/auth/login", apitest.Object{"email": email, "password": password})
}
