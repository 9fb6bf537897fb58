package security_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/api"
	"layby/internal/apitest"
	"layby/internal/transfer"
)

// serverEventRules says how each event is caused, and what each actor then receives. An actor that
// is not listed receives nothing.
var serverEventRules = map[string]struct {
	prepare  func(*fixture)
	trigger  func(*fixture)
	expected map[actor]string
}{
	"mission:assigned": {
		trigger:  func(f *fixture) { f.tenant.SendMission(f.users[assignee]) },
		expected: map[actor]string{assignee: "mission:assigned", dispatcher: "mission:updated", admin: "mission:updated"},
	},
	"mission:updated": {
		trigger: func(f *fixture) { f.users[assignee].Apply(apitest.NewProblemReport(f.mission.ID)) },
		expected: map[actor]string{
			assignee: "mission:updated", transferTarget: "mission:updated", dispatcher: "mission:updated", admin: "mission:updated",
		},
	},
	"transfer:request": {
		prepare: (*fixture).declineTransfer,
		trigger: func(f *fixture) { f.users[assignee].OfferMission(f.mission.ID, f.users[transferTarget]) },
		expected: map[actor]string{
			assignee: "mission:updated", transferTarget: "transfer:request", dispatcher: "mission:updated", admin: "mission:updated",
		},
	},
	"transfer:expired": {
		trigger: func(f *fixture) {
			f.server.MakeJobsDue(transfer.ExpiryJobKind)
			f.server.RunDueJobs()
		},
		expected: map[actor]string{
			assignee: "transfer:expired", transferTarget: "transfer:expired", dispatcher: "mission:updated", admin: "mission:updated",
		},
	},
}

var clientEventTypes = []string{"location", "mission:event"}

func TestEverySocketEventOfTheContractHasARule(t *testing.T) {
	description := api.GetContract().Paths.Value("/ws").Get.Description
	var expected []string
	for _, match := range regexp.MustCompile("`([a-z:]+)`").FindAllStringSubmatch(description, -1) {
		expected = append(expected, match[1])
	}

	assert.ElementsMatch(t, expected, slices.AppendSeq(slices.Clone(clientEventTypes), maps.Keys(serverEventRules)))
}

func TestServerEventsReachOnlyUsersWhoSeeTheMission(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for eventType, current := range serverEventRules {
		t.Run(eventType, func(t *testing.T) {
			f := rule{prepare: current.prepare}.newFixture(t, server)
			sockets := map[actor]*apitest.Socket{}
			for _, name := range activeUsers {
				sockets[name] = f.clients[name].OpenSocket()
			}

			current.trigger(f)

			actual := map[actor]string{}
			for name, socket := range sockets {
				for _, receivedType := range socket.DrainEventTypes() {
					actual[name] += receivedType
				}
			}
			assert.Equal(t, current.expected, actual)
		})
	}
}

func TestClientEventsChangeOnlyTheSendersPresence(t *testing.T) {
	t.Parallel()
	f := newFixture(t, newServer(t))
	expectedMission := f.tenant.GetMission(f.mission.ID)
	assigneeID := f.users[assignee].ID

	for _, name := range excludeActors(activeUsers, assignee) {
		socket := f.clients[name].OpenSocket()
		for _, eventType := range clientEventTypes {
			socket.Send(eventType, apitest.Object{
				"id": uuid.New(), "missionId": f.mission.ID, "userId": assigneeID, "type": "transition",
				"toStatus": "finished", "lat": 53.8, "lng": -1.55, "at": f.server.Clock.Now(),
			})
		}
		socket.DrainEventTypes()
	}
	require.NoError(t, f.server.API.Presence.Flush(t.Context()))

	for _, name := range activeUsers {
		account, err := f.server.API.Companies.GetAccount(t.Context(), f.users[name].ID)
		require.NoError(t, err)
		assert.Equal(t, name != assignee, account.User.LastLocation != nil, name)
	}
	assert.Equal(t, expectedMission, f.tenant.GetMission(f.mission.ID))
}

func TestLossOfAccessClosesSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	secondInstance := server.AddInstance()
	patchDispatcher := func(patch apitest.Object) func(*fixture) *apitest.Response {
		return func(f *fixture) *apitest.Response {
			return f.clients[admin].SendJSON(http.MethodPatch, "/users/"+f.users[dispatcher].ID.String(), patch)
		}
	}
	testCases := map[string]func(*fixture) *apitest.Response{
		"deactivation":    patchDispatcher(apitest.Object{"isActive": false}),
		"demotion":        patchDispatcher(apitest.Object{"role": "technician"}),
		"module override": patchDispatcher(apitest.Object{"moduleOverrides": apitest.Object{"dispatch": false}}),
		"company module": func(f *fixture) *apitest.Response {
			return f.clients[admin].SendJSON(http.MethodPatch, "/company", apitest.Object{"modules": apitest.Object{"dispatch": false}})
		},
		"password change": func(f *fixture) *apitest.Response { return routeRules["changePassword"].send(f, dispatcher) },
	}
	for name, revokeAccess := range testCases {
		t.Run(name, func(t *testing.T) {
			f := &fixture{t: t, server: server.ForTest(t)}
			f.createActors()
			socket := secondInstance.ForTest(t).NewClient(f.clients[dispatcher].Token).OpenSocket()

			revokeAccess(f).RequireStatus(http.StatusOK)

			socket.RequireClosed(websocket.ClosePolicyViolation)
		})
	}
}
