// Package transfer moves a mission from its assignee to another technician who accepts it.
//
// Every outcome is one mission write, and a write that loses a race runs again on the winner's
// result. So of acceptance, decline, expiry and cancellation exactly one takes effect.
package transfer

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/mission"
	"layby/internal/problem"
	"layby/internal/text"
	"layby/internal/worker"
)

// ExpiryJobKind is the kind of the jobs that Service.Expire handles.
const ExpiryJobKind = "transfer.expire"

const offerLifetime = 10 * time.Minute

// Service requests and ends transfers.
type Service struct {
	missions  *mission.Store
	companies *company.Store
}

// NewService returns a service.
func NewService(missions *mission.Store, companies *company.Store) *Service {
	return &Service{missions: missions, companies: companies}
}

// Request is an offer of a mission. Its ID makes it idempotent.
type Request struct {
	ID        uuid.UUID
	MissionID uuid.UUID
	ToUserID  uuid.UUID
	Reason    string
}

type expiryPayload struct {
	CompanyID  uuid.UUID `json:"companyId"`
	MissionID  uuid.UUID `json:"missionId"`
	TransferID uuid.UUID `json:"transferId"`
}

// Offer suspends the mission until the target answers or the offer expires. The caller is the
// assignee or a dispatcher.
func (s *Service) Offer(ctx context.Context, account *company.Account, request Request) error {
	if err := account.RequireDispatchModule(); err != nil {
		return err
	}
	request.Reason = text.NormalizeLine(request.Reason)
	if request.Reason == "" {
		return problem.NewInvalidField("reason", "is required")
	}
	// An unknown target stays the zero User, which is inactive and refused like any unavailable one.
	target, err := s.companies.GetUser(ctx, account.Company.ID, request.ToUserID)
	if err != nil && !problem.HasCode(err, problem.NotFound) {
		return err
	}

	_, err = s.missions.Update(ctx, account.Company.ID, request.MissionID, func(change *mission.Change) error {
		m := change.Mission
		isReplay := m.FindTransfer(request.ID) != nil
		if isReplay && (account.IsDispatcher() || m.IsHolder(account.User.ID)) {
			return nil
		}
		expireIfOverdue(change)
		if err := checkOffer(m, account, target); err != nil {
			return err
		}
		startTransfer(change, request, &account.User, target)
		return nil
	})
	return err
}

func checkOffer(m *mission.Mission, account *company.Account, target company.User) error {
	switch {
	case !m.IsVisibleTo(account):
		return mission.ErrNotFound
	case m.IsClosed():
		return m.RequireOpen()
	case m.FindPendingTransfer() != nil:
		return problem.New(problem.TransferPending, "the mission already has a pending transfer")
	case m.AssigneeID == nil:
		return problem.New(problem.InvalidTransition, "an unassigned mission is assigned, not transferred")
	case !target.IsActive || target.Availability != company.Available || m.IsAssignee(target.ID):
		return problem.New(problem.TargetUnavailable, "toUserId is not another available user of the company")
	}
	return nil
}

func startTransfer(change *mission.Change, request Request, actor *company.User, target company.User) {
	m := change.Mission
	expiresAt := change.Now.Add(offerLifetime)
	m.Transfers = append(m.Transfers, mission.Transfer{
		ID:             request.ID,
		MissionID:      m.ID,
		FromUserID:     *m.AssigneeID,
		FromUserName:   *m.AssigneeName,
		ToUserID:       target.ID,
		ToUserName:     target.DisplayName,
		Reason:         request.Reason,
		State:          mission.TransferPending,
		PreviousStatus: m.Status,
		CreatedAt:      change.Now,
		ExpiresAt:      expiresAt,
	})
	event := change.NewEvent(actor)
	event.Reason, event.TargetName, event.TransferState = request.Reason, target.DisplayName, mission.TransferPending
	change.Move(mission.StatusTransferring, event)

	payload := expiryPayload{CompanyID: m.CompanyID, MissionID: m.ID, TransferID: request.ID}
	change.AddJobs(worker.NewJob(ExpiryJobKind, payload).At(expiresAt))
}

// Accept makes the target the assignee. Repeating an acceptance succeeds and changes nothing.
func (s *Service) Accept(ctx context.Context, account *company.Account, missionID, transferID uuid.UUID) error {
	return s.recordAnswer(ctx, account, missionID, transferID, mission.TransferAccepted)
}

// Decline returns the mission to its assignee. Repeating a decline succeeds and changes nothing.
func (s *Service) Decline(ctx context.Context, account *company.Account, missionID, transferID uuid.UUID) error {
	return s.recordAnswer(ctx, account, missionID, transferID, mission.TransferDeclined)
}

func (s *Service) recordAnswer(ctx context.Context, account *company.Account, missionID, transferID uuid.UUID, answer mission.TransferState) error {
	m, err := s.missions.Update(ctx, account.Company.ID, missionID, func(change *mission.Change) error {
		transfer := change.Mission.FindTransfer(transferID)
		if transfer == nil || transfer.ToUserID != account.User.ID {
			if transfer != nil && change.Mission.IsVisibleTo(account) {
				return problem.New(problem.Forbidden, "only the target of a transfer can answer it")
			}
			return mission.ErrNotFound
		}

		expireIfOverdue(change)
		switch {
		case transfer.State != mission.TransferPending:
			// Returning no error lets an expiry that was just found commit.
		case answer == mission.TransferAccepted:
			completeTransfer(change, transfer, account.User)
		default:
			change.RevertTransfer(mission.TransferDeclined, &account.User)
		}
		return nil
	})
	if err != nil {
		return err
	}
	if state := m.FindTransfer(transferID).State; state != answer {
		return problem.New(problem.TransferEnded, "the transfer is %s", state)
	}
	return nil
}

func completeTransfer(change *mission.Change, transfer *mission.Transfer, target company.User) {
	transfer.State = mission.TransferAccepted
	change.Mission.SetAssignee(target)

	// The new technician has to drive to the vehicle, unless it has already left the pickup.
	status := mission.StatusAccepted
	if transfer.PreviousStatus == mission.StatusLoaded || transfer.PreviousStatus == mission.StatusDelivered {
		status = transfer.PreviousStatus
	}
	event := change.NewEvent(&target)
	event.TargetName, event.TransferState = target.DisplayName, mission.TransferAccepted
	change.Move(status, event)
}

// expireIfOverdue enforces the deadline when the expiry job is late.
func expireIfOverdue(change *mission.Change) {
	if transfer := change.Mission.FindPendingTransfer(); transfer != nil && !change.Now.Before(transfer.ExpiresAt) {
		change.RevertTransfer(mission.TransferExpired, nil)
	}
}

// Expire is the worker.Handler of ExpiryJobKind. The job is due at the deadline, so it reads no clock.
func (s *Service) Expire(ctx context.Context, attempt worker.Attempt) error {
	var payload expiryPayload
	if err := attempt.DecodePayload(&payload); err != nil {
		return err
	}
	_, err := s.missions.Update(ctx, payload.CompanyID, payload.MissionID, func(change *mission.Change) error {
		if transfer := change.Mission.FindPendingTransfer(); transfer != nil && transfer.ID == payload.TransferID {
			change.RevertTransfer(mission.TransferExpired, nil)
		}
		return nil
	})
	if errors.Is(err, mission.ErrNotFound) {
		return worker.Discard(err)
	}
	return err
}
