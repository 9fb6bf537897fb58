package syncop

import (
	"context"

	"layby/internal/mission"
	"layby/internal/problem"
)

func (p *Processor) createMission(ctx context.Context, change *mission.Change, request request) error {
	user := &request.account.User
	if existing := change.Mission; existing != nil {
		if existing.CreatedBy != nil && *existing.CreatedBy == user.ID {
			return nil
		}
		return problem.NewInvalidField("entityId", "is the ID of another mission")
	}
	input, err := decodePayload[mission.Input](request, "MissionInput")
	if err != nil {
		return err
	}
	source, err := decodeField[mission.Source](request, "MissionSource", "source")
	if err != nil || source == mission.SourcePlatform {
		return problem.NewInvalidField("source", "must be phone or road")
	}
	if err := p.missions.CheckRepairLink(ctx, user.CompanyID, request.account, input); err != nil {
		return err
	}

	origin := mission.Origin{Source: source, Status: mission.StatusAccepted, Creator: user, Assignee: user, EventID: request.ID}
	if input.AssigneeID.IsSpecified() {
		if err := request.account.RequireDispatcher(); err != nil {
			return err
		}
		origin.Status, origin.Assignee = mission.StatusAssigned, nil
		if !input.AssigneeID.IsNull() {
			assignee, err := p.companies.GetAssignee(ctx, user.CompanyID, input.AssigneeID.MustGet())
			if err != nil {
				return err
			}
			origin.Assignee = &assignee
		}
	}
	return change.Create(input, origin)
}

func updateMission(change *mission.Change, request request) ([]string, error) {
	m, account := change.Mission, request.account
	patch, err := decodePayload[mission.Patch](request, "MissionPatch")
	if err != nil {
		return nil, err
	}
	version, err := request.parseVersion(m)
	if err != nil {
		return nil, err
	}

	// A dispatcher corrects details; step data is the assignee's own record.
	isDispatcherEdit := account.IsDispatcher() && len(patch.TypeData) == 0
	if isDispatcherEdit && !m.IsClosed() {
		return m.ApplyPatch(patch, version)
	}
	refusal := m.CheckOpenAssignment(account.User.ID)
	if refusal == nil {
		return m.ApplyPatch(patch, version)
	}
	if err := m.CheckEvidenceRight(account.User.ID); err != nil {
		if isDispatcherEdit {
			return nil, refusal
		}
		return nil, err
	}
	event := change.NewEvent(&account.User)
	event.ID, event.Type, event.Changes = request.ID, mission.EventRejectedUpdate, &patch
	keepLateEvent(m, event)
	return nil, refusal
}
