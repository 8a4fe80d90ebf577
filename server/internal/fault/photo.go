package fault

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/google/uuid"

	"oblo/internal/apperror"
	"oblo/internal/db"
)

// OpenPhoto returns a report's JPEG to its reporter or to a manager of its building. The caller closes it.
func (s *Service) OpenPhoto(ctx context.Context, userID, reportID uuid.UUID) (io.ReadCloser, error) {
	report, err := s.getVisibleReport(ctx, userID, reportID)
	if err != nil {
		return nil, err
	}
	if !hasPhoto(report) {
		return nil, apperror.NotFound("photo")
	}
	file, err := s.photos.Open(*report.PhotoName)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NotFound("photo")
	}
	return file, err
}

// DeleteOrphanedPhotos deletes the photos of deleted accounts. It clears photo_name only after
// the file is deleted, so that the next call finishes an interrupted one.
func (s *Service) DeleteOrphanedPhotos(ctx context.Context) error {
	orphans, err := s.queries.ListOrphanedPhotos(ctx)
	if err != nil {
		return fmt.Errorf("list orphaned photos: %w", err)
	}
	for _, orphan := range orphans {
		if err := s.photos.Delete(orphan.PhotoName); err != nil {
			return err
		}
		if err := s.queries.ClearFaultReportPhoto(ctx, orphan.ID); err != nil {
			return fmt.Errorf("clear photo of fault report %s: %w", orphan.ID, err)
		}
	}
	return nil
}

func hasPhoto(report db.FaultReportDetail) bool {
	return report.PhotoName != nil && report.ReporterID != nil
}
