package api

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"

	"oskastund/server/internal/linkpreview"
	"oskastund/server/internal/media"
	"oskastund/server/internal/ratelimit"
)

const (
	defaultMaxBodyBytes = 64 << 10
	// multipartOverheadBytes allows for the boundaries and part headers around an uploaded file.
	multipartOverheadBytes = 16 << 10
	// defaultTimeout is below the app's 8-second timeout, so that the app receives the failure.
	defaultTimeout = 7 * time.Second
	// bulkTimeout applies to uploads and to operations on a whole account.
	bulkTimeout = 25 * time.Second
)

// routePolicy says how a route differs from the defaults: a session is required,
// writes are limited by writesByUser, and defaultMaxBodyBytes and defaultTimeout apply.
type routePolicy struct {
	isPublic bool
	// limiter is keyed by client IP on a public route, and otherwise by user.
	limiter      *ratelimit.Limiter
	maxBodyBytes int64
	timeout      time.Duration
}

func buildRoutePolicies(limits limiters) map[string]routePolicy {
	return map[string]routePolicy{
		"POST /auth/code":                {isPublic: true, limiter: limits.codeRequestsByIP},
		"POST /auth/verify":              {isPublic: true, limiter: limits.verificationsByIP},
		"GET /media/{imageKey}":          {isPublic: true},
		"DELETE /me":                     {timeout: bulkTimeout},
		"GET /me/export":                 {limiter: limits.costlyWorkByUser, timeout: bulkTimeout},
		"POST /lists":                    {limiter: limits.costlyWorkByUser},
		"PATCH /lists/{listId}":          {limiter: limits.costlyWorkByUser},
		"POST /lists/{listId}/duplicate": {limiter: limits.costlyWorkByUser},
		"GET /lists/{listId}/cards.pdf":  {limiter: limits.costlyWorkByUser},
		"POST /lists/{listId}/invites":   {limiter: limits.invitesByUser},
		"POST /links/preview":            {limiter: limits.linkFetchesByUser, timeout: linkpreview.Timeout + time.Second},
		"POST /media": {
			limiter:      limits.uploadsByUser,
			maxBodyBytes: media.MaxUploadBytes + multipartOverheadBytes,
			timeout:      bulkTimeout,
		},
	}
}

// findRoutePolicy returns the policy of the matched route with the defaults filled in.
func (s *Server) findRoutePolicy(r *http.Request) routePolicy {
	method := r.Method
	if method == http.MethodHead {
		method = http.MethodGet
	}
	policy := s.policies[method+" "+chi.RouteContext(r.Context()).RoutePattern()]
	policy.maxBodyBytes = cmp.Or(policy.maxBodyBytes, defaultMaxBodyBytes)
	policy.timeout = cmp.Or(policy.timeout, defaultTimeout)
	if method != http.MethodGet {
		policy.limiter = cmp.Or(policy.limiter, s.limiters.writesByUser)
	}
	return policy
}

// applyRoutePolicy authenticates and limits a request, and only then reads its body.
func (s *Server) applyRoutePolicy(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		policy := s.findRoutePolicy(r)
		w.Header().Set("Cache-Control", "no-store")
		ctx, cancel := context.WithTimeout(r.Context(), policy.timeout)
		defer cancel()
		r = r.WithContext(ctx)

		caller, err := s.admitRequest(r, policy)
		if err == nil {
			err = bufferBody(w, r, policy.maxBodyBytes)
		}
		if err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(ctx, sessionContextKey{}, caller)))
	})
}

func (s *Server) admitRequest(r *http.Request, policy routePolicy) (session, error) {
	if policy.isPublic {
		return session{}, checkRateLimit(policy.limiter, s.ClientIP.GetClientKey(r))
	}
	caller, err := s.authenticateRequest(r)
	if err != nil {
		return session{}, err
	}
	return caller, checkRateLimit(policy.limiter, caller.user.ID)
}
