package building

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/realtime"
	"oblo/internal/transaction"
)

// LeaveBuilding ends the user's membership.
func (s *Service) LeaveBuilding(ctx context.Context, userID, buildingID uuid.UUID) error {
	return s.runner.Run(ctx, func(tx *transaction.Tx) error {
		if _, err := tx.Queries.LockBuilding(ctx, buildingID); err != nil {
			return access.MapNoRows(err, "resource")
		}
		membership, err := access.RequireMember(ctx, tx.Queries, userID, buildingID)
		if err != nil {
			return err
		}
		return s.endMembershipUnlessOnlyManager(ctx, tx, membership)
	})
}

// RemoveMember ends a membership and revokes the codes with which the member could return.
func (s *Service) RemoveMember(ctx context.Context, userID, membershipID uuid.UUID) error {
	return s.runner.Run(ctx, func(tx *transaction.Tx) error {
		membership, err := lockManagedMember(ctx, tx, userID, membershipID)
		if err != nil {
			return err
		}
		if err := s.endMembershipUnlessOnlyManager(ctx, tx, membership); err != nil {
			return err
		}
		return tx.Queries.RevokeMemberInvitations(ctx, membershipID)
	})
}

// LeaveAllBuildings ends every membership of a user whose row is locked for deletion. An
// only manager leaves too, and support is told that the building needs a new one.
func (s *Service) LeaveAllBuildings(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	buildingIDs, err := tx.Queries.ListUserBuildingIDs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list buildings of user: %w", err)
	}
	for _, buildingID := range buildingIDs {
		if err := s.forceLeave(ctx, tx, userID, buildingID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) forceLeave(ctx context.Context, tx *transaction.Tx, userID, buildingID uuid.UUID) error {
	building, err := tx.Queries.LockBuilding(ctx, buildingID)
	if err != nil {
		return fmt.Errorf("lock building: %w", err)
	}
	membership, err := tx.Queries.GetActiveMembership(ctx, db.GetActiveMembershipParams{UserID: userID, BuildingID: buildingID})
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load membership: %w", err)
	}
	counts, err := tx.Queries.CountBuildingRoles(ctx, buildingID)
	if err != nil {
		return fmt.Errorf("count members: %w", err)
	}
	if access.IsManager(membership) && counts.ManagerCount == 1 {
		if err := s.notifications.EnqueueManagerlessBuildingMail(ctx, tx, buildingID, building.Name); err != nil {
			return err
		}
	}
	return s.endMembership(ctx, tx, membership)
}

func (s *Service) endMembershipUnlessOnlyManager(ctx context.Context, tx *transaction.Tx, membership db.Membership) error {
	counts, err := tx.Queries.CountBuildingRoles(ctx, membership.BuildingID)
	if err != nil {
		return fmt.Errorf("count members: %w", err)
	}
	if access.IsManager(membership) && counts.ManagerCount == 1 && counts.TenantCount > 0 {
		return apperror.New(api.ErrorCodeOnlyManager, "the only manager of a building with tenants cannot leave it")
	}
	return s.endMembership(ctx, tx, membership)
}

// endMembership deactivates first: that waits for the member's bookings in progress, which
// ReleaseMember then sees, and makes later ones fail.
func (s *Service) endMembership(ctx context.Context, tx *transaction.Tx, membership db.Membership) error {
	if err := tx.Queries.DeactivateMembership(ctx, membership.ID); err != nil {
		return fmt.Errorf("deactivate membership: %w", err)
	}
	tx.Publish(realtime.NewAccessChanged(membership.UserID))
	return s.bookings.ReleaseMember(ctx, tx, membership.BuildingID, membership.ID)
}
