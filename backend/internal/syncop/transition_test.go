package syncop_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

func TestTransition(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	runCase(t, server, "writes an event with the operation's ID, position and both clocks", func(t *testing.T, f *fixture) {
		departure := setField(setField(f.newDeparture(), "lat", 53.8123456), "lng", -1.55)

		f.technician.Apply(departure)

		event := f.getLastEvent()
		assert.Equal(t, departure.ID, event.ID)
		assert.Equal(t, new(53.8123456), event.Lat)
		assert.Equal(t, departure.Payload.(apitest.Object)["at"], event.At)
		assert.Equal(t, server.Clock.Now(), event.ReceivedAt)
	})

	runCase(t, server, "drops an impossible position and keeps the move", func(t *testing.T, f *fixture) {
		f.technician.Apply(setField(setField(f.newDeparture(), "lat", 91), "lng", 0))

		assert.Nil(t, f.getLastEvent().Lat)
	})

	runCase(t, server, "rejects a backward move and answers with the current record", func(t *testing.T, f *fixture) {
		f.technician.MoveTo(f.missionID, mission.StatusOnSite)

		pushed := f.technician.Push(apitest.NewTransition(f.missionID, mission.StatusOnSite, mission.StatusEnRoute, 1))

		assert.Equal(t, problem.InvalidTransition, pushed.Results[0].Code)
		assert.Equal(t, mission.StatusOnSite, pushed.Missions[0].Status)
	})

	runCase(t, server, "rejects a move from another status than the current one", func(t *testing.T, f *fixture) {
		requireRejection(t, f.technician, setField(f.newDeparture(), "fromStatus", "assigned"), problem.InvalidTransition)
	})

	runCase(t, server, "rejects a move queued under an earlier assignment", func(t *testing.T, f *fixture) {
		f.reassign(f.colleague)
		f.reassign(f.technician)

		requireRejection(t, f.technician, f.newDeparture(), problem.StaleAssignment)
	})

	runCase(t, server, "rejects a dispatcher's move", func(t *testing.T, f *fixture) {
		requireRejection(t, f.dispatcher, f.newDeparture(), problem.Forbidden)
	})

	runCase(t, server, "ends a pending transfer as expired", func(t *testing.T, f *fixture) {
		f.offerToColleague()

		f.technician.Apply(f.newDeparture())

		assert.Equal(t, mission.StatusEnRoute, f.getMission().Status)
		assert.Equal(t, mission.TransferExpired, f.getMission().Transfers[0].State)
	})

	runCase(t, server, "leaves a pending transfer alone when the move is invalid", func(t *testing.T, f *fixture) {
		f.offerToColleague()

		requireRejection(t, f.technician, setField(f.newDeparture(), "toStatus", "loaded"), problem.InvalidTransition)

		assert.Equal(t, mission.StatusTransferring, f.getMission().Status)
	})

	runCase(t, server, "queues the pickup record to the platform and the member on arrival", func(t *testing.T, f *fixture) {
		documents := f.technician.MoveTo(f.missionID, mission.StatusOnSite).Documents

		require.Len(t, documents, 1)
		assert.Equal(t, mission.DocumentPickup, documents[0].Kind)
		assert.Equal(t, []string{apitest.PlatformEmail, apitest.MemberEmail}, documents[0].Recipients)
	})

	runCase(t, server, "creates no second pickup record on a second arrival", func(t *testing.T, f *fixture) {
		f.technician.MoveTo(f.missionID, mission.StatusOnSite)
		f.UpdateMission(f.missionID, func(change *mission.Change) {
			change.Mission.SetAssignee(f.colleague.User)
			change.Move(mission.StatusAccepted, change.NewEvent(nil))
		})

		assert.Len(t, f.colleague.MoveTo(f.missionID, mission.StatusOnSite).Documents, 1)
	})

	runCase(t, server, "lists what blocks Finish", func(t *testing.T, f *fixture) {
		f.technician.MoveTo(f.missionID, mission.StatusDelivered)
		finish := apitest.NewTransition(f.missionID, mission.StatusDelivered, mission.StatusFinished, 1)

		assert.Contains(t, requireRejection(t, f.technician, finish, problem.FinishRequirementsMissing), "garageSignature")
	})

	runCase(t, server, "closes the mission and creates the report on Finish", func(t *testing.T, f *fixture) {
		finished := f.technician.MoveTo(f.missionID, mission.StatusFinished)

		assert.Equal(t, new(server.Clock.Now()), finished.ClosedAt)
		assert.Equal(t, mission.DocumentReport, finished.Documents[1].Kind)
	})
}

