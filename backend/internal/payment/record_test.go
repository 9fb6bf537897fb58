package payment_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

func TestRecordStoresSignedPayment(t *testing.T) {
	f := newFixture(t)

	input := f.createPayment(mission.MethodCash)

	expected := &mission.Payment{PaymentInput: input, CurrencyDigits: 2, CreatedBy: f.technician.ID, CreatedByName: "Alex Morgan"}
	assert.Equal(t, expected, f.getPayment(input))
}

func TestRecordIgnoresReplay(t *testing.T) {
	f := newFixture(t)
	input, operationID := f.signPayment(mission.MethodCash), uuid.New()
	expected := f.postPayment(operationID, input)

	assert.Equal(t, expected, f.postPayment(operationID, input))
	assert.Equal(t, syncop.Applied, f.record(input).Outcome)
	assert.Len(t, f.GetMission(f.missionID).Payments, 1)
}

func TestRecordNeedsUnusedPaymentSignature(t *testing.T) {
	f := newFixture(t)
	for name, signatureID := range map[string]uuid.UUID{
		"absent":            uuid.New(),
		"mission signature": f.technician.AddMedia(f.missionID, mission.MediaSignature, mission.CategoryMission),
		"another payment's": f.createPayment(mission.MethodCash).MemberSignatureID,
	} {
		input := f.signPayment(mission.MethodCash)
		input.MemberSignatureID = signatureID

		assert.Equal(t, problem.SignatureMissing, f.record(input).Code, name)
	}
}

func TestRecordEnforcesAmountLimits(t *testing.T) {
	f := newFixture(t)
	for amountMinor, expectedFields := range map[int64][]string{-1: {"amountMinor"}, 0: {"amountMinor"}, 1: {}, 1_000_000: {}, 1_000_001: {"amountMinor"}} {
		input := f.signPayment(mission.MethodCash)
		input.AmountMinor = amountMinor

		assert.Equal(t, expectedFields, apitest.ListFields(f.record(input).Errors), "amountMinor %d", amountMinor)
	}
}

func TestRecordRefusesCapturedStateFromPhone(t *testing.T) {
	f := newFixture(t)
	input := f.signPayment(mission.MethodCard)
	input.State = mission.PaymentCaptured

	assert.Equal(t, []string{"state"}, apitest.ListFields(f.record(input).Errors))
}

func TestRecordRefusesChangedAmount(t *testing.T) {
	f := newFixture(t)
	input := f.createPayment(mission.MethodCash)
	input.AmountMinor++

	assert.Equal(t, problem.PaymentReadOnly, f.record(input).Code)
}

func TestRecordKeepsPaymentAsLateAfterModuleIsSwitchedOff(t *testing.T) {
	f := newFixture(t)
	f.server.Execute(`UPDATE users SET module_overrides = '{"payments": false}'`)

	assert.True(t, f.getPayment(f.createPayment(mission.MethodCash)).IsLate)
}

func TestRecordKeepsPaymentAsLateAfterCancellation(t *testing.T) {
	f := newFixture(t)
	f.UpdateMission(f.missionID, func(change *mission.Change) { change.Move(mission.StatusCancelled, change.NewEvent(nil)) })

	assert.True(t, f.getPayment(f.createPayment(mission.MethodCash)).IsLate)
}

func TestVoidIsFinal(t *testing.T) {
	f := newFixture(t)
	input := f.createPayment(mission.MethodCash)

	f.void(input)
	f.record(input)

	assert.Equal(t, mission.PaymentVoided, f.getPayment(input).State)
}

func TestVoidNeedsReason(t *testing.T) {
	f := newFixture(t)
	input := f.createPayment(mission.MethodCash)
	input.State, input.VoidReason = mission.PaymentVoided, new("  ")

	assert.Equal(t, []string{"voidReason"}, apitest.ListFields(f.record(input).Errors))
}

func TestVoidIsRefusedAfterFinish(t *testing.T) {
	f := newFixture(t)
	input := f.createPayment(mission.MethodCash)
	f.technician.MoveTo(f.missionID, mission.StatusFinished)

	assert.Equal(t, problem.MissionClosed, f.void(input).Code)
}

func TestSignatureOfPaymentCannotBeDeleted(t *testing.T) {
	f := newFixture(t)
	signatureID := f.createPayment(mission.MethodCash).MemberSignatureID

	pushed := f.technician.Push(apitest.NewOperation("media", "delete", signatureID, apitest.Object{"missionId": f.missionID}))

	assert.Equal(t, problem.PaymentReadOnly, pushed.Results[0].Code)
}
