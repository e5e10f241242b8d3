-- A withheld code was requested but not sent. It counts for its number and address, not for the total.
ALTER TABLE code_sends ADD COLUMN is_withheld boolean NOT NULL DEFAULT false;

CREATE INDEX code_sends_phone ON code_sends (phone_hash, sent_at);
CREATE INDEX code_sends_address ON code_sends (address_hash, sent_at);
CREATE INDEX code_sends_total ON code_sends (sent_at) WHERE NOT is_withheld;
