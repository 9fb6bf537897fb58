// Package media stores the files of photos, sketches, paper forms and signatures.
package media

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/missionfile"
	"layby/internal/missionmail"
	"layby/internal/problem"
	"layby/internal/storage"
)

// MaxBytes is the size limit of an image.
const MaxBytes = 8 << 20

var (
	limits      = storage.Limits{MaxBytes: MaxBytes, ContentTypes: []string{"image/jpeg", "image/png"}}
	errNotFound = problem.New(problem.NotFound, "media record not found")
)

// Uploader attaches files to synced media records.
type Uploader struct {
	missions *mission.Store
	files    *missionfile.Catalog
	mailer   *missionmail.Mailer
}

// NewUploader returns an uploader.
func NewUploader(missions *mission.Store, files *missionfile.Catalog, mailer *missionmail.Mailer) *Uploader {
	return &Uploader{missions: missions, files: files, mailer: mailer}
}

// Upload stores the file of a record that the account created, whatever has become of the mission
// since, and returns its remoteKey. A record keeps its first file, so a replay changes nothing.
func (u *Uploader) Upload(ctx context.Context, account *company.Account, mediaID uuid.UUID, content io.Reader) (string, error) {
	owner, err := u.missions.GetByMediaID(ctx, account.Company.ID, mediaID)
	if errors.Is(err, mission.ErrNotFound) {
		return "", errNotFound
	}
	if err != nil {
		return "", err
	}
	record, err := findOwnRecord(owner, account, mediaID)
	if err != nil {
		return "", err
	}
	if record.RemoteKey != nil {
		return *record.RemoteKey, nil
	}

	file, err := u.files.Save(ctx, owner, content, limits)
	if err != nil {
		return "", err
	}
	owner, err = u.missions.Update(ctx, owner.CompanyID, owner.ID, func(change *mission.Change) error {
		record, err := findOwnRecord(change.Mission, account, mediaID)
		if err != nil || record.RemoteKey != nil {
			return err
		}
		record.RemoteKey, record.UploadState = new(file.Key.String()), mission.UploadUploaded
		file.AttachToMedia(change, mediaID)
		if record.Kind == mission.MediaPaperForm {
			u.mailer.QueuePaperForm(change, mediaID)
		}
		return nil
	})
	if err != nil {
		return "", err
	}
	return *owner.FindMedia(mediaID).RemoteKey, nil
}

func findOwnRecord(owner *mission.Mission, account *company.Account, mediaID uuid.UUID) (*mission.Media, error) {
	record := owner.FindMedia(mediaID)
	switch {
	case record != nil && record.CreatedBy != nil && *record.CreatedBy == account.User.ID:
		return record, nil
	case record != nil && owner.IsVisibleTo(account):
		return nil, problem.New(problem.Forbidden, "only the creator of a media record can upload its file")
	}
	return nil, errNotFound
}
