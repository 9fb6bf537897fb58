package payment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/cardterminal/terminaltest"
	"layby/internal/company"
	"layby/internal/config"
	"layby/internal/mission"
	"layby/internal/syncop"
)

// fixture is a technician with a terminal and an accepted repair.
type fixture struct {
	*apitest.Company
	t          *testing.T
	server     *apitest.Server
	terminal   *terminaltest.Terminal
	technician *apitest.User
	admin      *apitest.User
	missionID  uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	terminal := terminaltest.New(t)
	server := apitest.New(t, func(settings *config.Config) {
		settings.CardTerminalURL, settings.CardTerminalAPIKey = terminal.URL, terminaltest.APIKey
	})
	tenant := server.CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")
	require.NoError(t, company.SetCardTerminal(t.Context(), server.Pool, technician.ID, "T100-1"))
	return &fixture{
		Company: tenant, t: t, server: server, terminal: terminal, technician: technician,
		admin: tenant.CreateUser("Dana Reid", company.RoleAdmin), missionID: technician.CreateMission(mission.TypeRepair),
	}
}

// signPayment stores a member's signature and returns the payment of 45.50 that it validates.
func (f *fixture) signPayment(method mission.PaymentMethod) mission.PaymentInput {
	return mission.PaymentInput{
		ID: uuid.New(), MissionID: f.missionID, AmountMinor: 4550, Currency: "GBP", Method: method, Reason: "Battery",
		MemberSignatureID: f.technician.AddMedia(f.missionID, mission.MediaSignature, mission.CategoryPayment),
		State:             mission.PaymentValidated, CreatedAt: f.server.Clock.Now(),
	}
}

func (f *fixture) postPayment(operationID uuid.UUID, input mission.PaymentInput) syncop.Result {
	body := apitest.Object{"operationId": operationID, "payment": input}
	return apitest.Decode[syncop.PushResult](f.technician.Post("/payments", body)).Results[0]
}

func (f *fixture) record(input mission.PaymentInput) syncop.Result {
	return f.postPayment(uuid.New(), input)
}

func (f *fixture) void(input mission.PaymentInput) syncop.Result {
	input.State, input.VoidReason = mission.PaymentVoided, new("Wrong amount")
	return f.record(input)
}

func (f *fixture) createPayment(method mission.PaymentMethod) mission.PaymentInput {
	input := f.signPayment(method)
	require.Equal(f.t, syncop.Applied, f.record(input).Outcome)
	return input
}

func (f *fixture) getPayment(input mission.PaymentInput) *mission.Payment {
	return f.GetMission(f.missionID).FindPayment(input.ID)
}

func (f *fixture) getAttemptState(input mission.PaymentInput) mission.AttemptState {
	return f.getPayment(input).CardAttempt.State
}

func buildAttemptsPath(input mission.PaymentInput) string {
	return "/missions/" + input.MissionID.String() + "/payments/" + input.ID.String() + "/card-attempts"
}

func (f *fixture) postAttempt(input mission.PaymentInput, attemptID uuid.UUID) *apitest.Response {
	return f.technician.Post(buildAttemptsPath(input), apitest.Object{"id": attemptID})
}

// startAttempt stores a card payment with an attempt that no job has sent yet.
func (f *fixture) startAttempt(behavior terminaltest.Behavior) mission.PaymentInput {
	f.terminal.SetBehavior(behavior)
	input := f.createPayment(mission.MethodCard)
	f.postAttempt(input, uuid.New()).RequireStatus(http.StatusNoContent)
	return input
}

func (f *fixture) sendAttempt(behavior terminaltest.Behavior) mission.PaymentInput {
	input := f.startAttempt(behavior)
	f.runJobs()
	return input
}

// runJobs runs the capture job once, without waiting for its next poll.
func (f *fixture) runJobs() {
	f.server.Execute(`UPDATE jobs SET run_at = now() WHERE kind = 'card.capture'`)
	f.server.RunDueJobs()
}
