package media

import (
	"crypto/sha256"
	"fmt"
	"net/url"
	"regexp"
	"strconv"
	"strings"
)

// tokenPlaceholder marks where a viewer's token goes in a rewritten playlist. RFC 8216 forbids
// control characters in a playlist, and rewritePlaylist rejects input that holds this one.
const tokenPlaceholder = "\x00"

const playlistSignature = "#EXTM3U"

// droppedTags are never relayed.
var droppedTags = map[string]bool{
	// Low-latency delivery, which needs blocking reloads that viewers cannot share.
	"#EXT-X-PART":             true,
	"#EXT-X-PART-INF":         true,
	"#EXT-X-PRELOAD-HINT":     true,
	"#EXT-X-RENDITION-REPORT": true,
	"#EXT-X-SERVER-CONTROL":   true,
	"#EXT-X-SKIP":             true,
	// Tags whose values or side files can hold upstream addresses.
	"#EXT-X-CONTENT-STEERING": true,
	"#EXT-X-DEFINE":           true,
	"#EXT-X-SESSION-DATA":     true,
}

// playlistURITags are the tags whose URI attribute names another playlist.
var playlistURITags = map[string]bool{
	"#EXT-X-MEDIA":              true,
	"#EXT-X-I-FRAME-STREAM-INF": true,
}

// attributePattern matches one NAME=value pair. A quoted value may contain commas.
var attributePattern = regexp.MustCompile(`([A-Z0-9-]+)=("[^"]*"|[^,]*)`)

// playlist is a rewritten playlist that all viewers share.
type playlist struct {
	// template holds a tokenPlaceholder at the end of each URI.
	template       string
	isMultivariant bool
}

// playlistSource says where a playlist came from and how its URIs are made public.
type playlistSource struct {
	// baseURL is the address after redirects, without credentials.
	baseURL *url.URL
	// identity distinguishes this playlist from the camera's others, and is equal on each reload.
	identity string
	// formatURI returns the public URI of a resource, up to and including "token=".
	formatURI func(resource) string
}

type playlistRewriter struct {
	playlistSource
	output         strings.Builder
	isMultivariant bool
	expectsVariant bool
	sequenceNumber uint64
	pendingRange   byteRange
	nextOffset     int64
}

// rewritePlaylist replaces every URI in text. Byte ranges move into the resources, so each relayed
// segment is a whole file and viewers never choose the upstream range.
func rewritePlaylist(text string, source playlistSource) (playlist, error) {
	text = strings.TrimSpace(strings.TrimPrefix(text, "\uFEFF"))
	if !strings.HasPrefix(text, playlistSignature) || strings.Contains(text, tokenPlaceholder) {
		return playlist{}, newCameraError("response is not an HLS playlist")
	}

	rewriter := playlistRewriter{playlistSource: source}
	rewriter.writeLine(playlistSignature)
	lines := strings.FieldsFunc(text, func(r rune) bool { return r == '\n' || r == '\r' })
	for _, line := range lines[1:] {
		if err := rewriter.rewriteLine(strings.TrimSpace(line)); err != nil {
			return playlist{}, err
		}
		if rewriter.output.Len() > maxRewrittenPlaylistBytes {
			return playlist{}, newCameraError("rewritten playlist exceeds %d bytes", maxRewrittenPlaylistBytes)
		}
	}
	return playlist{template: rewriter.output.String(), isMultivariant: rewriter.isMultivariant}, nil
}

func (r *playlistRewriter) writeLine(line string) {
	r.output.WriteString(line)
	r.output.WriteByte('\n')
}

func (r *playlistRewriter) rewriteLine(line string) error {
	switch {
	case strings.HasPrefix(line, "#EXT"):
		return r.rewriteTag(line)
	case line == "" || strings.HasPrefix(line, "#"):
		return nil
	default:
		return r.rewriteURILine(line)
	}
}

func (r *playlistRewriter) rewriteURILine(line string) error {
	target := resource{IsPlaylist: r.expectsVariant}
	if !r.expectsVariant {
		digest := sha256.Sum256([]byte(r.identity))
		target.SegmentKey = fmt.Sprintf("%x/%d", digest[:6], r.sequenceNumber)
		target.Range = r.pendingRange
		r.sequenceNumber++
	}
	r.expectsVariant, r.pendingRange = false, byteRange{}

	uri, err := r.rewriteURI(line, target)
	if err != nil {
		return err
	}
	r.writeLine(uri)
	return nil
}

