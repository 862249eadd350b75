package model

// IdeaOverride holds what the shop's page at URL showed. Its non-nil fields replace the bundled
// price and illustration of the gift idea that links to that page.
type IdeaOverride struct {
	URL      string  `db:"url"`
	PriceISK *int    `db:"price_isk"`
	ImageKey *string `db:"image_key"`
}
