package app_test

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/problem"
)

func TestRunningInstanceRepeatsEachCleanupJob(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	expected := []string{"cleanup.codes", "cleanup.failedAttempts", "cleanup.files", "cleanup.links"}

	server.Start()

	assert.EventuallyWithT(t, func(collector *assert.CollectT) {
		rows, _ := server.Pool.Query(t.Context(), `SELECT kind FROM jobs WHERE run_at > now() + interval '30 minutes'`)
		actual, err := pgx.CollectRows(rows, pgx.RowTo[string])
		require.NoError(collector, err)
		assert.ElementsMatch(collector, expected, actual)
	}, time.Minute, 50*time.Millisecond)
}

func TestCleanupDeletesOnlyExpiredSignInAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	failSignIn := func(email string) {
		server.NewClient("").Post("/auth/login", apitest.Object{"email": email, "password": apitest.Password}).
			RequireProblem(problem.InvalidCredentials)
	}
	failSignIn("earlier@example.com")
	server.Clock.Advance(time.Hour)
	failSignIn("recent@example.com")

	server.Start()

	assert.EventuallyWithT(t, func(collector *assert.CollectT) {
		var rowCount int
		require.NoError(collector, server.Pool.QueryRow(t.Context(), `SELECT count(*) FROM failed_attempts`).Scan(&rowCount))
		assert.Equal(collector, 1, rowCount)
	}, time.Minute, 50*time.Millisecond)
}
