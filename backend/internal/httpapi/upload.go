package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"layby/internal/problem"
	"layby/internal/text"
)

const (
	maxTextPartCount = 16
	maxTextPartBytes = 1200
)

// upload is a multipart body whose text parts were read, and whose file is still on the wire.
type upload struct {
	values url.Values
	file   io.Reader
	faults problem.FieldErrors
}

func readUpload(body *multipart.Reader) (*upload, error) {
	values := url.Values{}
	for range maxTextPartCount + 1 {
		part, err := body.NextPart()
		if err == io.EOF { //nolint:errorlint // A bare io.EOF is the closing boundary; a wrapped one is a truncated body.
			return nil, problem.NewInvalidField("file", "is required")
		}
		if err != nil {
			return nil, classifyBodyError(err)
		}
		if part.FormName() == "file" {
			return &upload{values: values, file: partReader{part}}, nil
		}
		value, err := io.ReadAll(io.LimitReader(partReader{part}, maxTextPartBytes+1))
		if err != nil {
			return nil, err
		}
		if len(value) > maxTextPartBytes {
			return nil, problem.New(problem.PayloadTooLarge, "a text part exceeds the limit of %d bytes", maxTextPartBytes)
		}
		values.Add(part.FormName(), text.Clean(string(value)))
	}
	return nil, problem.NewInvalidField("file", "must follow at most %d text parts", maxTextPartCount)
}

// parseUUID records a fault when the part is absent or malformed.
func (u *upload) parseUUID(name string) uuid.UUID {
	id, err := uuid.Parse(u.values.Get(name))
	if err != nil {
		u.faults.Add(name, "must be a UUID in a part before file")
	}
	return id
}

// partReader tells a failure of the client's connection from one of the storage.
type partReader struct{ part *multipart.Part }

func (r partReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = classifyBodyError(err)
	}
	return byteCount, err
}

// classifyBodyError makes an interrupted upload temporary, so that the phone sends it again.
func classifyBodyError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	return problem.New(problem.ServiceUnavailable, "the multipart body is interrupted or malformed")
}

// drainBody reads the rest of a size-limited body. A phone reads no answer until it has sent
// everything, so it would take an early one, to a replay or a refusal, for a lost connection.
func drainBody(ctx context.Context) {
	_, _ = io.Copy(io.Discard, getGinContext(ctx).Request.Body)
}
