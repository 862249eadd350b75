package model

// LinkPreview is what a shop's page says about its product. A field is nil
// when the page does not state it.
type LinkPreview struct {
	URL      string  `db:"url"`
	Name     *string `db:"name"`
	Shop     *string `db:"shop"`
	PriceISK *int    `db:"price_isk"`
	ImageKey *string `db:"image_key"`
}
