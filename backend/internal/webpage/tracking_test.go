package webpage_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
	"layby/internal/config"
	"layby/internal/mission"
)

// fixture is an accepted tow, on a server whose OSRM answers every route with 65 minutes.
type fixture struct {
	*apitest.Server
	technician *apitest.User
	browser    *apitest.Client
	missionID  uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	osrm := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `{"code":"Ok","routes":[{"distance":81204,"duration":3900}]}`)
	}))
	t.Cleanup(osrm.Close)
	server := apitest.New(t, func(settings *config.Config) { settings.OSRMURL = osrm.URL })
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	server.Execute(`UPDATE users SET last_lat = 53.912, last_lng = -1.69, last_located_at = $1`, server.Clock.Now())
	return fixture{Server: server, technician: technician, browser: server.NewClient(""), missionID: technician.CreateMission(mission.TypeTow)}
}

func (f fixture) readPage() string {
	return string(f.browser.Get(f.technician.ShareTrackingLink(f.missionID)).RequireStatus(http.StatusOK).Body)
}

func (f fixture) sendPickupRecord(recipients ...string) {
	f.sendDocument(f.technician.MoveTo(f.missionID, mission.StatusOnSite).Documents[0], recipients...)
}

func (f fixture) sendDocument(document mission.Document, recipients ...string) {
	f.technician.Upload("/documents", url.Values{
		"missionId": {f.missionID.String()}, "documentId": {document.ID.String()},
		"kind": {string(document.Kind)}, "sendId": {uuid.NewString()}, "recipients": recipients,
	}, apitest.CreatePDF(string(document.Kind))).RequireStatus(http.StatusOK)
}

func TestPageShowsCompanyFirstNameArrivalAndGarage(t *testing.T) {
	f := newFixture(t)
	f.technician.MoveTo(f.missionID, mission.StatusEnRoute)

	actual := f.readPage()

	for _, expected := range []string{"Northway Recovery", "Alex is on the way", "1 h 5 min", "Armley Motors"} {
		assert.Contains(t, actual, expected)
	}
}

func TestPageShowsNothingElseOfTheMission(t *testing.T) {
	f := newFixture(t)
	reference := f.technician.MoveTo(f.missionID, mission.StatusEnRoute).Reference

	actual := f.readPage()

	for _, hidden := range []string{"Morgan", "Amelia", "07700", "@example.com", "KX21", "Kirkstall", "53.912", reference, f.missionID.String()} {
		assert.NotContains(t, actual, hidden)
	}
}

func TestPageHasNoArrivalTimeUnlessEnRoute(t *testing.T) {
	assert.NotContains(t, newFixture(t).readPage(), "Arrives in")
}

func TestPageHasNoArrivalTimeFromStalePosition(t *testing.T) {
	f := newFixture(t)
	f.technician.MoveTo(f.missionID, mission.StatusEnRoute)

	f.Clock.Advance(11 * time.Minute)

	assert.NotContains(t, f.readPage(), "Arrives in")
}

func TestPageHidesPendingTransfer(t *testing.T) {
	f := newFixture(t)
	f.technician.MoveTo(f.missionID, mission.StatusEnRoute)
	expected := f.readPage()

	f.technician.OfferMission(f.missionID, f.technician.Company.CreateTechnician("Sam Okafor"))

	assert.Equal(t, expected, f.readPage())
}

func TestPageEscapesGarageName(t *testing.T) {
	f := newFixture(t)

	f.technician.Apply(apitest.NewUpdate(f.missionID, 9, apitest.Object{"destination": apitest.Object{"garageName": "<i>A & B</i>"}}))

	assert.Contains(t, f.readPage(), "&lt;i&gt;A &amp; B&lt;/i&gt;")
}

func TestPickupEmailLinksToPageWithItsPDF(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord(apitest.MemberEmail)

	path := f.ReceiveLink(apitest.MemberEmail)

	assert.Contains(t, string(f.browser.Get(path).Body), `href="`+path+`/documents/pickup"`)
	assert.Equal(t, apitest.CreatePDF("pickup"), f.browser.Get(path+"/documents/pickup").Body)
}

func TestPlatformEmailHasNoLink(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord(apitest.MemberEmail)

	f.RunDueJobs()

	assert.NotContains(t, f.Inbox.GetMessagesTo(apitest.PlatformEmail)[0].Text, "/track/")
}

func TestCorrectedMemberAddressEndsEmailedLink(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord("mistyped@example.com")
	path := f.ReceiveLink("mistyped@example.com")

	f.sendPickupRecord(apitest.MemberEmail)

	f.browser.Get(path).RequireStatus(http.StatusNotFound)
}

func TestEmailedLinkOpensReportOnlyForItsRecipient(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord("mistyped@example.com", apitest.MemberEmail)
	mistypedPath, memberPath := f.ReceiveLink("mistyped@example.com"), f.ReceiveLink(apitest.MemberEmail)

	f.sendDocument(f.technician.MoveTo(f.missionID, mission.StatusFinished).Documents[1], apitest.MemberEmail)

	f.browser.Get(memberPath + "/documents/report").RequireStatus(http.StatusOK)
	f.browser.Get(mistypedPath + "/documents/report").RequireStatus(http.StatusNotFound)
}

func TestLateDocumentIsWithheld(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord()
	f.technician.Company.UpdateMission(f.missionID, func(change *mission.Change) { change.Mission.Documents[0].IsLate = true })

	f.browser.Get(f.technician.ShareTrackingLink(f.missionID) + "/documents/pickup").RequireStatus(http.StatusNotFound)
}
