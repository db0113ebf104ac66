package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

func TestAccessTokenLastsFifteenMinutes(t *testing.T) {
	f := newFixture(t)
	session := f.logIn(t)

	f.advanceClock(15*time.Minute - time.Second)
	_, errBeforeExpiry := f.service.AuthenticateAccessToken(t.Context(), session.AccessToken)
	f.advanceClock(time.Second)
	_, errAtExpiry := f.service.AuthenticateAccessToken(t.Context(), session.AccessToken)

	require.NoError(t, errBeforeExpiry)
	require.ErrorIs(t, errAtExpiry, ErrInvalidToken)
}

func TestAuthenticateAccessTokenRefusesTokensThatItDidNotIssue(t *testing.T) {
	f := newFixture(t)
	sessionID := f.logIn(t).Principal.SessionID
	validClaims := jwt.MapClaims{"aud": "access", "sid": sessionID, "exp": f.now.Add(time.Minute).Unix()}
	testCases := map[string]struct {
		method jwt.SigningMethod
		key    any
		claims jwt.MapClaims
	}{
		"another key":       {jwt.SigningMethodHS256, []byte("another key"), validClaims},
		"another algorithm": {jwt.SigningMethodHS512, f.service.jwtKey, validClaims},
		"no signature":      {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, validClaims},
		"no expiry":         {jwt.SigningMethodHS256, f.service.jwtKey, jwt.MapClaims{"aud": "access", "sid": sessionID}},
		"no type":           {jwt.SigningMethodHS256, f.service.jwtKey, jwt.MapClaims{"sid": sessionID, "exp": validClaims["exp"]}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			require.NoError(t, err)

			_, err = f.service.AuthenticateAccessToken(t.Context(), token)

			require.ErrorIs(t, err, ErrInvalidToken)
		})
	}
}

func TestRefreshRefusesAnAccessToken(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.RefreshSession(t.Context(), f.logIn(t).AccessToken)

	require.ErrorIs(t, err, ErrInvalidToken)
}

func TestMediaTokenLastsOneHour(t *testing.T) {
	f := newFixture(t)
	token := f.service.NewMediaSigner(f.logIn(t).Principal).SignToken("c1")

	f.advanceClock(time.Hour - time.Second)
	_, errBeforeExpiry := f.service.AuthenticateMediaToken(t.Context(), token, "c1")
	f.advanceClock(time.Second)
	_, errAtExpiry := f.service.AuthenticateMediaToken(t.Context(), token, "c1")

	require.NoError(t, errBeforeExpiry)
	require.ErrorIs(t, errAtExpiry, ErrInvalidToken)
}

func TestMediaTokenIsBoundToOneCamera(t *testing.T) {
	f := newFixture(t)
	token := f.service.NewMediaSigner(f.logIn(t).Principal).SignToken("c1")

	_, err := f.service.AuthenticateMediaToken(t.Context(), token, "c2")

	require.ErrorIs(t, err, ErrInvalidToken)
}

func TestMediaTokenSurvivesARefresh(t *testing.T) {
	f := newFixture(t)
	session := f.logIn(t)
	token := f.service.NewMediaSigner(session.Principal).SignToken("c1")
	f.refreshSession(t, f.refreshSession(t, session))

	_, err := f.service.AuthenticateMediaToken(t.Context(), token, "c1")

	require.NoError(t, err)
}

func TestMediaTokenIsEqualWithinOneExpiryStep(t *testing.T) {
	f := newFixture(t)
	principal := f.logIn(t).Principal
	first := f.service.NewMediaSigner(principal).SignToken("c1")

	f.advanceClock(mediaExpiryStep - time.Second)

	require.Equal(t, first, f.service.NewMediaSigner(principal).SignToken("c1"))
}

func TestMediaTokenWithAnyAlteredCharacterIsRefused(t *testing.T) {
	f := newFixture(t)
	token := f.service.NewMediaSigner(f.logIn(t).Principal).SignToken("c1")

	for index := range token {
		replacement := "A"
		if token[index] == 'A' {
			replacement = "B"
		}
		_, err := f.service.AuthenticateMediaToken(t.Context(), token[:index]+replacement+token[index+1:], "c1")
		require.ErrorIs(t, err, ErrInvalidToken, "index %d", index)
	}
}
