-- One row. A restore changes it, which resets every pull cursor.
CREATE TABLE database_epoch (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    epoch       uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO database_epoch DEFAULT VALUES;

CREATE TABLE company_counters (
    company_id      uuid PRIMARY KEY REFERENCES companies,
    change_sequence bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

CREATE TABLE missions (
    company_id      uuid NOT NULL REFERENCES companies,
    id              uuid NOT NULL,
    change_sequence bigint NOT NULL,
    reference       text NOT NULL,
    source          text NOT NULL,
    status          text NOT NULL,
    assignee_id     uuid REFERENCES users,
    offered_to_id   uuid REFERENCES users,
    -- The assignee, while the mission keeps them busy.
    busy_user_id    uuid,
    -- Every past or present assignee.
    holder_ids      uuid[] NOT NULL,
    -- The holders, and everyone who was ever offered the mission.
    viewer_ids      uuid[] NOT NULL,
    closed_at       timestamptz,
    field_versions  jsonb NOT NULL,
    -- The API's JSON for the whole mission. It is text because PostgreSQL never has to parse it.
    record          text COMPRESSION lz4 NOT NULL,
    PRIMARY KEY (company_id, id)
);

-- These two predicates exclude no row. They keep the indexes out of a lookup by ID, for which the
-- planner rates any index on company_id as high as the primary key until the table is analysed.
CREATE INDEX missions_change_sequence ON missions (company_id, change_sequence) WHERE change_sequence IS NOT NULL;
CREATE INDEX missions_closed_at ON missions (company_id, coalesce(closed_at, 'infinity'))
    WHERE coalesce(closed_at, 'infinity') IS NOT NULL;

CREATE INDEX missions_busy_user_id ON missions (busy_user_id) WHERE busy_user_id IS NOT NULL;
CREATE UNIQUE INDEX missions_platform_reference ON missions (company_id, reference) WHERE source = 'platform';

-- Finds the mission of a media record. A row exists exactly as long as the record.
CREATE TABLE mission_media (
    company_id uuid NOT NULL,
    id         uuid NOT NULL,
    mission_id uuid NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, mission_id) REFERENCES missions ON DELETE CASCADE
);

CREATE TABLE sync_operations (
    company_id         uuid NOT NULL,
    id                 uuid NOT NULL,
    -- No foreign key: the mission of a rejected operation may not exist.
    mission_id         uuid,
    user_id            uuid NOT NULL,
    result             json NOT NULL,
    rejected_operation json,
    received_at        timestamptz NOT NULL,
    PRIMARY KEY (company_id, id)
);

-- The first statement of every mission write. The counter's row lock lasts until commit, so a
-- company's missions commit in change_sequence order and a cursor never skips one. The exception
-- aborts the caller's whole batch when the mission changed after it was read; expected_sequence is
-- null for a new mission.
CREATE FUNCTION advance_change_sequence(target_company_id uuid, target_mission_id uuid, expected_sequence bigint)
RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
    next_sequence bigint;
BEGIN
    UPDATE company_counters SET change_sequence = change_sequence + 1
    WHERE company_id = target_company_id
    RETURNING change_sequence INTO STRICT next_sequence;

    IF expected_sequence IS DISTINCT FROM
        (SELECT change_sequence FROM missions WHERE company_id = target_company_id AND id = target_mission_id)
    THEN
        RAISE serialization_failure USING MESSAGE = 'mission changed after it was read';
    END IF;
    RETURN next_sequence;
END
$$;
