package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6SubscriberBits is the prefix that one subscriber controls, and so counts as one address.
const ipv6SubscriberBits = 64

// getClientAddress returns the nearest hop that is not a trusted proxy. It reads X-Forwarded-For
// from the right, because a client can put anything on the left.
func getClientAddress(r *http.Request, trustedProxies []netip.Prefix) string {
	// net/http sets RemoteAddr from the TCP connection, so it always parses.
	peer, _ := netip.ParseAddrPort(r.RemoteAddr)
	address := peer.Addr().Unmap()
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		hopAddress, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = hopAddress.Unmap()
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}
