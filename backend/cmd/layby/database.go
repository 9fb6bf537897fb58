package main

import (
	"context"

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
