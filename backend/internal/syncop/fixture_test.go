package syncop_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

// fixture is a company of its own in which a technician has one accepted tow.
type fixture struct {
	*apitest.Company
	server     *apitest.Server
	technician *apitest.User
	colleague  *apitest.User
	dispatcher *apitest.User
	missionID  uuid.UUID
}

// runCase runs a subtest on a new fixture. Sharing the server saves a database per case.
func runCase(t *testing.T, server *apitest.Server, name string, test func(t *testing.T, f *fixture)) {
	t.Run(name, func(t *testing.T) {
		server := server.ForTest(t)
		tenant := server.CreateCompany()
		technician := tenant.CreateTechnician("Alex Morgan")
		test(t, &fixture{
			Company:    tenant,
			server:     server,
			technician: technician,
			colleague:  tenant.CreateTechnician("Sam Okafor"),
			dispatcher: tenant.CreateUser("Priya Shah", company.RoleDispatcher),
			missionID:  technician.CreateMission(mission.TypeTow),
		})
	})
}

func (f *fixture) getMission() *mission.Mission {
	return f.GetMission(f.missionID)
}

func (f *fixture) getLastEvent() mission.Event {
	events := f.getMission().Events
	return events[len(events)-1]
}

func (f *fixture) newDeparture() syncop.Operation {
	return apitest.NewTransition(f.missionID, mission.StatusAccepted, mission.StatusEnRoute, 1)
}

func (f *fixture) newPhoto(category string) syncop.Operation {
	return apitest.NewMediaCreation(f.missionID, uuid.New(), mission.MediaPhoto, category)
}

func (f *fixture) cancel() {
	f.UpdateMission(f.missionID, func(change *mission.Change) { change.Move(mission.StatusCancelled, change.NewEvent(nil)) })
}

func (f *fixture) reassign(user *apitest.User) {
	f.UpdateMission(f.missionID, func(change *mission.Change) { change.Mission.SetAssignee(user.User) })
}

func (f *fixture) offerToColleague() {
	f.UpdateMission(f.missionID, func(change *mission.Change) {
		change.Mission.Transfers = append(change.Mission.Transfers, mission.Transfer{
			ID: uuid.New(), MissionID: f.missionID, FromUserID: f.technician.ID, ToUserID: f.colleague.ID,
			State: mission.TransferPending, PreviousStatus: change.Mission.Status,
		})
		change.Move(mission.StatusTransferring, change.NewEvent(nil))
	})
}

func setField(operation syncop.Operation, name string, value any) syncop.Operation {
	operation.Payload.(apitest.Object)[name] = value
	return operation
}

// requireRejection pushes one operation and returns the field paths of its rejection.
func requireRejection(t *testing.T, user *apitest.User, operation syncop.Operation, expected problem.Code) []string {
	t.Helper()
	result := user.Push(operation).Results[0]
	require.Equal(t, syncop.Rejected, result.Outcome, "%+v", result)
	require.Equal(t, expected, result.Code, "%+v", result)
	return apitest.ListFields(result.Errors)
}
