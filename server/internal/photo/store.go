// Package photo validates uploaded vehicle photos and keeps them as files.
package photo

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// Store keeps each photo as <id>.jpg in one directory.
type Store struct {
	directory string
	// decodedPixels bounds memory: all concurrent conversions share maxPixelCount pixels.
	decodedPixels *semaphore.Weighted
}

// NewStore creates directory if it is missing.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create photo directory: %w", err)
	}
	return &Store{directory: directory, decodedPixels: semaphore.NewWeighted(maxPixelCount)}, nil
}

// WritePhoto flushes the result of ConvertUpload to disk. A failure leaves no file.
func (s *Store) WritePhoto(id uuid.UUID, content []byte) error {
	file, err := os.OpenFile(s.getPath(id), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return fmt.Errorf("create photo file: %w", err)
	}
	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return errors.Join(fmt.Errorf("write photo file: %w", err), s.DeletePhoto(id))
	}
	return nil
}

// ReadPhoto returns the JPEG content of a photo.
func (s *Store) ReadPhoto(id uuid.UUID) ([]byte, error) {
	return os.ReadFile(s.getPath(id))
}

// DeletePhoto succeeds also if the file is already gone.
func (s *Store) DeletePhoto(id uuid.UUID) error {
	if err := os.Remove(s.getPath(id)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete photo file: %w", err)
	}
	return nil
}

func (s *Store) getPath(id uuid.UUID) string {
	return filepath.Join(s.directory, id.String()+".jpg")
}
