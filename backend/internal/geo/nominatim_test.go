package geo_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/geo"
)

var leeds = geo.Coordinates{Lat: 53.8, Lng: -1.55}

// startService answers every request with status and body, and reports the requests.
func startService(t *testing.T, status int, body string) (string, <-chan *http.Request) {
	t.Helper()
	requests := make(chan *http.Request, 10)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requests <- request
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}))
	t.Cleanup(server.Close)
	return server.URL, requests
}

func TestReverseGeocodeFormatsShortAddress(t *testing.T) {
	testCases := map[string]struct{ body, expected string }{
		"house": {
			`{"name":"","display_name":"12, Otley Road, Headingley, Leeds, West Yorkshire, England","address":{"house_number":"12","road":"Otley Road","suburb":"Headingley","city":"Leeds","postcode":"LS6 2AD"}}`,
			"12 Otley Road, Leeds LS6 2AD",
		},
		"road":                   {`{"name":"M621","address":{"road":"M621","city":"Leeds"}}`, "M621, Leeds"},
		"named building":         {`{"name":"Oak Garage","address":{"road":"Mill Lane","town":"Otley"}}`, "Oak Garage, Mill Lane, Otley"},
		"village inside a city":  {`{"address":{"road":"Main Street","village":"Shadwell","city":"Leeds"}}`, "Main Street, Shadwell"},
		"town":                   {`{"name":"Otley","address":{"town":"Otley","postcode":"LS21"}}`, "Otley LS21"},
		"no address details":     {`{"display_name":"Ilkley Moor, England"}`, "Ilkley Moor, England"},
		"longer than text limit": {`{"display_name":"` + strings.Repeat("é", 301) + `"}`, strings.Repeat("é", 300)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			url, _ := startService(t, http.StatusOK, testCase.body)

			actual, err := geo.NewGeocoder(url).ReverseGeocode(t.Context(), leeds)

			require.NoError(t, err)
			assert.Equal(t, geo.Location{Address: testCase.expected, Coordinates: leeds}, actual)
		})
	}
}

func TestReverseGeocodeRequestsJSONWithIdentifyingUserAgent(t *testing.T) {
	url, requests := startService(t, http.StatusOK, `{"display_name":"Greenwich"}`)

	_, err := geo.NewGeocoder(url+"/").ReverseGeocode(t.Context(), geo.Coordinates{Lat: 51.4779, Lng: 0.000002})

	require.NoError(t, err)
	request := <-requests
	assert.Equal(t, "/reverse?addressdetails=1&format=jsonv2&lat=51.477900&lon=0.000002", request.RequestURI)
	assert.Contains(t, request.UserAgent(), "Layby")
}

func TestReverseGeocodeClassifiesFailures(t *testing.T) {
	testCases := map[string]struct {
		status   int
		body     string
		expected error
	}{
		"no result":         {http.StatusOK, `{"error":"Unable to geocode"}`, geo.ErrNoResult},
		"invalid parameter": {http.StatusBadRequest, `{"error":{"code":400,"message":"lat"}}`, geo.ErrUnavailable},
		"query timeout":     {http.StatusServiceUnavailable, "Query took too long", geo.ErrUnavailable},
		"HTML page":         {http.StatusOK, "<html></html>", geo.ErrUnavailable},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			url, _ := startService(t, testCase.status, testCase.body)

			_, err := geo.NewGeocoder(url).ReverseGeocode(t.Context(), leeds)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestGeocoderWithoutURLIsUnavailable(t *testing.T) {
	_, err := geo.NewGeocoder("").ReverseGeocode(t.Context(), leeds)

	assert.ErrorIs(t, err, geo.ErrUnavailable)
}

func TestForwardGeocodeParsesStringCoordinates(t *testing.T) {
	url, _ := startService(t, http.StatusOK, `[{"lat":"53.8000000","lon":"-1.5500000","address":{"road":"Park Row","city":"Leeds"}}]`)

	actual, err := geo.NewGeocoder(url).ForwardGeocode(t.Context(), "park row")

	require.NoError(t, err)
	assert.Equal(t, geo.Location{Address: "Park Row, Leeds", Coordinates: leeds}, actual)
}

func TestForwardGeocodeSendsTypedTextAsOneParameter(t *testing.T) {
	url, requests := startService(t, http.StatusOK, `[]`)

	_, err := geo.NewGeocoder(url).ForwardGeocode(t.Context(), "  Fox &  Hounds&limit=40\n#2 ")

	require.ErrorIs(t, err, geo.ErrNoResult)
	query := (<-requests).URL.Query()
	assert.Equal(t, "Fox & Hounds&limit=40 #2", query.Get("q"))
	assert.Equal(t, []string{"1"}, query["limit"])
}

func TestForwardGeocodeRefusesInvalidCoordinates(t *testing.T) {
	url, _ := startService(t, http.StatusOK, `[{"lat":"NaN","lon":"-1.55"}]`)

	_, err := geo.NewGeocoder(url).ForwardGeocode(t.Context(), "Park Row")

	assert.ErrorIs(t, err, geo.ErrUnavailable)
}

func TestConnectionErrorOmitsTheAddress(t *testing.T) {
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	t.Cleanup(server.Close)

	_, err := geo.NewGeocoder(server.URL).ForwardGeocode(t.Context(), "Briggate")

	require.ErrorIs(t, err, geo.ErrUnavailable)
	assert.NotContains(t, err.Error(), "Briggate")
}
