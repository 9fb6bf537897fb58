package mail

import (
	"crypto/tls"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/mail/mailtest"
)

const (
	smtpUsername = "layby@example.test"
	smtpPassword = "secret p@ss:/?#%"
)

func runWithEachEncryption(t *testing.T, test func(*testing.T, *mailtest.Server)) {
	t.Parallel()
	for name, encryption := range map[string]mailtest.Encryption{"implicit TLS": mailtest.ImplicitTLS, "STARTTLS": mailtest.StartTLS} {
		t.Run(name, func(t *testing.T) {
			test(t, mailtest.NewServerWithOptions(t, mailtest.Options{Encryption: encryption, Username: smtpUsername, Password: smtpPassword}))
		})
	}
}

func createTrustingSender(t *testing.T, smtpURL string, server *mailtest.Server) *Sender {
	t.Helper()
	sender, err := NewSender(smtpURL, fromAddress)
	require.NoError(t, err)
	require.NoError(t, sender.client.SetTLSConfig(&tls.Config{RootCAs: server.RootCAs, ServerName: "127.0.0.1"}))
	return sender
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	runWithEachEncryption(t, func(t *testing.T, server *mailtest.Server) {
		sender := createTrustingSender(t, server.URL, server)

		require.NoError(t, sender.Send(t.Context(), Message{ID: "1", To: recipient}))

		assert.Len(t, server.GetMessagesTo(recipient), 1)
	})
}

func TestSendTreatsWrongPasswordAsTemporary(t *testing.T) {
	runWithEachEncryption(t, func(t *testing.T, server *mailtest.Server) {
		sender := createTrustingSender(t, strings.Replace(server.URL, "secret", "mistyped", 1), server)

		err := sender.Send(t.Context(), Message{ID: "1", To: recipient})

		require.ErrorContains(t, err, "535")
		assert.NotErrorIs(t, err, ErrRefused)
		assert.NotContains(t, err.Error(), "mistyped")
	})
}

func TestSendRefusesUntrustedCertificate(t *testing.T) {
	runWithEachEncryption(t, func(t *testing.T, server *mailtest.Server) {
		sender, err := NewSender(server.URL, fromAddress)
		require.NoError(t, err)

		err = sender.Send(t.Context(), Message{ID: "1", To: recipient})

		require.ErrorAs(t, err, new(*tls.CertificateVerificationError))
		assert.Empty(t, server.GetMessages())
	})
}
