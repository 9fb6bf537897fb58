package realtime_test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"layby/internal/company"
	"layby/internal/realtime"
	"layby/internal/testdb"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

func getRedisOptions(t *testing.T) *redis.Options {
	t.Helper()
	options, err := redis.ParseURL(testdb.GetRedisURL())
	require.NoError(t, err)
	return options
}

func connectRedis(t *testing.T, options *redis.Options) *redis.Client {
	t.Helper()
	client := redis.NewClient(options)
	t.Cleanup(func() { _ = client.Close() })
	return client
}

func startHub(t *testing.T, options realtime.Options) *realtime.Hub {
	t.Helper()
	options.Logger = slog.New(slog.DiscardHandler)
	if options.Redis == nil {
		options.Redis = connectRedis(t, getRedisOptions(t))
	}
	if options.OnActivity == nil {
		options.OnActivity = func(uuid.UUID, *company.Position) {}
	}
	hub := realtime.NewHub(options)
	t.Cleanup(hub.Close)
	return hub
}

func newSession(companyID uuid.UUID) realtime.Session {
	return realtime.Session{UserID: uuid.New(), CompanyID: companyID, Lifetime: time.Hour}
}

func newAudience(session realtime.Session) realtime.Audience {
	return realtime.Audience{CompanyID: session.CompanyID, UserIDs: []uuid.UUID{session.UserID}}
}

func openSocket(t *testing.T, hub *realtime.Hub, session realtime.Session) *websocket.Conn {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if err := hub.Accept(writer, request, session); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
		}
	}))
	t.Cleanup(server.Close)

	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	t.Cleanup(func() { _ = connection.Close() })
	return connection
}

func sendText(t *testing.T, connection *websocket.Conn, text string) {
	t.Helper()
	require.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(text)))
}

func readText(t *testing.T, connection *websocket.Conn) string {
	t.Helper()
	_, payload, err := connection.ReadMessage()
	require.NoError(t, err)
	return string(payload)
}

// requireNoQueuedEvent relies on ordered delivery: a queued event would precede the pong.
func requireNoQueuedEvent(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	sendText(t, connection, `{"type":"ping"}`)
	require.JSONEq(t, `{"type":"pong"}`, readText(t, connection))
}

func requireClosed(t *testing.T, connection *websocket.Conn, expectedCode int) {
	t.Helper()
	_, _, err := connection.ReadMessage()
	require.True(t, websocket.IsCloseError(err, expectedCode), "expected close code %d, actual error %v", expectedCode, err)
}

func waitUntilNoSockets(t *testing.T, hub *realtime.Hub) {
	t.Helper()
	require.Eventually(t, func() bool { return hub.CountSockets() == 0 }, waitTimeout, pollInterval)
}

// redisProxy simulates a Redis outage for the clients that connect through it.
type redisProxy struct {
	options *redis.Options

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func startRedisProxy(t *testing.T) *redisProxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &redisProxy{options: getRedisOptions(t)}
	redisAddress := proxy.options.Addr
	proxy.options.Addr = listener.Addr().String()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.setDown(true)
	})

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(t.Context(), client, redisAddress)
		}
	}()
	return proxy
}

func (p *redisProxy) forward(ctx context.Context, client net.Conn, redisAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		_ = client.Close()
		return
	}
	upstream, err := new(net.Dialer).DialContext(ctx, "tcp", redisAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, upstream)
	go func() { _, _ = io.Copy(client, upstream) }()
	go func() { _, _ = io.Copy(upstream, client) }()
}

func (p *redisProxy) setDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}
