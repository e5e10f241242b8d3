-- An account is a verified phone number. Registration adds a drivers row with the same id.
CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    phone text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

-- The primary key allows one session per account.
CREATE TABLE sessions (
    account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    token_hash bytea NOT NULL,
    created_at timestamptz NOT NULL
);

-- Anyone can request a code for any number, so the next two tables hold only keyed hashes.
CREATE TABLE sign_in_codes (
    phone_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- One row per SMS of the last 24 hours, counted by the rate limits.
CREATE TABLE code_sends (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    phone_hash bytea NOT NULL,
    address_hash bytea NOT NULL,
    sent_at timestamptz NOT NULL
);

CREATE INDEX code_sends_sent ON code_sends (sent_at);

-- The numbers of accounts that were deleted with a block or a debt.
CREATE TABLE flagged_phone_hashes (
    phone_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- Photos whose files are still to be deleted. The row commits with the change that orphans the
-- photo, so a crash before the file is deleted only delays the deletion.
CREATE TABLE orphaned_photos (
    photo_id uuid PRIMARY KEY
);
