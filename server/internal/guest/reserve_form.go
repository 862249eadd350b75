package guest

import (
	"cmp"
	"net/url"
	"strconv"
	"strings"

	"oskastund/server/internal/model"
)

// reserveInput is a reserve form's values as the guest sent them.
type reserveInput struct {
	ItemID        string
	ReservationID string
	GuestName     string
	Quantity      string
	Message       string
	filter        listFilter
}

// parseReserveInput supplies a new reservationId and a quantity of 1 when values lacks them.
func parseReserveInput(values url.Values) reserveInput {
	input := reserveInput{
		ItemID:        model.NormalizeID(values.Get("itemId")),
		ReservationID: model.NormalizeID(values.Get("reservationId")),
		GuestName:     values.Get("guestName"),
		Quantity:      cmp.Or(strings.TrimSpace(values.Get("quantity")), "1"),
		Message:       values.Get("message"),
		filter:        parseFilter(values),
	}
	if !model.IsID(input.ReservationID) {
		input.ReservationID = model.NewID()
	}
	return input
}

// getQuantity returns 0, which validation rejects, for text that is not an integer.
func (input reserveInput) getQuantity() int {
	quantity, err := strconv.Atoi(input.Quantity)
	if err != nil {
		return 0
	}
	return quantity
}

// buildListURL returns the address of the list with the guest's filter, scrolled to the item.
func (input reserveInput) buildListURL(listPath string, query url.Values) string {
	return input.filter.buildURL(listPath, query) + "#item-" + url.PathEscape(input.ItemID)
}

type reservePage struct {
	page
	Form reserveForm
}

// reserveForm is the Reserve Dialog. Without JavaScript it is a page of its own.
type reserveForm struct {
	reserveInput
	Item          cardView
	Action        string
	ListURL       string
	Alert         string
	NameError     fieldError
	QuantityError fieldError
	MessageError  fieldError
}

func newReserveForm(listPath string, card cardView, input reserveInput) reserveForm {
	form := reserveForm{
		reserveInput:  input,
		Item:          card,
		Action:        input.filter.buildURL(listPath+"/reserve", url.Values{}),
		ListURL:       input.buildListURL(listPath, url.Values{}),
		NameError:     fieldError{ID: "name-error"},
		QuantityError: fieldError{ID: "quantity-error"},
		MessageError:  fieldError{ID: "message-error"},
	}
	if card.Remaining == 0 || input.getQuantity() > card.Remaining {
		form.reportConflict()
	}
	return form
}

// reportConflict explains why the requested quantity is not available.
func (f *reserveForm) reportConflict() {
	// No other guest is the cause when the list never asked for this many.
	if f.IsUnavailable() || f.getQuantity() <= f.Item.quantity {
		f.Alert = translate(f.Item.language, "reserve.conflict")
	}
	if !f.IsUnavailable() && f.getQuantity() > f.Item.Remaining {
		f.reportFieldErrors(model.FieldErrors{"quantity": model.FieldOutOfRange})
	}
}

func (f *reserveForm) reportFieldErrors(problems model.FieldErrors) {
	language := f.Item.language
	if problems["guestName"] == model.FieldRequired {
		f.NameError.Text = translate(language, "reserve.nameRequired")
	}
	if problems["guestName"] == model.FieldTooLong {
		f.NameError.Text = translateCount(language, "reserve.tooLong", model.MaxGuestNameLength)
	}
	if problems["quantity"] != "" {
		f.QuantityError.Text = translateQuantity(language, "reserve.quantityInvalid", f.MaxQuantity())
		if f.MaxQuantity() == 1 {
			f.QuantityError.Text = translate(language, "reserve.lastUnit")
		}
	}
	if problems["message"] != "" {
		f.MessageError.Text = translateCount(language, "reserve.tooLong", model.MaxMessageLength)
	}
}

func (f reserveForm) IsUnavailable() bool { return f.Item.Remaining == 0 }

func (f reserveForm) MaxQuantity() int { return max(1, f.Item.Remaining) }

// HasQuantityField does not depend on the remaining quantity, so another guest's reservation removes no field.
func (f reserveForm) HasQuantityField() bool {
	return f.Item.quantity > 1 || f.QuantityError.Text != ""
}

func (f reserveForm) Summary() string {
	return joinSummary(f.Item.Shop, f.Item.Price(), strings.ReplaceAll(f.Item.RemainingText(), " ", "\u00a0"))
}
