// Package locale translates messages and formats prices and dates in Icelandic, English and Polish.
package locale

import (
	"io/fs"
	"log/slog"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"oskastund/server/internal/model"
)

// Data holds the values of a message's {{.Name}} placeholders. "Count" selects the plural form.
type Data = map[string]any

// Catalog holds one package's messages in every language.
type Catalog struct {
	localizers map[model.Locale]*i18n.Localizer
}

// MustLoadCatalog reads messages/is.json, messages/en.json and messages/pl.json from files, which
// are embedded, and panics when one is missing or malformed.
func MustLoadCatalog(files fs.FS) *Catalog {
	bundle := i18n.NewBundle(language.Icelandic)
	catalog := &Catalog{localizers: map[model.Locale]*i18n.Localizer{}}
	for _, locale := range model.Locales {
		if _, err := bundle.LoadMessageFileFS(files, GetMessageFilePath(locale)); err != nil {
			panic(err)
		}
		catalog.localizers[locale] = i18n.NewLocalizer(bundle, string(locale))
	}
	return catalog
}

// GetMessageFilePath returns where a package keeps its messages in locale.
func GetMessageFilePath(locale model.Locale) string { return "messages/" + string(locale) + ".json" }

// Translate returns the message as plain text, not HTML. data may be nil.
// An unknown messageID is logged and returned as is.
func (c *Catalog) Translate(locale model.Locale, messageID string, data Data) string {
	if !locale.IsValid() {
		locale = model.LocaleIcelandic
	}
	text, err := c.localizers[locale].Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: data, PluralCount: data["Count"]})
	if err != nil {
		slog.Error("translation failed", "locale", locale, "message_id", messageID, "error", err)
		return messageID
	}
	return text
}
