package security_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
)

// stalledReader signals its first read, and fails it when done closes.
type stalledReader struct {
	onRead func()
	done   <-chan struct{}
}

func (r stalledReader) Read([]byte) (int, error) {
	r.onRead()
	<-r.done
	return 0, io.ErrUnexpectedEOF
}

// stalledRecorder signals the first write of a response, and blocks it until done closes.
type stalledRecorder struct {
	*httptest.ResponseRecorder
	onWrite func()
	done    <-chan struct{}
}

func (r stalledRecorder) Write(content []byte) (int, error) {
	r.onWrite()
	<-r.done
	return len(content), nil
}

func (f *fixture) newPushRequest(caller actor, body io.Reader) *http.Request {
	request := httptest.NewRequestWithContext(f.t.Context(), http.MethodPost, "/sync", body)
	request.Header.Set("Authorization", "Bearer "+f.clients[caller].Token)
	return request
}

// startStalledPushes sends sentByteCount bytes of each body and then nothing, until disconnect is called.
func (f *fixture) startStalledPushes(caller actor, requestCount, sentByteCount int) (disconnect func()) {
	var requests sync.WaitGroup
	done, sent := make(chan struct{}), strings.Repeat(" ", sentByteCount)
	disconnect = sync.OnceFunc(func() {
		close(done)
		requests.Wait()
	})
	f.t.Cleanup(disconnect)
	for range requestCount {
		stalled := make(chan struct{})
		tail := stalledReader{onRead: sync.OnceFunc(func() { close(stalled) }), done: done}
		request := f.newPushRequest(caller, io.MultiReader(strings.NewReader(sent), tail))
		request.ContentLength = 2 * mebibyte
		requests.Go(func() { f.server.Handler.ServeHTTP(httptest.NewRecorder(), request) })
		<-stalled
	}
	return disconnect
}

// exhaustBodyBudget makes the caller's unfinished bodies hold 64 MiB, less a few bytes.
func (f *fixture) exhaustBodyBudget(caller actor) (disconnect func()) {
	return f.startStalledPushes(caller, 16, 2*mebibyte-1)
}

// encodeLargeUpdate returns a body that counts nearly 3 MiB.
func (f *fixture) encodeLargeUpdate() string {
	return f.encodeNotesUpdate(`{"a":0}`, 3000)
}

func (f *fixture) pushBody(caller actor, body string) *apitest.Response {
	return f.clients[caller].Send(http.MethodPost, "/sync", jsonHeader, strings.NewReader(body))
}

func TestLargeBodyIsRefusedWhileTheCallersBudgetIsExhausted(t *testing.T) {
	f := newFixture(t, newServer(t))
	f.exhaustBodyBudget(assignee)

	f.pushBody(assignee, f.encodeLargeUpdate()).RequireStatus(http.StatusServiceUnavailable)
}

func TestRefusedBodyIsNotDecoded(t *testing.T) {
	f := newFixture(t, newServer(t))
	f.startStalledPushes(assignee, 8, 2*mebibyte-1)
	body := f.encodeNotesUpdate(`{"a":0}`, 49_990)

	status, allocatedBytes := f.measureRequest(assignee, http.MethodPost, "/sync", jsonHeader, strings.NewReader(body))

	assert.Equal(t, http.StatusServiceUnavailable, status)
	assert.Less(t, allocatedBytes, uint64(4*mebibyte))
}

func TestRefusedBodyIsReadToItsEnd(t *testing.T) {
	f := newFixture(t, newServer(t))
	f.exhaustBodyBudget(assignee)
	body := strings.NewReader(f.encodeLargeUpdate())

	status, _ := f.measureRequest(assignee, http.MethodPost, "/sync", jsonHeader, body)

	require.Equal(t, http.StatusServiceUnavailable, status)
	assert.Zero(t, body.Len())
}

func TestSmallBodyNeedsNoBudget(t *testing.T) {
	f := newFixture(t, newServer(t))
	f.exhaustBodyBudget(assignee)

	f.users[assignee].Apply(apitest.NewProblemReport(f.mission.ID))
}

func TestExhaustedBudgetDoesNotAffectAColleague(t *testing.T) {
	f := newFixture(t, newServer(t))
	f.exhaustBodyBudget(otherTechnician)

	f.pushBody(assignee, f.encodeLargeUpdate()).RequireStatus(http.StatusOK)
}

func TestSlowSenderHoldsNoBudgetForUnsentBytes(t *testing.T) {
	f := newFixture(t, newServer(t))
	f.startStalledPushes(assignee, 300, kibibyte)

	f.pushBody(assignee, f.encodeLargeUpdate()).RequireStatus(http.StatusOK)
}

func TestInterruptedBodyReleasesItsBudget(t *testing.T) {
	f := newFixture(t, newServer(t))
	disconnect := f.exhaustBodyBudget(assignee)

	disconnect()

	f.pushBody(assignee, f.encodeLargeUpdate()).RequireStatus(http.StatusOK)
}

func TestSlowReceiverHoldsNoBudget(t *testing.T) {
	f := newFixture(t, newServer(t))
	f.startStalledPushes(assignee, 15, 2*mebibyte-1) // Leaves 4 MiB.
	stalled := make(chan struct{})
	recorder := stalledRecorder{httptest.NewRecorder(), sync.OnceFunc(func() { close(stalled) }), t.Context().Done()}
	var request sync.WaitGroup
	request.Go(func() {
		f.server.Handler.ServeHTTP(recorder, f.newPushRequest(assignee, strings.NewReader(f.encodeLargeUpdate())))
	})
	t.Cleanup(request.Wait)
	<-stalled

	f.pushBody(assignee, f.encodeLargeUpdate()).RequireStatus(http.StatusOK)
}

func TestBodyAtBothLimitsFitsTheBudget(t *testing.T) {
	f := newFixture(t, newServer(t))
	body := f.encodeNotesUpdate(`{"a":0}`, 49_990)

	f.pushBody(assignee, body+strings.Repeat(" ", 2*mebibyte-len(body))).RequireStatus(http.StatusOK)
}
