// Package storage keeps uploaded files in a directory or an S3 bucket.
package storage

import (
	"bufio"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"path"
	"path/filepath"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3 scheme.
	"gocloud.dev/gcerrors"
)

// sniffLength is the number of bytes that http.DetectContentType considers.
const sniffLength = 512

// Errors of Write and OpenReader.
var (
	ErrTooLarge        = errors.New("file exceeds the size limit")
	ErrUnsupportedType = errors.New("file has an unsupported content type")
	ErrNotFound        = errors.New("file does not exist")
)

// Store is a bucket of immutable files. It is safe for concurrent use.
type Store struct {
	bucket *blob.Bucket
	// directory is empty unless the bucket is on a file system.
	directory string
}

// Limits says which files Write accepts.
type Limits struct {
	MaxBytes     int64
	ContentTypes []string
}

// FileInfo describes the bytes that Write stored.
type FileInfo struct {
	ContentType string
	Size        int64
	SHA256      []byte
}

// Open opens file:///absolute/directory, creating the directory, or s3://bucket.
func Open(ctx context.Context, storageURL string) (*Store, error) {
	parsed, err := url.Parse(storageURL)
	store := &Store{}
	switch {
	case err == nil && parsed.Scheme == "s3":
		store.bucket, err = blob.OpenBucket(ctx, storageURL)
	case err == nil && parsed.Scheme == fileblob.Scheme && parsed.Host == "" && path.IsAbs(parsed.Path):
		// The URL's options are ignored. fileblob's defaults rename across mounts, which fails,
		// and create world-readable directories.
		store.directory = filepath.FromSlash(parsed.Path)
		store.bucket, err = fileblob.OpenBucket(store.directory, &fileblob.Options{
			CreateDir: true, DirFileMode: 0o700, NoTempDir: true, Metadata: fileblob.MetadataDontWrite,
		})
	default:
		err = errors.New("expected file:///absolute/directory or s3://bucket")
	}
	if err != nil {
		return nil, fmt.Errorf("open STORAGE_URL: %w", err)
	}
	return store, nil
}

// Close releases the bucket.
func (s *Store) Close() error {
	return s.bucket.Close()
}

// getObjectName spreads files over 256 directories.
func getObjectName(key uuid.UUID) string {
	name := key.String()
	return name[:2] + "/" + name
}

// Write streams content into the store and returns once it would survive a power cut.
// The content type comes from the bytes. A refused or interrupted write leaves no file.
func (s *Store) Write(ctx context.Context, key uuid.UUID, content io.Reader, limits Limits) (FileInfo, error) {
	buffered := bufio.NewReader(io.LimitReader(content, limits.MaxBytes+1))
	head, err := buffered.Peek(sniffLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return FileInfo{}, fmt.Errorf("read file: %w", err)
	}
	contentType := http.DetectContentType(head)
	if !slices.Contains(limits.ContentTypes, contentType) {
		return FileInfo{}, fmt.Errorf("%w: expected %s", ErrUnsupportedType, strings.Join(limits.ContentTypes, " or "))
	}

	writeCtx, abortWrite := context.WithCancel(ctx)
	defer abortWrite()
	var file *os.File
	writer, err := s.bucket.NewWriter(writeCtx, getObjectName(key), &blob.WriterOptions{
		ContentType: contentType,
		BeforeWrite: func(as func(any) bool) error {
			as(&file)
			return nil
		},
	})
	if err != nil {
		return FileInfo{}, fmt.Errorf("create file %s: %w", key, err)
	}

	hash := sha256.New()
	size, err := io.Copy(io.MultiWriter(writer, hash), buffered)
	if err == nil && size > limits.MaxBytes {
		err = ErrTooLarge
	}
	// fileblob never calls fsync itself.
	if err == nil && file != nil {
		err = file.Sync()
	}
	if err != nil {
		abortWrite()
		_ = writer.Close()
		return FileInfo{}, fmt.Errorf("write file %s: %w", key, err)
	}
	if err := errors.Join(writer.Close(), s.syncDirectories(key)); err != nil {
		return FileInfo{}, fmt.Errorf("commit file %s: %w", key, err)
	}
	return FileInfo{ContentType: contentType, Size: size, SHA256: hash.Sum(nil)}, nil
}

// syncDirectories flushes the directory entries of the file and of its possibly new parent.
func (s *Store) syncDirectories(key uuid.UUID) error {
	if s.directory == "" {
		return nil
	}
	for _, name := range []string{path.Dir(getObjectName(key)), "."} {
		directory, err := os.OpenInRoot(s.directory, name)
		if err != nil {
			return err
		}
		if err := errors.Join(directory.Sync(), directory.Close()); err != nil {
			return err
		}
	}
	return nil
}

// OpenReader streams a file. The caller closes the reader.
func (s *Store) OpenReader(ctx context.Context, key uuid.UUID) (io.ReadCloser, error) {
	reader, err := s.bucket.NewReader(ctx, getObjectName(key), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		err = ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open file %s: %w", key, err)
	}
	return reader, nil
}

// Delete removes a file, and the partial copy that a killed process leaves beside it.
// A missing file is not an error.
func (s *Store) Delete(ctx context.Context, key uuid.UUID) error {
	objects := s.bucket.List(&blob.ListOptions{Prefix: getObjectName(key)})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err == nil {
			err = s.bucket.Delete(ctx, object.Key)
		}
		if err != nil {
			return fmt.Errorf("delete file %s: %w", key, err)
		}
	}
}
