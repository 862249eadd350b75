package guest

import (
	"net/http"
	"regexp"
	"strings"

	"github.com/go-chi/chi/v5"

	"oskastund/server/internal/model"
)

var slugPattern = regexp.MustCompile(`^[a-z0-9]{10}$`)

// listRequest is a request to one of the /l/{slug} routes.
type listRequest struct {
	model.ListAccess
	language model.Locale
	// isLocked means that the list has a password which this browser has not entered.
	isLocked bool
	// isMember means that this browser has opened the member view, and must see no reservation state.
	isMember bool
}

func (request listRequest) getPath() string { return getListPath(request.Slug) }

func (s *Server) readListRequest(w http.ResponseWriter, r *http.Request) (listRequest, error) {
	access, err := s.findListAccess(r)
	if err != nil {
		return listRequest{}, err
	}
	return listRequest{
		ListAccess: access,
		language:   s.chooseLanguage(w, r, access.GuestLocale),
		isLocked:   !s.passwords.isUnlocked(access, readCookie(r, unlockCookiePrefix+access.ID)),
		isMember:   readCookie(r, memberCookiePrefix+access.ID) != "",
	}, nil
}

// findListAccess accepts a slug that was typed in capitals or copied with the sentence's punctuation.
func (s *Server) findListAccess(r *http.Request) (model.ListAccess, error) {
	slug := strings.ToLower(strings.TrimRight(chi.URLParam(r, "slug"), ".,;:!) "))
	if !slugPattern.MatchString(slug) {
		return model.ListAccess{}, model.ErrListNotFound
	}
	return s.store.FindListAccessBySlug(r.Context(), slug)
}

func (s *Server) getRenderedList(r *http.Request, request listRequest) (*renderedList, error) {
	key := listKey{listID: request.ID, language: request.language, isMemberView: request.isMember}
	return s.lists.getList(r.Context(), key, request.ContentVersion)
}
