package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"time"

	"golang.org/x/sync/errgroup"

	"layby/internal/app"
	"layby/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Long enough for the largest PDF on a weak mobile connection.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	maxHeaderBytes  = 16 << 10
	shutdownTimeout = 15 * time.Second
)

func runServe(ctx context.Context, call invocation) error {
	if err := call.parseFlags(); err != nil {
		return err
	}
	settings, err := config.Load()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))

	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	instance, err := app.New(ctx, settings, pool, logger, time.Now)
	if err != nil {
		return err
	}
	defer instance.Close()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	var metricsListener net.Listener
	if settings.MetricsAddress != "" {
		if metricsListener, err = new(net.ListenConfig).Listen(ctx, "tcp", settings.MetricsAddress); err != nil {
			return errors.Join(fmt.Errorf("listen on METRICS_ADDRESS: %w", err), listener.Close())
		}
	}
	logger.Info("listening", "address", listener.Addr().String())

	// Background work outlives the listener, so that the last requests still reach sockets and jobs.
	backgroundContext, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return instance.Run(backgroundContext) })
	group.Go(func() error {
		defer stopBackground()
		return serveHTTP(ctx, listener, instance.Handler, logger)
	})
	if metricsListener != nil {
		group.Go(func() error { return serveHTTP(ctx, metricsListener, instance.API.Metrics.Handler, logger) })
	}
	return group.Wait()
}

// serveHTTP serves until ctx ends, then lets running requests finish within shutdownTimeout.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	logger.Info("shutting down", "address", listener.Addr().String())
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownContext)
	if errors.Is(err, context.DeadlineExceeded) {
		return server.Close()
	}
	return err
}
