package security_test

import (
	"net/http"
	"path"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/link"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

// nobody is the outcome of a link that does not work. No session or API key makes up for it.
var nobody = outcomes{problem.NotFound: allActors}

func (f *fixture) issueToken(purpose link.Purpose, recipient string) {
	issued, err := f.server.API.Links.Issue(f.t.Context(), f.mission, purpose, recipient)
	require.NoError(f.t, err)
	f.token = path.Base(issued.URL)
}

func (f *fixture) deliverVehicle() {
	f.uploadFiles()
	f.users[assignee].DeliverForDropOff(f.mission.ID)
}

func (f *fixture) recordDropOff() {
	f.deliverVehicle()
	f.users[assignee].Apply(apitest.NewDropOff(f.mission.ID))
}

func (f *fixture) issueTrackingToken() {
	f.recordDropOff()
	f.issueToken(link.Tracking, "")
}

func (f *fixture) issueSigningToken() {
	f.recordDropOff()
	f.issueToken(link.Signing, apitest.GarageEmail)
}

// newLinkRule sends a request to pathPattern, in which {token} and {photoId} stand for the fixture's.
func newLinkRule(prepare func(*fixture), method, pathPattern string, expected outcomes) rule {
	return rule{prepare: prepare, expected: expected, send: newSender(method, func(f *fixture) (string, any) {
		requestPath := strings.NewReplacer("{token}", f.token, "{photoId}", f.photoID.String()).Replace(pathPattern)
		if method == http.MethodPost {
			return requestPath, apitest.NewSignature()
		}
		return requestPath, nil
	})}
}

var linkRules = map[string]rule{
	"share": {
		send: newSender(http.MethodPost, func(f *fixture) (string, any) { return f.getMissionPath() + "/tracking-links", nil }),
		expected: outcomes{
			allowed:           {assignee, dispatcher, admin},
			problem.Forbidden: {transferTarget},
			problem.NotFound:  append([]actor{formerAssignee}, strangers...),
		},
	},
	"tracking page":     newLinkRule((*fixture).issueTrackingToken, http.MethodGet, "/track/{token}", everyone),
	"tracking document": newLinkRule((*fixture).issueTrackingToken, http.MethodGet, "/track/{token}/documents/pickup", everyone),
	"signing page":      newLinkRule((*fixture).issueSigningToken, http.MethodGet, "/sign/{token}", everyone),
	"signing photo":     newLinkRule((*fixture).issueSigningToken, http.MethodGet, "/sign/{token}/photos/{photoId}", everyone),

	"tracking page with a signing token":     newLinkRule((*fixture).issueSigningToken, http.MethodGet, "/track/{token}", nobody),
	"tracking document with a signing token": newLinkRule((*fixture).issueSigningToken, http.MethodGet, "/track/{token}/documents/pickup", nobody),
	"signing page with a tracking token":     newLinkRule((*fixture).issueTrackingToken, http.MethodGet, "/sign/{token}", nobody),
	"signing photo with a tracking token":    newLinkRule((*fixture).issueTrackingToken, http.MethodGet, "/sign/{token}/photos/{photoId}", nobody),
	"signature with a tracking token":        newLinkRule((*fixture).issueTrackingToken, http.MethodPost, "/sign/{token}", nobody),
	"signing photo of another mission": newLinkRule(func(f *fixture) {
		f.issueSigningToken()
		holder := f.users[assignee]
		f.photoID = holder.AddUploadedPhoto(holder.CreateMission(mission.TypeTow), "front")
	}, http.MethodGet, "/sign/{token}/photos/{photoId}", nobody),
}

// The move to `delivered` has ended the fixture's transfer, so its target is a stranger again.
var (
	dropOffCreationRule = withPreparation((*fixture).deliverVehicle, newSyncRule(outcomes{
		allowed:           {assignee, formerAssignee},
		problem.Forbidden: {dispatcher, admin},
		problem.NotFound:  append([]actor{transferTarget}, strangers...),
	}, func(f *fixture) syncop.Operation { return apitest.NewDropOff(f.mission.ID) }))

	dropOffResendRule = withPreparation((*fixture).recordDropOff, newSyncRule(outcomes{
		allowed:                 {assignee, dispatcher, admin},
		problem.StaleAssignment: {formerAssignee},
		problem.NotFound:        append([]actor{transferTarget}, strangers...),
	}, func(f *fixture) syncop.Operation { return apitest.NewDropOffResend(f.mission.ID, apitest.GarageEmail) }))
)

func withPreparation(prepare func(*fixture), current rule) rule {
	current.prepare = prepare
	return current
}

func TestLinkAuthorization(t *testing.T) {
	t.Parallel()
	for name, current := range linkRules {
		// Each rule has its own server, because unknown tokens share one allowance per address.
		t.Run(name, func(t *testing.T) { checkRules(t, map[string]rule{"request": current}) })
	}
}
