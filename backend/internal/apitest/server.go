// Package apitest runs the whole server for tests, on its own database and with a movable clock.
package apitest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/app"
	"layby/internal/config"
	"layby/internal/mail/mailtest"
	"layby/internal/testdb"
)

// Clock stands still until a test advances it. It starts at the real time.
type Clock struct {
	unixMillis atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.UnixMilli(c.unixMillis.Load()).UTC()
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMillis.Add(duration.Milliseconds())
}

// Server is one instance. Its background work runs only after Start or in RunDueJobs.
type Server struct {
	*app.App
	URL   string
	Pool  *pgxpool.Pool
	Clock *Clock
	Inbox *mailtest.Server

	t        testing.TB
	settings config.Config
	logs     *logBuffer
}

// New returns a server on a new database. Each option edits the default settings.
func New(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	inbox := mailtest.NewServer(t)
	settings := config.Config{
		Database:   config.Database{DatabaseURL: testdb.Create(t)},
		RedisURL:   testdb.GetRedisURL(),
		JWTSecret:  "a-secret-of-thirty-two-bytes-or-more",
		StorageURL: "file://" + t.TempDir(),
		SMTPURL:    inbox.URL,
		MailFrom:   "layby@example.com",
		PublicURL:  "https://layby.example.com",
	}
	for _, option := range options {
		option(&settings)
	}
	clock := &Clock{}
	clock.unixMillis.Store(time.Now().UnixMilli())
	return newInstance(t, settings, clock, inbox)
}

// AddInstance returns a second server that shares this one's database, Redis, storage and clock.
func (s *Server) AddInstance() *Server {
	s.t.Helper()
	return newInstance(s.t, s.settings, s.Clock, s.Inbox)
}

// ForTest returns the same instance for use in a subtest, to which it reports failures.
func (s *Server) ForTest(t testing.TB) *Server {
	view := *s
	view.t = t
	return &view
}

func newInstance(t testing.TB, settings config.Config, clock *Clock, inbox *mailtest.Server) *Server {
	t.Helper()
	logs := &logBuffer{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server log:\n" + logs.String())
		}
	})
	pool := testdb.Open(t, settings.DatabaseURL)
	instance, err := app.New(context.Background(), settings, pool, slog.New(slog.NewTextHandler(logs, nil)), clock.Now)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, instance.Close()) })

	listener := httptest.NewServer(instance.Handler)
	t.Cleanup(listener.Close)
	return &Server{App: instance, URL: listener.URL, Pool: pool, Clock: clock, Inbox: inbox, t: t, settings: settings, logs: logs}
}

// Start runs the background work until stop is called or the test ends.
func (s *Server) Start() (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.Run(ctx) }()
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(s.t, <-result)
	})
	s.t.Cleanup(stop)
	return stop
}

// RunDueJobs runs the jobs that are due by PostgreSQL's clock, and returns when they are done.
func (s *Server) RunDueJobs() {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunDue(s.t.Context()))
}

// Execute runs SQL that sets up a test.
func (s *Server) Execute(sql string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), sql, arguments...)
	require.NoError(s.t, err)
}

// GetLogs returns all that the server has logged.
func (s *Server) GetLogs() string {
	return s.logs.String()
}

type logBuffer struct {
	mutex   sync.Mutex
	content []byte
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.content = append(b.content, line...)
	return len(line), nil
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return string(b.content)
}
