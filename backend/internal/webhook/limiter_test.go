package webhook_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/webhook"
)

// newBlockedFixture starts the worker with messageCount messages for an endpoint that never answers.
func newBlockedFixture(t *testing.T, messageCount int) *fixture {
	t.Helper()
	f := newFixture(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	for range messageCount {
		f.tenant.SendMission(nil)
	}
	f.server.Start()
	require.Eventually(t, func() bool { return len(f.deliveries) >= webhook.MaxConcurrentRequests }, apitest.WaitTimeout, apitest.PollInterval)
	return f
}

func TestBlockedEndpointLeavesGoroutinesForOtherCompanies(t *testing.T) {
	t.Parallel()
	const messageCount = 40
	f := newBlockedFixture(t, messageCount)
	var isDelivered atomic.Bool
	endpoint := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { isDelivered.Store(true) }))
	t.Cleanup(endpoint.Close)
	other := f.server.CreateCompany()
	_, err := company.SetWebhook(t.Context(), f.server.Pool, other.ID, endpoint.URL)
	require.NoError(t, err)

	other.SendMission(nil)

	require.Eventually(t, isDelivered.Load, apitest.WaitTimeout, apitest.PollInterval)
	assert.Less(t, len(f.deliveries), messageCount/2)
}

func TestMessageOverTheLimitUsesNoAttempt(t *testing.T) {
	t.Parallel()
	f := newBlockedFixture(t, webhook.MaxConcurrentRequests+1)

	require.Eventually(t, func() bool {
		var isPostponed bool
		err := f.server.Pool.QueryRow(t.Context(),
			`SELECT EXISTS (SELECT FROM jobs WHERE kind = $1 AND attempts = 0 AND run_at > created_at)`, webhook.JobKind).Scan(&isPostponed)
		return err == nil && isPostponed
	}, apitest.WaitTimeout, apitest.PollInterval)
}
