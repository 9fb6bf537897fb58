package webhook_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/webhook"
)

type delivery struct {
	header http.Header
	body   []byte
}

type message struct {
	Type string
	Data struct {
		Events  []mission.Event
		Mission mission.Mission
	}
}

// fixture is a company whose webhook endpoint records each request before it responds.
type fixture struct {
	t          *testing.T
	server     *apitest.Server
	tenant     *apitest.Company
	url        string
	secret     string
	deliveries chan delivery
}

func newFixture(t *testing.T, respond http.HandlerFunc) *fixture {
	t.Helper()
	f := &fixture{t: t, server: apitest.New(t), deliveries: make(chan delivery, 100)}
	endpoint := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		f.deliveries <- delivery{header: request.Header, body: body}
		respond(writer, request)
	}))
	t.Cleanup(endpoint.Close)
	f.tenant, f.url = f.server.CreateCompany(), endpoint.URL+"/hooks?token=url-credential"
	f.rotateSecret()
	return f
}

func respondWith(status int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) }
}

func (f *fixture) rotateSecret() {
	var err error
	f.secret, err = company.SetWebhook(f.t.Context(), f.server.Pool, f.tenant.ID, f.url)
	require.NoError(f.t, err)
}

func (f *fixture) attemptNow() {
	f.server.MakeJobsDue(webhook.JobKind)
	f.server.RunDueJobs()
}

// deliverMessages runs the pending jobs and returns their messages, each verified with the library.
func (f *fixture) deliverMessages() map[string]message {
	f.t.Helper()
	f.attemptNow()
	verifier, err := standardwebhooks.NewWebhook(f.secret)
	require.NoError(f.t, err)

	messagesByType := map[string]message{}
	for len(f.deliveries) > 0 {
		received := <-f.deliveries
		require.NoError(f.t, verifier.Verify(received.body, received.header))
		var decoded message
		require.NoError(f.t, json.Unmarshal(received.body, &decoded))
		require.NotContains(f.t, messagesByType, decoded.Type)
		messagesByType[decoded.Type] = decoded
	}
	return messagesByType
}

func (f *fixture) countJobs() int {
	var count int
	require.NoError(f.t, f.server.Pool.QueryRow(f.t.Context(), `SELECT count(*) FROM jobs WHERE kind = $1`, webhook.JobKind).Scan(&count))
	return count
}

func TestCreationPostsSignedMission(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusNoContent))

	missionID := f.tenant.SendMission(nil)

	expected := apitest.Decode[mission.Mission](f.tenant.Platform.Get("/platform/missions/" + missionID.String()))
	assert.Equal(t, expected, f.deliverMessages()["mission.created"].Data.Mission)
	assert.Zero(t, f.countJobs())
}

func TestRunningWorkerDeliversMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusOK))
	f.server.Start()

	f.tenant.SendMission(nil)

	require.Eventually(t, func() bool { return len(f.deliveries) == 1 }, apitest.WaitTimeout, apitest.PollInterval)
}

func TestOfflineBatchPostsOneMessagePerKindOfEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusOK))
	missionID := uuid.New()

	f.tenant.CreateTechnician("Alex Morgan").Apply(
		apitest.NewCreation(missionID, mission.TypeTow, nil),
		apitest.NewTransition(missionID, mission.StatusAccepted, mission.StatusEnRoute, 1),
		apitest.NewTransition(missionID, mission.StatusEnRoute, mission.StatusOnSite, 1),
		apitest.NewProblemReport(missionID),
	)

	messages := f.deliverMessages()
	require.Len(t, messages, 3)
	assert.Len(t, messages["mission.created"].Data.Events, 1)
	assert.Len(t, messages["mission.status_changed"].Data.Events, 2)
	assert.Equal(t, mission.ProblemVehicleGone, messages["mission.problem_reported"].Data.Events[0].Problem)
}

func TestEditPostsUpdatedMessageWithTextUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusOK))
	technician := f.tenant.CreateTechnician("Alex Morgan")
	const notes = "Gate \"B\" <left> \\u0000 é 🚗\nRing first"

	technician.Apply(apitest.NewUpdate(technician.CreateMission(mission.TypeTow), 2, apitest.Object{"notes": notes}))

	messages := f.deliverMessages()
	assert.Empty(t, messages["mission.created"].Data.Mission.Notes)
	assert.Equal(t, notes, messages["mission.updated"].Data.Mission.Notes)
	assert.Equal(t, []mission.Event{}, messages["mission.updated"].Data.Events)
}

func TestCompanyWithoutURLGetsNoJob(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusOK))

	f.server.CreateCompany().SendMission(nil)

	assert.Zero(t, f.countJobs())
}

func TestRetryRepeatsIDAndBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusInternalServerError))
	f.tenant.SendMission(nil)

	f.attemptNow()
	f.attemptNow()

	require.Len(t, f.deliveries, 2)
	first, second := <-f.deliveries, <-f.deliveries
	assert.Equal(t, first.header.Get("webhook-id"), second.header.Get("webhook-id"))
	assert.Equal(t, first.body, second.body)
}

func TestPendingMessageIsSignedWithCurrentSecret(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusOK))
	f.tenant.SendMission(nil)

	f.rotateSecret()

	assert.Len(t, f.deliverMessages(), 1)
}

func TestRetryHonoursRetryAfter(t *testing.T) {
	t.Parallel()
	for _, retryAfter := range []string{"3600", time.Now().Add(time.Hour).UTC().Format(http.TimeFormat)} {
		f := newFixture(t, func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Retry-After", retryAfter)
			writer.WriteHeader(http.StatusTooManyRequests)
		})
		f.tenant.SendMission(nil)

		f.attemptNow()

		var isDeferred bool
		require.NoError(t, f.server.Pool.QueryRow(t.Context(),
			`SELECT run_at > now() + interval '50 minutes' FROM jobs WHERE kind = $1`, webhook.JobKind).Scan(&isDeferred))
		assert.True(t, isDeferred, retryAfter)
	}
}

func TestMessageIsDiscardedAfterElevenAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusBadGateway))
	f.tenant.SendMission(nil)

	for range 12 {
		f.attemptNow()
	}

	assert.Len(t, f.deliveries, 11)
	assert.Zero(t, f.countJobs())
}

func TestRedirectIsRetriedAndNotFollowed(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(writer http.ResponseWriter, request *http.Request) {
		http.Redirect(writer, request, "/elsewhere", http.StatusTemporaryRedirect)
	})
	f.tenant.SendMission(nil)

	f.attemptNow()

	assert.Len(t, f.deliveries, 1)
	assert.Equal(t, 1, f.countJobs())
}

func TestGoneDisablesEndpoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t, respondWith(http.StatusGone))
	f.tenant.SendMission(nil)
	f.tenant.SendMission(nil)

	f.attemptNow()
	f.tenant.SendMission(nil)

	assert.Len(t, f.deliveries, 1)
	assert.Zero(t, f.countJobs())
}

func TestConnectionFailureIsLoggedWithoutURL(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
	f.tenant.SendMission(nil)

	f.attemptNow()

	assert.Equal(t, 1, f.countJobs())
	assert.Contains(t, f.server.GetLogs(), "job failed")
	assert.NotContains(t, f.server.GetLogs(), "url-credential")
}
