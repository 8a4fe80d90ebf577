-- Holds off the member's removal until the report is committed.
-- name: LockReporterMembership :one
SELECT id FROM memberships WHERE id = @id AND active FOR SHARE;

-- Serializes the changes to a room's reports, from which appliances.status is derived.
-- name: LockFaultRoom :exec
SELECT id FROM rooms WHERE id = @id FOR NO KEY UPDATE;

-- name: GetFaultAppliance :one
SELECT appliances.id, appliances.room_id, appliances.name, appliances.archived_at, rooms.building_id
FROM appliances JOIN rooms ON rooms.id = appliances.room_id
WHERE appliances.id = @id;

-- name: CreateFaultReport :execrows
INSERT INTO fault_reports (id, building_id, room_id, appliance_id, reporter_id, category, description, photo_name, created_at)
VALUES (@id, @building_id, @room_id, @appliance_id, @reporter_id, @category, @description, @photo_name, @created_at)
ON CONFLICT (id) DO NOTHING;

-- name: GetFaultReport :one
SELECT * FROM fault_report_details WHERE id = @id;

-- name: ListReporterFaultReports :many
SELECT * FROM fault_report_details
WHERE reporter_id = @reporter_id::uuid AND is_reporter_member
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (created_at, id) < (@after_created_at::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count::integer;

-- name: ListBuildingFaultReports :many
SELECT * FROM fault_report_details
WHERE building_id = @building_id AND (status = 'resolved') = @is_resolved::boolean
  AND (sqlc.narg(after_id)::uuid IS NULL
       OR (created_at, id) < (@after_created_at::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY created_at DESC, id DESC
LIMIT @fetch_count::integer;

-- name: ListUnresolvedApplianceFaultReports :many
SELECT * FROM fault_report_details WHERE appliance_id = @appliance_id::uuid AND status <> 'resolved';

-- name: UpdateFaultReportStatuses :exec
UPDATE fault_reports SET status = @status WHERE id = ANY (@ids::uuid[]);

-- name: RefreshApplianceStatus :exec
UPDATE appliances
SET status = CASE
    WHEN EXISTS (SELECT FROM fault_reports WHERE appliance_id = appliances.id AND fault_reports.status <> 'resolved')
    THEN 'faulty' ELSE 'ok' END
WHERE appliances.id = @id;
