package mission

import (
	"context"

	"github.com/google/uuid"

	"layby/internal/company"
	"layby/internal/problem"
)

// CheckRepairLink returns a refusal unless input.RepairMissionID is nil, or links a tow to a repair
// of the company that creator sees or has held. A nil creator is the platform. An unknown ID and an
// inaccessible one get the same refusal.
func (s *Store) CheckRepairLink(ctx context.Context, companyID uuid.UUID, creator *company.Account, input Input) error {
	if input.RepairMissionID == nil {
		return nil
	}
	if input.Type != TypeTow {
		return problem.NewInvalidField("repairMissionId", "is allowed only on a tow")
	}
	repair, err := s.Get(ctx, companyID, *input.RepairMissionID)
	if err == nil && creator != nil {
		err = CheckAccess(repair, creator)
	}
	if problem.HasCode(err, problem.NotFound) || (err == nil && repair.Type != TypeRepair) {
		return problem.NewInvalidField("repairMissionId", "is not the ID of a repair")
	}
	return err
}
