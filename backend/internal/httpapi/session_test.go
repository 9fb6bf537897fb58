package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
	"layby/internal/auth"
	"layby/internal/config"
	"layby/internal/problem"
)

const failedSignInLimit = 10

func postLogin(server *apitest.Server, email, password string) *apitest.Response {
	return server.NewClient("").Post("/auth/login", apitest.Object{"email": email, "password": password})
}

func postForwardedLogin(server *apitest.Server, email, password, forwardedFor string) *apitest.Response {
	body := `{"email": "` + email + `", "password": "` + password + `"}`
	return server.NewClient("").Send(http.MethodPost, "/auth/login", http.Header{"X-Forwarded-For": {forwardedFor}}, strings.NewReader(body))
}

func TestLogin(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()

	t.Run("returns a working token with the user and company", func(t *testing.T) {
		user := tenant.CreateTechnician("Alex Morgan")

		session := apitest.Decode[auth.Session](postLogin(server, user.Email, apitest.Password))

		assert.Equal(t, user.ID, session.User.ID)
		assert.Equal(t, 2, session.Company.CurrencyDigits)
		server.NewClient(session.Token).Get("/missions").RequireStatus(http.StatusOK)
	})

	t.Run("accepts an address with capitals and spaces", func(t *testing.T) {
		user := tenant.CreateTechnician("Alex Morgan")

		postLogin(server, "  "+strings.ToUpper(user.Email)+" ", apitest.Password).RequireStatus(http.StatusOK)
	})

	t.Run("gives one answer to a wrong password, an unknown address and a deactivated user", func(t *testing.T) {
		user, deactivated := tenant.CreateTechnician("Alex Morgan"), tenant.CreateTechnician("Sam Okafor")
		server.Execute(`UPDATE users SET is_active = false WHERE id = $1`, deactivated.ID)

		expected := postLogin(server, user.Email, "wrong password")

		expected.RequireProblem(problem.InvalidCredentials)
		assert.Equal(t, expected.Body, postLogin(server, "nobody@example.com", apitest.Password).Body)
		assert.Equal(t, expected.Body, postLogin(server, deactivated.Email, apitest.Password).Body)
	})

	t.Run("keeps the address and password out of the log", func(t *testing.T) {
		user := tenant.CreateTechnician("Alex Morgan")

		postLogin(server, user.Email, apitest.Password)

		assert.NotContains(t, server.GetLogs(), user.Email)
		assert.NotContains(t, server.GetLogs(), apitest.Password)
	})
}

func TestLoginLimit(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()
	createLockedUser := func() *apitest.User {
		user := tenant.CreateTechnician("Alex Morgan")
		for range failedSignInLimit {
			postLogin(server, user.Email, "wrong password").RequireProblem(problem.InvalidCredentials)
		}
		return user
	}

	t.Run("refuses even the right password on another instance", func(t *testing.T) {
		response := postLogin(server.AddInstance(), createLockedUser().Email, apitest.Password)

		response.RequireStatus(http.StatusTooManyRequests)
		assert.Equal(t, "900", response.Header.Get("Retry-After"))
	})

	t.Run("ends after 15 minutes", func(t *testing.T) {
		user := createLockedUser()

		server.Clock.Advance(15 * time.Minute)

		postLogin(server, user.Email, apitest.Password).RequireStatus(http.StatusOK)
	})

	t.Run("does not count successful sign-ins", func(t *testing.T) {
		user := tenant.CreateTechnician("Alex Morgan")

		for range failedSignInLimit + 1 {
			postLogin(server, user.Email, apitest.Password).RequireStatus(http.StatusOK)
		}
	})

	t.Run("holds for parallel attempts", func(t *testing.T) {
		user := tenant.CreateTechnician("Alex Morgan")
		statuses := make([]int, 3*failedSignInLimit)

		var attempts sync.WaitGroup
		for index := range statuses {
			attempts.Go(func() { statuses[index] = postLogin(server, user.Email, "wrong password").Status })
		}
		attempts.Wait()

		countsByStatus := map[int]int{}
		for _, status := range statuses {
			countsByStatus[status]++
		}
		assert.Equal(t, failedSignInLimit, countsByStatus[http.StatusUnauthorized])
	})

	t.Run("ignores X-Forwarded-For from an untrusted peer", func(t *testing.T) {
		postForwardedLogin(server, createLockedUser().Email, apitest.Password, "192.0.2.1").RequireProblem(problem.RateLimited)
	})
}

func TestLoginLimitIsPerClientBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.New(t, func(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} })
	user := server.CreateCompany().CreateTechnician("Alex Morgan")
	for range failedSignInLimit {
		postForwardedLogin(server, user.Email, "wrong password", "192.0.2.1")
	}

	postForwardedLogin(server, user.Email, apitest.Password, "192.0.2.1").RequireProblem(problem.RateLimited)
	postForwardedLogin(server, user.Email, apitest.Password, "192.0.2.2").RequireStatus(http.StatusOK)
}

func TestSessionToken(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()

	t.Run("expires after 30 days unless refreshed", func(t *testing.T) {
		user := tenant.CreateTechnician("Alex Morgan")
		server.Clock.Advance(29 * 24 * time.Hour)
		refreshed := apitest.Decode[auth.Session](user.Post("/auth/refresh", nil))

		server.Clock.Advance(24 * time.Hour)

		user.Get("/missions").RequireProblem(problem.Unauthenticated)
		server.NewClient(refreshed.Token).Get("/missions").RequireStatus(http.StatusOK)
	})

	t.Run("ends when the user is deactivated", func(t *testing.T) {
		user := tenant.CreateTechnician("Alex Morgan")

		server.Execute(`UPDATE users SET is_active = false WHERE id = $1`, user.ID)

		user.Get("/missions").RequireProblem(problem.Unauthenticated)
	})

	t.Run("ends when the token version changes", func(t *testing.T) {
		user := tenant.CreateTechnician("Alex Morgan")

		server.Execute(`UPDATE users SET token_version = token_version + 1 WHERE id = $1`, user.ID)

		user.Get("/missions").RequireProblem(problem.Unauthenticated)
	})

	t.Run("is not replaced by a platform key", func(t *testing.T) {
		tenant.Platform.Get("/missions").RequireProblem(problem.Unauthenticated)
	})

	t.Run("does not replace a platform key", func(t *testing.T) {
		tenant.CreateTechnician("Alex Morgan").Get("/platform/missions").RequireProblem(problem.Unauthenticated)
	})
}
