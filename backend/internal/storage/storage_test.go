package storage

import (
	"crypto/sha256"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var pdfLimits = Limits{MaxBytes: 10_000, ContentTypes: []string{"application/pdf"}}

func openStore(t *testing.T) *Store {
	t.Helper()
	t.Parallel()
	store, err := Open(t.Context(), "file://"+filepath.Join(t.TempDir(), "files"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, store.Close()) })
	return store
}

func createPDF(size int64) string {
	return "%PDF-" + strings.Repeat("x", int(size)-len("%PDF-"))
}

func writePDF(t *testing.T, store *Store) uuid.UUID {
	t.Helper()
	key := uuid.New()
	_, err := store.Write(t.Context(), key, strings.NewReader(createPDF(20)), pdfLimits)
	require.NoError(t, err)
	return key
}

func listFiles(t *testing.T, store *Store) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(store.directory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestWriteStoresFileAtSizeLimit(t *testing.T) {
	store, key, content := openStore(t), uuid.New(), createPDF(pdfLimits.MaxBytes)

	info, err := store.Write(t.Context(), key, strings.NewReader(content), pdfLimits)

	require.NoError(t, err)
	hash := sha256.Sum256([]byte(content))
	assert.Equal(t, FileInfo{ContentType: "application/pdf", Size: pdfLimits.MaxBytes, SHA256: hash[:]}, info)
	reader, err := store.OpenReader(t.Context(), key)
	require.NoError(t, err)
	actual, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.NoError(t, reader.Close())
	assert.Equal(t, content, string(actual))
}

func TestWriteLeavesNoFileOnFailure(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  io.Reader
		expected error
	}{
		"one byte over the limit": {strings.NewReader(createPDF(pdfLimits.MaxBytes + 1)), ErrTooLarge},
		"another content type":    {strings.NewReader("<html>%PDF-"), ErrUnsupportedType},
		"empty file":              {strings.NewReader(""), ErrUnsupportedType},
		"interrupted upload": {
			io.MultiReader(strings.NewReader(createPDF(5000)), iotest.ErrReader(io.ErrUnexpectedEOF)), io.ErrUnexpectedEOF,
		},
	} {
		t.Run(name, func(t *testing.T) {
			store := openStore(t)

			_, err := store.Write(t.Context(), uuid.New(), testCase.content, pdfLimits)

			require.ErrorIs(t, err, testCase.expected)
			assert.Empty(t, listFiles(t, store))
		})
	}
}

func TestWriteCreatesPrivateDirectories(t *testing.T) {
	store := openStore(t)
	writePDF(t, store)

	for _, directory := range []string{store.directory, filepath.Dir(listFiles(t, store)[0])} {
		info, err := os.Stat(directory)
		require.NoError(t, err)
		assert.Equal(t, os.FileMode(0o700), info.Mode().Perm())
	}
}

func TestOpenReaderReportsMissingFile(t *testing.T) {
	_, err := openStore(t).OpenReader(t.Context(), uuid.New())

	assert.ErrorIs(t, err, ErrNotFound)
}

func TestDeleteRemovesFileAndPartialCopyOnly(t *testing.T) {
	store := openStore(t)
	writePDF(t, store)
	expected := listFiles(t, store)
	key := writePDF(t, store)
	require.NoError(t, os.WriteFile(filepath.Join(store.directory, getObjectName(key)+".1f.tmp"), nil, 0o600))

	require.NoError(t, store.Delete(t.Context(), key))

	assert.Equal(t, expected, listFiles(t, store))
}

func TestDeleteAcceptsMissingFile(t *testing.T) {
	assert.NoError(t, openStore(t).Delete(t.Context(), uuid.New()))
}

func TestOpenRejectsUnsupportedURL(t *testing.T) {
	for _, storageURL := range []string{"", "/var/files", "file://files", "file:files", "ftp://files.test/a"} {
		_, err := Open(t.Context(), storageURL)

		assert.ErrorContains(t, err, "expected file:///absolute/directory", storageURL)
	}
}
