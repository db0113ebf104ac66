package auth

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kilopost/internal/store/storetest"
)

func TestRefreshRotatesTheCurrentGeneration(t *testing.T) {
	f := newFixture(t)

	f.refreshSession(t, f.refreshSession(t, f.logIn(t)))

	require.EqualValues(t, 2, f.getGeneration(t))
}

func TestRefreshWithThePreviousGenerationReturnsTheCurrentOne(t *testing.T) {
	f := newFixture(t)
	first := f.logIn(t)
	lost := f.refreshSession(t, first)

	repeated := f.refreshSession(t, first)

	require.Equal(t, lost.RefreshToken, repeated.RefreshToken)
	require.EqualValues(t, 1, f.getGeneration(t))
}

func TestRefreshWithAnOlderGenerationRevokesTheSession(t *testing.T) {
	f := newFixture(t)
	first := f.logIn(t)
	current := f.refreshSession(t, f.refreshSession(t, first))

	_, replayErr := f.service.RefreshSession(t.Context(), first.RefreshToken)
	_, currentErr := f.service.RefreshSession(t.Context(), current.RefreshToken)

	require.ErrorIs(t, replayErr, ErrInvalidToken)
	require.ErrorIs(t, currentErr, ErrInvalidToken)
}

func TestConcurrentRefreshesRotateOnceAndRevokeNoSession(t *testing.T) {
	f := newFixture(t)

	var group errgroup.Group
	group.SetLimit(10)
	for range 20 {
		session := f.logIn(t)
		for range 10 {
			group.Go(func() error {
				_, err := f.service.RefreshSession(t.Context(), session.RefreshToken)
				return err
			})
		}
	}

	require.NoError(t, group.Wait())
	require.Equal(t, 20, storetest.QueryValue[int](t, f.database, "SELECT count(*) FROM sessions WHERE generation = 1 AND revoked_at IS NULL"))
}

func TestRefreshAcceptsATokenThatIsAheadOfARestoredDatabase(t *testing.T) {
	f := newFixture(t)
	current := f.refreshSession(t, f.refreshSession(t, f.logIn(t)))
	f.database.Exec(t, "UPDATE sessions SET generation = 0")

	f.refreshSession(t, current)

	require.EqualValues(t, 3, f.getGeneration(t))
}

func TestRefreshExtendsTheSession(t *testing.T) {
	f := newFixture(t)
	session := f.logIn(t)

	for range 3 {
		f.advanceClock(RefreshTokenLifetime - time.Second)
		session = f.refreshSession(t, session)
	}
}

func TestRefreshRefusesAnExpiredToken(t *testing.T) {
	f := newFixture(t)
	session := f.logIn(t)
	f.advanceClock(30 * 24 * time.Hour)

	_, err := f.service.RefreshSession(t.Context(), session.RefreshToken)

	require.ErrorIs(t, err, ErrInvalidToken)
}

func TestRefreshReturnsTheCurrentAreas(t *testing.T) {
	f := newFixture(t)
	session := f.logIn(t)
	f.database.Exec(t, "UPDATE accounts SET area_codes = '{A2,A3}'")

	require.Equal(t, []string{"A2", "A3"}, f.refreshSession(t, session).Principal.AreaCodes)
}

func TestLossOfAccessInvalidatesEveryToken(t *testing.T) {
	statements := map[string]string{
		"account removed":  "DELETE FROM accounts",
		"role removed":     "UPDATE accounts SET role = NULL",
		"role changed":     "UPDATE accounts SET role = 'contractor'",
		"password changed": "UPDATE accounts SET password_hash = '" + hashPassword(t, "new password") + "'",
		"session deleted":  "DELETE FROM sessions",
	}
	for name, statement := range statements {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			session := f.logIn(t)
			mediaToken := f.service.NewMediaSigner(session.Principal).SignToken("c1")

			f.database.Exec(t, statement)

			_, err := f.service.AuthenticateAccessToken(t.Context(), session.AccessToken)
			require.ErrorIs(t, err, ErrInvalidToken)
			_, err = f.service.AuthenticateMediaToken(t.Context(), mediaToken, "c1")
			require.ErrorIs(t, err, ErrInvalidToken)
			_, err = f.service.RefreshSession(t.Context(), session.RefreshToken)
			require.ErrorIs(t, err, ErrInvalidToken)
		})
	}
}

func TestSessionSurvivesAReloadOfAccounts(t *testing.T) {
	f := newFixture(t)
	session := f.logIn(t)

	f.database.Exec(t, `CREATE TEMPORARY TABLE exported AS TABLE accounts;
		TRUNCATE accounts CASCADE;
		INSERT INTO accounts TABLE exported`)

	_, err := f.service.AuthenticateAccessToken(t.Context(), session.AccessToken)
	require.NoError(t, err)
}

func TestLogOutWithThePreviousGenerationRevokesTheSession(t *testing.T) {
	f := newFixture(t)
	first := f.logIn(t)
	current := f.refreshSession(t, first)

	require.NoError(t, f.service.LogOut(t.Context(), first.RefreshToken))

	_, err := f.service.RefreshSession(t.Context(), current.RefreshToken)
	require.ErrorIs(t, err, ErrInvalidToken)
}

func TestLogOutKeepsOtherSessionsOfTheAccount(t *testing.T) {
	f := newFixture(t)
	phone, tablet := f.logIn(t), f.logIn(t)

	require.NoError(t, f.service.LogOut(t.Context(), phone.RefreshToken))

	_, err := f.service.AuthenticateAccessToken(t.Context(), tablet.AccessToken)
	require.NoError(t, err)
}
