// Package mission holds the mission aggregate, its rules and its store.
package mission

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"layby/internal/company"
)

// Source says where a mission came from.
type Source string

// The sources.
const (
	SourcePlatform Source = "platform"
	SourcePhone    Source = "phone"
	SourceRoad     Source = "road"
)

// Type is the kind of intervention.
type Type string

// The mission types.
const (
	TypeRepair     Type = "repair"
	TypeTow        Type = "tow"
	TypeRedelivery Type = "redelivery"
)

// Member is the assisted motorist.
type Member struct {
	Name  string `json:"name"`
	Phone string `json:"phone"`
	Email string `json:"email"`
}

// Vehicle is the member's vehicle.
type Vehicle struct {
	Plate string  `json:"plate"`
	Make  string  `json:"make"`
	Model string  `json:"model"`
	VIN   *string `json:"vin"`
}

// Pickup is an address, a position or both.
type Pickup struct {
	Address string   `json:"address"`
	Lat     *float64 `json:"lat"`
	Lng     *float64 `json:"lng"`
}

// Destination is the garage of a tow or redelivery.
type Destination struct {
	GarageName string   `json:"garageName"`
	Address    string   `json:"address"`
	Lat        *float64 `json:"lat"`
	Lng        *float64 `json:"lng"`
	Email      string   `json:"email"`
}

// Mission is the aggregate. Its JSON is both the stored form and the API's.
type Mission struct {
	// ChangeSequence is assigned by PostgreSQL, which prepends it to the JSON; zero omits it.
	ChangeSequence    int64          `json:"changeSequence,omitempty"`
	ID                uuid.UUID      `json:"id"`
	CompanyID         uuid.UUID      `json:"companyId"`
	Reference         string         `json:"reference"`
	Source            Source         `json:"source"`
	Type              Type           `json:"type"`
	Status            Status         `json:"status"`
	AssigneeID        *uuid.UUID     `json:"assigneeId"`
	AssigneeName      *string        `json:"assigneeName"`
	AssignmentVersion int            `json:"assignmentVersion"`
	CreatedBy         *uuid.UUID     `json:"createdBy"`
	RepairMissionID   *uuid.UUID     `json:"repairMissionId"`
	Member            Member         `json:"member"`
	Vehicle           Vehicle        `json:"vehicle"`
	Pickup            Pickup         `json:"pickup"`
	Destination       *Destination   `json:"destination"`
	Notes             string         `json:"notes"`
	TypeData          map[string]any `json:"typeData"`
	CreatedAt         time.Time      `json:"createdAt"`
	UpdatedAt         time.Time      `json:"updatedAt"`
	ClosedAt          *time.Time     `json:"closedAt"`
	ProblemReportedAt *time.Time     `json:"problemReportedAt"`
	Version           int            `json:"version"`
	Events            []Event        `json:"events"`
	Media             []Media        `json:"media"`
	Documents         []Document     `json:"documents"`
	Payments          []Payment      `json:"payments"`
	Transfers         []Transfer     `json:"transfers"`
	// DropOff is absent from the JSON unless recorded, so every stored record stays valid.
	DropOff *DropOff `json:"dropOff,omitempty"`

	holderIDs     []uuid.UUID
	fieldVersions map[string]int
}

// IsClosed reports whether the mission is finished, refused or cancelled.
func (m *Mission) IsClosed() bool {
	return m.Status == StatusFinished || m.Status == StatusRefused || m.Status == StatusCancelled
}

// IsAssignee reports whether the user is the current assignee.
func (m *Mission) IsAssignee(userID uuid.UUID) bool {
	return m.AssigneeID != nil && *m.AssigneeID == userID
}

// IsHolder reports whether the user is or ever was the assignee, and so may add evidence.
func (m *Mission) IsHolder(userID uuid.UUID) bool {
	return slices.Contains(m.holderIDs, userID)
}

// IsVisibleTo reports whether the account may read the mission now. Pull applies the same rule in SQL.
func (m *Mission) IsVisibleTo(account *company.Account) bool {
	transfer := m.FindPendingTransfer()
	return account.IsDispatcher() || m.IsAssignee(account.User.ID) || (transfer != nil && transfer.ToUserID == account.User.ID)
}

// IsLateFor reports whether evidence from the user arrives while they are not working on the mission.
func (m *Mission) IsLateFor(userID uuid.UUID) bool {
	return !m.IsAssignee(userID) || m.IsClosed() || m.GetWorkStatus() == StatusAssigned
}

// GetWorkStatus returns the status that a pending transfer suspended, or else the mission's own.
func (m *Mission) GetWorkStatus() Status {
	if transfer := m.FindPendingTransfer(); transfer != nil {
		return transfer.PreviousStatus
	}
	return m.Status
}

// FindPendingTransfer returns a pointer into Transfers, or nil.
func (m *Mission) FindPendingTransfer() *Transfer {
	return findElement(m.Transfers, func(transfer Transfer) bool { return transfer.State == TransferPending })
}

// FindTransfer returns a pointer into Transfers, or nil.
func (m *Mission) FindTransfer(id uuid.UUID) *Transfer {
	return findElement(m.Transfers, func(transfer Transfer) bool { return transfer.ID == id })
}

// FindEvent returns a pointer into Events, or nil.
func (m *Mission) FindEvent(id uuid.UUID) *Event {
	return findElement(m.Events, func(event Event) bool { return event.ID == id })
}

// FindMedia returns a pointer into Media, or nil.
func (m *Mission) FindMedia(id uuid.UUID) *Media {
	return findElement(m.Media, func(media Media) bool { return media.ID == id })
}

// FindDocument returns a pointer into Documents, or nil.
func (m *Mission) FindDocument(id uuid.UUID) *Document {
	return findElement(m.Documents, func(document Document) bool { return document.ID == id })
}

// FindPayment returns a pointer into Payments, or nil.
func (m *Mission) FindPayment(id uuid.UUID) *Payment {
	return findElement(m.Payments, func(payment Payment) bool { return payment.ID == id })
}

// FindPaymentBySignature returns the payment that a media record validates, or nil.
func (m *Mission) FindPaymentBySignature(mediaID uuid.UUID) *Payment {
	return findElement(m.Payments, func(payment Payment) bool { return payment.MemberSignatureID == mediaID })
}

// getBusyUserID returns the assignee while the mission keeps them busy, or else uuid.Nil.
func (m *Mission) getBusyUserID() uuid.UUID {
	if m.AssigneeID == nil || m.ProblemReportedAt != nil || m.IsLateFor(*m.AssigneeID) || m.isDroppedOffBy(*m.AssigneeID) {
		return uuid.Nil
	}
	return *m.AssigneeID
}

// listViewerIDs returns everyone whose phone may hold the mission without being a dispatcher.
func (m *Mission) listViewerIDs() []uuid.UUID {
	viewerIDs := slices.Clone(m.holderIDs)
	for _, transfer := range m.Transfers {
		if !slices.Contains(viewerIDs, transfer.ToUserID) {
			viewerIDs = append(viewerIDs, transfer.ToUserID)
		}
	}
	return viewerIDs
}

func findElement[T any](elements []T, isMatch func(T) bool) *T {
	if index := slices.IndexFunc(elements, isMatch); index >= 0 {
		return &elements[index]
	}
	return nil
}

func countElements[T any](elements []T, isMatch func(T) bool) int {
	count := 0
	for _, element := range elements {
		if isMatch(element) {
			count++
		}
	}
	return count
}
