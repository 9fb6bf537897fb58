package syncop_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

func (f *fixture) newMediaDeletion(mediaID uuid.UUID) syncop.Operation {
	return apitest.NewOperation("media", "delete", mediaID, object{"missionId": f.missionID})
}

func (f *fixture) newAnnotation(mediaID uuid.UUID, path string) syncop.Operation {
	arrow := object{"tool": "arrow", "color": "#FF0000", "size": 4, "path": path}
	return apitest.NewOperation("media", "update", mediaID, object{"missionId": f.missionID, "annotations": []object{arrow}})
}

func (f *fixture) addPhoto() uuid.UUID {
	return f.technician.AddMedia(f.missionID, mission.MediaPhoto, "front")
}

func (f *fixture) addPhotos(count int, category string) {
	photos := make([]syncop.Operation, count)
	for index := range photos {
		photos[index] = f.newPhoto(category)
	}
	f.technician.Apply(photos...)
}

func TestMedia(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	runCase(t, server, "stores annotations", func(t *testing.T, f *fixture) {
		f.technician.Apply(f.newAnnotation(f.addPhoto(), "M0 0L10 10"))

		assert.Equal(t, new("M0 0L10 10"), f.getMission().Media[0].Annotations[0].Path)
	})

	runCase(t, server, "refuses annotations past their size limit", func(t *testing.T, f *fixture) {
		annotation := f.newAnnotation(f.addPhoto(), strings.Repeat("1", mission.MaxAnnotationBytes))

		assert.Equal(t, []string{"annotations"}, requireRejection(t, f.technician, annotation, problem.ValidationFailed))
	})

	runCase(t, server, "refuses a category of another kind", func(t *testing.T, f *fixture) {
		assert.Equal(t, []string{"category"}, requireRejection(t, f.technician, f.newPhoto("payment"), problem.ValidationFailed))
	})

	runCase(t, server, "refuses a signature without a name", func(t *testing.T, f *fixture) {
		signature := setField(apitest.NewMediaCreation(f.missionID, uuid.New(), mission.MediaSignature, "mission"), "signerName", " ")

		assert.Equal(t, []string{"signerName"}, requireRejection(t, f.technician, signature, problem.ValidationFailed))
	})

	runCase(t, server, "applies the deletion of an absent record", func(t *testing.T, f *fixture) {
		f.technician.Apply(f.newMediaDeletion(uuid.New()))
	})

	runCase(t, server, "cannot be found for an upload once deleted", func(t *testing.T, f *fixture) {
		photoID := f.addPhoto()

		f.technician.Apply(f.newMediaDeletion(photoID))

		_, err := server.API.Missions.GetByMediaID(t.Context(), f.ID, photoID)
		assert.ErrorIs(t, err, mission.ErrNotFound)
	})

	runCase(t, server, "reserves room for what Finish requires", func(t *testing.T, f *fixture) {
		const requiredCount = 7
		f.addPhotos(mission.MaxMediaCount-requiredCount, "other")

		requireRejection(t, f.technician, f.newPhoto("other"), problem.MediaLimitReached)

		assert.Len(t, f.technician.MoveTo(f.missionID, mission.StatusFinished).Media, mission.MaxMediaCount)
	})

	runCase(t, server, "is refused from a dispatcher who never held the mission", func(t *testing.T, f *fixture) {
		requireRejection(t, f.dispatcher, f.newPhoto("front"), problem.Forbidden)
	})

	runCase(t, server, "is refused from the user who finished the mission", func(t *testing.T, f *fixture) {
		f.technician.MoveTo(f.missionID, mission.StatusFinished)

		requireRejection(t, f.technician, f.newPhoto("front"), problem.MissionClosed)
	})
}

