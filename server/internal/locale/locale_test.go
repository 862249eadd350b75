package locale_test

import (
	"os"
	"testing"
	"testing/fstest"
	"time"

	"oskastund/server/internal/locale"
	"oskastund/server/internal/locale/localetest"
	"oskastund/server/internal/model"
)

func TestMessagesAreConsistent(t *testing.T) { localetest.AssertConsistentMessages(t, os.DirFS(".")) }

func TestFormatPriceGroupsThousandsWithDots(t *testing.T) {
	for price, expected := range map[int]string{990: "990\u00a0kr.", 4990: "4.990\u00a0kr.", 1299000: "1.299.000\u00a0kr."} {
		if actual := locale.FormatPrice(price); actual != expected {
			t.Errorf("FormatPrice(%d) = %q, expected %q", price, actual, expected)
		}
	}
}

func TestFormatDate(t *testing.T) {
	date := time.Date(2027, time.July, 17, 0, 0, 0, 0, time.UTC)
	for language, expected := range map[model.Locale]string{"is": "17. júlí 2027", "en": "17 July 2027", "pl": "17 lipca 2027"} {
		if actual := locale.FormatDate(language, date); actual != expected {
			t.Errorf("FormatDate(%s) = %q, expected %q", language, actual, expected)
		}
	}
}

func TestTranslateSelectsThePluralFormByCount(t *testing.T) {
	file := &fstest.MapFile{Data: []byte(`{"left": {"one": "one", "few": "few", "many": "many", "other": "other"}}`)}
	catalog := locale.MustLoadCatalog(fstest.MapFS{"messages/is.json": file, "messages/en.json": file, "messages/pl.json": file})
	for _, example := range []struct {
		language model.Locale
		count    int
		expected string
	}{{"is", 21, "one"}, {"is", 11, "other"}, {"en", 21, "other"}, {"pl", 4, "few"}, {"pl", 5, "many"}} {
		if actual := catalog.Translate(example.language, "left", locale.Data{"Count": example.count}); actual != example.expected {
			t.Errorf("%+v: got %q", example, actual)
		}
	}
}
