package photo_test

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/gif"
	"image/jpeg"
	"io"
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

// normalize returns the file that would be stored and its decoded JPEG image.
func normalize(t *testing.T, file []byte) ([]byte, image.Image) {
	t.Helper()
	storedFile, err := photo.NewStore(t.TempDir()).Normalize(t.Context(), newUpload(file))
	require.NoError(t, err)
	storedImage, err := jpeg.Decode(bytes.NewReader(storedFile))
	require.NoError(t, err)
	return storedFile, storedImage
}

func requireRefusal(t *testing.T, file []byte, expectedCode api.ErrorCode) {
	t.Helper()
	_, err := photo.NewStore(t.TempDir()).Normalize(t.Context(), newUpload(file))
	require.True(t, apperror.HasCode(err, expectedCode), "error: %v", err)
}

// cancellingReader cancels a context when the second half of its file is read.
type cancellingReader struct {
	*bytes.Reader
	cancel context.CancelFunc
}

func (r cancellingReader) ReadAt(buffer []byte, offset int64) (int, error) {
	if offset > r.Size()/2 {
		r.cancel()
	}
	return r.Reader.ReadAt(buffer, offset)
}

func isWhite(content image.Image, point image.Point) bool {
	red, _, _, _ := content.At(point.X, point.Y).RGBA()
	return red > 0xF000
}

func TestNormalizeAppliesEachEXIFOrientation(t *testing.T) {
	file := phototest.NewJPEG(64, 32)
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)

	for orientation, expected := range map[byte]struct{ size, whiteCorner image.Point }{
		1: {landscape, image.Pt(0, 0)}, 2: {landscape, image.Pt(63, 0)},
		3: {landscape, image.Pt(63, 31)}, 4: {landscape, image.Pt(0, 31)},
		5: {portrait, image.Pt(0, 0)}, 6: {portrait, image.Pt(31, 0)},
		7: {portrait, image.Pt(31, 63)}, 8: {portrait, image.Pt(0, 63)},
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			_, stored := normalize(t, phototest.WithJPEGOrientation(file, orientation))

			require.Equal(t, expected.size, stored.Bounds().Size())
			require.True(t, isWhite(stored, expected.whiteCorner))
		})
	}
}

func TestNormalizeAppliesTheOrientationOfAPNG(t *testing.T) {
	_, stored := normalize(t, phototest.WithPNGOrientation(phototest.EncodePNG(t, phototest.NewImage(64, 32)), 6))

	require.Equal(t, image.Pt(32, 64), stored.Bounds().Size())
}

func TestNormalizeKeepsNoMetadata(t *testing.T) {
	storedFile, _ := normalize(t, phototest.WithJPEGOrientation(phototest.NewJPEG(64, 32), 1))

	require.NotContains(t, string(storedFile), "Exif")
	require.NotContains(t, string(storedFile), phototest.MetadataMarker)
}

func TestNormalizeAppliesTheOrientationOfAWebP(t *testing.T) {
	for orientation, expectedSize := range map[byte]image.Point{1: image.Pt(2, 1), 6: image.Pt(1, 2)} {
		_, stored := normalize(t, phototest.NewWebPWithOrientation(orientation))

		require.Equal(t, expectedSize, stored.Bounds().Size())
	}
}

func TestNormalizeMakesTransparentPixelsWhite(t *testing.T) {
	_, stored := normalize(t, phototest.NewTransparentPNG(t, 8, 8))

	require.True(t, isWhite(stored, image.Pt(4, 4)))
}

func TestNormalizeScalesDownALargePhoto(t *testing.T) {
	_, stored := normalize(t, phototest.EncodePNG(t, phototest.NewImage(4096, 256)))

	require.Equal(t, image.Pt(2048, 128), stored.Bounds().Size())
}

func TestNormalizeRefusesOver50MegapixelsFromTheHeaderAlone(t *testing.T) {
	requireRefusal(t, phototest.NewPNGHeader(10_000, 5_001), api.ErrorCodePhotoTooLarge)
}

func TestNormalizeRefusesAnExtremelyLongStrip(t *testing.T) {
	requireRefusal(t, phototest.NewPNGHeader(1, 50_000_000), api.ErrorCodePhotoTooLarge)
}

func TestNormalizeRefusesFilesThatAreNoAcceptedImage(t *testing.T) {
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

func TestNormalizeStopsDecodingWhenItsRequestEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	file := cancellingReader{Reader: bytes.NewReader(phototest.NewProgressiveJPEG(2048, 2048, 3)), cancel: cancel}

	_, err := photo.NewStore(t.TempDir()).Normalize(ctx, io.NewSectionReader(file, 0, file.Size()))

	require.ErrorIs(t, err, context.Canceled)
}
