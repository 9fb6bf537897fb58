package realtime_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"layby/internal/realtime"
)

const maxSocketsPerUser = 10

// openSilentSockets returns sockets that send one ping and then nothing, as after a loss of signal.
func openSilentSockets(t *testing.T, hub *realtime.Hub, session realtime.Session, socketCount int) []*websocket.Conn {
	t.Helper()
	connections := make([]*websocket.Conn, socketCount)
	for index := range connections {
		connections[index] = openSocket(t, hub, session)
		requireNoQueuedEvent(t, connections[index])
	}
	return connections
}

func TestUserKeepsAtMostTenSockets(t *testing.T) {
	hub := startHub(t, realtime.Options{})

	openSilentSockets(t, hub, newSession(uuid.New()), 3*maxSocketsPerUser)

	require.Eventually(t, func() bool { return hub.CountSockets() == maxSocketsPerUser }, waitTimeout, pollInterval)
}

func TestSocketOverTheLimitReplacesTheLongestSilentOne(t *testing.T) {
	hub, session := startHub(t, realtime.Options{}), newSession(uuid.New())
	silent := openSilentSockets(t, hub, session, maxSocketsPerUser)

	reconnected := openSocket(t, hub, session)

	requireClosed(t, silent[0], websocket.CloseTryAgainLater)
	requireNoQueuedEvent(t, reconnected)
}

func TestReconnectingPhoneLeavesSecondPhoneConnected(t *testing.T) {
	hub, session := startHub(t, realtime.Options{}), newSession(uuid.New())
	secondPhone := openSocket(t, hub, session)

	for range 6 {
		openSilentSockets(t, hub, session, maxSocketsPerUser/2)

		requireNoQueuedEvent(t, secondPhone)
	}
}

func TestSocketLimitDoesNotAffectAnotherUser(t *testing.T) {
	hub, companyID := startHub(t, realtime.Options{}), uuid.New()
	colleague := openSocket(t, hub, newSession(companyID))

	openSilentSockets(t, hub, newSession(companyID), 2*maxSocketsPerUser)

	requireNoQueuedEvent(t, colleague)
}

func TestInvalidHandshakeClosesNoSocket(t *testing.T) {
	hub, session := startHub(t, realtime.Options{}), newSession(uuid.New())
	silent := openSilentSockets(t, hub, session, maxSocketsPerUser)

	err := hub.Accept(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/ws", nil), session)

	require.Error(t, err)
	requireNoQueuedEvent(t, silent[0])
}
