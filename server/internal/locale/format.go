package locale

import (
	"embed"
	"strconv"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"oskastund/server/internal/model"
)

//go:embed messages/*.json
var messageFiles embed.FS

var (
	commonMessages = MustLoadCatalog(messageFiles)
	pricePrinter   = message.NewPrinter(language.Icelandic)
)

// FormatPrice returns "12.990 kr." with a no-break space, which is the form in every language.
func FormatPrice(priceISK int) string {
	return pricePrinter.Sprintf("%d\u00a0kr.", priceISK)
}

// FormatDate returns "17. júní 2027", "17 June 2027" or "17 czerwca 2027".
func FormatDate(locale model.Locale, date time.Time) string {
	month := commonMessages.Translate(locale, "month."+strconv.Itoa(int(date.Month())), nil)
	return commonMessages.Translate(locale, "date", Data{"Day": date.Day(), "Month": month, "Year": date.Year()})
}

// FormatOccasion returns the capitalised name of occasion.
func FormatOccasion(locale model.Locale, occasion model.Occasion) string {
	return commonMessages.Translate(locale, "occasion."+string(occasion), nil)
}
