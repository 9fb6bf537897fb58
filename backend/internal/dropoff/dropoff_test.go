package dropoff_test

import (
	"bytes"
	"image/color"
	"image/png"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

const correctedEmail = "service@example.com"

// fixture is a delivered tow with the photo that a drop-off needs.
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
	f := fixture{Server: server, technician: technician, browser: server.NewClient(""), missionID: technician.CreateMission(mission.TypeTow)}
	technician.DeliverForDropOff(f.missionID)
	return f
}

// recordDropOff returns the path of the garage's link.
func (f fixture) recordDropOff() string {
	f.technician.Apply(apitest.NewDropOff(f.missionID))
	return f.ReceiveLink(apitest.GarageEmail)
}

func (f fixture) getMission() *mission.Mission {
	return f.technician.Company.GetMission(f.missionID)
}

func (f fixture) listGarageSignatures() []mission.Media {
	return slices.DeleteFunc(f.getMission().Media, func(media mission.Media) bool {
		return !media.IsSignatureOf(mission.SignerGarage, mission.CategoryMission)
	})
}

func TestDropOffMakesTechnicianAvailable(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, company.Busy, f.technician.GetAvailability())

	f.recordDropOff()

	assert.Equal(t, company.Available, f.technician.GetAvailability())
}

func TestDropOffStillRequiresGarageSignature(t *testing.T) {
	f := newFixture(t)

	f.recordDropOff()

	assert.Contains(t, f.getMission().ListMissingRequirements(), "garageSignature")
}

func TestDropOffRejectsInvalidFields(t *testing.T) {
	f := newFixture(t)
	for field, value := range map[string]string{"vehicleLocation": " ", "keyLocation": "\n", "email": "garage@"} {
		operation := apitest.NewDropOff(f.missionID)
		operation.Payload.(apitest.Object)[field] = value

		assert.Equal(t, []string{field}, apitest.ListFields(f.technician.Push(operation).Results[0].Errors))
	}
}

func TestDropOffRejectsMissionWithoutPhoto(t *testing.T) {
	f := newFixture(t)
	missionID := f.technician.CreateMission(mission.TypeRedelivery)
	f.technician.MoveTo(missionID, mission.StatusDelivered)

	actual := f.technician.Push(apitest.NewDropOff(missionID)).Results[0]

	assert.Equal(t, []string{"photo"}, apitest.ListFields(actual.Errors))
}

func TestDropOffRejectsUndeliveredMission(t *testing.T) {
	f := newFixture(t)

	actual := f.technician.Push(apitest.NewDropOff(f.technician.CreateMission(mission.TypeTow))).Results[0]

	assert.Equal(t, problem.InvalidTransition, actual.Code)
}

func TestDropOffOnCancelledMissionKeepsLocationsAsLateEvent(t *testing.T) {
	f := newFixture(t)
	f.technician.Company.CancelMission(f.missionID).RequireStatus(http.StatusOK)

	f.technician.Apply(apitest.NewDropOff(f.missionID))

	actual := f.getMission()
	event := actual.Events[len(actual.Events)-1]
	assert.Nil(t, actual.DropOff)
	assert.True(t, event.IsLate)
	assert.Equal(t, "Key drop box", event.KeyLocation)
}

func TestReplayedDropOffSendsOneEmail(t *testing.T) {
	f := newFixture(t)
	operation := apitest.NewDropOff(f.missionID)

	for range 2 {
		f.technician.Apply(operation)
		f.RunDueJobs()
	}

	assert.Len(t, f.Inbox.GetMessagesTo(apitest.GarageEmail), 1)
}

func TestEmailWaitsForPhotoUploads(t *testing.T) {
	f := newFixture(t)
	photoID := f.technician.AddMedia(f.missionID, mission.MediaPhoto, "front")
	f.technician.Apply(apitest.NewDropOff(f.missionID))
	f.RunDueJobs()
	require.Empty(t, f.Inbox.GetMessagesTo(apitest.GarageEmail))

	f.technician.UploadMedia(photoID, apitest.CreateJPEG(64)).RequireStatus(http.StatusOK)
	f.RunDueJobs()

	assert.Equal(t, mission.SendSent, f.getMission().DropOff.Delivery.State)
}

func TestPageNamesPhotosThatMissedUploadTimeout(t *testing.T) {
	f := newFixture(t)
	f.technician.AddMedia(f.missionID, mission.MediaPhoto, "front")
	f.technician.Apply(apitest.NewDropOff(f.missionID))

	f.RetryJobs()

	assert.Contains(t, string(f.browser.Get(f.ReceiveLink(apitest.GarageEmail)).Body), "1 photo is still on the technician’s phone")
}

func TestRefusedAddressIsRecorded(t *testing.T) {
	f := newFixture(t)
	f.Inbox.SetReply(apitest.GarageEmail, "550 no mailbox")
	f.technician.Apply(apitest.NewDropOff(f.missionID))

	f.RunDueJobs()

	assert.Equal(t, mission.Delivery{Recipient: apitest.GarageEmail, State: mission.SendFailed, IsRefused: true}, f.getMission().DropOff.Delivery)
}

func TestCorrectedAddressEndsEarlierLink(t *testing.T) {
	f := newFixture(t)
	earlierPath := f.recordDropOff()

	f.technician.Apply(apitest.NewDropOffResend(f.missionID, " Service@Example.com "))

	f.browser.Get(f.ReceiveLink(correctedEmail)).RequireStatus(http.StatusOK)
	f.browser.Get(earlierPath).RequireStatus(http.StatusNotFound)
}

