package app

import (
	"net"
	"sync"
)

// trackingListener can close every connection that it accepted. http.Server cannot, because it
// forgets a connection that has become a WebSocket.
type trackingListener struct {
	*net.TCPListener
	connections sync.Map // The keys are the open *trackedConnection values.
}

type trackedConnection struct {
	*net.TCPConn
	listener *trackingListener
}

func openTrackingListener(address string) (*trackingListener, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, err
	}
	return &trackingListener{TCPListener: listener.(*net.TCPListener)}, nil
}

func (l *trackingListener) Accept() (net.Conn, error) {
	accepted, err := l.AcceptTCP()
	if err != nil {
		return nil, err
	}
	connection := &trackedConnection{TCPConn: accepted, listener: l}
	l.connections.Store(connection, nil)
	return connection, nil
}

func (l *trackingListener) closeConnections() {
	for connection := range l.connections.Range {
		connection.(*trackedConnection).Close()
	}
}

func (c *trackedConnection) Close() error {
	c.listener.connections.Delete(c)
	return c.TCPConn.Close()
}
