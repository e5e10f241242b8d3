ALTER TABLE trips DROP COLUMN left_pickup_at;
