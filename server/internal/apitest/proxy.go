package apitest

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to a service and simulates its outages. It keeps its port during an
// outage, because the port of a stopped service can be reassigned to a parallel test.
type Proxy struct {
	listener      net.Listener
	targetAddress string

	mutex             sync.Mutex
	isInOutage        bool
	clientConnections []net.Conn
}

func startProxy(t *testing.T, targetAddress string) *Proxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{listener: listener, targetAddress: targetAddress}
	t.Cleanup(func() {
		proxy.StartOutage()
		_ = listener.Close()
	})
	go proxy.acceptConnections()
	return proxy
}

// StartOutage closes the open connections, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isInOutage = true
	for _, connection := range p.clientConnections {
		_ = connection.Close()
	}
	p.clientConnections = nil
}

// EndOutage resumes the forwarding of new connections.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isInOutage = false
}

// acceptConnections returns when the listener is closed.
func (p *Proxy) acceptConnections() {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		if p.isInOutage {
			_ = client.Close()
		} else {
			p.clientConnections = append(p.clientConnections, client)
			go p.forwardConnection(client)
		}
		p.mutex.Unlock()
	}
}

// forwardConnection copies bytes in both directions until either side closes.
func (p *Proxy) forwardConnection(client net.Conn) {
	defer func() { _ = client.Close() }()
	target, err := new(net.Dialer).DialContext(context.Background(), "tcp", p.targetAddress)
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(target, client)
		_ = target.Close()
	}()
	_, _ = io.Copy(client, target)
}
