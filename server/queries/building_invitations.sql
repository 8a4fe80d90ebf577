-- name: CreateInvitation :one
-- Returns no row if the code exists already.
INSERT INTO invitations (code, building_id, role, max_uses, expires_at, created_by, created_at)
VALUES (@code, @building_id, @role, @max_uses, @expires_at, @created_by, @created_at)
ON CONFLICT (code) DO NOTHING
RETURNING *;

-- name: GetInvitation :one
SELECT * FROM invitations WHERE id = @id;

-- name: LockBuildingOfInvitationCode :exec
SELECT b.id FROM buildings b JOIN invitations i ON i.building_id = b.id WHERE i.code = @code FOR NO KEY UPDATE OF b;

-- name: GetInvitationByCode :one
SELECT * FROM invitations WHERE code = @code;

-- name: ListInvitations :many
SELECT * FROM invitations
WHERE building_id = @building_id
  AND (sqlc.narg(after_id)::uuid IS NULL OR (created_at, id) < (@after_created_at::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count;

-- name: IncrementInvitationUses :exec
UPDATE invitations SET used_count = used_count + 1 WHERE id = @id;

-- name: RecordRedemption :exec
INSERT INTO invitation_redemptions (membership_id, invitation_id) VALUES (@membership_id, @invitation_id)
ON CONFLICT DO NOTHING;

-- name: RevokeInvitation :one
UPDATE invitations SET revoked = true WHERE id = @id RETURNING *;

-- name: RevokeMemberInvitations :exec
UPDATE invitations SET revoked = true
WHERE id IN (SELECT i.id FROM invitations i WHERE i.created_by = @membership_id::uuid
             UNION
             SELECT r.invitation_id FROM invitation_redemptions r WHERE r.membership_id = @membership_id::uuid);
