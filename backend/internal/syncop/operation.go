// Package syncop applies the operations that phones queue, each exactly once.
package syncop

import (
	"github.com/google/uuid"

	"layby/internal/mission"
	"layby/internal/problem"
)

// Operation is a queued write. Every field but ID is unchecked JSON, because a fault in one
// operation must not fail the request.
type Operation struct {
	ID       uuid.UUID `json:"id"`
	Entity   any       `json:"entity"`
	EntityID any       `json:"entityId"`
	Op       any       `json:"op"`
	Payload  any       `json:"payload"`
	Version  any       `json:"version"`
}

// Outcome tells the phone what to do with an operation.
type Outcome string

// The outcomes.
const (
	Applied  Outcome = "applied"
	Rejected Outcome = "rejected"
	Retry    Outcome = "retry"
)

// Result is the answer to one operation.
type Result struct {
	ID               uuid.UUID            `json:"id"`
	Outcome          Outcome              `json:"outcome"`
	Code             problem.Code         `json:"code,omitempty"`
	Errors           []problem.FieldError `json:"errors,omitempty"`
	SupersededFields []string             `json:"supersededFields,omitempty"`
}

// PushResult holds one result per operation, and the touched missions that the caller may see.
type PushResult struct {
	Results  []Result          `json:"results"`
	Missions []mission.Mission `json:"missions"`
}
