package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"layby/internal/mission"
)

// SendMission creates a tow mission through the platform API. A nil assignee leaves it unassigned.
func (c *Company) SendMission(assignee *User) uuid.UUID {
	c.server.t.Helper()
	input := NewMissionInput(mission.TypeTow)
	if assignee != nil {
		input["assigneeId"] = assignee.ID
	}
	return Decode[mission.Mission](c.Platform.Post("/platform/missions", input).RequireStatus(http.StatusCreated)).ID
}

// CancelMission cancels a mission through the platform API.
func (c *Company) CancelMission(missionID uuid.UUID) *Response {
	c.server.t.Helper()
	return c.Platform.Post("/platform/missions/"+missionID.String()+"/cancel", Object{"reason": "Member called back"})
}

// RequestTransfer posts a transfer with the given ID.
func (u *User) RequestTransfer(missionID, transferID, toUserID uuid.UUID) *Response {
	u.server.t.Helper()
	return u.Post("/missions/"+missionID.String()+"/transfers", Object{"id": transferID, "toUserId": toUserID, "reason": "End of shift"})
}

// OfferMission starts a transfer and returns its path, to which /accept or /decline is appended.
func (u *User) OfferMission(missionID uuid.UUID, target *User) string {
	u.server.t.Helper()
	transferID := uuid.New()
	u.RequestTransfer(missionID, transferID, target.ID).RequireStatus(http.StatusNoContent)
	return "/missions/" + missionID.String() + "/transfers/" + transferID.String()
}

// MakeJobsDue moves the start of every job of a kind to the present.
func (s *Server) MakeJobsDue(kind string) {
	s.t.Helper()
	s.Execute(`UPDATE jobs SET run_at = now() WHERE kind = $1`, kind)
}
