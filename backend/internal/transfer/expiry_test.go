package transfer_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/transfer"
)

const raceRoundCount = 20

func TestOfferSchedulesExpiryAfterTenMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))

	f.offerMission()

	var runAt time.Time
	require.NoError(t, f.server.Pool.QueryRow(t.Context(), `SELECT run_at FROM jobs WHERE kind = $1`, transfer.ExpiryJobKind).Scan(&runAt))
	expected := f.server.Clock.Now().Add(10 * time.Minute)
	assert.Equal(t, expected, runAt)
	assert.Equal(t, expected, f.getMission().Transfers[0].ExpiresAt)
}

// The first instance never runs its worker, so Redis holds no task, as after a flush.
func TestExpiryRunsFromPostgreSQLOnRestartedInstance(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	f.sender.MoveTo(f.missionID, mission.StatusEnRoute)
	f.offerMission()
	f.server.MakeJobsDue(transfer.ExpiryJobKind)
	senderSocket, targetSocket := f.sender.OpenSocket(), f.target.OpenSocket()

	f.server.AddInstance().Start()

	expectedEvent := apitest.SocketEvent{Type: "transfer:expired", MissionID: f.missionID}
	assert.Equal(t, expectedEvent, senderSocket.ReadEvent())
	assert.Equal(t, expectedEvent, targetSocket.ReadEvent())
	actual := f.getMission()
	assert.Equal(t, mission.StatusEnRoute, actual.Status)
	assert.True(t, actual.IsAssignee(f.sender.ID))
}

func TestExpiryOfEarlierTransferLeavesNewOnePending(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	f.target.Post(f.offerMission()+"/decline", nil).RequireStatus(http.StatusNoContent)
	f.server.MakeJobsDue(transfer.ExpiryJobKind)
	f.offerMission()

	f.server.RunDueJobs()

	assert.Equal(t, mission.StatusTransferring, f.getMission().Status)
}

func TestAcceptSucceedsJustBeforeDeadline(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	path := f.offerMission()
	f.server.Clock.Advance(10*time.Minute - time.Millisecond)

	f.target.Post(path+"/accept", nil).RequireStatus(http.StatusNoContent)
}

func TestAcceptAtDeadlineExpiresTransferWithoutJob(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	path := f.offerMission()
	f.server.Clock.Advance(10 * time.Minute)

	f.target.Post(path+"/accept", nil).RequireProblem(problem.TransferEnded)

	assert.Equal(t, mission.TransferExpired, f.getMission().Transfers[0].State)
}

func TestOfferReplacesOverdueTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(apitest.New(t))
	f.offerMission()
	f.server.Clock.Advance(10 * time.Minute)

	f.sender.RequestTransfer(f.missionID, uuid.New(), f.target.ID).RequireStatus(http.StatusNoContent)

	transfers := f.getMission().Transfers
	assert.Equal(t, mission.TransferExpired, transfers[0].State)
	assert.Equal(t, mission.StatusAccepted, transfers[1].PreviousStatus)
}

// raceAcceptance runs the target's acceptance on a second instance against rival, and requires
// that the response, the transfer and the assignee name the same single winner.
func raceAcceptance(t *testing.T, f fixture, secondInstance *apitest.Server, path string, rival func()) *mission.Mission {
	t.Helper()
	var response *apitest.Response
	var racers sync.WaitGroup
	racers.Go(func() { response = secondInstance.NewClient(f.target.Token).Post(path+"/accept", nil) })
	racers.Go(rival)
	racers.Wait()

	actual := f.getMission()
	if response.Status == http.StatusNoContent {
		require.Equal(t, mission.TransferAccepted, actual.Transfers[0].State)
		require.True(t, actual.IsAssignee(f.target.ID))
	} else {
		response.RequireProblem(problem.TransferEnded)
		require.Equal(t, mission.TransferExpired, actual.Transfers[0].State)
		require.True(t, actual.IsAssignee(f.sender.ID))
	}
	endingCount := 0
	for _, event := range actual.Events {
		if event.FromStatus != nil && *event.FromStatus == mission.StatusTransferring {
			endingCount++
		}
	}
	require.Equal(t, 1, endingCount)
	return actual
}

func TestAcceptanceRacingExpiryHasOneWinner(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	secondInstance := server.AddInstance()
	for range raceRoundCount {
		f := newFixture(server)
		path := f.offerMission()
		server.MakeJobsDue(transfer.ExpiryJobKind)

		actual := raceAcceptance(t, f, secondInstance, path, server.RunDueJobs)

		assert.Equal(t, mission.StatusAccepted, actual.Status)
	}
}

func TestAcceptanceRacingCancellationHasOneWinner(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	secondInstance := server.AddInstance()
	for range raceRoundCount {
		f := newFixture(server)

		actual := raceAcceptance(t, f, secondInstance, f.offerMission(), func() { f.tenant.CancelMission(f.missionID) })

		assert.Equal(t, mission.StatusCancelled, actual.Status)
	}
}
