package media

import "time"

// Memory limits. docs/cameras.md states the resulting bound.
const (
	maxCacheBytes             = 128 << 20
	maxDownloadBytes          = 64 << 20
	maxSegmentBytes           = 8 << 20
	maxImageBytes             = 4 << 20
	maxPlaylistBytes          = 256 << 10
	maxRewrittenPlaylistBytes = 2 << 20
)

// Upstream limits.
const (
	maxFetchesPerCamera = 4
	maxRedirects        = 3
	connectTimeout      = 5 * time.Second
	playlistTimeout     = 8 * time.Second
	fileTimeout         = 15 * time.Second
)

// Cache lifetimes.
const (
	mediaPlaylistTTL = time.Second
	// multivariantTTL restarts whenever one of the playlist's variants loads.
	multivariantTTL = 30 * time.Second
	segmentTTL      = time.Minute
	imageTTL        = 10 * time.Second
	// failureTTL keeps retrying viewers from multiplying requests to a failing camera.
	failureTTL = time.Second
)
