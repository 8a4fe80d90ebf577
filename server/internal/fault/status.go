package fault

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/page"
	"oblo/internal/transaction"
)

// UpdateStatus moves a report forward for a manager. Repeating the current status changes nothing.
func (s *Service) UpdateStatus(ctx context.Context, userID, reportID uuid.UUID, status api.FaultStatus) (api.FaultReport, error) {
	err := s.runner.Run(ctx, func(tx *transaction.Tx) error {
		report, err := lockReportAsManager(ctx, tx, userID, reportID)
		if err != nil {
			return err
		}
		currentStatus := api.FaultStatus(report.Status)
		if status == currentStatus {
			return nil
		}
		if getStatusIndex(status) < getStatusIndex(currentStatus) {
			message := fmt.Sprintf("status cannot move from %s back to %s", currentStatus, status)
			return apperror.New(api.ErrorCodeInvalidState, message)
		}
		return s.applyStatus(ctx, tx, []db.FaultReportDetail{report}, status)
	})
	if err != nil {
		return api.FaultReport{}, err
	}
	return s.GetReport(ctx, userID, reportID)
}

// ResolveAppliance resolves every report on an appliance for a manager.
func (s *Service) ResolveAppliance(ctx context.Context, userID, applianceID uuid.UUID) error {
	return s.runner.Run(ctx, func(tx *transaction.Tx) error {
		appliance, err := tx.Queries.GetFaultAppliance(ctx, applianceID)
		if err != nil {
			return access.MapNoRows(err, "resource")
		}
		if _, err := access.RequireManager(ctx, tx.Queries, userID, appliance.BuildingID); err != nil {
			return err
		}
		if err := lockRoom(ctx, tx, appliance.RoomID); err != nil {
			return err
		}
		reports, err := tx.Queries.ListUnresolvedApplianceFaultReports(ctx, applianceID)
		if err != nil {
			return fmt.Errorf("list unresolved reports of appliance %s: %w", applianceID, err)
		}
		if len(reports) == 0 {
			return nil
		}
		return s.applyStatus(ctx, tx, reports, api.FaultStatusResolved)
	})
}

// lockReportAsManager returns the report as it is once its room is locked.
func lockReportAsManager(ctx context.Context, tx *transaction.Tx, userID, reportID uuid.UUID) (db.FaultReportDetail, error) {
	report, err := getReportRow(ctx, tx.Queries, reportID)
	if err != nil {
		return db.FaultReportDetail{}, err
	}
	if _, err := access.RequireManager(ctx, tx.Queries, userID, report.BuildingID); err != nil {
		return db.FaultReportDetail{}, err
	}
	if err := lockRoom(ctx, tx, report.RoomID); err != nil {
		return db.FaultReportDetail{}, err
	}
	return getReportRow(ctx, tx.Queries, reportID)
}

// applyStatus sets the status of one or more reports on the same appliance or room.
func (s *Service) applyStatus(ctx context.Context, tx *transaction.Tx, reports []db.FaultReportDetail, status api.FaultStatus) error {
	// Enqueueing locks the reporters' user rows. Account deletion also locks the user before the reports.
	if status == api.FaultStatusResolved {
		if err := s.notifyReporters(ctx, tx, reports); err != nil {
			return err
		}
	}
	reportIDs := page.Map(reports, func(report db.FaultReportDetail) uuid.UUID { return report.ID })
	err := tx.Queries.UpdateFaultReportStatuses(ctx, db.UpdateFaultReportStatusesParams{Ids: reportIDs, Status: string(status)})
	if err != nil {
		return fmt.Errorf("update fault reports: %w", err)
	}
	return refreshWarning(ctx, tx, reports[0])
}

// notifyReporters sends one notification per reporter, however many of the reports are theirs.
func (s *Service) notifyReporters(ctx context.Context, tx *transaction.Tx, reports []db.FaultReportDetail) error {
	var entries []notification.Entry
	for _, report := range reports {
		isNotified := slices.ContainsFunc(entries, func(entry notification.Entry) bool { return isReporter(report, entry.UserID) })
		if report.ReporterID != nil && !isNotified {
			content := notification.NewFaultResolved(toNotificationFault(report))
			entries = append(entries, notification.Entry{UserID: *report.ReporterID, Content: content})
		}
	}
	return s.notifications.EnqueueBatch(ctx, tx, entries)
}

func getStatusIndex(status api.FaultStatus) int {
	return slices.Index([]api.FaultStatus{api.FaultStatusOpen, api.FaultStatusAcknowledged, api.FaultStatusResolved}, status)
}
