//go:build unix

package faulttest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// serverBinaryPath is the production binary, built once for all tests.
var serverBinaryPath string

func TestMain(m *testing.M) {
	if err := runWithServerBinary(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// runWithServerBinary reports only build errors. The exit code of m.Run applies when TestMain returns.
func runWithServerBinary(m *testing.M) error {
	directory, err := os.MkdirTemp("", "wishbow-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(directory)

	serverBinaryPath = filepath.Join(directory, "server")
	output, err := exec.Command("go", "build", "-o", serverBinaryPath, "wishbow/server/cmd/server").CombinedOutput()
	if err != nil {
		return fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	m.Run()
	return nil
}
