package guest

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"net/url"
	"time"
)

const (
	// maxCookieLifetime is the longest that browsers accept.
	maxCookieLifetime = 400 * 24 * time.Hour

	languageCookie  = "lang"
	guestNameCookie = "name"
	// These names end with the list id, so that they outlive a change of slug.
	guestTokenCookiePrefix = "guest_"
	unlockCookiePrefix     = "unlock_"
	memberCookiePrefix     = "member_"
)

// setCookie deletes the cookie when lifetime is negative.
func (s *Server) setCookie(w http.ResponseWriter, name, value string, lifetime time.Duration) {
	http.SetCookie(w, &http.Cookie{
		Name:     name,
		Value:    url.QueryEscape(value),
		Path:     "/",
		MaxAge:   int(lifetime.Seconds()),
		Secure:   s.isHTTPS,
		HttpOnly: true,
		SameSite: http.SameSiteLaxMode,
	})
}

// readCookie returns "" when the cookie is absent or malformed.
func readCookie(r *http.Request, name string) string {
	cookie, err := r.Cookie(name)
	if err != nil {
		return ""
	}
	value, _ := url.QueryUnescape(cookie.Value)
	return value
}

func readGuestToken(r *http.Request, listID string) string {
	return readCookie(r, guestTokenCookiePrefix+listID)
}

// issueGuestToken renews the browser's token for listID, and creates one when it has none.
func (s *Server) issueGuestToken(w http.ResponseWriter, r *http.Request, listID string) string {
	guestToken := readGuestToken(r, listID)
	if guestToken == "" {
		guestToken = rand.Text()
	}
	s.setCookie(w, guestTokenCookiePrefix+listID, guestToken, maxCookieLifetime)
	return guestToken
}

func hashGuestToken(guestToken string) string {
	hash := sha256.Sum256([]byte(guestToken))
	return hex.EncodeToString(hash[:])
}
