package security_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"layby/internal/apitest"
	"layby/internal/cardterminal/terminaltest"
	"layby/internal/company"
	"layby/internal/config"
	"layby/internal/mission"
)

// actor is a caller's relation to the fixture's company and mission.
type actor string

const (
	anonymous               actor = "anonymous"
	deactivatedAdmin        actor = "deactivated admin"
	assignee                actor = "assignee"
	formerAssignee          actor = "former assignee"
	transferTarget          actor = "transfer target"
	otherTechnician         actor = "other technician"
	dispatcher              actor = "dispatcher"
	dispatcherWithoutModule actor = "dispatcher without the module"
	admin                   actor = "admin"
	foreignAdmin            actor = "admin of another company"
	platform                actor = "platform"
	foreignPlatform         actor = "platform of another company"
)

var (
	activeUsers = []actor{assignee, formerAssignee, transferTarget, otherTechnician, dispatcher, dispatcherWithoutModule, admin, foreignAdmin}
	allActors   = append([]actor{anonymous, deactivatedAdmin, platform, foreignPlatform}, activeUsers...)
	// missionReaders may see the fixture's mission, and outsiders nothing of its company.
	missionReaders = []actor{assignee, transferTarget, dispatcher, admin, platform}
	outsiders      = []actor{anonymous, deactivatedAdmin, foreignAdmin, foreignPlatform}
)

// privateMemberName is entered after the former assignee has left, and is on no other mission.
const privateMemberName = "Imogen Thackray"

// fixture is a company with an on-site tow mission that has changed hands once and is on offer again.
type fixture struct {
	t       *testing.T
	server  *apitest.Server
	tenant  *apitest.Company
	users   map[actor]*apitest.User
	clients map[actor]*apitest.Client

	mission      *mission.Mission
	transferPath string
	unassignedID uuid.UUID
	photoID      uuid.UUID
	invitationID uuid.UUID
	payment      apitest.Object
	token        string
}

// newServer returns a server with a card terminal endpoint and no map service.
func newServer(t *testing.T, options ...func(*config.Config)) *apitest.Server {
	t.Helper()
	terminal := terminaltest.New(t)
	return apitest.New(t, append(options, func(settings *config.Config) {
		settings.CardTerminalURL, settings.CardTerminalAPIKey = terminal.URL, terminaltest.APIKey
	})...)
}

func newFixture(t *testing.T, server *apitest.Server) *fixture {
	t.Helper()
	f := &fixture{t: t, server: server.ForTest(t)}
	f.createActors()

	holder := f.users[assignee]
	missionID := f.users[formerAssignee].CreateMission(mission.TypeTow)
	holder.Post(f.users[formerAssignee].OfferMission(missionID, holder)+"/accept", nil).RequireStatus(http.StatusNoContent)
	holder.Apply(apitest.NewUpdate(missionID, 10, apitest.Object{"member": apitest.Object{"name": privateMemberName}}))
	f.mission = holder.MoveTo(missionID, mission.StatusOnSite)
	f.photoID = holder.AddMedia(missionID, mission.MediaPhoto, "front")
	f.transferPath = holder.OfferMission(missionID, f.users[transferTarget])
	return f
}

func (f *fixture) createActors() {
	f.tenant = f.server.CreateCompany()
	foreignTenant := f.server.CreateCompany()
	f.users = map[actor]*apitest.User{foreignAdmin: foreignTenant.CreateUser(string(foreignAdmin), company.RoleAdmin)}
	for name, role := range map[actor]company.Role{
		assignee: company.RoleTechnician, formerAssignee: company.RoleTechnician,
		transferTarget: company.RoleTechnician, otherTechnician: company.RoleTechnician,
		dispatcher: company.RoleDispatcher, dispatcherWithoutModule: company.RoleDispatcher,
		admin: company.RoleAdmin, deactivatedAdmin: company.RoleAdmin,
	} {
		f.users[name] = f.tenant.CreateUser(string(name), role)
	}
	f.server.Execute(`UPDATE users SET is_active = id <> $2, card_terminal_id = id::text WHERE company_id = $1`,
		f.tenant.ID, f.users[deactivatedAdmin].ID)
	f.server.Execute(`UPDATE users SET module_overrides = '{"dispatch": false}' WHERE id = $1`, f.users[dispatcherWithoutModule].ID)

	f.clients = map[actor]*apitest.Client{
		anonymous: f.server.NewClient(""), platform: f.tenant.Platform, foreignPlatform: foreignTenant.Platform,
	}
	for name, user := range f.users {
		f.clients[name] = user.Client
	}
}

