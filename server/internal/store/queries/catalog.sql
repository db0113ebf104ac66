-- name: ListProvinces :many
SELECT * FROM provinces ORDER BY code;

-- name: ListRoads :many
SELECT * FROM roads;
