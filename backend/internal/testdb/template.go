package testdb

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"layby/internal/postgres"
	"layby/migrations"
)

const (
	templatePrefix = "layby_template_"
	// A template that no test run has used for this long belongs to an old set of migrations.
	templateRetention = 24 * time.Hour
	// A template's comment is this prefix and the Unix time of its last use.
	lastUsePrefix = "last used at "
)

// getTemplate returns a database named after the migrations' content, so checkouts with different
// migrations can share a server. It is built once, under a lock, and renamed when complete.
var getTemplate = sync.OnceValues(func() (string, error) {
	ctx := context.Background()
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("%s%x", templatePrefix, digest[:8])

	connection, err := pgx.Connect(ctx, buildURL(maintenanceDatabase, nil))
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, `SELECT pg_advisory_lock(hashtext($1))`, templatePrefix); err != nil {
		return "", err
	}
	var isBuilt bool
	err = connection.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&isBuilt)
	if err == nil && !isBuilt {
		err = buildTemplate(ctx, name)
	}
	if err != nil {
		return "", err
	}
	if _, err := connection.Exec(ctx, fmt.Sprintf(`COMMENT ON DATABASE %s IS '%s%d'`, name, lastUsePrefix, time.Now().Unix())); err != nil {
		return "", err
	}
	return name, dropUnusedTemplates(ctx, connection)
})

func dropUnusedTemplates(ctx context.Context, connection *pgx.Conn) error {
	rows, _ := connection.Query(ctx, `
		SELECT format('DROP DATABASE %I', datname) FROM pg_database
		WHERE starts_with(datname, $1) AND pg_has_role(datdba, 'USAGE')
			AND substring(shobj_description(oid, 'pg_database') FROM $2::text || '(\d+)')::bigint < $3`,
		templatePrefix, lastUsePrefix, time.Now().Add(-templateRetention).Unix())
	statements, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil || len(statements) == 0 {
		return err
	}
	return executeMaintenance(statements...)
}

func buildTemplate(ctx context.Context, name string) error {
	partialName := name + "_partial"
	err := executeMaintenance("DROP DATABASE IF EXISTS "+partialName+" WITH (FORCE)", "CREATE DATABASE "+partialName)
	if err != nil {
		return err
	}
	pool, err := postgres.Open(ctx, buildURL(partialName, nil))
	if err != nil {
		return err
	}
	err = postgres.Migrate(pool)
	pool.Close()
	if err != nil {
		return err
	}
	return executeMaintenance("ALTER DATABASE " + partialName + " RENAME TO " + name)
}

func hashMigrations() ([]byte, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return nil, err
		}
		hash.Write(append([]byte(name), content...))
	}
	return hash.Sum(nil), nil
}
