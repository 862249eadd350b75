package guest

import (
	"context"
	"errors"
	"html/template"
	"net/http"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
)

// noticePage is a page with one message and at most one action.
type noticePage struct {
	page
	// IsNotFound tells the script that the list is gone, as opposed to unavailable.
	IsNotFound  bool
	Icon        string
	Text        string
	ActionURL   template.URL
	ActionLabel string
	Hint        string
}

// notice describes a noticePage by message ids. As an error, it is the page that reports the failure.
type notice struct {
	status  int
	icon    string
	titleID string
	textID  string
}

func (n notice) Error() string { return "guest page notice " + n.textID }

var (
	errPageNotFound        = notice{http.StatusNotFound, "search", "error.pageNotFoundTitle", "error.pageNotFoundText"}
	errListNotFound        = notice{http.StatusNotFound, "search", "error.listNotFoundTitle", "error.listNotFoundText"}
	errItemRemoved         = notice{http.StatusNotFound, "gift", "reserve.removedTitle", "reserve.removed"}
	errReservationNotFound = notice{http.StatusNotFound, "search", "own.notFoundTitle", "own.notFoundText"}
	errMemberViewExpired   = notice{http.StatusNotFound, "clock", "member.expiredTitle", "member.expiredText"}
	errListArchived        = notice{http.StatusConflict, "lock", "list.archivedTitle", "list.archivedText"}
	errMalformedForm       = notice{http.StatusBadRequest, "alert", "error.formTitle", "error.formText"}
	errCrossOrigin         = notice{http.StatusForbidden, "alert", "error.formTitle", "error.formText"}
	errFormTooLarge        = notice{http.StatusRequestEntityTooLarge, "alert", "error.formTitle", "error.tooLargeText"}
	errRateLimited         = notice{http.StatusTooManyRequests, "clock", "error.rateLimitTitle", "error.rateLimitText"}
	errInternal            = notice{http.StatusInternalServerError, "alert", "error.serverTitle", "error.serverText"}
	errUnavailable         = notice{http.StatusServiceUnavailable, "alert", "error.serverTitle", "error.serverText"}
)

func (n notice) buildPage(language model.Locale, pageURL string) noticePage {
	return noticePage{
		page:       newSitePage(language, n.titleID, pageURL),
		IsNotFound: n.status == http.StatusNotFound,
		Icon:       n.icon,
		Text:       translate(language, n.textID),
	}
}

// setAction requires a URL that the server built: it is not sanitised.
func (p *noticePage) setAction(labelID, trustedURL string) {
	p.ActionLabel, p.ActionURL = translate(p.Language, labelID), template.URL(trustedURL)
}

func mapError(err error) notice {
	if known, isNotice := errors.AsType[notice](err); isNotice {
		return known
	}
	switch {
	case errors.Is(err, model.ErrListNotFound):
		return errListNotFound
	case errors.Is(err, model.ErrItemNotFound):
		return errItemRemoved
	case errors.Is(err, model.ErrReservationNotFound):
		return errReservationNotFound
	case errors.Is(err, model.ErrListArchived):
		return errListArchived
	case store.IsUnavailable(err):
		return errUnavailable
	}
	return errInternal
}

// writeError responds with the page that explains err. Internal errors are logged and never shown.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	if errors.Is(r.Context().Err(), context.Canceled) {
		return
	}
	failure := mapError(err)
	// Only a GET can be repeated by a link.
	pageURL := ""
	if r.Method == http.MethodGet {
		pageURL = "?" + r.URL.RawQuery
	}
	errorPage := failure.buildPage(s.chooseLanguage(w, r, getBrowserLanguage(r)), pageURL)
	errorPage.setAction("page.home", "/")
	if failure.status >= http.StatusInternalServerError {
		s.logger.Error("guest request failed", "error", err)
		errorPage.setAction("page.retry", pageURL)
	}
	if err := writePage(w, r, failure.status, "notice", errorPage); err != nil {
		s.logger.Error("rendering the error page failed", "error", err)
		http.Error(w, http.StatusText(failure.status), failure.status)
	}
}
