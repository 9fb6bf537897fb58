CREATE TABLE companies (
    id                uuid PRIMARY KEY,
    name              text NOT NULL,
    modules           jsonb NOT NULL,
    platform_email    text NOT NULL,
    currency          text NOT NULL,
    distance_unit     text NOT NULL DEFAULT 'km' CHECK (distance_unit IN ('km', 'mi')),
    contact_address   text NOT NULL DEFAULT '',
    contact_phone     text NOT NULL DEFAULT '',
    contact_email     text NOT NULL DEFAULT '',
    platform_key_hash bytea NOT NULL UNIQUE,
    webhook_url       text,
    webhook_secret    text,
    created_at        timestamptz NOT NULL DEFAULT now(),
    CHECK ((webhook_url IS NULL) = (webhook_secret IS NULL))
);

CREATE TABLE users (
    id               uuid PRIMARY KEY,
    company_id       uuid NOT NULL REFERENCES companies,
    display_name     text NOT NULL,
    email            text NOT NULL UNIQUE,
    password_hash    text NOT NULL,
    -- A session token is valid only while it carries this value.
    token_version    integer NOT NULL DEFAULT 1,
    role             text NOT NULL CHECK (role IN ('technician', 'dispatcher', 'admin')),
    module_overrides jsonb NOT NULL DEFAULT '{}',
    availability     text NOT NULL DEFAULT 'available' CHECK (availability IN ('available', 'busy', 'off')),
    is_active        boolean NOT NULL DEFAULT true,
    card_terminal_id text UNIQUE,
    last_lat         double precision,
    last_lng         double precision,
    last_located_at  timestamptz,
    last_online_at   timestamptz,
    created_at       timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX users_company_id ON users (company_id);

CREATE TABLE failed_attempts (
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
