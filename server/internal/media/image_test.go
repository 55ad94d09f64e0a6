package media

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"treadle/server/internal/media/mediatest"
)

func convertImage(t *testing.T, content []byte) image.Image {
	t.Helper()
	file, err := readImageFile(bytes.NewReader(content))
	require.NoError(t, err)
	converted, err := file.convertToJPEG()
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(converted))
	require.NoError(t, err)
	return decoded
}

func listBlackCorners(picture image.Image) []string {
	right, bottom := picture.Bounds().Dx()-1, picture.Bounds().Dy()-1
	corners := map[string]image.Point{"top left": {}, "top right": {X: right}, "bottom left": {Y: bottom}, "bottom right": {X: right, Y: bottom}}
	var names []string
	for name, corner := range corners {
		if red, _, _, _ := picture.At(corner.X, corner.Y).RGBA(); red < 0x8000 {
			names = append(names, name)
		}
	}
	return names
}

func TestEachEXIFOrientationIsApplied(t *testing.T) {
	landscape, portrait := image.Pt(mediatest.Width, mediatest.Height), image.Pt(mediatest.Height, mediatest.Width)
	cases := map[uint16]struct {
		expectedCorner string
		expectedSize   image.Point
	}{
		1: {"top left", landscape}, 2: {"top right", landscape}, 3: {"bottom right", landscape}, 4: {"bottom left", landscape},
		5: {"top left", portrait}, 6: {"top right", portrait}, 7: {"bottom right", portrait}, 8: {"bottom left", portrait},
		99: {"top left", landscape},
	}
	for orientation, c := range cases {
		actual := convertImage(t, mediatest.NewPhonePhoto(orientation))

		assert.Equal(t, c.expectedSize, actual.Bounds().Size(), "orientation %d", orientation)
		assert.Equal(t, []string{c.expectedCorner}, listBlackCorners(actual), "orientation %d", orientation)
	}
}

func TestTheOrientationOfAPNGOrAWebPIsApplied(t *testing.T) {
	for name, content := range map[string][]byte{"PNG": mediatest.NewOrientedPNG(6), "WebP": mediatest.NewOrientedWebP(6)} {
		assert.Equal(t, image.Pt(mediatest.Height, mediatest.Width), convertImage(t, content).Bounds().Size(), name)
	}
}

func TestAPhotoWithMalformedEXIFIsAccepted(t *testing.T) {
	content := bytes.Replace(mediatest.NewPhonePhoto(6), []byte("II*\x00\x08"), []byte("??*\x00\xff"), 1)

	assert.Equal(t, mediatest.Width, convertImage(t, content).Bounds().Dx())
}

func TestAnImageIsReducedTo1600PixelsAndNeverEnlarged(t *testing.T) {
	expectedSizes := map[image.Point]image.Point{
		{X: 3200, Y: 400}: {X: 1600, Y: 200},
		{X: 1, Y: 30_000}: {X: 1, Y: 1600},
		{X: 30, Y: 20}:    {X: 30, Y: 20},
	}
	for size, expected := range expectedSizes {
		actual := convertImage(t, mediatest.Encode(imaging.New(size.X, size.Y, color.White), imaging.PNG))

		assert.Equal(t, expected, actual.Bounds().Size())
	}
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	actual := convertImage(t, mediatest.Encode(imaging.New(8, 8, color.Transparent), imaging.PNG))

	assert.Empty(t, listBlackCorners(actual))
}

func TestTheLimitsAreCheckedBeforeDecoding(t *testing.T) {
	pixel := imaging.New(1, 1, color.White)
	padPhoto := func(length int) []byte {
		return slices.Concat(mediatest.NewPhonePhoto(1), make([]byte, length))[:length]
	}
	cases := map[string]struct {
		content  []byte
		expected error
	}{
		"empty":                     {nil, errUnsupportedImage},
		"SVG":                       {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), errUnsupportedImage},
		"GIF":                       {mediatest.Encode(pixel, imaging.GIF), errUnsupportedImage},
		"TIFF":                      {mediatest.Encode(pixel, imaging.TIFF), errUnsupportedImage},
		"BMP":                       {mediatest.Encode(pixel, imaging.BMP), errUnsupportedImage},
		"truncated header":          {mediatest.NewPhonePhoto(1)[:20], errDamagedImage},
		"10 MB":                     {padPhoto(MaxFileBytes), nil},
		"10 MB and 1 byte":          {padPhoto(MaxFileBytes + 1), ErrFileTooLarge},
		"50 megapixels":             {mediatest.NewPNGHeader(10_000, 5000), nil},
		"50 megapixels and one row": {mediatest.NewPNGHeader(10_000, 5001), errTooManyPixels},
		"one long row":              {mediatest.NewPNGHeader(30_001, 1), errTooManyPixels},
	}
	for name, c := range cases {
		_, actual := readImageFile(bytes.NewReader(c.content))

		assert.Equal(t, c.expected, actual, name)
	}
}

func TestAnImageWithoutItsPixelsIsRefusedAsDamaged(t *testing.T) {
	file, err := readImageFile(bytes.NewReader(mediatest.NewPNGHeader(10, 10)))
	require.NoError(t, err)

	_, err = file.convertToJPEG()

	assert.Equal(t, errDamagedImage, err)
}
