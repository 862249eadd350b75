package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"oskastund/server/internal/model"
)

// MemberViewLifetime is how long a member view URL stays valid.
const MemberViewLifetime = 15 * time.Minute

const (
	purposeSession    = "session"
	purposeMemberView = "member-view"
)

// Signer signs and verifies values with SESSION_SECRET.
type Signer struct {
	secret []byte
}

// MemberView identifies a member who previews a list.
type MemberView struct {
	ListID string
	UserID string
}

// NewSigner returns a Signer. Every server of a deployment needs the same secret.
func NewSigner(secret string) *Signer { return &Signer{secret: []byte(secret)} }

// SignSession returns the bearer token of a session row.
func (s *Signer) SignSession(sessionID string) (string, error) {
	return s.SignToken(purposeSession, sessionID, model.SessionLifetime)
}

// VerifySession returns the session id in token, or model.ErrUnauthorized.
func (s *Signer) VerifySession(token string) (string, error) {
	return s.VerifyToken(purposeSession, token)
}

// SignMemberView returns the token of a member view URL.
func (s *Signer) SignMemberView(view MemberView) (string, error) {
	return s.signClaims(purposeMemberView, jwt.RegisteredClaims{ID: view.ListID, Subject: view.UserID}, MemberViewLifetime)
}

// VerifyMemberView returns the content of token, or model.ErrUnauthorized.
// The caller must still check that the user is a member of the list.
func (s *Signer) VerifyMemberView(token string) (MemberView, error) {
	claims, err := s.verifyClaims(purposeMemberView, token)
	return MemberView{ListID: claims.ID, UserID: claims.Subject}, err
}

// SignToken returns a JWT that carries subject, readable by its holder, and is valid for one purpose.
func (s *Signer) SignToken(purpose, subject string, lifetime time.Duration) (string, error) {
	return s.signClaims(purpose, jwt.RegisteredClaims{Subject: subject}, lifetime)
}

// VerifyToken returns the subject of a token signed for purpose, or model.ErrUnauthorized.
func (s *Signer) VerifyToken(purpose, token string) (string, error) {
	claims, err := s.verifyClaims(purpose, token)
	return claims.Subject, err
}

// ComputeMAC returns the base64url HMAC-SHA-256 of values for one purpose.
func (s *Signer) ComputeMAC(purpose string, values ...string) string {
	mac := hmac.New(sha256.New, s.secret)
	// Quoting keeps ("ab", "c") and ("a", "bc") apart.
	fmt.Fprintf(mac, "%q%q", purpose, values)
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

func (s *Signer) signClaims(purpose string, claims jwt.RegisteredClaims, lifetime time.Duration) (string, error) {
	claims.Audience = jwt.ClaimStrings{purpose}
	claims.ExpiresAt = jwt.NewNumericDate(time.Now().Add(lifetime))
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", purpose, err)
	}
	return token, nil
}

func (s *Signer) verifyClaims(purpose, token string) (jwt.RegisteredClaims, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithAudience(purpose), jwt.WithExpirationRequired())
	if err != nil {
		return jwt.RegisteredClaims{}, model.ErrUnauthorized
	}
	return claims, nil
}
