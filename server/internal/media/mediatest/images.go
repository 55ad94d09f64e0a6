// Package mediatest builds image files for tests.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
)

// The stored dimensions of the images that have an orientation.
const (
	Width  = 64
	Height = 32
)

// GPSMarker is the text of a GPS tag in every EXIF block.
const GPSMarker = "WGS-84 test datum"

// pngHeaderLength covers the signature and the IHDR chunk.
const pngHeaderLength = 33

// Encode returns picture in format.
func Encode(picture image.Image, format imaging.Format) []byte {
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, picture, format); err != nil {
		panic(err)
	}
	return encoded.Bytes()
}

// NewPhonePhoto returns a JPEG with GPS data. It is white, and its stored top-left corner is black.
func NewPhonePhoto(orientation uint16) []byte {
	payload := slices.Concat([]byte("Exif\x00\x00"), newEXIF(orientation))
	segment := slices.Concat([]byte{0xff, 0xe1}, encodeFields(binary.BigEndian, uint16(len(payload)+2)), payload) //nolint:gosec // About 100 bytes.
	return slices.Insert(Encode(newMarkedImage(), imaging.JPEG), 2, segment...)
}

// NewOrientedPNG returns NewPhonePhoto's picture and EXIF block as a PNG.
func NewOrientedPNG(orientation uint16) []byte {
	return slices.Insert(Encode(newMarkedImage(), imaging.PNG), pngHeaderLength, newPNGChunk("eXIf", newEXIF(orientation))...)
}

// NewOrientedWebP returns a lossless WebP of one colour with an EXIF block.
func NewOrientedWebP(orientation uint16) []byte {
	const hasEXIF, losslessSignature = 0x08, 0x2f
	features := []byte{hasEXIF, 0, 0, 0, Width - 1, 0, 0, Height - 1, 0, 0}
	// Each prefix code has one symbol, so the pixels take no bits.
	pixels := encodeFields(binary.LittleEndian, uint8(losslessSignature), uint32(Width-1|(Height-1)<<14), []byte{0x88, 0x88, 0x08})
	chunks := slices.Concat([]byte("WEBP"), newRIFFChunk("VP8X", features), newRIFFChunk("VP8L", pixels), newRIFFChunk("EXIF", newEXIF(orientation)))
	return newRIFFChunk("RIFF", chunks)
}

// NewPNGHeader returns a PNG that declares its dimensions and has no pixels.
func NewPNGHeader(width, height uint32) []byte {
	const bitDepth, truecolour = 8, 2
	header := encodeFields(binary.BigEndian, width, height, []byte{bitDepth, truecolour, 0, 0, 0})
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n"), newPNGChunk("IHDR", header), newPNGChunk("IDAT", nil))
}

func newMarkedImage() image.Image {
	return imaging.Paste(imaging.New(Width, Height, color.White), imaging.New(Height/2, Height/2, color.Black), image.Point{})
}

// newEXIF returns a TIFF structure: IFD0 with the orientation, then a GPS IFD.
func newEXIF(orientation uint16) []byte {
	type entry struct {
		Tag, Type    uint16
		Count, Value uint32
	}
	const (
		orientationTag, gpsIFDTag, gpsMapDatumTag = 0x0112, 0x8825, 0x0012
		asciiType, shortType, longType            = 2, 3, 4
		firstIFDOffset, gpsIFDOffset, datumOffset = 8, 38, 56
		noNextIFD                                 = uint32(0)
	)
	return encodeFields(binary.LittleEndian,
		[]byte("II*\x00"), uint32(firstIFDOffset),
		uint16(2), entry{orientationTag, shortType, 1, uint32(orientation)}, entry{gpsIFDTag, longType, 1, gpsIFDOffset}, noNextIFD,
		uint16(1), entry{gpsMapDatumTag, asciiType, uint32(len(GPSMarker) + 1), datumOffset}, noNextIFD,
		[]byte(GPSMarker+"\x00"))
}

func newPNGChunk(name string, data []byte) []byte {
	body := slices.Concat([]byte(name), data)
	return encodeFields(binary.BigEndian, uint32(len(data)), body, crc32.ChecksumIEEE(body)) //nolint:gosec // About 100 bytes.
}

// newRIFFChunk takes data of even length.
func newRIFFChunk(name string, data []byte) []byte {
	return encodeFields(binary.LittleEndian, []byte(name), uint32(len(data)), data) //nolint:gosec // About 100 bytes.
}

func encodeFields(order binary.ByteOrder, fields ...any) []byte {
	var encoded bytes.Buffer
	for _, field := range fields {
		if err := binary.Write(&encoded, order, field); err != nil {
			panic(err)
		}
	}
	return encoded.Bytes()
}
