package media

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"
)

// byteRange selects part of a file. The zero value selects all of it.
type byteRange struct {
	Offset int64 `json:"o,omitzero"`
	Length int64 `json:"n,omitzero"`
}

// resource is one upstream object that a playlist names.
type resource struct {
	URL        string    `json:"u"`
	IsPlaylist bool      `json:"p,omitzero"`
	Range      byteRange `json:"r,omitzero"`
	// SegmentKey identifies a media segment by its playlist and sequence number, because cameras
	// reuse file names. It is empty for playlists, keys and maps.
	SegmentKey string `json:"s,omitzero"`
}

// identity is the plaintext of Reference.ID.
type identity struct {
	resource
	// HasQuery requires Reference.Query, so that a caller cannot fetch the URL without it.
	HasQuery bool `json:"q,omitzero"`
}

// Reference is the public, encrypted form of a resource.
type Reference struct {
	// ID is equal for every viewer, playlist reload and server instance.
	ID string
	// Query holds the upstream query string of a media segment. It is separate from ID because
	// signed query strings change on each reload, and hls.js stops if a segment's path changes.
	Query string
}

func (r Reference) formatRelativeURL() string {
	if r.Query == "" {
		return r.ID + "?token="
	}
	return r.ID + "?query=" + r.Query + "&token="
}

// referenceCodec converts between resources and references with deterministic authenticated
// encryption: AES-GCM, with the HMAC of the input as its nonce.
type referenceCodec struct {
	aead     cipher.AEAD
	nonceKey []byte
}

var referenceEncoding = base64.RawURLEncoding.Strict()

func newReferenceCodec(secret []byte) (*referenceCodec, error) {
	const keySize = 32
	keys, err := hkdf.Key(sha256.New, secret, nil, "kilopost media reference", 2*keySize)
	if err != nil {
		return nil, fmt.Errorf("derive media keys: %w", err)
	}
	block, err := aes.NewCipher(keys[:keySize])
	if err != nil {
		return nil, fmt.Errorf("create media cipher: %w", err)
	}
	aead, err := cipher.NewGCM(block)
	if err != nil {
		return nil, fmt.Errorf("create media cipher: %w", err)
	}
	return &referenceCodec{aead: aead, nonceKey: keys[keySize:]}, nil
}

func (c *referenceCodec) encodeResource(cameraID string, target resource) Reference {
	var query string
	if target.SegmentKey != "" {
		target.URL, query, _ = strings.Cut(target.URL, "?")
	}
	// Marshal cannot fail for a struct of strings, integers and booleans.
	plaintext, _ := json.Marshal(identity{resource: target, HasQuery: query != ""})

	reference := Reference{ID: c.encrypt(plaintext, "camera:"+cameraID)}
	if query != "" {
		reference.Query = c.encrypt([]byte(query), "resource:"+reference.ID)
	}
	return reference
}

func (c *referenceCodec) decodeReference(cameraID string, reference Reference) (resource, error) {
	plaintext, err := c.decrypt(reference.ID, "camera:"+cameraID)
	if err != nil {
		return resource{}, ErrUnknownResource
	}
	var target identity
	if err := json.Unmarshal(plaintext, &target); err != nil {
		return resource{}, ErrUnknownResource
	}

	if target.HasQuery {
		query, err := c.decrypt(reference.Query, "resource:"+reference.ID)
		if err != nil {
			return resource{}, ErrUnknownResource
		}
		target.URL += "?" + string(query)
	}
	return target.resource, nil
}

func (c *referenceCodec) encrypt(plaintext []byte, scope string) string {
	mac := hmac.New(sha256.New, c.nonceKey)
	mac.Write([]byte(scope + "\x00"))
	mac.Write(plaintext)
	nonce := mac.Sum(nil)[:c.aead.NonceSize()]
	return referenceEncoding.EncodeToString(append(nonce, c.aead.Seal(nil, nonce, plaintext, []byte(scope))...))
}

func (c *referenceCodec) decrypt(encoded, scope string) ([]byte, error) {
	sealed, err := referenceEncoding.DecodeString(encoded)
	nonceSize := c.aead.NonceSize()
	// The decoder skips line breaks, which would give one resource many cache keys.
	if err != nil || len(sealed) < nonceSize || referenceEncoding.EncodedLen(len(sealed)) != len(encoded) {
		return nil, ErrUnknownResource
	}
	return c.aead.Open(nil, sealed[:nonceSize], sealed[nonceSize:], []byte(scope))
}