func (f *fixture) getMissionPath() string {
	return "/missions/" + f.mission.ID.String()
}

func (f *fixture) getCardAttemptsPath() string {
	return f.getMissionPath() + "/payments/" + f.payment["id"].(uuid.UUID).String() + "/card-attempts"
}

func (f *fixture) declineTransfer() {
	f.clients[transferTarget].Post(f.transferPath+"/decline", nil).RequireStatus(http.StatusNoContent)
}

func (f *fixture) sendUnassignedMission() {
	f.unassignedID = f.tenant.SendMission(nil)
}

func (f *fixture) uploadFiles() {
	f.clients[assignee].UploadMedia(f.photoID, apitest.CreateJPEG(64)).RequireStatus(http.StatusOK)
	f.sendPickupRecord(f.clients[assignee], uuid.New(), apitest.CreatePDF("pickup")).RequireStatus(http.StatusOK)
	f.mission = f.tenant.GetMission(f.mission.ID)
}

func (f *fixture) sendPickupRecord(client *apitest.Client, sendID uuid.UUID, file []byte) *apitest.Response {
	return client.Upload("/documents", f.getPickupRecordParts(sendID), file)
}

func (f *fixture) getPickupRecordParts(sendID uuid.UUID) url.Values {
	return url.Values{
		"missionId": {f.mission.ID.String()}, "documentId": {f.mission.Documents[0].ID.String()},
		"kind": {"pickup"}, "sendId": {sendID.String()}, "recipients": {apitest.MemberEmail},
	}
}

func (f *fixture) createInvitation() {
	f.invitationID = apitest.Decode[struct{ ID uuid.UUID }](f.clients[admin].Post("/invitations", newInvitation())).ID
}

func newInvitation() apitest.Object {
	return apitest.Object{"email": uuid.NewString() + "@example.com", "displayName": "Kim Lee", "role": "technician"}
}

func (f *fixture) signCardPayment() {
	f.payment = apitest.Object{
		"id": uuid.New(), "missionId": f.mission.ID, "amountMinor": 4500, "currency": "GBP", "method": "card",
		"reason": "Fuel", "state": "validated", "createdAt": f.server.Clock.Now(),
		"memberSignatureId": f.users[assignee].AddMedia(f.mission.ID, mission.MediaSignature, mission.CategoryPayment),
	}
}

func (f *fixture) postPayment(client *apitest.Client) *apitest.Response {
	return client.Post("/payments", apitest.Object{"operationId": uuid.New(), "payment": f.payment})
}

func (f *fixture) recordCardPayment() {
	f.signCardPayment()
	require.Equal(f.t, allowed, getOutcome(f.postPayment(f.clients[assignee])))
}

func (f *fixture) startCardAttempt() {
	f.recordCardPayment()
	f.clients[assignee].Post(f.getCardAttemptsPath(), apitest.Object{"id": uuid.New()}).RequireStatus(http.StatusNoContent)
}

func (f *fixture) createUnknownCardAttempt() {
	f.startCardAttempt()
	f.tenant.UpdateMission(f.mission.ID, func(change *mission.Change) {
		change.Mission.Payments[0].CardAttempt.State = mission.AttemptUnknown
		change.Queue(`UPDATE card_attempts SET state = 'unknown' WHERE company_id = $1`, f.tenant.ID)
	})
}

// dumpCompany returns the company's rows in every table that has a company_id, apart from the
// record of sync operations, which keeps rejections too.
func (f *fixture) dumpCompany() []string {
	f.t.Helper()
	rows, _ := f.server.Pool.Query(f.t.Context(), `
		SELECT query_to_xml(format('SELECT * FROM %I AS stored WHERE %I = %L ORDER BY stored::text', table_name, column_name, $1::text),
			false, true, '')::text
		FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name <> 'sync_operations'
			AND (column_name = 'company_id' OR (table_name = 'companies' AND column_name = 'id'))
		ORDER BY table_name`, f.tenant.ID.String())
	dump, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)
	return dump
}
