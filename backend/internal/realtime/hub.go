// Package realtime pushes mission events to WebSocket clients on every server instance.
//
// Delivery is best effort. An event only tells a phone to pull, and a phone also pulls on
// reconnection and on a timer, so a lost event delays a change but never loses it.
package realtime

import (
	"cmp"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"

	"layby/internal/company"
)

// EventType is the type of a message from the server.
type EventType string

// The events that the server sends.
const (
	MissionAssigned EventType = "mission:assigned"
	MissionUpdated  EventType = "mission:updated"
	TransferRequest EventType = "transfer:request"
	TransferExpired EventType = "transfer:expired"
)

const defaultIdleTimeout = 55 * time.Second

// ErrClosed is returned by Accept after Close.
var ErrClosed = errors.New("realtime: hub is closed")

// Audience selects sockets of one company. A socket that matches twice is selected once.
type Audience struct {
	CompanyID           uuid.UUID   `json:"companyId"`
	UserIDs             []uuid.UUID `json:"userIds,omitempty"`
	IncludesDispatchers bool        `json:"includesDispatchers,omitempty"`
	IncludesAllUsers    bool        `json:"includesAllUsers,omitempty"`
}

// Session identifies the authenticated user of a socket.
type Session struct {
	UserID    uuid.UUID
	CompanyID uuid.UUID
	// IsDispatcher is true when the user sees every mission of the company.
	IsDispatcher bool
	// Lifetime is the remaining validity of the token. The socket closes when it ends.
	Lifetime time.Duration
}

// Options configures a Hub.
type Options struct {
	Redis  *redis.Client
	Logger *slog.Logger
	// OnActivity is called when a socket opens and for each frame that shows the phone is online.
	// position is nil unless the frame has a valid one. It must not block.
	OnActivity func(userID uuid.UUID, position *company.Position)
	// IdleTimeout closes a socket that sends nothing, not even a pong. The default is 55 s.
	IdleTimeout time.Duration
}

// Hub holds the sockets of one server instance.
type Hub struct {
	onActivity  func(uuid.UUID, *company.Position)
	idleTimeout time.Duration
	upgrader    websocket.Upgrader
	fanOut      *fanOut
	sockets     *registry
}

// NewHub starts a hub. It works without Redis, for its own sockets only, until Redis answers.
func NewHub(options Options) *Hub {
	hub := &Hub{
		onActivity:  options.OnActivity,
		idleTimeout: cmp.Or(options.IdleTimeout, defaultIdleTimeout),
		sockets:     newRegistry(),
		upgrader: websocket.Upgrader{
			HandshakeTimeout: writeTimeout,
			ReadBufferSize:   bufferBytes,
			WriteBufferSize:  bufferBytes,
			WriteBufferPool:  &sync.Pool{},
			// The credential is a bearer header, which no page can attach across origins. An origin
			// check would only refuse phones behind a proxy that rewrites Host.
			CheckOrigin: func(*http.Request) bool { return true },
			// The caller of Accept writes the error response.
			Error: func(http.ResponseWriter, *http.Request, int, error) {},
		},
	}
	// After a gap in the subscription, reconnection makes each phone authenticate and pull again.
	hub.fanOut = startFanOut(options.Redis, options.Logger, hub.deliver, func() {
		hub.closeAllSockets(websocket.CloseServiceRestart)
	})
	return hub
}

// Accept upgrades the request and returns at once, so that net/http releases its goroutine and
// buffers. On an invalid handshake it returns a websocket.HandshakeError and writes no response.
func (h *Hub) Accept(writer http.ResponseWriter, request *http.Request, session Session) error {
	// Registration precedes the handshake response: a phone that pulls on open misses no change.
	client := &socket{session: session}
	if !h.sockets.add(client) {
		return ErrClosed
	}
	connection, err := h.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		h.sockets.remove(client)
		return err
	}
	client.attach(connection)
	h.closeExcessSockets(session)
	go func() {
		defer h.sockets.remove(client)
		client.readMessages(h.idleTimeout, h.onActivity)
	}()
	return nil
}

// Publish sends an event to the audience's sockets on every instance. It does not block.
func (h *Hub) Publish(audience Audience, eventType EventType, missionID uuid.UUID) {
	h.broadcast(envelope{Audience: audience, EventType: eventType, MissionID: missionID})
}

// DisconnectUser closes the user's sockets on every instance. Call it after committing a change
// to the user's password, role, modules or active state.
func (h *Hub) DisconnectUser(companyID, userID uuid.UUID) {
	h.broadcast(envelope{Audience: Audience{CompanyID: companyID, UserIDs: []uuid.UUID{userID}}, IsDisconnect: true})
}

// DisconnectCompany closes the company's sockets on every instance. Call it after committing a
// change to the company's modules.
func (h *Hub) DisconnectCompany(companyID uuid.UUID) {
	h.broadcast(envelope{Audience: Audience{CompanyID: companyID, IncludesAllUsers: true}, IsDisconnect: true})
}

// CountSockets returns the number of open sockets on this instance.
func (h *Hub) CountSockets() int {
	return len(h.sockets.listAll())
}

// Close closes every socket and stops the fan-out. http.Server.Shutdown does not close sockets.
func (h *Hub) Close() {
	h.sockets.refuseAdditions()
	h.closeAllSockets(websocket.CloseGoingAway)
	h.sockets.waitUntilEmpty()
	h.fanOut.stop()
}

func (h *Hub) broadcast(message envelope) {
	h.deliver(message)
	h.fanOut.publish(message)
}

func (h *Hub) deliver(message envelope) {
	sockets := h.sockets.list(message.Audience)
	if len(sockets) == 0 {
		return
	}
	if message.IsDisconnect {
		for _, client := range sockets {
			client.close(websocket.ClosePolicyViolation)
		}
		return
	}

	event := serverMessage{Type: message.EventType}
	event.Data.MissionID = message.MissionID
	payload, _ := json.Marshal(event) // A string and a UUID always encode.
	for _, client := range sockets {
		client.send(payload)
	}
}

func (h *Hub) closeAllSockets(closeCode int) {
	for _, client := range h.sockets.listAll() {
		client.close(closeCode)
	}
}
