package guest

import (
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5"

	"oskastund/server/internal/model"
)

func (s *Server) showList(w http.ResponseWriter, r *http.Request) error {
	request, err := s.readListRequest(w, r)
	if err != nil {
		return err
	}
	if request.isLocked {
		// Messaging apps show a link card only for a 200.
		return s.writeGate(w, r, request, http.StatusOK, "")
	}
	list, err := s.getRenderedList(r, request)
	if err != nil {
		return err
	}
	if request.isMember {
		return writeList(w, r, list, personalization{})
	}
	// Reading the guest's reservations after the list keeps them at least as new as the page's version.
	own, err := s.findOwnReservations(r, request)
	if err != nil {
		return err
	}
	query := r.URL.Query()
	return writeList(w, r, list, personalization{
		Own:          own,
		Confirmation: own.findConfirmation(query.Get("reserved")),
		Filter:       parseFilter(query),
		IsCancelled:  query.Has("cancelled"),
		IsPartial:    list.updatableRevision != "" && query.Get("since") == list.updatableRevision,
	})
}

// findOwnReservations returns nil when the browser holds no reservation on the list.
func (s *Server) findOwnReservations(r *http.Request, request listRequest) (*ownReservations, error) {
	guestToken := readGuestToken(r, request.ID)
	if guestToken == "" {
		return nil, nil
	}
	reservations, err := s.store.FindGuestReservations(r.Context(), hashGuestToken(guestToken))
	reservations = slices.DeleteFunc(reservations, func(reservation model.GuestReservation) bool { return reservation.ListID != request.ID })
	return s.newOwnReservations(request.language, guestToken, reservations), err
}

func writeList(w http.ResponseWriter, r *http.Request, list *renderedList, personal personalization) error {
	if personal == (personalization{}) && acceptsGzip(r) {
		gzipPage, err := list.getGzipPage()
		if err != nil {
			return err
		}
		writeHTML(w, r, http.StatusOK, gzipPage, true)
		return nil
	}
	data, err := list.buildPage(personal)
	if err != nil {
		return err
	}
	return writePage(w, r, http.StatusOK, "list", data)
}

func (s *Server) redirectToList(w http.ResponseWriter, r *http.Request) error {
	access, err := s.findListAccess(r)
	if err != nil {
		return err
	}
	writeRedirect(w, getListPath(access.Slug))
	return nil
}

// showMemberView needs no password, and marks the browser as a member's for the public link too.
func (s *Server) showMemberView(w http.ResponseWriter, r *http.Request) error {
	view, err := s.signer.VerifyMemberView(chi.URLParam(r, "token"))
	if err != nil {
		return errMemberViewExpired
	}
	memberList, err := s.store.FindMemberList(r.Context(), view.ListID, view.UserID)
	if errors.Is(err, model.ErrListNotFound) {
		return errMemberViewExpired
	}
	if err != nil {
		return err
	}
	key := listKey{listID: memberList.ID, language: s.chooseLanguage(w, r, memberList.GuestLocale), isMemberView: true}
	list, err := s.lists.getList(r.Context(), key, memberList.ContentVersion)
	if err != nil {
		return err
	}
	s.setCookie(w, memberCookiePrefix+memberList.ID, "1", maxCookieLifetime)
	return writeList(w, r, list, personalization{})
}

func (s *Server) leaveMemberView(w http.ResponseWriter, r *http.Request) error {
	access, err := s.findListAccess(r)
	if err != nil {
		return err
	}
	s.setCookie(w, memberCookiePrefix+access.ID, "", -time.Second)
	writeRedirect(w, getListPath(access.Slug))
	return nil
}
