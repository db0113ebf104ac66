package media

import (
	"fmt"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const testPlaylistURL = "http://camera.invalid:8554/road/live.m3u8?key=secret"

// rewriteWithLabels names the resources R0, R1, ... in the output, and returns them.
func rewriteWithLabels(t *testing.T, text string) (string, []resource, error) {
	t.Helper()
	baseURL, err := url.Parse(testPlaylistURL)
	require.NoError(t, err)

	var resources []resource
	rewritten, err := rewritePlaylist(text, playlistSource{
		baseURL:  baseURL,
		identity: testPlaylistURL,
		formatURI: func(target resource) string {
			resources = append(resources, target)
			return fmt.Sprintf("R%d", len(resources)-1)
		},
	})
	return strings.ReplaceAll(rewritten.template, tokenPlaceholder, ""), resources, err
}

func TestRewritePlaylistResolvesSegmentURIs(t *testing.T) {
	t.Parallel()
	for uri, expectedURL := range map[string]string{
		"1.ts":                       "http://camera.invalid:8554/road/1.ts",
		"../1.ts?session=7":          "http://camera.invalid:8554/1.ts?session=7",
		"/other/1.ts":                "http://camera.invalid:8554/other/1.ts",
		"//edge.invalid/1.ts":        "http://edge.invalid/1.ts",
		" \thttps://edge.invalid/1 ": "https://edge.invalid/1",
	} {
		_, resources, err := rewriteWithLabels(t, formatMediaPlaylist(uri))
		require.NoError(t, err)
		require.Equal(t, expectedURL, resources[0].URL)
	}
}

func TestRewritePlaylistOutput(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ input, expected string }{
		"rewrites a key": {
			`#EXT-X-KEY:METHOD=AES-128,URI="key.php?a=1,2",IV=0x01`, `#EXT-X-KEY:METHOD=AES-128,URI="R0",IV=0x01`,
		},
		"keeps an inline key": {
			`#EXT-X-KEY:METHOD=AES-128,URI="data:;base64,AAAA"`, `#EXT-X-KEY:METHOD=AES-128,URI="data:;base64,AAAA"`,
		},
		"rewrites a map and removes its range": {`#EXT-X-MAP:BYTERANGE="7@2",URI="init.mp4"`, `#EXT-X-MAP:URI="R0"`},
		"keeps commas in quoted values": {
			`#EXT-X-MEDIA:NAME="a,URI=b",URI="audio.m3u8"`, `#EXT-X-MEDIA:NAME="a,URI=b",URI="R0"`,
		},
		"keeps an unknown tag":               {"#EXT-X-VENDOR:zoom=2, lens A", "#EXT-X-VENDOR:zoom=2, lens A"},
		"rewrites the URI of an unknown tag": {`#EXT-X-VENDOR:X-ASSET-URI="a.ts"`, `#EXT-X-VENDOR:X-ASSET-URI="R0"`},
		"drops an unknown tag with a URL":    {"#EXT-X-SOURCE:rtsp://admin:secret@encoder.invalid/1", ""},
		"drops an unknown tag with the host": {"#EXT-X-SOURCE:camera.invalid", ""},
		"drops a segment title":              {"#EXTINF:2.0,rtsp://camera.invalid/1", "#EXTINF:2.0,"},
		"drops a comment":                    {"# encoder 10.0.0.7", ""},
		"drops content steering":             {`#EXT-X-CONTENT-STEERING:SERVER-URI="steer.json"`, ""},
		"drops low-latency tags": {
			"#EXT-X-SERVER-CONTROL:CAN-BLOCK-RELOAD=YES\n#EXT-X-PART-INF:PART-TARGET=1\n" +
				"#EXT-X-PART:DURATION=1,URI=\"p.mp4\"\n#EXTINF:2,\n1.mp4\n" +
				"#EXT-X-PRELOAD-HINT:TYPE=PART,URI=\"q.mp4\"\n#EXT-X-RENDITION-REPORT:URI=\"b.m3u8\"",
			"#EXTINF:2,\nR0",
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			output, _, err := rewriteWithLabels(t, "#EXTM3U\n"+testCase.input)
			require.NoError(t, err)
			require.Equal(t, testCase.expected, strings.TrimSpace(strings.TrimPrefix(output, "#EXTM3U")))
		})
	}
}

