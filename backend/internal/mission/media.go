package mission

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"layby/internal/problem"
)

// Limits of a mission's media. Late media have an allowance of their own, of the same size.
const (
	MaxMediaCount      = 60
	MaxAnnotationBytes = 256 << 10
)

// MediaKind classifies a media record.
type MediaKind string

// The media kinds.
const (
	MediaPhoto     MediaKind = "photo"
	MediaSketch    MediaKind = "sketch"
	MediaPaperForm MediaKind = "paperForm"
	MediaSignature MediaKind = "signature"
)

// The categories of a signature.
const (
	CategoryMission = "mission"
	CategoryPayment = "payment"
)

// Signer is the party that signed.
type Signer string

// The signers.
const (
	SignerTechnician Signer = "technician"
	SignerMember     Signer = "member"
	SignerGarage     Signer = "garage"
)

// UploadState says whether the server holds the file of a media record.
type UploadState string

// The upload states.
const (
	UploadPending  UploadState = "pending"
	UploadUploaded UploadState = "uploaded"
)

// Annotation is one shape, in the pixel coordinates of its media item.
type Annotation struct {
	Tool  string   `json:"tool"`
	Color string   `json:"color"`
	Size  float64  `json:"size"`
	Path  *string  `json:"path,omitempty"`
	Text  *string  `json:"text,omitempty"`
	X     *float64 `json:"x,omitempty"`
	Y     *float64 `json:"y,omitempty"`
}

// MediaInput is the part of a media record that the phone writes.
type MediaInput struct {
	MissionID   uuid.UUID    `json:"missionId"`
	Kind        MediaKind    `json:"kind"`
	Category    string       `json:"category"`
	Width       int          `json:"width"`
	Height      int          `json:"height"`
	Annotations []Annotation `json:"annotations"`
	Signer      *Signer      `json:"signer"`
	SignerName  *string      `json:"signerName"`
	CreatedAt   time.Time    `json:"createdAt"`
}

// Media is a photo, sketch, paper form or signature.
type Media struct {
	ID uuid.UUID `json:"id"`
	MediaInput
	RemoteKey   *string     `json:"remoteKey"`
	UploadState UploadState `json:"uploadState"`
	CreatedBy   *uuid.UUID  `json:"createdBy"`
	IsLate      bool        `json:"isLate"`
}

// IsSignatureOf reports whether the record is the signer's signature in the given category.
func (m Media) IsSignatureOf(signer Signer, category string) bool {
	return m.Kind == MediaSignature && m.Category == category && m.Signer != nil && *m.Signer == signer
}

// AddMedia appends a record if it fits in the limit, with room left for what Finish still requires.
func (c *Change) AddMedia(media Media) error {
	allMedia := append(slices.Clip(c.Mission.Media), media)
	count := countElements(allMedia, func(other Media) bool { return other.IsLate == media.IsLate })
	if !media.IsLate {
		count += countMissingPhotos(allMedia) + len(listMissingSigners(c.Mission.Type, allMedia))
	}
	if count > MaxMediaCount {
		return problem.New(problem.MediaLimitReached,
			"a mission holds at most %d media, including those that finishing still requires", MaxMediaCount)
	}
	c.Mission.Media = allMedia
	c.Queue(`INSERT INTO mission_media (company_id, id, mission_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
		c.companyID, media.ID, c.missionID)
	return nil
}

// RemoveMedia deletes a record.
func (c *Change) RemoveMedia(id uuid.UUID) {
	c.Mission.Media = slices.DeleteFunc(c.Mission.Media, func(media Media) bool { return media.ID == id })
	c.Queue(`DELETE FROM mission_media WHERE company_id = $1 AND id = $2 AND mission_id = $3`, c.companyID, id, c.missionID)
}
