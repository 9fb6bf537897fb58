package account_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/account"
	"layby/internal/apitest"
	"layby/internal/auth"
	"layby/internal/company"
	"layby/internal/problem"
)

const (
	inviteeEmail = "jo+tow@example.com"
	day          = 24 * time.Hour
)

func (f fixture) postInvitation(email string) *apitest.Response {
	return f.admin.Post("/invitations", apitest.Object{"email": email, "displayName": " Jo  Reed ", "role": "dispatcher"})
}

// invite returns the path of a new invitation and its mailed code.
func (f fixture) invite() (path, code string) {
	invitation := apitest.Decode[account.Invitation](f.postInvitation(inviteeEmail))
	return "/invitations/" + invitation.ID.String(), f.readCode(inviteeEmail)
}

func (f fixture) accept(code string) *apitest.Response {
	return f.redeem("/auth/invitation", inviteeEmail, code, newPassword)
}

func (f fixture) listInvitations() []account.Invitation {
	return apitest.Decode[struct{ Invitations []account.Invitation }](f.admin.Get("/users")).Invitations
}

func TestAcceptCreatesInvitedUser(t *testing.T) {
	f := newFixture(t)
	_, code := f.invite()

	session := apitest.Decode[auth.Session](f.accept(code))

	assert.Equal(t, f.tenant.ID, session.Company.ID)
	assert.Equal(t, "Jo Reed", session.User.DisplayName)
	assert.Equal(t, company.RoleDispatcher, session.User.Role)
	assert.Empty(t, f.listInvitations())
	f.signIn(inviteeEmail, newPassword).RequireStatus(http.StatusOK)
}

func TestInvitationEmailLinksToWebPage(t *testing.T) {
	f := newFixture(t)

	_, code := f.invite()

	assert.Contains(t, f.readMessage(inviteeEmail).Text, "https://layby.example.com/invitation?email=jo%2Btow%40example.com&code="+code)
}

func TestInvitationPageLinksToApp(t *testing.T) {
	page := newFixture(t).NewClient("").Get("/invitation?email=jo%2Btow%40example.com&code=7K4M-92QD").RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `href="layby://invitation?code=7K4M-92QD&amp;email=jo%2Btow%40example.com"`)
}

func TestInvitationPageEscapesItsParameters(t *testing.T) {
	page := newFixture(t).NewClient("").Get("/invitation?email=%22%3E%3Cimg%3E").RequireStatus(http.StatusOK)

	assert.NotContains(t, string(page.Body), "<img")
}

func TestAcceptTakesCodeAndAddressAsPeopleTypeThem(t *testing.T) {
	f := newFixture(t)
	_, code := f.invite()
	typedCode := " " + strings.NewReplacer("-", " – ", "0", "o", "1", "l").Replace(strings.ToLower(code))

	f.redeem("/auth/invitation", " Jo+Tow@Example.com", typedCode, newPassword).RequireStatus(http.StatusOK)
}

func TestInvitationCodeIsNotStored(t *testing.T) {
	f := newFixture(t)
	_, code := f.invite()

	var stored string
	require.NoError(t, f.Pool.QueryRow(t.Context(), `SELECT invitations::text || encode(code_hash, 'escape') FROM invitations`).Scan(&stored))

	assert.NotContains(t, strings.ReplaceAll(stored+f.GetLogs(), "-", ""), strings.ReplaceAll(code, "-", ""))
}

func TestInvitationCodeWorksOnceUnderConcurrency(t *testing.T) {
	f := newFixture(t)
	_, code := f.invite()

	var successCount atomic.Int64
	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() {
			if f.accept(code).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 1, successCount.Load())
	f.accept(code).RequireProblem(problem.InvalidCode)
}

func TestInvitationCodeIsBoundToAddress(t *testing.T) {
	f := newFixture(t)
	_, code := f.invite()

	f.redeem("/auth/invitation", "other@example.com", code, newPassword).RequireProblem(problem.InvalidCode)
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	f := newFixture(t)
	_, code := f.invite()

	f.Clock.Advance(7 * day)

	f.accept(code).RequireProblem(problem.InvalidCode)
}

