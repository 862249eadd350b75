package guest

import (
	"errors"
	"net/http"
	"net/url"

	"oskastund/server/internal/model"
)

// requireGuest keeps a browser without the password at the gate, and a member's browser away from remaining quantities.
func (s *Server) requireGuest(next func(http.ResponseWriter, *http.Request, listRequest) error) handler {
	return func(w http.ResponseWriter, r *http.Request) error {
		request, err := s.readListRequest(w, r)
		switch {
		case err != nil:
			return err
		case request.isLocked:
			return s.writeGate(w, r, request, http.StatusUnauthorized, "")
		case request.isMember:
			writeRedirect(w, request.getPath())
			return nil
		}
		return next(w, r, request)
	}
}

// showReserveForm issues the guest token and a reservationId, which make the submission safe to repeat.
// The script reloads an open form with its reservationId, to learn what happened to the item.
func (s *Server) showReserveForm(w http.ResponseWriter, r *http.Request, request listRequest) error {
	input := parseReserveInput(r.URL.Query())
	input.GuestName, input.Message = readCookie(r, guestNameCookie), ""
	if r.URL.Query().Has("reservationId") {
		own, err := s.findOwnReservations(r, request)
		if err != nil {
			return err
		}
		if own.findConfirmation(input.ReservationID) != nil {
			redirectToConfirmation(w, request, input)
			return nil
		}
	}
	s.issueGuestToken(w, r, request.ID)
	return s.writeReserveForm(w, r, request, input, nil)
}

func (s *Server) reserveItem(w http.ResponseWriter, r *http.Request, request listRequest) error {
	if err := parseForm(r); err != nil {
		return err
	}
	input := parseReserveInput(r.Form)
	refusal := s.store.ReserveItem(r.Context(), model.Reservation{
		ID:             input.ReservationID,
		ListID:         request.ID,
		ItemID:         input.ItemID,
		GuestName:      input.GuestName,
		Quantity:       input.getQuantity(),
		Message:        &input.Message,
		GuestTokenHash: hashGuestToken(s.issueGuestToken(w, r, request.ID)),
	})
	if refusal == nil {
		s.setCookie(w, guestNameCookie, model.NormalizeLine(input.GuestName), maxCookieLifetime)
		redirectToConfirmation(w, request, input)
		return nil
	}
	if !isRefusal(refusal) {
		return refusal
	}
	// The write that caused the refusal may be newer than the version read for this request.
	access, err := s.store.FindListAccessBySlug(r.Context(), request.Slug)
	if err != nil {
		return err
	}
	request.ContentVersion = access.ContentVersion
	return s.writeReserveForm(w, r, request, input, refusal)
}

// isRefusal reports whether err is an outcome of ReserveItem that the guest can act on.
func isRefusal(err error) bool {
	return getFieldErrors(err) != nil ||
		errors.Is(err, model.ErrInsufficientQuantity) ||
		errors.Is(err, model.ErrReservationIDInUse) ||
		errors.Is(err, model.ErrItemNotFound) ||
		errors.Is(err, model.ErrListArchived)
}

func getFieldErrors(err error) model.FieldErrors {
	if modelError, isModelError := errors.AsType[*model.Error](err); isModelError {
		return modelError.Fields
	}
	return nil
}

func redirectToConfirmation(w http.ResponseWriter, request listRequest, input reserveInput) {
	writeRedirect(w, input.buildListURL(request.getPath(), url.Values{"reserved": {input.ReservationID}}))
}

// writeReserveForm shows input again with the reason for refusal, which is nil for a new form.
func (s *Server) writeReserveForm(w http.ResponseWriter, r *http.Request, request listRequest, input reserveInput, refusal error) error {
	list, err := s.getRenderedList(r, request)
	if err != nil {
		return err
	}
	formURL := input.filter.buildURL(request.getPath()+"/reserve", url.Values{"itemId": {input.ItemID}})
	themedPage := newThemedPage(request.language, list.list, formURL)
	card, isFound := list.findCard(input.ItemID)
	switch {
	case list.list.Status == model.ListArchived:
		return writeListNotice(w, r, themedPage, errListArchived, request.getPath())
	case !isFound:
		return writeListNotice(w, r, themedPage, errItemRemoved, request.getPath())
	}

	form, status := newReserveForm(request.getPath(), card, input), http.StatusOK
	switch {
	case getFieldErrors(refusal) != nil:
		status = http.StatusUnprocessableEntity
		form.reportFieldErrors(getFieldErrors(refusal))
	case errors.Is(refusal, model.ErrReservationIDInUse):
		status = http.StatusConflict
		form.ReservationID, form.Alert = model.NewID(), translate(request.language, "reserve.resend")
	case refusal != nil:
		status = http.StatusConflict
		form.reportConflict()
	}
	return writePage(w, r, status, "reserve", reservePage{page: themedPage, Form: form})
}

func writeListNotice(w http.ResponseWriter, r *http.Request, themedPage page, failure notice, listPath string) error {
	data := failure.buildPage(themedPage.Language, "")
	data.page = themedPage
	data.setAction("list.back", listPath)
	return writePage(w, r, failure.status, "notice", data)
}
