// Package mailtest runs an SMTP server inside a test process.
package mailtest

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"net/url"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Encryption is how a server protects its connections.
type Encryption int

// The encryption modes.
const (
	Cleartext Encryption = iota
	StartTLS
	ImplicitTLS
)

// Options configures a server. With a Username, it requires AUTH PLAIN.
type Options struct {
	Encryption Encryption
	Username   string
	Password   string
}

// Server accepts SMTP on a loopback port and keeps the messages.
type Server struct {
	// URL is a value for SMTP_URL.
	URL string
	// RootCAs trusts the certificate of a server with encryption.
	RootCAs *x509.CertPool

	t         testing.TB
	options   Options
	tlsConfig *tls.Config
	mutex     sync.Mutex
	replies   map[string]string
	received  []receivedMessage
}

type receivedMessage struct {
	recipient string
	data      []byte
}

// NewServer starts a cleartext server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	return NewServerWithOptions(t, Options{})
}

// NewServerWithOptions is NewServer with encryption or authentication.
func NewServerWithOptions(t testing.TB, options Options) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	server := &Server{URL: options.buildURL(listener.Addr()), t: t, options: options, replies: map[string]string{}}
	if options.Encryption != Cleartext {
		server.tlsConfig, server.RootCAs = getCertificate()
	}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go (&session{server: server, connection: connection}).serve()
		}
	}()
	return server
}

func (o Options) buildURL(address net.Addr) string {
	smtpURL := url.URL{Scheme: "smtp", Host: address.String()}
	switch o.Encryption {
	case Cleartext:
		smtpURL.RawQuery = "tls=none"
	case ImplicitTLS:
		smtpURL.Scheme = "smtps"
	}
	if o.Username != "" {
		smtpURL.User = url.UserPassword(o.Username, o.Password)
	}
	return smtpURL.String()
}

// getCertificate returns httptest's self-signed certificate for 127.0.0.1, and a pool that trusts it.
var getCertificate = sync.OnceValues(func() (*tls.Config, *x509.CertPool) {
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(source.Certificate())
	return &tls.Config{Certificates: source.TLS.Certificates}, rootCAs
})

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

func (s *Server) addMessage(message receivedMessage) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.received = append(s.received, message)
}