func TestResendStopsAtLimit(t *testing.T) {
	f := newFixture(t)
	f.recordDropOff()
	for range mission.MaxSigningLinkCount - 1 {
		f.technician.Apply(apitest.NewDropOffResend(f.missionID, correctedEmail))
	}

	actual := f.technician.Push(apitest.NewDropOffResend(f.missionID, correctedEmail)).Results[0]

	assert.Equal(t, problem.SendLimitReached, actual.Code)
}

func TestPageShowsAnnotationsAsText(t *testing.T) {
	f := newFixture(t)
	photoID := f.technician.AddUploadedPhoto(f.missionID, "damage")
	f.technician.Apply(apitest.NewOperation("media", "update", photoID, apitest.Object{"missionId": f.missionID, "annotations": []apitest.Object{
		{"tool": "arrow", "color": "#F5281B", "size": 14, "path": "M10 20L300 400"},
		{"tool": "text", "color": "#F5281B", "size": 72, "text": "<b>Dent</b>", "x": 0, "y": 80},
	}}))

	actual := string(f.browser.Get(f.recordDropOff()).Body)

	assert.Contains(t, actual, `<path d="M10 20L300 400" stroke="#F5281B" stroke-width="14"/>`)
	assert.Contains(t, actual, `<text x="0" y="80" font-size="72" fill="#F5281B">&lt;b&gt;Dent&lt;/b&gt;</text>`)
}

func TestLinkOpensNoOtherMediaOfTheMission(t *testing.T) {
	f := newFixture(t)
	photoID := f.technician.AddUploadedPhoto(f.missionID, "other")

	f.browser.Get(f.recordDropOff() + "/photos/" + photoID.String()).RequireStatus(http.StatusNotFound)
}

func TestSignatureIsStoredAsShapesAndImage(t *testing.T) {
	f := newFixture(t)

	f.browser.Post(f.recordDropOff(), apitest.Object{
		"signerName": "  Pat   Calder ", "strokes": [][]int{{100, 100, 500, 100}, {100, 300}},
	}).RequireStatus(http.StatusNoContent)

	signature := f.listGarageSignatures()[0]
	assert.Equal(t, "Pat Calder", *signature.SignerName)
	assert.Equal(t, "M100 100Q100 100 300 100Q500 100 500 100L500.1 100", *signature.Annotations[0].Path)
	image, err := png.Decode(bytes.NewReader(f.technician.Get("/files/" + *signature.RemoteKey).Body))
	require.NoError(t, err)
	assert.Equal(t, color.RGBA{R: 0x14, G: 0x28, B: 0x6B, A: 0xFF}, image.At(400, 100))
	assert.Equal(t, color.RGBA{R: 0xFF, G: 0xFF, B: 0xFF, A: 0xFF}, image.At(400, 200))
}

func TestSignatureIsRefusedWithoutNameOrRealStrokes(t *testing.T) {
	f := newFixture(t)
	path := f.recordDropOff()
	for name, testCase := range map[string]struct {
		field    string
		value    any
		expected problem.Code
	}{
		"blank name":      {"signerName", " ", problem.ValidationFailed},
		"no strokes":      {"strokes", [][]int{}, problem.SignatureMissing},
		"dots":            {"strokes", [][]int{{10, 10}, {900, 700}}, problem.SignatureMissing},
		"thin line":       {"strokes", [][]int{{10, 10, 900, 12}}, problem.SignatureMissing},
		"empty stroke":    {"strokes", [][]int{{}}, problem.ValidationFailed},
		"unpaired number": {"strokes", [][]int{{10, 10, 900}}, problem.ValidationFailed},
		"outside the pad": {"strokes", [][]int{{10, 10, 900, 900}}, problem.ValidationFailed},
		"too much ink":    {"strokes", [][]int{slices.Repeat([]int{0, 0, 1200, 800}, 40)}, problem.ValidationFailed},
	} {
		t.Run(name, func(t *testing.T) {
			body := apitest.NewSignature()
			body[testCase.field] = testCase.value

			f.ForTest(t).NewClient("").Post(path, body).RequireProblem(testCase.expected)
		})
	}
}

func TestConcurrentRequestsSignOnce(t *testing.T) {
	f := newFixture(t)
	path := f.recordDropOff()
	statuses := make([]int, 6)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = f.browser.Post(path, apitest.NewSignature()).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, append(slices.Repeat([]int{http.StatusNotFound}, 5), http.StatusNoContent), statuses)
	assert.Len(t, f.listGarageSignatures(), 1)
}

func TestUsedLinkStaysEndedAfterSignatureIsDeletedAndLinkIsResent(t *testing.T) {
	f := newFixture(t)
	path := f.recordDropOff()
	f.browser.Post(path, apitest.NewSignature()).RequireStatus(http.StatusNoContent)

	f.technician.Apply(
		apitest.NewOperation("media", "delete", f.listGarageSignatures()[0].ID, apitest.Object{"missionId": f.missionID}),
		apitest.NewDropOffResend(f.missionID, apitest.GarageEmail),
	)

	f.browser.Get(path).RequireStatus(http.StatusNotFound)
}

func TestSignatureOnThePhoneEndsLink(t *testing.T) {
	f := newFixture(t)
	path := f.recordDropOff()

	f.technician.MeetFinishRequirements(f.missionID)

	f.browser.Post(path, apitest.NewSignature()).RequireProblem(problem.NotFound)
}

func TestCancellationEndsLink(t *testing.T) {
	f := newFixture(t)
	path := f.recordDropOff()

	f.technician.Company.CancelMission(f.missionID).RequireStatus(http.StatusOK)

	f.browser.Get(path).RequireStatus(http.StatusNotFound)
}
