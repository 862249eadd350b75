package linkpreview

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/net/html"
	"golang.org/x/text/unicode/norm"
)

// maxTextLength bounds the work spent on one name or title.
const maxTextLength = 500

var (
	invisibleCharacterRemover = strings.NewReplacer("\u00ad", "", "\u200b", "", "\ufeff", "")
	// These letters have no Unicode decomposition; host names spell them like this.
	letterTransliterator = strings.NewReplacer("þ", "th", "ð", "d", "æ", "ae", "ø", "o", "ł", "l")
)

// cleanText returns text as one NFC line. It decodes character references,
// which shops leave in JSON-LD and escape twice in attributes.
func cleanText(text string) string {
	text = truncateText(strings.TrimSpace(strings.ToValidUTF8(text, "")), maxTextLength)
	text = invisibleCharacterRemover.Replace(html.UnescapeString(html.UnescapeString(text)))
	words := strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return norm.NFC.String(strings.Join(words, " "))
}

// truncateText returns at most maxLength code points of text.
func truncateText(text string, maxLength int) string {
	length := 0
	for offset := range text {
		if length == maxLength {
			return strings.TrimSpace(text[:offset])
		}
		length++
	}
	return text
}

// foldText returns the words of text for comparison: in lower case, without
// diacritics or punctuation, and separated by single spaces.
func foldText(text string) string {
	text = letterTransliterator.Replace(norm.NFD.String(strings.ToLower(text)))
	text = strings.Map(func(character rune) rune {
		switch {
		case unicode.IsMark(character):
			return -1
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return character
		default:
			return ' '
		}
	}, text)
	return strings.Join(strings.Fields(text), " ")
}

// containsWords reports whether foldedText contains foldedPhrase as whole words.
func containsWords(foldedText, foldedPhrase string) bool {
	return foldedPhrase != "" && strings.Contains(" "+foldedText+" ", " "+foldedPhrase+" ")
}

func hasAnyPrefix(text string, prefixes []string) bool {
	return slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(text, prefix) })
}
