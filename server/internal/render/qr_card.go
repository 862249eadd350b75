package render

import (
	"fmt"
	"image/color"
	"strings"

	"codeberg.org/go-pdf/fpdf"
	"github.com/skip2/go-qrcode"
)

// Lengths are in millimetres from the top left of the card's bleed. The size
// must equal QR_CARD in scripts/artwork/serverRender.ts.
const (
	cardWidth  = 63.0
	cardHeight = 88.0
	cardBleed  = 1.5

	headingTop          = 7.0
	headingBottomMargin = 1.5

	qrCodeSize         = 29.0 // including the quiet zone
	qrCodeTop          = 43.5
	qrCodeCornerRadius = 1.5

	captionTop      = qrCodeTop + qrCodeSize + 2.2
	captionSpacing  = 0.8
	instructionSize = 2.4
	urlSize         = 2.0

	maxInstructionHeight = 5.0
	maxURLHeight         = 3.0
)

var (
	qrCardHeadingStyle = headingStyle{maxTitleSize: 7.4, dateSize: 2.7, spacing: 1.4}
	captionColor       = color.RGBA{R: 0x26, G: 0x23, B: 0x1F, A: 0xFF}
)

// QRCard is the content of a printed card.
type QRCard struct {
	Theme       string
	Title       string
	Date        string // may be empty
	Instruction string // one short sentence
	URL         string
}

// drawQRCard draws everything of card except its background.
func drawQRCard(document *fpdf.Fpdf, art *artwork, card QRCard) error {
	freeArea := art.textAreas.QRCard
	headingArea := dimensions{freeArea.Width, freeArea.Height - headingTop - headingBottomMargin}
	fitted, err := fitHeading(art, card.Title, card.Date, headingArea, qrCardHeadingStyle)
	if err != nil {
		return err
	}
	setFillColor(document, art.textColor)
	fitted.trace(pdfPen{document}, point{cardWidth / 2, headingTop + headingArea.Height/2})
	document.DrawPath("F")

	if err := drawCaption(document, art, card); err != nil {
		return err
	}
	return drawQRCode(document, card.URL)
}

func drawCaption(document *fpdf.Fpdf, art *artwork, card QRCard) error {
	width := art.textAreas.QRCard.Width
	instruction, err := fitText(art.bodyFonts, card.Instruction, dimensions{width, maxInstructionHeight}, instructionSize)
	if err != nil {
		return err
	}
	address, err := fitText(art.bodyFonts, strings.TrimPrefix(card.URL, "https://"), dimensions{width, maxURLHeight}, urlSize)
	if err != nil {
		return err
	}
	setFillColor(document, captionColor)
	instruction.trace(pdfPen{document}, point{cardWidth / 2, captionTop})
	address.trace(pdfPen{document}, point{cardWidth / 2, captionTop + instruction.getHeight() + captionSpacing})
	document.DrawPath("F")
	return nil
}

// drawQRCode draws black modules on a white panel that is the quiet zone.
func drawQRCode(document *fpdf.Fpdf, url string) error {
	code, err := qrcode.New(url, qrcode.Medium)
	if err != nil {
		return fmt.Errorf("encode QR code for url %q: %w", url, err)
	}
	const left = (cardWidth - qrCodeSize) / 2
	document.SetFillColor(0xFF, 0xFF, 0xFF)
	document.RoundedRect(left, qrCodeTop, qrCodeSize, qrCodeSize, qrCodeCornerRadius, "1234", "F")

	// One path for all modules, so that viewers show no seams between them.
	bitmap := code.Bitmap()
	moduleSize := qrCodeSize / float64(len(bitmap))
	getX := func(column int) float64 { return left + float64(column)*moduleSize }
	getY := func(row int) float64 { return qrCodeTop + float64(row)*moduleSize }
	document.SetFillColor(0, 0, 0)
	for row, modules := range bitmap {
		for column, isDark := range modules {
			if isDark {
				document.MoveTo(getX(column), getY(row))
				document.LineTo(getX(column+1), getY(row))
				document.LineTo(getX(column+1), getY(row+1))
				document.LineTo(getX(column), getY(row+1))
			}
		}
	}
	document.DrawPath("F")
	return nil
}

func setFillColor(document *fpdf.Fpdf, fill color.RGBA) {
	document.SetFillColor(int(fill.R), int(fill.G), int(fill.B))
}

type pdfPen struct{ document *fpdf.Fpdf }

func (p pdfPen) moveTo(end point) { p.document.MoveTo(end.x, end.y) }

func (p pdfPen) lineTo(end point) { p.document.LineTo(end.x, end.y) }

func (p pdfPen) cubicTo(firstControl, secondControl, end point) {
	p.document.CurveBezierCubicTo(firstControl.x, firstControl.y, secondControl.x, secondControl.y, end.x, end.y)
}
