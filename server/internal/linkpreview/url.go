package linkpreview

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"oskastund/server/internal/model"
)

// ErrInvalidURL reports input that holds no usable http or https URL. It wraps
// the model's validation error for the field "url".
var ErrInvalidURL = errors.New("invalid URL")

var (
	embeddedURLPattern  = regexp.MustCompile(`(?i)(?:https?://|\bwww\.)[^\s\p{Z}<>"“”„«»]+`)
	trackingKeyPrefixes = []string{"utm_", "mc_", "mtm_", "pk_", "hsa_"}
	trackingKeys        = []string{
		"fbclid", "gclid", "gclsrc", "dclid", "gbraid", "wbraid", "gad_source", "gad_campaignid",
		"srsltid", "msclkid", "ttclid", "twclid", "yclid", "igshid", "igsh", "mibextid", "epik",
		"_ga", "_gl", "_kx", "_hsenc", "_hsmi", "_pos", "_sid", "_ss", "_psq", "_fid",
	}
)

// NormalizeURL returns the URL in input, which may be shared text, with a scheme
// and without tracking parameters. The rest keeps its order and encoding,
// because a shop may select a variant by any parameter or by the fragment.
func NormalizeURL(input string) (string, error) {
	address := extractURL(model.TrimInvisible(input))
	address, err := model.ParseURL(removeTrackingParameters(address))
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrInvalidURL, err)
	}
	return address, nil
}

// extractURL returns the first URL in text without the punctuation of the
// sentence around it. Text that is one URL, or holds none, is returned as it is.
func extractURL(text string) string {
	address := embeddedURLPattern.FindString(text)
	isQuoted := strings.IndexAny(text, `<("„“«`) == 0
	if address == "" || (!isQuoted && !strings.ContainsFunc(text, unicode.IsSpace)) {
		return text
	}
	address = strings.TrimRight(address, ".,;:!?'…")
	if strings.Count(address, ")") > strings.Count(address, "(") {
		address = strings.TrimSuffix(address, ")")
	}
	return address
}

func removeTrackingParameters(address string) string {
	beforeFragment, fragment, hasFragment := strings.Cut(address, "#")
	result, query, _ := strings.Cut(beforeFragment, "?")
	parameters := strings.Split(query, "&")
	if !slices.ContainsFunc(parameters, isTrackingParameter) {
		return address
	}
	if parameters = slices.DeleteFunc(parameters, isTrackingParameter); len(parameters) > 0 {
		result += "?" + strings.Join(parameters, "&")
	}
	if hasFragment {
		result += "#" + fragment
	}
	return result
}

func isTrackingParameter(parameter string) bool {
	key, _, _ := strings.Cut(strings.ToLower(parameter), "=")
	return slices.Contains(trackingKeys, key) || hasAnyPrefix(key, trackingKeyPrefixes)
}

func isHTTPScheme(scheme string) bool {
	return strings.EqualFold(scheme, "http") || strings.EqualFold(scheme, "https")
}
