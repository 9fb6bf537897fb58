package mailtest

import (
	"bytes"
	"encoding/base64"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Message is a received e-mail with its parts decoded.
type Message struct {
	// Recipient is the envelope's address.
	Recipient string
	Header    mail.Header
	Subject   string
	Text      string
	HTML      string
	// Attachments maps file names to contents.
	Attachments map[string][]byte
}

func parseMessage(t testing.TB, received receivedMessage) Message {
	parsed, err := mail.ReadMessage(bytes.NewReader(received.data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)

	message := Message{Recipient: received.recipient, Header: parsed.Header, Subject: subject, Attachments: map[string][]byte{}}
	message.readParts(t, parsed.Header.Get("Content-Type"), parsed.Body)
	return message
}

func (m *Message) readParts(t testing.TB, contentType string, body io.Reader) {
	_, parameters, err := mime.ParseMediaType(contentType)
	require.NoError(t, err)
	reader := multipart.NewReader(body, parameters["boundary"])
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return
		}
		require.NoError(t, err)

		switch partType := part.Header.Get("Content-Type"); {
		case strings.HasPrefix(partType, "multipart/"):
			m.readParts(t, partType, part)
		case part.FileName() != "":
			m.Attachments[part.FileName()] = readAll(t, base64.NewDecoder(base64.StdEncoding, part))
		case strings.HasPrefix(partType, "text/html"):
			m.HTML = string(readAll(t, part))
		default:
			m.Text = string(readAll(t, part))
		}
	}
}

func readAll(t testing.TB, reader io.Reader) []byte {
	data, err := io.ReadAll(reader)
	require.NoError(t, err)
	return data
}
