package media

import (
	"bytes"
	"image"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging"
)

const uprightOrientation = 1

// readOrientation returns the EXIF orientation, 1 to 8. Missing or damaged
// metadata counts as upright, as it does in a browser.
func readOrientation(input sourceImage) uint16 {
	orientation := uint16(uprightOrientation)
	if input.format.metadataFormat == imagemeta.ImageFormatAuto {
		return orientation
	}
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:           bytes.NewReader(input.data),
		ImageFormat: input.format.metadataFormat,
		Sources:     imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool {
			return tag.Namespace == "IFD0" && tag.Tag == "Orientation"
		},
		HandleTag: func(tag imagemeta.TagInfo) error {
			if value, isShort := tag.Value.(uint16); isShort {
				orientation = value
			}
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

// applyOrientation makes source upright. imaging rotates counter-clockwise.
func applyOrientation(source image.Image, orientation uint16) image.Image {
	switch orientation {
	case 2:
		return imaging.FlipH(source)
	case 3:
		return imaging.Rotate180(source)
	case 4:
		return imaging.FlipV(source)
	case 5:
		return imaging.Transpose(source)
	case 6:
		return imaging.Rotate270(source)
	case 7:
		return imaging.Transverse(source)
	case 8:
		return imaging.Rotate90(source)
	default:
		return source
	}
}
