// Package phototest builds image files for tests.
package phototest

import (
	"bytes"
	"compress/zlib"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// MetadataMarker is the text that the EXIF data of WithJPEGOrientation and WithPNGOrientation contains.
const MetadataMarker = "GPS 47.3769N 8.5417E"

// pngHeaderEnd is the offset after a PNG's signature and IHDR chunk.
const pngHeaderEnd = 33

// NewImage returns a black image whose top left quarter is white.
func NewImage(width, height int) *image.Gray {
	content := image.NewGray(image.Rect(0, 0, width, height))
	whiteRow := bytes.Repeat([]byte{0xFF}, width/2)
	for y := range height / 2 {
		copy(content.Pix[y*content.Stride:], whiteRow)
	}
	return content
}

// EncodeJPEG returns content as a JPEG file.
func EncodeJPEG(t testing.TB, content image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, content, nil))
	return file.Bytes()
}

// EncodePNG returns content as a PNG file.
func EncodePNG(t testing.TB, content image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, content))
	return file.Bytes()
}

// NewPNGHeader returns the start of a 1-bit grayscale PNG file of the given size, without pixel data.
func NewPNGHeader(width, height uint32) []byte {
	size := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n"), newPNGChunk("IHDR", append(size, 1, 0, 0, 0, 0)))
}

// NewTransparentPNG returns a tiny PNG file that decodes to 4 bytes per pixel.
func NewTransparentPNG(t testing.TB, width, height uint32) []byte {
	t.Helper()
	var pixelData bytes.Buffer
	compressor := zlib.NewWriter(&pixelData)
	rowByteCount := 1 + (width+7)/8 // the filter type, then one bit per pixel
	_, err := compressor.Write(make([]byte, rowByteCount*height))
	require.NoError(t, err)
	require.NoError(t, compressor.Close())
	return slices.Concat(
		NewPNGHeader(width, height), newPNGChunk("tRNS", []byte{0, 0}), newPNGChunk("IDAT", pixelData.Bytes()), newPNGChunk("IEND", nil),
	)
}

// WithJPEGOrientation inserts an EXIF segment into a JPEG file.
func WithJPEGOrientation(file []byte, orientation byte) []byte {
	payload := slices.Concat([]byte("Exif\x00\x00"), newEXIF(orientation))
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2)) //nolint:gosec // The payload has 52 bytes.
	return slices.Concat(file[:2], segmentHeader, payload, file[2:])
}

// WithPNGOrientation inserts an EXIF chunk into a PNG file.
func WithPNGOrientation(file []byte, orientation byte) []byte {
	return slices.Concat(file[:pngHeaderEnd], newPNGChunk("eXIf", newEXIF(orientation)), file[pngHeaderEnd:])
}

func newEXIF(orientation byte) []byte {
	return slices.Concat(
		[]byte("MM\x00\x2A\x00\x00\x00\x08"), // big-endian TIFF header
		[]byte{0, 1},                         // entry count
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0}, // Orientation: one SHORT
		[]byte{0, 0, 0, 0}, // no further directory
		[]byte(MetadataMarker),
	)
}

func newPNGChunk(chunkType string, payload []byte) []byte {
	body := slices.Concat([]byte(chunkType), payload)
	chunk := slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(payload))), body) //nolint:gosec // Payloads are a few kilobytes.
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
}
