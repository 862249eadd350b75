package linkpreview

import (
	"context"
	"errors"
	"slices"
	"strings"
	"testing"
)

func TestParseHTMLDoesNotCopyUnclosedFormattingElements(t *testing.T) {
	const paragraphCount = 1000
	markup := "<p><B><i><a href=/><font size=2><strong/>" + strings.Repeat("<p>x", paragraphCount)
	root, err := parseHTML(t.Context(), []byte(markup), htmlContentType)
	assertNoError(t, err)
	if nodeCount := len(slices.Collect(root.Descendants())); nodeCount >= 3*paragraphCount {
		t.Errorf("the tree has %d nodes, expected about 2 for each of %d paragraphs", nodeCount, paragraphCount)
	}
}

func TestParseHTMLStopsWhenItsContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	if _, err := parseHTML(ctx, []byte("<title>Vasi</title>"), htmlContentType); !errors.Is(err, context.Canceled) {
		t.Errorf("parseHTML returned %v, expected context.Canceled", err)
	}
}

func TestParsePageKeepsAFormattingTagThatIsPartOfAName(t *testing.T) {
	const name = "Bolur <b>S</b>"
	assertNameAndPrice(t, parseMarkup(t, testPageURL, formatMeta("og:title", name)), name, 0)
}

func TestParsePageIgnoresStruckOutText(t *testing.T) {
	for _, oldPrice := range []string{"<s>9.990</s>", "<del>9.990</del>"} {
		markup := `<html lang=is><div itemscope itemtype="https://schema.org/Product"><b itemprop=name>Vasi</b>` +
			`<p itemprop=price>` + oldPrice + ` <strong>6.990</strong></p></div>`
		assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Vasi", 6990)
	}
}
