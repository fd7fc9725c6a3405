package unfurl_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"wishbow/server/internal/unfurl"
)

// These tests call the predicate only and dial nothing.

func TestIsPublic_AcceptsInternetAddress(t *testing.T) {
	for _, address := range []string{"93.184.215.14", "2a00:1450::1", "::ffff:93.184.215.14", "64:ff9b::93.184.215.14", "2002:5db8:d70e::1"} {
		assert.True(t, unfurl.IsPublic(netip.MustParseAddr(address)), address)
	}
}

func TestIsPublic_RefusesSpecialPurposeAddress(t *testing.T) {
	for _, address := range []string{
		"0.0.0.0", "0.1.2.3", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.0.1", "172.16.0.1", "192.0.0.1",
		"192.168.0.1", "198.18.0.1", "203.0.113.1", "224.0.0.1", "240.0.0.1", "255.255.255.255",
		"::", "::1", "fc00::1", "fe80::1", "fe80::1%eth0", "fec0::1", "ff02::1", "2001::1", "2001:db8::1",
	} {
		assert.False(t, unfurl.IsPublic(netip.MustParseAddr(address)), address)
	}
}

func TestIsPublic_RefusesPrivateIPv4InsideIPv6(t *testing.T) {
	for _, address := range []string{"::ffff:10.0.0.1", "::10.0.0.1", "64:ff9b::127.0.0.1", "64:ff9b:1::a00:1", "2002:c0a8:1::1", "2002:c0a8:1::1%eth0"} {
		assert.False(t, unfurl.IsPublic(netip.MustParseAddr(address)), address)
	}
}
