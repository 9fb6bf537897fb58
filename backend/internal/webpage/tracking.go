package webpage

import (
	"bytes"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"layby/internal/link"
	"layby/internal/mission"
)

var (
	stepLabels = map[mission.Status]string{
		mission.StatusAccepted:   "Technician assigned",
		mission.StatusEnRoute:    "On the way",
		mission.StatusOnSite:     "Arrived",
		mission.StatusInProgress: "Work started",
		mission.StatusLoaded:     "Vehicle loaded",
		mission.StatusDelivered:  "Vehicle delivered",
		mission.StatusFinished:   "Finished",
	}
	documentLabels = map[mission.DocumentKind]string{
		mission.DocumentPickup: "Vehicle pickup record",
		mission.DocumentReport: "Intervention report",
	}
)

// trackingView is all that the member's page can show. The template never sees the mission.
type trackingView struct {
	CompanyName string
	Headline    headline
	IsFinal     bool
	Arrival     *arrival
	Steps       []step
	GarageName  string
	// GarageAddress may be empty.
	GarageAddress string
	Documents     []documentLink
}

type arrival struct {
	Duration string
	At       time.Time
}

type step struct {
	Label string
	// State is "done", "current" or "upcoming".
	State string
	At    *time.Time
}

type documentLink struct{ Label, Path string }

// RenderTracking returns the member's page. travelTime is nil when no arrival time is known.
func RenderTracking(grant link.Grant, token string, travelTime *time.Duration, now time.Time) (*bytes.Buffer, error) {
	m := grant.Mission
	view := trackingView{
		CompanyName: grant.Company.Name,
		Headline:    describeProgress(m),
		IsFinal:     m.Status == mission.StatusFinished || m.Status == mission.StatusCancelled,
	}
	if travelTime != nil {
		view.Arrival = &arrival{Duration: formatDuration(*travelTime), At: now.Add(*travelTime).Round(time.Minute)}
	}
	if m.Status != mission.StatusCancelled {
		view.Steps = listSteps(m)
		if m.Destination != nil {
			view.GarageName, view.GarageAddress = m.Destination.GarageName, m.Destination.Address
		}
	}
	for _, document := range ListMemberDocuments(grant) {
		view.Documents = append(view.Documents, documentLink{
			Label: documentLabels[document.Kind], Path: link.Tracking.GetPath(token) + "/documents/" + string(document.Kind),
		})
	}
	return renderPage(trackingPage, view)
}

// ListMemberDocuments returns the uploaded PDFs, less the late ones, which are for the platform alone.
// An e-mailed link gets the report only if its address did, since that address may have been mistyped.
func ListMemberDocuments(grant link.Grant) []mission.Document {
	return slices.DeleteFunc(slices.Clone(grant.Mission.Documents), func(document mission.Document) bool {
		isWithheld := document.Kind == mission.DocumentReport && grant.Recipient != "" && !slices.Contains(document.Recipients, grant.Recipient)
		return grant.HidesDocuments || document.IsLate || document.RemoteKey == nil || isWithheld
	})
}

func getTechnicianFirstName(m *mission.Mission) string {
	if m.AssigneeName == nil {
		return "Your technician"
	}
	firstName, _, _ := strings.Cut(*m.AssigneeName, " ")
	return firstName
}

// describeProgress says nothing of refusals, transfers or reasons, which are the company's own business.
func describeProgress(m *mission.Mission) headline {
	name := getTechnicianFirstName(m)
	switch m.GetWorkStatus() {
	case mission.StatusAccepted:
		return headline{"person", "info", name + " is your technician", "We’ll show here when they set off."}
	case mission.StatusEnRoute:
		return headline{"navigate", "info", name + " is on the way", "Wait somewhere safe, away from the traffic."}
	case mission.StatusOnSite:
		return headline{"pin", "info", name + " has arrived", "They’ll check your vehicle first."}
	case mission.StatusInProgress:
		return headline{"wrench", "info", name + " is working on your vehicle", "We’ll show each step here."}
	case mission.StatusLoaded:
		return headline{"car", "info", "Your vehicle is on its way", name + " is taking it to the drop-off."}
	case mission.StatusDelivered:
		return headline{"flag", "info", "Your vehicle has been delivered", name + " will finish the report next."}
	case mission.StatusFinished:
		return headline{"check", "success", "All done", name + " has finished the job."}
	case mission.StatusCancelled:
		return headline{"close", "danger", "This call-out was cancelled", "If you still need help, contact your assistance provider."}
	default:
		return headline{"clock", "warning", "We’re finding you a technician", "Their name will show here once they accept."}
	}
}

func listSteps(m *mission.Mission) []step {
	statuses := slices.DeleteFunc(m.Type.ListSteps(), func(status mission.Status) bool { return status == mission.StatusAssigned })
	currentIndex := slices.Index(statuses, m.GetWorkStatus())
	steps := make([]step, len(statuses))
	for index, status := range statuses {
		steps[index] = step{Label: stepLabels[status], State: "upcoming"}
		if index <= currentIndex {
			steps[index].State, steps[index].At = "done", findStepTime(m, status)
		}
		if index == currentIndex && status != mission.StatusFinished {
			steps[index].State = "current"
		}
	}
	return steps
}

// findStepTime skips the end of a transfer that restores a status, because it is not a new step.
func findStepTime(m *mission.Mission, status mission.Status) *time.Time {
	for _, event := range slices.Backward(m.Events) {
		isNewAssignee := event.TransferState == mission.TransferAccepted && status == mission.StatusAccepted
		isRestored := event.FromStatus != nil && *event.FromStatus == mission.StatusTransferring && !isNewAssignee
		if event.ToStatus != nil && *event.ToStatus == status && !event.IsLate && !isRestored {
			return &event.At
		}
	}
	return nil
}

func formatDuration(duration time.Duration) string {
	minuteCount := max(1, int(math.Ceil(duration.Minutes())))
	var parts []string
	if hourCount := minuteCount / 60; hourCount > 0 {
		parts = append(parts, strconv.Itoa(hourCount)+" h")
	}
	if minuteCount%60 > 0 {
		parts = append(parts, strconv.Itoa(minuteCount%60)+" min")
	}
	return strings.Join(parts, " ")
}
