package syncop

import (
	"time"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/text"
)

// maxExtraEventCount bounds the events that move no status, since each write rewrites all of them.
const maxExtraEventCount = 200

// observation is what the phone adds to every event.
type observation struct {
	At     time.Time `json:"at"`
	Lat    *float64  `json:"lat"`
	Lng    *float64  `json:"lng"`
	Reason string    `json:"reason"`
}

func (o observation) buildEvent(change *mission.Change, id uuid.UUID, user *company.User) mission.Event {
	event := change.NewEvent(user)
	event.ID, event.At, event.Reason = id, o.At.UTC(), text.NormalizeLine(o.Reason)
	// A bad position is dropped, because it must not block the event.
	if o.Lat != nil && o.Lng != nil && max(*o.Lat, -*o.Lat) <= 90 && max(*o.Lng, -*o.Lng) <= 180 {
		event.Lat, event.Lng = o.Lat, o.Lng
	}
	return event
}

type eventInput struct {
	observation
	Type    mission.EventType   `json:"type"`
	Problem mission.ProblemKind `json:"problem"`
}

func reportProblem(change *mission.Change, request request) ([]string, error) {
	m, user := change.Mission, &request.account.User
	input, err := decodePayload[eventInput](request, "MissionEventInput")
	switch {
	case err != nil:
		return nil, err
	case input.Type != mission.EventProblemReported:
		return nil, problem.NewInvalidField("type", "must be problemReported")
	case input.Problem == "":
		return nil, problem.NewInvalidField("problem", "is required")
	case m.FindEvent(request.entityID) != nil:
		return nil, nil
	}
	if err := m.CheckEvidenceRight(user.ID); err != nil {
		return nil, err
	}
	if !hasRoomForEvent(m) {
		return nil, problem.New(problem.PayloadTooLarge, "a mission holds at most %d events that move no status", maxExtraEventCount)
	}

	event := input.buildEvent(change, request.entityID, user)
	event.Type, event.Problem = input.Type, input.Problem
	event.IsLate = m.CheckOpenAssignment(user.ID) != nil
	m.Events = append(m.Events, event)
	if !event.IsLate {
		m.ProblemReportedAt = new(change.Now)
	}
	return nil, nil
}

// keepLateEvent shows a rejected operation in the timeline. Past the limit, only sync_operations keeps it.
func keepLateEvent(m *mission.Mission, event mission.Event) {
	if hasRoomForEvent(m) && m.FindEvent(event.ID) == nil {
		event.IsLate = true
		m.Events = append(m.Events, event)
	}
}

func hasRoomForEvent(m *mission.Mission) bool {
	extraCount := 0
	for _, event := range m.Events {
		if event.Type != mission.EventTransition && event.Type != mission.EventCreated {
			extraCount++
		}
	}
	return extraCount < maxExtraEventCount
}
