package httpapi

import (
	"context"

	"layby/internal/company"
)

// getAdmin returns the signed-in user, or a refusal unless they are an administrator.
func getAdmin(ctx context.Context) (company.User, error) {
	account := getAccount(ctx)
	return account.User, account.RequireAdmin()
}

// UpdateCompany implements PATCH /company.
func (s *Server) UpdateCompany(ctx context.Context, request UpdateCompanyRequestObject) (UpdateCompanyResponseObject, error) {
	admin, err := getAdmin(ctx)
	if err != nil {
		return nil, err
	}
	body := request.Body
	updated, err := s.Companies.UpdateSettings(ctx, admin.CompanyID, company.SettingsPatch{
		Name: body.Name, Modules: body.Modules, PlatformEmail: body.PlatformEmail,
		Currency: body.Currency, DistanceUnit: (*string)(body.DistanceUnit), Contact: body.Contact,
	})
	if err != nil {
		return nil, err
	}
	// A phone pulls when it reconnects, and so learns of the change at once.
	s.Hub.DisconnectCompany(admin.CompanyID)
	return UpdateCompany200JSONResponse(updated), nil
}

// ListUsers implements GET /users.
func (s *Server) ListUsers(ctx context.Context, _ ListUsersRequestObject) (ListUsersResponseObject, error) {
	admin, err := getAdmin(ctx)
	if err != nil {
		return nil, err
	}
	var response ListUsers200JSONResponse
	if response.Users, err = s.Companies.ListUsers(ctx, admin.CompanyID); err != nil {
		return nil, err
	}
	if response.Invitations, err = s.Accounts.ListInvitations(ctx, admin.CompanyID); err != nil {
		return nil, err
	}
	return response, nil
}

// UpdateUser implements PATCH /users/{userId}.
func (s *Server) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	admin, err := getAdmin(ctx)
	if err != nil {
		return nil, err
	}
	body := request.Body
	updated, err := s.Companies.UpdateUser(ctx, admin.CompanyID, request.UserID,
		company.UserPatch{Role: body.Role, IsActive: body.IsActive, ModuleOverrides: body.ModuleOverrides})
	if err != nil {
		return nil, err
	}
	s.Hub.DisconnectUser(updated.CompanyID, updated.ID)
	return UpdateUser200JSONResponse(updated), nil
}

// CreateInvitation implements POST /invitations.
func (s *Server) CreateInvitation(ctx context.Context, request CreateInvitationRequestObject) (CreateInvitationResponseObject, error) {
	admin, err := getAdmin(ctx)
	if err != nil {
		return nil, err
	}
	invitation, err := s.Accounts.Invite(ctx, admin, request.Body.Email, request.Body.DisplayName, request.Body.Role)
	if err != nil {
		return nil, err
	}
	return CreateInvitation200JSONResponse{InvitationResultJSONResponse(invitation)}, nil
}

// ResendInvitation implements POST /invitations/{invitationId}/resend.
func (s *Server) ResendInvitation(ctx context.Context, request ResendInvitationRequestObject) (ResendInvitationResponseObject, error) {
	admin, err := getAdmin(ctx)
	if err != nil {
		return nil, err
	}
	invitation, err := s.Accounts.ResendInvitation(ctx, admin, request.InvitationID)
	if err != nil {
		return nil, err
	}
	return ResendInvitation200JSONResponse{InvitationResultJSONResponse(invitation)}, nil
}

// RevokeInvitation implements DELETE /invitations/{invitationId}.
func (s *Server) RevokeInvitation(ctx context.Context, request RevokeInvitationRequestObject) (RevokeInvitationResponseObject, error) {
	admin, err := getAdmin(ctx)
	if err != nil {
		return nil, err
	}
	if err := s.Accounts.RevokeInvitation(ctx, admin.CompanyID, request.InvitationID); err != nil {
		return nil, err
	}
	return RevokeInvitation204Response{}, nil
}
