package mission_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

func newLinkedCreation(missionID uuid.UUID, missionType mission.Type, repairID uuid.UUID) syncop.Operation {
	return apitest.NewCreation(missionID, missionType, apitest.Object{"repairMissionId": repairID})
}

func TestRepairLink(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	createTechnician := func(t *testing.T) *apitest.User {
		return server.ForTest(t).CreateCompany().CreateTechnician("Alex Morgan")
	}

	t.Run("shows the platform a tow that arrives with its repair", func(t *testing.T) {
		technician, repairID, towID := createTechnician(t), uuid.New(), uuid.New()

		technician.Apply(apitest.NewCreation(repairID, mission.TypeRepair, nil), newLinkedCreation(towID, mission.TypeTow, repairID))

		actual := apitest.Decode[mission.Mission](technician.Company.Platform.Get("/platform/missions/" + towID.String()))
		assert.Equal(t, &repairID, actual.RepairMissionID)
	})

	t.Run("accepts a finished repair", func(t *testing.T) {
		technician, towID := createTechnician(t), uuid.New()
		repairID := technician.MoveTo(technician.CreateMission(mission.TypeRepair), mission.StatusFinished).ID

		technician.Apply(newLinkedCreation(towID, mission.TypeTow, repairID))

		assert.Equal(t, &repairID, technician.Company.GetMission(towID).RepairMissionID)
	})

	t.Run("rejects", func(t *testing.T) {
		technician := createTechnician(t)
		colleague := technician.Company.CreateTechnician("Sam Okafor")
		for name, creation := range map[string]syncop.Operation{
			"an unknown mission":       newLinkedCreation(uuid.New(), mission.TypeTow, uuid.New()),
			"another company's repair": newLinkedCreation(uuid.New(), mission.TypeTow, createTechnician(t).CreateMission(mission.TypeRepair)),
			"a colleague's repair":     newLinkedCreation(uuid.New(), mission.TypeTow, colleague.CreateMission(mission.TypeRepair)),
			"a link to a tow":          newLinkedCreation(uuid.New(), mission.TypeTow, technician.CreateMission(mission.TypeTow)),
			"a link from a redelivery": newLinkedCreation(uuid.New(), mission.TypeRedelivery, technician.CreateMission(mission.TypeRepair)),
		} {
			actual := technician.Push(creation).Results[0]

			t.Run(name, func(t *testing.T) {
				require.Equal(t, problem.ValidationFailed, actual.Code)
				assert.Equal(t, "repairMissionId", actual.Errors[0].Field)
			})
		}
	})

	t.Run("lets only the repair's own platform link to it", func(t *testing.T) {
		technician := createTechnician(t)
		repairID := technician.CreateMission(mission.TypeRepair)
		input := apitest.NewMissionInput(mission.TypeTow)
		input["repairMissionId"] = repairID

		createTechnician(t).Company.Platform.Post("/platform/missions", input).RequireProblem(problem.ValidationFailed)
		actual := apitest.Decode[mission.Mission](technician.Company.Platform.Post("/platform/missions", input))

		assert.Equal(t, &repairID, actual.RepairMissionID)
	})
}
