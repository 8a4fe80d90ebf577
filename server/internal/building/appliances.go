package building

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/booking"
	"oblo/internal/db"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

// CreateAppliance adds an appliance to a room that the user manages.
func (s *Service) CreateAppliance(ctx context.Context, userID, roomID uuid.UUID, input api.ApplianceInput) (api.Appliance, error) {
	name, err := text.RequireLine("name", input.Name)
	if err != nil {
		return api.Appliance{}, err
	}
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Appliance, error) {
		if _, err := lockRoomForChange(ctx, tx, userID, roomID); err != nil {
			return api.Appliance{}, err
		}
		appliance, err := tx.Queries.CreateAppliance(ctx, db.CreateApplianceParams{
			RoomID: roomID, Name: name, Type: string(input.Type), DefaultTimerMin: input.DefaultTimerMin,
		})
		if err != nil {
			return api.Appliance{}, fmt.Errorf("create appliance: %w", err)
		}
		return booking.ToAppliance(appliance), nil
	})
}

// UpdateAppliance changes an appliance's name, type or default timer.
func (s *Service) UpdateAppliance(ctx context.Context, userID, applianceID uuid.UUID, patch api.AppliancePatch) (api.Appliance, error) {
	name, err := text.RequireOptionalLine("name", patch.Name)
	if err != nil {
		return api.Appliance{}, err
	}
	return transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (api.Appliance, error) {
		if err := lockRoomOfAppliance(ctx, tx, userID, applianceID); err != nil {
			return api.Appliance{}, err
		}
		appliance, err := tx.Queries.UpdateAppliance(ctx, db.UpdateApplianceParams{
			ID: applianceID, Name: name, Type: (*string)(patch.Type), DefaultTimerMin: patch.DefaultTimerMin,
		})
		if err != nil {
			return api.Appliance{}, fmt.Errorf("update appliance: %w", err)
		}
		return booking.ToAppliance(appliance), nil
	})
}

// ArchiveAppliance takes an appliance out of use. Its fault reports keep their reference to it.
func (s *Service) ArchiveAppliance(ctx context.Context, userID, applianceID uuid.UUID) error {
	return s.runner.Run(ctx, func(tx *transaction.Tx) error {
		if err := lockRoomOfAppliance(ctx, tx, userID, applianceID); err != nil {
			return err
		}
		return tx.Queries.ArchiveAppliance(ctx, db.ArchiveApplianceParams{ID: applianceID, Now: s.clock.Now()})
	})
}

func lockRoomOfAppliance(ctx context.Context, tx *transaction.Tx, userID, applianceID uuid.UUID) error {
	roomID, err := tx.Queries.GetApplianceRoomID(ctx, applianceID)
	if err != nil {
		return access.MapNoRows(err, "resource")
	}
	_, err = lockRoomForChange(ctx, tx, userID, roomID)
	return err
}
