package security_test

import (
	"net/http"

	"github.com/google/uuid"

	"layby/internal/apitest"
	"layby/internal/mission"
	"layby/internal/problem"
)

const collectionPeriod = "?from=2027-01-04T00:00:00Z&to=2027-01-11T00:00:00Z"

var (
	// strangers are the active users who do not see the mission and have never held it.
	strangers = []actor{otherTechnician, dispatcherWithoutModule, foreignAdmin}
	nonAdmins = excludeActors(activeUsers, admin, foreignAdmin)

	everyone        = outcomes{allowed: allActors}
	anyUser         = outcomes{allowed: activeUsers}
	anyAdmin        = outcomes{allowed: {admin, foreignAdmin}, problem.Forbidden: nonAdmins}
	ownAdmin        = outcomes{allowed: {admin}, problem.Forbidden: nonAdmins, problem.NotFound: {foreignAdmin}}
	anyPlatform     = outcomes{allowed: {platform, foreignPlatform}}
	ownPlatform     = outcomes{allowed: {platform}, problem.NotFound: {foreignPlatform}}
	mapServiceUsers = outcomes{problem.GeoUnavailable: activeUsers}
	holdersOnly     = outcomes{
		allowed:           {assignee, formerAssignee},
		problem.Forbidden: {transferTarget, dispatcher, admin},
		problem.NotFound:  strangers,
	}
	workingAssigneeOnly = outcomes{
		allowed:                 {assignee},
		problem.StaleAssignment: {formerAssignee},
		problem.Forbidden:       {transferTarget, dispatcher, admin},
		problem.NotFound:        strangers,
	}
	targetOnly = outcomes{
		allowed:           {transferTarget},
		problem.Forbidden: {assignee, dispatcher, admin},
		problem.NotFound:  append([]actor{formerAssignee}, strangers...),
	}
)

// newSender returns a rule's send function. getRequest returns the path and the JSON body, if any.
func newSender(method string, getRequest func(*fixture) (string, any)) func(*fixture, actor) *apitest.Response {
	return func(f *fixture, caller actor) *apitest.Response {
		path, body := getRequest(f)
		return f.clients[caller].SendJSON(method, path, body)
	}
}

func newFixedSender(method, path string, body any) func(*fixture, actor) *apitest.Response {
	return newSender(method, func(*fixture) (string, any) { return path, body })
}

func newCodeSender(path string) func(*fixture, actor) *apitest.Response {
	return newSender(http.MethodPost, func(*fixture) (string, any) {
		return path, apitest.Object{"email": uuid.NewString() + "@example.com", "code": "AAAA-AAAA", "password": apitest.Password}
	})
}