func TestAvailability(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	newAvailabilityUpdate := func(user *apitest.User, availability company.Availability) syncop.Operation {
		return apitest.NewOperation("user", "update", user.ID, apitest.Object{"availability": availability})
	}

	runCase(t, server, "becomes busy on creating a mission", func(t *testing.T, f *fixture) {
		assert.Equal(t, company.Busy, f.technician.GetAvailability())
	})

	runCase(t, server, "becomes busy on accepting, not on being assigned", func(t *testing.T, f *fixture) {
		missionID := uuid.New()
		f.dispatcher.Apply(apitest.NewCreation(missionID, mission.TypeRepair, apitest.Object{"assigneeId": f.colleague.ID}))
		assert.Equal(t, company.Available, f.colleague.GetAvailability())

		f.colleague.MoveTo(missionID, mission.StatusAccepted)
		assert.Equal(t, company.Busy, f.colleague.GetAvailability())
	})

	runCase(t, server, "is restored only by closing the last mission", func(t *testing.T, f *fixture) {
		secondID := f.technician.CreateMission(mission.TypeRepair)

		f.cancel()
		assert.Equal(t, company.Busy, f.technician.GetAvailability())

		f.technician.MoveTo(secondID, mission.StatusFinished)
		assert.Equal(t, company.Available, f.technician.GetAvailability())
	})

	runCase(t, server, "is restored when all missions close at once", func(t *testing.T, f *fixture) {
		missionIDs := []uuid.UUID{f.missionID}
		for range 8 {
			missionIDs = append(missionIDs, f.technician.CreateMission(mission.TypeRepair))
		}

		var reports sync.WaitGroup
		for _, missionID := range missionIDs {
			reports.Go(func() { f.technician.Apply(apitest.NewProblemReport(missionID)) })
		}
		reports.Wait()

		assert.Equal(t, company.Available, f.technician.GetAvailability())
	})

	runCase(t, server, "is busy again when a move follows a problem report", func(t *testing.T, f *fixture) {
		f.technician.Apply(apitest.NewProblemReport(f.missionID))

		f.technician.Apply(f.newDeparture())

		assert.Nil(t, f.getMission().ProblemReportedAt)
		assert.Equal(t, company.Busy, f.technician.GetAvailability())
	})

	runCase(t, server, "never changes off duty automatically", func(t *testing.T, f *fixture) {
		f.technician.Apply(newAvailabilityUpdate(f.technician, company.OffDuty))

		f.cancel()
		f.technician.CreateMission(mission.TypeRepair)

		assert.Equal(t, company.OffDuty, f.technician.GetAvailability())
	})

	runCase(t, server, "follows the order of one batch", func(t *testing.T, f *fixture) {
		f.technician.Apply(
			apitest.NewProblemReport(f.missionID), newAvailabilityUpdate(f.technician, company.Available), f.newDeparture())

		assert.Equal(t, company.Busy, f.technician.GetAvailability())
	})

	runCase(t, server, "cannot be set for another user", func(t *testing.T, f *fixture) {
		requireRejection(t, f.dispatcher, newAvailabilityUpdate(f.technician, company.OffDuty), problem.Forbidden)
	})
}
