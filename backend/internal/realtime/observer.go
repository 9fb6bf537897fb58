package realtime

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"layby/internal/mission"
)

// ObserveMission is a mission.Observer. After the commit it tells everyone who saw the mission
// before the change or sees it now.
func (h *Hub) ObserveMission(change *mission.Change) {
	change.AfterCommit(func(context.Context) {
		m := change.Mission
		previous, current := change.Previous, m.Summarize()

		updated := Audience{CompanyID: m.CompanyID, IncludesDispatchers: true}
		for _, userID := range listDistinctUsers(previous, current) {
			eventType := selectEventType(change, current, userID)
			if eventType == MissionUpdated {
				updated.UserIDs = append(updated.UserIDs, userID)
			} else {
				h.Publish(Audience{CompanyID: m.CompanyID, UserIDs: []uuid.UUID{userID}}, eventType, m.ID)
			}
		}
		h.Publish(updated, MissionUpdated, m.ID)
	})
}

func listDistinctUsers(previous, current mission.Summary) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, userID := range []uuid.UUID{current.AssigneeID, current.OfferedToID, previous.AssigneeID, previous.OfferedToID} {
		if userID != uuid.Nil && !slices.Contains(userIDs, userID) {
			userIDs = append(userIDs, userID)
		}
	}
	return userIDs
}

func selectEventType(change *mission.Change, current mission.Summary, userID uuid.UUID) EventType {
	previous, newEvents := change.Previous, change.ListNewEvents()
	hasTransferState := func(state mission.TransferState) bool {
		return slices.ContainsFunc(newEvents, func(event mission.Event) bool { return event.TransferState == state })
	}
	isNewAssignment := previous.AssigneeID != userID || previous.Status == mission.StatusRefused

	switch {
	case userID == current.AssigneeID && current.Status == mission.StatusAssigned && isNewAssignment:
		return MissionAssigned
	case userID == current.OfferedToID && hasTransferState(mission.TransferPending):
		return TransferRequest
	case hasTransferState(mission.TransferExpired):
		return TransferExpired
	default:
		return MissionUpdated
	}
}
