-- name: CreatePendingPhoto :exec
INSERT INTO pending_photos (name, expires_at) VALUES (@name, @expires_at);

-- name: DeletePendingPhoto :exec
DELETE FROM pending_photos WHERE name = @name;

-- name: ListExpiredPendingPhotos :many
SELECT name FROM pending_photos WHERE expires_at <= @now;

-- name: ListAnonymousPhotos :many
SELECT id, photo_name::text AS photo_name FROM fault_reports WHERE reporter_id IS NULL AND photo_name IS NOT NULL;

-- name: ClearFaultReportPhoto :exec
UPDATE fault_reports SET photo_name = NULL WHERE id = @id;
