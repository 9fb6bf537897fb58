package link_test

import (
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/link"
	"layby/internal/mission"
	"layby/internal/problem"
)

type fixture struct {
	*apitest.Server
	technician *apitest.User
	browser    *apitest.Client
	missionID  uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := apitest.New(t)
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	return fixture{Server: server, technician: technician, browser: server.NewClient(""), missionID: technician.CreateMission(mission.TypeTow)}
}

func (f fixture) shareLink() string {
	return f.technician.ShareTrackingLink(f.missionID)
}

func TestEachShareHasItsOwnToken(t *testing.T) {
	f := newFixture(t)

	assert.NotEqual(t, f.shareLink(), f.shareLink())
}

func TestTokensAreInNoTableAndNoLog(t *testing.T) {
	f := newFixture(t)
	_, err := company.SetWebhook(t.Context(), f.Pool, f.technician.CompanyID, f.URL+"/absent-webhook")
	require.NoError(t, err)
	f.technician.DeliverForDropOff(f.missionID)
	f.technician.Apply(apitest.NewDropOff(f.missionID))
	linkPaths := []string{f.shareLink(), f.ReceiveLink(apitest.GarageEmail)}
	for _, linkPath := range linkPaths {
		f.browser.Get(linkPath).RequireStatus(http.StatusOK)
	}

	rows, _ := f.Pool.Query(t.Context(), `
		SELECT query_to_xml(format('SELECT * FROM %I', table_name), false, true, '')::text
		FROM information_schema.tables WHERE table_schema = 'public'`)
	dumps, err := pgx.CollectRows(rows, pgx.RowTo[string])

	require.NoError(t, err)
	for _, stored := range append(dumps, f.GetLogs()) {
		for _, linkPath := range linkPaths {
			assert.NotContains(t, stored, path.Base(linkPath))
		}
	}
}

func TestLinkWorksUntilItsLifetimeEnds(t *testing.T) {
	f := newFixture(t)
	linkPath := f.shareLink()

	f.Clock.Advance(link.Lifetime - time.Second)
	f.browser.Get(linkPath).RequireStatus(http.StatusOK)
	f.Clock.Advance(time.Second)
	f.browser.Get(linkPath).RequireStatus(http.StatusNotFound)
}

func TestExpiredAndWrongLinksGetTheSamePage(t *testing.T) {
	f := newFixture(t)
	expiredPath := f.shareLink()
	f.Clock.Advance(link.Lifetime)

	expected := f.browser.Get(expiredPath).Body

	assert.Contains(t, string(expected), "This link doesn’t work")
	for _, wrongPath := range []string{"/track/WRONG", "/sign/WRONG", "/sign/", "/track", expiredPath + "/extra"} {
		assert.Equal(t, expected, f.browser.Get(wrongPath).RequireStatus(http.StatusNotFound).Body, wrongPath)
	}
}

func TestPagesForbidCachingReferrersAndOtherHosts(t *testing.T) {
	f := newFixture(t)

	for _, linkPath := range []string{f.shareLink(), "/sign/WRONG"} {
		header := f.browser.Get(linkPath).Header

		assert.Equal(t, "no-store", header.Get("Cache-Control"))
		assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
		assert.Regexp(t, `^default-src 'none'; .*frame-ancestors 'none'$`, header.Get("Content-Security-Policy"))
		assert.NotRegexp(t, `unsafe|http|\*`, header.Get("Content-Security-Policy"))
	}
}

func TestUnknownTokensAreLimitedWithoutLockingOutValidLink(t *testing.T) {
	f := newFixture(t)
	for range link.MaxUnknownTokenCount {
		f.browser.Get("/track/WRONG").RequireStatus(http.StatusNotFound)
	}

	f.browser.Get("/track/WRONG").RequireStatus(http.StatusTooManyRequests)
	f.browser.Get(f.shareLink()).RequireStatus(http.StatusOK)
}

func TestRequestsOfOneLinkAreLimited(t *testing.T) {
	f := newFixture(t)
	linkPath := f.shareLink()
	f.browser.Get(linkPath)
	f.Execute(`UPDATE failed_attempts SET attempt_count = $1`, link.MaxRequestCount)

	actual := f.browser.Get(linkPath).RequireStatus(http.StatusTooManyRequests)

	assert.Equal(t, "900", actual.Header.Get("Retry-After"))
}

func TestSharesAreLimited(t *testing.T) {
	f := newFixture(t)
	for range link.MaxShareCount {
		f.shareLink()
	}

	f.technician.Post("/missions/"+f.missionID.String()+"/tracking-links", nil).RequireProblem(problem.RateLimited)
}

func TestDeleteExpiredKeepsValidLinks(t *testing.T) {
	f := newFixture(t)
	f.shareLink()
	f.Clock.Advance(link.Lifetime)
	validPath := f.shareLink()

	require.NoError(t, f.API.Links.DeleteExpired(t.Context()))

	var linkCount int
	require.NoError(t, f.Pool.QueryRow(t.Context(), `SELECT count(*) FROM links`).Scan(&linkCount))
	assert.Equal(t, 1, linkCount)
	f.browser.Get(validPath).RequireStatus(http.StatusOK)
}