func TestRewritePlaylistAcceptsByteOrderMarkAndCRLF(t *testing.T) {
	t.Parallel()
	output, _, err := rewriteWithLabels(t, "\uFEFF#EXTM3U\r\n\r\n#EXTINF:2,\r\n1.ts\r\n")
	require.NoError(t, err)
	require.Equal(t, "#EXTM3U\n#EXTINF:2,\nR0\n", output)
}

func TestRewritePlaylistMarksVariantsAndRenditionsAsPlaylists(t *testing.T) {
	t.Parallel()
	_, resources, err := rewriteWithLabels(t, `#EXTM3U
#EXT-X-SESSION-KEY:METHOD=AES-128,URI="key"
#EXT-X-MEDIA:TYPE=AUDIO,URI="audio"
#EXT-X-I-FRAME-STREAM-INF:BANDWIDTH=1,URI="frames"
#EXT-X-STREAM-INF:BANDWIDTH=1
video`)
	require.NoError(t, err)

	var playlistFlags []bool
	for _, target := range resources {
		playlistFlags = append(playlistFlags, target.IsPlaylist)
	}
	require.Equal(t, []bool{false, true, true, true}, playlistFlags)
}

func TestRewritePlaylistMovesByteRangesIntoResources(t *testing.T) {
	t.Parallel()
	output, resources, err := rewriteWithLabels(t, `#EXTM3U
#EXT-X-MAP:URI="all.mp4",BYTERANGE="10@0"
#EXT-X-BYTERANGE:100@10
all.mp4
#EXT-X-BYTERANGE:50
all.mp4
next.mp4`)
	require.NoError(t, err)

	var ranges []byteRange
	for _, target := range resources {
		ranges = append(ranges, target.Range)
	}
	require.Equal(t, []byteRange{{0, 10}, {10, 100}, {110, 50}, {}}, ranges)
	require.NotContains(t, output, "BYTERANGE")
}

func TestRewritePlaylistRejectsMalformedInput(t *testing.T) {
	t.Parallel()
	for name, text := range map[string]string{
		"empty body":       "",
		"HTML page":        "<html>#EXTM3U</html>",
		"NUL byte":         "#EXTM3U\n#EXT-X-VENDOR:\x00",
		"malformed URI":    "#EXTM3U\nhttp://[camera.invalid",
		"negative range":   "#EXTM3U\n#EXT-X-BYTERANGE:-5@0",
		"overlong range":   "#EXTM3U\n#EXT-X-BYTERANGE:9223372036854775807@1",
		"invalid sequence": "#EXTM3U\n#EXT-X-MEDIA-SEQUENCE:first",
	} {
		_, _, err := rewriteWithLabels(t, text)
		require.ErrorIs(t, err, ErrCameraUnavailable, name)
		require.NotContains(t, err.Error(), "camera.invalid", name)
	}
}

func FuzzRewritePlaylist(f *testing.F) {
	f.Add(formatMediaPlaylist("1.ts", "http://camera.invalid/2.ts?a=1", "//edge.invalid/3.ts"))
	f.Add(formatMultivariantPlaylist("chunks.m3u8?session=1"))
	f.Add("#EXTM3U\r\n#EXT-X-KEY:METHOD=AES-128,URI=\"http://camera.invalid/key\"\r\n#EXT-X-BYTERANGE:5@1\r\n1.ts")
	f.Add("#EXTM3U http://camera.invalid\n#EXT-X-MAP:URI=\"init.mp4,BYTERANGE=\"1\"\n#EXT-X-PART:URI=\"p\"")
	f.Add("#EXTM3U\n#EXT-X-VENDOR:URI=http://camera.invalid/a,B=\"c\rhttp://camera.invalid/d\"")
	labelPattern := regexp.MustCompile(`^R\d+$`)

	f.Fuzz(func(t *testing.T, text string) {
		output, _, err := rewriteWithLabels(t, text)
		if err != nil {
			require.ErrorIs(t, err, ErrCameraUnavailable)
			return
		}

		require.True(t, strings.HasPrefix(output, "#EXTM3U\n"))
		require.NotContains(t, output, "camera.invalid")
		require.NotContains(t, output, "://")
		for line := range strings.Lines(output) {
			line = strings.TrimSuffix(line, "\n")
			require.True(t, strings.HasPrefix(line, "#EXT") || labelPattern.MatchString(line), "line %q", line)
		}
	})
}
