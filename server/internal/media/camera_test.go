package media

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"path"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	testSecret = "0123456789abcdef0123456789abcdef"
	testToken  = "viewer-token"
)

// testCamera is an upstream server that counts its requests.
type testCamera struct {
	*httptest.Server
	mutex         sync.Mutex
	handlers      map[string]http.HandlerFunc
	requestCounts map[string]int
}

func newTestCamera(t *testing.T) *testCamera {
	t.Helper()
	camera := &testCamera{handlers: map[string]http.HandlerFunc{}, requestCounts: map[string]int{}}
	camera.Server = httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		camera.mutex.Lock()
		camera.requestCounts[r.URL.Path]++
		handler, isFound := camera.handlers[r.URL.Path]
		camera.mutex.Unlock()
		if !isFound {
			handler = http.NotFound
		}
		handler(w, r)
	}))
	t.Cleanup(func() {
		camera.CloseClientConnections()
		camera.Close()
	})
	return camera
}

func (c *testCamera) setHandler(urlPath string, handler http.HandlerFunc) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.handlers[urlPath] = handler
}

func (c *testCamera) setBody(urlPath, body string) {
	c.setHandler(urlPath, func(w http.ResponseWriter, r *http.Request) {
		http.ServeContent(w, r, "", time.Time{}, strings.NewReader(body))
	})
}

func (c *testCamera) setRedirect(urlPath, location string) {
	c.setHandler(urlPath, http.RedirectHandler(location, http.StatusFound).ServeHTTP)
}

func (c *testCamera) getRequestCount(urlPath string) int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.requestCounts[urlPath]
}

func (c *testCamera) getHost() string {
	return strings.TrimPrefix(c.URL, "http://")
}

func (c *testCamera) getStream() Source {
	return Source{CameraID: "camera-1", URL: c.URL + "/live.m3u8"}
}

type testRelay struct {
	*Relay
	elapsed atomic.Int64
}

func newTestRelay(t *testing.T, allowedHosts ...string) *testRelay {
	t.Helper()
	relay := &testRelay{}
	getNow := func() time.Time { return time.Unix(0, relay.elapsed.Load()) }
	var err error
	relay.Relay, err = NewRelay(Options{Secret: []byte(testSecret), AllowedHosts: allowedHosts, Now: getNow})
	require.NoError(t, err)
	return relay
}

func (r *testRelay) advanceClock(duration time.Duration) {
	r.elapsed.Add(int64(duration))
}

// listReferences loads the entry playlist and returns the references in it.
func (r *testRelay) listReferences(t *testing.T, stream Source) []Reference {
	t.Helper()
	response, err := r.GetPlaylist(t.Context(), stream, testToken)
	require.NoError(t, err)
	return parseReferences(t, response)
}

// getFirstResource loads the entry playlist, then the first resource that it names.
func (r *testRelay) getFirstResource(t *testing.T, stream Source) (Response, error) {
	t.Helper()
	return r.GetResource(t.Context(), stream, r.listReferences(t, stream)[0], testToken)
}

var relayedURIPattern = regexp.MustCompile(`resources/[^"\n]+`)

func parseReferences(t *testing.T, response Response) []Reference {
	t.Helper()
	var references []Reference
	for _, uri := range relayedURIPattern.FindAllString(string(response.Body), -1) {
		parsed, err := url.Parse(uri)
		require.NoError(t, err)
		references = append(references, Reference{ID: path.Base(parsed.Path), Query: parsed.Query().Get("query")})
	}
	return references
}

func formatMediaPlaylist(segmentURIs ...string) string {
	return "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n" + strings.Join(segmentURIs, "\n#EXTINF:2,\n")
}

func formatMultivariantPlaylist(variantURI string) string {
	return "#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=300000\n" + variantURI
}

func blockUntilDisconnect(_ http.ResponseWriter, r *http.Request) {
	<-r.Context().Done()
}
