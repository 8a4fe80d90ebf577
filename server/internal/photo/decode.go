package photo

import (
	"cmp"
	"context"
	"fmt"
	"image"
	"image/color"
	_ "image/png" // registers the decoder
	"io"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // registers the decoder

	"oblo/api"
	"oblo/internal/apperror"
)

const (
	// MaxByteCount is the size limit of an upload.
	MaxByteCount  = 10 << 20
	maxPixelCount = 50_000_000
	// maxSide keeps a strip a few pixels wide from needing more memory to scale than to decode.
	maxSide       = 32_768
	maxStoredSide = 2048
)

type header struct {
	format     imagemeta.ImageFormat
	pixelCount int64
}

// NewTooLargeError returns the refusal of an upload past a limit.
func NewTooLargeError() error {
	message := fmt.Sprintf("photo exceeds %d bytes, %d pixels or a side of %d pixels", MaxByteCount, maxPixelCount, maxSide)
	return apperror.New(api.ErrorCodePhotoTooLarge, message).WithField("photo")
}

func newInvalidError() error {
	return apperror.New(api.ErrorCodePhotoInvalid, "photo is not a valid JPEG, PNG or WebP image").WithField("photo")
}

// readHeader sniffs the format and checks the limits without decoding any pixel.
func readHeader(upload *io.SectionReader) (header, error) {
	if upload.Size() > MaxByteCount {
		return header{}, NewTooLargeError()
	}
	config, formatName, err := image.DecodeConfig(newReaderFromStart(upload))
	format, isAccepted := map[string]imagemeta.ImageFormat{
		"jpeg": imagemeta.JPEG, "png": imagemeta.PNG, "webp": imagemeta.WebP,
	}[formatName]
	pixelCount := int64(config.Width) * int64(config.Height)
	if err != nil || !isAccepted || pixelCount == 0 {
		return header{}, newInvalidError()
	}
	if pixelCount > maxPixelCount || max(config.Width, config.Height) > maxSide {
		return header{}, NewTooLargeError()
	}
	return header{format: format, pixelCount: pixelCount}, nil
}

// decodeNormalized scales before it rotates, so that no second full-size copy exists.
func decodeNormalized(ctx context.Context, upload *io.SectionReader, format imagemeta.ImageFormat) (image.Image, error) {
	decoded, _, err := image.Decode(contextReader{ctx: ctx, source: newReaderFromStart(upload)})
	if err != nil {
		return nil, cmp.Or(ctx.Err(), newInvalidError())
	}
	scaled := imaging.Fit(decoded, maxStoredSide, maxStoredSide, imaging.Linear)
	upright := applyOrientation(scaled, readOrientation(upload, format))
	if upright.Opaque() {
		return upright, nil
	}
	// JPEG has no transparency, and its encoder would make it black.
	background := imaging.New(upright.Rect.Dx(), upright.Rect.Dy(), color.White)
	return imaging.Overlay(background, upright, image.Point{}, 1), nil
}

// readOrientation returns the EXIF orientation, or 0 if it is absent or damaged.
func readOrientation(upload *io.SectionReader, format imagemeta.ImageFormat) uint16 {
	var orientation uint16
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           newReaderFromStart(upload),
		ImageFormat: format,
		Sources:     imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			return tag.Namespace == "IFD0" && tag.Tag == "Orientation"
		},
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

// applyOrientation undoes an EXIF orientation. imaging rotates counter-clockwise.
func applyOrientation(source *image.NRGBA, orientation uint16) *image.NRGBA {
	transform, isDefined := map[uint16]func(image.Image) *image.NRGBA{
		2: imaging.FlipH,
		3: imaging.Rotate180,
		4: imaging.FlipV,
		5: imaging.Transpose,
		6: imaging.Rotate270,
		7: imaging.Transverse,
		8: imaging.Rotate90,
	}[orientation]
	if !isDefined {
		return source
	}
	return transform(source)
}

func newReaderFromStart(upload *io.SectionReader) *io.SectionReader {
	return io.NewSectionReader(upload, 0, upload.Size())
}

// contextReader fails once ctx ends. That stops a decoder, which a JPEG with thousands of scans
// would otherwise keep busy, holding the pixel budget, long after its request has timed out.
type contextReader struct {
	ctx    context.Context
	source io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.source.Read(buffer)
}
