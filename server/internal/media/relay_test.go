package media

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestPlaylistCarriesEachViewersOwnToken(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", formatMediaPlaylist("1.ts"))
	_, err := relay.GetPlaylist(t.Context(), camera.getStream(), "first")
	require.NoError(t, err)

	response, err := relay.GetPlaylist(t.Context(), camera.getStream(), "second\n#")

	require.NoError(t, err)
	require.Regexp(t, `\nresources/[\w-]+\?token=second%0A%23\n$`, string(response.Body))
}

func TestMediaPlaylistIsRefetchedAfterItsTTL(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", formatMediaPlaylist("1.ts"))
	relay.listReferences(t, camera.getStream())
	camera.setBody("/live.m3u8", formatMediaPlaylist("1.ts", "2.ts"))
	require.Len(t, relay.listReferences(t, camera.getStream()), 1)

	relay.advanceClock(mediaPlaylistTTL)

	require.Len(t, relay.listReferences(t, camera.getStream()), 2)
}

func TestSegmentKeepsItsIDWhenTheWindowSlidesAndItsQueryChanges(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", formatMediaPlaylist("1.ts?signature=a", "2.ts?signature=a"))
	before := relay.listReferences(t, camera.getStream())

	camera.setBody("/live.m3u8", "#EXTM3U\n#EXT-X-MEDIA-SEQUENCE:1\n#EXTINF:2,\n2.ts?signature=b")
	relay.advanceClock(mediaPlaylistTTL)

	require.Equal(t, before[1].ID, relay.listReferences(t, camera.getStream())[0].ID)
}

func TestSegmentsThatDifferOnlyInTheirQueryStayDistinct(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", formatMediaPlaylist("segment?n=1", "segment?n=2"))
	camera.setHandler("/segment", func(w http.ResponseWriter, r *http.Request) { _, _ = w.Write([]byte(r.URL.RawQuery)) })

	var bodies []string
	for _, reference := range relay.listReferences(t, camera.getStream()) {
		response, err := relay.GetResource(t.Context(), camera.getStream(), reference, testToken)
		require.NoError(t, err)
		bodies = append(bodies, string(response.Body))
	}

	require.Equal(t, []string{"n=1", "n=2"}, bodies)
}

func TestReusedSegmentNameIsNotServedFromTheCache(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", formatMediaPlaylist("0.ts"))
	camera.setBody("/0.ts", "old video")
	_, err := relay.getFirstResource(t, camera.getStream())
	require.NoError(t, err)

	camera.setBody("/live.m3u8", "#EXTM3U\n#EXT-X-MEDIA-SEQUENCE:3\n#EXTINF:2,\n0.ts")
	camera.setBody("/0.ts", "new video")
	relay.advanceClock(mediaPlaylistTTL)
	response, err := relay.getFirstResource(t, camera.getStream())

	require.NoError(t, err)
	require.Equal(t, "new video", string(response.Body))
}

func TestMultivariantPlaylistIsSharedWhileItsSessionWorks(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", formatMultivariantPlaylist("chunks.m3u8?session=1"))
	camera.setBody("/chunks.m3u8", formatMediaPlaylist("1.ts"))

	for range 10 {
		_, err := relay.getFirstResource(t, camera.getStream())
		require.NoError(t, err)
		relay.advanceClock(multivariantTTL / 2)
	}

	require.Equal(t, 1, camera.getRequestCount("/live.m3u8"))
}

func TestMultivariantPlaylistIsRefetchedAfterItsSessionEnds(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", formatMultivariantPlaylist("ended.m3u8"))
	_, err := relay.getFirstResource(t, camera.getStream())
	require.ErrorIs(t, err, ErrCameraUnavailable)

	camera.setBody("/live.m3u8", formatMultivariantPlaylist("current.m3u8"))
	camera.setBody("/current.m3u8", formatMediaPlaylist("1.ts"))
	_, err = relay.getFirstResource(t, camera.getStream())

	require.NoError(t, err)
}

