package photo_test

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image"
	"image/gif"
	"image/jpeg"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/photo"
	"oblo/internal/testkit/phototest"
)

func newUpload(file []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(file), 0, int64(len(file)))
}

// saveAndRead returns the stored file and its decoded JPEG image.
func saveAndRead(t *testing.T, file []byte) ([]byte, image.Image) {
	t.Helper()
	directory := t.TempDir()
	name, err := photo.NewStore(directory).Save(t.Context(), newUpload(file))
	require.NoError(t, err)
	storedFile, err := os.ReadFile(filepath.Join(directory, name))
	require.NoError(t, err)
	storedImage, err := jpeg.Decode(bytes.NewReader(storedFile))
	require.NoError(t, err)
	return storedFile, storedImage
}

func requireRefusal(t *testing.T, file []byte, expectedCode api.ErrorCode) {
	t.Helper()
	directory := t.TempDir()
	_, err := photo.NewStore(directory).Save(t.Context(), newUpload(file))
	require.True(t, apperror.HasCode(err, expectedCode), "error: %v", err)
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	require.Empty(t, entries)
}

func isWhite(content image.Image, point image.Point) bool {
	red, _, _, _ := content.At(point.X, point.Y).RGBA()
	return red > 0xF000
}

func TestSaveAppliesEachEXIFOrientation(t *testing.T) {
	file := phototest.EncodeJPEG(t, phototest.NewImage(64, 32))
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)

	for orientation, expected := range map[byte]struct{ size, whiteCorner image.Point }{
		1: {landscape, image.Pt(0, 0)}, 2: {landscape, image.Pt(63, 0)},
		3: {landscape, image.Pt(63, 31)}, 4: {landscape, image.Pt(0, 31)},
		5: {portrait, image.Pt(0, 0)}, 6: {portrait, image.Pt(31, 0)},
		7: {portrait, image.Pt(31, 63)}, 8: {portrait, image.Pt(0, 63)},
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			_, stored := saveAndRead(t, phototest.WithJPEGOrientation(file, orientation))

			require.Equal(t, expected.size, stored.Bounds().Size())
			require.True(t, isWhite(stored, expected.whiteCorner))
		})
	}
}

func TestSaveAppliesTheOrientationOfAPNG(t *testing.T) {
	_, stored := saveAndRead(t, phototest.WithPNGOrientation(phototest.EncodePNG(t, phototest.NewImage(64, 32)), 6))

	require.Equal(t, image.Pt(32, 64), stored.Bounds().Size())
}

func TestSaveStoresNoMetadata(t *testing.T) {
	storedFile, _ := saveAndRead(t, phototest.WithJPEGOrientation(phototest.EncodeJPEG(t, phototest.NewImage(64, 32)), 1))

	require.NotContains(t, string(storedFile), "Exif")
	require.NotContains(t, string(storedFile), phototest.MetadataMarker)
}

func TestSaveAcceptsWebP(t *testing.T) {
	onePixelFile, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	_, stored := saveAndRead(t, onePixelFile)

	require.Equal(t, image.Pt(1, 1), stored.Bounds().Size())
}

func TestSaveMakesTransparentPixelsWhite(t *testing.T) {
	_, stored := saveAndRead(t, phototest.NewTransparentPNG(t, 8, 8))

	require.True(t, isWhite(stored, image.Pt(4, 4)))
}

func TestSaveScalesDownALargePhoto(t *testing.T) {
	_, stored := saveAndRead(t, phototest.EncodePNG(t, phototest.NewImage(4096, 256)))

	require.Equal(t, image.Pt(2048, 128), stored.Bounds().Size())
}

func TestSaveRefusesOver50MegapixelsFromTheHeaderAlone(t *testing.T) {
	requireRefusal(t, phototest.NewPNGHeader(10_000, 5_001), api.ErrorCodePhotoTooLarge)
}

func TestSaveRefusesAnExtremelyLongStrip(t *testing.T) {
	requireRefusal(t, phototest.NewPNGHeader(1, 50_000_000), api.ErrorCodePhotoTooLarge)
}

func TestSaveRefusesFilesThatAreNoAcceptedImage(t *testing.T) {
	var gifFile bytes.Buffer
	require.NoError(t, gif.Encode(&gifFile, phototest.NewImage(8, 8), nil))

	for name, file := range map[string][]byte{
		"empty":     {},
		"text":      []byte("<svg></svg>"),
		"GIF":       gifFile.Bytes(),
		"truncated": phototest.NewPNGHeader(8, 8),
	} {
		t.Run(name, func(t *testing.T) { requireRefusal(t, file, api.ErrorCodePhotoInvalid) })
	}
}
