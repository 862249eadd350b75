package clientip

import (
	"net/http"
	"net/netip"
	"testing"
)

func TestGetClientKey(t *testing.T) {
	resolver := Resolver{TrustedProxies: []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}}
	for _, example := range []struct {
		name         string
		peer         string
		forwardedFor []string
		expected     string
	}{
		{"ignores the header of an untrusted peer", "192.0.2.1:1000", []string{"198.51.100.1"}, "192.0.2.1"},
		{"reads the header of a trusted proxy", "10.0.0.1:1000", []string{"198.51.100.1"}, "198.51.100.1"},
		{"ignores entries that the client sent", "10.0.0.1:1000", []string{"10.0.0.9, 198.51.100.1"}, "198.51.100.1"},
		{"skips a chain of trusted proxies", "10.0.0.1:1000", []string{"198.51.100.1", "10.0.0.2"}, "198.51.100.1"},
		{"stops at a malformed entry", "10.0.0.1:1000", []string{"198.51.100.1, unknown"}, "10.0.0.1"},
		{"accepts an entry with a port", "10.0.0.1:1000", []string{"198.51.100.1:443"}, "198.51.100.1"},
		{"reduces IPv6 to its /64", "[2001:db8:1:2:3:4:5:6]:1000", nil, "2001:db8:1:2::/64"},
		{"treats an IPv4-mapped address as IPv4", "[::ffff:192.0.2.1]:1000", nil, "192.0.2.1"},
	} {
		t.Run(example.name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: example.peer, Header: http.Header{"X-Forwarded-For": example.forwardedFor}}
			if actual := resolver.GetClientKey(request); actual != example.expected {
				t.Fatalf("got %q, expected %q", actual, example.expected)
			}
		})
	}
}
