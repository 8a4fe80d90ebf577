package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/slot"
)

// ListBuildingFeedback returns a building's feedback to its manager, newest first.
func (s *Service) ListBuildingFeedback(ctx context.Context, userID, buildingID uuid.UUID, params api.ListBuildingFeedbackParams) (api.FeedbackList, error) {
	request, err := s.parseManagerPage(ctx, userID, buildingID, params.Cursor, params.Limit)
	if err != nil {
		return api.FeedbackList{}, err
	}
	rows, err := s.queries.ListBuildingFeedback(ctx, db.ListBuildingFeedbackParams{
		BuildingID: buildingID, AfterCreatedAt: request.AfterValue, AfterID: request.AfterID, FetchCount: request.FetchCount(),
	})
	if err != nil {
		return api.FeedbackList{}, fmt.Errorf("list feedback of building %s: %w", buildingID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row db.FeedbackDetail) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID })
	items, err := page.MapWithError(rows, s.toFeedback)
	return api.FeedbackList{Items: items, NextCursor: nextCursor}, err
}

// ListLatestFeedback returns the newest feedback across the buildings that the caller manages.
func (s *Service) ListLatestFeedback(ctx context.Context, userID uuid.UUID) (api.FeedbackList, error) {
	rows, err := s.queries.ListLatestFeedback(ctx, userID)
	if err != nil {
		return api.FeedbackList{}, fmt.Errorf("list latest feedback: %w", err)
	}
	items, err := page.MapWithError(rows, s.toFeedback)
	return api.FeedbackList{Items: items}, err
}

func (s *Service) toFeedback(row db.FeedbackDetail) (api.Feedback, error) {
	location, err := s.locations.Load(row.Timezone)
	if err != nil {
		return api.Feedback{}, err
	}
	return api.Feedback{
		ID:              row.ID,
		BookingID:       row.BookingID,
		BuildingID:      row.BuildingID,
		BuildingName:    row.BuildingName,
		RoomName:        row.RoomName,
		ApartmentLabel:  row.ApartmentLabel,
		Date:            slot.GetDate(row.StartsAt, location).String(),
		Rating:          row.Rating,
		RoomClean:       row.RoomClean,
		MachinesEmptied: row.MachinesEmptied,
		Comment:         row.Comment,
		CreatedAt:       row.CreatedAt,
	}, nil
}
