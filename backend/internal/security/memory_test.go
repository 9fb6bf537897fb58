package security_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"runtime"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
)

// The tests of this file are not parallel, because allocation counts cover the whole process. They
// call the handler directly, so that no client's allocations are counted.

const maxStreamingAllocation = 2 * mebibyte

// endlessReader returns spaces for ever, and counts them.
type endlessReader struct{ byteCount int }

func (r *endlessReader) Read(buffer []byte) (int, error) {
	for index := range buffer {
		buffer[index] = ' '
	}
	r.byteCount += len(buffer)
	return len(buffer), nil
}

// discardingRecorder keeps a response's status and drops its body.
type discardingRecorder struct{ *httptest.ResponseRecorder }

func (discardingRecorder) Write(content []byte) (int, error) { return len(content), nil }

func (f *fixture) measureRequest(caller actor, method, path string, header http.Header, body io.Reader) (status int, allocatedBytes uint64) {
	request := httptest.NewRequestWithContext(f.t.Context(), method, path, body)
	request.Header.Set("Content-Type", header.Get("Content-Type"))
	request.Header.Set("Authorization", "Bearer "+f.clients[caller].Token)
	recorder := discardingRecorder{httptest.NewRecorder()}

	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	f.server.Handler.ServeHTTP(recorder, request)
	runtime.ReadMemStats(&after)
	return recorder.Code, after.TotalAlloc - before.TotalAlloc
}

var jsonHeader = http.Header{"Content-Type": {"application/json"}}

func TestEndlessJSONBodyIsReadOnlyUpToTheLimit(t *testing.T) {
	f, body := newFixture(t, newServer(t)), &endlessReader{}

	status, _ := f.measureRequest(assignee, http.MethodPost, "/sync", jsonHeader, body)

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
	assert.LessOrEqual(t, body.byteCount, 2*mebibyte+1)
}

func TestBodyOfUnauthenticatedRequestIsNotRead(t *testing.T) {
	f := newFixture(t, newServer(t))
	for _, path := range []string{"/sync", "/media", "/documents", "/platform/missions"} {
		body := &endlessReader{}

		status, _ := f.measureRequest(anonymous, http.MethodPost, path, jsonHeader, body)

		assert.Equal(t, http.StatusUnauthorized, status, path)
		assert.Zero(t, body.byteCount, path)
	}
}

func TestEndlessUploadIsRefusedWithoutBuffering(t *testing.T) {
	f := newFixture(t, newServer(t))
	for path, upload := range map[string]struct {
		parts url.Values
		file  []byte
	}{
		"/media":     {url.Values{"mediaId": {f.photoID.String()}}, apitest.CreateJPEG(8)},
		"/documents": {f.getPickupRecordParts(uuid.New()), apitest.CreatePDF("")},
	} {
		header, encoded := apitest.EncodeUpload(t, upload.parts, upload.file)
		untilClosingBoundary := encoded[:bytes.LastIndex(encoded, []byte("\r\n--"))]
		tail := &endlessReader{}

		status, allocatedBytes := f.measureRequest(assignee, http.MethodPost, path, header, io.MultiReader(bytes.NewReader(untilClosingBoundary), tail))

		assert.Equal(t, http.StatusRequestEntityTooLarge, status, path)
		assert.LessOrEqual(t, tail.byteCount, 16*mebibyte, path)
		assert.Less(t, allocatedBytes, uint64(maxStreamingAllocation), path)
	}
}

func TestLargestPDFIsStreamedInAndOut(t *testing.T) {
	f := newFixture(t, newServer(t))
	file := apitest.CreatePDF(strings.Repeat(" ", 15*mebibyte-len(apitest.CreatePDF(""))))
	header, body := apitest.EncodeUpload(t, f.getPickupRecordParts(uuid.New()), file)

	uploadStatus, uploadAllocation := f.measureRequest(assignee, http.MethodPost, "/documents", header, bytes.NewReader(body))
	require.Equal(t, http.StatusOK, uploadStatus)
	remoteKey := *f.tenant.GetMission(f.mission.ID).Documents[0].RemoteKey
	downloadStatus, downloadAllocation := f.measureRequest(assignee, http.MethodGet, "/files/"+remoteKey, nil, nil)

	assert.Equal(t, http.StatusOK, downloadStatus)
	assert.Less(t, uploadAllocation, uint64(maxStreamingAllocation))
	assert.Less(t, downloadAllocation, uint64(maxStreamingAllocation))
}

func (f *fixture) encodeNotesUpdate(element string, elementCount int) string {
	return `{"ops":[{"id":"` + uuid.NewString() + `","entity":"mission","op":"update","entityId":"` + f.mission.ID.String() +
		`","payload":{"notes":[` + strings.Repeat(element+",", elementCount-1) + element + `]}}]}`
}

func TestJSONWithTooManyValuesIsRefusedBeforeDecoding(t *testing.T) {
	f := newFixture(t, newServer(t))
	for _, body := range []string{f.encodeNotesUpdate("{}", (2*mebibyte-kibibyte)/3), strings.Repeat("[", 2*mebibyte)} {
		status, allocatedBytes := f.measureRequest(assignee, http.MethodPost, "/sync", jsonHeader, strings.NewReader(body))

		assert.Equal(t, http.StatusRequestEntityTooLarge, status, body[:20])
		assert.Less(t, allocatedBytes, uint64(16*mebibyte), body[:20])
	}
}

func TestDenseJSONAtTheValueLimitHasBoundedAllocation(t *testing.T) {
	f := newFixture(t, newServer(t))
	body := f.encodeNotesUpdate(`{"a":0}`, 49_990)

	status, allocatedBytes := f.measureRequest(assignee, http.MethodPost, "/sync", jsonHeader, strings.NewReader(body))

	assert.Equal(t, http.StatusOK, status)
	assert.Less(t, allocatedBytes, uint64(64*mebibyte))
}

func TestBodyOfPublicRouteIsReadOnlyUpTo16KiB(t *testing.T) {
	f := newFixture(t, newServer(t))
	for _, path := range []string{"/auth/login", "/auth/password-reset", "/auth/password-reset/confirm", "/auth/invitation"} {
		body := &endlessReader{}

		status, _ := f.measureRequest(anonymous, http.MethodPost, path, jsonHeader, body)

		assert.Equal(t, http.StatusRequestEntityTooLarge, status, path)
		assert.LessOrEqual(t, body.byteCount, 16*kibibyte+1, path)
	}
}

func TestPullPageIsBoundedInBytes(t *testing.T) {
	technician := apitest.New(t).CreateCompany().CreateTechnician("Alex Morgan")
	annotations := newAnnotations(strings.Repeat("0", 250*kibibyte))
	for range 24 {
		creation := apitest.NewMediaCreation(technician.CreateMission(mission.TypeTow), uuid.New(), mission.MediaPhoto, "front")
		creation.Payload.(apitest.Object)["annotations"] = annotations
		technician.Apply(creation)
	}

	response := technician.Get("/missions")

	assert.Less(t, len(response.Body), 5*mebibyte)
	assert.True(t, apitest.Decode[mission.Page](response).HasMore)
}
