// Package testdb gives each test its own database on the PostgreSQL server at DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"layby/internal/postgres"
)

const maintenanceDatabase = "postgres"

// New returns a pool on a migrated database that is dropped when the test ends.
func New(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return Open(t, Create(t))
}

// Open returns a pool on databaseURL that is closed when the test ends.
func Open(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.Open(context.Background(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// Create returns the URL of a migrated database that is dropped when the test ends.
func Create(t testing.TB) string {
	t.Helper()
	templateName, err := getTemplate()
	require.NoError(t, err, "prepare the template database")
	return createFromTemplate(t, templateName)
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return createFromTemplate(t, "template0")
}

// GetRedisURL returns REDIS_URL, or the local server's address.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

func createFromTemplate(t testing.TB, templateName string) string {
	t.Helper()
	name := "layby_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeMaintenance("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, executeMaintenance("DROP DATABASE "+name+" WITH (FORCE)")) })
	return buildURL(name, url.Values{"pool_max_conns": {"4"}, "synchronous_commit": {"off"}})
}

func executeMaintenance(statements ...string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildURL(maintenanceDatabase, nil))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return err
		}
	}
	return nil
}

// buildURL returns DATABASE_URL with another database name and extra parameters.
func buildURL(databaseName string, parameters url.Values) string {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432"))
	if err != nil {
		panic(fmt.Errorf("parse DATABASE_URL: %w", err))
	}
	query := serverURL.Query()
	for name, values := range parameters {
		query[name] = values
	}
	serverURL.Path, serverURL.RawQuery = "/"+databaseName, query.Encode()
	return serverURL.String()
}
