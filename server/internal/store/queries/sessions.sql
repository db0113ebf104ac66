-- name: GetAccountByUsername :one
SELECT id, display_name, password_hash, coalesce(role = 'staff', false)::boolean AS is_staff, area_codes
FROM accounts
WHERE lower(username) = lower(@username);

-- name: GetFirstPasswordHash :one
SELECT password_hash FROM accounts ORDER BY id LIMIT 1;

-- name: CreateSession :one
INSERT INTO sessions (account_id, password_digest, expires_at)
VALUES (@account_id, sha256(convert_to(@password_hash::text, 'UTF8')), @expires_at)
RETURNING id, generation;

-- name: GetSessionAccount :one
SELECT accounts.id, accounts.display_name, accounts.area_codes
FROM sessions
JOIN accounts ON accounts.id = sessions.account_id
WHERE sessions.id = @session_id
    AND sessions.revoked_at IS NULL
    AND sessions.expires_at > @now::timestamptz
    AND accounts.role = 'staff'
    AND sessions.password_digest = sha256(convert_to(accounts.password_hash, 'UTF8'));

-- name: RotateSession :one
-- One statement compares, rotates and revokes, so the row lock serializes concurrent refreshes. A token is ahead of
-- its row only after the database was restored from a backup; it then counts as the current generation.
UPDATE sessions
SET generation = greatest(sessions.generation, sqlc.arg(token_generation)::bigint + 1),
    revoked_at = CASE WHEN sqlc.arg(token_generation)::bigint < sessions.generation - 1 THEN sqlc.arg(now)::timestamptz END,
    expires_at = sqlc.arg(new_expires_at)::timestamptz
FROM accounts
WHERE sessions.id = sqlc.arg(session_id)
    AND accounts.id = sessions.account_id
    AND sessions.revoked_at IS NULL
    AND sessions.expires_at > sqlc.arg(now)::timestamptz
    AND accounts.role = 'staff'
    AND sessions.password_digest = sha256(convert_to(accounts.password_hash, 'UTF8'))
RETURNING sessions.generation, sessions.revoked_at, accounts.id AS account_id, accounts.display_name, accounts.area_codes;

-- name: RevokeSession :exec
UPDATE sessions SET revoked_at = @now::timestamptz WHERE id = @session_id AND revoked_at IS NULL;

-- name: DeleteEndedSessions :exec
DELETE FROM sessions WHERE expires_at <= @now::timestamptz OR revoked_at IS NOT NULL;
