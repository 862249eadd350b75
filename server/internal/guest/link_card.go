package guest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"

	"github.com/maypok86/otter/v2"

	"oskastund/server/internal/model"
	"oskastund/server/internal/render"
)

const maxLinkCardCacheBytes = 8 << 20

// linkCardTags is the data of the Open Graph tags.
type linkCardTags struct {
	Title       string
	Description string
	URL         string
	ImageURL    string
	ImageWidth  int
	ImageHeight int
}

// buildLinkCard returns the generic card for a list with a password, whoever asks.
func buildLinkCard(language model.Locale, list model.GiftList) render.LinkCard {
	if list.PasswordHash != nil {
		return buildLockedLinkCard(language)
	}
	return render.LinkCard{Theme: string(list.Theme), Title: list.Title, Date: formatEventDate(language, list)}
}

func buildLockedLinkCard(language model.Locale) render.LinkCard {
	return render.LinkCard{Theme: string(siteTheme), Title: translate(language, "gate.title")}
}

// buildLinkCardTags gives the image a URL that changes with its content, because messaging apps cache by URL.
func buildLinkCardTags(language model.Locale, card render.LinkCard, shareURL string) *linkCardTags {
	contentHash := sha256.Sum256(fmt.Appendf(nil, "%q", card))
	return &linkCardTags{
		Title:       card.Title,
		Description: joinSummary(card.Date, translate(language, "list.description")),
		URL:         shareURL,
		ImageURL:    fmt.Sprintf("%s/og-image.jpg?lang=%s&v=%x", shareURL, language, contentHash[:6]),
		ImageWidth:  render.LinkCardWidth,
		ImageHeight: render.LinkCardHeight,
	}
}

type linkCardCache = otter.Cache[render.LinkCard, []byte]

func newLinkCardCache() *linkCardCache {
	return otter.Must(&otter.Options[render.LinkCard, []byte]{
		MaximumWeight: maxLinkCardCacheBytes,
		Weigher:       func(_ render.LinkCard, image []byte) uint32 { return uint32(cap(image)) },
	})
}

// serveLinkCard reads no cookie and sets none: the URL alone determines the image.
func (s *Server) serveLinkCard(w http.ResponseWriter, r *http.Request) error {
	access, err := s.findListAccess(r)
	if err != nil {
		return err
	}
	language := model.Locale(r.URL.Query().Get("lang"))
	if !language.IsValid() {
		language = access.GuestLocale
	}
	list, err := s.getRenderedList(r, listRequest{ListAccess: access, language: language})
	if err != nil {
		return err
	}
	encodeCard := func(_ context.Context, card render.LinkCard) ([]byte, error) { return render.EncodeLinkCard(card) }
	image, err := s.linkCards.Get(r.Context(), buildLinkCard(language, list.list), otter.LoaderFunc[render.LinkCard, []byte](encodeCard))
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "image/jpeg")
	w.Header().Set("Cache-Control", "private, no-cache")
	w.Header().Set("X-Robots-Tag", "noindex")
	writeBody(w, http.StatusOK, image, false)
	return nil
}
