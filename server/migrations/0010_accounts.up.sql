-- A withheld code was requested but not sent. It counts for its number and address, not for the total.
ALTER TABLE code_sends ADD COLUMN is_withheld boolean NOT NULL DEFAULT false;

CREATE INDEX code_sends_phone ON code_sends (phone_hash, sent_at);
CREATE INDEX code_sends_address ON code_sends (address_hash, sent_at);
CREATE INDEX code_sends_total ON code_sends (sent_at) WHERE NOT is_withheld;

ALTER TABLE settings ADD COLUMN minimum_app_version text, ADD COLUMN app_update_url text;

-- The details that each change by the operator replaced. They are deleted with the account.
CREATE TABLE driver_changes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    driver_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    changed_at timestamptz NOT NULL,
    previous_phone text NOT NULL,
    previous_plate text NOT NULL,
    previous_vehicle_type vehicle_type NOT NULL,
    -- The sessions that a new number ended, so that their phones can be told why.
    revoked_token_hashes bytea[]
);

CREATE INDEX driver_changes_driver ON driver_changes (driver_id);
