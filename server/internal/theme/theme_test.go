package theme

import (
	"io/fs"
	"regexp"
	"slices"
	"testing"
)

func TestNamesListsFourThemes(t *testing.T) {
	expected := []string{"classic", "elegant", "festive", "playful"}
	if actual := Names(); !slices.Equal(actual, expected) {
		t.Errorf("Names() = %v, expected %v", actual, expected)
	}
}

func TestFindReturnsTokens(t *testing.T) {
	expected := Theme{"festive", "#0B2F2A", "#FFF6E0", "#FBF6EE", "#A8231B", "Fraunces-SemiBold", 14}
	if actual := Find("festive"); actual != expected {
		t.Errorf("Find(festive) = %+v, expected %+v", actual, expected)
	}
}

func TestFindReturnsClassicForUnknownName(t *testing.T) {
	if actual := Find("unknown"); actual != Find("classic") {
		t.Errorf("Find(unknown) = %+v, expected the classic theme", actual)
	}
}

func TestStylesheetsReferenceEmbeddedFiles(t *testing.T) {
	urlPattern := regexp.MustCompile(`url\((.+?)\)`)
	for _, name := range Names() {
		stylesheet, err := fs.ReadFile(Assets, name+".css")
		if err != nil {
			t.Fatal(err)
		}
		for _, match := range urlPattern.FindAllSubmatch(stylesheet, -1) {
			if _, err := fs.Stat(Assets, string(match[1])); err != nil {
				t.Errorf("%s.css: %v", name, err)
			}
		}
	}
}

func TestWebFontsAreUnder20KB(t *testing.T) {
	for _, name := range Names() {
		font, err := fs.ReadFile(Assets, name+".woff2")
		if err != nil || len(font) >= 20_000 {
			t.Errorf("%s.woff2 has %d bytes (error %v), expected under 20000", name, len(font), err)
		}
	}
}
