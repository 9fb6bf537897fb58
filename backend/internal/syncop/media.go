package syncop

import (
	"bytes"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/text"
)

var categoriesByKind = map[mission.MediaKind][]string{
	mission.MediaPhoto:     slices.Concat(mission.VehicleCategories, []string{"other", mission.CategoryDropOff}),
	mission.MediaPaperForm: {"paperForm"},
	mission.MediaSketch:    {"blank", "vehicleOutline"},
	mission.MediaSignature: {mission.CategoryMission, mission.CategoryPayment},
}

func createMedia(change *mission.Change, request request) ([]string, error) {
	m, user := change.Mission, request.account.User
	input, err := decodePayload[mission.MediaInput](request, "MediaInput")
	if err != nil {
		return nil, err
	}
	if err := normalizeMedia(&input); err != nil {
		return nil, err
	}
	if err := m.CheckEvidenceRight(user.ID); err != nil {
		return nil, err
	}
	if m.FindMedia(request.entityID) != nil {
		return nil, nil
	}
	return nil, change.AddMedia(mission.Media{
		ID:          request.entityID,
		MediaInput:  input,
		UploadState: mission.UploadPending,
		CreatedBy:   &user.ID,
		IsLate:      m.IsLateFor(user.ID) || !isModuleOn(request.account.GetModules(), input),
	})
}

func normalizeMedia(input *mission.MediaInput) error {
	if !slices.Contains(categoriesByKind[input.Kind], input.Category) {
		return problem.NewInvalidField("category", "is not a category of kind %s", input.Kind)
	}
	input.CreatedAt = input.CreatedAt.UTC()
	switch {
	case input.Kind != mission.MediaSignature:
		input.Signer, input.SignerName = nil, nil
	case input.Signer == nil:
		return problem.NewInvalidField("signer", "is required for a signature")
	case input.SignerName == nil || text.NormalizeLine(*input.SignerName) == "":
		return problem.NewInvalidField("signerName", "is required for a signature")
	case !slices.ContainsFunc(input.Annotations, isStroke):
		return problem.NewInvalidField("annotations", "must hold a pen stroke for a signature")
	default:
		input.SignerName = new(text.NormalizeLine(*input.SignerName))
	}
	return checkAnnotationSize(input.Annotations)
}

// isStroke requires a drawing command, because a path of moves alone leaves no ink.
func isStroke(annotation mission.Annotation) bool {
	return annotation.Tool == "pen" && annotation.Path != nil && strings.ContainsAny(*annotation.Path, "LQCAlqca")
}

// checkAnnotationSize measures the JSON as the phone writes it, without HTML escapes.
func checkAnnotationSize(annotations []mission.Annotation) error {
	var encoded bytes.Buffer
	encoder := json.NewEncoder(&encoded)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(annotations); err != nil {
		return fmt.Errorf("encode annotations: %w", err)
	}
	if encoded.Len()-len("\n") > mission.MaxAnnotationBytes {
		return problem.NewInvalidField("annotations", "exceed the limit of %d bytes", mission.MaxAnnotationBytes)
	}
	return nil
}

func isModuleOn(modules company.Modules, input mission.MediaInput) bool {
	switch {
	case input.Kind == mission.MediaSketch:
		return modules.Sketches
	case input.Kind == mission.MediaPaperForm:
		return modules.PaperForm
	case input.Category == mission.CategoryPayment:
		return modules.Payments
	default:
		return true
	}
}

type mediaUpdate struct {
	Annotations []mission.Annotation `json:"annotations"`
}

func updateMedia(change *mission.Change, request request) ([]string, error) {
	m, userID := change.Mission, request.account.User.ID
	update, err := decodePayload[mediaUpdate](request, "MediaUpdate")
	if err != nil {
		return nil, err
	}
	if err := checkAnnotationSize(update.Annotations); err != nil {
		return nil, err
	}
	if err := m.CheckEvidenceRight(userID); err != nil {
		return nil, err
	}
	media := m.FindMedia(request.entityID)
	if media == nil {
		return nil, problem.New(problem.NotFound, "media not found")
	}
	if media.Kind == mission.MediaSignature {
		return nil, problem.New(problem.Forbidden, "a signature is replaced, never edited")
	}
	// A late photo arrives before its annotations, which are part of the same evidence.
	if err := m.CheckEditRight(userID); err != nil && !isOwnLateMedia(media, userID) {
		return nil, err
	}
	media.Annotations = update.Annotations
	return nil, nil
}

func deleteMedia(change *mission.Change, request request) ([]string, error) {
	m, userID := change.Mission, request.account.User.ID
	media := m.FindMedia(request.entityID)
	if media == nil {
		return nil, nil
	}
	if err := m.CheckEvidenceRight(userID); err != nil {
		return nil, err
	}
	// The phone has cancelled this upload, so keeping the record would leave it without a file.
	isWithdrawal := isOwnLateMedia(media, userID) && media.UploadState == mission.UploadPending
	if err := m.CheckEditRight(userID); err != nil && !isWithdrawal {
		return nil, err
	}
	if m.FindPaymentBySignature(media.ID) != nil {
		return nil, problem.New(problem.PaymentReadOnly, "the signature validates a payment")
	}
	change.RemoveMedia(media.ID)
	return nil, nil
}

func isOwnLateMedia(media *mission.Media, userID uuid.UUID) bool {
	return media.IsLate && media.CreatedBy != nil && *media.CreatedBy == userID
}
