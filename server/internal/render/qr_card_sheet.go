package render

import (
	"bytes"
	"fmt"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/text/encoding/unicode"
)

// Lengths are in millimetres.
const (
	sheetWidth  = 210.0
	sheetHeight = 297.0
	columnCount = 3
	rowCount    = 3
	cardSpacing = 2.0

	columnWidth = cardWidth + cardSpacing
	rowHeight   = cardHeight + cardSpacing

	gridLeft = (sheetWidth - columnCount*columnWidth + cardSpacing) / 2
	gridTop  = (sheetHeight - rowCount*rowHeight + cardSpacing) / 2

	cutMarkOffset = 0.5
	cutMarkLength = 4.5
	cutMarkWidth  = 0.15
)

// EncodeQRCardSheet returns a one-page A4 PDF with nine copies of card, each
// 60 × 85 mm after cutting along the marks in the margins.
func EncodeQRCardSheet(card QRCard) ([]byte, error) {
	art, err := findArtwork(card.Theme)
	if err != nil {
		return nil, err
	}
	// fpdf's own conversion to UTF-16 corrupts emoji.
	utf16Title, err := unicode.UTF16(unicode.BigEndian, unicode.UseBOM).NewEncoder().String(card.Title)
	if err != nil {
		return nil, fmt.Errorf("encode title %q as UTF-16: %w", card.Title, err)
	}
	document := fpdf.New(fpdf.OrientationPortrait, fpdf.UnitMillimeter, fpdf.PageSizeA4, "")
	document.SetTitle(utf16Title, false)
	document.SetCreator(productName, true)
	document.AddPage()

	cardSize := fpdf.SizeType{Wd: cardWidth, Ht: cardHeight}
	foreground := document.CreateTemplateCustom(fpdf.PointType{}, cardSize, func(template *fpdf.Tpl) {
		err = drawQRCard(&template.Fpdf, art, card)
	})
	if err != nil {
		return nil, fmt.Errorf("draw QR card: %w", err)
	}

	const backgroundName = "background"
	imageOptions := fpdf.ImageOptions{ImageType: "JPEG"}
	document.RegisterImageOptionsReader(backgroundName, imageOptions, bytes.NewReader(art.qrCardJPEG))
	for row := range rowCount {
		for column := range columnCount {
			corner := fpdf.PointType{X: gridLeft + float64(column)*columnWidth, Y: gridTop + float64(row)*rowHeight}
			document.ImageOptions(backgroundName, corner.X, corner.Y, cardWidth, cardHeight, false, imageOptions, 0, "")
			document.UseTemplateScaled(foreground, corner, cardSize)
		}
	}
	drawCutMarks(document)

	var encoded bytes.Buffer
	if err := document.Output(&encoded); err != nil {
		return nil, fmt.Errorf("encode QR card sheet: %w", err)
	}
	return encoded.Bytes(), nil
}

func drawCutMarks(document *fpdf.Fpdf) {
	document.SetLineWidth(cutMarkWidth)
	for _, x := range getCutPositions(gridLeft, cardWidth, columnCount) {
		for _, y := range []float64{gridTop - cutMarkOffset - cutMarkLength, sheetHeight - gridTop + cutMarkOffset} {
			document.Line(x, y, x, y+cutMarkLength)
		}
	}
	for _, y := range getCutPositions(gridTop, cardHeight, rowCount) {
		for _, x := range []float64{gridLeft - cutMarkOffset - cutMarkLength, sheetWidth - gridLeft + cutMarkOffset} {
			document.Line(x, y, x+cutMarkLength, y)
		}
	}
}

// getCutPositions returns both trimmed edges of each card along one axis.
func getCutPositions(gridStart, cardLength float64, cardCount int) []float64 {
	var positions []float64
	for index := range cardCount {
		start := gridStart + float64(index)*(cardLength+cardSpacing)
		positions = append(positions, start+cardBleed, start+cardLength-cardBleed)
	}
	return positions
}
