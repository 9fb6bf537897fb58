package security_test

import (
	"net/http"

	"github.com/google/uuid"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/syncop"
)

func newSyncRule(expected outcomes, getOperation func(*fixture) syncop.Operation) rule {
	return rule{expected: expected, send: newSender(http.MethodPost, func(f *fixture) (string, any) {
		return "/sync", apitest.Object{"ops": []syncop.Operation{getOperation(f)}}
	})}
}

// syncRules has a rule named "entity op" per operation of the contract, and rules for its variants.
var syncRules = map[string]rule{
	"mission create": newSyncRule(anyUser, func(*fixture) syncop.Operation {
		return apitest.NewCreation(uuid.New(), mission.TypeTow, nil)
	}),
	"mission create for a technician": newSyncRule(outcomes{
		allowed:                  {dispatcher, admin},
		problem.Forbidden:        {assignee, formerAssignee, transferTarget, otherTechnician},
		problem.ModuleDisabled:   {dispatcherWithoutModule},
		problem.ValidationFailed: {foreignAdmin},
	}, func(f *fixture) syncop.Operation {
		return apitest.NewCreation(uuid.New(), mission.TypeTow, apitest.Object{"assigneeId": f.users[otherTechnician].ID})
	}),
	// The former assignee created the mission, so theirs is a replay. IDs are unique per company.
	"mission create with an existing ID": newSyncRule(outcomes{
		allowed:                  {formerAssignee, foreignAdmin},
		problem.ValidationFailed: excludeActors(activeUsers, formerAssignee, foreignAdmin),
	}, func(f *fixture) syncop.Operation {
		return apitest.NewCreation(f.mission.ID, mission.TypeTow, nil)
	}),
	"mission update": newSyncRule(outcomes{
		allowed:                 {assignee, dispatcher, admin},
		problem.StaleAssignment: {formerAssignee},
		problem.Forbidden:       {transferTarget},
		problem.NotFound:        strangers,
	}, func(f *fixture) syncop.Operation {
		return apitest.NewUpdate(f.mission.ID, 100, apitest.Object{"notes": "Edited"})
	}),
	"mission update of step data": newSyncRule(workingAssigneeOnly, func(f *fixture) syncop.Operation {
		return apitest.NewUpdate(f.mission.ID, 100, apitest.Object{"typeData": apitest.Object{"fuelLevel": 4}})
	}),
	"mission update of the assignee": newSyncRule(outcomes{
		problem.ValidationFailed: excludeActors(activeUsers, strangers...),
		problem.NotFound:         strangers,
	}, func(f *fixture) syncop.Operation {
		return apitest.NewUpdate(f.mission.ID, 100, apitest.Object{"assigneeId": f.users[otherTechnician].ID})
	}),
	"mission transition": newSyncRule(workingAssigneeOnly, func(f *fixture) syncop.Operation {
		return apitest.NewTransition(f.mission.ID, mission.StatusOnSite, mission.StatusInProgress, f.mission.AssignmentVersion)
	}),
	"mission transition to cancelled": newSyncRule(outcomes{
		problem.InvalidTransition: {assignee},
		problem.StaleAssignment:   {formerAssignee},
		problem.Forbidden:         {transferTarget, dispatcher, admin},
		problem.NotFound:          strangers,
	}, func(f *fixture) syncop.Operation {
		return apitest.NewTransition(f.mission.ID, mission.StatusOnSite, mission.StatusCancelled, f.mission.AssignmentVersion)
	}),
	"missionEvent create": newSyncRule(holdersOnly, func(f *fixture) syncop.Operation {
		return apitest.NewProblemReport(f.mission.ID)
	}),
	"media create": newSyncRule(holdersOnly, func(f *fixture) syncop.Operation {
		return apitest.NewMediaCreation(f.mission.ID, uuid.New(), mission.MediaPhoto, "rear")
	}),
	"media update": newSyncRule(workingAssigneeOnly, func(f *fixture) syncop.Operation {
		return newAnnotationUpdate(f, "M0 0L9 9")
	}),
	"media delete": newSyncRule(workingAssigneeOnly, func(f *fixture) syncop.Operation {
		return apitest.NewOperation("media", "delete", f.photoID, apitest.Object{"missionId": f.mission.ID})
	}),
	"dropOff create": dropOffCreationRule,
	"dropOff resend": dropOffResendRule,
	"payment void": {
		prepare: func(f *fixture) {
			f.recordCardPayment()
			f.payment["state"], f.payment["voidReason"] = "voided", "Wrong amount"
		},
		send:     func(f *fixture, caller actor) *apitest.Response { return f.postPayment(f.clients[caller]) },
		expected: workingAssigneeOnly,
	},
	"user update": newSyncRule(outcomes{
		allowed:           {assignee},
		problem.Forbidden: excludeActors(activeUsers, assignee),
	}, func(f *fixture) syncop.Operation {
		return apitest.NewOperation("user", "update", f.users[assignee].ID, apitest.Object{"availability": "off"})
	}),
}

