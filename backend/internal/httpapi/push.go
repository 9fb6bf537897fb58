package httpapi

import "context"

// PushOperations implements POST /sync.
func (s *Server) PushOperations(ctx context.Context, request PushOperationsRequestObject) (PushOperationsResponseObject, error) {
	result := s.Operations.Push(ctx, getAccount(ctx), request.Body.Ops)
	return PushOperations200JSONResponse{PushResultJSONResponse{Results: result.Results, Missions: result.Missions}}, nil
}
