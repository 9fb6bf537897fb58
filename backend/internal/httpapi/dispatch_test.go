package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

func assignByPlatform(tenant *apitest.Company, missionID, assigneeID uuid.UUID) *apitest.Response {
	return tenant.Platform.Post(getPlatformPath(missionID)+"/assign", apitest.Object{"assigneeId": assigneeID})
}

func TestDispatcherAssignsUnassignedMission(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	dispatcher, technician := tenant.CreateUser("Dana", company.RoleDispatcher), tenant.CreateTechnician("Alex Morgan")
	missionID := tenant.SendMission(nil)

	dispatcher.Post("/missions/"+missionID.String()+"/assign", apitest.Object{"assigneeId": technician.ID}).RequireStatus(http.StatusNoContent)

	actual := tenant.GetMission(missionID)
	assert.True(t, actual.IsAssignee(technician.ID))
	assert.Equal(t, &dispatcher.ID, actual.Events[1].UserID)
	assert.Equal(t, "Alex Morgan", actual.Events[1].TargetName)
}

func TestAssignmentReopensRefusedMissionAndKeepsRefusal(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")
	missionID := tenant.SendMission(technician)
	technician.MoveTo(missionID, mission.StatusRefused)

	actual := apitest.Decode[mission.Mission](assignByPlatform(tenant, missionID, tenant.CreateTechnician("Sam").ID))

	assert.Equal(t, mission.StatusAssigned, actual.Status)
	assert.Nil(t, actual.ClosedAt)
	assert.Equal(t, 2, actual.AssignmentVersion)
	assert.Equal(t, mission.StatusRefused, *actual.Events[1].ToStatus)
}

func TestRepeatedAssignmentChangesNothing(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")
	missionID := tenant.SendMission(technician)
	expected := tenant.GetMission(missionID)

	assignByPlatform(tenant, missionID, technician.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, tenant.GetMission(missionID))
}

func TestAssignmentRefusesAcceptedMission(t *testing.T) {
	t.Parallel()
	tenant := apitest.New(t).CreateCompany()
	missionID := tenant.CreateTechnician("Alex Morgan").CreateMission(mission.TypeTow)

	assignByPlatform(tenant, missionID, tenant.CreateTechnician("Sam").ID).RequireProblem(problem.InvalidTransition)
}

func TestAssignmentRefusesUserOfAnotherCompany(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()

	response := assignByPlatform(tenant, tenant.SendMission(nil), server.CreateCompany().CreateTechnician("Kim").ID)

	assert.Equal(t, []string{"assigneeId"}, response.RequireProblem(problem.ValidationFailed))
}
