package mission

import (
	"context"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/postgres"
	"layby/internal/problem"
	"layby/internal/text"
)

// FindOrCreatePlatformMission returns the platform mission with the input's reference, and whether
// this call created it. getAssignee is not called for a repeat, which therefore succeeds even
// when its assignee has been deactivated since.
func (s *Store) FindOrCreatePlatformMission(
	ctx context.Context, companyID uuid.UUID, input Input, getAssignee func(uuid.UUID) (company.User, error),
) (m *Mission, isCreated bool, err error) {
	reference := text.NormalizeLine(input.Reference)
	if m, err = s.GetByPlatformReference(ctx, companyID, reference); !problem.HasCode(err, problem.NotFound) {
		return m, false, err
	}

	if err := s.CheckRepairLink(ctx, companyID, nil, input); err != nil {
		return nil, false, err
	}
	origin := Origin{Source: SourcePlatform, Status: StatusAssigned, EventID: uuid.New()}
	if input.AssigneeID.IsSpecified() && !input.AssigneeID.IsNull() {
		assignee, err := getAssignee(input.AssigneeID.MustGet())
		if err != nil {
			return nil, false, err
		}
		origin.Assignee = &assignee
	}
	m, err = s.Write(ctx, companyID, uuid.New(), func(change *Change) error { return change.Create(input, origin) })
	if postgres.IsUniqueViolation(err, PlatformReferenceConstraint) {
		m, err = s.GetByPlatformReference(ctx, companyID, reference)
		return m, false, err
	}
	return m, err == nil, err
}

// Assign gives an unanswered or refused mission to assignee. A nil actor is the platform.
// Repeating an unanswered assignment changes nothing.
func (c *Change) Assign(assignee company.User, actor *company.User) error {
	m := c.Mission
	switch m.Status {
	case StatusAssigned:
		if m.IsAssignee(assignee.ID) {
			return nil
		}
	case StatusRefused:
	case StatusFinished, StatusCancelled:
		return m.RequireOpen()
	case StatusTransferring:
		return problem.New(problem.TransferPending, "the mission has a pending transfer")
	default:
		return problem.New(problem.InvalidTransition, "a mission that is %s is transferred, not assigned", m.Status)
	}

	m.SetAssignee(assignee)
	event := c.NewEvent(actor)
	event.TargetName = assignee.DisplayName
	c.Move(StatusAssigned, event)
	return nil
}

// Cancel closes the mission for the platform and ends its pending transfer, if any. Repeating a
// cancellation changes nothing.
func (c *Change) Cancel(reason string) error {
	event := c.NewEvent(nil)
	if event.Reason = text.NormalizeLine(reason); event.Reason == "" {
		return problem.NewInvalidField("reason", "is required")
	}
	m := c.Mission
	if m.Status == StatusCancelled {
		return nil
	}
	if m.Status == StatusFinished {
		return m.RequireOpen()
	}
	if transfer := m.FindPendingTransfer(); transfer != nil {
		transfer.State = TransferExpired
	}
	c.Move(StatusCancelled, event)
	return nil
}
