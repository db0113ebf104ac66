CREATE TABLE roads (
    road_no text PRIMARY KEY CHECK (is_valid_road_no(road_no)),
    name text NOT NULL CHECK (is_valid_text(name, 300)),
    name_en text CHECK (is_valid_text(name_en, 300))
);
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON roads
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

-- road_no has no foreign key: the road register lags behind the field equipment.
CREATE TABLE points (
    id text PRIMARY KEY CHECK (is_valid_id(id)),
    layer text NOT NULL CHECK (layer IN ('traffic', 'flood', 'air', 'vms', 'signal', 'lighting')),
    name text NOT NULL CHECK (is_valid_text(name, 300)),
    name_en text CHECK (is_valid_text(name_en, 300)),
    road_no text NOT NULL CHECK (is_valid_road_no(road_no)),
    province_code text NOT NULL REFERENCES provinces,
    district text CHECK (is_valid_text(district, 100)),
    kilometer double precision CHECK (kilometer BETWEEN 0 AND 2000),
    lat double precision NOT NULL CHECK (lat BETWEEN 5 AND 21),
    lng double precision NOT NULL CHECK (lng BETWEEN 97 AND 106),
    adaptive boolean,
    lamp_count integer CHECK (lamp_count BETWEEN 0 AND 100000),
    circuit_count integer CHECK (circuit_count BETWEEN 0 AND 100000),
    station_id text CHECK (is_valid_text(station_id, 64)),
    removed_at timestamptz CHECK (is_valid_time(removed_at))
);
CREATE INDEX points_layer_index ON points (layer, id) WHERE removed_at IS NULL;
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON points
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

-- Argument: the layer that the points of the written readings must have.
CREATE FUNCTION check_reading_layer() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
DECLARE
    mismatch record;
BEGIN
    SELECT points.id, points.layer INTO mismatch
    FROM (SELECT DISTINCT point_id FROM new_rows) AS written
    JOIN points ON points.id = written.point_id
    WHERE points.layer <> TG_ARGV[0];
    IF FOUND THEN
        RAISE check_violation USING
            MESSAGE = format('%s.point_id must name a %s point, got %s point %s',
                TG_TABLE_NAME, TG_ARGV[0], mismatch.layer, mismatch.id),
            TABLE = TG_TABLE_NAME,
            COLUMN = 'point_id';
    END IF;
    RETURN NULL;
END
$$;
REVOKE EXECUTE ON FUNCTION check_reading_layer FROM PUBLIC;

-- Readings never cascade: a point that has readings is retired by setting removed_at.
CREATE TABLE traffic_readings (
    point_id text NOT NULL REFERENCES points,
    hour_start timestamptz NOT NULL CHECK (
        is_valid_time(hour_start) AND hour_start = date_bin('1 hour', hour_start, timestamptz '2000-01-01 00:00+07')
    ),
    total integer NOT NULL CHECK (total BETWEEN 0 AND 1000000),
    usual_peak_total integer CHECK (usual_peak_total BETWEEN 0 AND 1000000),
    by_type jsonb NOT NULL DEFAULT '{}' CHECK (
        by_type = '{}' OR jsonb_typeof(by_type) = 'object' AND pg_column_size(by_type) <= 4000 AND NOT jsonb_path_exists(
            by_type, 'strict $.* ? (@.type() != "number" || @ < 0 || @ > 1000000 || @.floor() != @)', '{}', true
        )
    ),
    -- With total in the index, compute_usual_peak reads no table page. A point's 28 days lie on 672 of them.
    PRIMARY KEY (point_id, hour_start) INCLUDE (total)
);
CREATE TRIGGER reject_future_hour_start BEFORE INSERT OR UPDATE ON traffic_readings
    FOR EACH ROW WHEN (NEW.hour_start > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('hour_start');
CREATE TRIGGER check_layer_on_insert AFTER INSERT ON traffic_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION check_reading_layer('traffic');
CREATE TRIGGER check_layer_on_update AFTER UPDATE ON traffic_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION check_reading_layer('traffic');
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON traffic_readings
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

CREATE TABLE flood_readings (
    point_id text NOT NULL REFERENCES points,
    read_at timestamptz NOT NULL CHECK (is_valid_time(read_at)),
    level text NOT NULL CHECK (level IN ('normal', 'watch', 'flooded')),
    water_cm double precision CHECK (water_cm BETWEEN 0 AND 5000),
    passable boolean,
    PRIMARY KEY (point_id, read_at)
);
CREATE TRIGGER reject_future_read_at BEFORE INSERT OR UPDATE ON flood_readings
    FOR EACH ROW WHEN (NEW.read_at > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('read_at');
CREATE TRIGGER check_layer_on_insert AFTER INSERT ON flood_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION check_reading_layer('flood');
CREATE TRIGGER check_layer_on_update AFTER UPDATE ON flood_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION check_reading_layer('flood');
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON flood_readings
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

CREATE TABLE air_readings (
    point_id text NOT NULL REFERENCES points,
    measured_at timestamptz NOT NULL CHECK (is_valid_time(measured_at)),
    pm25 double precision NOT NULL CHECK (pm25 BETWEEN 0 AND 2000),
    station_name text NOT NULL CHECK (is_valid_text(station_name, 300)),
    source text NOT NULL CHECK (is_valid_text(source, 300)),
    PRIMARY KEY (point_id, measured_at)
);
CREATE TRIGGER reject_future_measured_at BEFORE INSERT OR UPDATE ON air_readings
    FOR EACH ROW WHEN (NEW.measured_at > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('measured_at');
CREATE TRIGGER check_layer_on_insert AFTER INSERT ON air_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION check_reading_layer('air');
CREATE TRIGGER check_layer_on_update AFTER UPDATE ON air_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION check_reading_layer('air');
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON air_readings
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

CREATE TABLE sign_readings (
    point_id text NOT NULL REFERENCES points,
    checked_at timestamptz NOT NULL CHECK (is_valid_time(checked_at)),
    working boolean NOT NULL,
    PRIMARY KEY (point_id, checked_at)
);
CREATE TRIGGER reject_future_checked_at BEFORE INSERT OR UPDATE ON sign_readings
    FOR EACH ROW WHEN (NEW.checked_at > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('checked_at');
CREATE TRIGGER check_layer_on_insert AFTER INSERT ON sign_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION check_reading_layer('vms');
CREATE TRIGGER check_layer_on_update AFTER UPDATE ON sign_readings
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION check_reading_layer('vms');
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON sign_readings
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();
