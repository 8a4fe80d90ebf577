-- name: NotifyChannel :exec
SELECT pg_notify(@channel::text, payload) FROM unnest(@payloads::text[]) AS payload;

-- No row means that the session is revoked.
-- name: GetSessionBuildingIDs :one
SELECT ARRAY(
    SELECT building_id FROM memberships WHERE user_id = sessions.user_id AND active
)::uuid[] AS building_ids
FROM sessions WHERE sessions.id = @session_id;
