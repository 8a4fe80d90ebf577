-- name: ListManagedBuildings :many
-- With building_id, the list holds that building alone.
SELECT b.id, b.name, b.manager_org, b.timezone,
    (SELECT count(*) FROM rooms r WHERE r.building_id = b.id AND r.archived_at IS NULL)::integer AS room_count,
    (SELECT count(*) FROM appliances a JOIN rooms r ON r.id = a.room_id
     WHERE r.building_id = b.id AND r.archived_at IS NULL AND a.archived_at IS NULL)::integer AS appliance_count,
    (SELECT count(DISTINCT m.apartment_key) FROM memberships m
     WHERE m.building_id = b.id AND m.active AND m.apartment_key <> '')::integer AS apartment_count,
    (SELECT count(*) FROM memberships m WHERE m.building_id = b.id AND m.active)::integer AS member_count,
    (SELECT count(*) FROM invitations i
     WHERE i.building_id = b.id AND NOT i.revoked AND i.used_count < i.max_uses
       AND i.expires_at > @now)::integer AS active_invitation_count,
    (SELECT count(*) FROM fault_reports f WHERE f.building_id = b.id AND f.status <> 'resolved')::integer AS open_fault_count,
    (SELECT count(*) FROM fixed_requests x JOIN rooms r ON r.id = x.room_id
     WHERE r.building_id = b.id AND x.status = 'pending')::integer AS pending_request_count
FROM buildings b
JOIN memberships manager ON manager.building_id = b.id
WHERE manager.user_id = @user_id AND manager.active AND manager.role = 'manager'
  AND (sqlc.narg(building_id)::uuid IS NULL OR b.id = sqlc.narg(building_id)::uuid)
  AND (sqlc.narg(after_id)::uuid IS NULL OR (b.name, b.id) > (@after_name::text, sqlc.narg(after_id)::uuid))
ORDER BY b.name, b.id
LIMIT @fetch_count;

-- name: GetManagerTotals :one
SELECT count(*)::integer AS building_count,
    coalesce(sum((SELECT count(*) FROM fault_reports f
                  WHERE f.building_id = m.building_id AND f.status <> 'resolved')), 0)::integer AS open_fault_count,
    coalesce(sum((SELECT count(*) FROM fixed_requests x JOIN rooms r ON r.id = x.room_id
                  WHERE r.building_id = m.building_id AND x.status = 'pending')), 0)::integer AS pending_request_count
FROM memberships m
WHERE m.user_id = @user_id AND m.active AND m.role = 'manager';

-- name: ListAllBuildings :many
SELECT b.id, b.name, b.manager_org,
    count(m.id) FILTER (WHERE m.role = 'manager')::integer AS manager_count,
    count(m.id) FILTER (WHERE m.role = 'tenant')::integer AS tenant_count
FROM buildings b
LEFT JOIN memberships m ON m.building_id = b.id AND m.active
GROUP BY b.id
ORDER BY b.name, b.id;
