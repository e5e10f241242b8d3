-- name: RecordPing :batchone
-- Updates mocked_fix_count and, if is_accurate, the driver's location. Stores the ping if trip_id
-- names a trip of this driver.
-- A count that has reached mocked_fix_limit stays until an unblock, so that the
-- driver is blocked even if the server stops directly after this statement.
WITH location AS (
    UPDATE driver_locations SET
        lat = CASE
            WHEN NOT @is_accurate::boolean OR located_at > @located_at::timestamptz THEN lat
            ELSE @lat::double precision
        END,
        lng = CASE
            WHEN NOT @is_accurate OR located_at > @located_at THEN lng
            ELSE @lng::double precision
        END,
        located_at = CASE WHEN @is_accurate THEN greatest(located_at, @located_at) ELSE located_at END,
        mocked_fix_count = CASE
            WHEN fixes_counted_until >= @recorded_at::timestamptz
                OR mocked_fix_count >= @mocked_fix_limit::integer THEN mocked_fix_count
            WHEN @is_mocked::boolean THEN mocked_fix_count + 1
            ELSE 0
        END,
        fixes_counted_until = greatest(fixes_counted_until, @recorded_at)
    WHERE driver_locations.driver_id = @driver_id
    RETURNING driver_id, mocked_fix_count
), ping AS (
    INSERT INTO pings (driver_id, recorded_at, trip_id, lat, lng, speed, accuracy_m, is_mocked)
    SELECT
        trips.driver_id, @recorded_at, trips.id, @lat, @lng,
        sqlc.narg(speed)::double precision, sqlc.narg(accuracy_m)::double precision, @is_mocked
    FROM trips
    WHERE trips.id = sqlc.narg(trip_id) AND trips.driver_id = (SELECT location.driver_id FROM location)
    ON CONFLICT DO NOTHING
)
SELECT
    location.mocked_fix_count,
    EXISTS (
        SELECT 1 FROM trips
        WHERE trips.driver_id = @driver_id
            AND trips.ended_at IS NULL
            AND trips.state = 'arrived'
    ) AS has_arrived_trip
FROM location;

-- name: ListTripPings :many
SELECT * FROM pings WHERE trip_id = @trip_id ORDER BY recorded_at;
