// Package company holds companies, their users and the modules that each user may use.
package company

import (
	"time"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"layby/internal/problem"
)

// Role decides what a user may administer.
type Role string

// The roles.
const (
	RoleTechnician Role = "technician"
	RoleDispatcher Role = "dispatcher"
	RoleAdmin      Role = "admin"
)

// Availability says whether a user can take a mission.
type Availability string

// The availability values.
const (
	Available Availability = "available"
	Busy      Availability = "busy"
	OffDuty   Availability = "off"
)

// Modules says which optional features are on.
type Modules struct {
	Payments  bool `json:"payments"`
	Dispatch  bool `json:"dispatch"`
	Sketches  bool `json:"sketches"`
	PaperForm bool `json:"paperForm"`
}

// ModuleOverrides replaces the modules whose fields are not nil.
type ModuleOverrides struct {
	Payments  *bool `json:"payments,omitempty"`
	Dispatch  *bool `json:"dispatch,omitempty"`
	Sketches  *bool `json:"sketches,omitempty"`
	PaperForm *bool `json:"paperForm,omitempty"`
}

// ApplyOverrides returns the modules with each override in place.
func (m Modules) ApplyOverrides(overrides ModuleOverrides) Modules {
	resolve := func(value bool, override *bool) bool {
		if override != nil {
			return *override
		}
		return value
	}
	return Modules{
		Payments:  resolve(m.Payments, overrides.Payments),
		Dispatch:  resolve(m.Dispatch, overrides.Dispatch),
		Sketches:  resolve(m.Sketches, overrides.Sketches),
		PaperForm: resolve(m.PaperForm, overrides.PaperForm),
	}
}

// Contact is printed on the company's PDFs.
type Contact struct {
	Address string `json:"address"`
	Phone   string `json:"phone"`
	Email   string `json:"email"`
}

// Company is a tenant.
type Company struct {
	ID             uuid.UUID `json:"id"`
	Name           string    `json:"name"`
	Modules        Modules   `json:"modules"`
	PlatformEmail  string    `json:"platformEmail"`
	Currency       string    `json:"currency"`
	CurrencyDigits int       `json:"currencyDigits"`
	DistanceUnit   string    `json:"distanceUnit"`
	Contact        Contact   `json:"contact"`
}

// Position is a location and the time at which it was measured.
type Position struct {
	Lat float64   `json:"lat"`
	Lng float64   `json:"lng"`
	At  time.Time `json:"at"`
}

// User is a member of a company's staff.
type User struct {
	ID              uuid.UUID       `json:"id"`
	CompanyID       uuid.UUID       `json:"companyId"`
	DisplayName     string          `json:"displayName"`
	Email           string          `json:"email"`
	Role            Role            `json:"role"`
	ModuleOverrides ModuleOverrides `json:"moduleOverrides"`
	Availability    Availability    `json:"availability"`
	LastLocation    *Position       `json:"lastLocation"`
	IsActive        bool            `json:"isActive"`
	HasCardTerminal bool            `json:"hasCardTerminal"`

	CardTerminalID string     `json:"-"`
	LastOnlineAt   *time.Time `json:"-"`
	TokenVersion   int        `json:"-"`
}

// Account is a user together with their company.
type Account struct {
	User    User
	Company Company
}

// GetModules returns the modules that are effective for the user.
func (a *Account) GetModules() Modules {
	return a.Company.Modules.ApplyOverrides(a.User.ModuleOverrides)
}

// IsDispatcher reports whether the user sees and assigns all of the company's missions.
func (a *Account) IsDispatcher() bool {
	return a.User.Role != RoleTechnician && a.GetModules().Dispatch
}

// RequireDispatcher returns a refusal unless IsDispatcher is true.
func (a *Account) RequireDispatcher() error {
	if a.User.Role == RoleTechnician {
		return problem.New(problem.Forbidden, "the dispatcher or admin role is required")
	}
	return a.RequireDispatchModule()
}

// RequireDispatchModule returns a refusal unless the dispatch module is on for the user, in any role.
func (a *Account) RequireDispatchModule() error {
	if !a.GetModules().Dispatch {
		return problem.New(problem.ModuleDisabled, "the dispatch module is off")
	}
	return nil
}

// RequireAdmin returns a refusal unless the user is an administrator.
func (a *Account) RequireAdmin() error {
	if a.User.Role != RoleAdmin {
		return problem.New(problem.Forbidden, "the admin role is required")
	}
	return nil
}

// GetCurrencyDigits returns the ISO 4217 minor unit of code, and whether code is a currency.
func GetCurrencyDigits(code string) (int, bool) {
	digits, ok := currency.GetDigits(code)
	return int(digits), ok
}
