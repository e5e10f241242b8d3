package account

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// convertedPhoto is a valid photo that has not been written yet. Its id is nil if none was uploaded.
type convertedPhoto struct {
	id      *uuid.UUID
	content []byte
}

// ReadPhoto returns a driver's vehicle photo as a JPEG. The caller checks who may see it.
func (s *Service) ReadPhoto(ctx context.Context, driverID uuid.UUID) ([]byte, error) {
	driver, err := s.queries.GetDriver(ctx, driverID)
	if err != nil {
		return nil, convertDriverError(err)
	}
	errPhotoNotFound := apperror.New(api.ErrorCodeNotFound, "driver has no photo file")
	if driver.PhotoID == nil {
		return nil, errPhotoNotFound
	}
	content, err := s.Photos.ReadPhoto(*driver.PhotoID)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, errPhotoNotFound
	}
	return content, err
}

// DeleteOrphanedPhotos deletes the files of replaced photos and of deleted drivers.
func (s *Service) DeleteOrphanedPhotos(ctx context.Context) error {
	photoIDs, err := s.queries.ListOrphanedPhotoIDs(ctx)
	if err != nil {
		return fmt.Errorf("list orphaned photos: %w", err)
	}
	var errs []error
	for _, photoID := range photoIDs {
		err := s.Photos.DeletePhoto(photoID)
		if err == nil {
			err = s.queries.DeleteOrphanedPhoto(ctx, photoID)
		}
		errs = append(errs, err)
	}
	return errors.Join(errs...)
}

// tryDeleteOrphanedPhotos follows a commit, so a failure is only logged; the scheduler retries.
func (s *Service) tryDeleteOrphanedPhotos(ctx context.Context) {
	if err := s.DeleteOrphanedPhotos(ctx); err != nil {
		slog.ErrorContext(ctx, "delete orphaned photos", "error", err)
	}
}

func (s *Service) convertUpload(ctx context.Context, upload *api.PhotoFile) (convertedPhoto, error) {
	if upload == nil {
		return convertedPhoto{}, nil
	}
	content, err := s.Photos.ConvertUpload(ctx, *upload)
	return convertedPhoto{id: new(uuid.New()), content: content}, err
}
