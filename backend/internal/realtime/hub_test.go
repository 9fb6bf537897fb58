package realtime_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/realtime"
)

func formatEvent(eventType string, missionID uuid.UUID) string {
	return `{"type":"` + eventType + `","data":{"missionId":"` + missionID.String() + `"}}`
}

func TestPublishReachesEverySocketOfTheUserOnly(t *testing.T) {
	hub := startHub(t, realtime.Options{})
	session, missionID := newSession(uuid.New()), uuid.New()
	phone, tablet := openSocket(t, hub, session), openSocket(t, hub, session)
	colleague := openSocket(t, hub, newSession(session.CompanyID))

	hub.Publish(newAudience(session), realtime.MissionAssigned, missionID)

	assert.JSONEq(t, formatEvent("mission:assigned", missionID), readText(t, phone))
	assert.JSONEq(t, formatEvent("mission:assigned", missionID), readText(t, tablet))
	requireNoQueuedEvent(t, colleague)
}

func TestPublishReachesDispatchersOfTheCompanyOnly(t *testing.T) {
	hub := startHub(t, realtime.Options{})
	session, foreignSession, missionID := newSession(uuid.New()), newSession(uuid.New()), uuid.New()
	session.IsDispatcher, foreignSession.IsDispatcher = true, true
	dispatcher, foreignDispatcher := openSocket(t, hub, session), openSocket(t, hub, foreignSession)
	technician := openSocket(t, hub, newSession(session.CompanyID))

	hub.Publish(realtime.Audience{CompanyID: session.CompanyID, IncludesDispatchers: true}, realtime.MissionUpdated, missionID)

	assert.JSONEq(t, formatEvent("mission:updated", missionID), readText(t, dispatcher))
	requireNoQueuedEvent(t, foreignDispatcher)
	requireNoQueuedEvent(t, technician)
}

func TestPublishSendsOnceToSocketThatMatchesTwice(t *testing.T) {
	hub := startHub(t, realtime.Options{})
	session := newSession(uuid.New())
	session.IsDispatcher = true
	connection := openSocket(t, hub, session)
	audience := newAudience(session)
	audience.IncludesDispatchers = true

	hub.Publish(audience, realtime.MissionUpdated, uuid.New())

	readText(t, connection)
	requireNoQueuedEvent(t, connection)
}

func TestPublishReachesEachInstanceOnce(t *testing.T) {
	firstHub, secondHub := startHub(t, realtime.Options{}), startHub(t, realtime.Options{})
	session, firstID, secondID := newSession(uuid.New()), uuid.New(), uuid.New()
	firstSocket, secondSocket := openSocket(t, firstHub, session), openSocket(t, secondHub, session)

	firstHub.Publish(newAudience(session), realtime.TransferRequest, firstID)
	require.JSONEq(t, formatEvent("transfer:request", firstID), readText(t, secondSocket))
	secondHub.Publish(newAudience(session), realtime.TransferExpired, secondID)

	assert.JSONEq(t, formatEvent("transfer:request", firstID), readText(t, firstSocket))
	assert.JSONEq(t, formatEvent("transfer:expired", secondID), readText(t, firstSocket))
}

func TestDisconnectUserClosesSocketsOnAnotherInstance(t *testing.T) {
	firstHub, secondHub := startHub(t, realtime.Options{}), startHub(t, realtime.Options{})
	session := newSession(uuid.New())
	connection := openSocket(t, secondHub, session)
	colleague := openSocket(t, secondHub, newSession(session.CompanyID))

	firstHub.DisconnectUser(session.CompanyID, session.UserID)

	requireClosed(t, connection, websocket.ClosePolicyViolation)
	requireNoQueuedEvent(t, colleague)
}

func TestDisconnectCompanyLeavesOtherCompaniesConnected(t *testing.T) {
	hub := startHub(t, realtime.Options{})
	session := newSession(uuid.New())
	connection, foreignConnection := openSocket(t, hub, session), openSocket(t, hub, newSession(uuid.New()))

	hub.DisconnectCompany(session.CompanyID)

	requireClosed(t, connection, websocket.ClosePolicyViolation)
	requireNoQueuedEvent(t, foreignConnection)
}

func TestPublishReachesLocalSocketsDuringRedisOutage(t *testing.T) {
	proxy := startRedisProxy(t)
	hub := startHub(t, realtime.Options{Redis: connectRedis(t, proxy.options)})
	session, missionID := newSession(uuid.New()), uuid.New()
	connection := openSocket(t, hub, session)
	proxy.setDown(true)

	hub.Publish(newAudience(session), realtime.MissionAssigned, missionID)

	assert.JSONEq(t, formatEvent("mission:assigned", missionID), readText(t, connection))
}

func TestFanOutResumesAfterRedisOutage(t *testing.T) {
	proxy := startRedisProxy(t)
	subscriber := startHub(t, realtime.Options{Redis: connectRedis(t, proxy.options)})
	publisher := startHub(t, realtime.Options{})
	session, missionID := newSession(uuid.New()), uuid.New()
	connection := openSocket(t, subscriber, session)

	proxy.setDown(true)
	proxy.setDown(false)
	requireClosed(t, connection, websocket.CloseServiceRestart)
	connection = openSocket(t, subscriber, session)
	publisher.Publish(newAudience(session), realtime.MissionAssigned, missionID)

	assert.JSONEq(t, formatEvent("mission:assigned", missionID), readText(t, connection))
}

func TestHubStartedWithoutRedisSubscribesWhenItReturns(t *testing.T) {
	proxy := startRedisProxy(t)
	proxy.setDown(true)
	hub := startHub(t, realtime.Options{Redis: connectRedis(t, proxy.options)})
	connection := openSocket(t, hub, newSession(uuid.New()))

	proxy.setDown(false)

	requireClosed(t, connection, websocket.CloseServiceRestart)
}

func TestCloseSendsGoingAway(t *testing.T) {
	hub := startHub(t, realtime.Options{})
	connection := openSocket(t, hub, newSession(uuid.New()))

	hub.Close()

	requireClosed(t, connection, websocket.CloseGoingAway)
}

func TestAcceptRefusesAfterClose(t *testing.T) {
	hub := startHub(t, realtime.Options{})
	hub.Close()

	err := hub.Accept(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/ws", nil), newSession(uuid.New()))

	assert.ErrorIs(t, err, realtime.ErrClosed)
}

func TestAcceptRefusesPlainRequestWithoutWriting(t *testing.T) {
	hub := startHub(t, realtime.Options{})
	recorder := httptest.NewRecorder()

	err := hub.Accept(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/ws", nil), newSession(uuid.New()))

	assert.ErrorAs(t, err, &websocket.HandshakeError{})
	assert.Empty(t, recorder.Body.String())
	assert.Zero(t, hub.CountSockets())
}
