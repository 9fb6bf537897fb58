// Package dropoff turns the strokes that a garage draws in its browser into the mission's signature.
package dropoff

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"layby/internal/link"
	"layby/internal/mission"
	"layby/internal/missionfile"
	"layby/internal/problem"
	"layby/internal/storage"
	"layby/internal/text"
)

var imageLimits = storage.Limits{MaxBytes: 2 << 20, ContentTypes: []string{"image/png"}}

// Signer stores the signatures that arrive through signing links.
type Signer struct {
	missions *mission.Store
	files    *missionfile.Catalog
}

// NewSigner returns a signer.
func NewSigner(missions *mission.Store, files *missionfile.Catalog) *Signer {
	return &Signer{missions: missions, files: files}
}

// Sign stores the garage's signature and ends every signing link of the mission. Each stroke holds
// alternating x and y pixel coordinates. The server draws the PNG, so that it equals the shapes.
func (s *Signer) Sign(ctx context.Context, grant link.Grant, signerName string, strokes [][]int) error {
	if signerName = text.NormalizeLine(signerName); signerName == "" {
		return problem.NewInvalidField("signerName", "is required")
	}
	drawing, err := parseDrawing(strokes)
	if err != nil {
		return err
	}
	image, err := drawing.encodePNG()
	if err != nil {
		return err
	}
	file, err := s.files.Save(ctx, grant.Mission, bytes.NewReader(image), imageLimits)
	if err != nil {
		return err
	}

	_, err = s.missions.Update(ctx, grant.Company.ID, grant.Mission.ID, func(change *mission.Change) error {
		// Of two concurrent requests, the second conflicts, reads the first's signature and ends here.
		if !change.Mission.IsAwaitingSignatureFrom(grant.Recipient) {
			return link.ErrNotFound
		}
		signature := mission.Media{
			ID: uuid.New(),
			MediaInput: mission.MediaInput{
				MissionID: change.Mission.ID, Kind: mission.MediaSignature, Category: mission.CategoryMission,
				Width: canvasWidth, Height: canvasHeight, Annotations: drawing.listAnnotations(),
				Signer: new(mission.SignerGarage), SignerName: &signerName, CreatedAt: change.Now,
			},
			RemoteKey:   new(file.Key.String()),
			UploadState: mission.UploadUploaded,
		}
		if err := change.AddMedia(signature); err != nil {
			return err
		}
		file.AttachToMedia(change, signature.ID)
		link.QueueRevocation(change, link.Signing)

		event := change.NewEvent(nil)
		event.Type, event.SignerName = mission.EventDropOffSigned, signerName
		change.Mission.Events = append(change.Mission.Events, event)
		change.Mission.DropOff.SignedAt = new(change.Now)
		return nil
	})
	return err
}
