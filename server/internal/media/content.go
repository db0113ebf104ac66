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

	sniffedType := http.DetectContentType(body)
	isMarkup := strings.HasPrefix(sniffedType, "text/html") || strings.HasPrefix(sniffedType, "text/xml")
	switch {
	// Encrypted bytes can start like markup by chance, but are not valid UTF-8 throughout.
	case (isMarkup || bytes.HasPrefix(body, []byte(playlistSignature))) && utf8.Valid(body):
		return "", newCameraError("segment is a text document")
	case len(body) > transportPacketSize && body[0] == transportSyncByte && body[transportPacketSize] == transportSyncByte:
		return "video/mp2t", nil
	case len(body) >= 8 && isMP4BoxType(string(body[4:8])):
		return "video/mp4", nil
	default:
		return "application/octet-stream", nil
	}
}

func isMP4BoxType(boxType string) bool {
	return boxType == "ftyp" || boxType == "styp" || boxType == "moof"
}
