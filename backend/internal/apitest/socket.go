package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// The arguments of require.Eventually for background work.
const (
	WaitTimeout  = 30 * time.Second
	PollInterval = 20 * time.Millisecond
)

// Socket is an open connection to GET /ws.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// SocketEvent is a message from the server.
type SocketEvent struct {
	Type      string
	MissionID uuid.UUID
}

// DialSocket returns the handshake's status, and the socket if that is 101.
func (c *Client) DialSocket() (int, *Socket) {
	t := c.server.t
	t.Helper()
	header := http.Header{}
	if c.Token != "" {
		header.Set("Authorization", "Bearer "+c.Token)
	}
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.server.URL, "http", "ws", 1)+"/ws", header)
	require.NotNil(t, response, "handshake error: %v", err)
	require.NoError(t, response.Body.Close())
	if connection == nil {
		return response.StatusCode, nil
	}
	t.Cleanup(func() { _ = connection.Close() })
	return response.StatusCode, &Socket{connection: connection, t: t}
}

// OpenSocket is DialSocket for a caller that must be accepted.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	status, socket := c.DialSocket()
	require.Equal(c.server.t, http.StatusSwitchingProtocols, status)
	return socket
}

// Send sends one message, and does not wait for the server.
func (s *Socket) Send(messageType string, data any) {
	s.t.Helper()
	require.NoError(s.t, s.connection.WriteJSON(Object{"type": messageType, "data": data}))
}

// ReadEvent waits for the next message.
func (s *Socket) ReadEvent() SocketEvent {
	s.t.Helper()
	var message struct {
		Type string
		Data struct{ MissionID uuid.UUID }
	}
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	require.NoError(s.t, s.connection.ReadJSON(&message))
	return SocketEvent{Type: message.Type, MissionID: message.Data.MissionID}
}

// DrainEventTypes returns the types of the events that this instance has queued. It pings and reads
// up to the pong, so the server has also handled every message sent before.
func (s *Socket) DrainEventTypes() []string {
	s.t.Helper()
	s.Send("ping", nil)
	eventTypes := []string{}
	for event := s.ReadEvent(); event.Type != "pong"; event = s.ReadEvent() {
		eventTypes = append(eventTypes, event.Type)
	}
	return eventTypes
}

// RequireClosed fails the test unless the next frame closes the socket with the code.
func (s *Socket) RequireClosed(expectedCode int) {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	_, payload, err := s.connection.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "message %s, error %v", payload, err)
}
