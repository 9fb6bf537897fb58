package realtime_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/company"
	"layby/internal/realtime"
)

func TestSocketReportsOnlyValidPositions(t *testing.T) {
	position := &company.Position{Lat: 53.8, Lng: 0, At: time.Date(2027, 1, 10, 9, 0, 0, 0, time.UTC)}
	testCases := map[string]struct {
		message  string
		expected *company.Position
	}{
		"location":               {`{"type":"location","data":{"lat":53.8,"lng":0,"at":"2027-01-10T09:00:00Z"}}`, position},
		"mission event":          {`{"type":"mission:event","data":{"type":"transition","lat":53.8,"lng":0,"at":"2027-01-10T09:00:00Z"}}`, position},
		"event without position": {`{"type":"mission:event","data":{"lat":null,"lng":null,"at":"2027-01-10T09:00:00Z"}}`, nil},
		"latitude out of range":  {`{"type":"location","data":{"lat":91,"lng":0,"at":"2027-01-10T09:00:00Z"}}`, nil},
		"missing time":           {`{"type":"location","data":{"lat":53.8,"lng":0}}`, nil},
		"negative UTC year":      {`{"type":"location","data":{"lat":53.8,"lng":0,"at":"0000-01-01T00:00:00+05:00"}}`, nil},
		"unknown type":           {`{"type":"other","data":{"lat":53.8,"lng":0,"at":"2027-01-10T09:00:00Z"}}`, nil},
		"invalid JSON":           {`{"type":`, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			positions := make(chan *company.Position, 3)
			hub := startHub(t, realtime.Options{OnActivity: func(_ uuid.UUID, actual *company.Position) { positions <- actual }})
			connection := openSocket(t, hub, newSession(uuid.New()))
			require.Nil(t, <-positions, "opening reports activity without a position")

			sendText(t, connection, testCase.message)

			assert.Equal(t, testCase.expected, <-positions)
			requireNoQueuedEvent(t, connection)
		})
	}
}

func TestSocketLimitsMessagesTo16KiB(t *testing.T) {
	connection := openSocket(t, startHub(t, realtime.Options{}), newSession(uuid.New()))
	const ping = `{"type":"ping"}`
	messageAtLimit := ping + strings.Repeat(" ", 16<<10-len(ping))

	sendText(t, connection, messageAtLimit)
	require.JSONEq(t, `{"type":"pong"}`, readText(t, connection))
	sendText(t, connection, messageAtLimit+" ")

	requireClosed(t, connection, websocket.CloseMessageTooBig)
}

func TestSocketClosesWhenTokenExpires(t *testing.T) {
	session := newSession(uuid.New())
	session.Lifetime = time.Millisecond

	connection := openSocket(t, startHub(t, realtime.Options{}), session)

	requireClosed(t, connection, websocket.ClosePolicyViolation)
}

func TestSocketClosesWhenPingsAreUnanswered(t *testing.T) {
	hub := startHub(t, realtime.Options{IdleTimeout: 50 * time.Millisecond})

	// A client that does not read answers no ping.
	openSocket(t, hub, newSession(uuid.New()))

	waitUntilNoSockets(t, hub)
}

func TestSocketOutlivesIdleTimeoutWhilePingsAreAnswered(t *testing.T) {
	activity := make(chan struct{}, 100)
	hub := startHub(t, realtime.Options{
		IdleTimeout: 2 * time.Second,
		OnActivity:  func(uuid.UUID, *company.Position) { activity <- struct{}{} },
	})
	connection := openSocket(t, hub, newSession(uuid.New()))

	go func() { _, _, _ = connection.ReadMessage() }()

	// The opening and three pongs span one and a half idle timeouts.
	require.Eventually(t, func() bool { return len(activity) >= 4 }, waitTimeout, pollInterval)
	assert.Equal(t, 1, hub.CountSockets())
}

func TestSlowClientIsDisconnected(t *testing.T) {
	proxy := startRedisProxy(t)
	proxy.setDown(true) // Keeps the flood away from other tests' subscriptions.
	hub := startHub(t, realtime.Options{Redis: connectRedis(t, proxy.options)})
	session, missionID := newSession(uuid.New()), uuid.New()
	openSocket(t, hub, session)

	require.Eventually(t, func() bool {
		for range 5000 {
			hub.Publish(newAudience(session), realtime.MissionUpdated, missionID)
		}
		return hub.CountSockets() == 0
	}, waitTimeout, pollInterval)
}
