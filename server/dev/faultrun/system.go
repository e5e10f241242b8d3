package faultrun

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
	// server is replaced by each restart and failover. Clients use clientProxy, whose address stays the same.
	server                               *server
	clientProxy, valhallaProxy, smsProxy *proxy
	idleUsage                            resourceUsage
	cleanups                             []func()
}

// server is one process, whose database connections can fail without affecting another's.
type server struct {
	*harness.Server
	databaseProxy *proxy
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

func (s *system) startUpstreams() (err error) {
	valhalla := httptest.NewServer(fakeValhalla{})
	s.cleanups = append(s.cleanups, valhalla.Close)
	if s.valhallaProxy, err = s.addProxy(valhalla.Listener.Addr().String()); err != nil {
		return err
	}
	s.smsProxy, err = s.addProxy(s.SMSGateway.Listener.Addr().String())
	return err
}

func (s *system) addProxy(targetAddress string) (*proxy, error) {
	started, err := startProxy(targetAddress)
	if err != nil {
		return nil, err
	}
	s.cleanups = append(s.cleanups, started.close)
	return started, nil
}

// startServer starts the only process.
func (s *system) startServer(ctx context.Context) (err error) {
	if s.server, err = s.startProcess(ctx, s.BinaryPath); err != nil {
		return err
	}
	return s.server.waitUntilServing(ctx)
}

func (s *system) startProcess(ctx context.Context, binaryPath string) (*server, error) {
	databaseURL, err := url.Parse(s.Database.GetURL())
	if err != nil {
		return nil, err
	}
	databaseProxy, err := s.addProxy(net.JoinHostPort(databaseURL.Hostname(), cmp.Or(databaseURL.Port(), "5432")))
	if err != nil {
		return nil, err
	}
	databaseURL.Host = databaseProxy.getAddress()
	started, err := s.StartStandby(ctx, binaryPath, harness.Upstreams{
		DatabaseURL:       databaseURL.String(),
		ValhallaAddress:   s.valhallaProxy.getAddress(),
		SMSGatewayAddress: s.smsProxy.getAddress(),
	})
	if err != nil {
		return nil, err
	}
	s.cleanups = append(s.cleanups, started.Kill)
	return &server{started, databaseProxy}, nil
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
func (s *server) newDirectClient(token string) *apiclient.ClientWithResponses {
	return apiclient.NewAPIClient("http://"+s.Address, apiclient.Sender{Token: token})
}

// fakeValhalla answers every query with one recorded route, so that the run needs no road data.
type fakeValhalla struct{}

func (fakeValhalla) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	http.ServeFile(w, r, filepath.Join(harness.GetServerDirectory(), "internal/routing/testdata/town.json"))
}
