package main

import (
	"context"
	"log/slog"
	"time"

	"layby/internal/app"
	"layby/internal/config"
	"layby/internal/postgres"
)

func runMigrate(ctx context.Context, call invocation) error {
	if err := call.parseFlags(); err != nil {
		return err
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	return postgres.Migrate(pool)
}

// runRestoreFinalize resets every pull cursor and suspends the card payments that the backup shows
// as uncaptured. It needs the settings of `layby serve`, because it writes missions as the server does.
func runRestoreFinalize(ctx context.Context, call invocation) error {
	if err := call.parseFlags(); err != nil {
		return err
	}
	settings, err := config.Load()
	if err != nil {
		return err
	}
	pool, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	instance, err := app.New(ctx, settings, pool, slog.Default(), time.Now)
	if err != nil {
		return err
	}
	defer instance.Close()

	suspendedCount, err := instance.API.Cards.SuspendAfterRestore(ctx)
	if err != nil {
		return err
	}
	epoch, err := postgres.RotateEpoch(ctx, pool)
	if err != nil {
		return err
	}
	return call.printJSON(map[string]any{"epoch": epoch, "suspendedCardPaymentCount": suspendedCount})
}
