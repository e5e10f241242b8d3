-- What a ping writes. A driver has a row from registration to deletion. Neither new table has a
-- foreign key, whose check would wait for a lock on the driver's row. fillfactor leaves space for
-- heap-only updates.
CREATE TABLE driver_locations (
    driver_id uuid PRIMARY KEY,
    lat double precision,
    lng double precision,
    located_at timestamptz,
    mocked_fix_count integer NOT NULL DEFAULT 0,
    fixes_counted_until timestamptz, -- Pings up to this time no longer change mocked_fix_count.
    CONSTRAINT driver_locations_is_complete CHECK (num_nulls(lat, lng, located_at) IN (0, 3))
) WITH (fillfactor = 40);

-- Closing a request writes these rows for all its recipients, so nothing else may lock one for
-- long: they are written only under the dispatch lock. A driver without a row has a streak of 0.
CREATE TABLE decline_streaks (
    driver_id uuid PRIMARY KEY,
    request_count integer NOT NULL
) WITH (fillfactor = 40);

INSERT INTO driver_locations (driver_id, lat, lng, located_at, mocked_fix_count, fixes_counted_until)
SELECT id, last_lat, last_lng, last_location_at, mocked_fix_count, fixes_counted_until
FROM drivers WHERE deleted_at IS NULL;

INSERT INTO decline_streaks (driver_id, request_count) SELECT id, decline_streak FROM drivers;

ALTER TABLE drivers
    DROP COLUMN last_lat,
    DROP COLUMN last_lng,
    DROP COLUMN last_location_at,
    DROP COLUMN mocked_fix_count,
    DROP COLUMN fixes_counted_until,
    DROP COLUMN decline_streak,
    RESET (fillfactor);
