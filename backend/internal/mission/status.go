package mission

import (
	"slices"

	"layby/internal/company"
)

// Status is the step that a mission has reached.
type Status string

// The statuses.
const (
	StatusAssigned     Status = "assigned"
	StatusAccepted     Status = "accepted"
	StatusEnRoute      Status = "en_route"
	StatusOnSite       Status = "on_site"
	StatusInProgress   Status = "in_progress"
	StatusLoaded       Status = "loaded"
	StatusDelivered    Status = "delivered"
	StatusFinished     Status = "finished"
	StatusCancelled    Status = "cancelled"
	StatusRefused      Status = "refused"
	StatusTransferring Status = "transferring"
)

var (
	repairSteps = []Status{
		StatusAssigned, StatusAccepted, StatusEnRoute, StatusOnSite, StatusInProgress, StatusFinished,
	}
	transportSteps = []Status{
		StatusAssigned, StatusAccepted, StatusEnRoute, StatusOnSite, StatusInProgress,
		StatusLoaded, StatusDelivered, StatusFinished,
	}
)

// ListSteps returns the statuses that a mission of this type goes through, in order.
func (t Type) ListSteps() []Status {
	if t == TypeRepair {
		return slices.Clone(repairSteps)
	}
	return slices.Clone(transportSteps)
}

// CanAssigneeMove reports whether the assignee of a mission of this type may make the move.
func (t Type) CanAssigneeMove(fromStatus, toStatus Status) bool {
	if fromStatus == StatusAssigned && toStatus == StatusRefused {
		return true
	}
	steps := t.ListSteps()
	index := slices.Index(steps, fromStatus)
	return index >= 0 && slices.Index(steps, toStatus) == index+1
}

// Move sets the status and appends event as its transition. The caller checks that the move is allowed.
func (c *Change) Move(toStatus Status, event Event) {
	m := c.Mission
	event.Type, event.FromStatus, event.ToStatus = EventTransition, new(m.Status), &toStatus
	m.Events = append(m.Events, event)
	m.Status = toStatus
	m.Version++
	m.ProblemReportedAt = nil
	m.ClosedAt = nil
	if m.IsClosed() {
		m.ClosedAt = new(c.Now)
	}
}

// SetAssignee starts a new assignment, which makes the moves queued under the previous one stale.
func (m *Mission) SetAssignee(user company.User) {
	m.AssigneeID, m.AssigneeName = &user.ID, &user.DisplayName
	m.AssignmentVersion++
	if !m.IsHolder(user.ID) {
		m.holderIDs = append(m.holderIDs, user.ID)
	}
}
