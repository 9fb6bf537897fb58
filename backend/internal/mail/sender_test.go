package mail

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/mail/mailtest"
)

const (
	fromAddress = "Layby <no-reply@layby.test>"
	recipient   = "member@example.test"
)

func startSender(t *testing.T) (*Sender, *mailtest.Server) {
	t.Helper()
	t.Parallel()
	server := mailtest.NewServer(t)
	sender, err := NewSender(server.URL, fromAddress)
	require.NoError(t, err)
	return sender, server
}

func sendAndReceive(t *testing.T, message Message) mailtest.Message {
	t.Helper()
	sender, server := startSender(t)
	message.To = recipient
	require.NoError(t, sender.Send(t.Context(), message))
	messages := server.GetMessagesTo(recipient)
	require.Len(t, messages, 1)
	return messages[0]
}

func TestSendWritesContentToBothParts(t *testing.T) {
	actual := sendAndReceive(t, Message{ID: "1", Content: Content{
		Brand: "Dépannage Nord", Badge: "Late", Heading: "Your record", Paragraphs: []string{"Hello Zoë."},
		Code: "ABCD-1234", Details: []Detail{{"Plate", "AB12 CDE"}}, Note: "Keep it.", Footer: []string{"1 High Street"},
	}})

	for _, expected := range []string{"Dépannage Nord", "Late", "Your record", "Hello Zoë.", "ABCD-1234", "AB12 CDE", "Keep it.", "1 High Street"} {
		assert.Contains(t, actual.Text, expected)
		assert.Contains(t, actual.HTML, expected)
	}
}

func TestSendOmitsEmptyDetail(t *testing.T) {
	actual := sendAndReceive(t, Message{ID: "1", Content: Content{Details: []Detail{{"Garage", ""}}}})

	assert.NotContains(t, actual.Text+actual.HTML, "Garage")
}

func TestSendEscapesMarkupInEveryField(t *testing.T) {
	const markup = `<img src="x">`
	actual := sendAndReceive(t, Message{ID: "1", Content: Content{
		Brand: markup, Badge: markup, Heading: markup, Paragraphs: []string{markup}, Code: markup,
		Action: &Action{Label: markup}, Details: []Detail{{markup, markup}}, Note: markup, Footer: []string{markup},
	}})

	assert.NotContains(t, actual.HTML, "<img")
	assert.Contains(t, actual.HTML, "&lt;img")
}

func TestSendWritesLinkToBothParts(t *testing.T) {
	actual := sendAndReceive(t, Message{ID: "1", Content: Content{Action: &Action{Label: "Open", URL: "https://layby.test/invitation?a=1&b=2"}}})

	assert.Contains(t, actual.HTML, `href="https://layby.test/invitation?a=1&amp;b=2"`)
	assert.Contains(t, actual.Text, "https://layby.test/invitation?a=1&b=2")
}

func TestSendKeepsLineBreakOutOfHeaders(t *testing.T) {
	actual := sendAndReceive(t, Message{ID: "1", Subject: "Zoë\r\nBcc: other@example.test"})

	assert.Equal(t, "Zoë Bcc: other@example.test", actual.Subject)
	assert.Empty(t, actual.Header.Get("Bcc"))
}

func TestSendDerivesMessageIDFromID(t *testing.T) {
	actual := sendAndReceive(t, Message{ID: "delivery-7"})

	assert.Equal(t, "<delivery-7@layby.test>", actual.Header.Get("Message-ID"))
}

func TestSendAttachesFileUnderSafeName(t *testing.T) {
	data := []byte("%PDF-1.7\x00\xff")
	actual := sendAndReceive(t, Message{ID: "1", Attachment: &Attachment{
		FileName: `Report 2027/"14".pdf`, ContentType: "application/pdf", Data: data,
	}})

	assert.Equal(t, map[string][]byte{"Report-2027-14-.pdf": data}, actual.Attachments)
}

func TestSendClassifiesFailure(t *testing.T) {
	for name, testCase := range map[string]struct {
		command, reply string
		isRefused      bool
	}{
		"unknown mailbox is permanent": {recipient, "550 no mailbox " + recipient, true},
		"greylisting is temporary":     {recipient, "451 try later " + recipient, false},
		"refused sender is temporary":  {"MAIL", "530 authentication required", false},
		"server shutdown is temporary": {"DATA", "421 shutting down", false},
	} {
		t.Run(name, func(t *testing.T) {
			sender, server := startSender(t)
			server.SetReply(testCase.command, testCase.reply)

			err := sender.Send(t.Context(), Message{ID: "1", To: recipient})

			require.Error(t, err)
			assert.Equal(t, testCase.isRefused, errors.Is(err, ErrRefused))
			assert.NotContains(t, err.Error(), recipient)
		})
	}
}

func TestSendGivesUpOnRecipientDeferredForFiveDays(t *testing.T) {
	sender, server := startSender(t)
	server.SetReply(recipient, "450 domain not found")

	err := sender.Send(t.Context(), Message{ID: "1", To: recipient, QueuedAt: time.Now().Add(-maxDeferralAge - time.Hour)})

	assert.ErrorIs(t, err, ErrRefused)
}

func TestSendNeverGivesUpOnServerFault(t *testing.T) {
	sender, server := startSender(t)
	server.SetReply("MAIL", "451 local error")

	err := sender.Send(t.Context(), Message{ID: "1", To: recipient, QueuedAt: time.Now().Add(-maxDeferralAge - time.Hour)})

	require.Error(t, err)
	assert.NotErrorIs(t, err, ErrRefused)
}

func TestSendRefusesMalformedRecipient(t *testing.T) {
	sender, _ := startSender(t)

	assert.ErrorIs(t, sender.Send(t.Context(), Message{ID: "1", To: "two words"}), ErrRefused)
}

func TestSendSucceedsWhenQuitFailsAfterAcceptance(t *testing.T) {
	sender, server := startSender(t)
	server.SetReply("QUIT", "421 shutting down")

	assert.NoError(t, sender.Send(t.Context(), Message{ID: "1", To: recipient}))
}

func TestSendRequiresStartTLSByDefault(t *testing.T) {
	server := mailtest.NewServer(t)
	sender, err := NewSender(strings.TrimSuffix(server.URL, "?tls=none"), fromAddress)
	require.NoError(t, err)

	err = sender.Send(t.Context(), Message{ID: "1", To: recipient})

	require.ErrorContains(t, err, "STARTTLS")
	assert.NotErrorIs(t, err, ErrRefused)
	assert.Empty(t, server.GetMessages())
}

func TestNewSenderChoosesPort(t *testing.T) {
	for smtpURL, expected := range map[string]string{
		"smtps://mail.test":                 "mail.test:465",
		"smtp://mail.test":                  "mail.test:587",
		"smtp://mail.test?tls=none":         "mail.test:25",
		"smtp://user:p%40ss@mail.test:2525": "mail.test:2525",
	} {
		sender, err := NewSender(smtpURL, fromAddress)

		require.NoError(t, err)
		assert.Equal(t, expected, sender.client.ServerAddr())
	}
}

func TestNewSenderRejectsMalformedURLWithoutQuotingPassword(t *testing.T) {
	for _, smtpURL := range []string{
		"mail.test:25", "http://user:secret@mail.test", "smtp://user:secret@mail.test?tls=off",
		"smtps://mail.test?tls=none", "smtp://user:secret%@mail.test", "smtp://mail.test:99999",
	} {
		_, err := NewSender(smtpURL, fromAddress)

		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}
