package api

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kilopost/internal/contract"
)

const (
	cameraPassword = "camera-password"
	jpegSignature  = "\xff\xd8\xff"
)

var cameraFiles = map[string]string{
	"/live.m3u8":   "#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=300000\nchunks.m3u8?session=1\n",
	"/chunks.m3u8": "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n1.ts?session=1\n#EXTINF:2,\n2.ts\n#EXTINF:2,\n3.ts\n",
	"/1.ts":        "segment 1",
	"/2.ts":        "segment 2",
	"/3.ts":        "segment 3",
	"/still.jpg":   jpegSignature,
}

// mediaFixture is a signed-in viewer of camera-A1, which needs basic authentication and labels everything as HTML.
type mediaFixture struct {
	*testServer
	session  contract.Session
	upstream *httptest.Server
	camera   contract.Camera

	mutex         sync.Mutex
	requestCounts map[string]int
}

func newMediaFixture(t *testing.T) *mediaFixture {
	t.Helper()
	fixture := &mediaFixture{requestCounts: map[string]int{}}
	fixture.upstream = httptest.NewServer(http.HandlerFunc(fixture.serveCameraFile))
	t.Cleanup(fixture.upstream.Close)

	fixture.testServer, fixture.session = newStaffTestServer(t)
	baseURL := "http://operator:" + cameraPassword + "@" + fixture.upstream.Listener.Addr().String()
	fixture.writeStaffRows(t, `UPDATE cameras SET stream_url = $1, last_image_url = $2`, baseURL+"/live.m3u8", baseURL+"/still.jpg")
	fixture.camera = fixture.getListedCamera(t, fixture.session)
	return fixture
}

func (f *mediaFixture) serveCameraFile(w http.ResponseWriter, r *http.Request) {
	f.mutex.Lock()
	f.requestCounts[r.URL.Path]++
	f.mutex.Unlock()
	if _, password, _ := r.BasicAuth(); password != cameraPassword {
		w.WriteHeader(http.StatusUnauthorized)
		return
	}
	// The delay makes concurrent viewers overlap.
	time.Sleep(20 * time.Millisecond)
	w.Header().Set("Content-Type", "text/html")
	w.Header().Set("Set-Cookie", "session=1")
	_, _ = io.WriteString(w, cameraFiles[r.URL.Path])
}

func (f *mediaFixture) getRequestCount(path string) int {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.requestCounts[path]
}

func (f *mediaFixture) getListedCamera(t *testing.T, session contract.Session) contract.Camera {
	t.Helper()
	return getStaffBody[[]contract.Camera](t, f.testServer, session, "/cameras")[0]
}

// listPlaylistURIs resolves the URIs of a playlist against its own address, as a player does.
func (f *mediaFixture) listPlaylistURIs(t *testing.T, playlistURI string) []string {
	t.Helper()
	response := f.get(t, playlistURI)
	require.Equal(t, http.StatusOK, response.status, "body: %s", response.body)
	base, err := url.Parse(playlistURI)
	require.NoError(t, err)

	var uris []string
	for _, line := range strings.Fields(string(response.body)) {
		if !strings.HasPrefix(line, "#") {
			resolved, err := base.Parse(line)
			require.NoError(t, err)
			uris = append(uris, resolved.String())
		}
	}
	return uris
}

// listMediaURIs returns the entry playlist, its variant, a segment and the still image.
func (f *mediaFixture) listMediaURIs(t *testing.T) []string {
	t.Helper()
	variantURI := f.listPlaylistURIs(t, *f.camera.StreamURL)[0]
	return []string{*f.camera.StreamURL, variantURI, f.listPlaylistURIs(t, variantURI)[0], *f.camera.LastImageURL}
}

func TestFiftyViewersCauseOneUpstreamRequestPerSegment(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)
	var streamURLs []string
	for index := range 50 {
		username := fmt.Sprintf("viewer-%d", index)
		insertStaffAccount(t, fixture.database, username, "A1")
		streamURLs = append(streamURLs, *fixture.getListedCamera(t, fixture.logIn(t, username)).StreamURL)
	}

	var viewers sync.WaitGroup
	for _, streamURL := range streamURLs {
		viewers.Go(func() {
			var segments []string
			for _, segmentURI := range fixture.listPlaylistURIs(t, fixture.listPlaylistURIs(t, streamURL)[0]) {
				segments = append(segments, string(fixture.get(t, segmentURI).body))
			}
			assert.Equal(t, []string{"segment 1", "segment 2", "segment 3"}, segments)
		})
	}
	viewers.Wait()

	for _, path := range []string{"/live.m3u8", "/1.ts", "/2.ts", "/3.ts"} {
		require.Equal(t, 1, fixture.getRequestCount(path), path)
	}
}

func TestMediaResponsesCannotBePages(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)

	var contentTypes []string
	for _, uri := range fixture.listMediaURIs(t) {
		header := fixture.get(t, uri).header
		contentTypes = append(contentTypes, header.Get("Content-Type"))
		require.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
		require.Equal(t, "default-src 'none'; sandbox", header.Get("Content-Security-Policy"))
	}

	const playlistType = "application/vnd.apple.mpegurl"
	require.Equal(t, []string{playlistType, playlistType, "application/octet-stream", "image/jpeg"}, contentTypes)
}

