package unfurl

import (
	"net/netip"
	"slices"
)

// reservedPrefixes are the special-purpose ranges that netip's own predicates count as global unicast.
var reservedPrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),       // This network
	netip.MustParsePrefix("100.64.0.0/10"),   // Carrier-grade NAT
	netip.MustParsePrefix("192.0.0.0/24"),    // Protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),    // Documentation
	netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
	netip.MustParsePrefix("198.18.0.0/15"),   // Benchmarking
	netip.MustParsePrefix("198.51.100.0/24"), // Documentation
	netip.MustParsePrefix("203.0.113.0/24"),  // Documentation
	netip.MustParsePrefix("240.0.0.0/4"),     // Reserved
	netip.MustParsePrefix("2001::/23"),       // Protocol assignments, including Teredo
	netip.MustParsePrefix("2001:db8::/32"),   // Documentation
	netip.MustParsePrefix("3fff::/20"),       // Documentation
}

var (
	globalIPv6Prefix = netip.MustParsePrefix("2000::/3")
	nat64Prefix      = netip.MustParsePrefix("64:ff9b::/96")
	sixToFourPrefix  = netip.MustParsePrefix("2002::/16")
)

// IsPublic reports whether address is a unicast address on the public internet.
func IsPublic(address netip.Addr) bool {
	address = unwrapIPv4(address)
	if address.Is6() && !globalIPv6Prefix.Contains(address) {
		return false
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() &&
		!slices.ContainsFunc(reservedPrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
}

// unwrapIPv4 returns the IPv4 address inside an IPv4-mapped, NAT64 or 6to4 address.
func unwrapIPv4(address netip.Addr) netip.Addr {
	bytes := address.As16()
	switch {
	case nat64Prefix.Contains(address):
		return netip.AddrFrom4([4]byte(bytes[12:]))
	case sixToFourPrefix.Contains(address):
		return netip.AddrFrom4([4]byte(bytes[2:6]))
	}
	return address.Unmap()
}
