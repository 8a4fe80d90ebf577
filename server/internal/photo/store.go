// Package photo validates, re-encodes and stores uploaded photos.
package photo

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

const (
	jpegQuality = 82
	// minPixelWeight accounts for the buffers that even a small photo needs.
	minPixelWeight = maxStoredSide * maxStoredSide
)

// Store keeps photos as JPEG files in one directory, which all instances share.
type Store struct {
	directory string
	// pixelBudget bounds memory: concurrent uploads decode no more pixels in all than one photo may have.
	pixelBudget *semaphore.Weighted
}

// NewStore returns a Store on an existing directory.
func NewStore(directory string) *Store {
	return &Store{directory: directory, pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// Save stores upload upright, scaled down and without metadata, and returns its new name.
func (s *Store) Save(ctx context.Context, upload *io.SectionReader) (string, error) {
	header, err := readHeader(upload)
	if err != nil {
		return "", err
	}
	weight := max(header.pixelCount, minPixelWeight)
	if err := s.pixelBudget.Acquire(ctx, weight); err != nil {
		return "", fmt.Errorf("wait for decoding memory: %w", err)
	}
	defer s.pixelBudget.Release(weight)

	normalized, err := decodeNormalized(upload, header.format)
	if err != nil {
		return "", err
	}
	name := uuid.NewString() + ".jpg"
	if err := s.writeJPEG(name, normalized); err != nil {
		return "", errors.Join(fmt.Errorf("write photo: %w", err), s.Delete(name))
	}
	return name, nil
}

// Open returns the photo that Save named. The caller closes it.
func (s *Store) Open(name string) (io.ReadCloser, error) {
	return os.OpenInRoot(s.directory, name)
}

// Delete removes a photo. A missing one is no error.
func (s *Store) Delete(name string) error {
	if err := os.Remove(filepath.Join(s.directory, name)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete photo: %w", err)
	}
	return nil
}

// writeJPEG syncs the file, because a committed report will refer to it.
func (s *Store) writeJPEG(name string, content image.Image) error {
	root, err := os.OpenRoot(s.directory)
	if err != nil {
		return err
	}
	defer func() { _ = root.Close() }()
	file, err := root.OpenFile(name, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	return errors.Join(jpeg.Encode(file, content, &jpeg.Options{Quality: jpegQuality}), file.Sync(), file.Close())
}
