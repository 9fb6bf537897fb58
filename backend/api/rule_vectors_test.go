package api_test

import (
	"encoding/json"
	"errors"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/api"
	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/payment"
	"layby/internal/problem"
	"layby/internal/text"
)

// readVectors returns one section of the file that the app's tests also run.
func readVectors[T any](t *testing.T, section string) T {
	t.Helper()
	content, err := os.ReadFile("rule-vectors.json")
	require.NoError(t, err)
	var sections map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(content, &sections))
	var vectors T
	require.NoError(t, json.Unmarshal(sections[section], &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}

func TestAssigneeTransitions(t *testing.T) {
	for missionType, table := range readVectors[map[mission.Type]map[mission.Status][]mission.Status](t, "assigneeTransitions") {
		for fromStatus, expected := range table {
			var actual []mission.Status
			for toStatus := range table {
				if missionType.CanAssigneeMove(fromStatus, toStatus) {
					actual = append(actual, toStatus)
				}
			}
			assert.ElementsMatch(t, expected, actual, "%s from %s", missionType, fromStatus)
		}
	}
}

func TestRequiredFields(t *testing.T) {
	for _, vector := range readVectors[[]struct {
		Name           string
		Input          mission.Input
		ExpectedFields []string
	}](t, "requiredFields") {
		vector.Input.Reference = "LB-0000-0000"

		actual := []string{}
		if refusal, ok := errors.AsType[*problem.Error](new(mission.Change).Create(vector.Input, mission.Origin{})); ok {
			actual = apitest.ListFields(refusal.Fields)
		}

		assert.Equal(t, vector.ExpectedFields, actual, vector.Name)
	}
}

func TestFinishRequirements(t *testing.T) {
	for _, vector := range readVectors[[]struct {
		Name            string
		Mission         mission.Mission
		ExpectedMissing []string
	}](t, "finishRequirements") {
		assert.Equal(t, vector.ExpectedMissing, append([]string{}, vector.Mission.ListMissingRequirements()...), vector.Name)
	}
}

func TestEffectiveModules(t *testing.T) {
	for _, vector := range readVectors[[]struct {
		Name                     string
		CompanyModules, Expected company.Modules
		Overrides                company.ModuleOverrides
	}](t, "effectiveModules") {
		assert.Equal(t, vector.Expected, vector.CompanyModules.ApplyOverrides(vector.Overrides), vector.Name)
	}
}

func TestEmails(t *testing.T) {
	for _, vector := range readVectors[[]struct {
		Input    string
		Expected *string
	}](t, "emails") {
		var actual *string
		if email, isValid := text.NormalizeEmail(vector.Input); isValid {
			actual = &email
		}
		assert.Equal(t, vector.Expected, actual, "%q", vector.Input)
	}
}

func TestPlates(t *testing.T) {
	for _, vector := range readVectors[[]struct{ Input, Expected string }](t, "plates") {
		assert.Equal(t, vector.Expected, text.NormalizePlate(vector.Input))
	}
}

func TestAmountLimits(t *testing.T) {
	for _, vector := range readVectors[[]struct {
		CurrencyDigits   int
		Minimum, Maximum int64
	}](t, "amountLimits") {
		minimum, maximum := payment.GetAmountLimits(vector.CurrencyDigits)

		assert.Equal(t, []int64{vector.Minimum, vector.Maximum}, []int64{minimum, maximum})
	}
}

func TestLimits(t *testing.T) {
	schemas := api.GetContract().Components.Schemas
	stepFields := schemas["TypeData"].Value.Properties

	actual := map[string]int{
		"lineLength":      int(*schemas["Line"].Value.MaxLength),
		"paragraphLength": int(*schemas["Paragraph"].Value.MaxLength),
		"odometer":        int(*schemas["Odometer"].Value.OneOf[0].Value.Max),
		"fuelLevel":       int(*stepFields["fuelLevel"].Value.OneOf[0].Value.Max),
		"partCount":       int(*stepFields["parts"].Value.MaxItems),
		"partQuantity":    int(*stepFields["parts"].Value.Items.Value.Properties["quantity"].Value.Max),
		"mediaCount":      mission.MaxMediaCount,
		"annotationBytes": mission.MaxAnnotationBytes,
	}

	assert.Equal(t, readVectors[map[string]int](t, "limits"), actual)
}
