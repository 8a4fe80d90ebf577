package fault

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/page"
)

func (s *Service) toReport(report db.FaultReportDetail) (api.FaultReport, error) {
	location, err := s.locations.Load(report.Timezone)
	if err != nil {
		return api.FaultReport{}, err
	}
	result := api.FaultReport{
		ID:             report.ID,
		BuildingID:     report.BuildingID,
		RoomID:         report.RoomID,
		RoomName:       report.RoomName,
		ApplianceID:    report.ApplianceID,
		ApplianceName:  report.ApplianceName,
		ApplianceType:  (*api.ApplianceType)(report.ApplianceType),
		ApartmentLabel: report.ApartmentLabel,
		Category:       api.FaultCategory(report.Category),
		Description:    report.Description,
		Status:         api.FaultStatus(report.Status),
		Date:           report.CreatedAt.In(location).Format(time.DateOnly),
		CreatedAt:      report.CreatedAt,
	}
	if hasPhoto(report) {
		result.PhotoURL = new(fmt.Sprintf("/faults/%s/photo", report.ID))
	}
	return result, nil
}

func (s *Service) toReportList(request page.Request[time.Time], reports []db.FaultReportDetail) (api.FaultReportList, error) {
	reports, nextCursor := page.Trim(request, reports, func(report db.FaultReportDetail) (time.Time, uuid.UUID) {
		return report.CreatedAt, report.ID
	})
	items, err := page.MapWithError(reports, s.toReport)
	return api.FaultReportList{Items: items, NextCursor: nextCursor}, err
}

func toNotificationFault(report db.FaultReportDetail) notification.Fault {
	fault := notification.Fault{ReportID: report.ID, RoomID: report.RoomID, Category: api.FaultCategory(report.Category)}
	if report.ApplianceName != nil {
		fault.ApplianceName = *report.ApplianceName
	}
	return fault
}
