package fault

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"time"

	"github.com/google/uuid"

	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/photo"
)

// pendingPhotoLifetime far exceeds an upload's timeout, so that no report commits after its photo expired.
const pendingPhotoLifetime = time.Hour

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

// savePendingPhoto records the photo's name before it writes the file, so that a crash leaves no unknown file.
func (s *Service) savePendingPhoto(ctx context.Context, upload *io.SectionReader) (string, error) {
	content, err := s.photos.Normalize(ctx, upload)
	if err != nil {
		return "", err
	}
	name := photo.NewName()
	if err := s.queries.CreatePendingPhoto(ctx, db.CreatePendingPhotoParams{Name: name, ExpiresAt: s.clock.Now().Add(pendingPhotoLifetime)}); err != nil {
		return "", fmt.Errorf("record pending photo: %w", err)
	}
	return name, s.photos.Write(name, content)
}

func (s *Service) deletePendingPhoto(ctx context.Context, name string) error {
	if err := s.photos.Delete(name); err != nil {
		return err
	}
	if err := s.queries.DeletePendingPhoto(ctx, name); err != nil {
		return fmt.Errorf("delete pending photo %s: %w", name, err)
	}
	return nil
}

// DeleteOrphanedPhotos deletes the photos of deleted accounts and of reports that never committed.
// It deletes a file before the row that names it, so that the next call finishes an interrupted one.
func (s *Service) DeleteOrphanedPhotos(ctx context.Context) error {
	return errors.Join(s.deleteAnonymousPhotos(ctx), s.deleteExpiredPendingPhotos(ctx))
}

func (s *Service) deleteExpiredPendingPhotos(ctx context.Context) error {
	names, err := s.queries.ListExpiredPendingPhotos(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list expired pending photos: %w", err)
	}
	for _, name := range names {
		if err := s.deletePendingPhoto(ctx, name); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deleteAnonymousPhotos(ctx context.Context) error {
	orphans, err := s.queries.ListAnonymousPhotos(ctx)
	if err != nil {
		return fmt.Errorf("list photos of deleted accounts: %w", err)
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
