// Package missionfile records which stored file belongs to which mission, and deletes the files
// that belong to none.
package missionfile

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/storage"
)

const (
	isOrphanSQL = `(media_id IS NULL AND NOT is_document)`
	// orphanGracePeriod is far longer than any upload, so a file is never deleted before it is attached.
	orphanGracePeriod = 24 * time.Hour
)

// ErrNotFound also hides a file that the caller has no access to.
var ErrNotFound = problem.New(problem.NotFound, "file not found")

// File is a stored file. Its key is the API's remoteKey.
type File struct {
	Key       uuid.UUID
	MissionID uuid.UUID
	storage.FileInfo
}

// Catalog keeps the files table and the bucket in step.
type Catalog struct {
	pool  *pgxpool.Pool
	store *storage.Store
	now   func() time.Time
}

// NewCatalog returns a catalog.
func NewCatalog(pool *pgxpool.Pool, store *storage.Store, now func() time.Time) *Catalog {
	return &Catalog{pool: pool, store: store, now: now}
}

// Save stores content durably. The file is an orphan until a mission write attaches it.
func (c *Catalog) Save(ctx context.Context, owner *mission.Mission, content io.Reader, limits storage.Limits) (File, error) {
	file := File{Key: uuid.New(), MissionID: owner.ID}
	_, err := c.pool.Exec(ctx, `INSERT INTO files (key, company_id, mission_id, created_at) VALUES ($1, $2, $3, $4)`,
		file.Key, owner.CompanyID, owner.ID, c.now())
	if err != nil {
		return File{}, fmt.Errorf("register file: %w", err)
	}

	file.FileInfo, err = c.store.Write(ctx, file.Key, content, limits)
	switch {
	case errors.Is(err, storage.ErrTooLarge):
		return File{}, problem.New(problem.PayloadTooLarge, "file exceeds the limit of %d MiB", limits.MaxBytes>>20)
	case errors.Is(err, storage.ErrUnsupportedType):
		return File{}, problem.New(problem.UnsupportedFileType, "file must be %s", strings.Join(limits.ContentTypes, " or "))
	}
	return file, err
}

// AttachToMedia keeps the file for as long as the media record exists.
func (f File) AttachToMedia(change *mission.Change, mediaID uuid.UUID) {
	f.attach(change, &mediaID)
}

// AttachAsDocument keeps the file for good, also after a Resend has replaced it.
func (f File) AttachAsDocument(change *mission.Change) {
	f.attach(change, nil)
}

func (f File) attach(change *mission.Change, mediaID *uuid.UUID) {
	change.Queue(`UPDATE files SET media_id = $2, is_document = $3, content_type = $4, size = $5, sha256 = $6 WHERE key = $1`,
		f.Key, mediaID, mediaID == nil, f.ContentType, f.Size, f.SHA256)
}

// Get returns an attached file of the company. The caller checks the user's access to its mission.
func (c *Catalog) Get(ctx context.Context, companyID uuid.UUID, remoteKey string) (File, error) {
	key, err := uuid.Parse(remoteKey)
	if err != nil {
		return File{}, ErrNotFound
	}
	file := File{Key: key}
	err = c.pool.QueryRow(ctx,
		`SELECT mission_id, content_type, size, sha256 FROM files WHERE key = $1 AND company_id = $2 AND NOT `+isOrphanSQL,
		key, companyID).Scan(&file.MissionID, &file.ContentType, &file.Size, &file.SHA256)
	if errors.Is(err, pgx.ErrNoRows) {
		return File{}, ErrNotFound
	}
	if err != nil {
		return File{}, fmt.Errorf("read file record: %w", err)
	}
	return file, nil
}

// OpenReader streams a file's content. The caller closes the reader.
func (c *Catalog) OpenReader(ctx context.Context, file File) (io.ReadCloser, error) {
	return c.store.OpenReader(ctx, file.Key)
}

// DeleteOrphans removes the files of failed uploads and of deleted media records.
func (c *Catalog) DeleteOrphans(ctx context.Context) error {
	rows, _ := c.pool.Query(ctx, `SELECT key FROM files WHERE created_at < $1 AND `+isOrphanSQL, c.now().Add(-orphanGracePeriod))
	keys, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("list orphaned files: %w", err)
	}
	for _, key := range keys {
		// The row goes last, so that the next run repeats an interrupted deletion.
		if err := c.store.Delete(ctx, key); err != nil {
			return err
		}
		if _, err := c.pool.Exec(ctx, `DELETE FROM files WHERE key = $1`, key); err != nil {
			return fmt.Errorf("delete file record: %w", err)
		}
	}
	return nil
}
