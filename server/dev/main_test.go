package main

import (
	"net/netip"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"
)

func TestDefaultListenAddressIsLoopback(t *testing.T) {
	actual, err := env.ParseAsWithOptions[config](env.Options{Environment: map[string]string{}})

	require.NoError(t, err)
	require.True(t, netip.MustParseAddrPort(actual.ListenAddress).Addr().IsLoopback())
}
