package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/missionmail"
)

const documentAgeSeries = "layby_oldest_unsent_document_age_seconds"

func sendRequest(t *testing.T, handler http.Handler, method, path string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), method, path, nil))
	return recorder
}

func scrapeMetrics(t *testing.T, server *apitest.Server) string {
	response := sendRequest(t, server.API.Metrics.Handler, http.MethodGet, "/metrics")
	require.Equal(t, http.StatusOK, response.Code)
	return response.Body.String()
}

func readSample(t *testing.T, server *apitest.Server, series string) float64 {
	match := regexp.MustCompile(`(?m)^` + regexp.QuoteMeta(series) + ` (.+)$`).FindStringSubmatch(scrapeMetrics(t, server))
	require.NotNil(t, match, "no series %s", series)
	value, err := strconv.ParseFloat(match[1], 64)
	require.NoError(t, err)
	return value
}

func insertJob(server *apitest.Server, kind, age string) {
	server.Execute(`INSERT INTO jobs (id, kind, payload, run_at, created_at) VALUES ($1, $2, '{}', now(), now() - $3::interval)`,
		uuid.New(), kind, age)
}

func TestRequestsAreCountedByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	for range 2 {
		sendRequest(t, server.Handler, http.MethodGet, "/platform/missions/"+uuid.NewString())
	}

	series := `layby_request_duration_seconds_count{method="GET",route="/platform/missions/:missionId",status="401"}`
	assert.EqualValues(t, 2, readSample(t, server, series))
}

func TestUnmatchedRequestsShareOneSeries(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	sendRequest(t, server.Handler, "FIRST", "/first")
	sendRequest(t, server.Handler, "SECOND", "/second")

	assert.EqualValues(t, 2, readSample(t, server, `layby_request_duration_seconds_count{method="",route="",status="404"}`))
}

func TestOpenSocketsAreCounted(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	server.CreateCompany().CreateTechnician("Alex Morgan").OpenSocket()

	assert.EqualValues(t, 1, readSample(t, server, "layby_open_sockets"))
}

func TestQueuedJobsAreCountedByKind(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	insertJob(server, "webhook.deliver", "1 minute")
	insertJob(server, "webhook.deliver", "1 minute")
	insertJob(server, missionmail.DocumentJobKind, "1 minute")

	assert.EqualValues(t, 2, readSample(t, server, `layby_queued_jobs{kind="webhook.deliver"}`))
}

func TestUnsentDocumentAgeIsThatOfTheOldestDocumentJob(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	insertJob(server, missionmail.DocumentJobKind, "1 minute")
	insertJob(server, missionmail.DocumentJobKind, "2 hours")
	insertJob(server, "webhook.deliver", "9 hours")

	assert.Equal(t, 2, int(readSample(t, server, documentAgeSeries)/3600))
}

func TestUnsentDocumentAgeIsZeroWithoutDocumentJob(t *testing.T) {
	t.Parallel()

	assert.Zero(t, readSample(t, apitest.New(t), documentAgeSeries))
}

func TestScrapeOmitsOnlyTheQueueWhenItsQueryFails(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	server.Execute(`DROP TABLE jobs CASCADE`)

	actual := scrapeMetrics(t, server)

	assert.Contains(t, actual, "layby_open_sockets 0")
	assert.NotContains(t, actual, documentAgeSeries)
}

func TestPublicAddressServesNoMetricsOrProfiles(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	for _, path := range []string{"/metrics", "/debug/pprof/"} {
		assert.Equal(t, http.StatusNotFound, sendRequest(t, server.Handler, http.MethodGet, path).Code, path)
	}
}