func newAnnotationUpdate(f *fixture, path string) syncop.Operation {
	return apitest.NewOperation("media", "update", f.photoID, apitest.Object{"missionId": f.mission.ID, "annotations": newAnnotations(path)})
}

func newAnnotations(path string) []apitest.Object {
	return []apitest.Object{{"tool": "pen", "color": "#FF0000", "size": 4, "path": path}}
}

func newFileRule(prepare func(*fixture), readers []actor, getRemoteKey func(*mission.Mission) *string) rule {
	return rule{
		prepare: prepare,
		send:    newSender(http.MethodGet, func(f *fixture) (string, any) { return "/files/" + *getRemoteKey(f.mission), nil }),
		expected: outcomes{
			allowed:          readers,
			problem.NotFound: excludeActors(allActors, append([]actor{anonymous, deactivatedAdmin}, readers...)...),
		},
	}
}

func getPhotoKey(m *mission.Mission) *string { return m.Media[0].RemoteKey }

var fileRules = map[string]rule{
	"photo": newFileRule((*fixture).uploadFiles, missionReaders, getPhotoKey),
	"document": newFileRule((*fixture).uploadFiles, missionReaders, func(m *mission.Mission) *string {
		return m.Documents[0].RemoteKey
	}),
	"signature": newFileRule(func(f *fixture) {
		signatureID := f.users[assignee].AddMedia(f.mission.ID, mission.MediaSignature, mission.CategoryPayment)
		f.clients[assignee].UploadMedia(signatureID, apitest.CreateJPEG(64)).RequireStatus(http.StatusOK)
		f.mission = f.tenant.GetMission(f.mission.ID)
	}, missionReaders, func(m *mission.Mission) *string { return m.Media[1].RemoteKey }),
	"report": newFileRule(func(f *fixture) {
		f.declineTransfer()
		parts := f.getPickupRecordParts(uuid.New())
		parts.Set("kind", "report")
		parts.Set("documentId", f.users[assignee].MoveTo(f.mission.ID, mission.StatusFinished).Documents[1].ID.String())
		f.clients[assignee].Upload("/documents", parts, apitest.CreatePDF("report")).RequireStatus(http.StatusOK)
		f.mission = f.tenant.GetMission(f.mission.ID)
	}, excludeActors(missionReaders, transferTarget), func(m *mission.Mission) *string { return m.Documents[1].RemoteKey }),
	"photo after a declined transfer": newFileRule(func(f *fixture) {
		f.uploadFiles()
		f.declineTransfer()
	}, excludeActors(missionReaders, transferTarget), getPhotoKey),
	"deleted photo": newFileRule(func(f *fixture) {
		f.uploadFiles()
		f.users[assignee].Apply(apitest.NewOperation("media", "delete", f.photoID, apitest.Object{"missionId": f.mission.ID}))
	}, nil, getPhotoKey),
}
