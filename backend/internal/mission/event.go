package mission

import (
	"time"

	"github.com/google/uuid"

	"layby/internal/company"
)

// EventType classifies a timeline entry.
type EventType string

// The event types.
const (
	EventCreated            EventType = "created"
	EventTransition         EventType = "transition"
	EventProblemReported    EventType = "problemReported"
	EventRejectedTransition EventType = "rejectedTransition"
	EventRejectedUpdate     EventType = "rejectedUpdate"
	EventDropOffRecorded    EventType = "dropOffRecorded"
	EventDropOffSigned      EventType = "dropOffSigned"
)

// ProblemKind is the cause of a cancellation request.
type ProblemKind string

// The problem kinds.
const (
	ProblemVehicleGone      ProblemKind = "vehicleGone"
	ProblemMemberAbsent     ProblemKind = "memberAbsent"
	ProblemUnsafe           ProblemKind = "unsafe"
	ProblemCreatedByMistake ProblemKind = "createdByMistake"
)

// Event is a timeline entry. At is the phone's clock and ReceivedAt the server's.
type Event struct {
	ID              uuid.UUID     `json:"id"`
	MissionID       uuid.UUID     `json:"missionId"`
	Type            EventType     `json:"type"`
	FromStatus      *Status       `json:"fromStatus"`
	ToStatus        *Status       `json:"toStatus"`
	At              time.Time     `json:"at"`
	ReceivedAt      time.Time     `json:"receivedAt"`
	Lat             *float64      `json:"lat"`
	Lng             *float64      `json:"lng"`
	UserID          *uuid.UUID    `json:"userId"`
	UserName        *string       `json:"userName"`
	IsLate          bool          `json:"isLate"`
	Reason          string        `json:"reason,omitempty"`
	Problem         ProblemKind   `json:"problem,omitempty"`
	TargetName      string        `json:"targetName,omitempty"`
	TransferState   TransferState `json:"transferState,omitempty"`
	Changes         *Patch        `json:"changes,omitempty"`
	VehicleLocation string        `json:"vehicleLocation,omitempty"`
	KeyLocation     string        `json:"keyLocation,omitempty"`
	SignerName      string        `json:"signerName,omitempty"`
}

// NewEvent returns an event with a new ID at the server's time. A nil actor is the platform or the server.
func (c *Change) NewEvent(actor *company.User) Event {
	event := Event{ID: uuid.New(), MissionID: c.missionID, At: c.Now, ReceivedAt: c.Now}
	if actor != nil {
		event.UserID, event.UserName = new(actor.ID), new(actor.DisplayName)
	}
	return event
}
