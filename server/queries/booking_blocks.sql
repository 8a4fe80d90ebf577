-- name: InsertBlock :exec
INSERT INTO blocks (id, room_id, starts_at, ends_at, reason) VALUES (@id, @room_id, @starts_at, @ends_at, @reason);

-- name: GetBlock :one
SELECT * FROM blocks WHERE id = @id;

-- name: DeleteBlock :exec
DELETE FROM blocks WHERE id = @id;

-- name: ListBuildingBlocks :many
SELECT sqlc.embed(k), r.name AS room_name, bu.timezone
FROM rooms r
JOIN buildings bu ON bu.id = r.building_id
JOIN blocks k ON k.room_id = r.id
WHERE r.building_id = @building_id AND r.archived_at IS NULL AND k.ends_at > @now
    AND (sqlc.narg(after_id)::uuid IS NULL OR (k.starts_at, k.id) > (@after_start::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY k.starts_at, k.id
LIMIT @fetch_count;
