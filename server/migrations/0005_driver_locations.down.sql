ALTER TABLE drivers
    ADD COLUMN last_lat double precision,
    ADD COLUMN last_lng double precision,
    ADD COLUMN last_location_at timestamptz,
    ADD COLUMN mocked_fix_count integer NOT NULL DEFAULT 0,
    ADD COLUMN fixes_counted_until timestamptz,
    ADD COLUMN decline_streak integer NOT NULL DEFAULT 0,
    ADD CONSTRAINT drivers_location_is_complete
        CHECK (num_nulls(last_lat, last_lng, last_location_at) IN (0, 3)),
    SET (fillfactor = 40);

UPDATE drivers SET
    last_lat = lat,
    last_lng = lng,
    last_location_at = located_at,
    mocked_fix_count = driver_locations.mocked_fix_count,
    fixes_counted_until = driver_locations.fixes_counted_until
FROM driver_locations WHERE driver_id = id;

UPDATE drivers SET decline_streak = request_count FROM decline_streaks WHERE driver_id = id;

DROP TABLE decline_streaks, driver_locations;
