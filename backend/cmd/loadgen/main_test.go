package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func startServer(t *testing.T, handler http.HandlerFunc) string {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

func runClient(t *testing.T, steps ...*step) report {
	input, err := json.Marshal(plan{Clients: [][]*step{steps}})
	require.NoError(t, err)
	var output bytes.Buffer
	require.NoError(t, runPlans(t.Context(), bytes.NewReader(input), &output))
	var actual report
	require.NoError(t, json.Unmarshal(output.Bytes(), &actual))
	return actual
}

func TestEachSuccessfulStepIsReported(t *testing.T) {
	url := startServer(t, func(w http.ResponseWriter, _ *http.Request) { fmt.Fprint(w, "ok") })

	actual := runClient(t, &step{URL: url}, &step{URL: url})

	assert.Len(t, actual.DurationsMs, 2)
	assert.Equal(t, 4, actual.ResponseBytes)
}

func TestErrorStatusIsNotCountedAsSuccess(t *testing.T) {
	actual := runClient(t, &step{URL: startServer(t, http.NotFound)})

	assert.Empty(t, actual.DurationsMs)
	assert.Contains(t, actual.Errors[0], "status 404")
}

func TestResponseWithTooFewExpectedTextsIsAnError(t *testing.T) {
	url := startServer(t, func(w http.ResponseWriter, _ *http.Request) { fmt.Fprint(w, "applied rejected") })

	actual := runClient(t, &step{URL: url, ExpectedText: "applied", ExpectedCount: 2})

	assert.Contains(t, actual.Errors[0], "expected applied 2 times")
}

func TestStepFailsWhenTheAwaitedStreamEndsWithoutItsMessage(t *testing.T) {
	url := startServer(t, func(w http.ResponseWriter, _ *http.Request) { fmt.Fprintln(w, "first") })

	actual := runClient(t,
		&step{URL: url, StreamName: "feed"},
		&step{URL: url, AwaitedStream: "feed", AwaitedText: "first"},
		&step{URL: url, AwaitedStream: "feed", AwaitedText: "second"},
	)

	assert.Len(t, actual.DurationsMs, 2)
	assert.Contains(t, actual.Errors[0], "stream was closed")
}
