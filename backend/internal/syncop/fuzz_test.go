package syncop_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/syncop"
)

// FuzzPush checks that any payload is applied or rejected, never deferred, and that the mission
// still matches the contract afterwards.
func FuzzPush(f *testing.F) {
	seedID := uuid.MustParse("11111111-1111-4111-8111-111111111111")
	for _, operation := range []syncop.Operation{
		apitest.NewCreation(seedID, mission.TypeTow, nil),
		apitest.NewUpdate(seedID, 2, object{"notes": "a", "destination": object{"garageName": "b"}, "typeData": object{"fuelLevel": 3}}),
		apitest.NewTransition(seedID, mission.StatusEnRoute, mission.StatusOnSite, 1),
		apitest.NewMediaCreation(seedID, seedID, mission.MediaSignature, mission.CategoryMission),
		apitest.NewOperation("media", "update", seedID, object{"missionId": seedID, "annotations": []any{}}),
		apitest.NewOperation("media", "delete", seedID, object{"missionId": seedID}),
		apitest.NewOperation("user", "update", seedID, object{"availability": "off"}),
		apitest.NewProblemReport(seedID),
		apitest.NewDropOff(seedID),
		apitest.NewDropOffResend(seedID, apitest.GarageEmail),
	} {
		payload, err := json.Marshal(operation.Payload)
		require.NoError(f, err)
		f.Add(operation.Entity.(string), operation.Op.(string), string(payload), int64(2))
	}
	server := apitest.New(f)

	f.Fuzz(func(t *testing.T, entity, op, payload string, version int64) {
		var decoded any
		if json.Unmarshal([]byte(payload), &decoded) != nil {
			return
		}
		technician := server.ForTest(t).CreateCompany().CreateTechnician("Alex Morgan")
		entityID := seedID
		switch {
		case entity == "user":
			entityID = technician.ID
		case entity != "mission" || op != "create":
			technician.Apply(
				apitest.NewCreation(seedID, mission.TypeTow, nil),
				apitest.NewTransition(seedID, mission.StatusAccepted, mission.StatusEnRoute, 1))
		}
		envelope, err := json.Marshal(object{"id": uuid.New(), "entity": entity, "entityId": entityID, "op": op, "version": version})
		require.NoError(t, err)
		body := `{"ops": [{"payload": ` + payload + `,` + string(envelope[1:]) + `]}`

		pushed := apitest.Decode[syncop.PushResult](technician.Send(http.MethodPost, "/sync", nil, strings.NewReader(body)))

		require.NotEqual(t, syncop.Retry, pushed.Results[0].Outcome)
		technician.Get("/missions").RequireStatus(http.StatusOK)
	})
}
