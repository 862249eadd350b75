package render

import (
	"math/rand/v2"
	"strings"
	"testing"

	"oskastund/server/internal/theme"
)

const (
	nationalLetters = "áðéíóúýþæöÁÐÉÍÓÚÝÞÆÖąćęłńśźżĄĆĘŁŃŚŹŻ"
	longTitle       = "Brúðkaup Þórhildar Ægisdóttur og Łukasza Żółć-Wiśniewskiego í Hallgrímskirkjunni"
)

func loadTestArtwork(t *testing.T, themeName string) *artwork {
	t.Helper()
	art, err := findArtwork(themeName)
	if err != nil {
		t.Fatal(err)
	}
	return art
}

func shapeTestText(t *testing.T, themeName, text string) []glyph {
	t.Helper()
	glyphs, err := loadTestArtwork(t, themeName).headingFonts.shapeText(text)
	if err != nil {
		t.Fatal(err)
	}
	return glyphs
}

func fitTestText(t *testing.T, text string, area dimensions) textBlock {
	t.Helper()
	block, err := fitText(loadTestArtwork(t, "classic").headingFonts, text, area, 100)
	if err != nil {
		t.Fatal(err)
	}
	return block
}

func formatLines(lines ...line) string {
	texts := make([]string, len(lines))
	for index, glyphs := range lines {
		for _, current := range glyphs {
			texts[index] += string(current.character)
		}
	}
	return strings.Join(texts, "\n")
}

// createRandomTitles returns titles of 1 to 80 characters, half of them without spaces.
func createRandomTitles() []string {
	random := rand.New(rand.NewPCG(1, 2))
	titles := make([]string, 200)
	for index := range titles {
		alphabet := []rune("WMil-" + nationalLetters + strings.Repeat(" ", index%2*7))
		for range 1 + random.IntN(80) {
			titles[index] += string(alphabet[random.IntN(len(alphabet))])
		}
	}
	return titles
}

func TestHeadingFontsHaveIcelandicAndPolishLetters(t *testing.T) {
	for _, name := range theme.Names() {
		glyphs, err := loadTestArtwork(t, name).headingFonts[:1].shapeText(nationalLetters)
		if actual := formatLines(glyphs); err != nil || actual != nationalLetters {
			t.Errorf("theme %s shaped %q (error %v), expected %q", name, actual, err, nationalLetters)
		}
	}
}

func TestShapeText(t *testing.T) {
	testCases := []struct{ name, text, expected string }{
		{"omits emoji", "Anna 💍 Jón 🎉", "Anna Jón"},
		{"omits joiners and modifiers", "Við 👨‍👩‍👧 👍🏽 1️⃣", "Við 1"},
		{"composes accents", "Jo\u0301n Z\u0307o\u0301łc\u0301", "Jón Żółć"},
		{"collapses white space", " Anna\t&\n\u00a0Jón ", "Anna & Jón"},
		{"uses the body font for other scripts", "Весілля", "Весілля"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			if actual := formatLines(shapeTestText(t, "festive", testCase.text)); actual != testCase.expected {
				t.Errorf("shapeText(%q) = %q, expected %q", testCase.text, actual, testCase.expected)
			}
		})
	}
}

func TestShapeTextAppliesKerning(t *testing.T) {
	for _, name := range theme.Names() {
		if kerning := shapeTestText(t, name, "AV")[1].kerning; kerning >= 0 {
			t.Errorf("theme %s kerns AV by %v, expected a negative value", name, kerning)
		}
	}
}

func TestFitTextStaysInsideArea(t *testing.T) {
	area := dimensions{800, 300}
	for _, title := range createRandomTitles() {
		block := fitTestText(t, title, area)
		if block.getHeight() > area.Height {
			t.Fatalf("title %q has height %v, expected at most %v", title, block.getHeight(), area.Height)
		}
		for _, glyphs := range block.lines {
			if width := measureWidth(glyphs) * block.size; width > area.Width {
				t.Fatalf("title %q has width %v, expected at most %v", title, width, area.Width)
			}
		}
	}
}

func TestFitTextKeepsEveryCharacter(t *testing.T) {
	removeSpaces := strings.NewReplacer(" ", "", "\n", "").Replace
	for _, title := range createRandomTitles() {
		actual := formatLines(fitTestText(t, title, dimensions{800, 300}).lines...)
		if removeSpaces(actual) != removeSpaces(title) {
			t.Fatalf("title %q became %q", title, actual)
		}
	}
}

func TestFitTextShrinksInsteadOfSplittingWord(t *testing.T) {
	const word = "Brúðkaupsafmæli"
	if actual := formatLines(fitTestText(t, word, dimensions{550, 400}).lines...); actual != word {
		t.Errorf("lines = %q, expected %q", actual, word)
	}
}

func TestWrapBalancedLeavesNoShortLastLine(t *testing.T) {
	glyphs := shapeTestText(t, "classic", "Anna og Jón Anna og Jón")
	actual := formatLines(wrapBalanced(glyphs, measureWidth(glyphs)-0.5)...)
	if expected := "Anna og Jón\nAnna og Jón"; actual != expected {
		t.Errorf("lines = %q, expected %q", actual, expected)
	}
}

func TestFitHeadingReplacesUndrawableTitle(t *testing.T) {
	fitted, err := fitHeading(loadTestArtwork(t, "playful"), "🎉🎂", "", dimensions{800, 300}, linkCardHeadingStyle)
	if actual := formatLines(fitted.title.lines...); err != nil || actual != productName {
		t.Errorf("title = %q (error %v), expected %q", actual, err, productName)
	}
}

func TestShapeTextLoadsEveryGlyphOfEveryFont(t *testing.T) {
	var text strings.Builder
	for character := range rune(0x20000) {
		text.WriteRune(character)
	}
	for _, name := range theme.Names() {
		if glyphCount := len(shapeTestText(t, name, text.String())); glyphCount < 1000 {
			t.Errorf("theme %s shaped %d glyphs, expected at least 1000", name, glyphCount)
		}
	}
}
