package link_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
)

const (
	pickupPath    = "/documents/pickup"
	mistypedEmail = "amelia.hrat@example.com"
)

func (f fixture) sendPickupRecord(recipients ...string) {
	documentID := f.technician.MoveTo(f.missionID, mission.StatusOnSite).Documents[0].ID
	f.technician.Upload("/documents", url.Values{
		"missionId": {f.missionID.String()}, "documentId": {documentID.String()},
		"kind": {"pickup"}, "sendId": {uuid.NewString()}, "recipients": recipients,
	}, apitest.CreatePDF("pickup")).RequireStatus(http.StatusOK)
}

func (f fixture) transferMission() {
	colleague := f.technician.Company.CreateTechnician("Sam Patel")
	colleague.Post(f.technician.OfferMission(f.missionID, colleague)+"/accept", nil).RequireStatus(http.StatusNoContent)
}

func TestCorrectedAddressGetsNoLinkBackFromPlatformOnlySend(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord(mistypedEmail)
	linkPath := f.ReceiveLink(mistypedEmail)
	f.sendPickupRecord(apitest.MemberEmail)

	f.sendPickupRecord()

	f.browser.Get(linkPath).RequireStatus(http.StatusNotFound)
}

func TestDeferredMailToCorrectedAddressHasNoLink(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord(mistypedEmail)
	f.sendPickupRecord(apitest.MemberEmail)

	f.RunDueJobs()

	messages := f.Inbox.GetMessagesTo(mistypedEmail)
	require.Len(t, messages, 1)
	assert.NotContains(t, messages[0].Text, "/track/")
}

func TestAddressCorrectionKeepsSharedLink(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord(mistypedEmail)
	linkPath := f.shareLink()

	f.sendPickupRecord(apitest.MemberEmail)

	f.browser.Get(linkPath + pickupPath).RequireStatus(http.StatusOK)
}

func TestSharedLinkHidesDocumentsOnceItsIssuerLosesAccess(t *testing.T) {
	t.Parallel()
	for name, removeAccess := range map[string]func(fixture){
		"transfer":     fixture.transferMission,
		"deactivation": func(f fixture) { f.Execute(`UPDATE users SET is_active = false WHERE id = $1`, f.technician.ID) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.sendPickupRecord(apitest.MemberEmail)
			linkPath := f.shareLink()

			removeAccess(f)

			f.browser.Get(linkPath + pickupPath).RequireStatus(http.StatusNotFound)
			assert.NotContains(t, string(f.browser.Get(linkPath).RequireStatus(http.StatusOK).Body), pickupPath)
		})
	}
}

func TestMailedLinkKeepsDocumentsAfterTransfer(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord(apitest.MemberEmail)
	linkPath := f.ReceiveLink(apitest.MemberEmail)

	f.transferMission()

	f.browser.Get(linkPath + pickupPath).RequireStatus(http.StatusOK)
}
