package httpapi

import "context"

// Login implements POST /auth/login.
func (s *Server) Login(ctx context.Context, request LoginRequestObject) (LoginResponseObject, error) {
	session, err := s.Authenticator.SignIn(ctx, request.Body.Email, request.Body.Password, getGinContext(ctx).ClientIP())
	if err != nil {
		return nil, err
	}
	return Login200JSONResponse{SessionResultJSONResponse(session)}, nil
}

// RefreshSession implements POST /auth/refresh.
func (s *Server) RefreshSession(ctx context.Context, _ RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := s.Authenticator.IssueSession(getAccount(ctx))
	if err != nil {
		return nil, err
	}
	return RefreshSession200JSONResponse{SessionResultJSONResponse(session)}, nil
}
