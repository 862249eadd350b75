package linkpreview

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
)

var (
	titleSeparatorPattern = regexp.MustCompile(` ?[|｜] ?| (?:[-–—·•»/]|::) | ?: `)
	// Words that shops add to their name in titles, folded.
	shopQualifiers = []string{
		"www", "is", "com", "ehf", "hf", "island", "iceland", "verslun", "vefverslun", "netverslun",
	}
	// Folded titles of pages that show no product.
	genericTitles = []string{
		"home", "home page", "forsida", "heim", "vorur", "vara", "products", "product", "loading",
		"verslun", "vefverslun", "netverslun",
		"404", "404 not found", "not found", "page not found", "error", "villa", "sida fannst ekki",
		"sidan fannst ekki", "vara fannst ekki", "varan fannst ekki", "login", "innskraning", "undefined",
	}
	// Folded starts of the titles of bot challenges and block pages.
	challengeTitlePrefixes = []string{
		"just a moment", "one moment please", "attention required", "access denied", "access to this page",
		"are you a robot", "are you a human", "robot check", "robot or human", "robot challenge", "bot verification",
		"human verification", "verify you are", "verifying", "checking your browser", "pardon our interruption",
		"security check", "vercel security checkpoint", "request rejected", "captcha", "ddos guard", "client challenge",
		"you are being redirected", "please wait", "making sure you re not a bot", "augnablik",
	}
	challengeElementIDs = []string{"challenge-form", "challenge-running", "challenge-error-text", "px-captcha"}
)

// shopIdentity holds the names by which a shop appears in its own titles.
type shopIdentity struct {
	name    string
	aliases []string
}

// newShopIdentity names the shop by siteName without its slogan, or else by host.
func newShopIdentity(siteName, host string) shopIdentity {
	shop := shopIdentity{name: host, aliases: []string{foldShopName(host)}}
	labels := strings.Split(host, ".")
	for _, label := range labels[:len(labels)-1] {
		shop.aliases = append(shop.aliases, foldShopName(label))
	}
	if siteName == "" {
		return shop
	}

	segments := titleSeparatorPattern.Split(siteName, -1)
	nameIndex := max(slices.IndexFunc(segments, shop.isShopName), 0)
	if segments[nameIndex] != "" {
		shop.name = segments[nameIndex]
	}
	for _, segment := range segments {
		shop.aliases = append(shop.aliases, foldShopName(segment))
	}
	return shop
}

func (s shopIdentity) isShopName(text string) bool {
	foldedName := foldShopName(text)
	return foldedName != "" && slices.Contains(s.aliases, foldedName)
}

// removeSuffix returns title up to the shop's name, which a slogan may follow.
func (s shopIdentity) removeSuffix(title string) string {
	for _, separator := range titleSeparatorPattern.FindAllStringIndex(title, -1) {
		nextSegment := titleSeparatorPattern.Split(title[separator[1]:], 2)
		if len(nextSegment) > 0 && s.isShopName(nextSegment[0]) {
			return title[:separator[0]]
		}
	}
	return title
}

// extractProductName returns title without the shop's name, or "" if the rest names no product.
func (s shopIdentity) extractProductName(title string) string {
	title = s.removeSuffix(cleanText(title))
	if segments := titleSeparatorPattern.Split(title, 2); len(segments) == 2 && s.isShopName(segments[0]) {
		title = segments[1]
	}
	title = strings.Trim(title, " |-–—")
	if s.isShopName(title) || slices.Contains(genericTitles, foldText(title)) {
		return ""
	}
	return title
}

// foldShopName returns the same text for "Líf og list ehf." and "lifoglist.is".
func foldShopName(name string) string {
	words := slices.DeleteFunc(strings.Fields(foldText(name)), func(word string) bool {
		return slices.Contains(shopQualifiers, word)
	})
	return strings.Join(words, "")
}

func getShopHost(pageURL *url.URL) string {
	return strings.TrimPrefix(strings.ToLower(pageURL.Hostname()), "www.")
}

func isChallengePage(page *document) bool {
	return page.hasChallengeElement || hasAnyPrefix(foldText(page.title), challengeTitlePrefixes)
}
