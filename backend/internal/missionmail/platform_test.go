package missionmail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
)

func TestProblemReportIsMailedToPlatformOnce(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	report := apitest.NewProblemReport(technician.CreateMission(mission.TypeTow))
	report.Payload.(apitest.Object)["reason"] = "Only <b>glass</b> left"

	technician.Apply(report)
	technician.Apply(report)
	server.RunDueJobs()

	messages := server.Inbox.GetMessagesTo(apitest.PlatformEmail)
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, "Problem: Vehicle gone")
	assert.Contains(t, messages[0].Text, "By: Alex Morgan")
	assert.Contains(t, messages[0].HTML, "Only &lt;b&gt;glass&lt;/b&gt; left")
}

func TestProblemReportOnClosedMissionIsNotMailed(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	technician := server.CreateCompany().CreateTechnician("Alex Morgan")
	missionID := technician.CreateMission(mission.TypeRepair)
	technician.MoveTo(missionID, mission.StatusFinished)

	technician.Push(apitest.NewProblemReport(missionID))
	server.RunDueJobs()

	assert.Empty(t, server.Inbox.GetMessages())
}
