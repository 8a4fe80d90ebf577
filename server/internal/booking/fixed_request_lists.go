package booking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/slot"
)

// closedRequestVisibility is how long a rejected or ended request stays in its requester's list.
const closedRequestVisibility = 30 * 24 * time.Hour

// ListFixedRequests returns the caller's open and recently closed requests, newest first.
func (s *Service) ListFixedRequests(ctx context.Context, userID uuid.UUID, params api.ListFixedRequestsParams) (api.FixedRequestList, error) {
	request, err := page.Parse[time.Time](params.Cursor, params.Limit)
	if err != nil {
		return api.FixedRequestList{}, err
	}
	rows, err := s.queries.ListOwnFixedRequests(ctx, db.ListOwnFixedRequestsParams{
		UserID: userID, MinClosedAt: s.clock.Now().Add(-closedRequestVisibility),
		AfterCreatedAt: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.FixedRequestList{}, fmt.Errorf("list fixed requests: %w", err)
	}
	return s.toFixedRequestList(request, rows)
}

// ListBuildingFixedRequests returns a building's requests in one status to its manager, oldest first.
func (s *Service) ListBuildingFixedRequests(
	ctx context.Context, userID, buildingID uuid.UUID, params api.ListBuildingFixedRequestsParams,
) (api.FixedRequestList, error) {
	request, err := s.parseManagerPage(ctx, userID, buildingID, params.Cursor, params.Limit)
	if err != nil {
		return api.FixedRequestList{}, err
	}
	rows, err := s.queries.ListBuildingFixedRequests(ctx, db.ListBuildingFixedRequestsParams{
		BuildingID: buildingID, Status: string(params.Status),
		AfterCreatedAt: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.FixedRequestList{}, fmt.Errorf("list fixed requests of building %s: %w", buildingID, err)
	}
	return s.toFixedRequestList(request, rows)
}

func (s *Service) getFixedRequest(ctx context.Context, requestID uuid.UUID) (api.FixedRequest, error) {
	row, err := s.queries.GetFixedRequestDetail(ctx, requestID)
	if err != nil {
		return api.FixedRequest{}, access.MapNoRows(err, "resource")
	}
	return s.toFixedRequest(row)
}

func (s *Service) toFixedRequestList(request page.Request[time.Time], rows []db.FixedRequestDetail) (api.FixedRequestList, error) {
	rows, nextCursor := page.Trim(request, rows, func(row db.FixedRequestDetail) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID })
	items, err := page.MapWithError(rows, s.toFixedRequest)
	return api.FixedRequestList{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) toFixedRequest(row db.FixedRequestDetail) (api.FixedRequest, error) {
	location, err := s.locations.Load(row.Timezone)
	if err != nil {
		return api.FixedRequest{}, err
	}
	return api.FixedRequest{
		ID:             row.ID,
		MembershipID:   row.MembershipID,
		RoomID:         row.RoomID,
		RoomName:       row.RoomName,
		BuildingID:     row.BuildingID,
		ApartmentLabel: row.ApartmentLabel,
		DisplayName:    row.DisplayName,
		Weekday:        row.Weekday,
		StartTime:      slot.FormatClockTime(row.StartMin),
		EndTime:        slot.FormatClockTime(row.StartMin + row.DurationMin),
		DurationMin:    row.DurationMin,
		Note:           row.Note,
		Status:         api.FixedRequestStatus(row.Status),
		DecidedBy:      row.DecidedBy,
		NextDate:       getNextOccurrenceDate(row, s.clock.Now(), location),
		CreatedAt:      row.CreatedAt,
	}, nil
}

// getNextOccurrenceDate passes over the weeks that were cancelled or skipped. It is nil unless the request is approved.
func getNextOccurrenceDate(row db.FixedRequestDetail, now time.Time, location *time.Location) *string {
	if !row.NextDate.Valid {
		return nil
	}
	if index := slices.IndexFunc(row.BookedStarts, now.Before); index >= 0 {
		return new(slot.GetDate(row.BookedStarts[index], location).String())
	}
	return new(row.NextDate.Time.Format(time.DateOnly))
}