func TestMediaResponsesAreNeverStoredAndPassNoUpstreamHeader(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)

	for _, uri := range fixture.listMediaURIs(t) {
		header := fixture.get(t, uri).header
		require.Equal(t, "no-store", header.Get("Cache-Control"))
		require.Empty(t, header.Get("Set-Cookie"))
	}
}

func TestMediaAllowsEveryOriginOnSuccessAndRefusal(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)

	for _, uri := range []string{*fixture.camera.StreamURL, "/media/camera-A1/stream.m3u8"} {
		response := fixture.get(t, uri, withHeader("Origin", "null"))
		require.Equal(t, "*", response.header.Get("Access-Control-Allow-Origin"))
	}
}

func TestCameraAddressReachesNoResponseOrLog(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)
	uris := fixture.listMediaURIs(t)

	var output strings.Builder
	for _, uri := range uris {
		output.Write(fixture.get(t, uri).body)
	}
	fixture.upstream.Close()
	fixture.clock.Advance(2 * time.Minute)
	for _, uri := range uris {
		response := fixture.get(t, uri)
		requireProblem(t, response, http.StatusBadGateway, contract.ProblemCodeCameraUnavailable)
		output.Write(response.body)
	}
	output.WriteString(fixture.logs.String())

	for _, secret := range []string{fixture.upstream.Listener.Addr().String(), cameraPassword, "chunks.m3u8", "session=1"} {
		require.NotContains(t, output.String(), secret)
	}
}

func TestCachedMediaIsRefusedOnceAccessEnds(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		endAccess      func(*testing.T, *mediaFixture)
		expectedStatus int
	}{
		"token expired": {func(_ *testing.T, f *mediaFixture) { f.clock.Advance(time.Hour) }, http.StatusUnauthorized},
		"signed out":    {func(t *testing.T, f *mediaFixture) { f.logOut(t, f.session) }, http.StatusUnauthorized},
		"area removed": {
			func(t *testing.T, f *mediaFixture) { f.database.Exec(t, `UPDATE accounts SET area_codes = '{A2}'`) },
			http.StatusForbidden,
		},
		"site removed": {
			func(t *testing.T, f *mediaFixture) { f.database.Exec(t, `UPDATE sites SET removed_at = now()`) },
			http.StatusForbidden,
		},
		"URLs removed": {
			func(t *testing.T, f *mediaFixture) {
				f.database.Exec(t, `UPDATE cameras SET stream_url = NULL, last_image_url = NULL`)
			},
			http.StatusNotFound,
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := newMediaFixture(t)
			uris := fixture.listMediaURIs(t)

			testCase.endAccess(t, fixture)

			for _, uri := range uris {
				require.Equal(t, testCase.expectedStatus, fixture.get(t, uri).status)
			}
		})
	}
}

func TestMediaRefusesAMissingAlteredOrForeignToken(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)
	path, token, _ := strings.Cut(*fixture.camera.StreamURL, "?token=")

	for _, uri := range []string{
		path,
		path + "?token=" + token[:len(token)-6] + "AAAAAA",
		path + "?token=" + fixture.session.AccessToken,
		"/media/camera-A2/stream.m3u8?token=" + token,
	} {
		requireProblem(t, fixture.get(t, uri), http.StatusUnauthorized, contract.ProblemCodeUnauthorized)
	}
	require.Zero(t, fixture.getRequestCount("/live.m3u8"))
}

func TestMediaRefusesAResourceIDThatItDidNotIssue(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)

	response := fixture.get(t, strings.Replace(*fixture.camera.StreamURL, "stream.m3u8", "resources/2.ts", 1))

	requireProblem(t, response, http.StatusNotFound, contract.ProblemCodeNotFound)
	require.Zero(t, fixture.getRequestCount("/2.ts"))
}

func TestMediaServesAViewersRangeFromTheSharedSegment(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)
	segmentURI := fixture.listMediaURIs(t)[2]

	partial := fixture.get(t, segmentURI, withHeader("Range", "bytes=0-2"))
	whole := fixture.get(t, segmentURI)

	require.Equal(t, "seg", string(partial.body))
	require.Equal(t, "segment 1", string(whole.body))
	require.Equal(t, 1, fixture.getRequestCount("/1.ts"))
}

func TestMediaServesACameraWhoseIDNeedsEscaping(t *testing.T) {
	t.Parallel()
	fixture := newMediaFixture(t)
	fixture.database.Exec(t, `DELETE FROM camera_alerts`)
	fixture.writeStaffRows(t, `UPDATE cameras SET id = 'กล้อง%41?#+;:' WHERE id = 'camera-A1'`)
	fixture.camera = fixture.getListedCamera(t, fixture.session)

	for _, uri := range fixture.listMediaURIs(t) {
		require.Equal(t, http.StatusOK, fixture.get(t, uri).status)
	}
}
