package media

import (
	"bytes"
	"net/http"
	"strings"
	"unicode/utf8"
)

const playlistContentType = "application/vnd.apple.mpegurl"

// Content types come from the bytes and never from the camera's headers, so no response can be a page.

func detectImageType(body []byte) (string, error) {
	switch contentType := http.DetectContentType(body); contentType {
	case "image/jpeg", "image/png", "image/webp", "image/gif":
		return contentType, nil
	default:
		return "", newCameraError("image is not JPEG, PNG, WebP or GIF")
	}
}

// detectSegmentType refuses error pages and playlists, whose text can hold the camera's address.
func detectSegmentType(body []byte) (string, error) {
	const transportPacketSize, transportSyncByte = 188, 0x47

	switch {
	case isTextDocument(body):
		return "", newCameraError("segment is a text document")
	case len(body) > transportPacketSize && body[0] == transportSyncByte && body[transportPacketSize] == transportSyncByte:
		return "video/mp2t", nil
	case len(body) >= 8 && isMP4BoxType(string(body[4:8])):
		return "video/mp4", nil
	default:
		return "application/octet-stream", nil
	}
}

// isTextDocument is false for plain text without a URL, which a key or subtitles can be.
func isTextDocument(body []byte) bool {
	// Encrypted bytes can start like markup by chance, but are not valid UTF-8 throughout.
	if !utf8.Valid(body) {
		return false
	}
	sniffedType := http.DetectContentType(body)
	isMarkup := strings.HasPrefix(sniffedType, "text/html") || strings.HasPrefix(sniffedType, "text/xml")
	hasURL := strings.HasPrefix(sniffedType, "text/plain") && bytes.Contains(body, []byte("://"))
	return isMarkup || hasURL || bytes.HasPrefix(body, []byte(playlistSignature))
}

func isMP4BoxType(boxType string) bool {
	return boxType == "ftyp" || boxType == "styp" || boxType == "moof"
}
