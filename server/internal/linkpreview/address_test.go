package linkpreview

import (
	"errors"
	"math/rand/v2"
	"net/netip"
	"testing"
)

func TestCheckAddressRejectsNonPublicAddresses(t *testing.T) {
	for _, address := range []string{
		"127.0.0.1", "127.255.0.1", "0.0.0.0", "10.1.2.3", "172.16.0.1", "172.31.255.255", "192.168.1.1",
		"169.254.1.1", "100.64.0.1", "198.18.0.1", "224.0.0.1", "255.255.255.255",
		"::", "::1", "fe80::1%eth0", "fd00::1", "ff02::1", "::ffff:10.0.0.1", "::10.0.0.1",
		"64:ff9b::a00:1", "2002:a00:1::", "2001::1",
	} {
		if err := checkAddress(netip.MustParseAddr(address), nil); !errors.Is(err, ErrForbiddenAddress) {
			t.Errorf("checkAddress(%s) returned %v, expected ErrForbiddenAddress", address, err)
		}
	}
}

func TestCheckAddressAcceptsPublicAddresses(t *testing.T) {
	for _, address := range []string{"11.0.0.1", "172.32.0.1", "100.128.0.1", "::ffff:11.0.0.1", "2a00::1"} {
		assertNoError(t, checkAddress(netip.MustParseAddr(address), nil))
	}
}

func TestCheckAddressAcceptsOnlyTheAllowedPrefix(t *testing.T) {
	allowedPrefixes := []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}
	for address, expected := range map[string]bool{"10.1.2.3": true, "::ffff:10.1.2.3": true, "10.2.0.1": false} {
		if err := checkAddress(netip.MustParseAddr(address), allowedPrefixes); (err == nil) != expected {
			t.Errorf("checkAddress(%s) returned %v, expected acceptance to be %v", address, err, expected)
		}
	}
}

func TestCheckAddressRejectsWhatNetipClassifiesAsLocal(t *testing.T) {
	random := rand.NewChaCha8([32]byte{1})
	for index := range 20_000 {
		octets := make([]byte, 4+12*(index%2))
		_, _ = random.Read(octets)
		address, _ := netip.AddrFromSlice(octets)
		if (address.IsPrivate() || !address.IsGlobalUnicast()) && checkAddress(address, nil) == nil {
			t.Fatalf("checkAddress accepted %s", address)
		}
	}
}
