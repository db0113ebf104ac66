-- An id is a URL path segment and an element of a comma-separated list.
CREATE FUNCTION is_valid_id(value text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT char_length(value) BETWEEN 1 AND 64 AND value !~ '[/,[:space:][:cntrl:]]' AND value NOT IN ('.', '..')
$$;

CREATE FUNCTION is_valid_text(value text, max_length integer) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT char_length(value) <= max_length AND value ~ '\S'
$$;

-- Both bounds are needed: infinity, -infinity and five-digit years have no RFC 3339 form.
CREATE FUNCTION is_valid_time(value timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT value >= timestamptz '2000-01-01 00:00+07' AND value < timestamptz '2100-01-01 00:00+07'
$$;

-- A number with a Thai prefix must have the canonical form, so that one road has one spelling.
CREATE FUNCTION is_valid_road_no(value text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT value ~ '^[ก-ฮ]+\.[0-9]+$' AND char_length(value) <= 32
        OR char_length(value) BETWEEN 1 AND 32
        AND value !~ '^[ก-ฮ][ก-ฮ .]*[0-9๐-๙]+$' AND value !~ '^\s|\s$|[๐-๙[:cntrl:]]'
$$;

CREATE FUNCTION is_valid_camera_url(value text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT char_length(value) <= 2000 AND value ~* '^https?://[^/[:space:]]\S*$'
$$;

-- The WHEN clause of each trigger holds the comparison. It is not a CHECK constraint, because a restore evaluates
-- constraints against the restoring host's clock. Argument: the column name.
CREATE FUNCTION reject_future_time() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    RAISE check_violation USING
        MESSAGE = format('%s.%s must be at most 10 minutes in the future, got %s',
            TG_TABLE_NAME, TG_ARGV[0], to_jsonb(NEW) ->> TG_ARGV[0]),
        TABLE = TG_TABLE_NAME,
        COLUMN = TG_ARGV[0];
END
$$;

CREATE FUNCTION notify_table_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
BEGIN
    PERFORM pg_notify('kilopost_changes', TG_TABLE_NAME || ':*');
    RETURN NULL;
END
$$;
REVOKE EXECUTE ON FUNCTION notify_table_change FROM PUBLIC;
