-- name: GetActiveMembership :one
SELECT * FROM memberships
WHERE user_id = @user_id AND building_id = @building_id AND active;

-- name: GetRoomAccess :one
SELECT sqlc.embed(rooms), sqlc.embed(memberships), buildings.timezone
FROM rooms
JOIN buildings ON buildings.id = rooms.building_id
JOIN memberships ON memberships.building_id = rooms.building_id
WHERE rooms.id = @room_id AND memberships.user_id = @user_id AND memberships.active;
