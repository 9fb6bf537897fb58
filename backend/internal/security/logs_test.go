package security_test

import (
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/config"
	"layby/internal/mission"
)

// sensitiveTexts are parts of the test data, and the prefixes of a JWT, an API key and a webhook secret.
var sensitiveTexts = []string{
	"Amelia", "07700", "@example.com", "KX21", "Kirkstall", apitest.Password,
	"eyJhbGci", company.PlatformKeyPrefix, "whsec_",
}

func assertCleanLogs(t *testing.T, server *apitest.Server, expectedEntries ...string) {
	t.Helper()
	logs := server.GetLogs()
	for _, entry := range expectedEntries {
		assert.True(t, strings.Contains(logs, entry), "the logs have no entry with %q", entry)
	}
	for line := range strings.Lines(strings.ToLower(logs)) {
		for _, text := range sensitiveTexts {
			assert.NotContains(t, line, strings.ToLower(text))
		}
	}
}

// startEchoingService fails every request with a body that repeats it.
func startEchoingService(t *testing.T) string {
	t.Helper()
	service := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		http.Error(writer, request.RequestURI+string(body), http.StatusBadRequest)
	}))
	t.Cleanup(service.Close)
	return service.URL
}

func listAllRules() map[string]rule {
	rules := maps.Clone(routeRules)
	maps.Copy(rules, syncRules)
	return rules
}

// getPermittedActor returns an actor whose request gets past authorisation.
func getPermittedActor(current rule) actor {
	if actors := current.expected[allowed]; len(actors) > 0 {
		return actors[0]
	}
	return assignee
}

func TestLogsOfEveryRouteOmitPersonalDataWhileServicesFail(t *testing.T) {
	t.Parallel()
	serviceURL := startEchoingService(t)
	server := newServer(t, func(settings *config.Config) { settings.NominatimURL, settings.OSRMURL = serviceURL, serviceURL })
	server.Inbox.SetReply(apitest.MemberEmail, "550 no mailbox <"+apitest.MemberEmail+">")
	server.Inbox.SetReply("DATA", "451 cannot queue the message about Amelia Hart")

	for _, current := range listAllRules() {
		f := current.newFixture(t, server)
		_, err := company.SetWebhook(t.Context(), server.Pool, f.tenant.ID, serviceURL)
		require.NoError(t, err)
		current.send(f, getPermittedActor(current))
		current.send(f, deactivatedAdmin)
	}
	server.RunDueJobs()

	assertCleanLogs(t, server, "route=/sync", "map service failed", "SMTP reply code 451", "endpoint returned status 400")
}

// PostgreSQL quotes the whole row in the detail of a constraint violation.
func TestLogsOfEveryRouteOmitPersonalDataWhileWritesFail(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	var requests []func()
	for _, current := range listAllRules() {
		f := current.newFixture(t, server)
		requests = append(requests, func() { current.send(f, getPermittedActor(current)) })
	}
	for _, table := range []string{"missions", "users", "companies", "invitations", "jobs"} {
		server.Execute(`ALTER TABLE ` + table + ` ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID`)
	}

	for _, send := range requests {
		send()
	}

	assertCleanLogs(t, server, "status=500", "operations deferred", "refuse_writes")
}

func TestLogsOmitPersonalDataOfInvalidRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t, newServer(t))
	client := f.clients[assignee]
	text := strings.Join(sensitiveTexts, " ")
	input := apitest.NewMissionInput(mission.TypeTow)
	input["type"] = text

	client.Get("/" + url.PathEscape(text))
	client.Get("/files/" + url.PathEscape(text))
	client.Get("/missions?since=" + url.QueryEscape(text))
	client.Get("/geo/reverse?lng=0&lat=" + url.QueryEscape(text))
	client.Post("/missions/"+url.PathEscape(text)+"/transfers", nil)
	client.Send(http.MethodPost, "/sync", jsonHeader, strings.NewReader(`{"ops":`+text))
	client.Send(http.MethodPost, "/media", http.Header{"Content-Type": {"multipart/form-data; boundary=x"}}, strings.NewReader("--x\r\n"+text+"\r\n\r\n"))
	client.Send(http.MethodPost, "/media", http.Header{"Content-Type": {text}}, strings.NewReader(text))
	client.Upload("/documents", url.Values{"recipients": {text}}, []byte(text))
	f.patchMission(apitest.Object{"member": apitest.Object{"email": text}})
	f.clients[platform].Post("/platform/missions", input)
	f.clients[anonymous].Get("/ws?token=" + client.Token)
	f.clients[anonymous].Post("/auth/login", apitest.Object{"email": apitest.MemberEmail, "password": apitest.Password})
	socket := client.OpenSocket()
	socket.Send("location", text)
	socket.DrainEventTypes()

	assertCleanLogs(t, f.server, "status=401", "status=404", "status=422")
}
