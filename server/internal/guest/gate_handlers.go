package guest

import (
	"math"
	"net/http"
	"time"

	"oskastund/server/internal/model"
	"oskastund/server/internal/ratelimit"
)

type gatePage struct {
	page
	Action        string
	PasswordError fieldError
}

// writeGate shows the password form, with the message errorID unless that is empty.
func (s *Server) writeGate(w http.ResponseWriter, r *http.Request, request listRequest, status int, errorID string) error {
	data := gatePage{page: newSitePage(request.language, "gate.title", request.getPath()), Action: request.getPath() + "/unlock"}
	data.LinkCard = buildLinkCardTags(request.language, buildLockedLinkCard(request.language), s.publicURL+request.getPath())
	if errorID != "" {
		data.PasswordError = fieldError{ID: "password-error", Text: translate(request.language, errorID)}
	}
	return writePage(w, r, status, "gate", data)
}

func (s *Server) unlockList(w http.ResponseWriter, r *http.Request) error {
	request, err := s.readListRequest(w, r)
	if err != nil {
		return err
	}
	if request.PasswordHash == nil {
		writeRedirect(w, request.getPath())
		return nil
	}
	if err := parseForm(r); err != nil {
		return err
	}
	password := model.NormalizePassword(r.PostForm.Get("password"))
	if password == "" {
		return s.writeGate(w, r, request, http.StatusUnauthorized, "gate.required")
	}

	result, err := s.passwords.attemptPassword(r.Context(), s.clientIP.GetClientKey(r), *request.PasswordHash, password)
	switch {
	case err != nil:
		return err
	case result.RetryAfter > 0:
		return writeLockout(w, r, request, result.RetryAfter)
	case !result.IsCorrect:
		return s.writeGate(w, r, request, http.StatusUnauthorized, "gate.wrong")
	}
	unlockToken, err := s.passwords.signUnlockToken(request.ListAccess)
	if err != nil {
		return err
	}
	s.setCookie(w, unlockCookiePrefix+request.ID, unlockToken, unlockLifetime)
	writeRedirect(w, request.getPath())
	return nil
}

func writeLockout(w http.ResponseWriter, r *http.Request, request listRequest, retryAfter time.Duration) error {
	data := noticePage{
		page: newSitePage(request.language, "gate.lockoutTitle", request.getPath()),
		Icon: "clock",
		Text: translateCount(request.language, "gate.lockoutText", int(math.Ceil(retryAfter.Minutes()))),
	}
	data.setAction("page.retry", request.getPath())
	ratelimit.SetRetryAfter(w, retryAfter)
	return writePage(w, r, http.StatusTooManyRequests, "notice", data)
}
