-- name: GetCameraSource :one
SELECT cameras.id, cameras.stream_url, cameras.last_image_url
FROM cameras
JOIN sites ON sites.id = cameras.site_id
WHERE cameras.id = @camera_id
  AND sites.area_code = ANY(@area_codes::text[])
  AND sites.removed_at IS NULL;
