package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// RetryJobs runs the pending jobs without waiting for their backoff.
func (s *Server) RetryJobs() {
	s.t.Helper()
	s.Execute(`UPDATE jobs SET run_at = now()`)
	s.RunDueJobs()
}

// CreateJPEG returns size bytes with the signature of a JPEG file.
func CreateJPEG(size int) []byte {
	content := make([]byte, size)
	copy(content, "\xff\xd8\xff")
	return content
}

// CreatePDF returns the signature of a PDF file followed by text.
func CreatePDF(text string) []byte {
	return []byte("%PDF-1.7\n" + text)
}

// EncodeUpload returns the header and body of a multipart request. A nil file leaves its part out.
func EncodeUpload(t testing.TB, values url.Values, file []byte) (http.Header, []byte) {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, texts := range values {
		for _, text := range texts {
			require.NoError(t, writer.WriteField(name, text))
		}
	}
	if file != nil {
		part, err := writer.CreateFormFile("file", "upload")
		require.NoError(t, err)
		_, err = part.Write(file)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return http.Header{"Content-Type": {writer.FormDataContentType()}}, body.Bytes()
}

// Upload posts text parts and a file.
func (c *Client) Upload(path string, values url.Values, file []byte) *Response {
	c.server.t.Helper()
	header, body := EncodeUpload(c.server.t, values, file)
	return c.Send(http.MethodPost, path, header, bytes.NewReader(body))
}

// UploadMedia posts the file of a media record.
func (c *Client) UploadMedia(mediaID uuid.UUID, file []byte) *Response {
	c.server.t.Helper()
	return c.Upload("/media", url.Values{"mediaId": {mediaID.String()}}, file)
}
