// Package photo validates, re-encodes and stores uploaded photos.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"runtime/debug"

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

// NewName returns a file name that no other photo has.
func NewName() string {
	return uuid.NewString() + ".jpg"
}

// Normalize returns upload as a JPEG file that is upright, scaled down and without metadata.
func (s *Store) Normalize(ctx context.Context, upload *io.SectionReader) ([]byte, error) {
	header, err := readHeader(upload)
	if err != nil {
		return nil, err
	}
	weight := max(header.pixelCount, minPixelWeight)
	if err := s.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait for decoding memory: %w", err)
	}
	defer s.pixelBudget.Release(weight)
	if weight > minPixelWeight {
		// Otherwise the next photo would be decoded beside the garbage of this one. The app sends smaller photos.
		defer debug.FreeOSMemory()
	}

	normalized, err := decodeNormalized(ctx, upload, header.format)
	if err != nil {
		return nil, err
	}
	var content bytes.Buffer
	if err := jpeg.Encode(&content, normalized, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return content.Bytes(), nil
}

// Write creates a photo's file. It syncs it, because a committed report will refer to it.
func (s *Store) Write(name string, content []byte) error {
	file, err := os.OpenFile(filepath.Join(s.directory, name), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600) //nolint:gosec // name comes from NewName.
	if err != nil {
		return fmt.Errorf("create photo: %w", err)
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

// Open returns a photo's file. The caller closes it.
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
