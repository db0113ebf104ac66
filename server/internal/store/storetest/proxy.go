package storetest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

type proxyState int

const (
	proxyForwarding proxyState = iota
	proxyRefusing
	proxyDropping
)

// Proxy is a loopback TCP proxy to a test database, for simulating an outage without stopping PostgreSQL.
type Proxy struct {
	// URL connects to the database through the proxy.
	URL string

	upstreamNetwork, upstreamAddress string

	mutex       sync.Mutex
	state       proxyState
	connections []net.Conn
}

// NewProxy starts a proxy that stops when the test ends.
func NewProxy(t testing.TB, database *Database) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	config := database.Pool.Config().ConnConfig
	proxyURL := url.URL{
		Scheme:   "postgres",
		User:     url.UserPassword(config.User, config.Password),
		Host:     listener.Addr().String(),
		Path:     "/" + database.Name,
		RawQuery: "pool_max_conns=4",
	}
	proxy := &Proxy{URL: proxyURL.String()}
	proxy.upstreamNetwork, proxy.upstreamAddress = pgconn.NetworkAddress(config.Host, config.Port)
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Disconnect()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client)
		}
	}()
	return proxy
}

// Disconnect closes every connection and refuses new ones, like a stopped server.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = proxyRefusing
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// DropPackets keeps connections open but discards their data, like a failed network link.
func (p *Proxy) DropPackets() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = proxyDropping
}

// Restore forwards data again.
func (p *Proxy) Restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = proxyForwarding
}

func (p *Proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	if !p.registerConnection(client) {
		return
	}
	upstream, err := net.Dial(p.upstreamNetwork, p.upstreamAddress)
	if err != nil {
		return
	}
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(proxyWriter{p, upstream}, client)
	}()
	_, _ = io.Copy(proxyWriter{p, client}, upstream)
}

func (p *Proxy) registerConnection(client net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return p.state != proxyRefusing
}

type proxyWriter struct {
	proxy       *Proxy
	destination io.Writer
}

func (w proxyWriter) Write(data []byte) (int, error) {
	w.proxy.mutex.Lock()
	isDropping := w.proxy.state == proxyDropping
	w.proxy.mutex.Unlock()
	if isDropping {
		return len(data), nil
	}
	return w.destination.Write(data)
}
