package media_test

import (
	"bytes"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/media"
	"layby/internal/mission"
	"layby/internal/missionfile"
	"layby/internal/problem"
	"layby/internal/storage"
)

var photo = apitest.CreateJPEG(2000)

type fixture struct {
	*apitest.Server
	tenant     *apitest.Company
	technician *apitest.User
	missionID  uuid.UUID
	photoID    uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := apitest.New(t)
	tenant := server.CreateCompany()
	technician := tenant.CreateTechnician("Alex Morgan")
	missionID := technician.CreateMission(mission.TypeTow)
	return fixture{server, tenant, technician, missionID, technician.AddMedia(missionID, mission.MediaPhoto, "front")}
}

func (f fixture) upload(mediaID uuid.UUID, file []byte) string {
	return apitest.Decode[struct{ RemoteKey string }](f.technician.UploadMedia(mediaID, file)).RemoteKey
}

func (f fixture) deleteMedia(mediaID uuid.UUID) {
	f.technician.Apply(apitest.NewOperation("media", "delete", mediaID, apitest.Object{"missionId": f.missionID}))
}

func (f fixture) reassign() {
	successor := f.tenant.CreateTechnician("Sam Okafor")
	f.tenant.UpdateMission(f.missionID, func(change *mission.Change) { change.Mission.SetAssignee(successor.User) })
}

func TestUploadRepublishesMissionWithRemoteKey(t *testing.T) {
	f := newFixture(t)
	previousSequence := f.tenant.GetMission(f.missionID).ChangeSequence

	remoteKey := f.upload(f.photoID, photo)

	stored := f.tenant.GetMission(f.missionID)
	assert.Equal(t, &remoteKey, stored.Media[0].RemoteKey)
	assert.Equal(t, mission.UploadUploaded, stored.Media[0].UploadState)
	assert.Greater(t, stored.ChangeSequence, previousSequence)
}

func TestUploadKeepsFirstFileOnReplay(t *testing.T) {
	f := newFixture(t)
	expected := f.upload(f.photoID, photo)

	actual := f.upload(f.photoID, apitest.CreateJPEG(media.MaxBytes))

	assert.Equal(t, expected, actual)
	assert.Equal(t, photo, f.technician.Get("/files/"+actual).Body)
}

func TestConcurrentUploadsAgreeOnOneKeyAndOneEmail(t *testing.T) {
	f := newFixture(t)
	formID := f.technician.AddMedia(f.missionID, mission.MediaPaperForm, "paperForm")
	remoteKeys := make([]string, 6)

	var uploads sync.WaitGroup
	for index := range remoteKeys {
		uploads.Go(func() { remoteKeys[index] = f.upload(formID, photo) })
	}
	uploads.Wait()
	f.RunDueJobs()

	for _, remoteKey := range remoteKeys {
		assert.Equal(t, remoteKeys[0], remoteKey)
	}
	assert.Len(t, f.Inbox.GetMessages(), 1)
}

func TestUploadEnforcesSizeLimit(t *testing.T) {
	f := newFixture(t)

	refused := f.technician.UploadMedia(f.photoID, apitest.CreateJPEG(media.MaxBytes+1))

	refused.RequireStatus(http.StatusRequestEntityTooLarge)
	assert.Contains(t, string(refused.Body), "8 MiB")
	f.technician.UploadMedia(f.photoID, apitest.CreateJPEG(media.MaxBytes)).RequireStatus(http.StatusOK)
}

