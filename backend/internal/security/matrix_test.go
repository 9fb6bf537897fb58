package security_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/api"
	"layby/internal/apitest"
	"layby/internal/problem"
)

// allowed is the outcome of a request that has no refusal code.
const allowed problem.Code = "allowed"

// denials are the outcomes after which nothing may have changed.
var denials = []problem.Code{problem.Unauthenticated, problem.Forbidden, problem.ModuleDisabled, problem.NotFound}

// outcomes lists who gets which answer. An actor that is not listed is unauthenticated.
type outcomes map[problem.Code][]actor

func (o outcomes) getExpected(caller actor) problem.Code {
	for code, actors := range o {
		if slices.Contains(actors, caller) {
			return code
		}
	}
	return problem.Unauthenticated
}

// rule is one row of the authorisation matrix.
type rule struct {
	// prepare adds what send needs to the fixture. It may be nil.
	prepare  func(*fixture)
	send     func(f *fixture, caller actor) *apitest.Response
	expected outcomes
}

func (r rule) newFixture(t *testing.T, server *apitest.Server) *fixture {
	t.Helper()
	f := newFixture(t, server)
	if r.prepare != nil {
		r.prepare(f)
	}
	return f
}

// getOutcome returns the code of a problem document, or of the first result of a push.
func getOutcome(response *apitest.Response) problem.Code {
	var body struct {
		Code    problem.Code
		Results []struct{ Code problem.Code }
	}
	_ = json.Unmarshal(response.Body, &body) // A file or an empty body has no code.
	switch {
	case response.Status == http.StatusNotFound && body.Code == "": // The page of a link that does not work.
		return problem.NotFound
	case response.Status >= http.StatusBadRequest:
		return body.Code
	case len(body.Results) > 0 && body.Results[0].Code != "":
		return body.Results[0].Code
	}
	return allowed
}

func excludeActors(actors []actor, excluded ...actor) []actor {
	return slices.DeleteFunc(slices.Clone(actors), func(name actor) bool { return slices.Contains(excluded, name) })
}

// checkRules sends each request as every actor. Besides the outcome, it checks that a denied or
// foreign caller changes nothing in the company and that no answer discloses what its caller may not see.
func checkRules(t *testing.T, rules map[string]rule) {
	t.Helper()
	server := newServer(t)
	for name, current := range rules {
		t.Run(name, func(t *testing.T) {
			f := current.newFixture(t, server)
			before := f.dumpCompany()
			for _, caller := range allActors {
				response := current.send(f, caller)

				expected, after := current.expected.getExpected(caller), f.dumpCompany()
				assert.Equal(t, expected, getOutcome(response), "%s: %s", caller, response.Body)
				if slices.Contains(denials, expected) || slices.Contains(outsiders, caller) {
					assert.Equal(t, before, after, "%s changed the company's data", caller)
				}
				assertNoDisclosure(t, f, caller, string(response.Body))
				if !slices.Equal(before, after) {
					f = current.newFixture(t, server)
					before = f.dumpCompany()
				}
			}
		})
	}
}

func assertNoDisclosure(t *testing.T, f *fixture, caller actor, body string) {
	t.Helper()
	if !slices.Contains(missionReaders, caller) {
		assert.NotContains(t, body, f.mission.Reference, "%s read the mission", caller)
		assert.NotContains(t, body, privateMemberName, "%s read the member", caller)
	}
	if slices.Contains(outsiders, caller) {
		assert.NotContains(t, body, f.tenant.ID.String(), "%s read the company", caller)
		assert.NotContains(t, body, f.users[assignee].ID.String(), "%s read a user", caller)
	}
}

func TestEveryRouteOfTheContractHasARule(t *testing.T) {
	var expected []string
	for _, item := range api.GetContract().Paths.Map() {
		for _, operation := range item.Operations() {
			expected = append(expected, operation.OperationID)
		}
	}

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(routeRules)))
}

func TestEverySyncOperationOfTheContractHasARule(t *testing.T) {
	description := api.GetContract().Components.Schemas["SyncOp"].Value.Description
	rows := regexp.MustCompile("(?m)^\\| `(\\w+)` \\| (.+?) \\|").FindAllStringSubmatch(description, -1)
	require.NotEmpty(t, rows)

	for _, row := range rows[1:] { // The first row is the table's header.
		for op := range strings.SplitSeq(strings.ReplaceAll(row[2], "`", ""), ", ") {
			assert.Contains(t, syncRules, row[1]+" "+op)
		}
	}
}

func TestRouteAuthorization(t *testing.T) {
	t.Parallel()
	checkRules(t, routeRules)
}

func TestSyncOperationAuthorization(t *testing.T) {
	t.Parallel()
	checkRules(t, syncRules)
}

func TestFileAuthorization(t *testing.T) {
	t.Parallel()
	checkRules(t, fileRules)
}
