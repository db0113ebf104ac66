package media

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func newFetchRequest(source Source, targetURL string) fetchRequest {
	return fetchRequest{source: source, target: resource{URL: targetURL}, maxBytes: 1000, timeout: time.Minute}
}

func getStreamWithCredentials(camera *testCamera) Source {
	return Source{CameraID: "camera-1", URL: "http://admin:p%40ssword@" + camera.getHost() + "/live.m3u8"}
}

func writeCredentialHeaders(w http.ResponseWriter, r *http.Request) {
	username, password, _ := r.BasicAuth()
	_, _ = w.Write([]byte(username + password + r.Referer()))
}

func TestFetchSendsCredentialsToTheCameraOrigin(t *testing.T) {
	t.Parallel()
	camera := newTestCamera(t)
	camera.setRedirect("/old.ts", camera.URL+"/1.ts")
	camera.setHandler("/1.ts", writeCredentialHeaders)

	for _, urlPath := range []string{"/1.ts", "/old.ts"} {
		result, err := newUpstreamClient(nil, 1000).fetch(newFetchRequest(getStreamWithCredentials(camera), camera.URL+urlPath))
		require.NoError(t, err)
		require.Equal(t, "adminp@ssword", string(result.body))
	}
}

func TestFetchWithholdsCredentialsFromAnAllowedHost(t *testing.T) {
	t.Parallel()
	camera, edge := newTestCamera(t), newTestCamera(t)
	camera.setRedirect("/live.m3u8", edge.URL+"/1.ts")
	edge.setHandler("/1.ts", writeCredentialHeaders)
	stream := getStreamWithCredentials(camera)

	for _, targetURL := range []string{edge.URL + "/1.ts", stream.URL} {
		result, err := newUpstreamClient([]string{edge.getHost()}, 1000).fetch(newFetchRequest(stream, targetURL))
		require.NoError(t, err)
		require.Empty(t, result.body)
	}
}

func TestFetchAllowsEveryPortOfAHostListedWithoutOne(t *testing.T) {
	t.Parallel()
	camera, edge := newTestCamera(t), newTestCamera(t)
	edge.setBody("/1.ts", "segment")

	result, err := newUpstreamClient([]string{"127.0.0.1"}, 1000).fetch(newFetchRequest(camera.getStream(), edge.URL+"/1.ts"))

	require.NoError(t, err)
	require.Equal(t, "segment", string(result.body))
}

func TestFetchRefusesAnotherOrigin(t *testing.T) {
	t.Parallel()
	camera, other := newTestCamera(t), newTestCamera(t)
	camera.setRedirect("/redirect.ts", other.URL+"/1.ts")

	for _, targetURL := range []string{other.URL + "/1.ts", camera.URL + "/redirect.ts"} {
		_, err := newUpstreamClient(nil, 1000).fetch(newFetchRequest(camera.getStream(), targetURL))
		require.EqualError(t, err, "camera unavailable: host is neither the camera's origin nor in MEDIA_ALLOWED_HOSTS")
	}
	require.Zero(t, other.getRequestCount("/1.ts"))
}

func TestFetchReadsAByteRange(t *testing.T) {
	t.Parallel()
	camera := newTestCamera(t)
	camera.setBody("/honors-range", "0123456789")
	camera.setHandler("/ignores-range", func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write([]byte("0123456789")) })

	for _, urlPath := range []string{"/honors-range", "/ignores-range"} {
		request := newFetchRequest(camera.getStream(), camera.URL+urlPath)
		request.target.Range = byteRange{Offset: 2, Length: 3}
		result, err := newUpstreamClient(nil, 1000).fetch(request)
		require.NoError(t, err)
		require.Equal(t, "234", string(result.body), urlPath)
	}
}

