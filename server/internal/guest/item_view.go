package guest

import (
	"net/url"
	"slices"
	"strings"

	"oskastund/server/internal/locale"
	"oskastund/server/internal/model"
)

// itemView is what guests see of an item. It is comparable, so an unchanged card need not be rendered again.
type itemView struct {
	ID          string
	Name        string
	URL         string
	Shop        string
	Note        string
	ImageURL    string
	IsFavourite bool

	language         model.Locale
	quantity         int
	hasPrice         bool
	priceISK         int
	isPriceEstimated bool
}

func newItemView(language model.Locale, item model.Item) itemView {
	view := itemView{
		ID:               item.ID,
		Name:             item.Name,
		URL:              getValueOrZero(item.URL),
		Shop:             getValueOrZero(item.Shop),
		Note:             getValueOrZero(item.Note),
		IsFavourite:      item.Favourite,
		language:         language,
		quantity:         item.Quantity,
		hasPrice:         item.PriceISK != nil,
		priceISK:         getValueOrZero(item.PriceISK),
		isPriceEstimated: item.IsPriceEstimated,
	}
	if item.ImageKey != nil {
		view.ImageURL = "/media/" + url.PathEscape(*item.ImageKey) + "?variant=thumbnail"
	}
	if view.Shop == "" {
		if address, err := url.Parse(view.URL); err == nil {
			view.Shop = strings.TrimPrefix(address.Hostname(), "www.")
		}
	}
	return view
}

// Price returns "" for an item without one.
func (v itemView) Price() string {
	if !v.hasPrice {
		return ""
	}
	price := locale.FormatPrice(v.priceISK)
	if v.isPriceEstimated {
		return messages.Translate(v.language, "card.aboutPrice", locale.Data{"Price": price})
	}
	return price
}

// PriceBand returns "" for an item without a price, which no price filter matches.
func (v itemView) PriceBand() string {
	if !v.hasPrice {
		return ""
	}
	return findPriceBand(v.priceISK)
}

// joinSummary returns a line such as "Epal · 8.900 kr. · 2 left", without the empty parts.
func joinSummary(parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), " · ")
}

// cardView is an item's card as a guest without reservations sees it.
type cardView struct {
	itemView
	Remaining   int
	IsReadOnly  bool
	IsPreview   bool
	IsAboveFold bool
}

// RemainingText returns "4 left". The member view shows the wanted quantity instead.
func (v cardView) RemainingText() string {
	switch {
	case v.IsPreview:
		return translateQuantity(v.language, "card.quantity", v.quantity)
	case v.Remaining == 0:
		return ""
	}
	return translateCount(v.language, "card.remaining", v.Remaining)
}

func renderCard(view cardView, ownReservations []reservationView) ([]byte, error) {
	return renderTemplate(view.language, "card", struct {
		cardView
		OwnReservations []reservationView
	}{view, ownReservations})
}

func getValueOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
