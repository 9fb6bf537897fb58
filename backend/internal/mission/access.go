package mission

import (
	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/problem"
)

// CheckAccess returns ErrNotFound unless m exists and the account sees it or has held it.
func CheckAccess(m *Mission, account *company.Account) error {
	if m == nil || (!m.IsVisibleTo(account) && !m.IsHolder(account.User.ID)) {
		return ErrNotFound
	}
	return nil
}

// CheckEvidenceRight returns a refusal unless the user may add media, events and payments. Anyone
// who has held the mission may, except the one who finished it.
func (m *Mission) CheckEvidenceRight(userID uuid.UUID) error {
	if !m.IsHolder(userID) {
		return problem.New(problem.Forbidden, "only a past or present assignee records work on a mission")
	}
	if m.Status == StatusFinished && m.IsAssignee(userID) {
		return problem.New(problem.MissionClosed, "the mission is finished")
	}
	return nil
}

// CheckOpenAssignment returns a refusal unless the mission is open and the user is its assignee.
func (m *Mission) CheckOpenAssignment(userID uuid.UUID) error {
	if err := m.RequireOpen(); err != nil {
		return err
	}
	if !m.IsAssignee(userID) {
		return problem.New(problem.StaleAssignment, "the mission has another assignee")
	}
	return nil
}

// CheckEditRight returns a refusal unless the user is working on the mission, and so may change or
// delete what was recorded on it.
func (m *Mission) CheckEditRight(userID uuid.UUID) error {
	if err := m.CheckOpenAssignment(userID); err != nil {
		return err
	}
	if m.IsLateFor(userID) {
		return problem.New(problem.StaleAssignment, "the current assignment is not accepted")
	}
	return nil
}

// RequireOpen returns a refusal when IsClosed is true.
func (m *Mission) RequireOpen() error {
	if m.IsClosed() {
		return problem.New(problem.MissionClosed, "the mission is %s", m.Status)
	}
	return nil
}
