package api

import (
	"context"
	"net/http"
	"strings"

	"oskastund/server/internal/model"
)

type session struct {
	id   string
	user model.User
}

type sessionContextKey struct{}

func (s *Server) authenticateRequest(r *http.Request) (session, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return session{}, model.ErrUnauthorized
	}
	sessionID, err := s.Signer.VerifySession(token)
	if err != nil {
		return session{}, err
	}
	user, err := s.Store.FindSessionUser(r.Context(), sessionID)
	return session{id: sessionID, user: user}, err
}

// getSession returns the session that applyRoutePolicy authenticated.
func getSession(ctx context.Context) session { return ctx.Value(sessionContextKey{}).(session) }

func getUserID(ctx context.Context) string { return getSession(ctx).user.ID }
