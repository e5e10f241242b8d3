package main

import (
	"cmp"
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"path/filepath"

	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/harness"
)

// system is the server with a proxy on each of its connections.
type system struct {
	*harness.Environment
	// server is replaced by each restart. Clients use clientProxy, whose address stays the same.
	server                                              *harness.Server
	clientProxy, databaseProxy, valhallaProxy, smsProxy *proxy
	upstreams                                           harness.Upstreams
	idleUsage                                           resourceUsage
	cleanups                                            []func()
}

func startSystem(ctx context.Context, environment *harness.Environment) (_ *system, err error) {
	s := &system{Environment: environment}
	defer func() {
		if err != nil {
			s.close()
		}
	}()
	if err := s.startUpstreams(); err != nil {
		return nil, err
	}
	if err := s.startServer(ctx); err != nil {
		return nil, err
	}
	if s.clientProxy, err = s.addProxy(s.server.Address); err != nil {
		return nil, err
	}
	s.idleUsage, err = s.readResourceUsage(ctx)
	return s, err
}

func (s *system) startUpstreams() error {
	databaseURL, err := url.Parse(s.Database.GetURL())
	if err != nil {
		return err
	}
	if s.databaseProxy, err = s.addProxy(net.JoinHostPort(databaseURL.Hostname(), cmp.Or(databaseURL.Port(), "5432"))); err != nil {
		return err
	}
	valhalla := httptest.NewServer(FakeValhalla{})
	s.cleanups = append(s.cleanups, valhalla.Close)
	if s.valhallaProxy, err = s.addProxy(valhalla.Listener.Addr().String()); err != nil {
		return err
	}
	if s.smsProxy, err = s.addProxy(s.SMSGateway.Listener.Addr().String()); err != nil {
		return err
	}
	databaseURL.Host = s.databaseProxy.getAddress()
	s.upstreams = harness.Upstreams{
		DatabaseURL:       databaseURL.String(),
		ValhallaAddress:   s.valhallaProxy.getAddress(),
		SMSGatewayAddress: s.smsProxy.getAddress(),
	}
	return nil
}

func (s *system) addProxy(targetAddress string) (*proxy, error) {
	started, err := startProxy(targetAddress)
	if err != nil {
		return nil, err
	}
	s.cleanups = append(s.cleanups, started.close)
	return started, nil
}

func (s *system) startServer(ctx context.Context) error {
	server, err := s.StartServer(ctx, s.upstreams)
	if err != nil {
		return err
	}
	s.server, s.cleanups = server, append(s.cleanups, server.Kill)
	return nil
}

func (s *system) close() {
	for _, cleanup := range s.cleanups {
		cleanup()
	}
}

func (s *system) getBaseURL() string {
	return "http://" + s.clientProxy.getAddress()
}

// newDirectClient bypasses clientProxy, so that cut sockets do not affect it.
func (s *system) newDirectClient(token string) *apiclient.ClientWithResponses {
	return apiclient.NewAPIClient("http://"+s.server.Address, apiclient.Sender{Token: token})
}

// FakeValhalla answers every query with one recorded route, so that the run needs no road data.
type FakeValhalla struct{}

func (FakeValhalla) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	http.ServeFile(w, r, filepath.Join(harness.GetServerDirectory(), "internal/routing/testdata/town.json"))
}
