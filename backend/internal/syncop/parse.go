package syncop

import (
	"context"
	"math"

	"github.com/google/uuid"

	"layby/api"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
)

// request is an operation with its envelope decoded. An unreadable ID is uuid.Nil.
type request struct {
	Operation
	account  *company.Account
	entityID uuid.UUID
	// payloadFields is nil unless the payload is an object.
	payloadFields map[string]any
}

// applyFunc applies one kind of operation to a mission that exists.
type applyFunc func(change *mission.Change, request request) (supersededFields []string, err error)

var appliersByKind = map[[2]string]applyFunc{
	{"mission", "update"}:      updateMission,
	{"mission", "transition"}:  moveMission,
	{"missionEvent", "create"}: reportProblem,
	{"media", "create"}:        createMedia,
	{"media", "update"}:        updateMedia,
	{"media", "delete"}:        deleteMedia,
	{"dropOff", "create"}:      recordDropOff,
	{"dropOff", "resend"}:      resendSigningLink,
}

// parseOperation never fails: a malformed operation becomes a command that is rejected.
func (p *Processor) parseOperation(ctx context.Context, account *company.Account, operation Operation) Command {
	entity, _ := operation.Entity.(string)
	op, _ := operation.Op.(string)
	parsed := request{Operation: operation, account: account, entityID: parseID(operation.EntityID)}
	parsed.payloadFields, _ = operation.Payload.(map[string]any)

	missionID := parseID(parsed.payloadFields["missionId"])
	switch entity {
	case "mission":
		missionID = parsed.entityID
	case "user":
		missionID = uuid.Nil
	}

	apply := func(change *mission.Change) ([]string, error) {
		applyKind, isKnown := appliersByKind[[2]string{entity, op}]
		switch {
		case parsed.entityID == uuid.Nil:
			return nil, problem.NewInvalidField("entityId", "is not a UUID")
		case parsed.payloadFields == nil:
			return nil, problem.NewInvalidField("payload", "is not an object")
		case entity == "user" && op == "update":
			return nil, updateAvailability(change, parsed)
		case entity == "mission" && op == "create":
			return nil, p.createMission(ctx, change, parsed)
		case !isKnown:
			return nil, problem.NewInvalidField("op", "is not an operation of this entity")
		case missionID == uuid.Nil:
			return nil, problem.NewInvalidField("missionId", "is not a UUID")
		}
		if err := mission.CheckAccess(change.Mission, account); err != nil {
			return nil, err
		}
		return applyKind(change, parsed)
	}
	return Command{ID: operation.ID, MissionID: missionID, Source: operation, Apply: apply}
}

func parseID(value any) uuid.UUID {
	encoded, _ := value.(string)
	id, err := uuid.Parse(encoded)
	if err != nil {
		return uuid.Nil
	}
	return id
}

func decodePayload[T any](request request, schemaName string) (T, error) {
	return api.Decode[T](schemaName, request.Payload, "payload")
}

// decodeField decodes a property of the payload that its schema leaves out.
func decodeField[T any](request request, schemaName, name string) (T, error) {
	return api.Decode[T](schemaName, request.payloadFields[name], name)
}

// maxVersionLead keeps one phone from raising a version so far that no later edit can win.
const maxVersionLead = 100_000

func (r request) parseVersion(m *mission.Mission) (int, error) {
	version, isNumber := r.Version.(float64)
	if !isNumber || version < 0 || version != math.Trunc(version) {
		return 0, problem.NewInvalidField("version", "is not a whole number")
	}
	if version > float64(m.Version+maxVersionLead) {
		return 0, problem.NewInvalidField("version", "is more than %d above the mission's", maxVersionLead)
	}
	return int(version), nil
}

func updateAvailability(change *mission.Change, request request) error {
	if request.entityID != request.account.User.ID {
		return problem.New(problem.Forbidden, "a user sets only their own availability")
	}
	availability, err := decodeField[company.Availability](request, "Availability", "availability")
	if err != nil {
		return err
	}
	change.Queue(`UPDATE users SET availability = $2 WHERE id = $1`, request.entityID, availability)
	return nil
}
