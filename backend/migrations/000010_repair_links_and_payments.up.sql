-- A pull sends stored JSON as it is, so older records need the new property. The position is the
-- one that the server encodes, and quotes inside JSON strings are escaped, so the first match is the key.
UPDATE missions SET record = regexp_replace(record, ',"member":\{', ',"repairMissionId":null,"member":{');

-- A copy of the payments in missions.record, so that a period's totals read no mission.
CREATE TABLE payments (
    company_id      uuid NOT NULL,
    mission_id      uuid NOT NULL,
    id              uuid NOT NULL,
    user_id         uuid NOT NULL REFERENCES users,
    method          text NOT NULL,
    state           text NOT NULL,
    amount_minor    bigint NOT NULL,
    currency        text NOT NULL,
    currency_digits integer NOT NULL,
    -- The phone's time of the member's signature.
    created_at      timestamptz NOT NULL,
    -- company_id is last, so that the planner never prefers this index for a period.
    PRIMARY KEY (mission_id, id, company_id),
    FOREIGN KEY (company_id, mission_id) REFERENCES missions ON DELETE CASCADE
);

CREATE INDEX payments_created_at ON payments (company_id, created_at);

INSERT INTO payments
SELECT missions.company_id, missions.id, payment.id, "createdBy", method, state, "amountMinor", currency, "currencyDigits", "createdAt"
FROM missions, json_to_recordset(record::json -> 'payments') AS payment (
    id uuid, "createdBy" uuid, method text, state text, "amountMinor" bigint, currency text, "currencyDigits" integer, "createdAt" timestamptz
)
WHERE record LIKE '%"payments":[{%';
