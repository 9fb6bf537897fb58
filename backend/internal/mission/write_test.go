package mission_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
)

func TestWrite(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	runCase := func(name string, test func(t *testing.T, tenant *apitest.Company, missionID uuid.UUID)) {
		t.Run(name, func(t *testing.T) {
			tenant := server.ForTest(t).CreateCompany()
			test(t, tenant, tenant.CreateTechnician("Alex Morgan").CreateMission(mission.TypeTow))
		})
	}

	runCase("starts again after a conflict and drops the first attempt's effects", func(t *testing.T, tenant *apitest.Company, missionID uuid.UUID) {
		attemptCount, actionCount := 0, 0

		written := tenant.UpdateMission(missionID, func(change *mission.Change) {
			if attemptCount++; attemptCount == 1 {
				tenant.UpdateMission(missionID, func(rival *mission.Change) { rival.Mission.Notes += "rival " })
			}
			change.Mission.Notes += "own"
			change.AfterCommit(func(context.Context) { actionCount++ })
		})

		assert.Equal(t, "rival own", written.Notes)
		assert.Equal(t, 1, actionCount)
	})

	runCase("stores nothing when a queued statement fails", func(t *testing.T, tenant *apitest.Company, missionID uuid.UUID) {
		expected := tenant.GetMission(missionID)

		_, err := server.API.Missions.Update(t.Context(), tenant.ID, missionID, func(change *mission.Change) error {
			change.Mission.Notes = "lost"
			change.Queue(`SELECT 1 / $1::integer`, 0)
			change.AfterCommit(func(context.Context) { t.Error("action ran without a commit") })
			return nil
		})

		require.Error(t, err)
		assert.Equal(t, expected, tenant.GetMission(missionID))
	})

	runCase("does not republish an unchanged mission", func(t *testing.T, tenant *apitest.Company, missionID uuid.UUID) {
		expected := tenant.GetMission(missionID).ChangeSequence

		tenant.UpdateMission(missionID, func(*mission.Change) {})

		assert.Equal(t, expected, tenant.GetMission(missionID).ChangeSequence)
	})

	runCase("keeps the indexed columns equal to the stored JSON", func(t *testing.T, tenant *apitest.Company, missionID uuid.UUID) {
		colleague := tenant.CreateTechnician("Sam Okafor")
		reassignMission(missionID, colleague)
		colleague.MoveTo(missionID, mission.StatusFinished)

		var isEqual bool
		err := server.Pool.QueryRow(t.Context(), `
			SELECT (change_sequence, missions.status, assignee_id, closed_at) = ROW(stored.*)
			FROM missions, json_to_record(record::json)
				AS stored ("changeSequence" bigint, "status" text, "assigneeId" uuid, "closedAt" timestamptz)
			WHERE id = $1`, missionID).Scan(&isEqual)

		require.NoError(t, err)
		assert.True(t, isEqual)
	})
}
