package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gorilla/websocket"

	"layby/internal/problem"
	"layby/internal/realtime"
)

// OpenSocket implements GET /ws.
func (s *Server) OpenSocket(ctx context.Context, _ OpenSocketRequestObject) (OpenSocketResponseObject, error) {
	c, caller := getGinContext(ctx), getCaller(ctx)
	// The hub writes the handshake itself; this status is for the request's log line.
	c.Status(http.StatusSwitchingProtocols)
	err := s.Hub.Accept(c.Writer, c.Request, realtime.Session{
		UserID:       caller.account.User.ID,
		CompanyID:    caller.companyID,
		IsDispatcher: caller.account.IsDispatcher(),
		Lifetime:     caller.tokenExpiresAt.Sub(s.Now()),
	})
	if _, ok := errors.AsType[websocket.HandshakeError](err); ok {
		return nil, problem.New(problem.ValidationFailed, "the request is not a WebSocket version 13 handshake")
	}
	if errors.Is(err, realtime.ErrClosed) {
		return nil, problem.New(problem.ServiceUnavailable, "the server is shutting down")
	}
	return nil, err
}
