CREATE FUNCTION get_bangkok_day(value timestamptz) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT (value AT TIME ZONE 'Asia/Bangkok')::date
$$;

-- The median of the daily peak hours of the 28 days before target_day. Only days with 20 or more hours count, and
-- the result is 0 with fewer than 7 such days.
CREATE FUNCTION compute_usual_peak(target_point_id text, target_day date) RETURNS integer
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT CASE
        WHEN count(*) >= 7 THEN round((percentile_cont(0.5) WITHIN GROUP (ORDER BY peak_total))::numeric)::integer
        ELSE 0
    END
    FROM (
        SELECT max(total) AS peak_total
        FROM traffic_readings
        WHERE point_id = target_point_id
            AND hour_start >= (target_day - 28)::timestamp AT TIME ZONE 'Asia/Bangkok'
            AND hour_start < target_day::timestamp AT TIME ZONE 'Asia/Bangkok'
        GROUP BY get_bangkok_day(hour_start)
        HAVING count(*) >= 20
    ) AS daily_peaks
$$;

-- A cache of compute_usual_peak, which the server fills. Emptying it changes no result.
CREATE TABLE traffic_baselines (
    point_id text NOT NULL,
    day date NOT NULL,
    usual_peak_total integer NOT NULL,
    PRIMARY KEY (point_id, day)
);

-- A row invalidates the point's baselines after its day. Writers only append, so they never wait on the server.
CREATE TABLE traffic_baseline_invalidations (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    point_id text NOT NULL,
    day date NOT NULL
);
CREATE INDEX traffic_baseline_invalidations_point_index ON traffic_baseline_invalidations (point_id, day);

CREATE FUNCTION invalidate_traffic_baselines() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
BEGIN
    CASE TG_OP
    WHEN 'INSERT' THEN
        INSERT INTO traffic_baseline_invalidations (point_id, day)
        SELECT point_id, get_bangkok_day(min(hour_start)) FROM new_rows GROUP BY point_id;
    WHEN 'UPDATE' THEN
        -- A feed that sends the same hours again invalidates nothing: an unchanged row appears twice.
        INSERT INTO traffic_baseline_invalidations (point_id, day)
        SELECT point_id, get_bangkok_day(min(hour_start))
        FROM (
            SELECT point_id, hour_start FROM (TABLE old_rows UNION ALL TABLE new_rows) AS versions
            GROUP BY point_id, hour_start, total HAVING count(*) = 1
        ) AS changed
        GROUP BY point_id;
    WHEN 'DELETE' THEN
        INSERT INTO traffic_baseline_invalidations (point_id, day)
        SELECT point_id, get_bangkok_day(min(hour_start)) FROM old_rows GROUP BY point_id;
    WHEN 'TRUNCATE' THEN
        INSERT INTO traffic_baseline_invalidations (point_id, day)
        SELECT id, date '1999-12-31' FROM points WHERE layer = 'traffic';
    END CASE;
    RETURN NULL;
END
$$;
REVOKE EXECUTE ON FUNCTION invalidate_traffic_baselines FROM PUBLIC;

CREATE TRIGGER invalidate_baselines_on_insert AFTER INSERT ON traffic_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION invalidate_traffic_baselines();
CREATE TRIGGER invalidate_baselines_on_update AFTER UPDATE ON traffic_readings
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION invalidate_traffic_baselines();
CREATE TRIGGER invalidate_baselines_on_delete AFTER DELETE ON traffic_readings
    REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION invalidate_traffic_baselines();
CREATE TRIGGER invalidate_baselines_on_truncate AFTER TRUNCATE ON traffic_readings
    FOR EACH STATEMENT EXECUTE FUNCTION invalidate_traffic_baselines();

CREATE VIEW valid_traffic_baselines AS
SELECT baseline.point_id, baseline.day, baseline.usual_peak_total
FROM traffic_baselines AS baseline
WHERE NOT EXISTS (
    SELECT FROM traffic_baseline_invalidations AS invalidation
    WHERE invalidation.point_id = baseline.point_id AND invalidation.day < baseline.day
);
