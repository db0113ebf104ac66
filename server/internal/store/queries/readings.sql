-- An hour in progress is never the latest. The last coalesce argument runs only when no baseline is cached.
-- name: ListLatestTraffic :many
SELECT
    latest.point_id, latest.hour_start, latest.total,
    coalesce(
        latest.usual_peak_total,
        (
            SELECT baseline.usual_peak_total FROM valid_traffic_baselines AS baseline
            WHERE baseline.point_id = latest.point_id AND baseline.day = get_bangkok_day(latest.hour_start)
        ),
        compute_usual_peak(latest.point_id, get_bangkok_day(latest.hour_start))
    )::integer AS usual_peak_total
FROM unnest(@point_ids::text[]) AS requested (id)
CROSS JOIN LATERAL (
    SELECT point_id, hour_start, total, usual_peak_total FROM traffic_readings
    WHERE point_id = requested.id AND hour_start <= sqlc.arg(now)::timestamptz - interval '1 hour'
    ORDER BY hour_start DESC LIMIT 1
) AS latest;

-- The earlier reading is the one with a depth that is nearest to one hour before the latest, within two hours.
-- name: ListLatestFloods :many
SELECT
    latest.point_id, latest.read_at, latest.level, latest.water_cm, latest.passable,
    earlier.water_cm AS earlier_water_cm,
    coalesce(earlier.read_at, latest.read_at)::timestamptz AS earlier_read_at
FROM unnest(@point_ids::text[]) AS requested (id)
CROSS JOIN LATERAL (
    SELECT * FROM flood_readings WHERE point_id = requested.id ORDER BY read_at DESC LIMIT 1
) AS latest
LEFT JOIN LATERAL (
    SELECT candidate.read_at, candidate.water_cm FROM flood_readings AS candidate
    WHERE candidate.point_id = latest.point_id AND candidate.water_cm IS NOT NULL
        AND candidate.read_at >= latest.read_at - interval '2 hours' AND candidate.read_at < latest.read_at
    ORDER BY abs(date_part('epoch', latest.read_at - candidate.read_at) - 3600), candidate.read_at LIMIT 1
) AS earlier ON true;

-- name: ListLatestAir :many
SELECT latest.point_id, latest.measured_at, latest.pm25, latest.station_name, latest.source
FROM unnest(@point_ids::text[]) AS requested (id)
CROSS JOIN LATERAL (
    SELECT * FROM air_readings WHERE point_id = requested.id ORDER BY measured_at DESC LIMIT 1
) AS latest;

-- name: ListLatestSigns :many
SELECT latest.point_id, latest.checked_at, latest.working
FROM unnest(@point_ids::text[]) AS requested (id)
CROSS JOIN LATERAL (
    SELECT * FROM sign_readings WHERE point_id = requested.id ORDER BY checked_at DESC LIMIT 1
) AS latest;

-- name: ListTrafficHistory :many
SELECT hour_start, total, by_type FROM traffic_readings
WHERE point_id = @point_id AND hour_start >= @start_time AND hour_start <= @end_time
ORDER BY hour_start;

-- name: ListFloodHistory :many
SELECT read_at, level, water_cm FROM flood_readings
WHERE point_id = @point_id AND read_at >= @start_time AND read_at <= @end_time
ORDER BY read_at;

-- name: ListAirHistory :many
SELECT measured_at, pm25 FROM air_readings
WHERE point_id = @point_id AND measured_at >= @start_time AND measured_at <= @end_time
ORDER BY measured_at;
