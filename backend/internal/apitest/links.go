package apitest

import (
	"net/http"
	"regexp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"layby/internal/mission"
	"layby/internal/syncop"
)

var linkPattern = regexp.MustCompile(`https://layby\.example\.com(/(?:track|sign)/\w+)`)

// NewDropOff returns the operation that records a night drop-off and e-mails GarageEmail.
func NewDropOff(missionID uuid.UUID) syncop.Operation {
	return NewOperation("dropOff", "create", uuid.New(), Object{
		"missionId": missionID, "vehicleLocation": "Bay 3, by the fence", "keyLocation": "Key drop box", "email": GarageEmail, "at": phoneTime,
	})
}

// NewDropOffResend returns the operation that e-mails a new signing link.
func NewDropOffResend(missionID uuid.UUID, email string) syncop.Operation {
	return NewOperation("dropOff", "resend", missionID, Object{"missionId": missionID, "email": email})
}

// NewSignature returns a valid body for a signing link.
func NewSignature() Object {
	return Object{"signerName": "Pat Calder", "strokes": [][]int{{100, 500, 300, 200, 500, 500, 700, 200}}}
}

// AddUploadedPhoto returns the ID of a new photo that has its file.
func (u *User) AddUploadedPhoto(missionID uuid.UUID, category string) uuid.UUID {
	u.server.t.Helper()
	photoID := u.AddMedia(missionID, mission.MediaPhoto, category)
	u.UploadMedia(photoID, CreateJPEG(64)).RequireStatus(http.StatusOK)
	return photoID
}

// DeliverForDropOff takes a tow or redelivery to `delivered` and adds the drop-off's photo.
func (u *User) DeliverForDropOff(missionID uuid.UUID) {
	u.server.t.Helper()
	u.MoveTo(missionID, mission.StatusDelivered)
	u.AddUploadedPhoto(missionID, mission.CategoryDropOff)
}

// ShareTrackingLink returns the path of a new link to the member's page.
func (u *User) ShareTrackingLink(missionID uuid.UUID) string {
	u.server.t.Helper()
	return u.server.findLinkPath(Decode[struct{ URL string }](u.Post("/missions/"+missionID.String()+"/tracking-links", nil)).URL)
}

// ReceiveLink runs the due jobs and returns the path of the link in recipient's latest e-mail.
func (s *Server) ReceiveLink(recipient string) string {
	s.t.Helper()
	s.RunDueJobs()
	messages := s.Inbox.GetMessagesTo(recipient)
	require.NotEmpty(s.t, messages)
	return s.findLinkPath(messages[len(messages)-1].Text)
}

func (s *Server) findLinkPath(text string) string {
	s.t.Helper()
	match := linkPattern.FindStringSubmatch(text)
	require.NotNil(s.t, match, "no link in %q", text)
	return match[1]
}
