ALTER TABLE requests
    ADD COLUMN note text,
    -- Set when closing the request deletes its rows of request_recipients.
    ADD COLUMN final_recipient_count integer;

ALTER TABLE trips ADD COLUMN note text;

-- Both columns are NULL where release 1.0.0 created or closed the bid.
ALTER TABLE bids
    ADD COLUMN pickup_eta_min integer,
    ADD COLUMN closed_at timestamptz; -- By the database's clock, since it only orders bids.

CREATE INDEX bids_driver_closed ON bids (driver_id, coalesce(closed_at, created_at)) WHERE status <> 'open';
