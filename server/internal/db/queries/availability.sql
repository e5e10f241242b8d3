-- name: GetDriver :one
SELECT * FROM drivers WHERE id = @id AND deleted_at IS NULL;

-- name: LockDriver :one
SELECT * FROM drivers WHERE id = @id AND deleted_at IS NULL FOR NO KEY UPDATE;

-- name: UpdateDriverState :one
-- The caller holds the lock of LockDriver.
UPDATE drivers SET
    status = @status,
    rejection_reason = @rejection_reason,
    block_kind = @block_kind,
    block_reason = @block_reason,
    blocked_until = @blocked_until,
    last_blocked_at = @last_blocked_at,
    cancellation_times = @cancellation_times,
    is_online = @is_online,
    offline_reason = @offline_reason,
    last_lat = @last_lat,
    last_lng = @last_lng,
    last_location_at = @last_location_at,
    mocked_fix_count = @mocked_fix_count,
    fixes_counted_until = @fixes_counted_until,
    is_rooted = @is_rooted,
    version = version + 1
WHERE id = @id
RETURNING *;

-- name: ListIdleDriverIDs :many
SELECT id FROM drivers
WHERE is_online
    AND drivers.id NOT IN (SELECT driver_id FROM trips WHERE ended_at IS NULL);

-- name: ListIdleDriverLocations :many
-- NOT IN hashes the active trips. With outdated statistics, NOT EXISTS compares every pair.
SELECT id, last_lat::double precision AS lat, last_lng::double precision AS lng FROM drivers
WHERE is_online
    AND drivers.vehicle_type = @vehicle_type
    AND last_location_at IS NOT NULL
    AND drivers.id NOT IN (SELECT driver_id FROM trips WHERE ended_at IS NULL);

-- name: ListDriverIDsWithExpiredBlock :many
SELECT id FROM drivers WHERE blocked_until <= @now::timestamptz AND deleted_at IS NULL;
