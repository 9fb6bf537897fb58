package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
	"layby/internal/problem"
)

func TestRequestValidation(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	cases := map[string]struct{ method, path, body, expectedField string }{
		"malformed JSON":   {http.MethodPost, "/sync", `{"ops": [`, "body"},
		"empty body":       {http.MethodPost, "/sync", ``, "body"},
		"missing field":    {http.MethodPost, "/sync", `{}`, "ops"},
		"nested field":     {http.MethodPost, "/sync", `{"ops": [{"id": "7"}]}`, "ops.0.id"},
		"query range":      {http.MethodGet, "/missions?limit=0", ``, "limit"},
		"query type":       {http.MethodGet, "/missions?limit=many", ``, "limit"},
		"path parameter":   {http.MethodPost, "/missions/7/assign", `{}`, "missionId"},
		"NUL in path text": {http.MethodGet, "/files/a%00b", ``, "remoteKey"},
	}
	for name, testCase := range cases {
		t.Run("names the field for "+name, func(t *testing.T) {
			user := server.ForTest(t).CreateCompany().CreateTechnician("Alex Morgan")

			response := user.Send(testCase.method, testCase.path, nil, strings.NewReader(testCase.body))

			response.RequireStatus(http.StatusUnprocessableEntity)
			assert.Equal(t, []string{testCase.expectedField}, response.RequireProblem(problem.ValidationFailed))
		})
	}
}

func TestUnknownRouteIsAProblem(t *testing.T) {
	t.Parallel()

	apitest.New(t).NewClient("").Get("/absent").RequireProblem(problem.NotFound)
}

func TestUnexpectedErrorGoesOnlyToTheLog(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	user := server.CreateCompany().CreateTechnician("Alex Morgan")
	server.Execute(`DROP TABLE database_epoch`)

	response := user.Get("/missions")

	response.RequireProblem(problem.InternalError)
	assert.NotContains(t, string(response.Body), "database_epoch")
	assert.Contains(t, server.GetLogs(), "database_epoch")
}

func TestReadinessFailsWithoutDatabaseWhileHealthHolds(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	client := server.NewClient("")
	client.Get("/readyz").RequireStatus(http.StatusNoContent)

	server.Pool.Close()

	client.Get("/readyz").RequireProblem(problem.ServiceUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusNoContent)
}
