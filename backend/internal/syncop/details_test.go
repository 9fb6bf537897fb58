package syncop_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

type object = apitest.Object

func newRepair(overrides object) syncop.Operation {
	return apitest.NewCreation(uuid.New(), mission.TypeRepair, overrides)
}

func TestCreate(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	runCase(t, server, "gives the creator an accepted mission with a created event", func(t *testing.T, f *fixture) {
		creation := newRepair(nil)

		created := f.technician.Apply(creation).Missions[0]

		assert.Equal(t, mission.StatusAccepted, created.Status)
		assert.Equal(t, &f.technician.ID, created.AssigneeID)
		assert.Equal(t, 1, created.AssignmentVersion)
		assert.Equal(t, creation.ID, created.Events[0].ID)
	})

	runCase(t, server, "normalises what was typed", func(t *testing.T, f *fixture) {
		created := f.technician.Apply(newRepair(object{
			"member":  object{"name": " Amelia  Hart ", "email": " Amelia@Example.COM"},
			"vehicle": object{"plate": " kx21   rpl"},
		})).Missions[0]

		assert.Equal(t, mission.Member{Name: "Amelia Hart", Email: "amelia@example.com"}, created.Member)
		assert.Equal(t, "KX21 RPL", created.Vehicle.Plate)
	})

	runCase(t, server, "names the invalid field", func(t *testing.T, f *fixture) {
		for expected, overrides := range map[string]object{
			"member.email": {"member": object{"name": "Amelia", "email": "amelia@"}},
			"pickup.lng":   {"pickup": object{"lat": 53.8}},
			"notes":        {"notes": strings.Repeat("é", 5001)},
			"source":       {"source": "platform"},
			"createdAt":    {"createdAt": "9999-12-31T23:00:00-05:00"},
		} {
			assert.Equal(t, []string{expected}, requireRejection(t, f.technician, newRepair(overrides), problem.ValidationFailed))
		}
	})

	runCase(t, server, "ignores a field whose name differs in case", func(t *testing.T, f *fixture) {
		assert.Empty(t, f.technician.Apply(newRepair(object{"NOTES": "unvalidated"})).Missions[0].Notes)
	})

	runCase(t, server, "accepts a reference that is already in use", func(t *testing.T, f *fixture) {
		f.technician.Apply(newRepair(object{"reference": f.getMission().Reference}))
	})

	runCase(t, server, "never overwrites another user's mission", func(t *testing.T, f *fixture) {
		requireRejection(t, f.colleague, apitest.NewCreation(f.missionID, mission.TypeRepair, nil), problem.ValidationFailed)
	})

	runCase(t, server, "lets a dispatcher assign the mission", func(t *testing.T, f *fixture) {
		created := f.dispatcher.Apply(newRepair(object{"assigneeId": f.colleague.ID})).Missions[0]

		assert.Equal(t, mission.StatusAssigned, created.Status)
		assert.Equal(t, new("Sam Okafor"), created.AssigneeName)
	})

	runCase(t, server, "lets a dispatcher leave the mission unassigned", func(t *testing.T, f *fixture) {
		created := f.dispatcher.Apply(newRepair(object{"assigneeId": nil})).Missions[0]

		assert.Equal(t, mission.StatusAssigned, created.Status)
		assert.Nil(t, created.AssigneeID)
	})

	runCase(t, server, "refuses assignment by a technician", func(t *testing.T, f *fixture) {
		requireRejection(t, f.technician, newRepair(object{"assigneeId": f.colleague.ID}), problem.Forbidden)
	})

	runCase(t, server, "refuses an assignee of another company", func(t *testing.T, f *fixture) {
		outsider := f.server.CreateCompany().CreateTechnician("Jo Bloggs")

		requireRejection(t, f.dispatcher, newRepair(object{"assigneeId": outsider.ID}), problem.ValidationFailed)
	})
}

func TestUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	runCase(t, server, "loses only the fields that have a higher version", func(t *testing.T, f *fixture) {
		f.dispatcher.Apply(apitest.NewUpdate(f.missionID, 5, object{"member": object{"phone": "0113 496 0000"}}))

		pushed := f.technician.Apply(apitest.NewUpdate(f.missionID, 2, object{"member": object{"phone": "1", "name": "Amy Hart"}}))

		assert.Equal(t, []string{"member.phone"}, pushed.Results[0].SupersededFields)
		assert.Equal(t, mission.Member{Name: "Amy Hart", Phone: "0113 496 0000", Email: apitest.MemberEmail}, f.getMission().Member)
		assert.Equal(t, 6, f.getMission().Version)
	})

	runCase(t, server, "keeps the server's value on a tie", func(t *testing.T, f *fixture) {
		f.dispatcher.Apply(apitest.NewUpdate(f.missionID, 2, object{"notes": "first"}))

		f.technician.Apply(apitest.NewUpdate(f.missionID, 2, object{"notes": "second"}))

		assert.Equal(t, "first", f.getMission().Notes)
	})

	runCase(t, server, "replaces an address together with its coordinates", func(t *testing.T, f *fixture) {
		f.technician.Apply(apitest.NewUpdate(f.missionID, 2, object{"pickup": object{"address": "2 Park Row"}}))

		assert.Equal(t, mission.Pickup{Address: "2 Park Row"}, f.getMission().Pickup)
	})

	runCase(t, server, "treats null as a write", func(t *testing.T, f *fixture) {
		f.technician.Apply(
			apitest.NewUpdate(f.missionID, 2, object{"typeData": object{"fuelLevel": 3}, "vehicle": object{"vin": "WF0"}}),
			apitest.NewUpdate(f.missionID, 4, object{"typeData": object{"fuelLevel": nil}, "vehicle": object{"vin": nil}}),
			apitest.NewUpdate(f.missionID, 3, object{"typeData": object{"fuelLevel": 5}}),
		)

		assert.Nil(t, f.getMission().TypeData["fuelLevel"])
		assert.Nil(t, f.getMission().Vehicle.VIN)
	})

	runCase(t, server, "names the field that cannot be written", func(t *testing.T, f *fixture) {
		for expected, patch := range map[string]object{
			"status":                 {"status": "finished"},
			"assigneeId":             {"assigneeId": f.colleague.ID},
			"typeData.diagnosis":     {"typeData": object{"diagnosis": "not a tow's field"}},
			"typeData.fuelLevel":     {"typeData": object{"fuelLevel": 9}},
			"destination.garageName": {"destination": nil},
		} {
			update := apitest.NewUpdate(f.missionID, 2, patch)

			assert.Equal(t, []string{expected}, requireRejection(t, f.technician, update, problem.ValidationFailed))
		}
	})

	runCase(t, server, "writes nothing when one field is invalid", func(t *testing.T, f *fixture) {
		expected := f.getMission()
		patch := object{"notes": "valid", "typeData": object{"fuelLevel": 3}, "vehicle": object{"plate": " "}}

		requireRejection(t, f.technician, apitest.NewUpdate(f.missionID, 2, patch), problem.ValidationFailed)

		assert.Equal(t, expected, f.getMission())
	})

	runCase(t, server, "limits how far the version can jump", func(t *testing.T, f *fixture) {
		requireRejection(t, f.technician, apitest.NewUpdate(f.missionID, 100_002, object{"notes": "a"}), problem.ValidationFailed)
		f.technician.Apply(apitest.NewUpdate(f.missionID, 100_001, object{"notes": "a"}))
	})

	runCase(t, server, "refuses step data from a dispatcher", func(t *testing.T, f *fixture) {
		requireRejection(t, f.dispatcher, apitest.NewUpdate(f.missionID, 2, object{"typeData": object{"fuelLevel": 3}}), problem.Forbidden)
	})

	runCase(t, server, "leaves a finished mission untouched", func(t *testing.T, f *fixture) {
		expected := f.technician.MoveTo(f.missionID, mission.StatusFinished)

		for _, user := range []*apitest.User{f.technician, f.dispatcher} {
			requireRejection(t, user, apitest.NewUpdate(f.missionID, 99, object{"notes": "late"}), problem.MissionClosed)
		}

		assert.Equal(t, expected, f.getMission())
	})
}
