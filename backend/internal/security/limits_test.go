package security_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

const (
	kibibyte = 1 << 10
	mebibyte = 1 << 20
)

func (f *fixture) push(operations ...syncop.Operation) *apitest.Response {
	return f.clients[assignee].Post("/sync", apitest.Object{"ops": operations})
}

func (f *fixture) patchMission(patch apitest.Object) *apitest.Response {
	return f.push(apitest.NewUpdate(f.mission.ID, f.tenant.GetMission(f.mission.ID).Version+1, patch))
}

// createText returns characters of four bytes and two UTF-16 units each, to show that a limit counts neither.
func createText(characterCount int) string {
	return strings.Repeat("🚗", characterCount)
}

// sizeLimits has each limit on a size or count, how its refusal names it, and a request of a given size.
var sizeLimits = map[string]struct {
	limit        int
	expectedCode problem.Code
	expectedText string
	send         func(f *fixture, size int) *apitest.Response
}{
	"JSON body": {2 * mebibyte, problem.PayloadTooLarge, "2097152 bytes", func(f *fixture, size int) *apitest.Response {
		const document = `{"ops":[]}`
		body := strings.NewReader(document + strings.Repeat(" ", size-len(document)))
		return f.clients[assignee].Send(http.MethodPost, "/sync", http.Header{"Content-Type": {"application/json"}}, body)
	}},
	"operations per push": {500, problem.ValidationFailed, "500", func(f *fixture, size int) *apitest.Response {
		operations := make([]syncop.Operation, size)
		for index := range operations {
			operations[index] = apitest.NewUpdate(f.mission.ID, 100+index, apitest.Object{"notes": "Edited"})
		}
		return f.push(operations...)
	}},
	"missions per page": {500, problem.ValidationFailed, "500", func(f *fixture, size int) *apitest.Response {
		return f.clients[assignee].Get(fmt.Sprint("/missions?limit=", size))
	}},
	"missions per platform page": {500, problem.ValidationFailed, "500", func(f *fixture, size int) *apitest.Response {
		return f.clients[platform].Get(fmt.Sprint("/platform/missions?limit=", size))
	}},
	"image": {8 * mebibyte, problem.PayloadTooLarge, "8 MiB", func(f *fixture, size int) *apitest.Response {
		return f.clients[assignee].UploadMedia(f.photoID, apitest.CreateJPEG(size))
	}},
	"PDF": {15 * mebibyte, problem.PayloadTooLarge, "15 MiB", func(f *fixture, size int) *apitest.Response {
		padding := strings.Repeat(" ", size-len(apitest.CreatePDF("")))
		return f.sendPickupRecord(f.clients[assignee], uuid.New(), apitest.CreatePDF(padding))
	}},
	"annotations": {256 * kibibyte, problem.ValidationFailed, "262144 bytes", func(f *fixture, size int) *apitest.Response {
		withoutPath, err := json.Marshal(newAnnotations(""))
		require.NoError(f.t, err)
		return f.push(newAnnotationUpdate(f, strings.Repeat("0", size-len(withoutPath))))
	}},
	"single-line text": {300, problem.ValidationFailed, "300", func(f *fixture, size int) *apitest.Response {
		return f.patchMission(apitest.Object{"member": apitest.Object{"name": createText(size)}})
	}},
	"single-line text from the platform": {300, problem.ValidationFailed, "300", func(f *fixture, size int) *apitest.Response {
		return f.clients[platform].Post("/platform"+f.getMissionPath()+"/cancel", apitest.Object{"reason": createText(size)})
	}},
	"multi-line text": {5000, problem.ValidationFailed, "5000", func(f *fixture, size int) *apitest.Response {
		return f.patchMission(apitest.Object{"notes": createText(size)})
	}},
	"version above the mission's": {100_000, problem.ValidationFailed, "100000", func(f *fixture, size int) *apitest.Response {
		return f.push(apitest.NewUpdate(f.mission.ID, f.tenant.GetMission(f.mission.ID).Version+size, apitest.Object{"notes": "Edited"}))
	}},
}

