-- name: ListSites :many
SELECT sites.id, sites.system_type, sites.name, sites.name_en, sites.road_no, sites.province_code, sites.area_code,
    sites.kilometer, sites.lat, sites.lng, roads.name AS road_name, roads.name_en AS road_name_en,
    count(devices.site_id)::integer AS device_count,
    (count(*) FILTER (WHERE devices.status <> 'online'))::integer AS faulty_device_count
FROM sites
LEFT JOIN roads ON roads.road_no = sites.road_no
LEFT JOIN devices ON devices.site_id = sites.id
WHERE sites.removed_at IS NULL AND (@includes_all_areas::boolean OR sites.area_code = ANY(@area_codes::text[]))
GROUP BY sites.id, roads.road_no
ORDER BY sites.road_no COLLATE "C", sites.id COLLATE "C";

-- name: GetSite :one
SELECT id, system_type, name, name_en, road_no, province_code, area_code, kilometer, lat, lng,
    EXISTS (SELECT 1 FROM devices WHERE devices.site_id = sites.id AND devices.status <> 'online') AS is_faulty
FROM sites
WHERE sites.id = @site_id AND removed_at IS NULL AND area_code = ANY(@area_codes::text[]);

-- name: HasSite :one
SELECT EXISTS (SELECT 1 FROM sites WHERE id = @site_id AND removed_at IS NULL);

-- name: ListSiteEquipment :many
SELECT equipment.id, equipment.kind, equipment.status, equipment.last_change_at
FROM equipment
JOIN sites ON sites.id = equipment.site_id
WHERE sites.id = @site_id AND sites.area_code = ANY(@area_codes::text[])
ORDER BY equipment.kind COLLATE "C", equipment.id COLLATE "C";

-- name: ListSiteCameras :many
-- The columns equal those of ListCameras. Neither query selects a camera's own addresses.
SELECT cameras.id, cameras.name, cameras.online, cameras.offline_since, cameras.last_image_at,
    (cameras.stream_url IS NOT NULL)::boolean AS has_stream, (cameras.last_image_url IS NOT NULL)::boolean AS has_last_image,
    sites.id AS site_id, sites.name AS site_name, sites.name_en AS site_name_en, sites.road_no, sites.area_code,
    roads.name AS road_name, roads.name_en AS road_name_en
FROM cameras
JOIN sites ON sites.id = cameras.site_id
LEFT JOIN roads ON roads.road_no = sites.road_no
WHERE sites.id = @site_id AND sites.area_code = ANY(@area_codes::text[])
ORDER BY cameras.name COLLATE "C", cameras.id COLLATE "C";

-- name: ListCameras :many
SELECT cameras.id, cameras.name, cameras.online, cameras.offline_since, cameras.last_image_at,
    (cameras.stream_url IS NOT NULL)::boolean AS has_stream, (cameras.last_image_url IS NOT NULL)::boolean AS has_last_image,
    sites.id AS site_id, sites.name AS site_name, sites.name_en AS site_name_en, sites.road_no, sites.area_code,
    roads.name AS road_name, roads.name_en AS road_name_en
FROM cameras
JOIN sites ON sites.id = cameras.site_id
LEFT JOIN roads ON roads.road_no = sites.road_no
WHERE sites.removed_at IS NULL AND sites.area_code = ANY(@area_codes::text[])
ORDER BY sites.road_no COLLATE "C", sites.id COLLATE "C", cameras.name COLLATE "C", cameras.id COLLATE "C";

-- name: ListFaultyDevices :many
SELECT devices.id, devices.device_type, devices.name, devices.status, devices.since,
    sites.id AS site_id, sites.system_type, sites.name AS site_name, sites.name_en AS site_name_en, sites.road_no,
    sites.area_code
FROM devices
JOIN sites ON sites.id = devices.site_id
WHERE devices.status <> 'online' AND sites.removed_at IS NULL AND sites.area_code = ANY(@area_codes::text[])
ORDER BY devices.since DESC NULLS LAST, devices.device_type, devices.id COLLATE "C";

-- name: CountDevices :one
SELECT count(*)
FROM devices
JOIN sites ON sites.id = devices.site_id
WHERE sites.removed_at IS NULL AND sites.area_code = ANY(@area_codes::text[]);

-- name: GetLastDeviceStatusWrite :one
SELECT written_at FROM device_status_writes ORDER BY written_at DESC LIMIT 1;

-- name: ListCameraAlerts :many
-- One row per offline camera, with its newest alert of this outage or the default alert. A generated id contains a
-- slash, which a stored id cannot. sqlc cannot type a lateral column as nullable, so opened_at applies only if is_stored.
SELECT coalesce(alert.id, 'camera/' || cameras.id)::text AS id, cameras.id AS camera_id, cameras.name AS camera_name,
    cameras.offline_since,
    (alert.id IS NOT NULL)::boolean AS is_stored, coalesce(alert.opened_at, 'epoch')::timestamptz AS opened_at,
    coalesce(alert.severity, 2)::integer AS severity,
    coalesce(alert.acknowledged_on_web, false)::boolean AS acknowledged_on_web,
    sites.id AS site_id, sites.name AS site_name, sites.name_en AS site_name_en, sites.road_no, sites.area_code,
    counts.device_count::integer AS site_device_count, counts.faulty_device_count::integer AS site_faulty_device_count
FROM cameras
JOIN sites ON sites.id = cameras.site_id
LEFT JOIN LATERAL (
    SELECT candidate.id, candidate.opened_at, candidate.severity, candidate.acknowledged_on_web
    FROM camera_alerts AS candidate
    WHERE candidate.camera_id = cameras.id
        AND candidate.opened_at >= coalesce(cameras.offline_since - interval '5 minutes', '-infinity')
    ORDER BY candidate.opened_at DESC, candidate.severity DESC, candidate.id
    LIMIT 1
) AS alert ON true
CROSS JOIN LATERAL (
    SELECT count(*) AS device_count, count(*) FILTER (WHERE devices.status <> 'online') AS faulty_device_count
    FROM devices
    WHERE devices.site_id = sites.id
) AS counts
WHERE NOT cameras.online AND sites.removed_at IS NULL AND sites.area_code = ANY(@area_codes::text[])
ORDER BY coalesce(alert.severity, 2) DESC, coalesce(alert.acknowledged_on_web, false),
    coalesce(cameras.offline_since, alert.opened_at) NULLS FIRST, cameras.id COLLATE "C";

-- name: ListSiteStatBuckets :many
SELECT site_stats.metric,
    date_bin(make_interval(hours => @bucket_hours::integer), site_stats.bucket_start, @range_start::timestamptz)::timestamptz AS bucket_start,
    sum(site_stats.value)::double precision AS value_sum, avg(site_stats.value)::double precision AS value_average
FROM site_stats
WHERE site_stats.site_id = (SELECT id FROM sites WHERE sites.id = @site_id AND area_code = ANY(@area_codes::text[]))
    AND site_stats.bucket_start >= @range_start::timestamptz AND site_stats.bucket_start < @range_end::timestamptz
GROUP BY 1, 2;
