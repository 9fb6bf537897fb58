package missionmail

import (
	"context"
	"fmt"
	"time"

	"layby/internal/link"
	"layby/internal/mail"
	"layby/internal/mission"
	"layby/internal/worker"
)

const (
	signingJobKind = "mail.signingLink"
	// photoUploadTimeout keeps one stuck upload from withholding the garage's e-mail for good.
	photoUploadTimeout = 30 * time.Minute
)

var linkExpiryNote = fmt.Sprintf("expires after %.0f days", link.Lifetime.Hours()/24)

func newAction(label string, issued link.Issued) *mail.Action {
	return &mail.Action{Label: label, URL: issued.URL}
}

// addTrackingLink issues the token while sending, so that no job payload holds one.
func (m *Mailer) addTrackingLink(ctx context.Context, about subject, message *mail.Message) error {
	issued, err := m.links.Issue(ctx, about.mission, link.Tracking, message.To)
	if err != nil {
		return err
	}
	message.Content.Action = newAction("Follow your vehicle", issued)
	message.Content.Note += " The link is for you alone and " + linkExpiryNote + "."
	return nil
}

// queueSigningLink holds the e-mail back until the photos that the garage signs for are uploaded.
func (m *Mailer) queueSigningLink(change *mission.Change) {
	dropOff := change.Mission.DropOff
	if dropOff == nil || dropOff.Delivery.State != mission.SendQueued {
		return
	}
	hasAllPhotos := change.Mission.CountPendingGaragePhotos() == 0
	if dropOff.SendID != change.Previous.DropOffSendID {
		job := worker.NewJob(signingJobKind, getSubjectIDs(change, dropOff.SendID))
		job.ID = dropOff.SendID
		if !hasAllPhotos {
			job = job.At(change.Now.Add(photoUploadTimeout))
		}
		change.AddJobs(job)
	} else if hasAllPhotos {
		change.Queue(`UPDATE jobs SET run_at = now() WHERE id = $1 AND attempts = 0`, dropOff.SendID)
	}
}

func (m *Mailer) sendSigningLink(ctx context.Context, attempt worker.Attempt) error {
	about, err := m.loadSubject(ctx, attempt)
	if err != nil {
		return err
	}
	dropOff := about.mission.DropOff
	isSettled := dropOff.Delivery.State == mission.SendSent || dropOff.Delivery.IsRefused
	if dropOff.SendID != about.RecordID || isSettled || !about.mission.IsAwaitingSignatureFrom(dropOff.Delivery.Recipient) {
		return nil
	}
	issued, err := m.links.Issue(ctx, about.mission, link.Signing, dropOff.Delivery.Recipient)
	if err != nil {
		return err
	}
	sendErr := m.sender.Send(ctx, about.createSigningMessage(attempt, issued))

	return m.storeOutcome(ctx, about, sendErr, func(change *mission.Change) {
		if current := change.Mission.DropOff; current.SendID == about.RecordID {
			updateDelivery(&current.Delivery, sendErr, change.Now)
			if sendErr == nil {
				current.LinkExpiresAt = &issued.ExpiresAt
			}
		}
	})
}

func (s subject) createSigningMessage(attempt worker.Attempt, issued link.Issued) mail.Message {
	message := s.createMessage(attempt, "Please sign for a vehicle")
	message.To = s.mission.DropOff.Delivery.Recipient
	message.Content.Paragraphs = []string{
		s.company.Name + " left a vehicle with you while you were closed. " +
			"Open the link to see where it and its keys are, check the photos and sign.",
	}
	message.Content.Action = newAction("View and sign", issued)
	message.Content.Note = "You need no account. The link signs once and " + linkExpiryNote + "."
	return message
}
