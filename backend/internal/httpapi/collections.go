package httpapi

import (
	"context"

	"layby/internal/collection"
)

// ListCollectionTotals implements GET /collections.
func (s *Server) ListCollectionTotals(ctx context.Context, request ListCollectionTotalsRequestObject) (ListCollectionTotalsResponseObject, error) {
	totals, err := s.Collections.ListTotals(ctx, getAccount(ctx), collection.Period(request.Params))
	if err != nil {
		return nil, err
	}
	return ListCollectionTotals200JSONResponse{Totals: totals}, nil
}

// ListOwnPayments implements GET /collections/own.
func (s *Server) ListOwnPayments(ctx context.Context, request ListOwnPaymentsRequestObject) (ListOwnPaymentsResponseObject, error) {
	payments, err := s.Collections.ListOwnPayments(ctx, getAccount(ctx), collection.Period(request.Params))
	if err != nil {
		return nil, err
	}
	return ListOwnPayments200JSONResponse{Payments: payments}, nil
}
