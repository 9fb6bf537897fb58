package payment_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/cardterminal/terminaltest"
	"layby/internal/mission"
	"layby/internal/payment"
	"layby/internal/problem"
)

// startWaitingJob runs the capture job until the terminal has the request. stopJob interrupts it, as
// the end of a process does.
func (f *fixture) startWaitingJob() (stopJob func()) {
	ctx, cancel := context.WithCancel(f.t.Context())
	var job sync.WaitGroup
	job.Go(func() { _ = f.server.Jobs.RunDue(ctx) })
	stopJob = func() {
		cancel()
		job.Wait()
	}
	f.t.Cleanup(stopJob)
	require.Eventually(f.t, func() bool { return len(f.terminal.ListRequests()) == 1 }, time.Minute, 5*time.Millisecond)
	return stopJob
}

func (f *fixture) createUnknownAttempt() mission.PaymentInput {
	input := f.sendAttempt(terminaltest.Behavior{IsAnswerLost: true, IsRecordLost: true})
	f.server.Clock.Advance(30 * time.Second)
	f.runJobs()
	return input
}

func (f *fixture) resolve(user *apitest.User, input mission.PaymentInput, isCharged bool) *apitest.Response {
	return user.Post(buildAttemptsPath(input)+"/resolve", apitest.Object{"isCharged": isCharged, "providerRef": "receipt-17"})
}

func (f *fixture) listUnknownAttempts() []payment.UnknownAttempt {
	return apitest.Decode[struct{ Attempts []payment.UnknownAttempt }](f.admin.Get("/card-attempts/unknown")).Attempts
}

func TestApprovalCapturesPayment(t *testing.T) {
	f := newFixture(t)

	captured := f.getPayment(f.sendAttempt(terminaltest.Behavior{}))

	assert.Equal(t, mission.PaymentCaptured, captured.State)
	assert.Equal(t, new(terminaltest.ProviderRef), captured.ProviderRef)
	assert.Equal(t, "T100-1", f.terminal.ListRequests()[0].TerminalID)
}

func TestCapturedPaymentIsReadOnly(t *testing.T) {
	f := newFixture(t)
	input := f.sendAttempt(terminaltest.Behavior{})

	f.postAttempt(input, uuid.New()).RequireProblem(problem.PaymentReadOnly)
	assert.Equal(t, problem.PaymentReadOnly, f.void(input).Code)
}

func TestDeclinedPaymentCanBeRetried(t *testing.T) {
	f := newFixture(t)
	input := f.sendAttempt(terminaltest.Behavior{ErrorCondition: "Refusal"})
	require.Equal(t, mission.PaymentFailed, f.getPayment(input).State)
	require.Equal(t, new("Refusal"), f.getPayment(input).CardAttempt.FailureReason)

	f.terminal.SetBehavior(terminaltest.Behavior{})
	f.postAttempt(input, uuid.New()).RequireStatus(http.StatusNoContent)
	f.runJobs()

	assert.Equal(t, mission.PaymentCaptured, f.getPayment(input).State)
}

func TestParallelTapsChargeOnce(t *testing.T) {
	f := newFixture(t)
	input := f.createPayment(mission.MethodCard)

	var taps sync.WaitGroup
	for range 8 {
		taps.Go(func() {
			f.postAttempt(input, uuid.New())
			f.server.RunDueJobs()
		})
	}
	taps.Wait()

	assert.Len(t, f.terminal.ListRequests(), 1)
}

func TestReplayOfEarlierAttemptSendsNothing(t *testing.T) {
	f := newFixture(t)
	input := f.sendAttempt(terminaltest.Behavior{ErrorCondition: "Refusal"})
	firstID := f.getPayment(input).CardAttempt.ID
	f.postAttempt(input, uuid.New())
	f.runJobs()

	f.postAttempt(input, firstID).RequireStatus(http.StatusNoContent)
	f.runJobs()

	assert.Len(t, f.terminal.ListRequests(), 2)
}

func TestUnansweredPaymentIsRecoveredByQuery(t *testing.T) {
	for name, behavior := range map[string]terminaltest.Behavior{"lost answer": {IsAnswerLost: true}, "Reject": {IsRejected: true}} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			input := f.sendAttempt(behavior)

			assert.Equal(t, mission.PaymentCaptured, f.getPayment(input).State)
			assert.Len(t, f.terminal.ListRequests(), 1)
		})
	}
}

func TestRestartDuringPaymentChargesOnce(t *testing.T) {
	f := newFixture(t)
	input := f.startAttempt(terminaltest.Behavior{IsPending: true})
	f.startWaitingJob()()

	f.server = f.server.AddInstance()
	f.runJobs()
	require.Equal(t, mission.AttemptChecking, f.getAttemptState(input))
	f.terminal.Complete("")
	f.runJobs()

	assert.Equal(t, mission.PaymentCaptured, f.getPayment(input).State)
	assert.Len(t, f.terminal.ListRequests(), 1)
}

func TestCrashAfterClaimNeverSends(t *testing.T) {
	f := newFixture(t)
	input := f.startAttempt(terminaltest.Behavior{})
	f.server.Execute(`UPDATE card_attempts SET claimed_at = now()`)

	f.runJobs()

	assert.Equal(t, mission.AttemptChecking, f.getAttemptState(input))
	assert.Empty(t, f.terminal.ListRequests())
}

func TestAttemptIsNotSentAfterLongOutage(t *testing.T) {
	f := newFixture(t)
	input := f.startAttempt(terminaltest.Behavior{})

	f.server.Clock.Advance(2 * time.Minute)
	f.runJobs()

	assert.Equal(t, mission.AttemptCancelled, f.getAttemptState(input))
	assert.Empty(t, f.terminal.ListRequests())
}

