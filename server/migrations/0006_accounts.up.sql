-- The bcrypt cost is limited to 4-14, which bounds the time of one sign-in.
CREATE TABLE accounts (
    id text PRIMARY KEY CHECK (is_valid_id(id)),
    username text NOT NULL CHECK (is_valid_text(username, 254)),
    display_name text NOT NULL CHECK (is_valid_text(display_name, 300)),
    password_hash text NOT NULL CHECK (password_hash ~ '^\$2[aby]\$(0[4-9]|1[0-4])\$[./A-Za-z0-9]{53}$'),
    role text CHECK (is_valid_text(role, 64)),
    area_codes text[] NOT NULL DEFAULT '{}' CHECK (
        coalesce(array_ndims(area_codes), 1) = 1 AND array_position(area_codes, NULL) IS NULL
    )
);
CREATE UNIQUE INDEX accounts_username_index ON accounts (lower(username));
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON accounts
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

-- account_id has no foreign key, so that reloading accounts ends no session.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id text NOT NULL,
    password_digest bytea NOT NULL,
    generation bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now() CHECK (is_valid_time(created_at)),
    expires_at timestamptz NOT NULL CHECK (is_valid_time(expires_at)),
    revoked_at timestamptz CHECK (is_valid_time(revoked_at))
);
CREATE INDEX sessions_expiry_index ON sessions (expires_at);

CREATE FUNCTION notify_session_end() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
BEGIN
    PERFORM pg_notify('kilopost_changes', 'sessions:' || OLD.id);
    RETURN NULL;
END
$$;
REVOKE EXECUTE ON FUNCTION notify_session_end FROM PUBLIC;

-- These are row triggers, so that a token rotation sends nothing.
CREATE TRIGGER notify_revocation AFTER UPDATE ON sessions
    FOR EACH ROW WHEN (OLD.revoked_at IS NULL AND NEW.revoked_at IS NOT NULL) EXECUTE FUNCTION notify_session_end();
CREATE TRIGGER notify_removal AFTER DELETE ON sessions
    FOR EACH ROW WHEN (OLD.revoked_at IS NULL) EXECUTE FUNCTION notify_session_end();
CREATE TRIGGER notify_on_truncate AFTER TRUNCATE ON sessions
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();
