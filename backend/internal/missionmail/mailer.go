// Package missionmail writes and sends the e-mails about a mission: its documents, paper forms,
// problem reports and signing links.
package missionmail

import (
	"context"
	"fmt"
	"io"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"layby/internal/company"
	"layby/internal/link"
	"layby/internal/mail"
	"layby/internal/mission"
	"layby/internal/missionfile"
	"layby/internal/worker"
)

// maxAttachmentBytes bounds memory while a backlog drains, since each attachment is read whole. It
// holds four of the largest PDFs.
const maxAttachmentBytes = 60 << 20

var (
	typeLabels = map[mission.Type]string{
		mission.TypeRepair: "On-site repair", mission.TypeTow: "Towing", mission.TypeRedelivery: "Redelivery",
	}
	fileExtensions = map[string]string{"application/pdf": ".pdf", "image/jpeg": ".jpg", "image/png": ".png"}
)

// Mailer queues e-mails in a mission's transaction and sends them from the worker.
type Mailer struct {
	companies       *company.Store
	missions        *mission.Store
	files           *missionfile.Catalog
	links           *link.Store
	sender          *mail.Sender
	attachmentBytes *semaphore.Weighted
}

// NewMailer returns a mailer, having registered its job handlers and its mission observers.
func NewMailer(companies *company.Store, missions *mission.Store, files *missionfile.Catalog, links *link.Store, sender *mail.Sender, jobs *worker.Worker) *Mailer {
	mailer := &Mailer{
		companies: companies, missions: missions, files: files, links: links, sender: sender,
		attachmentBytes: semaphore.NewWeighted(maxAttachmentBytes),
	}
	mail.HandleJobs(jobs, DocumentJobKind, mailer.sendDocument)
	mail.HandleJobs(jobs, paperFormJobKind, mailer.sendPaperForm)
	mail.HandleJobs(jobs, problemJobKind, mailer.sendProblemReport)
	mail.HandleJobs(jobs, signingJobKind, mailer.sendSigningLink)
	missions.AddObserver(mailer.queueProblemReports)
	missions.AddObserver(mailer.queueSigningLink)
	return mailer
}

// subjectIDs names what a job is about. RecordID is a document, media record, event or send.
type subjectIDs struct {
	CompanyID uuid.UUID `json:"companyId"`
	MissionID uuid.UUID `json:"missionId"`
	RecordID  uuid.UUID `json:"recordId"`
}

func getSubjectIDs(change *mission.Change, recordID uuid.UUID) subjectIDs {
	return subjectIDs{CompanyID: change.Mission.CompanyID, MissionID: change.Mission.ID, RecordID: recordID}
}

// subject is the current state of what a job is about.
type subject struct {
	subjectIDs
	company company.Company
	mission *mission.Mission
}

func (m *Mailer) loadSubject(ctx context.Context, attempt worker.Attempt) (loaded subject, err error) {
	if err = attempt.DecodePayload(&loaded.subjectIDs); err != nil {
		return subject{}, err
	}
	if loaded.company, err = m.companies.GetCompany(ctx, loaded.CompanyID); err != nil {
		return subject{}, err
	}
	loaded.mission, err = m.missions.Get(ctx, loaded.CompanyID, loaded.MissionID)
	return loaded, err
}

// createMessage returns a message to the platform with the company's and the mission's details.
func (s subject) createMessage(attempt worker.Attempt, heading string) mail.Message {
	vehicle, contact := s.mission.Vehicle, s.company.Contact
	details := []mail.Detail{
		{Label: "Reference", Value: s.mission.Reference},
		{Label: "Service", Value: typeLabels[s.mission.Type]},
		{Label: "Member", Value: s.mission.Member.Name},
		{Label: "Plate", Value: vehicle.Plate},
		{Label: "Vehicle", Value: strings.TrimSpace(vehicle.Make + " " + vehicle.Model)},
		{Label: "Pickup", Value: s.mission.Pickup.Address},
	}
	if s.mission.Destination != nil {
		details = append(details, mail.Detail{Label: "Garage", Value: s.mission.Destination.GarageName})
	}
	return mail.Message{
		ID:       attempt.JobID.String(),
		QueuedAt: attempt.CreatedAt,
		To:       s.company.PlatformEmail,
		ReplyTo:  contact.Email,
		Subject:  fmt.Sprintf("%s · %s · %s", heading, s.mission.Reference, vehicle.Plate),
		Content: mail.Content{
			Brand: s.company.Name, Heading: heading, Details: details,
			Footer: []string{contact.Address, contact.Phone, contact.Email},
		},
	}
}

// sendWithFile attaches a stored file, named after fileNamePrefix and the mission's reference.
func (m *Mailer) sendWithFile(ctx context.Context, about subject, message mail.Message, remoteKey, fileNamePrefix string) error {
	file, err := m.files.Get(ctx, about.CompanyID, remoteKey)
	if err != nil {
		return err
	}
	if err := m.attachmentBytes.Acquire(ctx, file.Size); err != nil {
		return err
	}
	defer m.attachmentBytes.Release(file.Size)

	reader, err := m.files.OpenReader(ctx, file)
	if err != nil {
		return err
	}
	defer reader.Close()
	data := make([]byte, file.Size)
	if _, err := io.ReadFull(reader, data); err != nil {
		return fmt.Errorf("read file %s: %w", file.Key, err)
	}

	message.Attachment = &mail.Attachment{
		FileName:    fileNamePrefix + "-" + about.mission.Reference + fileExtensions[file.ContentType],
		ContentType: file.ContentType,
		Data:        data,
	}
	return m.sender.Send(ctx, message)
}
