package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

func getPlatformPath(missionID uuid.UUID) string {
	return "/platform/missions/" + missionID.String()
}

func listPlatformMissions(tenant *apitest.Company) []mission.Mission {
	return apitest.Decode[struct{ Missions []mission.Mission }](tenant.Platform.Get("/platform/missions")).Missions
}

func TestPlatformCreatesAssignedMission(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")

	actual := apitest.Decode[mission.Mission](tenant.Platform.Get(getPlatformPath(tenant.SendMission(technician))))

	assert.Equal(t, mission.StatusAssigned, actual.Status)
	assert.Equal(t, mission.SourcePlatform, actual.Source)
	assert.True(t, actual.IsAssignee(technician.ID))
	assert.Nil(t, actual.CreatedBy)
}

func TestPlatformCreationNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()
	testCases := []struct {
		property      string
		value         any
		expectedField string
	}{
		{"reference", "  ", "reference"},
		{"reference", 42, "reference"},
		{"type", "rescue", "type"},
		{"member", apitest.Object{}, "member.name"},
		{"member", apitest.Object{"name": "Hannah", "email": "hannah@"}, "member.email"},
		{"vehicle", nil, "vehicle"},
		{"vehicle", apitest.Object{"plate": strings.Repeat("A", 301)}, "vehicle.plate"},
		{"pickup", apitest.Object{}, "pickup.address"},
		{"pickup", apitest.Object{"lat": 91, "lng": 0}, "pickup.lat"},
		{"pickup", apitest.Object{"lat": 53.8}, "pickup.lng"},
		{"destination", nil, "destination.garageName"},
		{"createdAt", "yesterday", "createdAt"},
		{"createdAt", "2027-02-31T09:00:00Z", "createdAt"},
		{"assigneeId", "alex", "assigneeId"},
		{"assigneeId", server.CreateCompany().CreateTechnician("Kim").ID, "assigneeId"},
	}
	for _, testCase := range testCases {
		input := apitest.NewMissionInput(mission.TypeTow)
		input[testCase.property] = testCase.value

		response := tenant.Platform.Post("/platform/missions", input).RequireStatus(http.StatusUnprocessableEntity)

		assert.Equal(t, []string{testCase.expectedField}, response.RequireProblem(problem.ValidationFailed), "value %v", testCase.value)
	}
	assert.Empty(t, listPlatformMissions(tenant))
}

func TestPlatformCreationIsIdempotentUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant, input := server.CreateCompany(), apitest.NewMissionInput(mission.TypeTow)
	clients := []*apitest.Client{tenant.Platform, server.AddInstance().NewClient(tenant.Platform.Token)}

	responses := make([]*apitest.Response, 16)
	var senders sync.WaitGroup
	for index := range responses {
		senders.Go(func() { responses[index] = clients[index%len(clients)].Post("/platform/missions", input) })
	}
	senders.Wait()

	missions := listPlatformMissions(tenant)
	require.Len(t, missions, 1)
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
		assert.Equal(t, missions[0].ID, apitest.Decode[mission.Mission](response).ID)
	}
	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 15}, countByStatus)
}

func TestPlatformRepeatSucceedsAfterAssigneeIsDeactivated(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant, input := server.CreateCompany(), apitest.NewMissionInput(mission.TypeTow)
	input["assigneeId"] = tenant.CreateTechnician("Alex Morgan").ID
	tenant.Platform.Post("/platform/missions", input).RequireStatus(http.StatusCreated)
	server.Execute(`UPDATE users SET is_active = false`)

	tenant.Platform.Post("/platform/missions", input).RequireStatus(http.StatusOK)
}

func TestPlatformReferenceIsScopedByCompany(t *testing.T) {
	t.Parallel()
	server, input := apitest.New(t), apitest.NewMissionInput(mission.TypeTow)
	server.CreateCompany().Platform.Post("/platform/missions", input).RequireStatus(http.StatusCreated)

	server.CreateCompany().Platform.Post("/platform/missions", input).RequireStatus(http.StatusCreated)
}

func TestPlatformPullIncludesMissionsCreatedOnPhones(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	missionID := tenant.CreateTechnician("Alex Morgan").CreateMission(mission.TypeRepair)

	missions := listPlatformMissions(tenant)

	require.Len(t, missions, 1)
	assert.Equal(t, missionID, missions[0].ID)
}

func TestPlatformPatchMergesMemberByProperty(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	patch := apitest.Object{"member": apitest.Object{"phone": "07700 900999"}}

	actual := apitest.Decode[mission.Mission](tenant.Platform.SendJSON(http.MethodPatch, getPlatformPath(tenant.SendMission(nil)), patch))

	assert.Equal(t, mission.Member{Name: "Amelia Hart", Phone: "07700 900999", Email: apitest.MemberEmail}, actual.Member)
}

func TestPlatformPatchRefusesClosedMission(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	missionID := tenant.SendMission(nil)
	tenant.CancelMission(missionID).RequireStatus(http.StatusOK)

	tenant.Platform.SendJSON(http.MethodPatch, getPlatformPath(missionID), apitest.Object{"notes": "Late"}).RequireProblem(problem.MissionClosed)
}

func TestCancellationRecordsReasonAndFreesTechnician(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")

	actual := apitest.Decode[mission.Mission](tenant.CancelMission(technician.CreateMission(mission.TypeTow)))

	assert.Equal(t, mission.StatusCancelled, actual.Status)
	assert.Equal(t, "Member called back", actual.Events[len(actual.Events)-1].Reason)
	assert.Equal(t, company.Available, technician.GetAvailability())
}

func TestCancellationIsIdempotent(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	missionID := tenant.SendMission(nil)
	expected := tenant.CancelMission(missionID).RequireStatus(http.StatusOK)

	assert.JSONEq(t, string(expected.Body), string(tenant.CancelMission(missionID).Body))
}

func TestCancellationRefusesFinishedMission(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")
	missionID := tenant.SendMission(technician)
	technician.MoveTo(missionID, mission.StatusFinished)

	tenant.CancelMission(missionID).RequireProblem(problem.MissionClosed)
}
