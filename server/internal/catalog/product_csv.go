package catalog

import (
	"fmt"
	"io"

	"oskastund/server/internal/model"
)

// RejectedRow is a row of a product file that holds no valid product.
type RejectedRow struct {
	// Line is the 1-based line on which the row starts.
	Line   int
	Reason string
}

func (r RejectedRow) String() string { return fmt.Sprintf("line %d: %s", r.Line, r.Reason) }

// ReadProductCSV returns the valid products of a CSV file as a spreadsheet saves it, each barcode
// once, and the rows that it rejected. The error is set when the file as a whole is unusable.
func ReadProductCSV(file io.Reader) ([]model.Product, []RejectedRow, error) {
	text, err := readText(file)
	if err != nil {
		return nil, nil, err
	}
	header, err := findHeader(text)
	if err != nil {
		return nil, nil, err
	}

	type productRow struct {
		product model.Product
		line    int
	}
	var products []model.Product
	var rejectedRows []RejectedRow
	rowsByBarcode := map[string]productRow{}
	for row := range readRows(text, header.delimiter) {
		if row.line <= header.line || row.isEmpty() || header.isRepeatedBy(row) {
			continue
		}
		product, err := parseProduct(row, header)
		firstRow, isDuplicate := rowsByBarcode[product.Barcode]
		switch {
		case err != nil:
			rejectedRows = append(rejectedRows, RejectedRow{row.line, err.Error()})
		case !isDuplicate:
			rowsByBarcode[product.Barcode] = productRow{product, row.line}
			products = append(products, product)
		case firstRow.product != product:
			reason := fmt.Sprintf("barcode %q is also on line %d with another name or brand", row.getCell(header.barcodeIndex), firstRow.line)
			rejectedRows = append(rejectedRows, RejectedRow{row.line, reason})
		}
	}
	return products, rejectedRows, nil
}
