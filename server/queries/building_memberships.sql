-- name: UpsertMembership :one
INSERT INTO memberships (user_id, building_id, role, apartment_label, apartment_key)
VALUES (@user_id, @building_id, @role, @apartment_label, @apartment_key)
ON CONFLICT (user_id, building_id) DO UPDATE
SET role = excluded.role, apartment_label = excluded.apartment_label, apartment_key = excluded.apartment_key, active = true
RETURNING *;

-- name: GetActiveMembershipByID :one
SELECT * FROM memberships WHERE id = @id AND active;

-- name: UpdateApartmentLabel :one
UPDATE memberships m
SET apartment_label = @apartment_label, apartment_key = @apartment_key
FROM users u
WHERE m.id = @id AND u.id = m.user_id
RETURNING m.id, u.display_name, m.apartment_label, m.role;

-- name: DeactivateMembership :exec
UPDATE memberships SET active = false WHERE id = @id;

-- name: CountBuildingRoles :one
SELECT count(*) FILTER (WHERE role = 'manager')::integer AS manager_count,
       count(*) FILTER (WHERE role = 'tenant')::integer AS tenant_count
FROM memberships
WHERE building_id = @building_id AND active;

-- name: ListUserBuildingIDs :many
-- Former buildings are included, because deleting the user changes their history rows too.
SELECT building_id FROM memberships WHERE user_id = @user_id ORDER BY building_id;

-- name: ListUserMemberships :many
SELECT sqlc.embed(m), sqlc.embed(b),
    (m.apartment_key <> '' AND EXISTS (
        SELECT FROM memberships other
        WHERE other.building_id = m.building_id AND other.apartment_key = m.apartment_key
          AND other.active AND other.id <> m.id))::boolean AS shares_apartment,
    (m.role = 'manager' AND NOT EXISTS (
        SELECT FROM memberships other
        WHERE other.building_id = m.building_id AND other.role = 'manager'
          AND other.active AND other.id <> m.id))::boolean AS only_manager
FROM memberships m
JOIN buildings b ON b.id = m.building_id
WHERE m.user_id = @user_id AND m.active
ORDER BY b.name, b.id;

-- name: ListMembers :many
SELECT m.id, u.display_name, m.apartment_label, m.role
FROM memberships m
JOIN users u ON u.id = m.user_id
WHERE m.building_id = @building_id AND m.active
  AND (sqlc.narg(after_id)::uuid IS NULL OR (m.apartment_label, m.id) > (@after_label::text, sqlc.narg(after_id)::uuid))
ORDER BY m.apartment_label, m.id
LIMIT @fetch_count;