func TestSizeLimits(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for name, current := range sizeLimits {
		t.Run(name+" is accepted at its limit", func(t *testing.T) {
			response := current.send(newFixture(t, server), current.limit)

			assert.Equal(t, allowed, getOutcome(response))
		})
		t.Run(name+" is refused past its limit", func(t *testing.T) {
			f := newFixture(t, server)
			expectedMission := f.tenant.GetMission(f.mission.ID)

			response := current.send(f, current.limit+1)

			assert.Equal(t, current.expectedCode, getOutcome(response))
			assert.Regexp(t, `"(detail|message)":"[^"]*`+current.expectedText, string(response.Body))
			assert.Equal(t, expectedMission, f.tenant.GetMission(f.mission.ID))
		})
	}
}

func TestPullWithoutLimitReturns500Missions(t *testing.T) {
	t.Parallel()
	technician := apitest.New(t).CreateCompany().CreateTechnician("Alex Morgan")
	technician.CreateMission(mission.TypeRepair)
	creations := make([]syncop.Operation, 500)
	for index := range creations {
		creations[index] = apitest.NewCreation(uuid.New(), mission.TypeRepair, nil)
	}
	technician.Apply(creations...)

	page := apitest.Decode[mission.Page](technician.Get("/missions"))

	assert.Len(t, page.Missions, 500)
	assert.True(t, page.HasMore)
}

func TestSocketMessageIsLimitedTo16KiB(t *testing.T) {
	t.Parallel()
	socket := apitest.New(t).CreateCompany().CreateTechnician("Alex Morgan").OpenSocket()
	padding := strings.Repeat("x", 16*kibibyte-len(`{"data":"","type":"ping"}`+"\n"))

	socket.Send("ping", padding)
	require.Equal(t, "pong", socket.ReadEvent().Type)
	socket.Send("ping", padding+"x")

	socket.RequireClosed(websocket.CloseMessageTooBig)
}

func TestEleventhFailedAttemptIsRefusedFor15Minutes(t *testing.T) {
	t.Parallel()
	for path, expectedCode := range map[string]problem.Code{
		"/auth/login":                  problem.InvalidCredentials,
		"/auth/password-reset/confirm": problem.InvalidCode,
		"/auth/invitation":             problem.InvalidCode,
	} {
		t.Run(path, func(t *testing.T) {
			server := apitest.New(t)
			body := apitest.Object{"email": server.CreateCompany().CreateTechnician("Alex").Email, "code": "AAAA-AAAA", "password": "a wrong password"}
			clients := []*apitest.Client{server.NewClient(""), server.AddInstance().NewClient("")}
			for index := range 10 {
				clients[index%len(clients)].Post(path, body).RequireProblem(expectedCode)
			}

			refusal := clients[0].Post(path, body).RequireStatus(http.StatusTooManyRequests)
			server.Clock.Advance(15 * time.Minute)

			assert.Equal(t, "900", refusal.Header.Get("Retry-After"))
			assert.Contains(t, string(refusal.Body), "10 failed attempts")
			clients[0].Post(path, body).RequireProblem(expectedCode)
		})
	}
}

func TestDocumentSendsAreLimitedTo120PerUserAndHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t, newServer(t))
	send := func(caller actor, sendID uuid.UUID) *apitest.Response {
		return f.sendPickupRecord(f.clients[caller], sendID, apitest.CreatePDF("pickup"))
	}
	replayedID := uuid.New()
	send(assignee, replayedID).RequireStatus(http.StatusOK)
	send(assignee, replayedID).RequireStatus(http.StatusOK)
	for range 119 {
		send(assignee, uuid.New()).RequireStatus(http.StatusOK)
	}

	refusal := send(assignee, uuid.New()).RequireStatus(http.StatusTooManyRequests)

	assert.Contains(t, string(refusal.Body), "120 document sends")
	assert.Equal(t, "3600", refusal.Header.Get("Retry-After"))
	send(assignee, replayedID).RequireStatus(http.StatusOK)
	send(dispatcher, uuid.New()).RequireStatus(http.StatusOK)
	f.server.Clock.Advance(time.Hour)
	send(assignee, uuid.New()).RequireStatus(http.StatusOK)
}

func TestCharactersThatPostgreSQLRefusesAreRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t, newServer(t))

	response := f.patchMission(apitest.Object{"notes": json.RawMessage(`"a\u0000b\ud800c"`)})

	require.Equal(t, allowed, getOutcome(response))
	assert.Equal(t, "abc", f.tenant.GetMission(f.mission.ID).Notes)
}
