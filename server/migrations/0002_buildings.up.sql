-- Sorts names as people expect: Äussere beside Albis, and apartment 2B before 10A.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

CREATE TABLE buildings (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name        text NOT NULL COLLATE natural_order,
    manager_org text NOT NULL,
    timezone    text NOT NULL
);

-- Leaving a building clears active; deleting the account deletes the row, which
-- sets the references of history rows to NULL.
CREATE TABLE memberships (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id         uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    building_id     uuid    NOT NULL REFERENCES buildings,
    role            text    NOT NULL CHECK (role IN ('tenant', 'manager')),
    -- Empty for a manager without an apartment.
    apartment_label text    NOT NULL COLLATE natural_order,
    -- apartment_label normalised for case, white space and Unicode form.
    apartment_key   text    NOT NULL,
    active          boolean NOT NULL DEFAULT true,
    UNIQUE (user_id, building_id),
    CHECK (role = 'manager' OR apartment_key <> '')
);
CREATE INDEX memberships_apartment_idx ON memberships (building_id, apartment_key);

CREATE TABLE invitations (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code        text        NOT NULL UNIQUE,
    building_id uuid        NOT NULL REFERENCES buildings,
    role        text        NOT NULL CHECK (role IN ('tenant', 'manager')),
    max_uses    integer     NOT NULL CHECK (max_uses > 0),
    used_count  integer     NOT NULL DEFAULT 0 CHECK (used_count <= max_uses),
    expires_at  timestamptz NOT NULL,
    revoked     boolean     NOT NULL DEFAULT false,
    -- NULL for a code from the command line.
    created_by  uuid REFERENCES memberships ON DELETE SET NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX invitations_building_id_idx ON invitations (building_id, created_at, id);
CREATE INDEX invitations_created_by_idx ON invitations (created_by);

-- The codes that a member knows; removing the member revokes them.
CREATE TABLE invitation_redemptions (
    membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
    invitation_id uuid NOT NULL REFERENCES invitations,
    PRIMARY KEY (membership_id, invitation_id)
);

CREATE TABLE rooms (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    building_id   uuid      NOT NULL REFERENCES buildings,
    name          text      NOT NULL COLLATE natural_order,
    -- Minutes after midnight, in the building's timezone.
    open_from_min integer   NOT NULL CHECK (open_from_min >= 0),
    open_to_min   integer   NOT NULL CHECK (open_to_min <= 1440),
    slot_minutes  integer   NOT NULL CHECK (slot_minutes BETWEEN 60 AND 480),
    max_per_week  integer   NOT NULL CHECK (max_per_week > 0),
    horizon_days  integer   NOT NULL CHECK (horizon_days BETWEEN 1 AND 60),
    -- ISO weekdays in ascending order, 1 (Monday) to 7.
    open_weekdays integer[] NOT NULL,
    archived_at   timestamptz,
    CHECK (open_to_min - open_from_min >= slot_minutes)
);
CREATE INDEX rooms_building_id_idx ON rooms (building_id);

CREATE TABLE appliances (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    room_id           uuid    NOT NULL REFERENCES rooms,
    name              text    NOT NULL COLLATE natural_order,
    type              text    NOT NULL CHECK (type IN ('washer', 'dryer', 'other')),
    default_timer_min integer NOT NULL CHECK (default_timer_min BETWEEN 5 AND 240),
    -- 'faulty' while any fault report on the appliance is unresolved.
    status            text    NOT NULL DEFAULT 'ok' CHECK (status IN ('ok', 'faulty')),
    archived_at       timestamptz
);
CREATE INDEX appliances_room_id_idx ON appliances (room_id);
