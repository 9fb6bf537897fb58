package mission_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/postgres"
)

const day = 24 * time.Hour

type pulledPage struct {
	mission.Page
	Missions []mission.Mission `json:"missions"`
}

func (p pulledPage) listIDs() []uuid.UUID {
	ids := []uuid.UUID{}
	for _, pulled := range p.Missions {
		ids = append(ids, pulled.ID)
	}
	return ids
}

func pullPage(user *apitest.User, cursor string, limit int) pulledPage {
	return apitest.Decode[pulledPage](user.Get(fmt.Sprintf("/missions?since=%s&limit=%d", cursor, limit)))
}

func pullAll(user *apitest.User, cursor string) pulledPage {
	return pullPage(user, cursor, 500)
}

func cancelMission(user *apitest.User, missionID uuid.UUID) {
	user.Company.UpdateMission(missionID, func(change *mission.Change) { change.Move(mission.StatusCancelled, change.NewEvent(nil)) })
}

func reassignMission(missionID uuid.UUID, assignee *apitest.User) {
	assignee.Company.UpdateMission(missionID, func(change *mission.Change) { change.Mission.SetAssignee(assignee.User) })
}

func TestPull(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	runCase := func(name string, test func(t *testing.T, alex, sam *apitest.User)) {
		t.Run(name, func(t *testing.T) {
			tenant := server.ForTest(t).CreateCompany()
			test(t, tenant.CreateTechnician("Alex Morgan"), tenant.CreateTechnician("Sam Okafor"))
		})
	}

	runCase("returns the record that the push returned", func(t *testing.T, alex, _ *apitest.User) {
		expected := alex.Apply(apitest.NewCreation(uuid.New(), mission.TypeTow, nil)).Missions

		assert.Equal(t, expected, pullAll(alex, "").Missions)
	})

	runCase("returns only what changed after the cursor", func(t *testing.T, alex, _ *apitest.User) {
		changedID := alex.CreateMission(mission.TypeTow)
		alex.CreateMission(mission.TypeTow)
		cursor := pullAll(alex, "").Cursor

		alex.AddMedia(changedID, mission.MediaPhoto, "front")

		page := pullAll(alex, cursor)
		assert.Equal(t, []uuid.UUID{changedID}, page.listIDs())
		assert.Empty(t, pullAll(alex, page.Cursor).Missions)
	})

	runCase("shows a technician their own missions and a dispatcher the company's", func(t *testing.T, alex, sam *apitest.User) {
		ownID, otherID := alex.CreateMission(mission.TypeTow), sam.CreateMission(mission.TypeTow)
		dispatcher := alex.Company.CreateUser("Priya Shah", company.RoleDispatcher)

		assert.Equal(t, []uuid.UUID{ownID}, pullAll(alex, "").listIDs())
		assert.Empty(t, pullAll(alex, "").RemovedIDs)
		assert.Equal(t, []uuid.UUID{ownID, otherID}, pullAll(dispatcher, "").listIDs())
	})

	runCase("names a mission that left", func(t *testing.T, alex, sam *apitest.User) {
		missionID := alex.CreateMission(mission.TypeTow)
		cursor := pullAll(alex, "").Cursor

		reassignMission(missionID, sam)

		page := pullAll(alex, cursor)
		assert.Equal(t, []uuid.UUID{missionID}, page.RemovedIDs)
		assert.Empty(t, page.Missions)
	})

	runCase("does not name a mission that left and came back", func(t *testing.T, alex, sam *apitest.User) {
		missionID := alex.CreateMission(mission.TypeTow)
		cursor := pullAll(alex, "").Cursor

		reassignMission(missionID, sam)
		reassignMission(missionID, alex)

		assert.Empty(t, pullAll(alex, cursor).RemovedIDs)
	})

	runCase("keeps the 7-day cutoff while paging", func(t *testing.T, alex, _ *apitest.User) {
		openID, oldID, recentID := alex.CreateMission(mission.TypeTow), alex.CreateMission(mission.TypeTow), alex.CreateMission(mission.TypeTow)
		cancelMission(alex, oldID)
		server.Clock.Advance(2 * day)
		cancelMission(alex, recentID)
		server.Clock.Advance(6 * day)

		first := pullPage(alex, "", 1)
		server.Clock.Advance(2 * day)
		second := pullPage(alex, first.Cursor, 1)

		assert.Equal(t, []uuid.UUID{openID, recentID}, append(first.listIDs(), second.listIDs()...))
		assert.True(t, first.HasMore)
		assert.False(t, second.HasMore)
	})

	runCase("returns an old mission that changes later", func(t *testing.T, alex, _ *apitest.User) {
		missionID := alex.CreateMission(mission.TypeTow)
		cancelMission(alex, missionID)
		server.Clock.Advance(8 * day)
		cursor := pullAll(alex, "").Cursor

		alex.AddMedia(missionID, mission.MediaPhoto, "front")

		assert.Equal(t, []uuid.UUID{missionID}, pullAll(alex, cursor).listIDs())
	})

	runCase("ends a page early when its missions are large", func(t *testing.T, alex, _ *apitest.User) {
		for range 3 {
			alex.Company.UpdateMission(alex.CreateMission(mission.TypeTow), func(change *mission.Change) {
				change.Mission.Notes = strings.Repeat("a", 3<<20)
			})
		}

		first := pullAll(alex, "")

		assert.Len(t, first.Missions, 2)
		assert.Len(t, pullAll(alex, first.Cursor).Missions, 1)
	})

	runCase("skips no mission while others write", func(t *testing.T, alex, _ *apitest.User) {
		const writerCount, missionsPerWriter = 6, 15
		var writers sync.WaitGroup
		for range writerCount {
			writers.Go(func() {
				for range missionsPerWriter {
					alex.CreateMission(mission.TypeRepair)
				}
			})
		}
		done := make(chan struct{})
		go func() {
			writers.Wait()
			close(done)
		}()

		var pulledIDs []uuid.UUID
		var page pulledPage
		for isWriting := true; isWriting || page.HasMore; {
			select {
			case <-done:
				isWriting = false
			default:
			}
			page = pullPage(alex, page.Cursor, 5)
			pulledIDs = append(pulledIDs, page.listIDs()...)
		}

		assert.Len(t, pulledIDs, writerCount*missionsPerWriter)
	})

	runCase("compresses on request", func(t *testing.T, alex, _ *apitest.User) {
		response := alex.Send(http.MethodGet, "/missions", http.Header{"Accept-Encoding": {"gzip"}}, nil)

		assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
		assert.False(t, json.Valid(response.Body))
	})
}

