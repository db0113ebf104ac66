// Package api serves the routes of api/openapi.yaml.
package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"kilopost/internal/auth"
	"kilopost/internal/cache"
	"kilopost/internal/catalog"
	"kilopost/internal/contract"
	"kilopost/internal/events"
	"kilopost/internal/media"
	"kilopost/internal/store"
)

// Options holds a Server's dependencies and settings.
type Options struct {
	Pool        *pgxpool.Pool
	Logger      *slog.Logger
	Now         func() time.Time
	TokenSecret []byte
	// TrustedProxies holds the CIDR prefixes whose X-Forwarded-For header is believed.
	TrustedProxies    []string
	CORSOrigins       []string
	MediaAllowedHosts []string
}

// Server is the API's http.Handler. Its data routes answer 503 until RunBackgroundTasks has loaded a snapshot.
type Server struct {
	pool    *pgxpool.Pool
	queries *store.Queries
	logger  *slog.Logger
	now     func() time.Time

	catalog *catalog.Catalog
	auth    *auth.Service
	hub     *events.Hub
	relay   *media.Relay

	responseCache *cache.Cache[snapshotResponse]
	staffCache    staffCache
	accessChecks  *semaphore.Weighted
	metrics       *metrics
	handler       http.Handler
	isDraining    atomic.Bool
}

var _ contract.StrictServerInterface = (*Server)(nil)

// NewServer builds the router. It does not connect to the database.
func NewServer(options Options) (*Server, error) {
	relay, err := media.NewRelay(media.Options{Secret: options.TokenSecret, AllowedHosts: options.MediaAllowedHosts, Now: options.Now})
	if err != nil {
		return nil, fmt.Errorf("create media relay: %w", err)
	}
	queries := store.New(options.Pool)
	server := &Server{
		pool:          options.Pool,
		queries:       queries,
		logger:        options.Logger,
		now:           options.Now,
		catalog:       catalog.New(options.Pool, options.Now),
		auth:          auth.NewService(queries, options.TokenSecret, options.Now),
		hub:           events.NewHub(),
		relay:         relay,
		responseCache: cache.New[snapshotResponse](maxResponseCacheBytes, options.Now),
		accessChecks:  semaphore.NewWeighted(maxConcurrentAccessChecks),
	}
	server.staffCache = newStaffCache(server.hub, options.Now)
	server.metrics = newMetrics(server)
	if server.handler, err = server.newRouter(options); err != nil {
		return nil, err
	}
	return server, nil
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	s.handler.ServeHTTP(w, r)
}

// StartDraining makes /readyz fail, so that a load balancer stops sending requests. Other routes keep answering.
func (s *Server) StartDraining() {
	s.isDraining.Store(true)
}

// CloseStreams ends every event stream, which http.Server.Shutdown would otherwise wait for.
func (s *Server) CloseStreams() {
	s.hub.Close()
}
