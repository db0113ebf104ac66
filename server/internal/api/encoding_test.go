package api

import (
	"bytes"
	"compress/gzip"
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

// The first path is served from the response cache, and the others per request.
var largePublicPaths = []string{"/points?province=TH-14", "/points?ids=flood,traffic,air,sign,signal,lighting", "/search?q=an"}

func TestMatchingETagAnswers304(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	server.writeRows(t, insertFloodedReadingSQL)

	for _, path := range append([]string{"/overview", "/points/flood", "/flood/flood"}, largePublicPaths...) {
		etag := server.get(t, path).header.Get("ETag")

		response := server.get(t, path, withHeader("If-None-Match", `"other", `+etag))

		require.Equal(t, http.StatusNotModified, response.status, path)
		require.Equal(t, etag, response.header.Get("ETag"), path)
		require.Equal(t, publicCacheControl, response.header.Get("Cache-Control"), path)
	}
}

func TestNewReadingChangesOnlyAffectedETags(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)
	affectedETag := server.get(t, "/points?province=TH-14").header.Get("ETag")
	unaffectedETag := server.get(t, "/points?province=TH-55").header.Get("ETag")

	server.writeRows(t, insertFloodedReadingSQL)

	require.Equal(t, http.StatusOK, server.get(t, "/points?province=TH-14", withHeader("If-None-Match", affectedETag)).status)
	require.Equal(t, http.StatusNotModified, server.get(t, "/points?province=TH-55", withHeader("If-None-Match", unaffectedETag)).status)
}

func TestInstancesShareETags(t *testing.T) {
	t.Parallel()
	first := newPublicTestServer(t)
	second := startTestServer(t, first.database)

	for _, path := range largePublicPaths {
		require.Equal(t, first.get(t, path).header.Get("ETag"), second.get(t, path).header.Get("ETag"), path)
	}
}

func TestConditionalRequestDoesNotStore304ForOthers(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	require.Equal(t, http.StatusNotModified, server.get(t, "/points?province=TH-55", withHeader("If-None-Match", "*")).status)

	require.Equal(t, []string{"nan-flood"}, server.listPointIDs(t, "province=TH-55"))
}

func TestCompressedBodyEqualsPlainBody(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for _, path := range largePublicPaths {
		compressed := server.get(t, path, withHeader("Accept-Encoding", "br, gzip;q=0.8"))
		plain := server.get(t, path, withHeader("Accept-Encoding", "gzip;q=0"))

		require.Equal(t, "gzip", compressed.header.Get("Content-Encoding"), path)
		require.Contains(t, compressed.header.Values("Vary"), "Accept-Encoding", path)
		reader, err := gzip.NewReader(bytes.NewReader(compressed.body))
		require.NoError(t, err)
		decompressed, err := io.ReadAll(reader)
		require.NoError(t, err)
		require.Equal(t, plain.body, decompressed, path)
	}
}

func TestResponseCacheHoldsOnlySharedSuccessfulResponses(t *testing.T) {
	t.Parallel()
	server := newPublicTestServer(t)

	for _, path := range []string{"/points?ids=flood", "/search?q=4005", "/points?tile=14/1/1"} {
		server.get(t, path)
	}
	require.Zero(t, server.api.responseCache.GetSizeBytes())

	server.get(t, "/points?layer=flood")
	require.Positive(t, server.api.responseCache.GetSizeBytes())
}

// net/http also cancels the request of a client that has only closed its sending side, and still reads the response.
func TestCanceledWaitForASharedResponseAnswers503(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	handler := server.api.cacheSharedResponses(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		cancel()
		<-t.Context().Done()
	}))
	recorder := httptest.NewRecorder()

	handler.ServeHTTP(recorder, httptest.NewRequestWithContext(ctx, http.MethodGet, "/overview", nil))

	require.Equal(t, http.StatusServiceUnavailable, recorder.Code)
}

func TestProblemIsNotCacheable(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).get(t, "/points/unknown")

	requireProblem(t, response, http.StatusNotFound, contract.ProblemCodeNotFound)
	require.Equal(t, "no-store", response.header.Get("Cache-Control"))
	require.Empty(t, response.header.Get("ETag"))
}
