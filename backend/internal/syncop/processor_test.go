package syncop_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

func listOutcomes(pushed syncop.PushResult) []syncop.Outcome {
	var outcomes []syncop.Outcome
	for _, result := range pushed.Results {
		outcomes = append(outcomes, result.Outcome)
	}
	return outcomes
}

func TestReplay(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	runCase(t, server, "returns the same answer and changes nothing", func(t *testing.T, f *fixture) {
		departure := f.newDeparture()
		expected := f.technician.Apply(departure)

		assert.Equal(t, expected, f.technician.Push(departure))
	})

	runCase(t, server, "keeps a rejection although the operation would now succeed", func(t *testing.T, f *fixture) {
		arrival := apitest.NewTransition(f.missionID, mission.StatusEnRoute, mission.StatusOnSite, 1)
		requireRejection(t, f.technician, arrival, problem.InvalidTransition)

		f.technician.Apply(f.newDeparture())

		requireRejection(t, f.technician, arrival, problem.InvalidTransition)
	})

	runCase(t, server, "applies the new operations that follow it", func(t *testing.T, f *fixture) {
		departure := f.newDeparture()
		f.technician.Apply(departure)

		f.technician.Apply(departure, apitest.NewTransition(f.missionID, mission.StatusEnRoute, mission.StatusOnSite, 1))

		assert.Len(t, f.getMission().Events, 3)
	})

	runCase(t, server, "does not restore deleted media", func(t *testing.T, f *fixture) {
		photo := f.newPhoto("front")
		f.technician.Apply(photo, f.newMediaDeletion(photo.EntityID.(uuid.UUID)))

		f.technician.Apply(photo)

		assert.Empty(t, f.getMission().Media)
	})

	runCase(t, server, "within one request is applied once", func(t *testing.T, f *fixture) {
		departure := f.newDeparture()

		f.technician.Apply(departure, departure)

		assert.Len(t, f.getMission().Events, 2)
	})

	runCase(t, server, "in parallel requests is applied once", func(t *testing.T, f *fixture) {
		departure := f.newDeparture()

		var requests sync.WaitGroup
		for range 8 {
			requests.Go(func() { f.technician.Apply(departure) })
		}
		requests.Wait()

		assert.Len(t, f.getMission().Events, 2)
	})
}

func TestPush(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	runCase(t, server, "rejects each malformed operation alone", func(t *testing.T, f *fixture) {
		pushed := f.technician.Push(
			syncop.Operation{ID: uuid.New()},
			syncop.Operation{ID: uuid.New(), Entity: 7, EntityID: f.missionID, Op: []int{}, Payload: apitest.Object{}},
			syncop.Operation{ID: uuid.New(), Entity: "mission", EntityID: f.missionID, Op: "update", Payload: "notes"},
			apitest.NewOperation("media", "delete", uuid.New(), apitest.Object{"missionId": "none"}),
			setField(f.newDeparture(), "at", "yesterday"),
			f.newDeparture(),
		)

		rejected := syncop.Rejected
		assert.Equal(t, []syncop.Outcome{rejected, rejected, rejected, rejected, rejected, syncop.Applied}, listOutcomes(pushed))
	})

	runCase(t, server, "keeps a rejected payload", func(t *testing.T, f *fixture) {
		update := apitest.NewUpdate(uuid.New(), 2, apitest.Object{"notes": "Keys with neighbour"})
		requireRejection(t, f.technician, update, problem.NotFound)

		var stored string
		row := server.Pool.QueryRow(t.Context(), `SELECT rejected_operation::text FROM sync_operations WHERE id = $1`, update.ID)
		require.NoError(t, row.Scan(&stored))
		assert.Contains(t, stored, "Keys with neighbour")
	})

	runCase(t, server, "defers only the mission whose write fails", func(t *testing.T, f *fixture) {
		f.server.Execute(`ALTER TABLE missions ADD CHECK (id <> '` + f.missionID.String() + `') NOT VALID`)

		pushed := f.technician.Push(f.newDeparture(), apitest.NewCreation(uuid.New(), mission.TypeRepair, nil), f.newPhoto("front"))

		assert.Equal(t, []syncop.Outcome{syncop.Retry, syncop.Applied, syncop.Retry}, listOutcomes(pushed))
	})

	runCase(t, server, "loses no write to one mission from parallel requests", func(t *testing.T, f *fixture) {
		var requests sync.WaitGroup
		for range 20 {
			requests.Go(func() { f.technician.Apply(f.newPhoto("damage")) })
		}
		requests.Wait()

		assert.Len(t, f.getMission().Media, 20)
	})

	runCase(t, server, "hides a mission from a colleague and from another company", func(t *testing.T, f *fixture) {
		for _, user := range []*apitest.User{f.colleague, f.server.CreateCompany().CreateTechnician("Jo Bloggs")} {
			pushed := user.Push(f.newDeparture())

			assert.Equal(t, problem.NotFound, pushed.Results[0].Code)
			assert.Empty(t, pushed.Missions)
		}
	})

	runCase(t, server, "removes the characters that PostgreSQL refuses", func(t *testing.T, f *fixture) {
		body := `{"ops": [{"id": "` + uuid.NewString() + `", "entity": "mission", "entityId": "` + f.missionID.String() +
			`", "op": "update", "version": 2, "payload": {"notes": "a\u0000b\ud83dc \ud83d\ude97"}}]}`

		f.technician.Send(http.MethodPost, "/sync", nil, strings.NewReader(body)).RequireStatus(http.StatusOK)

		assert.Equal(t, "abc 🚗", f.getMission().Notes)
	})
}
