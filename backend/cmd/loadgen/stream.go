package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gorilla/websocket"
)

// Later messages are dropped, so that an idle stream keeps answering pings.
const maxQueuedMessages = 512

type message struct {
	text       string
	receivedAt time.Time
}

// stream timestamps each message as it arrives, which can be before the response of the request
// that caused it.
type stream struct {
	messages chan message
}

func openStream(ctx context.Context, s *step) (*stream, error) {
	open := openLineFeed
	if s.request.URL.Scheme == "ws" {
		open = openWebSocket
	}
	readMessage, err := open(ctx, s)
	if err != nil {
		return nil, err
	}
	opened := &stream{messages: make(chan message, maxQueuedMessages)}
	go opened.receiveMessages(readMessage)
	return opened, nil
}

func openWebSocket(ctx context.Context, s *step) (readMessage func() (string, error), err error) {
	dialer := websocket.Dialer{HandshakeTimeout: stepTimeout}
	socket, response, err := dialer.DialContext(ctx, s.URL, s.request.Header)
	if err != nil {
		return nil, err
	}
	return func() (string, error) {
		_, payload, err := socket.ReadMessage()
		return string(payload), err
	}, response.Body.Close()
}

func openLineFeed(ctx context.Context, s *step) (readMessage func() (string, error), err error) {
	link, err := dialHost(ctx, s.request.URL.Host)
	if err != nil {
		return nil, err
	}
	response, err := link.startRequest(s) //nolint:bodyclose // The feed stays open until the process exits.
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("status %d", response.StatusCode)
	}
	lines := bufio.NewReader(response.Body)
	return func() (string, error) { return lines.ReadString('\n') }, nil
}

func (s *stream) receiveMessages(readMessage func() (string, error)) {
	defer close(s.messages)
	for {
		text, err := readMessage()
		if err != nil {
			return
		}
		select {
		case s.messages <- message{text: text, receivedAt: time.Now()}:
		default:
		}
	}
}

// waitForMessage returns the arrival time of the next message that holds text.
func (s *stream) waitForMessage(text string) (time.Time, error) {
	timeout := time.After(stepTimeout)
	for {
		select {
		case received, isOpen := <-s.messages:
			if !isOpen {
				return time.Time{}, errors.New("the awaited stream was closed")
			}
			if strings.Contains(received.text, text) {
				return received.receivedAt, nil
			}
		case <-timeout:
			return time.Time{}, fmt.Errorf("no message held %q within %s", text, stepTimeout)
		}
	}
}
