package model

// MaxBrandLength is the limit on Product.Brand, in Unicode code points.
const MaxBrandLength = 80

// Product is the result of a barcode lookup.
type Product struct {
	// Barcode is the GTIN-14.
	Barcode string `db:"barcode"`
	Name    string `db:"name"`
	// Brand is empty when it is unknown.
	Brand string `db:"brand"`
}
