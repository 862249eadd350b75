package linkpreview

import (
	"cmp"
	"net/url"
	"slices"
	"strings"
)

// Weights of the evidence that a page is about a product or offer. Each exceeds
// the sum of those below it; a title match also adds the length of the name.
const (
	variantURLScore = 80_000
	skuScore        = 40_000
	pathScore       = 20_000
	exactTitleScore = 10_000

	// A shorter SKU occurs in URLs by chance.
	minSKULength = 4
)

// identity is what tells a product or offer apart from the others in a page.
type identity struct {
	name string
	url  string
	sku  string
}

func readIdentity(node schemaNode, inherited identity) identity {
	return identity{
		name: cmp.Or(cleanText(node.getText("name")), inherited.name),
		url:  cmp.Or(node.getText("url"), inherited.url),
		sku:  cmp.Or(node.getText("sku"), inherited.sku),
	}
}

// pageMatcher scores how clearly a page's URL and titles name an identity.
type pageMatcher struct {
	page         *document
	paths        []string
	query        url.Values
	foldedURL    string
	foldedTitles []string
}

// newPageMatcher takes the page's titles without the shop's name.
func newPageMatcher(page *document, titles []string) *pageMatcher {
	matcher := &pageMatcher{
		page:      page,
		paths:     []string{normalizePath(page.url)},
		query:     page.url.Query(),
		foldedURL: foldText(page.url.Path + " " + page.url.RawQuery + " " + page.url.Fragment),
	}
	if canonicalURL := page.resolveURL(page.canonicalURL); canonicalURL != nil && !isHomePage(canonicalURL) {
		matcher.paths = append(matcher.paths, normalizePath(canonicalURL))
	}
	for _, title := range titles {
		matcher.foldedTitles = append(matcher.foldedTitles, foldText(title))
	}
	return matcher
}

// scoreIdentity returns 0 when nothing in the page's URL or titles names candidate.
func (m *pageMatcher) scoreIdentity(candidate identity) int {
	score := m.scoreName(foldText(candidate.name))
	if sku := foldText(candidate.sku); len(sku) >= minSKULength && containsWords(m.foldedURL, sku) {
		score += skuScore
	}
	candidateURL := m.page.resolveURL(candidate.url)
	if candidateURL == nil || !slices.Contains(m.paths, normalizePath(candidateURL)) {
		return score
	}
	if m.isSelectedVariant(candidateURL) {
		score += variantURLScore
	}
	return score + pathScore
}

// selectOffers returns the offers that the page names most clearly: all of them if it names none.
func (m *pageMatcher) selectOffers(offers []offer) []offer {
	matches, _ := selectBestMatches(offers, func(candidate offer) int { return m.scoreIdentity(candidate.identity) })
	return matches
}

// isOtherPage reports whether reference is a different page of the same shop.
func (m *pageMatcher) isOtherPage(reference string) bool {
	address := m.page.resolveURL(reference)
	return address != nil && address.Host == m.page.url.Host && !isHomePage(address) &&
		!slices.Contains(m.paths, normalizePath(address))
}

func (m *pageMatcher) scoreName(foldedName string) int {
	score := 0
	for _, title := range m.foldedTitles {
		if foldedName != "" && title == foldedName {
			return exactTitleScore + len(foldedName)
		}
		if containsWords(title, foldedName) {
			score = len(foldedName)
		}
	}
	return score
}

// isSelectedVariant reports whether candidateURL has parameters or a fragment, and the page's URL repeats them.
func (m *pageMatcher) isSelectedVariant(candidateURL *url.URL) bool {
	query := candidateURL.Query()
	if len(query) == 0 {
		return candidateURL.Fragment != "" && candidateURL.Fragment == m.page.url.Fragment
	}
	for key := range query {
		if m.query.Get(key) != query.Get(key) {
			return false
		}
	}
	return true
}

// normalizePath also removes the collection from Shopify's /collections/<name>/products/<handle>.
func normalizePath(address *url.URL) string {
	path := strings.ToLower(strings.TrimSuffix(address.Path, "/"))
	if index := strings.Index(path, "/products/"); index >= 0 {
		return path[index:]
	}
	return path
}

// selectBestMatches returns the candidates with the highest score, and whether that score is above 0.
func selectBestMatches[T any](candidates []T, getScore func(T) int) (matches []T, isNamed bool) {
	bestScore := 0
	for _, candidate := range candidates {
		score := getScore(candidate)
		if score > bestScore {
			bestScore, matches = score, nil
		}
		if score == bestScore {
			matches = append(matches, candidate)
		}
	}
	return matches, bestScore > 0
}
