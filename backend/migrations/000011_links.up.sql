CREATE TABLE links (
    -- SHA-256 of the token, which is stored nowhere.
    token_hash bytea PRIMARY KEY,
    company_id uuid NOT NULL,
    mission_id uuid NOT NULL,
    purpose    text NOT NULL CHECK (purpose IN ('tracking', 'signing')),
    -- The address that the link was e-mailed to; empty for a link shared from a phone.
    recipient  text NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (company_id, mission_id) REFERENCES missions ON DELETE CASCADE
);

CREATE INDEX links_mission_id ON links (company_id, mission_id);
CREATE INDEX links_expires_at ON links (expires_at);
