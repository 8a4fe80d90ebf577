package fault

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/ratelimit"
	"oblo/internal/text"
	"oblo/internal/transaction"
)

var errDuplicateID = errors.New("fault report id exists")

// ReportInput is a new report. A repeated ID returns the stored report; ApplianceID and Photo are optional.
type ReportInput struct {
	ID          uuid.UUID
	RoomID      uuid.UUID
	ApplianceID *uuid.UUID
	Category    api.FaultCategory
	Description string
	Photo       *io.SectionReader
}

func getReportLimit() ratelimit.Rule {
	return ratelimit.Rule{Name: "fault_reports", Limit: 20, Window: 24 * time.Hour}
}

// CreateReport stores a member's report, marks its appliance faulty and notifies the managers.
func (s *Service) CreateReport(ctx context.Context, userID uuid.UUID, input ReportInput) (api.FaultReport, error) {
	roomAccess, err := access.RequireRoomMember(ctx, s.queries, userID, input.RoomID)
	if err != nil {
		return api.FaultReport{}, err
	}
	report, err := s.queries.GetFaultReport(ctx, input.ID)
	if db.IsNoRows(err) {
		if err := s.storeReport(ctx, roomAccess.Membership, input); err != nil && !errors.Is(err, errDuplicateID) {
			return api.FaultReport{}, err
		}
		report, err = s.queries.GetFaultReport(ctx, input.ID)
	}
	if err != nil {
		return api.FaultReport{}, fmt.Errorf("get fault report %s: %w", input.ID, err)
	}
	if !isReporter(report, userID) || report.BuildingID != roomAccess.Room.BuildingID {
		return api.FaultReport{}, apperror.Invalid("id", "id belongs to another report")
	}
	return s.toReport(report)
}

// storeReport decodes the photo last of all checks and outside the transaction, because it can take seconds.
func (s *Service) storeReport(ctx context.Context, reporter db.Membership, input ReportInput) error {
	if err := s.validateReport(ctx, reporter.UserID, input); err != nil {
		return err
	}
	params := db.CreateFaultReportParams{
		ID:          input.ID,
		BuildingID:  reporter.BuildingID,
		RoomID:      input.RoomID,
		ApplianceID: input.ApplianceID,
		ReporterID:  &reporter.UserID,
		Category:    string(input.Category),
		Description: text.CleanParagraphs(input.Description),
		CreatedAt:   s.clock.Now(),
	}
	if input.Photo != nil {
		photoName, err := s.savePendingPhoto(ctx, input.Photo)
		if err != nil {
			return err
		}
		params.PhotoName = &photoName
	}
	// A COMMIT that returns an error may still have succeeded, so that case is left to DeleteOrphanedPhotos.
	isInserted := false
	err := s.runner.Run(ctx, func(tx *transaction.Tx) error {
		err := s.insertReport(ctx, tx, reporter, params)
		isInserted = err == nil
		return err
	})
	if !isInserted && params.PhotoName != nil {
		return errors.Join(err, s.deletePendingPhoto(ctx, *params.PhotoName))
	}
	return err
}

func (s *Service) validateReport(ctx context.Context, userID uuid.UUID, input ReportInput) error {
	if input.Category == api.FaultCategoryOther {
		if _, err := text.RequireParagraphs("description", input.Description); err != nil {
			return err
		}
	}
	if input.ApplianceID != nil {
		appliance, err := s.queries.GetFaultAppliance(ctx, *input.ApplianceID)
		if err != nil {
			return access.MapNoRows(err, "appliance")
		}
		if appliance.RoomID != input.RoomID || appliance.ArchivedAt != nil {
			return apperror.NotFound("appliance")
		}
	}
	// A preliminary check that saves decoding the photo; insertReport enforces the limit.
	return ratelimit.Check(ctx, s.queries, s.clock.Now(), getReportLimit(), userID.String())
}

func (s *Service) insertReport(ctx context.Context, tx *transaction.Tx, reporter db.Membership, params db.CreateFaultReportParams) error {
	if _, err := tx.Queries.LockReporterMembership(ctx, reporter.ID); err != nil {
		return access.MapNoRows(err, "room")
	}
	if err := lockRoom(ctx, tx, params.RoomID); err != nil {
		return err
	}
	rowCount, err := tx.Queries.CreateFaultReport(ctx, params)
	if err != nil {
		return fmt.Errorf("insert fault report: %w", err)
	}
	if rowCount == 0 {
		return errDuplicateID
	}
	if params.PhotoName != nil {
		if err := tx.Queries.DeletePendingPhoto(ctx, *params.PhotoName); err != nil {
			return fmt.Errorf("attach pending photo: %w", err)
		}
	}
	if err := ratelimit.Consume(ctx, tx.Queries, params.CreatedAt, getReportLimit(), reporter.UserID.String()); err != nil {
		return err
	}
	report, err := tx.Queries.GetFaultReport(ctx, params.ID)
	if err != nil {
		return fmt.Errorf("get fault report %s: %w", params.ID, err)
	}
	if err := refreshWarning(ctx, tx, report); err != nil {
		return err
	}
	return s.notifications.EnqueueForManagers(ctx, tx, report.BuildingID, notification.NewFaultReported(toNotificationFault(report)))
}