// routeRules has one rule per operationId of the contract.
var routeRules = map[string]rule{
	"getHealth":    {send: newFixedSender(http.MethodGet, "/healthz", nil), expected: everyone},
	"getReadiness": {send: newFixedSender(http.MethodGet, "/readyz", nil), expected: everyone},
	"login": {
		send: func(f *fixture, caller actor) *apitest.Response {
			email := "nobody@example.com"
			if user, ok := f.users[caller]; ok {
				email = user.Email
			}
			return f.clients[caller].Post("/auth/login", apitest.Object{"email": email, "password": apitest.Password})
		},
		expected: outcomes{allowed: activeUsers, problem.InvalidCredentials: excludeActors(allActors, activeUsers...)},
	},
	"refreshSession": {send: newFixedSender(http.MethodPost, "/auth/refresh", nil), expected: anyUser},
	"changePassword": {
		send:     newFixedSender(http.MethodPost, "/auth/password", apitest.Object{"currentPassword": apitest.Password, "password": "another long password"}),
		expected: anyUser,
	},
	"requestPasswordReset": {
		send:     newFixedSender(http.MethodPost, "/auth/password-reset", apitest.Object{"email": "nobody@example.com"}),
		expected: everyone,
	},
	"confirmPasswordReset": {send: newCodeSender("/auth/password-reset/confirm"), expected: outcomes{problem.InvalidCode: allActors}},
	"acceptInvitation":     {send: newCodeSender("/auth/invitation"), expected: outcomes{problem.InvalidCode: allActors}},
	"getInvitationPage":    {send: newFixedSender(http.MethodGet, "/invitation?email=jo%40example.com&code=AAAA-AAAA", nil), expected: everyone},

	"pushOperations": {send: newFixedSender(http.MethodPost, "/sync", apitest.Object{"ops": []any{}}), expected: anyUser},
	"pullMissions":   {send: newFixedSender(http.MethodGet, "/missions", nil), expected: anyUser},
	"openSocket": {
		send: func(f *fixture, caller actor) *apitest.Response {
			if status, socket := f.clients[caller].DialSocket(); socket != nil {
				return &apitest.Response{Status: status}
			}
			return f.clients[caller].Get("/ws")
		},
		expected: anyUser,
	},

	"uploadMedia": {
		send: func(f *fixture, caller actor) *apitest.Response {
			return f.clients[caller].UploadMedia(f.photoID, apitest.CreateJPEG(64))
		},
		expected: outcomes{
			allowed:           {assignee},
			problem.Forbidden: {transferTarget, dispatcher, admin},
			problem.NotFound:  append([]actor{formerAssignee}, strangers...),
		},
	},
	"sendDocument": {
		send: func(f *fixture, caller actor) *apitest.Response {
			return f.sendPickupRecord(f.clients[caller], uuid.New(), apitest.CreatePDF("pickup"))
		},
		expected: outcomes{allowed: {assignee, formerAssignee, dispatcher, admin}, problem.Forbidden: {transferTarget}, problem.NotFound: strangers},
	},
	"downloadFile": fileRules["photo"],

	"createTrackingLink":       linkRules["share"],
	"getTrackingPage":          linkRules["tracking page"],
	"downloadTrackingDocument": linkRules["tracking document"],
	"getSigningPage":           linkRules["signing page"],
	"downloadSigningPhoto":     linkRules["signing photo"],
	"signDropOff":              linkRules["signature with a tracking token"],

	"reverseGeocode": {send: newFixedSender(http.MethodGet, "/geo/reverse?lat=53.8&lng=-1.55", nil), expected: mapServiceUsers},
	"forwardGeocode": {send: newFixedSender(http.MethodGet, "/geo/search?address=Kirkstall+Lane", nil), expected: mapServiceUsers},
	"getEta":         {send: newFixedSender(http.MethodGet, "/geo/eta?fromLat=53&fromLng=-1&toLat=54&toLng=-2", nil), expected: mapServiceUsers},

	"listTechnicians": {
		send:     newFixedSender(http.MethodGet, "/technicians", nil),
		expected: outcomes{allowed: excludeActors(activeUsers, dispatcherWithoutModule), problem.ModuleDisabled: {dispatcherWithoutModule}},
	},
	"assignMission": {
		prepare: (*fixture).sendUnassignedMission,
		send: newSender(http.MethodPost, func(f *fixture) (string, any) {
			return "/missions/" + f.unassignedID.String() + "/assign", apitest.Object{"assigneeId": f.users[otherTechnician].ID}
		}),
		expected: outcomes{
			allowed:                {dispatcher, admin},
			problem.Forbidden:      {assignee, formerAssignee, transferTarget, otherTechnician},
			problem.ModuleDisabled: {dispatcherWithoutModule},
			problem.NotFound:       {foreignAdmin},
		},
	},
	"requestTransfer": {
		prepare: (*fixture).declineTransfer,
		send: newSender(http.MethodPost, func(f *fixture) (string, any) {
			return f.getMissionPath() + "/transfers", apitest.Object{"id": uuid.New(), "toUserId": f.users[otherTechnician].ID, "reason": "Nearer"}
		}),
		expected: outcomes{
			allowed:                {assignee, dispatcher, admin},
			problem.ModuleDisabled: {dispatcherWithoutModule},
			problem.NotFound:       {formerAssignee, transferTarget, otherTechnician, foreignAdmin},
		},
	},
	"acceptTransfer": {
		send:     newSender(http.MethodPost, func(f *fixture) (string, any) { return f.transferPath + "/accept", nil }),
		expected: targetOnly,
	},
	"declineTransfer": {
		send:     newSender(http.MethodPost, func(f *fixture) (string, any) { return f.transferPath + "/decline", nil }),
		expected: targetOnly,
	},

	"recordPayment": {
		prepare:  (*fixture).signCardPayment,
		send:     func(f *fixture, caller actor) *apitest.Response { return f.postPayment(f.clients[caller]) },
		expected: holdersOnly,
	},
	"startCardAttempt": {
		prepare:  (*fixture).recordCardPayment,
		send:     newSender(http.MethodPost, func(f *fixture) (string, any) { return f.getCardAttemptsPath(), apitest.Object{"id": uuid.New()} }),
		expected: workingAssigneeOnly,
	},
	"cancelCardAttempt": {
		prepare:  (*fixture).startCardAttempt,
		send:     newSender(http.MethodPost, func(f *fixture) (string, any) { return f.getCardAttemptsPath() + "/cancel", nil }),
		expected: holdersOnly,
	},
	"resolveCardAttempt": {
		prepare: (*fixture).createUnknownCardAttempt,
		send: newSender(http.MethodPost, func(f *fixture) (string, any) {
			return f.getCardAttemptsPath() + "/resolve", apitest.Object{"isCharged": true}
		}),
		expected: ownAdmin,
	},
	"listUnknownCardAttempts": {
		prepare:  (*fixture).createUnknownCardAttempt,
		send:     newFixedSender(http.MethodGet, "/card-attempts/unknown", nil),
		expected: anyAdmin,
	},
	"listCollectionTotals": {send: newFixedSender(http.MethodGet, "/collections"+collectionPeriod, nil), expected: anyAdmin},
	"listOwnPayments":      {send: newFixedSender(http.MethodGet, "/collections/own"+collectionPeriod, nil), expected: anyUser},

	"updateCompany": {send: newFixedSender(http.MethodPatch, "/company", apitest.Object{"name": "Renamed"}), expected: anyAdmin},
	"listUsers":     {send: newFixedSender(http.MethodGet, "/users", nil), expected: anyAdmin},
	"updateUser": {
		send: newSender(http.MethodPatch, func(f *fixture) (string, any) {
			return "/users/" + f.users[otherTechnician].ID.String(), apitest.Object{"role": "admin"}
		}),
		expected: ownAdmin,
	},
	"createInvitation": {
		send:     newSender(http.MethodPost, func(*fixture) (string, any) { return "/invitations", newInvitation() }),
		expected: anyAdmin,
	},
	"revokeInvitation": {
		prepare:  (*fixture).createInvitation,
		send:     newSender(http.MethodDelete, func(f *fixture) (string, any) { return "/invitations/" + f.invitationID.String(), nil }),
		expected: ownAdmin,
	},
	"resendInvitation": {
		prepare:  (*fixture).createInvitation,
		send:     newSender(http.MethodPost, func(f *fixture) (string, any) { return "/invitations/" + f.invitationID.String() + "/resend", nil }),
		expected: ownAdmin,
	},

	"createPlatformMission": {
		send: newSender(http.MethodPost, func(*fixture) (string, any) {
			return "/platform/missions", apitest.NewMissionInput(mission.TypeTow)
		}),
		expected: anyPlatform,
	},
	"pullPlatformMissions":    {send: newFixedSender(http.MethodGet, "/platform/missions", nil), expected: anyPlatform},
	"listPlatformTechnicians": {send: newFixedSender(http.MethodGet, "/platform/technicians", nil), expected: anyPlatform},
	"getPlatformMission": {
		send:     newSender(http.MethodGet, func(f *fixture) (string, any) { return "/platform" + f.getMissionPath(), nil }),
		expected: ownPlatform,
	},
	"updatePlatformMission": {
		send: newSender(http.MethodPatch, func(f *fixture) (string, any) {
			return "/platform" + f.getMissionPath(), apitest.Object{"notes": "Edited"}
		}),
		expected: ownPlatform,
	},
	"assignPlatformMission": {
		prepare: (*fixture).sendUnassignedMission,
		send: newSender(http.MethodPost, func(f *fixture) (string, any) {
			return "/platform/missions/" + f.unassignedID.String() + "/assign", apitest.Object{"assigneeId": f.users[otherTechnician].ID}
		}),
		expected: ownPlatform,
	},
	"cancelPlatformMission": {
		send: newSender(http.MethodPost, func(f *fixture) (string, any) {
			return "/platform" + f.getMissionPath() + "/cancel", apitest.Object{"reason": "Duplicate"}
		}),
		expected: ownPlatform,
	},
}
