-- A device is a camera or an equipment row. It is faulty when its status is not 'online'.
CREATE VIEW devices AS
SELECT id, 'camera'::text AS device_type, site_id, name,
    (CASE WHEN online THEN 'online' ELSE 'offline' END)::text AS status, offline_since AS since
FROM cameras
UNION ALL
SELECT id, 'equipment', site_id, kind, status, last_change_at
FROM equipment;
