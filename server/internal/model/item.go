package model

import (
	"slices"
	"time"
)

// ItemSource says how an item was added.
type ItemSource string

// The item sources.
const (
	SourceLink   ItemSource = "link"
	SourceShare  ItemSource = "share"
	SourceScan   ItemSource = "scan"
	SourcePhoto  ItemSource = "photo"
	SourceIdea   ItemSource = "idea"
	SourceManual ItemSource = "manual"
)

// IsValid reports whether s is a known source.
func (s ItemSource) IsValid() bool {
	return slices.Contains([]ItemSource{SourceLink, SourceShare, SourceScan, SourcePhoto, SourceIdea, SourceManual}, s)
}

// Item is a gift on a list. Its ID is unique within the list.
type Item struct {
	ID               string  `db:"id"`
	ListID           string  `db:"list_id"`
	Name             string  `db:"name"`
	URL              *string `db:"url"`
	Shop             *string `db:"shop"`
	PriceISK         *int    `db:"price_isk"`
	IsPriceEstimated bool    `db:"is_price_estimated"`
	ImageKey         *string `db:"image_key"`
	Barcode          *string `db:"barcode"`
	Quantity         int     `db:"quantity"`
	Favourite        bool    `db:"favourite"`
	Note             *string `db:"note"`
	// SortIndex orders the items of a list. The values are not consecutive.
	SortIndex int        `db:"sort_index"`
	Source    ItemSource `db:"source"`
	IdeaID    *string    `db:"idea_id"`
	CreatedAt time.Time  `db:"created_at"`
	DeletedAt *time.Time `db:"deleted_at"`
}

const maxIdeaIDLength = 64

// Normalize cleans the editable fields in place and returns their validation error, if any.
func (i *Item) Normalize() error {
	problems := FieldErrors{}
	i.Name = NormalizeLine(i.Name)
	i.URL = problems.parseOptional("url", i.URL, parseWebURL)
	i.Shop = problems.normalizeOptionalText("shop", i.Shop, NormalizeLine, MaxShopLength)
	i.Barcode = problems.parseOptional("barcode", i.Barcode, ParseBarcode)
	i.Note = problems.normalizeOptionalText("note", i.Note, NormalizeText, MaxNoteLength)
	i.IdeaID = problems.normalizeOptionalText("ideaId", i.IdeaID, NormalizeLine, maxIdeaIDLength)
	i.IsPriceEstimated = i.IsPriceEstimated && i.PriceISK != nil

	problems.CheckValid("id", IsID(i.ID))
	problems.CheckLength("name", i.Name, 1, MaxItemNameLength)
	problems.CheckRange("quantity", i.Quantity, 1, MaxQuantity)
	problems.CheckValid("source", i.Source.IsValid())
	if i.URL != nil {
		problems.CheckLength("url", *i.URL, 0, MaxURLLength)
	}
	if i.PriceISK != nil {
		problems.CheckRange("priceIsk", *i.PriceISK, 0, MaxPriceISK)
	}
	return problems.Err()
}

// SetPrice changes the price. A price that differs from the estimate is no longer estimated.
func (i *Item) SetPrice(priceISK *int) {
	isUnchanged := priceISK != nil && i.PriceISK != nil && *priceISK == *i.PriceISK
	i.IsPriceEstimated = i.IsPriceEstimated && isUnchanged
	i.PriceISK = priceISK
}
