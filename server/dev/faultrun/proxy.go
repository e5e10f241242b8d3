package faultrun

import (
	"context"
	"io"
	"net"
	"sync"
)

// proxy forwards TCP connections from a free loopback port, and can cut or stall them.
type proxy struct {
	listener net.Listener
	// stallMutex is write-locked during a stall, which blocks every write.
	stallMutex sync.RWMutex

	mutex          sync.Mutex
	targetAddress  string
	connectionsCtx context.Context
	cancelAll      context.CancelFunc
}

func startProxy(targetAddress string) (*proxy, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	p := &proxy{listener: listener}
	p.forwardTo(targetAddress)
	go p.acceptConnections()
	return p, nil
}

func (p *proxy) getAddress() string {
	return p.listener.Addr().String()
}

func (p *proxy) forwardTo(targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.targetAddress = targetAddress
	p.connectionsCtx, p.cancelAll = context.WithCancel(context.Background())
}

// cutConnections closes every connection, and each new one until restore or forwardTo is called.
func (p *proxy) cutConnections() (restore func()) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cancelAll()
	targetAddress := p.targetAddress
	return func() { p.forwardTo(targetAddress) }
}

// stallConnections keeps connections open but forwards nothing until resume is called.
func (p *proxy) stallConnections() (resume func()) {
	p.stallMutex.Lock()
	return p.stallMutex.Unlock
}

func (p *proxy) close() {
	p.listener.Close()
	p.cutConnections()
}

func (p *proxy) acceptConnections() {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		go p.forwardConnection(p.connectionsCtx, client, p.targetAddress)
		p.mutex.Unlock()
	}
}

func (p *proxy) forwardConnection(ctx context.Context, client net.Conn, targetAddress string) {
	defer client.Close()
	target, err := new(net.Dialer).DialContext(ctx, "tcp", targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	ctx, cancel := context.WithCancel(ctx)
	copyBytes := func(destination, source net.Conn) {
		_, _ = io.Copy(stallingWriter{destination, &p.stallMutex}, source)
		cancel()
	}
	go copyBytes(target, client)
	go copyBytes(client, target)
	<-ctx.Done()
}

type stallingWriter struct {
	writer     io.Writer
	stallMutex *sync.RWMutex
}

func (w stallingWriter) Write(data []byte) (int, error) {
	w.stallMutex.RLock()
	defer w.stallMutex.RUnlock()
	return w.writer.Write(data)
}
