package webpage

import (
	"bytes"
	"strconv"
	"strings"
	"time"

	"layby/internal/link"
	"layby/internal/mission"
)

var photoLabels = map[string]string{
	mission.CategoryDropOff: "Drop-off", "front": "Front", "rear": "Rear", "left": "Left", "right": "Right", "damage": "Damage",
}

// signingView is all that the garage's page can show. The template never sees the mission.
type signingView struct {
	CompanyName       string
	CompanyPhone      string
	Plate             string
	VehicleName       string
	VehicleLocation   string
	KeyLocation       string
	DroppedOffAt      time.Time
	DropOffPhotos     []photo
	ConditionPhotos   []photo
	PendingPhotoCount int
}

type photo struct {
	Label, Path   string
	Width, Height int
	Shapes        []shape
}

type shape struct {
	mission.Annotation
	// IsLight asks for a dark halo around a text.
	IsLight bool
}

// RenderSigning returns the garage's page for the grant of a signing link.
func RenderSigning(grant link.Grant, token string) (*bytes.Buffer, error) {
	m := grant.Mission
	view := signingView{
		CompanyName: grant.Company.Name, CompanyPhone: grant.Company.Contact.Phone,
		Plate: m.Vehicle.Plate, VehicleName: strings.TrimSpace(m.Vehicle.Make + " " + m.Vehicle.Model),
		VehicleLocation: m.DropOff.VehicleLocation, KeyLocation: m.DropOff.KeyLocation, DroppedOffAt: m.DropOff.At,
		PendingPhotoCount: m.CountPendingGaragePhotos(),
	}
	for _, media := range m.ListGaragePhotos() {
		switch {
		case media.RemoteKey == nil:
		case media.Category == mission.CategoryDropOff:
			view.DropOffPhotos = append(view.DropOffPhotos, newPhoto(media, token))
		default:
			view.ConditionPhotos = append(view.ConditionPhotos, newPhoto(media, token))
		}
	}
	return renderPage(signingPage, view)
}

func newPhoto(media mission.Media, token string) photo {
	shapes := make([]shape, len(media.Annotations))
	for index, annotation := range media.Annotations {
		shapes[index] = shape{Annotation: annotation, IsLight: isLightColor(annotation.Color)}
	}
	return photo{
		Label: photoLabels[media.Category], Path: link.Signing.GetPath(token) + "/photos/" + media.ID.String(),
		Width: media.Width, Height: media.Height, Shapes: shapes,
	}
}

// isLightColor applies the app's threshold to the Rec. 601 luma of a "#RRGGBB" colour.
func isLightColor(hexColor string) bool {
	value, err := strconv.ParseUint(strings.TrimPrefix(hexColor, "#"), 16, 24)
	luma := 0.299*float64(value>>16) + 0.587*float64(value>>8&0xFF) + 0.114*float64(value&0xFF)
	return err == nil && luma > 160
}
