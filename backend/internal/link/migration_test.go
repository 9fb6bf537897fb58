package link_test

import (
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
)

func readFile(t *testing.T, path string) string {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}

// storeEarlierMission undoes the links migrations, stores the record of a delivered tow as the server
// wrote it at that schema version, and migrates again. It returns the record.
func (f fixture) storeEarlierMission(t *testing.T) string {
	t.Helper()
	record := strings.NewReplacer(
		"COMPANY_ID", f.technician.CompanyID.String(), "USER_ID", f.technician.ID.String(), "MISSION_ID", f.missionID.String(),
	).Replace(readFile(t, "testdata/mission_without_drop_off.json"))

	f.Execute(readFile(t, "../../migrations/000011_links.down.sql"))
	f.Execute(`UPDATE missions SET status = 'delivered', record = $1`, record)
	f.Execute(readFile(t, "../../migrations/000011_links.up.sql"))
	f.Execute(readFile(t, "../../migrations/000012_link_issuers.up.sql"))
	return record
}

func TestEarlierMissionOpensWhole(t *testing.T) {
	f := newFixture(t)

	expected := f.storeEarlierMission(t)

	assert.JSONEq(t, expected, string(f.technician.Company.Platform.Get("/platform/missions/"+f.missionID.String()).Body))
}

func TestEarlierMissionTakesLinks(t *testing.T) {
	f := newFixture(t)
	f.storeEarlierMission(t)

	f.technician.DeliverForDropOff(f.missionID)
	f.technician.Apply(apitest.NewDropOff(f.missionID))

	f.browser.Get(f.shareLink()).RequireStatus(http.StatusOK)
	f.browser.Post(f.ReceiveLink(apitest.GarageEmail), apitest.NewSignature()).RequireStatus(http.StatusNoContent)
}

func TestLinkStoredWithoutIssuerOpensItsDocuments(t *testing.T) {
	f := newFixture(t)
	f.sendPickupRecord(apitest.MemberEmail)
	linkPath := f.shareLink()

	f.Execute(readFile(t, "../../migrations/000012_link_issuers.down.sql"))
	f.Execute(readFile(t, "../../migrations/000012_link_issuers.up.sql"))

	f.browser.Get(linkPath + pickupPath).RequireStatus(http.StatusOK)
}
