package mission

import (
	"time"

	"github.com/google/uuid"
)

// DocumentKind tells the pickup record from the report.
type DocumentKind string

// The document kinds.
const (
	DocumentPickup DocumentKind = "pickup"
	DocumentReport DocumentKind = "report"
)

// SendState is the progress of an e-mail.
type SendState string

// The send states.
const (
	SendQueued SendState = "queued"
	SendSent   SendState = "sent"
	SendFailed SendState = "failed"
)

// Delivery is the e-mail of one document to one recipient.
type Delivery struct {
	Recipient string     `json:"recipient"`
	State     SendState  `json:"state"`
	IsRefused bool       `json:"isRefused"`
	SentAt    *time.Time `json:"sentAt"`
}

// Document is a PDF and its latest send. Recipients and Deliveries are never nil.
type Document struct {
	ID         uuid.UUID    `json:"id"`
	MissionID  uuid.UUID    `json:"missionId"`
	Kind       DocumentKind `json:"kind"`
	RemoteKey  *string      `json:"remoteKey"`
	SendID     *uuid.UUID   `json:"sendId"`
	Recipients []string     `json:"recipients"`
	Deliveries []Delivery   `json:"deliveries"`
	SendState  SendState    `json:"sendState"`
	SentAt     *time.Time   `json:"sentAt"`
	CreatedAt  time.Time    `json:"createdAt"`
	IsLate     bool         `json:"isLate"`
}
