package webhook

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"layby/internal/mission"
	"layby/internal/worker"
)

const typeUpdated = "mission.updated"

// messageTypes names the message for each event type that has its own, in the order of sending.
var messageTypes = []struct {
	eventType mission.EventType
	name      string
}{
	{mission.EventCreated, "mission.created"},
	{mission.EventTransition, "mission.status_changed"},
	{mission.EventProblemReported, "mission.problem_reported"},
}

// jobPayload holds a copy of the mission, so that every attempt sends the same body.
type jobPayload struct {
	CompanyID uuid.UUID       `json:"companyId"`
	Type      string          `json:"type"`
	Timestamp time.Time       `json:"timestamp"`
	Events    []mission.Event `json:"events"`
	// MissionRecord is the stored JSON as a string, which PostgreSQL copies without parsing.
	MissionRecord string `json:"missionRecord"`
}

// NewObserver returns the observer that queues a change's messages in the change's transaction.
func NewObserver(jobs *worker.Worker) mission.Observer {
	return func(change *mission.Change) {
		if !change.HasWebhook {
			return
		}
		for _, payload := range listPayloads(change) {
			queueJob(change, jobs, payload)
		}
	}
}

// listPayloads returns one message per kind of new event, or else one mission.updated.
func listPayloads(change *mission.Change) []jobPayload {
	newPayload := func(messageType string, events []mission.Event) jobPayload {
		return jobPayload{CompanyID: change.Mission.CompanyID, Type: messageType, Timestamp: change.Now, Events: events}
	}
	var payloads []jobPayload
	for _, messageType := range messageTypes {
		events := slices.DeleteFunc(slices.Clone(change.ListNewEvents()), func(event mission.Event) bool {
			return event.Type != messageType.eventType
		})
		if len(events) > 0 {
			payloads = append(payloads, newPayload(messageType.name, events))
		}
	}
	if len(payloads) == 0 {
		return []jobPayload{newPayload(typeUpdated, change.ListNewEvents())}
	}
	return payloads
}

// queueJob writes its own INSERT, because only SQL has the final changeSequence at this point.
func queueJob(change *mission.Change, jobs *worker.Worker, payload jobPayload) {
	job := worker.NewJob(JobKind, payload)
	change.Queue(`
		INSERT INTO jobs (id, kind, payload, run_at)
		SELECT $1, $2, $3::jsonb || jsonb_build_object('missionRecord', record), now()
		FROM missions WHERE company_id = $4 AND id = $5`,
		job.ID, job.Kind, payload, payload.CompanyID, change.Mission.ID)
	change.AfterCommit(func(context.Context) { jobs.Enqueue(job) })
}

func (p jobPayload) encodeBody() ([]byte, error) {
	body, err := json.Marshal(map[string]any{
		"type":      p.Type,
		"timestamp": p.Timestamp,
		"data":      map[string]any{"events": p.Events, "mission": json.RawMessage(p.MissionRecord)},
	})
	if err != nil {
		return nil, fmt.Errorf("encode %s message: %w", p.Type, err)
	}
	return body, nil
}
