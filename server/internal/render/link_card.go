package render

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"

	"golang.org/x/image/vector"
)

// The link card's size in pixels.
const (
	LinkCardWidth  = 1200
	LinkCardHeight = 630
)

const (
	linkCardQuality    = 90
	linkCardTextHeight = 380
	linkCardTextMargin = 12
)

var linkCardHeadingStyle = headingStyle{maxTitleSize: 124, dateSize: 40, spacing: 20}

// LinkCard is the content of the image that messengers show for a list's link.
type LinkCard struct {
	Theme string
	Title string
	Date  string // may be empty
}

// EncodeLinkCard returns card as a JPEG of LinkCardWidth × LinkCardHeight pixels.
func EncodeLinkCard(card LinkCard) ([]byte, error) {
	art, err := findArtwork(card.Theme)
	if err != nil {
		return nil, err
	}
	freeArea := art.textAreas.LinkCard
	textArea := dimensions{freeArea.Width - 2*linkCardTextMargin, linkCardTextHeight}
	fitted, err := fitHeading(art, card.Title, card.Date, textArea, linkCardHeadingStyle)
	if err != nil {
		return nil, fmt.Errorf("lay out link card: %w", err)
	}

	rasterizer := vector.NewRasterizer(LinkCardWidth, LinkCardHeight)
	fitted.trace(rasterPen{rasterizer}, point{LinkCardWidth / 2, freeArea.Height / 2})
	canvas := copyImage(art.linkCardBackground)
	rasterizer.Draw(canvas, canvas.Bounds(), image.NewUniform(art.textColor), image.Point{})

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, canvas, &jpeg.Options{Quality: linkCardQuality}); err != nil {
		return nil, fmt.Errorf("encode link card: %w", err)
	}
	return encoded.Bytes(), nil
}

type rasterPen struct{ rasterizer *vector.Rasterizer }

func (p rasterPen) moveTo(end point) {
	p.rasterizer.MoveTo(float32(end.x), float32(end.y))
}

func (p rasterPen) lineTo(end point) {
	p.rasterizer.LineTo(float32(end.x), float32(end.y))
}

func (p rasterPen) cubicTo(firstControl, secondControl, end point) {
	p.rasterizer.CubeTo(
		float32(firstControl.x), float32(firstControl.y),
		float32(secondControl.x), float32(secondControl.y),
		float32(end.x), float32(end.y),
	)
}
