// Package httpserver joins the member API and the guest pages into one HTTP server.
package httpserver

import (
	"context"
	"log/slog"
	"net/http"
	"net/url"
	"time"
	"unicode/utf8"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"oskastund/server/internal/api"
	"oskastund/server/internal/config"
	"oskastund/server/internal/guest"
	"oskastund/server/internal/store"
)

const healthCheckTimeout = 2 * time.Second

// RouterOptions holds what the router dispatches to.
type RouterOptions struct {
	API      *api.Server
	Guest    *guest.Server
	Store    *store.Store
	AppLinks config.AppLinks
	Logger   *slog.Logger
}

// NewRouter returns the handler of every route.
func NewRouter(options RouterOptions) http.Handler {
	serveNotFound := func(w http.ResponseWriter, r *http.Request) {
		if api.IsAPIRequest(r) {
			options.API.ServeNotFound(w, r)
		} else {
			options.Guest.ServeNotFound(w, r)
		}
	}
	router := chi.NewRouter()
	router.Use(
		logRequests(options.Logger),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		rejectInvalidUTF8(serveNotFound),
		middleware.GetHead,
	)
	router.NotFound(serveNotFound)
	router.MethodNotAllowed(serveNotFound)
	router.Get("/healthz", serveHealth(options.Store))
	registerAppLinks(router, options.AppLinks)
	options.API.Routes(router)
	options.Guest.Routes(router)
	return router
}

// rejectInvalidUTF8 keeps bytes that MySQL cannot compare away from the handlers.
func rejectInvalidUTF8(serveNotFound http.HandlerFunc) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			// A malformed escape gives "", and is dropped by the handler's own query parsing.
			query, _ := url.QueryUnescape(r.URL.RawQuery)
			if !utf8.ValidString(r.URL.Path) || !utf8.ValidString(query) {
				serveNotFound(w, r)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func serveHealth(database *store.Store) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), healthCheckTimeout)
		defer cancel()
		w.Header().Set("Cache-Control", "no-store")
		if err := database.Ping(ctx); err != nil {
			writeJSON(w, http.StatusServiceUnavailable, map[string]string{"code": "unavailable", "message": "the database does not respond"})
			return
		}
		writeJSON(w, http.StatusOK, map[string]string{"status": "ok"})
	}
}
