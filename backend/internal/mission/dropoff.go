package mission

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// CategoryDropOff is the category of the photo that shows where the vehicle was left.
const CategoryDropOff = "dropOff"

// MaxSigningLinkCount limits the e-mails of one drop-off.
const MaxSigningLinkCount = 10

// DropOff records a vehicle left at a closed garage, which signs later through an e-mailed link.
type DropOff struct {
	VehicleLocation string    `json:"vehicleLocation"`
	KeyLocation     string    `json:"keyLocation"`
	At              time.Time `json:"at"`
	CreatedBy       uuid.UUID `json:"createdBy"`
	// SendID, Delivery and LinkExpiresAt describe the latest e-mail.
	SendID        uuid.UUID  `json:"sendId"`
	SendCount     int        `json:"sendCount"`
	Delivery      Delivery   `json:"delivery"`
	LinkExpiresAt *time.Time `json:"linkExpiresAt"`
	// SignedAt is set only by a signature made through the link.
	SignedAt *time.Time `json:"signedAt"`
}

// StartSend replaces the latest e-mail with a queued one to recipient.
func (d *DropOff) StartSend(recipient string) {
	d.SendID, d.Delivery = uuid.New(), Delivery{Recipient: recipient, State: SendQueued}
	d.LinkExpiresAt, d.SignedAt = nil, nil
	d.SendCount++
}

// LacksGarageSignature reports whether the vehicle is delivered and the garage has not signed for it.
func (m *Mission) LacksGarageSignature() bool {
	return m.GetWorkStatus() == StatusDelivered && slices.Contains(listMissingSigners(m.Type, m.Media), SignerGarage)
}

// IsAwaitingSignatureFrom reports whether a signing link that was e-mailed to recipient may still be used.
func (m *Mission) IsAwaitingSignatureFrom(recipient string) bool {
	return m.DropOff != nil && m.DropOff.SignedAt == nil && m.DropOff.Delivery.Recipient == recipient && m.LacksGarageSignature()
}

// ListGaragePhotos returns the photos that the garage sees before it signs: the drop-off first, then
// the vehicle's condition.
func (m *Mission) ListGaragePhotos() []Media {
	var photos []Media
	for _, category := range slices.Concat([]string{CategoryDropOff}, VehicleCategories) {
		for _, media := range m.Media {
			if media.Kind == MediaPhoto && media.Category == category {
				photos = append(photos, media)
			}
		}
	}
	return photos
}

// CountPendingGaragePhotos returns how many of ListGaragePhotos have no file yet.
func (m *Mission) CountPendingGaragePhotos() int {
	return countElements(m.ListGaragePhotos(), func(photo Media) bool { return photo.RemoteKey == nil })
}

// isDroppedOffBy reports whether the user left the vehicle, and so has no more work on site.
func (m *Mission) isDroppedOffBy(userID uuid.UUID) bool {
	return m.DropOff != nil && m.DropOff.CreatedBy == userID
}
