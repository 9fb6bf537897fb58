package apitest

import (
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"layby/internal/company"
	"layby/internal/mission"
)

// Values shared by all test companies and users.
const (
	Password      = "correct horse battery"
	PlatformEmail = "platform@example.com"
)

var getPasswordHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// Company is a test company in GBP with every module on.
type Company struct {
	ID       uuid.UUID
	Platform *Client
	server   *Server
}

// User is a signed-in test user, as they were when created.
type User struct {
	company.User
	*Client
	Company *Company
}

// CreateCompany adds a company without users.
func (s *Server) CreateCompany() *Company {
	s.t.Helper()
	id, platformKey, err := company.CreateCompany(s.t.Context(), s.Pool,
		company.NewCompany{Name: "Northway Recovery", Currency: "GBP", PlatformEmail: PlatformEmail})
	require.NoError(s.t, err)
	return &Company{ID: id, Platform: s.NewClient(platformKey), server: s}
}

// CreateUser adds an available user with a unique address.
func (c *Company) CreateUser(displayName string, role company.Role) *User {
	t := c.server.t
	t.Helper()
	passwordHash, err := getPasswordHash()
	require.NoError(t, err)
	id, err := company.CreateUser(t.Context(), c.server.Pool, company.NewUser{
		CompanyID: c.ID, DisplayName: displayName, Email: uuid.NewString() + "@example.com", Role: role, PasswordHash: string(passwordHash),
	})
	require.NoError(t, err)
	account, err := c.server.API.Companies.GetAccount(t.Context(), id)
	require.NoError(t, err)
	session, err := c.server.API.Authenticator.IssueSession(account)
	require.NoError(t, err)
	return &User{User: account.User, Client: c.server.NewClient(session.Token), Company: c}
}

// CreateTechnician adds a technician.
func (c *Company) CreateTechnician(displayName string) *User {
	c.server.t.Helper()
	return c.CreateUser(displayName, company.RoleTechnician)
}

// GetMission returns a mission as it is stored now.
func (c *Company) GetMission(id uuid.UUID) *mission.Mission {
	c.server.t.Helper()
	stored, err := c.server.API.Missions.Get(c.server.t.Context(), c.ID, id)
	require.NoError(c.server.t, err)
	return stored
}

// UpdateMission edits a mission through the store, to set up a state.
func (c *Company) UpdateMission(id uuid.UUID, edit func(*mission.Change)) *mission.Mission {
	c.server.t.Helper()
	updated, err := c.server.API.Missions.Update(c.server.t.Context(), c.ID, id, func(change *mission.Change) error {
		edit(change)
		return nil
	})
	require.NoError(c.server.t, err)
	return updated
}

// GetAvailability returns the user's availability as it is stored now.
func (u *User) GetAvailability() company.Availability {
	u.server.t.Helper()
	stored, err := u.server.API.Companies.GetUser(u.server.t.Context(), u.CompanyID, u.ID)
	require.NoError(u.server.t, err)
	return stored.Availability
}
