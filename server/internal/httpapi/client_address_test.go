package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestClientAddressIsTheNearestUntrustedHop(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/24")}
	for _, testCase := range []struct {
		name         string
		peer         string
		forwardedFor []string
		expected     string
	}{
		{"direct client", "192.0.2.1:4000", nil, "192.0.2.1"},
		{"header from a direct client", "192.0.2.1:4000", []string{"192.0.2.9"}, "192.0.2.1"},
		{"one proxy", "10.0.0.2:4000", []string{"192.0.2.1"}, "192.0.2.1"},
		{"two proxies", "10.0.0.2:4000", []string{"192.0.2.1", "10.0.0.3"}, "192.0.2.1"},
		{"entry added by the client", "10.0.0.2:4000", []string{"192.0.2.9, 192.0.2.1"}, "192.0.2.1"},
		{"unreadable header", "10.0.0.2:4000", []string{"unknown"}, "10.0.0.2"},
		{"proxy on a dual-stack listener", "[::ffff:10.0.0.2]:4000", []string{"192.0.2.1"}, "192.0.2.1"},
		{"IPv6 client", "[2001:db8:1:2:3:4:5:6]:4000", nil, "2001:db8:1:2::/64"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": testCase.forwardedFor}}

			require.Equal(t, testCase.expected, getClientAddress(request, trustedProxies))
		})
	}
}
