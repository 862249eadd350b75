package linkpreview

import (
	"errors"
	"fmt"
	"net/netip"
	"slices"
)

// ErrForbiddenAddress reports a host that resolves to a non-public address.
var ErrForbiddenAddress = errors.New("address is not public")

// globalIPv6Prefix excludes loopback, link-local, unique local, multicast and NAT64.
var globalIPv6Prefix = netip.MustParsePrefix("2000::/3")

// nonPublicPrefixes follows the IANA special-purpose address registries.
var nonPublicPrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // this network
	netip.MustParsePrefix("10.0.0.0/8"),      // private
	netip.MustParsePrefix("100.64.0.0/10"),   // carrier-grade NAT
	netip.MustParsePrefix("127.0.0.0/8"),     // loopback
	netip.MustParsePrefix("169.254.0.0/16"),  // link-local
	netip.MustParsePrefix("172.16.0.0/12"),   // private
	netip.MustParsePrefix("192.0.0.0/24"),    // protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),    // documentation
	netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relay
	netip.MustParsePrefix("192.168.0.0/16"),  // private
	netip.MustParsePrefix("198.18.0.0/15"),   // benchmarking
	netip.MustParsePrefix("198.51.100.0/24"), // documentation
	netip.MustParsePrefix("203.0.113.0/24"),  // documentation
	netip.MustParsePrefix("224.0.0.0/3"),     // multicast, reserved and broadcast
	netip.MustParsePrefix("2001::/23"),       // protocol assignments, including Teredo
	netip.MustParsePrefix("2001:db8::/32"),   // documentation
	netip.MustParsePrefix("2002::/16"),       // 6to4, which embeds an IPv4 address
	netip.MustParsePrefix("3fff::/20"),       // documentation
}

// checkAddress returns ErrForbiddenAddress unless address is public or within allowedPrefixes.
func checkAddress(address netip.Addr, allowedPrefixes []netip.Prefix) error {
	address = address.Unmap().WithZone("")
	containsAddress := func(prefix netip.Prefix) bool { return prefix.Contains(address) }

	isGlobal := address.Is4() || globalIPv6Prefix.Contains(address)
	isPublic := isGlobal && !slices.ContainsFunc(nonPublicPrefixes, containsAddress)
	if isPublic || slices.ContainsFunc(allowedPrefixes, containsAddress) {
		return nil
	}
	return fmt.Errorf("%w: %s is outside LINK_FETCH_ALLOWED_CIDRS", ErrForbiddenAddress, address)
}
