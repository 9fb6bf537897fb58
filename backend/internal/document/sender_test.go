package document_test

import (
	"net/http"
	"net/url"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/document"
	"layby/internal/mission"
	"layby/internal/problem"
)

const sendLimit = 120

var pdf = apitest.CreatePDF("first")

type fixture struct {
	*apitest.Server
	tenant     *apitest.Company
	technician *apitest.User
	// pickup is the document of a mission that is on site, before any upload.
	pickup mission.Document
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()
	f := fixture{Server: server, tenant: tenant, technician: tenant.CreateTechnician("Alex Morgan")}
	f.pickup = f.createPickup()
	return f
}

func (f fixture) createPickup() mission.Document {
	return f.technician.MoveTo(f.technician.CreateMission(mission.TypeTow), mission.StatusOnSite).Documents[0]
}

func createSend(target mission.Document, recipients ...string) url.Values {
	return url.Values{
		"missionId": {target.MissionID.String()}, "documentId": {target.ID.String()},
		"kind": {string(target.Kind)}, "sendId": {uuid.NewString()}, "recipients": recipients,
	}
}

func (f fixture) post(values url.Values, file []byte) *apitest.Response {
	return f.technician.Upload("/documents", values, file)
}

func (f fixture) send(target mission.Document, file []byte, recipients ...string) mission.Document {
	return apitest.Decode[mission.Document](f.post(createSend(target, recipients...), file))
}

func (f fixture) reload(target mission.Document) *mission.Document {
	return f.tenant.GetMission(target.MissionID).FindDocument(target.ID)
}

func (f fixture) reassign() *apitest.User {
	successor := f.tenant.CreateTechnician("Sam Okafor")
	f.tenant.UpdateMission(f.pickup.MissionID, func(change *mission.Change) { change.Mission.SetAssignee(successor.User) })
	return successor
}

// useQuota records sendCount sends, of which the first is real.
func (f fixture) useQuota(sendCount int) url.Values {
	values := createSend(f.pickup)
	f.post(values, pdf).RequireStatus(http.StatusOK)
	f.Execute(`
		INSERT INTO document_sends (company_id, id, mission_id, document_id, user_id, file_key, remaining_quota, created_at)
		SELECT company_id, gen_random_uuid(), mission_id, document_id, user_id, file_key, 0, created_at
		FROM document_sends, generate_series(2, $1::integer)`, sendCount)
	return values
}

func TestSendMailsEachRecipientSeparately(t *testing.T) {
	f := newFixture(t)
	reference := f.tenant.GetMission(f.pickup.MissionID).Reference

	queued := f.send(f.pickup, pdf, apitest.MemberEmail, apitest.GarageEmail)
	f.RunDueJobs()

	assert.Equal(t, mission.SendQueued, queued.SendState)
	for _, recipient := range []string{apitest.PlatformEmail, apitest.MemberEmail, apitest.GarageEmail} {
		messages := f.Inbox.GetMessagesTo(recipient)
		require.Len(t, messages, 1)
		assert.Equal(t, "<"+recipient+">", messages[0].Header.Get("To"))
		assert.Equal(t, map[string][]byte{"Pickup-record-" + reference + ".pdf": pdf}, messages[0].Attachments)
	}
	assert.Equal(t, mission.SendSent, f.reload(f.pickup).SendState)
	assert.Equal(t, new(f.Clock.Now()), f.reload(f.pickup).SentAt)
}

func TestSendNormalizesRecipients(t *testing.T) {
	f := newFixture(t)

	actual := f.send(f.pickup, pdf, " Amelia.Hart@Example.com ", apitest.MemberEmail, "", strings.ToUpper(apitest.PlatformEmail))

	assert.Equal(t, []string{apitest.PlatformEmail, apitest.MemberEmail}, actual.Recipients)
}

func TestSendNamesInvalidPart(t *testing.T) {
	f := newFixture(t)

	for _, testCase := range []struct {
		name   string
		values []string
	}{
		{"recipients", []string{"amelia"}},
		{"recipients", []string{"a@example.com\r\nBcc: b@example.com"}},
		{"recipients", []string{"a@example.com", "b@example.com", "c@example.com"}},
		{"kind", []string{"invoice"}},
		{"kind", []string{"report"}},
		{"sendId", nil},
	} {
		values := createSend(f.pickup)
		values[testCase.name] = testCase.values
		assert.Equal(t, []string{testCase.name}, f.post(values, pdf).RequireProblem(problem.ValidationFailed))
	}

	assert.Nil(t, f.reload(f.pickup).RemoteKey)
}

