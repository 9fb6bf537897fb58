// Package app assembles the server's parts. The command and the tests build the same App.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"layby/internal/auth"
	"layby/internal/company"
	"layby/internal/config"
	"layby/internal/httpapi"
	"layby/internal/mission"
	"layby/internal/worker"
)

// App is one server instance.
type App struct {
	Handler http.Handler
	API     *httpapi.Server
	Jobs    *worker.Worker
}

// New wires an instance to pool, which the caller closes after Close.
func New(ctx context.Context, settings config.Config, pool *pgxpool.Pool, logger *slog.Logger, clock func() time.Time) (*App, error) {
	// Times reach JavaScript, which keeps milliseconds.
	now := func() time.Time { return clock().UTC().Truncate(time.Millisecond) }

	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)

	jobs := worker.New(pool, redisClient, logger)
	companies := company.NewStore(pool, settings.CardTerminalURL != "")
	limiter := auth.NewAttemptLimiter(pool, now)
	jobs.HandlePeriodic("cleanup.failedAttempts", time.Hour, limiter.DeleteExpired)
	missions := mission.NewStore(pool, jobs, now)

	api := &httpapi.Server{
		Logger:        logger,
		Now:           now,
		Pool:          pool,
		Redis:         redisClient,
		Authenticator: auth.NewAuthenticator(pool, companies, limiter, settings.JWTSecret, now),
		Companies:     companies,
		Missions:      missions,
	}
	router, err := httpapi.NewRouter(api, settings.TrustedProxies)
	if err != nil {
		return nil, err
	}
	return &App{Handler: router, API: api, Jobs: jobs}, nil
}

// Run does the instance's background work until ctx ends.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	return group.Wait()
}

// Close releases what New opened.
func (a *App) Close() error {
	return a.API.Redis.Close()
}