func TestRedirectToASessionPlaylistIsFollowedOnce(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setRedirect("/live.m3u8", "/session-1/live.m3u8")
	camera.setBody("/session-1/live.m3u8", formatMediaPlaylist("1.ts"))
	camera.setBody("/session-1/1.ts", "segment")

	for range 3 {
		variant, err := relay.getFirstResource(t, camera.getStream())
		require.NoError(t, err)
		segment, err := relay.GetResource(t.Context(), camera.getStream(), parseReferences(t, variant)[0], testToken)
		require.NoError(t, err)
		require.Equal(t, "segment", string(segment.Body))
		relay.advanceClock(mediaPlaylistTTL)
	}

	require.Equal(t, 1, camera.getRequestCount("/live.m3u8"))
}

func TestFailureIsSharedThenRetried(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	for range 5 {
		_, err := relay.GetPlaylist(t.Context(), camera.getStream(), testToken)
		require.ErrorIs(t, err, ErrCameraUnavailable)
	}
	require.Equal(t, 1, camera.getRequestCount("/live.m3u8"))

	camera.setBody("/live.m3u8", formatMediaPlaylist("1.ts"))
	relay.advanceClock(failureTTL)

	require.Len(t, relay.listReferences(t, camera.getStream()), 1)
}

func TestReferenceIsRefusedAfterTheCameraMovesToAnotherOrigin(t *testing.T) {
	t.Parallel()
	oldCamera, newCamera, relay := newTestCamera(t), newTestCamera(t), newTestRelay(t)
	oldCamera.setBody("/live.m3u8", formatMediaPlaylist("1.ts"))
	reference := relay.listReferences(t, oldCamera.getStream())[0]

	_, err := relay.GetResource(t.Context(), newCamera.getStream(), reference, testToken)

	require.ErrorIs(t, err, ErrCameraUnavailable)
	require.Zero(t, oldCamera.getRequestCount("/1.ts"))
}

func TestPlaylistThatGrowsTooMuchWhenRewrittenIsRefused(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", "#EXTM3U\n"+strings.Repeat("a\n", 100_000))

	_, err := relay.GetPlaylist(t.Context(), camera.getStream(), testToken)

	require.ErrorContains(t, err, "rewritten playlist exceeds")
}

func TestCacheStaysWithinItsBound(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setBody("/live.m3u8", formatMediaPlaylist(slices.Repeat([]string{"large.ts"}, maxCacheBytes/maxSegmentBytes+2)...))
	camera.setBody("/large.ts", strings.Repeat("x", maxSegmentBytes))

	for _, reference := range relay.listReferences(t, camera.getStream()) {
		_, err := relay.GetResource(t.Context(), camera.getStream(), reference, testToken)
		require.NoError(t, err)
	}

	require.LessOrEqual(t, relay.GetCacheSizeBytes(), int64(maxCacheBytes))
	require.Greater(t, relay.GetCacheSizeBytes(), int64(maxCacheBytes-2*maxSegmentBytes))
}

func TestSegmentTypeComesFromItsBytes(t *testing.T) {
	t.Parallel()
	for body, expectedType := range map[string]string{
		strings.Repeat("\x47"+strings.Repeat("\xff", 187), 2): "video/mp2t",
		"\x00\x00\x00\x18styp":                                "video/mp4",
		"<b \xff\xfe random key":                              "application/octet-stream",
	} {
		contentType, err := detectSegmentType([]byte(body))
		require.NoError(t, err)
		require.Equal(t, expectedType, contentType)
	}
}

func TestDocumentIsRefusedAsASegment(t *testing.T) {
	t.Parallel()
	for _, body := range []string{
		"<html>Sign in to 10.0.0.7</html>", `<?xml version="1.0"?><svg/>`, formatMediaPlaylist("1.ts"),
		`{"error": "cannot open rtsp://admin:secret@encoder.invalid/1"}`,
	} {
		_, err := detectSegmentType([]byte(body))
		require.ErrorIs(t, err, ErrCameraUnavailable, body)
	}
}

func TestImageMustBeARasterImageWhateverItsHeaderSays(t *testing.T) {
	t.Parallel()
	camera, relay := newTestCamera(t), newTestRelay(t)
	camera.setHandler("/still.jpg", func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "image/jpeg")
		_, _ = w.Write([]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`))
	})

	_, err := relay.GetImage(t.Context(), Source{CameraID: "camera-1", URL: camera.URL + "/still.jpg"})

	require.ErrorIs(t, err, ErrCameraUnavailable)
}
