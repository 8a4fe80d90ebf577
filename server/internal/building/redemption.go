package building

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/ratelimit"
	"oblo/internal/realtime"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

// redemption is a code with the state of the user who enters it.
type redemption struct {
	userID uuid.UUID
	// invitation is nil for an unknown code.
	invitation *db.Invitation
	// membership is the user's active membership in the code's building, or nil.
	membership *db.Membership
}

// RedeemInvitation makes the user a member of the code's building.
func (s *Service) RedeemInvitation(ctx context.Context, userID uuid.UUID, input api.RedemptionInput) (api.Membership, error) {
	displayName, err := text.RequireOptionalLine("displayName", input.DisplayName)
	if err != nil {
		return api.Membership{}, err
	}
	failureLimit := ratelimit.Rule{Name: "failed_redemption", Limit: 10, Window: time.Hour}
	now := s.clock.Now()

	var membership api.Membership
	// A refusal is returned after the commit, because a rollback would undo the failure count.
	var refusal error
	err = s.runner.Run(ctx, func(tx *transaction.Tx) error {
		if err := ratelimit.Check(ctx, tx.Queries, now, failureLimit, userID.String()); err != nil {
			return err
		}
		attempt, err := lockRedemption(ctx, tx, userID, normalizeCode(input.Code))
		if err != nil {
			return err
		}
		if refusal = attempt.checkCode(now); refusal != nil {
			_, err := ratelimit.Record(ctx, tx.Queries, now, failureLimit, userID.String())
			return err
		}
		if err := tx.Queries.UpdateUser(ctx, db.UpdateUserParams{ID: userID, DisplayName: displayName}); err != nil {
			return fmt.Errorf("update display name: %w", err)
		}
		membership, err = attempt.join(ctx, tx, getOrDefault(input.ApartmentLabel, ""))
		return err
	})
	if err != nil {
		return api.Membership{}, err
	}
	return membership, refusal
}

func lockRedemption(ctx context.Context, tx *transaction.Tx, userID uuid.UUID, code string) (redemption, error) {
	if err := access.LockUser(ctx, tx.Queries, userID); err != nil {
		return redemption{}, err
	}
	if err := tx.Queries.LockBuildingOfInvitationCode(ctx, code); err != nil {
		return redemption{}, fmt.Errorf("lock building: %w", err)
	}
	invitation, err := tx.Queries.GetInvitationByCode(ctx, code)
	if db.IsNoRows(err) {
		return redemption{userID: userID}, nil
	}
	if err != nil {
		return redemption{}, fmt.Errorf("load invitation: %w", err)
	}
	membership, err := access.RequireMember(ctx, tx.Queries, userID, invitation.BuildingID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return redemption{userID: userID, invitation: &invitation}, nil
	}
	return redemption{userID: userID, invitation: &invitation, membership: &membership}, err
}

// consumesUse reports whether the code gives the user access that they lack. A promotion
// counts, or a single-use manager code could promote every tenant of the building.
func (r redemption) consumesUse() bool {
	return r.membership == nil || (!access.IsManager(*r.membership) && r.invitation.Role == string(api.RoleManager))
}

func (r redemption) checkCode(now time.Time) error {
	if r.invitation == nil {
		return apperror.New(api.ErrorCodeInvitationNotFound, "invitation code is unknown").WithField("code")
	}
	status := getInvitationStatus(*r.invitation, now)
	if status == api.InvitationStatusRevoked || status == api.InvitationStatusExpired {
		return apperror.New(api.ErrorCodeInvitationExpired, "invitation code has expired").WithField("code")
	}
	if status == api.InvitationStatusExhausted && r.consumesUse() {
		return apperror.New(api.ErrorCodeInvitationExhausted, "invitation code has no use left").WithField("code")
	}
	return nil
}

func (r redemption) join(ctx context.Context, tx *transaction.Tx, labelInput string) (api.Membership, error) {
	role := r.invitation.Role
	if !r.consumesUse() {
		role = r.membership.Role
	}
	// Only a manager corrects a member's label, since the weekly limit depends on it.
	if r.membership != nil && r.membership.ApartmentLabel != "" {
		labelInput = r.membership.ApartmentLabel
	}
	apartment, err := parseApartment(labelInput, role)
	if err != nil {
		return api.Membership{}, err
	}
	membership, err := tx.Queries.UpsertMembership(ctx, db.UpsertMembershipParams{
		UserID: r.userID, BuildingID: r.invitation.BuildingID, Role: role,
		ApartmentLabel: apartment.label, ApartmentKey: apartment.key,
	})
	if err != nil {
		return api.Membership{}, fmt.Errorf("upsert membership: %w", err)
	}
	if err := r.recordUse(ctx, tx, membership.ID); err != nil {
		return api.Membership{}, err
	}

	memberships, err := ListMemberships(ctx, tx.Queries, r.userID)
	if err != nil {
		return api.Membership{}, err
	}
	return memberships[slices.IndexFunc(memberships, func(item api.Membership) bool { return item.ID == membership.ID })], nil
}

func (r redemption) recordUse(ctx context.Context, tx *transaction.Tx, membershipID uuid.UUID) error {
	if err := tx.Queries.RecordRedemption(ctx, db.RecordRedemptionParams{MembershipID: membershipID, InvitationID: r.invitation.ID}); err != nil {
		return fmt.Errorf("record redemption: %w", err)
	}
	if !r.consumesUse() {
		return nil
	}
	tx.Publish(realtime.NewAccessChanged(r.userID))
	return tx.Queries.IncrementInvitationUses(ctx, r.invitation.ID)
}
