-- name: ListProvinces :many
SELECT * FROM provinces ORDER BY code;

-- name: ListRoads :many
SELECT * FROM roads;

-- name: ListPoints :many
SELECT * FROM points WHERE removed_at IS NULL ORDER BY id COLLATE "C";

-- name: GetPoint :one
SELECT * FROM points WHERE id = @id AND layer = @layer AND removed_at IS NULL;

-- Every insert or update gives a row a new xmin (the id of its transaction), and a delete lowers the count.
-- name: GetInventoryVersion :one
SELECT concat(
    (SELECT row(count(*), sum(xmin::text::bigint)) FROM points),
    (SELECT row(count(*), sum(xmin::text::bigint)) FROM roads),
    (SELECT row(count(*), sum(xmin::text::bigint)) FROM provinces)
)::text;
