package guest

import (
	"embed"
	"net/http"
	"net/url"
	"strings"

	"golang.org/x/text/language"

	"oskastund/server/internal/locale"
	"oskastund/server/internal/model"
)

//go:embed messages/*.json
var messageFiles embed.FS

var (
	messages      = locale.MustLoadCatalog(messageFiles)
	languageNames = map[model.Locale]string{
		model.LocaleIcelandic: "Íslenska",
		model.LocaleEnglish:   "English",
		model.LocalePolish:    "Polski",
	}
)

func translate(language model.Locale, messageID string) string {
	return messages.Translate(language, messageID, nil)
}

// translateCount selects the plural form for count.
func translateCount(language model.Locale, messageID string, count int) string {
	return messages.Translate(language, messageID, locale.Data{"Count": count})
}

// translateQuantity fills a message that reads the same for every number.
func translateQuantity(language model.Locale, messageID string, quantity int) string {
	return messages.Translate(language, messageID, locale.Data{"Quantity": quantity})
}

// chooseLanguage returns the language in ?lang=, which it remembers, or the remembered one, or fallback.
func (s *Server) chooseLanguage(w http.ResponseWriter, r *http.Request, fallback model.Locale) model.Locale {
	if requested := model.Locale(r.URL.Query().Get("lang")); requested.IsValid() {
		s.setCookie(w, languageCookie, string(requested), maxCookieLifetime)
		return requested
	}
	if remembered := model.Locale(readCookie(r, languageCookie)); remembered.IsValid() {
		return remembered
	}
	return fallback
}

// getBrowserLanguage returns the first supported language in Accept-Language. It is English when the
// header names only others, and Icelandic without the header.
func getBrowserLanguage(r *http.Request) model.Locale {
	tags, _, _ := language.ParseAcceptLanguage(r.Header.Get("Accept-Language"))
	for _, tag := range tags {
		base, _ := tag.Base()
		if candidate := model.Locale(base.String()); candidate.IsValid() {
			return candidate
		}
	}
	if len(tags) > 0 {
		return model.LocaleEnglish
	}
	return model.LocaleIcelandic
}

type languageLink struct {
	Code      model.Locale
	Label     string
	Name      string
	URL       string
	IsCurrent bool
}

// buildLanguageLinks returns pageURL, which may be relative, in each language. An empty pageURL gives none.
func buildLanguageLinks(current model.Locale, pageURL string) []languageLink {
	if pageURL == "" {
		return nil
	}
	path, rawQuery, _ := strings.Cut(pageURL, "?")
	query, _ := url.ParseQuery(rawQuery)
	var links []languageLink
	for _, code := range model.Locales {
		query.Set("lang", string(code))
		links = append(links, languageLink{
			Code:      code,
			Label:     strings.ToUpper(string(code)),
			Name:      languageNames[code],
			URL:       path + "?" + query.Encode(),
			IsCurrent: code == current,
		})
	}
	return links
}
