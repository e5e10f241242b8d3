-- name: ListIdleDriverIDs :many
SELECT id FROM drivers
WHERE is_online
    AND drivers.id NOT IN (SELECT driver_id FROM trips WHERE ended_at IS NULL);

-- name: ListIdleDriverLocations :many
-- NOT IN hashes the active trips. With outdated statistics, NOT EXISTS compares every pair.
SELECT id, lat::double precision AS lat, lng::double precision AS lng FROM drivers
JOIN driver_locations ON driver_locations.driver_id = drivers.id
WHERE is_online
    AND drivers.vehicle_type = @vehicle_type
    AND located_at IS NOT NULL
    AND drivers.id NOT IN (SELECT trips.driver_id FROM trips WHERE ended_at IS NULL);

-- name: ListDriverIDsWithExpiredBlock :many
SELECT id FROM drivers WHERE blocked_until <= @now::timestamptz AND deleted_at IS NULL;

-- name: CanLockDriver :one
SELECT EXISTS (
    SELECT FROM drivers
    JOIN driver_locations ON driver_locations.driver_id = drivers.id
    WHERE id = @id
    FOR NO KEY UPDATE SKIP LOCKED
);
