// Package document stores the PDFs that phones build and queues their e-mails.
package document

import (
	"bytes"
	"context"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/missionfile"
	"layby/internal/missionmail"
	"layby/internal/problem"
	"layby/internal/storage"
)

// MaxBytes is the size limit of a PDF.
const MaxBytes = 15 << 20

var limits = storage.Limits{MaxBytes: MaxBytes, ContentTypes: []string{"application/pdf"}}

// Request is one send of a document. A Resend has a new SendID.
type Request struct {
	MissionID  uuid.UUID
	DocumentID uuid.UUID
	Kind       mission.DocumentKind
	SendID     uuid.UUID
	Recipients []string
}

// Sender accepts sends.
type Sender struct {
	pool     *pgxpool.Pool
	missions *mission.Store
	files    *missionfile.Catalog
	mailer   *missionmail.Mailer
	now      func() time.Time
}

// NewSender returns a sender.
func NewSender(pool *pgxpool.Pool, missions *mission.Store, files *missionfile.Catalog, mailer *missionmail.Mailer, now func() time.Time) *Sender {
	return &Sender{pool: pool, missions: missions, files: files, mailer: mailer, now: now}
}

// Send stores the PDF and queues one e-mail per recipient. A replay returns the document as it is
// now, and uses no quota.
func (s *Sender) Send(ctx context.Context, account *company.Account, request Request, content io.Reader) (*mission.Document, error) {
	owner, err := s.missions.Get(ctx, account.Company.ID, request.MissionID)
	if err != nil {
		return nil, err
	}
	if err := checkAccess(owner, account); err != nil {
		return nil, err
	}
	if replayed, isReplay, err := s.findReplay(ctx, account, owner, request); err != nil || isReplay {
		return replayed, err
	}
	if err := s.checkQuota(ctx, account.User.ID); err != nil {
		return nil, err
	}
	file, err := s.files.Save(ctx, owner, content, limits)
	if err != nil {
		return nil, err
	}

	var document *mission.Document
	_, err = s.missions.Update(ctx, owner.CompanyID, owner.ID, func(change *mission.Change) (err error) {
		var isReplay bool
		if document, isReplay, err = s.findReplay(ctx, account, change.Mission, request); err != nil || isReplay {
			return err
		}
		if document, err = resolveDocument(change, account, request); err != nil {
			return err
		}
		return s.startSend(ctx, change, account, request, document, file)
	})
	if isQuotaViolation(err) {
		return nil, newQuotaError(time.Minute)
	}
	return document, err
}

func checkAccess(owner *mission.Mission, account *company.Account) error {
	switch {
	case owner.IsHolder(account.User.ID) || account.IsDispatcher():
		return nil
	case owner.IsVisibleTo(account):
		return problem.New(problem.Forbidden, "accept the transfer before sending the mission's documents")
	}
	return mission.ErrNotFound
}

// resolveDocument returns the document that the send belongs to. It adds a late one when no applied
// transition created it, or when a former holder's send would replace a stored one.
func resolveDocument(change *mission.Change, account *company.Account, request Request) (*mission.Document, error) {
	owner, lateID := change.Mission, request.DocumentID
	if document := owner.FindDocument(request.DocumentID); document != nil {
		if document.Kind != request.Kind {
			return nil, problem.NewInvalidField("kind", "must be %s for this documentId", document.Kind)
		}
		if document.RemoteKey == nil || document.IsLate || owner.IsAssignee(account.User.ID) || account.IsDispatcher() {
			return document, nil
		}
		lateID = uuid.New()
	}
	if !owner.IsHolder(account.User.ID) {
		return nil, problem.New(problem.NotFound, "document not found")
	}
	owner.Documents = append(owner.Documents, mission.Document{
		ID: lateID, MissionID: owner.ID, Kind: request.Kind, CreatedAt: change.Now, IsLate: true,
	})
	return owner.FindDocument(lateID), nil
}

func (s *Sender) startSend(ctx context.Context, change *mission.Change, account *company.Account, request Request, document *mission.Document, file missionfile.File) (err error) {
	if document.IsLate {
		request.Recipients = nil
	}
	if document.Recipients, err = resolveRecipients(account.Company.PlatformEmail, request.Recipients); err != nil {
		return err
	}
	if document.RemoteKey != nil {
		stored, err := s.files.Get(ctx, account.Company.ID, *document.RemoteKey)
		if err != nil {
			return err
		}
		// Only the pickup record is ever rebuilt. The report and late evidence are final.
		isRebuildable := document.Kind == mission.DocumentPickup && !document.IsLate
		if !isRebuildable || bytes.Equal(stored.SHA256, file.SHA256) {
			file = stored
		}
	}
	document.RemoteKey, document.SendID = new(file.Key.String()), new(request.SendID)
	file.AttachAsDocument(change)
	queueSendRecord(change, account.User.ID, document, file.Key)
	s.mailer.QueueDocument(change, document)
	return nil
}
