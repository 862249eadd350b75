// Package localetest checks that a package's message files agree with each other.
package localetest

import (
	"io/fs"
	"regexp"
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/nicksnyder/go-i18n/v2/i18n"

	"oskastund/server/internal/locale"
	"oskastund/server/internal/model"
)

var placeholderPattern = regexp.MustCompile(`{{[^}]*}}`)

// AssertConsistentMessages fails unless every language has the same keys with the same placeholders,
// and every plural message has all the forms of its language.
func AssertConsistentMessages(t *testing.T, files fs.FS) {
	t.Helper()
	expected := readPlaceholders(t, files, model.LocaleEnglish)
	for _, language := range model.Locales {
		if difference := cmp.Diff(expected, readPlaceholders(t, files, language)); difference != "" {
			t.Errorf("keys or placeholders differ (-en +%s):\n%s", language, difference)
		}
	}
}

func readPlaceholders(t *testing.T, files fs.FS, language model.Locale) map[string][]string {
	t.Helper()
	path := locale.GetMessageFilePath(language)
	content, err := fs.ReadFile(files, path)
	if err != nil {
		t.Fatal(err)
	}
	file, err := i18n.ParseMessageFileBytes(content, path, nil)
	if err != nil {
		t.Fatal(err)
	}
	placeholdersByID := map[string][]string{}
	for _, message := range file.Messages {
		lacksPolishForms := language == model.LocalePolish && message.One != "" && (message.Few == "" || message.Many == "")
		if message.Other == "" || lacksPolishForms {
			t.Errorf("%s: message %q is empty or lacks a plural form", path, message.ID)
		}
		placeholders := placeholderPattern.FindAllString(message.Other, -1)
		slices.Sort(placeholders)
		placeholdersByID[message.ID] = slices.Compact(placeholders)
	}
	return placeholdersByID
}
