package httpapi

import (
	"context"

	"layby/internal/payment"
)

// RecordPayment implements POST /payments.
func (s *Server) RecordPayment(ctx context.Context, request RecordPaymentRequestObject) (RecordPaymentResponseObject, error) {
	account := getAccount(ctx)
	result := s.Operations.Execute(ctx, account, payment.NewCommand(account, request.Body.OperationID, request.Body.Payment))
	return RecordPayment200JSONResponse{PushResultJSONResponse{Results: result.Results, Missions: result.Missions}}, nil
}

// StartCardAttempt implements POST /missions/{missionId}/payments/{paymentId}/card-attempts.
func (s *Server) StartCardAttempt(ctx context.Context, request StartCardAttemptRequestObject) (StartCardAttemptResponseObject, error) {
	target := payment.Target{MissionID: request.MissionID, PaymentID: request.PaymentID}
	if err := s.Cards.StartAttempt(ctx, getAccount(ctx), target, request.Body.ID); err != nil {
		return nil, err
	}
	return StartCardAttempt204Response{}, nil
}

// CancelCardAttempt implements POST /missions/{missionId}/payments/{paymentId}/card-attempts/cancel.
func (s *Server) CancelCardAttempt(ctx context.Context, request CancelCardAttemptRequestObject) (CancelCardAttemptResponseObject, error) {
	target := payment.Target{MissionID: request.MissionID, PaymentID: request.PaymentID}
	if err := s.Cards.CancelAttempt(getGinContext(ctx).Request.Context(), getAccount(ctx), target); err != nil {
		return nil, err
	}
	return CancelCardAttempt204Response{}, nil
}

// ResolveCardAttempt implements POST /missions/{missionId}/payments/{paymentId}/card-attempts/resolve.
func (s *Server) ResolveCardAttempt(ctx context.Context, request ResolveCardAttemptRequestObject) (ResolveCardAttemptResponseObject, error) {
	target := payment.Target{MissionID: request.MissionID, PaymentID: request.PaymentID}
	err := s.Cards.ResolveAttempt(ctx, getAccount(ctx), target, request.Body.IsCharged, getValue(request.Body.ProviderRef))
	if err != nil {
		return nil, err
	}
	return ResolveCardAttempt204Response{}, nil
}

// ListUnknownCardAttempts implements GET /card-attempts/unknown.
func (s *Server) ListUnknownCardAttempts(ctx context.Context, _ ListUnknownCardAttemptsRequestObject) (ListUnknownCardAttemptsResponseObject, error) {
	attempts, err := s.Cards.ListUnknownAttempts(ctx, getAccount(ctx))
	if err != nil {
		return nil, err
	}
	return ListUnknownCardAttempts200JSONResponse{Attempts: attempts}, nil
}