func TestUploadRejectsFileThatIsNoImage(t *testing.T) {
	f := newFixture(t)

	for _, file := range [][]byte{{}, apitest.CreatePDF(""), []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`)} {
		f.technician.UploadMedia(f.photoID, file).RequireProblem(problem.UnsupportedFileType)
	}

	assert.Nil(t, f.tenant.GetMission(f.missionID).Media[0].RemoteKey)
}

func TestUploadNamesMalformedPart(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, []string{"file"}, f.technician.UploadMedia(f.photoID, nil).RequireProblem(problem.ValidationFailed))
	assert.Equal(t, []string{"mediaId"}, f.technician.Upload("/media", url.Values{"mediaId": {"7"}}, photo).RequireProblem(problem.ValidationFailed))
	f.technician.Upload("/media", url.Values{"mediaId": {strings.Repeat("7", 5000)}}, photo).RequireProblem(problem.PayloadTooLarge)
	f.technician.Post("/media", apitest.Object{}).RequireProblem(problem.ValidationFailed)
}

func TestTruncatedUploadIsTemporaryFailure(t *testing.T) {
	f := newFixture(t)
	header, body := apitest.EncodeUpload(t, url.Values{"mediaId": {f.photoID.String()}}, photo)

	for _, length := range []int{30, len(body) - 500} {
		f.technician.Send(http.MethodPost, "/media", header, bytes.NewReader(body[:length])).RequireProblem(problem.ServiceUnavailable)
	}

	assert.Nil(t, f.tenant.GetMission(f.missionID).Media[0].RemoteKey)
}

func TestUploadIsForRecordCreatorOnly(t *testing.T) {
	f := newFixture(t)

	f.tenant.CreateUser("Dana", company.RoleDispatcher).UploadMedia(f.photoID, photo).RequireProblem(problem.Forbidden)
	f.tenant.CreateTechnician("Sam").UploadMedia(f.photoID, photo).RequireProblem(problem.NotFound)
	f.CreateCompany().CreateUser("Ada", company.RoleAdmin).UploadMedia(f.photoID, photo).RequireProblem(problem.NotFound)
	f.technician.UploadMedia(uuid.New(), photo).RequireProblem(problem.NotFound)
}

func TestFormerHolderCanStillUpload(t *testing.T) {
	f := newFixture(t)
	f.reassign()

	assert.NotEmpty(t, f.upload(f.photoID, photo))
}

func TestDownloadServesSniffedTypeToThoseWhoSeeMission(t *testing.T) {
	f := newFixture(t)
	path := "/files/" + f.upload(f.photoID, photo)

	for _, client := range []*apitest.Client{f.technician.Client, f.tenant.Platform, f.tenant.CreateUser("Dana", company.RoleDispatcher).Client} {
		response := client.Get(path).RequireStatus(http.StatusOK)
		assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
		assert.Equal(t, photo, response.Body)
	}
}

func TestDownloadHidesFileFromEveryoneElse(t *testing.T) {
	f := newFixture(t)
	path := "/files/" + f.upload(f.photoID, photo)
	otherCompany := f.CreateCompany()
	f.reassign()

	for _, client := range []*apitest.Client{
		f.technician.Client, f.tenant.CreateTechnician("Kim").Client,
		otherCompany.Platform, otherCompany.CreateUser("Ada", company.RoleAdmin).Client,
	} {
		client.Get(path).RequireProblem(problem.NotFound)
	}
}

func TestDownloadAnswersNotFoundForDeletedOrMalformedKey(t *testing.T) {
	f := newFixture(t)
	remoteKey := f.upload(f.photoID, photo)
	f.deleteMedia(f.photoID)

	f.technician.Get("/files/" + remoteKey).RequireProblem(problem.NotFound)
	f.technician.Get("/files/photo.jpg").RequireProblem(problem.NotFound)
}

func TestPaperFormIsMailedToPlatform(t *testing.T) {
	f := newFixture(t)
	f.upload(f.photoID, photo)
	f.upload(f.technician.AddMedia(f.missionID, mission.MediaPaperForm, "paperForm"), photo)

	f.RunDueJobs()

	messages := f.Inbox.GetMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, apitest.PlatformEmail, messages[0].Recipient)
	assert.Contains(t, messages[0].Subject, "regularisation")
	assert.Equal(t, photo, messages[0].Attachments["Paper-form-"+f.tenant.GetMission(f.missionID).Reference+".jpg"])
}

func TestDeletedPaperFormIsNotMailed(t *testing.T) {
	f := newFixture(t)
	formID := f.technician.AddMedia(f.missionID, mission.MediaPaperForm, "paperForm")
	f.upload(formID, photo)
	f.deleteMedia(formID)

	f.RunDueJobs()

	assert.Empty(t, f.Inbox.GetMessages())
}

func TestDeleteOrphansRemovesOnlyOldUnattachedFiles(t *testing.T) {
	f := newFixture(t)
	keptKey := f.upload(f.photoID, photo)
	deletedID := f.technician.AddMedia(f.missionID, mission.MediaPhoto, "rear")
	orphan := missionfile.File{Key: uuid.MustParse(f.upload(deletedID, photo))}
	f.deleteMedia(deletedID)
	f.Clock.Advance(25 * time.Hour)
	inFlight, err := f.API.Files.Save(t.Context(), f.tenant.GetMission(f.missionID), bytes.NewReader(photo),
		storage.Limits{MaxBytes: media.MaxBytes, ContentTypes: []string{"image/jpeg"}})
	require.NoError(t, err)

	require.NoError(t, f.API.Files.DeleteOrphans(t.Context()))

	_, err = f.API.Files.OpenReader(t.Context(), orphan)
	require.ErrorIs(t, err, storage.ErrNotFound)
	reader, err := f.API.Files.OpenReader(t.Context(), inFlight)
	require.NoError(t, err)
	require.NoError(t, reader.Close())
	f.technician.Get("/files/" + keptKey).RequireStatus(http.StatusOK)
}
