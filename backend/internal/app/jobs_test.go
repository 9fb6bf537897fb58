package app_test

import (
	"net"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/cardterminal/terminaltest"
	"layby/internal/company"
	"layby/internal/config"
	"layby/internal/mission"
)

func startCardAttempt(technician *apitest.User, server *apitest.Server) {
	missionID := technician.CreateMission(mission.TypeRepair)
	payment := mission.PaymentInput{
		ID: uuid.New(), MissionID: missionID, AmountMinor: 4550, Currency: "GBP", Method: mission.MethodCard, Reason: "Battery",
		MemberSignatureID: technician.AddMedia(missionID, mission.MediaSignature, mission.CategoryPayment),
		State:             mission.PaymentValidated, CreatedAt: server.Clock.Now(),
	}
	technician.Post("/payments", apitest.Object{"operationId": uuid.New(), "payment": payment}).RequireStatus(http.StatusOK)
	attemptsPath := "/missions/" + missionID.String() + "/payments/" + payment.ID.String() + "/card-attempts"
	technician.Post(attemptsPath, apitest.Object{"id": uuid.New()}).RequireStatus(http.StatusNoContent)
}

func TestInstanceWaitsOnManyTerminalsAtOnce(t *testing.T) {
	t.Parallel()
	const attemptCount = 100
	terminal := terminaltest.New(t)
	terminal.SetBehavior(terminaltest.Behavior{IsPending: true})
	server := apitest.New(t, func(settings *config.Config) {
		settings.CardTerminalURL, settings.CardTerminalAPIKey = terminal.URL, terminaltest.APIKey
	})
	tenant := server.CreateCompany()
	for range attemptCount {
		technician := tenant.CreateTechnician("Alex Morgan")
		require.NoError(t, company.SetCardTerminal(t.Context(), server.Pool, technician.ID, technician.ID.String()))
		startCardAttempt(technician, server)
	}

	server.Start()

	assert.Eventually(t, func() bool { return len(terminal.ListRequests()) == attemptCount }, apitest.WaitTimeout, apitest.PollInterval)
	terminal.Complete("")
}

func sendPickupRecords(technician *apitest.User, sendCount int) {
	onSite := technician.MoveTo(technician.CreateMission(mission.TypeTow), mission.StatusOnSite)
	for range sendCount {
		technician.Upload("/documents", url.Values{
			"missionId": {onSite.ID.String()}, "documentId": {onSite.Documents[0].ID.String()},
			"kind": {"pickup"}, "sendId": {uuid.NewString()}, "recipients": {apitest.MemberEmail},
		}, apitest.CreatePDF("pickup")).RequireStatus(http.StatusOK)
	}
}

func TestDocumentBacklogDoesNotDelayPasswordReset(t *testing.T) {
	t.Parallel()
	// The listener never accepts, so each connection waits for the SMTP greeting until it closes.
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	server := apitest.New(t, func(settings *config.Config) { settings.SMTPURL = "smtp://" + listener.Addr().String() + "?tls=none" })
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	sendPickupRecords(technician, 20)
	server.NewClient("").Post("/auth/password-reset", apitest.Object{"email": technician.Email}).RequireStatus(http.StatusNoContent)

	server.Start()

	assert.Eventually(t, func() bool {
		var hasCode bool
		err := server.Pool.QueryRow(t.Context(), `SELECT EXISTS (SELECT FROM password_resets)`).Scan(&hasCode)
		return err == nil && hasCode
	}, apitest.WaitTimeout, apitest.PollInterval)
}
