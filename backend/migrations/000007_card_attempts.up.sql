-- Every request to a card terminal. The mission's record shows only the latest one of each payment.
CREATE TABLE card_attempts (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL,
    mission_id  uuid NOT NULL,
    payment_id  uuid NOT NULL,
    terminal_id text NOT NULL,
    -- nexo's reference to the request. Empty when a restore lost the request.
    service_id  text NOT NULL,
    state       text NOT NULL,
    -- Whoever sets this takes the only right to send the request; nothing clears it.
    claimed_at  timestamptz,
    -- The administrator who recorded the outcome, if the terminal could not.
    resolved_by uuid REFERENCES users,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, mission_id) REFERENCES missions ON DELETE CASCADE
);

CREATE INDEX card_attempts_unknown ON card_attempts (company_id, created_at) WHERE state = 'unknown';
