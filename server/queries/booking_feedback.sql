-- name: InsertFeedback :exec
INSERT INTO feedback (id, booking_id, building_id, rating, room_clean, machines_emptied, comment, created_at)
VALUES (@id, @booking_id, @building_id, @rating, @room_clean, @machines_emptied, @comment, @created_at);

-- name: ListBuildingFeedback :many
SELECT * FROM feedback_details
WHERE building_id = @building_id
    AND (sqlc.narg(after_id)::uuid IS NULL OR (created_at, id) < (@after_created_at::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count;

-- name: ListLatestFeedback :many
SELECT d.* FROM feedback_details d
WHERE d.id = ANY (ARRAY(
    SELECT latest.id
    FROM memberships m
    CROSS JOIN LATERAL (
        SELECT f.id, f.created_at FROM feedback f
        WHERE f.building_id = m.building_id
        ORDER BY f.created_at DESC, f.id DESC
        LIMIT 5
    ) latest
    WHERE m.user_id = @user_id AND m.active AND m.role = 'manager'
    ORDER BY latest.created_at DESC, latest.id DESC
    LIMIT 5
))
ORDER BY d.created_at DESC, d.id DESC;
