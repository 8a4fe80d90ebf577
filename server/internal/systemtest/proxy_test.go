package systemtest

import (
	"context"
	"io"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// tcpProxy forwards loopback connections to one address, and can cut them.
type tcpProxy struct {
	address *net.TCPAddr

	mutex       sync.Mutex
	isCut       bool
	connections []net.Conn
}

func startProxy(t *testing.T, targetAddress string) *tcpProxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &tcpProxy{}
	proxy.address, _ = listener.Addr().(*net.TCPAddr)
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.cut()
	})
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			proxy.forward(t.Context(), client, targetAddress)
		}
	}()
	return proxy
}

// cut closes all connections, and closes new ones at once until restore.
func (p *tcpProxy) cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
}

func (p *tcpProxy) restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}

func (p *tcpProxy) forward(ctx context.Context, client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isCut {
		_ = client.Close()
		return
	}
	server, err := new(net.Dialer).DialContext(ctx, "tcp", targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go copyAndClose(server, client)
	go copyAndClose(client, server)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
