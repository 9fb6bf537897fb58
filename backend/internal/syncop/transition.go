package syncop

import (
	"slices"

	"github.com/google/uuid"

	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/text"
)

type documentInput struct {
	ID         uuid.UUID `json:"id"`
	Recipients []string  `json:"recipients"`
}

type transitionInput struct {
	observation
	FromStatus        mission.Status `json:"fromStatus"`
	ToStatus          mission.Status `json:"toStatus"`
	AssignmentVersion int            `json:"assignmentVersion"`
	Document          *documentInput `json:"document"`
}

var documentKindsByStatus = map[mission.Status]mission.DocumentKind{
	mission.StatusOnSite:   mission.DocumentPickup,
	mission.StatusFinished: mission.DocumentReport,
}

func moveMission(change *mission.Change, request request) ([]string, error) {
	m, user := change.Mission, &request.account.User
	input, err := decodePayload[transitionInput](request, "TransitionInput")
	if err != nil {
		return nil, err
	}
	version, err := request.parseVersion(m)
	if err != nil {
		return nil, err
	}
	if err := m.CheckEvidenceRight(user.ID); err != nil {
		return nil, err
	}
	if m.FindEvent(request.ID) != nil {
		return nil, problem.NewInvalidField("id", "is the ID of another event")
	}

	event := input.buildEvent(change, request.ID, user)
	if refusal := checkAssignment(m, user.ID, input.AssignmentVersion); refusal != nil {
		event.Type, event.FromStatus, event.ToStatus = mission.EventRejectedTransition, &input.FromStatus, &input.ToStatus
		keepLateEvent(m, event)
		return nil, refusal
	}
	if err := checkMove(m, input); err != nil {
		return nil, err
	}

	change.RevertTransfer(mission.TransferExpired, nil)
	change.Move(input.ToStatus, event)
	m.Version = max(m.Version, version)
	if kind, hasDocument := documentKindsByStatus[input.ToStatus]; hasDocument && input.Document != nil {
		addDocument(m, kind, *input.Document, request.account.Company.PlatformEmail, event)
	}
	return nil, nil
}

func checkAssignment(m *mission.Mission, userID uuid.UUID, assignmentVersion int) error {
	if err := m.CheckOpenAssignment(userID); err != nil {
		return err
	}
	if assignmentVersion != m.AssignmentVersion {
		return problem.New(problem.StaleAssignment, "assignmentVersion is %d, not %d", m.AssignmentVersion, assignmentVersion)
	}
	return nil
}

func checkMove(m *mission.Mission, input transitionInput) error {
	status := m.GetWorkStatus()
	if input.FromStatus != status || !m.Type.CanAssigneeMove(status, input.ToStatus) {
		return problem.New(problem.InvalidTransition, "a mission in status %s cannot move from %s to %s",
			status, input.FromStatus, input.ToStatus)
	}
	if input.ToStatus != mission.StatusFinished {
		return nil
	}
	var missing problem.FieldErrors
	for _, requirement := range m.ListMissingRequirements() {
		missing.Add(requirement, "is required to finish")
	}
	if len(missing) > 0 {
		return &problem.Error{Code: problem.FinishRequirementsMissing, Detail: "finish requirements are missing", Fields: missing}
	}
	return nil
}

// addDocument creates the mission's one document of a kind. An invalid address is left out and does
// not block the status move: the upload names the final recipients and is validated strictly.
func addDocument(m *mission.Mission, kind mission.DocumentKind, input documentInput, platformEmail string, event mission.Event) {
	isCreated := slices.ContainsFunc(m.Documents, func(document mission.Document) bool {
		return document.ID == input.ID || (document.Kind == kind && !document.IsLate)
	})
	if isCreated {
		return
	}
	recipients := []string{platformEmail}
	for _, address := range input.Recipients {
		if email, isValid := text.NormalizeEmail(address); isValid && !slices.Contains(recipients, email) {
			recipients = append(recipients, email)
		}
	}
	m.Documents = append(m.Documents, mission.Document{
		ID:         input.ID,
		MissionID:  m.ID,
		Kind:       kind,
		Recipients: recipients,
		Deliveries: []mission.Delivery{},
		SendState:  mission.SendQueued,
		CreatedAt:  event.At,
	})
}
