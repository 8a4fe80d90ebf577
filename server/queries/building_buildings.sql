-- name: CreateBuilding :one
INSERT INTO buildings (name, manager_org, timezone) VALUES (@name, @manager_org, @timezone) RETURNING *;

-- name: GetBuilding :one
SELECT * FROM buildings WHERE id = @id;

-- name: LockBuilding :one
SELECT * FROM buildings WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateBuilding :exec
UPDATE buildings
SET name        = coalesce(sqlc.narg(name), name),
    manager_org = coalesce(sqlc.narg(manager_org), manager_org)
WHERE id = @id;
