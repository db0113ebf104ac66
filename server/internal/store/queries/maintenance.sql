-- name: TryLockJob :one
SELECT pg_try_advisory_xact_lock(hashtext('kilopost job ' || @job_name::text));

-- name: DeleteInvalidBaselines :exec
WITH consumed AS (DELETE FROM traffic_baseline_invalidations RETURNING point_id, day)
DELETE FROM traffic_baselines AS baseline
WHERE EXISTS (SELECT FROM consumed WHERE consumed.point_id = baseline.point_id AND consumed.day < baseline.day);

-- Keeps, per point, the baseline of its latest complete hour and that of the hour after it. The second is ready
-- before the first reading of a new day arrives, when every point needs one at once.
-- name: UpdateBaselines :exec
WITH needed AS MATERIALIZED (
    SELECT DISTINCT
        points.id AS point_id,
        get_bangkok_day(unnest(ARRAY[latest.hour_start, latest.hour_start + interval '1 hour'])) AS day
    FROM points
    CROSS JOIN LATERAL (
        SELECT hour_start, usual_peak_total FROM traffic_readings
        WHERE point_id = points.id AND hour_start <= sqlc.arg(now)::timestamptz - interval '1 hour'
        ORDER BY hour_start DESC LIMIT 1
    ) AS latest
    WHERE points.layer = 'traffic' AND points.removed_at IS NULL AND latest.usual_peak_total IS NULL
), obsolete AS (
    DELETE FROM traffic_baselines AS baseline
    WHERE NOT EXISTS (SELECT FROM needed WHERE needed.point_id = baseline.point_id AND needed.day = baseline.day)
)
INSERT INTO traffic_baselines (point_id, day, usual_peak_total)
SELECT missing.point_id, missing.day, compute_usual_peak(missing.point_id, missing.day)
FROM (
    SELECT needed.point_id, needed.day FROM needed
    EXCEPT
    SELECT stored.point_id, stored.day FROM traffic_baselines AS stored
) AS missing;

-- name: PruneDeviceStatusWrites :exec
DELETE FROM device_status_writes WHERE written_at < (SELECT max(written_at) FROM device_status_writes);
