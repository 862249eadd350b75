package linkpreview

import (
	"context"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html"
	"golang.org/x/net/html/charset"
)

const (
	// formattingTagSuffix is a zero-width space, which cleanText removes where a tag was only text.
	formattingTagSuffix = "\u200b"
	// parseChunkBytes is how much the parser reads between two checks of its context.
	// The tokenizer copies its unfinished token at each read, so small reads are slow.
	parseChunkBytes = 64 << 10
)

var formattingTagNames = []string{"a", "b", "big", "code", "em", "font", "i", "nobr", "s", "small", "strike", "strong", "tt", "u"}

// parseHTML returns the tree of body, whose size is proportional to that of body. It stops when ctx ends.
func parseHTML(ctx context.Context, body []byte, contentType string) (*html.Node, error) {
	text, err := decodePage(body, contentType)
	if err != nil {
		return nil, fmt.Errorf("decode page: %w", err)
	}
	root, err := html.Parse(contextReader{ctx, strings.NewReader(renameFormattingTags(string(text)))})
	if err != nil {
		return nil, fmt.Errorf("parse HTML: %w", err)
	}
	return root, nil
}

// decodePage returns body as UTF-8. The charset package examines only the first
// 1,024 bytes, and assumes Windows-1252 when they declare no encoding.
func decodePage(body []byte, contentType string) ([]byte, error) {
	if utf8.Valid(body) {
		return body, nil
	}
	encoding, _, _ := charset.DetermineEncoding(body, contentType)
	return encoding.NewDecoder().Bytes(body)
}

// renameFormattingTags makes formatting elements ordinary ones. HTML copies every unclosed
// formatting element into each later paragraph, which expands 40 KB of markup to 150 MB.
func renameFormattingTags(markup string) string {
	var renamed strings.Builder
	renamed.Grow(len(markup))
	for segment := range strings.SplitAfterSeq(markup, "<") {
		tag := strings.TrimPrefix(segment, "/")
		nameLength := strings.IndexAny(tag, " \t\n\f\r/>")
		if nameLength > 0 && slices.Contains(formattingTagNames, strings.ToLower(tag[:nameLength])) {
			renamed.WriteString(strings.TrimSuffix(segment, tag[nameLength:]))
			renamed.WriteString(formattingTagSuffix)
			segment = tag[nameLength:]
		}
		renamed.WriteString(segment)
	}
	return renamed.String()
}

// isStruckOut reports the markup that shops use for the price before a sale.
func isStruckOut(node *html.Node) bool {
	return node.Type == html.ElementNode && (node.Data == "del" || node.Data == "s"+formattingTagSuffix)
}

// contextReader fails once ctx has ended.
type contextReader struct {
	ctx    context.Context
	source io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.source.Read(buffer[:min(len(buffer), parseChunkBytes)])
}
