// Package mail renders e-mails and sends them over SMTP, one recipient per message.
package mail

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"layby/internal/text"
)

// smtpTimeout is one deadline for a whole message, so it allows for a 15 MiB attachment.
const smtpTimeout = 2 * time.Minute

// maxDeferralAge is the give-up time of RFC 5321. Some servers answer 4xx for ever to a mistyped domain.
const maxDeferralAge = 5 * 24 * time.Hour

// ErrRefused marks a permanent refusal of the recipient or the message. Any other error of
// Send is temporary.
var ErrRefused = errors.New("message permanently refused")

// Message is one e-mail to one recipient.
type Message struct {
	// ID is the local part of the Message-ID. A retry reuses it, so receivers can drop a duplicate.
	ID string
	// QueuedAt is optional. After maxDeferralAge, a deferral of the message counts as a refusal.
	QueuedAt time.Time
	To       string
	// ReplyTo is optional.
	ReplyTo    string
	Subject    string
	Content    Content
	Attachment *Attachment
}

// Attachment is a file sent with a message.
type Attachment struct {
	FileName    string
	ContentType string
	Data        []byte
}

// Sender sends messages. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSender validates its arguments and opens no connection. smtpURL is smtps://host (implicit
// TLS), smtp://host (STARTTLS required) or smtp://host?tls=none, with optional credentials and port.
func NewSender(smtpURL, from string) (*Sender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", from, err)
	}
	client, err := createClient(smtpURL)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: fromAddress}, nil
}

func createClient(smtpURL string) (*gomail.Client, error) {
	// The error of url.Parse quotes the URL with its password.
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" {
		return nil, errors.New("expected smtp://[user:password@]host[:port] or smtps://, with percent-encoded credentials")
	}

	options := []gomail.Option{gomail.WithTimeout(smtpTimeout)}
	var port int
	switch {
	case parsed.Scheme == "smtps" && parsed.RawQuery == "":
		port, options = 465, append(options, gomail.WithSSL())
	case parsed.Scheme == "smtp" && parsed.RawQuery == "":
		port, options = 587, append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case parsed.Scheme == "smtp" && parsed.RawQuery == "tls=none":
		port, options = 25, append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, errors.New("expected smtps://host, smtp://host or smtp://host?tls=none")
	}
	if parsed.Port() != "" {
		if port, err = strconv.Atoi(parsed.Port()); err != nil {
			return nil, fmt.Errorf("parse port: %w", err)
		}
	}
	options = append(options, gomail.WithPort(port))
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	return gomail.NewClient(parsed.Hostname(), options...)
}

// Send returns nil once the SMTP server has accepted the message. Its errors never hold the
// recipient's address, so they can be logged.
func (s *Sender) Send(ctx context.Context, message Message) error {
	encoded, err := s.encodeMessage(message)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, encoded)
	// RSET or QUIT can fail after the server accepted the message.
	if err == nil || encoded.IsDelivered() {
		return nil
	}

	sendErr, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	failure := fmt.Errorf("%s: SMTP reply code %d", sendErr.Reason, sendErr.ErrorCode())
	// A 5xx answer to MAIL FROM is about this server's configuration, which the operator can correct.
	isAboutMessage := sendErr.Reason == gomail.ErrSMTPRcptTo || sendErr.Reason == gomail.ErrSMTPDataClose
	isOverdue := !message.QueuedAt.IsZero() && time.Since(message.QueuedAt) > maxDeferralAge
	if isAboutMessage && (sendErr.ErrorCode() >= 500 || (sendErr.IsTemp() && isOverdue)) {
		return fmt.Errorf("%w: %w", ErrRefused, failure)
	}
	return failure
}

func (s *Sender) encodeMessage(message Message) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	encoded.FromMailAddress(s.from)
	if encoded.To(message.To) != nil {
		return nil, fmt.Errorf("%w: recipient is not an RFC 5322 address", ErrRefused)
	}
	if replyTo, err := netmail.ParseAddress(message.ReplyTo); err == nil {
		encoded.ReplyToMailAddress(replyTo)
	}
	encoded.Subject(text.NormalizeLine(message.Subject))
	encoded.SetMessageIDWithValue(message.ID + s.from.Address[strings.LastIndex(s.from.Address, "@"):])
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")

	if err := encoded.SetBodyTextTemplate(textTemplate, message.Content); err != nil {
		return nil, fmt.Errorf("render plain-text part: %w", err)
	}
	if err := encoded.AddAlternativeHTMLTemplate(htmlTemplate, message.Content); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}
	if attachment := message.Attachment; attachment != nil {
		encoded.AttachReadSeeker(sanitizeFileName(attachment.FileName), bytes.NewReader(attachment.Data),
			gomail.WithFileContentType(gomail.ContentType(attachment.ContentType)))
	}
	return encoded, nil
}
