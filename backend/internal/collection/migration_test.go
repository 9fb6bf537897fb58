package collection_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/collection"
	"layby/internal/mission"
	"layby/migrations"
)

func runMigration(t *testing.T, server *apitest.Server, direction string) {
	script, err := migrations.Files.ReadFile("000010_repair_links_and_payments." + direction + ".sql")
	require.NoError(t, err)
	server.Execute(string(script))
}

func readRecords(t *testing.T, server *apitest.Server) string {
	var records string
	require.NoError(t, server.Pool.QueryRow(t.Context(), `SELECT string_agg(record, '' ORDER BY id) FROM missions`).Scan(&records))
	return records
}

func TestMigrationBackfillsStoredPayments(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	f := newFixture(t, server)
	f.technician.CreateMission(mission.TypeTow)
	f.recordPayment(f.technician, 4550)
	f.voidPayment(f.recordPayment(f.technician, 100))
	runMigration(t, server, "down")

	runMigration(t, server, "up")

	assert.Equal(t, []collection.Total{newTotal(f.technician, mission.MethodCash, 4550, 1)}, f.listTotals())
}

func TestMigrationGivesStoredMissionsTheCurrentEncoding(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	f := newFixture(t, server)
	missionID := f.technician.CreateMission(mission.TypeTow)
	f.UpdateMission(missionID, func(change *mission.Change) { change.Mission.Reference = `,"member":{` })
	expected := readRecords(t, server)
	runMigration(t, server, "down")
	require.NotContains(t, readRecords(t, server), "repairMissionId")

	runMigration(t, server, "up")

	assert.Equal(t, expected, readRecords(t, server))
}