func TestPullResetsCursor(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	cases := map[string]func(user *apitest.User, cursor string) string{
		"that is unreadable": func(*apitest.User, string) string { return "2027-01-10" },
		"after a change of scope": func(user *apitest.User, cursor string) string {
			server.Execute(`UPDATE users SET role = 'dispatcher' WHERE id = $1`, user.ID)
			return cursor
		},
		"after a change of epoch": func(_ *apitest.User, cursor string) string {
			_, err := postgres.RotateEpoch(t.Context(), server.Pool)
			require.NoError(t, err)
			return cursor
		},
		"that is ahead of the database": func(user *apitest.User, cursor string) string {
			server.Execute(`UPDATE company_counters SET change_sequence = 0 WHERE company_id = $1`, user.CompanyID)
			return cursor
		},
	}
	for name, invalidate := range cases {
		t.Run(name, func(t *testing.T) {
			user := server.ForTest(t).CreateCompany().CreateTechnician("Alex Morgan")
			missionID := user.CreateMission(mission.TypeTow)
			first := pullAll(user, "")
			require.False(t, first.IsCursorReset)

			page := pullAll(user, invalidate(user, first.Cursor))

			assert.True(t, page.IsCursorReset)
			assert.Equal(t, []uuid.UUID{missionID}, page.listIDs())
		})
	}
}
