package httpserver

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

// logRequests logs the route pattern and never the path, query or client address, which hold
// tokens, slugs and personal data. Successful reads are logged at debug level.
func logRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r)

			level := slog.LevelInfo
			if isRead := r.Method == http.MethodGet || r.Method == http.MethodHead; isRead && recorder.Status() < http.StatusBadRequest {
				level = slog.LevelDebug
			}
			if !logger.Enabled(r.Context(), level) {
				return
			}
			logger.LogAttrs(r.Context(), level, "request",
				slog.String("method", r.Method),
				slog.String("route", chi.RouteContext(r.Context()).RoutePattern()),
				slog.Int("status", recorder.Status()),
				slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
			)
		})
	}
}
