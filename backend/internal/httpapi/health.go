package httpapi

import (
	"context"
	"time"

	"layby/internal/problem"
)

const readinessTimeout = 2 * time.Second

// GetHealth implements GET /healthz.
func (s *Server) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

// GetReadiness implements GET /readyz.
func (s *Server) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(getGinContext(ctx).Request.Context(), readinessTimeout)
	defer cancel()
	if err := s.Pool.Ping(ctx); err != nil {
		return nil, problem.New(problem.ServiceUnavailable, "PostgreSQL does not answer")
	}
	if err := s.Redis.Ping(ctx).Err(); err != nil {
		return nil, problem.New(problem.ServiceUnavailable, "Redis does not answer")
	}
	return GetReadiness204Response{}, nil
}
