-- name: InsertFixedRequest :execrows
INSERT INTO fixed_requests (id, room_id, membership_id, weekday, start_min, duration_min, note, status, created_at)
VALUES (@id, @room_id, @membership_id, @weekday, @start_min, @duration_min, @note, 'pending', @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: GetFixedRequestDetail :one
SELECT * FROM fixed_request_details WHERE id = @id;

-- name: GetFixedRequest :one
SELECT f.room_id, f.weekday, f.start_min, f.duration_min, f.status,
    m.id AS membership_id, m.user_id, m.apartment_key, m.apartment_label
FROM fixed_requests f
JOIN memberships m ON m.id = f.membership_id
WHERE f.id = @id;

-- name: ListOwnFixedRequests :many
SELECT * FROM fixed_request_details
WHERE user_id = @user_id AND is_member_active AND (closed_at IS NULL OR closed_at > @min_closed_at::timestamptz)
    AND (sqlc.narg(after_id)::uuid IS NULL OR (created_at, id) < (@after_created_at::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count;

-- name: ListBuildingFixedRequests :many
SELECT * FROM fixed_request_details
WHERE building_id = @building_id AND status = @status
    AND (sqlc.narg(after_id)::uuid IS NULL OR (created_at, id) > (@after_created_at::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY created_at, id
LIMIT @fetch_count;

-- name: ApproveFixedRequest :exec
UPDATE fixed_requests
SET status = 'approved', decided_by = @decided_by::uuid, next_date = @next_date, next_due_at = @next_due_at::timestamptz
WHERE id = @id;

-- name: RejectFixedRequest :exec
UPDATE fixed_requests SET status = 'rejected', decided_by = @decided_by::uuid, closed_at = @now::timestamptz WHERE id = @id;

-- name: EndFixedRequests :many
-- A NULL id or membership_id does not filter.
UPDATE fixed_requests f
SET status = 'ended', next_date = NULL, next_due_at = NULL, closed_at = @now::timestamptz
FROM memberships m, fixed_requests previous
WHERE m.id = f.membership_id AND previous.id = f.id AND f.room_id = @room_id AND f.status IN ('pending', 'approved')
    AND (sqlc.narg(id)::uuid IS NULL OR f.id = sqlc.narg(id)::uuid)
    AND (sqlc.narg(membership_id)::uuid IS NULL OR f.membership_id = sqlc.narg(membership_id)::uuid)
RETURNING f.id, f.weekday, f.start_min, f.duration_min, m.user_id, previous.status = 'pending' AS was_pending;

-- name: SetNextOccurrence :exec
UPDATE fixed_requests SET next_date = @next_date, next_due_at = @next_due_at::timestamptz WHERE id = @id;

-- name: ListRoomsWithDueOccurrences :many
SELECT DISTINCT room_id FROM fixed_requests WHERE next_due_at <= @now::timestamptz;
