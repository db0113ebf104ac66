package api

import (
	"bytes"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync"

	"github.com/cespare/xxhash/v2"
	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzip"
)

const (
	// A phone revalidates every time. A CDN may serve one response to everyone for a few seconds.
	publicCacheControl = "public, max-age=0, s-maxage=5"
	// Below this size, compression saves no packet.
	minCompressedBytes = 1024
)

var (
	// perRequestCompressor favours speed. cachedCompressor favours size, because its output is sent many times.
	perRequestCompressor = newCompressor(gzip.BestSpeed)
	cachedCompressor     = newCompressor(gzip.DefaultCompression)
)

// bufferedResponse is an http.ResponseWriter that holds a whole response, so that it can be hashed, compressed and
// sent more than once.
type bufferedResponse struct {
	status int
	header http.Header
	body   []byte
}

func recordResponse(handler http.Handler, r *http.Request) *bufferedResponse {
	response := &bufferedResponse{status: http.StatusOK, header: http.Header{}}
	handler.ServeHTTP(response, r)
	return response
}

func (b *bufferedResponse) Header() http.Header { return b.header }

func (b *bufferedResponse) WriteHeader(status int) { b.status = status }

func (b *bufferedResponse) Write(data []byte) (int, error) {
	b.body = append(b.body, data...)
	return len(data), nil
}

// encodeResponses adds caching headers and compression to the JSON routes.
func encodeResponses(publicRoutes []string) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			response := recordResponse(next, r)
			response.header.Set("X-Content-Type-Options", "nosniff")
			response.header.Set("Cache-Control", "no-store")
			if response.status == http.StatusOK && slices.Contains(publicRoutes, chi.RouteContext(r.Context()).RoutePattern()) {
				response.header.Set("Cache-Control", publicCacheControl)
				// The tag is weak, because the compressed and the plain body share it.
				response.header.Set("Etag", `W/"`+strconv.FormatUint(xxhash.Sum64(response.body), 36)+`"`)
			}
			if isGzipAccepted(r) && !response.isNotModified(r) {
				response.compressBody(perRequestCompressor)
			}
			response.writeTo(w, r)
		})
	}
}

func (b *bufferedResponse) compressBody(compressor *compressor) {
	if len(b.body) >= minCompressedBytes && b.header.Get("Content-Encoding") == "" {
		b.body = compressor.compress(b.body)
		b.header.Set("Content-Encoding", "gzip")
	}
}

// writeTo sends the response, or 304 when the client already has it. It does not modify b.
func (b *bufferedResponse) writeTo(w http.ResponseWriter, r *http.Request) {
	header := w.Header()
	// The CORS middleware may have set a Vary of its own.
	vary := append(header["Vary"], "Accept-Encoding")
	maps.Copy(header, b.header)
	header["Vary"] = vary
	if b.isNotModified(r) {
		header.Del("Content-Encoding")
		w.WriteHeader(http.StatusNotModified)
		return
	}
	header["Content-Length"] = []string{strconv.Itoa(len(b.body))}
	w.WriteHeader(b.status)
	_ = writeBody(w, b.body) // A write fails only when the client is gone.
}

// writeBody writes a whole body. It can be megabytes long and is never modified, so a bufferedResponse takes it
// without a copy.
func writeBody(w http.ResponseWriter, body []byte) error {
	if buffered, ok := w.(*bufferedResponse); ok {
		buffered.body = slices.Clip(body)
		return nil
	}
	_, err := w.Write(body)
	return err
}

func (b *bufferedResponse) isNotModified(r *http.Request) bool {
	condition := r.Header.Get("If-None-Match")
	if condition == "" {
		return false
	}
	// The tag keeps its quotes, so finding it in the list is the weak comparison of RFC 9110.
	tag := strings.TrimPrefix(b.header.Get("Etag"), "W/")
	return tag != "" && (condition == "*" || strings.Contains(condition, tag))
}

func isGzipAccepted(r *http.Request) bool {
	for entry := range strings.SplitSeq(r.Header.Get("Accept-Encoding"), ",") {
		coding, parameter, hasParameter := strings.Cut(entry, ";")
		if !strings.EqualFold(strings.TrimSpace(coding), "gzip") {
			continue
		}
		if !hasParameter {
			return true
		}
		quality, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(parameter), "q="), 64)
		return err == nil && quality > 0
	}
	return false
}

// compressor reuses gzip writers, which are costly to allocate.
type compressor struct {
	writers sync.Pool
}

func newCompressor(level int) *compressor {
	return &compressor{writers: sync.Pool{New: func() any {
		writer, _ := gzip.NewWriterLevel(nil, level) // Only an invalid level fails.
		return writer
	}}}
}

func (c *compressor) compress(data []byte) []byte {
	// JSON lists shrink to about an eighth.
	output := bytes.NewBuffer(make([]byte, 0, len(data)/6))
	writer := c.writers.Get().(*gzip.Writer)
	defer c.writers.Put(writer)
	writer.Reset(output)
	// Writes to a bytes.Buffer do not fail.
	_, _ = writer.Write(data)
	_ = writer.Close()
	return output.Bytes()
}
