package postgres

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"layby/migrations"
)

// Migrate applies the migrations that the database lacks.
func Migrate(pool *pgxpool.Pool) error {
	files, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", files, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema fails when the database lacks a migration of this build. A newer schema passes, so
// that old instances can restart during a rolling upgrade.
func CheckSchema(ctx context.Context, pool *pgxpool.Pool) error {
	expectedVersion, err := getLatestVersion()
	if err != nil {
		return err
	}
	var version uint
	var isDirty bool
	err = pool.QueryRow(ctx, `SELECT version, dirty FROM schema_migrations`).Scan(&version, &isDirty)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) && !isUndefinedTable(err) {
		return fmt.Errorf("read schema version: %w", err)
	}
	if isDirty {
		return fmt.Errorf("migration %d did not complete; repair the schema before serving", version)
	}
	if version < expectedVersion {
		return fmt.Errorf("schema version is %d and this build needs %d; run `layby migrate`", version, expectedVersion)
	}
	return nil
}

func isUndefinedTable(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UndefinedTable
}

func getLatestVersion() (uint, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return 0, fmt.Errorf("list migrations: %w", err)
	}
	var latestVersion uint
	for _, name := range names {
		migration, err := source.Parse(name)
		if err != nil {
			return 0, fmt.Errorf("parse migration name %q: %w", name, err)
		}
		latestVersion = max(latestVersion, migration.Version)
	}
	return latestVersion, nil
}
