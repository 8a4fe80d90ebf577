package building

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/transaction"
)

// CreateInvitation creates a code for a building that the user manages.
func (s *Service) CreateInvitation(ctx context.Context, userID, buildingID uuid.UUID, input api.InvitationInput) (api.Invitation, error) {
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Invitation, error) {
		manager, err := lockAsManager(ctx, tx, userID, buildingID)
		if err != nil {
			return api.Invitation{}, err
		}
		invitation, err := insertInvitation(ctx, tx.Queries, db.CreateInvitationParams{
			BuildingID: buildingID, Role: string(input.Role), MaxUses: input.MaxUses,
			ExpiresAt: input.ExpiresAt, CreatedBy: &manager.ID, CreatedAt: s.clock.Now(),
		})
		if err != nil {
			return api.Invitation{}, err
		}
		return s.toInvitation(invitation), nil
	})
}

// ListInvitations returns a page of a building's invitations, newest first.
func (s *Service) ListInvitations(ctx context.Context, userID, buildingID uuid.UUID, params api.ListInvitationsParams) (api.InvitationList, error) {
	if _, err := access.RequireManager(ctx, s.queries, userID, buildingID); err != nil {
		return api.InvitationList{}, err
	}
	request, err := page.Parse[time.Time](params.Cursor, params.Limit)
	if err != nil {
		return api.InvitationList{}, err
	}
	rows, err := s.queries.ListInvitations(ctx, db.ListInvitationsParams{
		BuildingID: buildingID, AfterCreatedAt: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.InvitationList{}, fmt.Errorf("list invitations: %w", err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.Invitation) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID })
	return api.InvitationList{Items: page.Map(rows, s.toInvitation), NextCursor: nextCursor}, nil
}

// RevokeInvitation makes a code unusable. Those who joined with it stay members.
func (s *Service) RevokeInvitation(ctx context.Context, userID, invitationID uuid.UUID) (api.Invitation, error) {
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Invitation, error) {
		invitation, err := tx.Queries.GetInvitation(ctx, invitationID)
		if err != nil {
			return api.Invitation{}, access.MapNoRows(err, "resource")
		}
		if _, err := lockAsManager(ctx, tx, userID, invitation.BuildingID); err != nil {
			return api.Invitation{}, err
		}
		if invitation, err = tx.Queries.RevokeInvitation(ctx, invitationID); err != nil {
			return api.Invitation{}, fmt.Errorf("revoke invitation: %w", err)
		}
		return s.toInvitation(invitation), nil
	})
}

// insertInvitation stores params with a new code, drawing again if the code is taken.
func insertInvitation(ctx context.Context, queries *db.Queries, params db.CreateInvitationParams) (db.Invitation, error) {
	if !params.ExpiresAt.After(params.CreatedAt) {
		return db.Invitation{}, apperror.New(api.ErrorCodeExpiryInPast, "expiresAt must be in the future").WithField("expiresAt")
	}
	for {
		params.Code = generateCode()
		invitation, err := queries.CreateInvitation(ctx, params)
		if err == nil {
			return invitation, nil
		}
		if !db.IsNoRows(err) {
			return db.Invitation{}, fmt.Errorf("create invitation: %w", err)
		}
	}
}

func getInvitationStatus(invitation db.Invitation, now time.Time) api.InvitationStatus {
	switch {
	case invitation.Revoked:
		return api.InvitationStatusRevoked
	case !invitation.ExpiresAt.After(now):
		return api.InvitationStatusExpired
	case invitation.UsedCount >= invitation.MaxUses:
		return api.InvitationStatusExhausted
	default:
		return api.InvitationStatusActive
	}
}

func (s *Service) toInvitation(row db.Invitation) api.Invitation {
	invitation := api.Invitation{
		ID:         row.ID,
		Code:       row.Code,
		BuildingID: row.BuildingID,
		Role:       api.Role(row.Role),
		MaxUses:    row.MaxUses,
		UsedCount:  row.UsedCount,
		ExpiresAt:  row.ExpiresAt,
		Revoked:    row.Revoked,
		Status:     getInvitationStatus(row, s.clock.Now()),
	}
	if s.appDownloadURL != "" {
		invitation.AppDownloadURL = new(s.appDownloadURL)
	}
	return invitation
}
