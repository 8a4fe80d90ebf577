-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: LockUser :one
SELECT id FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateUser :exec
UPDATE users
SET display_name      = coalesce(sqlc.narg(display_name), display_name),
    language          = coalesce(sqlc.narg(language), language),
    reminder_on       = coalesce(sqlc.narg(reminder_on), reminder_on),
    reminder_lead_min = coalesce(sqlc.narg(reminder_lead_min), reminder_lead_min)
WHERE id = @id;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;
