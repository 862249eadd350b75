package catalog

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
)

const (
	delimiters    = ",;\t|"
	maxHeaderLine = 50
)

// The accepted column titles in the form that normalizeTitle returns, in order of preference.
var (
	barcodeTitles = []string{
		"barcode", "strikamerki", "gtin", "ean", "upc", "isbn",
		"barcodenumber", "eancode", "strikanúmer", "strikanumer", "strikamerkisnúmer", "eannúmer",
	}
	nameTitles = []string{
		"name", "productname", "itemname", "heiti", "vöruheiti", "voruheiti", "heitivöru", "nafn", "vörunafn",
		"title", "titill", "product", "vara", "description", "lýsing", "lysing", "vörulýsing",
	}
	brandTitles = []string{
		"brand", "brandname", "vörumerki", "vorumerki", "merki", "manufacturer", "framleiðandi", "framleidandi",
	}
)

// productHeader describes the header row of a product file. An absent column has index -1.
type productHeader struct {
	csvRow
	delimiter    rune
	barcodeIndex int
	nameIndex    int
	brandIndex   int
}

// findHeader returns the first row that has a barcode column and a name column, which also
// determines the delimiter. The rows above it are titles and notes.
func findHeader(text string) (productHeader, error) {
	for _, delimiter := range delimiters {
		for row := range readRows(text, delimiter) {
			if row.line > maxHeaderLine {
				break
			}
			header := productHeader{
				csvRow:       row,
				delimiter:    delimiter,
				barcodeIndex: findColumnIndex(row, barcodeTitles),
				nameIndex:    findColumnIndex(row, nameTitles),
				brandIndex:   findColumnIndex(row, brandTitles),
			}
			if header.barcodeIndex >= 0 && header.nameIndex >= 0 {
				return header, header.checkUniqueTitles()
			}
		}
	}
	return productHeader{}, fmt.Errorf(
		`no header row in the first %d lines: expected the columns "barcode" and "name" (or "strikamerki" and "heiti"), and optionally "brand"`,
		maxHeaderLine)
}

func (h productHeader) checkUniqueTitles() error {
	for _, index := range []int{h.barcodeIndex, h.nameIndex, h.brandIndex} {
		if index >= 0 && slices.Contains(h.cells[index+1:], h.cells[index]) {
			return fmt.Errorf("line %d has more than one column %q: rename or delete the others", h.line, h.cells[index])
		}
	}
	return nil
}

// isRepeatedBy reports whether row is a copy of the header, as in concatenated exports.
func (h productHeader) isRepeatedBy(row csvRow) bool { return slices.Equal(h.cells, row.cells) }

func findColumnIndex(row csvRow, titles []string) int {
	for _, title := range titles {
		if index := slices.IndexFunc(row.cells, func(cell string) bool { return normalizeTitle(cell) == title }); index >= 0 {
			return index
		}
	}
	return -1
}

// normalizeTitle keeps the lower-case letters before any parenthesis: "EAN-13 (required)" is "ean".
func normalizeTitle(cell string) string {
	title, _, _ := strings.Cut(cell, "(")
	return strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) {
			return -1
		}
		return unicode.ToLower(character)
	}, title)
}