func TestLateEvidence(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	runCase(t, server, "keeps a photo after cancellation", func(t *testing.T, f *fixture) {
		f.cancel()

		assert.True(t, f.technician.Apply(f.newPhoto("front")).Missions[0].Media[0].IsLate)
	})

	runCase(t, server, "keeps a photo after someone else finished, without showing the mission", func(t *testing.T, f *fixture) {
		f.reassign(f.colleague)
		f.colleague.MoveTo(f.missionID, mission.StatusFinished)
		photo := f.newPhoto("front")

		assert.Empty(t, f.technician.Apply(photo).Missions)
		assert.True(t, f.getMission().FindMedia(photo.EntityID.(uuid.UUID)).IsLate)
	})

	runCase(t, server, "keeps a sketch after its module was switched off", func(t *testing.T, f *fixture) {
		f.server.Execute(`UPDATE users SET module_overrides = '{"sketches": false}' WHERE id = $1`, f.technician.ID)

		f.technician.AddMedia(f.missionID, mission.MediaSketch, "blank")

		assert.True(t, f.getMission().Media[0].IsLate)
	})

	runCase(t, server, "keeps the annotations of a late photo", func(t *testing.T, f *fixture) {
		f.cancel()

		f.technician.Apply(f.newAnnotation(f.addPhoto(), "M0 0L10 10"))
	})

	runCase(t, server, "never deletes or replaces earlier media", func(t *testing.T, f *fixture) {
		photoID := f.addPhoto()
		f.reassign(f.colleague)

		requireRejection(t, f.technician, f.newMediaDeletion(photoID), problem.StaleAssignment)
		requireRejection(t, f.technician, f.newAnnotation(photoID, "M0 0"), problem.StaleAssignment)
	})

	runCase(t, server, "has a media allowance of its own", func(t *testing.T, f *fixture) {
		f.addPhotos(50, "damage")
		f.cancel()

		f.addPhotos(mission.MaxMediaCount, "damage")

		requireRejection(t, f.technician, f.newPhoto("damage"), problem.MediaLimitReached)
	})

	runCase(t, server, "keeps a rejected transition as an event and creates no document", func(t *testing.T, f *fixture) {
		f.cancel()
		arrival := apitest.NewTransition(f.missionID, mission.StatusEnRoute, mission.StatusOnSite, 1)

		requireRejection(t, f.technician, arrival, problem.MissionClosed)

		assert.Equal(t, mission.EventRejectedTransition, f.getLastEvent().Type)
		assert.True(t, f.getLastEvent().IsLate)
		assert.Empty(t, f.getMission().Documents)
	})

	runCase(t, server, "keeps rejected step data as an event", func(t *testing.T, f *fixture) {
		f.reassign(f.colleague)

		requireRejection(t, f.technician, apitest.NewUpdate(f.missionID, 9, object{"typeData": object{"fuelLevel": 3}}), problem.StaleAssignment)

		assert.Equal(t, &mission.Patch{TypeData: object{"fuelLevel": 3.0}}, f.getLastEvent().Changes)
		assert.Empty(t, f.getMission().TypeData)
	})

	runCase(t, server, "keeps a problem report without flagging the new assignee's mission", func(t *testing.T, f *fixture) {
		f.reassign(f.colleague)

		f.technician.Apply(apitest.NewProblemReport(f.missionID))

		assert.True(t, f.getLastEvent().IsLate)
		assert.Nil(t, f.getMission().ProblemReportedAt)
	})

	runCase(t, server, "adds at most 200 events", func(t *testing.T, f *fixture) {
		f.cancel()
		previousCount := len(f.getMission().Events)
		moves := make([]syncop.Operation, 250)
		for index := range moves {
			moves[index] = f.newDeparture()
		}

		f.technician.Push(moves...)

		assert.Len(t, f.getMission().Events, previousCount+200)
	})
}

func TestSignatureWithoutStrokeIsRejected(t *testing.T) {
	t.Parallel()
	technician := apitest.New(t).CreateCompany().CreateTechnician("Alex Morgan")
	missionID := technician.CreateMission(mission.TypeRepair)
	for name, annotations := range map[string][]object{
		"no annotation": {},
		"move only":     {{"tool": "pen", "color": "#14286B", "size": 8, "path": "M10 10"}},
		"typed name":    {{"tool": "text", "color": "#14286B", "size": 40, "text": "Amelia", "x": 10, "y": 10}},
	} {
		signature := apitest.NewMediaCreation(missionID, uuid.New(), mission.MediaSignature, mission.CategoryMission)
		signature.Payload.(object)["annotations"] = annotations

		actual := technician.Push(signature).Results[0]

		assert.Equal(t, []string{"annotations"}, apitest.ListFields(actual.Errors), name)
	}
}
