package missionmail

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"layby/internal/mail"
	"layby/internal/mission"
	"layby/internal/worker"
)

const (
	paperFormJobKind = "mail.paperForm"
	problemJobKind   = "mail.problemReport"
	timeLayout       = "2 January 2006, 15:04 MST"
)

var problemLabels = map[mission.ProblemKind]string{
	mission.ProblemVehicleGone:      "Vehicle gone",
	mission.ProblemMemberAbsent:     "Member absent",
	mission.ProblemUnsafe:           "Unsafe to work",
	mission.ProblemCreatedByMistake: "Created by mistake",
}

// QueuePaperForm e-mails the file of a paper form to the platform.
func (m *Mailer) QueuePaperForm(change *mission.Change, mediaID uuid.UUID) {
	change.AddJobs(worker.NewJob(paperFormJobKind, getSubjectIDs(change, mediaID)))
}

func (m *Mailer) sendPaperForm(ctx context.Context, attempt worker.Attempt) error {
	about, err := m.loadSubject(ctx, attempt)
	if err != nil {
		return err
	}
	form := about.mission.FindMedia(about.RecordID)
	if form == nil || form.RemoteKey == nil {
		return nil // The technician deleted it in the meantime.
	}

	message := about.createMessage(attempt, "Paper form for regularisation")
	message.Content.Badge = "For regularisation"
	message.Content.Paragraphs = []string{"The technician filled in a paper intervention form. Its photo is attached."}
	message.Content.Details = append(message.Content.Details, mail.Detail{Label: "Taken", Value: form.CreatedAt.UTC().Format(timeLayout)})
	if form.IsLate {
		markLate(&message)
	}
	return m.sendWithFile(ctx, about, message, *form.RemoteKey, "Paper-form")
}

// queueProblemReports skips a late report, which opens no cancellation request.
func (m *Mailer) queueProblemReports(change *mission.Change) {
	for _, event := range change.ListNewEvents() {
		if event.Type == mission.EventProblemReported && !event.IsLate {
			change.AddJobs(worker.NewJob(problemJobKind, getSubjectIDs(change, event.ID)))
		}
	}
}

func (m *Mailer) sendProblemReport(ctx context.Context, attempt worker.Attempt) error {
	about, err := m.loadSubject(ctx, attempt)
	if err != nil {
		return err
	}
	event := about.mission.FindEvent(about.RecordID)

	details := []mail.Detail{
		{Label: "Problem", Value: problemLabels[event.Problem]},
		{Label: "Note", Value: event.Reason},
		{Label: "Reported", Value: event.At.UTC().Format(timeLayout)},
	}
	if event.UserName != nil {
		details = append(details, mail.Detail{Label: "By", Value: *event.UserName})
	}
	if event.Lat != nil && event.Lng != nil {
		details = append(details, mail.Detail{Label: "Position", Value: fmt.Sprintf("%.5f, %.5f", *event.Lat, *event.Lng)})
	}
	message := about.createMessage(attempt, "Problem reported")
	message.Content.Badge = "Cancellation requested"
	message.Content.Paragraphs = []string{"The technician can’t carry out this mission. It stays open until you cancel it."}
	message.Content.Details = append(details, message.Content.Details...)
	return m.sender.Send(ctx, message)
}
