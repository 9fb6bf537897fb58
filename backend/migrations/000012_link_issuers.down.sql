ALTER TABLE links DROP COLUMN issuer_id;