func TestFetchReportsFailuresWithoutTheAddress(t *testing.T) {
	t.Parallel()
	camera := newTestCamera(t)
	camera.setBody("/large", strings.Repeat("x", 1001))
	camera.setBody("/short", "012")
	camera.setRedirect("/loop", "/loop")
	camera.setHandler("/hang", blockUntilDisconnect)
	camera.setHandler("/abort", func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
	camera.setHandler("/stall", func(w http.ResponseWriter, r *http.Request) {
		w.(http.Flusher).Flush()
		blockUntilDisconnect(w, r)
	})

	for _, testCase := range []struct {
		urlPath, expectedMessage string
		timeout                  time.Duration
		byteRange                byteRange
	}{
		{urlPath: "/missing", timeout: time.Minute, expectedMessage: "status 404"},
		{urlPath: "/large", timeout: time.Minute, expectedMessage: "response exceeds 1000 bytes"},
		{urlPath: "/short", timeout: time.Minute, byteRange: byteRange{1, 5}, expectedMessage: "byte range has 2 bytes, expected 5"},
		{urlPath: "/loop", timeout: time.Minute, expectedMessage: "more than 3 redirects"},
		{urlPath: "/abort", timeout: time.Minute, expectedMessage: "connection failed"},
		{urlPath: "/hang", timeout: 50 * time.Millisecond, expectedMessage: "no complete response within 50ms"},
		{urlPath: "/stall", timeout: 50 * time.Millisecond, expectedMessage: "no complete response within 50ms"},
	} {
		request := newFetchRequest(getStreamWithCredentials(camera), camera.URL+testCase.urlPath)
		request.timeout, request.target.Range = testCase.timeout, testCase.byteRange
		_, err := newUpstreamClient(nil, 10_000).fetch(request)
		require.EqualError(t, err, "camera unavailable: "+testCase.expectedMessage)
	}
}

func TestFetchReportsAnUntrustedCertificate(t *testing.T) {
	t.Parallel()
	camera := httptest.NewTLSServer(http.NotFoundHandler())
	defer camera.Close()

	_, err := newUpstreamClient(nil, 1000).fetch(newFetchRequest(Source{CameraID: "camera-1", URL: camera.URL}, camera.URL))

	require.EqualError(t, err, "camera unavailable: TLS certificate is untrusted, expired or issued for another host")
}

func TestFetchFailsOverTheDownloadBudgetAndReleasesIt(t *testing.T) {
	t.Parallel()
	camera := newTestCamera(t)
	camera.setBody("/over", strings.Repeat("x", 901))
	camera.setBody("/within", strings.Repeat("x", 900))
	client := newUpstreamClient(nil, 900)

	_, err := client.fetch(newFetchRequest(camera.getStream(), camera.URL+"/over"))
	require.ErrorContains(t, err, "memory budget")

	_, err = client.fetch(newFetchRequest(camera.getStream(), camera.URL+"/within"))
	require.NoError(t, err)
}

// saturateCamera fills the camera's fetch slots with requests that hang until the test ends.
func saturateCamera(t *testing.T, client *upstreamClient, camera *testCamera) {
	t.Helper()
	camera.setHandler("/hang", blockUntilDisconnect)
	for range maxFetchesPerCamera {
		go func() { _, _ = client.fetch(newFetchRequest(camera.getStream(), camera.URL+"/hang")) }()
	}
	require.Eventually(t, func() bool { return camera.getRequestCount("/hang") == maxFetchesPerCamera },
		time.Minute, time.Millisecond)
}

func TestFetchLimitsConcurrentRequestsToOneCamera(t *testing.T) {
	t.Parallel()
	camera, client := newTestCamera(t), newUpstreamClient(nil, 1000)
	saturateCamera(t, client, camera)

	request := newFetchRequest(camera.getStream(), camera.URL+"/1.ts")
	request.timeout = 100 * time.Millisecond
	_, err := client.fetch(request)

	require.ErrorIs(t, err, ErrCameraUnavailable)
	require.Zero(t, camera.getRequestCount("/1.ts"))
}

func TestHangingCameraDelaysNoOtherCameraOnTheSameHost(t *testing.T) {
	t.Parallel()
	camera, client := newTestCamera(t), newUpstreamClient(nil, 1000)
	camera.setBody("/1.ts", "segment")
	saturateCamera(t, client, camera)

	request := newFetchRequest(Source{CameraID: "camera-2", URL: camera.URL + "/2.m3u8"}, camera.URL+"/1.ts")
	request.timeout = 20 * time.Second
	result, err := client.fetch(request)

	require.NoError(t, err)
	require.Equal(t, "segment", string(result.body))
}