func TestRefusedPasswordKeepsInvitationCode(t *testing.T) {
	f := newFixture(t)
	_, code := f.invite()

	for _, password := range []string{"short", strings.Repeat("x", 73), strings.Repeat("é", 37)} {
		fields := f.redeem("/auth/invitation", inviteeEmail, code, password).RequireProblem(problem.ValidationFailed)
		assert.Equal(t, []string{"password"}, fields)
	}

	f.redeem("/auth/invitation", inviteeEmail, code, strings.Repeat("x", 72)).RequireStatus(http.StatusOK)
}

func TestWrongCodesAreLimited(t *testing.T) {
	f := newFixture(t)
	_, code := f.invite()
	for range failedAttemptLimit {
		f.accept("").RequireProblem(problem.InvalidCode)
	}

	f.accept(code).RequireProblem(problem.RateLimited)
}

func TestResendRenewsExpiredInvitationWithNewCode(t *testing.T) {
	f := newFixture(t)
	path, previousCode := f.invite()
	f.Clock.Advance(8 * day)

	f.admin.Post(path+"/resend", nil).RequireStatus(http.StatusOK)

	f.accept(previousCode).RequireProblem(problem.InvalidCode)
	f.accept(f.readCode(inviteeEmail)).RequireStatus(http.StatusOK)
}

func TestSecondInvitationReplacesFirst(t *testing.T) {
	f := newFixture(t)
	f.postInvitation(inviteeEmail).RequireStatus(http.StatusOK)

	f.invite()

	assert.Len(t, f.listInvitations(), 1)
	assert.Len(t, f.Inbox.GetMessages(), 1)
}

func TestRevokeInvalidatesCode(t *testing.T) {
	f := newFixture(t)
	path, code := f.invite()

	f.admin.SendJSON(http.MethodDelete, path, nil).RequireStatus(http.StatusNoContent)

	f.accept(code).RequireProblem(problem.InvalidCode)
}

func TestInviteRejectsColleague(t *testing.T) {
	f := newFixture(t)

	f.postInvitation(strings.ToUpper(f.admin.Email)).RequireProblem(problem.AlreadyInCompany)
}

func TestInviteNamesInvalidFields(t *testing.T) {
	f := newFixture(t)

	response := f.admin.Post("/invitations", apitest.Object{"email": "jo", "displayName": " ", "role": "admin"})

	assert.Equal(t, []string{"email", "displayName"}, response.RequireProblem(problem.ValidationFailed))
}

func TestInviteTellsOnlyTheOwnerThatAddressHasAccount(t *testing.T) {
	f := newFixture(t)
	outsider := f.CreateCompany().CreateTechnician("Kim Lee")

	f.postInvitation(outsider.Email).RequireStatus(http.StatusOK)

	message := f.readMessage(outsider.Email)
	assert.Contains(t, message.Text, "already has a Layby account")
	assert.NotRegexp(t, codePattern, message.Text)
	assert.Len(t, f.listInvitations(), 1)
}

func TestAcceptRefusesAddressThatJoinedAnotherCompanyMeanwhile(t *testing.T) {
	f := newFixture(t)
	_, firstCode := f.invite()
	f.admin = f.CreateCompany().CreateUser("Ada", company.RoleAdmin)
	_, secondCode := f.invite()
	f.accept(secondCode).RequireStatus(http.StatusOK)

	f.accept(firstCode).RequireProblem(problem.InvalidCode)
}

func TestInvitationsAreForOwnAdministratorsOnly(t *testing.T) {
	f := newFixture(t)
	path, _ := f.invite()

	for user, expected := range map[*apitest.User]problem.Code{
		f.tenant.CreateUser("Dana", company.RoleDispatcher):    problem.Forbidden,
		f.CreateCompany().CreateUser("Ada", company.RoleAdmin): problem.NotFound,
	} {
		user.Post(path+"/resend", nil).RequireProblem(expected)
		user.SendJSON(http.MethodDelete, path, nil).RequireProblem(expected)
	}
}

func TestExpiredInvitationIsDeletedAfterThirtyDays(t *testing.T) {
	f := newFixture(t)
	f.invite()
	countAfterCleanUp := func(elapsed time.Duration) int {
		f.Clock.Advance(elapsed)
		require.NoError(t, f.API.Accounts.DeleteExpiredCodes(t.Context()))
		invitations, err := f.API.Accounts.ListInvitations(t.Context(), f.tenant.ID)
		require.NoError(t, err)
		return len(invitations)
	}

	assert.Equal(t, 1, countAfterCleanUp(36*day))
	assert.Equal(t, 0, countAfterCleanUp(day))
}
