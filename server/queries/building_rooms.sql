-- name: CreateRoom :one
INSERT INTO rooms (building_id, name, open_from_min, open_to_min, slot_minutes, max_per_week, horizon_days, open_weekdays)
VALUES (@building_id, @name, @open_from_min, @open_to_min, @slot_minutes, @max_per_week, @horizon_days, @open_weekdays)
RETURNING *;

-- name: LockUnarchivedRoom :one
SELECT * FROM rooms WHERE id = @id AND archived_at IS NULL FOR NO KEY UPDATE;

-- name: UpdateRoom :one
UPDATE rooms
SET name = @name, open_from_min = @open_from_min, open_to_min = @open_to_min, slot_minutes = @slot_minutes,
    max_per_week = @max_per_week, horizon_days = @horizon_days, open_weekdays = @open_weekdays
WHERE id = @id
RETURNING *;

-- name: ArchiveRoom :exec
UPDATE rooms SET archived_at = @now::timestamptz WHERE id = @id;

-- name: ListRooms :many
SELECT * FROM rooms
WHERE building_id = @building_id AND archived_at IS NULL
  AND (sqlc.narg(after_id)::uuid IS NULL OR (name, id) > (@after_name::text, sqlc.narg(after_id)::uuid))
ORDER BY name, id
LIMIT @fetch_count;

-- name: ListRoomSummaries :many
SELECT id, building_id, name FROM rooms
WHERE building_id = ANY (@building_ids::uuid[]) AND archived_at IS NULL
ORDER BY name, id;

-- name: CreateAppliance :one
INSERT INTO appliances (room_id, name, type, default_timer_min)
VALUES (@room_id, @name, @type, @default_timer_min)
RETURNING *;

-- name: GetApplianceRoomID :one
SELECT room_id FROM appliances WHERE id = @id AND archived_at IS NULL;

-- name: UpdateAppliance :one
UPDATE appliances
SET name              = coalesce(sqlc.narg(name), name),
    type              = coalesce(sqlc.narg(type), type),
    default_timer_min = coalesce(sqlc.narg(default_timer_min), default_timer_min)
WHERE id = @id
RETURNING *;

-- name: ArchiveAppliance :exec
UPDATE appliances SET archived_at = @now::timestamptz WHERE id = @id;