func TestUnresolvedAttemptBlocksRetriesVoidsAndNewPayments(t *testing.T) {
	f := newFixture(t)
	input := f.createUnknownAttempt()

	f.postAttempt(input, uuid.New()).RequireProblem(problem.CardAttemptUnresolved)
	assert.Equal(t, problem.CardAttemptUnresolved, f.void(input).Code)
	assert.Equal(t, problem.CardAttemptUnresolved, f.record(f.signPayment(mission.MethodCash)).Code)
}

func TestUnknownAttemptIsResolvedByLateAnswer(t *testing.T) {
	f := newFixture(t)
	input := f.sendAttempt(terminaltest.Behavior{IsAnswerLost: true, IsPending: true})
	f.server.Clock.Advance(5 * time.Minute)
	f.runJobs()
	require.Equal(t, mission.AttemptUnknown, f.getAttemptState(input))

	f.terminal.Complete("")
	f.runJobs()

	assert.Equal(t, mission.PaymentCaptured, f.getPayment(input).State)
}

func TestPartialApprovalGoesToAdministrator(t *testing.T) {
	f := newFixture(t)

	input := f.sendAttempt(terminaltest.Behavior{AuthorizedAmount: "10.00"})

	assert.Equal(t, mission.AttemptUnknown, f.getAttemptState(input))
}

func TestCancelWithdrawsUnsentAttempt(t *testing.T) {
	f := newFixture(t)
	input := f.startAttempt(terminaltest.Behavior{})

	f.technician.Post(buildAttemptsPath(input)+"/cancel", nil).RequireStatus(http.StatusNoContent)
	f.runJobs()

	assert.Equal(t, mission.AttemptCancelled, f.getAttemptState(input))
	assert.Empty(t, f.terminal.ListRequests())
}

func TestCancelAbortsPaymentOnTerminal(t *testing.T) {
	f := newFixture(t)
	input := f.startAttempt(terminaltest.Behavior{IsPending: true})
	f.startWaitingJob()

	f.technician.Post(buildAttemptsPath(input)+"/cancel", nil).RequireStatus(http.StatusNoContent)

	assert.Eventually(t, func() bool { return f.getAttemptState(input) == mission.AttemptCancelled }, time.Minute, 5*time.Millisecond)
}

func TestCancelAfterApprovalLeavesPaymentCaptured(t *testing.T) {
	f := newFixture(t)
	input := f.sendAttempt(terminaltest.Behavior{IsAnswerLost: true, IsPending: true})
	f.terminal.Complete("")

	f.technician.Post(buildAttemptsPath(input)+"/cancel", nil).RequireStatus(http.StatusNoContent)
	f.runJobs()

	assert.Equal(t, mission.PaymentCaptured, f.getPayment(input).State)
}

func TestUnknownAttemptIsListedForAdministrator(t *testing.T) {
	f := newFixture(t)
	input := f.createUnknownAttempt()

	expected := payment.UnknownAttempt{Reference: f.GetMission(f.missionID).Reference, TerminalID: "T100-1", Payment: *f.getPayment(input)}
	assert.Equal(t, []payment.UnknownAttempt{expected}, f.listUnknownAttempts())
}

func TestAdministratorRecordsOutcome(t *testing.T) {
	for isCharged, expected := range map[bool]mission.PaymentState{true: mission.PaymentCaptured, false: mission.PaymentFailed} {
		t.Run(string(expected), func(t *testing.T) {
			f := newFixture(t)
			input := f.createUnknownAttempt()

			f.resolve(f.admin, input, isCharged).RequireStatus(http.StatusNoContent)

			assert.Equal(t, expected, f.getPayment(input).State)
			assert.Empty(t, f.listUnknownAttempts())
		})
	}
}

func TestTechnicianCannotRecordOutcome(t *testing.T) {
	f := newFixture(t)

	f.resolve(f.technician, f.createUnknownAttempt(), false).RequireProblem(problem.Forbidden)
}

func TestAdministratorCannotOverruleRunningAttempt(t *testing.T) {
	f := newFixture(t)
	input := f.sendAttempt(terminaltest.Behavior{IsAnswerLost: true, IsPending: true})

	f.resolve(f.admin, input, false).RequireProblem(problem.CardAttemptUnresolved)
}

func TestAttemptNeedsTerminal(t *testing.T) {
	f := newFixture(t)
	f.server.Execute(`UPDATE users SET card_terminal_id = NULL`)

	f.postAttempt(f.createPayment(mission.MethodCard), uuid.New()).RequireProblem(problem.CardTerminalMissing)
}

func TestAttemptNeedsPaymentsModule(t *testing.T) {
	f := newFixture(t)
	f.server.Execute(`UPDATE users SET module_overrides = '{"payments": false}'`)

	f.postAttempt(f.createPayment(mission.MethodCard), uuid.New()).RequireProblem(problem.ModuleDisabled)
}

func TestAttemptNeedsCardPayment(t *testing.T) {
	f := newFixture(t)

	f.postAttempt(f.createPayment(mission.MethodCash), uuid.New()).RequireProblem(problem.PaymentReadOnly)
}

func TestRestoreRepeatsNoAttempt(t *testing.T) {
	f := newFixture(t)
	neverAttempted := f.createPayment(mission.MethodCard)
	f.createPayment(mission.MethodCash)
	f.startAttempt(terminaltest.Behavior{})

	suspendedCount, err := f.server.API.Cards.SuspendAfterRestore(t.Context())
	require.NoError(t, err)
	f.runJobs()

	assert.Equal(t, 2, suspendedCount)
	assert.Len(t, f.listUnknownAttempts(), 2)
	assert.Empty(t, f.terminal.ListRequests())
	f.postAttempt(neverAttempted, uuid.New()).RequireProblem(problem.CardAttemptUnresolved)
}
