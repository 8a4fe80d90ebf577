package fault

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
)

// GetReport returns a report to its reporter or to a manager of its building.
func (s *Service) GetReport(ctx context.Context, userID, reportID uuid.UUID) (api.FaultReport, error) {
	report, err := s.getVisibleReport(ctx, userID, reportID)
	if err != nil {
		return api.FaultReport{}, err
	}
	return s.toReport(report)
}

// ListOwnReports lists the user's reports in the buildings that they still belong to, newest first.
func (s *Service) ListOwnReports(ctx context.Context, userID uuid.UUID, params api.ListFaultsParams) (api.FaultReportList, error) {
	request, err := page.Parse[time.Time](params.Cursor, params.Limit)
	if err != nil {
		return api.FaultReportList{}, err
	}
	reports, err := s.queries.ListReporterFaultReports(ctx, db.ListReporterFaultReportsParams{
		ReporterID:     userID,
		AfterID:        request.AfterID,
		AfterCreatedAt: request.AfterValue,
		FetchCount:     request.FetchCount(),
	})
	if err != nil {
		return api.FaultReportList{}, fmt.Errorf("list own fault reports: %w", err)
	}
	return s.toReportList(request, reports)
}

// ListBuildingReports lists a building's resolved or unresolved reports for a manager, newest first.
func (s *Service) ListBuildingReports(
	ctx context.Context, userID, buildingID uuid.UUID, params api.ListBuildingFaultsParams,
) (api.FaultReportList, error) {
	if _, err := access.RequireManager(ctx, s.queries, userID, buildingID); err != nil {
		return api.FaultReportList{}, err
	}
	request, err := page.Parse[time.Time](params.Cursor, params.Limit)
	if err != nil {
		return api.FaultReportList{}, err
	}
	reports, err := s.queries.ListBuildingFaultReports(ctx, db.ListBuildingFaultReportsParams{
		BuildingID:     buildingID,
		IsResolved:     params.Resolved,
		AfterID:        request.AfterID,
		AfterCreatedAt: request.AfterValue,
		FetchCount:     request.FetchCount(),
	})
	if err != nil {
		return api.FaultReportList{}, fmt.Errorf("list fault reports of building %s: %w", buildingID, err)
	}
	return s.toReportList(request, reports)
}

func (s *Service) getVisibleReport(ctx context.Context, userID, reportID uuid.UUID) (db.FaultReportDetail, error) {
	report, err := getReportRow(ctx, s.queries, reportID)
	if err != nil {
		return db.FaultReportDetail{}, err
	}
	membership, err := access.RequireMember(ctx, s.queries, userID, report.BuildingID)
	if err != nil {
		return db.FaultReportDetail{}, err
	}
	if !access.IsManager(membership) && !isReporter(report, userID) {
		return db.FaultReportDetail{}, apperror.NotFound("resource")
	}
	return report, nil
}

func getReportRow(ctx context.Context, queries *db.Queries, reportID uuid.UUID) (db.FaultReportDetail, error) {
	report, err := queries.GetFaultReport(ctx, reportID)
	return report, access.MapNoRows(err, "resource")
}

func isReporter(report db.FaultReportDetail, userID uuid.UUID) bool {
	return report.ReporterID != nil && *report.ReporterID == userID
}
