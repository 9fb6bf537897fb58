package httpapi

import (
	"context"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/mission"
)

// CreatePlatformMission implements POST /platform/missions.
func (s *Server) CreatePlatformMission(ctx context.Context, request CreatePlatformMissionRequestObject) (CreatePlatformMissionResponseObject, error) {
	companyID := getCaller(ctx).companyID
	m, isCreated, err := s.Missions.FindOrCreatePlatformMission(ctx, companyID, *request.Body, func(userID uuid.UUID) (company.User, error) {
		return s.Companies.GetAssignee(ctx, companyID, userID)
	})
	if err != nil {
		return nil, err
	}
	if isCreated {
		return CreatePlatformMission201JSONResponse(*m), nil
	}
	return CreatePlatformMission200JSONResponse{MissionResultJSONResponse(*m)}, nil
}

// PullPlatformMissions implements GET /platform/missions.
func (s *Server) PullPlatformMissions(ctx context.Context, request PullPlatformMissionsRequestObject) (PullPlatformMissionsResponseObject, error) {
	scope := mission.Scope{CompanyID: getCaller(ctx).companyID}
	page, err := s.Missions.Pull(ctx, scope, getValue(request.Params.Since), getValue(request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return pullResponse{Page: page, isCompressed: acceptsGzip(ctx)}, nil
}

// GetPlatformMission implements GET /platform/missions/{missionId}.
func (s *Server) GetPlatformMission(ctx context.Context, request GetPlatformMissionRequestObject) (GetPlatformMissionResponseObject, error) {
	m, err := s.Missions.Get(ctx, getCaller(ctx).companyID, request.MissionID)
	if err != nil {
		return nil, err
	}
	return GetPlatformMission200JSONResponse{MissionResultJSONResponse(*m)}, nil
}

// UpdatePlatformMission implements PATCH /platform/missions/{missionId}.
func (s *Server) UpdatePlatformMission(ctx context.Context, request UpdatePlatformMissionRequestObject) (UpdatePlatformMissionResponseObject, error) {
	m, err := s.Missions.Update(ctx, getCaller(ctx).companyID, request.MissionID, func(change *mission.Change) error {
		if err := change.Mission.RequireOpen(); err != nil {
			return err
		}
		_, err := change.Mission.ApplyPatch(*request.Body, change.Mission.Version+1)
		return err
	})
	if err != nil {
		return nil, err
	}
	return UpdatePlatformMission200JSONResponse{MissionResultJSONResponse(*m)}, nil
}

// AssignPlatformMission implements POST /platform/missions/{missionId}/assign.
func (s *Server) AssignPlatformMission(ctx context.Context, request AssignPlatformMissionRequestObject) (AssignPlatformMissionResponseObject, error) {
	m, err := s.assignMission(ctx, request.MissionID, request.Body.AssigneeID, nil)
	if err != nil {
		return nil, err
	}
	return AssignPlatformMission200JSONResponse{MissionResultJSONResponse(*m)}, nil
}

// CancelPlatformMission implements POST /platform/missions/{missionId}/cancel.
func (s *Server) CancelPlatformMission(ctx context.Context, request CancelPlatformMissionRequestObject) (CancelPlatformMissionResponseObject, error) {
	m, err := s.Missions.Update(ctx, getCaller(ctx).companyID, request.MissionID, func(change *mission.Change) error {
		return change.Cancel(request.Body.Reason)
	})
	if err != nil {
		return nil, err
	}
	return CancelPlatformMission200JSONResponse{MissionResultJSONResponse(*m)}, nil
}
