// Package clientip identifies the client of a request, behind trusted proxies too.
package clientip

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

const ipv6ClientPrefixBits = 64

// Resolver holds the proxies whose X-Forwarded-For header is believed. The zero value trusts none.
type Resolver struct {
	TrustedProxies []netip.Prefix
}

// GetClientKey returns the client's IPv4 address or IPv6 /64, at most 43 characters.
// It reads X-Forwarded-For from the right and stops at the first address that is not a trusted proxy.
func (resolver Resolver) GetClientKey(r *http.Request) string {
	client := parseAddress(r.RemoteAddr)
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		hopAddress := parseAddress(strings.TrimSpace(hop))
		if !resolver.isTrusted(client) || !hopAddress.IsValid() {
			break
		}
		client = hopAddress
	}
	if client.Is6() {
		return netip.PrefixFrom(client, ipv6ClientPrefixBits).Masked().String()
	}
	return client.String()
}

func (resolver Resolver) isTrusted(address netip.Addr) bool {
	return slices.ContainsFunc(resolver.TrustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// parseAddress accepts an address with or without a port, and returns the zero Addr for anything else.
func parseAddress(text string) netip.Addr {
	if addressWithPort, err := netip.ParseAddrPort(text); err == nil {
		return addressWithPort.Addr().Unmap().WithZone("")
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap().WithZone("")
}
