-- The first of the consecutive pings that place a waiting driver away from the pickup.
ALTER TABLE trips ADD COLUMN left_pickup_at timestamptz;
