// Package app assembles the server's parts. The command and the tests build the same App.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"layby/internal/account"
	"layby/internal/auth"
	"layby/internal/cardterminal"
	"layby/internal/collection"
	"layby/internal/company"
	"layby/internal/config"
	"layby/internal/document"
	"layby/internal/dropoff"
	"layby/internal/geo"
	"layby/internal/httpapi"
	"layby/internal/link"
	"layby/internal/mail"
	"layby/internal/media"
	"layby/internal/metrics"
	"layby/internal/mission"
	"layby/internal/missionfile"
	"layby/internal/missionmail"
	"layby/internal/payment"
	"layby/internal/realtime"
	"layby/internal/storage"
	"layby/internal/syncop"
	"layby/internal/transfer"
	"layby/internal/webhook"
	"layby/internal/worker"
)

// An expiry only writes to PostgreSQL, so more goroutines would only wait for the pool.
const transferExpiryConcurrency = 4

// App is one server instance.
type App struct {
	Handler http.Handler
	API     *httpapi.Server
	Jobs    *worker.Worker

	bucket *storage.Store
}

// New wires an instance to pool, which the caller closes after Close.
func New(ctx context.Context, settings config.Config, pool *pgxpool.Pool, logger *slog.Logger, clock func() time.Time) (*App, error) {
	// Times reach JavaScript, which keeps milliseconds.
	now := func() time.Time { return clock().UTC().Truncate(time.Millisecond) }

	mailSender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	var terminal *cardterminal.Client
	if settings.CardTerminalURL != "" {
		if terminal, err = cardterminal.NewClient(settings.CardTerminalURL, settings.CardTerminalAPIKey); err != nil {
			return nil, err
		}
	}
	bucket, err := storage.Open(ctx, settings.StorageURL)
	if err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	redisClient := redis.NewClient(redisOptions)

	jobs := worker.New(pool, redisClient, logger)
	companies := company.NewStore(pool, terminal != nil)
	limiter := auth.NewAttemptLimiter(pool, now)
	jobs.HandlePeriodic("cleanup.failedAttempts", time.Hour, limiter.DeleteExpired)
	missions := mission.NewStore(pool, jobs, now)
	operations := syncop.NewProcessor(pool, missions, companies, logger)

	authenticator := auth.NewAuthenticator(pool, companies, limiter, settings.JWTSecret, now)
	accounts := account.NewService(pool, companies, authenticator, limiter, mailSender, jobs, settings.JWTSecret, settings.PublicURL, now)
	jobs.HandlePeriodic("cleanup.codes", time.Hour, accounts.DeleteExpiredCodes)

	files := missionfile.NewCatalog(pool, bucket, now)
	jobs.HandlePeriodic("cleanup.files", time.Hour, files.DeleteOrphans)
	links := link.NewStore(pool, companies, missions, limiter, settings.PublicURL, now)
	jobs.HandlePeriodic("cleanup.links", time.Hour, links.DeleteExpired)
	mailer := missionmail.NewMailer(companies, missions, files, links, mailSender, jobs)

	presence := realtime.NewPresence(pool, logger, now)
	hub := realtime.NewHub(realtime.Options{Redis: redisClient, Logger: logger, OnActivity: presence.Record})
	missions.AddObserver(hub.ObserveMission)
	missions.AddObserver(collection.ObserveMission)
	missions.AddObserver(webhook.NewObserver(jobs))
	jobs.Handle(webhook.JobKind, webhook.JobConcurrency, webhook.NewSender(pool).Deliver)
	transfers := transfer.NewService(missions, companies)
	jobs.Handle(transfer.ExpiryJobKind, transferExpiryConcurrency, transfers.Expire)

	api := &httpapi.Server{
		Logger:        logger,
		Metrics:       metrics.NewRegistry(pool, hub.CountSockets, logger),
		Now:           now,
		Pool:          pool,
		Redis:         redisClient,
		Authenticator: authenticator,
		Companies:     companies,
		Missions:      missions,
		Operations:    operations,
		Accounts:      accounts,
		Files:         files,
		Media:         media.NewUploader(missions, files, mailer),
		Documents:     document.NewSender(pool, missions, files, mailer, now),
		Cards:         payment.NewCards(pool, missions, jobs, terminal, logger, now),
		Collections:   collection.NewStore(pool),
		Transfers:     transfers,
		Hub:           hub,
		Presence:      presence,
		Geocoder:      geo.NewGeocoder(settings.NominatimURL),
		RoadRouter:    geo.NewRouter(settings.OSRMURL),
		Links:         links,
		DropOffSigner: dropoff.NewSigner(missions, files),
	}
	router, err := httpapi.NewRouter(api, settings.TrustedProxies)
	if err != nil {
		return nil, err
	}
	return &App{Handler: router, API: api, Jobs: jobs, bucket: bucket}, nil
}

// Run does the instance's background work until ctx ends.
func (a *App) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error {
		a.API.Presence.Run(ctx)
		return nil
	})
	return group.Wait()
}

// Close releases what New opened.
func (a *App) Close() error {
	a.API.Hub.Close()
	return errors.Join(a.API.Redis.Close(), a.bucket.Close())
}
