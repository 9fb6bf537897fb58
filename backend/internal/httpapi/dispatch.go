package httpapi

import (
	"context"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/transfer"
)

// AssignMission implements POST /missions/{missionId}/assign.
func (s *Server) AssignMission(ctx context.Context, request AssignMissionRequestObject) (AssignMissionResponseObject, error) {
	account := getAccount(ctx)
	if err := account.RequireDispatcher(); err != nil {
		return nil, err
	}
	if _, err := s.assignMission(ctx, request.MissionID, request.Body.AssigneeID, &account.User); err != nil {
		return nil, err
	}
	return AssignMission204Response{}, nil
}

func (s *Server) assignMission(ctx context.Context, missionID, assigneeID uuid.UUID, actor *company.User) (*mission.Mission, error) {
	companyID := getCaller(ctx).companyID
	return s.Missions.Update(ctx, companyID, missionID, func(change *mission.Change) error {
		assignee, err := s.Companies.GetAssignee(ctx, companyID, assigneeID)
		if err != nil {
			return err
		}
		return change.Assign(assignee, actor)
	})
}

// RequestTransfer implements POST /missions/{missionId}/transfers.
func (s *Server) RequestTransfer(ctx context.Context, request RequestTransferRequestObject) (RequestTransferResponseObject, error) {
	err := s.Transfers.Offer(ctx, getAccount(ctx), transfer.Request{
		ID: request.Body.ID, MissionID: request.MissionID, ToUserID: request.Body.ToUserID, Reason: request.Body.Reason,
	})
	if err != nil {
		return nil, err
	}
	return RequestTransfer204Response{}, nil
}

// AcceptTransfer implements POST /missions/{missionId}/transfers/{transferId}/accept.
func (s *Server) AcceptTransfer(ctx context.Context, request AcceptTransferRequestObject) (AcceptTransferResponseObject, error) {
	if err := s.Transfers.Accept(ctx, getAccount(ctx), request.MissionID, request.TransferID); err != nil {
		return nil, err
	}
	return AcceptTransfer204Response{}, nil
}

// DeclineTransfer implements POST /missions/{missionId}/transfers/{transferId}/decline.
func (s *Server) DeclineTransfer(ctx context.Context, request DeclineTransferRequestObject) (DeclineTransferResponseObject, error) {
	if err := s.Transfers.Decline(ctx, getAccount(ctx), request.MissionID, request.TransferID); err != nil {
		return nil, err
	}
	return DeclineTransfer204Response{}, nil
}