func TestSendRejectsFileThatIsNoPDF(t *testing.T) {
	f := newFixture(t)

	f.post(createSend(f.pickup), apitest.CreateJPEG(100)).RequireProblem(problem.UnsupportedFileType)
}

func TestSendEnforcesSizeLimit(t *testing.T) {
	f := newFixture(t)
	file := make([]byte, document.MaxBytes+1)
	copy(file, pdf)

	f.post(createSend(f.pickup), file).RequireProblem(problem.PayloadTooLarge)
	f.post(createSend(f.pickup), file[:document.MaxBytes]).RequireStatus(http.StatusOK)
}

func TestConcurrentReplaysSendOneEmail(t *testing.T) {
	f := newFixture(t)
	values := createSend(f.pickup, apitest.MemberEmail)

	var requests sync.WaitGroup
	for range 6 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, f.post(values, pdf).Status) })
	}
	requests.Wait()
	f.RunDueJobs()

	assert.Len(t, f.Inbox.GetMessagesTo(apitest.MemberEmail), 1)
}

func TestReplayOfEarlierSendKeepsLatestSend(t *testing.T) {
	f := newFixture(t)
	earlier := createSend(f.pickup, apitest.MemberEmail)
	f.post(earlier, pdf).RequireStatus(http.StatusOK)
	expected := f.send(f.pickup, apitest.CreatePDF("second"), "corrected@example.com")

	actual := apitest.Decode[mission.Document](f.post(earlier, pdf))

	assert.Equal(t, expected, actual)
}

func TestSendIDBelongsToOneMission(t *testing.T) {
	f := newFixture(t)
	values := createSend(f.createPickup())
	values.Set("sendId", f.send(f.pickup, pdf).SendID.String())

	assert.Equal(t, []string{"sendId"}, f.post(values, pdf).RequireProblem(problem.ValidationFailed))
}

func TestResendOfPickupRecordReplacesFileAndCancelsNoEmail(t *testing.T) {
	f := newFixture(t)
	rebuilt := apitest.CreatePDF("with photos")
	first := f.send(f.pickup, pdf, apitest.MemberEmail)

	second := f.send(f.pickup, rebuilt, apitest.GarageEmail)
	f.RunDueJobs()

	assert.Equal(t, rebuilt, f.technician.Get("/files/"+*second.RemoteKey).Body)
	assert.Equal(t, pdf, f.technician.Get("/files/"+*first.RemoteKey).Body)
	assert.Len(t, f.Inbox.GetMessagesTo(apitest.MemberEmail), 1)
	assert.Equal(t, mission.SendSent, f.reload(f.pickup).SendState)
}

func TestResendOfReportSendsStoredFile(t *testing.T) {
	f := newFixture(t)
	report := f.technician.MoveTo(f.pickup.MissionID, mission.StatusFinished).Documents[1]
	expected := f.send(report, pdf).RemoteKey

	actual := f.send(report, apitest.CreatePDF("altered"), "corrected@example.com").RemoteKey

	assert.Equal(t, expected, actual)
}

func TestRefusedAddressFailsAloneAndIsNotRetried(t *testing.T) {
	f := newFixture(t)
	f.Inbox.SetReply(apitest.MemberEmail, "550 no mailbox "+apitest.MemberEmail)
	f.send(f.pickup, pdf, apitest.MemberEmail)

	f.RunDueJobs()
	f.Inbox.SetReply(apitest.MemberEmail, "")
	f.RetryJobs()

	actual := f.reload(f.pickup)
	assert.Equal(t, mission.SendFailed, actual.SendState)
	assert.Equal(t, []mission.Delivery{
		{Recipient: apitest.PlatformEmail, State: mission.SendSent, SentAt: new(f.Clock.Now())},
		{Recipient: apitest.MemberEmail, State: mission.SendFailed, IsRefused: true},
	}, actual.Deliveries)
	assert.NotContains(t, f.GetLogs(), apitest.MemberEmail)
}

