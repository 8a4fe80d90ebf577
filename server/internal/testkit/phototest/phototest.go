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

// MetadataMarker is the text that all EXIF data of this package contains.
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

// NewJPEG returns the image of NewImage as a baseline JPEG file.
func NewJPEG(width, height int) []byte {
	var file bytes.Buffer
	_ = jpeg.Encode(&file, NewImage(width, height), nil) // Writing to a buffer cannot fail.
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
	return newGrayPNGHeader(width, height, 1)
}

// NewTransparentPNG returns a small 16-bit PNG file that decodes to 8 bytes per pixel.
func NewTransparentPNG(t testing.TB, width, height uint32) []byte {
	t.Helper()
	var pixelData bytes.Buffer
	compressor, err := zlib.NewWriterLevel(&pixelData, zlib.BestSpeed)
	require.NoError(t, err)
	row := make([]byte, 1+2*width) // the filter type, then two bytes per pixel
	for range height {
		_, err := compressor.Write(row)
		require.NoError(t, err)
	}
	require.NoError(t, compressor.Close())
	return slices.Concat(
		newGrayPNGHeader(width, height, 16), newPNGChunk("tRNS", []byte{0, 0}), newPNGChunk("IDAT", pixelData.Bytes()), newPNGChunk("IEND", nil),
	)
}

func newGrayPNGHeader(width, height uint32, bitDepth byte) []byte {
	size := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n"), newPNGChunk("IHDR", append(size, bitDepth, 0, 0, 0, 0)))
}

// NewProgressiveJPEG returns a small file of one colour without chroma subsampling. It has 3 components
// for YCbCr or 4 for CMYK, and its sides are multiples of 8. The standard library writes no progressive JPEG.
func NewProgressiveJPEG(width, height uint16, componentCount byte) []byte {
	frame := append(binary.BigEndian.AppendUint16(binary.BigEndian.AppendUint16([]byte{8}, height), width), componentCount)
	scan := []byte{componentCount}
	for id := range componentCount {
		frame, scan = append(frame, id+1, 0x11, 0), append(scan, id+1, 0)
	}
	blockCount := int(width/8) * int(height/8) * int(componentCount)
	return slices.Concat(
		[]byte{0xFF, 0xD8},
		newJPEGSegment(0xEE, []byte{'A', 'd', 'o', 'b', 'e', 0, 100, 0, 0, 0, 0, componentCount - 2}), // transform: YCbCr or YCCK
		newJPEGSegment(0xDB, append([]byte{0}, bytes.Repeat([]byte{1}, 64)...)),                       // quantization table
		newJPEGSegment(0xC2, frame),
		newJPEGSegment(0xC4, append([]byte{0, 1}, make([]byte, 16)...)), // Huffman table: the bit 0 means no change
		newJPEGSegment(0xDA, append(scan, 0, 0, 0)),                     // one scan, of the DC coefficients
		make([]byte, (blockCount+7)/8),
		[]byte{0xFF, 0xD9},
	)
}

// NewWebPWithOrientation returns a transparent, lossless WebP file of 2 by 1 pixels with an EXIF chunk.
func NewWebPWithOrientation(orientation byte) []byte {
	const exifFlag = 1 << 3
	return newRIFFChunk("RIFF", slices.Concat(
		[]byte("WEBP"),
		newRIFFChunk("VP8X", []byte{exifFlag, 0, 0, 0, 1, 0, 0, 0, 0, 0}),
		newRIFFChunk("VP8L", []byte("\x2F\x01\x00\x00\x10\x07\x10\x11\x11\x88\x88\xFE\x07\x00")),
		newRIFFChunk("EXIF", newEXIF(orientation)),
	))
}

// WithJPEGOrientation inserts an EXIF segment into a JPEG file.
func WithJPEGOrientation(file []byte, orientation byte) []byte {
	return slices.Concat(file[:2], newJPEGSegment(0xE1, slices.Concat([]byte("Exif\x00\x00"), newEXIF(orientation))), file[2:])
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
	chunk := slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(payload))), body) //nolint:gosec // Payloads are below a megabyte.
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(body))
}

func newJPEGSegment(marker byte, payload []byte) []byte {
	return append(binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2)), payload...) //nolint:gosec // Payloads are below 100 bytes.
}

// newRIFFChunk takes a payload of even length, which needs no padding.
func newRIFFChunk(chunkType string, payload []byte) []byte {
	return append(binary.LittleEndian.AppendUint32([]byte(chunkType), uint32(len(payload))), payload...) //nolint:gosec // Payloads are below 200 bytes.
}
