package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/binary"
	"hash"
	"slices"
	"time"

	"github.com/google/uuid"
)

// MediaTokenLifetime is the longest time for which a media token is valid.
const MediaTokenLifetime = time.Hour

// mediaExpiryStep rounds expiry times down, so that media URLs stay equal across refetches within one step.
const mediaExpiryStep = 5 * time.Minute

// A media token is the base64url form of: session id, expiry in Unix seconds, and a truncated HMAC-SHA256 of both
// and the camera id. A camera list holds up to two tokens per camera, and this is a fifth of the size of a JWT.
const (
	sessionIDSize      = len(uuid.UUID{})
	mediaPayloadSize   = sessionIDSize + 8
	mediaSignatureSize = 18
)

// MediaSigner issues the media tokens of one session. It is not safe for concurrent use.
type MediaSigner struct {
	// ExpiresAt is the expiry of every token from this signer.
	ExpiresAt time.Time

	payload []byte
	mac     hash.Hash
}

// NewMediaSigner returns a signer for the session of principal.
func (s *Service) NewMediaSigner(principal Principal) *MediaSigner {
	return s.newMediaSigner(principal.SessionID, s.now().UTC().Truncate(mediaExpiryStep).Add(MediaTokenLifetime))
}

func (s *Service) newMediaSigner(sessionID uuid.UUID, expiresAt time.Time) *MediaSigner {
	return &MediaSigner{
		ExpiresAt: expiresAt,
		payload:   binary.BigEndian.AppendUint64(sessionID[:], uint64(expiresAt.Unix())),
		mac:       hmac.New(sha256.New, s.mediaKey),
	}
}

// SignToken returns a URL-safe token that is valid for one camera.
func (m *MediaSigner) SignToken(cameraID string) string {
	m.mac.Reset()
	m.mac.Write(m.payload)
	m.mac.Write([]byte(cameraID))
	return base64.RawURLEncoding.EncodeToString(slices.Concat(m.payload, m.mac.Sum(nil)[:mediaSignatureSize]))
}

// AuthenticateMediaToken returns the principal of a token issued for cameraID, or ErrInvalidToken. The caller must
// check that the camera is still in one of the principal's areas.
func (s *Service) AuthenticateMediaToken(ctx context.Context, token, cameraID string) (Principal, error) {
	decoded, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil || len(decoded) != mediaPayloadSize+mediaSignatureSize {
		return Principal{}, ErrInvalidToken
	}
	sessionID := uuid.UUID(decoded[:sessionIDSize])
	expiresAt := time.Unix(int64(binary.BigEndian.Uint64(decoded[sessionIDSize:])), 0).UTC()

	expectedToken := s.newMediaSigner(sessionID, expiresAt).SignToken(cameraID)
	if !hmac.Equal([]byte(token), []byte(expectedToken)) {
		return Principal{}, ErrInvalidToken
	}
	return s.loadPrincipal(ctx, sessionID, expiresAt)
}
