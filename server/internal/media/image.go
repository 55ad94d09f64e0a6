package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"treadle/server/internal/apperror"
)

// MaxFileBytes is the size limit of an uploaded file.
const MaxFileBytes = 10 << 20

const (
	maxPixelCount = 50_000_000
	// maxSidePixels bounds the resampling weights, whose size grows with the longer side.
	maxSidePixels    = 30_000
	storedSidePixels = 1600
	jpegQuality      = 85
)

// ErrFileTooLarge reports a file of more than MaxFileBytes.
var ErrFileTooLarge = apperror.New(apperror.ImageTooLarge, "That photo is too large. Choose one of up to 10 MB.")

var (
	errTooManyPixels    = apperror.New(apperror.ImageTooLarge, "That photo is too large. Choose one of up to 50 megapixels and 30,000 pixels a side.")
	errUnsupportedImage = apperror.New(apperror.UnsupportedImage, "That file is not a JPEG, PNG or WebP photo.")
	errDamagedImage     = apperror.New(apperror.UnsupportedImage, "That photo is damaged. Choose another one.")
)

// acceptedFormats is keyed by the name that image.DecodeConfig returns.
var acceptedFormats = map[string]imagemeta.ImageFormat{"jpeg": imagemeta.JPEG, "png": imagemeta.PNG, "webp": imagemeta.WebP}

// orientationTransforms maps an EXIF orientation to the transform that makes the image upright.
var orientationTransforms = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// imageFile is an encoded image whose size, format and dimensions are within the limits.
type imageFile struct {
	content []byte
	format  imagemeta.ImageFormat
}

// readImageFile checks the limits without decoding any pixel.
func readImageFile(file io.Reader) (imageFile, error) {
	content, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return imageFile{}, apperror.NewInvalidField("file", "file could not be read: "+err.Error())
	}
	if len(content) > MaxFileBytes {
		return imageFile{}, ErrFileTooLarge
	}
	header, formatName, err := image.DecodeConfig(bytes.NewReader(content))
	format, isAccepted := acceptedFormats[formatName]
	switch {
	case !isAccepted:
		return imageFile{}, errUnsupportedImage
	case err != nil || min(header.Width, header.Height) < 1:
		return imageFile{}, errDamagedImage
	case max(header.Width, header.Height) > maxSidePixels || header.Width*header.Height > maxPixelCount:
		return imageFile{}, errTooManyPixels
	}
	return imageFile{content: content, format: format}, nil
}

// convertToJPEG returns the image upright, opaque, within storedSidePixels and without metadata.
func (f imageFile) convertToJPEG() ([]byte, error) {
	decoded, _, err := image.Decode(bytes.NewReader(f.content))
	if err != nil {
		return nil, errDamagedImage
	}
	resized := imaging.Fit(decoded, storedSidePixels, storedSidePixels, imaging.CatmullRom)
	if transform, isNeeded := orientationTransforms[f.readOrientation()]; isNeeded {
		resized = transform(resized)
	}
	background := imaging.New(resized.Rect.Dx(), resized.Rect.Dy(), color.White)
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, imaging.OverlayCenter(background, resized, 1), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}

// readOrientation returns the EXIF orientation, or 0 if it is absent or malformed. imaging's own
// reader covers only JPEG.
func (f imageFile) readOrientation() uint16 {
	var orientation uint16
	// Malformed metadata does not make the pixels unusable, so the error is ignored.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:               bytes.NewReader(f.content),
		ImageFormat:     f.format,
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}
