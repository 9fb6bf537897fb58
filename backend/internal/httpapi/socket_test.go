package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

func TestAssignmentOnOneInstanceReachesSocketOnAnother(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")
	socket := server.AddInstance().NewClient(technician.Token).OpenSocket()

	missionID := tenant.SendMission(technician)

	assert.Equal(t, apitest.SocketEvent{Type: "mission:assigned", MissionID: missionID}, socket.ReadEvent())
}

func TestReassignmentNotifiesBothTechnicians(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	previous, next := tenant.CreateTechnician("Alex Morgan"), tenant.CreateTechnician("Sam")
	missionID := tenant.SendMission(previous)
	previousSocket, nextSocket := previous.OpenSocket(), next.OpenSocket()

	assignByPlatform(tenant, missionID, next.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"mission:updated"}, previousSocket.DrainEventTypes())
	assert.Equal(t, []string{"mission:assigned"}, nextSocket.DrainEventTypes())
}

func TestDeclinedTransferOfUnansweredMissionIsNoNewAssignment(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	sender, target := tenant.CreateTechnician("Alex Morgan"), tenant.CreateTechnician("Sam")
	path := sender.OfferMission(tenant.SendMission(sender), target)
	socket := sender.OpenSocket()

	target.Post(path+"/decline", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"mission:updated"}, socket.DrainEventTypes())
}

func TestRefusedWriteSendsNoEvent(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")
	missionID := technician.CreateMission(mission.TypeTow)
	socket := technician.OpenSocket()

	assignByPlatform(tenant, missionID, technician.ID).RequireProblem(problem.InvalidTransition)

	assert.Empty(t, socket.DrainEventTypes())
}

func TestSocketRefusesPlainRequest(t *testing.T) {
	t.Parallel()
	technician := apitest.New(t).CreateCompany().CreateTechnician("Alex Morgan")

	technician.Get("/ws").RequireProblem(problem.ValidationFailed)
}

func TestSocketClosesAtTokenExpiry(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	server.Clock.Advance(30*24*time.Hour - time.Second)

	technician.OpenSocket().RequireClosed(websocket.ClosePolicyViolation)
}

// reportPosition sends one socket message and returns the technician as the platform then sees them.
func reportPosition(t *testing.T, server *apitest.Server, technician *apitest.User, messageType string, data any) listedTechnician {
	t.Helper()
	socket := technician.OpenSocket()
	socket.Send(messageType, data)
	socket.DrainEventTypes()
	require.NoError(t, server.API.Presence.Flush(t.Context()))
	return decodeTechnicians(technician.Company.Platform.Get("/platform/technicians"))[0]
}

func TestSocketMessagesUpdatePositionAndLastOnlineTime(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	for _, messageType := range []string{"location", "mission:event"} {
		expected := company.Position{Lat: 53.8, Lng: -1.55, At: server.Clock.Now().Add(-time.Minute)}

		actual := reportPosition(t, server, server.CreateCompany().CreateTechnician("Alex Morgan"), messageType, expected)

		assert.Equal(t, &expected, actual.LastLocation, messageType)
		assert.Equal(t, new(server.Clock.Now()), actual.LastOnlineAt, messageType)
	}
}

func TestPositionFromFastClockGetsServerTime(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	position := company.Position{Lat: 53.8, Lng: -1.55, At: server.Clock.Now().Add(2 * time.Hour)}

	actual := reportPosition(t, server, server.CreateCompany().CreateTechnician("Alex Morgan"), "location", position)

	assert.Equal(t, server.Clock.Now(), actual.LastLocation.At)
}

func TestMessageWithoutPositionKeepsStoredPosition(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	expected := company.Position{Lat: 53.8, Lng: -1.55, At: server.Clock.Now()}
	reportPosition(t, server, technician, "location", expected)

	actual := reportPosition(t, server, technician, "mission:event", apitest.Object{"lat": nil, "lng": nil, "at": expected.At})

	assert.Equal(t, &expected, actual.LastLocation)
}

func TestPositionOfLockedUserIsWrittenByLaterFlush(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	expected := company.Position{Lat: 53.8, Lng: -1.55, At: server.Clock.Now()}
	transaction, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = transaction.Exec(t.Context(), `SELECT FROM users FOR UPDATE`)
	require.NoError(t, err)
	reportPosition(t, server, technician, "location", expected)
	require.NoError(t, transaction.Rollback(t.Context()))

	require.NoError(t, server.API.Presence.Flush(t.Context()))

	assert.Equal(t, &expected, decodeTechnicians(technician.Get("/technicians"))[0].LastLocation)
}

func TestPullUpdatesLastOnlineTime(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	server.Start()

	technician.Get("/missions").RequireStatus(http.StatusOK)

	require.Eventually(t, func() bool {
		return decodeTechnicians(technician.Get("/technicians"))[0].LastOnlineAt != nil
	}, apitest.WaitTimeout, apitest.PollInterval)
}
