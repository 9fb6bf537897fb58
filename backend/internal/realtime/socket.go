package realtime

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"layby/internal/company"
)

const (
	maxMessageBytes   = 16 << 10
	maxQueuedMessages = 1024
	bufferBytes       = 256
	writeTimeout      = 10 * time.Second
	closeTimeout      = time.Second
)

// socket is one client connection. Its only permanent goroutine is the reader; a writer goroutine
// exists while messages are queued.
type socket struct {
	session Session

	mutex sync.Mutex
	// connection is nil during the handshake, and then never changes.
	connection *websocket.Conn
	queue      [][]byte
	isWriting  bool
	// closeCode is zero while the socket is open.
	closeCode int
	// activeAt is the time of the handshake or of the client's last frame.
	activeAt time.Time
}

// attach ends the handshake and performs the writes or the close that were requested during it.
func (s *socket) attach(connection *websocket.Conn) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.connection, s.activeAt = connection, time.Now()
	if s.closeCode != 0 {
		go s.closeConnection(s.closeCode)
		return
	}
	s.startWriterLocked()
}

// getActivityTime reports a socket as not open during its handshake, which may still fail.
func (s *socket) getActivityTime() (activeAt time.Time, isOpen bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.activeAt, s.connection != nil && s.closeCode == 0
}

func (s *socket) markActive() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.activeAt = time.Now()
}

// send queues payload without blocking. A client that falls maxQueuedMessages behind is closed.
func (s *socket) send(payload []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeCode != 0 {
		return
	}
	if len(s.queue) == maxQueuedMessages {
		s.closeLocked(websocket.CloseTryAgainLater)
		return
	}
	s.queue = append(s.queue, payload)
	s.startWriterLocked()
}

// close discards queued messages and closes the connection without blocking.
func (s *socket) close(closeCode int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeLocked(closeCode)
}

func (s *socket) closeLocked(closeCode int) {
	if s.closeCode != 0 {
		return
	}
	s.closeCode = closeCode
	s.queue = nil
	if s.connection != nil {
		go s.closeConnection(closeCode)
	}
}

func (s *socket) closeConnection(closeCode int) {
	frame := websocket.FormatCloseMessage(closeCode, "")
	_ = s.connection.WriteControl(websocket.CloseMessage, frame, time.Now().Add(closeTimeout))
	_ = s.connection.Close()
}

func (s *socket) startWriterLocked() {
	if s.connection != nil && !s.isWriting && len(s.queue) > 0 {
		s.isWriting = true
		go s.writeQueuedMessages()
	}
}

func (s *socket) writeQueuedMessages() {
	for payload := s.dequeue(); payload != nil; payload = s.dequeue() {
		_ = s.connection.SetWriteDeadline(time.Now().Add(writeTimeout))
		if err := s.connection.WriteMessage(websocket.TextMessage, payload); err != nil {
			s.close(websocket.CloseTryAgainLater)
		}
	}
}

// dequeue returns nil when the queue is empty, and the writer must then return.
func (s *socket) dequeue() []byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queue) == 0 {
		s.queue = nil
		s.isWriting = false
		return nil
	}
	payload := s.queue[0]
	s.queue = s.queue[1:]
	return payload
}

// readMessages returns when the connection is closed, fails or is silent for idleTimeout.
func (s *socket) readMessages(idleTimeout time.Duration, onActivity func(uuid.UUID, *company.Position)) {
	defer func() { _ = s.connection.Close() }()

	expiryTimer := time.AfterFunc(s.session.Lifetime, func() { s.close(websocket.ClosePolicyViolation) })
	defer expiryTimer.Stop()

	// A phone in the background may run no JavaScript timers, but its native socket answers pings.
	pingDelay := idleTimeout / 2
	pingTimer := time.AfterFunc(pingDelay, func() {
		_ = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
	})
	defer pingTimer.Stop()

	recordActivity := func(position *company.Position) {
		_ = s.connection.SetReadDeadline(time.Now().Add(idleTimeout))
		pingTimer.Reset(pingDelay)
		s.markActive()
		onActivity(s.session.UserID, position)
	}
	s.connection.SetReadLimit(maxMessageBytes)
	s.connection.SetPongHandler(func(string) error {
		recordActivity(nil)
		return nil
	})
	recordActivity(nil)

	for {
		_, payload, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		message := parseClientMessage(payload)
		recordActivity(message.getPosition())
		if message.Type == "ping" {
			s.send(pongMessage)
		}
	}
}
