package media

import (
	"testing"

	"github.com/stretchr/testify/require"
)

var testSegment = resource{URL: "http://camera.invalid/1.ts?signature=abc", Range: byteRange{5, 10}, SegmentKey: "a/1"}

func newTestCodec(t *testing.T, secret string) *referenceCodec {
	t.Helper()
	codec, err := newReferenceCodec([]byte(secret))
	require.NoError(t, err)
	return codec
}

func TestReferenceDecodesOnAnotherInstance(t *testing.T) {
	t.Parallel()
	reference := newTestCodec(t, testSecret).encodeResource("camera-1", testSegment)

	decoded, err := newTestCodec(t, testSecret).decodeReference("camera-1", reference)

	require.NoError(t, err)
	require.Equal(t, testSegment, decoded)
}

func TestReferenceIsEqualAcrossInstances(t *testing.T) {
	t.Parallel()
	require.Equal(t,
		newTestCodec(t, testSecret).encodeResource("camera-1", testSegment),
		newTestCodec(t, testSecret).encodeResource("camera-1", testSegment))
}

func TestReferenceHidesTheAddress(t *testing.T) {
	t.Parallel()
	reference := newTestCodec(t, testSecret).encodeResource("camera-1", testSegment)

	decoded, err := referenceEncoding.DecodeString(reference.ID)

	require.NoError(t, err)
	require.NotContains(t, string(decoded), "camera.invalid")
}

func TestDecodeReferenceRejectsWhatTheRelayDidNotIssue(t *testing.T) {
	t.Parallel()
	codec := newTestCodec(t, testSecret)
	valid := codec.encodeResource("camera-1", testSegment)
	otherSegment := testSegment
	otherSegment.SegmentKey = "a/2"

	for name, reference := range map[string]Reference{
		"empty":                    {},
		"plain URL":                {ID: "http://camera.invalid/1.ts"},
		"encoded plaintext":        {ID: referenceEncoding.EncodeToString([]byte(`{"u":"http://camera.invalid/1.ts"}`))},
		"altered":                  {ID: "AAAA" + valid.ID[4:], Query: valid.Query},
		"with a line break":        {ID: valid.ID + "\n", Query: valid.Query},
		"without its query":        {ID: valid.ID},
		"query of another segment": {ID: valid.ID, Query: codec.encodeResource("camera-1", otherSegment).Query},
		"of another camera":        codec.encodeResource("camera-2", testSegment),
		"under another secret":     newTestCodec(t, testSecret+"2").encodeResource("camera-1", testSegment),
	} {
		_, err := codec.decodeReference("camera-1", reference)
		require.ErrorIs(t, err, ErrUnknownResource, name)
	}
}
