package guest

import (
	"unicode/utf8"

	"oskastund/server/internal/locale"
	"oskastund/server/internal/model"
)

const (
	productName = "Óskastund"
	// siteTheme styles the pages that belong to no list, and those of a locked list.
	siteTheme = model.ThemeClassic

	maxShortTitleLength  = 16
	maxMediumTitleLength = 36
)

// page is the data of the layout. Every page type embeds it.
type page struct {
	Language      model.Locale
	LanguageLinks []languageLink
	Style         themeStyle
	Eyebrow       string
	Title         string
	Subtitle      string
	LinkCard      *linkCardTags
	Toast         string
	// FirstPaintID is the element that the browser parses before it paints. "" means the whole page.
	FirstPaintID string
}

// fieldError is the message beside a form field, and the element id by which the field refers to it.
type fieldError struct {
	ID   string
	Text string
}

func (p page) getLanguage() model.Locale { return p.Language }

// HeadingSize returns the CSS class that fits the title into the header.
func (p page) HeadingSize() string {
	switch titleLength := utf8.RuneCountInString(p.Title); {
	case titleLength <= maxShortTitleLength:
		return "title-short"
	case titleLength <= maxMediumTitleLength:
		return "title-medium"
	}
	return "title-long"
}

// newSitePage returns a page that shows nothing of any list. pageURL is where the language switch leads.
func newSitePage(language model.Locale, titleID, pageURL string) page {
	return page{
		Language:      language,
		LanguageLinks: buildLanguageLinks(language, pageURL),
		Style:         themeStyles[siteTheme],
		Eyebrow:       productName,
		Title:         translate(language, titleID),
	}
}

// newThemedPage returns a page with the theme, title and date of list.
func newThemedPage(language model.Locale, list model.GiftList, pageURL string) page {
	return page{
		Language:      language,
		LanguageLinks: buildLanguageLinks(language, pageURL),
		Style:         themeStyles[list.Theme],
		Eyebrow:       locale.FormatOccasion(language, list.Occasion),
		Title:         list.Title,
		Subtitle:      formatEventDate(language, list),
	}
}

// formatEventDate returns "" for a list without a date.
func formatEventDate(language model.Locale, list model.GiftList) string {
	if list.EventDate == nil {
		return ""
	}
	return locale.FormatDate(language, *list.EventDate)
}
