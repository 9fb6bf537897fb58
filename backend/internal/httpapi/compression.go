package httpapi

import (
	"bytes"
	"compress/gzip"
	"context"
	"strings"
	"sync"
)

// A writer holds over 1 MiB, so it is taken only while it compresses. A middleware would hold one
// for each request that waits for PostgreSQL or for a slow phone.
var gzipWriters = sync.Pool{New: func() any {
	writer, _ := gzip.NewWriterLevel(nil, gzip.BestSpeed) // Only an invalid level fails.
	return writer
}}

func acceptsGzip(ctx context.Context) bool {
	return strings.Contains(getGinContext(ctx).GetHeader("Accept-Encoding"), "gzip")
}

func compressBody(body []byte) []byte {
	writer := gzipWriters.Get().(*gzip.Writer)
	defer gzipWriters.Put(writer)

	// Writes to a bytes.Buffer never fail.
	var compressed bytes.Buffer
	writer.Reset(&compressed)
	_, _ = writer.Write(body)
	_ = writer.Close()
	return compressed.Bytes()
}
