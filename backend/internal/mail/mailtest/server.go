// Package mailtest runs an SMTP server inside a test process.
package mailtest

import (
	"net"
	"net/textproto"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Server accepts cleartext SMTP on a loopback port and keeps the messages.
type Server struct {
	// URL is a value for SMTP_URL.
	URL string

	t        testing.TB
	mutex    sync.Mutex
	replies  map[string]string
	received []receivedMessage
}

type receivedMessage struct {
	recipient string
	data      []byte
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	server := &Server{URL: "smtp://" + listener.Addr().String() + "?tls=none", t: t, replies: map[string]string{}}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go server.serveConnection(textproto.NewConn(connection))
		}
	}()
	return server
}

// SetReply overrides the answer to a verb such as "QUIT", or to RCPT for one address.
// An empty reply restores the default.
func (s *Server) SetReply(verbOrRecipient, reply string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.replies[verbOrRecipient] = reply
}

// GetMessages returns the accepted messages, oldest first.
func (s *Server) GetMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := make([]Message, len(s.received))
	for index, received := range s.received {
		messages[index] = parseMessage(s.t, received)
	}
	return messages
}

// GetMessagesTo returns the accepted messages of one recipient, oldest first.
func (s *Server) GetMessagesTo(recipient string) []Message {
	return slices.DeleteFunc(s.GetMessages(), func(message Message) bool { return message.Recipient != recipient })
}

func (s *Server) getReplyOverride(verb, recipient string) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if verb == "RCPT" {
		return s.replies[recipient]
	}
	return s.replies[verb]
}

func (s *Server) serveConnection(connection *textproto.Conn) {
	defer func() { _ = connection.Close() }()
	var recipient string
	for reply := "220 mailtest"; connection.PrintfLine("%s", reply) == nil; {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		verb, argument, _ := strings.Cut(line, " ")
		if verb == "RCPT" {
			recipient = strings.Trim(strings.TrimPrefix(argument, "TO:"), "<>")
		}
		if reply = s.getReplyOverride(verb, recipient); reply != "" {
			continue
		}
		switch verb {
		case "DATA":
			reply = s.receiveMessage(connection, recipient)
		case "QUIT":
			reply = "221 closing"
		default:
			reply = "250 ok"
		}
	}
}

func (s *Server) receiveMessage(connection *textproto.Conn, recipient string) (reply string) {
	_ = connection.PrintfLine("354 send the message")
	data, err := connection.ReadDotBytes()
	if err != nil {
		return "451 incomplete message"
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.received = append(s.received, receivedMessage{recipient: recipient, data: data})
	return "250 accepted"
}
