-- A row is inserted before its bytes are written, so the clean-up job finds whatever a failed
-- upload leaves in the bucket. A file that belongs to neither a media record nor a document is an orphan.
CREATE TABLE files (
    key          uuid PRIMARY KEY,
    company_id   uuid NOT NULL,
    mission_id   uuid NOT NULL,
    media_id     uuid,
    is_document  boolean NOT NULL DEFAULT false,
    content_type text,
    size         bigint,
    sha256       bytea,
    created_at   timestamptz NOT NULL,
    UNIQUE (company_id, media_id),
    FOREIGN KEY (company_id, media_id) REFERENCES mission_media ON DELETE SET NULL (media_id)
);

CREATE INDEX files_orphans ON files (created_at) WHERE media_id IS NULL AND NOT is_document;

CREATE TABLE document_sends (
    company_id      uuid NOT NULL,
    id              uuid NOT NULL,
    mission_id      uuid NOT NULL,
    document_id     uuid NOT NULL,
    user_id         uuid NOT NULL REFERENCES users,
    file_key        uuid NOT NULL REFERENCES files,
    -- The check aborts the write that would exceed the user's hourly limit.
    remaining_quota integer NOT NULL CONSTRAINT document_sends_quota CHECK (remaining_quota >= 0),
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, mission_id) REFERENCES missions ON DELETE CASCADE
);

CREATE INDEX document_sends_user_id ON document_sends (user_id, created_at);
CREATE INDEX document_sends_file_key ON document_sends (file_key);

CREATE TABLE invitations (
    id           uuid PRIMARY KEY,
    company_id   uuid NOT NULL REFERENCES companies,
    email        text NOT NULL,
    display_name text NOT NULL,
    role         text NOT NULL CHECK (role IN ('technician', 'dispatcher', 'admin')),
    inviter_name text NOT NULL,
    -- The only job that may set code_hash, which is null until then.
    mail_job_id  uuid NOT NULL UNIQUE,
    code_hash    bytea,
    expires_at   timestamptz NOT NULL,
    UNIQUE (email, company_id)
);

CREATE INDEX invitations_company_id ON invitations (company_id);

CREATE TABLE password_resets (
    user_id     uuid PRIMARY KEY REFERENCES users,
    mail_job_id uuid NOT NULL,
    code_hash   bytea NOT NULL,
    -- E-mails sent since the user last had no valid code.
    mail_count  integer NOT NULL DEFAULT 1,
    expires_at  timestamptz NOT NULL
);
