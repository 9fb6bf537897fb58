package geo_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/geo"
)

var otley = geo.Coordinates{Lat: 53.9, Lng: -1.69}

func TestGetRouteConvertsLongitudeFirstCoordinates(t *testing.T) {
	url, requests := startService(t, http.StatusOK, `{"code":"Ok","waypoints":[{"distance":4},{"distance":9}],
		"routes":[{"distance":8120.4,"duration":734.2,"geometry":{"coordinates":[[-1.55,53.8],[-1.69,53.9]]}}]}`)

	actual, err := geo.NewRouter(url).GetRoute(t.Context(), leeds, otley)

	require.NoError(t, err)
	assert.Equal(t, "/route/v1/driving/-1.550000,53.800000;-1.690000,53.900000", (<-requests).URL.Path)
	assert.Equal(t, geo.Route{
		RoadDistance: geo.RoadDistance{DistanceMeters: 8120.4, DurationSeconds: 734.2},
		Path:         []geo.Coordinates{leeds, otley},
	}, actual)
}

func TestGetRouteClassifiesFailures(t *testing.T) {
	testCases := map[string]struct {
		status   int
		body     string
		expected error
	}{
		"no route":        {http.StatusBadRequest, `{"code":"NoRoute"}`, geo.ErrNoResult},
		"outside the map": {http.StatusOK, `{"code":"Ok","waypoints":[{"distance":4},{"distance":90000}],"routes":[{"distance":1}]}`, geo.ErrNoResult},
		"invalid query":   {http.StatusBadRequest, `{"code":"InvalidQuery"}`, geo.ErrUnavailable},
		"server error":    {http.StatusBadGateway, "", geo.ErrUnavailable},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			url, _ := startService(t, testCase.status, testCase.body)

			_, err := geo.NewRouter(url).GetRoute(t.Context(), leeds, otley)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestGetRoadDistancesOmitsUnroutableOrigins(t *testing.T) {
	url, requests := startService(t, http.StatusOK, `{"code":"Ok","durations":[[410.5],[null],[60]],"distances":[[3900.2],[null],[500]],
		"sources":[{"distance":3},{"distance":3},{"distance":90000}],"destinations":[{"distance":3}]}`)

	actual, err := geo.NewRouter(url).GetRoadDistances(t.Context(), []geo.Coordinates{otley, otley, otley}, leeds)

	require.NoError(t, err)
	assert.Equal(t, "sources=1;2;3&destinations=0&annotations=duration,distance", (<-requests).URL.RawQuery)
	assert.Equal(t, []*geo.RoadDistance{{DistanceMeters: 3900.2, DurationSeconds: 410.5}, nil, nil}, actual)
}

func TestGetRoadDistancesSplitsLargeTables(t *testing.T) {
	rows := strings.Repeat("[1],", 99) + "[1]"
	url, requests := startService(t, http.StatusOK,
		`{"code":"Ok","durations":[`+rows+`],"distances":[`+rows+`],"sources":[`+strings.Repeat("{},", 99)+`{}]}`)

	actual, err := geo.NewRouter(url).GetRoadDistances(t.Context(), slices.Repeat([]geo.Coordinates{otley}, 300), leeds)

	require.NoError(t, err)
	assert.Len(t, actual, 300)
	assert.Len(t, requests, 3)
}

func TestGetRoadDistancesRefusesTruncatedTable(t *testing.T) {
	url, _ := startService(t, http.StatusOK, `{"code":"Ok","durations":[[1]],"distances":[[1]],"sources":[{}]}`)

	_, err := geo.NewRouter(url).GetRoadDistances(t.Context(), []geo.Coordinates{otley, otley}, leeds)

	assert.ErrorIs(t, err, geo.ErrUnavailable)
}
