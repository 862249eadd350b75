// Package guest serves the web pages: the guest page with its reservations, password gate and
// event stream, the member view, and the few pages around them.
package guest

import (
	"context"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"

	"oskastund/server/internal/auth"
	"oskastund/server/internal/clientip"
	"oskastund/server/internal/ratelimit"
	"oskastund/server/internal/store"
)

// The limits are per client address, and a whole party can share one address.
const (
	reservationBurst    = 1200
	reservationInterval = 50 * time.Millisecond
	unlockBurst         = 400
	unlockInterval      = 500 * time.Millisecond
)

// Options holds the dependencies of a Server.
type Options struct {
	Store    *store.Store
	Signer   *auth.Signer
	ClientIP clientip.Resolver
	// PublicURL has no trailing slash. Cookies are Secure when its scheme is https.
	PublicURL string
	Logger    *slog.Logger
}

// Server handles every web page.
type Server struct {
	store     *store.Store
	signer    *auth.Signer
	clientIP  clientip.Resolver
	publicURL string
	isHTTPS   bool
	logger    *slog.Logger

	lists     *listCache
	linkCards *linkCardCache
	passwords *passwordChecker
	versions  *versionWatcher
}

// NewServer returns a Server. Its event streams report changes while Run is running.
func NewServer(options Options) *Server {
	return &Server{
		store:     options.Store,
		signer:    options.Signer,
		clientIP:  options.ClientIP,
		publicURL: options.PublicURL,
		isHTTPS:   strings.HasPrefix(options.PublicURL, "https:"),
		logger:    options.Logger,
		lists:     newListCache(options.Store, options.PublicURL),
		linkCards: newLinkCardCache(),
		passwords: newPasswordChecker(options.Store, options.Signer),
		versions:  newVersionWatcher(options.Store, options.Logger),
	}
}

// ServeNotFound responds with the HTML page for an unknown address.
func (s *Server) ServeNotFound(w http.ResponseWriter, r *http.Request) {
	s.writeError(w, r, errPageNotFound)
}

// Run watches the lists that have event streams. When ctx ends, it ends the streams and returns.
func (s *Server) Run(ctx context.Context) { s.versions.run(ctx) }

// Routes registers the pages on parent.
func (s *Server) Routes(parent chi.Router) {
	router := parent.With(s.buildCrossOriginProtection().Handler)

	router.Get("/", s.handle(s.showHome))
	router.Get("/privacy", s.handle(s.showPrivacy))
	router.Get("/invites/{token}", s.handle(s.showInvite))
	router.Get("/static/{version}/{name}", s.handle(serveStaticFile))

	router.Get("/l/{slug}", s.handle(s.showList))
	router.Get("/l/{slug}/", s.handle(s.redirectToList))
	router.Get("/l/{slug}/events", s.streamEvents)
	router.Get("/l/{slug}/og-image.jpg", s.handle(s.serveLinkCard))
	router.Get("/l/{slug}/reserve", s.handle(s.requireGuest(s.showReserveForm)))
	router.Get("/l/{slug}/unlock", s.handle(s.redirectToList))
	router.Post("/l/{slug}/guest-mode", s.handle(s.leaveMemberView))
	router.Get("/member-view/{token}", s.handle(s.showMemberView))
	router.Get("/reservations", s.handle(s.showReservations))

	unlocks := router.With(s.limitRate(ratelimit.New(unlockBurst, unlockInterval)))
	unlocks.Post("/l/{slug}/unlock", s.handle(s.unlockList))

	reservations := router.With(s.limitRate(ratelimit.New(reservationBurst, reservationInterval)))
	reservations.Post("/l/{slug}/reserve", s.handle(s.requireGuest(s.reserveItem)))
	reservations.Post("/reservations/{id}/cancel", s.handle(s.submitCancelForm))
	reservations.Delete("/reservations/{id}", s.handle(s.deleteReservation))
}
