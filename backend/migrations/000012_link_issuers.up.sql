-- The user who shared the link from a phone; null for a link that the server e-mailed.
ALTER TABLE links ADD COLUMN issuer_id uuid REFERENCES users;
