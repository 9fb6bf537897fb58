package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/config"
	"layby/internal/geo"
	"layby/internal/problem"
)

const etaPath = "/geo/eta?fromLat=53.8&fromLng=-1.55&toLat=53.9&toLng=-1.69"

type listedTechnician struct {
	DisplayName  string
	LastLocation *company.Position
	LastOnlineAt *time.Time
	RoadDistance *geo.RoadDistance
}

func decodeTechnicians(response *apitest.Response) []listedTechnician {
	return apitest.Decode[struct{ Technicians []listedTechnician }](response).Technicians
}

// newServerWithMapService returns a server whose Nominatim and OSRM both answer with body.
func newServerWithMapService(t *testing.T, body string) *apitest.Server {
	t.Helper()
	service := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, body)
	}))
	t.Cleanup(service.Close)
	return apitest.New(t, func(settings *config.Config) { settings.NominatimURL, settings.OSRMURL = service.URL, service.URL })
}

func TestGeoRoutesReturnServiceResult(t *testing.T) {
	t.Parallel()
	testCases := []struct{ path, serviceBody, expected string }{
		{
			"/geo/reverse?lat=53.8&lng=-1.55",
			`{"address":{"road":"Park Row","city":"Leeds"}}`,
			`{"address":"Park Row, Leeds","lat":53.8,"lng":-1.55}`,
		},
		{
			"/geo/search?address=park+row",
			`[{"lat":"53.8","lon":"-1.55","address":{"road":"Park Row","city":"Leeds"}}]`,
			`{"address":"Park Row, Leeds","lat":53.8,"lng":-1.55}`,
		},
		{
			etaPath,
			`{"code":"Ok","routes":[{"distance":8120.4,"duration":734.2,"geometry":{"coordinates":[[-1.55,53.8]]}}]}`,
			`{"distanceMeters":8120.4,"durationSeconds":734.2,"path":[{"lat":53.8,"lng":-1.55}]}`,
		},
	}
	for _, testCase := range testCases {
		technician := newServerWithMapService(t, testCase.serviceBody).CreateCompany().CreateTechnician("Alex Morgan")

		assert.JSONEq(t, testCase.expected, string(technician.Get(testCase.path).Body))
	}
}

func TestGeoSearchReportsNoResult(t *testing.T) {
	t.Parallel()
	technician := newServerWithMapService(t, `[]`).CreateCompany().CreateTechnician("Alex Morgan")

	technician.Get("/geo/search?address=nowhere").RequireProblem(problem.GeoNoResult)
}

func TestGeoRoutesAreUnavailableWithoutConfiguration(t *testing.T) {
	t.Parallel()
	technician := apitest.New(t).CreateCompany().CreateTechnician("Alex Morgan")

	for _, path := range []string{"/geo/reverse?lat=53.8&lng=-1.55", "/geo/search?address=Leeds", etaPath} {
		technician.Get(path).RequireProblem(problem.GeoUnavailable)
	}
}

func TestGeoRoutesNameInvalidCoordinate(t *testing.T) {
	t.Parallel()
	technician := apitest.New(t).CreateCompany().CreateTechnician("Alex Morgan")

	for _, path := range []string{"/geo/reverse?lat=91&lng=0", "/geo/reverse?lat=NaN&lng=0", "/geo/reverse?lng=0", "/technicians?lng=0"} {
		assert.Equal(t, []string{"lat"}, technician.Get(path).RequireProblem(problem.ValidationFailed), path)
	}
}

func TestTechnicianListHasActiveTechniciansByName(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()
	tenant.CreateTechnician("Sam")
	tenant.CreateTechnician("Alex")
	server.Execute(`UPDATE users SET is_active = false WHERE id = $1`, tenant.CreateTechnician("Former").ID)
	server.CreateCompany().CreateTechnician("Foreign")

	actual := decodeTechnicians(tenant.CreateUser("Dana", company.RoleDispatcher).Get("/technicians"))

	assert.Equal(t, []listedTechnician{{DisplayName: "Alex"}, {DisplayName: "Sam"}}, actual)
}

func TestTechnicianListHasRoadDistanceOnlyWhenOSRMAnswers(t *testing.T) {
	t.Parallel()
	for serviceBody, expected := range map[string]*geo.RoadDistance{
		`{"code":"Ok","durations":[[410]],"distances":[[3900]],"sources":[{}]}`: {DistanceMeters: 3900, DurationSeconds: 410},
		`<html>Bad gateway</html>`: nil,
	} {
		server := newServerWithMapService(t, serviceBody)
		tenant := server.CreateCompany()
		unlocated, located := tenant.CreateTechnician("Alex"), tenant.CreateTechnician("Sam")
		server.Execute(`UPDATE users SET last_lat = 53.9, last_lng = -1.69, last_located_at = now() WHERE id = $1`, located.ID)

		actual := decodeTechnicians(unlocated.Get("/technicians?lat=53.8&lng=-1.55"))

		require.Len(t, actual, 2)
		assert.Nil(t, actual[0].RoadDistance)
		assert.Equal(t, expected, actual[1].RoadDistance)
	}
}
