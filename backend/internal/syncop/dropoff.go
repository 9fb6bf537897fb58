package syncop

import (
	"slices"

	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/text"
)

type dropOffInput struct {
	observation
	VehicleLocation string `json:"vehicleLocation"`
	KeyLocation     string `json:"keyLocation"`
	Email           string `json:"email"`
}

func (input *dropOffInput) normalize() error {
	var faults problem.FieldErrors
	input.VehicleLocation = text.RequireLine(input.VehicleLocation, "vehicleLocation", &faults)
	input.KeyLocation = text.RequireLine(input.KeyLocation, "keyLocation", &faults)
	input.Email = text.RequireEmail(input.Email, "email", &faults)
	return faults.Err()
}

func recordDropOff(change *mission.Change, request request) ([]string, error) {
	m, user := change.Mission, &request.account.User
	input, err := decodePayload[dropOffInput](request, "DropOffInput")
	if err != nil {
		return nil, err
	}
	if err := input.normalize(); err != nil {
		return nil, err
	}
	if err := m.CheckEvidenceRight(user.ID); err != nil || m.FindEvent(request.entityID) != nil {
		return nil, err
	}

	event := input.buildEvent(change, request.entityID, user)
	event.Type, event.VehicleLocation, event.KeyLocation = mission.EventDropOffRecorded, input.VehicleLocation, input.KeyLocation
	switch {
	case m.IsLateFor(user.ID):
		// The location of the keys matters most when the mission was cancelled or has changed hands.
		keepLateEvent(m, event)
		return nil, nil
	case m.DropOff != nil || !m.LacksGarageSignature():
		return nil, problem.New(problem.InvalidTransition, "a drop-off needs a delivered mission with no garage signature and no earlier drop-off")
	case !slices.ContainsFunc(m.Media, func(media mission.Media) bool { return media.Category == mission.CategoryDropOff }):
		return nil, problem.NewInvalidField("photo", "of category %s is required", mission.CategoryDropOff)
	}
	m.Events = append(m.Events, event)
	m.DropOff = &mission.DropOff{VehicleLocation: input.VehicleLocation, KeyLocation: input.KeyLocation, At: event.At, CreatedBy: user.ID}
	m.DropOff.StartSend(input.Email)
	return nil, nil
}

type dropOffResend struct {
	Email string `json:"email"`
}

func resendSigningLink(change *mission.Change, request request) ([]string, error) {
	m := change.Mission
	input, err := decodePayload[dropOffResend](request, "DropOffResend")
	if err != nil {
		return nil, err
	}
	email, isValid := text.NormalizeEmail(input.Email)
	if !isValid {
		return nil, problem.NewInvalidField("email", "is not an e-mail address")
	}
	if !request.account.IsDispatcher() {
		if err := m.CheckEditRight(request.account.User.ID); err != nil {
			return nil, err
		}
	}
	switch {
	case m.DropOff == nil:
		return nil, problem.New(problem.InvalidTransition, "the mission has no drop-off")
	case !m.LacksGarageSignature():
		return nil, nil // The garage signed, or the mission closed, while the operation was queued.
	case m.DropOff.SendCount >= mission.MaxSigningLinkCount:
		return nil, problem.New(problem.SendLimitReached, "a drop-off sends at most %d links", mission.MaxSigningLinkCount)
	}
	m.DropOff.StartSend(email)
	return nil, nil
}
