package guest

import (
	"errors"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"

	"oskastund/server/internal/model"
)

var (
	errInviteNotFound = notice{http.StatusNotFound, "search", "invite.unknownTitle", "invite.unknownText"}

	inviteNotices = map[model.InviteStatus]notice{
		model.InvitePending:  {http.StatusOK, "mail", "invite.pendingTitle", "invite.pendingText"},
		model.InviteAccepted: {http.StatusOK, "check", "invite.acceptedTitle", "invite.acceptedText"},
		model.InviteExpired:  {http.StatusGone, "clock", "invite.expiredTitle", "invite.expiredText"},
		model.InviteRevoked:  {http.StatusGone, "close", "invite.revokedTitle", "invite.revokedText"},
	}
)

func (s *Server) showHome(w http.ResponseWriter, r *http.Request) error {
	language := s.chooseLanguage(w, r, getBrowserLanguage(r))
	data := newSitePage(language, "home.title", "/")
	data.Subtitle = translate(language, "home.text")
	return writePage(w, r, http.StatusOK, "home", data)
}

func (s *Server) showPrivacy(w http.ResponseWriter, r *http.Request) error {
	language := s.chooseLanguage(w, r, getBrowserLanguage(r))
	return writePage(w, r, http.StatusOK, "privacy", newSitePage(language, "page.privacy", "/privacy"))
}

// showInvite changes nothing, because mail scanners request the link before its recipient does.
func (s *Server) showInvite(w http.ResponseWriter, r *http.Request) error {
	invite, err := s.store.FindInviteByToken(r.Context(), chi.URLParam(r, "token"))
	if errors.Is(err, model.ErrInviteNotFound) {
		return errInviteNotFound
	}
	if err != nil {
		return err
	}
	inviteNotice := inviteNotices[invite.Status]
	data := inviteNotice.buildPage(s.chooseLanguage(w, r, invite.Locale), "?")
	if invite.Status == model.InvitePending {
		// The invite mail has told its recipient the title already.
		data.Style, data.Eyebrow, data.Title = themeStyles[invite.Theme], data.Title, invite.ListTitle
		data.Hint = translate(data.Language, "invite.help")
	}
	if inviteNotice.status == http.StatusOK {
		data.setAction("invite.open", "oskastund://invites/"+url.PathEscape(invite.Token))
	}
	return writePage(w, r, inviteNotice.status, "notice", data)
}
