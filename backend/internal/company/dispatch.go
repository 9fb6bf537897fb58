package company

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"layby/internal/problem"
)

// RequireDispatchModule returns a refusal unless the dispatch module is on for the user, in any role.
func (a *Account) RequireDispatchModule() error {
	if !a.GetModules().Dispatch {
		return problem.New(problem.ModuleDisabled, "the dispatch module is off")
	}
	return nil
}

// ListTechnicians returns the company's active users with the technician role, by name.
func (s *Store) ListTechnicians(ctx context.Context, companyID uuid.UUID) ([]User, error) {
	users, err := s.ListUsers(ctx, companyID)
	return slices.DeleteFunc(users, func(user User) bool { return !user.IsActive || user.Role != RoleTechnician }), err
}