func TestTemporaryFailureIsRetriedForThatRecipientOnly(t *testing.T) {
	f := newFixture(t)
	f.Inbox.SetReply(apitest.MemberEmail, "451 try later")
	f.send(f.pickup, pdf, apitest.MemberEmail)
	f.RunDueJobs()
	require.Equal(t, mission.Delivery{Recipient: apitest.MemberEmail, State: mission.SendFailed}, f.reload(f.pickup).Deliveries[1])

	f.Inbox.SetReply(apitest.MemberEmail, "")
	f.RetryJobs()

	assert.Equal(t, mission.SendSent, f.reload(f.pickup).SendState)
	assert.Len(t, f.Inbox.GetMessages(), 2)
}

func TestRepeatedJobSendsNoSecondEmail(t *testing.T) {
	f := newFixture(t)
	f.send(f.pickup, pdf)
	f.Execute(`INSERT INTO jobs (id, kind, payload, run_at) SELECT gen_random_uuid(), kind, payload, run_at FROM jobs`)

	f.RunDueJobs()

	assert.Len(t, f.Inbox.GetMessages(), 1)
}

func TestPDFOfRejectedTransitionIsLateAndGoesToPlatformOnly(t *testing.T) {
	f := newFixture(t)
	f.reassign()
	unknown := mission.Document{ID: uuid.New(), MissionID: f.pickup.MissionID, Kind: mission.DocumentReport}

	actual := f.send(unknown, pdf, apitest.MemberEmail)
	f.RunDueJobs()

	assert.True(t, actual.IsLate)
	assert.Equal(t, unknown.ID, actual.ID)
	messages := f.Inbox.GetMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, apitest.PlatformEmail, messages[0].Recipient)
	assert.Contains(t, messages[0].Subject, "Late: Intervention report")
}

func TestFormerHolderCompletesFirstSend(t *testing.T) {
	f := newFixture(t)
	f.reassign()

	actual := f.send(f.pickup, pdf, apitest.MemberEmail)

	assert.False(t, actual.IsLate)
	assert.Contains(t, actual.Recipients, apitest.MemberEmail)
}

func TestFormerHolderReplacesNoStoredFile(t *testing.T) {
	f := newFixture(t)
	expected := f.send(f.pickup, pdf)
	f.reassign()

	late := f.send(f.pickup, apitest.CreatePDF("second"), apitest.MemberEmail)

	assert.True(t, late.IsLate)
	assert.Equal(t, expected, *f.reload(f.pickup))
}

func TestSendNeedsAccessToMission(t *testing.T) {
	f := newFixture(t)

	f.tenant.CreateTechnician("Sam").Upload("/documents", createSend(f.pickup), pdf).RequireProblem(problem.NotFound)
	f.CreateCompany().CreateUser("Ada", company.RoleAdmin).Upload("/documents", createSend(f.pickup), pdf).RequireProblem(problem.NotFound)
	f.tenant.CreateUser("Dana", company.RoleDispatcher).Upload("/documents", createSend(f.pickup), pdf).RequireStatus(http.StatusOK)
}

func TestSendLimitLiftsAfterRetryAfter(t *testing.T) {
	f := newFixture(t)
	f.useQuota(sendLimit)
	f.Clock.Advance(20 * time.Minute)

	refused := f.post(createSend(f.pickup), pdf)

	refused.RequireProblem(problem.RateLimited)
	assert.Equal(t, "2400", refused.Header.Get("Retry-After"))
	f.Clock.Advance(2400 * time.Second)
	f.post(createSend(f.pickup), pdf).RequireStatus(http.StatusOK)
}

func TestReplayUsesNoQuota(t *testing.T) {
	f := newFixture(t)

	f.post(f.useQuota(sendLimit), pdf).RequireStatus(http.StatusOK)
}

func TestSendLimitHoldsUnderConcurrency(t *testing.T) {
	f := newFixture(t)
	f.useQuota(sendLimit - 1)
	sends := make([]url.Values, 5)
	for index := range sends {
		sends[index] = createSend(f.createPickup())
	}

	var refusedCount atomic.Int64
	var requests sync.WaitGroup
	for _, values := range sends {
		requests.Go(func() {
			if f.post(values, pdf).Status == http.StatusTooManyRequests {
				refusedCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, len(sends)-1, refusedCount.Load())
}

func TestDocumentFileIsNoOrphan(t *testing.T) {
	f := newFixture(t)
	replaced := f.send(f.pickup, pdf)
	f.send(f.pickup, apitest.CreatePDF("second"))
	f.Clock.Advance(48 * time.Hour)

	require.NoError(t, f.API.Files.DeleteOrphans(t.Context()))

	assert.Equal(t, pdf, f.technician.Get("/files/"+*replaced.RemoteKey).Body)
}
