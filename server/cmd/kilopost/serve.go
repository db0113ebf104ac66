package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"runtime/debug"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"kilopost/internal/api"
	"kilopost/internal/config"
	"kilopost/internal/store"
)

const serveHelp = `Usage: kilopost serve

Runs the API server until SIGINT or SIGTERM, and logs JSON lines to standard error.

Environment:
  DATABASE_URL          PostgreSQL connection string. Required.
  TOKEN_SECRET          32 or more random bytes, equal on every instance. Required.
  LISTEN_ADDRESS        host:port of the API. Default 127.0.0.1:8080.
  METRICS_ADDRESS       host:port of the Prometheus metrics. Default: not served.
  TRUSTED_PROXIES       Addresses or CIDR prefixes whose X-Forwarded-For is believed.
  CORS_ORIGINS          Web origins that may call the API.
  MEDIA_ALLOWED_HOSTS   Hosts, besides a camera's own, that its playlists may refer to.
  LOG_LEVEL             debug, info, warn or error. Default info.
  SHUTDOWN_DELAY        How long to keep serving after /readyz starts to fail. Default 0s.
`

const (
	schemaCheckTimeout  = 5 * time.Second
	schemaRetryInterval = time.Second
	shutdownTimeout     = 20 * time.Second
	maxHeaderBytes      = 48 << 10
	// Most of the heap is the snapshot and caches, which Go's default of 100 would double.
	defaultGCPercent = 40
)

func runServe(ctx context.Context, arguments []string, output io.Writer) error {
	if err := parseCommandFlags(flag.NewFlagSet("serve", flag.ContinueOnError), arguments, serveHelp, output); err != nil {
		return err
	}
	settings, err := config.LoadServer(os.Getenv)
	if err != nil {
		return err
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	return serveAPI(ctx, settings, slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
}

// serveAPI returns after ctx has ended and the requests in flight are answered, or after a fatal error.
func serveAPI(ctx context.Context, settings config.Server, logger *slog.Logger) error {
	pool, err := store.NewPool(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer closePool(pool)
	apiServer, err := api.NewServer(api.Options{
		Pool:              pool,
		Logger:            logger,
		Now:               time.Now,
		TokenSecret:       settings.TokenSecret,
		TrustedProxies:    settings.TrustedProxies,
		CORSOrigins:       settings.CORSOrigins,
		MediaAllowedHosts: settings.MediaAllowedHosts,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()

	tasks, ctx := errgroup.WithContext(ctx)
	if settings.MetricsAddress != "" {
		metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("METRICS_ADDRESS: %w", err)
		}
		logger.Info("serving metrics", "address", metricsListener.Addr().String())
		tasks.Go(func() error {
			return runHTTPServer(ctx, newHTTPServer(apiServer.NewMetricsHandler(), logger), metricsListener)
		})
	}

	// servingCtx outlives ctx by the shutdown delay.
	servingCtx, stopServing := context.WithCancel(context.WithoutCancel(ctx))
	defer stopServing()
	tasks.Go(func() error {
		<-ctx.Done()
		logger.Info("shutting down")
		apiServer.StartDraining()
		time.Sleep(settings.ShutdownDelay)
		stopServing()
		return nil
	})
	tasks.Go(func() error {
		if err := waitForSchema(ctx, pool, logger); err != nil || ctx.Err() != nil {
			return err
		}
		apiServer.RunBackgroundTasks(servingCtx)
		return nil
	})
	httpServer := newHTTPServer(apiServer, logger)
	httpServer.RegisterOnShutdown(apiServer.CloseStreams)
	logger.Info("listening", "address", listener.Addr().String(), "version", getVersion())
	tasks.Go(func() error { return runHTTPServer(servingCtx, httpServer, listener) })
	return tasks.Wait()
}

// waitForSchema retries while the database is unreachable, so that the start order of the two does not matter.
// It returns nil when the schema is current or ctx ends.
func waitForSchema(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger) error {
	for attempt := 0; ; attempt++ {
		checkCtx, cancel := context.WithTimeout(ctx, schemaCheckTimeout)
		err := store.CheckSchemaVersion(checkCtx, pool)
		cancel()
		if err == nil || errors.Is(err, store.ErrSchemaBehind) || store.IsConfigurationError(err) {
			return err
		}
		if attempt == 0 && ctx.Err() == nil {
			logger.Warn("waiting for the database", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(schemaRetryInterval):
		}
	}
}

// closePool gives up after a second, because closing a connection on a failed link can take much longer.
func closePool(pool *pgxpool.Pool) {
	closed := make(chan struct{})
	go func() {
		pool.Close()
		close(closed)
	}()
	select {
	case <-closed:
	case <-time.After(time.Second):
	}
}

func newHTTPServer(handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Handler:           handler,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
		MaxHeaderBytes:    maxHeaderBytes,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       15 * time.Second,
		// Event streams and media renew this deadline as they write.
		WriteTimeout: 30 * time.Second,
		IdleTimeout:  2 * time.Minute,
	}
}

func runHTTPServer(ctx context.Context, server *http.Server, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		server.ErrorLog.Printf("closing the connections that are still active after %s", shutdownTimeout)
		return server.Close()
	}
	return nil
}
