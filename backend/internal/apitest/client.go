package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"layby/api"
	"layby/internal/problem"
)

// Object is a JSON object.
type Object = map[string]any

// Client calls a server with one credential, and checks each response against the contract.
type Client struct {
	// Token is a session token or a platform key; empty is anonymous.
	Token  string
	server *Server
}

// NewClient returns a client of this instance.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// SendJSON sends body, unless it is nil, as JSON.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.Send(method, path, nil, nil)
	}
	document, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(document))
}

// Send sends any request.
func (c *Client) Send(method, path string, header http.Header, body io.Reader) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	answer, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer answer.Body.Close()
	content, err := io.ReadAll(answer.Body)
	require.NoError(t, err)

	response := &Response{Status: answer.StatusCode, Header: answer.Header, Body: content, t: t}
	requireContractMatch(request, response)
	return response
}

var getRouter = sync.OnceValues(func() (routers.Router, error) { return gorillamux.NewRouter(api.GetContract()) })

func requireContractMatch(request *http.Request, response *Response) {
	t := response.t
	t.Helper()
	router, err := getRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		require.Equal(t, http.StatusNotFound, response.Status, "status of a path outside the contract")
		return
	}
	isPlainJSON := strings.Contains(response.Header.Get("Content-Type"), "json") && response.Header.Get("Content-Encoding") == ""
	err = openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isPlainJSON},
	})
	require.NoError(t, err, "%s %s breaks the contract", request.Method, route.Path)
}

// Response is a complete answer.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequireStatus fails the test unless the response has the status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireProblem fails the test unless the response is a problem with the code, and returns its field paths.
func (r *Response) RequireProblem(expected problem.Code) []string {
	r.t.Helper()
	var document struct {
		Code   problem.Code
		Errors []problem.FieldError
	}
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "body: %s", r.Body)
	require.NoError(r.t, json.Unmarshal(r.Body, &document))
	require.Equal(r.t, expected, document.Code, "body: %s", r.Body)
	return ListFields(document.Errors)
}

// ListFields returns the paths of fieldErrors.
func ListFields(fieldErrors []problem.FieldError) []string {
	fields := []string{}
	for _, fieldError := range fieldErrors {
		fields = append(fields, fieldError.Field)
	}
	return fields
}

// Decode requires a successful response and returns its JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
