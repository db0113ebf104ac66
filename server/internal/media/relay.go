// Package media relays HLS video and still images from field cameras. It hides each camera's
// address and credentials, and shares every upstream fetch among all viewers.
package media

import (
	"context"
	"net/url"
	"strings"
	"time"

	"kilopost/internal/cache"
)

// URIs are relative, so they also work behind a path prefix. The entry playlist is served at
// /media/{cameraId}/stream.m3u8, and all others at /media/{cameraId}/resources/{resourceId}.
const (
	entryURIPrefix  = "resources/"
	nestedURIPrefix = "../resources/"
)

// Options configures a Relay.
type Options struct {
	// Secret keys the references. Instances with the same secret accept each other's references.
	Secret []byte
	// AllowedHosts lists each "host" or "host:port" that may be fetched besides a camera's own origin.
	AllowedHosts []string
	Now          func() time.Time
}

// Source is the configured stream or still image of a camera.
type Source struct {
	CameraID string
	// URL may contain credentials for basic authentication.
	URL string
}

// Response is a relayed playlist or file. Body is shared and must not be modified.
type Response struct {
	ContentType string
	Body        []byte
}

// Relay is safe for concurrent use. The caller authorizes each request.
type Relay struct {
	codec    *referenceCodec
	cache    *cache.Cache[fetchOutcome]
	upstream *upstreamClient
	now      func() time.Time
}

// NewRelay returns a relay with an empty cache.
func NewRelay(options Options) (*Relay, error) {
	codec, err := newReferenceCodec(options.Secret)
	if err != nil {
		return nil, err
	}
	return &Relay{
		codec:    codec,
		cache:    cache.New[fetchOutcome](maxCacheBytes, options.Now),
		upstream: newUpstreamClient(options.AllowedHosts, maxDownloadBytes),
		now:      options.Now,
	}, nil
}

// GetCacheSizeBytes returns the current size of the cache.
func (r *Relay) GetCacheSizeBytes() int64 {
	return r.cache.GetSizeBytes()
}

// GetPlaylist returns the camera's entry playlist, with token in every URI.
func (r *Relay) GetPlaylist(ctx context.Context, stream Source, token string) (Response, error) {
	outcome, err := r.getOrLoad(ctx, getEntryPlaylistKey(stream), func() cacheEntry {
		return r.newPlaylistEntry(r.fetchEntryPlaylist(stream))
	})
	return renderPlaylist(outcome.playlist, token), err
}

// GetResource returns a playlist, segment, key or map that one of the camera's playlists named.
func (r *Relay) GetResource(ctx context.Context, stream Source, reference Reference, token string) (Response, error) {
	target, err := r.codec.decodeReference(stream.CameraID, reference)
	if err != nil {
		return Response{}, err
	}

	key := "resource " + reference.ID
	if target.IsPlaylist {
		outcome, err := r.getOrLoad(ctx, key, func() cacheEntry {
			variant, _, err := r.fetchPlaylist(stream, target.URL, nestedURIPrefix)
			r.updateMultivariant(stream, reference, err == nil)
			return r.newPlaylistEntry(variant, err)
		})
		return renderPlaylist(outcome.playlist, token), err
	}
	outcome, err := r.getOrLoad(ctx, key, func() cacheEntry {
		return r.loadFile(stream, target, maxSegmentBytes, detectSegmentType, segmentTTL)
	})
	return outcome.file, err
}

// GetImage returns the camera's still image.
func (r *Relay) GetImage(ctx context.Context, image Source) (Response, error) {
	outcome, err := r.getOrLoad(ctx, "image "+image.CameraID+" "+image.URL, func() cacheEntry {
		return r.loadFile(image, resource{URL: image.URL}, maxImageBytes, detectImageType, imageTTL)
	})
	return outcome.file, err
}

func getEntryPlaylistKey(stream Source) string {
	return "playlist " + stream.CameraID + " " + stream.URL
}

func renderPlaylist(shared playlist, token string) Response {
	body := strings.ReplaceAll(shared.template, tokenPlaceholder, url.QueryEscape(token))
	return Response{ContentType: playlistContentType, Body: []byte(body)}
}

// fetchEntryPlaylist turns a redirect to a media playlist into a multivariant playlist with one
// variant. Such a redirect may start an upstream session, which every reload would otherwise repeat.
func (r *Relay) fetchEntryPlaylist(stream Source) (playlist, error) {
	entry, result, err := r.fetchPlaylist(stream, stream.URL, entryURIPrefix)
	if err != nil || entry.isMultivariant || !result.isRedirected {
		return entry, err
	}
	text := playlistSignature + "\n#EXT-X-STREAM-INF:BANDWIDTH=1000000\n" + result.finalURL.String()
	return rewritePlaylist(text, r.newPlaylistSource(stream, stream.URL, result.finalURL, entryURIPrefix))
}

func (r *Relay) fetchPlaylist(stream Source, targetURL, uriPrefix string) (playlist, fetchResult, error) {
	result, err := r.upstream.fetch(fetchRequest{
		source: stream, target: resource{URL: targetURL}, maxBytes: maxPlaylistBytes, timeout: playlistTimeout,
	})
	if err != nil {
		return playlist{}, result, err
	}
	rewritten, err := rewritePlaylist(string(result.body), r.newPlaylistSource(stream, targetURL, result.finalURL, uriPrefix))
	return rewritten, result, err
}

func (r *Relay) newPlaylistSource(stream Source, requestedURL string, baseURL *url.URL, uriPrefix string) playlistSource {
	return playlistSource{
		baseURL:  baseURL,
		identity: requestedURL,
		formatURI: func(target resource) string {
			return uriPrefix + r.codec.encodeResource(stream.CameraID, target).formatRelativeURL()
		},
	}
}

// updateMultivariant keeps the shared multivariant playlist for as long as its upstream session
// works, so that new viewers join that session, and drops it when the session has ended.
func (r *Relay) updateMultivariant(stream Source, variant Reference, isVariantAvailable bool) {
	key := getEntryPlaylistKey(stream)
	outcome, isFound := r.cache.Get(key)
	switch {
	case !isFound || !strings.Contains(outcome.playlist.template, variant.ID):
	case isVariantAvailable:
		r.cache.Set(key, r.newPlaylistEntry(outcome.playlist, nil))
	default:
		r.cache.Remove(key)
	}
}

func (r *Relay) loadFile(
	source Source, target resource, maxBytes int64, detectType func([]byte) (string, error), ttl time.Duration,
) cacheEntry {
	result, err := r.upstream.fetch(fetchRequest{source: source, target: target, maxBytes: maxBytes, timeout: fileTimeout})
	if err != nil {
		return r.newEntry(fetchOutcome{err: err}, failureTTL)
	}
	contentType, err := detectType(result.body)
	if err != nil {
		return r.newEntry(fetchOutcome{err: err}, failureTTL)
	}
	return r.newEntry(fetchOutcome{file: Response{ContentType: contentType, Body: result.body}}, ttl)
}