func (r *playlistRewriter) rewriteTag(line string) (err error) {
	name, value, _ := strings.Cut(line, ":")
	if droppedTags[name] {
		return nil
	}

	switch name {
	case "#EXT-X-BYTERANGE":
		r.pendingRange, err = parseByteRange(value, r.nextOffset)
		r.nextOffset = r.pendingRange.Offset + r.pendingRange.Length
		return err
	case "#EXT-X-MEDIA-SEQUENCE":
		if r.sequenceNumber, err = strconv.ParseUint(strings.TrimSpace(value), 10, 64); err != nil {
			return newCameraError("EXT-X-MEDIA-SEQUENCE is not an unsigned integer")
		}
	case "#EXT-X-STREAM-INF":
		r.isMultivariant, r.expectsVariant = true, true
	case "#EXTINF":
		// The title is free text, in which some encoders put the source address.
		duration, _, _ := strings.Cut(value, ",")
		line = name + ":" + duration + ","
	}

	if strings.Contains(value, "URI=") {
		if line, err = r.rewriteAttributes(name, line); err != nil {
			return err
		}
	}
	if !r.containsAddress(line) {
		r.writeLine(line)
	}
	return nil
}

// rewriteAttributes rewrites each attribute whose name ends in URI, and removes BYTERANGE.
func (r *playlistRewriter) rewriteAttributes(tagName, line string) (string, error) {
	attributes := attributePattern.FindAllStringSubmatch(strings.TrimPrefix(line, tagName), -1)
	target := resource{IsPlaylist: playlistURITags[tagName]}
	for _, attribute := range attributes {
		if attribute[1] == "BYTERANGE" {
			var err error
			if target.Range, err = parseByteRange(strings.Trim(attribute[2], `"`), 0); err != nil {
				return "", err
			}
		}
	}

	var rewritten []string
	for _, attribute := range attributes {
		name, value := attribute[1], strings.Trim(attribute[2], `"`)
		switch {
		case name == "BYTERANGE":
		case strings.HasSuffix(name, "URI") && !strings.HasPrefix(value, "data:"):
			uri, err := r.rewriteURI(value, target)
			if err != nil {
				return "", err
			}
			rewritten = append(rewritten, name+`="`+uri+`"`)
		default:
			rewritten = append(rewritten, attribute[0])
		}
	}
	return tagName + ":" + strings.Join(rewritten, ","), nil
}

func (r *playlistRewriter) rewriteURI(uri string, target resource) (string, error) {
	resolved, err := r.baseURL.Parse(strings.TrimSpace(uri))
	if err != nil {
		return "", newCameraError("playlist holds a malformed URI")
	}
	resolved.Fragment = ""
	target.URL = resolved.String()
	return r.formatURI(target) + tokenPlaceholder, nil
}

// containsAddress reports an address in a tag that the relay cannot rewrite. A host without a dot
// or a port is not searched for, since it could match an ordinary word.
func (r *playlistRewriter) containsAddress(line string) bool {
	host := r.baseURL.Hostname()
	if !strings.Contains(host, ".") {
		host = r.baseURL.Host
	}
	return strings.Contains(line, "://") || (strings.ContainsAny(host, ".:") && strings.Contains(line, host))
}

// parseByteRange parses "length[@offset]".
func parseByteRange(text string, defaultOffset int64) (byteRange, error) {
	// 48 bits keep the sum of an offset and a length far from overflow.
	const bitSize = 48
	lengthText, offsetText, hasOffset := strings.Cut(strings.TrimSpace(text), "@")
	length, err := strconv.ParseInt(lengthText, 10, bitSize)
	offset := defaultOffset
	if err == nil && hasOffset {
		offset, err = strconv.ParseInt(offsetText, 10, bitSize)
	}
	if err != nil || length <= 0 || offset < 0 {
		return byteRange{}, newCameraError("playlist holds a malformed byte range")
	}
	return byteRange{Offset: offset, Length: length}, nil
}
