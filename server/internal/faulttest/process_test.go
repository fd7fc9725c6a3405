//go:build unix

package faulttest

import (
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"os/exec"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// newSetupServer starts an in-process instance whose sessions the production binary accepts. Tests
// use it to sign in, to arrange data and to read the database.
func newSetupServer(t *testing.T, options ...apptest.Option) *apptest.Server {
	t.Helper()
	secretKey := make([]byte, 64)
	_, err := rand.Read(secretKey)
	require.NoError(t, err)
	return apptest.NewServer(t, append(options, func(settings *config.Config, dependencies *app.Dependencies) {
		settings.SecretKey = base64.StdEncoding.EncodeToString(secretKey)
		dependencies.Now = time.Now
	})...)
}

// serverProcess is the production binary, running on the database of a setup server.
type serverProcess struct {
	t        *testing.T
	settings config.Config

	// mutex is held during a restart, so that getURL waits for the new address.
	mutex   sync.RWMutex
	command *exec.Cmd
	url     string
}

// startProcesses starts processCount instances of the production binary.
func startProcesses(t *testing.T, setup *apptest.Server, processCount int) []*serverProcess {
	t.Helper()
	processes := make([]*serverProcess, processCount)
	for index := range processes {
		processes[index] = &serverProcess{t: t, settings: setup.Config}
		processes[index].start()
	}
	return processes
}

func (p *serverProcess) start() {
	p.t.Helper()
	logs := &apptest.LogBuffer{}
	command := exec.Command(serverBinaryPath)
	command.Stdout, command.Stderr = logs, logs
	command.Env = []string{
		"DATABASE_URL=" + p.settings.DatabaseURL,
		"DATABASE_MAX_CONNECTIONS=6",
		"HTTP_ADDRESS=127.0.0.1:0",
		"PUBLIC_URL=" + p.settings.PublicURL,
		"IMAGE_DIRECTORY=" + p.settings.ImageDirectory,
		"SECRET_KEY=" + p.settings.SecretKey,
		"TRUSTED_PROXIES=127.0.0.1/32",
		"PRIVACY_URL=" + p.settings.Site.PrivacyURL,
		"IMPRINT_URL=" + p.settings.Site.ImprintURL,
		// Sign-in goes through the setup server, so the process sends no mail.
		"SMTP_HOST=smtp.wishbow.test",
		"SMTP_FROM=hello@wishbow.test",
	}
	require.NoError(p.t, command.Start())
	p.t.Cleanup(func() {
		killProcess(command)
		if p.t.Failed() {
			errorLines := logs.GetErrorLines()
			p.t.Logf("errors of process %d:\n%s", command.Process.Pid, strings.Join(errorLines[:min(len(errorLines), 20)], ""))
		}
	})

	require.Eventually(p.t, func() bool { return findListenAddress(logs) != "" }, waitTimeout, pollInterval, "output: %s", logs)
	p.command, p.url = command, "http://"+findListenAddress(logs)
}

func findListenAddress(logs *apptest.LogBuffer) string {
	for line := range strings.Lines(logs.String()) {
		var entry struct{ Msg, Address string }
		if json.Unmarshal([]byte(line), &entry) == nil && entry.Msg == "listening" {
			return entry.Address
		}
	}
	return ""
}

// killProcess sends SIGKILL and waits for the exit. Both errors only report the signal or an earlier exit.
func killProcess(command *exec.Cmd) {
	_ = command.Process.Kill()
	_ = command.Wait()
}

// killAndRestart replaces the process without letting it finish anything.
func (p *serverProcess) killAndRestart() {
	p.t.Helper()
	p.mutex.Lock()
	defer p.mutex.Unlock()
	killProcess(p.command)
	p.start()
}

func (p *serverProcess) getURL() string {
	p.mutex.RLock()
	defer p.mutex.RUnlock()
	return p.url
}
