package mailtest

import (
	"crypto/tls"
	"encoding/base64"
	"net"
	"net/textproto"
	"strings"
)

// session is one client's connection.
type session struct {
	server          *Server
	connection      net.Conn
	text            *textproto.Conn
	isEncrypted     bool
	isAuthenticated bool
	recipient       string
}

func (s *session) serve() {
	defer func() { _ = s.connection.Close() }()
	s.text = textproto.NewConn(s.connection)
	if s.server.options.Encryption == ImplicitTLS {
		s.startTLS()
	}
	for reply := "220 mailtest"; s.text.PrintfLine("%s", reply) == nil; {
		if reply == startTLSReply {
			s.startTLS()
		}
		line, err := s.text.ReadLine()
		if err != nil {
			return
		}
		verb, argument, _ := strings.Cut(line, " ")
		reply = s.handleCommand(verb, argument)
	}
}

const startTLSReply = "220 start the handshake"

func (s *session) startTLS() {
	s.connection = tls.Server(s.connection, s.server.tlsConfig)
	s.text, s.isEncrypted = textproto.NewConn(s.connection), true
}

func (s *session) handleCommand(verb, argument string) (reply string) {
	if verb == "RCPT" {
		s.recipient = strings.Trim(strings.TrimPrefix(argument, "TO:"), "<>")
	}
	if reply := s.server.getReplyOverride(verb, s.recipient); reply != "" {
		return reply
	}
	options := s.server.options
	needsTLS := options.Encryption == StartTLS && !s.isEncrypted
	needsCredentials := options.Username != "" && !s.isAuthenticated
	switch {
	case verb == "EHLO" && needsTLS:
		return "250-mailtest\r\n250 STARTTLS"
	case verb == "EHLO" && needsCredentials:
		return "250-mailtest\r\n250 AUTH PLAIN"
	case verb == "STARTTLS" && needsTLS:
		return startTLSReply
	case verb == "AUTH":
		return s.authenticate(argument)
	case verb == "MAIL" && (needsTLS || needsCredentials):
		return "530 encryption and authentication come first"
	case verb == "DATA":
		return s.receiveMessage()
	case verb == "QUIT":
		return "221 closing"
	default:
		return "250 ok"
	}
}

func (s *session) authenticate(argument string) (reply string) {
	credentials := "\x00" + s.server.options.Username + "\x00" + s.server.options.Password
	if argument != "PLAIN "+base64.StdEncoding.EncodeToString([]byte(credentials)) {
		return "535 invalid credentials"
	}
	s.isAuthenticated = true
	return "235 authenticated"
}

func (s *session) receiveMessage() (reply string) {
	_ = s.text.PrintfLine("354 send the message")
	data, err := s.text.ReadDotBytes()
	if err != nil {
		return "451 incomplete message"
	}
	s.server.addMessage(receivedMessage{recipient: s.recipient, data: data})
	return "250 accepted"
}
