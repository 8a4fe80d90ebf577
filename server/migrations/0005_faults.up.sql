CREATE TABLE fault_reports (
    id           uuid PRIMARY KEY,
    building_id  uuid        NOT NULL REFERENCES buildings,
    room_id      uuid        NOT NULL REFERENCES rooms,
    -- NULL for a report on the room itself.
    appliance_id uuid REFERENCES appliances,
    -- Deleting the account makes the report anonymous.
    reporter_id  uuid REFERENCES users ON DELETE SET NULL,
    category     text        NOT NULL CHECK (category IN ('not_working', 'leak', 'door', 'dirty', 'other')),
    description  text        NOT NULL,
    -- A file in the upload directory. Without a reporter it is no longer served and awaits deletion.
    photo_name   text,
    status       text        NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'acknowledged', 'resolved')),
    created_at   timestamptz NOT NULL
);
CREATE INDEX fault_reports_building_id_idx ON fault_reports (building_id, created_at, id);
CREATE INDEX fault_reports_reporter_id_idx ON fault_reports (reporter_id, created_at, id);
CREATE INDEX fault_reports_unresolved_building_idx ON fault_reports (building_id) WHERE status <> 'resolved';
CREATE INDEX fault_reports_unresolved_room_idx ON fault_reports (room_id) WHERE status <> 'resolved';
CREATE INDEX fault_reports_appliance_id_idx ON fault_reports (appliance_id);
CREATE INDEX fault_reports_orphaned_photo_idx ON fault_reports (id) WHERE reporter_id IS NULL AND photo_name IS NOT NULL;

CREATE VIEW fault_report_details AS
SELECT fault_reports.id, fault_reports.building_id, fault_reports.room_id, fault_reports.appliance_id,
       fault_reports.reporter_id, fault_reports.category, fault_reports.description, fault_reports.photo_name,
       fault_reports.status, fault_reports.created_at,
       rooms.name AS room_name, buildings.timezone,
       appliances.name AS appliance_name, appliances.type AS appliance_type,
       memberships.apartment_label, coalesce(memberships.active, false) AS is_reporter_member
FROM fault_reports
JOIN rooms ON rooms.id = fault_reports.room_id
JOIN buildings ON buildings.id = fault_reports.building_id
LEFT JOIN appliances ON appliances.id = fault_reports.appliance_id
LEFT JOIN memberships
    ON memberships.user_id = fault_reports.reporter_id AND memberships.building_id = fault_reports.building_id;
