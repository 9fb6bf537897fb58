CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    payload jsonb NOT NULL,
    run_at timestamptz NOT NULL,
    attempts integer NOT NULL DEFAULT 0,
    lease_expires_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX jobs_kind_run_at ON jobs (kind, run_at);

-- One row. Its ID is part of the asynq queue names, so several deployments can share a Redis.
CREATE TABLE job_queue (id uuid PRIMARY KEY);

INSERT INTO job_queue (id) VALUES (gen_random_uuid());
