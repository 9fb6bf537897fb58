package main

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"net"
	"net/http"
	"strings"
	"time"
)

const stepTimeout = time.Minute

// step is one request. Any status from 300 is an error.
type step struct {
	Method  string            `json:"method"`
	URL     string            `json:"url"`
	Headers map[string]string `json:"headers"`
	Body    string            `json:"body"`
	// The response body must hold ExpectedText at least ExpectedCount times.
	ExpectedText  string `json:"expectedText"`
	ExpectedCount int    `json:"expectedCount"`
	// StreamName makes the step open a stream: a WebSocket for a ws URL, or else a response of lines.
	StreamName string `json:"streamName"`
	// AwaitedStream makes the step end when that stream receives a message that holds AwaitedText.
	AwaitedStream string `json:"awaitedStream"`
	AwaitedText   string `json:"awaitedText"`

	request        *http.Request
	encodedRequest bytes.Buffer
}

func (s *step) encodeRequest(ctx context.Context) (err error) {
	if s.request, err = http.NewRequestWithContext(ctx, s.Method, s.URL, strings.NewReader(s.Body)); err != nil {
		return fmt.Errorf("build request: %w", err)
	}
	for name, value := range s.Headers {
		s.request.Header.Set(name, value)
	}
	return s.request.Write(&s.encodedRequest)
}

// client keeps one connection per host. It reads and writes on the caller's goroutine, where
// http.Client would use two more and take CPU time from the server under test.
type client struct {
	connections map[string]*connection
	body        bytes.Buffer
}

type connection struct {
	net.Conn
	reader *bufio.Reader
	usedAt time.Time
}

// A server closes a connection that stays idle, so an older one is replaced before use.
const maxIdleDuration = 30 * time.Second

func newClient() *client {
	return &client{connections: map[string]*connection{}}
}

func dialHost(ctx context.Context, host string) (*connection, error) {
	socket, err := (&net.Dialer{Timeout: stepTimeout}).DialContext(ctx, "tcp", host)
	if err != nil {
		return nil, err
	}
	return &connection{Conn: socket, reader: bufio.NewReader(socket)}, nil
}

func (c *connection) startRequest(s *step) (*http.Response, error) {
	if _, err := c.Write(s.encodedRequest.Bytes()); err != nil {
		return nil, err
	}
	return http.ReadResponse(c.reader, s.request)
}

func (c *client) getConnection(ctx context.Context, host string) (*connection, error) {
	if existing := c.connections[host]; existing != nil {
		if time.Since(existing.usedAt) < maxIdleDuration {
			return existing, nil
		}
		_ = existing.Close()
	}
	dialed, err := dialHost(ctx, host)
	c.connections[host] = dialed
	return dialed, err
}

// sendRequest returns the size of the response body as it was transferred.
func (c *client) sendRequest(ctx context.Context, s *step) (int, error) {
	link, err := c.getConnection(ctx, s.request.URL.Host)
	if err != nil {
		return 0, err
	}
	link.usedAt = time.Now()
	if err := link.SetDeadline(link.usedAt.Add(stepTimeout)); err != nil {
		return 0, err
	}
	response, err := link.startRequest(s)
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	c.body.Reset()
	if _, err := c.body.ReadFrom(response.Body); err != nil {
		return 0, err
	}

	body := c.body.Bytes()
	if response.StatusCode >= http.StatusMultipleChoices {
		return 0, fmt.Errorf("status %d: %.500s", response.StatusCode, body)
	}
	if s.ExpectedCount > 0 && bytes.Count(body, []byte(s.ExpectedText)) < s.ExpectedCount {
		return 0, fmt.Errorf("expected %s %d times in: %.500s", s.ExpectedText, s.ExpectedCount, body)
	}
	return len(body), nil
}
