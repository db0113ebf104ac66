-- Sends one `table:area` notification per area of the changed rows.
CREATE FUNCTION notify_area_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
DECLARE
    changed_rows text := CASE TG_OP
        WHEN 'INSERT' THEN 'new_rows'
        WHEN 'DELETE' THEN 'old_rows'
        ELSE '(TABLE old_rows UNION ALL TABLE new_rows)'
    END;
    -- The parent row is gone when a delete cascades; the area is then unknown.
    area_query text := CASE TG_TABLE_NAME
        WHEN 'sites' THEN 'SELECT DISTINCT area_code FROM %s AS changed'
        WHEN 'camera_alerts' THEN 'SELECT DISTINCT sites.area_code FROM %s AS changed
            LEFT JOIN cameras ON cameras.id = changed.camera_id LEFT JOIN sites ON sites.id = cameras.site_id'
        ELSE 'SELECT DISTINCT sites.area_code FROM %s AS changed LEFT JOIN sites ON sites.id = changed.site_id'
    END;
    changed_area text;
BEGIN
    FOR changed_area IN EXECUTE format(area_query, changed_rows) LOOP
        PERFORM pg_notify('kilopost_changes', TG_TABLE_NAME || ':' || coalesce(changed_area, '*'));
    END LOOP;
    RETURN NULL;
END
$$;
REVOKE EXECUTE ON FUNCTION notify_area_change FROM PUBLIC;

-- One row per statement that writes equipment or cameras, even when no value changes. The newest row tells whether
-- the web system still reports.
CREATE TABLE device_status_writes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    written_at timestamptz NOT NULL DEFAULT clock_timestamp() CHECK (is_valid_time(written_at))
);
CREATE INDEX device_status_writes_time_index ON device_status_writes (written_at);

CREATE FUNCTION log_device_status_write() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, public, pg_temp AS $$
BEGIN
    INSERT INTO device_status_writes DEFAULT VALUES;
    RETURN NULL;
END
$$;
REVOKE EXECUTE ON FUNCTION log_device_status_write FROM PUBLIC;

CREATE TABLE sites (
    id text PRIMARY KEY CHECK (is_valid_id(id)),
    system_type text NOT NULL CHECK (
        system_type IN ('cctv', 'incident', 'counting', 'signal', 'crosswalk', 'lighting', 'vms', 'wim', 'tunnelBridge')
    ),
    name text NOT NULL CHECK (is_valid_text(name, 300)),
    name_en text CHECK (is_valid_text(name_en, 300)),
    road_no text NOT NULL CHECK (is_valid_road_no(road_no)),
    province_code text NOT NULL REFERENCES provinces,
    area_code text NOT NULL CHECK (is_valid_id(area_code) AND area_code <> '*'),
    kilometer double precision CHECK (kilometer BETWEEN 0 AND 2000),
    lat double precision NOT NULL CHECK (lat BETWEEN 5 AND 21),
    lng double precision NOT NULL CHECK (lng BETWEEN 97 AND 106),
    removed_at timestamptz CHECK (is_valid_time(removed_at))
);
CREATE INDEX sites_area_index ON sites (area_code);
CREATE TRIGGER notify_on_insert AFTER INSERT ON sites
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_update AFTER UPDATE ON sites
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_delete AFTER DELETE ON sites
    REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_truncate AFTER TRUNCATE ON sites
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

