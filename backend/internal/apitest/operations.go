package apitest

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"layby/internal/mission"
	"layby/internal/syncop"
)

// MemberEmail and GarageEmail are the addresses in NewMissionInput.
const (
	MemberEmail = "amelia.hart@example.com"
	GarageEmail = "garage@example.com"
)

var phoneTime = time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC)

// NewOperation returns an operation with a new ID, at version 1.
func NewOperation(entity, op string, entityID uuid.UUID, payload Object) syncop.Operation {
	return syncop.Operation{ID: uuid.New(), Entity: entity, EntityID: entityID, Op: op, Payload: payload, Version: 1}
}

// NewMissionInput returns valid details with a unique reference, for the platform or a phone.
func NewMissionInput(missionType mission.Type) Object {
	input := Object{
		"reference": "LB-" + uuid.NewString()[:8],
		"type":      missionType,
		"member":    Object{"name": "Amelia Hart", "phone": "07700 900123", "email": MemberEmail},
		"vehicle":   Object{"plate": "KX21 RPL", "make": "Ford", "model": "Focus"},
		"pickup":    Object{"address": "14 Kirkstall Lane, Leeds", "lat": 53.8, "lng": -1.55},
	}
	if missionType != mission.TypeRepair {
		input["destination"] = Object{"garageName": "Armley Motors", "email": GarageEmail}
	}
	return input
}

// NewCreation returns the operation that creates a mission from a phone call. overrides replace
// top-level fields of the payload.
func NewCreation(missionID uuid.UUID, missionType mission.Type, overrides Object) syncop.Operation {
	payload := NewMissionInput(missionType)
	payload["source"] = mission.SourcePhone
	for name, value := range overrides {
		payload[name] = value
	}
	return NewOperation("mission", "create", missionID, payload)
}

// NewUpdate returns the operation that patches a mission at a version.
func NewUpdate(missionID uuid.UUID, version int, patch Object) syncop.Operation {
	operation := NewOperation("mission", "update", missionID, patch)
	operation.Version = version
	return operation
}

// NewTransition returns a status move as a phone queues it, with a document where one is due.
func NewTransition(missionID uuid.UUID, fromStatus, toStatus mission.Status, assignmentVersion int) syncop.Operation {
	payload := Object{"fromStatus": fromStatus, "toStatus": toStatus, "assignmentVersion": assignmentVersion, "at": phoneTime}
	if toStatus == mission.StatusOnSite || toStatus == mission.StatusFinished {
		payload["document"] = Object{"id": uuid.New(), "recipients": []string{MemberEmail}}
	}
	return NewOperation("mission", "transition", missionID, payload)
}

// NewMediaCreation returns the operation that adds a media record. A signature is the member's.
func NewMediaCreation(missionID, mediaID uuid.UUID, kind mission.MediaKind, category string) syncop.Operation {
	payload := Object{
		"missionId": missionID, "kind": kind, "category": category, "width": 1600, "height": 1200,
		"annotations": []any{}, "signer": nil, "signerName": nil, "createdAt": phoneTime,
	}
	if kind == mission.MediaSignature {
		payload["signer"], payload["signerName"] = mission.SignerMember, "Amelia Hart"
		payload["annotations"] = []any{Object{"tool": "pen", "color": "#14286B", "size": 8, "path": "M100 400Q500 100 900 300"}}
	}
	return NewOperation("media", "create", mediaID, payload)
}

// NewProblemReport returns the operation that asks the platform to cancel a mission.
func NewProblemReport(missionID uuid.UUID) syncop.Operation {
	return NewOperation("missionEvent", "create", uuid.New(), Object{
		"missionId": missionID, "type": mission.EventProblemReported, "problem": mission.ProblemVehicleGone, "at": phoneTime,
	})
}

// Push sends operations to /sync.
func (u *User) Push(operations ...syncop.Operation) syncop.PushResult {
	u.server.t.Helper()
	return Decode[syncop.PushResult](u.Post("/sync", Object{"ops": operations}))
}

// Apply is Push for operations that must be applied.
func (u *User) Apply(operations ...syncop.Operation) syncop.PushResult {
	u.server.t.Helper()
	pushed := u.Push(operations...)
	for index, result := range pushed.Results {
		require.Equal(u.server.t, syncop.Applied, result.Outcome, "operation %d: %+v", index, result)
	}
	return pushed
}

// CreateMission returns the ID of a new `accepted` mission of the user.
func (u *User) CreateMission(missionType mission.Type) uuid.UUID {
	u.server.t.Helper()
	missionID := uuid.New()
	u.Apply(NewCreation(missionID, missionType, nil))
	return missionID
}

// AddMedia returns the ID of a new media record.
func (u *User) AddMedia(missionID uuid.UUID, kind mission.MediaKind, category string) uuid.UUID {
	u.server.t.Helper()
	mediaID := uuid.New()
	u.Apply(NewMediaCreation(missionID, mediaID, kind, category))
	return mediaID
}

// MoveTo takes a mission through every step up to status. For `finished` it first records what Finish requires.
func (u *User) MoveTo(missionID uuid.UUID, status mission.Status) *mission.Mission {
	u.server.t.Helper()
	current := u.Company.GetMission(missionID)
	steps := []mission.Status{
		status, mission.StatusAccepted, mission.StatusEnRoute, mission.StatusOnSite,
		mission.StatusInProgress, mission.StatusLoaded, mission.StatusDelivered, status,
	}
	for _, step := range steps {
		if current.Status == status || !current.Type.CanAssigneeMove(current.GetWorkStatus(), step) {
			continue
		}
		if step == mission.StatusFinished {
			u.MeetFinishRequirements(missionID)
		}
		u.Apply(NewTransition(missionID, current.GetWorkStatus(), step, current.AssignmentVersion))
		current = u.Company.GetMission(missionID)
	}
	require.Equal(u.server.t, status, current.Status)
	return current
}

var completeTypeData = map[mission.Type]Object{
	mission.TypeRepair: {"diagnosis": "Flat battery", "actionTaken": "Jump start", "isFixed": true},
	mission.TypeTow: {"pickupOdometer": 48210, "fuelLevel": 4, "loadingChecklist": Object{
		"sceneSafe": "done", "keysReceived": "done", "belongingsNoted": "done", "towingMethodFollowed": "done",
		"gearboxAndBrakeSet": "done", "wheelsStrapped": "done", "lightsAndHeightChecked": "done",
	}},
	mission.TypeRedelivery: {"deliveryAddress": "2 Park Row", "recipientName": "Amelia Hart", "deliveryOdometer": 48230},
}

// MeetFinishRequirements adds four photos, the three signatures and the step data.
func (u *User) MeetFinishRequirements(missionID uuid.UUID) {
	u.server.t.Helper()
	current := u.Company.GetMission(missionID)
	operations := []syncop.Operation{NewUpdate(missionID, current.Version+1, Object{"typeData": completeTypeData[current.Type]})}
	for _, side := range []string{"front", "rear", "left", "right"} {
		operations = append(operations, NewMediaCreation(missionID, uuid.New(), mission.MediaPhoto, side))
	}
	for _, signer := range []mission.Signer{mission.SignerTechnician, mission.SignerMember, mission.SignerGarage} {
		signature := NewMediaCreation(missionID, uuid.New(), mission.MediaSignature, mission.CategoryMission)
		signature.Payload.(Object)["signer"] = signer
		operations = append(operations, signature)
	}
	u.Apply(operations...)
}
