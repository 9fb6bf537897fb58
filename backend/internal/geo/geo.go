// Package geo geocodes addresses with Nominatim and computes driving routes with OSRM.
package geo

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
)

const (
	requestTimeout     = 4 * time.Second
	maxResponseBytes   = 4 << 20
	maxIdleConnections = 32
	// Nominatim's usage policy refuses the default User-Agent of an HTTP library.
	userAgent = "Layby/1.0"
)

var (
	// ErrNoResult means that the service has no address or route for the input.
	ErrNoResult = errors.New("geo: no result")
	// ErrUnavailable means that the service is not configured, not reachable or failing.
	ErrUnavailable = errors.New("geo: service unavailable")
	// ErrNotConfigured is the ErrUnavailable of a client without a URL.
	ErrNotConfigured = fmt.Errorf("%w: no URL is configured", ErrUnavailable)
)

// Coordinates is a WGS 84 position in degrees.
type Coordinates struct {
	Lat float64 `json:"lat"`
	Lng float64 `json:"lng"`
}

// IsValid reports whether both values are in range. NaN is out of range.
func (c Coordinates) IsValid() bool {
	return c.Lat >= -90 && c.Lat <= 90 && c.Lng >= -180 && c.Lng <= 180
}

// formatDegrees never uses exponent notation, which OSRM refuses.
func formatDegrees(degrees float64) string {
	return strconv.FormatFloat(degrees, 'f', 6, 64)
}

type serviceClient struct {
	name       string
	baseURL    string
	httpClient *http.Client
}

func newServiceClient(name, baseURL string) serviceClient {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return serviceClient{
		name:       name,
		baseURL:    strings.TrimRight(baseURL, "/"),
		httpClient: &http.Client{Transport: transport, Timeout: requestTimeout},
	}
}

// getJSON decodes a 200 or 400 response into body; OSRM reports a missing route with 400.
// Its errors omit the request URL, which holds an address or a position and must not be logged.
func (c serviceClient) getJSON(ctx context.Context, pathAndQuery string, body any) error {
	if c.baseURL == "" {
		return ErrNotConfigured
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.baseURL+pathAndQuery, nil)
	if err != nil {
		return c.newUnavailableError("has an invalid URL")
	}
	request.Header.Set("User-Agent", userAgent)

	response, err := c.httpClient.Do(request)
	if err != nil {
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		return c.newUnavailableError("request failed: " + err.Error())
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode != http.StatusOK && response.StatusCode != http.StatusBadRequest {
		return c.newUnavailableError("returned status " + strconv.Itoa(response.StatusCode))
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(body); err != nil {
		return c.newUnavailableError("returned an unexpected body with status " + strconv.Itoa(response.StatusCode))
	}
	return nil
}

func (c serviceClient) newUnavailableError(cause string) error {
	return fmt.Errorf("%w: %s %s", ErrUnavailable, c.name, cause)
}
