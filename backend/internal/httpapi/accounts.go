package httpapi

import (
	"context"

	"layby/internal/account"
	"layby/internal/webpage"
)

// ChangePassword implements POST /auth/password.
func (s *Server) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	user := getAccount(ctx).User
	session, err := s.Accounts.ChangePassword(ctx, user, request.Body.CurrentPassword, request.Body.Password, getGinContext(ctx).ClientIP())
	if err != nil {
		return nil, err
	}
	s.Hub.DisconnectUser(user.CompanyID, user.ID)
	return ChangePassword200JSONResponse{SessionResultJSONResponse(session)}, nil
}

// RequestPasswordReset implements POST /auth/password-reset.
func (s *Server) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	if err := s.Accounts.RequestPasswordReset(ctx, request.Body.Email, getGinContext(ctx).ClientIP()); err != nil {
		return nil, err
	}
	return RequestPasswordReset204Response{}, nil
}

// ConfirmPasswordReset implements POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(ctx context.Context, request ConfirmPasswordResetRequestObject) (ConfirmPasswordResetResponseObject, error) {
	session, err := s.Accounts.ResetPassword(ctx, toRedemption(ctx, CodeRedemption(*request.Body)))
	if err != nil {
		return nil, err
	}
	s.Hub.DisconnectUser(session.Company.ID, session.User.ID)
	return ConfirmPasswordReset200JSONResponse{SessionResultJSONResponse(session)}, nil
}

// AcceptInvitation implements POST /auth/invitation.
func (s *Server) AcceptInvitation(ctx context.Context, request AcceptInvitationRequestObject) (AcceptInvitationResponseObject, error) {
	session, err := s.Accounts.AcceptInvitation(ctx, toRedemption(ctx, CodeRedemption(*request.Body)))
	if err != nil {
		return nil, err
	}
	return AcceptInvitation200JSONResponse{SessionResultJSONResponse(session)}, nil
}

// GetInvitationPage implements GET /invitation.
func (s *Server) GetInvitationPage(ctx context.Context, request GetInvitationPageRequestObject) (GetInvitationPageResponseObject, error) {
	page, err := webpage.RenderInvitation(getValue(request.Params.Email), getValue(request.Params.Code))
	if err != nil {
		return nil, err
	}
	setPagePolicy(getGinContext(ctx))
	return GetInvitationPage200TextHTMLResponse{PageTextHTMLResponse{Body: page}}, nil
}

func toRedemption(ctx context.Context, body CodeRedemption) account.Redemption {
	return account.Redemption{Email: body.Email, Code: body.Code, Password: body.Password, ClientIP: getGinContext(ctx).ClientIP()}
}
