package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
)

// postEditedMission sends a valid tow whose JSON text went through edit.
func postEditedMission(t *testing.T, header http.Header, edit func(document string) string) *apitest.Response {
	t.Helper()
	t.Parallel()
	document, err := json.Marshal(apitest.NewMissionInput(mission.TypeTow))
	require.NoError(t, err)
	return apitest.New(t).CreateCompany().Platform.Send(http.MethodPost, "/platform/missions", header, strings.NewReader(edit(string(document))))
}

func TestPlatformCreationTakesNullForUnknownValue(t *testing.T) {
	t.Parallel()

	actual := apitest.Decode[mission.Mission](apitest.New(t).CreateCompany().Platform.Post("/platform/missions", apitest.Object{
		"reference": "RA-1", "type": "tow", "notes": nil, "createdAt": nil, "assigneeId": nil,
		"member":      apitest.Object{"name": "Hannah", "phone": nil, "email": nil},
		"vehicle":     apitest.Object{"plate": "YK21 RWD", "make": nil, "model": nil, "vin": nil},
		"pickup":      apitest.Object{"address": nil, "lat": 53.8, "lng": -1.55},
		"destination": apitest.Object{"garageName": "Aire Valley", "address": nil, "lat": nil, "lng": nil, "email": nil},
	}))

	assert.Equal(t, mission.Member{Name: "Hannah"}, actual.Member)
	assert.Equal(t, mission.Vehicle{Plate: "YK21 RWD"}, actual.Vehicle)
	assert.Equal(t, &mission.Destination{GarageName: "Aire Valley"}, actual.Destination)
}

func TestPlatformEditClearsTextWithNull(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	path := getPlatformPath(tenant.SendMission(nil))
	tenant.Platform.SendJSON(http.MethodPatch, path, apitest.Object{"notes": "Ring first"}).RequireStatus(http.StatusOK)

	actual := apitest.Decode[mission.Mission](tenant.Platform.SendJSON(http.MethodPatch, path, apitest.Object{
		"member": apitest.Object{"email": nil}, "vehicle": apitest.Object{"make": nil}, "notes": nil,
	}))

	assert.Equal(t, mission.Member{Name: "Amelia Hart", Phone: "07700 900123"}, actual.Member)
	assert.Equal(t, mission.Vehicle{Plate: "KX21 RPL", Model: "Focus"}, actual.Vehicle)
	assert.Empty(t, actual.Notes)
}

func TestPlatformCreationAcceptsByteOrderMarkAndCharset(t *testing.T) {
	header := http.Header{"Content-Type": {"Application/JSON; charset=UTF-8"}}

	response := postEditedMission(t, header, func(document string) string { return "\uFEFF" + document + "\r\n" })

	response.RequireStatus(http.StatusCreated)
}

func TestPlatformCreationRejectsLegacyEncoding(t *testing.T) {
	response := postEditedMission(t, nil, strings.NewReplacer("Amelia", "Zo\xeb").Replace)

	assert.Equal(t, []string{"body"}, response.RequireProblem(problem.ValidationFailed))
	assert.Contains(t, string(response.Body), "UTF-8")
}

func TestPlatformCreationNamesMisspeltFields(t *testing.T) {
	response := postEditedMission(t, nil, strings.NewReplacer(`"phone"`, `"Phone"`, `"lat"`, `"latitude"`).Replace)

	assert.Equal(t, []string{"member.Phone", "pickup.latitude"}, response.RequireProblem(problem.ValidationFailed))
}

func TestPlatformCreationLocatesSyntaxError(t *testing.T) {
	response := postEditedMission(t, nil, func(string) string { return `{"type": "tow",}` })

	assert.Contains(t, string(response.RequireStatus(http.StatusUnprocessableEntity).Body), "at byte 16")
}
