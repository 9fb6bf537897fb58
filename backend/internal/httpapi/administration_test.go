package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"layby/internal/apitest"
	"layby/internal/company"
	"layby/internal/problem"
)

func patchCompany(admin *apitest.User, body apitest.Object) *apitest.Response {
	return admin.SendJSON(http.MethodPatch, "/company", body)
}

func patchUser(admin, target *apitest.User, body apitest.Object) *apitest.Response {
	return admin.SendJSON(http.MethodPatch, "/users/"+target.ID.String(), body)
}

func createAdminAndTechnician(t *testing.T) (server *apitest.Server, admin, technician *apitest.User) {
	t.Parallel()
	server = apitest.New(t)
	tenant := server.CreateCompany()
	return server, tenant.CreateUser("Priya Shah", company.RoleAdmin), tenant.CreateTechnician("Alex Morgan")
}

func TestUpdateCompany(t *testing.T) {
	t.Parallel()

	t.Run("normalises typed values", func(t *testing.T) {
		_, admin, _ := createAdminAndTechnician(t)

		actual := apitest.Decode[company.Company](patchCompany(admin, apitest.Object{
			"name": " Nord  Dépannage ", "platformEmail": " Ops@Example.com", "currency": " jpy", "distanceUnit": "mi",
			"contact": apitest.Object{"address": "1 Rue\nHaute", "phone": " 0113 496 0000", "email": "Desk@Example.com "},
		}))

		assert.Equal(t, company.Company{
			ID: admin.CompanyID, Name: "Nord Dépannage", PlatformEmail: "ops@example.com", Currency: "JPY", DistanceUnit: "mi",
			Modules: company.Modules{Payments: true, Dispatch: true, Sketches: true, PaperForm: true},
			Contact: company.Contact{Address: "1 Rue Haute", Phone: "0113 496 0000", Email: "desk@example.com"},
		}, actual)
	})

	t.Run("changes only the named modules, and a pull shows it", func(t *testing.T) {
		_, admin, technician := createAdminAndTechnician(t)

		patchCompany(admin, apitest.Object{"modules": apitest.Object{"payments": false}}).RequireStatus(http.StatusOK)
		patchCompany(admin, apitest.Object{"modules": apitest.Object{"sketches": false}}).RequireStatus(http.StatusOK)

		actual := apitest.Decode[struct{ Company company.Company }](technician.Get("/missions")).Company
		assert.Equal(t, company.Modules{Dispatch: true, PaperForm: true}, actual.Modules)
		assert.Equal(t, "GBP", actual.Currency)
	})

	t.Run("names each invalid field", func(t *testing.T) {
		_, admin, _ := createAdminAndTechnician(t)

		response := patchCompany(admin, apitest.Object{
			"name": " ", "platformEmail": "", "currency": "", "contact": apitest.Object{"address": "", "phone": "", "email": "desk"},
		})

		assert.Equal(t, []string{"name", "platformEmail", "currency", "contact.email"}, response.RequireProblem(problem.ValidationFailed))
	})
}

func TestUpdateUser(t *testing.T) {
	t.Parallel()

	t.Run("replaces the overrides whole and keeps them through other changes", func(t *testing.T) {
		_, admin, technician := createAdminAndTechnician(t)
		patchUser(admin, technician, apitest.Object{"moduleOverrides": apitest.Object{"payments": false}})
		patchUser(admin, technician, apitest.Object{"moduleOverrides": apitest.Object{"dispatch": true}})

		actual := apitest.Decode[company.User](patchUser(admin, technician, apitest.Object{"role": "dispatcher"}))

		assert.Equal(t, company.ModuleOverrides{Dispatch: new(true)}, actual.ModuleOverrides)
		assert.Equal(t, company.RoleDispatcher, actual.Role)
		technician.Get("/missions").RequireStatus(http.StatusOK)
	})

	t.Run("closes the sockets of a deactivated user", func(t *testing.T) {
		_, admin, technician := createAdminAndTechnician(t)
		socket := technician.OpenSocket()

		patchUser(admin, technician, apitest.Object{"isActive": false}).RequireStatus(http.StatusOK)

		socket.RequireClosed(websocket.ClosePolicyViolation)
	})

	t.Run("revives no session on reactivation", func(t *testing.T) {
		server, admin, technician := createAdminAndTechnician(t)
		patchUser(admin, technician, apitest.Object{"isActive": false}).RequireStatus(http.StatusOK)

		patchUser(admin, technician, apitest.Object{"isActive": true}).RequireStatus(http.StatusOK)

		technician.Get("/missions").RequireProblem(problem.Unauthenticated)
		postLogin(server, technician.Email, apitest.Password).RequireStatus(http.StatusOK)
	})

	t.Run("keeps the last active administrator", func(t *testing.T) {
		_, admin, technician := createAdminAndTechnician(t)
		patchUser(admin, technician, apitest.Object{"role": "admin", "isActive": false}).RequireStatus(http.StatusOK)

		patchUser(admin, admin, apitest.Object{"role": "dispatcher"}).RequireProblem(problem.LastAdministrator)
		patchUser(admin, admin, apitest.Object{"isActive": false}).RequireProblem(problem.LastAdministrator)
		admin.Get("/users").RequireStatus(http.StatusOK)
	})

	t.Run("keeps one administrator when two step down at once", func(t *testing.T) {
		server, _, _ := createAdminAndTechnician(t)
		for range 10 {
			tenant := server.CreateCompany()
			statuses := make([]int, 2)
			admins := []*apitest.User{tenant.CreateUser("Ada", company.RoleAdmin), tenant.CreateUser("Bo", company.RoleAdmin)}

			var requests sync.WaitGroup
			for index, admin := range admins {
				requests.Go(func() { statuses[index] = patchUser(admin, admin, apitest.Object{"role": "technician"}).Status })
			}
			requests.Wait()

			assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
		}
	})

	t.Run("hides a user of another company", func(t *testing.T) {
		server, admin, _ := createAdminAndTechnician(t)

		patchUser(admin, server.CreateCompany().CreateTechnician("Kim"), apitest.Object{"isActive": false}).RequireProblem(problem.NotFound)
	})
}

func TestAdministrationNeedsAdminRole(t *testing.T) {
	_, admin, _ := createAdminAndTechnician(t)
	dispatcher := admin.Company.CreateUser("Dana", company.RoleDispatcher)

	patchCompany(dispatcher, apitest.Object{"name": "Mine"}).RequireProblem(problem.Forbidden)
	patchUser(dispatcher, dispatcher, apitest.Object{"role": "admin"}).RequireProblem(problem.Forbidden)
	dispatcher.Get("/users").RequireProblem(problem.Forbidden)
	dispatcher.Post("/invitations", apitest.Object{"email": "jo@example.com", "displayName": "Jo", "role": "admin"}).RequireProblem(problem.Forbidden)
}
