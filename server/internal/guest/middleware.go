package guest

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"time"

	"oskastund/server/internal/ratelimit"
)

const (
	requestTimeout = 10 * time.Second
	maxFormBytes   = 64 << 10
)

// handler writes a response, or returns an error before it has written anything.
type handler func(w http.ResponseWriter, r *http.Request) error

// handle bounds the request's duration and body, and turns an error or a panic into an error page.
func (s *Server) handle(next handler) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if cause := recover(); cause != nil {
				s.writeError(w, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
		}()
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		r = r.WithContext(ctx)
		r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
		if err := next(w, r); err != nil {
			s.writeError(w, r, err)
		}
	}
}

// parseForm fills r.Form and r.PostForm from a URL-encoded or multipart body.
func parseForm(r *http.Request) error {
	// ParseMultipartForm hides the error of a URL-encoded body, so that one is parsed first.
	err := r.ParseForm()
	if err == nil {
		err = r.ParseMultipartForm(maxFormBytes)
	}
	if err == nil || errors.Is(err, http.ErrNotMultipart) {
		return nil
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errFormTooLarge
	}
	return errMalformedForm
}

func (s *Server) buildCrossOriginProtection() *http.CrossOriginProtection {
	protection := http.NewCrossOriginProtection()
	protection.SetDenyHandler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) { s.writeError(w, r, errCrossOrigin) }))
	// A proxy may rewrite the Host header, against which older browsers' Origin is checked.
	if err := protection.AddTrustedOrigin(s.publicURL); err != nil {
		s.logger.Warn("PUBLIC_URL is not an origin", "error", err)
	}
	return protection
}

func (s *Server) limitRate(limiter *ratelimit.Limiter) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if isAllowed, retryAfter := limiter.Allow(s.clientIP.GetClientKey(r)); !isAllowed {
				ratelimit.SetRetryAfter(w, retryAfter)
				s.writeError(w, r, errRateLimited)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}
