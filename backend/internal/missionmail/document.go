package missionmail

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"layby/internal/link"
	"layby/internal/mail"
	"layby/internal/mission"
	"layby/internal/worker"
)

const (
	// DocumentJobKind is the job that e-mails one document to one recipient.
	DocumentJobKind = "mail.document"
	outcomeTimeout  = 10 * time.Second
)

var documentTexts = map[mission.DocumentKind]struct{ heading, fileNamePrefix, summary string }{
	mission.DocumentPickup: {
		"Vehicle pickup record", "Pickup-record",
		"The attached PDF records the technician’s arrival and the condition of the vehicle.",
	},
	mission.DocumentReport: {
		"Intervention report", "Intervention-report",
		"The attached PDF describes the work done, with the photos and signatures.",
	},
}

// deliveryPayload carries its own file and recipient, so a later Resend cancels no e-mail.
type deliveryPayload struct {
	subjectIDs
	SendID    uuid.UUID `json:"sendId"`
	RemoteKey string    `json:"remoteKey"`
	Recipient string    `json:"recipient"`
}

// QueueDocument starts one delivery per recipient of the document's latest send.
func (m *Mailer) QueueDocument(change *mission.Change, document *mission.Document) {
	document.Deliveries = make([]mission.Delivery, len(document.Recipients))
	for index, recipient := range document.Recipients {
		document.Deliveries[index] = mission.Delivery{Recipient: recipient, State: mission.SendQueued}
		change.AddJobs(worker.NewJob(DocumentJobKind, deliveryPayload{
			subjectIDs: getSubjectIDs(change, document.ID),
			SendID:     *document.SendID, RemoteKey: *document.RemoteKey, Recipient: recipient,
		}))
	}
	document.SendState, document.SentAt = mission.SendQueued, nil
	link.QueueAddressCorrection(change, document)
}

func (m *Mailer) sendDocument(ctx context.Context, attempt worker.Attempt) error {
	var payload deliveryPayload
	if err := attempt.DecodePayload(&payload); err != nil {
		return err
	}
	about, err := m.loadSubject(ctx, attempt)
	if err != nil {
		return err
	}
	document := about.mission.FindDocument(payload.RecordID)
	if delivery := payload.findDelivery(document); delivery != nil && (delivery.State == mission.SendSent || delivery.IsRefused) {
		return nil
	}

	texts := documentTexts[document.Kind]
	message := about.createMessage(attempt, texts.heading)
	message.To = payload.Recipient
	message.Content.Paragraphs = []string{texts.summary}
	if payload.Recipient != about.company.PlatformEmail {
		message.Content.Note = "Please keep this document, and quote the reference if you contact " + about.company.Name + "."
		// A deferred e-mail may go to an address that has since been corrected.
		isCurrentRecipient := slices.Contains(document.Recipients, payload.Recipient)
		if document.Kind == mission.DocumentPickup && !document.IsLate && isCurrentRecipient {
			if err := m.addTrackingLink(ctx, about, &message); err != nil {
				return err
			}
		}
	}
	if document.IsLate {
		markLate(&message)
	}
	sendErr := m.sendWithFile(ctx, about, message, payload.RemoteKey, texts.fileNamePrefix)
	return m.storeOutcome(ctx, about, sendErr, func(change *mission.Change) { payload.recordOutcome(change, sendErr) })
}

// storeOutcome lets record edit the mission, then returns sendErr. It also runs during shutdown, or
// the retry would send an accepted message again.
func (m *Mailer) storeOutcome(ctx context.Context, about subject, sendErr error, record func(*mission.Change)) error {
	outcomeCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), outcomeTimeout)
	defer cancel()
	_, err := m.missions.Update(outcomeCtx, about.CompanyID, about.MissionID, func(change *mission.Change) error {
		record(change)
		return nil
	})
	if err != nil {
		return err
	}
	return sendErr
}

// findDelivery returns nil once a later send has replaced the payload's.
func (p deliveryPayload) findDelivery(document *mission.Document) *mission.Delivery {
	if *document.SendID != p.SendID {
		return nil
	}
	index := slices.IndexFunc(document.Deliveries, func(delivery mission.Delivery) bool { return delivery.Recipient == p.Recipient })
	return &document.Deliveries[index]
}

func (p deliveryPayload) recordOutcome(change *mission.Change, sendErr error) {
	document := change.Mission.FindDocument(p.RecordID)
	delivery := p.findDelivery(document)
	if delivery == nil || delivery.State == mission.SendSent {
		return
	}
	updateDelivery(delivery, sendErr, change.Now)

	hasState := func(state mission.SendState) bool {
		return slices.ContainsFunc(document.Deliveries, func(other mission.Delivery) bool { return other.State == state })
	}
	switch {
	case hasState(mission.SendFailed):
		document.SendState = mission.SendFailed
	case hasState(mission.SendQueued):
		document.SendState = mission.SendQueued
	default:
		document.SendState, document.SentAt = mission.SendSent, new(change.Now)
	}
}

func updateDelivery(delivery *mission.Delivery, sendErr error, now time.Time) {
	if sendErr == nil {
		delivery.State, delivery.SentAt = mission.SendSent, &now
	} else {
		delivery.State, delivery.IsRefused = mission.SendFailed, errors.Is(sendErr, mail.ErrRefused)
	}
}

func markLate(message *mail.Message) {
	message.Subject = "Late: " + message.Subject
	message.Content.Badge = "Late evidence"
	message.Content.Note = "This reached us after the mission had closed or moved on. It replaces nothing and was sent to the platform only."
}
