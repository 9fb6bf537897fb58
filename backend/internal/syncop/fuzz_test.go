package syncop_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/syncop"
)

// boundaryValues are JSON values that byte mutations rarely reach.
var boundaryValues = []string{
	`null`, `true`, `[]`, `{}`, `[null]`, `[{}]`, `""`, `" "`, `"\u0000"`, `"\ud800"`, `"\u2028\ufeff"`,
	`-1`, `-0`, `0.5`, `1.0`, `2147483648`, `9223372036854775808`, `1e21`, `1e308`, `5e-324`,
	`"0000-01-01T00:00:00+05:00"`, `"9999-12-31T23:59:59-05:00"`, `"2027-02-30T00:00:00Z"`, `"2016-12-31T23:59:60Z"`,
	`"2027-01-10T09:00:00+24:00"`, `"00000000-0000-0000-0000-000000000000"`, `"` + strings.Repeat("é", 5001) + `"`,
}

// fuzzScenario is an operation that is applied after its prerequisites.
type fuzzScenario struct {
	prerequisites []syncop.Operation
	operation     syncop.Operation
}

func listFuzzScenarios(technicianID uuid.UUID) []fuzzScenario {
	// The IDs are constant, so that the seeds name the same records in every run.
	missionID, photoID := uuid.MustParse("11111111-1111-4111-8111-111111111111"), uuid.MustParse("22222222-2222-4222-8222-222222222222")
	newMove := func(fromStatus, toStatus mission.Status) syncop.Operation {
		return apitest.NewTransition(missionID, fromStatus, toStatus, 1)
	}
	addObservation := func(operation syncop.Operation) syncop.Operation {
		maps.Copy(operation.Payload.(object), object{"lat": 53.8, "lng": -1.55, "reason": "Road closed"})
		return operation
	}
	enRoute := []syncop.Operation{
		apitest.NewCreation(missionID, mission.TypeTow, nil),
		apitest.NewMediaCreation(missionID, photoID, mission.MediaPhoto, mission.CategoryDropOff),
		newMove(mission.StatusAccepted, mission.StatusEnRoute),
	}
	delivered := slices.Concat(enRoute, []syncop.Operation{
		newMove(mission.StatusEnRoute, mission.StatusOnSite), newMove(mission.StatusOnSite, mission.StatusInProgress),
		newMove(mission.StatusInProgress, mission.StatusLoaded), newMove(mission.StatusLoaded, mission.StatusDelivered),
	})
	signature := apitest.NewMediaCreation(missionID, uuid.New(), mission.MediaSignature, mission.CategoryMission)

	return []fuzzScenario{
		{nil, apitest.NewCreation(missionID, mission.TypeTow, object{"notes": "Gate B", "createdAt": "2027-01-10T09:00:00Z"})},
		{nil, apitest.NewOperation("user", "update", technicianID, object{"availability": "off"})},
		{enRoute, apitest.NewUpdate(missionID, 9, object{
			"notes": "Gate B", "member": object{"email": apitest.MemberEmail}, "vehicle": object{"plate": "LS68 HNB"},
			"destination": object{"garageName": "Calder Motors", "lat": 53.8, "lng": -1.55},
			"typeData":    object{"fuelLevel": 3, "pickupOdometer": 48210, "loadingChecklist": object{"sceneSafe": "done"}},
		})},
		{enRoute, addObservation(newMove(mission.StatusEnRoute, mission.StatusOnSite))},
		{enRoute, addObservation(apitest.NewProblemReport(missionID))},
		{enRoute, signature},
		{enRoute, apitest.NewOperation("media", "update", photoID, object{"missionId": missionID, "annotations": signature.Payload.(object)["annotations"]})},
		{enRoute, apitest.NewOperation("media", "delete", photoID, object{"missionId": missionID})},
		{delivered, addObservation(apitest.NewDropOff(missionID))},
		{slices.Concat(delivered, []syncop.Operation{apitest.NewDropOff(missionID)}), apitest.NewDropOffResend(missionID, apitest.GarageEmail)},
	}
}

// jsonField is an object member or array element at any depth.
type jsonField struct {
	value    any
	setValue func(any)
}

func listJSONFields(parent any) (fields []jsonField) {
	switch parent := parent.(type) {
	case map[string]any:
		for _, name := range slices.Sorted(maps.Keys(parent)) {
			fields = append(fields, jsonField{parent[name], func(value any) { parent[name] = value }})
			fields = append(fields, listJSONFields(parent[name])...)
		}
	case []any:
		for index, element := range parent {
			fields = append(fields, jsonField{element, func(value any) { parent[index] = value }})
			fields = append(fields, listJSONFields(element)...)
		}
	}
	return fields
}

// convertToObject leaves out the operation's ID, because an invalid one fails the whole request.
func convertToObject(t testing.TB, operation syncop.Operation) (converted object) {
	encoded, err := json.Marshal(operation)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &converted))
	delete(converted, "id")
	return converted
}

// selectValue returns a boundary value for half of all indexes. Text that is not JSON becomes a
// string, so that every input reaches the server.
func selectValue(boundaryIndex uint8, text string) any {
	if index := int(boundaryIndex) % (2 * len(boundaryValues)); index < len(boundaryValues) {
		return json.RawMessage(boundaryValues[index])
	}
	if json.Unmarshal([]byte(text), new(any)) == nil {
		return json.RawMessage(text)
	}
	return strings.Trim(text, `"`)
}

// FuzzPush replaces one field of a valid operation. It checks that the operation is applied or
// rejected, never deferred, and that the mission still matches the contract afterwards.
func FuzzPush(f *testing.F) {
	for scenarioIndex, scenario := range listFuzzScenarios(uuid.New()) {
		for fieldIndex, field := range listJSONFields(convertToObject(f, scenario.operation)) {
			encoded, err := json.Marshal(field.value)
			require.NoError(f, err)
			f.Add(uint8(scenarioIndex), uint8(fieldIndex), uint8(len(boundaryValues)), string(encoded))
		}
	}
	server := apitest.New(f)

	f.Fuzz(func(t *testing.T, scenarioIndex, fieldIndex, boundaryIndex uint8, text string) {
		technician := server.ForTest(t).CreateCompany().CreateTechnician("Alex Morgan")
		scenarios := listFuzzScenarios(technician.ID)
		scenario := scenarios[int(scenarioIndex)%len(scenarios)]
		operation := convertToObject(t, scenario.operation)
		fields := listJSONFields(operation)
		fields[int(fieldIndex)%len(fields)].setValue(selectValue(boundaryIndex, text))
		operation["id"] = scenario.operation.ID
		if scenario.prerequisites != nil {
			technician.Apply(scenario.prerequisites...)
		}

		pushed := apitest.Decode[syncop.PushResult](technician.Post("/sync", object{"ops": []object{operation}}))

		require.NotEqual(t, syncop.Retry, pushed.Results[0].Outcome)
		technician.Get("/missions").RequireStatus(http.StatusOK)
	})
}

func TestFuzzScenariosAreAppliedWithoutMutation(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	for index := range listFuzzScenarios(uuid.Nil) {
		technician := server.CreateCompany().CreateTechnician("Alex Morgan")
		scenario := listFuzzScenarios(technician.ID)[index]

		technician.Apply(slices.Concat(scenario.prerequisites, []syncop.Operation{scenario.operation})...)
	}
}