CREATE TABLE equipment (
    id text PRIMARY KEY CHECK (is_valid_id(id)),
    site_id text NOT NULL REFERENCES sites,
    kind text NOT NULL CHECK (is_valid_text(kind, 100)),
    status text NOT NULL CHECK (status IN ('online', 'offline', 'fault')),
    last_change_at timestamptz NOT NULL CHECK (is_valid_time(last_change_at))
);
CREATE INDEX equipment_site_index ON equipment (site_id);
CREATE TRIGGER reject_future_last_change_at BEFORE INSERT OR UPDATE ON equipment
    FOR EACH ROW WHEN (NEW.last_change_at > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('last_change_at');
CREATE TRIGGER log_write AFTER INSERT OR UPDATE ON equipment
    FOR EACH STATEMENT EXECUTE FUNCTION log_device_status_write();
CREATE TRIGGER notify_on_insert AFTER INSERT ON equipment
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_update AFTER UPDATE ON equipment
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_delete AFTER DELETE ON equipment
    REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_truncate AFTER TRUNCATE ON equipment
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

CREATE TABLE cameras (
    id text PRIMARY KEY CHECK (is_valid_id(id)),
    site_id text NOT NULL REFERENCES sites,
    name text NOT NULL CHECK (is_valid_text(name, 300)),
    online boolean NOT NULL,
    offline_since timestamptz CHECK (is_valid_time(offline_since)),
    stream_url text CHECK (is_valid_camera_url(stream_url)),
    last_image_url text CHECK (is_valid_camera_url(last_image_url)),
    last_image_at timestamptz CHECK (is_valid_time(last_image_at))
);
CREATE INDEX cameras_site_index ON cameras (site_id);

-- A camera that is inserted offline without offline_since keeps NULL: the start of its outage is unknown.
CREATE FUNCTION set_camera_offline_since() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.online THEN
        NEW.offline_since := NULL;
    ELSIF TG_OP = 'UPDATE' AND NEW.offline_since IS NULL THEN
        NEW.offline_since := CASE WHEN OLD.online THEN clock_timestamp() ELSE OLD.offline_since END;
    END IF;
    RETURN NEW;
END
$$;
CREATE TRIGGER set_offline_since BEFORE INSERT OR UPDATE ON cameras
    FOR EACH ROW EXECUTE FUNCTION set_camera_offline_since();
CREATE TRIGGER reject_future_offline_since BEFORE INSERT OR UPDATE ON cameras
    FOR EACH ROW WHEN (NEW.offline_since > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('offline_since');
CREATE TRIGGER reject_future_last_image_at BEFORE INSERT OR UPDATE ON cameras
    FOR EACH ROW WHEN (NEW.last_image_at > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('last_image_at');
CREATE TRIGGER log_write AFTER INSERT OR UPDATE ON cameras
    FOR EACH STATEMENT EXECUTE FUNCTION log_device_status_write();
CREATE TRIGGER notify_on_insert AFTER INSERT ON cameras
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_update AFTER UPDATE ON cameras
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_delete AFTER DELETE ON cameras
    REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_truncate AFTER TRUNCATE ON cameras
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

CREATE TABLE camera_alerts (
    id text PRIMARY KEY CHECK (is_valid_id(id)),
    camera_id text NOT NULL REFERENCES cameras ON DELETE CASCADE,
    opened_at timestamptz NOT NULL CHECK (is_valid_time(opened_at)),
    severity integer NOT NULL CHECK (severity BETWEEN 1 AND 3),
    acknowledged_on_web boolean NOT NULL DEFAULT false
);
CREATE INDEX camera_alerts_camera_index ON camera_alerts (camera_id, opened_at);
CREATE TRIGGER reject_future_opened_at BEFORE INSERT OR UPDATE ON camera_alerts
    FOR EACH ROW WHEN (NEW.opened_at > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('opened_at');
CREATE TRIGGER notify_on_insert AFTER INSERT ON camera_alerts
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_update AFTER UPDATE ON camera_alerts
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_delete AFTER DELETE ON camera_alerts
    REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_truncate AFTER TRUNCATE ON camera_alerts
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();

-- The key leads with site and time, so a range of all of a site's metrics is one index range. It includes
-- value, because the rows of 30 days lie on 720 table pages.
CREATE TABLE site_stats (
    site_id text NOT NULL REFERENCES sites,
    metric text NOT NULL CHECK (is_valid_text(metric, 64)),
    bucket_start timestamptz NOT NULL CHECK (is_valid_time(bucket_start)),
    value double precision NOT NULL CHECK (value BETWEEN -1e12 AND 1e12),
    PRIMARY KEY (site_id, bucket_start, metric) INCLUDE (value)
);
CREATE TRIGGER reject_future_bucket_start BEFORE INSERT OR UPDATE ON site_stats
    FOR EACH ROW WHEN (NEW.bucket_start > clock_timestamp() + interval '10 minutes')
    EXECUTE FUNCTION reject_future_time('bucket_start');
CREATE TRIGGER notify_on_insert AFTER INSERT ON site_stats
    REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_update AFTER UPDATE ON site_stats
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_delete AFTER DELETE ON site_stats
    REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION notify_area_change();
CREATE TRIGGER notify_on_truncate AFTER TRUNCATE ON site_stats
    FOR EACH STATEMENT EXECUTE FUNCTION notify_table_change();
