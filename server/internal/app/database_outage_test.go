package app_test

import (
	"io"
	"net"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

// databaseProxy forwards TCP connections to PostgreSQL until stop is called.
type databaseProxy struct {
	listener    net.Listener
	connections []net.Conn
	acceptLoop  sync.WaitGroup
}

func (p *databaseProxy) forwardConnections(targetAddress string) {
	for {
		downstream, err := p.listener.Accept()
		if err != nil {
			return
		}
		upstream, err := net.Dial("tcp", targetAddress)
		if err != nil {
			return
		}
		p.connections = append(p.connections, downstream, upstream)
		go func() { _, _ = io.Copy(upstream, downstream) }()
		go func() { _, _ = io.Copy(downstream, upstream) }()
	}
}

func (p *databaseProxy) stop() {
	p.listener.Close()
	p.acceptLoop.Wait()
	for _, connection := range p.connections {
		connection.Close()
	}
}

// newClientAfterDatabaseLoss returns a signed-in client of a server that has lost its database.
func newClientAfterDatabaseLoss(t *testing.T) *apptest.Client {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &databaseProxy{listener: listener}
	defer proxy.stop()

	return apptest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) {
		databaseURL, err := url.Parse(settings.DatabaseURL)
		require.NoError(t, err)
		targetAddress := databaseURL.Host
		proxy.acceptLoop.Go(func() { proxy.forwardConnections(targetAddress) })
		databaseURL.Host = listener.Addr().String()
		settings.DatabaseURL = databaseURL.String()
	}).SignIn("Anna")
}

func TestDatabaseOutage_FailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	client := newClientAfterDatabaseLoss(t)

	client.Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	client.Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestDatabaseOutage_DoesNotSignUserOut(t *testing.T) {
	t.Parallel()
	client := newClientAfterDatabaseLoss(t)

	// The first requests meet broken pooled connections, the later ones a refused connection.
	for range client.Server.Config.DatabaseMaxConnections + 1 {
		client.Get("/me").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
}

func TestNew_NamesRemedyForUnreachableDatabase(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	address := listener.Addr().String()

	_, err = app.New(t.Context(), config.Config{DatabaseURL: "postgres://wishbow:password@" + address + "/wishbow"}, app.Dependencies{})

	assert.EqualError(t, err,
		"cannot connect to PostgreSQL at "+address+" (connection refused): start it, or set DATABASE_URL to its address")
}
