package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	// A 15 MiB upload on a slow mobile connection sets the read and write timeouts.
	readTimeout     = 2 * time.Minute
	writeTimeout    = readTimeout + 30*time.Second
	idleTimeout     = 3 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// heapBallast gives the garbage collector a minimum heap. The live heap is a few MiB, so a busy
// server would otherwise collect every few dozen requests. Unlike a higher GOGC, it does not multiply
// the memory of an image decode. It adds up to twice its size to the resident memory.
var heapBallast = make([]byte, 8<<20)

// ListenAndServe calls Serve with a TCP listener on address.
func (a *App) ListenAndServe(ctx context.Context, address string) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("cannot listen on HTTP_ADDRESS: %w", err)
	}
	return a.Serve(ctx, listener)
}

// Serve answers requests on listener and runs the periodic jobs until ctx ends. It then waits up
// to shutdownTimeout for the requests in flight.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer runtime.KeepAlive(heapBallast)

	scheduler, err := a.startScheduler()
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           a.Router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	a.logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err = <-serveResult:
	case <-ctx.Done():
		a.logger.InfoContext(ctx, "shutting down")
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		err = server.Shutdown(shutdownContext)
	}
	return errors.Join(err, scheduler.Shutdown())
}
