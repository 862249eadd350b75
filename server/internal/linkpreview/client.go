package linkpreview

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/http/cookiejar"
	"net/netip"
	"net/url"
	"regexp"
	"syscall"
	"time"

	"golang.org/x/net/publicsuffix"
)

const (
	maxRedirects           = 5
	maxResponseHeaderBytes = 256 << 10
	userAgent              = "Mozilla/5.0 (compatible; Oskastund/1.0; link preview)"
)

var (
	unescapedQueryPattern = regexp.MustCompile(`[^!-~]+`)
	percentSignPattern    = regexp.MustCompile(`%(?:[[:xdigit:]]{2})?`)
)

// newGuardedTransport returns a transport that connects only to addresses that
// pass checkAddress. The check runs on the resolved address of every connection,
// so it also covers redirects and DNS rebinding. The transport uses no proxy,
// which would resolve the host itself.
func newGuardedTransport(allowedPrefixes []netip.Prefix) *http.Transport {
	dialer := &net.Dialer{
		Timeout: Timeout,
		Control: func(_, address string, _ syscall.RawConn) error {
			addressAndPort, err := netip.ParseAddrPort(address)
			if err != nil {
				return fmt.Errorf("parse dial address %q: %w", address, err)
			}
			return checkAddress(addressAndPort.Addr(), allowedPrefixes)
		},
	}
	return &http.Transport{
		DialContext:            dialer.DialContext,
		ForceAttemptHTTP2:      true,
		TLSHandshakeTimeout:    Timeout,
		MaxIdleConns:           32,
		IdleConnTimeout:        30 * time.Second,
		MaxResponseHeaderBytes: maxResponseHeaderBytes,
	}
}

// parseRequestURL escapes what browsers accept in a URL and net/url does not: a "%" that
// starts no escape, as in "/50%-off", and spaces and non-ASCII letters in the query.
func parseRequestURL(address string) (*url.URL, error) {
	parsed, err := url.Parse(percentSignPattern.ReplaceAllStringFunc(address, func(escape string) string {
		if escape == "%" {
			return "%25"
		}
		return escape
	}))
	if err != nil {
		return nil, fmt.Errorf("parse URL: %w", removeURL(err))
	}
	parsed.RawQuery = unescapedQueryPattern.ReplaceAllStringFunc(parsed.RawQuery, url.PathEscape)
	return parsed, nil
}

// sendRequest returns the response to a GET of address if its status is 200.
// Cookies last for this request's redirects only: some shops set a locale cookie
// and redirect until they receive it.
func sendRequest(ctx context.Context, transport http.RoundTripper, address, accept string) (*http.Response, error) {
	requestURL, err := parseRequestURL(address)
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL.String(), nil)
	if err != nil {
		return nil, fmt.Errorf("create request: %w", err)
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", accept)
	request.Header.Set("Accept-Language", "is, en;q=0.8")

	jar, err := cookiejar.New(&cookiejar.Options{PublicSuffixList: publicsuffix.List})
	if err != nil {
		return nil, fmt.Errorf("create cookie jar: %w", err)
	}
	client := http.Client{Transport: transport, Jar: jar, CheckRedirect: checkRedirectCount}
	response, err := client.Do(request)
	if err != nil {
		return nil, removeURL(err)
	}
	if response.StatusCode != http.StatusOK {
		response.Body.Close()
		return nil, fmt.Errorf("response status is %d, expected 200", response.StatusCode)
	}
	return response, nil
}

func checkRedirectCount(_ *http.Request, previousRequests []*http.Request) error {
	if len(previousRequests) > maxRedirects {
		return fmt.Errorf("more than %d redirects", maxRedirects)
	}
	return nil
}

// removeURL returns the cause of a *url.Error, whose own message would put the URL in the log.
func removeURL(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlError.Err
	}
	return err
}
