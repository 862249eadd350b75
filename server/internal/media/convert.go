package media

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging"
	"golang.org/x/image/webp"
)

const (
	fullSide      = 1600
	thumbnailSide = 480

	// A stored file meets the upload limit too: the JPEG quality is lowered in
	// steps until it does.
	initialQuality = 85
	qualityStep    = 15
)

type imageFormat struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
	// metadataFormat is imagemeta.ImageFormatAuto for a format without EXIF.
	metadataFormat imagemeta.ImageFormat
}

// The decoders are named here, not taken from the image package's registry, to
// which any imported package can add formats. Each decodes one frame only.
var formatsByContentType = map[string]imageFormat{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode, imagemeta.JPEG},
	"image/png":  {png.DecodeConfig, png.Decode, imagemeta.PNG},
	"image/webp": {webp.DecodeConfig, webp.Decode, imagemeta.WebP},
	"image/gif":  {gif.DecodeConfig, gif.Decode, imagemeta.ImageFormatAuto},
}

type sourceImage struct {
	data       []byte
	format     imageFormat
	pixelCount int64
}

// convertImage returns each variant as an upright, opaque JPEG without metadata.
func convertImage(input sourceImage) (map[Variant][]byte, error) {
	decoded, err := input.format.decode(bytes.NewReader(input.data))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnsupportedFormat, err)
	}
	if decoded.Bounds().Empty() {
		return nil, fmt.Errorf("%w: width or height is 0", ErrUnsupportedFormat)
	}

	resized := imaging.Fit(decoded, fullSide, fullSide, imaging.CatmullRom)
	full := drawOnWhite(applyOrientation(resized, readOrientation(input)))
	thumbnail := drawOnWhite(imaging.Fit(full, thumbnailSide, thumbnailSide, imaging.CatmullRom))

	fullData, err := encodeJPEG(full)
	if err != nil {
		return nil, err
	}
	thumbnailData, err := encodeJPEG(thumbnail)
	if err != nil {
		return nil, err
	}
	return map[Variant][]byte{Full: fullData, Thumbnail: thumbnailData}, nil
}

func drawOnWhite(source image.Image) *image.RGBA {
	canvas := image.NewRGBA(image.Rectangle{Max: source.Bounds().Size()})
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Bounds(), source, source.Bounds().Min, draw.Over)
	return canvas
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var output bytes.Buffer
	for quality := initialQuality; quality > 0; quality -= qualityStep {
		output.Reset()
		if err := jpeg.Encode(&output, source, &jpeg.Options{Quality: quality}); err != nil {
			return nil, fmt.Errorf("encode JPEG at quality %d: %w", quality, err)
		}
		if output.Len() <= MaxUploadBytes {
			break
		}
	}
	return output.Bytes(), nil
}
