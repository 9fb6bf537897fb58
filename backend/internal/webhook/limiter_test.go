package webhook_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/webhook"
)

const isPostponedSQL = "attempts = 0 AND run_at > created_at"

// newBlockedFixture has an endpoint that never answers, and a sender whose requests never time out.
func newBlockedFixture(t *testing.T) (*fixture, *webhook.Sender) {
	t.Helper()
	f := newFixture(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	sender := webhook.NewSender(f.server.Pool)
	sender.SetRequestTimeout(time.Hour)
	f.server.Jobs.Handle(webhook.JobKind, webhook.JobConcurrency, sender.Deliver)
	return f, sender
}

// newStalledFixture is newBlockedFixture after one request has timed out.
func newStalledFixture(t *testing.T) *fixture {
	t.Helper()
	f, sender := newBlockedFixture(t)
	sender.SetRequestTimeout(time.Nanosecond)
	f.tenant.SendMission(nil)
	f.attemptNow()
	f.server.Execute(`DELETE FROM jobs`)
	sender.SetRequestTimeout(time.Hour)
	return f
}

func sendMissions(tenant *apitest.Company, missionCount int) {
	for range missionCount {
		tenant.SendMission(nil)
	}
}

func (f *fixture) setWebhook(tenant *apitest.Company, webhookURL string) *apitest.Company {
	_, err := company.SetWebhook(f.t.Context(), f.server.Pool, tenant.ID, webhookURL)
	require.NoError(f.t, err)
	return tenant
}

func (f *fixture) waitForDeliveries(deliveryCount int) {
	f.t.Helper()
	require.Eventually(f.t, func() bool { return len(f.deliveries) >= deliveryCount }, apitest.WaitTimeout, apitest.PollInterval)
}

func (f *fixture) waitForJobs(condition string, expectedCount int) {
	f.t.Helper()
	require.Eventually(f.t, func() bool {
		var jobCount int
		err := f.server.Pool.QueryRow(f.t.Context(), `SELECT count(*) FROM jobs WHERE kind = $1 AND `+condition, webhook.JobKind).Scan(&jobCount)
		return err == nil && jobCount == expectedCount
	}, apitest.WaitTimeout, apitest.PollInterval)
}

func startAnsweringEndpoint(t *testing.T) (endpointURL string, isDelivered *atomic.Bool) {
	isDelivered = &atomic.Bool{}
	endpoint := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { isDelivered.Store(true) }))
	t.Cleanup(endpoint.Close)
	return endpoint.URL, isDelivered
}

func TestBlockedEndpointsDoNotDelayAnotherCompany(t *testing.T) {
	t.Parallel()
	const blockedCompanyCount = 10
	f, _ := newBlockedFixture(t)
	for range blockedCompanyCount {
		sendMissions(f.setWebhook(f.server.CreateCompany(), f.url), webhook.MaxConcurrentRequests+1)
	}
	f.server.Start()
	f.waitForDeliveries(blockedCompanyCount * webhook.MaxConcurrentRequests)
	endpointURL, isDelivered := startAnsweringEndpoint(t)

	f.setWebhook(f.server.CreateCompany(), endpointURL).SendMission(nil)

	require.Eventually(t, isDelivered.Load, apitest.WaitTimeout, apitest.PollInterval)
	assert.Len(t, f.deliveries, blockedCompanyCount*webhook.MaxConcurrentRequests)
}

func TestMessageOverTheLimitUsesNoAttempt(t *testing.T) {
	t.Parallel()
	f, _ := newBlockedFixture(t)
	sendMissions(f.tenant, webhook.MaxConcurrentRequests+1)

	f.server.Start()

	f.waitForJobs(isPostponedSQL, 1)
}

func TestStalledEndpointGetsOneRequestAtATime(t *testing.T) {
	t.Parallel()
	f := newStalledFixture(t)
	sendMissions(f.tenant, webhook.MaxConcurrentRequests)

	f.server.Start()

	f.waitForJobs(isPostponedSQL, webhook.MaxConcurrentRequests-1)
}

func TestAnswerRestoresTheLimitOfAStalledEndpoint(t *testing.T) {
	t.Parallel()
	f := newStalledFixture(t)
	endpointURL, _ := startAnsweringEndpoint(t)
	f.setWebhook(f.tenant, endpointURL).SendMission(nil)
	f.attemptNow()
	sendMissions(f.setWebhook(f.tenant, f.url), webhook.MaxConcurrentRequests)

	f.server.Start()

	f.waitForDeliveries(webhook.MaxConcurrentRequests)
}

func TestStalledEndpointDropsWaitingMessagesAfterFourDays(t *testing.T) {
	t.Parallel()
	f := newStalledFixture(t)
	sendMissions(f.tenant, 3)
	f.server.Execute(`UPDATE jobs SET created_at = now() - interval '97 hours'`)

	f.server.Start()

	f.waitForJobs("true", 1)
}

func TestBusyEndpointKeepsWaitingMessagesAfterFourDays(t *testing.T) {
	t.Parallel()
	f, _ := newBlockedFixture(t)
	sendMissions(f.tenant, webhook.MaxConcurrentRequests+1)
	f.server.Execute(`UPDATE jobs SET created_at = now() - interval '97 hours', run_at = now() - interval '97 hours'`)

	f.server.Start()

	f.waitForJobs(isPostponedSQL, 1)
}
