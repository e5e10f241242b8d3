DROP INDEX bids_driver_closed;
ALTER TABLE bids DROP COLUMN pickup_eta_min, DROP COLUMN closed_at;
ALTER TABLE trips DROP COLUMN note;
ALTER TABLE requests DROP COLUMN note, DROP COLUMN final_recipient_count;
