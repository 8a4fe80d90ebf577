// Package account reads, changes and deletes the signed-in user's account.
package account

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/auth"
	"oblo/internal/booking"
	"oblo/internal/building"
	"oblo/internal/db"
	"oblo/internal/fault"
	"oblo/internal/realtime"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Runner    *transaction.Runner
	Auth      *auth.Service
	Buildings *building.Service
	Bookings  *booking.Service
	Faults    *fault.Service
	Logger    *slog.Logger
}

// Service implements the operations on /me.
type Service struct {
	dependencies Dependencies
	queries      *db.Queries
}

// NewService creates a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies: dependencies, queries: db.New(dependencies.Pool)}
}

// SignIn exchanges a sign-in code for a token and the user.
func (s *Service) SignIn(ctx context.Context, input api.VerificationInput) (api.AuthSession, error) {
	session, err := s.dependencies.Auth.VerifyCode(ctx, input)
	if err != nil {
		return api.AuthSession{}, err
	}
	user, err := s.GetUser(ctx, session.UserID)
	return api.AuthSession{Token: session.Token, User: user}, err
}

// GetUser returns the user with their active memberships.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	user, err := s.queries.GetUser(ctx, userID)
	if db.IsNoRows(err) {
		return api.User{}, apperror.Unauthorized()
	}
	if err != nil {
		return api.User{}, fmt.Errorf("load user: %w", err)
	}
	memberships, err := building.ListMemberships(ctx, s.queries, userID)
	if err != nil {
		return api.User{}, err
	}
	return api.User{
		ID:              user.ID,
		Email:           user.AuthSubject,
		DisplayName:     user.DisplayName,
		Language:        api.Language(user.Language),
		ReminderOn:      user.ReminderOn,
		ReminderLeadMin: user.ReminderLeadMin,
		CreatedAt:       user.CreatedAt,
		Memberships:     memberships,
	}, nil
}

// UpdateUser changes the settings that patch contains.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, patch api.UserPatch) (api.User, error) {
	displayName, err := text.RequireOptionalLine("displayName", patch.DisplayName)
	if err != nil {
		return api.User{}, err
	}
	err = s.dependencies.Runner.Run(ctx, func(tx *transaction.Tx) error {
		err := tx.Queries.UpdateUser(ctx, db.UpdateUserParams{
			ID: userID, DisplayName: displayName, Language: (*string)(patch.Language),
			ReminderOn: patch.ReminderOn, ReminderLeadMin: patch.ReminderLeadMin,
		})
		if err != nil {
			return fmt.Errorf("update user: %w", err)
		}
		if patch.ReminderOn == nil && patch.ReminderLeadMin == nil {
			return nil
		}
		return s.dependencies.Bookings.RescheduleReminders(ctx, tx, userID)
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, userID)
}

// DeleteUser leaves every building and deletes the user. The foreign keys delete what is
// personal (sessions, memberships, support messages, notifications) and unlink the
// bookings, feedback and fault reports that stay.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	err := s.dependencies.Runner.Run(ctx, func(tx *transaction.Tx) error {
		if err := access.LockUser(ctx, tx.Queries, userID); err != nil {
			return err
		}
		if err := s.dependencies.Buildings.LeaveAllBuildings(ctx, tx, userID); err != nil {
			return err
		}
		tx.Publish(realtime.NewAccessChanged(userID))
		return tx.Queries.DeleteUser(ctx, userID)
	})
	if err != nil {
		return err
	}
	// The account is gone, so the request has succeeded. A job retries the photos.
	if err := s.dependencies.Faults.DeleteOrphanedPhotos(ctx); err != nil {
		s.dependencies.Logger.Error("delete photos of deleted account", "error", err)
	}
	return nil
}
