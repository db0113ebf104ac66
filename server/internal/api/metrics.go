package api

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

var (
	snapshotAgeDescription = prometheus.NewDesc(
		"kilopost_snapshot_age_seconds", "Time since the snapshot was loaded.", nil, nil)
	readingAgeDescription = prometheus.NewDesc(
		"kilopost_newest_reading_age_seconds", "Age of the newest reading of a layer.", []string{"layer"}, nil)
)

type metrics struct {
	registry         *prometheus.Registry
	requestDurations *prometheus.HistogramVec
	cacheHits        prometheus.Counter
}

func newMetrics(server *Server) *metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		snapshotCollector{server},
	)
	factory := promauto.With(registry)
	addGauge := func(name, help string, getValue func() float64) {
		factory.NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, getValue)
	}
	addGauge("kilopost_response_cache_bytes", "Size of the response cache.",
		func() float64 { return float64(server.responseCache.GetSizeBytes()) })
	addGauge("kilopost_media_cache_bytes", "Size of the video cache.",
		func() float64 { return float64(server.relay.GetCacheSizeBytes()) })
	addGauge("kilopost_database_connections_in_use", "Pool connections that are running a query.",
		func() float64 { return float64(server.pool.Stat().AcquiredConns()) })

	return &metrics{
		registry: registry,
		requestDurations: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "kilopost_http_request_duration_seconds",
			Help:    "Duration of the requests that the response cache did not answer.",
			Buckets: []float64{0.001, 0.005, 0.025, 0.05, 0.25, 1, 5},
		}, []string{"route", "status"}),
		cacheHits: factory.NewCounter(prometheus.CounterOpts{
			Name: "kilopost_response_cache_hits_total",
			Help: "Requests that the response cache answered.",
		}),
	}
}

// NewMetricsHandler serves Prometheus metrics at /metrics. It has no authentication, so give it a private address.
func (s *Server) NewMetricsHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(s.metrics.registry, promhttp.HandlerOpts{}))
	return mux
}

// snapshotCollector reports nothing before the first snapshot, and nothing for a layer without readings.
type snapshotCollector struct {
	server *Server
}

func (c snapshotCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- snapshotAgeDescription
	descriptions <- readingAgeDescription
}

func (c snapshotCollector) Collect(samples chan<- prometheus.Metric) {
	snapshot := c.server.catalog.GetSnapshot()
	if snapshot == nil {
		return
	}
	now := c.server.now()
	samples <- prometheus.MustNewConstMetric(snapshotAgeDescription, prometheus.GaugeValue, now.Sub(snapshot.LoadedAt).Seconds())
	for layer, readingTime := range snapshot.NewestReadingTimes {
		samples <- prometheus.MustNewConstMetric(readingAgeDescription, prometheus.GaugeValue, now.Sub(readingTime).Seconds(), string(layer))
	}
}
