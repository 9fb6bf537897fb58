// Package postgres opens the connection pool, applies migrations and classifies errors.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultMaxConnections = 16
	defaultConnectTimeout = 5 * time.Second
)

// Querier is a pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// Open connects to databaseURL, whose pool_max_conns parameter overrides the pool size.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	config.AfterConnect = registerTypes

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// registerTypes installs uuidCodec, and makes timestamps scan in UTC, so that JSON does not depend
// on the server's time zone.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
	connection.TypeMap().RegisterTypes([]*pgtype.Type{
		uuidType,
		{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType}},
	})
	return nil
}

// RotateEpoch invalidates every pull cursor and returns the new epoch.
func RotateEpoch(ctx context.Context, db Querier) (uuid.UUID, error) {
	var epoch uuid.UUID
	err := db.QueryRow(ctx, `UPDATE database_epoch SET epoch = gen_random_uuid() RETURNING epoch`).Scan(&epoch)
	if err != nil {
		return uuid.Nil, fmt.Errorf("rotate database epoch: %w", err)
	}
	return epoch, nil
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UniqueViolation && pgError.ConstraintName == constraintName
}

// IsConflict reports whether a transaction lost to a concurrent one and can run again.
func IsConflict(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == pgerrcode.SerializationFailure || pgError.Code == pgerrcode.DeadlockDetected)
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable or shutting down.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgerrcode.IsOperatorIntervention(pgError.Code)
}
