package mission

import (
	"slices"
	"strings"
)

const requiredPhotoCount = 4

// VehicleCategories are the photo categories that count towards Finish.
var VehicleCategories = []string{"front", "rear", "left", "right", "damage"}

type stepField struct {
	name       string
	isOptional bool
}

var stepFieldsByType = map[Type][]stepField{
	TypeRepair:     {{name: "diagnosis"}, {name: "actionTaken"}, {name: "parts", isOptional: true}, {name: "isFixed"}},
	TypeTow:        {{name: "pickupOdometer"}, {name: "fuelLevel"}, {name: "loadingChecklist"}},
	TypeRedelivery: {{name: "deliveryAddress"}, {name: "recipientName"}, {name: "deliveryOdometer"}},
}

var checklistItems = []string{
	"sceneSafe", "keysReceived", "belongingsNoted", "towingMethodFollowed",
	"gearboxAndBrakeSet", "wheelsStrapped", "lightsAndHeightChecked",
}

// ListMissingRequirements returns what blocks Finish: photos, then signatures, then step fields.
func (m *Mission) ListMissingRequirements() []string {
	var missing []string
	if countMissingPhotos(m.Media) > 0 {
		missing = append(missing, "vehiclePhotos")
	}
	for _, signer := range listMissingSigners(m.Type, m.Media) {
		missing = append(missing, string(signer)+"Signature")
	}
	for _, field := range stepFieldsByType[m.Type] {
		if !field.isOptional && !isAnswered(m.TypeData[field.name]) {
			missing = append(missing, field.name)
		}
	}
	return missing
}

func isAnswered(value any) bool {
	switch answer := value.(type) {
	case nil:
		return false
	case string:
		return strings.TrimSpace(answer) != ""
	case map[string]any:
		return !slices.ContainsFunc(checklistItems, func(item string) bool { return answer[item] == nil })
	default:
		return true
	}
}

func countMissingPhotos(allMedia []Media) int {
	photoCount := countElements(allMedia, func(media Media) bool {
		return media.Kind == MediaPhoto && slices.Contains(VehicleCategories, media.Category)
	})
	return max(0, requiredPhotoCount-photoCount)
}

func listMissingSigners(missionType Type, allMedia []Media) []Signer {
	signers := []Signer{SignerTechnician, SignerMember}
	if missionType != TypeRepair {
		signers = append(signers, SignerGarage)
	}
	return slices.DeleteFunc(signers, func(signer Signer) bool {
		return slices.ContainsFunc(allMedia, func(media Media) bool { return media.IsSignatureOf(signer, CategoryMission) })
	})
}
