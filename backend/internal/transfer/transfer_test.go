package transfer_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

// fixture is a tow mission that sender has accepted, and an available target.
type fixture struct {
	server    *apitest.Server
	tenant    *apitest.Company
	sender    *apitest.User
	target    *apitest.User
	missionID uuid.UUID
}

func newFixture(server *apitest.Server) fixture {
	tenant := server.CreateCompany()
	sender := tenant.CreateTechnician("Alex Morgan")
	return fixture{server, tenant, sender, tenant.CreateTechnician("Sam Okafor"), sender.CreateMission(mission.TypeTow)}
}

func (f fixture) offerMission() string {
	return f.sender.OfferMission(f.missionID, f.target)
}

func (f fixture) getMission() *mission.Mission {
	return f.tenant.GetMission(f.missionID)
}

func TestOfferSuspendsMissionAndShowsItToTarget(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))

	f.offerMission()

	missions := apitest.Decode[struct{ Missions []mission.Mission }](f.target.Get("/missions")).Missions
	require.Len(t, missions, 1)
	assert.Equal(t, mission.StatusTransferring, missions[0].Status)
	assert.True(t, missions[0].IsAssignee(f.sender.ID))
	assert.Equal(t, "End of shift", missions[0].FindPendingTransfer().Reason)
}

func TestOfferByDispatcherNamesAssigneeAsSender(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))

	f.tenant.CreateUser("Dana", company.RoleDispatcher).OfferMission(f.missionID, f.target)

	assert.Equal(t, f.sender.ID, f.getMission().FindPendingTransfer().FromUserID)
}

func TestOfferRefusesUnavailableTarget(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	editTarget := func(assignment string) func(fixture) uuid.UUID {
		return func(f fixture) uuid.UUID {
			server.Execute(`UPDATE users SET `+assignment+` WHERE id = $1`, f.target.ID)
			return f.target.ID
		}
	}
	testCases := map[string]func(fixture) uuid.UUID{
		"busy":            editTarget(`availability = 'busy'`),
		"off duty":        editTarget(`availability = 'off'`),
		"deactivated":     editTarget(`is_active = false`),
		"unknown":         func(fixture) uuid.UUID { return uuid.New() },
		"another company": func(fixture) uuid.UUID { return server.CreateCompany().CreateTechnician("Kim").ID },
		"the assignee": func(f fixture) uuid.UUID {
			server.Execute(`UPDATE users SET availability = 'available' WHERE id = $1`, f.sender.ID)
			return f.sender.ID
		},
	}
	for name, getTargetID := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(server)

			f.sender.RequestTransfer(f.missionID, uuid.New(), getTargetID(f)).RequireProblem(problem.TargetUnavailable)

			assert.Empty(t, f.getMission().Transfers)
		})
	}
}

func TestOfferRefusesSecondPendingTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	f.offerMission()

	f.sender.RequestTransfer(f.missionID, uuid.New(), f.tenant.CreateTechnician("Kim").ID).RequireProblem(problem.TransferPending)
}

func TestOfferRefusesClosedMission(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	f.tenant.CancelMission(f.missionID).RequireStatus(http.StatusOK)

	f.sender.RequestTransfer(f.missionID, uuid.New(), f.target.ID).RequireProblem(problem.MissionClosed)
}

func TestOfferRefusesUnassignedMission(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	dispatcher := f.tenant.CreateUser("Dana", company.RoleDispatcher)

	dispatcher.RequestTransfer(f.tenant.SendMission(nil), uuid.New(), f.target.ID).RequireProblem(problem.InvalidTransition)
}

func TestOfferRefusesBlankReason(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))

	response := f.sender.Post("/missions/"+f.missionID.String()+"/transfers",
		apitest.Object{"id": uuid.New(), "toUserId": f.target.ID, "reason": " \n"})

	assert.Equal(t, []string{"reason"}, response.RequireProblem(problem.ValidationFailed))
}

func TestOfferReplayedAfterAcceptanceChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	f.target.Post(f.offerMission()+"/accept", nil).RequireStatus(http.StatusNoContent)
	expected := f.getMission()

	f.sender.RequestTransfer(f.missionID, expected.Transfers[0].ID, f.target.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, f.getMission())
}

func TestAcceptStartsNewAssignment(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))

	f.target.Post(f.offerMission()+"/accept", nil).RequireStatus(http.StatusNoContent)

	actual := f.getMission()
	assert.True(t, actual.IsAssignee(f.target.ID))
	assert.Equal(t, 2, actual.AssignmentVersion)
	assert.Equal(t, company.Busy, f.target.GetAvailability())
	assert.Equal(t, company.Available, f.sender.GetAvailability())
}

func TestAcceptResumesAtAcceptedUnlessVehicleWasLoaded(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	for previous, expected := range map[mission.Status]mission.Status{
		mission.StatusEnRoute:    mission.StatusAccepted,
		mission.StatusInProgress: mission.StatusAccepted,
		mission.StatusLoaded:     mission.StatusLoaded,
		mission.StatusDelivered:  mission.StatusDelivered,
	} {
		f := newFixture(server)
		f.sender.MoveTo(f.missionID, previous)

		f.target.Post(f.offerMission()+"/accept", nil).RequireStatus(http.StatusNoContent)

		assert.Equal(t, expected, f.getMission().Status, "from %s", previous)
	}
}

func TestAcceptIsIdempotent(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	path := f.offerMission() + "/accept"
	f.target.Post(path, nil).RequireStatus(http.StatusNoContent)
	expected := f.getMission()

	f.target.Post(path, nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, f.getMission())
}

func TestDeclineRestoresAssigneeAndStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	f.sender.MoveTo(f.missionID, mission.StatusOnSite)

	f.target.Post(f.offerMission()+"/decline", nil).RequireStatus(http.StatusNoContent)

	actual := f.getMission()
	assert.Equal(t, mission.StatusOnSite, actual.Status)
	assert.True(t, actual.IsAssignee(f.sender.ID))
	assert.Equal(t, 1, actual.AssignmentVersion)
}

func TestAcceptRefusesDeclinedTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	path := f.offerMission()
	f.target.Post(path+"/decline", nil).RequireStatus(http.StatusNoContent)

	f.target.Post(path+"/accept", nil).RequireProblem(problem.TransferEnded)
}
