package mission

import (
	"time"

	"github.com/google/uuid"

	"layby/internal/company"
)

// TransferState is the progress of a transfer.
type TransferState string

// The transfer states.
const (
	TransferPending  TransferState = "pending"
	TransferAccepted TransferState = "accepted"
	TransferDeclined TransferState = "declined"
	TransferExpired  TransferState = "expired"
)

// Transfer offers a mission to another technician.
type Transfer struct {
	ID             uuid.UUID     `json:"id"`
	MissionID      uuid.UUID     `json:"missionId"`
	FromUserID     uuid.UUID     `json:"fromUserId"`
	FromUserName   string        `json:"fromUserName"`
	ToUserID       uuid.UUID     `json:"toUserId"`
	ToUserName     string        `json:"toUserName"`
	Reason         string        `json:"reason"`
	State          TransferState `json:"state"`
	PreviousStatus Status        `json:"previousStatus"`
	CreatedAt      time.Time     `json:"createdAt"`
	ExpiresAt      time.Time     `json:"expiresAt"`
}

// RevertTransfer ends the pending transfer, if any, as declined or expired and restores the status
// that it suspended.
func (c *Change) RevertTransfer(state TransferState, actor *company.User) {
	transfer := c.Mission.FindPendingTransfer()
	if transfer == nil {
		return
	}
	transfer.State = state
	event := c.NewEvent(actor)
	event.TargetName, event.TransferState = transfer.ToUserName, state
	c.Move(transfer.PreviousStatus, event)
}
