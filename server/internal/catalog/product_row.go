package catalog

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"oskastund/server/internal/model"
)

var (
	scientificNotationPattern = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+?\d+$`)
	zeroDecimalsPattern       = regexp.MustCompile(`[.,]00?$`)
	groupedDigitsPattern      = regexp.MustCompile(`^\d{1,3}([.,'’]\d{3})+$`)
	nonDigitPattern           = regexp.MustCompile(`\D`)
	spreadsheetErrorPattern   = regexp.MustCompile(`^#(N/A|[A-Z/0]+[!?])$`)
)

func parseProduct(row csvRow, header productHeader) (model.Product, error) {
	if row.err != nil {
		return model.Product{}, row.err
	}
	if len(row.cells) > len(header.cells) {
		return model.Product{}, fmt.Errorf("the row has %d cells and the header has %d: put quotation marks around a value that contains %q",
			len(row.cells), len(header.cells), header.delimiter)
	}
	barcode, err := parseBarcodeCell(row.getCell(header.barcodeIndex))
	if err != nil {
		return model.Product{}, err
	}
	product := model.Product{Barcode: barcode, Name: row.getCell(header.nameIndex), Brand: row.getCell(header.brandIndex)}
	if product.Name == "" {
		return model.Product{}, errors.New("name is empty")
	}
	if err := checkTextCell("name", product.Name, model.MaxItemNameLength); err != nil {
		return model.Product{}, err
	}
	return product, checkTextCell("brand", product.Brand, model.MaxBrandLength)
}

// parseBarcodeCell returns the GTIN-14 of a cell that a spreadsheet may have marked as text or
// formatted as a number. The padding restores the leading zeros that a number has lost.
func parseBarcodeCell(cell string) (string, error) {
	// '0123 and ="0123" are the two markers of a text cell.
	value := strings.Trim(strings.TrimPrefix(cell, "="), `'"`)
	if value == "" {
		return "", errors.New("barcode is empty")
	}
	if scientificNotationPattern.MatchString(value) {
		return "", fmt.Errorf("barcode %q is in scientific notation, which drops digits: format the column as text or as a number without decimals, and save again", cell)
	}
	value = zeroDecimalsPattern.ReplaceAllString(value, "")
	if groupedDigitsPattern.MatchString(value) {
		value = nonDigitPattern.ReplaceAllString(value, "")
	}
	digits, isValid := model.ParseBarcode(value)
	switch {
	case isValid:
		return model.PadToGTIN14(digits), nil
	case nonDigitPattern.MatchString(digits):
		return "", fmt.Errorf("barcode %.40q has characters other than digits", cell)
	case len(digits) < 8 || len(digits) > 14:
		return "", fmt.Errorf("barcode %.40q has %d digits, expected 8 to 14", cell, len(digits))
	default:
		return "", fmt.Errorf("barcode %q has an incorrect check digit", cell)
	}
}

func checkTextCell(column, value string, maxLength int) error {
	if spreadsheetErrorPattern.MatchString(value) {
		return fmt.Errorf("%s is the spreadsheet error %s", column, value)
	}
	if length := utf8.RuneCountInString(value); length > maxLength {
		return fmt.Errorf("%s has %d characters, expected at most %d", column, length, maxLength)
	}
	return nil
}
