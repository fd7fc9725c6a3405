// Package apptest runs the whole server for tests and benchmarks, on a database of their own.
package apptest

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/app"
	"wishbow/server/internal/config"
	"wishbow/server/internal/logging"
	"wishbow/server/internal/mail/mailtest"
)

const (
	// PublicURL is the origin in the links and image URLs that test servers return. It never resolves.
	PublicURL = "https://wishbow.test"
	// Tests run in parallel, and PostgreSQL allows 100 connections by default.
	maxDatabaseConnections = 4
	maxHTTPConnections     = 64
	maxReportedErrorLines  = 10
)

// Option changes the settings or dependencies of a server before it starts.
type Option func(settings *config.Config, dependencies *app.Dependencies)

// Server is one running instance. Its jobs run only through RunJobs.
type Server struct {
	*app.App
	// URL is the loopback address that the instance listens on.
	URL     string
	Config  config.Config
	Clock   *Clock
	Mailbox *mailtest.Mailbox
	Logs    *LogBuffer

	t            testing.TB
	dependencies app.Dependencies
	httpClient   *http.Client
}

// NewServer starts an instance on a new database. It stops when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	template := Server{t: t, Clock: &Clock{now: StartTime}, Mailbox: &mailtest.Mailbox{}, Logs: &LogBuffer{}}
	template.Config = config.Config{
		DatabaseURL:            CreateDatabase(t),
		DatabaseMaxConnections: maxDatabaseConnections,
		PublicURL:              PublicURL,
		ImageDirectory:         t.TempDir(),
		SecretKey:              "secret key of the tests",
		TrustedProxies:         []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")},
		Site:                   config.Site{PrivacyURL: "https://operator.test/privacy", ImprintURL: "https://operator.test/imprint"},
	}
	template.dependencies = app.NewDependencies(logging.New(template.Logs, slog.LevelDebug), template.Mailbox)
	template.dependencies.Now = template.Clock.Now
	template.dependencies.Unfurl.IsAddressAllowed = netip.Addr.IsLoopback

	t.Cleanup(func() {
		if errorLines := template.Logs.GetErrorLines(); t.Failed() && len(errorLines) > 0 {
			t.Logf("server errors:\n%s", strings.Join(errorLines[:min(len(errorLines), maxReportedErrorLines)], ""))
		}
	})
	return template.StartInstance(options...)
}

// StartInstance starts another instance with the database, images, clock, mailbox and options of s.
func (s *Server) StartInstance(options ...Option) *Server {
	s.t.Helper()
	instance := *s
	for _, option := range options {
		option(&instance.Config, &instance.dependencies)
	}
	var err error
	instance.App, err = app.New(s.t.Context(), instance.Config, instance.dependencies)
	require.NoError(s.t, err)

	httpServer := httptest.NewServer(instance.Router)
	instance.URL = httpServer.URL
	instance.httpClient = &http.Client{
		Transport:     &http.Transport{MaxIdleConnsPerHost: maxHTTPConnections},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	s.t.Cleanup(func() {
		instance.httpClient.CloseIdleConnections()
		httpServer.Close()
		assert.NoError(s.t, instance.Close())
	})
	return &instance
}

// RunJobs runs every periodic job once, at the time of the clock.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.RunJobs(s.t.Context()))
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
